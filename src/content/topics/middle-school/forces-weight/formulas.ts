import { defineFormula } from '@/domain/solver/formula';
import { defineVariable } from '@/domain/units/variable';

export const formulas = [
  defineFormula({
    id: 'weight',
    name: 'Weight',
    expression: 'W = m*g',
    variables: [
      defineVariable('W', 'Weight', 'forceMagnitude'),
      defineVariable('m', 'Mass', 'mass'),
      defineVariable('g', 'Gravitational acceleration', 'gravity'),
    ],
    solvable: { m: 'W/g', g: 'W/m' },
    ignores: ['The weakening of gravity with height', 'The small lift from the surrounding air'],
    keywords: ['force of gravity', 'mass', 'W = mg', 'newtons'],
    example: {
      situation: 'A full backpack has a mass of 6.50 kg.',
      unknown: 'W',
      inputs: { m: '6.50 kg', g: '9.81 m/s^2' },
      expectedSiValues: [63.765],
    },
  }),
  defineFormula({
    id: 'newtons-second-law',
    name: "Newton's second law",
    expression: 'F = m*a',
    variables: [
      defineVariable('F', 'Net force', 'force'),
      defineVariable('m', 'Mass', 'mass'),
      defineVariable('a', 'Acceleration', 'acceleration'),
    ],
    solvable: { m: 'F/a', a: 'F/m' },
    ignores: ['Any change in the mass', 'Effects that appear near the speed of light'],
    keywords: ['F = ma', 'net force', 'resultant force', 'mass', 'acceleration'],
    example: {
      situation: 'A net force of 36.0 N acts on a 24.0 kg shopping cart.',
      unknown: 'a',
      inputs: { F: '36.0 N', m: '24.0 kg' },
      expectedSiValues: [1.5],
    },
  }),
  defineFormula({
    id: 'net-force-opposing',
    name: 'Net force of two opposing forces',
    expression: 'F_net = F_1 - F_2',
    variables: [
      defineVariable('F_net', 'Net force', 'force'),
      defineVariable('F_1', 'Forward force', 'forceMagnitude'),
      defineVariable('F_2', 'Backward force', 'forceMagnitude'),
    ],
    solvable: { F_1: 'F_2 + F_net', F_2: 'F_1 - F_net' },
    ignores: ['Forces that act at an angle', 'Any turning effect of the forces'],
    keywords: ['resultant force', 'balanced forces', 'tug of war'],
    example: {
      situation: 'One tug-of-war team pulls with 920 N and the other with 785 N.',
      unknown: 'F_net',
      inputs: { F_1: '920 N', F_2: '785 N' },
      expectedSiValues: [135],
    },
  }),
  defineFormula({
    id: 'hookes-law',
    name: "Hooke's law",
    expression: 'F = k*x',
    variables: [
      defineVariable('F', 'Force on the spring', 'force'),
      defineVariable('k', 'Spring constant', 'springConstant'),
      defineVariable('x', 'Extension', 'displacement'),
    ],
    solvable: { k: 'F/x', x: 'F/k' },
    ignores: ['Stretching past the elastic limit', 'The weight of the spring itself'],
    keywords: ['spring', 'stretch', 'extension', 'spring constant', 'stiffness'],
    example: {
      situation: 'A pull of 6.00 N stretches a spring by 4.00 cm.',
      unknown: 'k',
      inputs: { F: '6.00 N', x: '4.00 cm' },
      expectedSiValues: [150],
    },
  }),
  defineFormula({
    id: 'spring-extension',
    name: 'Extension of a spring',
    expression: 'x = L - L_0',
    variables: [
      defineVariable('x', 'Extension', 'displacement', { defaultUnit: 'cm' }),
      defineVariable('L', 'Stretched length', 'length', { defaultUnit: 'cm' }),
      defineVariable('L_0', 'Unstretched length', 'length', { defaultUnit: 'cm' }),
    ],
    solvable: { L: 'L_0 + x', L_0: 'L - x' },
    ignores: ['Any permanent stretch from earlier loads'],
    keywords: ['stretched length', 'natural length', 'change in length'],
    example: {
      situation: 'A 12.0 cm spring is 27.5 cm long with a bag of apples hanging from it.',
      unknown: 'x',
      inputs: { L: '27.5 cm', L_0: '12.0 cm' },
      expectedSiValues: [0.155],
    },
  }),
  defineFormula({
    id: 'weight-on-another-world',
    name: 'Weight on another world',
    expression: 'W_2 = W_1*g_2/g_1',
    variables: [
      defineVariable('W_2', 'Weight on the other world', 'forceMagnitude'),
      defineVariable('W_1', 'Weight at home', 'forceMagnitude'),
      defineVariable('g_1', 'Gravity at home', 'gravity'),
      defineVariable('g_2', 'Gravity on the other world', 'gravitationalField', {
        defaultUnit: 'm/s^2',
        commonValues: 'gravity',
      }),
    ],
    solvable: { W_1: 'g_1*W_2/g_2', g_1: 'g_2*W_1/W_2', g_2: 'g_1*W_2/W_1' },
    ignores: ['The spin of each world', "The lift from each world's atmosphere"],
    keywords: ['Moon', 'Mars', 'planet', 'gravity'],
    example: {
      situation:
        'A rover that weighs 1800 N where gravity is 9.81 m/s² lands on Mars, where it is 3.71 m/s².',
      unknown: 'W_2',
      inputs: { W_1: '1800 N', g_1: '9.81 m/s^2', g_2: '3.71 m/s^2' },
      expectedSiValues: [680.734],
    },
  }),
];
