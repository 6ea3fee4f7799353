import { memoizeByIdentity } from '@/domain/common/memoizeByIdentity';

import type { EquationSet } from '../equationSet';

/** Returns one copy of the set for each fallback equation, with that equation added. */
export const listExtendedSets = memoizeByIdentity(
  ({ fallbackEquations = [], ...equationSet }: EquationSet): EquationSet[] =>
    fallbackEquations.map((equation) => ({
      ...equationSet,
      equations: [...equationSet.equations, equation],
    })),
);
