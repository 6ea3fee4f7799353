import { RichText } from '@/components/math/RichText';
import type { Formula } from '@/domain/solver/formula';
import { listFormulaConstants } from '@/domain/solver/listFormulaConstants';
import { joinProse } from '@/domain/solver/prose';
import { NO_BREAK_SPACE } from '@/domain/text/preventLineBreaks';

/** Explains the symbols of `formula` that have no field. */
export function FormulaConstants({ formula }: { formula: Formula }) {
  const names = listFormulaConstants(formula).map(
    ({ tex, name }) => `$${tex}$${NO_BREAK_SPACE}(${name})`,
  );
  if (names.length === 0) return null;
  return (
    <RichText variant="caption" color="muted">
      {`Filled in for you: ${joinProse(names, 'and').rich}`}
    </RichText>
  );
}
