import { parseQuantity } from './parseQuantity';
import type { QuantityKindId } from './quantityKinds';
import { defineVariable } from './variable';

function parseText(text: string, kind: QuantityKindId = 'number', unitId?: string) {
  const variable = defineVariable('t', 'Quantity', kind);
  return parseQuantity({ text, unitId: unitId ?? variable.siUnit }, variable);
}

function createCloseMatcher(expected: number) {
  return expect.closeTo(expected, 10 - Math.floor(Math.log10(Math.abs(expected) || 1)));
}

describe('numbers', () => {
  it.each<[string, number, number | null]>([
    ['4.7e3', 4700, 2],
    ['4.7E3', 4700, 2],
    ['4.7 x 10^3', 4700, 2],
    ['4.7*10^3', 4700, 2],
    ['4.7×10³', 4700, 2],
    ['4.7·10³', 4700, 2],
    ['4.7 X 10 ^ 3', 4700, 2],
    ['4.7*10**3', 4700, 2],
    ['4.7 e+3', 4700, 2],
    ['4.7 × 10^{-3}', 0.0047, 2],
    ['4.7 × 10−3', 0.0047, 2],
    ['10^8', 1e8, 1],
    ['10^(-3)', 1e-3, 1],
    ['-10⁻³', -1e-3, 1],
    ['4,5', 4.5, 2],
    ['0,250', 0.25, 3],
    ['6,67e-11', 6.67e-11, 3],
    ['1,602e-19', 1.602e-19, 4],
    ['1234,567', 1234.567, 7],
    ['12 000', 12000, 5],
    ['12\u00a0000', 12000, 5],
    ['12\u202f000', 12000, 5],
    ['12\u2009000,5', 12000.5, 6],
    ['12’000', 12000, 5],
    ['1,200,000', 1.2e6, 7],
    ['1.200.000', 1.2e6, 7],
    ['12,00,000', 1.2e6, 7],
    ['1,234.5', 1234.5, 5],
    ['1.234,5', 1234.5, 5],
    ['9.806 65', 9.80665, 6],
    ['1.500', 1.5, 4],
    ['−6.2', -6.2, 2],
    ['– 6.2', -6.2, 2],
    ['+3', 3, 1],
    ['.5', 0.5, 1],
    ['5.', 5, 1],
    ['  5 ', 5, 1],
    ['\ufeff5\r\n', 5, 1],
    ['１２．５', 12.5, 3],
    ['2.50', 2.5, 3],
    ['0.0040', 0.004, 2],
    ['100', 100, 3],
    ['0', 0, null],
    ['-0.00', 0, null],
    ['150 million', 1.5e8, 3],
    ['4.6 Billion', 4.6e9, 2],
    ['\u0669\u066b\u0668', 9.8, 2],
    ['3/4', 0.75, null],
    ['-3 / 4', -0.75, null],
    ['1 1/2', 1.5, null],
    ['½', 0.5, null],
    ['1½', 1.5, null],
    ['-½', -0.5, null],
    ['π/4', Math.PI / 4, null],
    ['2pi', 2 * Math.PI, null],
    ['0.50π', Math.PI / 2, 2],
    ['120√2', createCloseMatcher(169.705627485), null],
    ['1.50 sqrt(2)', createCloseMatcher(2.12132034356), 3],
    ['-√3/2', createCloseMatcher(-0.866025403784), null],
    ['1/√2', createCloseMatcher(0.707106781187), null],
    ['5 root 3', createCloseMatcher(8.66025403784), null],
    ['√6.25', 2.5, 3],
    ['3x10e8', 3e8, 1],
    ['6.67 x 10 -11', 6.67e-11, 3],
    ['3.0 times 10^8', 3e8, 2],
    ['$3.0 \\times 10^{8}$', 3e8, 2],
    ['1\\frac{1}{2}', 1.5, null],
    ['(−6.2)', -6.2, 2],
    ['minus 6.2', -6.2, 2],
    ['about 6.2', 6.2, 2],
    ['at rest', 0, null],
    ['40×', 40, 2],
    ['\u0967\u0968', 12, 2],
  ])('parses %j as %d with figure count %p', (text, siValue, sigFigs) => {
    expect(parseText(text)).toMatchObject({ siValue, sigFigs });
  });

  it('offers both meanings of a comma before three digits', () => {
    expect(parseText('1,500 km', 'length')).toMatchObject({
      error: {
        message: '1500 or 1.500?',
        choices: [
          { label: '1500', text: '1500 km' },
          { label: '1.500', text: '1.500 km' },
        ],
      },
    });
  });

  it.each([
    ['', 'empty'],
    ['  ', 'empty'],
    ['abc', 'notANumber'],
    ['NaN', 'notANumber'],
    ['Infinity', 'infinite'],
    ['-', 'notANumber'],
    ['.', 'notANumber'],
    ['--5', 'notANumber'],
    ['1.2.3', 'notANumber'],
    ['1,23,4', 'notANumber'],
    ['5 10', 'notANumber'],
    ['2+3', 'arithmetic'],
    ['2x3', 'arithmetic'],
    ['5²', 'arithmetic'],
    ['1/2π', 'arithmetic'],
    ['5-√2', 'arithmetic'],
    ['5-pi', 'notANumber'],
    ['5.0 ± 0.1', 'uncertainty'],
    ['5.0 +/- 0.1', 'uncertainty'],
    ['√½', 'notANumber'],
    ['\\sqrt{2}3', 'notANumber'],
    ['1/√0', 'zeroDenominator'],
    ['1:30', 'notANumber'],
    ['1 000/3', 'notANumber'],
    ['4.7 x 103', 'notANumber'],
    ['4.7×10^', 'notANumber'],
    ['4.7e-', 'notANumber'],
    ['1e2.5', 'notANumber'],
    ['1/0', 'zeroDenominator'],
    ['1e999', 'numberOutOfRange'],
    ['1e-999', 'numberOutOfRange'],
    ['1'.repeat(101), 'tooLong'],
  ])('rejects %j as %s', (text, code) => {
    expect(parseText(text)).toMatchObject({ error: { code, symbol: 't' } });
  });

  it('treats an integer count as exact', () => {
    expect(parseText('200', 'count')).toMatchObject({ siValue: 200, sigFigs: null });
  });

  it('rejects a fractional count', () => {
    expect(parseText('2.5', 'count')).toMatchObject({
      error: { message: 't must be a whole number' },
    });
  });

  it('takes the figure count of a carried result from the input', () => {
    const input = { text: '19.6', unitId: 'm/s', sigFigs: 2 };
    expect(parseQuantity(input, defineVariable('v', 'Speed', 'speed'))).toMatchObject({
      siValue: 19.6,
      sigFigs: 2,
    });
  });
});

describe('typed units', () => {
  const groups: [QuantityKindId, number, string[]][] = [
    [
      'speed',
      10,
      ['36 km/h', '36km/h', '36 kph', '36 KM/H', '36 km/hr', '36 kmh-1', '36 kilometres per hour'],
    ],
    [
      'speed',
      5,
      [
        '5 ms^-1',
        '5 ms⁻¹',
        '5 m.s-1',
        '5 m / sec',
        '5 Meters Per Second',
        'v₀ = 5 m/s.',
        '≈ 5 m/s',
      ],
    ],
    ['speed', 26.8224, ['60 mph', '60 MPH', '60 miles per hour', '60 miles an hour']],
    ['speed', 0.95 * 299792458, ['0.95c']],
    [
      'acceleration',
      9.8,
      ['9.8 m/s^2', '9.8 m/s²', '9.8 m s-2', '9.8 m/s2', '9.8 m/s/s', '9.8 ms^(-2)'],
    ],
    ['acceleration', 9.8, ['9.8 N/kg', '9.8 meters per second squared']],
    ['acceleration', 19.6133, ['2 g', '2 G', '2 g₀']],
    [
      'specificHeatCapacity',
      4186,
      ['4186 J/(kg·°C)', '4186 J/kg K', '4186 J/kg·K', '4186 J/kgK', '4186 J/kg/K'],
    ],
    [
      'specificHeatCapacity',
      4186,
      ['4186 J/kg°C', '4186 J/kg C', '4186 Jkg-1K-1', '4.186 J/g ºC', '4186 j/kgk'],
    ],
    ['thermalConductivity', 401, ['401 W/mK', '401 W/m-K', '401 Wm⁻¹K⁻¹']],
    ['time', 7200, ['2 hours', '2 hrs', '120 min', '120 mins', '7200 sec']],
    ['time', 5400, ['1 h 30 min', '1h30min', '1 hour and 30 minutes', '1 1/2 h']],
    ['ratio', 0.5, ['50 %', '50%', '50 percent', '50 per cent']],
    ['capacitance', 2e-6, ['2 \u00b5F', '2 \u03bcF', '2 uF', '2 uf', '2 microfarads']],
    ['capacitance', 2e-12, ['2 pf']],
    [
      'resistance',
      2000,
      ['2 k\u03a9', '2 k\u2126', '2 kohm', '2 kOhm', '2k ohms', '2 kilo-ohms', '2 KΩ'],
    ],
    [
      'temperature',
      293.15,
      ['20 °C', '20 degC', '20 C', '20° C', '20℃', '20 degrees Celsius', '20c', '68 F'],
    ],
    ['mass', 5, ['5 KG', '5 Kg', '5 kgs', '5 kilogrammes']],
    ['length', 3000, ['3 Km', '3 kms']],
    ['length', 0.3048, ['1 ft', '1 foot', "1'", '12″']],
    ['length', 1.778, ['5 ft 10 in', `5'10"`, '5’ 10”', '5 feet, 10 inches']],
    ['length', 3.08567758149137e16, ['1 pc']],
    ['length', 9460730472580800, ['1 light-year', '1 light year']],
    ['length', 1e-10, ['1 \u00c5', '1 \u212b']],
    ['area', 2, ['2 sq m', '2 sq. m', '2 square metres', '2 m2']],
    ['volume', 2e-6, ['2 cc', '2 ml', '2 cubic centimeters']],
    ['power', 8e-3, ['8 mW']],
    ['power', 8e6, ['8 MW']],
    ['energy', 4184, ['1 Cal', '1 kcal', '1 Calorie', '1000 calories']],
    ['energy', 3.6e6, ['1 kWh', '1 kwh', '1 kW h', '1 kilowatt-hour']],
    ['energy', 1.602176634e-19, ['1eV', '1 ev', '1 electron volt']],
    ['torque', 3, ['3 Nm', '3 N m', '3 N-m', '3 newton-meters']],
    ['momentum', 3, ['3 kgm/s', '3 kg m/s', '3 kgms^-1', '3 Ns', '3 m/s*kg']],
    ['force', 4.4482216152605, ['1 lb', '1 pound']],
    ['force', 5000, ['5 kn']],
    ['pressure', 6894.75729316836, ['1 lb/in²', '1 pound per square inch']],
    ['pressure', 133.322387415, ['1 mm Hg']],
    ['charge', 3.204353268e-19, ['2e', '2 e']],
    ['charge', 2e-19, ['2e-19']],
    ['expansionCoefficient', 12e-6, ['12e-6 1/degC', '12e-6/°C', '12e-6 per kelvin', '12e-6 C^-1']],
    ['frequency', 2, ['120.0 rpm', '2 rev/s', '2 1/s', '2 cycles per second']],
    ['angularVelocity', 3 * Math.PI, ['90.0 rpm', '90 revolutions per minute']],
    ['angle', (30.25 * Math.PI) / 180, ['30.25°', '30.25º', '30.25 degrees', '30° 15′']],
    ['count', 500, ['500 turns']],
    ['temperatureDifference', 10, ['10.0 °C', '18.0 °F', '10 K']],
    ['absorbedDose', 1, ['100 rad']],
  ];

  it.each(
    groups.flatMap(([kind, siValue, texts]) => texts.map((text) => ({ text, kind, siValue }))),
  )('parses $text in a field of kind $kind', ({ text, kind, siValue }) => {
    expect(parseText(text, kind)).toMatchObject({ siValue: createCloseMatcher(siValue) });
  });

  it('uses the picker unit for a bare number', () => {
    expect(parseText('2', 'time', 'min')).toMatchObject({ siValue: 120, value: 2, unitId: 'min' });
  });

  it('lets a typed unit override the picker', () => {
    expect(parseText('2 hours', 'time', 'min')).toMatchObject({ siValue: 7200, unitId: 'h' });
  });

  it('reads a multiple of π as radians while the picker shows degrees', () => {
    expect(parseText('π/4', 'angle', 'deg')).toMatchObject({ siValue: Math.PI / 4, unitId: 'rad' });
  });

  it('names both units when two fit in another case', () => {
    expect(parseText('8 mw', 'power')).toMatchObject({
      error: {
        message: 'mW (milliwatts) or MW (megawatts)?',
        choices: [{ text: '8 mW' }, { text: '8 MW' }],
      },
    });
  });

  it('explains a unit of another dimension', () => {
    expect(parseText('5 km', 'time')).toMatchObject({
      error: {
        message: "Units don't match for t",
        detail: expect.stringContaining('km measures length'),
      },
    });
  });

  it.each<[string, QuantityKindId, string]>([
    ['2 rad/s', 'frequency', 'unitMismatch'],
    ['2 deg/s', 'frequency', 'unitMismatch'],
    ['2 Hz', 'angularVelocity', 'unitMismatch'],
    ['5 mm', 'area', 'unitMismatch'],
    ['5 mm^2', 'volume', 'unitMismatch'],
    ['5 mN', 'torque', 'unitMismatch'],
    ['5 Pa', 'current', 'unitMismatch'],
    ['3 Nm', 'length', 'unitMismatch'],
    ['5 m', 'time', 'unitMismatch'],
    ['5 kg', 'force', 'unitMismatch'],
    ['3 dB', 'ratio', 'unitMismatch'],
    ['5 delta_degC', 'temperature', 'unitMismatch'],
    ['5 kft', 'length', 'unknownUnit'],
    ['5 apples', 'length', 'unknownUnit'],
    ['5 m/', 'length', 'unknownUnit'],
    ['5 constructor', 'length', 'unknownUnit'],
    ['5 ft2', 'length', 'unitMismatch'],
    ['45*', 'angle', 'unitMismatch'],
    ['45 grad', 'angle', 'unitMismatch'],
    ['30 deg-5', 'angle', 'unitMismatch'],
    ['30° down', 'angle', 'unknownUnit'],
    ['5 m/s north east', 'velocity', 'unknownUnit'],
    ['15 f/kWh', 'energyPrice', 'unitMismatch'],
    ['1m80', 'length', 'unknownUnit'],
    ['10 in 5 ft', 'length', 'unknownUnit'],
    ['20°', 'temperature', 'ambiguousUnit'],
    ['2 tons', 'mass', 'ambiguousUnit'],
    ['1e308 ly', 'length', 'numberOutOfRange'],
  ])('rejects %j in a field of kind %s as %s', (text, kind, code) => {
    expect(parseText(text, kind)).toMatchObject({ error: { code } });
  });

  it.each([
    ['km', 'unitMismatch'],
    ['furlong', 'unknownUnit'],
  ])('rejects the picker unit %s as %s', (unitId, code) => {
    expect(parseText('5', 'time', unitId)).toMatchObject({ error: { code } });
  });
});

describe('ranges', () => {
  it.each<[string, QuantityKindId, string]>([
    ['-1 K', 'temperature', 't must be at least 0 K. Nothing is colder than absolute zero.'],
    [
      '-300 °C',
      'temperature',
      't must be at least −273.15 °C. Nothing is colder than absolute zero.',
    ],
    [
      '-500 °F',
      'temperature',
      't must be at least −459.67 °F. Nothing is colder than absolute zero.',
    ],
    ['-2 g', 'mass', 't must be at least 0 g.'],
    ['-2 m/s', 'speed', 't must be at least 0 m/s.'],
    ['1.2c', 'speed', 't must be at most 1 c. Nothing travels faster than the speed of light.'],
    ['120 %', 'efficiency', 't must be at most 100%. Efficiency lies between 0 and 100%.'],
  ])('states the limit for %j in the typed unit', (text, kind, message) => {
    expect(parseText(text, kind)).toMatchObject({ error: { message } });
  });

  it.each(['-273.15 °C', '-459.67 °F'])('accepts %s as exactly 0 K', (text) => {
    expect(parseText(text, 'temperature')).toMatchObject({ siValue: 0 });
  });

  it('accepts the rounded speed of light as an everyday speed', () => {
    expect(parseText('3.00e8', 'speed').ok).toBe(true);
  });

  it('rejects a value on an exclusive bound', () => {
    expect(parseText('1 c', 'relativisticSpeed')).toMatchObject({ error: { code: 'aboveMax' } });
  });
});

describe('homework notation', () => {
  it.each<[string, QuantityKindId, number]>([
    ['5\'6"', 'length', 1.6764],
    ["30°6'", 'angle', (30.1 * Math.PI) / 180],
    ['3:45:10', 'time', 13510],
    ['1:43.5', 'time', 103.5],
    ['20 teeth', 'count', 20],
    ['3rd', 'quantumNumber', 3],
    ['600 lines/mm', 'inverseLength', 6e5],
    ['8.5e28 electrons per cubic meter', 'numberDensity', 8.5e28],
    ['120 counts per minute', 'activity', 2],
    ['30 waves per minute', 'frequency', 0.5],
    ['2 oscillations/s', 'angularFrequency', 4 * Math.PI],
    ['4.7k', 'resistance', 4700],
    ['300 k', 'temperature', 300],
    ['3c/5', 'relativisticSpeed', 179875474.8],
    ['c', 'waveSpeed', 299792458],
    ['-e', 'charge', -1.602176634e-19],
    ['$0.18/kWh', 'energyPrice', 5e-8],
    ['10 cmHg', 'pressure', 13332.2387415],
    ['2 solar radii', 'length', 1.3914e9],
    ['5 ft 10', 'length', 1.778],
    ["5'10", 'length', 1.778],
    ['1h30', 'time', 5400],
    ['2m 30s', 'time', 150],
    ['5.0-kg', 'mass', 5],
    ['2.0 m long', 'length', 2],
    ['initial speed = 5 m/s', 'speed', 5],
    ['60 m.p.h.', 'speed', 26.8224],
    ['50% of c', 'speed', 149896229],
    ['9.8 m/s 2', 'acceleration', 9.8],
    ['9.8 [m s -2]', 'acceleration', 9.8],
    ['9.8\\,\\mathrm{m/s^{2}}', 'acceleration', 9.8],
    ['20^\\circ\\text{C}', 'temperature', 293.15],
    ['1 mm of mercury', 'pressure', 133.322387415],
    ['18 cents per kWh', 'energyPrice', 5e-8],
    ['18 c/kWh', 'energyPrice', 5e-8],
    ['0,18 €/kWh', 'energyPrice', 5e-8],
    ['28 u', 'molarMass', 0.028],
    ['1 MeV', 'particleMass', 1.78266192163e-30],
  ])('reads %s as %s', (text, kind, expected) => {
    expect(parseText(text, kind)).toMatchObject({ siValue: createCloseMatcher(expected) });
  });

  it.each([
    ['1/8', 0.125],
    ['1/√4', 0.5],
    ['1/2 %', 0.005],
    ['12 1/2', 0.125],
  ])('reads %s under a percent picker as %d', (text, expected) => {
    expect(parseText(text, 'fraction', '%')).toMatchObject({
      siValue: createCloseMatcher(expected),
    });
  });

  it('asks whether a two-part time is in minutes or in hours', () => {
    expect(parseText('3:45', 'time')).toMatchObject({
      error: { choices: [{ text: '3 min 45 s' }, { text: '3 h 45 min' }] },
    });
  });

  it('does not read a digit after a degree sign as a power', () => {
    expect(parseText('30°5', 'angle')).toMatchObject({ error: { code: 'unknownUnit' } });
  });

  it('does not count the figures of a whole number of elementary charges', () => {
    expect(parseText('2e', 'charge')).toMatchObject({ sigFigs: null });
  });
});

describe('directions', () => {
  it.each<[string, QuantityKindId, string]>([
    ['5 m/s West', 'speed', '5 m/s'],
    ['5 N to the right', 'forceMagnitude', '5 N'],
    ['5 down', 'gravity', '5'],
  ])('offers to remove the direction of %j in a %s', (text, kind, expectedText) => {
    expect(parseText(text, kind)).toMatchObject({ error: { choices: [{ text: expectedText }] } });
  });

  it.each(['east', 'west', 'north', 'up', 'downward'])(
    'asks for the sign of %s in a signed field',
    (direction) => {
      expect(parseText(`5.0 km/h ${direction}`, 'velocity')).toMatchObject({
        error: {
          message: `Is “${direction}” positive or negative here?`,
          choices: [{ text: '5.0 km/h' }, { text: '-5.0 km/h' }],
        },
      });
    },
  );

  it('keeps the direction in the choices for an ambiguous unit', () => {
    expect(parseText('5 mn left', 'force')).toMatchObject({
      error: { choices: [{ text: '5 mN left' }, { text: '5 MN left' }] },
    });
  });

  it('drops the sign of gravity', () => {
    expect(parseText('g = −9.8', 'gravity')).toMatchObject({ siValue: 9.8, sigFigs: 2 });
  });

  it('keeps the sign of gravity in a variable with no minimum', () => {
    const variable = defineVariable('g', 'Gravity', 'gravity', { min: null });
    expect(parseQuantity({ text: '-9.8', unitId: 'm/s^2' }, variable)).toMatchObject({
      siValue: -9.8,
    });
  });

  it('says how to correct a negative speed', () => {
    expect(parseText('-5', 'speed')).toMatchObject({
      error: { detail: expect.stringContaining('leave out the minus sign') },
    });
  });
});

describe('a field that starts on percent', () => {
  it.each([
    ['0.350', '0.350%', '35.0%'],
    ['0.5', '0.5%', '50%'],
    ['1', '1%', '100%'],
  ])('asks whether %s is %s or %s', (text, first, second) => {
    expect(parseText(text, 'efficiency', '%')).toMatchObject({
      error: { choices: [{ text: first }, { text: second }] },
    });
  });

  it.each([
    ['0.5%', 0.005],
    ['1.5', 0.015],
    ['0', 0],
  ])('reads %s as %d', (text, siValue) => {
    expect(parseText(text, 'efficiency', '%')).toMatchObject({ siValue });
  });
});

it.each([
  ['∞', Infinity],
  ['inf', Infinity],
  ['Infinity cm', Infinity],
  ['negative infinity', -Infinity],
])('reads %j as exact where the variable can be infinite', (text, siValue) => {
  const variable = defineVariable('d_o', 'Object distance', 'displacement', {
    canBeInfinite: true,
  });
  expect(parseQuantity({ text, unitId: 'm' }, variable)).toMatchObject({ siValue, sigFigs: null });
});
