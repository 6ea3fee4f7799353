import { View } from 'react-native';

import { MathView } from '@/components/math/MathView';
import { RichText } from '@/components/math/RichText';
import { ListRow } from '@/components/ui/ListRow';
import type { Formula } from '@/domain/solver/formula';
import { printFormula } from '@/domain/solver/printFormula';
import type { Prose } from '@/domain/solver/prose';

type FormulaRowProps = { formula: Formula; note?: Prose; onPress: () => void };

export function FormulaRow({ formula, note, onPress }: FormulaRowProps) {
  const { tex, speech } = printFormula(formula);
  return (
    <ListRow
      variant="panel"
      title={formula.name}
      label={note ? `${formula.name}. ${note.plain}` : formula.name}
      accessibilityHint={speech}
      trailing={null}
      onPress={onPress}
      className="mb-2"
    >
      <View className="gap-1.5 pt-1.5">
        <MathView tex={tex} label={speech} fontSize={17} align="left" />
        {note && (
          <RichText variant="caption" color="muted">
            {note.rich}
          </RichText>
        )}
      </View>
    </ListRow>
  );
}
