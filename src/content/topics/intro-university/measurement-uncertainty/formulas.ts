import { defineFormula } from '@/domain/solver/formula';
import { defineVariable } from '@/domain/units/variable';

export const formulas = [
  defineFormula({
    id: 'relative-uncertainty',
    name: 'Relative uncertainty of a length',
    expression: 'r = Delta_x/x',
    variables: [
      defineVariable('r', 'Relative uncertainty', 'ratio', { defaultUnit: '%' }),
      defineVariable('Delta_x', 'Absolute uncertainty', 'length'),
      defineVariable('x', 'Measured length', 'length'),
    ],
    solvable: { Delta_x: 'r*x', x: 'Delta_x/r' },
    ignores: ['Systematic errors that the stated uncertainty leaves out'],
    keywords: ['percent uncertainty', 'fractional uncertainty', 'precision'],
    example: {
      situation: 'A pendulum is measured as 85.0 cm long, give or take 0.30 cm.',
      unknown: 'r',
      inputs: { Delta_x: '0.30 cm', x: '85.0 cm' },
      expectedSiValues: [0.00352941],
    },
  }),
  defineFormula({
    id: 'percent-error',
    name: 'Percent error',
    expression: 'epsilon = (x - x_0)/x_0',
    variables: [
      defineVariable('epsilon', 'Signed relative error', 'signedRatio', { defaultUnit: '%' }),
      defineVariable('x', 'Measured value, in any unit', 'number'),
      defineVariable('x_0', 'Accepted value, in the same unit', 'number'),
    ],
    solvable: { x: 'x_0*(1 + epsilon)', x_0: 'x/(1 + epsilon)' },
    ignores: ['The uncertainty of both values, which decides whether the error matters'],
    keywords: ['accuracy', 'accepted value', 'percent difference'],
    example: {
      situation:
        'An echo experiment gives 352 for the speed of sound in m/s, where the accepted value is 343.',
      unknown: 'epsilon',
      inputs: { x: '352', x_0: '343' },
      expectedSiValues: [0.0262391],
    },
  }),
  defineFormula({
    id: 'uncertainty-of-sum',
    name: 'Uncertainty of a sum or difference',
    expression: 'Delta_z = sqrt(Delta_x^2 + Delta_y^2)',
    variables: [
      defineVariable('Delta_z', 'Uncertainty of the result', 'length'),
      defineVariable('Delta_x', 'Uncertainty of the first length', 'length'),
      defineVariable('Delta_y', 'Uncertainty of the second length', 'length'),
    ],
    solvable: { Delta_x: 'sqrt(Delta_z^2 - Delta_y^2)', Delta_y: 'sqrt(Delta_z^2 - Delta_x^2)' },
    noRealSolutionReason: {
      Delta_x: 'The total uncertainty cannot be smaller than one of its parts.',
      Delta_y: 'The total uncertainty cannot be smaller than one of its parts.',
    },
    ignores: ['Errors that both measurements share, such as a stretched tape'],
    keywords: ['error propagation', 'quadrature', 'absolute uncertainty'],
    example: {
      situation: "A cart's start and end positions are uncertain by 2.0 mm and 5.0 mm.",
      unknown: 'Delta_z',
      inputs: { Delta_x: '2.0 mm', Delta_y: '5.0 mm' },
      expectedSiValues: [0.00538516],
    },
  }),
  defineFormula({
    id: 'uncertainty-of-product',
    name: 'Uncertainty of a product or quotient',
    expression: 'r_z = sqrt(r_x^2 + r_y^2)',
    variables: [
      defineVariable('r_z', 'Relative uncertainty of the result', 'ratio', { defaultUnit: '%' }),
      defineVariable('r_x', 'Relative uncertainty of the first factor', 'ratio', {
        defaultUnit: '%',
      }),
      defineVariable('r_y', 'Relative uncertainty of the second factor', 'ratio', {
        defaultUnit: '%',
      }),
    ],
    solvable: { r_x: 'sqrt(r_z^2 - r_y^2)', r_y: 'sqrt(r_z^2 - r_x^2)' },
    noRealSolutionReason: {
      r_x: 'The total uncertainty cannot be smaller than one of its parts.',
      r_y: 'The total uncertainty cannot be smaller than one of its parts.',
    },
    ignores: [
      'Correlation between the two factors',
      'Higher-order terms, which matter above about 10%',
    ],
    keywords: ['error propagation', 'quadrature', 'relative uncertainty'],
    example: {
      situation: 'A speed comes from a distance known to 1.5% and a time known to 2.0%.',
      unknown: 'r_z',
      inputs: { r_x: '1.5 %', r_y: '2.0 %' },
      expectedSiValues: [0.025],
    },
  }),
  defineFormula({
    id: 'uncertainty-of-power',
    name: 'Uncertainty of a power',
    expression: 'r_z = n*r_x',
    variables: [
      defineVariable('r_z', 'Relative uncertainty of the result', 'ratio', { defaultUnit: '%' }),
      defineVariable('n', 'Size of the exponent', 'coefficient'),
      defineVariable('r_x', 'Relative uncertainty of the base', 'ratio', { defaultUnit: '%' }),
    ],
    solvable: { n: 'r_z/r_x', r_x: 'r_z/n' },
    ignores: ['Uncertainty in the exponent', 'Higher-order terms, which matter above about 10%'],
    keywords: ['error propagation', 'exponent', 'square', 'cube', 'root'],
    example: {
      situation:
        "A ball's volume goes as its radius to the power 3.0, and the radius is known to 0.80%.",
      unknown: 'r_z',
      inputs: { n: '3.0', r_x: '0.80 %' },
      expectedSiValues: [0.024],
    },
  }),
  defineFormula({
    id: 'standard-error',
    name: 'Standard error of the mean',
    expression: 's_mean = s/sqrt(N)',
    variables: [
      defineVariable('s_mean', 'Standard error, in the unit of the readings', 'coefficient'),
      defineVariable('s', 'Standard deviation of the readings', 'coefficient'),
      defineVariable('N', 'Number of readings', 'count', { min: 1 }),
    ],
    solvable: { s: 's_mean*sqrt(N)', N: '(s/s_mean)^2' },
    ignores: [
      'Systematic error, which averaging cannot reduce',
      'Drift from one reading to the next',
    ],
    keywords: ['standard deviation', 'repeated readings', 'averaging'],
    example: {
      situation: 'A set of 16 stopwatch readings, in seconds, has a standard deviation of 0.12.',
      unknown: 's_mean',
      inputs: { s: '0.12', N: '16' },
      expectedSiValues: [0.03],
    },
  }),
  defineFormula({
    id: 'resolution-uncertainty',
    name: 'Uncertainty from a digital display',
    expression: 'u = d/sqrt(12)',
    variables: [
      defineVariable('u', 'Standard uncertainty', 'length', { defaultUnit: 'mm' }),
      defineVariable('d', 'Smallest displayed step', 'length', { defaultUnit: 'mm' }),
    ],
    solvable: { d: 'u*sqrt(12)' },
    ignores: ['Calibration error', 'Noise that makes the last digit flicker'],
    keywords: ['resolution', 'rounding', 'uniform distribution', 'least count'],
    example: {
      situation: 'A digital caliper reads in steps of 0.010 mm.',
      unknown: 'u',
      inputs: { d: '0.010 mm' },
      expectedSiValues: [2.88675e-6],
    },
  }),
  defineFormula({
    id: 'counting-uncertainty',
    name: 'Uncertainty of a count',
    expression: 'sigma = sqrt(N)',
    variables: [
      defineVariable('sigma', 'Standard uncertainty of the count', 'coefficient'),
      defineVariable('N', 'Number of events', 'coefficient'),
    ],
    solvable: { N: 'sigma^2' },
    ignores: [
      'Background counts and detector dead time',
      'The lopsided spread of very small counts',
    ],
    keywords: ['Poisson statistics', 'square root rule', 'Geiger counter'],
    example: {
      situation: 'A detector records 1440 clicks in a minute.',
      unknown: 'sigma',
      inputs: { N: '1440' },
      expectedSiValues: [37.9473],
    },
  }),
  defineFormula({
    id: 'discrepancy-in-sigmas',
    name: 'Agreement of two results',
    expression: 'z = (x_1 - x_2)/sqrt(sigma_1^2 + sigma_2^2)',
    variables: [
      defineVariable('z', 'Difference in standard deviations', 'number'),
      defineVariable('x_1', 'First result, in any unit', 'number'),
      defineVariable('sigma_1', 'Uncertainty of the first result', 'coefficient'),
      defineVariable('x_2', 'Second result, in the same unit', 'number'),
      defineVariable('sigma_2', 'Uncertainty of the second result', 'coefficient'),
    ],
    solvable: {
      x_1: 'x_2 + z*sqrt(sigma_1^2 + sigma_2^2)',
      sigma_1: 'sqrt((x_1 - x_2)^2/z^2 - sigma_2^2)',
      x_2: 'x_1 - z*sqrt(sigma_1^2 + sigma_2^2)',
      sigma_2: 'sqrt((x_1 - x_2)^2/z^2 - sigma_1^2)',
    },
    noRealSolutionReason: {
      sigma_1:
        'The other uncertainty alone already makes the difference less significant than that.',
      sigma_2:
        'The other uncertainty alone already makes the difference less significant than that.',
    },
    ignores: ['Errors that both results share', 'Errors that are not normally distributed'],
    keywords: ['z-score', 'discrepancy', 'significance', 'standard deviations'],
    example: {
      situation: 'Two groups measure g, in m/s², as 9.86 ± 0.040 and 9.77 ± 0.030.',
      unknown: 'z',
      inputs: { x_1: '9.86', sigma_1: '0.040', x_2: '9.77', sigma_2: '0.030' },
      expectedSiValues: [1.8],
    },
  }),
  defineFormula({
    id: 'weighted-mean',
    name: 'Weighted mean of two results',
    expression: 'x = (x_1*sigma_2^2 + x_2*sigma_1^2)/(sigma_1^2 + sigma_2^2)',
    variables: [
      defineVariable('x', 'Best estimate', 'number'),
      defineVariable('x_1', 'First result, in any unit', 'number'),
      defineVariable('sigma_1', 'Uncertainty of the first result', 'coefficient'),
      defineVariable('x_2', 'Second result, in the same unit', 'number'),
      defineVariable('sigma_2', 'Uncertainty of the second result', 'coefficient'),
    ],
    solvable: {
      x_1: 'x + (x - x_2)*sigma_1^2/sigma_2^2',
      sigma_1: 'sigma_2*sqrt((x_1 - x)/(x - x_2))',
      x_2: 'x + (x - x_1)*sigma_2^2/sigma_1^2',
      sigma_2: 'sigma_1*sqrt((x_2 - x)/(x - x_1))',
    },
    noRealSolutionReason: {
      sigma_1: 'A weighted mean always lies between the two results.',
      sigma_2: 'A weighted mean always lies between the two results.',
    },
    ignores: ['Errors that both results share', 'Results that disagree too much to be combined'],
    keywords: ['best estimate', 'combine measurements', 'inverse variance'],
    example: {
      situation: 'Two measurements of a focal length, in cm, give 15.2 ± 0.20 and 14.7 ± 0.40.',
      unknown: 'x',
      inputs: { x_1: '15.2', sigma_1: '0.20', x_2: '14.7', sigma_2: '0.40' },
      expectedSiValues: [15.1],
    },
  }),
];
