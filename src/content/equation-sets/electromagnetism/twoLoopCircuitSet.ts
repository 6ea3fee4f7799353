import type { EquationSet } from '@/domain/solver/equationSet';
import { defineVariable } from '@/domain/units/variable';

import { bindFormula } from '../bindFormula';
import { combineEquations } from '../combineEquations';
import { defineQuantity } from '../defineQuantity';
import { defineRelation } from '../defineRelation';

export const twoLoopCircuitSet: EquationSet = {
  id: 'two-loop-circuit',
  name: 'Two batteries in two loops',
  branch: 'electromagnetism',
  stage: 'high-school',
  summary:
    "Two batteries, each behind its own resistor, share a third resistor. Kirchhoff's rules give all three currents.",
  keywords: [
    "Kirchhoff's laws",
    'loop rule',
    'junction rule',
    'multiloop circuit',
    'batteries in parallel',
    'mesh',
  ],
  assumptions: [
    'Both positive terminals face the same junction; a reversed battery has a negative emf',
    'Positive current enters that junction through each battery and leaves through the shared resistor',
    'A branch with no battery has an emf of 0',
    'Internal resistance counts as part of its branch',
  ],
  diagramId: 'circuit-situations/two-loop-circuit',
  variables: [
    defineVariable('emf_1', 'First emf', 'voltage'),
    defineVariable('R_1', 'Resistance in the first branch', 'resistance'),
    defineVariable('emf_2', 'Second emf', 'voltage'),
    defineVariable('R_2', 'Resistance in the second branch', 'resistance'),
    defineVariable('R_3', 'Shared resistance', 'resistance'),
    defineVariable('I_1', 'Current in the first branch', 'current'),
    defineVariable('I_2', 'Current in the second branch', 'current'),
    defineVariable('I_3', 'Current in the shared resistor', 'current'),
    defineVariable('V', 'Voltage across the shared resistor', 'voltage'),
    defineVariable('P_1', 'Power in the first resistor', 'power'),
    defineVariable('P_2', 'Power in the second resistor', 'power'),
    defineVariable('P_3', 'Power in the shared resistor', 'power'),
  ],
  equations: [
    defineQuantity('Junction rule', 'I_3 = I_1 + I_2'),
    defineQuantity('Loop rule, first loop', 'emf_1 - I_1*R_1 = V'),
    defineQuantity('Loop rule, second loop', 'emf_2 - I_2*R_2 = V'),
    bindFormula('ohms-law', { I: 'I_3', R: 'R_3' }),
    defineRelation(
      'Both loops and the junction together',
      'I_3 = (emf_1*R_2 + emf_2*R_1)/(R_1*R_2 + R_1*R_3 + R_2*R_3)',
      {
        emf_1: 'I_3*(R_1 + R_3) - (emf_2 - I_3*R_3)*R_1/R_2',
        emf_2: 'I_3*(R_2 + R_3) - (emf_1 - I_3*R_3)*R_2/R_1',
        R_1: 'R_2*(emf_1 - I_3*R_3)/(I_3*(R_2 + R_3) - emf_2)',
        R_2: 'R_1*(emf_2 - I_3*R_3)/(I_3*(R_1 + R_3) - emf_1)',
        R_3: '(emf_1*R_2 + emf_2*R_1 - I_3*R_1*R_2)/(I_3*(R_1 + R_2))',
      },
    ),
    ...[1, 2, 3].map((index) =>
      bindFormula('joule-heating-power', { P: `P_${index}`, I: `I_${index}`, R: `R_${index}` }),
    ),
  ],
  fallbackEquations: [
    combineEquations(
      'The first loop and the junction together',
      'emf_1 = (I_3 - I_2)*R_1 + I_3*R_3',
      { I_3: '(emf_1 + I_2*R_1)/(R_1 + R_3)' },
    ),
    combineEquations(
      'The second loop and the junction together',
      'emf_2 = (I_3 - I_1)*R_2 + I_3*R_3',
      { I_3: '(emf_2 + I_1*R_2)/(R_2 + R_3)' },
    ),
  ],
  example: {
    situation:
      'A 9.00 V battery behind 15.0 Ω and a 4.50 V battery behind 22.0 Ω both feed a 33.0 Ω lamp. Find the current in the weaker battery.',
    unknown: 'I_2',
    inputs: { emf_1: '9.00 V', R_1: '15.0 ohm', emf_2: '4.50 V', R_2: '22.0 ohm', R_3: '33.0 ohm' },
    expectedSiValues: [-0.0522244],
  },
};
