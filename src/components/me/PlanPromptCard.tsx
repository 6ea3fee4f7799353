import { Button } from '@/components/ui/Button';
import { GradientCard } from '@/components/ui/GradientCard';
import { Text } from '@/components/ui/Text';
import { useAppNavigation } from '@/hooks/useAppNavigation';

/** Replaces the countdown while no test is ahead. */
export function PlanPromptCard() {
  const navigation = useAppNavigation();
  return (
    <GradientCard>
      <Text role="heading" variant="heading" color="onBrand">
        Test coming up?
      </Text>
      <Text variant="caption" color="onBrand">
        Get a day-by-day schedule.
      </Text>
      <Button
        label="Plan for a test"
        variant="inverse"
        className="mt-3"
        onPress={() => navigation.navigate('PlanForm')}
      />
    </GradientCard>
  );
}
