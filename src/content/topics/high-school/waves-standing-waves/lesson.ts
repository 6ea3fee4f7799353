import { defineLesson } from '@/domain/catalog/lesson';

export const lesson = defineLesson('waves-standing-waves', [
  {
    title: 'A wave with nowhere to go',
    text: 'However you pluck a guitar string, it plays the same note. To see why, follow one pulse. It runs to a fixed end, flips over and runs back, again and again. Its speed belongs to the string: more tension $F_T$ makes it faster, and more mass per length $\\mu$ makes it slower.',
    tex: '\\hl{teal}{v} = \\sqrt{\\frac{\\hl{blue}{F_T}}{\\mu}}',
    formulaId: 'string-wave-speed',
    scene: 'pulse',
  },
  {
    title: 'Two waves, one string',
    text: 'A wave and its reflection share the string, and their displacements add. At some points the two always cancel. These nodes never move. Halfway between them are antinodes, where the waves always agree and the string swings twice as far as for one wave. The sum travels in neither direction: it is a standing wave.',
    tex: '\\hl{link}{y} = \\hl{teal}{y_\\text{right}} + \\hl{coral}{y_\\text{left}}',
    scene: 'superposition',
  },
  {
    title: 'Only whole loops fit',
    text: 'The ends of the string are tied down, so both must be nodes. Each loop between two nodes is half a wavelength long, and a whole number $n$ of loops must fill the length $L$. Any other wavelength falls out of step with its own reflections and cancels itself.',
    tex: '\\hl{blue}{L} = \\hl{yellow}{n}\\frac{\\lambda_n}{2} \\quad\\Rightarrow\\quad \\lambda_n = \\frac{2L}{n}',
    formulaId: 'string-harmonic-wavelength',
    scene: 'harmonics',
  },
  {
    title: 'From wavelength to pitch',
    text: 'Put those wavelengths into $f = v/\\lambda$. The lowest frequency, with $n = 1$, is the fundamental and names the note. The other harmonics are whole multiples of it. Pressing a string against a fret leaves $v$ alone and shortens $L$, so the pitch rises. Half the length gives twice the frequency.',
    tex: '\\hl{yellow}{f_n} = \\frac{v}{\\lambda_n} = \\frac{nv}{2\\hl{blue}{L}}',
    formulaId: 'string-harmonic-frequency',
    scene: 'fret',
  },
  {
    title: 'Find the note',
    text: 'A string 0.65 m long has a mass per length of 3.9 g/m and a tension of 80 N. Convert to 0.0039 kg/m first, and the wave speed is 143 m/s. The fundamental is then 110 Hz, a guitar’s open A. A pluck also mixes in 220 Hz, 330 Hz and more, which give the note its tone.',
    tex: 'v = \\sqrt{80/0.0039} = 143\\ \\mathrm{m/s} \\\\ f_1 = \\frac{143}{2 \\times \\hl{blue}{0.65}} = \\hl{yellow}{110\\ \\mathrm{Hz}}',
    formulaId: 'string-frequency-tension',
    scene: 'example',
  },
  {
    title: 'A loop is half a wave',
    text: 'A vibrating string blurs into identical loops, so it is easy to take one loop for a wavelength. Freeze the motion and look again. While one loop bulges up, its neighbor bulges down. A full wave needs both, so the wavelength is twice the distance between neighboring nodes.',
    tex: '\\hl{teal}{\\lambda} = 2 \\times \\hl{coral}{\\text{node spacing}}',
    scene: 'mistake',
  },
  {
    title: 'Pipes have different ends',
    text: 'In a pipe, $v$ is the speed of sound, and the air sloshes back and forth along the length. The air moves freely at an open end, an antinode, and cannot move at a closed end, a node. Two open ends give the same formula as a string. Close one end and only odd numbers of quarter waves fit, so the fundamental halves.',
    tex: '\\hl{teal}{f_n = \\frac{nv}{2L}} \\qquad \\hl{coral}{f_n = \\frac{nv}{4L}},\\ n \\text{ odd}',
    formulaId: 'closed-pipe-frequency',
    scene: 'pipes',
  },
  {
    title: 'Real ends are not so neat',
    text: 'The air just outside an opening moves too, so the antinode sits about 0.6 of the radius $r$ beyond the end. A wide pipe therefore plays lower than our formula says. Real strings stray as well: their stiffness pushes the high harmonics slightly above whole multiples, which piano tuners must allow for.',
    tex: 'f_1 \\approx \\frac{v}{4(\\hl{blue}{L} + \\hl{yellow}{0.6r})}',
    formulaId: 'closed-pipe-frequency',
    scene: 'end-correction',
  },
]);
