import { defineFormula } from '@/domain/solver/formula';
import { defineVariable } from '@/domain/units/variable';

const QUADRANT_REASON = 'At that angle, the given component cannot have that sign.';

export const formulas = [
  defineFormula({
    id: 'vector-x-component',
    name: 'The x component of a force',
    expression: 'F_x = F*cos(theta)',
    variables: [
      defineVariable('F_x', 'Component along x', 'force'),
      defineVariable('F', 'Magnitude', 'forceMagnitude'),
      defineVariable('theta', 'Angle from the x-axis', 'angle', {
        min: -2 * Math.PI,
        max: 2 * Math.PI,
      }),
    ],
    solvable: {
      F: 'F_x/cos(theta)',
      theta: [
        { expression: 'acos(F_x/F)', meaning: 'The force points above the x-axis.' },
        { expression: '-acos(F_x/F)', meaning: 'The force points below the x-axis.' },
      ],
    },
    noRealSolutionReason: { theta: 'A component cannot be larger than the vector itself.' },
    ignores: ['Any component out of the plane'],
    keywords: ['resolve', 'horizontal component', 'cosine', 'adjacent'],
    example: {
      situation: 'A wagon handle is pulled with 65.0 N at 40.0° above the horizontal.',
      unknown: 'F_x',
      inputs: { F: '65.0 N', theta: '40.0 deg' },
      expectedSiValues: [49.7929],
    },
  }),
  defineFormula({
    id: 'vector-y-component',
    name: 'The y component of a force',
    expression: 'F_y = F*sin(theta)',
    variables: [
      defineVariable('F_y', 'Component along y', 'force'),
      defineVariable('F', 'Magnitude', 'forceMagnitude'),
      defineVariable('theta', 'Angle from the x-axis', 'angle', {
        min: -2 * Math.PI,
        max: 2 * Math.PI,
      }),
    ],
    solvable: {
      F: 'F_y/sin(theta)',
      theta: [
        { expression: 'asin(F_y/F)', meaning: 'The force points toward positive x.' },
        { expression: 'pi - asin(F_y/F)', meaning: 'The force points toward negative x.' },
      ],
    },
    noRealSolutionReason: { theta: 'A component cannot be larger than the vector itself.' },
    ignores: ['Any component out of the plane'],
    keywords: ['resolve', 'vertical component', 'sine', 'opposite'],
    example: {
      situation: 'A kite string pulls with 24.0 N at 55.0° above the horizontal.',
      unknown: 'F_y',
      inputs: { F: '24.0 N', theta: '55.0 deg' },
      expectedSiValues: [19.6596],
    },
  }),
  defineFormula({
    id: 'vector-magnitude',
    name: 'Magnitude of a force from its components',
    expression: 'F = sqrt(F_x^2 + F_y^2)',
    variables: [
      defineVariable('F', 'Magnitude', 'forceMagnitude'),
      defineVariable('F_x', 'Component along x', 'force'),
      defineVariable('F_y', 'Component along y', 'force'),
    ],
    solvable: {
      F_x: [
        { expression: 'sqrt(F^2 - F_y^2)', meaning: 'The force points toward positive x.' },
        { expression: '-sqrt(F^2 - F_y^2)', meaning: 'The force points toward negative x.' },
      ],
      F_y: [
        { expression: 'sqrt(F^2 - F_x^2)', meaning: 'The force points toward positive y.' },
        { expression: '-sqrt(F^2 - F_x^2)', meaning: 'The force points toward negative y.' },
      ],
    },
    noRealSolutionReason: {
      F_x: 'A component cannot be larger than the vector itself.',
      F_y: 'A component cannot be larger than the vector itself.',
    },
    ignores: ['Any component out of the plane', 'Axes that are not at right angles'],
    keywords: ['resultant', 'perpendicular forces', 'Pythagorean theorem'],
    example: {
      situation: 'Two ropes pull a stump with 280 N east and 450 N north.',
      unknown: 'F',
      inputs: { F_x: '280 N', F_y: '450 N' },
      expectedSiValues: [530],
    },
  }),
  defineFormula({
    id: 'vector-direction',
    name: 'Direction of a force from its components',
    expression: 'theta = atan2(F_y, F_x)',
    variables: [
      defineVariable('theta', 'Angle from the x-axis', 'angle', {
        min: -Math.PI,
        max: Math.PI,
        limitReason: 'Directions run from −180° to 180°, so enter 225° as −135°.',
      }),
      defineVariable('F_x', 'Component along x', 'force'),
      defineVariable('F_y', 'Component along y', 'force'),
    ],
    solvable: { F_x: 'F_y*cos(theta)/sin(theta)', F_y: 'F_x*tan(theta)' },
    noRealSolutionReason: QUADRANT_REASON,
    ignores: ['Any component out of the plane', 'Compass bearings, which run clockwise from north'],
    keywords: ['angle of the resultant', 'inverse tangent', 'quadrant'],
    example: {
      situation: 'The wind pushes a sail with components of −120 N along x and 90.0 N along y.',
      unknown: 'theta',
      inputs: { F_x: '-120 N', F_y: '90.0 N' },
      expectedSiValues: [2.49809],
    },
  }),
  defineFormula({
    id: 'resultant-of-two-forces',
    name: 'Resultant of two forces at an angle',
    expression: 'F = sqrt(F_1^2 + F_2^2 + 2*F_1*F_2*cos(theta))',
    variables: [
      defineVariable('F', 'Resultant', 'forceMagnitude'),
      defineVariable('F_1', 'First force', 'forceMagnitude'),
      defineVariable('F_2', 'Second force', 'forceMagnitude'),
      defineVariable('theta', 'Angle between the forces', 'angle', { min: 0, max: Math.PI }),
    ],
    solvable: {
      F_1: [
        {
          expression: '-F_2*cos(theta) + sqrt(F^2 - F_2^2*sin(theta)^2)',
          meaning: 'The resultant lies within 90° of the first force.',
        },
        {
          expression: '-F_2*cos(theta) - sqrt(F^2 - F_2^2*sin(theta)^2)',
          meaning: 'The resultant lies more than 90° from the first force.',
        },
      ],
      F_2: [
        {
          expression: '-F_1*cos(theta) + sqrt(F^2 - F_1^2*sin(theta)^2)',
          meaning: 'The resultant lies within 90° of the second force.',
        },
        {
          expression: '-F_1*cos(theta) - sqrt(F^2 - F_1^2*sin(theta)^2)',
          meaning: 'The resultant lies more than 90° from the second force.',
        },
      ],
      theta: 'acos((F^2 - F_1^2 - F_2^2)/(2*F_1*F_2))',
    },
    noRealSolutionReason: {
      F_1: 'No force at that angle makes the resultant so small.',
      F_2: 'No force at that angle makes the resultant so small.',
      theta: 'A resultant must lie between the difference and the sum of the two forces.',
    },
    ignores: ['The turning effect of forces applied at different points'],
    keywords: ['vector addition', 'parallelogram rule', 'law of cosines'],
    example: {
      situation: 'Two dogs pull their leashes with 80.0 N and 55.0 N, 50.0° apart.',
      unknown: 'F',
      inputs: { F_1: '80.0 N', F_2: '55.0 N', theta: '50.0 deg' },
      expectedSiValues: [122.807],
    },
  }),
  defineFormula({
    id: 'displacement-magnitude',
    name: 'Magnitude of a displacement',
    expression: 'd = sqrt(x^2 + y^2)',
    variables: [
      defineVariable('d', 'Straight-line distance', 'length'),
      defineVariable('x', 'Displacement along x', 'displacement'),
      defineVariable('y', 'Displacement along y', 'displacement'),
    ],
    solvable: {
      x: [
        { expression: 'sqrt(d^2 - y^2)', meaning: 'The end point lies toward positive x.' },
        { expression: '-sqrt(d^2 - y^2)', meaning: 'The end point lies toward negative x.' },
      ],
      y: [
        { expression: 'sqrt(d^2 - x^2)', meaning: 'The end point lies toward positive y.' },
        { expression: '-sqrt(d^2 - x^2)', meaning: 'The end point lies toward negative y.' },
      ],
    },
    noRealSolutionReason: {
      x: 'A component cannot be larger than the straight-line distance.',
      y: 'A component cannot be larger than the straight-line distance.',
    },
    ignores: ['Any movement out of the plane', "The curve of Earth's surface"],
    keywords: ['straight-line distance', 'Pythagorean theorem', 'east and north'],
    example: {
      situation: 'An orienteer ends up 1.20 km east and 3.50 km north of the start.',
      unknown: 'd',
      inputs: { x: '1.20 km', y: '3.50 km' },
      expectedSiValues: [3700],
    },
  }),
  defineFormula({
    id: 'displacement-direction',
    name: 'Direction of a displacement',
    expression: 'theta = atan2(y, x)',
    variables: [
      defineVariable('theta', 'Angle from the x-axis', 'angle', {
        min: -Math.PI,
        max: Math.PI,
        limitReason: 'Directions run from −180° to 180°, so enter 225° as −135°.',
      }),
      defineVariable('x', 'Displacement along x', 'displacement'),
      defineVariable('y', 'Displacement along y', 'displacement'),
    ],
    solvable: { x: 'y*cos(theta)/sin(theta)', y: 'x*tan(theta)' },
    noRealSolutionReason: QUADRANT_REASON,
    ignores: ['Any movement out of the plane', 'Compass bearings, which run clockwise from north'],
    keywords: ['heading', 'angle', 'inverse tangent'],
    example: {
      situation: 'A drone flies 240 m east and 70.0 m north.',
      unknown: 'theta',
      inputs: { x: '240 m', y: '70.0 m' },
      expectedSiValues: [0.283794],
    },
  }),
  defineFormula({
    id: 'speed-from-components',
    name: 'Speed from velocity components',
    expression: 'v = sqrt(v_x^2 + v_y^2)',
    variables: [
      defineVariable('v', 'Speed', 'speed'),
      defineVariable('v_x', 'Velocity along x', 'velocity'),
      defineVariable('v_y', 'Velocity along y', 'velocity'),
    ],
    solvable: {
      v_x: [
        { expression: 'sqrt(v^2 - v_y^2)', meaning: 'Moving toward positive x.' },
        { expression: '-sqrt(v^2 - v_y^2)', meaning: 'Moving toward negative x.' },
      ],
      v_y: [
        { expression: 'sqrt(v^2 - v_x^2)', meaning: 'Moving toward positive y.' },
        { expression: '-sqrt(v^2 - v_x^2)', meaning: 'Moving toward negative y.' },
      ],
    },
    noRealSolutionReason: {
      v_x: 'A component cannot be larger than the speed.',
      v_y: 'A component cannot be larger than the speed.',
    },
    ignores: ['Any motion out of the plane'],
    keywords: ['resultant velocity', 'river crossing', 'crosswind', 'impact speed'],
    example: {
      situation:
        'A kayak crosses a river at 1.50 m/s while the current carries it along at 0.800 m/s.',
      unknown: 'v',
      inputs: { v_x: '0.800 m/s', v_y: '1.50 m/s' },
      expectedSiValues: [1.7],
    },
  }),
  defineFormula({
    id: 'velocity-direction',
    name: 'Direction of a velocity',
    expression: 'theta = atan2(v_y, v_x)',
    variables: [
      defineVariable('theta', 'Angle from the x-axis', 'angle', {
        min: -Math.PI,
        max: Math.PI,
        limitReason: 'Directions run from −180° to 180°, so enter 225° as −135°.',
      }),
      defineVariable('v_x', 'Velocity along x', 'velocity'),
      defineVariable('v_y', 'Velocity along y', 'velocity'),
    ],
    solvable: { v_x: 'v_y*cos(theta)/sin(theta)', v_y: 'v_x*tan(theta)' },
    noRealSolutionReason: QUADRANT_REASON,
    ignores: ['Any motion out of the plane'],
    keywords: ['heading', 'drift angle', 'impact angle'],
    example: {
      situation:
        'A ski jumper lands with a velocity of 24.0 m/s horizontally and −18.0 m/s vertically.',
      unknown: 'theta',
      inputs: { v_x: '24.0 m/s', v_y: '-18.0 m/s' },
      expectedSiValues: [-0.643501],
    },
  }),
  defineFormula({
    id: 'scalar-product-work',
    name: 'Work as a dot product of components',
    expression: 'W = F_x*d_x + F_y*d_y + F_z*d_z',
    variables: [
      defineVariable('W', 'Work', 'energy'),
      defineVariable('F_x', 'Force along x', 'force'),
      defineVariable('F_y', 'Force along y', 'force'),
      defineVariable('F_z', 'Force along z', 'force'),
      defineVariable('d_x', 'Displacement along x', 'displacement'),
      defineVariable('d_y', 'Displacement along y', 'displacement'),
      defineVariable('d_z', 'Displacement along z', 'displacement'),
    ],
    solvable: {
      F_x: '(W - F_y*d_y - F_z*d_z)/d_x',
      F_y: '(W - F_x*d_x - F_z*d_z)/d_y',
      F_z: '(W - F_x*d_x - F_y*d_y)/d_z',
      d_x: '(W - F_y*d_y - F_z*d_z)/F_x',
      d_y: '(W - F_x*d_x - F_z*d_z)/F_y',
      d_z: '(W - F_x*d_x - F_y*d_y)/F_z',
    },
    ignores: ['Any change in the force along the path', 'Work done by other forces'],
    keywords: ['dot product', 'scalar product', 'three dimensions'],
    example: {
      situation:
        'A tow line pulls a glider with components of 640 N, −90.0 N and 150 N while it moves by 85.0 m, 12.0 m and 7.00 m along the same axes.',
      unknown: 'W',
      inputs: {
        F_x: '640 N',
        F_y: '-90.0 N',
        F_z: '150 N',
        d_x: '85.0 m',
        d_y: '12.0 m',
        d_z: '7.00 m',
      },
      expectedSiValues: [54370],
    },
  }),
];
