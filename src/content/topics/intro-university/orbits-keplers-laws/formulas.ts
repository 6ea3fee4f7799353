import { defineFormula } from '@/domain/solver/formula';
import { defineVariable } from '@/domain/units/variable';

export const formulas = [
  defineFormula({
    id: 'keplers-third-law',
    name: "Kepler's third law",
    expression: 'T = 2*pi*sqrt(a^3/(gravitationalConstant*M))',
    variables: [
      defineVariable('T', 'Orbital period', 'time'),
      defineVariable('a', 'Semi-major axis', 'astronomicalDistance', {
        defaultUnit: 'km',
        commonValues: 'orbitalRadius',
      }),
      defineVariable('M', 'Mass of the central body', 'astronomicalMass'),
    ],
    solvable: {
      a: 'cbrt(gravitationalConstant*M*T^2/(4*pi^2))',
      M: '4*pi^2*a^3/(gravitationalConstant*T^2)',
    },
    ignores: ['The mass of the orbiting body', 'The pull of other bodies'],
    keywords: [
      'orbital period',
      'geostationary orbit',
      'mass of the central body',
      'mass of a planet from its moon',
    ],
    example: {
      situation: 'A moon orbits 9380 km from the center of Mars, whose mass is 6.42 × 10²³ kg.',
      unknown: 'T',
      inputs: { a: '9380 km', M: '6.42e23 kg' },
      expectedSiValues: [27574.9],
    },
  }),
  defineFormula({
    id: 'keplers-third-law-ratio',
    name: "Kepler's third law for two orbits",
    expression: 'T_1^2/T_2^2 = a_1^3/a_2^3',
    variables: [
      defineVariable('T_1', 'First period', 'time', { defaultUnit: 'd' }),
      defineVariable('a_1', 'First semi-major axis', 'astronomicalDistance', {
        defaultUnit: 'km',
        commonValues: 'orbitalRadius',
      }),
      defineVariable('T_2', 'Second period', 'time', { defaultUnit: 'd' }),
      defineVariable('a_2', 'Second semi-major axis', 'astronomicalDistance', {
        defaultUnit: 'km',
        commonValues: 'orbitalRadius',
      }),
    ],
    solvable: {
      T_1: 'T_2*(a_1/a_2)^(3/2)',
      a_1: 'a_2*(T_1/T_2)^(2/3)',
      T_2: 'T_1*(a_2/a_1)^(3/2)',
      a_2: 'a_1*(T_2/T_1)^(2/3)',
    },
    ignores: [
      'The masses of the orbiting bodies',
      'Their pull on each other',
      'Any difference in central mass: both must orbit the same body',
    ],
    keywords: ['ratio of periods', 'compare orbits'],
    example: {
      situation:
        'Io circles Jupiter at 4.22 × 10⁵ km in 1.77 days, and Europa orbits at 6.71 × 10⁵ km.',
      unknown: 'T_2',
      inputs: { T_1: '1.77 d', a_1: '4.22e5 km', a_2: '6.71e5 km' },
      expectedSiValues: [306621],
    },
  }),
  defineFormula({
    id: 'orbital-energy',
    name: 'Total energy of an orbit',
    expression: 'E = -gravitationalConstant*M*m/(2*a)',
    variables: [
      defineVariable('E', 'Total energy', 'energy', {
        max: 0,
        limitReason: 'A bound orbit always has negative total energy.',
      }),
      defineVariable('M', 'Mass of the central body', 'astronomicalMass'),
      defineVariable('m', 'Mass of the satellite', 'mass'),
      defineVariable('a', 'Semi-major axis', 'astronomicalDistance', {
        defaultUnit: 'km',
        commonValues: 'orbitalRadius',
      }),
    ],
    solvable: {
      M: '-2*E*a/(gravitationalConstant*m)',
      m: '-2*E*a/(gravitationalConstant*M)',
      a: '-gravitationalConstant*M*m/(2*E)',
    },
    ignores: ['Atmospheric drag', 'The pull of other bodies'],
    keywords: ['bound orbit', 'binding energy', 'satellite energy'],
    example: {
      situation:
        'A 1200 kg satellite has a semi-major axis of 26600 km around Earth, whose mass is 5.97 × 10²⁴ kg.',
      unknown: 'E',
      inputs: { M: '5.97e24 kg', m: '1200 kg', a: '26600 km' },
      expectedSiValues: [-8.98772e9],
    },
  }),
  defineFormula({
    id: 'vis-viva',
    name: 'Vis-viva equation',
    expression: 'v = sqrt(gravitationalConstant*M*(2/r - 1/a))',
    variables: [
      defineVariable('v', 'Speed', 'speed'),
      defineVariable('M', 'Mass of the central body', 'astronomicalMass'),
      defineVariable('r', 'Current distance from the center', 'astronomicalDistance', {
        defaultUnit: 'km',
        commonValues: 'orbitalRadius',
      }),
      defineVariable('a', 'Semi-major axis', 'astronomicalDistance', {
        defaultUnit: 'km',
        commonValues: 'orbitalRadius',
      }),
    ],
    solvable: {
      M: 'v^2/(gravitationalConstant*(2/r - 1/a))',
      r: '2*gravitationalConstant*M*a/(gravitationalConstant*M + a*v^2)',
      a: 'gravitationalConstant*M*r/(2*gravitationalConstant*M - r*v^2)',
    },
    noRealSolutionReason: { v: 'An orbit never reaches farther than twice its semi-major axis.' },
    conditions: [
      {
        constraint: 'v^2*r < 2*gravitationalConstant*M',
        reason: 'At or above the escape speed, the orbit is not an ellipse.',
      },
    ],
    ignores: ['The mass of the orbiting body', 'Unbound paths, at or above the escape speed'],
    keywords: ['speed in an elliptical orbit', 'Hohmann transfer'],
    example: {
      situation:
        'A craft on a transfer orbit with a semi-major axis of 24400 km is 6680 km from the center of Earth, whose mass is 5.97 × 10²⁴ kg.',
      unknown: 'v',
      inputs: { M: '5.97e24 kg', r: '6680 km', a: '24400 km' },
      expectedSiValues: [10147.3],
    },
  }),
  defineFormula({
    id: 'periapsis-distance',
    name: 'Closest distance of an orbit',
    expression: 'r_p = a*(1 - e)',
    variables: [
      defineVariable('r_p', 'Closest distance', 'astronomicalDistance', { defaultUnit: 'km' }),
      defineVariable('a', 'Semi-major axis', 'astronomicalDistance', {
        defaultUnit: 'km',
        commonValues: 'orbitalRadius',
      }),
      defineVariable('e', 'Eccentricity', 'coefficient', {
        max: 1,
        isMaxExclusive: true,
        limitReason: 'A closed orbit has an eccentricity from 0 up to 1.',
      }),
    ],
    solvable: { a: 'r_p/(1 - e)', e: '1 - r_p/a' },
    ignores: ['Slow changes of the orbit caused by other bodies'],
    keywords: ['periapsis', 'perihelion', 'perigee', 'eccentricity'],
    example: {
      situation:
        "Mercury's orbit has a semi-major axis of 5.79 × 10⁷ km and an eccentricity of 0.206.",
      unknown: 'r_p',
      inputs: { a: '5.79e7 km', e: '0.206' },
      expectedSiValues: [4.59726e10],
    },
  }),
  defineFormula({
    id: 'apoapsis-distance',
    name: 'Farthest distance of an orbit',
    expression: 'r_a = a*(1 + e)',
    variables: [
      defineVariable('r_a', 'Farthest distance', 'astronomicalDistance', { defaultUnit: 'km' }),
      defineVariable('a', 'Semi-major axis', 'astronomicalDistance', {
        defaultUnit: 'km',
        commonValues: 'orbitalRadius',
      }),
      defineVariable('e', 'Eccentricity', 'coefficient', {
        max: 1,
        isMaxExclusive: true,
        limitReason: 'A closed orbit has an eccentricity from 0 up to 1.',
      }),
    ],
    solvable: { a: 'r_a/(1 + e)', e: 'r_a/a - 1' },
    ignores: ['Slow changes of the orbit caused by other bodies'],
    keywords: ['apoapsis', 'aphelion', 'apogee', 'eccentricity'],
    example: {
      situation: "A comet's orbit has a semi-major axis of 3.46 au and an eccentricity of 0.640.",
      unknown: 'r_a',
      inputs: { a: '3.46 au', e: '0.640' },
      expectedSiValues: [8.48878e11],
    },
  }),
  defineFormula({
    id: 'semi-major-axis',
    name: 'Semi-major axis from the two extremes',
    expression: 'a = (r_p + r_a)/2',
    variables: [
      defineVariable('a', 'Semi-major axis', 'astronomicalDistance', {
        defaultUnit: 'km',
        commonValues: 'orbitalRadius',
      }),
      defineVariable('r_p', 'Closest distance', 'astronomicalDistance', {
        defaultUnit: 'km',
        commonValues: 'orbitalRadius',
      }),
      defineVariable('r_a', 'Farthest distance', 'astronomicalDistance', {
        defaultUnit: 'km',
        commonValues: 'orbitalRadius',
      }),
    ],
    solvable: { r_p: '2*a - r_a', r_a: '2*a - r_p' },
    conditions: [
      {
        constraint: 'r_p <= r_a',
        reason: 'The closest distance cannot be larger than the farthest.',
      },
    ],
    ignores: ['The radius of the central body, which must be added to altitudes first'],
    keywords: ['ellipse', 'transfer orbit', 'perigee and apogee'],
    example: {
      situation: 'A solar observatory’s orbit runs from 0.290 au to 0.930 au from the Sun.',
      unknown: 'a',
      inputs: { r_p: '0.290 au', r_a: '0.930 au' },
      expectedSiValues: [9.12547e10],
    },
  }),
  defineFormula({
    id: 'apsis-speeds',
    name: 'Speeds at the ends of an orbit',
    expression: 'r_p*v_p = r_a*v_a',
    variables: [
      defineVariable('r_p', 'Closest distance', 'astronomicalDistance', { defaultUnit: 'km' }),
      defineVariable('v_p', 'Speed at the closest point', 'speed', { defaultUnit: 'km/s' }),
      defineVariable('r_a', 'Farthest distance', 'astronomicalDistance', { defaultUnit: 'km' }),
      defineVariable('v_a', 'Speed at the farthest point', 'speed', { defaultUnit: 'km/s' }),
    ],
    solvable: { r_p: 'r_a*v_a/v_p', v_p: 'r_a*v_a/r_p', r_a: 'r_p*v_p/v_a', v_a: 'r_p*v_p/r_a' },
    conditions: [
      {
        constraint: 'r_p <= r_a',
        reason: 'The closest point of an orbit has the smaller distance and the higher speed.',
      },
    ],
    ignores: ['Other points of the orbit, where the velocity is not at right angles to the radius'],
    keywords: ["Kepler's second law", 'perihelion speed', 'aphelion speed'],
    example: {
      situation:
        'Earth moves at 30.3 km/s when it is 1.471 × 10⁸ km from the Sun, and later reaches 1.521 × 10⁸ km.',
      unknown: 'v_a',
      inputs: { r_p: '1.471e8 km', v_p: '30.3 km/s', r_a: '1.521e8 km' },
      expectedSiValues: [29303.9],
    },
  }),
  defineFormula({
    id: 'synodic-period',
    name: 'Synodic period',
    expression: '1/S = 1/T_1 - 1/T_2',
    variables: [
      defineVariable('S', 'Time between alignments', 'time', { defaultUnit: 'd' }),
      defineVariable('T_1', 'Period of the inner orbit', 'time', { defaultUnit: 'd' }),
      defineVariable('T_2', 'Period of the outer orbit', 'time', { defaultUnit: 'd' }),
    ],
    solvable: { S: 'T_1*T_2/(T_2 - T_1)', T_1: 'S*T_2/(S + T_2)', T_2: 'S*T_1/(S - T_1)' },
    conditions: [
      {
        constraint: 'T_1 < T_2',
        reason: 'The inner orbit has the shorter period. Check whether the two are swapped.',
      },
    ],
    ignores: ['Eccentricity and tilt, which make single intervals vary'],
    keywords: ['time between alignments', 'opposition', 'launch window'],
    example: {
      situation: 'Earth orbits the Sun in 365 days and Mars in 687 days.',
      unknown: 'S',
      inputs: { T_1: '365 d', T_2: '687 d' },
      expectedSiValues: [6.72833e7],
    },
  }),
  defineFormula({
    id: 'gravitational-energy-conservation',
    name: 'Speed of a coasting body at two distances',
    expression: '1/2*v_1^2 - gravitationalConstant*M/r_1 = 1/2*v_2^2 - gravitationalConstant*M/r_2',
    variables: [
      defineVariable('v_2', 'Final speed', 'speed', { defaultUnit: 'km/s' }),
      defineVariable('v_1', 'Initial speed', 'speed', { defaultUnit: 'km/s' }),
      defineVariable('M', 'Mass of the central body', 'astronomicalMass'),
      defineVariable('r_1', 'Initial distance from its center', 'astronomicalDistance', {
        canBeInfinite: true,
        defaultUnit: 'km',
      }),
      defineVariable('r_2', 'Final distance from its center', 'astronomicalDistance', {
        canBeInfinite: true,
        defaultUnit: 'km',
      }),
    ],
    solvable: {
      v_2: 'sqrt(v_1^2 + 2*gravitationalConstant*M*(1/r_2 - 1/r_1))',
      v_1: 'sqrt(v_2^2 + 2*gravitationalConstant*M*(1/r_1 - 1/r_2))',
      M: '(v_2^2 - v_1^2)/(2*gravitationalConstant*(1/r_2 - 1/r_1))',
      r_1: '1/(1/r_2 + (v_1^2 - v_2^2)/(2*gravitationalConstant*M))',
      r_2: '1/(1/r_1 + (v_2^2 - v_1^2)/(2*gravitationalConstant*M))',
    },
    noRealSolutionReason: {
      v_2: 'The body turns back before it gets that far.',
      v_1: 'Even from rest, the body would arrive faster than that.',
    },
    ignores: [
      'Air drag and engine thrust',
      'The pull of any other body, and the recoil of the central one',
    ],
    keywords: ['conservation of energy', 'impact speed', 'launch speed', 'greatest distance'],
    example: {
      situation:
        'A sample capsule coasts at 2.40 km/s, 90000 km from the center of Earth, whose mass is 5.97 × 10²⁴ kg. It falls to 6500 km.',
      unknown: 'v_2',
      inputs: { v_1: '2.40 km/s', M: '5.97e24 kg', r_1: '9.00e4 km', r_2: '6500 km' },
      expectedSiValues: [10931.9],
    },
  }),
];
