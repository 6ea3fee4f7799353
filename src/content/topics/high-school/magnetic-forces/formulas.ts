import { defineFormula } from '@/domain/solver/formula';
import { defineVariable } from '@/domain/units/variable';

export const formulas = [
  defineFormula({
    id: 'magnetic-force-charge',
    name: 'Magnetic force on a moving charge',
    expression: 'F = abs(q)*v*B*sin(theta)',
    variables: [
      defineVariable('F', 'Size of the force', 'forceMagnitude'),
      defineVariable('q', 'Charge', 'charge'),
      defineVariable('v', 'Speed', 'speed'),
      defineVariable('B', 'Magnetic field', 'magneticFieldMagnitude'),
      defineVariable('theta', 'Angle between velocity and field', 'angle', {
        min: 0,
        max: Math.PI,
      }),
    ],
    solvable: {
      q: [
        {
          expression: 'F/(v*B*sin(theta))',
          meaning: 'A positive charge, pushed the way the right-hand rule shows.',
        },
        {
          expression: '-F/(v*B*sin(theta))',
          meaning: 'A negative charge, pushed the opposite way.',
        },
      ],
      v: 'F/(B*abs(q)*sin(theta))',
      B: 'F/(v*abs(q)*sin(theta))',
      theta: [
        {
          expression: 'asin(F/(v*B*abs(q)))',
          meaning: 'The acute angle: the charge moves partly along the field.',
        },
        {
          expression: 'pi - asin(F/(v*B*abs(q)))',
          meaning:
            'The obtuse angle: it moves partly against the field, and the force is just as large.',
        },
      ],
    },
    noRealSolutionReason: { theta: 'That is more force than this field can exert, even at 90°.' },
    ignores: [
      'Electric fields',
      'The direction of the force, at right angles to both velocity and field',
    ],
    keywords: ['Lorentz force', 'qvB', 'right-hand rule', 'tesla'],
    example: {
      situation:
        'A solar proton of charge 1.602 × 10⁻¹⁹ C moves at 450 km/s, at 60.0° to a 30.0 µT field.',
      unknown: 'F',
      inputs: { q: '1.602e-19 C', v: '450 km/s', B: '30.0 uT', theta: '60.0 deg' },
      expectedSiValues: [1.87295e-18],
    },
  }),
  defineFormula({
    id: 'magnetic-force-wire',
    name: 'Magnetic force on a wire',
    expression: 'F = I*L*B*sin(theta)',
    variables: [
      defineVariable('F', 'Size of the force', 'forceMagnitude'),
      defineVariable('I', 'Current', 'currentMagnitude'),
      defineVariable('L', 'Length in the field', 'length'),
      defineVariable('B', 'Magnetic field', 'magneticFieldMagnitude'),
      defineVariable('theta', 'Angle between wire and field', 'angle', { min: 0, max: Math.PI }),
    ],
    solvable: {
      I: 'F/(L*B*sin(theta))',
      L: 'F/(I*B*sin(theta))',
      B: 'F/(I*L*sin(theta))',
      theta: [
        {
          expression: 'asin(F/(I*L*B))',
          meaning: 'The acute angle: the current runs partly along the field.',
        },
        {
          expression: 'pi - asin(F/(I*L*B))',
          meaning:
            'The obtuse angle: it runs partly against the field, and the force is just as large.',
        },
      ],
    },
    noRealSolutionReason: { theta: 'That is more force than this field can exert, even at 90°.' },
    ignores: ['Changes in the field along the wire', 'Emf induced once the wire moves'],
    keywords: ['motor effect', 'BIL', 'current-carrying conductor', 'loudspeaker'],
    example: {
      situation: 'A loudspeaker has 4.00 m of wire carrying 0.600 A at 90.0° to a 0.900 T field.',
      unknown: 'F',
      inputs: { I: '0.600 A', L: '4.00 m', B: '0.900 T', theta: '90.0 deg' },
      expectedSiValues: [2.16],
    },
  }),
  defineFormula({
    id: 'charge-orbit-radius',
    name: "Radius of a charge's circle in a magnetic field",
    expression: 'r = m*v/(abs(q)*B)',
    variables: [
      defineVariable('r', 'Radius of the path', 'length'),
      defineVariable('m', 'Mass', 'particleMass'),
      defineVariable('v', 'Speed across the field', 'speed'),
      defineVariable('q', 'Charge', 'charge'),
      defineVariable('B', 'Magnetic field', 'magneticFieldMagnitude'),
    ],
    solvable: {
      m: 'r*B*abs(q)/v',
      v: 'r*B*abs(q)/m',
      q: [
        {
          expression: 'm*v/(r*B)',
          meaning: 'A positive charge, circling clockwise when the field points at you.',
        },
        { expression: '-m*v/(r*B)', meaning: 'A negative charge, circling the other way.' },
      ],
      B: 'm*v/(r*abs(q))',
    },
    conditions: [
      {
        constraint: 'abs(v) <= 0.1*speedOfLight',
        reason: 'Above a tenth of the speed of light, relativity changes this result noticeably.',
        isWarning: true,
      },
    ],
    ignores: ['Relativity', 'Motion along the field, which stretches the circle into a helix'],
    keywords: ['circular path', 'gyroradius', 'cyclotron radius', 'curvature', 'bubble chamber'],
    example: {
      situation:
        'Electrons of mass 9.109 × 10⁻³¹ kg and charge −1.602 × 10⁻¹⁹ C cross a 1.20 mT field at 8.40 × 10⁶ m/s.',
      unknown: 'r',
      inputs: { m: '9.109e-31 kg', v: '8.40e6 m/s', q: '-1.602e-19 C', B: '1.20 mT' },
      expectedSiValues: [0.0398021],
    },
  }),
  defineFormula({
    id: 'cyclotron-period',
    name: 'Cyclotron period',
    expression: 'T = 2*pi*m/(q*B)',
    variables: [
      defineVariable('T', 'Time for one circle', 'time', { defaultUnit: 'ns' }),
      defineVariable('m', 'Mass', 'particleMass'),
      defineVariable('q', 'Size of the charge', 'chargeMagnitude', { isSignIgnored: true }),
      defineVariable('B', 'Magnetic field', 'magneticFieldMagnitude'),
    ],
    solvable: { m: 'T*q*B/(2*pi)', q: '2*pi*m/(B*T)', B: '2*pi*m/(q*T)' },
    ignores: ['Relativity, which lengthens the period at high speed', 'An uneven field'],
    keywords: ['cyclotron frequency', 'orbit time', 'gyration', 'accelerator'],
    example: {
      situation:
        "Protons of mass 1.673 × 10⁻²⁷ kg and charge 1.602 × 10⁻¹⁹ C circle in a hospital cyclotron's 1.80 T field.",
      unknown: 'T',
      inputs: { m: '1.673e-27 kg', q: '1.602e-19 C', B: '1.80 T' },
      expectedSiValues: [3.64536e-8],
    },
  }),
  defineFormula({
    id: 'velocity-selector',
    name: 'Velocity selector',
    expression: 'v = E/B',
    variables: [
      defineVariable('v', 'Speed that passes straight through', 'speed'),
      defineVariable('E', 'Electric field', 'electricFieldMagnitude'),
      defineVariable('B', 'Magnetic field', 'magneticFieldMagnitude'),
    ],
    solvable: { E: 'v*B', B: 'E/v' },
    ignores: ['Fields that are not at right angles to each other and the beam', 'Gravity'],
    keywords: ['crossed fields', 'Wien filter', 'undeflected beam'],
    example: {
      situation: 'Ions pass undeflected through crossed fields of 36.0 kV/m and 0.150 T.',
      unknown: 'v',
      inputs: { E: '36.0 kV/m', B: '0.150 T' },
      expectedSiValues: [240000],
    },
  }),
  defineFormula({
    id: 'mass-spectrometer-radius',
    name: 'Mass spectrometer',
    expression: 'm = q*B^2*r^2/(2*V)',
    variables: [
      defineVariable('m', 'Mass of the ion', 'particleMass', { defaultUnit: 'u' }),
      defineVariable('q', 'Size of the charge', 'chargeMagnitude', { isSignIgnored: true }),
      defineVariable('B', 'Magnetic field', 'magneticFieldMagnitude'),
      defineVariable('r', 'Radius of the path', 'length', { defaultUnit: 'cm' }),
      defineVariable('V', 'Accelerating voltage', 'voltageMagnitude'),
    ],
    solvable: {
      q: '2*m*V/(B^2*r^2)',
      B: 'sqrt(2*m*V/(q*r^2))',
      r: 'sqrt(2*m*V/(q*B^2))',
      V: 'q*B^2*r^2/(2*m)',
    },
    conditions: [
      {
        constraint: 'q*B*r <= 0.1*m*speedOfLight',
        reason: 'Above a tenth of the speed of light, relativity changes this result noticeably.',
        isWarning: true,
      },
    ],
    ignores: [
      "The ion's speed before it is accelerated",
      'Relativity',
      "Stray field at the magnet's edge",
    ],
    keywords: ['isotope separation', 'charge-to-mass ratio', 'accelerating voltage'],
    example: {
      situation:
        'An ion of charge 1.602 × 10⁻¹⁹ C, accelerated through 2.00 kV, bends with radius 14.4 cm in a 0.200 T field.',
      unknown: 'm',
      inputs: { q: '1.602e-19 C', B: '0.200 T', r: '14.4 cm', V: '2.00 kV' },
      expectedSiValues: [3.32191e-26],
    },
  }),
  defineFormula({
    id: 'current-loop-torque',
    name: 'Torque on a current loop',
    expression: 'tau = N*I*A*B*sin(theta)',
    variables: [
      defineVariable('tau', 'Torque', 'torque', { min: 0 }),
      defineVariable('N', 'Number of turns', 'count'),
      defineVariable('I', 'Current', 'currentMagnitude'),
      defineVariable('A', 'Area of the loop', 'area'),
      defineVariable('B', 'Magnetic field', 'magneticFieldMagnitude'),
      defineVariable('theta', "Angle between the field and the loop's normal", 'angle', {
        min: 0,
        max: Math.PI,
      }),
    ],
    solvable: {
      N: 'tau/(I*A*B*sin(theta))',
      I: 'tau/(N*A*B*sin(theta))',
      A: 'tau/(N*I*B*sin(theta))',
      B: 'tau/(N*I*A*sin(theta))',
      theta: [
        {
          expression: 'asin(tau/(N*I*A*B))',
          meaning:
            'The acute angle: the coil is less than a quarter turn from its stable position.',
        },
        {
          expression: 'pi - asin(tau/(N*I*A*B))',
          meaning: 'The obtuse angle: it is more than a quarter turn away, with the same torque.',
        },
      ],
    },
    noRealSolutionReason: { theta: 'That is more torque than this coil can give, even at 90°.' },
    ignores: ['An uneven field', 'Friction', 'Back emf once the coil turns'],
    keywords: ['motor', 'coil', 'galvanometer', 'turning effect'],
    example: {
      situation:
        'A motor coil of 80 turns and area 12.0 cm² carries 1.50 A, with its normal at 60.0° to a 0.250 T field.',
      unknown: 'tau',
      inputs: { N: '80', I: '1.50 A', A: '12.0 cm^2', B: '0.250 T', theta: '60.0 deg' },
      expectedSiValues: [0.0311769],
    },
  }),
  defineFormula({
    id: 'magnetic-dipole-moment',
    name: 'Magnetic moment of a coil',
    expression: 'mu = N*I*A',
    variables: [
      defineVariable('mu', 'Magnetic moment', 'magneticDipoleMoment'),
      defineVariable('N', 'Number of turns', 'count'),
      defineVariable('I', 'Current', 'current'),
      defineVariable('A', 'Area of the loop', 'area'),
    ],
    solvable: { N: 'mu/(I*A)', I: 'mu/(N*A)', A: 'mu/(N*I)' },
    ignores: ['An iron core, which multiplies the moment', 'Turns of different sizes'],
    keywords: ['magnetic dipole', 'current loop', 'magnetorquer'],
    example: {
      situation:
        'A small satellite steers with a coil of 250 turns and area 64.0 cm² carrying 80.0 mA.',
      unknown: 'mu',
      inputs: { N: '250', I: '80.0 mA', A: '64.0 cm^2' },
      expectedSiValues: [0.128],
    },
  }),
  defineFormula({
    id: 'hall-emf',
    name: 'Hall emf',
    expression: 'V_H = B*w*v_d',
    variables: [
      defineVariable('V_H', 'Hall voltage', 'voltageMagnitude', { defaultUnit: 'mV' }),
      defineVariable('B', 'Magnetic field', 'magneticFieldMagnitude'),
      defineVariable('w', 'Width across the flow', 'length'),
      defineVariable('v_d', 'Speed of the charges', 'speed'),
    ],
    solvable: { B: 'V_H/(w*v_d)', w: 'V_H/(B*v_d)', v_d: 'V_H/(B*w)' },
    ignores: [
      'A field that is not at right angles to the flow',
      'Different speeds across the width',
    ],
    keywords: ['Hall effect', 'flow meter', 'drift speed', 'Hall voltage'],
    example: {
      situation: 'A flow meter reads 1.80 mV across a water pipe 5.00 cm wide in a 20.0 mT field.',
      unknown: 'v_d',
      inputs: { V_H: '1.80 mV', B: '20.0 mT', w: '5.00 cm' },
      expectedSiValues: [1.8],
    },
  }),
  defineFormula({
    id: 'parallel-wires-force',
    name: 'Force between parallel wires',
    expression: 'F = vacuumPermeability*I_1*I_2*L/(2*pi*r)',
    variables: [
      defineVariable('F', 'Force (positive if attracting)', 'force'),
      defineVariable('I_1', 'First current', 'current'),
      defineVariable('I_2', 'Second current (negative if opposite)', 'current'),
      defineVariable('L', 'Length of the wires', 'length'),
      defineVariable('r', 'Separation', 'length'),
    ],
    solvable: {
      I_1: '2*pi*F*r/(vacuumPermeability*I_2*L)',
      I_2: '2*pi*F*r/(vacuumPermeability*I_1*L)',
      L: '2*pi*F*r/(vacuumPermeability*I_1*I_2)',
      r: 'vacuumPermeability*I_1*I_2*L/(2*pi*F)',
    },
    ignores: ['The ends of the wires', 'The thickness of the wires'],
    keywords: ['parallel currents', 'attraction', 'repulsion', 'bus bars'],
    example: {
      situation: 'Jumper cables 2.50 m long and 2.00 cm apart carry 150 A and −150 A.',
      unknown: 'F',
      inputs: { I_1: '150 A', I_2: '-150 A', L: '2.50 m', r: '2.00 cm' },
      expectedSiValues: [-0.5625],
    },
  }),
];
