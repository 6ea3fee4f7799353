import { defineTopic } from '@/domain/catalog/topic';

export const topic = defineTopic({
  id: 'temperature-heat',
  title: 'Temperature and heat',
  stage: 'middle-school',
  branch: 'heat-fluids',
  icon: 'thermometer-outline',
  summary:
    'Temperature says how hot something is, and heat is the energy that flows from hot to cold. How much it takes to warm something depends on its mass and material.',
  keywords: [
    'temperature',
    'heat',
    'thermal energy',
    'specific heat',
    'specific heat capacity',
    'Celsius',
    'Fahrenheit',
    'kelvin',
    'warming',
    'cooling',
    'kettle',
    'mixing water',
    'mc delta T',
  ],
  formulaIds: [
    'specific-heat',
    'temperature-change',
    'heat-between-temperatures',
    'heat-capacity',
    'heating-time',
    'phase-change-time',
    'mixing-temperature',
    'relative-humidity',
  ],
  tips: [
    {
      kind: 'setup',
      text: 'Work out the temperature change first, as final minus initial. Warming from 20 °C to 70 °C is a change of 50 °C.',
    },
    {
      kind: 'mistake',
      text: 'Adding 273 turns a Celsius reading into kelvins (K), but never add it to a temperature change. A rise of 10 °C is exactly a rise of 10 K.',
    },
    {
      kind: 'check',
      text: 'Hot and cold water always mix to a temperature between the two, closer to that of the larger amount.',
    },
  ],
});
