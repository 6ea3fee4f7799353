import { defineFormula } from '@/domain/solver/formula';
import { defineVariable } from '@/domain/units/variable';

export const formulas = [
  defineFormula({
    id: 'engine-work',
    name: 'Work from a heat engine',
    expression: 'W = Q_h - Q_c',
    variables: [
      defineVariable('W', 'Net work', 'energyMagnitude'),
      defineVariable('Q_h', 'Heat exchanged with the hot reservoir', 'energyMagnitude'),
      defineVariable('Q_c', 'Heat exchanged with the cold reservoir', 'energyMagnitude'),
    ],
    solvable: { Q_h: 'Q_c + W', Q_c: 'Q_h - W' },
    conditions: [
      {
        constraint: 'Q_c <= Q_h',
        reason:
          'The heat at the hot reservoir equals the work plus the heat at the cold one, so it cannot be the smaller of the two.',
      },
    ],
    ignores: ['Energy stored in the engine while it warms up'],
    keywords: ['energy balance', 'waste heat', 'cycle'],
    example: {
      situation: 'In each cycle an engine takes in 1800 J and exhausts 1260 J.',
      unknown: 'W',
      inputs: { Q_h: '1800 J', Q_c: '1260 J' },
      expectedSiValues: [540],
    },
  }),
  defineFormula({
    id: 'engine-efficiency',
    name: 'Efficiency of a heat engine',
    expression: 'eta = 1 - Q_c/Q_h',
    variables: [
      defineVariable('eta', 'Efficiency', 'efficiency'),
      defineVariable('Q_h', 'Heat taken in', 'energyMagnitude'),
      defineVariable('Q_c', 'Heat exhausted', 'energyMagnitude'),
    ],
    solvable: { Q_h: 'Q_c/(1 - eta)', Q_c: 'Q_h*(1 - eta)' },
    conditions: [
      {
        constraint: 'Q_c <= Q_h',
        reason: 'An engine cannot exhaust more heat than it takes in.',
      },
      {
        constraint: 'Q_c > 0',
        reason: 'No engine can run in a cycle without exhausting some heat.',
        isWarning: true,
      },
    ],
    ignores: ['Losses after the work leaves the engine'],
    keywords: ['thermal efficiency', 'waste heat', 'power plant'],
    example: {
      situation: 'Each second a turbine takes in 250 MJ and exhausts 155 MJ.',
      unknown: 'eta',
      inputs: { Q_h: '250 MJ', Q_c: '155 MJ' },
      expectedSiValues: [0.38],
    },
  }),
  defineFormula({
    id: 'carnot-efficiency',
    name: 'Carnot efficiency',
    expression: 'eta = 1 - T_c/T_h',
    variables: [
      defineVariable('eta', 'Greatest possible efficiency', 'efficiency'),
      defineVariable('T_h', 'Hot reservoir temperature', 'temperature'),
      defineVariable('T_c', 'Cold reservoir temperature', 'temperature'),
    ],
    solvable: { T_h: 'T_c/(1 - eta)', T_c: 'T_h*(1 - eta)' },
    conditions: [
      {
        constraint: 'T_c <= T_h',
        reason: 'The hot reservoir must be warmer than the cold one.',
      },
    ],
    ignores: [
      'Friction and heat leaks',
      'The temperature gaps needed to move heat at a useful rate',
    ],
    keywords: ['maximum efficiency', 'ideal engine', 'reservoir temperatures'],
    example: {
      situation: 'A geothermal plant runs between steam at 180 °C and cooling water at 25.0 °C.',
      unknown: 'eta',
      inputs: { T_h: '180 degC', T_c: '25.0 degC' },
      expectedSiValues: [0.34205],
    },
  }),
  defineFormula({
    id: 'refrigerator-performance',
    name: 'Performance of a refrigerator',
    expression: 'COP = Q_c/W',
    variables: [
      defineVariable('COP', 'Coefficient of performance for cooling', 'coefficient'),
      defineVariable('Q_c', 'Heat removed from the cold space', 'energyMagnitude'),
      defineVariable('W', 'Work put in', 'energyMagnitude'),
    ],
    solvable: { Q_c: 'COP*W', W: 'Q_c/COP' },
    ignores: ['Heat that leaks back in', 'Energy used for fans and lights'],
    keywords: ['coefficient of performance', 'COP', 'air conditioner'],
    example: {
      situation: 'A freezer removes 420 kJ from food while using 175 kJ of electricity.',
      unknown: 'COP',
      inputs: { Q_c: '420 kJ', W: '175 kJ' },
      expectedSiValues: [2.4],
    },
  }),
  defineFormula({
    id: 'carnot-refrigerator-performance',
    name: 'Best possible refrigerator',
    expression: 'COP = T_c/(T_h - T_c)',
    variables: [
      defineVariable('COP', 'Greatest coefficient of performance', 'coefficient'),
      defineVariable('T_h', 'Hot reservoir temperature', 'temperature'),
      defineVariable('T_c', 'Cold reservoir temperature', 'temperature'),
    ],
    solvable: { T_h: 'T_c + T_c/COP', T_c: 'COP*T_h/(COP + 1)' },
    conditions: [
      {
        constraint: 'T_c < T_h',
        reason: 'The hot reservoir must be warmer than the cold one.',
      },
    ],
    ignores: ['Compressor losses', 'The temperature gaps across the coils'],
    keywords: ['Carnot COP', 'cooling', 'air conditioner'],
    example: {
      situation: 'A refrigerator keeps food at 4.00 °C in a kitchen at 24.0 °C.',
      unknown: 'COP',
      inputs: { T_h: '24.0 degC', T_c: '4.00 degC' },
      expectedSiValues: [13.8575],
    },
  }),
  defineFormula({
    id: 'carnot-heat-pump-performance',
    name: 'Best possible heat pump',
    expression: 'COP = T_h/(T_h - T_c)',
    variables: [
      defineVariable('COP', 'Greatest coefficient of performance', 'coefficient', { min: 1 }),
      defineVariable('T_h', 'Hot reservoir temperature', 'temperature'),
      defineVariable('T_c', 'Cold reservoir temperature', 'temperature'),
    ],
    solvable: { T_h: 'COP*T_c/(COP - 1)', T_c: 'T_h - T_h/COP' },
    conditions: [
      {
        constraint: 'T_c < T_h',
        reason: 'The hot reservoir must be warmer than the cold one.',
      },
    ],
    ignores: ['Compressor losses and defrosting', 'The temperature gaps across the coils'],
    keywords: ['Carnot COP', 'heating'],
    example: {
      situation: 'A heat pump warms a floor to 35.0 °C using ground water at 8.00 °C.',
      unknown: 'COP',
      inputs: { T_h: '35.0 degC', T_c: '8.00 degC' },
      expectedSiValues: [11.413],
    },
  }),
  defineFormula({
    id: 'entropy-change',
    name: 'Entropy change at constant temperature',
    expression: 'Delta_S = Q/T',
    variables: [
      defineVariable('Delta_S', 'Entropy change', 'entropy'),
      defineVariable('Q', 'Heat added', 'energy'),
      defineVariable('T', 'Temperature', 'temperature'),
    ],
    solvable: { Q: 'T*Delta_S', T: 'Q/Delta_S' },
    ignores: ['Any change in temperature', 'Entropy made by friction or mixing'],
    keywords: ['Q/T', 'melting', 'reservoir', 'reversible heat', 'freezing'],
    example: {
      situation: 'The wax in a warmer absorbs 8.35 kJ as it melts at 331 K.',
      unknown: 'Delta_S',
      inputs: { Q: '8.35 kJ', T: '331 K' },
      expectedSiValues: [25.2266],
    },
  }),
  defineFormula({
    id: 'entropy-of-heating',
    name: 'Entropy change on heating',
    expression: 'Delta_S = m*c*ln(T_2/T_1)',
    variables: [
      defineVariable('Delta_S', 'Entropy change', 'entropy'),
      defineVariable('m', 'Mass', 'mass'),
      defineVariable('c', 'Specific heat capacity', 'specificHeatCapacity'),
      defineVariable('T_1', 'Initial temperature', 'temperature'),
      defineVariable('T_2', 'Final temperature', 'temperature'),
    ],
    solvable: {
      m: 'Delta_S/(c*ln(T_2/T_1))',
      c: 'Delta_S/(m*ln(T_2/T_1))',
      T_1: 'T_2/exp(Delta_S/(m*c))',
      T_2: 'T_1*exp(Delta_S/(m*c))',
    },
    ignores: ['Melting or boiling', 'Changes of the specific heat with temperature'],
    keywords: ['warming', 'cooling', 'logarithm of temperature ratio'],
    example: {
      situation:
        'A kettle heats 1.20 kg of water, with a specific heat of 4186 J/(kg·K), from 288 K to 368 K.',
      unknown: 'Delta_S',
      inputs: { m: '1.20 kg', c: '4186 J/(kg*K)', T_1: '288 K', T_2: '368 K' },
      expectedSiValues: [1231.3],
    },
  }),
  defineFormula({
    id: 'entropy-of-heat-flow',
    name: 'Entropy made by heat flow',
    expression: 'Delta_S = Q/T_c - Q/T_h',
    variables: [
      defineVariable('Delta_S', 'Total entropy change', 'entropy'),
      defineVariable('Q', 'Heat transferred', 'energyMagnitude'),
      defineVariable('T_h', 'Hot reservoir temperature', 'temperature'),
      defineVariable('T_c', 'Cold reservoir temperature', 'temperature'),
    ],
    solvable: {
      Q: 'Delta_S*T_h*T_c/(T_h - T_c)',
      T_h: 'Q/(Q/T_c - Delta_S)',
      T_c: 'Q/(Delta_S + Q/T_h)',
    },
    conditions: [
      {
        constraint: 'T_c <= T_h',
        reason:
          'Heat does not flow by itself from a colder reservoir to a warmer one. Check whether the two temperatures are swapped.',
      },
    ],
    ignores: ['Any change in the two temperatures'],
    keywords: ['irreversible process', 'second law', 'two reservoirs'],
    example: {
      situation: 'A room at 294 K leaks 500 kJ to the outdoors at 268 K.',
      unknown: 'Delta_S',
      inputs: { Q: '500 kJ', T_h: '294 K', T_c: '268 K' },
      expectedSiValues: [164.991],
    },
  }),
  defineFormula({
    id: 'entropy-of-expansion',
    name: 'Entropy change of an expanding gas',
    expression: 'Delta_S = n*gasConstant*ln(V_2/V_1)',
    variables: [
      defineVariable('Delta_S', 'Entropy change', 'entropy'),
      defineVariable('n', 'Amount of gas', 'amount'),
      defineVariable('V_1', 'Initial volume', 'volume', { defaultUnit: 'L' }),
      defineVariable('V_2', 'Final volume', 'volume', { defaultUnit: 'L' }),
    ],
    solvable: {
      n: 'Delta_S/(gasConstant*ln(V_2/V_1))',
      V_1: 'V_2/exp(Delta_S/(n*gasConstant))',
      V_2: 'V_1*exp(Delta_S/(n*gasConstant))',
    },
    ignores: [
      'Any difference between the initial and final temperatures',
      'Forces between the molecules',
    ],
    keywords: ['free expansion', 'isothermal expansion', 'mixing'],
    example: {
      situation: 'A valve lets 0.250 mol of gas spread from 2.00 L into a total of 7.00 L.',
      unknown: 'Delta_S',
      inputs: { n: '0.250 mol', V_1: '2.00 L', V_2: '7.00 L' },
      expectedSiValues: [2.60401],
    },
  }),
];
