import type { EquationSet } from '@/domain/solver/equationSet';
import { defineVariable } from '@/domain/units/variable';

import { bindFormula } from '../bindFormula';
import { defineQuantity } from '../defineQuantity';

export const heatingAndMeltingSet: EquationSet = {
  id: 'heating-and-melting',
  name: 'Heating, then melting or boiling',
  branch: 'heat-fluids',
  stage: 'high-school',
  summary: 'A substance is warmed to its melting or boiling point and then changes phase.',
  keywords: ['latent heat', 'phase change', 'ice', 'steam', 'specific heat', 'entropy'],
  assumptions: [
    'No heat escapes',
    'The specific heat is constant',
    'The whole mass changes phase at one temperature',
  ],
  diagramId: 'heat-situations/heating-and-melting',
  variables: [
    defineVariable('m', 'Mass', 'mass'),
    defineVariable('c', 'Specific heat before the change', 'specificHeatCapacity'),
    defineVariable('T_1', 'Starting temperature', 'temperature', { defaultUnit: 'degC' }),
    defineVariable('T_2', 'Melting or boiling point', 'temperature', { defaultUnit: 'degC' }),
    defineVariable('L', 'Latent heat', 'latentHeat'),
    defineVariable('Q', 'Total heat', 'energyMagnitude'),
    defineVariable('P', 'Heating power', 'power'),
    defineVariable('t', 'Time', 'time'),
    defineVariable('Delta_T', 'Temperature rise', 'temperatureDifference', {
      min: 0,
      limitReason: 'The substance must start at or below its melting or boiling point.',
    }),
    defineVariable('Q_1', 'Heat for warming', 'energyMagnitude'),
    defineVariable('Q_2', 'Heat for the phase change', 'energyMagnitude'),
    defineVariable('Delta_S', 'Entropy gained in the phase change', 'entropy'),
  ],
  equations: [
    bindFormula('temperature-change'),
    bindFormula('specific-heat', { Q: 'Q_1' }),
    bindFormula('latent-heat', { Q: 'Q_2' }),
    defineQuantity('Total heat', 'Q = Q_1 + Q_2'),
    bindFormula('heat-to-warm-and-change-phase'),
    bindFormula('power', { W: 'Q' }),
    bindFormula('entropy-change', { Q: 'Q_2', T: 'T_2' }),
  ],
  example: {
    situation:
      'A camping stove delivers 900 W to 1.50 kg of snow at −12.0 °C until it has all melted.',
    unknown: 't',
    inputs: {
      m: '1.50 kg',
      c: '2090 J/(kg*K)',
      T_1: '-12.0 degC',
      T_2: '0 degC',
      L: '334 kJ/kg',
      P: '900 W',
    },
    expectedSiValues: [598.467],
  },
};
