import { parseISO } from 'date-fns/parseISO';

import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { countDoneTasks } from '@/domain/plans/countDoneTasks';
import { formatCountdown } from '@/domain/plans/formatCountdown';
import type { ExamPlan } from '@/domain/records/examPlan';
import { formatCount } from '@/domain/text/formatCount';
import { formatShortDate } from '@/domain/text/formatShortDate';
import { usePlanTasks } from '@/hooks/plans/usePlanTasks';
import { useAppNavigation } from '@/hooks/useAppNavigation';

import { PlanProgressRing } from './PlanProgressRing';

export function PlanRow({ plan, today }: { plan: ExamPlan; today: string }) {
  const navigation = useAppNavigation();
  const { id: planId, name, testDate } = plan;
  const tasks = usePlanTasks(planId);
  const dateSummary = `${formatCountdown(testDate, today)} · ${formatShortDate(parseISO(testDate), today)}`;
  const taskSummary = `${countDoneTasks(tasks)} of ${formatCount(tasks.length, 'task')} done`;

  return (
    <ListRow
      variant="outlined"
      title={name}
      subtitle={dateSummary}
      label={`${name}, ${dateSummary}, ${taskSummary}`}
      trailing={<PlanProgressRing tasks={tasks} variant="row" />}
      onPress={() => navigation.navigate('PlanDetail', { planId })}
    >
      <Text variant="caption" color="muted">
        {taskSummary}
      </Text>
    </ListRow>
  );
}
