import { defineLesson } from '@/domain/catalog/lesson';

export const lesson = defineLesson('engines-entropy', [
  {
    title: 'Why throw heat away?',
    text: 'A car sends about two thirds of its fuel’s energy out through the radiator and the exhaust. Every heat engine does something like it: it takes in $Q_h$ from a hot source, delivers work $W$, and dumps $Q_c$ somewhere cold. Energy conservation would happily allow $Q_c = 0$, an efficiency $\\eta$ of 100%. Something else forbids it.',
    tex: '\\eta = \\frac{\\hl{teal}{W}}{\\hl{coral}{Q_h}} = 1 - \\frac{\\hl{blue}{Q_c}}{\\hl{coral}{Q_h}}',
    formulaId: 'engine-efficiency',
    scene: 'engine',
  },
  {
    title: 'Heat carries entropy',
    text: 'A body that takes in heat $Q$ at a steady temperature $T$ gains entropy $Q/T$. Let 1000 J leak from a 500 K stovepipe into 250 K winter air. The hot side loses 2 J/K and the cold side gains 4 J/K. Flowing backward would conserve energy but lower the total entropy. The second law says that this total never falls.',
    tex: 'dS = dQ_\\text{rev}/T \\\\ \\Delta S = \\hl{blue}{\\frac{Q}{T_c}} - \\hl{coral}{\\frac{Q}{T_h}} \\ge 0',
    formulaId: 'entropy-of-heat-flow',
    scene: 'heat-flow',
  },
  {
    title: 'The law is a matter of odds',
    text: 'Entropy counts the microscopic arrangements $\\Omega$ that look the same from outside. Twenty molecules can all be on the left in just one way, but can split evenly in 184 756 ways. Random motion drifts toward the bigger count, and energy spreads out for the same reason. With 10²³ molecules, the odds become a certainty.',
    tex: 'S = k_\\mathrm{B}\\ln\\hl{yellow}{\\Omega}',
    scene: 'microstates',
  },
  {
    title: 'The least you must throw away',
    text: 'An engine ends each cycle as it began, so it must get rid of all the entropy $Q_h/T_h$ that came in. Work carries none. The only way out is with heat, and at $T_c$ that costs at least $T_c$ joules for each unit of entropy. Only the remainder can become work, whatever the design or the fuel. On this graph, areas are energies.',
    tex: '\\frac{\\hl{blue}{Q_c}}{T_c} \\ge \\frac{Q_h}{T_h} \\\\ \\eta = \\frac{\\hl{teal}{W}}{Q_h} \\le 1 - \\frac{T_c}{T_h}',
    formulaId: 'carnot-efficiency',
    scene: 'temperature-entropy',
  },
  {
    title: 'A cycle that reaches the limit',
    text: 'To create no entropy, heat must never cross a temperature gap. Carnot’s cycle manages that in four strokes. The gas expands at $T_h$, taking in heat, then expands insulated until it has cooled to $T_c$. It is compressed at $T_c$, giving off heat, then compressed insulated back to the start. The enclosed area is the work.',
    tex: '\\oint\\frac{dQ}{T} = \\hl{coral}{\\frac{Q_h}{T_h}} - \\hl{blue}{\\frac{Q_c}{T_c}} = 0',
    formulaId: 'carnot-efficiency',
    scene: 'carnot-cycle',
  },
  {
    title: 'Grade a power plant',
    text: 'A power plant makes steam at 800 K and condenses it at 300 K. Even a flawless plant would have to discard 300/800 of its heat. From 1000 MW of heat, it could deliver 625 MW at most. A real one delivers about 400 MW. That sounds poor, but it is nearly two thirds of what nature allows.',
    tex: '\\eta_\\text{max} = 1 - \\frac{\\hl{blue}{300\\ \\mathrm{K}}}{\\hl{coral}{800\\ \\mathrm{K}}} = \\hl{teal}{62.5\\%}',
    formulaId: 'carnot-efficiency',
    scene: 'example',
  },
  {
    title: 'Entropy can fall, locally',
    text: '“Entropy always increases” is true only of the total. A refrigerator is an engine run backward, and it lowers the entropy of your food every day. It just has to give the kitchen at least as much. At the kitchen’s higher temperature, that takes more heat than the food gave up. Work makes up the difference, which limits the coefficient of performance, COP.',
    tex: '\\mathrm{COP} = \\frac{\\hl{blue}{Q_c}}{\\hl{teal}{W}} \\le \\frac{T_c}{T_h - T_c}',
    formulaId: 'carnot-refrigerator-performance',
    scene: 'refrigerator',
  },
  {
    title: 'A perfect engine has no power',
    text: 'With no temperature gap, heat flows infinitely slowly, so a true Carnot engine would take forever to do anything. Real engines accept gaps to gain speed. In a simple model where those gaps are the only loss, power peaks at a much lower efficiency. For our power plant that is 39%, close to what real plants achieve.',
    tex: '\\hl{yellow}{\\eta_\\text{peak power}} = 1 - \\sqrt{T_c/T_h}',
    scene: 'finite-power',
  },
]);
