import { defineLesson } from '@/domain/catalog/lesson';

export const lesson = defineLesson('work-energy', [
  {
    title: 'A ride with no engine',
    text: 'After its first hill, a roller coaster just coasts. How fast is it going at the next crest? Forces are a hard way to find out, because the slope changes at every moment. Energy is a shortcut. The car only trades height for speed and back again, while the total stays put.',
    tex: '\\hl{blue}{E_p} + \\hl{teal}{E_k} = \\text{constant}',
    formulaId: 'mechanical-energy',
    scene: 'coaster',
  },
  {
    title: 'Work moves energy',
    text: 'A force transfers energy when it acts over a distance. That transfer is called work, and it is measured in joules. Only the part of the force along the motion counts. A force at 90° to the motion does no work at all, and one that points backward does negative work, taking energy away.',
    tex: 'W = \\hl{blue}{F\\cos\\theta} \\times \\hl{link}{d}',
    formulaId: 'work-at-angle',
    scene: 'work',
  },
  {
    title: 'Net work becomes speed',
    text: 'Let a net force $F = ma$ push a block through a distance $d$, raising its speed from $u$ to $v$. The work is $ma \\times d$. But $v^2 - u^2 = 2ad$ at a steady acceleration, so the work equals the change in $\\tfrac12 mv^2$, the kinetic energy. Adding up short stretches shows that this holds for changing forces too.',
    tex: '\\hl{blue}{W} = \\hl{teal}{\\tfrac12 mv^2} - \\hl{teal}{\\tfrac12 mu^2}',
    formulaId: 'work-energy-theorem',
    scene: 'theorem',
  },
  {
    title: 'Gravity counts only the drop',
    text: 'Think of any slope as tiny steps across and down. Gravity does no work on the level parts, and the drops always add up to $h$. So it does work $mgh$ on every route. The track, pushing at right angles to the motion, does none. The work that gravity could still do, $mgh$, is called potential energy.',
    tex: 'W_\\text{gravity} = mg\\hl{blue}{h}',
    formulaId: 'gravitational-potential-energy',
    scene: 'steps',
  },
  {
    title: 'Over the second hill',
    text: 'The car starts from rest 20 m up, and the next crest is 8.0 m high. With no friction, you can skip everything in between. The potential energy of the missing 12 m has become kinetic energy. Mass appears on both sides and cancels, so a full car and an empty one arrive equally fast.',
    tex: '\\tfrac12 mv^2 = mg\\,\\hl{blue}{(h_1 - h_2)} \\\\ v = \\sqrt{2(9.81)(12)} = \\hl{teal}{15\\ \\mathrm{m/s}}',
    formulaId: 'mechanical-energy-conservation',
    scene: 'example',
  },
  {
    title: 'Springs store energy too',
    text: 'Stretch a spring of stiffness $k$ by a distance $x$, and the force you need grows from zero to $kx$. On average it is half of that, so your work is the area of this triangle. The spring gives it all back when you let go. Just add it to the total as one more kind of potential energy.',
    tex: 'E_s = \\hl{yellow}{\\tfrac12 kx^2}',
    formulaId: 'elastic-potential-energy',
    scene: 'spring',
  },
  {
    title: 'Square first, then subtract',
    text: 'Taking a 1000 kg car from rest to 10 m/s costs 50 kJ. It seems that the next 10 m/s should cost the same, but it costs 150 kJ. Kinetic energy grows with the square of the speed. Find the energy at each speed and subtract those. Never square the change in speed.',
    tex: '\\hl{yellow}{v^2 - u^2} \\ne (v - u)^2',
    formulaId: 'work-energy-theorem',
    scene: 'squares',
  },
  {
    title: 'Friction takes its cut',
    text: 'A real coaster never quite regains its starting height. Friction and drag are nonconservative forces: their work $W_\\text{nc}$ is negative, and it warms the wheels, the track and the air. No energy is destroyed, but kinetic plus potential is no longer constant. And since a longer route loses more, the path matters again.',
    tex: '\\hl{blue}{\\Delta E_p} + \\hl{teal}{\\Delta E_k} = \\hl{coral}{W_\\text{nc}}',
    formulaId: 'energy-with-friction',
    scene: 'friction',
  },
]);
