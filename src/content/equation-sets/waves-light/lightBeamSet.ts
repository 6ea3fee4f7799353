import type { EquationSet } from '@/domain/solver/equationSet';
import { defineVariable } from '@/domain/units/variable';

import { bindFormula } from '../bindFormula';
import { defineQuantity } from '../defineQuantity';

export const lightBeamSet: EquationSet = {
  id: 'light-beam',
  name: 'Electromagnetic wave on a dark surface',
  branch: 'waves-light',
  stage: 'intro-university',
  summary:
    'The intensity of a wave sets its electric and magnetic fields, and the energy and push that it delivers.',
  keywords: ['intensity', 'field amplitude', 'laser', 'radio', 'radiation pressure', 'absorption'],
  assumptions: [
    'The wave is sinusoidal and travels in a vacuum',
    'The surface absorbs all of it and faces it squarely',
    'The source power applies to a source that radiates equally in all directions',
  ],
  diagramId: 'optics-situations/light-beam',
  variables: [
    defineVariable('P', 'Power reaching the surface', 'power'),
    defineVariable('A', 'Area lit', 'area'),
    defineVariable('I', 'Average intensity', 'intensity'),
    defineVariable('E_0', 'Peak electric field', 'electricFieldMagnitude'),
    defineVariable('B_0', 'Peak magnetic field', 'magneticFieldMagnitude'),
    defineVariable('d', 'Diameter, if the beam is round', 'length', { defaultUnit: 'mm' }),
    defineVariable('P_s', 'Power of the source', 'power'),
    defineVariable('r', 'Distance from the source', 'length'),
    defineVariable('p', 'Radiation pressure', 'pressure'),
    defineVariable('F', 'Force', 'forceMagnitude'),
    defineVariable('t', 'Time', 'time'),
    defineVariable('U', 'Energy absorbed', 'energyMagnitude'),
    defineVariable('E_rms', 'Rms electric field', 'electricFieldMagnitude'),
    defineVariable('B_rms', 'Rms magnetic field', 'magneticFieldMagnitude'),
    defineVariable('u', 'Average energy density', 'energyDensity'),
  ],
  equations: [
    bindFormula('intensity-power-area'),
    bindFormula('circle-area', { r: 'd/2' }),
    bindFormula('point-source-intensity', { P: 'P_s' }),
    bindFormula('em-wave-intensity'),
    bindFormula('em-field-ratio', { E: 'E_0', B: 'B_0' }),
    bindFormula('em-wave-intensity-magnetic'),
    bindFormula('radiation-pressure-absorbed'),
    bindFormula('pressure', { P: 'p' }),
    defineQuantity('Force of an absorbed beam', 'F = P/speedOfLight'),
    bindFormula('power', { W: 'U' }),
    bindFormula('rms-voltage', { V_rms: 'E_rms', V_0: 'E_0' }, { name: 'Rms electric field' }),
    bindFormula('rms-voltage', { V_rms: 'B_rms', V_0: 'B_0' }, { name: 'Rms magnetic field' }),
    defineQuantity('Average energy density', 'u = I/speedOfLight'),
  ],
  example: {
    situation: 'A 4.00 mW laser pointer makes a spot 2.50 mm across.',
    unknown: 'E_0',
    inputs: { P: '4.00 mW', d: '2.50 mm' },
    expectedSiValues: [783.566],
  },
};
