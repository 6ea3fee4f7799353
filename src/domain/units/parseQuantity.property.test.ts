import fc from 'fast-check';

import { formatQuantity } from './formatQuantity';
import { parseQuantity } from './parseQuantity';
import { quantityKinds, type QuantityKindId } from './quantityKinds';
import { unitDefinitions } from './unitDefinitions';
import { defineVariable } from './variable';

const SEED = 20270109;
const kinds = Object.keys(quantityKinds) as QuantityKindId[];
const FRAGMENTS = [
  ...'0159.,  -+/*^()eEx×²⁻½π°%\'"µΩmkgsNKC=',
  '000',
  '10^',
  ' per ',
  'sq',
  'ft',
  'in',
  '1e308',
  '√',
  '∞',
  '\\',
  ' west',
];

function parseUnbounded(text: string, kind: QuantityKindId) {
  const variable = defineVariable('x', 'Quantity', kind, {
    min: null,
    max: null,
    isInteger: false,
  });
  return parseQuantity({ text, unitId: variable.siUnit }, variable);
}

it('returns a finite value or a message for any text', () => {
  const texts = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.string({ unit: fc.constantFrom(...FRAGMENTS) }),
    fc.string({ unit: fc.constantFrom(...FRAGMENTS), maxLength: 6 }).map((text) => `2${text}`),
  );
  fc.assert(
    fc.property(texts, fc.constantFrom(...kinds), (text, kind) => {
      const result = parseUnbounded(text, kind);
      expect(result.ok ? Number.isFinite(result.siValue) : result.error.message !== '').toBe(true);
    }),
    { seed: SEED, numRuns: 3000 },
  );
});

it('parses every printed number with its value and figure count', () => {
  const significands = fc
    .integer({ min: -999999999, max: 999999999 })
    .filter((value) => value !== 0);
  fc.assert(
    fc.property(significands, fc.integer({ min: -20, max: 10 }), (significand, exponent) => {
      const value = Number(`${significand}e${exponent}`);
      const sigFigs = String(Math.abs(significand)).length;
      expect(parseUnbounded(formatQuantity(value, 'e', sigFigs), 'charge')).toMatchObject({
        value,
        sigFigs: Number.isInteger(value) && Math.abs(value) <= 118 ? null : sigFigs,
        unitId: 'e',
      });
    }),
    { seed: SEED, numRuns: 500 },
  );
});

it('parses every printed unit as the same unit', () => {
  const cases = [
    ...kinds.flatMap((kind) => quantityKinds[kind].allowedUnits.map((id) => ({ id, kind }))),
    ...unitDefinitions,
  ];
  const misreadCases = cases.filter(({ id, kind }) =>
    [2.5, 3e-7].some((value) => {
      const result = parseUnbounded(formatQuantity(value, id, 2), kind);
      return !result.ok || result.unitId !== id || result.value !== value;
    }),
  );
  expect(misreadCases.map(({ id }) => id)).toEqual([]);
});
