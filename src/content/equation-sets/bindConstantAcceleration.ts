import type { BoundFormula } from '@/domain/solver/equationSet';

import { bindFormula } from './bindFormula';

/** Applies the equations of motion to a set whose time is `t`. */
export function bindConstantAcceleration({
  u = 'u',
  v = 'v',
  a = 'a',
  s = 's',
} = {}): BoundFormula[] {
  return [
    bindFormula('average-acceleration', { u, v, a }),
    bindFormula('displacement-from-average-velocity', { u, v, s }),
    bindFormula('displacement-constant-acceleration', { u, a, s }),
    bindFormula('velocity-displacement', { u, v, a, s }),
  ];
}
