import { getFormula } from '@test/helpers/solveProblem';

import { defineVariable } from '@/domain/units/variable';

import { listCarryTargets } from './carriedResult';

it('does not carry a negative result into a variable that would drop its sign', () => {
  const source = defineVariable('a', 'Acceleration', 'acceleration');
  const input = { text: '-3.2', unitId: 'm/s^2' };
  expect(listCarryTargets([getFormula('apparent-weight')], { source, input })).toMatchObject([
    { variable: { symbol: 'a' } },
  ]);
});
