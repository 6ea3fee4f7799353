import { defineLesson } from '@/domain/catalog/lesson';

export const lesson = defineLesson('matter-waves-bohr-atom', [
  {
    title: 'Four lines and darkness',
    text: 'Pass the pink glow of a hydrogen lamp through a grating and you get no rainbow, only four sharp visible lines. Their wavelengths follow from one constant, $R_\\infty$, and whole numbers $n$. Classical orbits can have any size, so they offer no reason for that. But one familiar thing does come in whole numbers: a standing wave.',
    tex: '\\frac{1}{\\hl{coral}{\\lambda}} = R_\\infty\\left(\\frac{1}{2^2} - \\frac{1}{n^2}\\right) \\\\ n = 3, 4, 5, 6',
    formulaId: 'rydberg-formula',
    scene: 'spectrum',
  },
  {
    title: 'Electrons have a wavelength',
    text: 'A photon’s momentum is $h/\\lambda$. De Broglie proposed that matter obeys the same rule. Send electrons through two slits, one at a time. Each lands as a single dot, yet the dots build up interference fringes, spaced just as that wavelength predicts. A baseball’s wavelength is about 10⁻³⁴ m, which is why nobody noticed sooner.',
    tex: '\\hl{link}{\\lambda} = \\frac{h}{p} = \\frac{h}{mv}',
    formulaId: 'de-broglie-wavelength',
    scene: 'fringes',
  },
  {
    title: 'The wave must meet itself',
    text: 'Wrap that wave around a nucleus. Usually it comes back out of step, and lap after lap it cancels itself. It survives only if the circumference holds a whole number $n$ of wavelengths. Substitute $\\lambda = h/(mv)$, and the angular momentum can only be a multiple of $\\hbar = h/(2\\pi)$.',
    tex: '2\\pi r = \\hl{teal}{n\\lambda} \\quad \\Rightarrow \\quad mvr = n\\hbar',
    formulaId: 'bohr-angular-momentum',
    scene: 'standing-wave',
  },
  {
    title: 'Only certain orbits fit',
    text: 'The proton’s attraction, with Coulomb constant $k_\\mathrm{e}$, supplies the centripetal force. Eliminate the speed with $v = n\\hbar/(mr)$, and one radius is left for each $n$. The smallest, $a_0$ = 0.0529 nm, gives the size of an atom from constants alone. Around a nucleus of charge $Ze$, every orbit is $Z$ times smaller.',
    tex: '\\hl{coral}{\\frac{k_\\mathrm{e}e^2}{r^2}} = \\frac{mv^2}{r} \\\\ \\hl{link}{r_n} = \\frac{n^2\\hbar^2}{mk_\\mathrm{e}e^2} = n^2 a_0',
    formulaId: 'bohr-orbit-radius',
    scene: 'orbits',
  },
  {
    title: 'A ladder of energies',
    text: 'The force balance makes the kinetic energy $k_\\mathrm{e}e^2/(2r)$, half the size of the potential energy $-k_\\mathrm{e}e^2/r$. Their sum is negative: the electron is bound. Insert $r_n$ and you have a ladder whose rungs crowd together toward zero. Freeing the electron from the lowest rung takes 13.6 eV, just as measured.',
    tex: '\\hl{teal}{E_n} = \\frac{k_\\mathrm{e}e^2}{2r_n} \\hl{blue}{{}- \\frac{k_\\mathrm{e}e^2}{r_n}} \\\\ = -\\frac{13.6\\ \\mathrm{eV}}{n^2}',
    formulaId: 'bohr-energy-level',
    scene: 'levels',
  },
  {
    title: 'Predict the red line',
    text: 'Let the electron drop from $n = 3$, at −1.51 eV, to $n = 2$, at −3.40 eV. One photon carries off the difference, 1.89 eV. Its wavelength is that of the lamp’s red line. Drops to the same level from $n$ = 4, 5 and 6 give the other three.',
    tex: '\\lambda = \\frac{hc}{\\Delta E} = \\frac{1240\\ \\mathrm{eV{\\cdot}nm}}{\\hl{yellow}{1.89\\ \\mathrm{eV}}} \\\\ = \\hl{coral}{656\\ \\mathrm{nm}}',
    formulaId: 'bohr-transition-energy',
    scene: 'transition',
  },
  {
    title: 'An electron is not a photon',
    text: 'After that calculation it is tempting to use $\\lambda = hc/E$ for everything. But it rests on $E = pc$, which needs zero mass. For an electron, find the momentum from $K = p^2/(2m)$ first. At 10 keV a photon’s wavelength is 124 pm, while an electron’s is only 12 pm.',
    tex: '\\hl{yellow}{\\lambda_\\gamma} = \\frac{hc}{E} \\qquad \\hl{teal}{\\lambda_e} = \\frac{h}{\\sqrt{2mK}}',
    formulaId: 'de-broglie-kinetic-energy',
    scene: 'mistake',
  },
  {
    title: 'There are no orbits',
    text: 'An electron confined within $a_0$ has a spread of momentum about as large as its orbital momentum, so it cannot follow a sharp track. The real ground state is a cloud of probability with no orbital angular momentum, and $a_0$ is only the likeliest radius. Bohr’s energies survive for one-electron atoms. For helium, with two, the model already fails.',
    tex: '\\hl{teal}{\\Delta x}\\,\\Delta p \\ge \\frac{\\hbar}{2}',
    formulaId: 'position-momentum-uncertainty',
    scene: 'cloud',
  },
]);
