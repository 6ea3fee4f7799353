import type { EquationSet } from '@/domain/solver/equationSet';

import { createIdLookup } from './createIdLookup';
import { equationSets } from './generated/equationSets';

export { equationSets };

export const findEquationSet = createIdLookup<EquationSet>(equationSets);
