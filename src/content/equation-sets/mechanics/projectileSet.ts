import type { EquationSet } from '@/domain/solver/equationSet';
import { defineVariable } from '@/domain/units/variable';

import { bindFormula } from '../bindFormula';
import { defineQuantity } from '../defineQuantity';

export const projectileSet: EquationSet = {
  id: 'projectile',
  name: 'Projectile',
  branch: 'mechanics',
  stage: 'high-school',
  summary:
    'An object launched at an angle moves steadily sideways while gravity changes its vertical velocity.',
  keywords: [
    'launch angle',
    'range',
    'time of flight',
    'trajectory',
    'cliff',
    'components',
    'rolls off a table',
    'hit a target',
    'hang time',
  ],
  assumptions: [
    'Air resistance is negligible',
    'Up is positive, and positions are measured from the launch point',
    'Gravity is the same along the whole path',
    'A landing point below the launch point has a negative height',
  ],
  diagramId: 'kinematics-situations/projectile',
  variables: [
    defineVariable('v_0', 'Launch speed', 'speed'),
    defineVariable('theta', 'Launch angle above the horizontal', 'angle', {
      min: -Math.PI / 2,
      max: Math.PI / 2,
    }),
    defineVariable('g', 'Gravity', 'gravity'),
    defineVariable('t', 'Time since launch', 'time'),
    defineVariable('x', 'Horizontal distance', 'length'),
    defineVariable('y', 'Height above the launch point', 'displacement'),
    defineVariable('v_x', 'Horizontal velocity', 'speed'),
    defineVariable('v_0y', 'Initial vertical velocity', 'velocity'),
    defineVariable('v_y', 'Vertical velocity at that time', 'velocity'),
    defineVariable('v', 'Speed at that time', 'speed'),
    defineVariable('phi', 'Direction of motion at that time', 'angle', {
      min: -Math.PI / 2,
      max: Math.PI / 2,
    }),
    defineVariable('H', 'Greatest height above the launch point', 'length'),
    defineVariable('t_top', 'Time to the highest point', 'time'),
    defineVariable('x_top', 'Distance to the highest point', 'length'),
    defineVariable('T', 'Flight time on level ground', 'time'),
    defineVariable('R', 'Range on level ground', 'length'),
  ],
  equations: [
    bindFormula('launch-horizontal-velocity'),
    bindFormula('launch-vertical-velocity'),
    bindFormula('average-speed', { v: 'v_x', d: 'x' }, { name: 'Steady horizontal motion' }),
    bindFormula('vertical-throw-velocity', { v: 'v_y', u: 'v_0y' }),
    bindFormula('vertical-throw-height', { u: 'v_0y' }),
    bindFormula('vertical-throw-speed-at-height', { v: 'v_y', u: 'v_0y' }),
    bindFormula('speed-from-components'),
    bindFormula('velocity-direction', { theta: 'phi' }),
    bindFormula(
      'speed-from-components',
      { v: 'v_0', v_y: 'v_0y' },
      { name: 'Launch speed from its components' },
    ),
    bindFormula(
      'velocity-direction',
      { v_y: 'v_0y' },
      { name: 'Launch angle from the components' },
    ),
    bindFormula('mechanical-energy-conservation', { u: 'v_0', h_1: '0', h_2: 'y' }),
    bindFormula('projectile-trajectory'),
    bindFormula(
      'free-fall-speed',
      { v: 'v_0y', t: 't_top' },
      { name: 'Time to the highest point', optionalSymbol: 't_top' },
    ),
    bindFormula('free-fall-distance', { h: 'H', t: 't_top' }, { name: 'Greatest height' }),
    defineQuantity('Rise and fall take equal times', 'T = 2*t_top'),
    defineQuantity('The path is symmetric', 'R = 2*x_top'),
    bindFormula(
      'average-speed',
      { v: 'v_x', d: 'R', t: 'T' },
      { name: 'Range from the flight time' },
    ),
    bindFormula('projectile-range', {}, { optionalSymbol: 'R' }),
  ],
  example: {
    situation:
      'A stone leaves a sea cliff at 14.0 m/s, 40.0° above the horizontal, and hits the water 12.0 m below.',
    unknown: 't',
    inputs: { v_0: '14.0 m/s', theta: '40.0 deg', y: '-12.0 m', g: '9.81 m/s^2' },
    expectedSiValues: [2.73061],
  },
};
