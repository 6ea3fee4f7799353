import type { EquationSet } from '@/domain/solver/equationSet';
import { defineVariable } from '@/domain/units/variable';

import { bindFormula } from '../bindFormula';

export const pressureAtDepthSet: EquationSet = {
  id: 'pressure-at-depth',
  name: 'Pressure under water',
  branch: 'heat-fluids',
  stage: 'middle-school',
  summary: 'The deeper you go, the harder the water presses on a window, a hatch or an eardrum.',
  keywords: ['hydrostatic pressure', 'depth', 'diver', 'gauge pressure', 'force', 'submarine'],
  assumptions: [
    'The liquid is still and has one density',
    'The far side of the surface is at air pressure',
    'The depth is measured to the middle of the surface',
  ],
  diagramId: 'fluid-situations/pressure-at-depth',
  variables: [
    defineVariable('h', 'Depth', 'length'),
    defineVariable('rho', 'Density of the liquid', 'density'),
    defineVariable('g', 'Gravity', 'gravity'),
    defineVariable('P', 'Pressure from the liquid', 'pressure'),
    defineVariable('A', 'Area of the surface', 'area'),
    defineVariable('F', 'Force from the liquid', 'forceMagnitude'),
    defineVariable('P_0', 'Air pressure above the liquid', 'pressure'),
    defineVariable('P_total', 'Total pressure', 'pressure'),
    defineVariable('d', 'Diameter, if the surface is round', 'length'),
    defineVariable('r', 'Radius, if the surface is round', 'length'),
  ],
  equations: [
    bindFormula('hydrostatic-pressure'),
    bindFormula('pressure'),
    bindFormula(
      'gauge-pressure',
      { P_abs: 'P_total', P_gauge: 'P', P_atm: 'P_0' },
      { name: 'Total pressure' },
    ),
    bindFormula('circle-area'),
    bindFormula('circle-diameter'),
  ],
  example: {
    situation: 'An aquarium window of area 1.50 m² has its center 3.20 m under seawater.',
    unknown: 'F',
    inputs: { h: '3.20 m', rho: '1025 kg/m^3', g: '9.81 m/s^2', A: '1.50 m^2' },
    expectedSiValues: [48265.2],
  },
};
