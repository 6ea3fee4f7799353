import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { formatCount } from '@/domain/text/formatCount';
import { useStreak } from '@/hooks/progress/useStreak';
import { useTotalTextScale } from '@/hooks/useTotalTextScale';

export function StreakBadge() {
  const streak = useStreak();
  const isLargeText = useTotalTextScale() > 1;
  const label = streak > 0 ? `${streak}-day streak` : 'No streak yet';
  return (
    <View className="flex-row items-center gap-1.5 rounded-full bg-panel px-3.5 py-2">
      <Icon name="flame" size={16} color={streak > 0 ? 'yellow' : 'muted'} />
      <Text variant="caption" font="medium" aria-label={label}>
        {isLargeText ? formatCount(streak, 'day') : label}
      </Text>
    </View>
  );
}
