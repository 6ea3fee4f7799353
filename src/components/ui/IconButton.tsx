import type { ColorToken } from '@/theme/colors';
import type { IconName } from '@/theme/icons';

import { Icon } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  panel: { className: 'h-touch w-touch bg-panel', color: 'foreground', size: 20 },
  plain: { className: 'h-touch w-touch', color: 'muted', size: 20 },
  brand: { className: 'h-button w-button bg-brand', color: 'onBrand', size: 24 },
} satisfies Record<string, { className: string; color: ColorToken; size: number }>;

type IconButtonProps = {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  disabled?: boolean;
};

export function IconButton({ icon, variant = 'panel', ...props }: IconButtonProps) {
  const { className, color, size } = VARIANTS[variant];
  return (
    <Touchable className={`items-center justify-center rounded-full ${className}`} {...props}>
      <Icon name={icon} size={size} color={color} />
    </Touchable>
  );
}
