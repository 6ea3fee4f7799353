import { defineLesson } from '@/domain/catalog/lesson';

export const lesson = defineLesson('relativistic-dynamics', [
  {
    title: 'Weighing what you never saw',
    text: 'In a particle detector, two pion tracks spring from an empty spot. Something neutral flew there unseen and decayed. How heavy was it? Adding the pions’ masses gives 279 MeV/c², and no such particle exists. Mass does not add. We need quantities that do, and a way to get the mass back out of them.',
    tex: '\\hl{yellow}{M} \\ne \\hl{coral}{m_1} + \\hl{blue}{m_2}',
    scene: 'decay-tracks',
  },
  {
    title: 'Momentum in spacetime',
    text: 'Newton’s $m\\,d\\mathbf{x}/dt$ divides by a time that differs between frames. Divide by the particle’s own time instead, $d\\tau = dt/\\gamma$, and the result transforms just as $(ct, \\mathbf{x})$ does. Its space part is the momentum. Its time part, times $c$, expands to $mc^2 + \\frac{1}{2}mv^2 + \\dots$: the energy. If all four are conserved in one frame, they are in every frame.',
    tex: '\\hl{yellow}{P^\\mu} = m\\frac{dx^\\mu}{d\\tau} = (\\gamma mc,\\ \\gamma m\\mathbf{v}) \\\\ = (\\hl{link}{E/c},\\ \\hl{teal}{\\mathbf{p}})',
    formulaId: 'relativistic-total-energy',
    scene: 'worldline',
  },
  {
    title: 'What every frame agrees on',
    text: 'Square the time part and subtract the square of the space part. Since $\\gamma^2(1 - v^2/c^2) = 1$, the speed drops out and only the mass is left. Changing frames slides a particle along this hyperbola, and its speed in each frame is $v = pc^2/E$. Near the bottom the curve is Newton’s parabola. Far out it approaches $E = pc$, the line for light.',
    tex: '\\hl{link}{E}^2 - (\\hl{teal}{pc})^2 = (\\hl{yellow}{mc^2})^2',
    formulaId: 'energy-momentum-relation',
    scene: 'mass-shell',
  },
  {
    title: 'Add first, then square',
    text: 'Suppose each pion has an energy of 400 MeV and a momentum of 375 MeV/c, at 33.4° to the parent’s path. The energies add to 800 MeV. The momenta add as vectors, to 626 MeV/c. Conservation makes those the parent’s values, and its invariant identifies it: a neutral kaon.',
    tex: 'Mc^2 = \\sqrt{800^2 - \\hl{yellow}{626}^2}\\ \\mathrm{MeV} \\\\ = 498\\ \\mathrm{MeV}',
    formulaId: 'energy-momentum-relation',
    scene: 'momentum-sum',
  },
  {
    title: 'Square away the unknown',
    text: "A photon with four-momentum $Q$ strikes a resting electron, $P$. Primes mark the values afterward. The recoil is not measured, so isolate it: $P' = P + Q - Q'$. Now square. Both $P^2$ and $P'^2$ equal $m_\\mathrm{e}^2c^2$ and cancel, and a photon’s square is zero. Put $h/\\lambda$ for each photon’s momentum, and Compton’s shift falls out.",
    tex: "P\\cdot(\\hl{yellow}{Q} - \\hl{coral}{Q'}) = \\hl{yellow}{Q}\\cdot\\hl{coral}{Q'} \\\\ \\hl{coral}{\\lambda'} - \\hl{yellow}{\\lambda} = \\frac{h}{m_\\mathrm{e} c}(1 - \\cos\\theta)",
    formulaId: 'compton-shift',
    scene: 'compton',
  },
  {
    title: 'Beam energy is not all usable',
    text: 'It is tempting to count all of a collision’s energy toward new particles. But the debris must keep the total momentum, and that motion ties up energy. Only the invariant $E_\\text{cm}$ is available. Share $10\\,mc^2$ equally between two protons meeting head-on, and all of it counts. With one at rest and the other at $E = 9\\,mc^2$, only $4.5\\,mc^2$ does.',
    tex: '\\hl{yellow}{E_\\text{cm}}^2 = (E + mc^2)^2 - (pc)^2 \\\\ = 2mc^2(E + mc^2)',
    formulaId: 'fixed-target-energy',
    scene: 'collider',
  },
  {
    title: 'You must catch everything',
    text: 'The method needs an isolated system, with every product measured once it is free of the others. A neutrino crosses a detector without a trace, so the visible tracks give too small a mass. Physicists turn that flaw into a tool: when the momenta across the beam fail to cancel, the gap points along what escaped.',
    tex: '\\hl{coral}{\\mathbf{p}_\\perp^\\text{missing}} = -\\sum_\\text{seen} \\hl{teal}{\\mathbf{p}_\\perp}',
    scene: 'missing-momentum',
  },
]);
