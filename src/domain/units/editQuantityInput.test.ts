import { insertPowerOfTen, moveUnitToPicker, selectUnit, toggleSign } from './editQuantityInput';
import { defineVariable } from './variable';

const length = defineVariable('L', 'Length', 'length');

it.each([
  ['|', '-'],
  ['9.8|', '-9.8'],
  ['−9.8|', '9.8'],
  ['+3|', '-3'],
  ['1.6×10^|', '1.6×10^-'],
  ['1.6×10^19|', '1.6×10^-19'],
  ['1.6e-19|', '1.6e19'],
  ['1.6|×10^-19', '-1.6×10^-19'],
  ['2e3 m|', '-2e3 m'],
])('toggles the sign at the caret in %s', (markedText, expected) => {
  expect(toggleSign(markedText.replace('|', ''), markedText.indexOf('|'))).toBe(expected);
});

it.each([
  ['4.7', '4.7×10^'],
  ['', '1×10^'],
  ['-', '-1×10^'],
  ['4,7 km', '4,7×10^ km'],
  ['4.7×10^3', '4.7×10^3'],
])('inserts one power of ten after the digits of %j', (text, expected) => {
  expect(insertPowerOfTen(text)).toBe(expected);
});

it.each([
  ['2.50', '2.50'],
  ['2.50 km', '2.50'],
  ['2.50 m/s²', '2.50'],
  ['2.50 apples', '2.50'],
  ['5 ft 10 in', '70'],
  ['2.50 km west', '2.50 west'],
  ['4.7×10^', '4.7×10^'],
  ['1/2π', '1/2π'],
  ['', ''],
])('removes the typed unit of %j when a unit is selected', (text, expected) => {
  expect(selectUnit({ text, unitId: 'm' }, 'in', length)).toEqual({ text: expected, unitId: 'in' });
});

it('moves a typed unit to the picker', () => {
  expect(moveUnitToPicker({ text: '75.0 cm', unitId: 'm' }, length)).toEqual({
    text: '75.0',
    unitId: 'cm',
  });
});
