import { defineLesson } from '@/domain/catalog/lesson';

export const lesson = defineLesson('dc-circuits', [
  {
    title: 'Why the headlights dip',
    text: 'Start a car with its headlights on, and they dim while the starter motor turns. The lights have their own branch straight to the battery, so a perfect 12 V source would keep them steady. To find the missing volts, you need two rules that work in every circuit.',
    tex: '\\hl{teal}{I}\\text{ rises} \\;\\Rightarrow\\; \\hl{yellow}{V}\\text{ falls}',
    scene: 'headlights',
  },
  {
    title: 'What flows in flows out',
    text: 'Charge cannot vanish or pile up where wires meet. So the current arriving at a junction equals the total current leaving it. This is the junction rule. The split need not be even: of two parallel branches, the one with half the resistance takes twice the current.',
    tex: '\\hl{teal}{I} = \\hl{yellow}{I_1} + \\hl{link}{I_2}',
    scene: 'junction',
  },
  {
    title: 'Every loop ends where it began',
    text: 'Picture potential as height. The battery lifts each coulomb by its emf $\\mathcal{E}$, the voltage that its chemistry provides. Each resistor lets it down by $IR$. After one lap the charge is back at its starting height, so the drops add up to the lift. This is the loop rule. The larger resistance takes the larger share.',
    tex: '\\hl{link}{\\mathcal{E}} = \\hl{coral}{IR_1} + \\hl{yellow}{IR_2}',
    formulaId: 'voltage-divider',
    scene: 'loop',
  },
  {
    title: 'A resistor inside the battery',
    text: 'Current must cross the battery’s own chemicals, which have an internal resistance $r$. The loop rule counts that drop too, so the terminals offer less than the emf. With $r$ = 0.02 Ω, a starter drawing 150 A loses 3 V inside the battery. The headlights get only 9 V.',
    tex: '\\hl{yellow}{V} = \\hl{link}{\\mathcal{E}} - \\hl{coral}{Ir}',
    formulaId: 'terminal-voltage',
    scene: 'internal-resistance',
  },
  {
    title: 'Wires take a share too',
    text: 'A longer wire is like resistors in series, and a thicker one is like resistors in parallel. So resistance grows with length $L$ and falls with cross-sectional area $A$. The resistivity $\\rho$ describes the material. That is why a starter cable is short, thick and made of copper.',
    tex: 'R = \\frac{\\rho\\,\\hl{link}{L}}{\\hl{yellow}{A}}',
    formulaId: 'wire-resistance',
    scene: 'wires',
  },
  {
    title: 'Collapse, then work back',
    text: 'A 12 V battery with $r$ = 1 Ω feeds a 3 Ω resistor, then 6 Ω and 12 Ω in parallel. The pair acts as 4 Ω, so the loop has 8 Ω and carries 1.5 A. Now work back: the pair gets 1.5 A × 4 Ω = 6 V, so its branches carry 1.0 A and 0.5 A.',
    tex: 'I = \\frac{\\hl{link}{12\\ \\mathrm{V}}}{(1 + 3 + 4)\\ \\Omega} = \\hl{teal}{1.5\\ \\mathrm{A}}',
    formulaId: 'battery-load-current',
    scene: 'example',
  },
  {
    title: 'One change reaches everywhere',
    text: 'Two 10 Ω resistors divide 12 V evenly. Connect a 10 Ω lamp across the lower one, and you might expect it to get that 6 V. But the lamp and its neighbor now act as 5 Ω, and their share falls to 4 V. After any change, solve the circuit again.',
    tex: 'V_\\text{out} = 12\\ \\mathrm{V} \\times \\frac{5}{10 + 5} = \\hl{yellow}{4\\ \\mathrm{V}}',
    formulaId: 'voltage-divider',
    scene: 'mistake',
  },
  {
    title: 'Resistance is not fixed',
    text: 'We treated each resistance as a constant. But current heats a metal, its ions shake harder, and they scatter the drifting electrons more often. Each degree Celsius of warming adds a fraction $\\alpha$ of the cold resistance $R_0$: about 0.4% for copper. A glowing filament has over ten times its cold resistance, and there this straight-line rule is only rough.',
    tex: 'R = \\hl{blue}{R_0}\\,(1 + \\alpha\\,\\hl{coral}{\\Delta T})',
    formulaId: 'resistance-temperature',
    scene: 'temperature',
  },
]);
