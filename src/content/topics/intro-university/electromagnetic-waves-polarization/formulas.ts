import { defineFormula } from '@/domain/solver/formula';
import { defineVariable } from '@/domain/units/variable';

export const formulas = [
  defineFormula({
    id: 'em-field-ratio',
    name: 'Fields in an electromagnetic wave',
    expression: 'E = speedOfLight*B',
    variables: [
      defineVariable('E', 'Electric field', 'electricFieldMagnitude'),
      defineVariable('B', 'Magnetic field', 'magneticFieldMagnitude'),
    ],
    solvable: { B: 'E/speedOfLight' },
    ignores: ['Waves inside a material', 'The near field of an antenna', 'Standing waves'],
    keywords: ['electric and magnetic amplitude', 'plane wave', 'field strength'],
    example: {
      situation: 'The electric field near a cell tower peaks at 6.00 V/m.',
      unknown: 'B',
      inputs: { E: '6.00 V/m' },
      expectedSiValues: [2.00138e-8],
    },
  }),
  defineFormula({
    id: 'em-wave-intensity',
    name: 'Intensity from the electric field',
    expression: 'I = 1/2*speedOfLight*vacuumPermittivity*E_0^2',
    variables: [
      defineVariable('I', 'Average intensity', 'intensity'),
      defineVariable('E_0', 'Peak electric field', 'electricFieldMagnitude'),
    ],
    solvable: { E_0: 'sqrt(2*I/(vacuumPermittivity*speedOfLight))' },
    ignores: ['Waves inside a material', 'Waves that are not sinusoidal'],
    keywords: ['irradiance', 'peak field', 'average Poynting vector'],
    example: {
      situation: 'A laser beam has an intensity of 640 W/m².',
      unknown: 'E_0',
      inputs: { I: '640 W/m^2' },
      expectedSiValues: [694.417],
    },
  }),
  defineFormula({
    id: 'em-wave-intensity-magnetic',
    name: 'Intensity from the magnetic field',
    expression: 'I = speedOfLight*B_0^2/(2*vacuumPermeability)',
    variables: [
      defineVariable('I', 'Average intensity', 'intensity'),
      defineVariable('B_0', 'Peak magnetic field', 'magneticFieldMagnitude', { defaultUnit: 'uT' }),
    ],
    solvable: { B_0: 'sqrt(2*vacuumPermeability*I/speedOfLight)' },
    ignores: ['Waves inside a material', 'The near field of an antenna'],
    keywords: ['irradiance', 'peak magnetic field', 'radio wave'],
    example: {
      situation: 'A loop antenna picks up a radio wave whose magnetic field peaks at 2.00 nT.',
      unknown: 'I',
      inputs: { B_0: '2.00 nT' },
      expectedSiValues: [0.000477135],
    },
  }),
  defineFormula({
    id: 'radiation-pressure-absorbed',
    name: 'Radiation pressure on an absorber',
    expression: 'p = I/speedOfLight',
    variables: [
      defineVariable('p', 'Radiation pressure', 'pressure'),
      defineVariable('I', 'Intensity', 'intensity'),
    ],
    solvable: { I: 'p*speedOfLight' },
    ignores: ['Reflection', 'Light arriving at a slant', 'Heat radiated back by the surface'],
    keywords: ['light pressure', 'black surface', 'momentum of light'],
    example: {
      situation: "Sunlight of intensity 1361 W/m² falls squarely on a satellite's black panel.",
      unknown: 'p',
      inputs: { I: '1361 W/m^2' },
      expectedSiValues: [4.53981e-6],
    },
  }),
  defineFormula({
    id: 'radiation-pressure-reflected',
    name: 'Radiation pressure on a mirror',
    expression: 'p = 2*I/speedOfLight',
    variables: [
      defineVariable('p', 'Radiation pressure', 'pressure'),
      defineVariable('I', 'Intensity', 'intensity'),
    ],
    solvable: { I: 'p*speedOfLight/2' },
    ignores: ['Absorption by the mirror', 'Light arriving at a slant'],
    keywords: ['light pressure', 'perfect reflector', 'solar sail'],
    example: {
      situation: 'Near Venus, sunlight of intensity 2600 W/m² bounces straight off a mirror.',
      unknown: 'p',
      inputs: { I: '2600 W/m^2' },
      expectedSiValues: [1.73453e-5],
    },
  }),
  defineFormula({
    id: 'radiation-force',
    name: 'Force of light on a surface',
    expression: 'F = (1 + R)*I*A/speedOfLight',
    variables: [
      defineVariable('F', 'Force', 'forceMagnitude'),
      defineVariable('R', 'Fraction reflected', 'fraction'),
      defineVariable('I', 'Intensity', 'intensity'),
      defineVariable('A', 'Area', 'area'),
    ],
    solvable: {
      R: 'F*speedOfLight/(I*A) - 1',
      I: 'F*speedOfLight/(A*(1 + R))',
      A: 'F*speedOfLight/(I*(1 + R))',
    },
    ignores: ['Light arriving at a slant', 'Diffuse scattering', 'Light passing through'],
    keywords: ['solar sail', 'radiation pressure', 'reflectivity', 'light force'],
    example: {
      situation: 'A 32.0 m² solar sail reflects 90.0% of the 1361 W/m² sunlight that hits it.',
      unknown: 'F',
      inputs: { R: '90.0 %', I: '1361 W/m^2', A: '32.0 m^2' },
      expectedSiValues: [0.00027602],
    },
  }),
  defineFormula({
    id: 'malus-law',
    name: "Malus's law",
    expression: 'I = I_0*cos(theta)^2',
    variables: [
      defineVariable('I', 'Transmitted intensity', 'intensity'),
      defineVariable('I_0', 'Incoming polarized intensity', 'intensity'),
      defineVariable('theta', 'Angle between polarization and filter axis', 'angle', {
        min: 0,
        max: Math.PI / 2,
        limitReason: 'Use the smaller of the two angles between these lines.',
      }),
    ],
    solvable: { I_0: 'I/cos(theta)^2', theta: 'acos(sqrt(I/I_0))' },
    noRealSolutionReason: { theta: 'A filter cannot pass more light than it receives.' },
    ignores: [
      'Unpolarized incoming light, of which half passes',
      "Absorption along the filter's own axis",
    ],
    keywords: ['polarizer', 'analyzer', 'polarized light', 'polarizing filter'],
    example: {
      situation:
        'Polarized light of 2.40 W/m² from a screen meets sunglasses turned 30.0° from its polarization.',
      unknown: 'I',
      inputs: { I_0: '2.40 W/m^2', theta: '30.0 deg' },
      expectedSiValues: [1.8],
    },
  }),
  defineFormula({
    id: 'polarizer-transmission',
    name: 'Fraction passed by a polarizer',
    expression: 'T = cos(theta)^2',
    variables: [
      defineVariable('T', 'Fraction of the intensity passed', 'fraction', { defaultUnit: '%' }),
      defineVariable('theta', 'Angle between polarization and filter axis', 'angle', {
        min: 0,
        max: Math.PI / 2,
        limitReason: 'Use the smaller of the two angles between these lines.',
      }),
    ],
    solvable: { theta: 'acos(sqrt(T))' },
    ignores: ['Unpolarized incoming light', 'Leakage through crossed filters'],
    keywords: ["Malus's law", 'percent transmitted', 'crossed polarizers'],
    example: {
      situation:
        'A photographer turns a variable filter until it passes 25.0% of the polarized light.',
      unknown: 'theta',
      inputs: { T: '25.0 %' },
      expectedSiValues: [1.0472],
    },
  }),
  defineFormula({
    id: 'brewster-angle',
    name: "Brewster's angle",
    expression: 'tan(theta_B) = n_2/n_1',
    variables: [
      defineVariable('theta_B', "Brewster's angle", 'angle', { min: 0, max: Math.PI / 2 }),
      defineVariable('n_1', 'Index where the light starts', 'refractiveIndex'),
      defineVariable('n_2', 'Index of the reflecting medium', 'refractiveIndex'),
    ],
    solvable: { theta_B: 'atan(n_2/n_1)', n_1: 'n_2/tan(theta_B)', n_2: 'n_1*tan(theta_B)' },
    ignores: ['Metals and other absorbing surfaces', 'Films on the surface'],
    keywords: ['polarizing angle', 'polarization by reflection', 'glare'],
    example: {
      situation: 'Light in air reflects from a shop window of index 1.52.',
      unknown: 'theta_B',
      inputs: { n_1: '1.00', n_2: '1.52' },
      expectedSiValues: [0.988891],
    },
  }),
  defineFormula({
    id: 'wavelength-in-medium',
    name: 'Wavelength in a material',
    expression: 'lambda_n = lambda/n',
    variables: [
      defineVariable('lambda_n', 'Wavelength in the material', 'wavelength', { defaultUnit: 'nm' }),
      defineVariable('lambda', 'Wavelength in vacuum', 'wavelength', {
        commonValues: 'lightWavelength',
        defaultUnit: 'nm',
      }),
      defineVariable('n', 'Refractive index', 'refractiveIndex'),
    ],
    solvable: { lambda: 'lambda_n*n', n: 'lambda/lambda_n' },
    ignores: ['The index varying with wavelength'],
    keywords: ['refractive index', 'optical path', 'wavelength in glass'],
    example: {
      situation: 'Sodium light of wavelength 589 nm enters a diamond of index 2.42.',
      unknown: 'lambda_n',
      inputs: { lambda: '589 nm', n: '2.42' },
      expectedSiValues: [2.43388e-7],
    },
  }),
];
