import { defineTopic } from '@/domain/catalog/topic';

export const topic = defineTopic({
  id: 'electricity-at-home',
  title: 'Electricity at home',
  stage: 'middle-school',
  branch: 'electromagnetism',
  icon: 'home-outline',
  summary: 'What appliances draw, why wires warm up, which fuse to choose and what it all costs.',
  keywords: [
    'power',
    'watt',
    'kilowatt-hour',
    'kWh',
    'electric bill',
    'cost',
    'appliance',
    'fuse',
    'circuit breaker',
    'outlet',
    'mains',
    'energy use',
    'heating',
    'Joule heating',
    'alternating voltage',
  ],
  formulaIds: [
    'electric-power',
    'power',
    'electrical-energy',
    'electricity-cost',
    'joule-heating-power',
    'power-voltage-resistance',
    'power-efficiency',
    'alternating-voltage',
  ],
  tips: [
    {
      kind: 'setup',
      text: 'For a bill, put power in kilowatts and time in hours, and the energy comes out in kilowatt-hours.',
    },
    {
      kind: 'mistake',
      text: 'A kilowatt-hour is an amount of energy, not a power. It is kilowatts times hours, not kilowatts per hour.',
    },
    {
      kind: 'check',
      text: "Appliances on one circuit are in parallel, so add their currents before comparing with the breaker's rating.",
    },
  ],
});
