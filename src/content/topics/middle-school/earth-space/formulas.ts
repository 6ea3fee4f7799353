import { defineFormula } from '@/domain/solver/formula';
import { defineVariable } from '@/domain/units/variable';

export const formulas = [
  defineFormula({
    id: 'circular-speed',
    name: 'Speed around a circle',
    expression: 'v = 2*pi*r/T',
    variables: [
      defineVariable('v', 'Speed', 'speed'),
      defineVariable('r', 'Radius', 'length', { commonValues: 'orbitalRadius' }),
      defineVariable('T', 'Period', 'time'),
    ],
    solvable: { r: 'v*T/(2*pi)', T: '2*pi*r/v' },
    ignores: ['A path that is oval rather than round', 'Changes of speed along the way'],
    keywords: ['orbital speed', 'period', 'one lap', 'uniform circular motion'],
    example: {
      situation: 'A mapping satellite goes once around a circle of radius 7080 km in 98.8 min.',
      unknown: 'v',
      inputs: { r: '7080 km', T: '98.8 min' },
      expectedSiValues: [7504.21],
    },
  }),
  defineFormula({
    id: 'light-travel-time',
    name: 'Light travel time',
    expression: 't = d/speedOfLight',
    variables: [
      defineVariable('t', 'Travel time', 'time'),
      defineVariable('d', 'Distance', 'astronomicalDistance', {
        defaultUnit: 'km',
        commonValues: 'orbitalRadius',
      }),
    ],
    solvable: { d: 'speedOfLight*t' },
    ignores: ['The slowing of light in air, water or glass', 'The expansion of the universe'],
    keywords: ['speed of light', 'light-year', 'radio signal delay'],
    example: {
      situation: 'A radio message is sent to a rover on Mars, 2.25 × 10⁸ km away.',
      unknown: 't',
      inputs: { d: '2.25e8 km' },
      expectedSiValues: [750.519],
    },
  }),
  defineFormula({
    id: 'average-angular-velocity',
    name: 'Rate of turning',
    expression: 'omega = theta/t',
    variables: [
      defineVariable('omega', 'Angular velocity', 'angularVelocity'),
      defineVariable('theta', 'Angle turned', 'angle'),
      defineVariable('t', 'Time', 'time'),
    ],
    solvable: { theta: 'omega*t', t: 'theta/omega' },
    ignores: ['Any speeding up or slowing down of the spin'],
    keywords: ['angular velocity', 'spin', 'rotation of Earth', 'angle per time'],
    example: {
      situation: 'Earth turns through 45.0° in 3.00 h.',
      unknown: 'omega',
      inputs: { theta: '45.0 deg', t: '3.00 h' },
      expectedSiValues: [7.27221e-5],
    },
  }),
  defineFormula({
    id: 'sphere-surface-area',
    name: 'Surface area of a sphere',
    expression: 'A = 4*pi*r^2',
    variables: [
      defineVariable('A', 'Surface area', 'area'),
      defineVariable('r', 'Radius', 'length', { commonValues: 'astronomicalRadius' }),
    ],
    solvable: { r: 'sqrt(A/(4*pi))' },
    ignores: ['Mountains, craters and any bulge at the equator'],
    keywords: ['planet', 'ball', 'globe', 'star'],
    example: {
      situation: 'The Moon has a radius of 1737 km.',
      unknown: 'A',
      inputs: { r: '1737 km' },
      expectedSiValues: [3.79149e13],
    },
  }),
  defineFormula({
    id: 'angular-size',
    name: 'Apparent size in the sky',
    expression: 'theta = D/d',
    variables: [
      defineVariable('theta', 'Angular size', 'angle', {
        min: 0,
        max: Math.PI / 6,
        limitReason:
          'This shortcut works only when the object is much farther away than it is wide.',
      }),
      defineVariable('D', 'Diameter of the object', 'length', { defaultUnit: 'km' }),
      defineVariable('d', 'Distance to the object', 'length', { defaultUnit: 'km' }),
    ],
    solvable: { D: 'theta*d', d: 'D/theta' },
    ignores: ['The error of this shortcut for nearby objects, which reaches 1% at about 20°'],
    keywords: ['angular size', 'angular diameter', 'small angle', 'eclipse'],
    example: {
      situation: 'The Moon is 3474 km wide and 3.84 × 10⁵ km away.',
      unknown: 'theta',
      inputs: { D: '3474 km', d: '3.84e5 km' },
      expectedSiValues: [0.00904687],
    },
  }),
  defineFormula({
    id: 'shadow-length',
    name: 'Length of a shadow',
    expression: 'L = h*cos(theta)/sin(theta)',
    variables: [
      defineVariable('L', 'Shadow length', 'length'),
      defineVariable('h', 'Height of the object', 'length'),
      defineVariable('theta', 'Angle of the Sun above the horizon', 'angle', {
        min: 0,
        max: Math.PI / 2,
      }),
    ],
    solvable: { h: 'L*tan(theta)', theta: ['atan(h/L)', { expression: 'pi/2', whenZero: 'L' }] },
    ignores: ['Sloping ground', 'The fuzzy edge of the shadow'],
    keywords: ["Sun's height", 'sundial', 'seasons', 'elevation angle'],
    example: {
      situation: 'A 6.00 m flagpole stands in sunlight that comes from 35.0° above the horizon.',
      unknown: 'L',
      inputs: { h: '6.00 m', theta: '35.0 deg' },
      expectedSiValues: [8.56889],
    },
  }),
  defineFormula({
    id: 'ellipse-eccentricity',
    name: 'Eccentricity of an elliptical orbit',
    expression: 'e = c/a',
    variables: [
      defineVariable('e', 'Eccentricity', 'coefficient', {
        max: 1,
        isMaxExclusive: true,
        limitReason: 'Eccentricity is 0 for a circle and stays below 1 for every ellipse.',
      }),
      defineVariable('c', 'Distance from the center to a focus', 'length'),
      defineVariable('a', 'Semi-major axis (half the longest width)', 'length'),
    ],
    solvable: { c: 'e*a', a: 'c/e' },
    ignores: ['Pulls from other planets, which slowly reshape an orbit'],
    keywords: ["Kepler's first law", 'ellipse', 'foci'],
    example: {
      situation:
        'You draw an orbit with a loop of string. Each pin is 4.50 cm from the center, and the semi-major axis is 12.5 cm.',
      unknown: 'e',
      inputs: { c: '4.50 cm', a: '12.5 cm' },
      expectedSiValues: [0.36],
    },
  }),
  defineFormula({
    id: 'semi-minor-axis',
    name: 'Semi-minor axis of an orbit',
    expression: 'b = sqrt(r_p*r_a)',
    variables: [
      defineVariable('b', 'Semi-minor axis (half the shortest width)', 'astronomicalDistance', {
        defaultUnit: 'km',
      }),
      defineVariable('r_p', 'Closest distance to the central body', 'astronomicalDistance', {
        defaultUnit: 'km',
      }),
      defineVariable('r_a', 'Farthest distance from the central body', 'astronomicalDistance', {
        defaultUnit: 'km',
      }),
    ],
    solvable: { r_p: 'b^2/r_a', r_a: 'b^2/r_p' },
    conditions: [
      {
        constraint: 'r_p <= r_a',
        reason: 'The closest distance cannot be greater than the farthest one.',
      },
    ],
    ignores: [
      'The size of the central body: both distances start at its center',
      'Pulls from other planets',
    ],
    keywords: ['ellipse', 'perihelion', 'aphelion', 'width of an orbit'],
    example: {
      situation: 'An asteroid comes within 1.30 au of the Sun and swings out to 3.70 au.',
      unknown: 'b',
      inputs: { r_p: '1.30 au', r_a: '3.70 au' },
      expectedSiValues: [3.28094e11],
    },
  }),
  defineFormula({
    id: 'ellipse-area',
    name: 'Area of an ellipse',
    expression: 'A = pi*a*b',
    variables: [
      defineVariable('A', 'Area', 'area'),
      defineVariable('a', 'Semi-major axis (half the longest width)', 'length'),
      defineVariable('b', 'Semi-minor axis (half the shortest width)', 'length'),
    ],
    solvable: { a: 'A/(pi*b)', b: 'A/(pi*a)' },
    ignores: ['Any difference between the real outline and a true ellipse'],
    keywords: ["Kepler's second law", 'area of an orbit', 'oval'],
    example: {
      situation:
        'A satellite’s orbit has a semi-major axis of 18500 km and a semi-minor axis of 15200 km.',
      unknown: 'A',
      inputs: { a: '18500 km', b: '15200 km' },
      expectedSiValues: [8.83416e14],
    },
  }),
];
