import { defineFormula } from '@/domain/solver/formula';
import { defineVariable } from '@/domain/units/variable';

export const formulas = [
  defineFormula({
    id: 'double-slit-maxima',
    name: 'Bright fringes from two slits or a grating',
    expression: 'd*sin(theta) = m*lambda',
    variables: [
      defineVariable('d', 'Slit spacing', 'length', { defaultUnit: 'um' }),
      defineVariable('theta', 'Angle from the center', 'angle', { min: 0, max: Math.PI / 2 }),
      defineVariable('m', 'Order of the bright fringe', 'count'),
      defineVariable('lambda', 'Wavelength', 'wavelength', {
        commonValues: 'lightWavelength',
        defaultUnit: 'nm',
      }),
    ],
    solvable: {
      d: 'm*lambda/sin(theta)',
      theta: 'asin(m*lambda/d)',
      m: 'd*sin(theta)/lambda',
      lambda: 'd*sin(theta)/m',
    },
    noRealSolutionReason: {
      theta: 'This order does not exist: it needs a path difference larger than the slit spacing.',
    },
    ignores: ['The width of each slit, which dims some orders', 'Light arriving at a slant'],
    keywords: ["Young's experiment", 'constructive interference', 'slit spacing', 'order'],
    example: {
      situation:
        'Light of wavelength 532 nm passes two slits 40.0 µm apart, making a bright fringe of order 2.',
      unknown: 'theta',
      inputs: { d: '40.0 um', m: '2', lambda: '532 nm' },
      expectedSiValues: [0.0266031],
    },
  }),
  defineFormula({
    id: 'double-slit-minima',
    name: 'Dark fringes from two slits',
    expression: 'd*sin(theta) = (m + 1/2)*lambda',
    variables: [
      defineVariable('d', 'Slit spacing', 'length', { defaultUnit: 'um' }),
      defineVariable('theta', 'Angle from the center', 'angle', { min: 0, max: Math.PI / 2 }),
      defineVariable('m', 'Order (0 for the first dark fringe)', 'count'),
      defineVariable('lambda', 'Wavelength', 'wavelength', {
        commonValues: 'lightWavelength',
        defaultUnit: 'nm',
      }),
    ],
    solvable: {
      d: '(m + 1/2)*lambda/sin(theta)',
      theta: 'asin((m + 1/2)*lambda/d)',
      m: 'd*sin(theta)/lambda - 1/2',
      lambda: 'd*sin(theta)/(m + 1/2)',
    },
    noRealSolutionReason: {
      theta:
        'This dark fringe does not exist: it needs a path difference larger than the slit spacing.',
    },
    ignores: [
      'Unequal slits, which leave some light in the dark fringes',
      'Light arriving at a slant',
    ],
    keywords: ["Young's experiment", 'destructive interference', 'minimum'],
    example: {
      situation: 'Light of wavelength 650 nm makes its first dark fringe at 0.750°.',
      unknown: 'd',
      inputs: { theta: '0.750 deg', m: '0', lambda: '650 nm' },
      expectedSiValues: [2.48289e-5],
    },
  }),
  defineFormula({
    id: 'double-slit-fringe-position',
    name: 'Fringe position on a screen',
    expression: 'y = m*lambda*L/d',
    variables: [
      defineVariable('y', 'Distance from the central fringe', 'length', { defaultUnit: 'mm' }),
      defineVariable('m', 'Order (1 gives the fringe spacing)', 'count'),
      defineVariable('lambda', 'Wavelength', 'wavelength', {
        commonValues: 'lightWavelength',
        defaultUnit: 'nm',
      }),
      defineVariable('L', 'Distance to the screen', 'length'),
      defineVariable('d', 'Slit spacing', 'length', { defaultUnit: 'mm' }),
    ],
    solvable: { m: 'y*d/(lambda*L)', lambda: 'y*d/(m*L)', L: 'y*d/(m*lambda)', d: 'm*lambda*L/y' },
    conditions: [
      {
        constraint: 'm*lambda < d',
        reason:
          'This fringe does not exist: its path difference would be longer than the slit spacing.',
      },
      {
        constraint: 'y < L/5',
        reason:
          'The angle is too wide for this approximation, which is off by 2% or more. Find the angle of the fringe first.',
        isWarning: true,
      },
    ],
    ignores: ['Angles above about 10°', 'The width of each slit'],
    keywords: ['fringe spacing', "Young's double slit", 'small angle'],
    example: {
      situation:
        'Slits 0.250 mm apart put bright fringe number 4 at 20.2 mm on a screen 2.00 m away.',
      unknown: 'lambda',
      inputs: { y: '20.2 mm', m: '4', L: '2.00 m', d: '0.250 mm' },
      expectedSiValues: [6.3125e-7],
    },
  }),
  defineFormula({
    id: 'diffraction-grating',
    name: 'Diffraction grating',
    expression: 'sin(theta) = m*N*lambda',
    variables: [
      defineVariable('theta', 'Angle from the center', 'angle', { min: 0, max: Math.PI / 2 }),
      defineVariable('m', 'Order', 'count'),
      defineVariable('N', 'Lines per length', 'inverseLength', { defaultUnit: '1/mm' }),
      defineVariable('lambda', 'Wavelength', 'wavelength', {
        commonValues: 'lightWavelength',
        defaultUnit: 'nm',
      }),
    ],
    solvable: {
      theta: 'asin(m*N*lambda)',
      m: 'sin(theta)/(N*lambda)',
      N: 'sin(theta)/(m*lambda)',
      lambda: 'sin(theta)/(m*N)',
    },
    noRealSolutionReason: {
      theta: 'This order does not exist: it would have to leave at more than 90°.',
    },
    ignores: ['Light arriving at a slant', 'How the light is shared among the orders'],
    keywords: ['lines per millimeter', 'spectrometer', 'spectrum', 'order'],
    example: {
      situation:
        'Mercury light of wavelength 546 nm meets a grating ruled at 600 per mm, in order 1.',
      unknown: 'theta',
      inputs: { m: '1', N: '600 1/mm', lambda: '546 nm' },
      expectedSiValues: [0.333762],
    },
  }),
  defineFormula({
    id: 'single-slit-minima',
    name: 'Dark fringes from a single slit',
    expression: 'a*sin(theta) = m*lambda',
    variables: [
      defineVariable('a', 'Slit width', 'length', { defaultUnit: 'um' }),
      defineVariable('theta', 'Angle of the dark fringe', 'angle', { min: 0, max: Math.PI / 2 }),
      defineVariable('m', 'Number of the dark fringe', 'quantumNumber'),
      defineVariable('lambda', 'Wavelength', 'wavelength', {
        commonValues: 'lightWavelength',
        defaultUnit: 'nm',
      }),
    ],
    solvable: {
      a: 'm*lambda/sin(theta)',
      theta: 'asin(m*lambda/a)',
      m: 'a*sin(theta)/lambda',
      lambda: 'a*sin(theta)/m',
    },
    noRealSolutionReason: { theta: 'The slit is too narrow to make this dark fringe.' },
    ignores: ['A screen close to the slit', "The thickness of the slit's edges"],
    keywords: ['single-slit diffraction', 'central maximum', 'slit width', 'minimum'],
    example: {
      situation: 'A 633 nm laser through a narrow slit makes its first dark fringe at 0.480°.',
      unknown: 'a',
      inputs: { theta: '0.480 deg', m: '1', lambda: '633 nm' },
      expectedSiValues: [7.55597e-5],
    },
  }),
  defineFormula({
    id: 'rayleigh-criterion',
    name: 'Rayleigh criterion',
    expression: 'theta = 1.22*lambda/D',
    variables: [
      defineVariable('theta', 'Smallest resolvable angle', 'angle', {
        min: 0,
        max: 0.5,
        defaultUnit: 'rad',
        limitReason: 'This small-angle form needs an aperture several wavelengths wide.',
      }),
      defineVariable('lambda', 'Wavelength', 'wavelength', {
        commonValues: 'lightWavelength',
        defaultUnit: 'nm',
      }),
      defineVariable('D', 'Diameter of the aperture', 'length'),
    ],
    solvable: { lambda: 'theta*D/1.22', D: '1.22*lambda/theta' },
    ignores: [
      'Blur from the atmosphere and imperfect optics',
      'Apertures only a few wavelengths wide',
    ],
    keywords: [
      'angular resolution',
      'diffraction limit',
      'Airy disk',
      'resolving power',
      'aperture',
    ],
    example: {
      situation: 'A backyard telescope with a 20.0 cm mirror views a double star at 510 nm.',
      unknown: 'theta',
      inputs: { lambda: '510 nm', D: '20.0 cm' },
      expectedSiValues: [3.111e-6],
    },
  }),
  defineFormula({
    id: 'thin-film-half-wave',
    name: 'Thin film with a whole-wave path',
    expression: '2*n*t = m*lambda',
    variables: [
      defineVariable('n', 'Index of the film', 'refractiveIndex'),
      defineVariable('t', 'Thickness of the film', 'length', { defaultUnit: 'nm' }),
      defineVariable('m', 'Order (dark with one phase flip, otherwise bright)', 'count'),
      defineVariable('lambda', 'Wavelength in vacuum', 'wavelength', {
        commonValues: 'lightWavelength',
        defaultUnit: 'nm',
      }),
    ],
    solvable: { n: 'm*lambda/(2*t)', t: 'm*lambda/(2*n)', m: '2*n*t/lambda', lambda: '2*n*t/m' },
    ignores: [
      'Light arriving at a slant',
      'Repeated reflections inside the film',
      'Transmitted light, for which bright and dark swap',
    ],
    keywords: ['thin-film interference', 'soap bubble dark', 'oil film', 'air wedge'],
    example: {
      situation: 'A soap film of index 1.34 reflects no 590 nm light, in order 1.',
      unknown: 't',
      inputs: { n: '1.34', m: '1', lambda: '590 nm' },
      expectedSiValues: [2.20149e-7],
    },
  }),
  defineFormula({
    id: 'thin-film-quarter-wave',
    name: 'Thin film with a half-wave path',
    expression: '2*n*t = (m + 1/2)*lambda',
    variables: [
      defineVariable('n', 'Index of the film', 'refractiveIndex'),
      defineVariable('t', 'Thickness of the film', 'length', { defaultUnit: 'nm' }),
      defineVariable('m', 'Order (bright with one phase flip, otherwise dark)', 'count'),
      defineVariable('lambda', 'Wavelength in vacuum', 'wavelength', {
        commonValues: 'lightWavelength',
        defaultUnit: 'nm',
      }),
    ],
    solvable: {
      n: '(m + 1/2)*lambda/(2*t)',
      t: '(m + 1/2)*lambda/(2*n)',
      m: '2*n*t/lambda - 1/2',
      lambda: '2*n*t/(m + 1/2)',
    },
    ignores: [
      'Light arriving at a slant',
      'Unequal strength of the two reflections',
      'Transmitted light, for which bright and dark swap',
    ],
    keywords: [
      'antireflection coating',
      'quarter-wave',
      'soap bubble bright',
      'thin-film interference',
    ],
    example: {
      situation:
        'A solar cell gets the thinnest coating of index 2.00 that cancels reflection at 620 nm.',
      unknown: 't',
      inputs: { n: '2.00', m: '0', lambda: '620 nm' },
      expectedSiValues: [7.75e-8],
    },
  }),
  defineFormula({
    id: 'michelson-interferometer',
    name: 'Michelson interferometer',
    expression: 'Delta_d = m*lambda/2',
    variables: [
      defineVariable('Delta_d', 'Distance the mirror moves', 'length', { defaultUnit: 'um' }),
      defineVariable('m', 'Fringes that pass', 'coefficient'),
      defineVariable('lambda', 'Wavelength', 'wavelength', {
        commonValues: 'lightWavelength',
        defaultUnit: 'nm',
      }),
    ],
    solvable: { m: '2*Delta_d/lambda', lambda: '2*Delta_d/m' },
    ignores: ['Changes in the index of the air', 'Tilt of the moving mirror'],
    keywords: ['fringe count', 'mirror displacement', 'interferometry'],
    example: {
      situation:
        'A growing crystal nudges one mirror, and a counter logs 174 fringes of 594 nm light.',
      unknown: 'Delta_d',
      inputs: { m: '174', lambda: '594 nm' },
      expectedSiValues: [5.1678e-5],
    },
  }),
  defineFormula({
    id: 'grating-resolving-power',
    name: 'Resolving power of a grating',
    expression: 'lambda/Delta_lambda = m*N',
    variables: [
      defineVariable('lambda', 'Average wavelength', 'wavelength', {
        commonValues: 'lightWavelength',
        defaultUnit: 'nm',
      }),
      defineVariable('Delta_lambda', 'Smallest resolvable difference', 'wavelength', {
        defaultUnit: 'nm',
      }),
      defineVariable('m', 'Order', 'quantumNumber'),
      defineVariable('N', 'Lines that are lit', 'coefficient'),
    ],
    solvable: {
      lambda: 'm*N*Delta_lambda',
      Delta_lambda: 'lambda/(m*N)',
      m: 'lambda/(N*Delta_lambda)',
      N: 'lambda/(m*Delta_lambda)',
    },
    ignores: ['The width of the entrance slit', 'Errors in the ruling'],
    keywords: ['spectral resolution', 'doublet', 'chromatic resolving power'],
    example: {
      situation: 'Light near 486 nm covers 2400 lines of a grating and is viewed in order 2.',
      unknown: 'Delta_lambda',
      inputs: { lambda: '486 nm', m: '2', N: '2400' },
      expectedSiValues: [1.0125e-10],
    },
  }),
];
