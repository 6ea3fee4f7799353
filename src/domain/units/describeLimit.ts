import { printVariable } from '@/domain/expression/printSymbol';

import { convertFromSi } from './convertUnit';
import { formatQuantity } from './formatQuantity';
import { roundToSigFigs } from './significantFigures';
import type { Variable } from './variable';

// Enough for −459.67 °F.
const LIMIT_SIG_FIGS = 5;
// The limit on everyday speeds, 3.00 × 10⁸ m/s, is c at this precision.
const LIGHT_SPEED_SIG_FIGS = 3;

function describeComparison(variable: Variable, bound: 'min' | 'max'): string {
  if (bound === 'min') return variable.isMinExclusive ? 'greater than' : 'at least';
  return variable.isMaxExclusive ? 'less than' : 'at most';
}

/** States a bound of `variable` in `unitId`, followed by its reason where it has one. */
export function describeLimit(
  variable: Variable,
  bound: 'min' | 'max',
  unitId: string,
  symbolText = printVariable(variable).plain,
): string {
  const siLimit = variable[bound];
  if (siLimit === null) throw new Error(`Variable "${variable.symbol}" has no ${bound}`);
  const limit = roundToSigFigs(
    convertFromSi(siLimit, unitId, variable.kind),
    unitId === 'c' ? LIGHT_SPEED_SIG_FIGS : LIMIT_SIG_FIGS,
  );
  const comparison = describeComparison(variable, bound);
  const sentence = `${symbolText} must be ${comparison} ${formatQuantity(limit, unitId)}.`;
  // With both bounds, the reason explains the upper one unless the lower one is nonzero too.
  const isSignLimit = bound === 'min' && siLimit === 0 && variable.max !== null;
  return variable.limitReason && !isSignLimit ? `${sentence} ${variable.limitReason}` : sentence;
}
