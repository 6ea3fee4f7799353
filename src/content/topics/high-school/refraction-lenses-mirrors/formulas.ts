import { defineFormula } from '@/domain/solver/formula';
import { defineVariable } from '@/domain/units/variable';

const FOCAL_POINT_REASONS = {
  d_i: 'The object is at the focal point, so the rays leave parallel and the image is at infinity.',
  d_o: 'Only an object at infinity has its image at the focal point.',
};

export const formulas = [
  defineFormula({
    id: 'snells-law',
    name: "Snell's law",
    expression: 'n_1*sin(theta_1) = n_2*sin(theta_2)',
    variables: [
      defineVariable('n_1', 'Index of the first medium', 'refractiveIndex'),
      defineVariable('theta_1', 'Angle of incidence', 'angle', { min: 0, max: Math.PI / 2 }),
      defineVariable('n_2', 'Index of the second medium', 'refractiveIndex'),
      defineVariable('theta_2', 'Angle of refraction', 'angle', { min: 0, max: Math.PI / 2 }),
    ],
    solvable: {
      n_1: 'n_2*sin(theta_2)/sin(theta_1)',
      theta_1: 'asin(n_2*sin(theta_2)/n_1)',
      n_2: 'n_1*sin(theta_1)/sin(theta_2)',
      theta_2: 'asin(n_1*sin(theta_1)/n_2)',
    },
    noRealSolutionReason: {
      theta_2:
        'The ray is past the critical angle, so total internal reflection keeps it in the first medium.',
      theta_1:
        'No incoming ray bends that far from the normal. A ray sent back along that path would undergo total internal reflection.',
    },
    ignores: [
      'The part of the light that is reflected',
      'Dispersion, which gives each color its own index',
    ],
    keywords: [
      'refraction',
      'bending of light',
      'angle of incidence',
      'index of refraction',
      'n = sin i / sin r',
    ],
    example: {
      situation: 'Sunlight in air meets a pond of index 1.33 at 50.0° to the normal.',
      unknown: 'theta_2',
      inputs: { n_1: '1.00', theta_1: '50.0 deg', n_2: '1.33' },
      expectedSiValues: [0.613794],
    },
  }),
  defineFormula({
    id: 'critical-angle',
    name: 'Critical angle',
    expression: 'sin(theta_c) = n_2/n_1',
    variables: [
      defineVariable('theta_c', 'Critical angle', 'angle', { min: 0, max: Math.PI / 2 }),
      defineVariable('n_1', 'Index where the light starts', 'refractiveIndex'),
      defineVariable('n_2', 'Index beyond the boundary', 'refractiveIndex'),
    ],
    solvable: { theta_c: 'asin(n_2/n_1)', n_1: 'n_2/sin(theta_c)', n_2: 'n_1*sin(theta_c)' },
    noRealSolutionReason: {
      theta_c:
        'There is no critical angle: total internal reflection needs the light to start in the higher index.',
    },
    ignores: [
      'Scratches or dirt on the boundary',
      'Light leaking across a gap thinner than a wavelength',
    ],
    keywords: ['total internal reflection', 'optical fiber', 'light pipe'],
    example: {
      situation: 'An acrylic light pipe of index 1.49 is dipped in water of index 1.33.',
      unknown: 'theta_c',
      inputs: { n_1: '1.49', n_2: '1.33' },
      expectedSiValues: [1.10312],
    },
  }),
  defineFormula({
    id: 'thin-lens-equation',
    name: 'Thin lens and mirror equation',
    expression: '1/f = 1/d_o + 1/d_i',
    variables: [
      defineVariable('f', 'Focal length (negative if diverging)', 'displacement', {
        canBeInfinite: true,
        defaultUnit: 'cm',
      }),
      defineVariable('d_o', 'Object distance', 'displacement', {
        canBeInfinite: true,
        defaultUnit: 'cm',
      }),
      defineVariable('d_i', 'Image distance (negative if virtual)', 'displacement', {
        canBeInfinite: true,
        defaultUnit: 'cm',
      }),
    ],
    solvable: { f: '1/(1/d_o + 1/d_i)', d_o: '1/(1/f - 1/d_i)', d_i: '1/(1/f - 1/d_o)' },
    poleReasons: FOCAL_POINT_REASONS,
    ignores: [
      'The thickness of the lens',
      'Rays far from the axis',
      'The slightly different focus of each color',
    ],
    keywords: [
      'lens formula',
      'mirror equation',
      'image distance',
      'object distance',
      'focal length',
      '1/f = 1/u + 1/v',
      'object at infinity',
      'focal point',
    ],
    example: {
      situation: 'A candle stands 36.0 cm from a converging lens of focal length 12.0 cm.',
      unknown: 'd_i',
      inputs: { f: '12.0 cm', d_o: '36.0 cm' },
      expectedSiValues: [0.18],
    },
  }),
  defineFormula({
    id: 'magnification-distances',
    name: 'Magnification from distances',
    expression: 'm = -d_i/d_o',
    variables: [
      defineVariable('m', 'Magnification (negative if inverted)', 'number'),
      defineVariable('d_i', 'Image distance (negative if virtual)', 'displacement', {
        defaultUnit: 'cm',
      }),
      defineVariable('d_o', 'Object distance', 'displacement', { defaultUnit: 'cm' }),
    ],
    solvable: { d_i: '-m*d_o', d_o: '-d_i/m' },
    ignores: ['The depth of the object along the axis', 'Distortion near the edge of the image'],
    keywords: ['lateral magnification', 'linear magnification', 'inverted', 'upright'],
    example: {
      situation: 'A projector lens is 8.00 cm from its display chip and 3.20 m from the screen.',
      unknown: 'm',
      inputs: { d_i: '3.20 m', d_o: '8.00 cm' },
      expectedSiValues: [-40],
    },
  }),
  defineFormula({
    id: 'magnification-focal-length',
    name: 'Magnification from the focal length',
    expression: 'm = f/(f - d_o)',
    variables: [
      defineVariable('m', 'Magnification (negative if inverted)', 'number'),
      defineVariable('f', 'Focal length (negative if diverging)', 'displacement', {
        defaultUnit: 'cm',
      }),
      defineVariable('d_o', 'Object distance', 'displacement', { defaultUnit: 'cm' }),
    ],
    solvable: { f: 'm*d_o/(m - 1)', d_o: 'f*(1 - 1/m)' },
    poleReasons: { m: FOCAL_POINT_REASONS.d_i },
    ignores: ['The thickness of the lens', 'Distortion near the edge of the image'],
    keywords: [
      'lateral magnification',
      'where to place the object',
      'image size',
      'lens',
      'mirror',
    ],
    example: {
      situation:
        'A dentist holds a concave mirror of focal length 20.0 mm at 12.0 mm from a tooth.',
      unknown: 'm',
      inputs: { f: '20.0 mm', d_o: '12.0 mm' },
      expectedSiValues: [2.5],
    },
  }),
  defineFormula({
    id: 'lens-power-distances',
    name: 'Lens power from object and image distances',
    expression: 'P = 1/d_o + 1/d_i',
    variables: [
      defineVariable('P', 'Lens power', 'opticalPower'),
      defineVariable('d_o', 'Object distance', 'displacement', {
        canBeInfinite: true,
        defaultUnit: 'cm',
      }),
      defineVariable('d_i', 'Image distance (negative if virtual)', 'displacement', {
        canBeInfinite: true,
        defaultUnit: 'cm',
      }),
    ],
    solvable: { d_o: '1/(P - 1/d_i)', d_i: '1/(P - 1/d_o)' },
    poleReasons: FOCAL_POINT_REASONS,
    ignores: ['The gap between eyeglasses and the eye', 'Astigmatism', 'The fluid inside the eye'],
    keywords: [
      'eye',
      'accommodation',
      'nearsighted',
      'farsighted',
      'vision correction',
      'diopter',
      'glasses',
    ],
    example: {
      situation: 'A contact lens must give a page 30.0 cm away a virtual image at −75.0 cm.',
      unknown: 'P',
      inputs: { d_o: '30.0 cm', d_i: '-75.0 cm' },
      expectedSiValues: [2],
    },
  }),
  defineFormula({
    id: 'lensmakers-equation',
    name: "Lensmaker's equation",
    expression: '1/f = (n/n_0 - 1)*(1/R_1 - 1/R_2)',
    variables: [
      defineVariable('f', 'Focal length', 'displacement', { defaultUnit: 'cm' }),
      defineVariable('n', 'Index of the lens', 'refractiveIndex'),
      defineVariable('n_0', 'Index of the surroundings', 'refractiveIndex'),
      defineVariable('R_1', 'Front radius (positive if convex, infinite if flat)', 'displacement', {
        canBeInfinite: true,
        defaultUnit: 'cm',
      }),
      defineVariable('R_2', 'Back radius (negative if convex, infinite if flat)', 'displacement', {
        canBeInfinite: true,
        defaultUnit: 'cm',
      }),
    ],
    solvable: {
      f: '1/((n/n_0 - 1)*(1/R_1 - 1/R_2))',
      n: 'n_0*(1 + 1/(f*(1/R_1 - 1/R_2)))',
      n_0: 'n/(1 + 1/(f*(1/R_1 - 1/R_2)))',
      R_1: '1/(n_0/(f*(n - n_0)) + 1/R_2)',
      R_2: '1/(1/R_1 - n_0/(f*(n - n_0)))',
    },
    ignores: ['The thickness of the lens', 'Rays far from the axis'],
    keywords: [
      'lens maker',
      'radius of curvature',
      'biconvex',
      'biconcave',
      'meniscus',
      'plano-convex',
    ],
    example: {
      situation: 'A biconvex lens of index 1.52 in air has radii of 18.0 cm and −24.0 cm.',
      unknown: 'f',
      inputs: { n: '1.52', n_0: '1.00', R_1: '18.0 cm', R_2: '-24.0 cm' },
      expectedSiValues: [0.197802],
    },
  }),
  defineFormula({
    id: 'refracting-surface',
    name: 'Image in one refracting surface',
    expression: 'n_1/d_o + n_2/d_i = (n_2 - n_1)/R',
    variables: [
      defineVariable('n_1', 'Index on the object side', 'refractiveIndex'),
      defineVariable('n_2', 'Index beyond the surface', 'refractiveIndex'),
      defineVariable('d_o', 'Object distance', 'displacement', {
        canBeInfinite: true,
        defaultUnit: 'cm',
      }),
      defineVariable('d_i', 'Image distance (negative if virtual)', 'displacement', {
        canBeInfinite: true,
        defaultUnit: 'cm',
      }),
      defineVariable('R', 'Radius (positive if convex toward the object)', 'displacement', {
        canBeInfinite: true,
        defaultUnit: 'cm',
      }),
    ],
    solvable: {
      n_1: 'n_2*(1/R - 1/d_i)/(1/R + 1/d_o)',
      n_2: 'n_1*(1/R + 1/d_o)/(1/R - 1/d_i)',
      d_o: 'n_1/((n_2 - n_1)/R - n_2/d_i)',
      d_i: 'n_2/((n_2 - n_1)/R - n_1/d_o)',
      R: '(n_2 - n_1)/(n_1/d_o + n_2/d_i)',
    },
    ignores: ['Rays far from the axis', 'Any second surface behind the first'],
    keywords: ['spherical surface', 'cornea', 'fishbowl', 'glass rod'],
    example: {
      situation:
        'An LED in air is 15.0 cm from the end of a glass rod of index 1.50, rounded to a radius of 2.50 cm.',
      unknown: 'd_i',
      inputs: { n_1: '1.00', n_2: '1.50', d_o: '15.0 cm', R: '2.50 cm' },
      expectedSiValues: [0.1125],
    },
  }),
  defineFormula({
    id: 'magnifier-angular-magnification',
    name: 'Magnifying glass',
    expression: 'M = 1 + N/f',
    variables: [
      defineVariable('M', 'Angular magnification (image at the near point)', 'coefficient', {
        min: 1,
      }),
      defineVariable('N', 'Near point of the eye', 'length', {
        defaultText: '25.0',
        defaultUnit: 'cm',
      }),
      defineVariable('f', 'Focal length', 'length', { defaultUnit: 'cm' }),
    ],
    solvable: { N: 'f*(M - 1)', f: 'N/(M - 1)' },
    ignores: [
      'Viewing with a relaxed eye, which lowers $M$ by 1',
      'The gap between the lens and the eye',
    ],
    keywords: ['simple magnifier', 'loupe', 'angular magnification', 'near point'],
    example: {
      situation: 'A jeweler with a near point of 25.0 cm uses a loupe of focal length 4.00 cm.',
      unknown: 'M',
      inputs: { N: '25.0 cm', f: '4.00 cm' },
      expectedSiValues: [7.25],
    },
  }),
  defineFormula({
    id: 'microscope-magnification',
    name: 'Compound microscope',
    expression: 'M = L*nearPointDistance/(f_o*f_e)',
    variables: [
      defineVariable('M', 'Size of the magnification', 'coefficient'),
      defineVariable('L', 'Distance between the inner focal points', 'length', {
        defaultUnit: 'cm',
      }),
      defineVariable('f_o', 'Focal length of the objective', 'length', { defaultUnit: 'mm' }),
      defineVariable('f_e', 'Focal length of the eyepiece', 'length', { defaultUnit: 'mm' }),
    ],
    solvable: {
      L: 'M*f_o*f_e/nearPointDistance',
      f_o: 'nearPointDistance*L/(f_e*M)',
      f_e: 'nearPointDistance*L/(f_o*M)',
    },
    ignores: [
      'The image being inverted',
      'A final image nearer than infinity',
      'Near points other than 25 cm',
    ],
    keywords: ['objective', 'eyepiece', 'tube length', 'magnifying power'],
    example: {
      situation:
        'A microscope has a 4.00 mm objective, a 20.0 mm eyepiece and a tube length of 18.0 cm.',
      unknown: 'M',
      inputs: { L: '18.0 cm', f_o: '4.00 mm', f_e: '20.0 mm' },
      expectedSiValues: [562.5],
    },
  }),
];
