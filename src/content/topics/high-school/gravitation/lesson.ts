import { defineLesson } from '@/domain/catalog/lesson';

export const lesson = defineLesson('gravitation', [
  {
    title: 'Why doesn’t the Moon fall?',
    text: 'It does. Imagine throwing a ball sideways from a tower that reaches above the air. The harder you throw, the farther around Earth it lands. Throw hard enough and the ground curves away as fast as the ball drops. That endless fall is an orbit, and the force behind it is ordinary weight.',
    tex: '\\hl{teal}{\\text{speed}} + \\hl{coral}{\\text{falling}} = \\text{orbit}',
    scene: 'throws',
  },
  {
    title: 'Every mass pulls every other',
    text: 'Earth pulls the Moon, and the Moon pulls Earth exactly as hard. Double either mass and both pulls double. The same goes for you and your chair, but the constant $G$ is so tiny, 6.67 × 10⁻¹¹ N·m²/kg², that you notice gravity only when one of the two is the size of a world.',
    tex: '\\hl{coral}{F} = G\\,\\frac{\\hl{blue}{m_1m_2}}{r^2}',
    formulaId: 'universal-gravitation',
    scene: 'pair',
  },
  {
    title: 'Distance thins it out',
    text: 'Picture Earth’s pull spreading outward like light from a bulb. Twice as far from the center, it is shared over four times the area and is a quarter as strong. Three times as far, it is a ninth. This is an inverse-square law. The pull fades quickly but never reaches zero.',
    tex: '\\hl{coral}{F} \\propto \\frac{1}{\\hl{yellow}{r^2}}',
    formulaId: 'universal-gravitation',
    scene: 'spreading',
  },
  {
    title: 'Where 9.81 comes from',
    text: 'Your weight $mg$ is this very force, with Earth’s mass $M$ as the partner. Cancel your own mass, and what remains is the field strength $g$: the pull on each kilogram. Put in 5.97 × 10²⁴ kg and Earth’s radius, 6.37 × 10⁶ m, and out comes 9.81 N/kg, for a feather and an anvil alike.',
    tex: 'mg = \\frac{GMm}{r^2} \\quad\\Rightarrow\\quad \\hl{coral}{g} = \\frac{GM}{r^2}',
    formulaId: 'gravitational-field',
    scene: 'field',
  },
  {
    title: 'One speed for each circle',
    text: 'Moving in a circle takes an inward force $mv^2/r$, and for a satellite gravity is the only force there is. Set the two equal. The satellite’s mass cancels, leaving one possible speed for each radius. Farther out the pull is weaker, so higher satellites travel more slowly.',
    tex: '\\frac{mv^2}{r} = \\hl{coral}{\\frac{GMm}{r^2}} \\\\ \\hl{teal}{v} = \\sqrt{GM/r}',
    formulaId: 'orbital-speed',
    scene: 'orbits',
  },
  {
    title: 'How fast is the space station?',
    text: 'The station flies about 400 km up, but $r$ is measured from Earth’s center. Add the radius first and convert to meters: 6.77 × 10⁶ m. Multiplying $G$ by Earth’s mass gives 3.98 × 10¹⁴ m³/s². The resulting speed carries the station around the planet in about 92 minutes.',
    tex: 'r = \\hl{blue}{6371} + \\hl{yellow}{400} = 6771\\ \\mathrm{km} \\\\ v = \\sqrt{GM/r} = \\hl{teal}{7.7\\ \\mathrm{km/s}}',
    formulaId: 'orbital-speed',
    scene: 'station',
  },
  {
    title: 'Floating is not zero gravity',
    text: 'Astronauts float, so it is easy to think that they have left gravity behind. But they are only 6% farther from Earth’s center than you are, and gravity there is 89% as strong. They float because the station is falling with them. The floor drops away exactly as fast as they do, so it never pushes on their feet.',
    tex: 'g_h = 9.81\\left(\\frac{6371}{6771}\\right)^2 \\\\ = \\hl{coral}{8.7\\ \\mathrm{m/s^2}}',
    formulaId: 'gravity-at-altitude',
    scene: 'free-fall',
  },
  {
    title: 'Far from the ground',
    text: 'The familiar $mgh$ assumes that $g$ never weakens. Really, each kilometer costs less than the last, so the energy $\\Delta U$ to climb from Earth’s radius $R$ to a distance $r$ levels off. Without air, a launch at 11.2 km/s has enough to leave for good. Newton’s law has its own limit, too: near a black hole, general relativity takes over.',
    tex: '\\hl{blue}{\\Delta U} = GMm\\left(\\frac{1}{R} - \\frac{1}{r}\\right)',
    formulaId: 'work-to-change-radius',
    scene: 'well',
  },
]);
