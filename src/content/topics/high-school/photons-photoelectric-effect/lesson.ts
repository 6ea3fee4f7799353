import { defineLesson } from '@/domain/catalog/lesson';

export const lesson = defineLesson('photons-photoelectric-effect', [
  {
    title: 'The dim lamp wins',
    text: 'Flood a clean potassium plate with bright red light and no electrons come out, however long you wait. Switch to a faint violet lamp and they fly off at once. If light poured in energy smoothly, as a water wave does, the bright lamp should win. Why does color matter more than power?',
    tex: '\\hl{coral}{\\text{Bright red}} \\to \\text{nothing} \\\\ \\hl{link}{\\text{Dim violet}} \\to \\hl{teal}{\\text{electrons}}',
    scene: 'two-lamps',
  },
  {
    title: 'Light arrives in packets',
    text: 'Light gives up its energy in packets called photons. The frequency $f$ sets the size of each packet, through Planck’s constant $h$. All light travels at speed $c$, so a shorter wavelength $\\lambda$ means a higher frequency and a bigger packet. A handy unit is the electronvolt, 1.60 × 10⁻¹⁹ J: divide 1240 by the wavelength in nanometers to get the energy in eV.',
    tex: '\\hl{link}{E} = hf = \\frac{hc}{\\lambda}',
    formulaId: 'photon-energy-wavelength',
    scene: 'packets',
  },
  {
    title: 'One photon, one electron',
    text: 'A metal holds its electrons like marbles in a pit. The least energy that lifts one out is the work function $\\phi$. An electron absorbs one whole photon, spends $\\phi$ on escaping, and keeps the rest as kinetic energy, at most $K_\\text{max}$. It cannot save up small photons, because it loses their energy as heat long before the next arrives.',
    tex: '\\hl{teal}{K_\\text{max}} = \\hl{link}{hf} - \\hl{blue}{\\phi}',
    formulaId: 'photoelectric-equation',
    scene: 'escape',
  },
  {
    title: 'Every metal has a threshold',
    text: 'Lower the frequency and the electrons leave more slowly, until at $f_0$ a photon only just covers the work function. Below that, nothing leaves. Zinc grips its electrons harder than potassium does, so it needs ultraviolet. Yet the two lines are parallel: their slope is $h$, whatever the metal.',
    tex: '\\hl{yellow}{f_0} = \\frac{\\phi}{h}',
    formulaId: 'threshold-frequency',
    scene: 'threshold',
  },
  {
    title: 'Measure it with a voltage',
    text: 'To find an electron’s energy, make it run uphill. Face the metal with a negative plate that repels the electrons, and raise the voltage until even the fastest turns back just short of it. The current stops. At this stopping potential $V_0$, the climb costs an electron of charge $e$ the energy $eV_0$, which is all that the fastest one had.',
    tex: '\\hl{teal}{K_\\text{max}} = e\\,\\hl{yellow}{V_0}',
    formulaId: 'stopping-potential',
    scene: 'stopping',
  },
  {
    title: 'The two lamps, in numbers',
    text: 'Potassium has a work function of 2.30 eV. A red photon at 700 nm brings 1240/700 = 1.77 eV, which falls short. A violet photon at 400 nm brings 3.10 eV, so the fastest electrons leave with 0.80 eV. A stopping potential of 0.80 V would turn them all back.',
    tex: 'K_\\text{max} = \\hl{link}{3.10\\ \\mathrm{eV}} - \\hl{blue}{2.30\\ \\mathrm{eV}} \\\\ = \\hl{teal}{0.80\\ \\mathrm{eV}}',
    formulaId: 'photoelectric-equation-wavelength',
    scene: 'example',
  },
  {
    title: 'Brighter does not mean faster',
    text: 'It feels as if stronger light should hit harder. But doubling the power $P$ only doubles $R$, the number of photons per second. Each photon is the same size as before. Twice as many electrons leave, so the current doubles, and exactly the same voltage stops them.',
    tex: '\\hl{link}{R} = \\frac{P}{hf} \\qquad e\\,\\hl{yellow}{V_0} = hf - \\phi',
    formulaId: 'photon-emission-rate',
    scene: 'brightness',
  },
  {
    title: 'Only the fastest obey it',
    text: 'The equation gives a maximum. Electrons that start lower in the pit, or collide on the way out, emerge with less, and most never emerge at all. The work function also belongs to a clean surface: a film of oxide changes it. And in an intense laser pulse, an electron really can absorb two photons together.',
    tex: '0 \\le \\hl{teal}{K} \\le \\hl{link}{hf} - \\phi',
    formulaId: 'photoelectric-equation',
    scene: 'limits',
  },
]);
