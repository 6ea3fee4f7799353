import { defineFormula } from '@/domain/solver/formula';
import { defineVariable } from '@/domain/units/variable';

const DRIFT_SIGN_REASON =
  'Negative carriers drift against the current, so check the signs of the charge and the velocity.';

const PARALLEL_LIMIT_REASON = 'Each branch added in parallel lowers the total resistance.';

const DIVIDER_LIMIT_REASON = 'The output of a divider lies between zero and the supply voltage.';

export const formulas = [
  defineFormula({
    id: 'wire-resistance',
    name: 'Resistance of a wire',
    expression: 'R = rho*L/A',
    variables: [
      defineVariable('R', 'Resistance', 'resistance'),
      defineVariable('rho', 'Resistivity', 'resistivity'),
      defineVariable('L', 'Length', 'length'),
      defineVariable('A', 'Cross-sectional area', 'area', { defaultUnit: 'mm^2' }),
    ],
    solvable: { rho: 'R*A/L', L: 'R*A/rho', A: 'rho*L/R' },
    ignores: [
      'Resistivity changing with temperature',
      'Uneven thickness',
      'The resistance of the connections',
    ],
    keywords: ['resistivity', 'cross-sectional area', 'cable', 'conductor'],
    example: {
      situation:
        'A copper wire of resistivity 1.68 × 10⁻⁸ Ω·m is 25.0 m long and 1.50 mm² in cross section.',
      unknown: 'R',
      inputs: { rho: '1.68e-8 ohm*m', L: '25.0 m', A: '1.50 mm^2' },
      expectedSiValues: [0.28],
    },
  }),
  defineFormula({
    id: 'resistance-temperature',
    name: 'Resistance and temperature',
    expression: 'R = R_0*(1 + alpha*Delta_T)',
    variables: [
      defineVariable('R', 'Final resistance', 'resistance'),
      defineVariable('R_0', 'Starting resistance', 'resistance'),
      defineVariable('alpha', 'Temperature coefficient', 'temperatureCoefficient'),
      defineVariable('Delta_T', 'Temperature change', 'temperatureDifference'),
    ],
    solvable: {
      R_0: 'R/(1 + alpha*Delta_T)',
      alpha: '(R - R_0)/(R_0*Delta_T)',
      Delta_T: '(R - R_0)/(alpha*R_0)',
    },
    ignores: ['The coefficient itself changing over a wide temperature range', 'Thermal expansion'],
    keywords: ['temperature coefficient', 'hot filament', 'resistance thermometer'],
    example: {
      situation:
        'A 100 Ω platinum sensor with a coefficient of 3.85 × 10⁻³ per K warms by 80.0 °C.',
      unknown: 'R',
      inputs: { R_0: '100 ohm', alpha: '3.85e-3 1/K', Delta_T: '80.0 degC' },
      expectedSiValues: [130.8],
    },
  }),
  defineFormula({
    id: 'terminal-voltage',
    name: 'Terminal voltage of a battery',
    expression: 'V = emf - I*r',
    variables: [
      defineVariable('V', 'Terminal voltage', 'voltage'),
      defineVariable('emf', 'Emf', 'voltage'),
      defineVariable('I', 'Current (negative if charging)', 'current'),
      defineVariable('r', 'Internal resistance', 'resistance', {
        limitReason: 'The terminal voltage is below the emf unless the battery is being charged.',
      }),
    ],
    solvable: { emf: 'V + I*r', I: '(emf - V)/r', r: '(emf - V)/I' },
    ignores: ['Emf and internal resistance changing with charge level and temperature'],
    keywords: ['emf', 'internal resistance', 'lost volts', 'charging'],
    example: {
      situation:
        'A 12.6 V car battery with 0.0150 Ω of internal resistance gives the starter 160 A.',
      unknown: 'V',
      inputs: { emf: '12.6 V', I: '160 A', r: '0.0150 ohm' },
      expectedSiValues: [10.2],
    },
  }),
  defineFormula({
    id: 'battery-load-current',
    name: 'Current from a real battery',
    expression: 'I = emf/(R + r)',
    variables: [
      defineVariable('I', 'Current', 'current'),
      defineVariable('emf', 'Emf', 'voltage'),
      defineVariable('R', 'Load resistance', 'resistance'),
      defineVariable('r', 'Internal resistance', 'resistance'),
    ],
    solvable: { emf: 'I*(R + r)', R: 'emf/I - r', r: 'emf/I - R' },
    ignores: ['The resistance of the leads', 'The battery running down'],
    keywords: ['internal resistance', 'load', 'emf', 'short circuit', 'loop rule'],
    example: {
      situation: 'A 1.55 V cell with 0.300 Ω of internal resistance lights a 4.70 Ω bulb.',
      unknown: 'I',
      inputs: { emf: '1.55 V', R: '4.70 ohm', r: '0.300 ohm' },
      expectedSiValues: [0.31],
    },
  }),
  defineFormula({
    id: 'load-power',
    name: 'Power delivered to a load',
    expression: 'P = emf^2*R/(R + r)^2',
    variables: [
      defineVariable('P', 'Power in the load', 'power'),
      defineVariable('emf', 'Emf', 'voltageMagnitude'),
      defineVariable('R', 'Load resistance', 'resistance'),
      defineVariable('r', 'Internal resistance', 'resistance'),
    ],
    solvable: {
      emf: '(R + r)*sqrt(P/R)',
      R: [
        {
          expression: '(emf + sqrt(emf^2 - 4*P*r))^2/(4*P)',
          meaning:
            'The larger load: less current, and at most half of the power heats the battery.',
        },
        {
          expression: '(emf - sqrt(emf^2 - 4*P*r))^2/(4*P)',
          stableExpression: '4*P*r^2/(emf + sqrt(emf^2 - 4*P*r))^2',
          meaning: 'The smaller load: more current, and most of the power heats the battery.',
        },
      ],
      r: 'emf*sqrt(R/P) - R',
    },
    noRealSolutionReason: {
      R: 'This battery cannot deliver that much power. Its output peaks when the load equals the internal resistance.',
    },
    ignores: ['The resistance of the leads', 'The battery heating up'],
    keywords: ['maximum power transfer', 'internal resistance', 'matched load'],
    example: {
      situation: 'A 9.00 V battery with 2.00 Ω of internal resistance drives a 16.0 Ω hand warmer.',
      unknown: 'P',
      inputs: { emf: '9.00 V', R: '16.0 ohm', r: '2.00 ohm' },
      expectedSiValues: [4],
    },
  }),
  defineFormula({
    id: 'voltage-divider',
    name: 'Voltage divider',
    expression: 'V_out = V_in*R_2/(R_1 + R_2)',
    variables: [
      defineVariable('V_out', 'Voltage across the second resistor', 'voltage'),
      defineVariable('V_in', 'Supply voltage', 'voltage'),
      defineVariable('R_1', 'First resistance', 'resistance', {
        limitReason: DIVIDER_LIMIT_REASON,
      }),
      defineVariable('R_2', 'Second resistance', 'resistance', {
        limitReason: DIVIDER_LIMIT_REASON,
      }),
    ],
    solvable: {
      V_in: 'V_out*(R_1 + R_2)/R_2',
      R_1: 'R_2*(V_in - V_out)/V_out',
      R_2: 'R_1*V_out/(V_in - V_out)',
    },
    ignores: ['Current drawn from the output'],
    keywords: ['potential divider', 'potentiometer', 'sensor circuit'],
    example: {
      situation: 'A 5.00 V supply feeds a 10.0 kΩ resistor in series with a 6.80 kΩ light sensor.',
      unknown: 'V_out',
      inputs: { V_in: '5.00 V', R_1: '10.0 kohm', R_2: '6.80 kohm' },
      expectedSiValues: [2.02381],
    },
  }),
  defineFormula({
    id: 'parallel-resistance-three',
    name: 'Three resistors in parallel',
    expression: '1/R = 1/R_1 + 1/R_2 + 1/R_3',
    variables: [
      defineVariable('R', 'Total resistance', 'resistance'),
      defineVariable('R_1', 'First resistance', 'resistance', {
        limitReason: PARALLEL_LIMIT_REASON,
      }),
      defineVariable('R_2', 'Second resistance', 'resistance', {
        limitReason: PARALLEL_LIMIT_REASON,
      }),
      defineVariable('R_3', 'Third resistance', 'resistance', {
        limitReason: PARALLEL_LIMIT_REASON,
      }),
    ],
    solvable: {
      R: '1/(1/R_1 + 1/R_2 + 1/R_3)',
      R_1: '1/(1/R - 1/R_2 - 1/R_3)',
      R_2: '1/(1/R - 1/R_1 - 1/R_3)',
      R_3: '1/(1/R - 1/R_1 - 1/R_2)',
    },
    ignores: ['The resistance of the wires between the branches'],
    keywords: ['equivalent resistance', 'total resistance', 'parallel network'],
    example: {
      situation: 'Car accessories of 4.0 Ω, 6.0 Ω and 12 Ω run side by side from one battery.',
      unknown: 'R',
      inputs: { R_1: '4.0 ohm', R_2: '6.0 ohm', R_3: '12 ohm' },
      expectedSiValues: [2],
    },
  }),
  defineFormula({
    id: 'drift-velocity-current',
    name: 'Current and drift velocity',
    expression: 'I = n*q*A*v_d',
    variables: [
      defineVariable('I', 'Current', 'current'),
      defineVariable('n', 'Carriers per volume', 'numberDensity', {
        limitReason: DRIFT_SIGN_REASON,
      }),
      defineVariable('q', 'Charge of a carrier', 'charge'),
      defineVariable('A', 'Cross-sectional area', 'area', {
        defaultUnit: 'mm^2',
        limitReason: DRIFT_SIGN_REASON,
      }),
      defineVariable('v_d', 'Drift velocity (negative if against the current)', 'velocity', {
        defaultUnit: 'mm/s',
      }),
    ],
    solvable: { n: 'I/(q*A*v_d)', q: 'I/(n*A*v_d)', A: 'I/(n*q*v_d)', v_d: 'I/(n*q*A)' },
    ignores: ['The much faster random motion of the carriers', 'More than one kind of carrier'],
    keywords: ['drift speed', 'charge carriers', 'free electrons', 'number density'],
    example: {
      situation:
        'A 2.50 mm² copper wire carries 8.00 A; its carriers, of 1.602 × 10⁻¹⁹ C each, number 8.47 × 10²⁸ per m³.',
      unknown: 'v_d',
      inputs: { I: '8.00 A', n: '8.47e28 1/m^3', q: '1.602e-19 C', A: '2.50 mm^2' },
      expectedSiValues: [0.000235833],
    },
  }),
  defineFormula({
    id: 'wheatstone-bridge',
    name: 'Balanced Wheatstone bridge',
    expression: 'R_x = R_3*R_2/R_1',
    variables: [
      defineVariable('R_x', 'Unknown resistance', 'resistance'),
      defineVariable('R_1', 'Arm opposite the unknown', 'resistance'),
      defineVariable('R_2', 'Fixed arm next to the unknown', 'resistance'),
      defineVariable('R_3', 'Adjustable arm next to the unknown', 'resistance'),
    ],
    solvable: { R_1: 'R_3*R_2/R_x', R_2: 'R_x*R_1/R_3', R_3: 'R_x*R_1/R_2' },
    ignores: ['Lead and contact resistance', 'A bridge that is not quite balanced'],
    keywords: ['null measurement', 'unknown resistance', 'strain gauge', 'ratio arms'],
    example: {
      situation:
        'A bridge has 1000 Ω opposite a strain gauge and 250 Ω next to it, and balances with its dial at 482 Ω.',
      unknown: 'R_x',
      inputs: { R_1: '1000 ohm', R_2: '250 ohm', R_3: '482 ohm' },
      expectedSiValues: [120.5],
    },
  }),
  defineFormula({
    id: 'series-cells-current',
    name: 'Current from identical cells in series',
    expression: 'I = N*emf/(R + N*r)',
    variables: [
      defineVariable('I', 'Current', 'currentMagnitude'),
      defineVariable('N', 'Number of cells', 'count', { min: 1 }),
      defineVariable('emf', 'Emf of each cell', 'voltageMagnitude'),
      defineVariable('R', 'Load resistance', 'resistance'),
      defineVariable('r', 'Internal resistance of each cell', 'resistance'),
    ],
    solvable: { N: 'I*R/(emf - I*r)', emf: 'I*(R + N*r)/N', R: 'N*(emf/I - r)', r: 'emf/I - R/N' },
    ignores: [
      'Differences between the cells, such as one that is run down or reversed',
      'The resistance of the contacts between cells',
    ],
    keywords: ['batteries in series', 'battery pack', 'internal resistance'],
    example: {
      situation:
        'A camping lantern of 11.0 Ω runs on 4 cells in a row, each with an emf of 1.30 V and 0.150 Ω inside.',
      unknown: 'I',
      inputs: { N: '4', emf: '1.30 V', R: '11.0 ohm', r: '0.150 ohm' },
      expectedSiValues: [0.448276],
    },
  }),
];
