import { defineLesson } from '@/domain/catalog/lesson';

export const lesson = defineLesson('magnetic-forces', [
  {
    title: 'A force that needs motion',
    text: 'Hold a magnet near an old tube television and the picture warps, because the electrons that paint it are pushed off course. A magnetic field $B$ ignores a charge at rest. It acts only on moving charge, and it bends positive and negative charges opposite ways. The crosses mark a field pointing into the page.',
    tex: '\\text{moving charge} + \\hl{link}{B} \\Rightarrow \\text{force}',
    scene: 'deflection',
  },
  {
    title: 'Only crossing counts',
    text: 'The force grows with the charge $q$, the speed $v$ and the field $B$, measured in teslas (T). But only the part of the velocity that cuts across the field lines counts: $v\\sin\\theta$, where $\\theta$ is its angle to them. Move straight across them and the force is greatest. Move along them and there is none.',
    tex: '\\hl{yellow}{F} = |q|\\,\\hl{teal}{v\\sin\\theta}\\;\\hl{link}{B}',
    formulaId: 'magnetic-force-charge',
    scene: 'angle',
  },
  {
    title: 'Sideways to both',
    text: 'The force is at right angles to both the velocity and the field. Point the fingers of your right hand along $v$, then curl them toward $B$. Your thumb shows the force on a positive charge. For a negative charge, such as an electron, the force is the opposite way.',
    tex: '\\hl{yellow}{F} \\perp \\hl{teal}{v} \\qquad \\hl{yellow}{F} \\perp \\hl{link}{B}',
    scene: 'direction',
  },
  {
    title: 'Always turning makes a circle',
    text: 'As the charge turns, the force turns with it and stays sideways. That is exactly what circular motion needs. Set the magnetic force equal to the centripetal force, and one $v$ cancels. More momentum makes a wider circle, and a stronger field makes a tighter one.',
    tex: '\\hl{yellow}{|q|vB} = \\frac{mv^2}{r} \\;\\Rightarrow\\; \\hl{blue}{r} = \\frac{m\\hl{teal}{v}}{|q|B}',
    formulaId: 'charge-orbit-radius',
    scene: 'orbit',
  },
  {
    title: 'Sort particles by mass',
    text: 'A proton has a mass of 1.67 × 10⁻²⁷ kg and a charge of 1.60 × 10⁻¹⁹ C. Send it across a 0.50 T field at 2.0 × 10⁶ m/s and it curves with a radius of 4.2 cm. A deuteron at that speed, with equal charge and twice the mass, swings twice as wide. A mass spectrometer sorts ions this way.',
    tex: 'r = \\frac{(1.67 \\times 10^{-27})(2.0 \\times 10^6)}{(1.60 \\times 10^{-19})(0.50)} \\\\ = \\hl{coral}{0.042\\ \\mathrm{m}}',
    formulaId: 'charge-orbit-radius',
    scene: 'example',
  },
  {
    title: 'From charges to motors',
    text: 'A current is charge on the move, so a wire of length $L$ feels the force too, with $IL$ in place of $qv$. Bend the wire into a loop. Its two sides carry the current in opposite directions, so one is pushed up and the other down. Reverse the current every half turn, and you have a motor.',
    tex: '\\hl{yellow}{F} = \\hl{teal}{I}L\\,\\hl{link}{B}\\sin\\theta',
    formulaId: 'magnetic-force-wire',
    scene: 'motor',
  },
  {
    title: 'Steering is not speeding up',
    text: 'An electric field can speed a charge up, so it is easy to assume that a magnetic field does too. But a force at right angles to the motion does no work $W$. However strong it is, a steady magnetic field changes only a free particle’s direction. The kinetic energy stays the same.',
    tex: 'W = 0 \\;\\Rightarrow\\; \\hl{teal}{v} = \\text{constant}',
    scene: 'mistake',
  },
  {
    title: 'When the circle opens up',
    text: 'A perfect circle needs a uniform field and a velocity straight across it. Any motion along the field stretches the circle into a helix, shaped like a spring. Where the field grows stronger, the helix tightens and the particle may even turn back. Earth’s field traps particles this way, and those that reach the air near the poles light the aurora.',
    tex: '\\hl{teal}{r} = \\frac{mv\\sin\\theta}{|q|\\,\\hl{link}{B}}',
    formulaId: 'charge-orbit-radius',
    scene: 'spiral',
  },
]);
