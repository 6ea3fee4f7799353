import type { EquationSet } from '@/domain/solver/equationSet';
import { defineVariable } from '@/domain/units/variable';

import { bindFormula } from '../bindFormula';
import { defineQuantity } from '../defineQuantity';

export const heatEngineSet: EquationSet = {
  id: 'heat-engine',
  name: 'Heat engine',
  branch: 'heat-fluids',
  stage: 'intro-university',
  summary:
    'An engine takes in heat from a hot source, turns part of it into work and rejects the rest.',
  keywords: ['efficiency', 'Carnot', 'power plant', 'waste heat', 'entropy', 'second law'],
  assumptions: [
    'The engine runs in complete cycles',
    'Each reservoir stays at one temperature',
    'For a Carnot engine, enter 100% as the share of the Carnot efficiency reached',
  ],
  diagramId: 'thermodynamics-situations/heat-engine',
  variables: [
    defineVariable('Q_h', 'Heat taken in', 'energyMagnitude'),
    defineVariable('Q_c', 'Heat rejected', 'energyMagnitude'),
    defineVariable('W', 'Work done', 'energyMagnitude'),
    defineVariable('eta', 'Efficiency', 'efficiency'),
    defineVariable('T_h', 'Hot temperature', 'temperature'),
    defineVariable('T_c', 'Cold temperature', 'temperature'),
    defineVariable('eta_max', 'Carnot efficiency', 'efficiency'),
    defineVariable('W_max', 'Work of an ideal engine', 'energyMagnitude'),
    defineVariable('eta_rel', 'Share of the Carnot efficiency reached', 'efficiency', {
      limitReason: 'No engine between these temperatures can beat the Carnot efficiency.',
    }),
    defineVariable('t', 'Time', 'time'),
    defineVariable('P', 'Output power', 'power'),
    defineVariable('P_h', 'Rate of heat input', 'power'),
    defineVariable('P_c', 'Rate of heat rejection', 'power'),
    defineVariable('Delta_S', 'Entropy produced', 'entropy'),
  ],
  equations: [
    bindFormula('engine-work'),
    bindFormula('energy-efficiency', { E_out: 'W', E_in: 'Q_h' }),
    bindFormula('engine-efficiency'),
    bindFormula('carnot-efficiency', { eta: 'eta_max' }),
    bindFormula(
      'energy-efficiency',
      { eta: 'eta_max', E_out: 'W_max', E_in: 'Q_h' },
      { name: 'Work of an ideal engine' },
    ),
    defineQuantity('Comparison with a Carnot engine', 'eta_rel = eta/eta_max'),
    bindFormula('power'),
    bindFormula('power', { P: 'P_h', W: 'Q_h' }, { name: 'Rate of heat input' }),
    bindFormula('power', { P: 'P_c', W: 'Q_c' }, { name: 'Rate of heat rejection' }),
    bindFormula('power-efficiency', { P_out: 'P', P_in: 'P_h' }),
    defineQuantity('Conservation of energy', 'P = P_h - P_c'),
    defineQuantity('Entropy change of the reservoirs', 'Delta_S = Q_c/T_c - Q_h/T_h'),
    defineQuantity('Efficiency from the rates of heat flow', 'eta = 1 - P_c/P_h'),
  ],
  example: {
    situation: "A generator's engine delivers 5.00 kW for 10.0 min at an efficiency of 28.0%.",
    unknown: 'Q_c',
    inputs: { P: '5.00 kW', t: '10.0 min', eta: '28.0 %' },
    expectedSiValues: [7.71429e6],
  },
};
