import { defineLesson } from '@/domain/catalog/lesson';

export const lesson = defineLesson('central-forces', [
  {
    title: 'Two stars, one vector',
    text: 'Two stars orbit each other: six coordinates, all coupled. Their center of mass just coasts, so only the separation $\\mathbf{r} = \\mathbf{r}_2 - \\mathbf{r}_1$ matters. Subtracting the two accelerations gives $\\ddot{\\mathbf{r}} = \\mathbf{F}(1/m_1 + 1/m_2)$, where $\\mathbf{F}$ is the force on the second star. That is the equation of a single particle with the reduced mass $\\mu$, pulled toward a fixed center. Three coordinates remain.',
    tex: '\\mu\\hl{link}{\\ddot{\\mathbf{r}}} = F(r)\\,\\hat{\\mathbf{r}} \\qquad \\mu = \\frac{\\hl{yellow}{m_1}\\hl{coral}{m_2}}{m_1 + m_2}',
    formulaId: 'reduced-mass',
    scene: 'binary',
  },
  {
    title: 'The orbit lies in a plane',
    text: 'A force along $\\mathbf{r}$ exerts no torque, so the vector $\\mathbf{L}$ is constant. Its fixed direction confines the motion to a plane, which leaves $r$ and $\\theta$. Its fixed size tells you $\\dot\\theta$ at every distance, and makes the radius sweep out area at a steady rate. Kepler’s second law thus holds for every central force.',
    tex: 'L = \\mu\\,\\hl{link}{r}\\,(\\hl{coral}{r\\dot\\theta}) \\qquad \\frac{dA}{dt} = \\frac{L}{2\\mu}',
    formulaId: 'areal-velocity',
    scene: 'polar',
  },
  {
    title: 'Down to one coordinate',
    text: 'The kinetic energy is $\\tfrac12\\mu\\dot r^2 + \\tfrac12\\mu r^2\\dot\\theta^2$. Replace $\\dot\\theta$ with $L/(\\mu r^2)$, and the sideways part depends on $r$ alone, so you can count it as a potential. For gravity, add $-k/r$, with $k = Gm_1m_2$. The attraction wins far away. Close in, the cost of whirling ever faster builds a barrier.',
    tex: 'E = \\tfrac12\\mu\\dot r^2 + U_\\text{eff} \\\\ \\hl{link}{U_\\text{eff}} = \\hl{coral}{\\frac{L^2}{2\\mu r^2}} - \\hl{blue}{\\frac{k}{r}}',
    formulaId: 'effective-potential',
    scene: 'potential',
  },
  {
    title: 'Read the motion from the well',
    text: 'Draw the energy as a level line. The separation moves back and forth between the two crossings, where $\\dot r = 0$. Only the radial motion pauses there: the body keeps going around. Lower the line to the bottom of the well and the orbit is a circle. Raise it to zero or above, and the body escapes.',
    tex: '\\dot r = \\pm\\sqrt{\\frac{2}{\\mu}\\left(\\hl{teal}{E} - \\hl{link}{U_\\text{eff}}\\right)}',
    formulaId: 'effective-potential',
    scene: 'turning-points',
  },
  {
    title: 'The orbit is a hidden oscillator',
    text: 'For the shape, set $u = 1/r$ and use $\\theta$ in place of time, so that $\\dot r = -(L/\\mu)\\,du/d\\theta$. Put this in the energy and differentiate. Out comes a harmonic oscillator centered on $1/p$, solved by $u = (1 + e\\cos\\theta)/p$. This is a conic section with semi-latus rectum $p$ and eccentricity $e$: an ellipse for $e < 1$, a parabola at 1 and a hyperbola beyond.',
    tex: '\\frac{d^2u}{d\\theta^2} + u = \\frac{\\mu k}{L^2} = \\frac{1}{p} \\\\ r = \\frac{\\hl{link}{p}}{1 + e\\cos\\theta}',
    formulaId: 'orbit-equation',
    scene: 'conics',
  },
  {
    title: 'From one burn to a whole orbit',
    text: 'Putting the conic back into the energy fixes $e$. A probe moves sideways at 9.0 km/s, 7000 km from Earth’s center, where $k/\\mu$ = 398 600 km³/s². Then $L/\\mu$ = 63 000 km²/s and $E/\\mu$ = −16.44 km²/s², so it is bound. With $p$ = 9960 km, it climbs to $p/(1 - e)$, or 17 200 km.',
    tex: 'e = \\sqrt{1 + \\frac{2EL^2}{\\mu k^2}} = \\hl{link}{0.42}',
    formulaId: 'eccentricity-from-energy',
    scene: 'example',
  },
  {
    title: 'Substitute in the right place',
    text: 'It is tempting to put $\\dot\\theta = L/(\\mu r^2)$ straight into the Lagrangian and read off a potential. The barrier then comes out with the wrong sign, and every planet falls into its star. The Euler–Lagrange equation varies $r$ at fixed $\\dot\\theta$, not at fixed $L$. Substitute into the energy or the equation of motion instead.',
    tex: 'U_\\text{eff} = \\hl{link}{+\\frac{L^2}{2\\mu r^2}} - \\frac{k}{r} \\\\ \\text{not } \\hl{coral}{-\\frac{L^2}{2\\mu r^2}} - \\frac{k}{r}',
    formulaId: 'effective-potential',
    scene: 'mistake',
  },
  {
    title: 'When the ellipse fails to close',
    text: 'The ellipse closes because $r$ completes exactly one oscillation per turn. Only inverse-square and spring forces close every bound orbit. General relativity adds a small $1/r^3$ term to the potential, so the closest point creeps forward on each lap, far less than drawn here. For Mercury that is only 0.10 arcseconds per orbit, or 43 per century, on top of a larger drift caused by the other planets.',
    tex: '\\hl{yellow}{\\Delta\\phi} = \\frac{6\\pi GM}{c^2a(1 - e^2)}',
    formulaId: 'perihelion-precession',
    scene: 'precession',
  },
]);
