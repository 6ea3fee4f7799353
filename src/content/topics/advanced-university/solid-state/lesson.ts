import { defineLesson } from '@/domain/catalog/lesson';

export const lesson = defineLesson('solid-state', [
  {
    title: 'Atoms in rows',
    text: 'Copper and diamond are both crystals packed with electrons, yet only one conducts. The reason lies in how waves move through a regular lattice. X-rays show the effect first. Each plane of atoms reflects a little, and the echoes add up only when the extra path to the next plane, a distance $d$ below, is a whole number $m$ of wavelengths.',
    tex: '\\hl{coral}{2d\\sin\\theta} = m\\hl{yellow}{\\lambda}',
    formulaId: 'braggs-law',
    scene: 'bragg',
  },
  {
    title: 'Fill the states from the bottom',
    text: 'Ignore the ions for now, and treat a metal as a box of volume $V$. Its allowed electron waves form a grid of wave vectors, one in each volume $(2\\pi)^3/V$. The exclusion principle admits two electrons per point, so they fill a sphere. Counting its points links the radius $k_F$ to the electron density $n$.',
    tex: 'n = 2\\,\\frac{\\tfrac43\\pi k_F^3}{(2\\pi)^3} \\quad \\hl{yellow}{k_F} = (3\\pi^2n)^{1/3}',
    formulaId: 'fermi-energy',
    scene: 'fermi-sphere',
  },
  {
    title: 'The Fermi energy of copper',
    text: 'Copper frees one electron per atom, so $n$ = 8.5 × 10²⁸ m⁻³ and $k_F$ = 13.6 per nanometer. Electrons at the surface of the sphere have 7.0 eV and move at 1600 km/s, even at absolute zero. Room temperature offers only 0.026 eV. It can stir that thin surface, but deeper electrons have no empty state within reach.',
    tex: 'E_F = \\frac{\\hbar^2k_F^2}{2m_\\mathrm{e}} = \\hl{yellow}{7.0\\ \\mathrm{eV}}',
    formulaId: 'fermi-energy',
    scene: 'copper',
  },
  {
    title: 'A current is a shifted sphere',
    text: 'With no field, every electron has a partner moving the opposite way. A field $E$ accelerates them all, until collisions undo the gain after a mean time $\\tau$. The sphere settles slightly off center, with a drift speed $v_d$. The current density is $J = nev_d$, proportional to the field. That is Ohm’s law, with a resistivity $\\rho$.',
    tex: '\\hl{teal}{v_d} = \\frac{e\\hl{yellow}{E}\\tau}{m_\\mathrm{e}} \\qquad \\rho = \\frac{m_\\mathrm{e}}{ne^2\\tau}',
    formulaId: 'drude-resistivity',
    scene: 'drift',
  },
  {
    title: 'Not a pinball machine',
    text: 'It is natural to picture electrons bouncing off every ion. But copper’s resistivity gives $\\tau$ = 25 fs, and in that time an electron at the Fermi speed $v_F$ covers a free path $\\ell$ of about 150 atoms. A wave travels freely through a perfect lattice. Only flaws scatter it, such as impurities and thermal vibrations, which is why cold, pure metals conduct so well.',
    tex: '\\hl{teal}{\\ell} = v_F\\tau \\approx 40\\ \\mathrm{nm}',
    formulaId: 'drude-resistivity',
    scene: 'scattering',
  },
  {
    title: 'The lattice opens a gap',
    text: 'There is one exception. An electron whose wavelength is twice the ion spacing $a$ meets Bragg’s condition head-on, and reflects into a standing wave. Two are possible. One piles its charge on the positive ions, the other between them. Their kinetic energies match but their potential energies differ, and no traveling state has an energy in between.',
    tex: '\\hl{teal}{\\psi_1} \\propto \\cos\\frac{\\pi x}{a} \\quad \\hl{yellow}{\\psi_2} \\propto \\sin\\frac{\\pi x}{a}',
    scene: 'standing-waves',
  },
  {
    title: 'Metal or insulator',
    text: 'Gaps cut the energies into bands, each with room for two electrons per unit cell. Copper’s top band is half full, so a field can shift its electrons. Diamond’s is completely full, with 5.5 eV to the next empty state, so nothing shifts. Silicon’s gap $E_g$ is only 1.1 eV. Heat lifts a small density $n$ of electrons across, making it a semiconductor.',
    tex: 'n \\propto \\exp\\left(-\\frac{\\hl{coral}{E_g}}{2k_\\mathrm{B}T}\\right)',
    scene: 'bands',
  },
  {
    title: 'When electrons team up',
    text: 'Band theory treats each electron as independent, and predicts that impurities leave some resistance however cold the metal gets. Yet tin loses all of it below $T_c$ = 3.7 K. Lattice vibrations bind its electrons into pairs that move as one quantum state. Breaking a pair costs 1.1 meV, a new kind of gap that no independent-electron model can produce.',
    tex: 'E_g = 3.53\\,k_\\mathrm{B}\\hl{teal}{T_c}',
    formulaId: 'bcs-energy-gap',
    scene: 'limits',
  },
]);
