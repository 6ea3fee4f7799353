import { defineLesson } from '@/domain/catalog/lesson';

export const lesson = defineLesson('lagrangian-mechanics', [
  {
    title: 'One number is enough',
    text: 'Solve a pendulum with Newton’s laws and you carry two coordinates and an unknown tension. Yet a rod of length $\\ell$ leaves the bob only one way to move. The angle $\\theta$ says everything about where it is. Lagrange’s method starts from such a generalized coordinate, so the constraint is built in and its force never appears.',
    tex: 'x = \\ell\\sin\\hl{yellow}{\\theta} \\qquad y = -\\ell\\cos\\hl{yellow}{\\theta}',
    scene: 'coordinate',
  },
  {
    title: 'Subtract the energies',
    text: 'Write the kinetic energy $T$ and the potential energy $V$ in terms of that coordinate. The bob moves at speed $\\ell\\dot\\theta$ and sits $\\ell(1 - \\cos\\theta)$ above its lowest point. The Lagrangian is the difference, $L = T - V$. Unlike the sum, it is not conserved. It becomes useful when you add it up along a whole motion.',
    tex: 'L = \\hl{teal}{\\tfrac12 m\\ell^2\\dot\\theta^2} - \\hl{blue}{mg\\ell(1 - \\cos\\theta)}',
    formulaId: 'pendulum-lagrangian',
    scene: 'energies',
  },
  {
    title: 'Give every path a score',
    text: 'Toss a ball and catch it one second later. Imagine any history $q(t)$ of its height between those two events, and integrate $L$ along it to get its action $S$. Climbing higher raises $V$, which lowers $S$, but takes more speed, which raises it. The real path strikes the balance: small changes to it leave $S$ unchanged to first order.',
    tex: '\\hl{link}{S} = \\int_{t_1}^{t_2} L(q, \\dot q, t)\\,dt \\qquad \\delta S = 0',
    formulaId: 'lagrangian',
    scene: 'action',
  },
  {
    title: 'Vary the path',
    text: 'Add a small wiggle $\\eta(t)$ that vanishes at both ends. To first order, $L$ changes by $\\eta\\,\\partial L/\\partial q$ plus $\\dot\\eta\\,\\partial L/\\partial\\dot q$. Integrate the second term by parts, and the fixed ends remove the boundary term. For $\\delta S$ to be zero whatever wiggle you choose, the bracket must vanish at every instant. That is the Euler–Lagrange equation.',
    tex: '\\delta S = \\int \\left(\\frac{\\partial L}{\\partial q} - \\frac{d}{dt}\\frac{\\partial L}{\\partial \\dot q}\\right) \\hl{coral}{\\eta}\\,dt',
    scene: 'variation',
  },
  {
    title: 'Back to the pendulum',
    text: 'Take $q = \\theta$. The derivative of $L$ with respect to $\\dot\\theta$ is $m\\ell^2\\dot\\theta$, the angular momentum. The derivative with respect to $\\theta$ is the torque of gravity. Two derivatives have given the exact equation of motion, $\\ddot\\theta = -(g/\\ell)\\sin\\theta$, and you never resolved a force.',
    tex: '\\frac{d}{dt}\\frac{\\partial L}{\\partial \\dot\\theta} = \\frac{\\partial L}{\\partial \\theta} \\\\ m\\ell^2\\ddot\\theta = -\\ell\\,\\hl{coral}{mg\\sin\\theta}',
    formulaId: 'pendulum-equation-of-motion',
    scene: 'equation-of-motion',
  },
  {
    title: 'A bead on a spinning hoop',
    text: 'A bead on a hoop is a pendulum of length $R$. Spin the hoop at $\\omega$ and $T$ gains one term, $\\tfrac12 m\\omega^2R^2\\sin^2\\theta$. Spun fast enough, the bead rides up to where $\\ddot\\theta = 0$, so $\\cos\\theta = g/(\\omega^2R)$. For a radius of 0.25 m at 8.0 rad/s, the cosine is 9.81/16 = 0.61, and the bead sits 52° up from the bottom.',
    tex: '\\ddot\\theta = \\left(\\hl{teal}{\\omega^2}\\cos\\theta - \\frac{g}{R}\\right)\\sin\\theta \\\\ \\theta = \\arccos 0.61 = \\hl{yellow}{52^\\circ}',
    formulaId: 'rotating-hoop-equilibrium',
    scene: 'hoop',
  },
  {
    title: 'Differentiate all of it',
    text: 'A string draws a circling puck inward. Its Lagrangian has no $\\theta$ in it, so $p_\\theta = mr^2\\dot\\theta$ is conserved. The usual slip is to write $mr^2\\ddot\\theta = 0$ and conclude that the puck turns steadily. But $d/dt$ is a total derivative, and acts on $r$ too. Halve the radius and $\\dot\\theta$ quadruples.',
    tex: '\\dot p_\\theta = mr^2\\ddot\\theta + \\hl{yellow}{2mr\\dot r\\dot\\theta} = 0',
    formulaId: 'pendulum-canonical-momentum',
    scene: 'mistake',
  },
  {
    title: 'Forces with no potential',
    text: 'The recipe $L = T - V$ needs forces that come from a potential, and constraints that relate positions. It predicts a pendulum that swings forever, a closed loop on a graph of $\\dot\\theta$ against $\\theta$. Drag has no potential. It enters as a generalized force $Q$, and the loop becomes a spiral. A magnetic force does fit, through a velocity-dependent term in $L$.',
    tex: '\\frac{d}{dt}\\frac{\\partial L}{\\partial \\dot\\theta} - \\frac{\\partial L}{\\partial \\theta} = \\hl{coral}{Q}',
    scene: 'limits',
  },
]);
