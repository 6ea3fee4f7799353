import { defineLesson } from '@/domain/catalog/lesson';

export const lesson = defineLesson('ac-circuits', [
  {
    title: 'What 120 volts means',
    text: 'A US outlet swings between +170 V and −170 V, sixty times a second. Its average is zero, yet a toaster gets hot, because heating goes as $v^2$ and ignores the sign. The square of a sine averages one half. So the outlet heats like a steady 120 V: its root-mean-square, or rms, value. Angle brackets mark an average over a cycle.',
    tex: '\\hl{link}{v} = V_0\\sin\\omega t \\quad \\omega = 2\\pi f \\\\ \\hl{yellow}{V_\\text{rms}} = \\sqrt{\\langle v^2\\rangle} = \\frac{V_0}{\\sqrt2}',
    formulaId: 'rms-voltage',
    scene: 'rms',
  },
  {
    title: 'A quarter cycle out of step',
    text: 'Drive a current $I_0\\sin\\omega t$ through a coil. Its voltage $L\\,di/dt$ is a cosine, which peaks a quarter cycle early. A capacitor’s voltage $q/C$ follows the integral of the current, and peaks a quarter cycle late. The ratio of peak voltage to peak current is the reactance: $X_L = \\omega L$ and $X_C = 1/(\\omega C)$.',
    tex: '\\hl{link}{v_L} = \\omega L\\,I_0\\cos\\omega t \\\\ \\hl{blue}{v_C} = -\\frac{1}{\\omega C}\\,I_0\\cos\\omega t',
    formulaId: 'inductive-reactance',
    scene: 'phase-shifts',
  },
  {
    title: 'Add them as arrows',
    text: 'A sinusoid is the height of a rotating arrow, called a phasor. In series, all parts share one current. The resistor’s voltage points along it, the coil’s is 90° ahead and the capacitor’s is 90° behind. Add the arrows with Pythagoras, then divide by the current to get the impedance $Z$.',
    tex: '\\hl{yellow}{V^2} = \\hl{coral}{V_R^2} + (\\hl{link}{V_L} - \\hl{blue}{V_C})^2 \\\\ Z = \\sqrt{R^2 + (X_L - X_C)^2}',
    formulaId: 'rlc-impedance',
    scene: 'phasors',
  },
  {
    title: 'Solve a series circuit',
    text: 'Connect 40 Ω, 0.16 H and 88 µF in series to 25 V rms at 60 Hz. The coil’s reactance is 60 Ω and the capacitor’s is 30 Ω. That makes an impedance of 50 Ω and a current of 0.50 A rms. The coil wins, so the voltage leads the current by $\\phi = \\arctan(30/40)$, or 37°.',
    tex: 'Z = \\sqrt{\\hl{coral}{40^2} + (\\hl{link}{60} - \\hl{blue}{30})^2}\\ \\Omega \\\\ I_\\text{rms} = \\frac{25\\ \\mathrm{V}}{50\\ \\Omega} = \\hl{teal}{0.50\\ \\mathrm{A}}',
    formulaId: 'ac-ohms-law',
    scene: 'example',
  },
  {
    title: 'Meter readings do not add',
    text: 'In that circuit, a voltmeter reads 20 V on the resistor, 30 V on the coil and 15 V on the capacitor. That totals 65 V, from a 25 V source. The loop rule still holds at every instant, but the three voltages peak at different times. Add rms values as phasors, never as plain numbers.',
    tex: '\\sqrt{\\hl{coral}{20^2} + (\\hl{link}{30} - \\hl{blue}{15})^2} = \\hl{yellow}{25}',
    formulaId: 'rlc-impedance',
    scene: 'mistake',
  },
  {
    title: 'Some energy is only borrowed',
    text: 'When voltage and current are out of step, their product is negative for part of each cycle: stored energy flows back to the source. Averaging leaves a factor $\\cos\\phi = R/Z$, the power factor. Our circuit takes 25 V × 0.50 A × 0.80 = 10 W, and all of it heats the resistor.',
    tex: 'P = V_0I_0\\,\\langle\\sin(\\omega t + \\phi)\\sin\\omega t\\rangle \\\\ = \\hl{yellow}{V_\\text{rms}I_\\text{rms}\\cos\\phi}',
    formulaId: 'ac-average-power',
    scene: 'power',
  },
  {
    title: 'Tune to resonance',
    text: 'At low frequency the capacitor chokes the current, and at high frequency the coil does. At one frequency between, their reactances are equal and cancel. Then $Z = R$, and the current is at its largest and in step with the voltage. Less resistance makes the peak sharper, which is how a radio picks out one station.',
    tex: '\\hl{link}{\\omega L} = \\hl{blue}{\\frac{1}{\\omega C}} \\;\\Rightarrow\\; \\hl{teal}{f_0} = \\frac{1}{2\\pi\\sqrt{LC}}',
    formulaId: 'lc-resonant-frequency',
    scene: 'resonance',
  },
  {
    title: 'Only for steady sine waves',
    text: 'Phasors assume linear parts, a single frequency and enough time for the switch-on transient to fade. A simple phone charger breaks the first rule: its diodes gulp current only near the voltage peaks. No single phase angle describes that shape, and the $\\sqrt2$ shortcut fails. Go back to the definition of rms.',
    tex: 'I_\\text{rms} = \\sqrt{\\frac1T\\int_0^T \\hl{teal}{i^2}\\,dt} \\ne \\frac{I_0}{\\sqrt2}',
    formulaId: 'rms-current',
    scene: 'limits',
  },
]);
