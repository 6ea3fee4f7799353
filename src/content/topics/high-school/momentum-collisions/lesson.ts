import { defineLesson } from '@/domain/catalog/lesson';

export const lesson = defineLesson('momentum-collisions', [
  {
    title: 'Which is harder to stop?',
    text: 'A bowling ball creeps toward you, and a soccer ball comes flying. One has far more mass and the other far more speed. Push on either with the same force, and these two take the same time to stop. What they share is momentum: mass times velocity. Like velocity, it has a direction.',
    tex: '\\hl{link}{p} = mv',
    formulaId: 'momentum',
    scene: 'momentum',
  },
  {
    title: 'Force needs time to act',
    text: 'Multiply $F = ma$ by the time $t$. Since $at$ is the change in velocity, $v - u$, the right side becomes the change in momentum. The left side is the impulse, the area under this graph. Stopping a ball takes a fixed impulse. Let your hands give, so that the catch lasts four times as long, and the force drops to a quarter.',
    tex: '\\hl{teal}{Ft} = m(v - u)',
    formulaId: 'impulse-momentum',
    scene: 'impulse',
  },
  {
    title: 'Inside a collision',
    text: 'Watch two carts collide in slow motion. The force swells and fades, but by Newton’s third law it is equal and opposite on the two carts at every instant. It also lasts equally long for both. So the impulses are mirror images: whatever momentum one cart gains, the other loses.',
    tex: '\\hl{blue}{\\Delta p_1} = -\\hl{coral}{\\Delta p_2}',
    formulaId: 'impulse',
    scene: 'contact',
  },
  {
    title: 'The total never budges',
    text: 'Momentum only changes hands, so the total is the same before, during and after the crash. This is conservation of momentum. It lets you skip the messy forces entirely. Add up the momenta before, using the velocities $u$. Do the same afterward, using $v$, and set the two sums equal.',
    tex: '\\hl{link}{m_1u_1 + m_2u_2} = \\hl{blue}{m_1v_1} + \\hl{coral}{m_2v_2}',
    formulaId: 'momentum-conservation',
    scene: 'total',
  },
  {
    title: 'Two carts that stick',
    text: 'A 3.0 kg cart at 4.0 m/s hits a 1.0 kg cart at rest, and this time they latch together. Before, the total momentum is 12 kg·m/s, all in the first cart. Afterward it is still 12 kg·m/s, but now 4.0 kg carries it, so the pair has to move more slowly.',
    tex: 'v = \\frac{3.0 \\times 4.0 + 0}{3.0 + 1.0} = \\hl{teal}{3.0\\ \\mathrm{m/s}}',
    formulaId: 'perfectly-inelastic-collision',
    scene: 'coupling',
  },
  {
    title: 'Kinetic energy is another story',
    text: 'The first cart brought 24 J of kinetic energy. Stuck together, the carts have only 18 J, and the rest became heat and sound. With a perfect spring between them they would part at 2 and 6 m/s and keep all 24 J. That is an elastic collision. Both endings have the same momentum.',
    tex: '\\hl{yellow}{E_{k,\\text{after}}} \\le E_{k,\\text{before}}',
    formulaId: 'inelastic-energy-loss',
    scene: 'outcomes',
  },
  {
    title: 'A bounce counts twice',
    text: 'A ball hits a wall at 5 m/s and comes back at 5 m/s. Same speed, so no change in momentum? Far from it. The wall first had to stop the ball and then throw it back. Choose a positive direction and give every velocity its sign before you calculate.',
    tex: 'v - u = (\\hl{blue}{-5}) - (\\hl{teal}{+5}) \\\\ = \\hl{coral}{-10\\ \\mathrm{m/s}}',
    formulaId: 'impulse-momentum',
    scene: 'bounce',
  },
  {
    title: 'Mind the outside forces',
    text: 'Momentum is conserved only when no net force acts from outside the objects you count. A falling ball gains momentum. Count Earth too, which is pulled imperceptibly upward, and the total holds. In a brief crash, gravity and friction have too little time to matter, so compare the moments just before and just after.',
    tex: '\\Delta p_\\text{total} = \\hl{coral}{F_\\text{outside}}\\,t',
    scene: 'system',
  },
]);
