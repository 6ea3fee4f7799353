import { defineLesson } from '@/domain/catalog/lesson';

export const lesson = defineLesson('ideal-gases', [
  {
    title: 'Air pushes back',
    text: 'Block the end of a bike pump and lean on the handle. It feels like a spring, yet the pump holds mostly empty space. The push comes from molecules striking the piston, so many each second that the blows blur into a steady pressure $P$. There are only two ways to raise it: more hits, or harder ones.',
    tex: 'P = \\frac{\\hl{blue}{F}}{A}',
    scene: 'pump',
  },
  {
    title: 'Less room, more hits',
    text: 'Push the piston in slowly, so that the temperature stays the same. In half the volume $V$, the molecules are twice as crowded and hit each patch of wall twice as often. The pressure doubles, and the product of the two does not change. This is Boyle’s law.',
    tex: '\\hl{yellow}{P_1}\\hl{link}{V_1} = \\hl{yellow}{P_2}\\hl{link}{V_2}',
    formulaId: 'boyles-law',
    scene: 'compression',
  },
  {
    title: 'Hotter gas hits harder',
    text: 'Warm a gas in a rigid tank and its molecules speed up, so the pressure climbs along a straight line. Extend that line backward and, whatever gas you use and however much, it reaches zero at −273 °C. Count from that absolute zero, in kelvins, and pressure is simply proportional to temperature.',
    tex: '\\frac{\\hl{yellow}{P_1}}{\\hl{coral}{T_1}} = \\frac{\\hl{yellow}{P_2}}{\\hl{coral}{T_2}}',
    formulaId: 'pressure-temperature-law',
    scene: 'absolute-zero',
  },
  {
    title: 'Put it all together',
    text: 'Twice as many molecules also make twice as many hits. We count them in moles $n$, each 6.02 × 10²³ molecules. So pressure grows with $n$ and $T$, and falls with $V$. One constant, $R$ = 8.31 J/(mol·K), turns that into an equation. Remarkably, it is the same for helium, air and every other thin gas.',
    tex: '\\hl{yellow}{P}V = \\hl{teal}{n}RT',
    formulaId: 'ideal-gas-law',
    scene: 'amount',
  },
  {
    title: 'A balloon climbs',
    text: 'A weather balloon leaves the ground with 3.0 m³ of helium at 100 kPa and 290 K. At 16 km, the air is at 10 kPa and 217 K. No helium escapes, so $PV/T$ stays fixed. The lower pressure swells the balloon tenfold, and the cold takes a quarter of that back.',
    tex: 'V_2 = 3.0\\ \\mathrm{m^3} \\times \\hl{yellow}{\\frac{100}{10}} \\times \\hl{coral}{\\frac{217}{290}} \\\\ = \\hl{link}{22\\ \\mathrm{m^3}}',
    formulaId: 'combined-gas-law',
    scene: 'example',
  },
  {
    title: 'Twice as hot?',
    text: 'Warm a sealed can from 20 °C to 40 °C. Does its pressure double? Not even close. Zero on the Celsius scale is only where water freezes, and molecules are still racing about there. Measured from absolute zero, the can went from 293 K to 313 K, a rise of 7%. Convert to kelvins before you take any ratio.',
    tex: '\\frac{P_2}{P_1} = \\frac{\\hl{coral}{313\\ \\mathrm{K}}}{\\hl{blue}{293\\ \\mathrm{K}}} = 1.07',
    formulaId: 'pressure-temperature-law',
    scene: 'kelvin',
  },
  {
    title: 'When a gas is not ideal',
    text: 'An ideal gas is made of points that never attract each other. Real molecules take up room and cling a little, which matters once they are crowded or cold. Squeeze the butane for a lighter and its pressure falls short of the ideal curve, then stops rising altogether as the gas turns to liquid.',
    tex: '\\hl{teal}{P_\\text{real}} \\ne \\hl{yellow}{\\frac{nRT}{V}}',
    formulaId: 'ideal-gas-law',
    scene: 'condensation',
  },
]);
