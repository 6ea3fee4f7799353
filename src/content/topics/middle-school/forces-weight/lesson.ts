import { defineLesson } from '@/domain/catalog/lesson';

export const lesson = defineLesson('forces-weight', [
  {
    title: 'Who wins the tug?',
    text: 'A force is a push or a pull, measured in newtons (N). Holding up a small apple takes about 1 N. Here two people pull a cart opposite ways, with a force $F_1$ of 300 N and a force $F_2$ of 200 N. The pulls partly cancel. The 100 N left over is the net force, and it decides what the cart does.',
    tex: '\\hl{yellow}{F_\\text{net}} = \\hl{teal}{F_1} - \\hl{blue}{F_2}',
    formulaId: 'net-force-opposing',
    scene: 'tug-of-war',
  },
  {
    title: 'A net force changes motion',
    text: 'With no net force, a cart stays still or rolls on at a steady speed. A net force $F$ makes it accelerate. How quickly depends on its mass $m$, the amount of matter in kilograms. Give twice the mass the same push, and you get half the acceleration $a$.',
    tex: '\\hl{blue}{F} = m\\,\\hl{yellow}{a}',
    formulaId: 'newtons-second-law',
    scene: 'two-carts',
  },
  {
    title: 'Earth pulls on every kilogram',
    text: 'One force never lets go of you: gravity. Earth pulls each kilogram downward with about 9.8 N, a number we call $g$. Two kilograms get twice the pull, and three get three times as much. The whole pull on an object is its weight $W$. This same $g$ is the acceleration of a dropped stone, so 9.8 N/kg is also written 9.8 m/s².',
    tex: '\\hl{coral}{W} = m\\,g',
    formulaId: 'weight',
    scene: 'weight',
  },
  {
    title: 'A spring measures force',
    text: 'Hang 2 N on this spring and it gets 4 cm longer. Double the force $F$ and the stretch $x$ doubles too. Put a ruler beside it and you have built a scale. The stiffness $k$ is the force per meter of stretch: here, 2 N divided by 0.04 m, or 50 N/m.',
    tex: '\\hl{coral}{F} = k\\,\\hl{link}{x}',
    formulaId: 'hookes-law',
    scene: 'spring',
  },
  {
    title: 'Will the rocket lift off?',
    text: 'A 0.50 kg model rocket has a motor that pushes up with 12 N. Its weight is 0.50 × 9.8 = 4.9 N, pulling down. The motor wins, with 7.1 N to spare. Divide that net force by the mass: the rocket gains about 14 m/s every second.',
    tex: 'F = \\hl{blue}{12\\ \\mathrm{N}} - \\hl{coral}{4.9\\ \\mathrm{N}} \\\\ a = \\frac{\\hl{yellow}{7.1\\ \\mathrm{N}}}{0.50\\ \\mathrm{kg}} \\approx 14\\ \\mathrm{m/s^2}',
    formulaId: 'newtons-second-law',
    scene: 'rocket',
  },
  {
    title: 'Mass is not weight',
    text: 'People say that a box “weighs 6 kilograms,” but kilograms measure mass. Carry the box to the Moon and nothing is missing from it: it is still 6 kg. Its weight, though, drops to about a sixth, because the Moon pulls each kilogram with only 1.6 N.',
    tex: 'W_\\text{Earth} = 6 \\times 9.8 \\approx \\hl{coral}{59\\ \\mathrm{N}} \\\\ W_\\text{Moon} = 6 \\times 1.6 \\approx \\hl{coral}{10\\ \\mathrm{N}}',
    formulaId: 'weight',
    scene: 'mistake',
  },
  {
    title: 'Gravity fades with height',
    text: 'The value 9.8 works on a beach, on a mountain and even in an airliner. Out in space it fails: the pull on one kilogram gets weaker and weaker, though it never quite ends. The fading is slow. At the space station, 400 km up, gravity still has almost 90% of its strength.',
    tex: '\\hl{coral}{g} \\approx 9.8\\ \\mathrm{N/kg} \\\\ \\text{only near the ground}',
    formulaId: 'weight',
    scene: 'limits',
  },
]);
