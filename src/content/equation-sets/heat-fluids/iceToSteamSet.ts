import type { EquationSet } from '@/domain/solver/equationSet';
import { defineVariable } from '@/domain/units/variable';

import { bindFormula } from '../bindFormula';
import { combineEquations } from '../combineEquations';
import { defineQuantity } from '../defineQuantity';

const IN_CELSIUS = { defaultUnit: 'degC' };
const IN_KILOJOULES = { defaultUnit: 'kJ' };

const MELTING_HEAT_PER_MASS = 'c_i*(icePointTemperature - T_i) + L_f';
const WATER_HEAT_PER_MASS = `${MELTING_HEAT_PER_MASS} + c_w*(T_w - icePointTemperature)`;
const STEAM_HEAT_PER_MASS = `${MELTING_HEAT_PER_MASS} + c_w*(T_b - icePointTemperature) + L_v + c_s*(T_s - T_b)`;

const bindWarming = (name: string, bindings: Record<string, string>) =>
  bindFormula('heat-between-temperatures', bindings, { name });

export const iceToSteamSet: EquationSet = {
  id: 'ice-to-steam',
  name: 'Heating ice into water or steam',
  branch: 'heat-fluids',
  stage: 'high-school',
  summary:
    'Ice warms, melts, warms again as water, boils and warms as steam, and each stage takes its own heat.',
  keywords: [
    'heating curve',
    'latent heat',
    'phase change',
    'melting',
    'boiling',
    'vaporization',
    'freezing',
  ],
  assumptions: [
    'No heat goes to the container or the surroundings',
    'The ice melts at 0 °C, and the pressure is constant',
    'Cooling between the same temperatures gives off the same heat',
  ],
  diagramId: 'heat-situations/ice-to-steam',
  variables: [
    defineVariable('m', 'Mass', 'mass'),
    defineVariable('T_i', 'Starting temperature of the ice', 'temperature', IN_CELSIUS),
    defineVariable('T_w', 'Final temperature, if it ends as water', 'temperature', IN_CELSIUS),
    defineVariable('Q_w', 'Total heat to end as water', 'energyMagnitude', IN_KILOJOULES),
    defineVariable('T_s', 'Final temperature, if it ends as steam', 'temperature', IN_CELSIUS),
    defineVariable('Q_s', 'Total heat to end as steam', 'energyMagnitude', IN_KILOJOULES),
    defineVariable('c_i', 'Specific heat of ice', 'specificHeatCapacity', { defaultText: '2090' }),
    defineVariable('L_f', 'Latent heat of melting', 'latentHeat', {
      defaultUnit: 'kJ/kg',
      defaultText: '334',
    }),
    defineVariable('c_w', 'Specific heat of water', 'specificHeatCapacity', {
      defaultText: '4186',
    }),
    defineVariable('T_b', 'Boiling point', 'temperature', { ...IN_CELSIUS, defaultText: '100.0' }),
    defineVariable('L_v', 'Latent heat of boiling', 'latentHeat', {
      defaultUnit: 'kJ/kg',
      defaultText: '2256',
    }),
    defineVariable('c_s', 'Specific heat of steam', 'specificHeatCapacity', {
      defaultText: '2020',
    }),
    defineVariable('Q_1', 'Heat to warm the ice', 'energyMagnitude', {
      ...IN_KILOJOULES,
      limitReason: 'The later stages alone take more heat than that.',
    }),
    defineVariable('Q_2', 'Heat to melt it', 'energyMagnitude', IN_KILOJOULES),
    defineVariable(
      'Q_3',
      'Heat to warm the water to its boiling point',
      'energyMagnitude',
      IN_KILOJOULES,
    ),
    defineVariable('Q_4', 'Heat to boil it', 'energyMagnitude', IN_KILOJOULES),
    defineVariable('Q_5', 'Heat to warm the steam', 'energyMagnitude', {
      ...IN_KILOJOULES,
      limitReason: 'That is too little heat to boil all of the water.',
    }),
  ],
  equations: [
    bindWarming('Warming the ice', { Q: 'Q_1', c: 'c_i', T_1: 'T_i', T_2: 'icePointTemperature' }),
    bindFormula('latent-heat', { Q: 'Q_2', L: 'L_f' }, { name: 'Melting' }),
    bindWarming('Warming the water', {
      Q: 'Q_3',
      c: 'c_w',
      T_1: 'icePointTemperature',
      T_2: 'T_b',
    }),
    bindFormula('latent-heat', { Q: 'Q_4', L: 'L_v' }, { name: 'Boiling' }),
    bindWarming('Warming the steam', { Q: 'Q_5', c: 'c_s', T_1: 'T_b', T_2: 'T_s' }),
    defineQuantity(
      'Total heat to end as water',
      'Q_w = Q_1 + Q_2 + m*c_w*(T_w - icePointTemperature)',
    ),
    defineQuantity('Total heat to end as steam', 'Q_s = Q_1 + Q_2 + Q_3 + Q_4 + Q_5'),
  ],
  fallbackEquations: [
    combineEquations('All three stages together', `Q_w/m = ${WATER_HEAT_PER_MASS}`, {
      m: `Q_w/(${WATER_HEAT_PER_MASS})`,
    }),
    combineEquations('All five stages together', `Q_s/m = ${STEAM_HEAT_PER_MASS}`, {
      m: `Q_s/(${STEAM_HEAT_PER_MASS})`,
    }),
  ],
  conditions: [
    { constraint: 'icePointTemperature - T_i >= 0', reason: 'Ice cannot be warmer than 0 °C.' },
    {
      constraint: 'T_w - icePointTemperature >= 0',
      reason:
        'Not all of the ice melts. Partly melted ice stays at 0 °C, and below that it is all ice.',
    },
    { constraint: 'T_b - T_w >= 0', reason: 'Water cannot get hotter than its boiling point.' },
    { constraint: 'T_s - T_b >= 0', reason: 'Steam cannot be cooler than the boiling point.' },
  ],
  example: {
    situation: 'A 45.0 g ice cube at −16.0 °C is heated until it is steam at 125 °C.',
    unknown: 'Q_s',
    inputs: {
      m: '45.0 g',
      T_i: '-16.0 degC',
      T_s: '125 degC',
      c_i: '2090 J/(kg*K)',
      L_f: '334 kJ/kg',
      c_w: '4186 J/(kg*K)',
      T_b: '100.0 degC',
      L_v: '2256 kJ/kg',
      c_s: '2020 J/(kg*K)',
    },
    expectedSiValues: [139164],
  },
};
