import { defineLesson } from '@/domain/catalog/lesson';

export const lesson = defineLesson('quantum-wells-tunneling', [
  {
    title: 'An electron in a trap',
    text: 'The quantum dots in a television glow red or green depending only on their size. To see why, trap an electron between two walls of high potential energy $U$. A state of definite energy $E$ is a standing wave $\\psi$ that obeys the Schrödinger equation. Its phase cycles, but the probability of finding the electron at each point, $|\\psi|^2$, holds still.',
    tex: '-\\frac{\\hbar^2}{2m}\\frac{d^2\\psi}{dx^2} + \\hl{blue}{U}\\psi = E\\hl{link}{\\psi}',
    scene: 'box',
  },
  {
    title: 'Only some waves fit',
    text: 'Between the walls $U = 0$, and the solutions are sines and cosines of wave number $k$, with $E = \\hbar^2k^2/(2m)$. The electron cannot enter an infinitely high wall, so $\\psi$ must vanish there. The left wall rules out the cosine. The right wall accepts the sine only if a whole number of half waves fits in the width $L$.',
    tex: '\\hl{link}{\\psi} = \\sqrt{2/L}\\,\\sin kx \\qquad k\\hl{blue}{L} = n\\pi',
    formulaId: 'free-particle-energy',
    scene: 'boundary',
  },
  {
    title: 'Confinement costs energy',
    text: 'Put $k = n\\pi/L$ into the energy, and the levels climb as $n^2$. The lowest is $n = 1$, since $n = 0$ would be no wave at all. In a 1.0 nm box an electron must have at least 0.38 eV. Shrink the box and every gap widens, which is why smaller dots glow bluer.',
    tex: '\\hl{yellow}{E_n} = \\frac{\\hl{link}{n^2}h^2}{8m\\hl{blue}{L^2}}',
    formulaId: 'infinite-well-energy',
    scene: 'levels',
  },
  {
    title: 'Real walls leak',
    text: 'Give the walls a finite height $U_0$. Within a wall $E < U_0$, so the wave curves away from zero instead of toward it: $d^2\\psi/dx^2 = \\kappa^2\\psi$. Its solutions are exponentials. The wave joins smoothly onto a tail $e^{-\\kappa x}$, reaching where a classical particle never could. The lighter the particle and the nearer it is to the top, the longer the tail.',
    tex: '\\hl{coral}{\\kappa} = \\frac{\\sqrt{2m(\\hl{blue}{U_0} - E)}}{\\hbar}',
    formulaId: 'barrier-decay-constant',
    scene: 'finite-well',
  },
  {
    title: 'Out the other side',
    text: 'Now let $L$ be the thickness of a single wall. If it ends before the tail has died, the wave starts traveling again, with an amplitude reduced by roughly $e^{-\\kappa L}$. Square that for the chance $T$ of getting through. Look at the wavelength on the far side: it has not changed. Fewer electrons arrive, but each one that does has all of its energy.',
    tex: '\\hl{teal}{T} \\approx \\hl{coral}{e^{-2\\kappa L}}',
    formulaId: 'tunneling-probability-exponential',
    scene: 'tunneling',
  },
  {
    title: 'Feeling single atoms',
    text: 'In a scanning tunneling microscope, the barrier is the vacuum between a tip and a metal. With $U_0 - E$ = 4.5 eV, $\\kappa$ is 10.9 per nanometer. Widen the gap by just 0.10 nm, less than the width of an atom, and the current drops to about a ninth. That sensitivity lets the tip map atoms one by one.',
    tex: '\\frac{T_2}{T_1} = e^{-2(10.9)(0.10)} = \\hl{teal}{0.11}',
    formulaId: 'tunneling-probability-exponential',
    scene: 'microscope',
  },
  {
    title: 'Do not lose the 2',
    text: 'The constant $\\kappa$ describes how the amplitude decays, but a detector counts particles, and their probability is the amplitude squared. If $\\psi$ falls to a third, the probability falls to a ninth. The error grows with the barrier: forget to square, and a chance of one in a million comes out as one in a thousand.',
    tex: '\\hl{coral}{|\\psi|} \\propto e^{-\\kappa x} \\qquad \\hl{teal}{|\\psi|^2} \\propto e^{-2\\kappa x}',
    formulaId: 'tunneling-probability-exponential',
    scene: 'mistake',
  },
  {
    title: 'Near the top of the barrier',
    text: 'The exponential gives the order of magnitude when $\\kappa L$ is well above 1. Near the top of the barrier it fails badly. Matching $\\psi$ and its slope at both faces gives the exact result for a rectangular barrier. Above the top, $\\kappa$ is imaginary and the $\\sinh$ becomes a sine: even a particle with enough energy to pass can bounce back.',
    tex: '\\frac{1}{\\hl{teal}{T}} = 1 + \\frac{U_0^2\\sinh^2\\kappa L}{4E(U_0 - E)}',
    formulaId: 'tunneling-probability',
    scene: 'limits',
  },
]);
