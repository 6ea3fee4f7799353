import { defineFormula } from '@/domain/solver/formula';
import { defineVariable } from '@/domain/units/variable';

export const formulas = [
  defineFormula({
    id: 'arc-length',
    name: 'Arc length',
    expression: 's = r*theta',
    variables: [
      defineVariable('s', 'Arc length', 'displacement'),
      defineVariable('r', 'Radius', 'length'),
      defineVariable('theta', 'Angle turned', 'angle', { defaultUnit: 'rad' }),
    ],
    solvable: { r: 's/theta', theta: 's/r' },
    ignores: ['Slipping, when used for a wheel or a rope on a drum'],
    keywords: ['radian', 'angle of rotation', 'distance rolled', 's = rθ'],
    example: {
      situation: 'A winch drum of radius 8.00 cm makes 12.0 turns.',
      unknown: 's',
      inputs: { r: '8.00 cm', theta: '12.0 rev' },
      expectedSiValues: [6.03186],
    },
  }),
  defineFormula({
    id: 'angular-acceleration',
    name: 'Angular acceleration',
    expression: 'alpha = (omega - omega_0)/t',
    variables: [
      defineVariable('alpha', 'Angular acceleration', 'angularAcceleration'),
      defineVariable('omega', 'Final angular velocity', 'angularVelocity'),
      defineVariable('omega_0', 'Initial angular velocity', 'angularVelocity'),
      defineVariable('t', 'Time', 'time'),
    ],
    solvable: {
      omega: 'omega_0 + alpha*t',
      omega_0: 'omega - alpha*t',
      t: '(omega - omega_0)/alpha',
    },
    ignores: ['Changes in the angular acceleration during the interval', 'Any tilting of the axis'],
    keywords: ['spin up', 'rotational kinematics', 'final angular velocity'],
    example: {
      situation: 'A drill speeds up from 300 rpm to 1500 rpm in 0.800 s.',
      unknown: 'alpha',
      inputs: { omega: '1500 rpm', omega_0: '300 rpm', t: '0.800 s' },
      expectedSiValues: [157.08],
    },
  }),
  defineFormula({
    id: 'angular-displacement',
    name: 'Angle turned with constant angular acceleration',
    expression: 'theta = omega_0*t + 1/2*alpha*t^2',
    variables: [
      defineVariable('theta', 'Angle turned', 'angle', { defaultUnit: 'rad' }),
      defineVariable('omega_0', 'Initial angular velocity', 'angularVelocity'),
      defineVariable('alpha', 'Angular acceleration', 'angularAcceleration'),
      defineVariable('t', 'Time', 'time'),
    ],
    solvable: {
      omega_0: 'theta/t - 1/2*alpha*t',
      alpha: '2*(theta - omega_0*t)/t^2',
      t: [
        {
          expression: '(-omega_0 + sqrt(omega_0^2 + 2*alpha*theta))/alpha',
          meaning: 'It passes this angle turning in the positive sense.',
        },
        {
          expression: '(-omega_0 - sqrt(omega_0^2 + 2*alpha*theta))/alpha',
          meaning: 'It passes this angle turning in the negative sense.',
        },
        { expression: 'theta/omega_0', whenZero: 'alpha' },
      ],
    },
    noRealSolutionReason: { t: 'The rotation reverses before it reaches that angle.' },
    ignores: ['Any change in the angular acceleration', 'Any tilting of the axis'],
    keywords: ['rotational kinematics', 'number of revolutions'],
    example: {
      situation: "A potter's wheel turning at 4.00 rad/s speeds up at 1.50 rad/s² for 6.00 s.",
      unknown: 'theta',
      inputs: { omega_0: '4.00 rad/s', alpha: '1.50 rad/s^2', t: '6.00 s' },
      expectedSiValues: [51],
    },
  }),
  defineFormula({
    id: 'angular-velocity-displacement',
    name: 'Angular velocity after an angle',
    expression: 'omega^2 = omega_0^2 + 2*alpha*theta',
    variables: [
      defineVariable('omega', 'Final angular velocity', 'angularVelocity'),
      defineVariable('omega_0', 'Initial angular velocity', 'angularVelocity'),
      defineVariable('alpha', 'Angular acceleration', 'angularAcceleration'),
      defineVariable('theta', 'Angle turned', 'angle', { defaultUnit: 'rad' }),
    ],
    solvable: {
      omega: [
        {
          expression: 'sqrt(omega_0^2 + 2*alpha*theta)',
          meaning: 'It ends up turning in the positive sense.',
        },
        {
          expression: '-sqrt(omega_0^2 + 2*alpha*theta)',
          meaning: 'It ends up turning in the negative sense.',
        },
      ],
      omega_0: [
        {
          expression: 'sqrt(omega^2 - 2*alpha*theta)',
          meaning: 'It started out turning in the positive sense.',
        },
        {
          expression: '-sqrt(omega^2 - 2*alpha*theta)',
          meaning: 'It started out turning in the negative sense.',
        },
      ],
      alpha: '(omega^2 - omega_0^2)/(2*theta)',
      theta: '(omega^2 - omega_0^2)/(2*alpha)',
    },
    noRealSolutionReason: {
      omega: 'The rotation reverses before it reaches that angle.',
      omega_0: 'Even from rest, it would be turning faster than that by this angle.',
    },
    ignores: ['Any change in the angular acceleration', 'Any tilting of the axis'],
    keywords: ['rotational kinematics', 'without time'],
    example: {
      situation: 'A brake slows a wheel from 30.0 rad/s to 10.0 rad/s at −8.00 rad/s².',
      unknown: 'theta',
      inputs: { omega: '10.0 rad/s', omega_0: '30.0 rad/s', alpha: '-8.00 rad/s^2' },
      expectedSiValues: [50],
    },
  }),
  defineFormula({
    id: 'tangential-acceleration',
    name: 'Tangential acceleration',
    expression: 'a_t = r*alpha',
    variables: [
      defineVariable('a_t', 'Tangential acceleration', 'acceleration'),
      defineVariable('r', 'Radius', 'length'),
      defineVariable('alpha', 'Angular acceleration', 'angularAcceleration'),
    ],
    solvable: { r: 'a_t/alpha', alpha: 'a_t/r' },
    ignores: ['The centripetal part of the acceleration', 'Slipping, when used for a wheel'],
    keywords: ['linear and angular acceleration', 'a = rα', 'rim'],
    example: {
      situation: 'A bus with wheels of radius 0.480 m pulls away at 1.20 m/s².',
      unknown: 'alpha',
      inputs: { a_t: '1.20 m/s^2', r: '0.480 m' },
      expectedSiValues: [2.5],
    },
  }),
  defineFormula({
    id: 'torque',
    name: 'Torque',
    expression: 'tau = r*F*sin(theta)',
    variables: [
      defineVariable('tau', 'Torque', 'torque'),
      defineVariable('r', 'Distance from the axis', 'length'),
      defineVariable('F', 'Force', 'force'),
      defineVariable('theta', 'Angle between the arm and the force', 'angle', {
        min: 0,
        max: Math.PI,
      }),
    ],
    solvable: {
      r: 'tau/(F*sin(theta))',
      F: 'tau/(r*sin(theta))',
      theta: [
        { expression: 'asin(tau/(r*F))', meaning: 'The force leans away from the axis.' },
        { expression: 'pi - asin(tau/(r*F))', meaning: 'The force leans toward the axis.' },
      ],
    },
    noRealSolutionReason: {
      theta: 'That is more torque than this force gives even at right angles.',
    },
    ignores: ['Any part of the force that acts along the axis', 'Bending of the arm'],
    keywords: ['moment of a force', 'lever arm', 'rF sin θ', 'wrench'],
    example: {
      situation: 'A foot presses a pedal with 350 N at 60.0° to a crank 17.0 cm long.',
      unknown: 'tau',
      inputs: { r: '17.0 cm', F: '350 N', theta: '60.0 deg' },
      expectedSiValues: [51.5285],
    },
  }),
  defineFormula({
    id: 'rotational-second-law',
    name: "Newton's second law for rotation",
    expression: 'tau = I*alpha',
    variables: [
      defineVariable('tau', 'Net torque', 'torque'),
      defineVariable('I', 'Moment of inertia', 'momentOfInertia'),
      defineVariable('alpha', 'Angular acceleration', 'angularAcceleration'),
    ],
    solvable: { I: 'tau/alpha', alpha: 'tau/I' },
    ignores: ['Any change in the moment of inertia', 'Wobbling of the axis'],
    keywords: ['net torque', 'moment of inertia', 'τ = Iα'],
    example: {
      situation:
        'A motor applies a net torque of 1.80 N·m to a grinding wheel with a moment of inertia of 0.0240 kg·m².',
      unknown: 'alpha',
      inputs: { tau: '1.80 N*m', I: '0.0240 kg*m^2' },
      expectedSiValues: [75],
    },
  }),
  defineFormula({
    id: 'rotational-work',
    name: 'Work done by a torque',
    expression: 'W = tau*theta',
    variables: [
      defineVariable('W', 'Work', 'energy'),
      defineVariable('tau', 'Torque', 'torque'),
      defineVariable('theta', 'Angle turned', 'angle', { defaultUnit: 'rad' }),
    ],
    solvable: { tau: 'W/theta', theta: 'W/tau' },
    ignores: ['Changes in the torque during the turn'],
    keywords: ['rotational work', 'torque times angle'],
    example: {
      situation: 'A hand crank is turned against 3.50 N·m for 20.0 turns.',
      unknown: 'W',
      inputs: { tau: '3.50 N*m', theta: '20.0 rev' },
      expectedSiValues: [439.823],
    },
  }),
  defineFormula({
    id: 'rotational-power',
    name: 'Power of a rotating shaft',
    expression: 'P = tau*omega',
    variables: [
      defineVariable('P', 'Power', 'signedPower'),
      defineVariable('tau', 'Torque', 'torque'),
      defineVariable('omega', 'Angular velocity', 'angularVelocity'),
    ],
    solvable: { tau: 'P/omega', omega: 'P/tau' },
    ignores: ['Losses in bearings and gears'],
    keywords: ['engine torque', 'shaft power', 'P = τω'],
    example: {
      situation: 'An engine delivers 240 N·m at 3000 rpm.',
      unknown: 'P',
      inputs: { tau: '240 N*m', omega: '3000 rpm' },
      expectedSiValues: [75398.2],
    },
  }),
  defineFormula({
    id: 'rotational-kinetic-energy',
    name: 'Rotational kinetic energy',
    expression: 'E_rot = 1/2*I*omega^2',
    variables: [
      defineVariable('E_rot', 'Rotational kinetic energy', 'energyMagnitude'),
      defineVariable('I', 'Moment of inertia', 'momentOfInertia'),
      defineVariable('omega', 'Angular speed', 'angularSpeed'),
    ],
    solvable: { I: '2*E_rot/omega^2', omega: 'sqrt(2*E_rot/I)' },
    ignores: ['The energy of any motion of the axis', 'Flexing of the body'],
    keywords: ['flywheel', 'spinning energy'],
    example: {
      situation: 'A flywheel with a moment of inertia of 1.60 kg·m² spins at 6000 rpm.',
      unknown: 'E_rot',
      inputs: { I: '1.60 kg*m^2', omega: '6000 rpm' },
      expectedSiValues: [315827],
    },
  }),
];
