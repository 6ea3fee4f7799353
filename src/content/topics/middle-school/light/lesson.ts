import { defineLesson } from '@/domain/catalog/lesson';

export const lesson = defineLesson('light', [
  {
    title: 'Why shadows grow',
    text: 'Move a ball toward a lamp, and its shadow on the wall swells. You can predict the size with just a ruler, because light travels in straight lines, called rays. Draw the two rays that skim the ball. Everything behind it, between those rays, is in shadow.',
    tex: '\\text{Straight } \\hl{yellow}{\\text{rays}} \\text{ outline a shadow}',
    scene: 'shadow',
  },
  {
    title: 'A picture through a pinhole',
    text: 'Let light from a tree into a dark box through a tiny hole. Rays from the treetop keep heading down, and rays from the trunk keep heading up, so the image is upside down. The two triangles have the same shape. Here the image distance $d_i$ is a third of the object distance $d_o$, so the image height $h_i$ is a third of the object height $h_o$.',
    tex: '\\frac{\\hl{teal}{h_i}}{\\hl{teal}{h_o}} = \\frac{\\hl{coral}{d_i}}{\\hl{link}{d_o}}',
    formulaId: 'pinhole-image',
    scene: 'pinhole',
  },
  {
    title: 'Fast, but not instant',
    text: 'In empty space, light covers 300 000 km every second. We call that speed $c$. Say Mars is 240 million km from the Sun. Divide that distance by the speed: the sunlight on a rover set out 800 seconds ago, which is more than 13 minutes. Earth is closer, so ours is about 8 minutes old.',
    tex: 't = \\frac{\\hl{link}{240\\,000\\,000\\ \\mathrm{km}}}{300\\,000\\ \\mathrm{km/s}} = \\hl{yellow}{800\\ \\mathrm{s}}',
    formulaId: 'light-travel-time',
    scene: 'travel-time',
  },
  {
    title: 'Bouncing off a mirror',
    text: 'A ray goes straight until it meets something. Where it lands on a mirror, draw a line at right angles to the surface. That line is the normal. The angle of reflection, $\\theta_r$ (say “theta”), always equals the angle of incidence, $\\theta_i$, on the other side of the normal.',
    tex: '\\hl{teal}{\\theta_r} = \\hl{coral}{\\theta_i}',
    formulaId: 'law-of-reflection',
    scene: 'reflection',
  },
  {
    title: 'Measure from the normal',
    text: 'A ray makes an angle of 30° with a mirror. What is its angle of reflection? Many people say 30°. But angles of incidence and reflection are measured from the normal, never from the surface. The normal stands at 90°, so both angles are 60°.',
    tex: '\\hl{teal}{\\theta_r} = \\hl{coral}{\\theta_i} = 90^\\circ - \\hl{link}{30^\\circ} = 60^\\circ',
    formulaId: 'law-of-reflection',
    scene: 'mistake',
  },
  {
    title: 'Slowing down makes it turn',
    text: 'Light is slower in water than in air. When a beam enters at a slant, one edge slows first, so the beam swings toward the normal, like a cart with one wheel in sand. This is refraction. The refractive index $n$ compares the speed in empty space with the speed in the material.',
    tex: 'n = \\frac{\\hl{yellow}{c}}{\\hl{blue}{v}} = \\frac{300\\,000\\ \\mathrm{km/s}}{225\\,000\\ \\mathrm{km/s}} = 1.33',
    formulaId: 'refractive-index',
    scene: 'refraction',
  },
  {
    title: 'Deeper than it looks',
    text: 'Rays from a coin in a pool bend apart as they leave the water. Your brain assumes that they came straight, and traces them back to a spot above the real coin. Seen from above, a real depth $d$ of 2.0 m shrinks to an apparent depth $d_\\text{app}$ of only 1.5 m.',
    tex: 'd_\\text{app} = \\frac{d}{n} = \\frac{\\hl{blue}{2.0\\ \\mathrm{m}}}{1.33} = \\hl{coral}{1.5\\ \\mathrm{m}}',
    formulaId: 'apparent-depth',
    scene: 'apparent-depth',
  },
  {
    title: 'One ray, many colors',
    text: 'So far we have given each material a single index. That is not quite true. White light is a mix of colors, and glass slows blue and violet a little more than red, so they bend more. In a window you would never notice. A prism or a raindrop fans the colors out into a rainbow.',
    tex: '\\hl{blue}{n_\\text{blue}} > \\hl{coral}{n_\\text{red}}',
    scene: 'prism',
  },
]);
