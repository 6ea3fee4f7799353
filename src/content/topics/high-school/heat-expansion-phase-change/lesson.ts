import { defineLesson } from '@/domain/catalog/lesson';

export const lesson = defineLesson('heat-expansion-phase-change', [
  {
    title: 'Why bridges have gaps',
    text: 'That thump as you drive onto a bridge is a gap, left there on purpose. Every meter of steel grows 0.012 mm for each degree it warms, a fraction called the expansion coefficient $\\alpha$. It sounds like nothing, but between a −15 °C night and a 35 °C afternoon, a 100 m span gains 6 cm.',
    tex: '\\hl{yellow}{\\Delta L} = \\alpha\\,\\hl{link}{L_0}\\,\\hl{coral}{\\Delta T}',
    formulaId: 'linear-expansion',
    scene: 'bridge',
  },
  {
    title: 'Heat makes atoms shake',
    text: 'Add heat $Q$ to a solid and its atoms vibrate harder, which a thermometer shows as a rise in temperature. The specific heat $c$ is the energy needed for each kilogram and each degree. Bonds resist squeezing more than stretching, so wilder vibration also leaves the atoms farther apart on average. That is the expansion.',
    tex: 'Q = mc\\,\\hl{coral}{\\Delta T}',
    formulaId: 'specific-heat',
    scene: 'vibration',
  },
  {
    title: 'Holes grow too',
    text: 'Heat a metal ring. It is tempting to think that the metal swells inward and closes the hole. But follow the atoms around the inner edge: each moves farther from its neighbors, so their circle has to get longer. Everything scales up like an enlarged photo. That is why hot water loosens a metal jar lid.',
    tex: '\\hl{yellow}{\\Delta A} = 2\\alpha\\,\\hl{blue}{A_0}\\,\\Delta T',
    formulaId: 'area-expansion',
    scene: 'ring',
  },
  {
    title: 'The thermometer stalls',
    text: 'At the melting point, heat takes on a different job. It pulls molecules out of the crystal instead of speeding them up, so the temperature holds still until the last of the solid is gone. The energy needed for each kilogram is the latent heat $L$. For ice it is 334 kJ, and freezing gives it all back.',
    tex: '\\hl{coral}{Q} = \\hl{blue}{m}L',
    formulaId: 'latent-heat',
    scene: 'melting',
  },
  {
    title: 'From ice to steam',
    text: 'Heat a kilogram of ice steadily and the two jobs take turns. On each slope, one phase is warming. On each flat stretch, one phase is turning into the next. Look at the lengths: boiling the water away takes over five times the energy of warming it all the way from 0 °C to 100 °C.',
    tex: 'Q = \\hl{coral}{mc\\,\\Delta T} + \\hl{blue}{mL} + \\cdots',
    formulaId: 'heat-to-warm-and-change-phase',
    scene: 'heating-curve',
  },
  {
    title: 'Melt snow for a drink',
    text: 'A climber turns 0.50 kg of snow at −20 °C into water at 20 °C. Take one stage at a time. Warming the ice, at 2.1 kJ per kilogram per degree, takes 21 kJ. Melting it takes 167 kJ. Warming the water, at 4.2 kJ per kilogram per degree, takes 42 kJ. Most of her fuel goes into melting.',
    tex: 'Q = (\\hl{coral}{21} + \\hl{blue}{167} + \\hl{coral}{42})\\ \\mathrm{kJ} \\\\ = 230\\ \\mathrm{kJ}',
    formulaId: 'heat-to-warm-and-change-phase',
    scene: 'example',
  },
  {
    title: 'Water breaks the rule',
    text: 'These formulas treat their coefficients as constants, which works only over a modest range of temperature. Cold water is the famous exception. From 0 °C to 4 °C it shrinks as it warms, because open, ice-like clusters are still collapsing: its volume coefficient $\\beta$ is negative. So in winter the 4 °C water sinks, and lakes freeze from the top.',
    tex: '\\Delta V = \\beta V_0\\,\\Delta T \\\\ \\hl{blue}{\\beta < 0} \\text{ in the coldest water}',
    formulaId: 'volume-expansion',
    scene: 'cold-water',
  },
]);
