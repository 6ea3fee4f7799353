import { View } from 'react-native';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextInput } from './TextInput';

type SearchFieldProps = {
  label: string;
  /** Defaults to `label`. */
  placeholder?: string;
  value: string;
  onChangeText: (text: string) => void;
  /** Lets the caller build a search index while the keyboard opens. */
  onFocus?: () => void;
};

export function SearchField({
  label,
  placeholder = label,
  value,
  onChangeText,
  onFocus,
}: SearchFieldProps) {
  return (
    <View
      className={`flex-row items-center gap-2.5 rounded-button bg-panel py-0.5 pl-4 ${value === '' ? 'pr-3' : 'pr-0'}`}
    >
      <Icon name="search" color="muted" />
      <TextInput
        role="searchbox"
        label={label}
        placeholder={placeholder}
        value={value}
        onChangeText={onChangeText}
        onFocus={onFocus}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        numberOfLines={1}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          variant="plain"
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}
