import { defineLesson } from '@/domain/catalog/lesson';

export const lesson = defineLesson('density', [
  {
    title: 'Is iron heavier than wood?',
    text: 'Not always: a tree is far heavier than a nail. To compare two materials fairly, you need pieces of the same size. Put equal cubes on a balance, and the iron wins easily. It has more mass packed into the same space. We say that iron is denser than wood.',
    tex: '\\text{same size: } \\hl{link}{m_\\text{iron}} > \\hl{yellow}{m_\\text{wood}}',
    scene: 'balance',
  },
  {
    title: 'Zoom in to see why',
    text: 'Everything is made of tiny particles. Two things decide how dense a material is: how closely its particles are packed, and how much mass each one has. Air is nearly all empty space. Aluminum and gold are packed about equally tightly, but each gold atom has seven times the mass.',
    tex: '\\text{density} = \\frac{\\hl{coral}{\\text{mass}}}{\\text{volume}}',
    scene: 'particles',
  },
  {
    title: 'The mass of one small cube',
    text: 'Volume $V$ is the space something takes up. This block holds 4 × 3 × 2 = 24 cubes, each one cubic centimeter. Share its mass $m$ of 65 g among them, and each gets 2.7 g. That is the density of aluminum. Its symbol is the Greek letter $\\rho$, called “rho.”',
    tex: '\\rho = \\frac{m}{V} = \\frac{\\hl{coral}{65\\ \\mathrm{g}}}{\\hl{link}{24\\ \\mathrm{cm^3}}} \\\\ \\approx \\hl{teal}{2.7\\ \\mathrm{g/cm^3}}',
    formulaId: 'density',
    scene: 'unit-cubes',
  },
  {
    title: 'Measuring a lumpy stone',
    text: 'A ruler is no help with this 52 g stone, but water is. Lower the stone in, and it pushes aside exactly its own volume. The reading climbs from $V_1$ = 50 mL to $V_2$ = 70 mL. One milliliter is one cubic centimeter, so the stone takes up 20 cm³.',
    tex: '\\rho = \\frac{m}{\\hl{blue}{V_2 - V_1}} \\\\ = \\frac{52\\ \\mathrm{g}}{\\hl{link}{20\\ \\mathrm{cm^3}}} = 2.6\\ \\mathrm{g/cm^3}',
    formulaId: 'density-by-displacement',
    scene: 'displacement',
  },
  {
    title: 'Float or sink?',
    text: 'Water has a density $\\rho_w$ of 1.0 g/cm³. Anything denser sinks in it, and anything less dense floats. The numbers even tell you how deep it floats. Cork, at 0.25 g/cm³, has just a quarter of itself underwater. Ice, at 0.92 g/cm³, hides 92% below the surface.',
    tex: '\\text{It floats when } \\rho < \\hl{blue}{\\rho_w}',
    formulaId: 'relative-density',
    scene: 'float',
  },
  {
    title: 'Half the block, same density',
    text: 'Saw the aluminum block in two. It is tempting to say that each half is half as dense, since it feels lighter. But the volume was halved along with the mass, and every little cube still holds 2.7 g. Density belongs to the material, whatever the size of the piece.',
    tex: '\\rho = \\frac{\\hl{coral}{32.5\\ \\mathrm{g}}}{\\hl{link}{12\\ \\mathrm{cm^3}}} \\approx \\hl{teal}{2.7\\ \\mathrm{g/cm^3}}',
    formulaId: 'density',
    scene: 'mistake',
  },
  {
    title: 'So why does a steel ship float?',
    text: 'Steel is almost eight times as dense as water. A ship, though, is a thin shell of steel around a lot of air. For anything hollow or mixed, mass divided by volume gives only an average. It can no longer tell you the material, but it still tells you whether the whole thing floats.',
    tex: '\\rho_\\text{average} = \\frac{m}{\\hl{link}{V_\\text{steel}} + V_\\text{air}}',
    formulaId: 'density',
    scene: 'limits',
  },
]);
