import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { IconName } from '@/theme/icons';

import { Icon } from './Icon';
import { Text } from './Text';

const TONES = {
  info: { className: 'bg-link/10', color: 'link', icon: 'information-circle' },
  success: { className: 'bg-teal/10', color: 'teal', icon: 'checkmark-circle' },
  warning: { className: 'bg-yellow/10', color: 'yellow', icon: 'warning' },
  error: { className: 'bg-coral/10', color: 'coral', icon: 'alert-circle' },
} as const;

type NoticeProps = {
  tone: keyof typeof TONES;
  title?: string;
  icon?: IconName;
  children?: ReactNode;
};

/** A tinted callout for a hint, a warning or a result. */
export function Notice({ tone, title, icon = TONES[tone].icon, children }: NoticeProps) {
  const { className, color } = TONES[tone];
  return (
    <View className={`flex-row gap-2.5 rounded-panel p-4 ${className}`}>
      <Icon name={icon} size={22} color={color} />
      <View className="flex-1 gap-1">
        {title ? (
          <Text font="semibold" color={color}>
            {title}
          </Text>
        ) : null}
        {children}
      </View>
    </View>
  );
}
