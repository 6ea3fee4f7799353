import { defineLesson } from '@/domain/catalog/lesson';

export const lesson = defineLesson('orbits-keplers-laws', [
  {
    title: 'A brief visit, a long wait',
    text: 'Halley’s comet takes about 75 years to go around the Sun, and spends less than three months of that inside Earth’s orbit. It gains speed all the way in and loses it all the way out. Kepler found three rules for such motion in the records of the planets. We can get two of them from conservation laws alone.',
    tex: '\\text{Small } \\hl{yellow}{r} \\;\\Rightarrow\\; \\text{large } \\hl{teal}{v}',
    scene: 'comet',
  },
  {
    title: 'The first law gives the shape',
    text: 'Under inverse-square gravity, a bound orbit is an ellipse with the central body at one focus. We take this result as given. Half the long axis is the semi-major axis $a$. The focus lies $ae$ from the center, where the eccentricity $e$ runs from 0 for a circle to 0.97 for Halley’s comet. The closest and farthest distances, $r_p$ and $r_a$, add up to $2a$.',
    tex: '\\hl{coral}{r_p} = a(1 - e) \\qquad \\hl{blue}{r_a} = a(1 + e)',
    formulaId: 'periapsis-distance',
    scene: 'ellipse',
  },
  {
    title: 'The second law gives the pace',
    text: 'In a time $dt$, the line from the Sun sweeps a thin triangle of length $r$ and width $v_\\perp dt$. Gravity points at the Sun and exerts no torque, so the angular momentum $L = mrv_\\perp$ is constant. Equal times therefore sweep equal areas. At the two ends of the ellipse the whole velocity is sideways, which links their speeds directly.',
    tex: '\\hl{teal}{\\frac{dA}{dt}} = \\tfrac12 rv_\\perp = \\frac{L}{2m} \\\\ \\hl{coral}{r_pv_p} = \\hl{blue}{r_av_a}',
    formulaId: 'apsis-speeds',
    scene: 'areas',
  },
  {
    title: 'Energy sets the size',
    text: 'For a mass $m$ orbiting a mass $M$, the total energy $E = \\tfrac12 mv^2 - GMm/r$ is constant too. At either end of the orbit $v = L/(mr)$, which turns this into a quadratic whose roots are $r_p$ and $r_a$. The roots add up to $-GMm/E$, and also to $2a$. So the energy depends on the long axis alone, whatever the shape.',
    tex: 'Er^2 + GMm\\,r - \\frac{L^2}{2m} = 0 \\\\ \\hl{link}{E} = -\\frac{GMm}{2a}',
    formulaId: 'orbital-energy',
    scene: 'energy',
  },
  {
    title: 'The third law gives the period',
    text: 'One period sweeps the whole area $\\pi ab$, where $b = \\sqrt{r_pr_a}$ is half the short axis. The product of the same quadratic’s roots gives $L/m = b\\sqrt{GM/a}$. Divide the area by the sweep rate, and $b$ cancels: a thinner ellipse has less area, but sweeps it more slowly in just the same proportion.',
    tex: 'T = \\frac{\\pi ab}{L/(2m)} = 2\\pi\\sqrt{\\frac{\\hl{link}{a^3}}{GM}}',
    formulaId: 'keplers-third-law',
    scene: 'period',
  },
  {
    title: 'How long to Mars?',
    text: 'An economical route to Mars is half an ellipse that touches Earth’s orbit, at 1.00 au, and that of Mars, at 1.52 au. Its semi-major axis is their average, 1.26 au. Earth circles the same Sun, so compare with its one-year orbit and $GM$ cancels. The full ellipse takes 1.41 years, and the trip half of that: about 258 days.',
    tex: '\\hl{teal}{t} = \\tfrac12\\left(\\frac{1.26}{1.00}\\right)^{3/2}\\mathrm{yr} = 0.707\\ \\mathrm{yr}',
    formulaId: 'keplers-third-law-ratio',
    scene: 'transfer',
  },
  {
    title: 'Speed up, and fall behind',
    text: 'To overtake a space station, your instinct says to thrust forward. But that adds energy, which makes $a$ larger and the period longer. You pull ahead briefly, climb, slow down, and finish the lap far behind. To gain on something in your own orbit, brake: the smaller orbit brings you around sooner.',
    tex: '\\hl{teal}{\\Delta v} > 0 \\;\\Rightarrow\\; \\Delta a > 0 \\;\\Rightarrow\\; \\Delta T > 0',
    formulaId: 'vis-viva',
    scene: 'chase',
  },
  {
    title: 'The center moves too',
    text: 'We held the central body still, which is fair only while $m$ is tiny beside $M$. Really both circle their center of mass, and the period depends on the sum of the masses, with $a$ describing their separation. That wobble has revealed many planets of other stars. Add a third body, and the orbits are no longer exact ellipses.',
    tex: 'T^2 = \\frac{4\\pi^2a^3}{G(\\hl{yellow}{M} + \\hl{teal}{m})}',
    scene: 'wobble',
  },
]);
