import { defineLesson } from '@/domain/catalog/lesson';

export const lesson = defineLesson('rc-rl-circuits', [
  {
    title: 'The light that lingers',
    text: 'Unplug a laptop charger and its light may glow for several seconds. A capacitor inside is draining through a resistance. Its voltage drives the current, and that current lowers the voltage. So the emptier it gets, the more slowly it drains. A rate proportional to what is left is the signature of an exponential.',
    tex: '\\hl{teal}{I} = \\frac{\\hl{blue}{V}}{R} = -C\\,\\frac{dV}{dt} \\\\ V = V_0\\,e^{-t/(RC)}',
    formulaId: 'capacitor-discharging-voltage',
    scene: 'discharge',
  },
  {
    title: 'Write the loop rule',
    text: 'Now charge an empty capacitor from a battery. At every instant, the resistor’s voltage and the capacitor’s voltage $V$ add up to the emf. At first the capacitor acts like a plain wire, and the current is $\\mathcal{E}/R$. As it fills, less voltage is left to drive current, until it acts like a gap.',
    tex: '\\mathcal{E} = \\hl{coral}{IR} + \\hl{blue}{V} = RC\\,\\frac{dV}{dt} + V',
    scene: 'charging',
  },
  {
    title: 'Separate and integrate',
    text: 'Collect the voltage on one side and the time on the other, then integrate from the empty start. The product $RC$ is a time, the time constant $\\tau$. At its starting rate the capacitor would be full after one $\\tau$. Because it keeps slowing, it reaches only 63%.',
    tex: '\\int_0^V \\frac{du}{\\mathcal{E} - u} = \\frac{t}{RC} \\\\ \\hl{blue}{V} = \\mathcal{E}\\,(1 - e^{-t/\\tau}) \\quad \\hl{yellow}{\\tau} = RC',
    formulaId: 'capacitor-charging-voltage',
    scene: 'time-constant',
  },
  {
    title: 'Design a delay',
    text: 'A door alarm charges a 47 µF capacitor from 9.0 V through 100 kΩ, and sounds when it reaches 6.0 V. The time constant is 4.7 s. At the trigger, the gap to the supply has shrunk from 9.0 V to 3.0 V. Take the logarithm of that ratio, and you have about five seconds to close the door.',
    tex: 't = \\tau\\ln\\frac{\\mathcal{E}}{\\hl{coral}{\\mathcal{E} - V}} \\\\ = (4.7\\ \\mathrm{s})\\ln 3 = \\hl{yellow}{5.2\\ \\mathrm{s}}',
    formulaId: 'capacitor-charging-voltage',
    scene: 'example',
  },
  {
    title: 'One time constant is not the end',
    text: 'It is tempting to treat $\\tau$ as the time to finish, or as a half-life. It is neither. Each time constant leaves 37% of whatever was left before: 37%, then 14%, then 5%. The half-life is $\\tau\\ln 2$, about $0.69\\tau$. To get within 1% of the final value, wait five time constants.',
    tex: '\\frac{V(t + \\tau)}{V(t)} = e^{-1} \\approx \\hl{blue}{0.37}',
    formulaId: 'rc-time-constant',
    scene: 'mistake',
  },
  {
    title: 'A coil resists change',
    text: 'Current in a coil makes a flux through its own turns, $N\\Phi = LI$, which defines the inductance $L$. Change the current, and Faraday’s law gives an emf that opposes the change. Integrating the power $LI\\,dI/dt$ needed to overcome it gives the energy in the field. That energy cannot jump, so neither can the current.',
    tex: '\\hl{yellow}{\\mathcal{E}_L} = -L\\,\\frac{d\\hl{teal}{I}}{dt} \\qquad \\hl{link}{U} = \\tfrac12 LI^2',
    formulaId: 'inductor-emf',
    scene: 'inductor',
  },
  {
    title: 'The same equation again',
    text: 'Put a coil in series with a lamp of resistance $R$, and it lights gradually. The loop rule has the same form as before, with current in place of voltage, so it has the same solution. Now $\\tau = L/R$, and more resistance means a shorter wait. The coil is the capacitor’s opposite: a gap at first, and a plain wire in the end.',
    tex: '\\mathcal{E} = IR + \\hl{link}{L\\,\\frac{dI}{dt}} \\\\ \\hl{teal}{I} = \\frac{\\mathcal{E}}{R}\\,(1 - e^{-Rt/L})',
    formulaId: 'rl-current-growth',
    scene: 'current-growth',
  },
  {
    title: 'No part is pure',
    text: 'Open the switch on a coil and the simple model predicts an infinite voltage. In reality the current pours into the winding’s own small capacitance. The voltage shoots up and rings, unless a spark jumps first. A single exponential needs a single store of energy. With both $L$ and $C$, the equation for the charge $Q$ is second order.',
    tex: '\\hl{link}{L}\\,\\frac{d^2Q}{dt^2} + R\\,\\frac{dQ}{dt} + \\hl{blue}{\\frac{Q}{C}} = 0',
    scene: 'limits',
  },
]);
