import { defineLesson } from '@/domain/catalog/lesson';

export const lesson = defineLesson('levers-simple-machines', [
  {
    title: 'Lift a boulder with one hand',
    text: 'You cannot budge this rock by yourself. But slide a long bar under it, rest the bar on a pivot, and up it comes. You have made a lever. Your push is the effort, and the weight of the rock is the load. The mechanical advantage says how many times the lever multiplies your force.',
    tex: '\\text{advantage} = \\frac{\\hl{coral}{F_\\text{load}}}{\\hl{blue}{F_\\text{effort}}}',
    formulaId: 'mechanical-advantage',
    scene: 'boulder',
  },
  {
    title: 'Distance helps a force turn things',
    text: 'A stiff nut turns when you fetch a longer wrench. Push at right angles to the handle. The same force $F$, at twice the distance $d$ from the pivot, has twice the turning effect. That turning effect is called the moment $M$. Multiply newtons by meters and you get its unit, the newton meter.',
    tex: '\\hl{yellow}{M} = \\hl{blue}{F}\\,\\hl{teal}{d}',
    formulaId: 'moment-of-force',
    scene: 'moment',
  },
  {
    title: 'Equal moments balance',
    text: 'A child can balance an adult who weighs twice as much. She just has to be twice as far from the pivot. Her moment is 300 × 2 = 600 newton meters one way, and his is 600 × 1 the other way. Every balanced lever follows this rule.',
    tex: '\\hl{blue}{F_1 d_1} = \\hl{coral}{F_2 d_2}',
    formulaId: 'lever-balance',
    scene: 'seesaw',
  },
  {
    title: 'A wheelbarrow is a lever too',
    text: 'Here the pivot is the axle of the wheel. A 600 N load sits 0.4 m behind it, making a moment of 240 newton meters. Your hands are 1.2 m behind it and must match that moment. They need only 200 N, so the mechanical advantage is 3.',
    tex: 'F_1 = \\frac{\\hl{coral}{600\\ \\mathrm{N} \\times 0.4\\ \\mathrm{m}}}{1.2\\ \\mathrm{m}} \\\\ = \\hl{blue}{200\\ \\mathrm{N}}',
    formulaId: 'lever-balance',
    scene: 'wheelbarrow',
  },
  {
    title: 'Always measure from the pivot',
    text: 'It is easy to grab the wrong distance. The handles are 0.8 m from the load, and using that would give an effort of 300 N. But the wheelbarrow does not turn around its load. Find the point that everything turns around, mark it, and start every measurement there.',
    tex: 'd_1 = \\hl{teal}{1.2\\ \\mathrm{m}} \\quad \\text{not } \\hl{coral}{0.8\\ \\mathrm{m}}',
    formulaId: 'lever-balance',
    scene: 'mistake',
  },
  {
    title: 'You pay with distance',
    text: 'This load hangs from two sections of rope, so each holds half of its weight $W$. The end that you pull down does not count. With $n$ sections, your effort $F$ is $W/n$. The catch? To raise the load 3 m, both sections must get 3 m shorter, so you pull 6 m of rope. Every machine that lowers your effort makes this trade.',
    tex: '\\hl{blue}{F} = \\frac{\\hl{coral}{W}}{\\hl{yellow}{n}}',
    formulaId: 'pulley-effort',
    scene: 'pulley',
  },
  {
    title: 'Friction takes a share',
    text: 'A ramp three times as long as it is high should cut a 600 N lift to a 200 N push. Try it with a real crate and you might need 300 N, because the crate rubs on the ramp. Our formulas describe ideal machines, and a real one always asks for extra effort. Its efficiency is the ideal effort divided by the real effort.',
    tex: '\\text{efficiency} = \\frac{\\hl{blue}{200}}{\\hl{blue}{200} + \\hl{yellow}{100}} \\approx 67\\%',
    formulaId: 'machine-efficiency',
    scene: 'limits',
  },
]);
