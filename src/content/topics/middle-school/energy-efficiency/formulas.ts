import { defineFormula } from '@/domain/solver/formula';
import { defineVariable } from '@/domain/units/variable';

export const formulas = [
  defineFormula({
    id: 'kinetic-energy',
    name: 'Kinetic energy',
    expression: 'E_k = 1/2*m*v^2',
    variables: [
      defineVariable('E_k', 'Kinetic energy', 'energyMagnitude'),
      defineVariable('m', 'Mass', 'mass'),
      defineVariable('v', 'Speed', 'speed'),
    ],
    solvable: { m: '2*E_k/v^2', v: 'sqrt(2*E_k/m)' },
    conditions: [
      {
        constraint: 'abs(v) <= 0.1*speedOfLight',
        reason: 'Above a tenth of the speed of light, relativity changes this result noticeably.',
        isWarning: true,
      },
    ],
    ignores: ['The energy of any spin', 'Effects that appear near the speed of light'],
    keywords: ['KE', 'energy of motion', 'half m v squared'],
    example: {
      situation: 'A 0.430 kg soccer ball flies at 22.0 m/s.',
      unknown: 'E_k',
      inputs: { m: '0.430 kg', v: '22.0 m/s' },
      expectedSiValues: [104.06],
    },
  }),
  defineFormula({
    id: 'gravitational-potential-energy',
    name: 'Gravitational potential energy',
    expression: 'E_p = m*g*h',
    variables: [
      defineVariable('E_p', 'Potential energy', 'energy'),
      defineVariable('m', 'Mass', 'mass'),
      defineVariable('g', 'Gravitational acceleration', 'gravity'),
      defineVariable('h', 'Height', 'displacement'),
    ],
    solvable: { m: 'E_p/(g*h)', g: 'E_p/(m*h)', h: 'E_p/(m*g)' },
    ignores: ['The weakening of gravity with height'],
    keywords: ['GPE', 'mgh', 'height', 'work done lifting', 'PE'],
    example: {
      situation: 'A 55.0 kg climber goes 12.0 m up a wall.',
      unknown: 'E_p',
      inputs: { m: '55.0 kg', g: '9.81 m/s^2', h: '12.0 m' },
      expectedSiValues: [6474.6],
    },
  }),
  defineFormula({
    id: 'mechanical-energy',
    name: 'Total mechanical energy',
    expression: 'E = E_k + E_p',
    variables: [
      defineVariable('E', 'Mechanical energy', 'energy'),
      defineVariable('E_k', 'Kinetic energy', 'energyMagnitude'),
      defineVariable('E_p', 'Potential energy', 'energy'),
    ],
    solvable: { E_k: 'E - E_p', E_p: 'E - E_k' },
    ignores: ['Energy that friction has turned into heat'],
    keywords: ['kinetic plus potential energy', 'conservation of energy'],
    example: {
      situation:
        'Halfway down a ramp, a skateboarder has 620 J of kinetic energy and 540 J of potential energy.',
      unknown: 'E',
      inputs: { E_k: '620 J', E_p: '540 J' },
      expectedSiValues: [1160],
    },
  }),
  defineFormula({
    id: 'speed-after-drop',
    name: 'Speed after a drop in height',
    expression: 'v = sqrt(2*g*h)',
    variables: [
      defineVariable('v', 'Speed at the bottom', 'speed'),
      defineVariable('g', 'Gravitational acceleration', 'gravity'),
      defineVariable('h', 'Drop in height', 'length'),
    ],
    solvable: { g: 'v^2/(2*h)', h: 'v^2/(2*g)' },
    ignores: ['Friction and air resistance', 'Any speed at the top', 'The energy of any spin'],
    keywords: [
      'conservation of energy',
      'slide',
      'roller coaster',
      "Torricelli's law",
      'impact speed',
    ],
    example: {
      situation: 'A rider starts from rest at the top of a water slide 4.50 m high.',
      unknown: 'v',
      inputs: { g: '9.81 m/s^2', h: '4.50 m' },
      expectedSiValues: [9.39628],
    },
  }),
  defineFormula({
    id: 'energy-efficiency',
    name: 'Efficiency from energy',
    expression: 'eta = E_out/E_in',
    variables: [
      defineVariable('eta', 'Efficiency', 'efficiency'),
      defineVariable('E_out', 'Useful energy or work out', 'energyMagnitude'),
      defineVariable('E_in', 'Total energy in', 'energyMagnitude'),
    ],
    solvable: { E_out: 'eta*E_in', E_in: 'E_out/eta' },
    ignores: ['Energy lost before it reaches the device', 'Energy that stays stored inside it'],
    keywords: ['useful energy', 'input', 'output', 'thermal efficiency', 'percent'],
    example: {
      situation: 'A motor takes in 2400 J and does 1560 J of useful lifting.',
      unknown: 'eta',
      inputs: { E_out: '1560 J', E_in: '2400 J' },
      expectedSiValues: [0.65],
    },
  }),
  defineFormula({
    id: 'power-efficiency',
    name: 'Efficiency from power',
    expression: 'eta = P_out/P_in',
    variables: [
      defineVariable('eta', 'Efficiency', 'efficiency'),
      defineVariable('P_out', 'Useful power out', 'power'),
      defineVariable('P_in', 'Total power in', 'power'),
    ],
    solvable: { P_out: 'eta*P_in', P_in: 'P_out/eta' },
    ignores: ['Warming up and changes in the load'],
    keywords: ['useful power', 'input', 'output', 'percent'],
    example: {
      situation: 'A solar panel that is 21.0% efficient receives 1600 W of sunlight.',
      unknown: 'P_out',
      inputs: { eta: '21.0 %', P_in: '1600 W' },
      expectedSiValues: [336],
    },
  }),
  defineFormula({
    id: 'wasted-energy',
    name: 'Wasted energy',
    expression: 'E_wasted = E_in - E_out',
    variables: [
      defineVariable('E_wasted', 'Wasted energy', 'energyMagnitude'),
      defineVariable('E_in', 'Total energy in', 'energyMagnitude'),
      defineVariable('E_out', 'Useful energy out', 'energyMagnitude'),
    ],
    solvable: { E_in: 'E_out + E_wasted', E_out: 'E_in - E_wasted' },
    ignores: ['Energy that stays stored inside the device'],
    keywords: ['dissipated energy', 'Sankey diagram', 'conservation of energy'],
    example: {
      situation: 'A lamp takes in 540 J and gives out 190 J of light.',
      unknown: 'E_wasted',
      inputs: { E_in: '540 J', E_out: '190 J' },
      expectedSiValues: [350],
    },
  }),
  defineFormula({
    id: 'hydroelectric-power',
    name: 'Power from falling water',
    expression: 'P = eta*rho*Q*g*h',
    variables: [
      defineVariable('P', 'Electric power', 'power', { defaultUnit: 'kW' }),
      defineVariable('eta', 'Efficiency', 'efficiency'),
      defineVariable('rho', 'Density of the water', 'density'),
      defineVariable('Q', 'Flow rate', 'volumeFlowRate'),
      defineVariable('g', 'Gravitational acceleration', 'gravity'),
      defineVariable('h', 'Height of the fall', 'length'),
    ],
    solvable: {
      eta: 'P/(rho*g*Q*h)',
      rho: 'P/(eta*g*Q*h)',
      Q: 'P/(eta*rho*g*h)',
      g: 'P/(eta*rho*Q*h)',
      h: 'P/(eta*rho*g*Q)',
    },
    ignores: ['The speed of the water before and after the fall', 'Changes in the water level'],
    keywords: ['hydroelectric dam', 'turbine', 'waterfall', 'renewable energy'],
    example: {
      situation:
        'A turbine that is 80.0% efficient takes 2.50 m³/s of water, of density 1000 kg/m³, falling 18.0 m.',
      unknown: 'P',
      inputs: { eta: '80.0 %', rho: '1000 kg/m^3', Q: '2.50 m^3/s', g: '9.81 m/s^2', h: '18.0 m' },
      expectedSiValues: [353160],
    },
  }),
  defineFormula({
    id: 'heat-pump-performance',
    name: 'Performance of a heat pump',
    expression: 'COP = Q_h/W',
    variables: [
      defineVariable('COP', 'Coefficient of performance for heating', 'coefficient'),
      defineVariable('Q_h', 'Heat delivered', 'energyMagnitude'),
      defineVariable('W', 'Work put in', 'energyMagnitude'),
    ],
    solvable: { Q_h: 'COP*W', W: 'Q_h/COP' },
    conditions: [
      {
        constraint: 'Q_h >= W',
        reason:
          'A heat pump delivers the work put in plus the heat that it collects, so its coefficient is at least 1.',
      },
    ],
    ignores: ['Energy used for fans and defrosting', 'Changes in the outdoor temperature'],
    keywords: ['coefficient of performance', 'COP', 'heating'],
    example: {
      situation: 'A heat pump delivers 54.0 MJ to a house while using 15.0 MJ of electricity.',
      unknown: 'COP',
      inputs: { Q_h: '54.0 MJ', W: '15.0 MJ' },
      expectedSiValues: [3.6],
    },
  }),
];
