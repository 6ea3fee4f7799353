import { defineLesson } from '@/domain/catalog/lesson';

export const lesson = defineLesson('capacitors', [
  {
    title: 'Fill slowly, empty fast',
    text: 'A camera’s small battery cannot deliver enough power for a flash. Instead it spends a few seconds filling a capacitor, which gives everything back in a thousandth of a second. The device that does this is surprisingly simple: two metal plates, with a gap that charge cannot cross.',
    tex: '\\text{power} = \\frac{\\hl{yellow}{\\text{stored energy}}}{\\text{time to release it}}',
    scene: 'flash',
  },
  {
    title: 'Charge per volt',
    text: 'The battery moves electrons from one plate to the other, leaving charges $+Q$ and $-Q$. It stops when the voltage across the gap matches its own. Twice the voltage moves twice the charge. The fixed ratio is the capacitance $C$. Its unit, the farad, is so large that microfarads are more common.',
    tex: 'C = \\frac{\\hl{coral}{Q}}{\\hl{teal}{V}}',
    formulaId: 'capacitance',
    scene: 'charge',
  },
  {
    title: 'Wide plates, narrow gap',
    text: 'A larger area $A$ gives the charge more room to spread out. A smaller gap $d$ means that the same field adds up to fewer volts. Both raise the capacitance $C_0$ of an empty gap. The constant $\\varepsilon_0$ is only 8.85 × 10⁻¹² F/m, so makers roll up long foils with a very thin gap.',
    tex: 'C_0 = \\frac{\\varepsilon_0\\,\\hl{coral}{A}}{\\hl{yellow}{d}}',
    formulaId: 'parallel-plate-capacitance',
    scene: 'geometry',
  },
  {
    title: 'Fill the gap',
    text: 'Put an insulator, called a dielectric, between the plates. Its molecules turn or stretch so that their negative ends face the positive plate, which cancels part of the field. The same charge now needs less voltage. The capacitance grows by the dielectric constant $\\kappa$, about 2 to 3 for many plastics.',
    tex: 'C = \\hl{yellow}{\\kappa}\\,C_0',
    formulaId: 'dielectric-capacitance',
    scene: 'dielectric',
  },
  {
    title: 'Where the half comes from',
    text: 'The first bit of charge moves almost for free, because the plates have no voltage yet. The last bit must be pushed through the full $V$. On average each coulomb costs half of $V$, so the stored energy $U$ is the area of a triangle. Then substitute $Q = CV$.',
    tex: '\\hl{yellow}{U} = \\tfrac12 Q\\,\\hl{teal}{V} = \\tfrac12 CV^2',
    formulaId: 'capacitor-energy',
    scene: 'energy',
  },
  {
    title: 'Inside the flash',
    text: 'A flash circuit charges a 160 µF capacitor to 300 V. Change microfarads to farads, square the voltage and remember the half: it stores 7.2 J. That would run a 10 W lamp for less than a second. Released in one millisecond, it is a burst of 7200 W.',
    tex: 'U = \\tfrac12 (160 \\times 10^{-6})(\\hl{teal}{300})^2 \\\\ = \\hl{yellow}{7.2\\ \\mathrm{J}}',
    formulaId: 'capacitor-energy',
    scene: 'example',
  },
  {
    title: 'The resistor rules are swapped',
    text: 'Do not combine capacitors as if they were resistors. Side by side, in parallel, they act like one wider plate, so their capacitances add. End to end, in series, they act like one thicker gap. Then the reciprocals add, and the total is less than either one.',
    tex: '\\hl{teal}{C_\\text{parallel}} = C_1 + C_2 \\\\ \\frac{1}{\\hl{yellow}{C_\\text{series}}} = \\frac{1}{C_1} + \\frac{1}{C_2}',
    formulaId: 'series-capacitance',
    scene: 'combinations',
  },
  {
    title: 'Edges and sparks',
    text: 'The plate formula ignores the field that bulges out at the edges, so it needs a gap much narrower than the plates. But a narrow gap means a strong field. Above about 3000 V per millimeter, air conducts and a spark jumps. Every insulator has such a limit, so every capacitor has a voltage rating.',
    tex: '\\hl{link}{E} = \\frac{V}{d} < \\hl{yellow}{E_\\text{breakdown}}',
    scene: 'limits',
  },
]);
