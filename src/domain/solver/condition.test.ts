import {
  getAnswers,
  getEquationSet,
  getErrorText,
  getFormula,
  getWorkedSolution,
} from '@test/helpers/solveProblem';

type Case = [modelId: string, unknown: string, inputs: Record<string, string>, expected: string];

it.each<Case>([
  ['closed-pipe-frequency', 'f_n', { n: '2', v: '340', L: '0.50' }, 'only odd'],
  ['closed-pipe-frequency', 'n', { f_n: '341', v: '340', L: '0.50' }, 'only odd'],
  ['wire-interior-field', 'B', { I: '10', r: '2', R: '1' }, 'outside the wire'],
  ['wire-interior-field', 'r', { I: '10', B: '4 uT', R: '1' }, 'outside the wire'],
  ['doppler-effect', 'f_o', { f_s: '500', v: '340', v_s: '400', v_o: '-400' }, 'before its sound'],
  ['catch-up-time', 't', { d: '10', v_1: '2', v_2: '3' }, 'never catches up'],
])('names the condition of %s when %s is sought from %j', (id, unknown, inputs, expected) => {
  expect(getErrorText(getFormula(id), unknown, inputs).detail).toContain(expected);
});

it.each<Case>([
  ['closed-pipe-frequency', 'f_n', { n: '3', v: '340', L: '0.500' }, '510 Hz'],
  ['wire-interior-field', 'B', { I: '10', r: '0.20 cm', R: '2.0 mm' }, '1.0 mT'],
  ['total-energy-kinetic-rest', 'K', { E: '0.511 MeV', m: '0.511 MeV/c^2' }, '0 MeV'],
])('solves %s for %s from %j, which meet its condition', (id, unknown, inputs, expected) => {
  expect(getAnswers(getFormula(id), unknown, inputs)).toEqual([expected]);
});

it.each<Record<string, string>>([
  { n: '2', v: '340', L: '0.50' },
  { n: '4', f_1: '170' },
])('applies a condition in an equation set, whichever equation takes %j', (inputs) => {
  expect(getErrorText(getEquationSet('closed-pipe'), 'f_n', inputs).detail).toContain('only odd');
});

it.each([
  ['1.0e8', [expect.stringContaining('relativity')]],
  ['1.0e6', []],
])('shows the warnings of a kinetic energy at %s m/s with its result', (v, expected) => {
  const { results } = getWorkedSolution(getFormula('kinetic-energy'), 'E_k', { m: '2.0', v });
  expect(results[0].notes.map((note) => note.plain)).toEqual(expected);
});
