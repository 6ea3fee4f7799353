import { defineFormula } from '@/domain/solver/formula';
import { defineVariable } from '@/domain/units/variable';

export const formulas = [
  defineFormula({
    id: 'heat-conduction',
    name: 'Heat conduction',
    expression: 'P = k*A*Delta_T/d',
    variables: [
      defineVariable('P', 'Rate of heat flow', 'signedPower'),
      defineVariable('k', 'Thermal conductivity', 'thermalConductivity'),
      defineVariable('A', 'Area', 'area'),
      defineVariable('Delta_T', 'Temperature difference', 'temperatureDifference', {
        defaultUnit: 'degC',
      }),
      defineVariable('d', 'Thickness', 'length'),
    ],
    solvable: {
      k: 'P*d/(A*Delta_T)',
      A: 'P*d/(k*Delta_T)',
      Delta_T: 'P*d/(k*A)',
      d: 'k*A*Delta_T/P',
    },
    ignores: [
      'The time taken to reach a steady flow',
      'Heat that escapes through the edges',
      'Air films on the faces',
    ],
    keywords: ["Fourier's law", 'thermal conductivity', 'rate of heat flow'],
    example: {
      situation:
        'A 14.0 m² wall has 10.0 cm of insulation with a conductivity of 0.0400 W/(m·K) and 22.0 °C across it.',
      unknown: 'P',
      inputs: { k: '0.0400 W/(m*K)', A: '14.0 m^2', Delta_T: '22.0 degC', d: '10.0 cm' },
      expectedSiValues: [123.2],
    },
  }),
  defineFormula({
    id: 'heat-conduction-between-temperatures',
    name: 'Heat conducted in a given time',
    expression: 'Q = k*A*(T_h - T_c)*t/d',
    variables: [
      defineVariable('Q', 'Heat conducted', 'energy'),
      defineVariable('k', 'Thermal conductivity', 'thermalConductivity'),
      defineVariable('A', 'Area', 'area'),
      defineVariable('T_h', 'Temperature of the hot face', 'temperature', { defaultUnit: 'degC' }),
      defineVariable('T_c', 'Temperature of the cold face', 'temperature', { defaultUnit: 'degC' }),
      defineVariable('t', 'Time', 'time'),
      defineVariable('d', 'Thickness', 'length'),
    ],
    solvable: {
      k: 'Q*d/(A*t*(T_h - T_c))',
      A: 'Q*d/(k*t*(T_h - T_c))',
      T_h: 'T_c + Q*d/(k*A*t)',
      T_c: 'T_h - Q*d/(k*A*t)',
      t: 'Q*d/(k*A*(T_h - T_c))',
      d: 'k*A*t*(T_h - T_c)/Q',
    },
    ignores: ['Drift in either temperature', 'Heat that escapes through the edges'],
    keywords: ['hot and cold faces', 'cooler', 'heat loss', 'conduction'],
    example: {
      situation:
        'A 1.80 m² door, 4.50 cm thick with a conductivity of 0.120 W/(m·K), has faces at 17.0 °C and 2.00 °C for 8.00 h.',
      unknown: 'Q',
      inputs: {
        k: '0.120 W/(m*K)',
        A: '1.80 m^2',
        T_h: '17.0 degC',
        T_c: '2.00 degC',
        t: '8.00 h',
        d: '4.50 cm',
      },
      expectedSiValues: [2.0736e6],
    },
  }),
  defineFormula({
    id: 'thermal-resistance',
    name: 'R-value of a layer',
    expression: 'R = d/k',
    variables: [
      defineVariable('R', 'R-value', 'thermalInsulance'),
      defineVariable('d', 'Thickness', 'length'),
      defineVariable('k', 'Thermal conductivity', 'thermalConductivity'),
    ],
    solvable: { d: 'k*R', k: 'd/R' },
    ignores: ['Gaps, studs and damp patches', 'Air films on the faces'],
    keywords: ['thermal resistance', 'insulation', 'insulance'],
    example: {
      situation: 'An attic has 25.0 cm of glass wool with a conductivity of 0.0400 W/(m·K).',
      unknown: 'R',
      inputs: { d: '25.0 cm', k: '0.0400 W/(m*K)' },
      expectedSiValues: [6.25],
    },
  }),
  defineFormula({
    id: 'two-layer-conduction',
    name: 'Conduction through two layers',
    expression: 'P = A*Delta_T/(d_1/k_1 + d_2/k_2)',
    variables: [
      defineVariable('P', 'Rate of heat flow', 'signedPower'),
      defineVariable('A', 'Area', 'area'),
      defineVariable('Delta_T', 'Total temperature difference', 'temperatureDifference', {
        defaultUnit: 'degC',
      }),
      defineVariable('d_1', 'First thickness', 'length'),
      defineVariable('k_1', 'First conductivity', 'thermalConductivity'),
      defineVariable('d_2', 'Second thickness', 'length'),
      defineVariable('k_2', 'Second conductivity', 'thermalConductivity'),
    ],
    solvable: {
      A: 'P*(d_1/k_1 + d_2/k_2)/Delta_T',
      Delta_T: 'P*(d_1/k_1 + d_2/k_2)/A',
      d_1: 'k_1*(A*Delta_T/P - d_2/k_2)',
      k_1: 'd_1/(A*Delta_T/P - d_2/k_2)',
      d_2: 'k_2*(A*Delta_T/P - d_1/k_1)',
      k_2: 'd_2/(A*Delta_T/P - d_1/k_1)',
    },
    ignores: ['Poor contact between the layers', 'Air films on the outer faces'],
    keywords: ['composite wall', 'layers in series', 'insulation'],
    example: {
      situation:
        'A 10.0 m² wall has 20.0 °C across 3.00 cm of pine at 0.120 W/(m·K) and 9.00 cm of glass wool at 0.0400 W/(m·K).',
      unknown: 'P',
      inputs: {
        A: '10.0 m^2',
        Delta_T: '20.0 degC',
        d_1: '3.00 cm',
        k_1: '0.120 W/(m*K)',
        d_2: '9.00 cm',
        k_2: '0.0400 W/(m*K)',
      },
      expectedSiValues: [80],
    },
  }),
  defineFormula({
    id: 'convection-rate',
    name: 'Heat loss by convection',
    expression: 'P = h*A*(T - T_env)',
    variables: [
      defineVariable('P', 'Rate of heat loss', 'signedPower'),
      defineVariable('h', 'Heat transfer coefficient', 'heatTransferCoefficient'),
      defineVariable('A', 'Surface area', 'area'),
      defineVariable('T', 'Surface temperature', 'temperature', { defaultUnit: 'degC' }),
      defineVariable('T_env', 'Temperature of the fluid', 'temperature', { defaultUnit: 'degC' }),
    ],
    solvable: {
      h: 'P/(A*(T - T_env))',
      A: 'P/(h*(T - T_env))',
      T: 'T_env + P/(h*A)',
      T_env: 'T - P/(h*A)',
    },
    ignores: ['Radiation from the surface', 'Changes of the coefficient with temperature and flow'],
    keywords: ['heat transfer coefficient', 'surface cooling', 'wind chill'],
    example: {
      situation:
        'A 2.40 m² radiator at 60.0 °C warms air at 20.0 °C with a coefficient of 6.50 W/(m²·K).',
      unknown: 'P',
      inputs: { h: '6.50 W/(m^2*K)', A: '2.40 m^2', T: '60.0 degC', T_env: '20.0 degC' },
      expectedSiValues: [624],
    },
  }),
  defineFormula({
    id: 'stefan-boltzmann-law',
    name: 'Stefan-Boltzmann law',
    expression: 'P = epsilon*stefanBoltzmannConstant*A*T^4',
    variables: [
      defineVariable('P', 'Radiated power', 'power'),
      defineVariable('epsilon', 'Emissivity', 'fraction', {
        limitReason: 'No surface radiates more than a blackbody, whose emissivity is 1.',
      }),
      defineVariable('A', 'Surface area', 'area'),
      defineVariable('T', 'Surface temperature', 'temperature'),
    ],
    solvable: {
      epsilon: 'P/(stefanBoltzmannConstant*A*T^4)',
      A: 'P/(epsilon*stefanBoltzmannConstant*T^4)',
      T: '(P/(epsilon*stefanBoltzmannConstant*A))^(1/4)',
    },
    ignores: [
      'Radiation absorbed from the surroundings',
      'Changes of the emissivity with wavelength',
    ],
    keywords: ['thermal radiation', 'emissivity', 'radiated power', "Stefan's law"],
    example: {
      situation:
        'A stove element with an area of 0.0200 m² and an emissivity of 0.850 glows at 1050 K.',
      unknown: 'P',
      inputs: { epsilon: '0.850', A: '0.0200 m^2', T: '1050 K' },
      expectedSiValues: [1171.7],
    },
  }),
  defineFormula({
    id: 'net-radiation',
    name: 'Net heat gained by radiation',
    expression: 'P = epsilon*stefanBoltzmannConstant*A*(T_env^4 - T^4)',
    variables: [
      defineVariable('P', 'Net power absorbed', 'signedPower'),
      defineVariable('epsilon', 'Emissivity', 'fraction', {
        limitReason: 'No surface radiates more than a blackbody, whose emissivity is 1.',
      }),
      defineVariable('A', 'Surface area', 'area'),
      defineVariable('T', 'Surface temperature', 'temperature'),
      defineVariable('T_env', 'Temperature of the surroundings', 'temperature'),
    ],
    solvable: {
      P: {
        expression: 'epsilon*stefanBoltzmannConstant*A*(T_env^4 - T^4)',
        meaning: 'A negative value means that the object loses heat.',
      },
      epsilon: 'P/(stefanBoltzmannConstant*A*(T_env^4 - T^4))',
      A: 'P/(epsilon*stefanBoltzmannConstant*(T_env^4 - T^4))',
      T: '(T_env^4 - P/(epsilon*stefanBoltzmannConstant*A))^(1/4)',
      T_env: '(T^4 + P/(epsilon*stefanBoltzmannConstant*A))^(1/4)',
    },
    noRealSolutionReason: {
      T: 'The object could not absorb that much even at absolute zero.',
      T_env: 'The object could not lose that much even to surroundings at absolute zero.',
    },
    ignores: ['Convection and conduction', 'Surroundings that are not all at one temperature'],
    keywords: ['radiative heat transfer', 'emissivity', 'surroundings', 'body heat'],
    example: {
      situation:
        'A wood stove with an area of 1.30 m² and an emissivity of 0.900 is at 470 K in a room at 293 K.',
      unknown: 'P',
      inputs: { epsilon: '0.900', A: '1.30 m^2', T: '470 K', T_env: '293 K' },
      expectedSiValues: [-2748.39],
    },
  }),
  defineFormula({
    id: 'newtons-law-of-cooling',
    name: "Newton's law of cooling",
    expression: 'T = T_env + (T_0 - T_env)*exp(-t/tau)',
    variables: [
      defineVariable('T', 'Temperature now', 'temperature', { defaultUnit: 'degC' }),
      defineVariable('T_env', 'Temperature of the surroundings', 'temperature', {
        defaultUnit: 'degC',
      }),
      defineVariable('T_0', 'Initial temperature', 'temperature', { defaultUnit: 'degC' }),
      defineVariable('t', 'Time', 'time', { defaultUnit: 'min' }),
      defineVariable('tau', 'Time constant', 'time', { defaultUnit: 'min' }),
    ],
    solvable: {
      T_env: '(T - T_0*exp(-t/tau))/(1 - exp(-t/tau))',
      T_0: 'T_env + (T - T_env)*exp(t/tau)',
      t: 'tau*ln((T_0 - T_env)/(T - T_env))',
      tau: 't/ln((T_0 - T_env)/(T - T_env))',
    },
    noRealSolutionReason: {
      t: 'An object approaches the temperature of its surroundings but never passes it.',
      tau: 'An object approaches the temperature of its surroundings but never passes it.',
    },
    ignores: ['Temperature differences inside the object', 'Evaporation and strong radiation'],
    keywords: ['cooling curve', 'exponential', 'time constant', 'coffee'],
    example: {
      situation:
        'Tea at 85.0 °C stands for 10.0 min in a room at 21.0 °C, with a time constant of 25.0 min.',
      unknown: 'T',
      inputs: { T_env: '21.0 degC', T_0: '85.0 degC', t: '10.0 min', tau: '25.0 min' },
      expectedSiValues: [337.05],
    },
  }),
  defineFormula({
    id: 'heat-carried-by-flow',
    name: 'Heat carried by a flowing fluid',
    expression: 'P = m_dot*c*Delta_T',
    variables: [
      defineVariable('P', 'Rate of heat transfer', 'signedPower'),
      defineVariable('m_dot', 'Mass flow rate', 'massFlowRate'),
      defineVariable('c', 'Specific heat capacity', 'specificHeatCapacity'),
      defineVariable('Delta_T', 'Temperature change of the fluid', 'temperatureDifference', {
        defaultUnit: 'degC',
      }),
    ],
    solvable: { m_dot: 'P/(c*Delta_T)', c: 'P/(m_dot*Delta_T)', Delta_T: 'P/(m_dot*c)' },
    ignores: ['Boiling or condensing', 'Heat lost from the pipes'],
    keywords: ['coolant', 'forced convection', 'water heater', 'ventilation'],
    example: {
      situation:
        'A shower heater warms 0.0700 kg/s of water, with a specific heat of 4186 J/(kg·K), by 28.0 °C.',
      unknown: 'P',
      inputs: { m_dot: '0.0700 kg/s', c: '4186 J/(kg*K)', Delta_T: '28.0 degC' },
      expectedSiValues: [8204.56],
    },
  }),
];
