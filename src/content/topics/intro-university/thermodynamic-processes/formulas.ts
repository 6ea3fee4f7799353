import { defineFormula } from '@/domain/solver/formula';
import { defineVariable } from '@/domain/units/variable';

export const formulas = [
  defineFormula({
    id: 'first-law-thermodynamics',
    name: 'First law of thermodynamics',
    expression: 'Delta_U = Q - W',
    variables: [
      defineVariable('Delta_U', 'Change in internal energy', 'energy'),
      defineVariable('Q', 'Heat added to the system', 'energy'),
      defineVariable('W', 'Work done by the system', 'energy'),
    ],
    solvable: { Q: 'W + Delta_U', W: 'Q - Delta_U' },
    ignores: ['Matter that enters or leaves', 'Motion of the system as a whole'],
    keywords: ['internal energy', 'heat and work', 'energy conservation'],
    example: {
      situation: 'A gas absorbs 850 J of heat and does 320 J of work on a piston.',
      unknown: 'Delta_U',
      inputs: { Q: '850 J', W: '320 J' },
      expectedSiValues: [530],
    },
  }),
  defineFormula({
    id: 'ideal-gas-internal-energy',
    name: 'Internal energy of an ideal gas',
    expression: 'U = f/2*n*gasConstant*T',
    variables: [
      defineVariable('U', 'Internal energy', 'energyMagnitude'),
      defineVariable('f', 'Degrees of freedom', 'coefficient', {
        commonValues: 'degreesOfFreedom',
      }),
      defineVariable('n', 'Amount of gas', 'amount'),
      defineVariable('T', 'Temperature', 'temperature'),
    ],
    solvable: {
      f: '2*U/(n*gasConstant*T)',
      n: '2*U/(f*gasConstant*T)',
      T: '2*U/(f*n*gasConstant)',
    },
    ignores: [
      'Forces between the molecules',
      'Changes in the active degrees of freedom with temperature',
    ],
    keywords: ['thermal energy', 'equipartition', 'degrees of freedom'],
    example: {
      situation: 'A tank holds 2.00 mol of helium, with 3.00 degrees of freedom, at 300 K.',
      unknown: 'U',
      inputs: { f: '3.00', n: '2.00 mol', T: '300 K' },
      expectedSiValues: [7483.02],
    },
  }),
  defineFormula({
    id: 'molar-heat',
    name: 'Heat to warm a gas',
    expression: 'Q = n*C*Delta_T',
    variables: [
      defineVariable('Q', 'Heat added', 'energy'),
      defineVariable('n', 'Amount of gas', 'amount'),
      defineVariable('C', 'Molar heat capacity for the process', 'molarHeatCapacity'),
      defineVariable('Delta_T', 'Temperature change', 'temperatureDifference'),
    ],
    solvable: { n: 'Q/(C*Delta_T)', C: 'Q/(n*Delta_T)', Delta_T: 'Q/(n*C)' },
    ignores: ['Heat taken by the container', 'Changes of the heat capacity with temperature'],
    keywords: ['molar heat capacity', 'Q = nCΔT', 'constant volume', 'constant pressure'],
    example: {
      situation:
        'A rigid tank holds 3.00 mol of air, with a molar heat capacity of 20.8 J/(mol·K), and warms by 25.0 K.',
      unknown: 'Q',
      inputs: { n: '3.00 mol', C: '20.8 J/(mol*K)', Delta_T: '25.0 K' },
      expectedSiValues: [1560],
    },
  }),
  defineFormula({
    id: 'isobaric-work',
    name: 'Work at constant pressure',
    expression: 'W = P*Delta_V',
    variables: [
      defineVariable('W', 'Work done by the gas', 'energy'),
      defineVariable('P', 'Absolute pressure', 'pressure', { commonValues: 'pressure' }),
      defineVariable('Delta_V', 'Change in volume', 'volumeChange'),
    ],
    solvable: { P: 'W/Delta_V', Delta_V: 'W/P' },
    ignores: ['Friction at the piston', 'Pressure differences within the gas'],
    keywords: ['isobaric', 'PΔV', 'expanding gas', 'piston'],
    example: {
      situation: 'A gas at 150 kPa pushes a piston out and expands by 2.40 L.',
      unknown: 'W',
      inputs: { P: '150 kPa', Delta_V: '2.40 L' },
      expectedSiValues: [360],
    },
  }),
  defineFormula({
    id: 'isothermal-work',
    name: 'Work at constant temperature',
    expression: 'W = n*gasConstant*T*ln(V_2/V_1)',
    variables: [
      defineVariable('W', 'Work done by the gas', 'energy'),
      defineVariable('n', 'Amount of gas', 'amount'),
      defineVariable('T', 'Temperature', 'temperature'),
      defineVariable('V_1', 'Initial volume', 'volume', { defaultUnit: 'L' }),
      defineVariable('V_2', 'Final volume', 'volume', { defaultUnit: 'L' }),
    ],
    solvable: {
      n: 'W/(gasConstant*T*ln(V_2/V_1))',
      T: 'W/(n*gasConstant*ln(V_2/V_1))',
      V_1: 'V_2/exp(W/(n*gasConstant*T))',
      V_2: 'V_1*exp(W/(n*gasConstant*T))',
    },
    ignores: ['Changes too fast for the temperature to stay even', 'Forces between the molecules'],
    keywords: ['isothermal expansion', 'isothermal compression', 'logarithm'],
    example: {
      situation: 'A cylinder with 0.500 mol of gas at 300 K slowly expands from 4.00 L to 10.0 L.',
      unknown: 'W',
      inputs: { n: '0.500 mol', T: '300 K', V_1: '4.00 L', V_2: '10.0 L' },
      expectedSiValues: [1142.77],
    },
  }),
  defineFormula({
    id: 'adiabatic-pressure-volume',
    name: 'Adiabatic pressure and volume',
    expression: 'P_1*V_1^gamma = P_2*V_2^gamma',
    variables: [
      defineVariable('P_1', 'Initial absolute pressure', 'pressure', {
        defaultUnit: 'kPa',
        commonValues: 'pressure',
      }),
      defineVariable('V_1', 'Initial volume', 'volume', { defaultUnit: 'L' }),
      defineVariable('P_2', 'Final absolute pressure', 'pressure', { defaultUnit: 'kPa' }),
      defineVariable('V_2', 'Final volume', 'volume', { defaultUnit: 'L' }),
      defineVariable('gamma', 'Heat capacity ratio', 'heatCapacityRatio'),
    ],
    solvable: {
      P_1: 'P_2*(V_2/V_1)^gamma',
      V_1: 'V_2*(P_2/P_1)^(1/gamma)',
      P_2: 'P_1*(V_1/V_2)^gamma',
      V_2: 'V_1*(P_1/P_2)^(1/gamma)',
      gamma: 'ln(P_2/P_1)/ln(V_1/V_2)',
    },
    ignores: ['Heat exchanged with the walls', 'Friction, turbulence and free expansion'],
    keywords: ['no heat flow', 'PV gamma', 'compression'],
    example: {
      situation:
        'A blocked pump quickly squeezes air, with a heat capacity ratio of 1.40, from 0.200 L at 101 kPa to 0.0500 L.',
      unknown: 'P_2',
      inputs: { P_1: '101 kPa', V_1: '0.200 L', V_2: '0.0500 L', gamma: '1.40' },
      expectedSiValues: [703405],
    },
  }),
  defineFormula({
    id: 'adiabatic-temperature-volume',
    name: 'Adiabatic temperature and volume',
    expression: 'T_1*V_1^(gamma - 1) = T_2*V_2^(gamma - 1)',
    variables: [
      defineVariable('T_1', 'Initial temperature', 'temperature'),
      defineVariable('V_1', 'Initial volume', 'volume', { defaultUnit: 'L' }),
      defineVariable('T_2', 'Final temperature', 'temperature'),
      defineVariable('V_2', 'Final volume', 'volume', { defaultUnit: 'L' }),
      defineVariable('gamma', 'Heat capacity ratio', 'heatCapacityRatio'),
    ],
    solvable: {
      T_1: 'T_2*(V_2/V_1)^(gamma - 1)',
      V_1: 'V_2*(T_2/T_1)^(1/(gamma - 1))',
      T_2: 'T_1*(V_1/V_2)^(gamma - 1)',
      V_2: 'V_1*(T_1/T_2)^(1/(gamma - 1))',
      gamma: '1 + ln(T_2/T_1)/ln(V_1/V_2)',
    },
    ignores: [
      'Heat exchanged with the walls',
      'Changes of the heat capacity ratio with temperature',
    ],
    keywords: ['compression heating', 'diesel engine', 'expansion cooling'],
    example: {
      situation:
        'In a nail gun, air with a heat capacity ratio of 1.40 expands from 0.120 L at 295 K to 0.300 L.',
      unknown: 'T_2',
      inputs: { T_1: '295 K', V_1: '0.120 L', V_2: '0.300 L', gamma: '1.40' },
      expectedSiValues: [204.478],
    },
  }),
  defineFormula({
    id: 'adiabatic-work',
    name: 'Work in an adiabatic process',
    expression: 'W = (P_1*V_1 - P_2*V_2)/(gamma - 1)',
    variables: [
      defineVariable('W', 'Work done by the gas', 'energy'),
      defineVariable('P_1', 'Initial absolute pressure', 'pressure', { defaultUnit: 'kPa' }),
      defineVariable('V_1', 'Initial volume', 'volume', { defaultUnit: 'L' }),
      defineVariable('P_2', 'Final absolute pressure', 'pressure', { defaultUnit: 'kPa' }),
      defineVariable('V_2', 'Final volume', 'volume', { defaultUnit: 'L' }),
      defineVariable('gamma', 'Heat capacity ratio', 'heatCapacityRatio'),
    ],
    solvable: {
      P_1: '(P_2*V_2 + W*(gamma - 1))/V_1',
      V_1: '(P_2*V_2 + W*(gamma - 1))/P_1',
      P_2: '(P_1*V_1 - W*(gamma - 1))/V_2',
      V_2: '(P_1*V_1 - W*(gamma - 1))/P_2',
      gamma: '1 + (P_1*V_1 - P_2*V_2)/W',
    },
    conditions: [
      {
        constraint: 'abs(ln(P_2/P_1) + gamma*ln(V_2/V_1)) < 0.05',
        reason:
          'These two states do not lie on one adiabatic curve. If heat flowed, this formula gives the drop in internal energy, not the work.',
        isWarning: true,
      },
    ],
    ignores: [
      'Heat exchanged with the walls',
      'Changes of the heat capacity ratio with temperature',
    ],
    keywords: ['no heat flow', 'expansion', 'compression'],
    example: {
      situation:
        'Air, with a heat capacity ratio of 1.40, expands from 1.00 L at 800 kPa to 3.00 L at 172 kPa.',
      unknown: 'W',
      inputs: { P_1: '800 kPa', V_1: '1.00 L', P_2: '172 kPa', V_2: '3.00 L', gamma: '1.40' },
      expectedSiValues: [710],
    },
  }),
  defineFormula({
    id: 'heat-capacity-ratio',
    name: 'Heat capacity ratio',
    expression: 'gamma = C_P/C_V',
    variables: [
      defineVariable('gamma', 'Heat capacity ratio', 'heatCapacityRatio'),
      defineVariable('C_P', 'Molar heat capacity at constant pressure', 'molarHeatCapacity'),
      defineVariable('C_V', 'Molar heat capacity at constant volume', 'molarHeatCapacity'),
    ],
    solvable: { C_P: 'gamma*C_V', C_V: 'C_P/gamma' },
    ignores: ['Changes of both heat capacities with temperature'],
    keywords: ['adiabatic index', 'gamma', 'Cp/Cv'],
    example: {
      situation: 'Carbon dioxide has molar heat capacities of 37.1 J/(mol·K) and 28.8 J/(mol·K).',
      unknown: 'gamma',
      inputs: { C_P: '37.1 J/(mol*K)', C_V: '28.8 J/(mol*K)' },
      expectedSiValues: [1.28819],
    },
  }),
  defineFormula({
    id: 'otto-efficiency',
    name: 'Efficiency of the Otto cycle',
    expression: 'eta = 1 - 1/r^(gamma - 1)',
    variables: [
      defineVariable('eta', 'Efficiency', 'efficiency'),
      defineVariable('r', 'Compression ratio', 'coefficient', { min: 1 }),
      defineVariable('gamma', 'Heat capacity ratio', 'heatCapacityRatio'),
    ],
    solvable: { r: '(1/(1 - eta))^(1/(gamma - 1))', gamma: '1 - ln(1 - eta)/ln(r)' },
    ignores: ['Friction and heat lost to the cylinder', 'The time that the fuel takes to burn'],
    keywords: ['gasoline engine', 'compression ratio', 'adiabatic strokes'],
    example: {
      situation:
        'An engine has a compression ratio of 10.5 and runs on air with a heat capacity ratio of 1.40.',
      unknown: 'eta',
      inputs: { r: '10.5', gamma: '1.40' },
      expectedSiValues: [0.609587],
    },
  }),
];
