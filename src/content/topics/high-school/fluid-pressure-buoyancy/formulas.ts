import { defineFormula } from '@/domain/solver/formula';
import { defineVariable } from '@/domain/units/variable';

export const formulas = [
  defineFormula({
    id: 'absolute-pressure-at-depth',
    name: 'Total pressure at a depth',
    expression: 'P = P_0 + rho*g*h',
    variables: [
      defineVariable('P', 'Absolute pressure', 'pressure'),
      defineVariable('P_0', 'Pressure at the surface', 'pressure', { commonValues: 'pressure' }),
      defineVariable('rho', 'Density of the fluid', 'density'),
      defineVariable('g', 'Gravitational acceleration', 'gravity'),
      defineVariable('h', 'Depth', 'displacement'),
    ],
    solvable: {
      P_0: 'P - rho*g*h',
      rho: '(P - P_0)/(g*h)',
      g: '(P - P_0)/(rho*h)',
      h: '(P - P_0)/(rho*g)',
    },
    ignores: ['Changes of density with depth', 'Any flow of the fluid'],
    keywords: ['absolute pressure', 'diver', 'manometer', 'atmospheric pressure'],
    example: {
      situation: 'A diver is 18.0 m down in seawater of density 1025 kg/m³, under air at 101 kPa.',
      unknown: 'P',
      inputs: { P_0: '101 kPa', rho: '1025 kg/m^3', g: '9.81 m/s^2', h: '18.0 m' },
      expectedSiValues: [281994],
    },
  }),
  defineFormula({
    id: 'gauge-pressure',
    name: 'Gauge and absolute pressure',
    expression: 'P_abs = P_gauge + P_atm',
    variables: [
      defineVariable('P_abs', 'Absolute pressure', 'pressure', { defaultUnit: 'kPa' }),
      defineVariable('P_gauge', 'Gauge pressure', 'pressureDifference', { defaultUnit: 'kPa' }),
      defineVariable('P_atm', 'Atmospheric pressure', 'pressure', {
        defaultUnit: 'kPa',
        commonValues: 'pressure',
      }),
    ],
    solvable: { P_gauge: 'P_abs - P_atm', P_atm: 'P_abs - P_gauge' },
    ignores: ['Changes in air pressure after the gauge was read'],
    keywords: ['tire pressure', 'atmospheric pressure', 'vacuum'],
    example: {
      situation: 'A tire gauge reads 230 kPa on a day when the air pressure is 101 kPa.',
      unknown: 'P_abs',
      inputs: { P_gauge: '230 kPa', P_atm: '101 kPa' },
      expectedSiValues: [331000],
    },
  }),
  defineFormula({
    id: 'hydraulic-press-diameters',
    name: 'Hydraulic press with round pistons',
    expression: 'F_2 = F_1*(d_2/d_1)^2',
    variables: [
      defineVariable('F_2', 'Output force', 'forceMagnitude'),
      defineVariable('F_1', 'Input force', 'forceMagnitude'),
      defineVariable('d_1', 'Input piston diameter', 'length', { defaultUnit: 'cm' }),
      defineVariable('d_2', 'Output piston diameter', 'length', { defaultUnit: 'cm' }),
    ],
    solvable: { F_1: 'F_2*(d_1/d_2)^2', d_1: 'd_2*sqrt(F_1/F_2)', d_2: 'd_1*sqrt(F_2/F_1)' },
    ignores: ['Friction at the seals', 'A height difference between the pistons'],
    keywords: ["Pascal's principle", 'piston diameter', 'brakes', 'car lift'],
    example: {
      situation:
        "A barber's chair is pumped with 90.0 N on a piston 1.50 cm across, and rests on one 6.00 cm across.",
      unknown: 'F_2',
      inputs: { F_1: '90.0 N', d_1: '1.50 cm', d_2: '6.00 cm' },
      expectedSiValues: [1440],
    },
  }),
  defineFormula({
    id: 'buoyant-force',
    name: 'Buoyant force',
    expression: 'F_b = rho*V*g',
    variables: [
      defineVariable('F_b', 'Buoyant force', 'forceMagnitude'),
      defineVariable('rho', 'Density of the fluid', 'density'),
      defineVariable('V', 'Displaced volume', 'volume'),
      defineVariable('g', 'Gravitational acceleration', 'gravity'),
    ],
    solvable: { rho: 'F_b/(g*V)', V: 'F_b/(rho*g)', g: 'F_b/(rho*V)' },
    ignores: ['Surface tension', 'An object sealed against the bottom'],
    keywords: [
      "Archimedes' principle",
      'upthrust',
      'displaced fluid',
      'balloon lift',
      'float',
      'boat',
      'buoyancy',
    ],
    example: {
      situation: 'A 14.0 L beach ball is held under water of density 1000 kg/m³.',
      unknown: 'F_b',
      inputs: { rho: '1000 kg/m^3', V: '14.0 L', g: '9.81 m/s^2' },
      expectedSiValues: [137.34],
    },
  }),
  defineFormula({
    id: 'fraction-submerged',
    name: 'Fraction of a floating object under the surface',
    expression: 'f = rho_obj/rho_fluid',
    variables: [
      defineVariable('f', 'Fraction submerged', 'fraction', {
        limitReason: 'An object denser than the fluid sinks instead of floating.',
      }),
      defineVariable('rho_obj', 'Average density of the object', 'density'),
      defineVariable('rho_fluid', 'Density of the fluid', 'density'),
    ],
    solvable: { rho_obj: 'rho_fluid*f', rho_fluid: 'rho_obj/f' },
    ignores: ['Surface tension', 'The buoyancy of the air above'],
    keywords: ['iceberg', 'flotation', 'hydrometer'],
    example: {
      situation: 'A block of wax of density 900 kg/m³ floats in glycerin of density 1260 kg/m³.',
      unknown: 'f',
      inputs: { rho_obj: '900 kg/m^3', rho_fluid: '1260 kg/m^3' },
      expectedSiValues: [0.714286],
    },
  }),
  defineFormula({
    id: 'submerged-apparent-weight',
    name: 'Apparent weight in a fluid',
    expression: 'W_app = (m - rho*V)*g',
    variables: [
      defineVariable('W_app', 'Apparent weight', 'force'),
      defineVariable('m', 'Mass of the object', 'mass'),
      defineVariable('rho', 'Density of the fluid', 'density'),
      defineVariable('V', 'Volume of the object', 'volume'),
      defineVariable('g', 'Gravitational acceleration', 'gravity'),
    ],
    solvable: {
      m: 'rho*V + W_app/g',
      rho: '(m - W_app/g)/V',
      V: '(m - W_app/g)/rho',
      g: 'W_app/(m - rho*V)',
    },
    conditions: [
      {
        constraint: 'W_app >= 0',
        reason:
          'A negative apparent weight means that the object floats up unless a force of that size holds it under.',
        isWarning: true,
      },
    ],
    ignores: ['Drag, if the object moves', 'Any part that is above the surface'],
    keywords: ['underwater weight', 'scale reading', 'submerged object'],
    example: {
      situation:
        'An anchor of mass 20.0 kg and volume 2.55 L hangs in seawater of density 1025 kg/m³.',
      unknown: 'W_app',
      inputs: { m: '20.0 kg', rho: '1025 kg/m^3', V: '2.55 L', g: '9.81 m/s^2' },
      expectedSiValues: [170.559],
    },
  }),
  defineFormula({
    id: 'density-by-submersion',
    name: 'Density from weighing in a fluid',
    expression: 'rho = rho_fluid*m/(m - m_app)',
    variables: [
      defineVariable('rho', 'Density of the object', 'density'),
      defineVariable('rho_fluid', 'Density of the fluid', 'density'),
      defineVariable('m', 'Mass in air', 'mass'),
      defineVariable('m_app', 'Apparent mass when submerged', 'mass'),
    ],
    solvable: {
      rho_fluid: 'rho*(m - m_app)/m',
      m: 'rho*m_app/(rho - rho_fluid)',
      m_app: 'm*(1 - rho_fluid/rho)',
    },
    conditions: [
      {
        constraint: 'm_app < m',
        reason:
          'The fluid pushes up on the object, so the submerged reading must be lower than the reading in air.',
      },
    ],
    ignores: ['Air bubbles on the object', 'The thread that holds it', 'The buoyancy of the air'],
    keywords: ['hydrostatic weighing', 'apparent mass', 'crown'],
    example: {
      situation: 'A bracelet reads 42.0 g in air and 38.0 g in water of density 1000 kg/m³.',
      unknown: 'rho',
      inputs: { rho_fluid: '1000 kg/m^3', m: '42.0 g', m_app: '38.0 g' },
      expectedSiValues: [10500],
    },
  }),
  defineFormula({
    id: 'capillary-rise',
    name: 'Capillary rise',
    expression: 'h = 2*gamma*cos(theta)/(rho*g*r)',
    variables: [
      defineVariable('h', 'Height of rise', 'displacement'),
      defineVariable('gamma', 'Surface tension', 'surfaceTension'),
      defineVariable('theta', 'Contact angle', 'angle', { min: 0, max: Math.PI }),
      defineVariable('rho', 'Density of the liquid', 'density'),
      defineVariable('g', 'Gravitational acceleration', 'gravity'),
      defineVariable('r', 'Radius of the tube', 'length', { defaultUnit: 'mm' }),
    ],
    solvable: {
      gamma: 'rho*g*h*r/(2*cos(theta))',
      theta: 'acos(rho*g*h*r/(2*gamma))',
      rho: '2*gamma*cos(theta)/(g*h*r)',
      g: '2*gamma*cos(theta)/(rho*h*r)',
      r: '2*gamma*cos(theta)/(rho*g*h)',
    },
    noRealSolutionReason: { theta: 'Surface tension cannot hold a column that tall in this tube.' },
    conditions: [
      {
        constraint: 'rho*g*r^2 < gamma',
        reason:
          'This tube is too wide to count as a capillary, so the formula gives only a rough estimate.',
        isWarning: true,
      },
    ],
    ignores: ['The liquid in the curved meniscus', 'Dirt on the walls of the tube'],
    keywords: ['surface tension', 'capillary action', 'contact angle', "Jurin's law"],
    example: {
      situation:
        'Water of density 998 kg/m³ and surface tension 0.0728 N/m meets a tube of radius 0.250 mm at 20.0°.',
      unknown: 'h',
      inputs: {
        gamma: '0.0728 N/m',
        theta: '20.0 deg',
        rho: '998 kg/m^3',
        g: '9.81 m/s^2',
        r: '0.250 mm',
      },
      expectedSiValues: [0.0558995],
    },
  }),
  defineFormula({
    id: 'bubble-pressure',
    name: 'Extra pressure inside a soap bubble',
    expression: 'Delta_P = 4*gamma/r',
    variables: [
      defineVariable('Delta_P', 'Extra pressure inside', 'pressure'),
      defineVariable('gamma', 'Surface tension', 'surfaceTension'),
      defineVariable('r', 'Radius', 'length'),
    ],
    solvable: { gamma: 'r*Delta_P/4', r: '4*gamma/Delta_P' },
    ignores: [
      'The weight of the film',
      'Drops and underwater bubbles, whose single surface gives half as much',
    ],
    keywords: ['surface tension', 'Laplace pressure', 'gauge pressure'],
    example: {
      situation: 'A soap bubble has a radius of 2.00 cm and a surface tension of 0.0250 N/m.',
      unknown: 'Delta_P',
      inputs: { gamma: '0.0250 N/m', r: '2.00 cm' },
      expectedSiValues: [5],
    },
  }),
  defineFormula({
    id: 'surface-tension',
    name: 'Surface tension',
    expression: 'gamma = F/L',
    variables: [
      defineVariable('gamma', 'Surface tension', 'surfaceTension'),
      defineVariable('F', 'Pull of the surface', 'forceMagnitude', { defaultUnit: 'mN' }),
      defineVariable('L', 'Length of contact (count both faces of a film)', 'length', {
        defaultUnit: 'cm',
      }),
    ],
    solvable: { F: 'gamma*L', L: 'F/gamma' },
    ignores: [
      'Any angle between the surface and the measured force',
      'The weight of the liquid that is lifted',
    ],
    keywords: ['liquid film', 'cohesion', 'force per length'],
    example: {
      situation:
        'Lifting a thin plate out of dishwater takes an extra 1.54 mN, with 4.80 cm of wetted edge around it.',
      unknown: 'gamma',
      inputs: { F: '1.54 mN', L: '4.80 cm' },
      expectedSiValues: [0.0320833],
    },
  }),
];
