import { defineFormula } from '@/domain/solver/formula';
import { defineVariable } from '@/domain/units/variable';

export const formulas = [
  defineFormula({
    id: 'light-wave-speed',
    name: 'Frequency and wavelength of light',
    expression: 'speedOfLight = f*lambda',
    variables: [
      defineVariable('f', 'Frequency', 'frequency'),
      defineVariable('lambda', 'Wavelength', 'wavelength', {
        commonValues: 'lightWavelength',
        defaultUnit: 'nm',
      }),
    ],
    solvable: { f: 'speedOfLight/lambda', lambda: 'speedOfLight/f' },
    ignores: ['The slower speed of light in glass, water and other materials'],
    keywords: ['color', 'spectrum', 'radio wave', 'electromagnetic wave', 'speed of light'],
    example: {
      situation: 'A green laser pointer gives out light of wavelength 532 nm.',
      unknown: 'f',
      inputs: { lambda: '532 nm' },
      expectedSiValues: [5.6352e14],
    },
  }),
  defineFormula({
    id: 'law-of-reflection',
    name: 'Law of reflection',
    expression: 'theta_r = theta_i',
    variables: [
      defineVariable('theta_r', 'Angle of reflection', 'angle', { min: 0, max: Math.PI / 2 }),
      defineVariable('theta_i', 'Angle of incidence', 'angle', { min: 0, max: Math.PI / 2 }),
    ],
    solvable: { theta_i: 'theta_r' },
    ignores: ['Rough surfaces, which scatter light in all directions'],
    keywords: ['mirror', 'angle of incidence', 'angle of reflection', 'normal'],
    example: {
      situation: 'A flashlight beam strikes a mirror at 35° to the normal.',
      unknown: 'theta_r',
      inputs: { theta_i: '35 deg' },
      expectedSiValues: [0.610865],
    },
  }),
  defineFormula({
    id: 'refractive-index',
    name: 'Refractive index',
    expression: 'n = speedOfLight/v',
    variables: [
      defineVariable('n', 'Refractive index', 'refractiveIndex'),
      defineVariable('v', 'Speed of light in the material', 'speed'),
    ],
    solvable: { v: 'speedOfLight/n' },
    ignores: ['The slightly different index of each color'],
    keywords: ['index of refraction', 'speed of light in a material', 'optical density'],
    example: {
      situation: 'Light passes through an ice cube, whose refractive index is 1.31.',
      unknown: 'v',
      inputs: { n: '1.31' },
      expectedSiValues: [2.28849e8],
    },
  }),
  defineFormula({
    id: 'apparent-depth',
    name: 'Apparent depth',
    expression: 'd_app = d*n_2/n_1',
    variables: [
      defineVariable('d_app', 'Apparent depth', 'length'),
      defineVariable('d', 'Real depth', 'length'),
      defineVariable('n_1', 'Index around the object', 'refractiveIndex'),
      defineVariable('n_2', 'Index around the viewer', 'refractiveIndex'),
    ],
    solvable: { d: 'd_app*n_1/n_2', n_1: 'd*n_2/d_app', n_2: 'd_app*n_1/d' },
    ignores: ['Looking in at a slant instead of straight down', 'Ripples on the surface'],
    keywords: ['real depth', 'pool', 'refraction', 'looks shallower'],
    example: {
      situation:
        'From the air you look straight down at a coin under 1.80 m of water of index 1.33.',
      unknown: 'd_app',
      inputs: { d: '1.80 m', n_1: '1.33', n_2: '1.00' },
      expectedSiValues: [1.35338],
    },
  }),
  defineFormula({
    id: 'magnification-heights',
    name: 'Magnification from heights',
    expression: 'm = h_i/h_o',
    variables: [
      defineVariable('m', 'Magnification', 'number'),
      defineVariable('h_i', 'Image height (negative if inverted)', 'displacement', {
        defaultUnit: 'cm',
      }),
      defineVariable('h_o', 'Object height', 'displacement', { defaultUnit: 'cm' }),
    ],
    solvable: { h_i: 'm*h_o', h_o: 'h_i/m' },
    ignores: ['Distortion, which magnifies the edges differently from the center'],
    keywords: ['image size', 'object size', 'enlarged', 'inverted'],
    example: {
      situation: 'Through a hand lens, a ladybug 6.0 mm long looks 21 mm long.',
      unknown: 'm',
      inputs: { h_i: '21 mm', h_o: '6.0 mm' },
      expectedSiValues: [3.5],
    },
  }),
  defineFormula({
    id: 'pinhole-image',
    name: 'Pinhole camera image',
    expression: 'h_i/h_o = d_i/d_o',
    variables: [
      defineVariable('h_i', 'Image height', 'length', { defaultUnit: 'cm' }),
      defineVariable('h_o', 'Object height', 'length'),
      defineVariable('d_i', 'Distance from pinhole to screen', 'length', { defaultUnit: 'cm' }),
      defineVariable('d_o', 'Distance from object to pinhole', 'length'),
    ],
    solvable: { h_i: 'd_i*h_o/d_o', h_o: 'h_i*d_o/d_i', d_i: 'h_i*d_o/h_o', d_o: 'd_i*h_o/h_i' },
    ignores: ['Blur from the width of the hole', 'The image being upside down'],
    keywords: ['pinhole camera', 'camera obscura', 'similar triangles', 'shadow size'],
    example: {
      situation: 'A pinhole camera 20.0 cm long points at a tree 7.50 m tall and 30.0 m away.',
      unknown: 'h_i',
      inputs: { h_o: '7.50 m', d_i: '20.0 cm', d_o: '30.0 m' },
      expectedSiValues: [0.05],
    },
  }),
  defineFormula({
    id: 'lens-power',
    name: 'Power of a lens',
    expression: 'P = 1/f',
    variables: [
      defineVariable('P', 'Lens power', 'opticalPower'),
      defineVariable('f', 'Focal length (negative if diverging)', 'displacement', {
        defaultUnit: 'cm',
      }),
    ],
    solvable: { f: '1/P' },
    ignores: [
      'Use in water or any material other than air',
      'The slightly different focus of each color',
    ],
    keywords: ['diopter', 'eyeglasses', 'prescription', 'focal length'],
    example: {
      situation: 'A pair of reading glasses is labeled 2.50 diopters.',
      unknown: 'f',
      inputs: { P: '2.50 dpt' },
      expectedSiValues: [0.4],
    },
  }),
  defineFormula({
    id: 'mirror-focal-length',
    name: 'Focal length of a curved mirror',
    expression: 'f = R/2',
    variables: [
      defineVariable('f', 'Focal length', 'displacement', { defaultUnit: 'cm' }),
      defineVariable('R', 'Radius of curvature (negative if convex)', 'displacement', {
        defaultUnit: 'cm',
      }),
    ],
    solvable: { R: '2*f' },
    ignores: ['Rays far from the axis, which focus closer to the mirror'],
    keywords: ['concave mirror', 'convex mirror', 'radius of curvature', 'focus'],
    example: {
      situation: 'A concave makeup mirror is part of a sphere of radius 46.0 cm.',
      unknown: 'f',
      inputs: { R: '46.0 cm' },
      expectedSiValues: [0.23],
    },
  }),
  defineFormula({
    id: 'illuminance-point-source',
    name: 'Brightness at a distance from a lamp',
    expression: 'E = I/d^2',
    variables: [
      defineVariable('E', 'Illuminance', 'illuminance'),
      defineVariable('I', 'Luminous intensity', 'luminousIntensity'),
      defineVariable('d', 'Distance from the lamp', 'length'),
    ],
    solvable: { I: 'E*d^2', d: 'sqrt(I/E)' },
    ignores: [
      'Light reflected by walls',
      'A surface tilted away from the lamp',
      'The size of the lamp',
    ],
    keywords: ['illuminance', 'lux', 'candela', 'inverse square law'],
    example: {
      situation: 'A 120 cd lamp hangs 0.600 m above an open book.',
      unknown: 'E',
      inputs: { I: '120 cd', d: '0.600 m' },
      expectedSiValues: [333.333],
    },
  }),
];
