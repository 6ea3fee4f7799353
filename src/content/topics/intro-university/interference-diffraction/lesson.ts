import { defineLesson } from '@/domain/catalog/lesson';

export const lesson = defineLesson('interference-diffraction', [
  {
    title: 'Light plus light makes dark',
    text: 'Shine a laser through one fine slit and a smooth glow appears on the wall. Open a second slit beside it, and parts of that glow go black. Each slit sends out its own wave, and it is their fields that add, not their intensities. Where a crest always meets a trough, the sum is zero.',
    tex: '\\hl{yellow}{I} \\propto \\langle (\\hl{teal}{E_1} + \\hl{coral}{E_2})^2 \\rangle',
    scene: 'two-slits',
  },
  {
    title: 'One path is longer',
    text: 'The waves start in step from slits a distance $d$ apart. Toward a distant point at angle $\\theta$, their paths are nearly parallel, and one is longer by $d\\sin\\theta$. A whole number $m$ of wavelengths makes a bright fringe, and half a wavelength more makes a dark one. A grating, with thousands of slits, is bright at the same angles, in far sharper lines.',
    tex: '\\hl{coral}{d\\sin\\theta} = m\\lambda',
    formulaId: 'double-slit-maxima',
    scene: 'path-difference',
  },
  {
    title: 'Between bright and dark',
    text: 'Draw each field as a phasor, an arrow whose angle is its phase. The extra path turns the second arrow through $\\phi$, so together they reach $2\\cos(\\phi/2)$ times as far as one. Square that for the intensity. Peaks are four times as bright as one slit’s $I_1$, but the average is $2I_1$: energy is only rearranged.',
    tex: '\\hl{link}{\\phi} = \\frac{2\\pi}{\\lambda}d\\sin\\theta \\qquad \\hl{yellow}{I} = 4I_1\\cos^2\\frac{\\phi}{2}',
    formulaId: 'path-phase-difference',
    scene: 'phasors',
  },
  {
    title: 'Measure light with a ruler',
    text: 'Measure $y$ from the center of a screen a distance $L$ away. For small angles $\\sin\\theta \\approx y/L$, so bright fringes lie at $y = m\\lambda L/d$. Slits 0.25 mm apart make fringes 5.1 mm apart on a wall 2.0 m away. The geometry has magnified the wavelength 8000 times. Undo that, and you find that the laser is red.',
    tex: '\\lambda = \\frac{(\\hl{coral}{5.1\\ \\mathrm{mm}})(\\hl{blue}{0.25\\ \\mathrm{mm}})}{\\hl{teal}{2.0\\ \\mathrm{m}}} = 640\\ \\mathrm{nm}',
    formulaId: 'double-slit-fringe-position',
    scene: 'example',
  },
  {
    title: 'One slit interferes with itself',
    text: 'A slit of width $a$ is a continuous row of sources, so the sum of phasors becomes an integral over their position $u$. With $k = 2\\pi/\\lambda$ and $\\beta = \\tfrac{1}{2}ka\\sin\\theta$, it first vanishes at $a\\sin\\theta = \\lambda$. There, every source in the top half cancels a partner in the bottom half. Narrow the slit and the light spreads wider.',
    tex: 'E \\propto \\int_{-a/2}^{a/2} e^{iku\\sin\\theta}\\,du = \\hl{coral}{a}\\,\\frac{\\sin\\beta}{\\beta}',
    formulaId: 'single-slit-minima',
    scene: 'single-slit',
  },
  {
    title: 'Same form, opposite meaning',
    text: 'These two conditions are easy to confuse. With the spacing $d$, whole wavelengths mark bright fringes. With the width $a$, they mark dark ones, and $m = 0$ is excluded. Real slits show both: fine fringes from the spacing, under a broad envelope from the width. Where the conditions coincide, darkness wins.',
    tex: '\\text{Bright: } \\hl{blue}{d}\\sin\\theta = m\\lambda \\\\ \\text{Dark: } \\hl{coral}{a}\\sin\\theta = m\\lambda',
    formulaId: 'single-slit-minima',
    scene: 'mistake',
  },
  {
    title: 'Every lens is an opening',
    text: 'A telescope of diameter $D$ diffracts too, blurring each star into a small disk. Integrating over a circle instead of a slit moves the first dark fringe out by a factor of 1.22. Two stars can just be told apart when the peak of one lies on that dark ring of the other. More magnification cannot help.',
    tex: '\\hl{link}{\\theta} = 1.22\\,\\frac{\\lambda}{D}',
    formulaId: 'rayleigh-criterion',
    scene: 'resolution',
  },
  {
    title: 'The screen must be far away',
    text: 'All of this treated the paths as parallel. Close behind a slit they are not, and you see a bright strip as wide as the slit, with rippled edges. Our pattern takes over beyond about $a^2/\\lambda$, which is 2 cm for a 0.1 mm slit in green light. The light must also be coherent: two separate lamps drift in phase and wash the fringes out.',
    tex: '\\hl{teal}{L} \\gg \\frac{\\hl{coral}{a}^2}{\\lambda}',
    scene: 'near-field',
  },
]);
