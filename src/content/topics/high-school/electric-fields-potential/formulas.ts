import { defineFormula } from '@/domain/solver/formula';
import { defineVariable } from '@/domain/units/variable';

export const formulas = [
  defineFormula({
    id: 'coulombs-law',
    name: "Coulomb's law",
    expression: 'F = coulombConstant*abs(q_1*q_2)/r^2',
    variables: [
      defineVariable('F', 'Size of the force', 'forceMagnitude'),
      defineVariable('q_1', 'First charge', 'charge', { defaultUnit: 'uC' }),
      defineVariable('q_2', 'Second charge', 'charge', { defaultUnit: 'uC' }),
      defineVariable('r', 'Separation', 'length'),
    ],
    solvable: {
      q_1: [
        {
          expression: 'F*r^2/(coulombConstant*abs(q_2))',
          meaning: 'The first charge is positive.',
        },
        {
          expression: '-F*r^2/(coulombConstant*abs(q_2))',
          meaning: 'The first charge is negative: the same force, in the opposite direction.',
        },
      ],
      q_2: [
        {
          expression: 'F*r^2/(coulombConstant*abs(q_1))',
          meaning: 'The second charge is positive.',
        },
        {
          expression: '-F*r^2/(coulombConstant*abs(q_1))',
          meaning: 'The second charge is negative: the same force, in the opposite direction.',
        },
      ],
      r: 'sqrt(coulombConstant*abs(q_1*q_2)/F)',
    },
    ignores: [
      'The size of the charged objects',
      'Any material between them',
      'Direction: like charges repel and unlike charges attract',
    ],
    keywords: ['electrostatic force', 'point charges', 'attraction', 'repulsion'],
    example: {
      situation: 'Two foam beads with charges of 3.50 nC and −2.00 nC hang 6.00 cm apart.',
      unknown: 'F',
      inputs: { q_1: '3.50 nC', q_2: '-2.00 nC', r: '6.00 cm' },
      expectedSiValues: [1.74758e-5],
    },
  }),
  defineFormula({
    id: 'electric-field-force',
    name: 'Force on a charge in an electric field',
    expression: 'F = q*E',
    variables: [
      defineVariable('F', 'Force along the axis', 'force'),
      defineVariable('q', 'Charge', 'charge'),
      defineVariable('E', 'Field along the axis', 'electricField', { defaultUnit: 'N/C' }),
    ],
    solvable: { q: 'F/E', E: 'F/q' },
    ignores: ['The charge disturbing the sources of the field', 'Magnetic forces'],
    keywords: ['electric field strength', 'test charge', 'newtons per coulomb'],
    example: {
      situation:
        'A dust grain with a charge of 4.00 pC enters the 2.50 × 10⁵ N/C field of an air purifier.',
      unknown: 'F',
      inputs: { q: '4.00 pC', E: '2.50e5 N/C' },
      expectedSiValues: [1e-6],
    },
  }),
  defineFormula({
    id: 'point-charge-field',
    name: 'Field of a point charge',
    expression: 'E = coulombConstant*Q/r^2',
    variables: [
      defineVariable('E', 'Field (positive if outward)', 'electricField', { defaultUnit: 'N/C' }),
      defineVariable('Q', 'Charge', 'charge', { defaultUnit: 'nC' }),
      defineVariable('r', 'Distance from the center', 'length'),
    ],
    solvable: { Q: 'E*r^2/coulombConstant', r: 'sqrt(coulombConstant*Q/E)' },
    noRealSolutionReason: {
      r: 'A positive charge has an outward field and a negative charge an inward one, so E and Q must have the same sign.',
    },
    ignores: ['Other charges and conductors nearby', 'Points inside a charged sphere'],
    keywords: ['electric field', 'charged sphere', 'radial field', 'inverse square'],
    example: {
      situation: 'You stand 1.50 m from the center of a Van de Graaff dome that holds 3.00 µC.',
      unknown: 'E',
      inputs: { Q: '3.00 uC', r: '1.50 m' },
      expectedSiValues: [11983.4],
    },
  }),
  defineFormula({
    id: 'point-charge-potential',
    name: 'Potential of a point charge',
    expression: 'V = coulombConstant*Q/r',
    variables: [
      defineVariable('V', 'Potential', 'voltage'),
      defineVariable('Q', 'Charge', 'charge', { defaultUnit: 'nC' }),
      defineVariable('r', 'Distance from the center', 'length', {
        limitReason: 'The potential has the same sign as the charge.',
      }),
    ],
    solvable: { Q: 'V*r/coulombConstant', r: 'coulombConstant*Q/V' },
    ignores: [
      'Other charges nearby',
      'Points inside a charged sphere',
      'Any zero of potential other than at infinity',
    ],
    keywords: ['electric potential', 'voltage', 'charged sphere', 'equipotential'],
    example: {
      situation: 'A metal ball of radius 4.00 cm carries a charge of −12.0 nC.',
      unknown: 'V',
      inputs: { Q: '-12.0 nC', r: '4.00 cm' },
      expectedSiValues: [-2696.27],
    },
  }),
  defineFormula({
    id: 'electric-potential-energy',
    name: 'Potential energy of two charges',
    expression: 'U = coulombConstant*q_1*q_2/r',
    variables: [
      defineVariable('U', 'Potential energy', 'energy'),
      defineVariable('q_1', 'First charge', 'charge'),
      defineVariable('q_2', 'Second charge', 'charge'),
      defineVariable('r', 'Separation', 'length', {
        limitReason: 'The energy is positive for like charges and negative for unlike ones.',
      }),
    ],
    solvable: {
      q_1: 'U*r/(coulombConstant*q_2)',
      q_2: 'U*r/(coulombConstant*q_1)',
      r: 'coulombConstant*q_1*q_2/U',
    },
    ignores: ['Other charges nearby', 'The size of the charges', 'Any material between them'],
    keywords: ['electrostatic energy', 'Coulomb energy', 'closest approach', 'work to assemble'],
    example: {
      situation:
        'Two ions with charges of 1.602 × 10⁻¹⁹ C and −1.602 × 10⁻¹⁹ C are 0.310 nm apart.',
      unknown: 'U',
      inputs: { q_1: '1.602e-19 C', q_2: '-1.602e-19 C', r: '0.310 nm' },
      expectedSiValues: [-7.44054e-19],
    },
  }),
  defineFormula({
    id: 'uniform-field-voltage',
    name: 'Field between parallel plates',
    expression: 'E = V/d',
    variables: [
      defineVariable('E', 'Electric field', 'electricField'),
      defineVariable('V', 'Voltage between the plates', 'voltage'),
      defineVariable('d', 'Plate separation', 'length'),
    ],
    solvable: { V: 'E*d', d: 'V/E' },
    ignores: ['The field bulging out at the edges of the plates'],
    keywords: ['uniform field', 'volts per meter', 'breakdown', 'potential gradient'],
    example: {
      situation: 'Electrodes 15.0 cm apart in an electrophoresis tank have 120 V between them.',
      unknown: 'E',
      inputs: { V: '120 V', d: '15.0 cm' },
      expectedSiValues: [800],
    },
  }),
  defineFormula({
    id: 'charge-potential-energy-change',
    name: 'Energy change across a potential difference',
    expression: 'Delta_U = q*Delta_V',
    variables: [
      defineVariable('Delta_U', 'Change in potential energy', 'energy'),
      defineVariable('q', 'Charge that moves', 'charge'),
      defineVariable('Delta_V', 'Change in potential', 'voltage'),
    ],
    solvable: { q: 'Delta_U/Delta_V', Delta_V: 'Delta_U/q' },
    ignores: ['Energy lost to collisions or radiation on the way'],
    keywords: ['electric potential energy', 'electronvolt', 'work on a charge'],
    example: {
      situation:
        'A sodium ion of charge 1.602 × 10⁻¹⁹ C enters a nerve cell, where the potential changes by −70.0 mV.',
      unknown: 'Delta_U',
      inputs: { q: '1.602e-19 C', Delta_V: '-70.0 mV' },
      expectedSiValues: [-1.1214e-20],
    },
  }),
  defineFormula({
    id: 'accelerated-charge-speed',
    name: 'Speed of a charge accelerated from rest',
    expression: 'v = sqrt(2*abs(q*V)/m)',
    variables: [
      defineVariable('v', 'Final speed', 'speed'),
      defineVariable('q', 'Charge', 'charge'),
      defineVariable('V', 'Accelerating voltage', 'voltage'),
      defineVariable('m', 'Mass', 'particleMass'),
    ],
    solvable: {
      q: [
        {
          expression: 'm*v^2/(2*abs(V))',
          meaning: 'A positive charge, which speeds up toward lower potential.',
        },
        {
          expression: '-m*v^2/(2*abs(V))',
          meaning: 'A negative charge, which speeds up toward higher potential.',
        },
      ],
      V: [
        {
          expression: 'm*v^2/(2*abs(q))',
          meaning: 'A rise in potential, which speeds up a negative charge.',
        },
        {
          expression: '-m*v^2/(2*abs(q))',
          meaning: 'A drop in potential, which speeds up a positive charge.',
        },
      ],
      m: '2*abs(q*V)/v^2',
    },
    conditions: [
      {
        constraint: 'abs(v) <= 0.1*speedOfLight',
        reason: 'Above a tenth of the speed of light, relativity changes this result noticeably.',
        isWarning: true,
      },
    ],
    ignores: [
      'Relativity, which matters above about a tenth of the speed of light',
      'Any starting speed',
    ],
    keywords: ['electron gun', 'accelerating voltage', 'cathode ray', 'ion beam'],
    example: {
      situation:
        'An ion thruster pulls xenon ions of mass 2.18 × 10⁻²⁵ kg and charge 1.602 × 10⁻¹⁹ C through 1.10 kV.',
      unknown: 'v',
      inputs: { q: '1.602e-19 C', V: '1.10 kV', m: '2.18e-25 kg' },
      expectedSiValues: [40208.2],
    },
  }),
  defineFormula({
    id: 'charged-drop-balance',
    name: 'Charged drop held still between plates',
    expression: 'q*V/d = m*g',
    variables: [
      defineVariable('q', 'Size of the charge', 'chargeMagnitude', { isSignIgnored: true }),
      defineVariable('V', 'Voltage between the plates', 'voltageMagnitude'),
      defineVariable('d', 'Plate separation', 'length', { defaultUnit: 'mm' }),
      defineVariable('m', 'Mass of the drop', 'mass'),
      defineVariable('g', 'Gravitational acceleration', 'gravity'),
    ],
    solvable: { q: 'm*g*d/V', V: 'm*g*d/q', d: 'q*V/(m*g)', m: 'q*V/(d*g)', g: 'q*V/(d*m)' },
    ignores: ['The buoyancy of the air', 'Evaporation of the drop'],
    keywords: ['Millikan', 'oil drop', 'suspended charge', 'levitation'],
    example: {
      situation:
        'An oil drop of mass 3.30 × 10⁻¹⁵ kg hovers between plates 6.00 mm apart at 404 V.',
      unknown: 'q',
      inputs: { V: '404 V', d: '6.00 mm', m: '3.30e-15 kg', g: '9.81 m/s^2' },
      expectedSiValues: [4.80787e-19],
    },
  }),
  defineFormula({
    id: 'electric-dipole-moment',
    name: 'Electric dipole moment',
    expression: 'p = q*d',
    variables: [
      defineVariable('p', 'Dipole moment', 'electricDipoleMoment', { min: 0 }),
      defineVariable('q', 'Size of each charge', 'chargeMagnitude', { isSignIgnored: true }),
      defineVariable('d', 'Separation', 'length'),
    ],
    solvable: { q: 'p/d', d: 'p/q' },
    ignores: ['Charge that is spread out instead of sitting at two points'],
    keywords: ['dipole', 'polar molecule', 'debye', 'separated charges'],
    example: {
      situation: 'A polar bond acts like opposite charges of 2.80 × 10⁻²⁰ C held 127 pm apart.',
      unknown: 'p',
      inputs: { q: '2.80e-20 C', d: '127 pm' },
      expectedSiValues: [3.556e-30],
    },
  }),
];
