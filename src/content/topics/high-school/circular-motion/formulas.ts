import { defineFormula } from '@/domain/solver/formula';
import { defineVariable } from '@/domain/units/variable';

export const formulas = [
  defineFormula({
    id: 'angular-frequency',
    name: 'Angular frequency',
    expression: 'omega = 2*pi*f',
    variables: [
      defineVariable('omega', 'Angular frequency', 'angularFrequency'),
      defineVariable('f', 'Frequency', 'frequency'),
    ],
    solvable: { f: 'omega/(2*pi)' },
    ignores: ['Changes in the rate within a cycle'],
    keywords: ['omega', 'radians per second', '2πf', 'angular speed'],
    example: {
      situation: 'A washing machine drum spins at 20.0 Hz.',
      unknown: 'omega',
      inputs: { f: '20.0 Hz' },
      expectedSiValues: [125.664],
    },
  }),
  defineFormula({
    id: 'tangential-speed',
    name: 'Speed of a point on a rotating object',
    expression: 'v = omega*r',
    variables: [
      defineVariable('v', 'Tangential velocity', 'velocity'),
      defineVariable('omega', 'Angular velocity', 'angularVelocity'),
      defineVariable('r', 'Radius', 'length'),
    ],
    solvable: { omega: 'v/r', r: 'v/omega' },
    ignores: ['Any motion of the axis itself', 'Slipping, when used for a rolling wheel'],
    keywords: ['tangential speed', 'rim speed', 'v = ωr', 'rolling wheel'],
    example: {
      situation: 'A fan blade 0.500 m long turns at 90.0 rpm.',
      unknown: 'v',
      inputs: { omega: '90.0 rpm', r: '0.500 m' },
      expectedSiValues: [4.71239],
    },
  }),
  defineFormula({
    id: 'centripetal-acceleration',
    name: 'Centripetal acceleration',
    expression: 'a_c = v^2/r',
    variables: [
      defineVariable('a_c', 'Centripetal acceleration', 'accelerationMagnitude'),
      defineVariable('v', 'Speed', 'speed'),
      defineVariable('r', 'Radius', 'length'),
    ],
    solvable: { v: 'sqrt(a_c*r)', r: 'v^2/a_c' },
    ignores: ['Any acceleration along the path from speeding up or slowing down'],
    keywords: ['radial acceleration', 'v squared over r', 'turning'],
    example: {
      situation: 'A sprinter takes a bend of radius 36.5 m at 9.50 m/s.',
      unknown: 'a_c',
      inputs: { v: '9.50 m/s', r: '36.5 m' },
      expectedSiValues: [2.4726],
    },
  }),
  defineFormula({
    id: 'centripetal-acceleration-angular',
    name: 'Centripetal acceleration from angular speed',
    expression: 'a_c = omega^2*r',
    variables: [
      defineVariable('a_c', 'Centripetal acceleration', 'accelerationMagnitude'),
      defineVariable('omega', 'Angular speed', 'angularSpeed'),
      defineVariable('r', 'Radius', 'length'),
    ],
    solvable: { omega: 'sqrt(a_c/r)', r: 'a_c/omega^2' },
    ignores: ['Any acceleration along the path from a changing spin rate'],
    keywords: ['centrifuge', 'g-force', 'artificial gravity'],
    example: {
      situation: 'A salad spinner of radius 11.0 cm turns at 540 rpm.',
      unknown: 'a_c',
      inputs: { omega: '540 rpm', r: '11.0 cm' },
      expectedSiValues: [351.753],
    },
  }),
  defineFormula({
    id: 'centripetal-force',
    name: 'Centripetal force',
    expression: 'F_c = m*v^2/r',
    variables: [
      defineVariable('F_c', 'Net inward force', 'forceMagnitude'),
      defineVariable('m', 'Mass', 'mass'),
      defineVariable('v', 'Speed', 'speed'),
      defineVariable('r', 'Radius', 'length'),
    ],
    solvable: { m: 'F_c*r/v^2', v: 'sqrt(F_c*r/m)', r: 'm*v^2/F_c' },
    ignores: ['Any force along the path', 'The size of the object compared with the circle'],
    keywords: ['net inward force', 'tension in a string', 'turning', 'centrifugal force'],
    example: {
      situation: 'A thrower whirls a 4.00 kg hammer at 22.0 m/s in a circle of radius 1.80 m.',
      unknown: 'F_c',
      inputs: { m: '4.00 kg', v: '22.0 m/s', r: '1.80 m' },
      expectedSiValues: [1075.56],
    },
  }),
  defineFormula({
    id: 'centripetal-force-angular',
    name: 'Centripetal force from angular speed',
    expression: 'F_c = m*omega^2*r',
    variables: [
      defineVariable('F_c', 'Net inward force', 'forceMagnitude'),
      defineVariable('m', 'Mass', 'mass'),
      defineVariable('omega', 'Angular speed', 'angularSpeed'),
      defineVariable('r', 'Radius', 'length'),
    ],
    solvable: { m: 'F_c/(r*omega^2)', omega: 'sqrt(F_c/(m*r))', r: 'F_c/(m*omega^2)' },
    ignores: ['Any force along the path', 'The size of the object compared with the circle'],
    keywords: ['spinning', 'merry-go-round', 'centrifuge'],
    example: {
      situation:
        'A 28.0 kg child sits 1.40 m from the center of a merry-go-round that turns at 15.0 rpm.',
      unknown: 'F_c',
      inputs: { m: '28.0 kg', omega: '15.0 rpm', r: '1.40 m' },
      expectedSiValues: [96.7221],
    },
  }),
  defineFormula({
    id: 'banked-curve',
    name: 'Ideal banking angle',
    expression: 'tan(theta) = v^2/(r*g)',
    variables: [
      defineVariable('theta', 'Banking angle', 'angle', { min: 0, max: Math.PI / 2 }),
      defineVariable('v', 'Speed', 'speed'),
      defineVariable('r', 'Radius of the curve', 'length'),
      defineVariable('g', 'Gravitational acceleration', 'gravity'),
    ],
    solvable: {
      theta: 'atan(v^2/(r*g))',
      v: 'sqrt(g*r*tan(theta))',
      r: 'v^2/(g*tan(theta))',
      g: 'v^2/(r*tan(theta))',
    },
    ignores: ['Friction, which allows a range of speeds', 'Aerodynamic downforce'],
    keywords: ['banked turn', 'velodrome', 'conical pendulum', 'leaning'],
    example: {
      situation: 'A track cyclist rounds a bend of radius 23.0 m at 14.0 m/s.',
      unknown: 'theta',
      inputs: { v: '14.0 m/s', r: '23.0 m', g: '9.81 m/s^2' },
      expectedSiValues: [0.715239],
    },
  }),
  defineFormula({
    id: 'flat-curve-speed',
    name: 'Top speed on a flat curve',
    expression: 'v = sqrt(mu*g*r)',
    variables: [
      defineVariable('v', 'Top speed', 'speed'),
      defineVariable('mu', 'Coefficient of static friction', 'frictionCoefficient'),
      defineVariable('g', 'Gravitational acceleration', 'gravity'),
      defineVariable('r', 'Radius of the curve', 'length'),
    ],
    solvable: { mu: 'v^2/(g*r)', g: 'v^2/(mu*r)', r: 'v^2/(mu*g)' },
    ignores: ['Banking and downforce', 'Grip used for braking or speeding up', 'Rolling over'],
    keywords: ['cornering', 'unbanked turn', 'skidding', 'friction'],
    example: {
      situation:
        'A car takes a flat curve of radius 45.0 m on a wet road with a coefficient of friction of 0.500.',
      unknown: 'v',
      inputs: { mu: '0.500', g: '9.81 m/s^2', r: '45.0 m' },
      expectedSiValues: [14.8568],
    },
  }),
  defineFormula({
    id: 'loop-top-force',
    name: 'Force at the top of a vertical circle',
    expression: 'N = m*(v^2/r - g)',
    variables: [
      defineVariable('N', 'Normal force or tension', 'forceMagnitude', {
        limitReason: 'Any slower and the object leaves the circle before the top.',
      }),
      defineVariable('m', 'Mass', 'mass'),
      defineVariable('v', 'Speed at the top', 'speed'),
      defineVariable('r', 'Radius', 'length'),
      defineVariable('g', 'Gravitational acceleration', 'gravity'),
    ],
    solvable: { m: 'N/(v^2/r - g)', v: 'sqrt(r*(g + N/m))', r: 'v^2/(g + N/m)', g: 'v^2/r - N/m' },
    ignores: [
      'Riding on the outside of the circle, as over a hilltop',
      'The size of the object compared with the loop',
      'Air resistance',
    ],
    keywords: ['loop-the-loop', 'minimum speed', 'bucket of water', 'roller coaster'],
    example: {
      situation: 'A 60.0 kg rider passes the top of a loop of radius 7.00 m at 11.0 m/s.',
      unknown: 'N',
      inputs: { m: '60.0 kg', v: '11.0 m/s', r: '7.00 m', g: '9.81 m/s^2' },
      expectedSiValues: [448.543],
    },
  }),
  defineFormula({
    id: 'total-acceleration',
    name: 'Total acceleration on a curve',
    expression: 'a = sqrt(a_c^2 + a_t^2)',
    variables: [
      defineVariable('a', 'Total acceleration', 'accelerationMagnitude'),
      defineVariable('a_c', 'Centripetal acceleration', 'accelerationMagnitude'),
      defineVariable('a_t', 'Tangential acceleration', 'acceleration'),
    ],
    solvable: {
      a_c: 'sqrt(a^2 - a_t^2)',
      a_t: [
        { expression: 'sqrt(a^2 - a_c^2)', meaning: 'The object is speeding up.' },
        { expression: '-sqrt(a^2 - a_c^2)', meaning: 'The object is slowing down.' },
      ],
    },
    noRealSolutionReason: 'Neither part of the acceleration can be larger than the total.',
    ignores: [
      'How the centripetal part changes with the speed: this is one instant',
      'The direction of the total acceleration',
    ],
    keywords: ['nonuniform circular motion', 'tangential', 'radial', 'net acceleration'],
    example: {
      situation:
        'A go-kart in a bend has a centripetal acceleration of 7.20 m/s² while it speeds up at 2.60 m/s².',
      unknown: 'a',
      inputs: { a_c: '7.20 m/s^2', a_t: '2.60 m/s^2' },
      expectedSiValues: [7.65506],
    },
  }),
];
