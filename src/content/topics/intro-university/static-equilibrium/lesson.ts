import { defineLesson } from '@/domain/catalog/lesson';

export const lesson = defineLesson('static-equilibrium', [
  {
    title: 'Who carries the painter?',
    text: 'A painter of mass $m$ stands on a plank of mass $M$, centered on supports A and B, a distance $L$ apart. Nothing accelerates, so the upward forces must add up to the total weight. But that is one equation for two unknowns. It cannot say how the load is shared, although the nearer support plainly takes more.',
    tex: '\\hl{teal}{F_A} + \\hl{blue}{F_B} = (m + M)g',
    scene: 'plank',
  },
  {
    title: 'Zero force is not enough',
    text: 'Push the ends of a plank equally hard in opposite directions. The forces cancel and its center stays put, yet it spins faster and faster. To stay at rest, a body needs a second condition: its torques must cancel as well. That is the missing equation.',
    tex: '\\sum\\hl{blue}{\\vec F} = 0 \\qquad \\sum\\hl{yellow}{\\vec\\tau} = 0',
    formulaId: 'torque',
    scene: 'couple',
  },
  {
    title: 'Put the pivot where it helps',
    text: 'Torques about which point? Moving the pivot by $\\vec d$ changes the total by $-\\vec d \\times \\sum\\vec F$, which is zero here. So any point will do. Choose support A, where the unknown $F_A$ has no lever arm. Then $F_B$ turns the plank counterclockwise, against the painter at $x$ and against the plank’s own weight, which acts at its center.',
    tex: '\\hl{blue}{F_B L} - \\hl{coral}{mgx} - \\hl{link}{Mg\\tfrac{L}{2}} = 0 \\\\ F_B = \\left(\\frac{mx}{L} + \\frac{M}{2}\\right)g',
    formulaId: 'beam-support-force',
    scene: 'pivot',
  },
  {
    title: 'Sharing out the load',
    text: 'A 70 kg painter stands 2.0 m from A on a 20 kg plank, with the supports 3.0 m apart. Support B pushes with 556 N. The total weight is 883 N, which leaves 327 N for A. Check by taking torques about B instead: the painter is 1.0 m from it, and (70/3.0 + 10) × 9.81 is 327 N again.',
    tex: 'F_B = \\left(\\frac{70 \\times 2.0}{3.0} + \\frac{20}{2}\\right) \\times 9.81 \\\\ = \\hl{blue}{556\\ \\mathrm{N}}',
    formulaId: 'beam-support-force',
    scene: 'example',
  },
  {
    title: 'One step too far',
    text: 'As the painter walks past B, the equations call for less and less from A, and finally for a negative force. A support cannot pull, so the plank tips when $F_A$ reaches zero, just 0.43 m beyond B. At that moment the center of mass of painter and plank lies right above B. Anything topples once its center of mass passes the edge of its base.',
    tex: '\\hl{teal}{F_A = 0} \\\\ mg(x - L) = Mg\\tfrac{L}{2}',
    scene: 'tipping',
  },
  {
    title: 'Distance is not lever arm',
    text: 'A cable holds up a hinged boom and a sign. It is tied a distance $L$ from the hinge, but the torque of its tension $T$ is not $TL$. The lever arm is the perpendicular distance to the line of the force, $L\\sin\\theta$. At 30° that is half the boom, so the tension is double what the mistake predicts. The shallower the cable, the harder it must pull.',
    tex: '\\hl{blue}{T}\\,\\hl{teal}{L\\sin\\theta} = mgL + Mg\\tfrac{L}{2}',
    formulaId: 'boom-cable-tension',
    scene: 'mistake',
  },
  {
    title: 'One support too many',
    text: 'Add a third support and there are three unknowns, but still two equations. A new pivot gives nothing new. Infinitely many splits now balance, and the real one depends on things that a rigid model ignores: how much each part gives, and whether one support stands a millimeter higher. Engineers call this statically indeterminate, and solve it with elasticity.',
    tex: '\\hl{teal}{F_A} + \\hl{blue}{F_B} + \\hl{yellow}{F_C} = (m + M)g',
    scene: 'limits',
  },
]);
