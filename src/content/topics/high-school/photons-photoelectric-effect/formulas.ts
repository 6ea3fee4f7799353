import { defineFormula } from '@/domain/solver/formula';
import { defineVariable } from '@/domain/units/variable';

export const formulas = [
  defineFormula({
    id: 'photon-energy',
    name: 'Photon energy',
    expression: 'E = planckConstant*f',
    variables: [
      defineVariable('E', 'Photon energy', 'energyMagnitude', { defaultUnit: 'eV' }),
      defineVariable('f', 'Frequency', 'frequency'),
    ],
    solvable: { f: 'E/planckConstant' },
    ignores: ['The spread of frequencies in a real source'],
    keywords: ['Planck relation', 'quantum of light', 'hf'],
    example: {
      situation: 'A Wi-Fi router transmits at 5.20 GHz.',
      unknown: 'E',
      inputs: { f: '5.20 GHz' },
      expectedSiValues: [3.44556e-24],
    },
  }),
  defineFormula({
    id: 'photon-energy-wavelength',
    name: 'Photon energy from wavelength',
    expression: 'E = planckConstant*speedOfLight/lambda',
    variables: [
      defineVariable('E', 'Photon energy', 'energyMagnitude', { defaultUnit: 'eV' }),
      defineVariable('lambda', 'Wavelength', 'wavelength', {
        commonValues: 'lightWavelength',
        defaultUnit: 'nm',
      }),
    ],
    solvable: { lambda: 'planckConstant*speedOfLight/E' },
    ignores: ['The shorter wavelength inside a material: use the vacuum value'],
    keywords: ['hc over lambda', 'color', 'band gap', 'LED', 'gamma ray'],
    example: {
      situation: 'A blue LED shines at 465 nm.',
      unknown: 'E',
      inputs: { lambda: '465 nm' },
      expectedSiValues: [4.27193e-19],
    },
  }),
  defineFormula({
    id: 'photoelectric-equation',
    name: 'Photoelectric equation',
    expression: 'K_max = planckConstant*f - phi',
    variables: [
      defineVariable('K_max', 'Greatest electron kinetic energy', 'energyMagnitude', {
        defaultUnit: 'eV',
        limitReason: 'A photon with less energy than the work function frees no electron.',
      }),
      defineVariable('f', 'Frequency of the light', 'frequency'),
      defineVariable('phi', 'Work function', 'energyMagnitude', {
        commonValues: 'workFunction',
        defaultUnit: 'eV',
      }),
    ],
    solvable: { f: '(K_max + phi)/planckConstant', phi: 'planckConstant*f - K_max' },
    ignores: [
      'Electrons from deeper in the metal, which leave with less energy',
      'Oxide or dirt on the surface',
    ],
    keywords: ['Einstein', 'work function', 'photoelectron', 'maximum kinetic energy'],
    example: {
      situation:
        'Ultraviolet light of frequency 1.18 × 10¹⁵ Hz falls on zinc, whose work function is 4.30 eV.',
      unknown: 'K_max',
      inputs: { f: '1.18e15 Hz', phi: '4.30 eV' },
      expectedSiValues: [9.29403e-20],
    },
  }),
  defineFormula({
    id: 'photoelectric-equation-wavelength',
    name: 'Photoelectric equation from wavelength',
    expression: 'K_max = planckConstant*speedOfLight/lambda - phi',
    variables: [
      defineVariable('K_max', 'Greatest electron kinetic energy', 'energyMagnitude', {
        defaultUnit: 'eV',
        limitReason: 'A photon with less energy than the work function frees no electron.',
      }),
      defineVariable('lambda', 'Wavelength of the light', 'wavelength', {
        commonValues: 'lightWavelength',
        defaultUnit: 'nm',
      }),
      defineVariable('phi', 'Work function', 'energyMagnitude', {
        commonValues: 'workFunction',
        defaultUnit: 'eV',
      }),
    ],
    solvable: {
      lambda: 'planckConstant*speedOfLight/(K_max + phi)',
      phi: 'planckConstant*speedOfLight/lambda - K_max',
    },
    ignores: [
      'Electrons from deeper in the metal, which leave with less energy',
      'Oxide or dirt on the surface',
    ],
    keywords: ['Einstein', 'work function', 'binding energy', 'photoelectron'],
    example: {
      situation: 'A 405 nm laser shines on potassium, whose work function is 2.30 eV.',
      unknown: 'K_max',
      inputs: { lambda: '405 nm', phi: '2.30 eV' },
      expectedSiValues: [1.2198e-19],
    },
  }),
  defineFormula({
    id: 'threshold-frequency',
    name: 'Threshold frequency',
    expression: 'f_0 = phi/planckConstant',
    variables: [
      defineVariable('f_0', 'Lowest frequency that frees electrons', 'frequency'),
      defineVariable('phi', 'Work function', 'energyMagnitude', {
        commonValues: 'workFunction',
        defaultUnit: 'eV',
      }),
    ],
    solvable: { phi: 'planckConstant*f_0' },
    ignores: ['Thermal energy, which blurs the threshold slightly'],
    keywords: ['cutoff frequency', 'work function', 'photoelectric effect'],
    example: {
      situation: 'A photocell is coated with cesium, whose work function is 2.10 eV.',
      unknown: 'f_0',
      inputs: { phi: '2.10 eV' },
      expectedSiValues: [5.07778e14],
    },
  }),
  defineFormula({
    id: 'stopping-potential-wavelength',
    name: 'Stopping potential for a given light',
    expression: 'elementaryCharge*V_0 = planckConstant*speedOfLight/lambda - phi',
    variables: [
      defineVariable('V_0', 'Stopping potential', 'voltageMagnitude', {
        limitReason: 'A photon with less energy than the work function frees no electron.',
      }),
      defineVariable('lambda', 'Wavelength of the light', 'wavelength', {
        commonValues: 'lightWavelength',
        defaultUnit: 'nm',
      }),
      defineVariable('phi', 'Work function', 'energyMagnitude', {
        commonValues: 'workFunction',
        defaultUnit: 'eV',
      }),
    ],
    solvable: {
      V_0: '(planckConstant*speedOfLight/lambda - phi)/elementaryCharge',
      lambda: 'planckConstant*speedOfLight/(elementaryCharge*V_0 + phi)',
      phi: 'planckConstant*speedOfLight/lambda - elementaryCharge*V_0',
    },
    ignores: [
      'The contact potential between different electrode metals',
      'Stray light on the collector',
    ],
    keywords: ['photocell', 'work function', 'cutoff voltage', 'threshold wavelength'],
    example: {
      situation: 'Light of wavelength 365 nm gives a photocurrent that stops at 1.04 V.',
      unknown: 'phi',
      inputs: { V_0: '1.04 V', lambda: '365 nm' },
      expectedSiValues: [3.77605e-19],
    },
  }),
  defineFormula({
    id: 'stopping-potential',
    name: 'Stopping potential',
    expression: 'K_max = elementaryCharge*V_0',
    variables: [
      defineVariable('K_max', 'Greatest electron kinetic energy', 'energyMagnitude', {
        defaultUnit: 'eV',
      }),
      defineVariable('V_0', 'Stopping potential', 'voltageMagnitude'),
    ],
    solvable: { V_0: 'K_max/elementaryCharge' },
    ignores: ['The contact potential between different electrode metals'],
    keywords: ['cutoff voltage', 'retarding potential', 'photocurrent'],
    example: {
      situation: 'The current in a photocell falls to zero at a reverse voltage of 0.850 V.',
      unknown: 'K_max',
      inputs: { V_0: '0.850 V' },
      expectedSiValues: [1.36185e-19],
    },
  }),
  defineFormula({
    id: 'photon-momentum',
    name: 'Momentum and wavelength',
    expression: 'p = planckConstant/lambda',
    variables: [
      defineVariable('p', 'Momentum', 'momentumMagnitude'),
      defineVariable('lambda', 'Wavelength', 'wavelength', {
        commonValues: 'lightWavelength',
        defaultUnit: 'nm',
      }),
    ],
    solvable: { lambda: 'planckConstant/p' },
    ignores: ['Light inside a material', 'The spread of wavelengths in a short pulse'],
    keywords: ['photon momentum', 'de Broglie relation', 'matter wave', 'recoil'],
    example: {
      situation: 'An atom in a laser trap absorbs a photon of wavelength 780 nm.',
      unknown: 'p',
      inputs: { lambda: '780 nm' },
      expectedSiValues: [8.49496e-28],
    },
  }),
  defineFormula({
    id: 'photon-emission-rate',
    name: 'Photons per second',
    expression: 'R = P*lambda/(planckConstant*speedOfLight)',
    variables: [
      defineVariable('R', 'Photons per time', 'rate'),
      defineVariable('P', 'Power of the light', 'power'),
      defineVariable('lambda', 'Wavelength', 'wavelength', {
        commonValues: 'lightWavelength',
        defaultUnit: 'nm',
      }),
    ],
    solvable: {
      P: 'planckConstant*speedOfLight*R/lambda',
      lambda: 'planckConstant*speedOfLight*R/P',
    },
    ignores: ['Power that becomes heat instead of light', 'A mix of wavelengths'],
    keywords: ['photon flux', 'number of photons', 'laser power'],
    example: {
      situation: 'A 1.00 mW laser pointer shines at 650 nm.',
      unknown: 'R',
      inputs: { P: '1.00 mW', lambda: '650 nm' },
      expectedSiValues: [3.27218e15],
    },
  }),
  defineFormula({
    id: 'x-ray-cutoff-wavelength',
    name: 'Shortest X-ray wavelength',
    expression: 'lambda_min = planckConstant*speedOfLight/(elementaryCharge*V)',
    variables: [
      defineVariable('lambda_min', 'Shortest wavelength', 'wavelength', { defaultUnit: 'pm' }),
      defineVariable('V', 'Tube voltage', 'voltageMagnitude', { defaultUnit: 'kV' }),
    ],
    solvable: { V: 'planckConstant*speedOfLight/(elementaryCharge*lambda_min)' },
    ignores: [
      'The longer wavelengths that make up most of the beam',
      "The target's characteristic lines",
    ],
    keywords: ['Duane-Hunt law', 'bremsstrahlung', 'X-ray tube'],
    example: {
      situation: 'A dental X-ray tube runs at 65.0 kV.',
      unknown: 'lambda_min',
      inputs: { V: '65.0 kV' },
      expectedSiValues: [1.90745e-11],
    },
  }),
];
