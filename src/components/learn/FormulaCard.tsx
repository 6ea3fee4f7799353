import { memo } from 'react';
import { View } from 'react-native';

import { ModelIgnores } from '@/components/formula/ModelIgnores';
import { MathView } from '@/components/math/MathView';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import type { Formula } from '@/domain/solver/formula';
import { printFormula } from '@/domain/solver/printFormula';
import { useAppNavigation } from '@/hooks/useAppNavigation';

import { VariableTable } from './VariableTable';
import { VerifiedBadge } from './VerifiedBadge';

type FormulaCardProps = { formula: Formula; hasDetails: boolean };

export const FormulaCard = memo(function FormulaCard({ formula, hasDetails }: FormulaCardProps) {
  const navigation = useAppNavigation();
  const { tex, speech } = printFormula(formula);
  const openSolver = () =>
    navigation.navigate('SolverTab', { screen: 'Solver', params: { formulaId: formula.id } });

  return (
    <Card>
      <View className="-my-2.5 gap-2">
        <View className="flex-row items-center gap-3">
          <Text role="heading" font="semibold" className="flex-1 py-2">
            {formula.name}
          </Text>
          <VerifiedBadge />
        </View>
        <MathView tex={tex} label={speech} />
        {hasDetails && (
          <View className="gap-2 pt-2">
            <VariableTable formula={formula} />
            <ModelIgnores items={formula.ignores} />
          </View>
        )}
        <Button
          variant="link"
          label="Solve with this formula"
          spokenLabel={`Solve with this formula: ${formula.name}`}
          trailingIcon="arrow-forward"
          onPress={openSolver}
        />
      </View>
    </Card>
  );
});
