import { defineFormula } from '@/domain/solver/formula';
import { defineVariable } from '@/domain/units/variable';

export const formulas = [
  defineFormula({
    id: 'displacement-current',
    name: 'Displacement current',
    expression: 'I_d = vacuumPermittivity*A*E_dot',
    variables: [
      defineVariable('I_d', 'Displacement current', 'current'),
      defineVariable('A', 'Area', 'area'),
      defineVariable('E_dot', 'Rate of change of the electric field', 'electricFieldRate'),
    ],
    solvable: { A: 'I_d/(vacuumPermittivity*E_dot)', E_dot: 'I_d/(vacuumPermittivity*A)' },
    ignores: ['A dielectric in the gap', 'The fringing field'],
    keywords: ['Ampere-Maxwell law', 'changing electric flux', 'charging capacitor'],
    example: {
      situation: 'The field between plates of area 50.0 cm² grows at 4.00 × 10¹¹ V/(m·s).',
      unknown: 'I_d',
      inputs: { A: '50.0 cm^2', E_dot: '4.00e11 V/(m*s)' },
      expectedSiValues: [0.0177084],
    },
  }),
  defineFormula({
    id: 'induced-electric-field',
    name: 'Electric field induced by a changing magnetic field',
    expression: 'E = r*B_dot/2',
    variables: [
      defineVariable('E', 'Size of the induced field', 'electricFieldMagnitude'),
      defineVariable('r', 'Distance from the axis (inside the field)', 'length'),
      defineVariable('B_dot', "Size of the magnetic field's rate of change", 'magneticFieldRate', {
        min: 0,
      }),
    ],
    solvable: { r: '2*E/B_dot', B_dot: '2*E/r' },
    ignores: ['Points outside the region of changing field', 'Fields without cylindrical symmetry'],
    keywords: ['Maxwell-Faraday law', 'nonconservative field', 'betatron', 'solenoid'],
    example: {
      situation:
        'The field in a solenoid ramps at 20.0 T/s; consider a point 4.00 cm from its axis.',
      unknown: 'E',
      inputs: { r: '4.00 cm', B_dot: '20.0 T/s' },
      expectedSiValues: [0.4],
    },
  }),
  defineFormula({
    id: 'electric-energy-density',
    name: 'Energy density of an electric field',
    expression: 'u_E = 1/2*vacuumPermittivity*E^2',
    variables: [
      defineVariable('u_E', 'Energy per volume', 'energyDensity'),
      defineVariable('E', 'Electric field', 'electricFieldMagnitude'),
    ],
    solvable: { E: 'sqrt(2*u_E/vacuumPermittivity)' },
    ignores: ['Energy stored by polarizing a dielectric'],
    keywords: ['field energy', 'energy per volume', 'capacitor'],
    example: {
      situation: 'The field under a thundercloud reaches 15.0 kV/m.',
      unknown: 'u_E',
      inputs: { E: '15.0 kV/m' },
      expectedSiValues: [0.000996096],
    },
  }),
  defineFormula({
    id: 'magnetic-energy-density',
    name: 'Energy density of a magnetic field',
    expression: 'u_B = B^2/(2*vacuumPermeability)',
    variables: [
      defineVariable('u_B', 'Energy per volume', 'energyDensity'),
      defineVariable('B', 'Magnetic field', 'magneticFieldMagnitude'),
    ],
    solvable: { B: 'sqrt(2*vacuumPermeability*u_B)' },
    ignores: ['Magnetic materials in the field'],
    keywords: ['field energy', 'magnetic pressure', 'energy per volume'],
    example: {
      situation: 'The bore of an MRI scanner holds a field of 3.00 T.',
      unknown: 'u_B',
      inputs: { B: '3.00 T' },
      expectedSiValues: [3.58099e6],
    },
  }),
  defineFormula({
    id: 'poynting-flux',
    name: 'Poynting flux',
    expression: 'S = E*B/vacuumPermeability',
    variables: [
      defineVariable('S', 'Power per area at this instant', 'intensity'),
      defineVariable('E', 'Electric field', 'electricFieldMagnitude'),
      defineVariable('B', 'Magnetic field', 'magneticFieldMagnitude'),
    ],
    solvable: { E: 'vacuumPermeability*S/B', B: 'vacuumPermeability*S/E' },
    ignores: [
      'Fields that are not at right angles',
      'Averaging over a cycle, which halves the peak value',
    ],
    keywords: ['Poynting vector', 'energy flux', 'power per area'],
    example: {
      situation: 'At one point inside a coaxial cable the fields are 5.00 kV/m and 40.0 µT.',
      unknown: 'S',
      inputs: { E: '5.00 kV/m', B: '40.0 uT' },
      expectedSiValues: [159155],
    },
  }),
  defineFormula({
    id: 'wave-speed-in-medium',
    name: 'Speed of an electromagnetic wave in a material',
    expression: 'v = speedOfLight/sqrt(epsilon_r*mu_r)',
    variables: [
      defineVariable('v', 'Wave speed', 'speed'),
      defineVariable('epsilon_r', 'Relative permittivity', 'relativePermittivity'),
      defineVariable('mu_r', 'Relative permeability', 'coefficient'),
    ],
    solvable: { epsilon_r: 'speedOfLight^2/(mu_r*v^2)', mu_r: 'speedOfLight^2/(epsilon_r*v^2)' },
    ignores: ['Absorption', 'The permittivity differing from its static value at high frequency'],
    keywords: ['permittivity', 'permeability', 'velocity factor', 'phase speed'],
    example: {
      situation: 'A signal runs along a cable filled with plastic of relative permittivity 2.25.',
      unknown: 'v',
      inputs: { epsilon_r: '2.25', mu_r: '1.00' },
      expectedSiValues: [1.99862e8],
    },
  }),
  defineFormula({
    id: 'larmor-power',
    name: 'Larmor formula',
    expression: 'P = q^2*a^2/(6*pi*vacuumPermittivity*speedOfLight^3)',
    variables: [
      defineVariable('P', 'Radiated power', 'power'),
      defineVariable('q', 'Size of the charge', 'chargeMagnitude', { isSignIgnored: true }),
      defineVariable('a', 'Acceleration', 'accelerationMagnitude'),
    ],
    solvable: {
      q: 'sqrt(6*pi*vacuumPermittivity*P*speedOfLight^3/a^2)',
      a: 'sqrt(6*pi*vacuumPermittivity*P*speedOfLight^3/q^2)',
    },
    ignores: ['Speeds near that of light', "The radiation's effect on the motion"],
    keywords: ['accelerating charge', 'radiated power', 'bremsstrahlung'],
    example: {
      situation:
        'An electron of charge 1.602 × 10⁻¹⁹ C circles in a magnetron with an acceleration of 2.00 × 10¹⁷ m/s².',
      unknown: 'P',
      inputs: { q: '1.602e-19 C', a: '2.00e17 m/s^2' },
      expectedSiValues: [2.28283e-19],
    },
  }),
  defineFormula({
    id: 'dipole-radiation-power',
    name: 'Power of an oscillating dipole',
    expression: 'P = vacuumPermeability*p_0^2*omega^4/(12*pi*speedOfLight)',
    variables: [
      defineVariable('P', 'Average radiated power', 'power'),
      defineVariable('p_0', 'Peak dipole moment', 'electricDipoleMoment', { min: 0 }),
      defineVariable('omega', 'Angular frequency', 'angularFrequency'),
    ],
    solvable: {
      p_0: 'sqrt(12*pi*P*speedOfLight/(vacuumPermeability*omega^4))',
      omega: '(12*pi*P*speedOfLight/(vacuumPermeability*p_0^2))^(1/4)',
    },
    ignores: [
      'Sources that are not small beside the wavelength',
      'Magnetic and quadrupole radiation',
    ],
    keywords: ['electric dipole radiation', 'antenna', 'Rayleigh scattering', 'blue sky'],
    example: {
      situation:
        "A short antenna's dipole moment peaks at 5.00 × 10⁻¹⁰ C·m and oscillates at 1.70 × 10⁸ rad/s.",
      unknown: 'P',
      inputs: { p_0: '5.00e-10 C*m', omega: '1.70e8 rad/s' },
      expectedSiValues: [0.0232163],
    },
  }),
  defineFormula({
    id: 'skin-depth',
    name: 'Skin depth',
    expression: 'delta = sqrt(rho/(pi*f*mu_r*vacuumPermeability))',
    variables: [
      defineVariable('delta', 'Skin depth', 'length', { defaultUnit: 'mm' }),
      defineVariable('rho', 'Resistivity', 'resistivity'),
      defineVariable('f', 'Frequency', 'frequency'),
      defineVariable('mu_r', 'Relative permeability', 'coefficient'),
    ],
    solvable: {
      rho: 'pi*vacuumPermeability*f*mu_r*delta^2',
      f: 'rho/(pi*vacuumPermeability*mu_r*delta^2)',
      mu_r: 'rho/(pi*vacuumPermeability*f*delta^2)',
    },
    conditions: [
      {
        constraint: '2*pi*f*vacuumPermittivity*rho < 0.1',
        reason:
          'This material is a poor conductor at this frequency, so the true depth is greater.',
        isWarning: true,
      },
    ],
    ignores: [
      'Poor conductors, where displacement current matters',
      'Conductors thinner than the skin depth',
    ],
    keywords: ['skin effect', 'penetration depth', 'shielding', 'good conductor'],
    example: {
      situation: 'A wireless charger drives copper of resistivity 1.68 × 10⁻⁸ Ω·m at 140 kHz.',
      unknown: 'delta',
      inputs: { rho: '1.68e-8 ohm*m', f: '140 kHz', mu_r: '1.00' },
      expectedSiValues: [0.000174346],
    },
  }),
  defineFormula({
    id: 'plasma-frequency',
    name: 'Plasma frequency',
    expression: 'f_p = 1/(2*pi)*sqrt(n*elementaryCharge^2/(vacuumPermittivity*electronMass))',
    variables: [
      defineVariable('f_p', 'Plasma frequency', 'frequency', { defaultUnit: 'MHz' }),
      defineVariable('n', 'Free electrons per volume', 'numberDensity'),
    ],
    solvable: { n: '4*pi^2*vacuumPermittivity*electronMass*f_p^2/elementaryCharge^2' },
    ignores: ['Collisions', 'The motion of the ions', 'Magnetic fields'],
    keywords: ['ionosphere', 'cutoff frequency', 'plasma oscillation'],
    example: {
      situation: "By day, the ionosphere's free electrons peak at 8.00 × 10¹¹ per m³.",
      unknown: 'f_p',
      inputs: { n: '8.00e11 1/m^3' },
      expectedSiValues: [8.03076e6],
    },
  }),
];
