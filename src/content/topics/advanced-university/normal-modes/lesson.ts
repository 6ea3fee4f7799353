import { defineLesson } from '@/domain/catalog/lesson';

export const lesson = defineLesson('normal-modes', [
  {
    title: 'Motion that changes hands',
    text: 'Tie two identical carts to opposite walls with springs $k$, and join them with a weaker spring $k_c$. Displace only the first and let go. Its swings fade while the second cart’s grow, until the first is almost still. Then everything flows back. Neither cart has a steady amplitude, yet two simple motions are hiding here.',
    tex: '\\hl{yellow}{k_c} < \\hl{blue}{k}',
    scene: 'exchange',
  },
  {
    title: 'Two tangled equations',
    text: 'Measure each displacement from equilibrium, positive to the right. A wall spring responds to its own cart alone. The middle spring is stretched by the difference $x_2 - x_1$, and pulls the carts equally in opposite directions. Each equation now contains the other cart’s position, so neither can be solved by itself.',
    tex: 'm\\ddot x_1 = -\\hl{blue}{kx_1} + \\hl{yellow}{k_c(x_2 - x_1)} \\\\ m\\ddot x_2 = -kx_2 - k_c(x_2 - x_1)',
    scene: 'forces',
  },
  {
    title: 'Add them, then subtract',
    text: 'Add the equations and the coupling cancels: $x_1 + x_2$ is a simple oscillator of stiffness $k$. Subtract them, and $x_1 - x_2$ is another, of stiffness $k + 2k_c$. These are the normal modes, patterns in which every part moves at one frequency. Start the carts in one of them and they stay in it.',
    tex: '\\hl{teal}{\\omega_1} = \\sqrt{\\frac{k}{m}} \\quad \\hl{coral}{\\omega_2} = \\sqrt{\\frac{k + 2k_c}{m}}',
    formulaId: 'coupled-masses-antisymmetric-mode',
    scene: 'modes',
  },
  {
    title: 'Modes are eigenvectors',
    text: 'Without symmetry to guide you, collect the masses and stiffnesses into matrices, $M\\ddot{\\mathbf{x}} = -K\\mathbf{x}$, and try $\\mathbf{x} = \\mathbf{a}\\cos\\omega t$. A nonzero pattern $\\mathbf{a}$ exists only where the determinant vanishes. Each root $\\omega$ has its own pattern, an eigenvector. Plot $x_2$ against $x_1$ and the path looks tangled, but along each eigenvector the motion is a pure cosine.',
    tex: '\\det(K - \\omega^2 M) = 0 \\\\ \\mathbf{a}_1 = \\hl{teal}{(1, 1)} \\quad \\mathbf{a}_2 = \\hl{coral}{(1, -1)}',
    scene: 'eigenvectors',
  },
  {
    title: 'Timing the handover',
    text: 'Take 0.50 kg carts with $k$ = 50 N/m and $k_c$ = 11 N/m. The modes run at 10 and 12 rad/s. Displacing cart 1 alone starts both equally, so they add on cart 1 and cancel on cart 2. Once the faster mode has gained half a cycle, they cancel on cart 1 instead.',
    tex: 't = \\frac{\\pi}{\\omega_2 - \\omega_1} = \\frac{\\pi}{12 - 10}\\ \\mathrm{s} \\\\ = \\hl{yellow}{1.6\\ \\mathrm{s}}',
    formulaId: 'mode-energy-transfer-time',
    scene: 'beats',
  },
  {
    title: 'Both ends of the spring move',
    text: 'Each cart touches two springs, so it is tempting to give it a stiffness of $k + k_c$. That would be right if the other cart were clamped. In the opposed mode it moves just as far the other way, and the middle spring stretches by $2x$. In our example, the slip gives 11 rad/s and nearly doubles the handover time.',
    tex: 'F = -k\\hl{coral}{x} - k_c(\\hl{yellow}{2x})',
    formulaId: 'coupled-masses-antisymmetric-mode',
    scene: 'mistake',
  },
  {
    title: 'From two masses to a wave',
    text: 'A chain of $N$ masses on equal springs has $N$ modes. Mass $j$ feels a force $k(x_{j+1} - 2x_j + x_{j-1})$, and a sine that vanishes at both walls solves every equation at once. Mode $n$ fits $n$ half waves, drawn here with the displacements turned sideways. As $N$ grows, the low modes become the harmonics of a string, or sound in a crystal.',
    tex: '\\omega_n = 2\\sqrt{\\frac{\\hl{blue}{k}}{m}}\\,\\sin\\frac{\\hl{link}{n}\\pi}{2(N + 1)}',
    formulaId: 'mass-chain-mode-frequency',
    scene: 'chain',
  },
  {
    title: 'Only for small motions',
    text: 'Modes are independent because the forces are linear, which is true of almost any system close to stable equilibrium. Farther out, the next term in the force, $\\alpha x^2$, matters. It multiplies one mode by another, so energy leaks between them. In a crystal, that term makes vibrations scatter off each other and makes the solid expand when heated.',
    tex: '-F = \\hl{blue}{kx} - \\hl{coral}{\\alpha x^2} + \\cdots',
    scene: 'limits',
  },
]);
