import type { Formula } from '@/domain/solver/formula';

import { createIdLookup } from './createIdLookup';
import { formulas } from './generated/formulas';

export { formulas };

export const findFormula = createIdLookup<Formula>(formulas);
