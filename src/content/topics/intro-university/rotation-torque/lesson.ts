import { defineLesson } from '@/domain/catalog/lesson';

export const lesson = defineLesson('rotation-torque', [
  {
    title: 'The wrong side of the door',
    text: 'Push a heavy glass door near its hinge by mistake, and it barely moves. The same push at the handle swings it wide. Neither the force $F$ nor the mass has changed, only the distance $r$ from the axis. We need a version of Newton’s second law that knows where a force acts.',
    tex: '\\text{Turning effect} \\propto \\hl{link}{r}\\,\\hl{blue}{F}',
    scene: 'doors',
  },
  {
    title: 'One angle describes every point',
    text: 'Points on a rigid body move at different speeds, but all turn through the same angle $\\theta$. Measured in radians, it gives each point’s path as $s = r\\theta$. Differentiate once for the speed, with $\\omega = d\\theta/dt$, and again for the acceleration along the path, with $\\alpha = d\\omega/dt$. Find $\\alpha$, and you know how every part moves.',
    tex: '\\hl{link}{s} = r\\hl{yellow}{\\theta} \\quad \\hl{teal}{v} = r\\omega \\quad a_t = r\\alpha',
    formulaId: 'tangential-acceleration',
    scene: 'shared-angle',
  },
  {
    title: 'Only the sideways part turns',
    text: 'Pull along a wrench’s handle and the bolt just pulls back. Only the part of the force across the handle can turn it. Multiply that part by the distance from the axis to get the torque $\\tau$, in newton meters. Here $\\theta$ is the angle between the handle and the force, so 90° gives the most torque.',
    tex: '\\tau = \\hl{link}{r}\\,\\hl{blue}{F\\sin\\theta}',
    formulaId: 'torque',
    scene: 'wrench',
  },
  {
    title: 'Distance counts twice',
    text: 'A small mass $m_i$ at radius $r_i$ needs a tangential force $m_i r_i\\alpha$ to keep up. Multiply by $r_i$ to make that a torque, and sum over the body. Internal torques cancel in pairs, leaving the net external one. The sum that multiplies $\\alpha$ is the moment of inertia $I$. Mass twice as far out needs twice the force at twice the arm: four times the torque.',
    tex: '\\tau = \\hl{link}{\\sum_i m_i r_i^2}\\;\\hl{yellow}{\\alpha} = I\\alpha',
    formulaId: 'rotational-second-law',
    scene: 'inertia',
  },
  {
    title: 'Pushing a merry-go-round',
    text: 'You push with 60 N along the rim of a resting merry-go-round of radius 1.5 m, with $I$ = 180 kg·m². After 4.0 s it spins at $\\alpha t$ = 2.0 rad/s and has turned $\\tfrac12\\alpha t^2$ = 4.0 rad. Check with energy: you walked 6.0 m and did 360 J of work, and $\\tfrac12 I\\omega^2$ is 360 J too.',
    tex: '\\alpha = \\frac{\\hl{link}{1.5} \\times \\hl{blue}{60}}{180} = \\hl{yellow}{0.50\\ \\mathrm{rad/s^2}}',
    formulaId: 'rotational-second-law',
    scene: 'example',
  },
  {
    title: 'The tension is not the weight',
    text: 'A bucket unwinds a rope from a drum of radius $r$. It is tempting to take the torque as $rmg$. But if the tension $T$ equaled the weight, the bucket could never start to fall. Write one law for each body and link them with $a = r\\alpha$. The drum then acts like an extra mass $I/r^2$ that must be accelerated too.',
    tex: '\\hl{coral}{mg} - \\hl{blue}{T} = ma \\qquad r\\hl{blue}{T} = I\\alpha \\\\ a = \\frac{mg}{m + I/r^2}',
    formulaId: 'rotational-second-law',
    scene: 'mistake',
  },
  {
    title: 'When the body changes shape',
    text: 'We assumed that every piece keeps its distance from one fixed axis. These weights swing outward as they spin, so $I$ itself changes and $\\tau = I\\alpha$ misses a term. The law that survives says that torque changes the product $I\\omega$, the angular momentum. As a vector law, it even covers an axis that tilts.',
    tex: '\\tau = \\frac{d(I\\hl{teal}{\\omega})}{dt} = I\\alpha + \\hl{link}{\\frac{dI}{dt}}\\,\\omega',
    scene: 'limits',
  },
]);
