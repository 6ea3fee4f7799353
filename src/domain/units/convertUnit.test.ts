import unitReference from '@test/fixtures/unit-reference.json';

import { convertFromSi, convertToSi } from './convertUnit';
import { findDefaultKind } from './findDefaultKind';
import { getUnit } from './getUnit';

describe('convertToSi', () => {
  it.each(unitReference.units)(
    'converts $unit to $siUnit',
    ({ unit: unitId, siUnit, factor, offset }) => {
      const unit = getUnit(unitId);
      const siValue = convertToSi(7, unitId, findDefaultKind(unit) ?? 'number');
      // The reference has the CODATA 2018 atomic mass unit.
      const tolerance = unitId === 'u' ? 1e-8 : 1e-13;
      expect(unit.dimension).toEqual(getUnit(siUnit).dimension);
      expect(Math.abs(siValue / (7 * factor + offset) - 1)).toBeLessThan(tolerance);
    },
  );

  it('throws for a unit of another kind', () => {
    expect(() => convertToSi(1, 'km', 'time')).toThrow('unitId "km" is not a unit of kind "time"');
  });
});

describe('convertFromSi', () => {
  it('applies the offset to a temperature', () => {
    expect(convertFromSi(373.15, 'degF', 'temperature')).toBeCloseTo(212, 10);
  });

  it('applies no offset to a temperature difference', () => {
    expect(convertFromSi(10, 'degF', 'temperatureDifference')).toBeCloseTo(18, 10);
  });

  it('returns exactly 0 °C for 32 °F', () => {
    expect(convertFromSi(convertToSi(32, 'degF', 'temperature'), 'degC', 'temperature')).toBe(0);
  });
});
