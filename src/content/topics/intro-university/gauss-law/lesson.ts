import { defineLesson } from '@/domain/catalog/lesson';

export const lesson = defineLesson('gauss-law', [
  {
    title: 'Nothing is lost on the way out',
    text: 'A lamp looks dimmer from afar, yet every sphere around it catches all of its light. The field of a point charge behaves the same way. It weakens as $1/r^2$ while the area of a sphere grows as $r^2$, so their product is the same at every radius. Write Coulomb’s constant as $1/(4\\pi\\varepsilon_0)$, and that product is simply $q/\\varepsilon_0$.',
    tex: '\\hl{link}{E}\\,\\hl{teal}{A} = \\frac{q}{4\\pi\\varepsilon_0 r^2}\\,4\\pi r^2 = \\frac{\\hl{coral}{q}}{\\varepsilon_0}',
    scene: 'spheres',
  },
  {
    title: 'Flux, patch by patch',
    text: 'To extend that product to any surface, cut the surface into small patches. Give each a vector $d\\vec A$ along its normal, pointing outward if the surface is closed. Only the component of $\\vec E$ along that normal passes through. The sum is the flux $\\Phi$: outgoing field counts as positive, incoming as negative.',
    tex: '\\Phi = \\int \\hl{link}{\\vec E}\\cdot \\hl{teal}{d\\vec A} = \\int E\\cos\\hl{yellow}{\\theta}\\,dA',
    formulaId: 'electric-flux',
    scene: 'flux',
  },
  {
    title: 'The shape does not matter',
    text: 'For a point charge, the flux through a patch is proportional to $\\cos\\theta\\,dA/r^2$. That is the solid angle $d\\Omega$ the patch covers, as seen from the charge. Any surface that encloses the charge covers the full $4\\pi$. Fields superpose, so with many charges you simply add up those inside. This is Gauss’s law.',
    tex: '\\hl{teal}{\\oint \\vec E\\cdot d\\vec A} = \\frac{q}{4\\pi\\varepsilon_0}\\oint d\\Omega \\\\ \\Phi = \\frac{\\hl{coral}{Q_\\text{enc}}}{\\varepsilon_0}',
    formulaId: 'gauss-law',
    scene: 'any-surface',
  },
  {
    title: 'Let symmetry do the integral',
    text: 'A long line with charge $\\lambda$ per length looks the same if you slide along it, circle it or flip it. So its field is radial and depends only on $r$. Wrap it in a coaxial cylinder. The end caps catch no flux, and on the curved side $E$ is constant and leaves the integral.',
    tex: '\\hl{link}{E}\\,\\hl{teal}{(2\\pi rL)} = \\frac{\\hl{coral}{\\lambda L}}{\\varepsilon_0} \\\\ E = \\frac{\\lambda}{2\\pi\\varepsilon_0 r}',
    formulaId: 'line-charge-field',
    scene: 'cylinder',
  },
  {
    title: 'Sheets and conductors',
    text: 'Push a small box with faces of area $A$ through a wide sheet with charge $\\sigma$ per area. The flux $\\sigma A/\\varepsilon_0$ leaves equally by two faces, however far apart they are. Inside a conductor at equilibrium the field is zero, or its charges would move. At its surface all the flux leaves by one face, so the same $\\sigma$ comes with twice the field.',
    tex: '\\hl{link}{E_\\text{sheet}} = \\frac{\\sigma}{2\\varepsilon_0} \\quad \\hl{yellow}{E_\\text{metal}} = \\frac{\\sigma}{\\varepsilon_0}',
    formulaId: 'sheet-charge-field',
    scene: 'pillbox',
  },
  {
    title: 'Inside a ball of charge',
    text: 'A ball of radius $R$ = 10 cm has 20 nC spread evenly through it. What is the field at $r$ = 5.0 cm? A sphere of half the radius encloses an eighth of the charge, 2.5 nC. Dividing by $\\varepsilon_0$ and by that sphere’s area gives 9.0 kN/C, half the value at the surface.',
    tex: 'E\\,\\hl{teal}{(4\\pi r^2)} = \\frac{\\hl{coral}{Q}}{\\varepsilon_0}\\,\\frac{r^3}{R^3} \\\\ E = \\frac{Qr}{4\\pi\\varepsilon_0R^3} = \\hl{link}{9.0\\ \\mathrm{kN/C}}',
    formulaId: 'uniform-sphere-interior-field',
    scene: 'example',
  },
  {
    title: 'Zero flux is not zero field',
    text: 'Put the charge outside the surface. Every field line that enters also leaves, so the net flux is zero. Yet there is a field at every point of the surface. The $\\vec E$ in Gauss’s law is the total field of all charges, even though only the enclosed ones survive the sum.',
    tex: '\\hl{blue}{\\Phi_\\text{in}} + \\hl{yellow}{\\Phi_\\text{out}} = 0 \\qquad \\hl{link}{\\vec E \\ne 0}',
    formulaId: 'gauss-law',
    scene: 'mistake',
  },
  {
    title: 'Always true, not always useful',
    text: 'Around a short rod, the flux through a cylinder is still $Q/\\varepsilon_0$. But the field changes in size and direction across the surface, so one equation cannot pin it down. Without spherical, cylindrical or planar symmetry, go back to adding up the Coulomb field of each element of charge.',
    tex: '\\hl{link}{\\vec E} = \\frac{1}{4\\pi\\varepsilon_0}\\int \\frac{\\hl{coral}{dq}}{r^2}\\,\\hat r',
    scene: 'limits',
  },
]);
