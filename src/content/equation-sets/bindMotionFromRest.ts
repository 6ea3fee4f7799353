import type { BoundFormula } from '@/domain/solver/equationSet';

import { bindFormula } from './bindFormula';
import { defineQuantity } from './defineQuantity';

/** Applies the equations of motion in `v`, `a`, `s` and `t` to a set that starts from rest. */
export function bindMotionFromRest(): BoundFormula[] {
  return [
    bindFormula('average-acceleration', { u: '0' }),
    bindFormula('displacement-from-average-velocity', { u: '0' }),
    defineQuantity('Distance from rest', 's = 1/2*a*t^2'),
    bindFormula('velocity-displacement', { u: '0' }),
  ];
}
