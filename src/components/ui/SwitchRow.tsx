import { View } from 'react-native';

import type { AccentToken } from '@/theme/colors';
import type { IconName } from '@/theme/icons';

import { ListRow } from './ListRow';

type SwitchRowProps = {
  title: string;
  subtitle?: string;
  icon?: IconName;
  iconColor?: AccentToken;
  value: boolean;
  onChange: (value: boolean) => void;
};

/** A setting whose whole row is the switch's touch target. */
export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps) {
  const track = (
    <View
      className={`w-button rounded-full p-1 ${value ? 'items-end bg-brand' : 'items-start bg-outline'}`}
    >
      <View className="h-6 w-6 rounded-full bg-onBrand" />
    </View>
  );
  return (
    <ListRow
      {...rowProps}
      role="switch"
      label={rowProps.title}
      accessibilityHint={rowProps.subtitle}
      aria-checked={value}
      trailing={track}
      onPress={() => onChange(!value)}
    />
  );
}
