import { defineTopic } from '@/domain/catalog/topic';

export const topic = defineTopic({
  id: 'capacitors',
  title: 'Capacitors',
  stage: 'high-school',
  branch: 'electromagnetism',
  icon: 'battery-charging-outline',
  summary:
    'Two conductors and a gap store charge and energy, in amounts set by their shape and what lies between them.',
  keywords: [
    'capacitor',
    'capacitance',
    'farad',
    'parallel plate',
    'dielectric',
    'stored energy',
    'stored charge',
    'series',
    'parallel',
    'camera flash',
    'defibrillator',
    'permittivity',
  ],
  formulaIds: [
    'capacitance',
    'parallel-plate-capacitance',
    'capacitor-energy',
    'capacitor-energy-charge',
    'capacitor-energy-charge-voltage',
    'series-capacitance',
    'parallel-capacitance',
    'series-capacitance-three',
    'parallel-capacitance-three',
    'dielectric-capacitance',
  ],
  tips: [
    {
      kind: 'setup',
      text: 'Ask what stays fixed. With the battery connected it is $V$; once the battery is removed it is $Q$.',
    },
    {
      kind: 'mistake',
      text: 'Capacitors combine the opposite way to resistors: add them in parallel, and add reciprocals in series.',
    },
    {
      kind: 'mistake',
      text: 'The stored energy is $\\frac{1}{2}QV$, not $QV$, because the voltage climbs from zero as the charge arrives.',
    },
  ],
});
