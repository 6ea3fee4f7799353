import { defineFormula } from '@/domain/solver/formula';
import { defineVariable } from '@/domain/units/variable';

export const formulas = [
  defineFormula({
    id: 'work',
    name: 'Work done by a force',
    expression: 'W = F*d',
    variables: [
      defineVariable('W', 'Work', 'energy'),
      defineVariable('F', 'Force along the motion', 'force'),
      defineVariable('d', 'Distance', 'length'),
    ],
    solvable: { F: 'W/d', d: 'W/F' },
    ignores: ['Changes in the force along the way', 'Any part of the force that acts sideways'],
    keywords: ['force times distance', 'joule', 'energy transferred'],
    example: {
      situation: 'You push a sofa 3.50 m across a room with a steady 160 N.',
      unknown: 'W',
      inputs: { F: '160 N', d: '3.50 m' },
      expectedSiValues: [560],
    },
  }),
  defineFormula({
    id: 'power',
    name: 'Power',
    expression: 'P = W/t',
    variables: [
      defineVariable('P', 'Power', 'signedPower'),
      defineVariable('W', 'Work or energy transferred', 'energy'),
      defineVariable('t', 'Time', 'time'),
    ],
    solvable: { W: 'P*t', t: 'W/P' },
    ignores: ['Peaks and dips in the power during that time'],
    keywords: ['watt', 'energy per second', 'rate of work', 'E = Pt'],
    example: {
      situation: 'A garage door motor does 1800 J of work in 12.0 s.',
      unknown: 'P',
      inputs: { W: '1800 J', t: '12.0 s' },
      expectedSiValues: [150],
    },
  }),
  defineFormula({
    id: 'lifting-power',
    name: 'Power to lift a load',
    expression: 'P = m*g*h/t',
    variables: [
      defineVariable('P', 'Power', 'power'),
      defineVariable('m', 'Mass', 'mass'),
      defineVariable('g', 'Gravitational acceleration', 'gravity'),
      defineVariable('h', 'Height gained', 'length'),
      defineVariable('t', 'Time', 'time'),
    ],
    solvable: { m: 'P*t/(g*h)', g: 'P*t/(m*h)', h: 'P*t/(m*g)', t: 'm*g*h/P' },
    ignores: ['Energy lost to friction and body heat', 'Any speed the load still has at the top'],
    keywords: ['climbing stairs', 'crane', 'elevator', 'pump'],
    example: {
      situation: 'A 48.0 kg student runs up stairs 6.00 m high in 9.00 s.',
      unknown: 'P',
      inputs: { m: '48.0 kg', g: '9.81 m/s^2', h: '6.00 m', t: '9.00 s' },
      expectedSiValues: [313.92],
    },
  }),
  defineFormula({
    id: 'acceleration-power',
    name: 'Average power to reach a speed',
    expression: 'P = m*v^2/(2*t)',
    variables: [
      defineVariable('P', 'Average power', 'power'),
      defineVariable('m', 'Mass', 'mass'),
      defineVariable('v', 'Final speed', 'speed'),
      defineVariable('t', 'Time from rest', 'time'),
    ],
    solvable: { m: '2*P*t/v^2', v: 'sqrt(2*P*t/m)', t: 'm*v^2/(2*P)' },
    ignores: ['Friction and air resistance', 'Any change in height'],
    keywords: ['sprint', 'from rest', 'engine power', 'kinetic energy per second'],
    example: {
      situation: 'A 31.0 kg greyhound bursts from rest to 13.0 m/s in 1.70 s.',
      unknown: 'P',
      inputs: { m: '31.0 kg', v: '13.0 m/s', t: '1.70 s' },
      expectedSiValues: [1540.88],
    },
  }),
  defineFormula({
    id: 'power-force-speed',
    name: 'Power from force and speed',
    expression: 'P = F*v',
    variables: [
      defineVariable('P', 'Power', 'signedPower'),
      defineVariable('F', 'Force along the motion', 'force'),
      defineVariable('v', 'Speed', 'speed'),
    ],
    solvable: { F: 'P/v', v: 'P/F' },
    ignores: ['Any part of the force that acts sideways', 'Losses inside the engine or muscles'],
    keywords: ['P = Fv', 'engine', 'driving force', 'cruising'],
    example: {
      situation: 'A horse pulls a cart with 420 N at a steady 1.60 m/s.',
      unknown: 'P',
      inputs: { F: '420 N', v: '1.60 m/s' },
      expectedSiValues: [672],
    },
  }),
];
