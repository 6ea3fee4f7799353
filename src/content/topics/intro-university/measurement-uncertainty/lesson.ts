import { defineLesson } from '@/domain/catalog/lesson';

export const lesson = defineLesson('measurement-uncertainty', [
  {
    title: 'The stopwatch keeps changing its mind',
    text: 'You want to measure $g$ with a pendulum, so you time its swing $N = 25$ times. The readings $x_i$ disagree, because your thumb is sometimes early and sometimes late. Their mean $\\bar{x}$ is your best estimate. Their standard deviation $s$ is the typical miss: in the long run, about two readings in three land within $s$ of the mean. How much of that doubt ends up in $g$?',
    tex: '\\hl{yellow}{s^2} = \\frac{1}{N-1}\\sum_i (\\hl{link}{x_i} - \\bar{x})^2',
    scene: 'scatter',
  },
  {
    title: 'The slope passes the error on',
    text: 'Suppose you measure $x$ and calculate $z$ from it. Over a small interval any smooth curve is nearly straight, so an error in $x$ is simply multiplied by the slope. For $z = x^n$ the slope is $nz/x$. Divide by $z$, and the relative uncertainty $r_x = \\Delta x/x$ comes out multiplied by the size of the exponent.',
    tex: '\\hl{yellow}{\\Delta z} = \\left|\\frac{dz}{dx}\\right|\\hl{teal}{\\Delta x} \\qquad r_z = |n|\\,r_x',
    formulaId: 'uncertainty-of-power',
    scene: 'slope',
  },
  {
    title: 'Independent errors partly cancel',
    text: 'Add two lengths with errors $\\delta x$ and $\\delta y$. Squaring the total error gives two squares and a cross term. If the errors are independent, that term is as often negative as positive and averages to zero. So the typical errors $\\Delta x$ and $\\Delta y$ combine like the sides of a right triangle, “in quadrature.” Logarithms turn a product into a sum, so there the relative uncertainties combine this way.',
    tex: '(\\delta z)^2 = (\\delta x)^2 + (\\delta y)^2 + 2\\,\\delta x\\,\\delta y \\\\ \\hl{yellow}{\\Delta z} = \\sqrt{\\hl{teal}{(\\Delta x)^2} + \\hl{blue}{(\\Delta y)^2}}',
    formulaId: 'uncertainty-of-sum',
    scene: 'quadrature',
  },
  {
    title: 'Why repeating helps',
    text: 'A mean is a sum of $N$ readings, divided by $N$. Each reading is uncertain by $s$, so in quadrature the sum is uncertain by $s\\sqrt{N}$ and the mean by $s/\\sqrt{N}$. Your 25 timings scatter by 0.055 s, yet their mean is good to 0.011 s. Progress is slow, though: halving that again takes 100 readings.',
    tex: '\\hl{teal}{s_\\text{mean}} = \\frac{\\sqrt{N s^2}}{N} = \\frac{\\hl{yellow}{s}}{\\sqrt{N}}',
    formulaId: 'standard-error',
    scene: 'averaging',
  },
  {
    title: 'Your value of g',
    text: 'The length $L$ is 0.800 ± 0.004 m, or 0.5%. The period $T$ is 1.790 ± 0.011 s, or 0.6%. Then $g = 4\\pi^2 L/T^2$ is 9.86 m/s². The period is squared, so its share doubles and dominates: improve the timing first. You report 9.86 ± 0.13 m/s², which agrees comfortably with 9.81.',
    tex: 'r_g = \\sqrt{\\hl{blue}{0.5^2} + \\hl{teal}{(2 \\times 0.6)^2}}\\ \\% \\\\ = \\hl{yellow}{1.3\\%}',
    formulaId: 'uncertainty-of-product',
    scene: 'example',
  },
  {
    title: 'A square is not two measurements',
    text: 'It is tempting to treat $x^2$ as $x$ times $x$ and use quadrature, which gives $\\sqrt{2}\\,r_x$. But there is only one reading. If it is too large, both sides of the square are too large together, and the two strips of extra area can never cancel. Quadrature is for independent errors only.',
    tex: '\\Delta(x^2) = \\hl{coral}{2x\\,\\Delta x} \\qquad r_z = 2r_x',
    formulaId: 'uncertainty-of-power',
    scene: 'mistake',
  },
  {
    title: 'The error that averaging misses',
    text: 'Measure the string to the top of the bob instead of its center, and every length is short by the same amount. Such a bias $b$ leaves no trace in the scatter, and a thousand readings only make you more sure of the wrong answer. To find it, calibrate against a standard or measure by a different method.',
    tex: '\\bar{x} = x_\\text{true} + \\hl{coral}{b} \\pm \\hl{teal}{\\frac{s}{\\sqrt{N}}}',
    scene: 'limits',
  },
]);
