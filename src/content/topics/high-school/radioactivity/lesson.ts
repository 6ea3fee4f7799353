import { defineLesson } from '@/domain/catalog/lesson';

export const lesson = defineLesson('radioactivity', [
  {
    title: 'Inside a smoke alarm',
    text: 'Many smoke alarms hold a speck of americium. One of its nuclei can sit unchanged for centuries and then, with no warning, throw out an alpha particle: two protons and two neutrons. The proton count (the lower number) drops by two, making a different element. Nobody can say when a given nucleus will decay, yet the alarm relies on a perfectly dependable stream.',
    tex: '{}^{241}_{\\ 95}\\text{Am} \\to {}^{237}_{\\ 93}\\text{Np} + \\hl{yellow}{{}^{4}_{2}\\text{He}}',
    scene: 'alpha-decay',
  },
  {
    title: 'Chance adds up to a rule',
    text: 'Each second, every undecayed nucleus has the same small chance of decaying, set by the decay constant $\\lambda$. With $N$ nuclei, expect $\\lambda N$ decays per second. This is the activity $A$, measured in becquerels (Bq). Watch the sample: decays come thick and fast at first, then thin out as fewer nuclei remain.',
    tex: '\\hl{yellow}{A} = \\lambda\\,\\hl{teal}{N}',
    formulaId: 'activity',
    scene: 'sample',
  },
  {
    title: 'Half, then half again',
    text: 'Because the losses are proportional to what is left, equal times remove equal fractions. The time that removes half is the half-life, $t_{1/2}$. Start with $N_0$ = 64 million nuclei and you have 32 million, then 16, then 8. The exponent $t/t_{1/2}$ simply counts the halvings, and it need not be a whole number.',
    tex: '\\hl{teal}{N} = N_0\\left(\\frac{1}{2}\\right)^{\\hl{link}{t/t_{1/2}}}',
    formulaId: 'half-life-decay',
    scene: 'halving',
  },
  {
    title: 'Fierce or long-lived, not both',
    text: 'The same curve can be written $N = N_0 e^{-\\lambda t}$, which reaches one half when $\\lambda t = \\ln 2$. So a short half-life means a large decay constant. Take two samples with equally many nuclei: the one with a third of the half-life starts out three times as active, and uses itself up three times as fast.',
    tex: '\\lambda = \\frac{\\ln 2}{t_{1/2}} \\qquad \\hl{yellow}{A} = \\frac{N\\ln 2}{t_{1/2}}',
    formulaId: 'decay-constant',
    scene: 'two-isotopes',
  },
  {
    title: 'Dating a campfire',
    text: 'A living tree keeps renewing its carbon-14. Once it dies, that carbon decays with a half-life of 5730 years. Charcoal from a cave has 18% left. That lies between a quarter and an eighth, so expect two to three half-lives. A logarithm gives the exact count: 2.47.',
    tex: 't = 5730\\ \\mathrm{yr} \\times \\log_2\\frac{1}{\\hl{teal}{0.18}} \\\\ \\approx \\hl{yellow}{14\\,200\\ \\mathrm{yr}}',
    formulaId: 'remaining-fraction',
    scene: 'dating',
  },
  {
    title: 'Two halves do not make a whole',
    text: 'If one half-life removes half, it is tempting to think that a second removes the rest. But nuclei do not age. The survivors are as good as new, and each again has an even chance of lasting one more half-life. The second half-life takes half of what is left, so a quarter remains.',
    tex: '\\frac{N}{N_0} = \\frac{1}{2} \\times \\frac{1}{2} = \\hl{teal}{\\frac{1}{4}}',
    formulaId: 'remaining-fraction',
    scene: 'mistake',
  },
  {
    title: 'Activity is not harm',
    text: 'Becquerels count decays, but damage depends on the energy $E$ absorbed by a mass $m$ of tissue: the dose $D$, in grays. It also matters how that energy is spread. An alpha particle packs it into a few cells, so its weighting factor $w_R$ is 20, against 1 for beta electrons and gamma photons. The weighted dose $H$ is in sieverts.',
    tex: 'D = \\frac{E}{m} \\qquad H = \\hl{yellow}{w_R}\\,D',
    formulaId: 'equivalent-dose',
    scene: 'dose',
  },
  {
    title: 'The smooth curve needs a crowd',
    text: 'The decay law predicts an average. A dozen nuclei decay in ragged steps, different on every run. A count of $n$ decays typically scatters by about $\\sqrt{n}$, so you need 10 000 counts for 1% precision. The law also assumes that nothing refills the sample, as a decaying parent isotope would.',
    tex: '\\hl{teal}{N_\\text{average}} = N_0\\,e^{-\\lambda t}',
    formulaId: 'radioactive-decay-law',
    scene: 'limits',
  },
]);
