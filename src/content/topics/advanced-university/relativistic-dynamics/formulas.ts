import { defineFormula } from '@/domain/solver/formula';
import { defineVariable } from '@/domain/units/variable';

export const formulas = [
  defineFormula({
    id: 'relativistic-total-energy',
    name: 'Total relativistic energy',
    expression: 'E = m*speedOfLight^2/sqrt(1 - v^2/speedOfLight^2)',
    variables: [
      defineVariable('E', 'Total energy', 'energyMagnitude', { defaultUnit: 'MeV' }),
      defineVariable('m', 'Mass', 'particleMass'),
      defineVariable('v', 'Speed', 'relativisticSpeed'),
    ],
    solvable: {
      m: 'E*sqrt(1 - v^2/speedOfLight^2)/speedOfLight^2',
      v: 'speedOfLight*sqrt(1 - (m*speedOfLight^2/E)^2)',
    },
    noRealSolutionReason: { v: 'The total energy cannot be less than the rest energy.' },
    ignores: ['Potential energy', 'Massless particles'],
    keywords: ['gamma m c squared', 'total energy', 'fast particle'],
    example: {
      situation: 'A cosmic-ray muon of mass 1.884 × 10⁻²⁸ kg travels at 0.995c.',
      unknown: 'E',
      inputs: { m: '1.884e-28 kg', v: '0.995 c' },
      expectedSiValues: [1.69538e-10],
    },
  }),
  defineFormula({
    id: 'energy-momentum-relation',
    name: 'Energy–momentum relation',
    expression: 'E^2 = (p*speedOfLight)^2 + (m*speedOfLight^2)^2',
    variables: [
      defineVariable('E', 'Total energy', 'energyMagnitude', { defaultUnit: 'MeV' }),
      defineVariable('p', 'Momentum', 'momentumMagnitude', { defaultUnit: 'MeV/c' }),
      defineVariable('m', 'Mass', 'particleMass', { defaultUnit: 'MeV/c^2' }),
    ],
    solvable: {
      E: 'sqrt((p*speedOfLight)^2 + (m*speedOfLight^2)^2)',
      p: 'sqrt(E^2 - (m*speedOfLight^2)^2)/speedOfLight',
      m: 'sqrt(E^2 - (p*speedOfLight)^2)/speedOfLight^2',
    },
    noRealSolutionReason: {
      p: 'The total energy cannot be less than the rest energy.',
      m: 'No particle has more momentum than its energy divided by the speed of light.',
    },
    ignores: ['Potential energy in an outside field'],
    keywords: ['invariant mass', 'four-momentum', 'mass shell', 'massless particle'],
    example: {
      situation:
        "A detector measures a particle's energy as 520 MeV and its momentum as 501 MeV/c.",
      unknown: 'm',
      inputs: { E: '520 MeV', p: '501 MeV/c' },
      expectedSiValues: [2.4829e-28],
    },
  }),
  defineFormula({
    id: 'total-energy-kinetic-rest',
    name: 'Total, kinetic and rest energy',
    expression: 'E = K + m*speedOfLight^2',
    variables: [
      defineVariable('E', 'Total energy', 'energyMagnitude', { defaultUnit: 'MeV' }),
      defineVariable('K', 'Kinetic energy', 'energyMagnitude', { defaultUnit: 'MeV' }),
      defineVariable('m', 'Mass', 'particleMass', { defaultUnit: 'MeV/c^2' }),
    ],
    solvable: { K: 'E - m*speedOfLight^2', m: '(E - K)/speedOfLight^2' },
    conditions: [
      {
        constraint: 'E >= m*speedOfLight^2',
        reason: 'The total energy cannot be less than the rest energy.',
      },
    ],
    ignores: ['Potential energy in an outside field'],
    keywords: ['total energy', 'beam energy', 'rest energy'],
    example: {
      situation: 'A proton of mass 938.3 MeV/c² is given 230.0 MeV of kinetic energy.',
      unknown: 'E',
      inputs: { K: '230.0 MeV', m: '938.3 MeV/c^2' },
      expectedSiValues: [1.87182e-10],
    },
  }),
  defineFormula({
    id: 'kinetic-energy-lorentz-factor',
    name: 'Kinetic energy from the Lorentz factor',
    expression: 'K = (gamma - 1)*E_0',
    variables: [
      defineVariable('K', 'Kinetic energy', 'energyMagnitude', { defaultUnit: 'MeV' }),
      defineVariable('gamma', 'Lorentz factor', 'lorentzFactor'),
      defineVariable('E_0', 'Rest energy', 'energyMagnitude', {
        commonValues: 'restEnergy',
        defaultUnit: 'MeV',
      }),
    ],
    solvable: { gamma: 'K/E_0 + 1', E_0: 'K/(gamma - 1)' },
    ignores: ['Energy radiated while the particle is accelerated'],
    keywords: ['gamma', 'rest energy', 'accelerator'],
    example: {
      situation: 'A hospital accelerator gives 6.00 MeV to electrons of rest energy 0.511 MeV.',
      unknown: 'gamma',
      inputs: { K: '6.00 MeV', E_0: '0.511 MeV' },
      expectedSiValues: [12.7417],
    },
  }),
  defineFormula({
    id: 'momentum-from-kinetic-energy',
    name: 'Relativistic momentum from kinetic energy',
    expression: 'p = sqrt(K^2 + 2*K*m*speedOfLight^2)/speedOfLight',
    variables: [
      defineVariable('p', 'Momentum', 'momentumMagnitude', { defaultUnit: 'MeV/c' }),
      defineVariable('K', 'Kinetic energy', 'energyMagnitude', { defaultUnit: 'MeV' }),
      defineVariable('m', 'Mass', 'particleMass', { defaultUnit: 'MeV/c^2' }),
    ],
    solvable: {
      K: {
        expression: 'sqrt((p*speedOfLight)^2 + (m*speedOfLight^2)^2) - m*speedOfLight^2',
        stableExpression:
          '(p*speedOfLight)^2/(sqrt((p*speedOfLight)^2 + (m*speedOfLight^2)^2) + m*speedOfLight^2)',
      },
      m: '(p^2*speedOfLight^2 - K^2)/(2*K*speedOfLight^2)',
    },
    ignores: ['Potential energy in an outside field'],
    keywords: ['beam momentum', 'pc', 'fast particle'],
    example: {
      situation: 'A beta particle of mass 0.511 MeV/c² has 1.20 MeV of kinetic energy.',
      unknown: 'p',
      inputs: { K: '1.20 MeV', m: '0.511 MeV/c^2' },
      expectedSiValues: [8.72675e-22],
    },
  }),
  defineFormula({
    id: 'speed-from-momentum-energy',
    name: 'Speed from momentum and energy',
    expression: 'v = p*speedOfLight^2/E',
    variables: [
      defineVariable('v', 'Speed', 'speed', { defaultUnit: 'c' }),
      defineVariable('p', 'Momentum', 'momentumMagnitude', { defaultUnit: 'MeV/c' }),
      defineVariable('E', 'Total energy', 'energyMagnitude', { defaultUnit: 'MeV' }),
    ],
    solvable: { p: 'v*E/speedOfLight^2', E: 'p*speedOfLight^2/v' },
    ignores: ['Potential energy, which must not be counted in $E$'],
    keywords: ['beta', 'pc over E', 'center-of-momentum speed'],
    example: {
      situation: 'A kaon has a momentum of 800 MeV/c and a total energy of 940 MeV.',
      unknown: 'v',
      inputs: { p: '800 MeV/c', E: '940 MeV' },
      expectedSiValues: [2.55143e8],
    },
  }),
  defineFormula({
    id: 'compton-shift',
    name: 'Compton shift',
    expression: 'Delta_lambda = planckConstant/(electronMass*speedOfLight)*(1 - cos(theta))',
    stableExpression: 'Delta_lambda = 2*planckConstant/(electronMass*speedOfLight)*sin(theta/2)^2',
    variables: [
      defineVariable('Delta_lambda', 'Increase in wavelength', 'wavelength', { defaultUnit: 'pm' }),
      defineVariable('theta', 'Scattering angle', 'angle', { min: 0, max: Math.PI }),
    ],
    solvable: {
      theta: {
        expression: 'acos(1 - electronMass*speedOfLight*Delta_lambda/planckConstant)',
        stableExpression: '2*asin(sqrt(electronMass*speedOfLight*Delta_lambda/(2*planckConstant)))',
      },
    },
    noRealSolutionReason: {
      theta: 'One scattering from an electron can add at most 4.85 pm, at 180°.',
    },
    ignores: ["The electron's binding and initial motion", 'Repeated scattering'],
    keywords: ['Compton effect', 'X-ray scattering', 'Compton wavelength'],
    example: {
      situation: 'X-rays scatter from electrons in a plastic block through 120°.',
      unknown: 'Delta_lambda',
      inputs: { theta: '120 deg' },
      expectedSiValues: [3.63947e-12],
    },
  }),
  defineFormula({
    id: 'compton-scattered-wavelength',
    name: 'Wavelength after Compton scattering',
    expression:
      'lambda_prime = lambda + planckConstant/(electronMass*speedOfLight)*(1 - cos(theta))',
    stableExpression:
      'lambda_prime = lambda + 2*planckConstant/(electronMass*speedOfLight)*sin(theta/2)^2',
    variables: [
      defineVariable('lambda_prime', 'Scattered wavelength', 'wavelength', { defaultUnit: 'pm' }),
      defineVariable('lambda', 'Incoming wavelength', 'wavelength', { defaultUnit: 'pm' }),
      defineVariable('theta', 'Scattering angle', 'angle', { min: 0, max: Math.PI }),
    ],
    solvable: {
      lambda: {
        expression: 'lambda_prime - planckConstant*(1 - cos(theta))/(electronMass*speedOfLight)',
        stableExpression:
          'lambda_prime - 2*planckConstant*sin(theta/2)^2/(electronMass*speedOfLight)',
      },
      theta: {
        expression: 'acos(1 - electronMass*speedOfLight*(lambda_prime - lambda)/planckConstant)',
        stableExpression:
          '2*asin(sqrt(electronMass*speedOfLight*(lambda_prime - lambda)/(2*planckConstant)))',
      },
    },
    noRealSolutionReason: {
      theta:
        'Scattering from an electron at rest lengthens the wavelength by between 0 and 4.85 pm.',
    },
    ignores: ["The electron's binding and initial motion", 'Repeated scattering'],
    keywords: ['Compton effect', 'scattered photon', 'X-ray'],
    example: {
      situation: 'A gamma ray of wavelength 8.85 pm scatters through 60.0° in tissue.',
      unknown: 'lambda_prime',
      inputs: { lambda: '8.85 pm', theta: '60.0 deg' },
      expectedSiValues: [1.00632e-11],
    },
  }),
  defineFormula({
    id: 'relativistic-doppler-frequency',
    name: 'Relativistic Doppler shift in frequency',
    expression: 'f_o = f_s*sqrt((1 - v/speedOfLight)/(1 + v/speedOfLight))',
    variables: [
      defineVariable('f_o', 'Observed frequency', 'frequency'),
      defineVariable('f_s', 'Emitted frequency', 'frequency'),
      defineVariable('v', 'Velocity (positive if receding)', 'relativisticVelocity'),
    ],
    solvable: {
      f_s: 'f_o*sqrt((1 + v/speedOfLight)/(1 - v/speedOfLight))',
      v: 'speedOfLight*(f_s^2 - f_o^2)/(f_s^2 + f_o^2)',
    },
    ignores: ['Motion across the line of sight', 'Gravitational redshift'],
    keywords: ['redshift', 'blueshift', 'Doppler effect for light', 'radio signal'],
    example: {
      situation: 'A light-sail probe receding at 0.200c transmits at 8.40 GHz.',
      unknown: 'f_o',
      inputs: { f_s: '8.40 GHz', v: '0.200 c' },
      expectedSiValues: [6.85857e9],
    },
  }),
  defineFormula({
    id: 'fixed-target-energy',
    name: 'Energy available against a fixed target',
    expression: 'E_cm = sqrt(E_1^2 + E_2^2 + 2*E*E_2)',
    variables: [
      defineVariable('E_cm', 'Center-of-momentum energy', 'energyMagnitude', {
        defaultUnit: 'GeV',
      }),
      defineVariable('E', 'Total energy of the beam particle', 'energyMagnitude', {
        defaultUnit: 'GeV',
      }),
      defineVariable('E_1', 'Rest energy of the beam particle', 'energyMagnitude', {
        commonValues: 'restEnergy',
        defaultUnit: 'MeV',
      }),
      defineVariable('E_2', 'Rest energy of the target', 'energyMagnitude', {
        commonValues: 'restEnergy',
        defaultUnit: 'MeV',
      }),
    ],
    solvable: {
      E: '(E_cm^2 - E_1^2 - E_2^2)/(2*E_2)',
      E_1: 'sqrt(E_cm^2 - E_2^2 - 2*E*E_2)',
      E_2: {
        expression: 'sqrt(E^2 + E_cm^2 - E_1^2) - E',
        stableExpression: '(E_cm^2 - E_1^2)/(sqrt(E^2 + E_cm^2 - E_1^2) + E)',
      },
    },
    conditions: [
      {
        constraint: 'E >= E_1',
        reason:
          'The beam particle’s total energy includes its rest energy, so it cannot be smaller. Add the rest energy to a kinetic energy.',
      },
    ],
    ignores: [
      'Motion of the target inside a nucleus',
      'The share of the energy that each quark carries',
    ],
    keywords: ['center-of-momentum energy', 'threshold', 'invariant mass', 'collider'],
    example: {
      situation:
        'A 20.0 GeV pion of rest energy 139.6 MeV hits a resting proton of rest energy 938.3 MeV.',
      unknown: 'E_cm',
      inputs: { E: '20.0 GeV', E_1: '139.6 MeV', E_2: '938.3 MeV' },
      expectedSiValues: [9.93245e-10],
    },
  }),
];
