import { STAGES } from '@/domain/catalog/stages';

import { formulas } from '../formulaCatalog';
import { getStarterFormula, listStarterEquationSets } from './starterModels';

describe.each(STAGES)('%s', (stage) => {
  it('starts on a formula of the catalog', () => {
    expect(formulas).toContain(getStarterFormula(stage));
  });

  it('suggests three situations of its own', () => {
    expect(listStarterEquationSets(stage).map((set) => set.stage)).toEqual([stage, stage, stage]);
  });
});
