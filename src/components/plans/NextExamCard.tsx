import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { formatCountdown } from '@/domain/plans/formatCountdown';
import type { ExamPlan } from '@/domain/records/examPlan';
import { formatCount } from '@/domain/text/formatCount';
import { usePlanTasks } from '@/hooks/plans/usePlanTasks';
import { useAppNavigation } from '@/hooks/useAppNavigation';

import { CountdownCard } from './CountdownCard';
import type { ScheduleProps } from './scheduleProps';

function describeToday({ tasks, testDate, today }: ScheduleProps): string {
  if (today === testDate) return 'Good luck today';
  const undoneCount = tasks.filter((task) => task.date === today && !task.done).length;
  return undoneCount > 0 ? `${formatCount(undoneCount, 'task')} to do today` : 'Done for today';
}

export function NextExamCard({ plan, today }: { plan: ExamPlan; today: string }) {
  const navigation = useAppNavigation();
  const schedule = { tasks: usePlanTasks(plan.id), testDate: plan.testDate, today };
  const todaySummary = describeToday(schedule);
  const footer = (
    <View className="flex-row items-center gap-2">
      <Text font="semibold" color="onBrand" className="flex-1">
        {todaySummary}
      </Text>
      <Icon name="chevron-forward" color="onBrand" />
    </View>
  );

  return (
    <Touchable
      label={`Next exam: ${plan.name}, ${formatCountdown(plan.testDate, today)}, ${todaySummary}`}
      onPress={() => navigation.navigate('PlanDetail', { planId: plan.id })}
    >
      <CountdownCard {...schedule} planName={plan.name} footer={footer} />
    </Touchable>
  );
}
