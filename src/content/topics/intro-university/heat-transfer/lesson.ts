import { defineLesson } from '@/domain/catalog/lesson';

export const lesson = defineLesson('heat-transfer', [
  {
    title: 'Three ways out of a mug',
    text: 'Set down a mug of tea. The table under it warms by conduction. Air rising from it carries energy off by convection. A hand held beside it feels infrared radiation. Thermodynamics says only that heat will go from hot to cold. To know how fast, we need a law for the power $P$ along each route.',
    tex: 'P = \\hl{coral}{P_\\text{cond}} + \\hl{teal}{P_\\text{conv}} + \\hl{yellow}{P_\\text{rad}}',
    scene: 'mug',
  },
  {
    title: 'Heat runs down the gradient',
    text: 'Fourier’s law says that heat flows in proportion to the slope of the temperature, with the conductivity $k$ as the constant. Warm one face of a slab and, at first, each slice receives more than it passes on. Once nothing is warming any more, $P$ is the same at every depth. So is the slope, and the profile is straight.',
    tex: '\\hl{coral}{P} = -kA\\,\\hl{yellow}{\\frac{dT}{dx}} \\to \\frac{kA\\,\\Delta T}{d}',
    formulaId: 'heat-conduction',
    scene: 'slab',
  },
  {
    title: 'Insulate a brick wall',
    text: 'The same power crosses every layer, and each drops the temperature by $PR/A$, where $R = d/k$. The drops add, so the R-values do too. In SI units, 20 cm of brick has $R = 0.25$ and 7 cm of foam has $R = 1.75$. With 20 K across 10 m², the foam cuts the loss from 800 W to 100 W.',
    tex: 'P = \\frac{A\\,\\Delta T}{\\hl{coral}{R_1} + \\hl{link}{R_2}} \\\\ = \\frac{10 \\times 20}{0.25 + 1.75}\\ \\mathrm{W} = 100\\ \\mathrm{W}',
    formulaId: 'two-layer-conduction',
    scene: 'example',
  },
  {
    title: 'Moving air carries it off',
    text: 'Air touching a surface is at rest, so heat must first conduct across a thin film, of thickness $\\delta$, before the flow can carry it away. The coefficient $h$ sums up that film. It is around 5 W/(m²·K) in calm air. Wind thins the film and can multiply $h$ by ten, which you feel as wind chill.',
    tex: '\\hl{coral}{P} = hA(T - T_\\text{env}) \\\\ h \\approx k_\\text{air}/\\hl{yellow}{\\delta}',
    formulaId: 'convection-rate',
    scene: 'convection',
  },
  {
    title: 'The glass is not the barrier',
    text: 'Glass conducts about 1 W/(m·K). With 22 °C indoors and −2 °C outdoors, Fourier’s law seems to send 6000 W through each square meter of a 4 mm pane. The real figure is near 140 W. The mistake is to give the glass the temperatures of the air. Each surface adds a resistance $1/h$, and those two take nearly all of the drop.',
    tex: '\\frac{P}{A} = \\frac{\\Delta T}{\\hl{teal}{1/h_\\text{in}} + \\hl{blue}{d/k} + \\hl{teal}{1/h_\\text{out}}}',
    formulaId: 'thermal-resistance',
    scene: 'window',
  },
  {
    title: 'Everything glows',
    text: 'Radiation needs no material at all. Raise a surface’s absolute temperature and its spectrum spreads over frequencies in proportion to $T$, while its height grows as $T^3$. The area under it, the total power, therefore grows as $T^4$, with the Stefan-Boltzmann constant $\\sigma$ setting the scale. The emissivity $\\varepsilon$ compares the surface with a perfect emitter. The surroundings glow back, so subtract their share.',
    tex: 'P_\\text{lost} = \\varepsilon\\sigma A(\\hl{yellow}{T^4} - \\hl{blue}{T_\\text{env}^4})',
    formulaId: 'stefan-boltzmann-law',
    scene: 'spectrum',
  },
  {
    title: 'Why cooling slows down',
    text: 'For modest temperature gaps, all three routes are nearly proportional to the gap, so one $h$ can cover them. The lost energy comes out of the tea’s own store. A quantity that shrinks in proportion to itself decays exponentially, here with time constant $\\tau = mc/(hA)$. After one $\\tau$, 37% of the gap remains.',
    tex: 'mc\\,\\frac{dT}{dt} = -hA(T - T_\\text{env}) \\\\ \\hl{coral}{T - T_\\text{env}} = (T_0 - T_\\text{env})\\,e^{-t/\\tau}',
    formulaId: 'newtons-law-of-cooling',
    scene: 'cooling',
  },
  {
    title: 'Cool skin, scalding middle',
    text: 'That exponential gives the whole object one temperature. It holds only if heat crosses the inside more easily than it leaves the surface, which the Biot number tests for an object of size $r$. A copper ball passes. A baked potato does not: its skin can be cool enough to hold while its center still burns your tongue.',
    tex: '\\mathrm{Bi} = \\frac{h\\,\\hl{link}{r}}{k} \\ll 1',
    formulaId: 'newtons-law-of-cooling',
    scene: 'biot-number',
  },
]);
