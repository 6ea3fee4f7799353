import { defineLesson } from '@/domain/catalog/lesson';

export const lesson = defineLesson('nuclear-binding-reactions', [
  {
    title: 'Lighter than its parts',
    text: 'Put a helium atom on one pan of a balance. On the other put two hydrogen atoms and two neutrons: the same protons, neutrons and electrons. The loose parts are heavier, by 0.76%. Every atom of mass $M$ that binds $Z$ protons to $N$ neutrons has such a mass defect, and that small difference keeps the Sun shining.',
    tex: '\\hl{yellow}{\\Delta m} = \\hl{coral}{Zm_\\text{H}} + \\hl{blue}{Nm_\\mathrm{n}} - M',
    formulaId: 'mass-defect',
    scene: 'balance',
  },
  {
    title: 'The missing mass is energy',
    text: 'Pulling the nucleons apart takes work against the strong force, and that work shows up as extra mass. It is the binding energy $E_B$, and the same amount escaped when the nucleus formed. One atomic mass unit is worth 931.5 MeV, so helium’s 0.0304 u means 28.3 MeV: millions of times a chemical bond.',
    tex: '\\hl{yellow}{E_B} = \\Delta m\\,c^2',
    formulaId: 'nuclear-binding-energy',
    scene: 'separation',
  },
  {
    title: 'A charged drop of liquid',
    text: 'The strong force reaches only a nucleon’s neighbors, so binding grows with the nucleon count $A$, and the radius as $A^{1/3}$. Nucleons on the surface lack neighbors: subtract a term in the area. Every proton repels every other: subtract $Z^2$ over the radius. Last, the exclusion principle penalizes unequal numbers of protons and neutrons. The four coefficients are fitted to measured masses.',
    tex: 'E_B \\approx \\hl{teal}{a_V A} - \\hl{yellow}{a_S A^{2/3}} \\\\ {}- \\hl{coral}{a_C\\frac{Z^2}{A^{1/3}}} - a_A\\frac{(N - Z)^2}{A}',
    formulaId: 'nuclear-radius',
    scene: 'liquid-drop',
  },
  {
    title: 'Both roads lead to iron',
    text: 'Divide by $A$. The surface penalty per nucleon fades as nuclei grow, while the electric penalty mounts. The best compromise is near iron and nickel, at 8.8 MeV per nucleon. Any reaction that moves nucleons up this curve releases energy: fusion from the light end, or fission from the heavy end. The smooth curve misses a few unusually tight nuclei, such as helium at 7.1 MeV.',
    tex: '\\hl{link}{B} = \\frac{E_B}{A}',
    formulaId: 'binding-energy-per-nucleon',
    scene: 'binding-curve',
  },
  {
    title: 'Weigh a fusion reaction',
    text: 'Deuterium and tritium total 5.030151 u. The helium and neutron that they become total 5.011268 u. The lost mass appears as kinetic energy $Q$. The products fly apart with equal momenta, so $K = p^2/(2m)$ gives the light neutron four fifths of it: 14.1 MeV, against helium’s 3.5 MeV.',
    tex: 'Q = 0.018883\\ \\mathrm{u} \\times c^2 \\\\ = \\hl{teal}{17.6\\ \\mathrm{MeV}}',
    formulaId: 'reaction-q-value',
    scene: 'fusion',
  },
  {
    title: 'Estimate a fission',
    text: 'A captured neutron sets uranium-235 wobbling until repulsion beats surface tension and the drop splits. Its nucleons go from 7.6 MeV of binding each to about 8.5 MeV, once the fragments have finished decaying. The measured yield is nearer 200 MeV, since the freed neutrons are not bound at all. Splitting one gram a day supplies almost a megawatt of heat.',
    tex: 'Q \\approx 235 \\times (8.5 - 7.6)\\ \\mathrm{MeV} \\\\ \\approx \\hl{teal}{210\\ \\mathrm{MeV}}',
    formulaId: 'fuel-energy-release',
    scene: 'fission',
  },
  {
    title: 'Binding energy is not stored',
    text: 'The name suggests a supply of energy that breaking a nucleus lets out. It is the opposite: energy that has already left. More binding means a lower level and a smaller mass. A reaction pays out only when its products are bound more tightly than its fuel, and it pays just the difference.',
    tex: '\\hl{teal}{Q} = E_{B,\\text{after}} - E_{B,\\text{before}} \\\\ = (\\hl{yellow}{28.3} - \\hl{link}{10.7})\\ \\mathrm{MeV}',
    formulaId: 'reaction-q-value',
    scene: 'mistake',
  },
  {
    title: 'Allowed does not mean fast',
    text: 'Masses say whether a reaction can release energy, never how soon. Deuterium and tritium face an electric barrier $U$ that reaches about 400 keV. Even at 100 million kelvins, $k_\\mathrm{B} T$ is only 9 keV, so the pair, of reduced mass $m$, must tunnel through. The probability $P$ depends exponentially on their energy $E$, which is also why alpha half-lives run from microseconds to billions of years.',
    tex: 'P \\approx e^{-2\\int \\kappa\\,dr} \\\\ \\hbar\\kappa = \\sqrt{2m(\\hl{coral}{U} - \\hl{teal}{E})}',
    scene: 'barrier',
  },
]);
