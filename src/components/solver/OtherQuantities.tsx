import { View } from 'react-native';

import { MathView } from '@/components/math/MathView';
import { RichText } from '@/components/math/RichText';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import type { WorkedSolution } from '@/domain/solver/worked/workedSolution';

export function OtherQuantities({ quantities }: { quantities: WorkedSolution['otherQuantities'] }) {
  if (quantities.length === 0) return null;
  return (
    <Card className="gap-2.5">
      <Text role="heading" font="semibold">
        Your values also give
      </Text>
      {quantities.map(({ variable, equation }) => (
        <View
          key={variable.symbol}
          className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1 border-t border-divider pt-2.5"
        >
          <RichText variant="caption" color="muted">
            {variable.name}
          </RichText>
          <MathView tex={equation.tex} label={equation.speech} fontSize={17} align="left" />
        </View>
      ))}
    </Card>
  );
}
