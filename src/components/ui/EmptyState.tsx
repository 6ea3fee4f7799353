import { View } from 'react-native';
import Svg, { Circle, Ellipse } from 'react-native-svg';

import { useTheme } from '@/contexts/ThemeContext';
import type { IconName } from '@/theme/icons';

import { Button, type ButtonProps } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

type EmptyStateProps = { icon: IconName; title: string; message: string; action?: ButtonProps };

export function EmptyState({ icon, title, message, action }: EmptyStateProps) {
  const { colors } = useTheme();
  return (
    <View className="items-center gap-1.5 px-4 py-6">
      <View aria-hidden className="mb-2">
        <Svg width={160} height={96}>
          <Ellipse
            cx={80}
            cy={48}
            rx={72}
            ry={26}
            transform="rotate(-16 80 48)"
            fill="none"
            stroke={colors.outline}
            strokeWidth={2}
            strokeDasharray="1 7"
            strokeLinecap="round"
          />
          <Circle cx={80} cy={48} r={36} fill={colors.panel} />
          <Circle cx={149} cy={28} r={6} fill={colors.yellow} />
          <Circle cx={11} cy={68} r={4} fill={colors.teal} />
        </Svg>
        <View className="absolute inset-0 items-center justify-center">
          <Icon name={icon} size={32} color="link" />
        </View>
      </View>
      <Text role="heading" variant="heading" className="text-center">
        {title}
      </Text>
      <Text color="muted" className="text-center">
        {message}
      </Text>
      {action && <Button {...action} className="mt-3 min-w-48" />}
    </View>
  );
}
