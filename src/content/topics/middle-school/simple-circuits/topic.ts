import { defineTopic } from '@/domain/catalog/topic';

export const topic = defineTopic({
  id: 'simple-circuits',
  title: 'Simple circuits',
  stage: 'middle-school',
  branch: 'electromagnetism',
  icon: 'bulb-outline',
  summary:
    'Voltage pushes, resistance holds back, and current is the result, in one loop or in branches.',
  keywords: [
    'circuit',
    'current',
    'voltage',
    'resistance',
    "Ohm's law",
    'ampere',
    'volt',
    'ohm',
    'charge',
    'coulomb',
    'battery',
    'bulb',
    'resistor',
    'series',
    'parallel',
    'ammeter',
    'voltmeter',
    'potential difference',
  ],
  formulaIds: [
    'ohms-law',
    'electric-current',
    'voltage-energy-per-charge',
    'series-resistance',
    'series-resistance-three',
    'parallel-resistance',
    'identical-resistors-parallel',
    'series-voltage',
    'parallel-current',
    'charge-quantization',
  ],
  tips: [
    {
      kind: 'setup',
      text: 'Trace the path from one end of the battery to the other. One path means series; a fork means parallel.',
    },
    {
      kind: 'mistake',
      text: 'A bulb does not use up current. Just as much flows out as flows in; what the bulb takes is energy.',
    },
    { kind: 'mistake', text: 'Change milliamps to amps before using $V = IR$: 250 mA is 0.250 A.' },
    {
      kind: 'check',
      text: 'Resistors in parallel always come to less than the smallest one alone.',
    },
    {
      kind: 'setup',
      text: 'In series, resistances add and the parts share the battery’s voltage. In parallel, every branch gets the full voltage.',
    },
  ],
});
