import { resolveSigFigs } from '@/domain/units/significantFigures';

import type { Known, Solution } from './solution';

/** Returns the figure count of a result that depends on `knowns`, and the input that sets it. */
export function resolvePrecision(knowns: Known[]): Pick<Solution, 'sigFigs' | 'limitingKnown'> {
  const { sigFigs, limitingIndex } = resolveSigFigs(knowns.map(({ quantity }) => quantity.sigFigs));
  return { sigFigs, limitingKnown: limitingIndex === null ? null : knowns[limitingIndex] };
}
