import { defineLesson } from '@/domain/catalog/lesson';

export const lesson = defineLesson('work-power', [
  {
    title: 'What counts as work?',
    text: 'Shove a heavy crate across a room and you can feel it using your energy. Push it twice as far and it takes twice as much. So does a crate that needs twice the push. In physics, work means exactly this: the energy that a force transfers when it moves something.',
    tex: '\\hl{yellow}{\\text{work}} = \\hl{blue}{\\text{force}} \\times \\hl{teal}{\\text{distance}}',
    scene: 'push',
  },
  {
    title: 'Counting joules',
    text: 'One newton, acting through one meter, does one joule (J) of work. That is about what it takes to lift an apple from the floor onto a table. A force $F$ of 3 N does 3 J in every meter. Over a distance $d$ of 5 m, the work $W$ adds up to 15 J.',
    tex: 'W = Fd \\\\ = \\hl{blue}{3\\ \\mathrm{N}} \\times \\hl{teal}{5\\ \\mathrm{m}} = \\hl{yellow}{15\\ \\mathrm{J}}',
    formulaId: 'work',
    scene: 'joules',
  },
  {
    title: 'The work of lifting',
    text: 'To raise something steadily, you pull with a force equal to its weight, $mg$. The distance is the height $h$ that it gains. This 20 kg load weighs 20 × 9.8 = 196 N, so lifting it 3 m takes 588 J. That energy is now stored, ready to be released if the load falls.',
    tex: 'W = \\hl{coral}{mg}\\,\\hl{teal}{h} = 588\\ \\mathrm{J}',
    formulaId: 'gravitational-potential-energy',
    scene: 'lift',
  },
  {
    title: 'Same job, less time',
    text: 'Both hoists do the same 588 J of work. One needs 6 seconds, and the other only 2. The quick one has three times the power $P$, which is the work done in each second. One joule per second is called a watt. Take care: a W after a number means watts, while the slanted $W$ in the formula means work.',
    tex: '\\hl{coral}{P} = \\frac{\\hl{yellow}{W}}{\\hl{link}{t}}',
    formulaId: 'power',
    scene: 'two-hoists',
  },
  {
    title: 'How powerful are you?',
    text: 'A 50 kg student runs up stairs that rise 3 m. She lifts her own weight of 490 N through that height, which takes 1470 J. A friend times her at 5 seconds, so her power is 294 watts. You can measure your own with a tape measure and a stopwatch.',
    tex: 'P = \\frac{mg\\,\\hl{teal}{h}}{\\hl{link}{t}} \\\\ = \\frac{1470\\ \\mathrm{J}}{5\\ \\mathrm{s}} = \\hl{coral}{294\\ \\mathrm{W}}',
    formulaId: 'lifting-power',
    scene: 'stairs',
  },
  {
    title: 'Tiring is not the same as work',
    text: 'Push on a wall until your arms ache. How much work have you done on it? None, because it did not move. Your muscles did use energy, but all of it went into warming you up. The same goes for holding a heavy bag still: with no distance, there is no work.',
    tex: 'W = \\hl{blue}{400\\ \\mathrm{N}} \\times \\hl{teal}{0\\ \\mathrm{m}} = \\hl{yellow}{0\\ \\mathrm{J}}',
    formulaId: 'work',
    scene: 'mistake',
  },
  {
    title: 'When the force keeps changing',
    text: 'Force times distance assumes one steady force along the motion. A spring is different: it is easy to stretch at first, then harder and harder. Using the final force would give twice the true work. When a force changes along the way, use its average, which here is half the final force.',
    tex: '\\hl{yellow}{W} = \\hl{blue}{F_\\text{average}} \\times d',
    formulaId: 'work',
    scene: 'limits',
  },
]);
