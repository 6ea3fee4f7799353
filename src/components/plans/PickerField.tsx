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
  detail?: string;
  error: string | undefined;
  onPress: () => void;
};

/** A form field whose value is chosen in a sheet. */
export function PickerField({
  label,
  placeholder,
  icon,
  value,
  detail,
  error,
  onPress,
}: PickerFieldProps) {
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
        accessibilityHint={detail}
        onPress={openPicker}
        className={`flex-row items-center gap-3 rounded-field border px-4 py-[13px] ${error ? 'border-coral' : 'border-outline'}`}
      >
        <View className="flex-1">
          <Text color={value ? 'foreground' : 'muted'}>{value || placeholder}</Text>
          {detail ? (
            <Text variant="caption" color="muted">
              {detail}
            </Text>
          ) : null}
        </View>
        <Icon name={icon} color="link" />
      </Touchable>
      <FieldError message={error} />
    </View>
  );
}
