import { defineLesson } from '@/domain/catalog/lesson';

export const lesson = defineLesson('angular-momentum-rolling', [
  {
    title: 'Faster without a push',
    text: 'Spin slowly on a swivel chair with a heavy book in each outstretched hand, then hug the books to your chest. You speed up sharply, though nobody touched you. Your moment of inertia $I$ fell, and your spin $\\omega$ rose by the same factor. Their product, the angular momentum $L$, did not change. What would it take to change it?',
    tex: '\\hl{link}{L} = \\hl{coral}{I}\\,\\hl{teal}{\\omega} \\qquad I_1\\omega_1 = I_2\\omega_2',
    formulaId: 'angular-momentum-conservation',
    scene: 'spin',
  },
  {
    title: 'Only a torque changes it',
    text: 'About any fixed point, a particle has $\\vec L = \\vec r \\times m\\vec v$, even on a straight path. Differentiate: the term $\\vec v \\times m\\vec v$ vanishes, leaving $\\vec r \\times \\vec F$, the torque. In a spinning body each piece has $v = r\\omega$, so the pieces sum to $I\\omega$. The torques between your arms and the books are internal, so they cancel and leave the total unchanged.',
    tex: 'L = \\hl{teal}{mv}\\,\\hl{link}{r\\sin\\theta} \\qquad \\frac{d\\vec L}{dt} = \\vec\\tau',
    formulaId: 'particle-angular-momentum',
    scene: 'particle',
  },
  {
    title: 'A sideways torque steers it',
    text: 'A wheel’s angular momentum points along its axle. Support a fast wheel a distance $r$ from its center, and gravity’s torque $Mgr$ is horizontal, at right angles to $\\vec L$. Each moment it adds a sideways $\\tau\\,dt$, which turns $\\vec L$ through an angle $\\tau\\,dt/L$. So the wheel circles at a rate $\\Omega$ instead of falling. Only a torque along $\\vec L$ changes its size.',
    tex: '\\Omega = \\frac{\\hl{yellow}{\\tau}}{\\hl{link}{L}} = \\frac{Mgr}{I\\omega}',
    formulaId: 'gyroscope-precession',
    scene: 'gyroscope',
  },
  {
    title: 'A rolling wheel travels and spins',
    text: 'Now set the wheel on the ground. If it does not slip, its lowest point is at rest, which ties travel to spin: $v = R\\omega$. About a point on the ground, travel contributes $MvR$ and spin adds $I\\omega$. Write $I = kMR^2$, where the shape factor $k$ is 2/5 for a solid ball, 1/2 for a solid cylinder and 1 for a hoop.',
    tex: 'L = \\hl{teal}{MvR} + \\hl{link}{I\\omega} \\\\ = (1 + k)MRv',
    formulaId: 'moment-of-inertia',
    scene: 'rolling',
  },
  {
    title: 'Let it roll downhill',
    text: 'Take torques about a point $O$ on a slope of angle $\\theta$. Friction acts along a line through $O$, so it drops out. The normal force cancels the part of the weight that presses into the slope. That leaves $Mg\\sin\\theta$, with lever arm $R$. Set its torque equal to $dL/dt$, and both mass and radius cancel. Only the shape matters.',
    tex: '\\hl{link}{R}\\,\\hl{coral}{Mg\\sin\\theta} = (1 + k)MRa \\\\ a = \\frac{g\\sin\\theta}{1 + k}',
    formulaId: 'rolling-acceleration',
    scene: 'slope',
  },
  {
    title: 'Three shapes race',
    text: 'On a 15° ramp, $g\\sin\\theta$ is 2.54 m/s². A solid ball accelerates at 1.81 m/s², a solid cylinder at 1.69 and a hoop at 1.27. Over 2.0 m from rest, $t = \\sqrt{2s/a}$ gives 1.49 s, 1.54 s and 1.78 s. A marble and a solid steel ball of any size would tie, and either beats every hoop.',
    tex: 'a_\\text{ball} = \\frac{9.81\\sin 15^\\circ}{1 + 2/5} \\\\ = \\hl{yellow}{1.81\\ \\mathrm{m/s^2}}',
    formulaId: 'rolling-acceleration',
    scene: 'race',
  },
  {
    title: 'Friction took no energy',
    text: 'A frictionless ice cube would beat all three, so it is natural to think that friction wasted their energy. But the contact point never slides, and static friction makes no heat. After a drop $h$, each body has the full $Mgh$ as kinetic energy. Friction has only diverted some of it into spin, leaving less for travel.',
    tex: '\\hl{blue}{Mgh} = \\hl{teal}{\\tfrac12 Mv^2} + \\hl{link}{\\tfrac12 kMv^2}',
    formulaId: 'rolling-kinetic-energy',
    scene: 'energy',
  },
  {
    title: 'Too steep to roll',
    text: 'Newton’s law along the slope, $Mg\\sin\\theta - f = Ma$, tells you how much friction $f$ rolling needs. The surface can supply only $\\mu_s N$. With $\\mu_s = 0.30$, a hoop runs out at 31°. On anything steeper it skids as it turns: $v$ exceeds $R\\omega$, energy does become heat, and the rolling formulas no longer hold.',
    tex: '\\hl{coral}{\\frac{k}{1 + k}Mg\\sin\\theta} \\le \\hl{blue}{\\mu_s Mg\\cos\\theta}',
    scene: 'limits',
  },
]);
