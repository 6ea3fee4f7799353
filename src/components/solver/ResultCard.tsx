import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { ModelIgnores } from '@/components/formula/ModelIgnores';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { carryResult } from '@/domain/problems/carriedResult';
import type { SolverModel } from '@/domain/problems/problem';
import type { Solution } from '@/domain/solver/solution';
import { LEARNING_AID_DISCLAIMER } from '@/domain/solver/worked/formatSolutionText';
import type { SolveOutcome, SolverForm } from '@/hooks/solver/useSolverForm';
import { useWorkedSolution } from '@/hooks/solver/useWorkedSolution';

import { AnswerCard } from './AnswerCard';
import type { CarryRequest } from './CarrySheet';
import { OtherQuantities } from './OtherQuantities';
import { WorkedSteps } from './WorkedSteps';

type ResultCardProps = {
  model: SolverModel;
  outcome: SolveOutcome;
  solution: Solution;
  form: SolverForm;
  onCarry: (request: CarryRequest) => void;
};

export function ResultCard({ model, outcome, solution, form, onCarry }: ResultCardProps) {
  const { field: resultUnit } = useController({ control: form.control, name: 'resultUnitId' });
  const { workedSolution, isSaved, saveSolution, copySolution } = useWorkedSolution(
    model,
    outcome,
    solution,
    resultUnit.value,
  );
  const { results, steps, otherQuantities, assumptionsTitle, assumptions } = workedSolution;

  return (
    <View className="gap-block">
      <AnswerCard workedSolution={workedSolution} onUnitChange={resultUnit.onChange} />
      <Card>
        <WorkedSteps steps={steps} />
      </Card>
      <ModelIgnores title={assumptionsTitle} items={assumptions} />
      <View className="flex-row flex-wrap gap-2.5">
        <Button
          variant="secondary"
          icon={isSaved ? 'bookmark' : 'bookmark-outline'}
          label={isSaved ? 'Saved to history' : 'Save to history'}
          disabled={isSaved}
          onPress={saveSolution}
          className="grow"
        />
        <Button
          variant="secondary"
          icon="copy-outline"
          label="Copy"
          onPress={copySolution}
          className="grow"
        />
        {results.map(({ siValue, distinctQuantity: quantity }) => (
          <Button
            key={siValue}
            variant="secondary"
            icon="arrow-redo-outline"
            label={`Use ${results.length > 1 ? `${quantity.plain} ` : ''}in another formula`}
            onPress={() =>
              onCarry({
                title: `Use ${quantity.plain} in…`,
                result: carryResult(solution, siValue, resultUnit.value),
              })
            }
            className="w-full"
          />
        ))}
      </View>
      <OtherQuantities quantities={otherQuantities} onSelect={form.solveForSymbol} />
      <Text variant="caption" color="muted" className="text-center">
        {LEARNING_AID_DISCLAIMER}
      </Text>
    </View>
  );
}
