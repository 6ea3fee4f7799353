import { createSearchIndex } from '@/domain/search/createSearchIndex';
import type { EquationSet } from '@/domain/solver/equationSet';

import { equationSets } from '../equationSetCatalog';

export const searchEquationSets = createSearchIndex<EquationSet>(equationSets, {
  name: { getText: (equationSet) => equationSet.name, boost: 6 },
  keywords: { getText: (equationSet) => equationSet.keywords.join(), boost: 3 },
  summary: { getText: (equationSet) => equationSet.summary },
  variables: { getText: (equationSet) => equationSet.variables.map(({ name }) => name).join() },
});
