import { View } from 'react-native';

import { MathView } from '@/components/math/MathView';
import { RichText } from '@/components/math/RichText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { WorkedSolution } from '@/domain/solver/worked/workedSolution';

type OtherQuantitiesProps = {
  quantities: WorkedSolution['otherQuantities'];
  onSelect: (symbol: string) => void;
};

export function OtherQuantities({ quantities, onSelect }: OtherQuantitiesProps) {
  if (quantities.length === 0) return null;
  return (
    <Card className="gap-2.5">
      <View>
        <Text role="heading" font="semibold">
          Your values also give
        </Text>
        <Text variant="caption" color="muted">
          Tap one to see its steps.
        </Text>
      </View>
      {quantities.map(({ variable, equation }) => (
        <Touchable
          key={variable.symbol}
          label={`${variable.name}: ${equation.speech}`}
          onPress={() => onSelect(variable.symbol)}
          className="min-h-touch flex-row items-center gap-2 border-t border-divider pt-2.5"
        >
          <View className="flex-1 gap-1">
            <RichText variant="caption" color="muted">
              {variable.name}
            </RichText>
            <MathView tex={equation.tex} label={equation.speech} fontSize={17} align="left" />
          </View>
          <Icon name="chevron-forward" color="muted" />
        </Touchable>
      ))}
    </Card>
  );
}
