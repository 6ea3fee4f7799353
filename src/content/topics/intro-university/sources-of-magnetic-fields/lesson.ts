import { defineLesson } from '@/domain/catalog/lesson';

export const lesson = defineLesson('sources-of-magnetic-fields', [
  {
    title: 'A wire that moves compasses',
    text: 'Set compasses around a vertical wire and they all point north. Send a large current up the wire, and they swing into a ring. Moving charge makes a magnetic field, and that field circles the current. Point your right thumb along the current, here out of the page, and your fingers curl the way the field goes.',
    tex: '\\hl{teal}{I} \\;\\longrightarrow\\; \\hl{link}{\\vec B}',
    scene: 'compasses',
  },
  {
    title: 'One piece at a time',
    text: 'The Biot–Savart law gives the field of one short element $d\\vec l$. It is an inverse square, like Coulomb’s law, but the cross product turns the field sideways and brings in $\\sin\\theta$. The constant $\\mu_0$ is $4\\pi \\times 10^{-7}$ T·m/A. At the center of a loop of radius $R$, every element has $\\theta = 90^\\circ$ and $r = R$, so the length $2\\pi R$ gives $B = \\mu_0 I/(2R)$.',
    tex: '\\hl{link}{d\\vec B} = \\frac{\\mu_0}{4\\pi}\\,\\frac{\\hl{teal}{I\\,d\\vec l} \\times \\hat r}{\\hl{blue}{r^2}}',
    formulaId: 'biot-savart-element',
    scene: 'element',
  },
  {
    title: 'Add up a straight wire',
    text: 'Now let $r$ be your shortest distance to a long, straight wire. An element $x$ farther along it is $\\sqrt{x^2 + r^2}$ away, and $\\sin\\theta$ is $r$ divided by that distance. Every contribution points the same way, so their sizes add. The nearest stretch dominates, and the total falls only as $1/r$.',
    tex: 'B = \\frac{\\mu_0 I}{4\\pi}\\int_{-\\infty}^{\\infty} \\hl{link}{\\frac{r\\,dx}{(x^2 + r^2)^{3/2}}} \\\\ = \\frac{\\mu_0 I}{2\\pi \\hl{blue}{r}}',
    formulaId: 'straight-wire-field',
    scene: 'straight-wire',
  },
  {
    title: 'Walk once around',
    text: 'Follow any closed path around the wire. A step that advances by an angle $d\\phi$ goes $r\\,d\\phi$ along the field, so $r$ cancels from $\\vec B\\cdot d\\vec l$. A full lap is $2\\pi$, whatever its shape. The result, Ampère’s law, holds for any steady currents: the sum counts only the current that threads the path.',
    tex: '\\oint \\hl{link}{\\vec B}\\cdot \\hl{yellow}{d\\vec l} = \\frac{\\mu_0 I}{2\\pi}\\oint d\\phi \\\\ = \\mu_0\\,\\hl{teal}{I_\\text{enc}}',
    scene: 'ampere',
  },
  {
    title: 'A uniform field from a coil',
    text: 'In a long solenoid the turns reinforce each other inside and nearly cancel outside. Take a rectangle with one side of length $\\ell$ along the axis. Its two ends cross the field at right angles and its outer side sees almost none. With $n$ turns per length, it encloses the current $n\\ell$ times.',
    tex: '\\hl{link}{B}\\,\\hl{yellow}{\\ell} = \\mu_0\\,\\hl{teal}{n\\ell I} \\;\\Rightarrow\\; B = \\mu_0 nI',
    formulaId: 'solenoid-field-turn-density',
    scene: 'solenoid',
  },
  {
    title: 'Between two jumper cables',
    text: 'Two straight jumper cables, 10 cm apart, carry 150 A in opposite directions. At the midpoint each is 5.0 cm away and contributes 0.60 mT. Apply the right-hand rule to each: between opposite currents, the two fields point the same way. They add to 1.2 mT, over twenty times Earth’s field.',
    tex: 'B = 2 \\times \\frac{(4\\pi \\times 10^{-7})(\\hl{teal}{150})}{2\\pi\\,(0.050)} \\\\ = \\hl{yellow}{1.2\\ \\mathrm{mT}}',
    formulaId: 'straight-wire-field',
    scene: 'example',
  },
  {
    title: 'A zero sum is not a zero field',
    text: 'Draw one loop around both cables. It encloses no net current, and it is tempting to conclude that $B = 0$ out there. But the field runs with the path in some places and against it in others. You may pull $B$ out of the integral only when symmetry makes it the same all along the path.',
    tex: '\\hl{yellow}{\\oint \\vec B\\cdot d\\vec l} = 0 \\qquad \\hl{link}{\\vec B \\ne 0}',
    scene: 'mistake',
  },
  {
    title: 'Real coils have ends',
    text: 'Near the ends of a solenoid the field lines spread out, and the field at the opening is only about half of $\\mu_0 nI$. In a short coil, even the middle falls well below $\\mu_0 nI$. These laws also assume steady currents and no magnetic material. Iron multiplies the field until it saturates, and a changing electric field is a source too.',
    tex: '\\hl{yellow}{B_\\text{end}} \\approx \\tfrac12\\,\\hl{link}{\\mu_0 nI}',
    formulaId: 'solenoid-field-turn-density',
    scene: 'limits',
  },
]);
