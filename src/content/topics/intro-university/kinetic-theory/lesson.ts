import { defineLesson } from '@/domain/catalog/lesson';

export const lesson = defineLesson('kinetic-theory', [
  {
    title: 'A steady push from tiny blows',
    text: 'A few raindrops on an umbrella are separate taps, but a downpour feels like a steady weight. Air does the same to every surface, with about 3 × 10²³ hits on each square centimeter every second. Each delivers a little momentum $\\Delta p$. If pressure is just the average of those blows, Newton’s laws should be able to predict it.',
    tex: 'P = \\frac{\\hl{yellow}{\\langle F\\rangle}}{A} = \\frac{1}{A}\\,\\frac{\\sum \\hl{blue}{\\Delta p}}{\\Delta t}',
    scene: 'impacts',
  },
  {
    title: 'Start with one molecule',
    text: 'A molecule of mass $m$ bounces elastically in a box of length $L$. Each hit on the right wall reverses $v_x$, so it delivers a momentum of $2mv_x$. The next hit comes after a round trip, $2L/v_x$ later. Speed enters the average force twice: a faster molecule hits harder, and it comes back sooner.',
    tex: '\\hl{yellow}{\\langle F\\rangle} = \\frac{2m\\hl{teal}{v_x}}{2L/\\hl{teal}{v_x}} = \\frac{mv_x^2}{L}',
    scene: 'single-molecule',
  },
  {
    title: 'Now add up all of them',
    text: 'Sum over $N$ molecules and divide by the wall’s area $A$. Since $AL$ is the volume, $P = Nm\\langle v_x^2\\rangle/V$. No direction is special, so the three components share $\\langle v^2\\rangle$ equally, a third each. The square root of $\\langle v^2\\rangle$ is called the root-mean-square speed, and $Nm/V$ is simply the density $\\rho$.',
    tex: '\\hl{teal}{\\langle v_x^2\\rangle} = \\tfrac13\\hl{yellow}{\\langle v^2\\rangle} \\\\ P = \\tfrac13\\rho\\,v_\\text{rms}^2',
    formulaId: 'kinetic-pressure',
    scene: 'components',
  },
  {
    title: 'What temperature measures',
    text: 'Mechanics has given us $PV = \\tfrac13Nm\\langle v^2\\rangle$. Experiments on gases give $PV = Nk_\\mathrm{B}T$, where $k_\\mathrm{B}$ is the Boltzmann constant. Both can be true only if temperature measures the average translational kinetic energy of a molecule. Energy goes as speed squared, so doubling the molecules’ speed takes four times the absolute temperature.',
    tex: '\\tfrac12 m\\hl{teal}{\\langle v^2\\rangle} = \\tfrac32 k_\\mathrm{B}\\hl{coral}{T}',
    formulaId: 'mean-molecular-kinetic-energy',
    scene: 'temperature',
  },
  {
    title: 'How fast is the air?',
    text: 'Per mole, $k_\\mathrm{B}/m$ becomes $R/M$. Nitrogen has $M$ = 0.028 kg/mol, so in the 220 K air around a cruising airliner, its molecules move nearly twice as fast as the plane. Collisions spread the individual speeds into the Maxwell distribution. Its peak lies lower, at 361 m/s, because squaring gives extra weight to the long tail of fast molecules.',
    tex: 'v_\\text{rms} = \\sqrt{3RT/M} \\\\ = \\sqrt{\\frac{3(8.314)(220)}{0.028}} = \\hl{yellow}{443\\ \\mathrm{m/s}}',
    formulaId: 'rms-speed-molar',
    scene: 'example',
  },
  {
    title: 'Equal energy, unequal speed',
    text: 'Mix helium with argon and let them reach one temperature, 300 K. It is easy to assume that the atoms now move equally fast. What collisions even out is their average kinetic energy. An argon atom has ten times the mass, so helium makes up for it by moving $\\sqrt{10}$ times as fast.',
    tex: '\\frac{\\hl{teal}{v_\\text{He}}}{\\hl{link}{v_\\text{Ar}}} = \\sqrt{\\frac{m_\\text{Ar}}{m_\\text{He}}} \\approx 3.2',
    formulaId: 'rms-speed',
    scene: 'mixture',
  },
  {
    title: 'Fast, but going nowhere',
    text: 'At such speeds, why does a scent not cross a room at once? A molecule of radius $r$ hits any other whose center comes within $2r$ of its path; the targets’ motion adds the $\\sqrt2$. In air, that happens about every 70 nm, the mean free path $\\lambda$. Its route is a random walk, which gains only a few centimeters in a minute. Drafts do the rest.',
    tex: '\\hl{teal}{\\lambda} = \\frac{k_\\mathrm{B}T}{4\\sqrt2\\,\\pi r^2P} \\\\ \\hl{yellow}{x_\\text{rms}} \\propto \\sqrt{t}',
    formulaId: 'mean-free-path',
    scene: 'random-walk',
  },
  {
    title: 'Where classical physics fails',
    text: 'Each direction of travel holds $\\tfrac12k_\\mathrm{B}T$, and classically so should every other degree of freedom. A hydrogen molecule has $f = 7$: three for travel, two for rotation and two for vibration. Yet its measured heat capacity shows five at room temperature, and only three in deep cold. Rotation and vibration come in quantum steps, which gentle collisions cannot supply.',
    tex: '\\hl{link}{C_V} = \\frac{f}{2}R',
    formulaId: 'molar-heat-capacity',
    scene: 'heat-capacity',
  },
]);
