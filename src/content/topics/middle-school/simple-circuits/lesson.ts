import { defineLesson } from '@/domain/catalog/lesson';

export const lesson = defineLesson('simple-circuits', [
  {
    title: 'It takes a full loop',
    text: 'Click a flashlight and it lights at once. Its wires are already full of tiny charges, lined up like the links of a bike chain. Closing the switch completes the loop, and they all start moving together. Open a gap anywhere and they all stop.',
    tex: '\\text{closed loop} \\;\\Rightarrow\\; \\hl{teal}{\\text{current}}',
    scene: 'loop',
  },
  {
    title: 'Current counts the flow',
    text: 'Pick one spot on the wire and count the charge that goes by. Charge $Q$ is measured in coulombs. Divide it by the time $t$ and you have the current $I$, in amperes (A). If 6 coulombs pass in 3 seconds, the current is 2 A. We draw current as positive charge on the move. In a metal, negative electrons really drift the other way.',
    tex: '\\hl{teal}{I} = \\frac{\\hl{blue}{Q}}{t}',
    formulaId: 'electric-current',
    scene: 'current',
  },
  {
    title: 'Voltage is the push',
    text: 'Charges need a push to keep moving, and the battery gives it. Its voltage $V$ tells you how much energy $E$ each coulomb gets. One cell gives 1.5 joules per coulomb, or 1.5 volts. Two cells in a row give twice that, so more current flows and the bulb is brighter.',
    tex: '\\hl{link}{V} = \\frac{E}{Q}',
    formulaId: 'voltage-energy-per-charge',
    scene: 'voltage',
  },
  {
    title: 'Resistance holds it back',
    text: 'Some parts are harder for charge to get through. That is their resistance $R$, measured in ohms (Ω). Keep the same battery and triple the resistance, and only a third of the current flows. More push gives more current, and more resistance gives less. This is Ohm’s law.',
    tex: '\\hl{teal}{I} = \\frac{\\hl{link}{V}}{\\hl{coral}{R}}',
    formulaId: 'ohms-law',
    scene: 'resistance',
  },
  {
    title: 'Predict the meter',
    text: 'You connect a 9 V battery to an 18 Ω resistor. What will a current meter, called an ammeter, show? Divide the voltage by the resistance to get 0.5 A. To check, multiply back: 0.5 A times 18 Ω is 9 V.',
    tex: 'I = \\frac{\\hl{link}{9\\ \\mathrm{V}}}{\\hl{coral}{18\\ \\Omega}} = \\hl{teal}{0.5\\ \\mathrm{A}}',
    formulaId: 'ohms-law',
    scene: 'example',
  },
  {
    title: 'Current is not used up',
    text: 'It is easy to think that a bulb eats some of the current. Put a meter on each side and they read exactly the same. Every charge that goes in comes out again. What the bulb takes is energy, which it turns into light and heat. Parts on one path, in series, all carry the same current.',
    tex: '\\hl{teal}{I_\\text{in}} = \\hl{teal}{I_\\text{out}}',
    scene: 'mistake',
  },
  {
    title: 'Give it a second path',
    text: 'Go back to the 18 Ω resistor, and add a 9 Ω one on a branch of its own. The two are in parallel, so each gets the full 9 V. The first still carries 0.5 A, and the new one carries 1 A. The battery supplies both, so their currents add. An extra path makes it easier for charge to flow, not harder.',
    tex: '\\hl{teal}{I} = \\hl{blue}{I_1} + \\hl{yellow}{I_2} \\\\ = \\hl{blue}{0.5\\ \\mathrm{A}} + \\hl{yellow}{1\\ \\mathrm{A}} = \\hl{teal}{1.5\\ \\mathrm{A}}',
    formulaId: 'parallel-current',
    scene: 'parallel',
  },
  {
    title: 'When things heat up',
    text: 'Doubling the voltage doubles the current only if the resistance stays the same. For a resistor it nearly does, so its graph is a straight line. The thin wire in an old-style bulb gets white hot, and hot metal resists more. Its current grows more and more slowly.',
    tex: '\\hl{yellow}{R_\\text{hot}} > R_\\text{cold}',
    scene: 'limits',
  },
]);
