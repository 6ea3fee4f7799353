import { useRef } from 'react';
import { View } from 'react-native';

import { CountdownCard } from '@/components/plans/CountdownCard';
import { DeletePlanButton } from '@/components/plans/DeletePlanButton';
import { MissedTasks } from '@/components/plans/MissedTasks';
import { PlanCalendar } from '@/components/plans/PlanCalendar';
import { TodayTasks } from '@/components/plans/TodayTasks';
import { ReminderPermissionBanner } from '@/components/reminders/ReminderPermissionBanner';
import { ReminderRow } from '@/components/reminders/ReminderRow';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useAppStore } from '@/contexts/StoreContext';
import { formatCount } from '@/domain/text/formatCount';
import { usePlanTasks } from '@/hooks/plans/usePlanTasks';
import { useScreenScroll } from '@/hooks/useScreenScroll';
import { useToday } from '@/hooks/useToday';
import type { ScreenProps } from '@/navigation/routes';

export function PlanDetailScreen({ route, navigation }: ScreenProps<'PlanDetail'>) {
  const { planId } = route.params;
  const plan = useAppStore((state) => state.examPlans.find(({ id }) => id === planId));
  const { tasks } = usePlanTasks(planId);
  const today = useToday();
  const { scrollRef, scrollToOffset } = useScreenScroll();
  const calendarTop = useRef(0);

  // A deleted plan's screen stays mounted until its transition ends.
  if (!plan) return null;

  const scheduleProps = { tasks, today, testDate: plan.testDate };
  const isUpcoming = plan.testDate > today;
  const editButton = (
    <IconButton
      icon="create-outline"
      label="Edit plan"
      onPress={() => navigation.navigate('PlanForm', { planId })}
    />
  );
  const scrollToCalendar = () => scrollToOffset(calendarTop.current);

  return (
    <Screen header={<ScreenHeader title={plan.name} trailing={editButton} />} scrollRef={scrollRef}>
      <CountdownCard
        plan={plan}
        caption={`${formatCount(plan.topicIds.length, 'topic')} · ${plan.dailyMinutes} min a day`}
      />
      {isUpcoming && <ReminderPermissionBanner />}
      <TodayTasks {...scheduleProps} />
      {isUpcoming && <MissedTasks tasks={tasks} today={today} />}
      <View onLayout={(event) => (calendarTop.current = event.nativeEvent.layout.y)}>
        <PlanCalendar {...scheduleProps} onDayLayout={scrollToCalendar} />
      </View>
      {isUpcoming && <ReminderRow />}
      <DeletePlanButton plan={plan} />
    </Screen>
  );
}
