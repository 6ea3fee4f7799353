import { defineFormula, NUMERIC } from '@/domain/solver/formula';
import { defineVariable } from '@/domain/units/variable';

export const formulas = [
  defineFormula({
    id: 'quadratic-drag',
    name: 'Drag force',
    expression: 'F_D = 1/2*C*rho*A*v^2',
    variables: [
      defineVariable('F_D', 'Drag force', 'forceMagnitude'),
      defineVariable('C', 'Drag coefficient', 'dragCoefficient'),
      defineVariable('rho', 'Density of the fluid', 'density'),
      defineVariable('A', 'Frontal area', 'area'),
      defineVariable('v', 'Speed through the fluid', 'speed'),
    ],
    solvable: {
      C: '2*F_D/(rho*A*v^2)',
      rho: '2*F_D/(C*A*v^2)',
      A: '2*F_D/(rho*C*v^2)',
      v: 'sqrt(2*F_D/(rho*C*A))',
    },
    ignores: [
      'Changes of the drag coefficient with speed',
      'Compression of the air near the speed of sound',
    ],
    keywords: ['air resistance', 'drag equation', 'drag coefficient'],
    example: {
      situation:
        'A car with a drag coefficient of 0.300 and a frontal area of 2.20 m² drives at 30.0 m/s through air of density 1.20 kg/m³.',
      unknown: 'F_D',
      inputs: { C: '0.300', rho: '1.20 kg/m^3', A: '2.20 m^2', v: '30.0 m/s' },
      expectedSiValues: [356.4],
    },
  }),
  defineFormula({
    id: 'terminal-speed',
    name: 'Terminal speed',
    expression: 'v_t = sqrt(2*m*g/(rho*C*A))',
    variables: [
      defineVariable('v_t', 'Terminal speed', 'speed'),
      defineVariable('m', 'Mass', 'mass'),
      defineVariable('g', 'Gravitational acceleration', 'gravity'),
      defineVariable('rho', 'Density of the fluid', 'density'),
      defineVariable('C', 'Drag coefficient', 'dragCoefficient'),
      defineVariable('A', 'Frontal area', 'area'),
    ],
    solvable: {
      m: 'rho*C*A*v_t^2/(2*g)',
      g: 'rho*C*A*v_t^2/(2*m)',
      rho: '2*m*g/(C*A*v_t^2)',
      C: '2*m*g/(rho*A*v_t^2)',
      A: '2*m*g/(rho*C*v_t^2)',
    },
    ignores: ['Buoyancy', 'Changes of air density with altitude', 'Tumbling'],
    keywords: ['terminal velocity', 'skydiver', 'parachute', 'quadratic drag'],
    example: {
      situation:
        'A 2.70 g table tennis ball with an area of 12.6 cm² and a drag coefficient of 0.470 falls through air of density 1.20 kg/m³.',
      unknown: 'v_t',
      inputs: { m: '2.70 g', g: '9.81 m/s^2', rho: '1.20 kg/m^3', C: '0.470', A: '12.6 cm^2' },
      expectedSiValues: [8.63389],
    },
  }),
  defineFormula({
    id: 'stokes-drag',
    name: "Stokes' law",
    expression: 'F_D = 6*pi*eta*r*v',
    variables: [
      defineVariable('F_D', 'Drag force', 'forceMagnitude'),
      defineVariable('eta', 'Viscosity', 'viscosity'),
      defineVariable('r', 'Radius of the sphere', 'length'),
      defineVariable('v', 'Speed through the fluid', 'speed'),
    ],
    solvable: { eta: 'F_D/(6*pi*r*v)', r: 'F_D/(6*pi*eta*v)', v: 'F_D/(6*pi*eta*r)' },
    ignores: [
      'The inertia of the fluid, which matters above a Reynolds number of about 1',
      'Nearby walls',
    ],
    keywords: ['viscous drag', 'small sphere', 'creeping flow'],
    example: {
      situation:
        'A bead of radius 1.50 mm moves at 2.00 cm/s through glycerin of viscosity 1.41 Pa·s.',
      unknown: 'F_D',
      inputs: { eta: '1.41 Pa*s', r: '1.50 mm', v: '2.00 cm/s' },
      expectedSiValues: [0.000797336],
    },
  }),
  defineFormula({
    id: 'stokes-terminal-speed',
    name: 'Settling speed of a small sphere',
    expression: 'v_t = 2*r^2*g*(rho_s - rho_f)/(9*eta)',
    variables: [
      defineVariable('v_t', 'Downward terminal velocity', 'velocity'),
      defineVariable('r', 'Radius of the sphere', 'length'),
      defineVariable('g', 'Gravitational acceleration', 'gravity'),
      defineVariable('rho_s', 'Density of the sphere', 'density'),
      defineVariable('rho_f', 'Density of the fluid', 'density'),
      defineVariable('eta', 'Viscosity', 'viscosity'),
    ],
    solvable: {
      r: 'sqrt(9*eta*v_t/(2*g*(rho_s - rho_f)))',
      g: '9*eta*v_t/(2*r^2*(rho_s - rho_f))',
      rho_s: 'rho_f + 9*eta*v_t/(2*g*r^2)',
      rho_f: 'rho_s - 9*eta*v_t/(2*g*r^2)',
      eta: '2*g*r^2*(rho_s - rho_f)/(9*v_t)',
    },
    conditions: [
      {
        constraint: '2*r*rho_f*abs(v_t) < 10*eta',
        reason:
          'The Reynolds number would be 10 or more, far too high for Stokes’ law. Use the terminal speed formula with a drag coefficient.',
      },
    ],
    noRealSolutionReason: {
      r: 'A sphere denser than the fluid sinks, and a less dense one rises.',
    },
    ignores: [
      'The inertia of the fluid, which matters above a Reynolds number of about 1',
      'Nearby walls and other particles',
    ],
    keywords: ['sedimentation', 'falling-ball viscometer', 'terminal velocity', 'Stokes'],
    example: {
      situation:
        'A steel ball of radius 1.00 mm and density 7850 kg/m³ sinks in glycerin of density 1260 kg/m³ and viscosity 1.41 Pa·s.',
      unknown: 'v_t',
      inputs: {
        r: '1.00 mm',
        g: '9.81 m/s^2',
        rho_s: '7850 kg/m^3',
        rho_f: '1260 kg/m^3',
        eta: '1.41 Pa*s',
      },
      expectedSiValues: [0.0101888],
    },
  }),
  defineFormula({
    id: 'linear-drag-terminal-speed',
    name: 'Terminal speed with linear drag',
    expression: 'v_t = m*g/b',
    variables: [
      defineVariable('v_t', 'Terminal speed', 'speed'),
      defineVariable('m', 'Mass', 'mass'),
      defineVariable('g', 'Gravitational acceleration', 'gravity'),
      defineVariable('b', 'Drag constant', 'dampingCoefficient'),
    ],
    solvable: { m: 'v_t*b/g', g: 'v_t*b/m', b: 'm*g/v_t' },
    ignores: ['Buoyancy', 'Drag that grows faster than the speed'],
    keywords: ['drag constant', 'viscous drag', 'mg/b'],
    example: {
      situation:
        'A 12.0 g magnet falls through a copper pipe that brakes it with a drag constant of 0.850 kg/s.',
      unknown: 'v_t',
      inputs: { m: '12.0 g', g: '9.81 m/s^2', b: '0.850 kg/s' },
      expectedSiValues: [0.138494],
    },
  }),
  defineFormula({
    id: 'linear-drag-fall-speed',
    name: 'Falling from rest with linear drag',
    expression: 'v = v_t*(1 - exp(-t/tau))',
    variables: [
      defineVariable('v', 'Speed', 'speed'),
      defineVariable('v_t', 'Terminal speed', 'speed'),
      defineVariable('t', 'Time', 'time'),
      defineVariable('tau', 'Time constant m/b', 'time'),
    ],
    solvable: { v_t: 'v/(1 - exp(-t/tau))', t: '-tau*ln(1 - v/v_t)', tau: '-t/ln(1 - v/v_t)' },
    noRealSolutionReason: {
      t: 'An object falling from rest approaches its terminal speed but never reaches it.',
      tau: 'An object falling from rest approaches its terminal speed but never reaches it.',
    },
    ignores: ['Drag that grows faster than the speed', 'Any speed at release'],
    keywords: ['approach to terminal speed', 'time constant', 'exponential'],
    example: {
      situation:
        'A bead with a terminal speed of 0.400 m/s and a time constant of 0.0500 s has been sinking for 0.0800 s.',
      unknown: 'v',
      inputs: { v_t: '0.400 m/s', t: '0.0800 s', tau: '0.0500 s' },
      expectedSiValues: [0.319241],
    },
  }),
  defineFormula({
    id: 'linear-drag-coasting-speed',
    name: 'Coasting against linear drag',
    expression: 'v = v_0*exp(-b*t/m)',
    variables: [
      defineVariable('v', 'Speed', 'speed'),
      defineVariable('v_0', 'Initial speed', 'speed'),
      defineVariable('b', 'Drag constant', 'dampingCoefficient'),
      defineVariable('t', 'Time', 'time'),
      defineVariable('m', 'Mass', 'mass'),
    ],
    solvable: { v_0: 'v*exp(b*t/m)', b: 'm/t*ln(v_0/v)', t: 'm/b*ln(v_0/v)', m: 'b*t/ln(v_0/v)' },
    ignores: ['Drag that grows faster than the speed', 'Currents and wind'],
    keywords: ['slowing down', 'exponential decay', 'boat'],
    example: {
      situation:
        'A 110 kg canoe at 1.80 m/s glides for 10.0 s against a drag constant of 14.0 kg/s.',
      unknown: 'v',
      inputs: { v_0: '1.80 m/s', b: '14.0 kg/s', t: '10.0 s', m: '110 kg' },
      expectedSiValues: [0.50412],
    },
  }),
  defineFormula({
    id: 'quadratic-drag-fall-speed',
    name: 'Falling from rest with quadratic drag',
    expression: 'v = v_t*tanh(g*t/v_t)',
    variables: [
      defineVariable('v', 'Speed', 'speed'),
      defineVariable('v_t', 'Terminal speed', 'speed'),
      defineVariable('g', 'Gravitational acceleration', 'gravity'),
      defineVariable('t', 'Time', 'time'),
    ],
    solvable: { v_t: NUMERIC, g: 'v_t/t*atanh(v/v_t)', t: 'v_t/g*atanh(v/v_t)' },
    noRealSolutionReason: {
      t: 'An object falling from rest approaches its terminal speed but never reaches it.',
      g: 'An object falling from rest approaches its terminal speed but never reaches it.',
      v_t: 'Drag cannot make an object fall faster than it would in a vacuum.',
    },
    ignores: ['Buoyancy', 'Changes of air density with altitude', 'Changes of posture'],
    keywords: ['skydiver', 'approach to terminal speed', 'hyperbolic tangent'],
    example: {
      situation:
        'A skydiver with a terminal speed of 55.0 m/s has been falling from a balloon for 6.00 s.',
      unknown: 'v',
      inputs: { v_t: '55.0 m/s', g: '9.81 m/s^2', t: '6.00 s' },
      expectedSiValues: [43.4241],
    },
  }),
  defineFormula({
    id: 'drag-power',
    name: 'Power to overcome drag',
    expression: 'P = 1/2*C*rho*A*v^3',
    variables: [
      defineVariable('P', 'Power', 'power'),
      defineVariable('C', 'Drag coefficient', 'dragCoefficient'),
      defineVariable('rho', 'Density of the fluid', 'density'),
      defineVariable('A', 'Frontal area', 'area'),
      defineVariable('v', 'Speed', 'speed'),
    ],
    solvable: {
      C: '2*P/(rho*A*v^3)',
      rho: '2*P/(C*A*v^3)',
      A: '2*P/(rho*C*v^3)',
      v: 'cbrt(2*P/(rho*C*A))',
    },
    ignores: ['Rolling resistance', 'Wind'],
    keywords: ['aerodynamic power', 'cycling', 'top speed', 'speed cubed'],
    example: {
      situation:
        'A cyclist with an area of 0.400 m² and a drag coefficient of 0.900 rides at 10.0 m/s through air of density 1.20 kg/m³.',
      unknown: 'P',
      inputs: { C: '0.900', rho: '1.20 kg/m^3', A: '0.400 m^2', v: '10.0 m/s' },
      expectedSiValues: [216],
    },
  }),
  defineFormula({
    id: 'reynolds-number',
    name: 'Reynolds number',
    expression: 'Re = rho*v*L/eta',
    variables: [
      defineVariable('Re', 'Reynolds number', 'coefficient'),
      defineVariable('rho', 'Density of the fluid', 'density'),
      defineVariable('v', 'Speed', 'speed'),
      defineVariable('L', 'Size of the object or pipe diameter', 'length'),
      defineVariable('eta', 'Viscosity', 'viscosity'),
    ],
    solvable: { rho: 'eta*Re/(v*L)', v: 'eta*Re/(rho*L)', L: 'eta*Re/(rho*v)', eta: 'rho*v*L/Re' },
    ignores: ['Shape and roughness, which shift the onset of turbulence'],
    keywords: ['laminar', 'turbulent', 'flow regime'],
    example: {
      situation:
        'A tennis ball 6.70 cm across flies at 35.0 m/s through air of density 1.20 kg/m³ and viscosity 0.0181 mPa·s.',
      unknown: 'Re',
      inputs: { rho: '1.20 kg/m^3', v: '35.0 m/s', L: '6.70 cm', eta: '0.0181 mPa*s' },
      expectedSiValues: [155470],
    },
  }),
];
