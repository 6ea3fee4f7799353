import { areDimensionsEqual, createDimension } from '@/domain/units/dimension';
import { defineVariable } from '@/domain/units/variable';

import { inferDimension } from './inferDimension';
import { parseExpression } from './parseExpression';

const variables = [
  defineVariable('L', 'Length', 'length'),
  defineVariable('g', 'Gravity', 'gravity'),
  defineVariable('t', 'Time', 'time'),
  defineVariable('V', 'Volume', 'volume'),
  defineVariable('gamma', 'Heat capacity ratio', 'heatCapacityRatio'),
];
const inferSource = (source: string) => inferDimension(parseExpression(source), variables);

it.each([
  ['2*pi*sqrt(L/g)', { T: 1 }],
  ['L - g*t^2/2', { L: 1 }],
  ['cbrt(V)', { L: 1 }],
  ['speedOfLight*t', { L: 1 }],
  ['atan2(L, g*t^2)', {}],
  ['(V/L^3)^gamma', {}],
])('infers the dimension of %s', (source, exponents) => {
  expect(inferSource(source)).toEqual({ ok: true, dimension: createDimension(exponents) });
});

it.each(['L + t', 'sin(L)', '2^t', 'atan2(L, t)', 'V^gamma + V^2'])('rejects %s', (source) => {
  expect(inferSource(source).ok).toBe(false);
});

it('combines variable exponents', () => {
  const result = inferSource('V^gamma/V^(gamma - 1)');
  expect(result.ok && areDimensionsEqual(result.dimension, createDimension({ L: 3 }))).toBe(true);
});
