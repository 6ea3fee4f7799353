import { defineLesson } from '@/domain/catalog/lesson';

export const lesson = defineLesson('projectile-motion', [
  {
    title: 'Two balls, one click',
    text: 'Flick one ball sideways off a table just as you drop another from the edge. Listen: they hit the floor together. The flicked ball travels much farther, yet at every instant it has fallen exactly as far as the dropped one. Moving sideways does nothing to delay a fall.',
    tex: '\\text{Both fall } \\hl{coral}{\\tfrac12 gt^2}',
    formulaId: 'free-fall-distance',
    scene: 'two-balls',
  },
  {
    title: 'Split the launch',
    text: 'If the sideways and vertical motions ignore each other, you can solve them one at a time. Start by splitting the launch velocity $v_0$, which points at an angle $\\theta$ above the horizontal. One component carries the ball forward and the other sends it upward. A steeper launch trades some of the first for more of the second.',
    tex: '\\hl{blue}{v_x} = v_0\\cos\\theta \\qquad \\hl{coral}{v_{0y}} = v_0\\sin\\theta',
    formulaId: 'launch-vertical-velocity',
    scene: 'launch',
  },
  {
    title: 'Two motions share one clock',
    text: 'Follow the ball’s two shadows. Nothing pushes the ball sideways, so the shadow on the ground glides at a steady speed. Gravity pulls down, so the shadow on the wall rises and falls like a ball tossed straight up. Measure $x$ and $y$ from the launch point, run both on the same clock, and you get a parabola.',
    tex: '\\hl{blue}{x} = v_x t \\qquad \\hl{coral}{y} = v_{0y}t - \\tfrac12 gt^2',
    formulaId: 'projectile-height-at-time',
    scene: 'shadows',
  },
  {
    title: 'Gravity sets the flight time',
    text: 'Gravity removes 9.81 m/s of upward velocity every second, so the climb lasts $v_{0y}/g$. At the top the ball has stopped rising, but it is still moving forward as fast as ever. Falling back to the launch height takes just as long as the climb did.',
    tex: 't = \\frac{2\\,\\hl{coral}{v_0\\sin\\theta}}{g}',
    formulaId: 'projectile-flight-time',
    scene: 'velocities',
  },
  {
    title: 'The best angle is a compromise',
    text: 'The range $R$ is forward speed times flight time, and $2\\sin\\theta\\cos\\theta$ shortens to $\\sin 2\\theta$. A low shot moves forward quickly but lands too soon. A high one stays up but barely advances. The product peaks at 45°, and any two angles that add up to 90° land on the same spot.',
    tex: 'R = v_x t = \\frac{v_0^2\\,\\hl{yellow}{\\sin 2\\theta}}{g}',
    formulaId: 'projectile-range',
    scene: 'angles',
  },
  {
    title: 'A lofted pass',
    text: 'You kick a ball at 18 m/s, 55° above a level field. Split the launch: 10.3 m/s forward and 14.7 m/s upward. The vertical motion gives the time in the air. Hand that time to the horizontal motion and it tells you where the ball lands.',
    tex: 't = 2 \\times 14.7/9.81 = 3.0\\ \\mathrm{s} \\\\ R = \\hl{blue}{10.3} \\times 3.0 = 31\\ \\mathrm{m}',
    formulaId: 'projectile-horizontal-distance',
    scene: 'example',
  },
  {
    title: 'Check where it lands',
    text: 'The range formula quietly assumes that the ball lands at the height it left from. Kick it off a cliff and the formula ends the flight in midair. Go back to the two motions instead. Set $y = -h$ for a drop of $h$, solve for the time, and multiply by the forward speed.',
    tex: '\\hl{blue}{v_x t} > \\hl{coral}{\\frac{v_0^2\\sin 2\\theta}{g}}',
    formulaId: 'projectile-range-from-height',
    scene: 'cliff',
  },
  {
    title: 'Then there is the air',
    text: 'A parabola describes a dense, slow object very well, such as a shot put or a tossed set of keys. For fast or light things, drag eats away the forward speed. This hard-hit baseball peaks lower, drops more steeply than it rose, and loses almost half of its range. The loss depends on the ball and its speed.',
    tex: '\\hl{teal}{R_\\text{air}} \\approx 0.55\\,\\hl{link}{R}',
    formulaId: 'projectile-range',
    scene: 'drag',
  },
]);
