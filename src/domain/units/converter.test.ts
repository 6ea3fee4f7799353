import { createConverterVariable, inferKind, listConversions } from './converter';
import { parseQuantity } from './parseQuantity';
import { quantityKinds, type QuantityKindId } from './quantityKinds';

function convertText(text: string, kind: QuantityKindId) {
  const variable = createConverterVariable(kind);
  const quantity = parseQuantity({ text, unitId: variable.siUnit }, variable);
  return quantity.ok ? listConversions(quantity, variable) : [];
}

it.each<[string, QuantityKindId, QuantityKindId]>([
  ['5', 'mass', 'mass'],
  ['60 mph', 'length', 'speed'],
  ['3 Nm', 'length', 'torque'],
  ['1 h 30 min', 'length', 'time'],
  ['90 rpm', 'length', 'angularVelocity'],
  ['90 rpm', 'frequency', 'frequency'],
  ['20 C', 'length', 'charge'],
  ['20 C', 'temperature', 'temperature'],
  ['20 °C', 'temperatureDifference', 'temperatureDifference'],
  ['5 apples', 'length', 'length'],
  ['1,500 kg', 'length', 'length'],
  ['8 mw', 'length', 'power'],
  ['5 ms^-1', 'length', 'speed'],
  ['9.8 ms-2', 'length', 'acceleration'],
  ['401 W/mK', 'length', 'thermalConductivity'],
  ['5 ms', 'length', 'time'],
])('infers the kind of %j with %s selected as %s', (text, selectedKind, expected) => {
  expect(inferKind(text, selectedKind)).toBe(expected);
});

it('does not round a conversion to the typed figures', () => {
  expect(convertText('1 mi', 'length')).toContainEqual({ value: 1.609344, unitId: 'km' });
});

it('converts a value beyond the range of its kind', () => {
  expect(convertText('-2 kg', 'mass')).toContainEqual({ value: -2000, unitId: 'g' });
});

it('converts no temperature below absolute zero', () => {
  expect(convertText('-300 °C', 'temperature')).toEqual([]);
});

it('lists at least the picker units for every kind', () => {
  for (const kind of Object.keys(quantityKinds) as QuantityKindId[]) {
    const unitIds = convertText('2', kind).map(({ unitId }) => unitId);
    expect(unitIds).toEqual(expect.arrayContaining([...quantityKinds[kind].allowedUnits]));
  }
});
