import { defineLesson } from '@/domain/catalog/lesson';

export const lesson = defineLesson('sound-doppler-effect', [
  {
    title: 'A parked siren',
    text: 'With your eyes shut, you can still tell the moment a siren passes you. Two things change: loudness and pitch. To sort them out, park the car first. Its crests of pressure spread at speed $v$ in evenly spaced rings, so the frequency $f_o$ that any observer hears equals the frequency $f_s$ of the source.',
    tex: '\\hl{yellow}{f_o} = \\hl{coral}{f_s} \\qquad \\hl{blue}{\\lambda} = \\frac{v}{f_s}',
    formulaId: 'wave-speed',
    scene: 'at-rest',
  },
  {
    title: 'Distance sets the loudness',
    text: 'The siren’s power $P$ spreads over a growing sphere. At twice the distance, the intensity $I$, or power per area, is a quarter as large. Ears judge by ratios, and so does the sound level $\\beta$, in decibels. Starting from the faintest audible sound, $I_0$ = 10⁻¹² W/m², each factor of 10 adds 10 dB. A quarter of the intensity is 6 dB less. The pitch does not change.',
    tex: '\\hl{blue}{I} = \\frac{P}{4\\pi \\hl{teal}{r}^2} \\qquad \\hl{yellow}{\\beta} = 10\\log_{10}\\frac{I}{I_0}',
    formulaId: 'sound-intensity-level',
    scene: 'spreading',
  },
  {
    title: 'Chasing its own sound',
    text: 'Now let the car drive. Its sound gets no boost from the motion: once made, each ring spreads through the air at the usual speed, around the spot where it began. But each new ring begins a little farther down the road. The crests bunch up ahead and spread out behind. This is the Doppler effect.',
    tex: '\\hl{yellow}{\\lambda_\\text{ahead}} < \\hl{link}{\\lambda_\\text{behind}}',
    scene: 'moving-source',
  },
  {
    title: 'Measure the gap',
    text: 'The siren makes a crest every $T = 1/f_s$. In that time the last crest has gone $vT$, and the car, at speed $v_s$, has gone $v_s T$ after it. What remains is the wavelength. These shorter waves reach a listener ahead at speed $v$. For a source moving away, make $v_s$ negative.',
    tex: '\\hl{yellow}{\\lambda} = \\hl{blue}{vT} - \\hl{teal}{v_s T} \\\\ f_o = \\frac{v}{\\lambda} = f_s\\,\\frac{v}{v - v_s}',
    formulaId: 'doppler-moving-source',
    scene: 'wavelength',
  },
  {
    title: 'Coming and going',
    text: 'A car with a 700 Hz siren drives at 30 m/s, and sound travels at 343 m/s. As it approaches you hear 767 Hz. As it leaves, the denominator becomes 343 + 30 and you hear 644 Hz. That is a drop of three semitones. The driver hears 700 Hz the whole time.',
    tex: '700 \\times \\frac{343}{343 - \\hl{teal}{30}} = \\hl{yellow}{767\\ \\mathrm{Hz}}',
    formulaId: 'doppler-moving-source',
    scene: 'example',
  },
  {
    title: 'Closer does not mean higher',
    text: 'People often say that the pitch climbs as a siren gets nearer. It is the loudness that climbs. Distance does not appear in the Doppler formula, only the speed of approach. At a steady speed the pitch holds high, slides down as the car goes by, and then holds low.',
    tex: '\\hl{yellow}{f_o} \\text{ depends on } v_s \\text{, not on } r',
    formulaId: 'doppler-moving-source',
    scene: 'mistake',
  },
  {
    title: 'When the listener moves',
    text: 'Run toward a parked siren at speed $v_o$, and the pitch rises for a different reason. The wavelength is unchanged, but the crests now pass you at $v + v_o$. So the listener’s speed goes on top of the fraction and the source’s goes below. Count each as positive when it points toward the other.',
    tex: 'f_o = f_s\\,\\frac{\\hl{blue}{v} + \\hl{teal}{v_o}}{v - v_s}',
    formulaId: 'doppler-effect',
    scene: 'moving-listener',
  },
  {
    title: 'Faster than sound',
    text: 'At $v_s = v$ the formula divides by zero, because the crests ahead land on top of each other. Any faster, and the source outruns them all. You hear nothing as it approaches. The rings pile up along a cone of half-angle $\\theta$, and when that cone sweeps over you, you hear a sonic boom.',
    tex: '\\sin\\hl{yellow}{\\theta} = \\frac{\\hl{blue}{vt}}{\\hl{teal}{v_s t}} = \\frac{v}{v_s}',
    formulaId: 'mach-cone-angle',
    scene: 'shock-cone',
  },
]);
