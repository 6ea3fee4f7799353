import { defineLesson } from '@/domain/catalog/lesson';

export const lesson = defineLesson('temperature-heat', [
  {
    title: 'What makes something hot?',
    text: 'The air from a hair dryer is made of the same particles as the air in a freezer. The difference is how they move. The particles of everything are always jiggling or flying around, and the hotter it is, the faster they go. Temperature $T$ measures how much energy of motion a typical particle has.',
    tex: '\\hl{blue}{T_\\text{cold}} < \\hl{coral}{T_\\text{hot}}',
    scene: 'particles',
  },
  {
    title: 'Heat is energy on the move',
    text: 'Put something hot against something cold. Where they touch, lively particles bump into sluggish ones and pass energy along. That moving energy is heat, $Q$, measured in joules. By itself it flows only from hot to cold, and it stops when the two temperatures are equal.',
    tex: '\\hl{yellow}{Q} = \\hl{coral}{\\text{energy lost}} \\\\ = \\hl{blue}{\\text{energy gained}}',
    scene: 'heat-flow',
  },
  {
    title: 'More water needs more heat',
    text: 'Put two pots on equal flames for the same time. The pot with twice the mass $m$ has twice as many particles to share the energy, so it warms half as much. We write a change in temperature as $\\Delta T$, said “delta T.” Both pots took in the same heat, and $m \\times \\Delta T$ is the same for both.',
    tex: '\\hl{blue}{1\\ \\mathrm{kg}} \\times \\hl{coral}{20\\ {}^\\circ\\mathrm{C}} \\\\ = \\hl{blue}{2\\ \\mathrm{kg}} \\times \\hl{coral}{10\\ {}^\\circ\\mathrm{C}}',
    scene: 'two-pots',
  },
  {
    title: 'The material matters too',
    text: 'At the beach, the sand burns your feet while the sea stays cool. One reason is that a kilogram of water needs about 4200 J to warm by 1 °C, and sand only about 840 J. This number is the specific heat capacity $c$. Multiply it by the kilograms and the degrees to get the heat.',
    tex: '\\hl{yellow}{Q} = m\\,\\hl{teal}{c}\\,\\hl{coral}{\\Delta T}',
    formulaId: 'specific-heat',
    scene: 'materials',
  },
  {
    title: 'Water for two cups of tea',
    text: 'You heat 0.5 kg of water from 20 °C to 100 °C. The formula needs the change, which is 80 °C, not the final temperature. The heat comes to 168 000 J, or 168 kilojoules (kJ). A stove that puts 1000 J into the water each second needs 168 seconds, almost three minutes.',
    tex: 'Q = \\hl{blue}{0.5} \\times 4200 \\times \\hl{coral}{80} \\\\ = \\hl{yellow}{168\\,000\\ \\mathrm{J}}',
    formulaId: 'heat-between-temperatures',
    scene: 'example',
  },
  {
    title: 'Hotter does not mean more energy',
    text: 'Which gives more heat to a 20 °C room: a cup of tea at 90 °C, or a bath at 40 °C? The tea cools by 70 degrees and the bath by only 20. But the bath has 400 times the mass, so it gives out over a hundred times as much heat. Temperature alone never tells you an amount of energy.',
    tex: '\\hl{yellow}{Q_\\text{tea}} = \\hl{blue}{0.25} \\times 4200 \\times \\hl{coral}{70} \\\\ \\hl{yellow}{Q_\\text{bath}} = \\hl{blue}{100} \\times 4200 \\times \\hl{coral}{20}',
    formulaId: 'specific-heat',
    scene: 'mistake',
  },
  {
    title: 'Boiling breaks the pattern',
    text: 'Keep heating, and the formula predicts water at 120 °C, then 140 °C. Instead, the thermometer sticks at 100 °C. The energy now goes into pulling the particles apart to make steam. Melting ice pauses at 0 °C in the same way. Use $Q = mc\\Delta T$ only while nothing melts, freezes or boils.',
    tex: '\\text{boiling: } \\hl{yellow}{Q} > 0 \\quad \\hl{coral}{\\Delta T} = 0',
    formulaId: 'phase-change-time',
    scene: 'limits',
  },
]);
