import { defineFormula, NUMERIC } from '@/domain/solver/formula';
import { defineVariable } from '@/domain/units/variable';

export const formulas = [
  defineFormula({
    id: 'wien-displacement-law',
    name: "Wien's displacement law",
    expression: 'lambda_max = wienConstant/T',
    variables: [
      defineVariable('lambda_max', 'Peak wavelength', 'wavelength', { defaultUnit: 'nm' }),
      defineVariable('T', 'Temperature', 'temperature'),
    ],
    solvable: { T: 'wienConstant/lambda_max' },
    ignores: ['Emissivity that varies with wavelength', 'Absorption between the source and you'],
    keywords: ['peak wavelength', 'color temperature', 'star temperature', "Wien's law"],
    example: {
      situation: 'A halogen filament glows at 3100 K.',
      unknown: 'lambda_max',
      inputs: { T: '3100 K' },
      expectedSiValues: [9.34765e-7],
    },
  }),
  defineFormula({
    id: 'wien-frequency-law',
    name: 'Peak frequency of a blackbody',
    expression: 'f_max = wienFrequencyConstant*T',
    variables: [
      defineVariable('f_max', 'Peak frequency', 'frequency', { defaultUnit: 'THz' }),
      defineVariable('T', 'Temperature', 'temperature'),
    ],
    solvable: { T: 'f_max/wienFrequencyConstant' },
    ignores: [
      'Emissivity that varies with frequency',
      'The spectrum per wavelength, which peaks elsewhere',
    ],
    keywords: ["Wien's law", 'spectrum per frequency', 'microwave background'],
    example: {
      situation: 'The cosmic microwave background has a temperature of 2.725 K.',
      unknown: 'f_max',
      inputs: { T: '2.725 K' },
      expectedSiValues: [1.60201e11],
    },
  }),
  defineFormula({
    id: 'blackbody-flux',
    name: 'Power per area from a blackbody',
    expression: 'I = stefanBoltzmannConstant*T^4',
    variables: [
      defineVariable('I', 'Power per area', 'intensity'),
      defineVariable('T', 'Temperature', 'temperature'),
    ],
    solvable: { T: '(I/stefanBoltzmannConstant)^(1/4)' },
    ignores: ['Emissivity below 1', 'Radiation absorbed from the surroundings'],
    keywords: ['Stefan-Boltzmann law', 'radiant exitance', 'effective temperature'],
    example: {
      situation: 'The peephole of a kiln glows at 1400 K.',
      unknown: 'I',
      inputs: { T: '1400 K' },
      expectedSiValues: [217833],
    },
  }),
  defineFormula({
    id: 'planck-law',
    name: "Planck's radiation law",
    expression:
      'B = 2*planckConstant*speedOfLight^2/(lambda^5*(exp(planckConstant*speedOfLight/(lambda*boltzmannConstant*T)) - 1))',
    stableExpression:
      'B = 2*planckConstant*speedOfLight^2/(lambda^5*expm1(planckConstant*speedOfLight/(lambda*boltzmannConstant*T)))',
    variables: [
      defineVariable('B', 'Spectral radiance (per steradian)', 'spectralRadiance'),
      defineVariable('lambda', 'Wavelength', 'wavelength', { defaultUnit: 'nm' }),
      defineVariable('T', 'Temperature', 'temperature'),
    ],
    solvable: {
      lambda: NUMERIC,
      T: {
        expression:
          'planckConstant*speedOfLight/(boltzmannConstant*lambda*ln(2*planckConstant*speedOfLight^2/(B*lambda^5) + 1))',
        stableExpression:
          'planckConstant*speedOfLight/(boltzmannConstant*lambda*log1p(2*planckConstant*speedOfLight^2/(B*lambda^5)))',
      },
    },
    noRealSolutionReason: {
      lambda: 'That radiance is above the peak of the spectrum at this temperature.',
    },
    ignores: ['Emissivity below 1', 'Spectral lines'],
    keywords: ['spectral radiance', 'blackbody spectrum', 'Planck curve', 'pyrometer'],
    example: {
      situation: 'A thermal camera views skin at 306 K, at a wavelength of 12.0 µm.',
      unknown: 'B',
      inputs: { lambda: '12.0 um', T: '306 K' },
      expectedSiValues: [9.70669e6],
    },
  }),
  defineFormula({
    id: 'planck-mean-energy',
    name: 'Mean energy of a radiation mode',
    expression: 'E = planckConstant*f/(exp(planckConstant*f/(boltzmannConstant*T)) - 1)',
    stableExpression: 'E = planckConstant*f/expm1(planckConstant*f/(boltzmannConstant*T))',
    variables: [
      defineVariable('E', 'Mean energy', 'energyMagnitude', { defaultUnit: 'eV' }),
      defineVariable('f', 'Frequency of the mode', 'frequency', { defaultUnit: 'THz' }),
      defineVariable('T', 'Temperature', 'temperature'),
    ],
    solvable: {
      f: NUMERIC,
      T: {
        expression: 'planckConstant*f/(boltzmannConstant*ln(planckConstant*f/E + 1))',
        stableExpression: 'planckConstant*f/(boltzmannConstant*log1p(planckConstant*f/E))',
      },
    },
    noRealSolutionReason: {
      f: 'A mode always holds less than its classical share, the Boltzmann constant times the temperature.',
    },
    ignores: ['Zero-point energy', 'Radiation that is not in equilibrium with the walls'],
    keywords: ['Planck distribution', 'ultraviolet catastrophe', 'equipartition'],
    example: {
      situation: 'An oven at 500 K has a cavity mode at 20.0 THz.',
      unknown: 'E',
      inputs: { f: '20.0 THz', T: '500 K' },
      expectedSiValues: [2.27743e-21],
    },
  }),
  defineFormula({
    id: 'planck-oscillator-energy',
    name: "Planck's energy quanta",
    expression: 'E = n*planckConstant*f',
    variables: [
      defineVariable('E', 'Energy', 'energyMagnitude', { defaultUnit: 'eV' }),
      defineVariable('n', 'Number of quanta', 'coefficient'),
      defineVariable('f', 'Frequency', 'frequency'),
    ],
    solvable: { n: 'E/(planckConstant*f)', f: 'E/(planckConstant*n)' },
    ignores: ['Zero-point energy', 'Any spread in frequency'],
    keywords: ["Planck's hypothesis", 'quantized oscillator', 'number of photons'],
    example: {
      situation: 'A laser pulse of 2.00 mJ has a frequency of 282 THz.',
      unknown: 'n',
      inputs: { E: '2.00 mJ', f: '282 THz' },
      expectedSiValues: [1.07035e16],
    },
  }),
  defineFormula({
    id: 'photon-gas-energy-density',
    name: 'Energy density of thermal radiation',
    expression: 'u = 4*stefanBoltzmannConstant*T^4/speedOfLight',
    variables: [
      defineVariable('u', 'Energy per volume', 'energyDensity'),
      defineVariable('T', 'Temperature', 'temperature'),
    ],
    solvable: { T: '(u*speedOfLight/(4*stefanBoltzmannConstant))^(1/4)' },
    ignores: ['Cavities as small as the peak wavelength', 'The energy of any matter present'],
    keywords: ['photon gas', 'radiation constant', 'cavity radiation'],
    example: {
      situation: "Radiation in the Sun's core is at 1.57 × 10⁷ K.",
      unknown: 'u',
      inputs: { T: '1.57e7 K' },
      expectedSiValues: [4.59674e13],
    },
  }),
  defineFormula({
    id: 'photon-number-density',
    name: 'Photons per volume in thermal radiation',
    expression: 'n = 60.422*(boltzmannConstant*T/(planckConstant*speedOfLight))^3',
    variables: [
      defineVariable('n', 'Photons per volume', 'numberDensity'),
      defineVariable('T', 'Temperature', 'temperature'),
    ],
    solvable: { T: 'planckConstant*speedOfLight*cbrt(n/60.422)/boltzmannConstant' },
    ignores: ['Cavities as small as the peak wavelength', 'Light from other sources'],
    keywords: ['photon gas', 'microwave background', 'photon count'],
    example: {
      situation: 'A dark, closed room is at 293 K.',
      unknown: 'n',
      inputs: { T: '293 K' },
      expectedSiValues: [5.1029e14],
    },
  }),
  defineFormula({
    id: 'planet-equilibrium-temperature',
    name: 'Equilibrium temperature of a planet',
    expression: 'T = ((1 - A)*S/(4*stefanBoltzmannConstant))^(1/4)',
    variables: [
      defineVariable('T', 'Equilibrium temperature', 'temperature'),
      defineVariable('A', 'Albedo (fraction reflected)', 'fraction'),
      defineVariable('S', 'Intensity of the starlight', 'intensity'),
    ],
    solvable: {
      A: '1 - 4*stefanBoltzmannConstant*T^4/S',
      S: '4*stefanBoltzmannConstant*T^4/(1 - A)',
    },
    ignores: ['The greenhouse effect', 'Internal heat', 'Differences between day and night'],
    keywords: ['albedo', 'energy balance', 'greenhouse effect', 'solar constant'],
    example: {
      situation: 'Mars receives 586 W/m² of sunlight and reflects 25.0% of it.',
      unknown: 'T',
      inputs: { A: '25.0 %', S: '586 W/m^2' },
      expectedSiValues: [209.808],
    },
  }),
];
