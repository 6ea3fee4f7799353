import { defineLesson } from '@/domain/catalog/lesson';

export const lesson = defineLesson('refraction-lenses-mirrors', [
  {
    title: 'Steering light with glass',
    text: 'The lenses in your phone put a whole landscape onto a tiny chip by bending rays. Light slows in glass by a factor $n$, the refractive index. As it enters, a slanted ray turns toward the normal, the line at right angles to the surface. Snell’s law says how far: $n\\sin\\theta$ is the same on both sides.',
    tex: 'n_1\\sin\\hl{coral}{\\theta_1} = \\hl{blue}{n_2}\\sin\\hl{teal}{\\theta_2}',
    formulaId: 'snells-law',
    scene: 'snell',
  },
  {
    title: 'Getting out again',
    text: 'Leaving the glass, a ray bends away from the normal, and the more slanted it is, the more it bends. At the critical angle it skims along the surface. Beyond that, Snell’s law has no solution and all the light reflects back inside. Optical fibers trap light this way.',
    tex: '\\sin\\theta_c = \\frac{n_2}{n_1} = \\frac{1.00}{\\hl{blue}{1.50}} \\quad \\hl{coral}{\\theta_c = 42^\\circ}',
    formulaId: 'critical-angle',
    scene: 'critical-angle',
  },
  {
    title: 'Curve the surface',
    text: 'The faces of a converging lens are parallel at its center and tilt more toward its rim. A ray through the middle goes straight on, while rays farther out are turned more sharply. Rays parallel to the axis all cross at one focal point, a distance $f$ beyond the lens.',
    tex: '\\hl{yellow}{\\text{Parallel rays}} \\text{ meet at } \\hl{link}{f}',
    formulaId: 'lensmakers-equation',
    scene: 'focus',
  },
  {
    title: 'Two rays find the image',
    text: 'From the tip of an object at distance $d_o$, draw one ray straight through the center. Draw another parallel to the axis, then through the focal point. They cross at the image distance $d_i$. By similar triangles, the first ray makes the ratio of sizes $d_i/d_o$, and the second makes it $(d_i - f)/f$. Set these equal and divide by $d_i$.',
    tex: '\\frac{1}{\\hl{link}{f}} = \\frac{1}{\\hl{coral}{d_o}} + \\frac{1}{\\hl{teal}{d_i}}',
    formulaId: 'thin-lens-equation',
    scene: 'image',
  },
  {
    title: 'Where does the screen go?',
    text: 'A candle stands 15 cm from a lens with $f$ = 10 cm. Subtract the reciprocals, then flip the result: a screen 30 cm beyond the lens catches a sharp, real image. The magnification is −2, meaning twice as tall and upside down.',
    tex: '\\frac{1}{d_i} = \\frac{1}{\\hl{link}{10}} - \\frac{1}{\\hl{coral}{15}} = \\frac{1}{\\hl{teal}{30}} \\\\ m = -d_i/d_o = -2',
    formulaId: 'magnification-distances',
    scene: 'example',
  },
  {
    title: 'Keep the minus sign',
    text: 'Move the candle to 6.0 cm and you get $d_i$ = −15 cm. The minus sign is no mistake: a screen 15 cm beyond the lens would show only a blur. These rays leave the lens still spreading, as if from a point behind the candle. That upright, virtual image is what you see in a magnifying glass.',
    tex: '\\frac{1}{d_i} = \\frac{1}{10} - \\frac{1}{\\hl{coral}{6.0}} = \\frac{1}{\\hl{teal}{-15}}',
    formulaId: 'thin-lens-equation',
    scene: 'virtual',
  },
  {
    title: 'A mirror folds the picture',
    text: 'A concave mirror gathers rays as a converging lens does, but sends them back, so real images form in front of it. The same equation works, with $f$ equal to half the radius of curvature $R$. Convex mirrors and diverging lenses spread rays instead. Give them a negative $f$.',
    tex: '\\frac{1}{\\hl{coral}{d_o}} + \\frac{1}{\\hl{teal}{d_i}} = \\frac{1}{\\hl{link}{f}} = \\frac{2}{R}',
    formulaId: 'thin-lens-equation',
    scene: 'mirror',
  },
  {
    title: 'No lens is perfect',
    text: 'Our equation assumes a thin lens and rays close to the axis. Trace a thick, spherical lens with Snell’s law itself, and the edge rays bend too much and cross early. Each color has its own focus too. Cameras stack several lenses so that these errors cancel.',
    tex: '\\hl{coral}{f_\\text{edge}} < \\hl{yellow}{f_\\text{center}}',
    scene: 'aberration',
  },
]);
