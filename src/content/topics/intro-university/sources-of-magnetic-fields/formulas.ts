import { defineFormula, NUMERIC } from '@/domain/solver/formula';
import { defineVariable } from '@/domain/units/variable';

export const formulas = [
  defineFormula({
    id: 'straight-wire-field',
    name: 'Field of a long straight wire',
    expression: 'B = vacuumPermeability*I/(2*pi*r)',
    variables: [
      defineVariable('B', 'Magnetic field', 'magneticFieldMagnitude', { defaultUnit: 'uT' }),
      defineVariable('I', 'Current', 'currentMagnitude'),
      defineVariable('r', 'Distance from the wire', 'length'),
    ],
    solvable: { I: '2*pi*B*r/vacuumPermeability', r: 'vacuumPermeability*I/(2*pi*B)' },
    ignores: ['The ends of the wire', 'The return wire, whose field partly cancels it'],
    keywords: ["Ampere's law", 'current-carrying wire', 'power line'],
    example: {
      situation: 'A compass lies 3.00 cm below a wire carrying 6.00 A.',
      unknown: 'B',
      inputs: { I: '6.00 A', r: '3.00 cm' },
      expectedSiValues: [4e-5],
    },
  }),
  defineFormula({
    id: 'loop-center-field',
    name: 'Field at the center of a flat coil',
    expression: 'B = vacuumPermeability*N*I/(2*R)',
    variables: [
      defineVariable('B', 'Magnetic field', 'magneticFieldMagnitude', { defaultUnit: 'mT' }),
      defineVariable('N', 'Number of turns', 'count'),
      defineVariable('I', 'Current', 'currentMagnitude'),
      defineVariable('R', 'Radius of the coil', 'length'),
    ],
    solvable: {
      N: '2*B*R/(vacuumPermeability*I)',
      I: '2*B*R/(vacuumPermeability*N)',
      R: 'vacuumPermeability*N*I/(2*B)',
    },
    ignores: ['The thickness of the winding', 'The field of the leads'],
    keywords: ['circular loop', 'current loop', 'ring'],
    example: {
      situation: 'A flat coil of 50 turns and radius 8.00 cm carries 1.20 A.',
      unknown: 'B',
      inputs: { N: '50', I: '1.20 A', R: '8.00 cm' },
      expectedSiValues: [0.000471239],
    },
  }),
  defineFormula({
    id: 'loop-axial-field',
    name: 'Field on the axis of a coil',
    expression: 'B = vacuumPermeability*N*I*R^2/(2*(z^2 + R^2)^(3/2))',
    variables: [
      defineVariable('B', 'Magnetic field', 'magneticFieldMagnitude', { defaultUnit: 'mT' }),
      defineVariable('N', 'Number of turns', 'count'),
      defineVariable('I', 'Current', 'currentMagnitude'),
      defineVariable('R', 'Radius of the coil', 'length'),
      defineVariable('z', 'Distance along the axis', 'length'),
    ],
    solvable: {
      N: '2*B*(z^2 + R^2)^(3/2)/(vacuumPermeability*I*R^2)',
      I: '2*B*(z^2 + R^2)^(3/2)/(vacuumPermeability*N*R^2)',
      R: NUMERIC,
      z: 'sqrt((vacuumPermeability*N*I*R^2/(2*B))^(2/3) - R^2)',
    },
    noRealSolutionReason: {
      z: 'That is stronger than the field at the center of the coil.',
      R: 'No coil with this current makes so strong a field at that distance.',
    },
    ignores: ['Points off the axis', 'The thickness of the winding'],
    keywords: ['current loop', 'Helmholtz coil', 'axial field', 'dipole'],
    example: {
      situation:
        'A sensor sits 5.00 cm along the axis of a coil of 120 turns and radius 12.0 cm carrying 2.00 A.',
      unknown: 'B',
      inputs: { N: '120', I: '2.00 A', R: '12.0 cm', z: '5.00 cm' },
      expectedSiValues: [0.000988379],
    },
  }),
  defineFormula({
    id: 'arc-center-field',
    name: 'Field at the center of an arc',
    expression: 'B = vacuumPermeability*I*theta/(4*pi*R)',
    variables: [
      defineVariable('B', 'Magnetic field', 'magneticFieldMagnitude', { defaultUnit: 'uT' }),
      defineVariable('I', 'Current', 'currentMagnitude'),
      defineVariable('theta', 'Angle of the arc', 'angle', { min: 0, max: 2 * Math.PI }),
      defineVariable('R', 'Radius of the arc', 'length'),
    ],
    solvable: {
      I: '4*pi*B*R/(vacuumPermeability*theta)',
      theta: '4*pi*B*R/(vacuumPermeability*I)',
      R: 'vacuumPermeability*I*theta/(4*pi*B)',
    },
    ignores: ['Leads that do not point straight at the center'],
    keywords: ['Biot-Savart', 'curved wire', 'semicircle'],
    example: {
      situation: 'A wire carrying 8.00 A bends through 180° with a radius of 2.50 cm.',
      unknown: 'B',
      inputs: { I: '8.00 A', theta: '180 deg', R: '2.50 cm' },
      expectedSiValues: [0.000100531],
    },
  }),
  defineFormula({
    id: 'solenoid-field',
    name: 'Field inside a solenoid',
    expression: 'B = vacuumPermeability*N*I/L',
    variables: [
      defineVariable('B', 'Magnetic field', 'magneticFieldMagnitude', { defaultUnit: 'mT' }),
      defineVariable('N', 'Number of turns', 'count'),
      defineVariable('I', 'Current', 'currentMagnitude'),
      defineVariable('L', 'Length of the solenoid', 'length'),
    ],
    solvable: {
      N: 'B*L/(vacuumPermeability*I)',
      I: 'B*L/(vacuumPermeability*N)',
      L: 'vacuumPermeability*N*I/B',
    },
    ignores: ['The weaker field near the ends', 'An iron core'],
    keywords: ['coil', 'electromagnet', 'MRI', 'uniform field'],
    example: {
      situation: 'A solenoid 30.0 cm long has 600 turns and carries 2.50 A.',
      unknown: 'B',
      inputs: { N: '600', I: '2.50 A', L: '30.0 cm' },
      expectedSiValues: [0.00628319],
    },
  }),
  defineFormula({
    id: 'solenoid-field-turn-density',
    name: 'Solenoid field with a core',
    expression: 'B = mu_r*vacuumPermeability*n*I',
    variables: [
      defineVariable('B', 'Magnetic field', 'magneticFieldMagnitude'),
      defineVariable('mu_r', 'Relative permeability (1 for air)', 'coefficient'),
      defineVariable('n', 'Turns per length', 'turnDensity'),
      defineVariable('I', 'Current', 'currentMagnitude'),
    ],
    solvable: {
      mu_r: 'B/(vacuumPermeability*n*I)',
      n: 'B/(vacuumPermeability*mu_r*I)',
      I: 'B/(vacuumPermeability*mu_r*n)',
    },
    ignores: ['Saturation and hysteresis of the core', 'The weaker field near the ends'],
    keywords: ['turns per meter', 'relative permeability', 'iron core', 'electromagnet'],
    example: {
      situation:
        'A long coil of 800 turns per meter carries 0.500 A around a core of relative permeability 600.',
      unknown: 'B',
      inputs: { mu_r: '600', n: '800 1/m', I: '0.500 A' },
      expectedSiValues: [0.301593],
    },
  }),
  defineFormula({
    id: 'toroid-field',
    name: 'Field inside a toroid',
    expression: 'B = vacuumPermeability*N*I/(2*pi*r)',
    variables: [
      defineVariable('B', 'Magnetic field', 'magneticFieldMagnitude', { defaultUnit: 'mT' }),
      defineVariable('N', 'Number of turns', 'count'),
      defineVariable('I', 'Current', 'currentMagnitude'),
      defineVariable('r', 'Distance from the central axis', 'length'),
    ],
    solvable: {
      N: '2*pi*B*r/(vacuumPermeability*I)',
      I: '2*pi*B*r/(vacuumPermeability*N)',
      r: 'vacuumPermeability*N*I/(2*pi*B)',
    },
    ignores: ['Gaps between the turns', 'A magnetic core', 'Points outside the winding'],
    keywords: ['toroidal coil', 'tokamak', "Ampere's law"],
    example: {
      situation:
        'A toroid of 450 turns carries 3.00 A, and its winding is centered 7.50 cm from the axis.',
      unknown: 'B',
      inputs: { N: '450', I: '3.00 A', r: '7.50 cm' },
      expectedSiValues: [0.0036],
    },
  }),
  defineFormula({
    id: 'wire-interior-field',
    name: 'Field inside a thick wire',
    expression: 'B = vacuumPermeability*I*r/(2*pi*R^2)',
    variables: [
      defineVariable('B', 'Magnetic field', 'magneticFieldMagnitude', { defaultUnit: 'mT' }),
      defineVariable('I', 'Total current', 'currentMagnitude'),
      defineVariable('r', 'Distance from the axis (at most R)', 'length', { defaultUnit: 'mm' }),
      defineVariable('R', 'Radius of the wire', 'length', { defaultUnit: 'mm' }),
    ],
    solvable: {
      I: '2*pi*B*R^2/(vacuumPermeability*r)',
      r: '2*pi*B*R^2/(vacuumPermeability*I)',
      R: 'sqrt(vacuumPermeability*I*r/(2*pi*B))',
    },
    conditions: [
      {
        constraint: 'r <= R',
        reason: 'The point is outside the wire. There, use the field of a long straight wire.',
      },
    ],
    ignores: ['Points outside the wire, where $r > R$', 'The skin effect with alternating current'],
    keywords: ["Ampere's law", 'solid conductor', 'enclosed current'],
    example: {
      situation: 'A cable of radius 5.00 mm carries 200 A; consider a point 2.00 mm from its axis.',
      unknown: 'B',
      inputs: { I: '200 A', r: '2.00 mm', R: '5.00 mm' },
      expectedSiValues: [0.0032],
    },
  }),
  defineFormula({
    id: 'biot-savart-element',
    name: 'Biot–Savart law for a short segment',
    expression: 'B = vacuumPermeability*I*Delta_l*sin(theta)/(4*pi*r^2)',
    variables: [
      defineVariable('B', 'Magnetic field', 'magneticFieldMagnitude', { defaultUnit: 'uT' }),
      defineVariable('I', 'Current', 'currentMagnitude'),
      defineVariable('Delta_l', 'Length of the segment', 'length', { defaultUnit: 'mm' }),
      defineVariable('theta', 'Angle from the current to the point', 'angle', {
        min: 0,
        max: Math.PI,
      }),
      defineVariable('r', 'Distance to the point', 'length'),
    ],
    solvable: {
      I: '4*pi*B*r^2/(vacuumPermeability*Delta_l*sin(theta))',
      Delta_l: '4*pi*B*r^2/(vacuumPermeability*I*sin(theta))',
      theta: [
        {
          expression: 'asin(4*pi*B*r^2/(vacuumPermeability*I*Delta_l))',
          meaning: 'The acute angle: the point lies ahead of the segment.',
        },
        {
          expression: 'pi - asin(4*pi*B*r^2/(vacuumPermeability*I*Delta_l))',
          meaning: 'The obtuse angle: the point lies behind it, where the field is just as strong.',
        },
      ],
      r: 'sqrt(vacuumPermeability*I*Delta_l*sin(theta)/(4*pi*B))',
    },
    noRealSolutionReason: {
      theta: 'That is more field than this segment can make at that distance, even at 90°.',
    },
    conditions: [
      {
        constraint: 'Delta_l <= r/5',
        reason: 'The segment is not short compared with the distance, so this is only an estimate.',
        isWarning: true,
      },
    ],
    ignores: ['The rest of the circuit', 'Segments that are not short beside the distance'],
    keywords: ['Biot-Savart', 'current element', 'short wire'],
    example: {
      situation:
        'A 4.00 mm circuit trace carries 3.00 A, with a sensor 6.00 cm away at 30.0° to it.',
      unknown: 'B',
      inputs: { I: '3.00 A', Delta_l: '4.00 mm', theta: '30.0 deg', r: '6.00 cm' },
      expectedSiValues: [1.66667e-7],
    },
  }),
  defineFormula({
    id: 'parallel-wires-force-per-length',
    name: 'Force per length between parallel wires',
    expression: 'f = vacuumPermeability*I_1*I_2/(2*pi*r)',
    variables: [
      defineVariable('f', 'Force per length (positive if attracting)', 'forcePerLength'),
      defineVariable('I_1', 'First current', 'current'),
      defineVariable('I_2', 'Second current (negative if opposite)', 'current'),
      defineVariable('r', 'Separation', 'length'),
    ],
    solvable: {
      I_1: '2*pi*f*r/(vacuumPermeability*I_2)',
      I_2: '2*pi*f*r/(vacuumPermeability*I_1)',
      r: 'vacuumPermeability*I_1*I_2/(2*pi*f)',
    },
    ignores: ['The ends of the wires', 'The shape of their cross sections'],
    keywords: ['parallel currents', 'ampere', 'attraction', 'repulsion'],
    example: {
      situation:
        'Two conductors of a power line, 45.0 cm apart, carry 800 A and 750 A in the same direction.',
      unknown: 'f',
      inputs: { I_1: '800 A', I_2: '750 A', r: '45.0 cm' },
      expectedSiValues: [0.266667],
    },
  }),
];
