import { defineLesson } from '@/domain/catalog/lesson';

export const lesson = defineLesson('friction-inclined-planes', [
  {
    title: 'Tilt until it slips',
    text: 'Put a block on a board and slowly lift one end. For a while nothing happens. Then, at one particular angle $\\theta$, the block lets go and speeds up all the way down. Gravity did not get stronger. So what changed?',
    tex: '\\text{It slides when } \\hl{yellow}{\\theta} > \\theta_\\text{slip}',
    scene: 'tilt',
  },
  {
    title: 'Split the weight in two',
    text: 'Gravity pulls straight down, but the block can only move along the ramp. So split the weight $mg$. One part, $mg\\cos\\theta$, presses into the ramp. The other, $mg\\sin\\theta$, pulls the block downhill. That pull is zero on level ground and grows as the ramp gets steeper.',
    tex: 'F_\\parallel = \\hl{coral}{mg\\sin\\theta}',
    formulaId: 'incline-parallel-force',
    scene: 'components',
  },
  {
    title: 'The ramp pushes back',
    text: 'The block neither sinks into the ramp nor lifts off it, so the forces in that direction cancel. The ramp pushes back with a normal force $N$ that matches $mg\\cos\\theta$ exactly. Tilt the ramp further and the surfaces press together less.',
    tex: '\\hl{blue}{N} = \\hl{coral}{mg\\cos\\theta}',
    formulaId: 'incline-normal-force',
    scene: 'normal',
  },
  {
    title: 'Friction has a limit',
    text: 'Static friction matches the pull on a block, but only up to $\\mu_s N$. The coefficient $\\mu_s$ says how well the surfaces grip. Tilting raises the pull $mg\\sin\\theta$ and lowers the limit $\\mu_s mg\\cos\\theta$, until they meet at $\\tan\\theta = \\mu_s$. Once the block slides, kinetic friction takes over, and its coefficient $\\mu_k$ is usually smaller.',
    tex: 'f_s \\le \\hl{link}{\\mu_s N} \\qquad f_k = \\hl{teal}{\\mu_k N}',
    formulaId: 'friction-force',
    scene: 'friction',
  },
  {
    title: 'Add up along the slope',
    text: 'While the block slides down, gravity pulls it downhill and friction drags it uphill. The difference is the net force, which equals $ma$. Every term contains $m$, so the mass cancels: a heavy block and a light one of the same material speed up together.',
    tex: 'ma = \\hl{coral}{mg\\sin\\theta} - \\hl{teal}{\\mu_k mg\\cos\\theta}',
    formulaId: 'rough-incline-acceleration',
    scene: 'net-force',
  },
  {
    title: 'A crate on a chute',
    text: 'A crate slides down a 30° chute with $\\mu_k = 0.30$. Gravity alone would give it $g\\sin\\theta$, or 4.9 m/s². Friction takes away $\\mu_k g\\cos\\theta$, or 2.5 m/s². What is left makes the crate 2.4 m/s faster every second.',
    tex: 'a = g(\\sin 30^\\circ - 0.30\\cos 30^\\circ) \\\\ = \\hl{yellow}{2.4\\ \\mathrm{m/s^2}}',
    formulaId: 'rough-incline-acceleration',
    scene: 'example',
  },
  {
    title: 'Normal force is not weight',
    text: 'On a level floor with nothing else pushing, $N$ happens to equal $mg$. It is tempting to carry that over to a slope, but there the surface supports only part of the weight. At 45°, using $mg$ makes your friction force 41% too large.',
    tex: '\\hl{blue}{N} = mg\\cos 45^\\circ \\approx 0.71\\,\\hl{coral}{mg}',
    formulaId: 'incline-normal-force',
    scene: 'mistake',
  },
  {
    title: 'A rule of thumb',
    text: 'The coefficient $\\mu$ is measured, and it belongs to a pair of surfaces, not to one material. Water, dust, heat and speed all change it, so trust a table to one or two digits. The model also assumes sliding. A ball that rolls, or a tall box that tips, needs torque as well.',
    tex: 'f_k \\approx \\hl{teal}{\\mu_k}\\,N',
    formulaId: 'friction-force',
    scene: 'limits',
  },
]);
