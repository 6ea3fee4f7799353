import type { EquationSet } from '@/domain/solver/equationSet';
import { defineVariable } from '@/domain/units/variable';

import { bindFormula } from '../bindFormula';
import { defineQuantity } from '../defineQuantity';

export const heatPumpSet: EquationSet = {
  id: 'heat-pump',
  name: 'Refrigerator or heat pump',
  branch: 'heat-fluids',
  stage: 'intro-university',
  summary: 'Work moves heat from a cold place to a warm one.',
  keywords: ['coefficient of performance', 'air conditioner', 'freezer', 'Carnot', 'COP'],
  assumptions: [
    'The machine runs in complete cycles',
    'Each side stays at one temperature',
    'For an ideal machine, enter 100% as the share of the ideal cooling performance',
  ],
  diagramId: 'thermodynamics-situations/heat-pump',
  variables: [
    defineVariable('Q_c', 'Heat removed from the cold side', 'energyMagnitude'),
    defineVariable('Q_h', 'Heat delivered to the warm side', 'energyMagnitude'),
    defineVariable('W', 'Work supplied', 'energyMagnitude'),
    defineVariable('K_c', 'Coefficient of performance for cooling', 'ratio'),
    defineVariable('K_h', 'Coefficient of performance for heating', 'ratio', { min: 1 }),
    defineVariable('T_c', 'Cold temperature', 'temperature'),
    defineVariable('T_h', 'Warm temperature', 'temperature'),
    defineVariable('K_c_max', 'Ideal coefficient for cooling', 'ratio'),
    defineVariable('K_h_max', 'Ideal coefficient for heating', 'ratio', { min: 1 }),
    defineVariable('eta_rel', 'Share of the ideal cooling performance', 'efficiency', {
      limitReason: 'No machine between these temperatures can beat the ideal one.',
    }),
    defineVariable('W_min', 'Least work that removes this heat', 'energyMagnitude'),
    defineVariable('P', 'Input power', 'power'),
    defineVariable('t', 'Time', 'time'),
    defineVariable('P_c', 'Rate of heat removal', 'power'),
    defineVariable('P_h', 'Rate of heat delivery', 'power'),
  ],
  equations: [
    bindFormula('engine-work', {}, { name: 'Conservation of energy' }),
    bindFormula('refrigerator-performance', { COP: 'K_c' }),
    bindFormula('heat-pump-performance', { COP: 'K_h' }),
    defineQuantity('Heating and cooling performance', 'K_h = K_c + 1'),
    bindFormula('carnot-refrigerator-performance', { COP: 'K_c_max' }),
    bindFormula('carnot-heat-pump-performance', { COP: 'K_h_max' }),
    defineQuantity('Comparison with an ideal machine', 'eta_rel = K_c/K_c_max'),
    bindFormula(
      'refrigerator-performance',
      { COP: 'K_c_max', W: 'W_min' },
      { name: 'Work of an ideal refrigerator' },
    ),
    bindFormula('power'),
    bindFormula('power', { P: 'P_c', W: 'Q_c' }, { name: 'Rate of heat removal' }),
    bindFormula('power', { P: 'P_h', W: 'Q_h' }, { name: 'Rate of heat delivery' }),
    defineQuantity('Cooling performance from the rates', 'K_c = P_c/P'),
    defineQuantity('Heating performance from the rates', 'K_h = P_h/P'),
    defineQuantity('Balance of the rates', 'P_h = P_c + P'),
  ],
  example: {
    situation:
      'A freezer with a coefficient of performance of 2.60 draws 120 W while it removes 450 kJ from fresh food.',
    unknown: 't',
    inputs: { K_c: '2.60', P: '120 W', Q_c: '450 kJ' },
    expectedSiValues: [1442.31],
  },
};
