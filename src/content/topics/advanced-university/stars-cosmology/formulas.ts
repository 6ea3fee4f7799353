import { defineFormula } from '@/domain/solver/formula';
import { defineVariable } from '@/domain/units/variable';

export const formulas = [
  defineFormula({
    id: 'stellar-luminosity',
    name: 'Luminosity of a star',
    expression: 'L = 4*pi*R^2*stefanBoltzmannConstant*T^4',
    variables: [
      defineVariable('L', 'Luminosity', 'luminosity'),
      defineVariable('R', 'Radius of the star', 'length', {
        commonValues: 'astronomicalRadius',
        defaultUnit: 'km',
      }),
      defineVariable('T', 'Surface temperature', 'temperature'),
    ],
    solvable: {
      R: 'sqrt(L/(4*pi*stefanBoltzmannConstant*T^4))',
      T: '(L/(4*pi*stefanBoltzmannConstant*R^2))^(1/4)',
    },
    ignores: ['Starspots', 'Flattening by rapid rotation'],
    keywords: ['Stefan-Boltzmann law', 'stellar radius', 'effective temperature', 'HR diagram'],
    example: {
      situation: 'Sirius A has a radius of 1.19 × 10⁶ km and a surface at 9900 K.',
      unknown: 'L',
      inputs: { R: '1.19e6 km', T: '9900 K' },
      expectedSiValues: [9.69296e27],
    },
  }),
  defineFormula({
    id: 'parallax-distance',
    name: 'Distance from parallax',
    expression: 'd = astronomicalUnit/tan(p)',
    variables: [
      defineVariable('d', 'Distance', 'astronomicalDistance', { defaultUnit: 'pc' }),
      defineVariable('p', 'Parallax angle', 'angle', {
        min: 0,
        max: Math.PI / 2,
        defaultUnit: 'arcsec',
      }),
    ],
    solvable: { p: 'atan(astronomicalUnit/d)' },
    ignores: ["The star's own motion across the sky", 'The small parallax of the background stars'],
    keywords: ['stellar parallax', 'parsec', 'arcsecond'],
    example: {
      situation: 'Vega shows a parallax of 0.130 arcseconds.',
      unknown: 'd',
      inputs: { p: '0.130 arcsec' },
      expectedSiValues: [2.3736e17],
    },
  }),
  defineFormula({
    id: 'distance-modulus',
    name: 'Distance modulus',
    expression: 'm - M = 5*log10(d/(10*parsec))',
    variables: [
      defineVariable('m', 'Apparent magnitude', 'stellarMagnitude'),
      defineVariable('M', 'Absolute magnitude', 'stellarMagnitude'),
      defineVariable('d', 'Distance', 'astronomicalDistance', { defaultUnit: 'pc' }),
    ],
    solvable: {
      m: '5*log10(d/(10*parsec)) + M',
      M: 'm - 5*log10(d/(10*parsec))',
      d: '10*parsec*10^((m - M)/5)',
    },
    ignores: ['Dimming by dust', 'Redshift at cosmological distances'],
    keywords: ['apparent magnitude', 'absolute magnitude', 'standard candle'],
    example: {
      situation: 'A Cepheid of absolute magnitude −4.00 appears at magnitude 14.5.',
      unknown: 'd',
      inputs: { m: '14.5', M: '-4.00' },
      expectedSiValues: [1.5465e21],
    },
  }),
  defineFormula({
    id: 'hubbles-law',
    name: "Hubble's law",
    expression: 'v = H_0*d',
    variables: [
      defineVariable('v', 'Recession speed', 'speed', {
        defaultUnit: 'km/s',
        max: undefined,
        limitReason: 'An approaching galaxy is not following the expansion.',
      }),
      defineVariable('H_0', 'Hubble constant', 'hubbleRate'),
      defineVariable('d', 'Distance', 'astronomicalDistance', { defaultUnit: 'Mpc' }),
    ],
    solvable: { H_0: 'v/d', d: 'v/H_0' },
    conditions: [
      {
        constraint: 'v <= 0.1*speedOfLight',
        reason:
          'This far out, the speed is no longer c times the redshift. It is the rate at which today’s distance grows, and it can exceed c.',
        isWarning: true,
      },
    ],
    ignores: [
      "A galaxy's own motion within its cluster",
      'Changes in the expansion rate over time',
    ],
    keywords: ['expanding universe', 'recession velocity', 'Hubble constant', 'galaxy distance'],
    example: {
      situation:
        'The Coma cluster recedes at 6900 km/s; take the Hubble constant as 70.0 km/(s·Mpc).',
      unknown: 'd',
      inputs: { v: '6900 km/s', H_0: '70.0 km/(s*Mpc)' },
      expectedSiValues: [3.0416e24],
    },
  }),
  defineFormula({
    id: 'redshift',
    name: 'Redshift',
    expression: 'z = (lambda_o - lambda_s)/lambda_s',
    variables: [
      defineVariable('z', 'Redshift', 'number', { min: -1, isMinExclusive: true }),
      defineVariable('lambda_o', 'Observed wavelength', 'wavelength', { defaultUnit: 'nm' }),
      defineVariable('lambda_s', 'Emitted wavelength', 'wavelength', { defaultUnit: 'nm' }),
    ],
    solvable: { lambda_o: '(1 + z)*lambda_s', lambda_s: 'lambda_o/(1 + z)' },
    ignores: ['Whether motion, gravity or expansion caused the shift'],
    keywords: ['spectral shift', 'quasar', 'blueshift', 'scale factor'],
    example: {
      situation: "A quasar's 121.6 nm hydrogen line arrives at 425.6 nm.",
      unknown: 'z',
      inputs: { lambda_o: '425.6 nm', lambda_s: '121.6 nm' },
      expectedSiValues: [2.5],
    },
  }),
  defineFormula({
    id: 'schwarzschild-radius',
    name: 'Schwarzschild radius',
    expression: 'R_s = 2*gravitationalConstant*M/speedOfLight^2',
    variables: [
      defineVariable('R_s', 'Radius of the event horizon', 'length', { defaultUnit: 'km' }),
      defineVariable('M', 'Mass', 'astronomicalMass'),
    ],
    solvable: { M: 'R_s*speedOfLight^2/(2*gravitationalConstant)' },
    ignores: ['The spin and charge of the black hole'],
    keywords: ['black hole', 'event horizon', 'general relativity'],
    example: {
      situation: 'A black hole in a binary system has a mass of 4.20 × 10³¹ kg.',
      unknown: 'R_s',
      inputs: { M: '4.20e31 kg' },
      expectedSiValues: [62379.7],
    },
  }),
  defineFormula({
    id: 'critical-density',
    name: 'Critical density of the universe',
    expression: 'rho_c = 3*H_0^2/(8*pi*gravitationalConstant)',
    variables: [
      defineVariable('rho_c', 'Critical density', 'density', { commonValues: undefined }),
      defineVariable('H_0', 'Hubble constant', 'hubbleRate'),
    ],
    solvable: { H_0: 'sqrt(8*pi*gravitationalConstant*rho_c/3)' },
    ignores: ['How the density is split among matter, radiation and dark energy'],
    keywords: ['Friedmann equation', 'flat universe', 'dark matter', 'dark energy'],
    example: {
      situation: 'The microwave background suggests a Hubble constant of 67.4 km/(s·Mpc).',
      unknown: 'rho_c',
      inputs: { H_0: '67.4 km/(s*Mpc)' },
      expectedSiValues: [8.53285e-27],
    },
  }),
  defineFormula({
    id: 'hubble-time',
    name: 'Hubble time',
    expression: 't_H = 1/H_0',
    variables: [
      defineVariable('t_H', 'Hubble time', 'time', { defaultUnit: 'yr' }),
      defineVariable('H_0', 'Hubble constant', 'hubbleRate'),
    ],
    solvable: { H_0: '1/t_H' },
    ignores: ['The slowing and later speeding up of the expansion'],
    keywords: ['age of the universe', 'Big Bang', 'expansion time'],
    example: {
      situation: 'Nearby supernovae suggest a Hubble constant of 73.0 km/(s·Mpc).',
      unknown: 't_H',
      inputs: { H_0: '73.0 km/(s*Mpc)' },
      expectedSiValues: [4.22696e17],
    },
  }),
  defineFormula({
    id: 'telescope-magnification',
    name: 'Magnification of a telescope',
    expression: 'M = -f_o/f_e',
    variables: [
      defineVariable('M', 'Angular magnification (negative if inverted)', 'number'),
      defineVariable('f_o', 'Focal length of the objective', 'length', {
        defaultUnit: 'mm',
        limitReason:
          'A converging eyepiece inverts the image, so enter the magnification as negative.',
      }),
      defineVariable('f_e', 'Eyepiece focal length (negative if diverging)', 'displacement', {
        defaultUnit: 'mm',
      }),
    ],
    solvable: { f_o: '-M*f_e', f_e: '-f_o/M' },
    ignores: ['A final image nearer than infinity', 'The limit on detail set by the aperture'],
    keywords: ['angular magnification', 'objective', 'eyepiece', 'refractor', 'reflector'],
    example: {
      situation: 'A telescope with a 1200 mm objective is fitted with a 25.0 mm eyepiece.',
      unknown: 'M',
      inputs: { f_o: '1200 mm', f_e: '25.0 mm' },
      expectedSiValues: [-48],
    },
  }),
  defineFormula({
    id: 'resolvable-separation',
    name: 'Smallest detail that an aperture resolves',
    expression: 's = 1.22*lambda*d/D',
    variables: [
      defineVariable('s', 'Smallest separation', 'length'),
      defineVariable('lambda', 'Wavelength', 'wavelength', {
        commonValues: 'lightWavelength',
        defaultUnit: 'nm',
      }),
      defineVariable('d', 'Distance to the object', 'length'),
      defineVariable('D', 'Diameter of the aperture', 'length'),
    ],
    solvable: { lambda: 's*D/(1.22*d)', d: 's*D/(1.22*lambda)', D: '1.22*lambda*d/s' },
    conditions: [
      {
        constraint: '1.22*lambda < D',
        reason:
          'The aperture must be wider than the wavelength to resolve anything. Check the units of both.',
      },
    ],
    ignores: ['Blur from the atmosphere', 'Imperfect optics and the size of the pixels'],
    keywords: ['Rayleigh criterion', 'diffraction limit', 'resolving power', 'telescope'],
    example: {
      situation: 'A 28.0 cm telescope views Jupiter, 6.40 × 10⁸ km away, through a 610 nm filter.',
      unknown: 's',
      inputs: { lambda: '610 nm', d: '6.40e8 km', D: '28.0 cm' },
      expectedSiValues: [1.70103e6],
    },
  }),
];
