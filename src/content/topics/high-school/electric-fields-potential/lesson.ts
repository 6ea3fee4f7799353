import { defineLesson } from '@/domain/catalog/lesson';

export const lesson = defineLesson('electric-fields-potential', [
  {
    title: 'A push across empty space',
    text: 'Pull off a wool hat and your hairs spread apart. They carry the same kind of charge, and like charges repel without touching. Opposite charges attract. The force grows with each charge, $q_1$ and $q_2$, and fades quickly with distance $r$: twice as far, a quarter as strong. The constant $k_\\mathrm{e}$ is 8.99 × 10⁹ N·m²/C².',
    tex: '\\hl{yellow}{F} = \\frac{k_\\mathrm{e}\\,|q_1 q_2|}{\\hl{link}{r^2}}',
    formulaId: 'coulombs-law',
    scene: 'force',
  },
  {
    title: 'Map the force',
    text: 'Carry a small positive charge $q$ around and record the force on it. Divide by $q$, and what remains belongs to the place itself: the electric field $E$, in newtons per coulomb. Field lines show its direction, from positive to negative. Where they crowd together, the field is strong.',
    tex: '\\hl{yellow}{F} = q\\,\\hl{link}{E}',
    formulaId: 'electric-field-force',
    scene: 'field',
  },
  {
    title: 'Potential is like height',
    text: 'Pushing a positive charge toward a positive $Q$ takes work, like rolling a ball uphill. Let go, and that energy comes back as motion. The energy stored per coulomb is the potential $V$, in volts, counted from zero far away. The field points downhill, and it is strongest where the hill is steepest.',
    tex: '\\hl{blue}{V} = \\frac{k_\\mathrm{e}\\,\\hl{coral}{Q}}{r}',
    formulaId: 'point-charge-potential',
    scene: 'potential',
  },
  {
    title: 'Only the two ends matter',
    text: 'Seen from above, the hill is a contour map. Each ring joins points of equal potential. Move 2 nC from the 100 V ring to the 300 V ring and its potential energy $U$ rises by 2 nC × 200 V = 400 nJ, whichever route you take. That difference in potential is what a voltmeter calls voltage.',
    tex: '\\Delta U = \\hl{teal}{q}\\,\\hl{blue}{\\Delta V}',
    formulaId: 'charge-potential-energy-change',
    scene: 'paths',
  },
  {
    title: 'An even slope',
    text: 'Between two parallel plates the field is the same everywhere, so the potential falls in equal steps. A charge crossing the gap $d$ receives work $qEd$, which must equal $qV$. Cancel $q$, and the field turns out to be the slope of the potential: volts per meter.',
    tex: '\\hl{link}{E} = \\frac{\\hl{blue}{V}}{d}',
    formulaId: 'uniform-field-voltage',
    scene: 'plates',
  },
  {
    title: 'Launch an electron',
    text: 'Release an electron at the negative plate of a 200 V gap. Being negative, it runs against the field, toward higher potential. It gains 1.6 × 10⁻¹⁹ C × 200 V = 3.2 × 10⁻¹⁷ J of kinetic energy. Its mass is only 9.1 × 10⁻³¹ kg, so it leaves at over 8000 km/s, whatever the width of the gap.',
    tex: '\\tfrac12 mv^2 = |q|\\,\\hl{blue}{V} \\\\ v = \\hl{teal}{8.4 \\times 10^6\\ \\mathrm{m/s}}',
    formulaId: 'accelerated-charge-speed',
    scene: 'example',
  },
  {
    title: 'No field, yet plenty of volts',
    text: 'Midway between two equal positive charges, a distance $r$ from each, the two fields point opposite ways and cancel. The potentials do not. Potential has no direction, so the two positive amounts simply add. The midpoint is like a mountain pass: level underfoot, but still high above the plain.',
    tex: '\\hl{link}{E = 0} \\qquad \\hl{blue}{V = \\frac{2k_\\mathrm{e}Q}{r}}',
    formulaId: 'point-charge-potential',
    scene: 'mistake',
  },
  {
    title: 'When objects are not points',
    text: 'The point-charge formulas need objects that are small compared with their separation. Bring a charge close to a neutral metal ball, and the electrons in the ball shift. Its near side now attracts more than its far side repels. The ball is pulled in, although its total charge is zero.',
    tex: 'q_\\text{ball} = 0 \\quad\\text{but}\\quad \\hl{yellow}{F} \\ne 0',
    scene: 'limits',
  },
]);
