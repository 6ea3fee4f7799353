import { PlanProgressRing } from '@/components/plans/PlanProgressRing';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useAppStore } from '@/contexts/StoreContext';
import { formatCountdown } from '@/domain/plans/formatCountdown';
import { sortPlans } from '@/domain/plans/sortPlans';
import { formatDay } from '@/domain/text/formatDay';
import { useToday } from '@/hooks/useToday';
import type { ScreenProps } from '@/navigation/routes';

export function PlanListScreen({ navigation }: ScreenProps<'PlanList'>) {
  const plans = useAppStore((state) => state.examPlans);
  const today = useToday();
  return (
    <Screen
      header={<ScreenHeader title="Exam plans" />}
      footer={
        <Button label="New plan" icon="add" onPress={() => navigation.navigate('PlanForm')} />
      }
    >
      {plans.length === 0 && (
        <EmptyState
          icon="calendar"
          title="No plans yet"
          message="Add your next test to get a day-by-day schedule that ends with review."
        />
      )}
      {sortPlans(plans, today).map((plan) => (
        <ListRow
          key={plan.id}
          variant="outlined"
          title={plan.name}
          subtitle={`${formatCountdown(plan.testDate, today)} · ${formatDay(plan.testDate, today)}`}
          trailing={<PlanProgressRing planId={plan.id} variant="row" />}
          onPress={() => navigation.navigate('PlanDetail', { planId: plan.id })}
        />
      ))}
    </Screen>
  );
}
