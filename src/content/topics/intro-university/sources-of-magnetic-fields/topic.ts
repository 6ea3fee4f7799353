import { defineTopic } from '@/domain/catalog/topic';

export const topic = defineTopic({
  id: 'sources-of-magnetic-fields',
  title: 'Sources of magnetic fields',
  stage: 'intro-university',
  branch: 'electromagnetism',
  icon: 'compass-outline',
  summary:
    "Currents make magnetic fields. The Biot–Savart law and Ampère's law give them for wires, loops and coils.",
  keywords: [
    'Biot-Savart',
    "Ampere's law",
    'Ampère',
    'straight wire',
    'current loop',
    'coil',
    'solenoid',
    'toroid',
    'electromagnet',
    'permeability',
    'right-hand grip rule',
    'parallel currents',
    'field lines',
  ],
  formulaIds: [
    'straight-wire-field',
    'loop-center-field',
    'loop-axial-field',
    'arc-center-field',
    'solenoid-field',
    'solenoid-field-turn-density',
    'toroid-field',
    'wire-interior-field',
    'biot-savart-element',
    'parallel-wires-force-per-length',
  ],
  tips: [
    {
      kind: 'setup',
      text: "Use Ampère's law when symmetry keeps $B$ constant along a loop. For arcs and short segments, use Biot–Savart.",
    },
    {
      kind: 'mistake',
      text: 'In $B = \\mu_0 n I$, $n$ is turns per meter, not the total number of turns.',
    },
    {
      kind: 'check',
      text: "A straight wire's field has $\\pi$ in its denominator; the field at the center of a loop does not.",
    },
  ],
});
