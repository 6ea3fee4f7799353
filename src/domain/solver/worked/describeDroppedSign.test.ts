import type { QuantityKindId } from '@/domain/units/quantityKinds';
import { defineVariable } from '@/domain/units/variable';

import { describeDroppedSign } from './describeDroppedSign';

it.each<[string, QuantityKindId, string | null]>([
  ['g = −9.80', 'gravity', 'Read as 9.80 m/s², since only its size is used.'],
  ['9.8', 'gravity', null],
  ['−9.8 kg', 'gravity', null],
  ['−9.8', 'acceleration', null],
])('describes "%s" in a field of kind %s as %j', (text, kind, expected) => {
  const variable = defineVariable('g', 'Value', kind);
  expect(describeDroppedSign({ text, unitId: variable.siUnit }, variable)).toBe(expected);
});
