import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { AccentToken } from '@/theme/colors';
import type { IconName } from '@/theme/icons';

import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANT_CLASSES = {
  plain: 'py-2',
  outlined: 'rounded-card border border-divider px-4 py-3.5',
  panel: 'rounded-panel bg-panel px-4 py-3',
  selected: 'rounded-card border-2 border-link bg-panel px-[15px] py-[13px]',
};

type ListRowProps = Omit<TouchableProps, 'label' | 'children'> & {
  title: string;
  subtitle?: string;
  /** Drawn under the title, where a plain `subtitle` is not enough. */
  children?: ReactNode;
  /** Defaults to the title followed by the subtitle. */
  label?: string;
  icon?: IconName;
  iconColor?: AccentToken;
  /** Defaults to a chevron; null draws nothing. */
  trailing?: ReactNode;
  variant?: keyof typeof VARIANT_CLASSES;
};

export function ListRow({
  title,
  subtitle,
  children,
  label = subtitle ? `${title}, ${subtitle}` : title,
  icon,
  iconColor = 'link',
  trailing = <Icon name="chevron-forward" color="muted" />,
  variant = 'plain',
  className = '',
  ...props
}: ListRowProps) {
  return (
    <Touchable
      label={label}
      className={`min-h-touch flex-row items-center gap-3 ${VARIANT_CLASSES[variant]} ${className}`}
      {...props}
    >
      {icon && <IconTile icon={icon} color={iconColor} />}
      <View className="flex-1">
        <Text font="semibold">{title}</Text>
        {subtitle ? (
          <Text variant="caption" color="muted">
            {subtitle}
          </Text>
        ) : null}
        {children}
      </View>
      {trailing}
    </Touchable>
  );
}
