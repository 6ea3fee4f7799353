import { defineLesson } from '@/domain/catalog/lesson';

export const lesson = defineLesson('pressure', [
  {
    title: 'Walking on deep snow',
    text: 'Step onto fresh snow in boots and you sink to your knees. Strap on snowshoes and you stay on top. You are no lighter than before, so the force on the snow is the same. What changed is the area that carries it. The snow gives way where a force is concentrated.',
    tex: '\\text{pressure} = \\frac{\\hl{coral}{\\text{force}}}{\\hl{teal}{\\text{area}}}',
    scene: 'snow',
  },
  {
    title: 'Force on each square meter',
    text: 'Spread a force $F$ of 600 N over six square meters, and each one carries 100 N. Crowd it onto two, and each carries 300 N. That share is the pressure $P$: the force divided by the area $A$. One newton on each square meter is called one pascal (Pa).',
    tex: '\\hl{blue}{P} = \\frac{\\hl{coral}{F}}{\\hl{teal}{A}}',
    formulaId: 'pressure',
    scene: 'shared-force',
  },
  {
    title: 'One brick, two pressures',
    text: 'A 20 N brick lies on foam. Its big face measures 0.20 m by 0.10 m, or 0.02 m², so the pressure is 20 ÷ 0.02 = 1000 Pa. Now stand it on its end, which is 0.10 m by 0.05 m. A quarter of the area gives four times the pressure.',
    tex: 'P = \\frac{\\hl{coral}{20\\ \\mathrm{N}}}{\\hl{teal}{0.005\\ \\mathrm{m^2}}} = \\hl{blue}{4000\\ \\mathrm{Pa}}',
    formulaId: 'pressure',
    scene: 'brick',
  },
  {
    title: 'The square centimeter trap',
    text: 'Pascals need square meters. A meter is 100 cm, so is a square meter 100 cm²? Not even close: that is just the one magnified tile, about the size of your palm. It takes 100 such tiles to fill a square meter. To be safe, change each length into meters before you multiply.',
    tex: '1\\ \\mathrm{m^2} = 100\\ \\mathrm{cm} \\times 100\\ \\mathrm{cm} \\\\ = \\hl{teal}{10\\,000\\ \\mathrm{cm^2}}',
    formulaId: 'rectangle-area',
    scene: 'mistake',
  },
  {
    title: 'Why your ears hurt underwater',
    text: 'Dive down, and the weight of all the water above squeezes you from every side. The pressure grows with the depth $h$, the density $\\rho$ of the liquid and the strength of gravity $g$. In water, each meter adds about 9800 Pa. That is on top of the pressure of the air above the surface.',
    tex: '\\hl{coral}{P} = \\hl{blue}{\\rho}\\,g\\,\\hl{yellow}{h}',
    formulaId: 'hydrostatic-pressure',
    scene: 'depth',
  },
  {
    title: 'Lifting a car with a liquid',
    text: 'Push on a trapped liquid, and the extra pressure reaches every part of it. Each square centimeter of the wide piston then gets the same push as each one of the narrow piston. Four times the area gives four times the force. In return, the wide piston moves only a quarter as far.',
    tex: '\\frac{\\hl{coral}{F_1}}{\\hl{teal}{A_1}} = \\frac{\\hl{coral}{F_2}}{\\hl{teal}{A_2}}',
    formulaId: 'hydraulic-press',
    scene: 'hydraulic',
  },
  {
    title: 'Real pressure is uneven',
    text: 'Dividing force by area assumes that every part takes an equal share. Look at your footprint in wet sand: the heel digs in, while the arch hardly leaves a mark. The formula gives the average. Some spots feel far more, which is why one pebble in your shoe hurts so much.',
    tex: 'P_\\text{average} = \\frac{F}{\\hl{teal}{A}} < \\hl{coral}{P_\\text{heel}}',
    formulaId: 'pressure',
    scene: 'limits',
  },
]);
