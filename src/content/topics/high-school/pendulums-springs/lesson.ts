import { defineLesson } from '@/domain/catalog/lesson';

export const lesson = defineLesson('pendulums-springs', [
  {
    title: 'A swing keeps its own time',
    text: 'Start two matching swings together, one with a small pull and one with a bigger pull. The second has much farther to go, yet they come back together, again and again. The time for one full trip, there and back, is the period $T$. Why should it ignore the size of the swing? A spring shows the reason most clearly.',
    tex: '\\hl{link}{T_\\text{small}} \\approx \\hl{yellow}{T_\\text{wider}}',
    scene: 'two-swings',
  },
  {
    title: 'Always pulled back to the middle',
    text: 'Move a block a distance $x$ from where it rests, and its spring pulls it back with a force $kx$, where $k$ is the spring’s stiffness. The formula’s minus sign means “back.” At the middle the force is zero, but the block is at top speed, so it overshoots. The spring stops it on the far side, and everything repeats.',
    tex: '\\hl{blue}{F} = -k\\hl{yellow}{x}',
    formulaId: 'spring-restoring-force',
    scene: 'restoring-force',
  },
  {
    title: 'Twice as far, twice as fast',
    text: 'Start the block twice as far out, which doubles its amplitude $A$. It has twice the distance to cover. But the force is doubled all along the way, so the block moves twice as fast, and the trip takes exactly as long as before. This is simple harmonic motion, and it traces out a cosine curve.',
    tex: 'x = \\hl{yellow}{A}\\cos\\frac{2\\pi t}{\\hl{teal}{T}}',
    scene: 'traces',
  },
  {
    title: 'Mass and stiffness set the rhythm',
    text: 'Only two things are left. More mass $m$ is harder to turn around, so it lengthens the period. A stiffer spring, with a larger $k$, shortens it. Four times the mass has a quarter of the acceleration, and since distance grows with time squared, it needs twice the time. That is where the square root comes from.',
    tex: '\\hl{teal}{T} = 2\\pi\\sqrt{\\frac{\\hl{link}{m}}{\\hl{blue}{k}}}',
    formulaId: 'spring-period',
    scene: 'three-springs',
  },
  {
    title: 'A pendulum is a spring in disguise',
    text: 'Move a bob on a string of length $L$ a distance $x$ along its arc. Part of its weight, $mg\\sin\\theta$, pulls it back. For small angles $\\sin\\theta$ is nearly $x/L$, so the force grows in proportion to $x$. That is a spring with $k = mg/L$. Put this stiffness into the spring’s period and you have the pendulum’s.',
    tex: '\\hl{blue}{F} \\approx -\\frac{mg}{L}\\,\\hl{yellow}{x} \\qquad T = 2\\pi\\sqrt{\\frac{L}{g}}',
    formulaId: 'pendulum-period',
    scene: 'pendulum-force',
  },
  {
    title: 'Why grandfather clocks are tall',
    text: 'You want a clock to tick once a second, at each end of its swing. A full period is then 2.0 s. Square the formula and solve for $L$: the pendulum must be almost a meter long. A mantel clock that ticks twice as fast gets by with a quarter of that.',
    tex: 'L = \\frac{gT^2}{4\\pi^2} = \\frac{9.81 \\times \\hl{teal}{2.0^2}}{4\\pi^2} \\\\ = \\hl{yellow}{0.99\\ \\mathrm{m}}',
    formulaId: 'pendulum-period',
    scene: 'clock',
  },
  {
    title: 'A heavier bob is not slower',
    text: 'Extra mass slows a spring, so you might expect it to slow a pendulum. But a spring pulls equally hard whatever you attach, while a pendulum is pulled back by its own weight. Eight times the mass gets eight times the force, and the motion is unchanged.',
    tex: 'a = \\frac{\\hl{coral}{8m}\\,g\\sin\\theta}{\\hl{coral}{8m}} = \\frac{\\hl{link}{m}\\,g\\sin\\theta}{\\hl{link}{m}}',
    formulaId: 'pendulum-restoring-force',
    scene: 'two-masses',
  },
  {
    title: 'Keep the swings small',
    text: 'The steady rhythm depends on a force that is proportional to the displacement. At wide angles $\\sin\\theta$ falls short of $x/L$, so the pull is too weak and the pendulum runs late: by 1% at 23°, and 14% at 80°. A spring breaks the rule too, if its coils touch or it is stretched out of shape.',
    tex: '\\hl{yellow}{T_{80^\\circ}} \\approx 1.14 \\times \\hl{link}{2\\pi\\sqrt{L/g}}',
    formulaId: 'pendulum-period',
    scene: 'wide-swing',
  },
]);
