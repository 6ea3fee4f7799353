import { defineLesson } from '@/domain/catalog/lesson';

export const lesson = defineLesson('fluid-pressure-buoyancy', [
  {
    title: 'Try to sink a beach ball',
    text: 'Push a beach ball into a pool and the water pushes back, harder and harder as more of the ball goes under. That upward push is the buoyant force $F_b$. Once the ball is fully covered, the force stops growing. Water can only press on the ball’s skin, so how does pressing turn into lifting?',
    tex: '\\hl{blue}{F_b} \\propto V_\\text{underwater}',
    scene: 'beach-ball',
  },
  {
    title: 'Deeper water presses harder',
    text: 'Picture a level patch of area $A$ at depth $h$. It holds up a column of water of density $\\rho$ and mass $\\rho Ah$. Divide that column’s weight by $A$ and you get $\\rho gh$, on top of the air pressure $P_0$ at the surface. At any one depth, the pressure acts equally in every direction, even upward.',
    tex: '\\hl{blue}{P} = \\hl{link}{P_0} + \\rho g\\hl{yellow}{h}',
    formulaId: 'absolute-pressure-at-depth',
    scene: 'column',
  },
  {
    title: 'The bottom wins',
    text: 'Now sink a block of height $H$. The pushes on its sides cancel. But its bottom is deeper than its top, so the upward pressure beats the downward one by $\\rho gH$. Lower the block farther and both pressures grow by the same amount. Their difference, which gives the lift, stays the same.',
    tex: 'F_b = (\\hl{blue}{P_\\text{bottom}} - \\hl{link}{P_\\text{top}})A \\\\ = \\rho gHA',
    scene: 'pressure-difference',
  },
  {
    title: 'The weight of the missing water',
    text: 'Height times area is the block’s volume $V$, and $\\rho V$ is the mass of the water that used to be there. So the buoyant force equals the weight of the fluid pushed aside. This is Archimedes’ principle. It holds for any shape, because the surrounding fluid pushes just as it did when it held that water up.',
    tex: '\\hl{blue}{F_b} = \\rho\\,\\hl{teal}{V} g',
    formulaId: 'buoyant-force',
    scene: 'displacement',
  },
  {
    title: 'Lift a rock underwater',
    text: 'A 5.0 kg rock weighs 49 N. Its volume is 2.0 L, so in a lake it pushes aside 2.0 kg of water, which weighs about 20 N. The water supplies that much lift, and your rope supplies the rest, the rock’s apparent weight. The full weight comes back as the rock breaks the surface.',
    tex: 'W_\\text{app} = \\hl{coral}{mg} - \\hl{blue}{\\rho Vg} = \\hl{teal}{29\\ \\mathrm{N}}',
    formulaId: 'submerged-apparent-weight',
    scene: 'example',
  },
  {
    title: 'How low does it float?',
    text: 'A floating object settles until the water it displaces weighs as much as it does. Pine is about half as dense as water, so the fraction $f$ that goes under is 50%. For ice it is 92%. A steel ship floats because its hull is mostly air, which brings its average density below the water’s.',
    tex: '\\hl{teal}{f} = \\frac{V_\\text{under}}{V} = \\frac{\\rho_\\text{obj}}{\\hl{blue}{\\rho_\\text{fluid}}}',
    formulaId: 'fraction-submerged',
    scene: 'floating',
  },
  {
    title: 'Whose density?',
    text: 'Hold a liter of pine and a liter of aluminum underwater. Which gets more lift? Neither: each gets 9.8 N. The water presses on the outside and cannot tell what is within, so $\\rho$ in this formula is always the fluid’s density. The pine rises and the metal sinks because their weights differ.',
    tex: '\\hl{blue}{F_b} = \\rho_\\text{fluid}Vg \\qquad \\hl{coral}{W} = \\rho_\\text{obj}Vg',
    formulaId: 'buoyant-force',
    scene: 'equal-volumes',
  },
  {
    title: 'Water has to get underneath',
    text: 'All of the lift comes from fluid pushing up from below. Seal an object to the floor of the tank, like a suction cup, and that push is gone: the water now holds it down. The principle also assumes a fluid at rest, and it leaves out surface tension, which can carry a steel needle.',
    tex: 'F_\\text{down} = \\hl{link}{P_\\text{top}}\\,A',
    scene: 'sealed',
  },
]);
