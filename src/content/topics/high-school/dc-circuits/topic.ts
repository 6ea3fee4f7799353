import { defineTopic } from '@/domain/catalog/topic';

export const topic = defineTopic({
  id: 'dc-circuits',
  title: 'DC circuits',
  stage: 'high-school',
  branch: 'electromagnetism',
  icon: 'git-network-outline',
  summary:
    'Real wires, real batteries and networks of resistors, worked out with the loop and junction rules.',
  keywords: [
    'direct current',
    'resistivity',
    'wire',
    'internal resistance',
    'emf',
    'terminal voltage',
    "Kirchhoff's laws",
    'loop rule',
    'junction rule',
    'voltage divider',
    'potential divider',
    'Wheatstone bridge',
    'drift velocity',
    'equivalent resistance',
    'temperature coefficient',
    'cells in series',
  ],
  formulaIds: [
    'wire-resistance',
    'resistance-temperature',
    'terminal-voltage',
    'battery-load-current',
    'series-cells-current',
    'load-power',
    'voltage-divider',
    'parallel-resistance-three',
    'drift-velocity-current',
    'wheatstone-bridge',
  ],
  tips: [
    {
      kind: 'setup',
      text: 'Collapse the network one series or parallel group at a time, find the battery current, then work back outward.',
    },
    {
      kind: 'mistake',
      text: 'A battery that supplies current has less than its emf across its terminals: $Ir$ is dropped inside it.',
    },
    {
      kind: 'mistake',
      text: 'Wire sizes are usually diameters. Halve the diameter before using $A = \\pi r^2$.',
    },
    {
      kind: 'check',
      text: 'Around any closed loop, the voltage rises and drops must add up to zero.',
    },
  ],
});
