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

describe('a force that is weaker than friction', () => {
  it.each<[string, Record<string, string>]>([
    ['block-on-incline', { theta: '10°' }],
    ['block-up-incline', { theta: '10°', F: '20' }],
    ['pushed-crate', { F: '20' }],
    ['angled-pull', { theta: '10°', F: '20' }],
  ])('gives no acceleration from rest in %s', (id, inputs) => {
    const allInputs = { ...inputs, m: '10', mu: '0.50', g: '10', u: '0' };
    expect(getErrorText(getEquationSet(id), 'a', allInputs).detail).toMatch(/at rest|too weak/);
  });

  it('gives the normal force, and nothing that assumes sliding', () => {
    const inputs = { theta: '30°', F: '20', m: '10', mu: '0.50', g: '10', u: '0' };
    expect(getWorkedSolution(getEquationSet('angled-pull'), 'N', inputs)).toMatchObject({
      results: [{ quantity: { plain: '90 N' } }],
      otherQuantities: [{ variable: { symbol: 'F_x' } }],
    });
  });

  it('slows a crate that is already sliding', () => {
    const inputs = { F: '20', m: '10', mu: '0.50', g: '10', u: '4.0' };
    expect(getAnswers(getEquationSet('pushed-crate'), 'a', inputs)).toEqual(['−3.0 m/s²']);
  });
});
