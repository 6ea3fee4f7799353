import { defineLesson } from '@/domain/catalog/lesson';

export const lesson = defineLesson('maxwells-equations-radiation', [
  {
    title: 'A gap in the law',
    text: 'Current flows in a radio antenna although the wire leads nowhere. Magnetostatics cannot describe that, and a charging capacitor shows why. Ampère’s law equates the circulation of $\\mathbf B$ to the current through any surface bounded by the loop. The flat surface cuts the wire. The bulging one passes through the gap. One integral now has two values.',
    tex: '\\oint \\hl{blue}{\\mathbf B}\\cdot d\\mathbf l = \\hl{teal}{\\mu_0 I} \\text{ or } \\hl{link}{0}\\,?',
    scene: 'two-surfaces',
  },
  {
    title: 'Charge conservation repairs it',
    text: 'A curl has no divergence, yet $\\nabla\\cdot\\mathbf J = -\\partial\\rho/\\partial t$ wherever charge accumulates. Substitute Gauss’s law, $\\rho = \\varepsilon_0\\nabla\\cdot\\mathbf E$, and the sum in parentheses turns out to have no divergence, always. Its second term is the displacement current density. Across the gap it integrates to $\\varepsilon_0 A\\dot E = I$, so both surfaces agree.',
    tex: '\\nabla\\times\\hl{blue}{\\mathbf B} = \\mu_0\\left(\\hl{teal}{\\mathbf J} + \\hl{coral}{\\varepsilon_0\\frac{\\partial\\mathbf E}{\\partial t}}\\right)',
    formulaId: 'displacement-current',
    scene: 'displacement-current',
  },
  {
    title: 'Fields that outlive their source',
    text: 'Take the curl of Faraday’s law in empty space. Since $\\nabla\\cdot\\mathbf E = 0$, the left side becomes $-\\nabla^2\\mathbf E$, and the new term turns the right side into a second time derivative. This is a wave equation, with speed $c = 1/\\sqrt{\\mu_0\\varepsilon_0}$. Because $\\nabla\\cdot\\mathbf B = 0$, the magnetic field obeys it too. Switch a current off, and its fields travel on.',
    tex: '\\nabla\\times\\hl{coral}{\\mathbf E} = -\\frac{\\partial\\hl{blue}{\\mathbf B}}{\\partial t} \\\\ \\nabla^2\\mathbf E = \\hl{link}{\\mu_0\\varepsilon_0}\\frac{\\partial^2\\mathbf E}{\\partial t^2}',
    formulaId: 'wave-speed-in-medium',
    scene: 'pulses',
  },
  {
    title: 'The energy is not in the wire',
    text: 'Fields do work on charges at the rate $\\mathbf J\\cdot\\mathbf E$ per volume. Eliminate $\\mathbf J$ with the two curl equations, and a conservation law appears, with density $u = \\varepsilon_0 E^2/2 + B^2/(2\\mu_0)$ and flux $\\mathbf S$. It is a mistake to reserve $\\mathbf S$ for waves. Even a battery’s steady power reaches its load through the space between the wires.',
    tex: '\\frac{\\partial u}{\\partial t} + \\nabla\\cdot\\mathbf S = -\\mathbf J\\cdot\\mathbf E \\\\ \\hl{yellow}{\\mathbf S} = \\hl{coral}{\\mathbf E}\\times\\hl{blue}{\\mathbf B}/\\mu_0',
    formulaId: 'poynting-flux',
    scene: 'poynting',
  },
  {
    title: 'Kick a charge',
    text: 'Give a resting charge $q$ an acceleration $a$ for a short time $\\tau$. Beyond $r = ct$, its field still points from the old position. Field lines cannot break, so each jogs sideways by $a\\tau t\\sin\\theta$ within a shell of thickness $c\\tau$, where $\\theta$ is measured from the acceleration. Multiply the Coulomb field by that slope. The transverse field falls only as $1/r$.',
    tex: '\\hl{yellow}{E_\\theta} = \\frac{ar\\sin\\theta}{c^2}\\,\\hl{coral}{E_r} = \\frac{qa\\sin\\theta}{4\\pi\\varepsilon_0 c^2 r}',
    scene: 'kink',
  },
  {
    title: 'Add up what escapes',
    text: 'In the shell $B = E_\\theta/c$, so the outward flux is $\\varepsilon_0 cE_\\theta^2$. It falls as $1/r^2$, exactly as fast as a sphere’s area grows, so the same power crosses every sphere and never returns. The pattern $\\sin^2\\theta$ integrates to $8\\pi/3$ over all directions, which leaves the Larmor formula. Velocity alone radiates nothing.',
    tex: 'P = \\oint \\hl{yellow}{\\varepsilon_0 cE_\\theta^2}\\,r^2 d\\Omega = \\frac{q^2\\hl{teal}{a^2}}{6\\pi\\varepsilon_0 c^3}',
    formulaId: 'larmor-power',
    scene: 'larmor',
  },
  {
    title: 'A short antenna',
    text: 'For a dipole $p_0\\cos\\omega t$, replace $q^2a^2$ by its average, $p_0^2\\omega^4/2$. Drive a uniform current of peak $I_0$ = 1.0 A along a wire of length $l$ = 10 cm at 100 MHz. Then $\\omega$ = 6.28 × 10⁸ rad/s and $p_0 = I_0 l/\\omega$ = 1.59 × 10⁻¹⁰ C·m. The same fourth power makes air molecules scatter blue sunlight more than red.',
    tex: 'P = \\frac{\\mu_0\\hl{teal}{p_0^2}\\,\\omega^4}{12\\pi c} = 0.44\\ \\mathrm{W}',
    formulaId: 'dipole-radiation-power',
    scene: 'dipole',
  },
  {
    title: 'Slow charges, small sources',
    text: 'The dipole formula needs a source much smaller than the wavelength, and Larmor’s needs $v \\ll c$. Near light speed, the lobes sweep forward into a cone of angle about $1/\\gamma$ and the power soars. It gains $\\gamma^6$ for acceleration along the velocity, as drawn here, and $\\gamma^4$ for acceleration across it, as in a synchrotron.',
    tex: 'P_\\parallel = \\hl{link}{\\gamma^6}\\,\\hl{yellow}{\\frac{q^2a^2}{6\\pi\\varepsilon_0 c^3}}',
    formulaId: 'larmor-power',
    scene: 'beaming',
  },
]);
