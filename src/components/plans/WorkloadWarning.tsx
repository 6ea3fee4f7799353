import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { MINUTES_PER_TASK } from '@/domain/plans/planRules';
import { useAnnouncement } from '@/hooks/useAnnouncement';

export function WorkloadWarning({ tasksPerDay }: { tasksPerDay: number }) {
  const message = `Covering every topic takes up to ${tasksPerDay * MINUTES_PER_TASK} minutes a day.`;
  useAnnouncement(message);
  return (
    <View className="flex-row items-center gap-2.5 rounded-field bg-yellow/10 px-3.5 py-2">
      <Icon name="warning" color="yellow" />
      <Text variant="caption" className="flex-1">
        {message}
      </Text>
    </View>
  );
}
