import { defineFormula, NUMERIC } from '@/domain/solver/formula';
import { defineVariable } from '@/domain/units/variable';

const RADIUS_ORDER_REASON = 'The outer radius must be larger than the inner one.';

export const formulas = [
  defineFormula({
    id: 'electric-flux',
    name: 'Electric flux',
    expression: 'Phi = E*A*cos(theta)',
    variables: [
      defineVariable('Phi', 'Electric flux', 'electricFlux'),
      defineVariable('E', 'Electric field', 'electricFieldMagnitude', { defaultUnit: 'N/C' }),
      defineVariable('A', 'Area', 'area'),
      defineVariable('theta', 'Angle between the field and the normal', 'angle', {
        min: 0,
        max: Math.PI,
      }),
    ],
    solvable: { E: 'Phi/(A*cos(theta))', A: 'Phi/(E*cos(theta))', theta: 'acos(Phi/(E*A))' },
    noRealSolutionReason: {
      theta: 'That is more flux than this area can catch, even facing the field squarely.',
    },
    ignores: ['An uneven field', 'A curved surface'],
    keywords: ['flux through a surface', 'uniform field', 'area vector'],
    example: {
      situation: 'A 1.70 m² panel has its normal at 35.0° to the 120 N/C fair-weather field.',
      unknown: 'Phi',
      inputs: { E: '120 N/C', A: '1.70 m^2', theta: '35.0 deg' },
      expectedSiValues: [167.107],
    },
  }),
  defineFormula({
    id: 'gauss-law',
    name: "Gauss's law",
    expression: 'Phi = Q_enc/vacuumPermittivity',
    variables: [
      defineVariable('Phi', 'Net outward flux', 'electricFlux'),
      defineVariable('Q_enc', 'Enclosed charge', 'charge', { defaultUnit: 'nC' }),
    ],
    solvable: { Q_enc: 'vacuumPermittivity*Phi' },
    ignores: [
      'How the flux is spread over the surface',
      'Bound charge in dielectrics, unless you count it',
    ],
    keywords: ['net flux', 'enclosed charge', 'closed surface'],
    example: {
      situation: 'A closed box surrounds a bead with a charge of 7.50 nC.',
      unknown: 'Phi',
      inputs: { Q_enc: '7.50 nC' },
      expectedSiValues: [847.057],
    },
  }),
  defineFormula({
    id: 'line-charge-field',
    name: 'Field of a long line of charge',
    expression: 'E = lambda/(2*pi*vacuumPermittivity*r)',
    variables: [
      defineVariable('E', 'Field (positive if outward)', 'electricField', { defaultUnit: 'N/C' }),
      defineVariable('lambda', 'Charge per length', 'linearChargeDensity', { defaultUnit: 'nC/m' }),
      defineVariable('r', 'Distance from the line', 'length'),
    ],
    solvable: { lambda: '2*pi*vacuumPermittivity*E*r', r: 'lambda/(2*pi*vacuumPermittivity*E)' },
    ignores: ['The ends of the line', 'Conductors nearby'],
    keywords: ['infinite wire', 'linear charge density', 'cylindrical symmetry'],
    example: {
      situation: 'Smoke drifts 5.00 cm from a precipitator wire that carries 300 nC/m.',
      unknown: 'E',
      inputs: { lambda: '300 nC/m', r: '5.00 cm' },
      expectedSiValues: [107851],
    },
  }),
  defineFormula({
    id: 'sheet-charge-field',
    name: 'Field of a large charged sheet',
    expression: 'E = sigma/(2*vacuumPermittivity)',
    variables: [
      defineVariable('E', 'Field (positive if outward)', 'electricField', { defaultUnit: 'N/C' }),
      defineVariable('sigma', 'Charge per area', 'surfaceChargeDensity', { defaultUnit: 'uC/m^2' }),
    ],
    solvable: { sigma: '2*vacuumPermittivity*E' },
    ignores: ['The edges of the sheet', 'Distances comparable to its width'],
    keywords: ['infinite plane', 'surface charge density', 'planar symmetry'],
    example: {
      situation: 'Plastic film comes off a roll carrying 1.50 µC/m².',
      unknown: 'E',
      inputs: { sigma: '1.50 uC/m^2' },
      expectedSiValues: [84705.7],
    },
  }),
  defineFormula({
    id: 'conductor-surface-field',
    name: "Field at a conductor's surface",
    expression: 'E = sigma/vacuumPermittivity',
    variables: [
      defineVariable('E', 'Field (positive if outward)', 'electricField', { defaultUnit: 'N/C' }),
      defineVariable('sigma', 'Charge per area', 'surfaceChargeDensity', { defaultUnit: 'uC/m^2' }),
    ],
    solvable: { sigma: 'vacuumPermittivity*E' },
    ignores: ['A dielectric coating', 'Points far from a curved surface'],
    keywords: ['charged conductor', 'between plates', 'surface charge', 'breakdown'],
    example: {
      situation: 'Air starts to spark when the field at a metal dome reaches 3.0 MV/m.',
      unknown: 'sigma',
      inputs: { E: '3.0 MV/m' },
      expectedSiValues: [2.65626e-5],
    },
  }),
  defineFormula({
    id: 'uniform-sphere-interior-field',
    name: 'Field inside a uniformly charged sphere',
    expression: 'E = coulombConstant*Q*r/R^3',
    variables: [
      defineVariable('E', 'Field (positive if outward)', 'electricField', { defaultUnit: 'N/C' }),
      defineVariable('Q', 'Total charge', 'charge', { defaultUnit: 'nC' }),
      defineVariable('r', 'Distance from the center (at most R)', 'length'),
      defineVariable('R', 'Radius of the sphere', 'length'),
    ],
    solvable: {
      Q: 'E*R^3/(coulombConstant*r)',
      r: 'E*R^3/(coulombConstant*Q)',
      R: 'cbrt(coulombConstant*Q*r/E)',
    },
    conditions: [
      {
        constraint: 'r <= R',
        reason: 'The point is outside the sphere. There, use the field of a point charge.',
      },
    ],
    ignores: [
      'Points outside the sphere, where $r > R$ and the point-charge field applies',
      'Polarization of the material',
    ],
    keywords: ['insulating sphere', 'spherical symmetry', 'volume charge'],
    example: {
      situation:
        'A cloud of ions of radius 10.0 cm holds 8.00 nC, and a probe sits 4.00 cm from its center.',
      unknown: 'E',
      inputs: { Q: '8.00 nC', r: '4.00 cm', R: '10.0 cm' },
      expectedSiValues: [2876.02],
    },
  }),
  defineFormula({
    id: 'surface-charge-density',
    name: 'Surface charge density',
    expression: 'sigma = Q/A',
    variables: [
      defineVariable('sigma', 'Charge per area', 'surfaceChargeDensity', { defaultUnit: 'uC/m^2' }),
      defineVariable('Q', 'Charge', 'charge', { defaultUnit: 'nC' }),
      defineVariable('A', 'Area', 'area'),
    ],
    solvable: { Q: 'sigma*A', A: 'Q/sigma' },
    ignores: ['Charge crowding at edges and points'],
    keywords: ['charge per area', 'charged plate'],
    example: {
      situation: 'A charge of 45.0 nC spreads over a 300 cm² plate.',
      unknown: 'sigma',
      inputs: { Q: '45.0 nC', A: '300 cm^2' },
      expectedSiValues: [1.5e-6],
    },
  }),
  defineFormula({
    id: 'ring-charge-axial-field',
    name: 'Field on the axis of a charged ring',
    expression: 'E = coulombConstant*Q*z/(z^2 + R^2)^(3/2)',
    variables: [
      defineVariable('E', 'Field (positive if away from the ring)', 'electricField', {
        defaultUnit: 'N/C',
      }),
      defineVariable('Q', 'Charge on the ring', 'charge', { defaultUnit: 'nC' }),
      defineVariable('z', 'Distance along the axis', 'length'),
      defineVariable('R', 'Radius of the ring', 'length'),
    ],
    solvable: {
      Q: 'E*(z^2 + R^2)^(3/2)/(coulombConstant*z)',
      z: NUMERIC,
      R: 'sqrt((coulombConstant*Q*z/E)^(2/3) - z^2)',
    },
    noRealSolutionReason: {
      z: "This ring's field never reaches that value on its axis.",
      R: "This ring's field never reaches that value on its axis.",
    },
    ignores: ['Points off the axis', 'The thickness of the ring'],
    keywords: ['ring of charge', 'continuous distribution', 'axial field'],
    example: {
      situation:
        'A ring of radius 6.00 cm carries 15.0 nC, and a probe sits 8.00 cm along its axis.',
      unknown: 'E',
      inputs: { Q: '15.0 nC', z: '8.00 cm', R: '6.00 cm' },
      expectedSiValues: [10785.1],
    },
  }),
  defineFormula({
    id: 'cylindrical-capacitance',
    name: 'Cylindrical capacitor',
    expression: 'C = 2*pi*kappa*vacuumPermittivity*L/ln(b/a)',
    variables: [
      defineVariable('C', 'Capacitance', 'capacitance', {
        defaultUnit: 'pF',
        limitReason: RADIUS_ORDER_REASON,
      }),
      defineVariable('kappa', 'Dielectric constant', 'relativePermittivity'),
      defineVariable('L', 'Length', 'length', { limitReason: RADIUS_ORDER_REASON }),
      defineVariable('a', 'Inner radius', 'length', { defaultUnit: 'mm' }),
      defineVariable('b', 'Outer radius', 'length', { defaultUnit: 'mm' }),
    ],
    solvable: {
      kappa: 'C*ln(b/a)/(2*pi*vacuumPermittivity*L)',
      L: 'C*ln(b/a)/(2*pi*kappa*vacuumPermittivity)',
      a: 'b/exp(2*pi*kappa*vacuumPermittivity*L/C)',
      b: 'a*exp(2*pi*kappa*vacuumPermittivity*L/C)',
    },
    conditions: [
      {
        constraint: 'a < b',
        reason: 'The inner radius must be smaller than the outer radius.',
      },
    ],
    ignores: ['The field at the open ends', 'An off-center inner conductor'],
    keywords: ['coaxial cable', 'capacitance', 'concentric cylinders'],
    example: {
      situation:
        'A 2.00 m coaxial cable has radii of 0.450 mm and 1.50 mm, and a dielectric constant of 2.25.',
      unknown: 'C',
      inputs: { kappa: '2.25', L: '2.00 m', a: '0.450 mm', b: '1.50 mm' },
      expectedSiValues: [2.07933e-10],
    },
  }),
  defineFormula({
    id: 'spherical-capacitance',
    name: 'Spherical capacitor',
    expression: 'C = 4*pi*vacuumPermittivity*a*b/(b - a)',
    stableExpression: 'C = 4*pi*vacuumPermittivity*a/(1 - a/b)',
    variables: [
      defineVariable('C', 'Capacitance', 'capacitance', {
        defaultUnit: 'pF',
        limitReason: RADIUS_ORDER_REASON,
      }),
      defineVariable('a', 'Inner radius', 'length', { defaultUnit: 'cm' }),
      defineVariable('b', 'Outer radius', 'length', {
        canBeInfinite: true,
        defaultUnit: 'cm',
        limitReason: 'Any outer shell gives more capacitance than the inner sphere has alone.',
      }),
    ],
    solvable: {
      C: '4*pi*vacuumPermittivity*a/(1 - a/b)',
      a: 'C/(4*pi*vacuumPermittivity + C/b)',
      b: 'C*a/(C - 4*pi*vacuumPermittivity*a)',
    },
    conditions: [
      {
        constraint: 'a < b',
        reason: 'The inner radius must be smaller than the outer radius.',
      },
    ],
    ignores: ['A dielectric in the gap', 'The support and lead of the inner sphere'],
    keywords: ['concentric spheres', 'capacitance', 'shells', 'isolated sphere'],
    example: {
      situation: 'A metal ball of radius 9.00 cm sits at the center of a shell of radius 10.0 cm.',
      unknown: 'C',
      inputs: { a: '9.00 cm', b: '10.0 cm' },
      expectedSiValues: [1.00139e-10],
    },
  }),
];
