import { Touchable } from '@/components/ui/Touchable';
import { useAppStore } from '@/contexts/StoreContext';
import { formatCountdown } from '@/domain/plans/formatCountdown';
import { sortPlans } from '@/domain/plans/sortPlans';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useToday } from '@/hooks/useToday';

import { CountdownCard } from './CountdownCard';

/** Counts down to the nearest test. Draws nothing when no test is ahead. */
export function NextExamCard() {
  const navigation = useAppNavigation();
  const today = useToday();
  const plans = useAppStore((state) => state.examPlans);
  const plan = sortPlans(plans, today).find(({ testDate }) => testDate >= today);
  if (!plan) return null;

  return (
    <Touchable
      label={`Next exam: ${plan.name}, ${formatCountdown(plan.testDate, today)}`}
      onPress={() => navigation.navigate('PlanDetail', { planId: plan.id })}
    >
      <CountdownCard plan={plan} caption={plan.name} />
    </Touchable>
  );
}
