import { defineLesson } from '@/domain/catalog/lesson';

export const lesson = defineLesson('waves-sound', [
  {
    title: 'The ball that will not come back',
    text: 'Your ball lands in a lake. Waves roll toward the shore, so you wait for them to bring it in. But the ball just bobs around the same spot! The water is not flowing anywhere. Each bit of it nudges the next, and what travels is the pattern, along with its energy.',
    tex: '\\hl{teal}{\\text{Energy travels.}} \\quad \\hl{yellow}{\\text{Matter stays.}}',
    scene: 'floating-ball',
  },
  {
    title: 'Freeze it and measure',
    text: 'Take a photo of a wave. Its high points are crests, and its low points are troughs. The distance from one crest to the next is the wavelength, $\\lambda$ (say “lambda”). The height of a crest above the calm level is the amplitude, $A$. A larger amplitude carries more energy.',
    tex: '\\hl{coral}{\\lambda} = \\text{crest to crest} \\\\ \\hl{yellow}{A} = \\text{middle to crest}',
    scene: 'wavelength',
  },
  {
    title: 'Now watch one spot',
    text: 'Tie a bead to a rope and shake one end. The number of times the bead goes up and down each second is the frequency, $f$, measured in hertz (Hz). The time for one of those cycles is the period, $T$. Shake twice as often, and each cycle takes half as long.',
    tex: '\\hl{yellow}{f} = \\frac{\\text{cycles}}{\\text{seconds}} = \\frac{1}{T}',
    formulaId: 'frequency-from-count',
    scene: 'frequency',
  },
  {
    title: 'One wavelength every cycle',
    text: 'Follow a single crest. During one period it moves forward by exactly one wavelength. Think of that as a step of length $\\lambda$. The wave takes $f$ of these steps every second, so multiply the two and you have its speed, $v$.',
    tex: '\\hl{teal}{v} = \\frac{\\hl{coral}{\\lambda}}{T} = f\\hl{coral}{\\lambda}',
    formulaId: 'wave-speed',
    scene: 'speed',
  },
  {
    title: 'Sound is a wave of squeezes',
    text: 'A speaker shoves the air forward, then pulls back, again and again. Crowded patches of air race away from it, while each particle only rocks to and fro. More shoves per second make a higher pitch. Bigger shoves make a louder sound. Neither one changes the speed.',
    tex: 'v = f\\hl{coral}{\\lambda} \\approx 340\\ \\mathrm{m/s} \\text{ in air}',
    formulaId: 'wave-speed',
    scene: 'sound',
  },
  {
    title: 'How long is a note?',
    text: 'A speaker plays a low note of 170 Hz. After one second the front of the sound is 340 m away, with 170 waves lined up behind it. Share that distance among them, and each wave gets 2.0 m. That is about the height of a door.',
    tex: '\\lambda = \\frac{v}{f} = \\frac{\\hl{teal}{340\\ \\mathrm{m/s}}}{\\hl{yellow}{170\\ \\mathrm{Hz}}} = \\hl{coral}{2.0\\ \\mathrm{m}}',
    formulaId: 'wave-speed',
    scene: 'example',
  },
  {
    title: 'An echo makes two trips',
    text: 'You clap, and the echo from a cliff comes back 2.0 s later. In that time sound travels 680 m, and it is tempting to call that the answer. But the sound went there and back. The distance $d$ to the cliff is only half of that.',
    tex: 'd = \\frac{\\hl{teal}{vt}}{2} = \\frac{680\\ \\mathrm{m}}{2} = \\hl{coral}{340\\ \\mathrm{m}}',
    formulaId: 'echo-distance',
    scene: 'echo',
  },
  {
    title: 'The material sets the speed',
    text: 'Our 340 m/s holds only for air on a mild day. Sound is a little faster in hot air. It is much faster in water and steel, which spring back hard when squeezed. Empty space has no particles to pass the squeeze along, so sound cannot cross it at all.',
    tex: '\\hl{link}{v_\\text{air}} < \\hl{blue}{v_\\text{water}} < \\hl{teal}{v_\\text{steel}}',
    scene: 'materials',
  },
]);
