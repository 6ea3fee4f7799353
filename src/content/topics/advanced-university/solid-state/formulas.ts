import { defineFormula } from '@/domain/solver/formula';
import { defineVariable } from '@/domain/units/variable';

export const formulas = [
  defineFormula({
    id: 'braggs-law',
    name: "Bragg's law",
    expression: '2*d*sin(theta) = m*lambda',
    variables: [
      defineVariable('d', 'Spacing of the planes', 'length', { defaultUnit: 'nm' }),
      defineVariable('theta', 'Angle from the planes', 'angle', { min: 0, max: Math.PI / 2 }),
      defineVariable('m', 'Order', 'quantumNumber'),
      defineVariable('lambda', 'Wavelength', 'wavelength', { defaultUnit: 'nm' }),
    ],
    solvable: {
      d: 'm*lambda/(2*sin(theta))',
      theta: 'asin(m*lambda/(2*d))',
      m: '2*d*sin(theta)/lambda',
      lambda: '2*d*sin(theta)/m',
    },
    noRealSolutionReason: {
      theta:
        'This order does not exist: it needs a path difference of more than twice the spacing.',
    },
    ignores: ['Refraction in the crystal', 'Reflections that the unit cell cancels'],
    keywords: ['X-ray diffraction', 'crystal planes', 'lattice spacing', 'crystallography'],
    example: {
      situation: 'X-rays of wavelength 0.154 nm reflect from silicon at 14.2° in order 1.',
      unknown: 'd',
      inputs: { theta: '14.2 deg', m: '1', lambda: '0.154 nm' },
      expectedSiValues: [3.13892e-10],
    },
  }),
  defineFormula({
    id: 'fermi-energy',
    name: 'Fermi energy',
    expression: 'E_F = reducedPlanckConstant^2/(2*electronMass)*(3*pi^2*n)^(2/3)',
    variables: [
      defineVariable('E_F', 'Fermi energy', 'energyMagnitude', { defaultUnit: 'eV' }),
      defineVariable('n', 'Free electrons per volume', 'numberDensity'),
    ],
    solvable: { n: '(2*electronMass*E_F/reducedPlanckConstant^2)^(3/2)/(3*pi^2)' },
    ignores: [
      'The lattice, which changes the effective mass',
      'Temperature',
      'Repulsion between electrons',
    ],
    keywords: ['free electron gas', 'Fermi level', 'metal', 'electron density'],
    example: {
      situation: "Sodium's free electrons number 2.65 × 10²⁸ per m³.",
      unknown: 'E_F',
      inputs: { n: '2.65e28 1/m^3' },
      expectedSiValues: [5.19292e-19],
    },
  }),
  defineFormula({
    id: 'fermi-temperature',
    name: 'Fermi temperature',
    expression: 'T_F = E_F/boltzmannConstant',
    variables: [
      defineVariable('T_F', 'Fermi temperature', 'temperature'),
      defineVariable('E_F', 'Fermi energy', 'energyMagnitude', { defaultUnit: 'eV' }),
    ],
    solvable: { E_F: 'boltzmannConstant*T_F' },
    ignores: ["The metal's real temperature, which is normally far lower"],
    keywords: ['degenerate electron gas', 'metal', 'degeneracy temperature'],
    example: {
      situation: 'Gold has a Fermi energy of 5.53 eV.',
      unknown: 'T_F',
      inputs: { E_F: '5.53 eV' },
      expectedSiValues: [64173],
    },
  }),
  defineFormula({
    id: 'free-electron-density',
    name: 'Free electrons per volume',
    expression: 'n = z*rho*avogadroConstant/M',
    variables: [
      defineVariable('n', 'Free electrons per volume', 'numberDensity'),
      defineVariable('z', 'Free electrons per atom', 'quantumNumber'),
      defineVariable('rho', 'Density', 'density'),
      defineVariable('M', 'Molar mass', 'molarMass', { commonValues: undefined }),
    ],
    solvable: {
      z: 'n*M/(avogadroConstant*rho)',
      rho: 'n*M/(avogadroConstant*z)',
      M: 'avogadroConstant*z*rho/n',
    },
    ignores: ['Semiconductors, where few electrons are free', 'Conduction by holes'],
    keywords: ['carrier density', 'valence electrons', 'number density of a metal'],
    example: {
      situation:
        'Aluminum, of density 2700 kg/m³ and molar mass 26.98 g/mol, frees 3 electrons per atom.',
      unknown: 'n',
      inputs: { z: '3', rho: '2700 kg/m^3', M: '26.98 g/mol' },
      expectedSiValues: [1.80798e29],
    },
  }),
  defineFormula({
    id: 'drude-resistivity',
    name: 'Drude resistivity',
    expression: 'rho = electronMass/(n*elementaryCharge^2*tau)',
    variables: [
      defineVariable('rho', 'Resistivity', 'resistivity'),
      defineVariable('n', 'Free electrons per volume', 'numberDensity'),
      defineVariable('tau', 'Time between collisions', 'time', { defaultUnit: 'fs' }),
    ],
    solvable: {
      n: 'electronMass/(elementaryCharge^2*tau*rho)',
      tau: 'electronMass/(elementaryCharge^2*n*rho)',
    },
    ignores: ['The effective mass in a real band', 'Alternating fields'],
    keywords: ['relaxation time', 'collision time', 'conductivity', 'free electron model'],
    example: {
      situation:
        'Silver has a resistivity of 1.59 × 10⁻⁸ Ω·m, and its free electrons number 5.86 × 10²⁸ per m³.',
      unknown: 'tau',
      inputs: { rho: '1.59e-8 ohm*m', n: '5.86e28 1/m^3' },
      expectedSiValues: [3.80867e-14],
    },
  }),
  defineFormula({
    id: 'hall-voltage',
    name: 'Hall voltage and carrier density',
    expression: 'V_H = I*B/(n*elementaryCharge*t)',
    variables: [
      defineVariable('V_H', 'Hall voltage', 'voltageMagnitude', { defaultUnit: 'mV' }),
      defineVariable('I', 'Current', 'currentMagnitude'),
      defineVariable('B', 'Magnetic field', 'magneticFieldMagnitude'),
      defineVariable('n', 'Carriers per volume', 'numberDensity'),
      defineVariable('t', 'Thickness along the field', 'length', { defaultUnit: 'mm' }),
    ],
    solvable: {
      I: 'elementaryCharge*V_H*n*t/B',
      B: 'elementaryCharge*V_H*n*t/I',
      n: 'I*B/(elementaryCharge*t*V_H)',
      t: 'I*B/(elementaryCharge*n*V_H)',
    },
    ignores: [
      'Electrons and holes conducting together',
      "The polarity, which gives the carriers' sign",
    ],
    keywords: ['Hall effect', 'Hall probe', 'carrier concentration'],
    example: {
      situation: 'A wafer 0.500 mm thick carries 10.0 mA in a 0.400 T field and shows 5.00 mV.',
      unknown: 'n',
      inputs: { V_H: '5.00 mV', I: '10.0 mA', B: '0.400 T', t: '0.500 mm' },
      expectedSiValues: [9.98641e21],
    },
  }),
  defineFormula({
    id: 'ionic-lattice-energy',
    name: 'Lattice energy of an ionic crystal',
    expression: 'U = -alpha*coulombConstant*elementaryCharge^2/r_0*(1 - 1/n)',
    variables: [
      defineVariable('U', 'Potential energy per ion pair', 'energy', {
        max: 0,
        defaultUnit: 'eV',
        limitReason:
          'A bound crystal has negative potential energy. Its size is the energy needed to separate the ions.',
      }),
      defineVariable('alpha', 'Madelung constant', 'coefficient'),
      defineVariable('r_0', 'Nearest-neighbor distance', 'length', { defaultUnit: 'nm' }),
      defineVariable('n', 'Born exponent', 'coefficient', { min: 1 }),
    ],
    solvable: {
      alpha: 'U*r_0/(coulombConstant*elementaryCharge^2*(1/n - 1))',
      r_0: 'coulombConstant*elementaryCharge^2*alpha*(1/n - 1)/U',
      n: '1/(U*r_0/(coulombConstant*elementaryCharge^2*alpha) + 1)',
    },
    ignores: ['Ions with more than one charge', 'Van der Waals attraction', 'Zero-point vibration'],
    keywords: [
      'Madelung constant',
      'Born-Landé',
      'lattice energy',
      'dissociation energy',
      'cohesive energy',
    ],
    example: {
      situation:
        'Lithium fluoride has ions 0.201 nm apart, a Madelung constant of 1.748 and a Born exponent of 6.00.',
      unknown: 'U',
      inputs: { alpha: '1.748', r_0: '0.201 nm', n: '6.00' },
      expectedSiValues: [-1.67196e-18],
    },
  }),
  defineFormula({
    id: 'diode-current',
    name: 'Ideal diode equation',
    expression: 'I = I_0*(exp(elementaryCharge*V/(boltzmannConstant*T)) - 1)',
    stableExpression: 'I = I_0*expm1(elementaryCharge*V/(boltzmannConstant*T))',
    variables: [
      defineVariable('I', 'Current', 'current', { defaultUnit: 'mA' }),
      defineVariable('I_0', 'Saturation current', 'currentMagnitude', { defaultUnit: 'nA' }),
      defineVariable('V', 'Voltage (negative in reverse bias)', 'voltage'),
      defineVariable('T', 'Temperature', 'temperature'),
    ],
    solvable: {
      I_0: {
        expression: 'I/(exp(elementaryCharge*V/(boltzmannConstant*T)) - 1)',
        stableExpression: 'I/expm1(elementaryCharge*V/(boltzmannConstant*T))',
      },
      V: {
        expression: 'boltzmannConstant*T*ln(I/I_0 + 1)/elementaryCharge',
        stableExpression: 'boltzmannConstant*T*log1p(I/I_0)/elementaryCharge',
      },
      T: {
        expression: 'elementaryCharge*V/(boltzmannConstant*ln(I/I_0 + 1))',
        stableExpression: 'elementaryCharge*V/(boltzmannConstant*log1p(I/I_0))',
      },
    },
    noRealSolutionReason: {
      V: 'The reverse current of an ideal diode never exceeds its saturation current.',
      T: 'The reverse current of an ideal diode never exceeds its saturation current.',
    },
    ignores: ['Series resistance', 'Recombination in the junction', 'Reverse breakdown'],
    keywords: ['Shockley equation', 'p-n junction', 'saturation current', 'forward bias'],
    example: {
      situation:
        'A germanium diode with a saturation current of 2.00 µA has 0.180 V across it at 300 K.',
      unknown: 'I',
      inputs: { I_0: '2.00 uA', V: '0.180 V', T: '300 K' },
      expectedSiValues: [0.00211099],
    },
  }),
  defineFormula({
    id: 'superconductor-critical-field',
    name: 'Critical field of a superconductor',
    expression: 'B_c = B_0*(1 - (T/T_c)^2)',
    variables: [
      defineVariable('B_c', 'Critical field', 'magneticFieldMagnitude', {
        limitReason: 'Above its critical temperature the material does not superconduct at all.',
      }),
      defineVariable('B_0', 'Critical field at absolute zero', 'magneticFieldMagnitude'),
      defineVariable('T', 'Temperature', 'temperature'),
      defineVariable('T_c', 'Critical temperature', 'temperature'),
    ],
    solvable: {
      B_0: 'B_c/(1 - (T/T_c)^2)',
      T: 'T_c*sqrt(1 - B_c/B_0)',
      T_c: 'T/sqrt(1 - B_c/B_0)',
    },
    noRealSolutionReason: {
      T: 'The critical field is never larger than its value at absolute zero.',
      T_c: 'The critical field is never larger than its value at absolute zero.',
    },
    ignores: ['Type II superconductors, which have two critical fields', 'The shape of the sample'],
    keywords: ['superconductivity', 'critical temperature', 'type I', 'Meissner effect'],
    example: {
      situation:
        'Lead, with a critical temperature of 7.20 K and a limit of 80.3 mT at absolute zero, is cooled to 4.20 K.',
      unknown: 'B_c',
      inputs: { B_0: '80.3 mT', T: '4.20 K', T_c: '7.20 K' },
      expectedSiValues: [0.0529757],
    },
  }),
  defineFormula({
    id: 'bcs-energy-gap',
    name: 'Superconducting energy gap',
    expression: 'E_g = 3.528*boltzmannConstant*T_c',
    variables: [
      defineVariable('E_g', 'Energy to break a Cooper pair', 'energyMagnitude', {
        defaultUnit: 'meV',
      }),
      defineVariable('T_c', 'Critical temperature', 'temperature'),
    ],
    solvable: { T_c: 'E_g/(3.528*boltzmannConstant)' },
    ignores: [
      'The gap shrinking as the material warms',
      'Strongly coupled and high-temperature superconductors',
    ],
    keywords: ['BCS theory', 'Cooper pair', 'critical temperature'],
    example: {
      situation: 'The aluminum in a qubit superconducts below 1.20 K.',
      unknown: 'E_g',
      inputs: { T_c: '1.20 K' },
      expectedSiValues: [5.84471e-23],
    },
  }),
];
