import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useStreak } from '@/hooks/progress/useStreak';

export function StreakBadge() {
  const streak = useStreak();
  return (
    <View className="flex-row items-center gap-1.5 rounded-full bg-panel px-3.5 py-2">
      <Icon name="flame" size={16} color={streak > 0 ? 'yellow' : 'muted'} />
      <Text variant="caption" font="medium">
        {streak > 0 ? `${streak}-day streak` : 'No streak'}
      </Text>
    </View>
  );
}
