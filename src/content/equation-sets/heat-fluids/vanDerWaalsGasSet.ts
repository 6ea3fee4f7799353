import type { EquationSet } from '@/domain/solver/equationSet';
import { NUMERIC } from '@/domain/solver/formula';
import { defineVariable } from '@/domain/units/variable';

import { bindFormula } from '../bindFormula';
import { defineQuantity } from '../defineQuantity';
import { defineRelation } from '../defineRelation';

export const vanDerWaalsGasSet: EquationSet = {
  id: 'van-der-waals-gas',
  name: 'Van der Waals gas',
  branch: 'heat-fluids',
  stage: 'intro-university',
  summary:
    'In a dense gas the molecules take up room and attract each other, so the pressure departs from the ideal value.',
  keywords: ['real gas', 'equation of state', 'compressibility factor', 'non-ideal gas'],
  assumptions: [
    'The gas does not condense',
    'Below the critical temperature up to three volumes fit, and the largest is the gas',
    'The pressure is absolute, not gauge',
  ],
  diagramId: 'thermodynamics-situations/van-der-waals-gas',
  variables: [
    defineVariable('n', 'Amount of gas', 'amount'),
    defineVariable('V', 'Volume', 'volume', { defaultUnit: 'L' }),
    defineVariable('T', 'Temperature', 'temperature'),
    defineVariable('a', 'Attraction constant', 'molarAttraction'),
    defineVariable('b', 'Excluded volume per mole', 'molarVolume'),
    defineVariable('P', 'Pressure', 'pressure', {
      limitReason: 'A gas this cold and dense would condense.',
    }),
    defineVariable('V_m', 'Volume per mole', 'molarVolume'),
    defineVariable('P_ideal', 'Pressure of an ideal gas', 'pressure'),
    defineVariable('Z', 'Compressibility factor', 'coefficient'),
  ],
  equations: [
    defineQuantity('Volume per mole', 'V_m = V/n'),
    defineRelation('Van der Waals equation', 'P = gasConstant*T/(V_m - b) - a/V_m^2', {
      T: '(P + a/V_m^2)*(V_m - b)/gasConstant',
      a: 'V_m^2*(gasConstant*T/(V_m - b) - P)',
      b: 'V_m - gasConstant*T/(P + a/V_m^2)',
      V_m: NUMERIC,
    }),
    bindFormula('ideal-gas-law', { P: 'P_ideal' }),
    defineQuantity('Compressibility factor', 'Z = P*V_m/(gasConstant*T)'),
  ],
  conditions: [
    { constraint: 'V_m > b', reason: 'The molecules alone would take up more than that volume.' },
  ],
  example: {
    situation:
      'A 5.00 L cylinder holds 12.0 mol of a gas at 340 K. Its constants are 0.365 Pa·m⁶/mol² and 42.8 cm³/mol.',
    unknown: 'P',
    inputs: { n: '12.0 mol', V: '5.00 L', T: '340 K', a: '0.365 Pa*m^6/mol^2', b: '42.8 cm^3/mol' },
    expectedSiValues: [5.4589e6],
  },
};
