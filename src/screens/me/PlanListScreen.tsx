import { PlanRow } from '@/components/plans/PlanRow';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useAppStore } from '@/contexts/StoreContext';
import { sortPlans } from '@/domain/plans/sortPlans';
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
        <PlanRow key={plan.id} plan={plan} today={today} />
      ))}
    </Screen>
  );
}
