import type { EquationSet } from '@/domain/solver/equationSet';
import { defineVariable } from '@/domain/units/variable';

import { bindFormula } from '../bindFormula';

export const electricKettleSet: EquationSet = {
  id: 'electric-kettle',
  name: 'Heating water in a kettle',
  branch: 'heat-fluids',
  stage: 'middle-school',
  summary:
    'An electric heater warms something up. Its power and the time set how much the temperature rises.',
  keywords: [
    'specific heat',
    'heater',
    'power',
    'temperature rise',
    'immersion heater',
    'efficiency',
  ],
  assumptions: [
    "The efficiency is the share of the heater's energy that goes into the contents",
    'Nothing melts or boils',
  ],
  diagramId: 'heat-situations/electric-kettle',
  variables: [
    defineVariable('m', 'Mass', 'mass'),
    defineVariable('c', 'Specific heat', 'specificHeatCapacity'),
    defineVariable('T_1', 'Starting temperature', 'temperature', { defaultUnit: 'degC' }),
    defineVariable('T_2', 'Final temperature', 'temperature', { defaultUnit: 'degC' }),
    defineVariable('P', 'Power of the heater', 'power'),
    defineVariable('t', 'Time', 'time'),
    defineVariable('eta', 'Efficiency', 'efficiency', { defaultText: '100.0' }),
    defineVariable('Delta_T', 'Temperature rise', 'temperatureDifference', { defaultUnit: 'degC' }),
    defineVariable('Q', 'Heat gained by the contents', 'energyMagnitude'),
    defineVariable('V', 'Voltage', 'voltageMagnitude'),
    defineVariable('I', 'Current', 'currentMagnitude'),
    defineVariable('R', 'Resistance of the heater', 'resistance'),
    defineVariable('E', 'Electrical energy used', 'energyMagnitude'),
    defineVariable('E_wasted', 'Energy wasted', 'energyMagnitude'),
  ],
  equations: [
    bindFormula('temperature-change'),
    bindFormula('specific-heat'),
    bindFormula('power', { W: 'E' }),
    bindFormula('electric-power'),
    bindFormula('ohms-law'),
    bindFormula('power-voltage-resistance'),
    bindFormula('joule-heating-power'),
    bindFormula('energy-efficiency', { E_out: 'Q', E_in: 'E' }),
    bindFormula('wasted-energy', { E_out: 'Q', E_in: 'E' }),
  ],
  example: {
    situation:
      'A 1500 W kettle that is 88.0% efficient heats 0.800 kg of water from 18.0 °C to 95.0 °C.',
    unknown: 't',
    inputs: {
      m: '0.800 kg',
      c: '4186 J/(kg*K)',
      T_1: '18.0 degC',
      T_2: '95.0 degC',
      P: '1500 W',
      eta: '88.0 %',
    },
    expectedSiValues: [195.347],
  },
};
