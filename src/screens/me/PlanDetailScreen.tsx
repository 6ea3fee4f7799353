import { CountdownCard } from '@/components/plans/CountdownCard';
import { DeletePlanButton } from '@/components/plans/DeletePlanButton';
import { MissedTasks } from '@/components/plans/MissedTasks';
import { PlanCalendar } from '@/components/plans/PlanCalendar';
import { PlanEndNotice } from '@/components/plans/PlanEndNotice';
import { TaskSection } from '@/components/plans/TaskSection';
import { ReminderPermissionBanner } from '@/components/reminders/ReminderPermissionBanner';
import { ReminderRow } from '@/components/reminders/ReminderRow';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useAppStore } from '@/contexts/StoreContext';
import { describeDailyLoad } from '@/domain/plans/describeDailyLoad';
import { formatCount } from '@/domain/text/formatCount';
import { preventLineBreaks } from '@/domain/text/preventLineBreaks';
import { usePlanTasks } from '@/hooks/plans/usePlanTasks';
import { useUnreadTasksGuard } from '@/hooks/plans/useUnreadTasksGuard';
import { useToday } from '@/hooks/useToday';
import type { ScreenProps } from '@/navigation/routes';

/** In characters. The header could truncate a longer name, so the card shows that instead. */
const MAX_HEADER_NAME_LENGTH = 24;

export function PlanDetailScreen({ route, navigation }: ScreenProps<'PlanDetail'>) {
  const { planId } = route.params;
  const plan = useAppStore((state) => state.examPlans.find(({ id }) => id === planId));
  const tasks = usePlanTasks(planId);
  const today = useToday();
  const runIfTasksLoaded = useUnreadTasksGuard();

  // A deleted plan's screen stays mounted until its transition ends.
  if (!plan) return null;

  const { name, testDate, topicIds, dailyMinutes } = plan;
  const schedule = { tasks, testDate, today };
  const hasLongName = name.length > MAX_HEADER_NAME_LENGTH;
  const editButton = (
    <IconButton
      icon="create-outline"
      label="Edit plan"
      onPress={() => runIfTasksLoaded(() => navigation.navigate('PlanForm', { planId }))}
    />
  );
  const upcomingTasks = tasks.filter((task) => task.date >= today);
  const dailyLoad = preventLineBreaks(describeDailyLoad(dailyMinutes, upcomingTasks));

  return (
    <Screen
      header={<ScreenHeader title={hasLongName ? 'Exam plan' : name} trailing={editButton} />}
    >
      <CountdownCard
        {...schedule}
        planName={hasLongName ? name : undefined}
        detail={`${formatCount(topicIds.length, 'topic')} · ${dailyLoad}`}
      />
      {today < testDate ? (
        <>
          <ReminderPermissionBanner />
          <TaskSection title="Today" tasks={tasks.filter((task) => task.date === today)} />
        </>
      ) : (
        <PlanEndNotice {...schedule} />
      )}
      <PlanCalendar {...schedule} />
      {today <= testDate && <MissedTasks key={today} tasks={tasks} today={today} />}
      {today < testDate && <ReminderRow />}
      <DeletePlanButton plan={plan} />
    </Screen>
  );
}
