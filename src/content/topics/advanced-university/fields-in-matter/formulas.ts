import { defineFormula } from '@/domain/solver/formula';
import { defineVariable } from '@/domain/units/variable';

export const formulas = [
  defineFormula({
    id: 'dielectric-polarization',
    name: 'Polarization of a dielectric',
    expression: 'P = vacuumPermittivity*chi_e*E',
    variables: [
      defineVariable('P', 'Polarization', 'polarization'),
      defineVariable('chi_e', 'Electric susceptibility', 'coefficient'),
      defineVariable('E', 'Field inside the material', 'electricField'),
    ],
    solvable: { chi_e: 'P/(vacuumPermittivity*E)', E: 'P/(vacuumPermittivity*chi_e)' },
    ignores: [
      'Crystals that respond differently along each axis',
      'Ferroelectrics',
      'Rapidly changing fields',
    ],
    keywords: ['electric susceptibility', 'dipole moment per volume', 'linear dielectric'],
    example: {
      situation: 'Cable insulation of susceptibility 1.30 holds a field of 4.00 MV/m.',
      unknown: 'P',
      inputs: { chi_e: '1.30', E: '4.00 MV/m' },
      expectedSiValues: [4.60418e-5],
    },
  }),
  defineFormula({
    id: 'electric-displacement',
    name: 'Electric displacement',
    expression: 'D = kappa*vacuumPermittivity*E',
    variables: [
      defineVariable('D', 'Electric displacement', 'polarization'),
      defineVariable('kappa', 'Dielectric constant', 'relativePermittivity'),
      defineVariable('E', 'Field inside the material', 'electricField'),
    ],
    solvable: { kappa: 'D/(vacuumPermittivity*E)', E: 'D/(kappa*vacuumPermittivity)' },
    ignores: ['Permanent polarization', 'The permittivity changing with frequency'],
    keywords: ['D field', 'permittivity', 'free charge', 'flux density'],
    example: {
      situation:
        "A transistor's oxide layer, of dielectric constant 3.90, holds a field of 200 MV/m.",
      unknown: 'D',
      inputs: { kappa: '3.90', E: '200 MV/m' },
      expectedSiValues: [0.00690627],
    },
  }),
  defineFormula({
    id: 'field-in-dielectric',
    name: 'Field inside a dielectric',
    expression: 'E = E_0/kappa',
    variables: [
      defineVariable('E', 'Field with the dielectric', 'electricField'),
      defineVariable('E_0', 'Field without it', 'electricField'),
      defineVariable('kappa', 'Dielectric constant', 'relativePermittivity'),
    ],
    solvable: { E_0: 'kappa*E', kappa: 'E_0/E' },
    ignores: [
      'A battery that stays connected and holds the field fixed',
      'Shapes other than a slab across the field',
    ],
    keywords: ['screening', 'dielectric constant', 'reduced field'],
    example: {
      situation:
        'A slab of dielectric constant 2.60 slides into the 52.0 kV/m field of an isolated capacitor.',
      unknown: 'E',
      inputs: { E_0: '52.0 kV/m', kappa: '2.60' },
      expectedSiValues: [20000],
    },
  }),
  defineFormula({
    id: 'induced-surface-charge',
    name: 'Charge induced on a dielectric',
    expression: 'Q_i = Q*(1 - 1/kappa)',
    variables: [
      defineVariable('Q_i', 'Size of the induced charge', 'chargeMagnitude', {
        defaultUnit: 'nC',
        isSignIgnored: true,
      }),
      defineVariable('Q', 'Free charge on the plate', 'chargeMagnitude', { defaultUnit: 'nC' }),
      defineVariable('kappa', 'Dielectric constant', 'relativePermittivity'),
    ],
    solvable: { Q: 'Q_i/(1 - 1/kappa)', kappa: 'Q/(Q - Q_i)' },
    ignores: ['A slab that covers only part of the plates', 'Conduction through the dielectric'],
    keywords: ['bound charge', 'polarization charge', 'capacitor'],
    example: {
      situation: 'Plates holding 80.0 nC are separated by mica of dielectric constant 5.00.',
      unknown: 'Q_i',
      inputs: { Q: '80.0 nC', kappa: '5.00' },
      expectedSiValues: [6.4e-8],
    },
  }),
  defineFormula({
    id: 'electric-dipole-torque',
    name: 'Torque on an electric dipole',
    expression: 'tau = p*E*sin(theta)',
    variables: [
      defineVariable('tau', 'Torque', 'torque', { min: 0 }),
      defineVariable('p', 'Dipole moment', 'electricDipoleMoment', { min: 0 }),
      defineVariable('E', 'Electric field', 'electricFieldMagnitude'),
      defineVariable('theta', 'Angle between dipole and field', 'angle', { min: 0, max: Math.PI }),
    ],
    solvable: {
      p: 'tau/(E*sin(theta))',
      E: 'tau/(p*sin(theta))',
      theta: [
        {
          expression: 'asin(tau/(p*E))',
          meaning: 'The acute angle: the two directions lean the same way.',
        },
        {
          expression: 'pi - asin(tau/(p*E))',
          meaning: 'The obtuse angle: they lean opposite ways, with the same effect.',
        },
      ],
    },
    noRealSolutionReason: { theta: 'That is more torque than this field can exert, even at 90°.' },
    ignores: ['The net force in an uneven field', 'Extra dipole moment induced by the field'],
    keywords: ['dipole in a field', 'polar molecule', 'alignment'],
    example: {
      situation: 'A water molecule of moment 6.17 × 10⁻³⁰ C·m lies at 30.0° to a 2.00 MV/m field.',
      unknown: 'tau',
      inputs: { p: '6.17e-30 C*m', E: '2.00 MV/m', theta: '30.0 deg' },
      expectedSiValues: [6.17e-24],
    },
  }),
  defineFormula({
    id: 'magnetic-dipole-energy',
    name: 'Energy of a magnetic dipole',
    expression: 'U = -mu*B*cos(theta)',
    variables: [
      defineVariable('U', 'Potential energy', 'energy'),
      defineVariable('mu', 'Magnetic moment', 'magneticDipoleMoment', { min: 0 }),
      defineVariable('B', 'Magnetic field', 'magneticFieldMagnitude'),
      defineVariable('theta', 'Angle between moment and field', 'angle', { min: 0, max: Math.PI }),
    ],
    solvable: { mu: '-U/(B*cos(theta))', B: '-U/(mu*cos(theta))', theta: 'acos(-U/(mu*B))' },
    noRealSolutionReason: { theta: 'No orientation has that much energy in this field.' },
    ignores: ['Changes in the moment itself', 'Quantized orientations'],
    keywords: ['magnetic moment in a field', 'alignment', 'compass needle'],
    example: {
      situation: 'A magnet of moment 0.800 A·m² lies at 60.0° to a 25.0 mT field.',
      unknown: 'U',
      inputs: { mu: '0.800 A*m^2', B: '25.0 mT', theta: '60.0 deg' },
      expectedSiValues: [-0.01],
    },
  }),
  defineFormula({
    id: 'field-in-magnetic-material',
    name: 'Field in a magnetic material',
    expression: 'B = vacuumPermeability*(1 + chi_m)*H',
    variables: [
      defineVariable('B', 'Magnetic field', 'magneticField'),
      defineVariable('chi_m', 'Magnetic susceptibility', 'number', { min: -1 }),
      defineVariable('H', 'Magnetizing field', 'magnetization'),
    ],
    solvable: { chi_m: 'B/(vacuumPermeability*H) - 1', H: 'B/(vacuumPermeability*(1 + chi_m))' },
    ignores: ['Saturation and hysteresis', 'The demagnetizing field of a short sample'],
    keywords: ['magnetic susceptibility', 'H field', 'permeability', 'magnetization'],
    example: {
      situation:
        'A ferrite ring of susceptibility 1500 is driven by a magnetizing field of 80.0 A/m.',
      unknown: 'B',
      inputs: { chi_m: '1500', H: '80.0 A/m' },
      expectedSiValues: [0.150897],
    },
  }),
  defineFormula({
    id: 'curie-law',
    name: "Curie's law",
    expression: 'chi_m = C/T',
    variables: [
      defineVariable('chi_m', 'Magnetic susceptibility', 'coefficient'),
      defineVariable('C', 'Curie constant', 'temperatureDifference', { min: 0 }),
      defineVariable('T', 'Temperature', 'temperature'),
    ],
    solvable: { C: 'chi_m*T', T: 'C/chi_m' },
    ignores: ['Interactions between the moments', 'Saturation in strong fields near absolute zero'],
    keywords: ['paramagnetism', 'Curie constant', 'susceptibility and temperature'],
    example: {
      situation: 'A paramagnetic salt with a Curie constant of 0.200 K is cooled to 77.0 K.',
      unknown: 'chi_m',
      inputs: { C: '0.200 K', T: '77.0 K' },
      expectedSiValues: [0.0025974],
    },
  }),
  defineFormula({
    id: 'current-density',
    name: 'Current density',
    expression: 'J = I/A',
    variables: [
      defineVariable('J', 'Current density', 'currentDensity'),
      defineVariable('I', 'Current', 'current'),
      defineVariable('A', 'Cross-sectional area', 'area', { defaultUnit: 'mm^2' }),
    ],
    solvable: { I: 'J*A', A: 'I/J' },
    ignores: ['Current crowding at bends', 'The skin effect'],
    keywords: ['current per area', 'wire gauge', 'ampacity'],
    example: {
      situation: 'A charging cable with a 6.00 mm² conductor carries 32.0 A.',
      unknown: 'J',
      inputs: { I: '32.0 A', A: '6.00 mm^2' },
      expectedSiValues: [5.33333e6],
    },
  }),
  defineFormula({
    id: 'microscopic-ohms-law',
    name: 'Field that drives a current',
    expression: 'E = rho*J',
    variables: [
      defineVariable('E', 'Field inside the conductor', 'electricField'),
      defineVariable('rho', 'Resistivity', 'resistivity'),
      defineVariable('J', 'Current density', 'currentDensity'),
    ],
    solvable: { rho: 'E/J', J: 'E/rho' },
    ignores: ['Magnetic fields', 'Heating', 'Materials that are not ohmic'],
    keywords: ["microscopic Ohm's law", 'resistivity', 'conductivity', 'current density'],
    example: {
      situation: 'An aluminum line of resistivity 2.65 × 10⁻⁸ Ω·m carries 2.00 A/mm².',
      unknown: 'E',
      inputs: { rho: '2.65e-8 ohm*m', J: '2.00 A/mm^2' },
      expectedSiValues: [0.053],
    },
  }),
];
