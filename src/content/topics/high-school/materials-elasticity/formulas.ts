import { defineFormula } from '@/domain/solver/formula';
import { defineVariable } from '@/domain/units/variable';

export const formulas = [
  defineFormula({
    id: 'tensile-stress',
    name: 'Stress',
    expression: 'sigma = F/A',
    variables: [
      defineVariable('sigma', 'Stress', 'stress', { defaultUnit: 'MPa' }),
      defineVariable('F', 'Stretching force', 'force'),
      defineVariable('A', 'Cross-sectional area', 'area'),
    ],
    solvable: { F: 'sigma*A', A: 'F/sigma' },
    ignores: ['Extra stress near holes and notches', 'Thinning of the sample as it stretches'],
    keywords: ['tensile stress', 'compressive stress', 'breaking strength'],
    example: {
      situation: 'A cable with a cross section of 50.0 mm² carries a load of 7.50 kN.',
      unknown: 'sigma',
      inputs: { F: '7.50 kN', A: '50.0 mm^2' },
      expectedSiValues: [1.5e8],
    },
  }),
  defineFormula({
    id: 'tensile-strain',
    name: 'Strain',
    expression: 'epsilon = Delta_L/L_0',
    variables: [
      defineVariable('epsilon', 'Strain', 'strain'),
      defineVariable('Delta_L', 'Change in length', 'displacement', { defaultUnit: 'mm' }),
      defineVariable('L_0', 'Original length', 'length'),
    ],
    solvable: { Delta_L: 'epsilon*L_0', L_0: 'Delta_L/epsilon' },
    conditions: [
      {
        constraint: 'Delta_L > -L_0',
        reason: 'An object cannot shorten by its whole length or more.',
      },
    ],
    ignores: ['Uneven stretching along the sample'],
    keywords: ['fractional change in length', 'elongation'],
    example: {
      situation: 'A 30.0 m climbing rope stretches by 1.80 m under a climber.',
      unknown: 'epsilon',
      inputs: { Delta_L: '1.80 m', L_0: '30.0 m' },
      expectedSiValues: [0.06],
    },
  }),
  defineFormula({
    id: 'youngs-modulus',
    name: "Young's modulus",
    expression: 'E = sigma/epsilon',
    variables: [
      defineVariable('E', "Young's modulus", 'elasticModulus', { commonValues: 'youngModulus' }),
      defineVariable('sigma', 'Stress', 'stress', { defaultUnit: 'MPa' }),
      defineVariable('epsilon', 'Strain', 'strain'),
    ],
    solvable: { sigma: 'E*epsilon', epsilon: 'sigma/E' },
    ignores: ['Loading past the limit of proportionality', 'Materials with a grain, such as wood'],
    keywords: ['elastic modulus', 'stress over strain', 'stiffness of a material'],
    example: {
      situation: 'A test bar shows a strain of 0.00120 under a stress of 84.0 MPa.',
      unknown: 'E',
      inputs: { sigma: '84.0 MPa', epsilon: '0.00120' },
      expectedSiValues: [7e10],
    },
  }),
  defineFormula({
    id: 'rod-extension',
    name: 'Extension of a rod or cable',
    expression: 'Delta_L = F*L_0/(E*A)',
    variables: [
      defineVariable('Delta_L', 'Change in length', 'displacement', { defaultUnit: 'mm' }),
      defineVariable('F', 'Stretching force', 'force'),
      defineVariable('L_0', 'Original length', 'length'),
      defineVariable('E', "Young's modulus", 'elasticModulus', { commonValues: 'youngModulus' }),
      defineVariable('A', 'Cross-sectional area', 'area'),
    ],
    solvable: {
      F: 'E*A*Delta_L/L_0',
      L_0: 'E*A*Delta_L/F',
      E: 'F*L_0/(A*Delta_L)',
      A: 'F*L_0/(E*Delta_L)',
    },
    conditions: [
      {
        constraint: 'Delta_L > -L_0',
        reason: 'A rod cannot shorten by its whole length or more.',
      },
      {
        constraint: 'abs(Delta_L) < 0.1*L_0',
        reason:
          'The length changes by 10% or more. Few materials keep a constant modulus that far, and metals yield below about 1%.',
        isWarning: true,
      },
    ],
    ignores: [
      'Loading past the elastic limit',
      "The rod's own weight",
      'Buckling under compression',
    ],
    keywords: ['stretch', 'compression', "Young's modulus", 'bone'],
    example: {
      situation:
        'A 24.0 m steel cable with a modulus of 200 GPa and a cross section of 120 mm² holds 9.00 kN.',
      unknown: 'Delta_L',
      inputs: { F: '9.00 kN', L_0: '24.0 m', E: '200 GPa', A: '120 mm^2' },
      expectedSiValues: [0.009],
    },
  }),
  defineFormula({
    id: 'round-wire-extension',
    name: 'Extension of a round wire',
    expression: 'Delta_L = 4*F*L_0/(pi*d^2*E)',
    variables: [
      defineVariable('Delta_L', 'Extension', 'length', { defaultUnit: 'mm' }),
      defineVariable('F', 'Tension', 'forceMagnitude'),
      defineVariable('L_0', 'Original length', 'length'),
      defineVariable('d', 'Diameter', 'length', { defaultUnit: 'mm' }),
      defineVariable('E', "Young's modulus", 'elasticModulus', { commonValues: 'youngModulus' }),
    ],
    solvable: {
      F: 'pi*E*d^2*Delta_L/(4*L_0)',
      L_0: 'pi*E*d^2*Delta_L/(4*F)',
      d: 'sqrt(4*F*L_0/(pi*E*Delta_L))',
      E: '4*F*L_0/(pi*d^2*Delta_L)',
    },
    conditions: [
      {
        constraint: 'Delta_L < 0.1*L_0',
        reason:
          'The wire stretches by 10% or more. Few materials keep a constant modulus that far, and metals yield below about 1%.',
        isWarning: true,
      },
    ],
    ignores: ['Loading past the elastic limit', 'Kinks that straighten under the load'],
    keywords: ['stretched wire', 'diameter', "Young's modulus experiment"],
    example: {
      situation:
        'A copper wire 2.50 m long and 0.800 mm thick, with a modulus of 120 GPa, is pulled with 25.0 N.',
      unknown: 'Delta_L',
      inputs: { F: '25.0 N', L_0: '2.50 m', d: '0.800 mm', E: '120 GPa' },
      expectedSiValues: [0.00103616],
    },
  }),
  defineFormula({
    id: 'shear-deformation',
    name: 'Shear deformation',
    expression: 'Delta_x = F*L_0/(S*A)',
    variables: [
      defineVariable('Delta_x', 'Sideways shift', 'length', { defaultUnit: 'mm' }),
      defineVariable('F', 'Shearing force', 'forceMagnitude'),
      defineVariable('L_0', 'Distance between the faces', 'length'),
      defineVariable('S', 'Shear modulus', 'elasticModulus', { commonValues: 'shearModulus' }),
      defineVariable('A', 'Area of a face', 'area'),
    ],
    solvable: {
      F: 'S*A*Delta_x/L_0',
      L_0: 'S*A*Delta_x/F',
      S: 'F*L_0/(A*Delta_x)',
      A: 'F*L_0/(S*Delta_x)',
    },
    ignores: ['Bending, which dominates in long, thin objects', 'Loading past the elastic limit'],
    keywords: ['shear modulus', 'shear stress', 'sideways force'],
    example: {
      situation:
        'A rubber pad 4.00 cm thick, with an area of 0.0600 m² and a shear modulus of 0.900 MPa, is pushed sideways with 5.40 kN.',
      unknown: 'Delta_x',
      inputs: { F: '5.40 kN', L_0: '4.00 cm', S: '0.900 MPa', A: '0.0600 m^2' },
      expectedSiValues: [0.004],
    },
  }),
  defineFormula({
    id: 'bulk-modulus',
    name: 'Compression under pressure',
    expression: 'Delta_V = -V_0*Delta_P/B',
    variables: [
      defineVariable('Delta_V', 'Change in volume', 'volumeChange'),
      defineVariable('V_0', 'Original volume', 'volume'),
      defineVariable('Delta_P', 'Pressure increase', 'pressureDifference'),
      defineVariable('B', 'Bulk modulus', 'elasticModulus', { commonValues: 'bulkModulus' }),
    ],
    solvable: { V_0: '-B*Delta_V/Delta_P', Delta_P: '-B*Delta_V/V_0', B: '-V_0*Delta_P/Delta_V' },
    conditions: [
      {
        constraint: 'Delta_P < B',
        reason:
          'This would remove the whole volume. The formula needs a pressure increase far below the bulk modulus.',
      },
      {
        constraint: 'abs(Delta_P) < 0.1*B',
        reason:
          'The volume changes by 10% or more, too much for the bulk modulus to stay constant.',
        isWarning: true,
      },
    ],
    ignores: ['Stiffening at very high pressure', 'Any change in temperature'],
    keywords: ['bulk modulus', 'volume change', 'compressibility'],
    example: {
      situation:
        'A press raises the pressure on 12.0 L of oil, with a bulk modulus of 1.60 GPa, by 20.0 MPa.',
      unknown: 'Delta_V',
      inputs: { V_0: '12.0 L', Delta_P: '20.0 MPa', B: '1.60 GPa' },
      expectedSiValues: [-0.00015],
    },
  }),
  defineFormula({
    id: 'volume-strain',
    name: 'Fractional compression',
    expression: 'epsilon_V = Delta_P/B',
    variables: [
      defineVariable('epsilon_V', 'Fraction of the volume lost', 'strain', { max: 1 }),
      defineVariable('Delta_P', 'Pressure increase', 'pressureDifference'),
      defineVariable('B', 'Bulk modulus', 'elasticModulus', { commonValues: 'bulkModulus' }),
    ],
    solvable: { Delta_P: 'epsilon_V*B', B: 'Delta_P/epsilon_V' },
    conditions: [
      {
        constraint: 'abs(Delta_P) < 0.1*B',
        reason:
          'The volume changes by 10% or more, too much for the bulk modulus to stay constant.',
        isWarning: true,
      },
    ],
    ignores: ['Stiffening at very high pressure', 'Any change in temperature'],
    keywords: ['volume strain', 'bulk stress', 'deep ocean'],
    example: {
      situation:
        'A cutting machine raises the pressure of water, with a bulk modulus of 2.20 GPa, by 88.0 MPa.',
      unknown: 'epsilon_V',
      inputs: { Delta_P: '88.0 MPa', B: '2.20 GPa' },
      expectedSiValues: [0.04],
    },
  }),
  defineFormula({
    id: 'rod-stiffness',
    name: 'Spring constant of a rod or wire',
    expression: 'k = E*A/L_0',
    variables: [
      defineVariable('k', 'Spring constant', 'springConstant'),
      defineVariable('E', "Young's modulus", 'elasticModulus', { commonValues: 'youngModulus' }),
      defineVariable('A', 'Cross-sectional area', 'area'),
      defineVariable('L_0', 'Original length', 'length'),
    ],
    solvable: { E: 'k*L_0/A', A: 'k*L_0/E', L_0: 'E*A/k' },
    ignores: ['Loading past the elastic limit', 'Any give in the clamps'],
    keywords: ['axial stiffness', "Hooke's law", "Young's modulus"],
    example: {
      situation:
        'A nylon line 15.0 m long has a cross section of 0.200 mm² and a modulus of 3.00 GPa.',
      unknown: 'k',
      inputs: { E: '3.00 GPa', A: '0.200 mm^2', L_0: '15.0 m' },
      expectedSiValues: [40],
    },
  }),
  defineFormula({
    id: 'strain-energy-density',
    name: 'Elastic energy per volume',
    expression: 'u = 1/2*sigma*epsilon',
    variables: [
      defineVariable('u', 'Energy per volume', 'energyDensity'),
      defineVariable('sigma', 'Stress', 'stress', { defaultUnit: 'MPa' }),
      defineVariable('epsilon', 'Strain', 'strain'),
    ],
    solvable: { sigma: '2*u/epsilon', epsilon: '2*u/sigma' },
    ignores: ['Any curve in the stress-strain graph', 'Energy that warms the material'],
    keywords: ['strain energy', 'resilience', 'area under a stress-strain graph'],
    example: {
      situation: 'A tendon reaches a strain of 0.0400 at a stress of 48.0 MPa.',
      unknown: 'u',
      inputs: { sigma: '48.0 MPa', epsilon: '0.0400' },
      expectedSiValues: [960000],
    },
  }),
];
