import { defineLesson } from '@/domain/catalog/lesson';

export const lesson = defineLesson('speed-distance-time', [
  {
    title: 'Which one is faster?',
    text: 'Two cars pass you side by side. A few seconds later, one has gone twice as far as the other. You do not need a speedometer to know that it is twice as fast. Every speed comes from two measurements: how far something went, and how long that took.',
    tex: '\\text{speed} = \\frac{\\hl{link}{\\text{distance}}}{\\hl{yellow}{\\text{time}}}',
    scene: 'race',
  },
  {
    title: 'Meters in each second',
    text: 'A runner covers 20 meters in 4 seconds. Share the distance $d$ equally over the time $t$, and each second gets 5 meters. That share is her speed $v$. We write it as 5 m/s and say “five meters per second.” The word “per” just means “in each.”',
    tex: 'v = \\frac{\\hl{link}{d}}{\\hl{yellow}{t}} = \\frac{20\\ \\mathrm{m}}{4\\ \\mathrm{s}} = \\hl{teal}{5\\ \\mathrm{m/s}}',
    formulaId: 'average-speed',
    scene: 'each-second',
  },
  {
    title: 'How far, and how long?',
    text: 'Once you know a speed, you can look ahead. A car doing 15 m/s adds 15 meters every second, so in 3 seconds it covers 45 meters. To find a time instead, ask how many of those 15-meter pieces fit into the distance. That is a division.',
    tex: 'd = \\hl{teal}{v}\\,\\hl{yellow}{t} \\qquad \\hl{yellow}{t} = \\frac{d}{\\hl{teal}{v}}',
    formulaId: 'average-speed',
    scene: 'predict',
  },
  {
    title: 'A jog around the lake',
    text: 'You jog a 3 km path in 20 minutes. How fast is that in kilometers per hour? First turn the minutes into hours: 20 out of 60 is one third of an hour. Now divide. As a check, three laps would fit into a whole hour, and three laps make 9 km.',
    tex: 'v = \\frac{\\hl{link}{3\\ \\mathrm{km}}}{\\hl{yellow}{\\tfrac{1}{3}\\ \\mathrm{h}}} = \\hl{teal}{9\\ \\mathrm{km/h}}',
    formulaId: 'average-speed',
    scene: 'example',
  },
  {
    title: 'Catching up',
    text: 'Your friend has a head start $d$ of 30 m. You run after him at a speed $v_1$ of 4 m/s, while he walks at a speed $v_2$ of 1 m/s. Each second you cover 4 m, but he moves 1 m farther on, so the gap shrinks by only 3 m. Closing the whole 30 m takes 10 seconds.',
    tex: 't = \\frac{\\hl{link}{d}}{\\hl{teal}{v_1} - \\hl{blue}{v_2}}',
    formulaId: 'catch-up-time',
    scene: 'catch-up',
  },
  {
    title: 'Do not average the speeds',
    text: 'Run 60 m up a hill at 2 m/s, then 60 m down at 6 m/s. Is your average 4 m/s? No! The climb takes 30 seconds and the way down only 10, so you are slow for most of the time. Always divide the total distance by the total time.',
    tex: 'v = \\frac{120\\ \\mathrm{m}}{\\hl{yellow}{30\\ \\mathrm{s} + 10\\ \\mathrm{s}}} = 3\\ \\mathrm{m/s}',
    formulaId: 'two-leg-average-speed',
    scene: 'mistake',
  },
  {
    title: 'What an average hides',
    text: 'These cars cover the same street in the same time, so $d/t$ gives both the same speed. Yet one of them stops halfway, and at other moments goes twice as fast as the average. The formula describes a whole trip. A speedometer shows something different: the speed right now.',
    tex: '\\hl{teal}{v_\\text{average}} = \\frac{\\text{total distance}}{\\text{total time}}',
    formulaId: 'average-speed',
    scene: 'limits',
  },
]);
