import { Keyboard, View } from 'react-native';

import { FieldError } from '@/components/ui/FieldError';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { IconName } from '@/theme/icons';

type PickerFieldProps = {
  label: string;
  placeholder: string;
  icon: IconName;
  value: string;
  error: string | undefined;
  onPress: () => void;
};

/** A form field whose value is chosen in a sheet. */
export function PickerField({ label, placeholder, icon, value, error, onPress }: PickerFieldProps) {
  const openPicker = () => {
    Keyboard.dismiss();
    onPress();
  };
  return (
    <View className="gap-1.5">
      <Text font="medium" aria-hidden>
        {label}
      </Text>
      <Touchable
        label={`${label}: ${value || placeholder}`}
        onPress={openPicker}
        className={`flex-row items-center gap-3 rounded-field border px-4 py-[13px] ${error ? 'border-coral' : 'border-outline'}`}
      >
        <Text color={value ? 'foreground' : 'muted'} className="flex-1">
          {value || placeholder}
        </Text>
        <Icon name={icon} color="link" />
      </Touchable>
      <FieldError message={error} />
    </View>
  );
}
