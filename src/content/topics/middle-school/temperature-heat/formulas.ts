import { defineFormula } from '@/domain/solver/formula';
import { defineVariable } from '@/domain/units/variable';

export const formulas = [
  defineFormula({
    id: 'specific-heat',
    name: 'Heat and temperature change',
    expression: 'Q = m*c*Delta_T',
    variables: [
      defineVariable('Q', 'Heat added', 'energy'),
      defineVariable('m', 'Mass', 'mass'),
      defineVariable('c', 'Specific heat capacity', 'specificHeatCapacity'),
      defineVariable('Delta_T', 'Temperature change', 'temperatureDifference', {
        defaultUnit: 'degC',
      }),
    ],
    solvable: { m: 'Q/(c*Delta_T)', c: 'Q/(m*Delta_T)', Delta_T: 'Q/(m*c)' },
    ignores: [
      'Melting or boiling',
      'Heat that leaks to the surroundings',
      'Changes of the specific heat with temperature',
    ],
    keywords: ['specific heat capacity', 'Q = mcΔT', 'thermal energy', 'warming', 'cooling'],
    example: {
      situation:
        'A pot holds 2.00 kg of water, with a specific heat of 4186 J/(kg·K), and warms by 10.0 °C.',
      unknown: 'Q',
      inputs: { m: '2.00 kg', c: '4186 J/(kg*K)', Delta_T: '10.0 degC' },
      expectedSiValues: [83720],
    },
  }),
  defineFormula({
    id: 'temperature-change',
    name: 'Temperature change',
    expression: 'Delta_T = T_2 - T_1',
    variables: [
      defineVariable('Delta_T', 'Temperature change', 'temperatureDifference', {
        defaultUnit: 'degC',
      }),
      defineVariable('T_1', 'Initial temperature', 'temperature', { defaultUnit: 'degC' }),
      defineVariable('T_2', 'Final temperature', 'temperature', { defaultUnit: 'degC' }),
    ],
    solvable: { T_1: 'T_2 - Delta_T', T_2: 'T_1 + Delta_T' },
    ignores: ['Any ups and downs between the two readings'],
    keywords: ['temperature difference', 'rise', 'drop', 'delta T'],
    example: {
      situation: 'A winter day warms from −6.50 °C at dawn to 8.00 °C at noon.',
      unknown: 'Delta_T',
      inputs: { T_1: '-6.50 degC', T_2: '8.00 degC' },
      expectedSiValues: [14.5],
    },
  }),
  defineFormula({
    id: 'heat-between-temperatures',
    name: 'Heat between two temperatures',
    expression: 'Q = m*c*(T_2 - T_1)',
    variables: [
      defineVariable('Q', 'Heat added', 'energy'),
      defineVariable('m', 'Mass', 'mass'),
      defineVariable('c', 'Specific heat capacity', 'specificHeatCapacity'),
      defineVariable('T_1', 'Initial temperature', 'temperature', { defaultUnit: 'degC' }),
      defineVariable('T_2', 'Final temperature', 'temperature', { defaultUnit: 'degC' }),
    ],
    solvable: {
      m: 'Q/(c*(T_2 - T_1))',
      c: 'Q/(m*(T_2 - T_1))',
      T_1: 'T_2 - Q/(m*c)',
      T_2: 'T_1 + Q/(m*c)',
    },
    ignores: [
      'Melting or boiling between the two temperatures',
      'Heat that leaks to the surroundings',
    ],
    keywords: ['final temperature', 'initial temperature', 'specific heat'],
    example: {
      situation:
        'A 1.80 kg iron pan at 20.0 °C, with a specific heat of 449 J/(kg·K), takes in 120 kJ.',
      unknown: 'T_2',
      inputs: { Q: '120 kJ', m: '1.80 kg', c: '449 J/(kg*K)', T_1: '20.0 degC' },
      expectedSiValues: [441.628],
    },
  }),
  defineFormula({
    id: 'heat-capacity',
    name: 'Heat capacity of an object',
    expression: 'C = Q/Delta_T',
    variables: [
      defineVariable('C', 'Heat capacity', 'heatCapacity'),
      defineVariable('Q', 'Heat added', 'energy'),
      defineVariable('Delta_T', 'Temperature change', 'temperatureDifference', {
        defaultUnit: 'degC',
      }),
    ],
    solvable: { Q: 'C*Delta_T', Delta_T: 'Q/C' },
    ignores: ['Uneven warming of the object', 'Melting or boiling'],
    keywords: ['thermal mass', 'calorimeter constant'],
    example: {
      situation: 'An empty mug takes in 9.90 kJ as it warms by 36.0 °C.',
      unknown: 'C',
      inputs: { Q: '9.90 kJ', Delta_T: '36.0 degC' },
      expectedSiValues: [275],
    },
  }),
  defineFormula({
    id: 'heating-time',
    name: 'Time to heat something',
    expression: 't = m*c*Delta_T/P',
    variables: [
      defineVariable('t', 'Heating time', 'time'),
      defineVariable('m', 'Mass', 'mass'),
      defineVariable('c', 'Specific heat capacity', 'specificHeatCapacity'),
      defineVariable('Delta_T', 'Temperature rise', 'temperatureDifference', {
        defaultUnit: 'degC',
      }),
      defineVariable('P', 'Heater power', 'power'),
    ],
    solvable: {
      m: 'P*t/(c*Delta_T)',
      c: 'P*t/(m*Delta_T)',
      Delta_T: 'P*t/(m*c)',
      P: 'm*c*Delta_T/t',
    },
    ignores: ['Heat taken by the container and the air', 'Melting or boiling'],
    keywords: ['kettle', 'heater', 'immersion heater', 'power'],
    example: {
      situation:
        'A 1500 W kettle warms 0.750 kg of water, with a specific heat of 4186 J/(kg·K), by 80.0 °C.',
      unknown: 't',
      inputs: { m: '0.750 kg', c: '4186 J/(kg*K)', Delta_T: '80.0 degC', P: '1500 W' },
      expectedSiValues: [167.44],
    },
  }),
  defineFormula({
    id: 'phase-change-time',
    name: 'Time to melt or boil away',
    expression: 't = m*L/P',
    variables: [
      defineVariable('t', 'Time', 'time'),
      defineVariable('m', 'Mass that melts or boils', 'mass'),
      defineVariable('L', 'Specific latent heat', 'latentHeat'),
      defineVariable('P', 'Heating power', 'power'),
    ],
    solvable: { m: 'P*t/L', L: 'P*t/m', P: 'm*L/t' },
    ignores: [
      'The time needed to reach the melting or boiling point',
      'Heat that leaks to the air',
    ],
    keywords: ['latent heat', 'evaporation rate', 'sweating', 'melting ice'],
    example: {
      situation:
        'A 1200 W burner boils away 0.150 kg of water, which has a latent heat of 2256 kJ/kg.',
      unknown: 't',
      inputs: { m: '0.150 kg', L: '2256 kJ/kg', P: '1200 W' },
      expectedSiValues: [282],
    },
  }),
  defineFormula({
    id: 'mixing-temperature',
    name: 'Mixing hot and cold water',
    expression: 'T = (m_1*T_1 + m_2*T_2)/(m_1 + m_2)',
    variables: [
      defineVariable('T', 'Final temperature', 'temperature', { defaultUnit: 'degC' }),
      defineVariable('m_1', 'Hot mass', 'mass'),
      defineVariable('T_1', 'Hot temperature', 'temperature', { defaultUnit: 'degC' }),
      defineVariable('m_2', 'Cold mass', 'mass'),
      defineVariable('T_2', 'Cold temperature', 'temperature', { defaultUnit: 'degC' }),
    ],
    solvable: {
      m_1: 'm_2*(T - T_2)/(T_1 - T)',
      T_1: 'T + m_2*(T - T_2)/m_1',
      m_2: 'm_1*(T_1 - T)/(T - T_2)',
      T_2: 'T - m_1*(T_1 - T)/m_2',
    },
    ignores: [
      'Heat taken by the container and the air',
      'Any difference between the two liquids',
      'Ice that melts or steam that condenses',
    ],
    keywords: ['final temperature', 'thermal equilibrium', 'same substance'],
    example: {
      situation: 'A bath mixes 45.0 kg of water at 60.0 °C with 40.0 kg at 15.0 °C.',
      unknown: 'T',
      inputs: { m_1: '45.0 kg', T_1: '60.0 degC', m_2: '40.0 kg', T_2: '15.0 degC' },
      expectedSiValues: [311.974],
    },
  }),
  defineFormula({
    id: 'relative-humidity',
    name: 'Relative humidity',
    expression: 'RH = rho/rho_sat',
    variables: [
      defineVariable('RH', 'Relative humidity', 'fraction', {
        defaultUnit: '%',
        limitReason: 'Beyond that, the extra vapor turns into dew or fog.',
      }),
      defineVariable('rho', 'Water vapor in the air', 'density', {
        defaultUnit: 'g/m^3',
        commonValues: 'saturatedVaporDensity',
      }),
      defineVariable('rho_sat', 'Water vapor in saturated air', 'density', {
        defaultUnit: 'g/m^3',
        commonValues: 'saturatedVaporDensity',
      }),
    ],
    solvable: { rho: 'rho_sat*RH', rho_sat: 'rho/RH' },
    ignores: ['Colder spots in the room, where dew forms first'],
    keywords: ['weather', 'water vapor', 'saturation', 'dew point', 'atmosphere'],
    example: {
      situation:
        'A room has 7.80 g/m³ of water vapor, and saturated air at that temperature has 17.3 g/m³.',
      unknown: 'RH',
      inputs: { rho: '7.80 g/m^3', rho_sat: '17.3 g/m^3' },
      expectedSiValues: [0.450867],
    },
  }),
];
