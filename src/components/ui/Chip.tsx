import type { IconName } from '@/theme/icons';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ChipProps = {
  label: string;
  onPress: () => void;
  spokenLabel?: string;
  isSelected?: boolean;
  trailingIcon?: IconName;
  className?: string;
};

export function Chip({
  label,
  onPress,
  spokenLabel = label,
  isSelected = false,
  trailingIcon,
  className = '',
}: ChipProps) {
  const color = isSelected ? 'onBrand' : 'foreground';
  return (
    <Touchable
      label={spokenLabel}
      aria-selected={isSelected}
      onPress={onPress}
      className={`min-h-touch min-w-touch max-w-full flex-row items-center justify-center gap-1.5 rounded-field px-3.5 py-1.5 ${isSelected ? 'bg-brand' : 'bg-panel'} ${className}`}
    >
      <Text variant="caption" font="medium" color={color} className="shrink">
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={16} color={color} />}
    </Touchable>
  );
}
