import { defineLesson } from '@/domain/catalog/lesson';

export const lesson = defineLesson('quantum-oscillator-rotor', [
  {
    title: 'A bond is a spring',
    text: 'An exhaust analyzer spots carbon monoxide because the gas absorbs infrared light near 4.7 µm. That light sets its bond vibrating. Close to its minimum, almost any energy curve is a parabola, so the bond acts as a spring of stiffness $k$. The two atoms move like one body of reduced mass $\\mu$, at $\\omega = \\sqrt{k/\\mu}$.',
    tex: '-\\frac{\\hbar^2}{2\\mu}\\frac{d^2\\psi}{dx^2} + \\hl{blue}{\\tfrac12 kx^2}\\psi = E\\psi',
    scene: 'bond',
  },
  {
    title: 'It can never sit still',
    text: 'A narrow wave has a large kinetic energy, and a wide one climbs the walls. Try a Gaussian of width $x_0$ as the compromise. In the Schrödinger equation, the terms in $x^2$ cancel only if $x_0 = \\sqrt{\\hbar/(\\mu\\omega)}$. What remains is the energy $\\tfrac12\\hbar\\omega$, which the molecule keeps even at absolute zero.',
    tex: '\\hl{link}{\\psi_0} \\propto e^{-x^2/2x_0^2} \\qquad E_0 = \\hl{yellow}{\\tfrac12\\hbar\\omega}',
    formulaId: 'oscillator-length',
    scene: 'ground-state',
  },
  {
    title: 'A ladder with even rungs',
    text: 'Define the operator $a = (x/x_0 + x_0\\,d/dx)/\\sqrt2$, and $a^\\dagger$ with a minus sign between the terms. The Hamiltonian $H$ factors as shown, and $[a, a^\\dagger] = 1$. It follows that $a^\\dagger$ turns any solution into another with exactly $\\hbar\\omega$ more energy. Starting from the Gaussian, it builds every level. Light moves the molecule one rung at a time: 0.266 eV for carbon monoxide.',
    tex: 'H = \\hbar\\omega\\left(a^\\dagger a + \\tfrac12\\right) \\\\ E_n = \\left(\\hl{link}{n} + \\tfrac12\\right)\\hl{yellow}{\\hbar\\omega}',
    formulaId: 'quantum-oscillator-energy',
    scene: 'ladder',
  },
  {
    title: 'The molecule also tumbles',
    text: 'Treat the bond as a rigid rod of length $r$, turning about the center of mass with $I = \\mu r^2$. With angular momentum $L$, its energy is $L^2/(2I)$. The wave function must join up smoothly over the sphere of directions, which allows only $L^2 = J(J + 1)\\hbar^2$ for whole numbers $J$. Nothing confines the direction, so the lowest energy is zero.',
    tex: 'E_J = \\frac{\\hl{teal}{L^2}}{2I} = \\frac{J(J + 1)\\hbar^2}{2I}',
    formulaId: 'rigid-rotor-energy',
    scene: 'rotor',
  },
  {
    title: 'Uneven levels, even lines',
    text: 'Write $B = \\hbar^2/(2I)$, and the levels are $0$, $2B$, $6B$, $12B$ and so on. A photon carries one unit of angular momentum, so a polar molecule steps from $J$ to $J - 1$. Each such gap is $2B$ wider than the one below. The spectrum is a comb of evenly spaced lines whose spacing reveals $I$.',
    tex: '\\hl{yellow}{\\Delta E} = E_J - E_{J-1} = \\frac{\\hl{teal}{J}\\hbar^2}{I}',
    formulaId: 'rotational-transition-energy',
    scene: 'spectrum',
  },
  {
    title: 'Measure a bond by radio',
    text: 'Cold clouds between the stars glow at 115 GHz, as carbon monoxide drops from $J = 1$ to $J = 0$. Each photon has $hf$ = 7.62 × 10⁻²³ J, so $I = \\hbar^2/\\Delta E$ = 1.46 × 10⁻⁴⁶ kg·m². The reduced mass is 6.86 u, or 1.14 × 10⁻²⁶ kg. A radio dish has just measured a chemical bond.',
    tex: 'r = \\sqrt{\\frac{I}{\\mu}} = \\hl{teal}{0.113\\ \\mathrm{nm}}',
    formulaId: 'diatomic-moment-of-inertia',
    scene: 'example',
  },
  {
    title: 'Which mass is moving?',
    text: 'The total mass describes the molecule flying across the room, not its vibration or rotation. In hydrogen chloride, the chlorine hardly moves while the hydrogen does nearly everything. The reduced mass captures that, and is always below the lighter atom’s mass. Use 36 u instead of 0.97 u, and your vibration frequency comes out six times too low.',
    tex: '\\mu = \\frac{m_1m_2}{m_1 + m_2} = \\hl{yellow}{0.97\\ \\mathrm{u}}',
    formulaId: 'reduced-mass',
    scene: 'mistake',
  },
  {
    title: 'Real bonds give way',
    text: 'A parabola rises forever, but a real bond softens as it stretches and finally breaks. Its upper levels crowd together, which a small correction $\\chi$ describes: about 0.006 for carbon monoxide. The rotor is not quite rigid, either. Fast rotation stretches the bond, raises $I$ and draws the higher lines of the comb closer.',
    tex: '\\frac{E_n}{\\hbar\\omega} \\approx \\left(n + \\tfrac12\\right) - \\hl{coral}{\\chi\\left(n + \\tfrac12\\right)^2}',
    scene: 'limits',
  },
]);
