import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import type { SolverForm } from '@/hooks/solver/useSolverForm';

export function SolveButtons({ form }: { form: SolverForm }) {
  return (
    <View className="flex-row gap-2">
      <Button label="Solve" onPress={form.submitProblem} className="flex-1" />
      <Button
        variant="secondary"
        label="Clear"
        spokenLabel="Clear values"
        onPress={form.clearValues}
      />
    </View>
  );
}
