import { defineLesson } from '@/domain/catalog/lesson';

export const lesson = defineLesson('energy-efficiency', [
  {
    title: 'Trading height for speed',
    text: 'A skater drops into a ramp. She loses height and gains speed, then trades the speed back for height on the other side. Being high up stores potential energy $E_p$. Moving stores kinetic energy $E_k$. Watch the bar: with no friction, the energy shifts from one store to the other, but the total $E$ stays the same.',
    tex: 'E = \\hl{teal}{E_k} + \\hl{blue}{E_p}',
    formulaId: 'mechanical-energy',
    scene: 'skate-ramp',
  },
  {
    title: 'The energy of height',
    text: 'Lifting a box takes work, and that work is stored. The amount, in joules (J), is the weight $mg$ times the height $h$. A 2 kg box weighs 19.6 N, so every meter higher stores another 19.6 J. Doubling either the mass or the height doubles the energy.',
    tex: '\\hl{blue}{E_p} = mg\\,\\hl{yellow}{h}',
    formulaId: 'gravitational-potential-energy',
    scene: 'potential',
  },
  {
    title: 'The energy of motion',
    text: 'Kinetic energy grows with the mass $m$ too, but the speed $v$ matters much more, because it is squared. A 2 kg ball has 1 J at 1 m/s. At twice the speed it has 4 J, and at three times the speed, 9 J. That is why a car going twice as fast needs about four times the distance to brake.',
    tex: '\\hl{teal}{E_k} = \\tfrac{1}{2}\\,m\\,\\hl{link}{v^2}',
    formulaId: 'kinetic-energy',
    scene: 'kinetic',
  },
  {
    title: 'How fast does it land?',
    text: 'Drop the 2 kg ball from 5 m. It starts with 2 × 9.8 × 5 = 98 J of potential energy. If we ignore the air, all 98 J is kinetic just before it lands. Half of its mass is 1 kg, so $1 \\times v^2$ must be 98. Take the square root, and you have the speed without ever timing the fall.',
    tex: '\\hl{teal}{\\tfrac{1}{2}mv^2} = \\hl{blue}{mgh} \\\\ v = \\sqrt{2gh} \\approx 9.9\\ \\mathrm{m/s}',
    formulaId: 'speed-after-drop',
    scene: 'drop',
  },
  {
    title: 'Energy is never used up',
    text: 'A real skater climbs a little less each time, and finally stops. It looks as if her energy has vanished, but it has only moved. Friction has made the wheels, the ramp and the air slightly warmer. Count that thermal energy too, and every joule is still there.',
    tex: '\\hl{blue}{E_p} + \\hl{teal}{E_k} + \\hl{coral}{E_\\text{thermal}} \\\\ = \\text{the same total}',
    scene: 'mistake',
  },
  {
    title: 'How much of it is useful?',
    text: 'A motor takes in 200 J to lift a load, but the load gains only 150 J. The other 50 J just warms the motor, so we call it wasted. Efficiency, written $\\eta$ (“eta”), is the useful share of what went in. It can never be more than 100%.',
    tex: '\\eta = \\frac{E_\\text{out}}{E_\\text{in}} = \\frac{\\hl{teal}{150\\ \\mathrm{J}}}{\\hl{link}{200\\ \\mathrm{J}}} = 75\\%',
    formulaId: 'energy-efficiency',
    scene: 'efficiency',
  },
  {
    title: 'Where do you start counting?',
    text: 'That 75% describes the motor alone. Suppose a power plant burned fuel holding 500 J to deliver those 200 J of electricity. Counting from the fuel, only 30% ends up lifting the load. An efficiency tells you nothing about what was lost earlier, so always ask which steps it includes.',
    tex: '\\eta = \\frac{\\hl{teal}{150\\ \\mathrm{J}}}{\\hl{link}{500\\ \\mathrm{J}}} = 30\\%',
    formulaId: 'energy-efficiency',
    scene: 'limits',
  },
]);
