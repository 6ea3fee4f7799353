import { defineLesson } from '@/domain/catalog/lesson';

export const lesson = defineLesson('fields-in-matter', [
  {
    title: 'Neutral, but not indifferent',
    text: 'A charged comb picks up scraps of paper, although paper is neutral and conducts poorly. Its charges cannot travel, but they can shift. The field pushes each nucleus one way and its electrons the other, turning the atom into a small dipole $p$. The shift is tiny and proportional to the field $E$, and the constant $\\alpha$ is the atom’s polarizability.',
    tex: '\\hl{teal}{\\mathbf{p}} = \\alpha\\,\\hl{yellow}{\\mathbf{E}}',
    scene: 'atom',
  },
  {
    title: 'Charge appears on the faces',
    text: 'The polarization $P$ is the dipole moment per volume. Where it is uniform, each positive end is canceled by its neighbor’s negative end, except at the surface. A slab of area $A$ and thickness $d$ has a total moment $PAd$, the same as charges $\\pm PA$ on its faces. So the bound charge per area, $\\sigma_b$, is $\\pm P$. Where $\\mathbf{P}$ has a divergence, a bound density $\\rho_b$ appears inside too.',
    tex: '\\hl{link}{\\sigma_b} = \\hl{teal}{\\mathbf{P}}\\cdot\\hat{\\mathbf{n}} \\qquad \\rho_b = -\\nabla\\cdot\\mathbf{P}',
    scene: 'polarization',
  },
  {
    title: 'The slab weakens the field',
    text: 'Those two sheets of bound charge make a field $P/\\varepsilon_0$ that opposes the applied $E_0$. The atoms respond to the net field, so $P = \\varepsilon_0\\chi_e E$, where $\\chi_e$ is the susceptibility. Now $E$ appears on both sides. Solve for it, and the field is reduced by the dielectric constant $\\kappa = 1 + \\chi_e$.',
    tex: 'E = E_0 - \\hl{link}{\\chi_e E} \\\\ \\hl{yellow}{E} = \\frac{E_0}{1 + \\chi_e} = \\frac{E_0}{\\kappa}',
    formulaId: 'field-in-dielectric',
    scene: 'screening',
  },
  {
    title: 'Count only the free charge',
    text: 'Gauss’s law counts all charge: $\\varepsilon_0\\nabla\\cdot\\mathbf{E} = \\rho_f - \\nabla\\cdot\\mathbf{P}$. But you control only the free part, $\\rho_f$. Move the polarization to the left side and call the combination the displacement $\\mathbf{D}$. With enough symmetry, you find $D$ as if the material were absent, then divide by $\\kappa\\varepsilon_0$ in each region to get $E$.',
    tex: '\\hl{teal}{\\mathbf{D}} = \\hl{yellow}{\\varepsilon_0\\mathbf{E}} + \\hl{link}{\\mathbf{P}} \\qquad \\nabla\\cdot\\mathbf{D} = \\rho_f',
    formulaId: 'electric-displacement',
    scene: 'displacement',
  },
  {
    title: 'Fill a charged capacitor',
    text: 'Isolated plates hold ±60 nC and make a field of 90 kV/m. Fill the gap with a plastic of $\\kappa = 3.0$. The free charge cannot leave, so $D$ is unchanged and $E$ falls to 30 kV/m. To cancel two thirds of the field, each face of the plastic must carry two thirds as much charge as the plate beside it.',
    tex: 'Q_i = \\hl{coral}{Q}\\left(1 - \\frac{1}{\\kappa}\\right) = \\hl{link}{40\\ \\mathrm{nC}}',
    formulaId: 'induced-surface-charge',
    scene: 'example',
  },
  {
    title: 'Ask what is held fixed',
    text: 'Do not divide by $\\kappa$ out of habit. If the battery stays connected, it holds the voltage, and the field in a filled gap remains $V/d$. The slab still polarizes, but the battery answers by sending more free charge to the plates. This time $E$ is unchanged, while $Q$ and $D$ grow by a factor of $\\kappa$.',
    tex: '\\hl{yellow}{E} = \\frac{\\hl{teal}{V}}{d} \\qquad \\hl{coral}{Q} = \\kappa Q_0',
    formulaId: 'electric-displacement',
    scene: 'mistake',
  },
  {
    title: 'The magnetic counterpart',
    text: 'In a paramagnet, a field lines up atomic current loops, giving a moment per volume $M$. Neighboring loops cancel, leaving a bound current on the surface. The field $H$ does the job of $D$: its circulation counts only free current, and in a linear material $M = \\chi_m H$. Unlike electric dipoles, aligned loops strengthen the field inside. In a diamagnet, $\\chi_m$ is negative and the field weakens.',
    tex: 'B = \\mu_0(H + \\hl{blue}{M}) \\\\ = \\mu_0(1 + \\chi_m)H',
    formulaId: 'field-in-magnetic-material',
    scene: 'magnetization',
  },
  {
    title: 'Materials that remember',
    text: 'A single susceptibility assumes a response that is proportional, immediate and the same in every direction. Iron saturates once its moments are all aligned, and it stays magnetized after the field is gone. Its state depends on its history. Speed matters as well: water has $\\kappa \\approx 80$ in a steady field, but only 1.8 at the frequency of light.',
    tex: '\\hl{coral}{M \\neq 0} \\quad \\text{at } H = 0',
    scene: 'limits',
  },
]);
