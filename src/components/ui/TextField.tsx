import { useState } from 'react';
import { View } from 'react-native';

import { FieldError } from './FieldError';
import { Text } from './Text';
import { TextInput, type TextInputProps } from './TextInput';

type TextFieldProps = Omit<TextInputProps, 'onFocus'> & { error?: string };

export function TextField({ error, onBlur, ...props }: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  const validBorderClass = isFocused ? 'border-link' : 'border-outline';
  return (
    <View className="gap-1.5">
      <Text font="medium" aria-hidden>
        {props.label}
      </Text>
      <View
        className={`flex-row rounded-field border px-4 py-0.5 ${error ? 'border-coral' : validBorderClass}`}
      >
        <TextInput
          {...props}
          onFocus={() => setIsFocused(true)}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
        />
      </View>
      <FieldError message={error} />
    </View>
  );
}
