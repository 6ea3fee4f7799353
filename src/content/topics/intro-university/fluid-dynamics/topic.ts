import { defineTopic } from '@/domain/catalog/topic';

export const topic = defineTopic({
  id: 'fluid-dynamics',
  title: 'Fluid dynamics',
  stage: 'intro-university',
  branch: 'heat-fluids',
  icon: 'water-outline',
  summary:
    'A flowing liquid speeds up where its channel narrows, and its pressure drops as it does. Viscosity adds a resistance that depends steeply on the width of the pipe.',
  keywords: [
    'fluid flow',
    'flow rate',
    'continuity equation',
    "Bernoulli's equation",
    'Venturi',
    'Torricelli',
    'Pitot tube',
    'viscosity',
    "Poiseuille's law",
    'laminar flow',
    'pipe',
    'hose',
    'nozzle',
    'blood flow',
    'pump',
  ],
  formulaIds: [
    'volume-flow-rate',
    'flow-rate-speed',
    'pipe-flow-rate',
    'continuity-equation',
    'continuity-round-pipe',
    'bernoulli-equation',
    'bernoulli-level-flow',
    'poiseuille-law',
    'viscous-force',
    'fluid-power',
  ],
  tips: [
    {
      kind: 'setup',
      text: "Pick two points on one streamline. Use continuity to link their speeds, then Bernoulli's equation to link their pressures.",
    },
    {
      kind: 'setup',
      text: 'A free jet and an open surface are both at atmospheric pressure, and the surface of a wide tank barely moves. Use gauge pressure at both points, or absolute at both.',
    },
    {
      kind: 'mistake',
      text: 'Pressure is lower, not higher, in the narrow part of a level pipe. The fluid needed a push from behind to speed up.',
    },
    {
      kind: 'check',
      text: 'Halving the radius makes the same flow four times as fast. At the same pressure drop, it cuts a viscous flow to a sixteenth.',
    },
  ],
});
