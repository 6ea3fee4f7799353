import { defineFormula } from '@/domain/solver/formula';
import { defineVariable } from '@/domain/units/variable';

export const formulas = [
  defineFormula({
    id: 'linear-expansion',
    name: 'Linear thermal expansion',
    expression: 'Delta_L = alpha*L_0*Delta_T',
    variables: [
      defineVariable('Delta_L', 'Change in length', 'displacement'),
      defineVariable('alpha', 'Linear expansion coefficient', 'expansionCoefficient', {
        commonValues: 'linearExpansion',
      }),
      defineVariable('L_0', 'Original length', 'length'),
      defineVariable('Delta_T', 'Temperature change', 'temperatureDifference', {
        defaultUnit: 'degC',
      }),
    ],
    solvable: {
      alpha: 'Delta_L/(L_0*Delta_T)',
      L_0: 'Delta_L/(alpha*Delta_T)',
      Delta_T: 'Delta_L/(alpha*L_0)',
    },
    conditions: [
      {
        constraint: 'abs(alpha*Delta_T) < 0.1',
        reason:
          'That is a change of 10% or more, far beyond what solids do. Check the power of ten in the coefficient.',
        isWarning: true,
      },
    ],
    ignores: [
      'Changes of the coefficient with temperature',
      'Anything that holds the ends in place',
    ],
    keywords: ['change in length', 'expansion joint', 'bridge', 'rail'],
    example: {
      situation:
        'A 12.0 m aluminum gutter, with an expansion coefficient of 2.30 × 10⁻⁵ per kelvin, warms by 45.0 °C.',
      unknown: 'Delta_L',
      inputs: { alpha: '2.30e-5 1/K', L_0: '12.0 m', Delta_T: '45.0 degC' },
      expectedSiValues: [0.01242],
    },
  }),
  defineFormula({
    id: 'area-expansion',
    name: 'Area thermal expansion',
    expression: 'Delta_A = 2*alpha*A_0*Delta_T',
    variables: [
      defineVariable('Delta_A', 'Change in area', 'areaChange'),
      defineVariable('alpha', 'Linear expansion coefficient', 'expansionCoefficient', {
        commonValues: 'linearExpansion',
      }),
      defineVariable('A_0', 'Original area', 'area'),
      defineVariable('Delta_T', 'Temperature change', 'temperatureDifference', {
        defaultUnit: 'degC',
      }),
    ],
    solvable: {
      alpha: 'Delta_A/(2*A_0*Delta_T)',
      A_0: 'Delta_A/(2*alpha*Delta_T)',
      Delta_T: 'Delta_A/(2*alpha*A_0)',
    },
    ignores: [
      'The tiny term in $(\\alpha \\Delta T)^2$',
      'Materials that expand differently in each direction',
    ],
    keywords: ['change in area', 'plate', 'hole'],
    example: {
      situation:
        'A 3.00 m² aluminum panel, with an expansion coefficient of 2.30 × 10⁻⁵ per kelvin, warms by 35.0 °C.',
      unknown: 'Delta_A',
      inputs: { alpha: '2.30e-5 1/K', A_0: '3.00 m^2', Delta_T: '35.0 degC' },
      expectedSiValues: [0.00483],
    },
  }),
  defineFormula({
    id: 'volume-expansion',
    name: 'Volume thermal expansion',
    expression: 'Delta_V = beta*V_0*Delta_T',
    variables: [
      defineVariable('Delta_V', 'Change in volume', 'volumeChange'),
      defineVariable('beta', 'Volume expansion coefficient', 'expansionCoefficient', {
        commonValues: 'volumeExpansion',
      }),
      defineVariable('V_0', 'Original volume', 'volume'),
      defineVariable('Delta_T', 'Temperature change', 'temperatureDifference', {
        defaultUnit: 'degC',
      }),
    ],
    solvable: {
      beta: 'Delta_V/(V_0*Delta_T)',
      V_0: 'Delta_V/(beta*Delta_T)',
      Delta_T: 'Delta_V/(beta*V_0)',
    },
    conditions: [
      {
        constraint: 'abs(beta*Delta_T) < 0.2',
        reason:
          'The volume changes by 20% or more, too much for a constant coefficient. For a gas, use Charles’s law.',
        isWarning: true,
      },
    ],
    ignores: [
      'Changes of the coefficient with temperature, which are large for water',
      'Expansion of the container',
    ],
    keywords: ['change in volume', 'liquid', 'thermometer'],
    example: {
      situation:
        'A bottle holds 2.00 L of ethanol, with an expansion coefficient of 1.10 × 10⁻³ per kelvin, and warms by 15.0 °C.',
      unknown: 'Delta_V',
      inputs: { beta: '1.10e-3 1/K', V_0: '2.00 L', Delta_T: '15.0 degC' },
      expectedSiValues: [3.3e-5],
    },
  }),
  defineFormula({
    id: 'overflow-on-heating',
    name: 'Overflow from a full container',
    expression: 'V_spill = (beta_l - beta_c)*V_0*Delta_T',
    variables: [
      defineVariable('V_spill', 'Volume spilled', 'volumeChange'),
      defineVariable('beta_l', 'Volume coefficient of the liquid', 'expansionCoefficient', {
        commonValues: 'volumeExpansion',
      }),
      defineVariable('beta_c', 'Volume coefficient of the container', 'expansionCoefficient', {
        commonValues: 'volumeExpansion',
      }),
      defineVariable('V_0', 'Original volume', 'volume'),
      defineVariable('Delta_T', 'Temperature change', 'temperatureDifference', {
        defaultUnit: 'degC',
      }),
    ],
    solvable: {
      beta_l: 'beta_c + V_spill/(V_0*Delta_T)',
      beta_c: 'beta_l - V_spill/(V_0*Delta_T)',
      V_0: 'V_spill/(Delta_T*(beta_l - beta_c))',
      Delta_T: 'V_spill/(V_0*(beta_l - beta_c))',
    },
    conditions: [
      {
        constraint: 'V_spill >= 0',
        reason:
          'A negative volume means that nothing spills: that much empty space opens up instead.',
        isWarning: true,
      },
    ],
    ignores: ['Evaporation', 'Any temperature difference between liquid and container'],
    keywords: ['apparent expansion', 'spill', 'fuel tank'],
    example: {
      situation:
        'A full 5.00 L can warms by 18.0 °C. The ethanol expands by 1.10 × 10⁻³ per kelvin and the can by 6.90 × 10⁻⁵ per kelvin.',
      unknown: 'V_spill',
      inputs: { beta_l: '1.10e-3 1/K', beta_c: '6.90e-5 1/K', V_0: '5.00 L', Delta_T: '18.0 degC' },
      expectedSiValues: [9.279e-5],
    },
  }),
  defineFormula({
    id: 'thermal-stress',
    name: 'Thermal stress',
    expression: 'sigma = E*alpha*Delta_T',
    variables: [
      defineVariable('sigma', 'Compressive stress', 'stress', { defaultUnit: 'MPa' }),
      defineVariable('E', "Young's modulus", 'elasticModulus', { commonValues: 'youngModulus' }),
      defineVariable('alpha', 'Linear expansion coefficient', 'expansionCoefficient', {
        commonValues: 'linearExpansion',
      }),
      defineVariable('Delta_T', 'Temperature change', 'temperatureDifference', {
        defaultUnit: 'degC',
      }),
    ],
    solvable: {
      E: 'sigma/(alpha*Delta_T)',
      alpha: 'sigma/(E*Delta_T)',
      Delta_T: 'sigma/(alpha*E)',
    },
    ignores: ['Any give in the supports', 'Buckling or yielding'],
    keywords: ['clamped rod', 'buckling rails', 'constrained expansion'],
    example: {
      situation:
        'A welded rail with a modulus of 200 GPa and an expansion coefficient of 1.20 × 10⁻⁵ per kelvin warms by 30.0 °C.',
      unknown: 'sigma',
      inputs: { E: '200 GPa', alpha: '1.20e-5 1/K', Delta_T: '30.0 degC' },
      expectedSiValues: [7.2e7],
    },
  }),
  defineFormula({
    id: 'latent-heat',
    name: 'Latent heat',
    expression: 'Q = m*L',
    variables: [
      defineVariable('Q', 'Heat absorbed or released', 'energyMagnitude'),
      defineVariable('m', 'Mass that changes phase', 'mass'),
      defineVariable('L', 'Specific latent heat', 'latentHeat'),
    ],
    solvable: { m: 'Q/L', L: 'Q/m' },
    ignores: [
      'Warming or cooling before and after the change',
      'Changes of the latent heat with pressure',
    ],
    keywords: [
      'melting',
      'boiling',
      'freezing',
      'fusion',
      'vaporization',
      'Q = mL',
      'energy to boil water',
    ],
    example: {
      situation: 'A 0.250 kg block of ice at its melting point has a latent heat of 334 kJ/kg.',
      unknown: 'Q',
      inputs: { m: '0.250 kg', L: '334 kJ/kg' },
      expectedSiValues: [83500],
    },
  }),
  defineFormula({
    id: 'heat-to-warm-and-change-phase',
    name: 'Heat to warm and then melt or boil',
    expression: 'Q = m*c*Delta_T + m*L',
    variables: [
      defineVariable('Q', 'Total heat', 'energyMagnitude'),
      defineVariable('m', 'Mass', 'mass'),
      defineVariable('c', 'Specific heat capacity', 'specificHeatCapacity'),
      defineVariable('Delta_T', 'Temperature rise', 'temperatureDifference', {
        defaultUnit: 'degC',
        min: 0,
      }),
      defineVariable('L', 'Specific latent heat', 'latentHeat'),
    ],
    solvable: {
      m: 'Q/(c*Delta_T + L)',
      c: '(Q - m*L)/(m*Delta_T)',
      Delta_T: '(Q - m*L)/(m*c)',
      L: '(Q - m*c*Delta_T)/m',
    },
    ignores: ['Heat that leaks to the surroundings', 'Warming in the other phase'],
    keywords: ['heating curve', 'total heat', 'boil away'],
    example: {
      situation:
        'A pan warms 0.400 kg of water, with a specific heat of 4186 J/(kg·K), by 80.0 °C and boils it all away at 2256 kJ/kg.',
      unknown: 'Q',
      inputs: { m: '0.400 kg', c: '4186 J/(kg*K)', Delta_T: '80.0 degC', L: '2256 kJ/kg' },
      expectedSiValues: [1.03635e6],
    },
  }),
  defineFormula({
    id: 'calorimetry-temperature',
    name: 'Final temperature of two materials',
    expression: 'm_1*c_1*(T_1 - T) = m_2*c_2*(T - T_2)',
    variables: [
      defineVariable('T', 'Final temperature', 'temperature', { defaultUnit: 'degC' }),
      defineVariable('m_1', 'Hot mass', 'mass'),
      defineVariable('c_1', 'Specific heat of the hot material', 'specificHeatCapacity'),
      defineVariable('T_1', 'Hot temperature', 'temperature', { defaultUnit: 'degC' }),
      defineVariable('m_2', 'Cold mass', 'mass'),
      defineVariable('c_2', 'Specific heat of the cold material', 'specificHeatCapacity'),
      defineVariable('T_2', 'Cold temperature', 'temperature', { defaultUnit: 'degC' }),
    ],
    solvable: {
      T: '(m_1*c_1*T_1 + m_2*c_2*T_2)/(m_1*c_1 + m_2*c_2)',
      m_1: 'm_2*c_2*(T - T_2)/(c_1*(T_1 - T))',
      c_1: 'm_2*c_2*(T - T_2)/(m_1*(T_1 - T))',
      T_1: 'T + m_2*c_2*(T - T_2)/(m_1*c_1)',
      m_2: 'm_1*c_1*(T_1 - T)/(c_2*(T - T_2))',
      c_2: 'm_1*c_1*(T_1 - T)/(m_2*(T - T_2))',
      T_2: 'T - m_1*c_1*(T_1 - T)/(m_2*c_2)',
    },
    ignores: ['Heat taken by the container and the air', 'Melting or boiling'],
    keywords: ['calorimetry', 'thermal equilibrium', 'method of mixtures'],
    example: {
      situation:
        'A 0.200 kg copper block (385 J/(kg·K)) at 95.0 °C goes into 0.300 kg of water (4186 J/(kg·K)) at 18.0 °C.',
      unknown: 'T',
      inputs: {
        m_1: '0.200 kg',
        c_1: '385 J/(kg*K)',
        T_1: '95.0 degC',
        m_2: '0.300 kg',
        c_2: '4186 J/(kg*K)',
        T_2: '18.0 degC',
      },
      expectedSiValues: [295.599],
    },
  }),
  defineFormula({
    id: 'ice-in-drink',
    name: 'Cooling a drink with ice',
    expression: 'm_w*c*(T_w - T) = m_ice*L + m_ice*c*(T - T_m)',
    variables: [
      defineVariable('T', 'Final temperature', 'temperature', { defaultUnit: 'degC' }),
      defineVariable('m_w', 'Mass of the drink', 'mass'),
      defineVariable('T_w', 'Initial temperature of the drink', 'temperature', {
        defaultUnit: 'degC',
      }),
      defineVariable('m_ice', 'Mass of the ice', 'mass'),
      defineVariable('c', 'Specific heat of water', 'specificHeatCapacity', {
        defaultText: '4186',
      }),
      defineVariable('L', 'Latent heat of melting', 'latentHeat', {
        defaultUnit: 'kJ/kg',
        defaultText: '334',
      }),
      defineVariable('T_m', 'Melting point of the ice', 'temperature', {
        defaultUnit: 'degC',
        defaultText: '0',
      }),
    ],
    solvable: {
      T: '(m_w*c*T_w + m_ice*c*T_m - m_ice*L)/((m_w + m_ice)*c)',
      m_w: '(m_ice*L + m_ice*c*(T - T_m))/(c*(T_w - T))',
      T_w: 'T + (m_ice*L + m_ice*c*(T - T_m))/(m_w*c)',
      m_ice: 'm_w*c*(T_w - T)/(L + c*(T - T_m))',
      c: 'm_ice*L/(m_w*(T_w - T) - m_ice*(T - T_m))',
      L: '(m_w*c*(T_w - T) - m_ice*c*(T - T_m))/m_ice',
      T_m: 'T - (m_w*c*(T_w - T) - m_ice*L)/(m_ice*c)',
    },
    conditions: [
      {
        constraint: 'T >= T_m',
        reason:
          'The drink cannot cool below the melting point. It stops there, with some of the ice still frozen.',
      },
    ],
    ignores: ['Ice that starts below its melting point', 'Heat from the glass and the air'],
    keywords: ['calorimetry with melting', 'ice cubes', 'final temperature'],
    example: {
      situation:
        'You add 40.0 g of ice (334 kJ/kg) at 0 °C to 350 g of tea (4186 J/(kg·K)) at 30.0 °C.',
      unknown: 'T',
      inputs: {
        m_w: '350 g',
        T_w: '30.0 degC',
        m_ice: '40.0 g',
        c: '4186 J/(kg*K)',
        L: '334 kJ/kg',
        T_m: '0 degC',
      },
      expectedSiValues: [291.89],
    },
  }),
];
