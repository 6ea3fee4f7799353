import { defineLesson } from '@/domain/catalog/lesson';

export const lesson = defineLesson('statistical-mechanics', [
  {
    title: 'Energy shuffled at random',
    text: 'A warm spoon looks unchanging, but its atoms trade energy constantly. Shrink it to six atoms sharing six equal quanta. Each way of dealing them out is a microstate, and there are $\\Omega = 462$. Statistical mechanics makes one assumption: an isolated system in equilibrium is equally likely to be in any of them. The entropy $S$ measures their number.',
    tex: 'S = k_\\mathrm{B}\\ln\\hl{link}{\\Omega}',
    formulaId: 'boltzmann-entropy',
    scene: 'microstates',
  },
  {
    title: 'Watch a single atom',
    text: 'Equal chances for the whole do not mean equal chances for a part. If one atom holds nothing, the other five can share the quanta in 210 ways. If it takes one, they have 126. If it takes all six, they have just one. High energy is rare because it leaves the surroundings with fewer options.',
    tex: 'P(\\hl{yellow}{E}) \\propto \\hl{link}{\\Omega_\\text{rest}(E_\\text{total} - E)}',
    scene: 'counting',
  },
  {
    title: 'The Boltzmann factor',
    text: 'Now let the surroundings be a huge reservoir. Temperature is defined by how its entropy $S$ grows with its energy $U$: $\\partial S/\\partial U = 1/T$. Handing a small energy $E$ to our atom therefore costs the reservoir an entropy $E/T$. Since $\\Omega = e^{S/k_\\mathrm{B}}$, its number of microstates shrinks exponentially, and the chance $P(E)$ shrinks with it. Nothing about the reservoir matters except $T$.',
    tex: 'S_\\text{rest} \\approx S_0 - \\hl{coral}{E/T} \\\\ P(\\hl{yellow}{E}) \\propto e^{-E/k_\\mathrm{B}T}',
    formulaId: 'boltzmann-population-ratio',
    scene: 'reservoir',
  },
  {
    title: 'Make the chances add to one',
    text: 'Divide each Boltzmann factor by the sum of them all, the partition function $Z$. With the ground state at zero energy, $Z$ roughly counts the states within reach: one when cold, more as $k_\\mathrm{B}T$ grows. It also holds the thermodynamics. The free energy is $F = -k_\\mathrm{B}T\\ln Z$, and its derivatives give entropy and pressure.',
    tex: '\\hl{link}{P_i} = \\frac{e^{-E_i/k_\\mathrm{B}T}}{Z} \\quad Z = \\sum_i e^{-E_i/k_\\mathrm{B}T}',
    formulaId: 'helmholtz-free-energy-partition',
    scene: 'partition',
  },
  {
    title: 'A defect with two states',
    text: 'A defect in a crystal has one excited state, $\\varepsilon$ = 40 meV above its ground state. At 300 K, $k_\\mathrm{B}T$ is 25.9 meV, so the Boltzmann factor is $e^{-1.55} = 0.213$ and $Z = 1.213$. About 18% of the defects are excited at any moment, which gives a mean energy of 7.0 meV each.',
    tex: 'P_1 = \\frac{e^{-\\varepsilon/k_\\mathrm{B}T}}{1 + e^{-\\varepsilon/k_\\mathrm{B}T}} = \\hl{coral}{0.18}',
    formulaId: 'two-level-partition-function',
    scene: 'example',
  },
  {
    title: 'A level is not a state',
    text: 'The Boltzmann factor weighs one state, but several states often share an energy. Suppose the factor is one half and the upper level has three states. Each holds half as many atoms as the ground state, yet the level as a whole holds more. Always multiply by $g_r$, the ratio of the numbers of states.',
    tex: '\\frac{\\hl{coral}{N_1}}{\\hl{blue}{N_0}} = g_r\\,e^{-\\Delta E/k_\\mathrm{B}T} = 3 \\times \\tfrac12',
    formulaId: 'boltzmann-population-ratio',
    scene: 'mistake',
  },
  {
    title: 'When particles overlap',
    text: 'We treated each atom as a system of its own. In a gas, that works while its thermal wavelength $\\lambda$ is far smaller than the distance to its neighbors. In air it is over a hundred times smaller. Cool the gas, compress it or use lighter particles, and the waves overlap. Identical particles can then no longer be treated as separate systems.',
    tex: '\\hl{link}{\\lambda} = \\frac{h}{\\sqrt{2\\pi mk_\\mathrm{B}\\hl{coral}{T}}}',
    formulaId: 'thermal-de-broglie-wavelength',
    scene: 'overlap',
  },
  {
    title: 'Fermions and bosons',
    text: 'The cure is to treat one state as the system. Holding $N$ particles has the weight $e^{-N(E - \\mu)/k_\\mathrm{B}T}$, where $\\mu$ is the chemical potential. Fermions allow only $N$ = 0 or 1, and the mean is $f$. Bosons allow any $N$, and a geometric series gives the mean $n$. Where states are mostly empty, both reduce to Boltzmann’s exponential.',
    tex: '\\hl{teal}{f} = \\frac{1}{e^{(E - \\mu)/k_\\mathrm{B}T} + 1} \\\\ \\hl{yellow}{n} = \\frac{1}{e^{(E - \\mu)/k_\\mathrm{B}T} - 1}',
    formulaId: 'fermi-dirac-occupancy',
    scene: 'quantum-statistics',
  },
]);
