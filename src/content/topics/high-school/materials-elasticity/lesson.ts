import { defineLesson } from '@/domain/catalog/lesson';

export const lesson = defineLesson('materials-elasticity', [
  {
    title: 'Even steel stretches',
    text: 'Step into an elevator and it dips a little: its steel cables just got longer. The bonds between atoms act like tiny, very stiff springs. Pull, and each one lengthens slightly. Let go, and they all spring back. But the spring constant $k$ of a cable depends on its size as well as its material. Can we separate the two?',
    tex: '\\hl{blue}{F} = k\\,\\hl{yellow}{\\Delta L}',
    scene: 'bonds',
  },
  {
    title: 'Stress shares out the load',
    text: 'A thick rod has more chains of atoms side by side, so each chain carries less of the load. What the material feels is the force on each unit of cross-sectional area, called the stress $\\sigma$. It is measured in pascals. Spread the same force over four times the area, and the stress falls to a quarter.',
    tex: '\\sigma = \\frac{\\hl{blue}{F}}{\\hl{teal}{A}}',
    formulaId: 'tensile-stress',
    scene: 'stress',
  },
  {
    title: 'Strain shares out the stretch',
    text: 'Under the same stress, every section of a rod stretches equally. A rod with twice as many sections therefore gains twice as much length. Divide the extension by the original length and that difference disappears. The result is the strain $\\varepsilon$, a pure number: 0.001 means one extra millimeter for every meter.',
    tex: '\\varepsilon = \\frac{\\hl{yellow}{\\Delta L}}{\\hl{link}{L_0}}',
    formulaId: 'tensile-strain',
    scene: 'strain',
  },
  {
    title: 'One number for each material',
    text: 'Plot stress against strain and size has dropped out: a steel pin and a steel girder fall on the same straight line. Its slope is Young’s modulus $E$. The steeper the line, the stiffer the material. Put the two definitions back in, and you can predict the stretch of any rod made from it.',
    tex: '\\hl{teal}{E} = \\frac{\\sigma}{\\varepsilon} \\qquad \\Delta L = \\frac{F L_0}{\\hl{teal}{E} A}',
    formulaId: 'youngs-modulus',
    scene: 'modulus',
  },
  {
    title: 'Hang a lamp',
    text: 'An 8.0 kg lamp hangs on a steel wire 2.0 m long and 1.0 mm thick. Its weight of 78.5 N acts on 0.785 mm², a stress of 100 MPa. Steel’s modulus is 200 GPa, so the strain is 0.00050. Multiply by the length to get the stretch.',
    tex: '\\Delta L = 0.00050 \\times \\hl{link}{2.0\\ \\mathrm{m}} \\\\ = \\hl{yellow}{1.0\\ \\mathrm{mm}}',
    formulaId: 'rod-extension',
    scene: 'example',
  },
  {
    title: 'Thickness is not radius',
    text: 'Wire is sold and measured by its diameter, but the area of a circle is $\\pi r^2$. Put the diameter in for $r$ and you have described a wire twice as wide, with four times the area. Your stress and your stretch both come out at a quarter of the truth. Halve first, then square.',
    tex: '\\hl{teal}{A} = \\pi\\left(\\frac{d}{2}\\right)^2 \\ne \\hl{coral}{\\pi d^2}',
    formulaId: 'round-wire-extension',
    scene: 'diameter',
  },
  {
    title: 'Past the elastic limit',
    text: 'The straight line does not go on forever. At strains of a few tenths of a percent, layers of atoms in a metal start to slip past one another. Remove the load now and only the elastic part of the stretch comes back, which is why a bent paper clip stays bent. Young’s modulus cannot tell you where this elastic limit lies.',
    tex: '\\sigma = E\\varepsilon \\quad \\text{while } \\sigma < \\hl{coral}{\\sigma_\\text{limit}}',
    formulaId: 'youngs-modulus',
    scene: 'yield',
  },
]);
