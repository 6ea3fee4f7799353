import type { ColorToken } from '@/theme/colors';
import type { IconName } from '@/theme/icons';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { className: 'min-h-button bg-brand px-4', color: 'onBrand' },
  secondary: { className: 'min-h-button bg-panel px-4', color: 'foreground' },
  inverse: { className: 'min-h-button bg-onBrand px-4', color: 'brandDark' },
  danger: { className: 'min-h-button bg-coral px-4', color: 'canvas' },
  link: { className: 'min-h-touch min-w-touch', color: 'link' },
} satisfies Record<string, { className: string; color: ColorToken }>;

export type ButtonProps = {
  label: string;
  onPress: () => void;
  /** Replaces `label` for a screen reader, where the visible text needs context. */
  spokenLabel?: string;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  trailingIcon?: IconName;
  disabled?: boolean;
  className?: string;
};

export function Button({
  label,
  spokenLabel = label,
  variant = 'primary',
  icon,
  trailingIcon,
  className = '',
  ...props
}: ButtonProps) {
  const { color, className: variantClassName } = VARIANTS[variant];
  return (
    <Touchable
      label={spokenLabel}
      className={`flex-row items-center justify-center gap-2 rounded-button py-2 ${variantClassName} ${className}`}
      {...props}
    >
      {icon && <Icon name={icon} size={18} color={color} />}
      <Text
        font={variant === 'link' ? 'medium' : 'semibold'}
        color={color}
        className="shrink text-center"
      >
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={18} color={color} />}
    </Touchable>
  );
}
