import { getFormula, getWorkedSolution } from '@test/helpers/solveProblem';

import { layoutTex } from '@/domain/text/layoutTex';

// The steps of a 360-point phone with large text: 278 points at 22.5 points, shrinking to 15.
const SMALL_PHONE_WIDTH_EM = 278 / 22.5;
const MIN_SCALE = 15 / 22.5;

function listSubstitutions(formulaId: string, unknown: string, inputs: Record<string, string>) {
  return getWorkedSolution(getFormula(formulaId), unknown, inputs)
    .steps.flatMap((step) => step.lines)
    .filter((line) => line.role === 'substitution');
}

it('evaluates the discriminant once for both roots', () => {
  const inputs = { s: '15.0', u: '20.0', a: '-9.80' };
  const lines = listSubstitutions('displacement-constant-acceleration', 't', inputs);
  expect(lines.map((line) => line.plain)).toEqual([
    'u² + 2as = (20.0 m/s)² + 2(−9.80 m/s²)(15.0 m) = 106 m²/s²',
    't = (−20.0 m/s + √(106 m²/s²))/(−9.80 m/s²) = 0.990 s',
    't = (−20.0 m/s − √(106 m²/s²))/(−9.80 m/s²) = 3.09 s',
  ]);
});

it('substitutes into a fraction of products in one line', () => {
  const lines = listSubstitutions('photon-energy-wavelength', 'E', { lambda: '500 nm' });
  expect(lines).toHaveLength(1);
});

it('does not round a subexpression whose leading digits then cancel', () => {
  // u² + 2as is 810000.0196 m²/s², and with five figures the numerator would be 0.
  const inputs = { s: '0.00100', u: '900', a: '9.80' };
  const lines = listSubstitutions('displacement-constant-acceleration', 't', inputs);
  expect(lines.filter((line) => line.plain.startsWith('u² + 2as'))).toEqual([]);
  expect(lines.at(-1)?.plain).toMatch(/= 1\.11 × 10⁻⁶ s$/);
});

it.each<[string, string, string, Record<string, string>, string]>([
  [
    "its operands' units",
    'de-broglie-kinetic-energy',
    'lambda',
    { m: '9.11e-31 kg', K: '2.00e-17 J' },
    '3.644 × 10⁻⁴⁷ kg·J',
  ],
  [
    'base units if they are fewer',
    'orbital-speed',
    'v',
    { M: '5.97e24', r: '7.20e6' },
    '5.5341 × 10⁷ m²/s²',
  ],
  [
    "a variable's unit",
    'energy-momentum-relation',
    'm',
    { E: '8.33e-11 J', p: '2.00e-19 kg*m/s' },
    '5.9958 × 10⁻¹¹ J',
  ],
  [
    'radians for a phase',
    'traveling-wave',
    'y',
    { A: '0.0500', k: '2.00', x: '1.50', omega: '12.0', t: '0.200' },
    '0.600 rad',
  ],
])('gives a subexpression %s', (_, formulaId, unknown, inputs, expected) => {
  const [firstLine] = listSubstitutions(formulaId, unknown, inputs);
  expect(firstLine.plain.split(' = ').at(-1)).toBe(expected);
});

it.each(['ice-in-drink', 'projectile-range-from-height', 'vis-viva', 'planck-law'])(
  'fits the example of %s on a small phone without scrolling',
  (formulaId) => {
    const { unknown, inputs } = getFormula(formulaId).example;
    const overflowingLines = listSubstitutions(formulaId, unknown, inputs).filter(
      ({ tex }) => layoutTex(tex, SMALL_PHONE_WIDTH_EM, MIN_SCALE).isOverflowing,
    );
    expect(overflowingLines).toEqual([]);
  },
);
