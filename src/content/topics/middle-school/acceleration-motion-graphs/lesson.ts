import { defineLesson } from '@/domain/catalog/lesson';

export const lesson = defineLesson('acceleration-motion-graphs', [
  {
    title: 'The light turns green',
    text: 'A car cannot jump straight to full speed. It creeps through the first second, and covers more road in every second after that. Its velocity, meaning its speed in a certain direction, keeps changing. Whenever velocity changes, the car has an acceleration $a$. Braking counts too.',
    tex: 'a = \\frac{\\text{change in } \\hl{teal}{\\text{velocity}}}{\\text{time}}',
    scene: 'green-light',
  },
  {
    title: 'A little faster every second',
    text: 'This car starts with a velocity $u$ of 4 m/s and gains 2 m/s each second. Its acceleration $a$ is 2 meters per second, per second, written 2 m/s². To find its velocity $v$ after $t$ seconds, begin with $u$ and add one gain for every second.',
    tex: '\\hl{teal}{v} = u + \\hl{yellow}{a}\\,t',
    formulaId: 'average-acceleration',
    scene: 'each-second',
  },
  {
    title: 'A graph of where you are',
    text: 'You walk toward the bus stop, wait at a crossing, then run. A graph of your position $x$ against the time $t$ records it all. The faster you go, the steeper the line, so its slope is your velocity. Pick two points, 1 and 2, on a straight part. Divide the change in position by the change in time.',
    tex: '\\hl{teal}{v} = \\frac{\\hl{link}{x_2 - x_1}}{t_2 - t_1}',
    formulaId: 'position-graph-slope',
    scene: 'position-graph',
  },
  {
    title: 'A graph of how fast you go',
    text: 'Now put velocity on the vertical axis, and follow our car for 6 seconds. The line climbs from 4 m/s to 16 m/s, a change of 12 m/s. Share that over the 6 seconds and you get 2 m/s² again. On a velocity graph, the slope is the acceleration.',
    tex: 'a = \\frac{v - u}{t} \\\\ = \\frac{\\hl{yellow}{12\\ \\mathrm{m/s}}}{\\hl{link}{6\\ \\mathrm{s}}} = 2\\ \\mathrm{m/s^2}',
    formulaId: 'average-acceleration',
    scene: 'slope',
  },
  {
    title: 'How far did the car go?',
    text: 'At a steady 4 m/s, the car would cover 24 m in 6 seconds. That is the area of the rectangle. Speeding up adds the triangle, another 36 m. The area under a velocity graph is the displacement $s$: how far the car ends up from its start. The middle velocity, 10 m/s, times 6 seconds gives the same answer.',
    tex: 's = \\frac{u + v}{2}\\,t \\\\ = \\hl{blue}{24\\ \\mathrm{m}} + \\hl{link}{36\\ \\mathrm{m}} = 60\\ \\mathrm{m}',
    formulaId: 'displacement-from-average-velocity',
    scene: 'area',
  },
  {
    title: 'Flat does not always mean stopped',
    text: 'These two lines look the same, but they tell different stories. A flat line says only that something is not changing. If that something is position, the car is parked. If it is velocity, the car could be cruising down the highway. Read the axis before you read the line.',
    tex: '\\text{flat position: } \\hl{link}{v = 0} \\\\ \\text{flat velocity: } \\hl{teal}{a = 0}',
    scene: 'mistake',
  },
  {
    title: 'When the line bends',
    text: 'Our formulas need a steady acceleration, which makes a straight velocity graph. A dropped stone comes close: it gains about 9.8 m/s each second, a value called $g$. A table tennis ball starts the same way, but the air soon holds it back. Once its graph bends, the formula gives too high a speed.',
    tex: 'v = \\hl{yellow}{g}\\,t \\quad \\text{(without air)}',
    formulaId: 'free-fall-speed',
    scene: 'limits',
  },
]);
