import { defineLesson } from '@/domain/catalog/lesson';

export const lesson = defineLesson('vectors', [
  {
    title: 'Aim here, land there',
    text: 'Point a boat straight across a river and you still land downstream. The motor carries you one way while the water carries you another. To predict where you end up, knowing how fast is not enough. You also need to know which way. A quantity with both a size and a direction is a vector, and we draw it as an arrow.',
    tex: '\\hl{teal}{\\vec v} = \\hl{coral}{\\vec v_\\text{boat}} + \\hl{blue}{\\vec v_\\text{water}}',
    scene: 'river',
  },
  {
    title: 'Add arrows tip to tail',
    text: 'Displacements, velocities and forces all combine the same way. Slide the second arrow, without turning it, until it starts where the first one ends. The arrow from the very start to the very end is the resultant: one vector that does the job of both.',
    tex: '\\hl{teal}{\\vec F} = \\hl{blue}{\\vec F_1} + \\hl{coral}{\\vec F_2}',
    scene: 'tip-to-tail',
  },
  {
    title: 'Every arrow casts two shadows',
    text: 'Now go the other way and replace one slanted arrow with two that lie along the axes. These are its components. With $\\theta$ measured from the $x$-axis, cosine gives the part along $x$ and sine the part along $y$. Past 90°, $F_x$ points backward and becomes negative.',
    tex: '\\hl{blue}{F_x} = F\\cos\\theta \\qquad \\hl{coral}{F_y} = F\\sin\\theta',
    formulaId: 'vector-x-component',
    scene: 'components',
  },
  {
    title: 'Put the arrow back together',
    text: 'The components meet at a right angle, so the vector is the hypotenuse of their triangle. The Pythagorean theorem gives its size, and the tangent gives its direction. Keep a sketch beside you: when $F_x$ is negative, a calculator’s inverse tangent is off by 180°.',
    tex: '\\hl{teal}{F} = \\sqrt{F_x^2 + F_y^2} \\qquad \\tan\\hl{yellow}{\\theta} = \\frac{F_y}{F_x}',
    formulaId: 'vector-magnitude',
    scene: 'triangle',
  },
  {
    title: 'Two ropes on a sled',
    text: 'One rope pulls with 60 N at 20° to the $x$-axis, another with 40 N at 70°. Components along one axis add like ordinary numbers. Along $x$, 60 cos 20° and 40 cos 70° give 56.4 + 13.7 = 70.1 N. Along $y$, the sines give 20.5 + 37.6 = 58.1 N. Together they act like a single pull of 91 N at 40°.',
    tex: 'F = \\sqrt{\\hl{blue}{70.1}^2 + \\hl{coral}{58.1}^2}\\ \\mathrm{N} \\\\ = \\hl{teal}{91\\ \\mathrm{N}}',
    formulaId: 'vector-magnitude',
    scene: 'example',
  },
  {
    title: 'Four plus three is rarely seven',
    text: 'It is tempting to just add the sizes. Forces of 4 N and 3 N make 7 N only when they point the same way. At right angles they make 5 N, and in opposite directions a mere 1 N. The angle $\\theta$ between their directions matters as much as their sizes do.',
    tex: '\\hl{teal}{F} = \\sqrt{F_1^2 + F_2^2 + 2F_1F_2\\cos\\hl{yellow}{\\theta}}',
    formulaId: 'resultant-of-two-forces',
    scene: 'mistake',
  },
  {
    title: 'What the sum leaves out',
    text: 'Sliding arrows around throws away one fact: where each force acts. Push up on one side of a steering wheel and pull down equally on the other. The resultant is zero, yet the wheel turns. The vector sum predicts how an object moves as a whole. To predict its spin, you need torque.',
    tex: '\\hl{blue}{\\vec F_1} + \\hl{coral}{\\vec F_2} = 0',
    scene: 'limits',
  },
]);
