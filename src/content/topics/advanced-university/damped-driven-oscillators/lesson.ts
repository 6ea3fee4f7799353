import { defineLesson } from '@/domain/catalog/lesson';

export const lesson = defineLesson('damped-driven-oscillators', [
  {
    title: 'Every bounce is smaller',
    text: 'A car with worn shock absorbers keeps bobbing after a bump, but not forever. The spring pulls it toward equilibrium with a force $-kx$. A piston in oil resists with $-bv$, where $b$ is the damping coefficient and $v = \\dot x$. The spring returns the energy that it stores. The damper turns its share into heat.',
    tex: 'm\\ddot x + \\hl{coral}{b\\dot x} + \\hl{blue}{kx} = 0',
    scene: 'ring-down',
  },
  {
    title: 'Try an exponential',
    text: 'Substitute $x = e^{st}$, and the differential equation becomes a quadratic: $ms^2 + bs + k = 0$. With light damping its roots are complex, $s = -b/(2m) \\pm i\\omega_d$. The real part shrinks the amplitude by the same factor every cycle. The imaginary part is the frequency, a little below the undamped $\\omega_0 = \\sqrt{k/m}$.',
    tex: 'x = \\hl{coral}{A_0 e^{-bt/2m}}\\cos\\hl{link}{\\omega_d} t \\\\ \\hl{link}{\\omega_d} = \\sqrt{\\frac{k}{m} - \\left(\\frac{b}{2m}\\right)^2}',
    formulaId: 'damped-angular-frequency',
    scene: 'envelope',
  },
  {
    title: 'Just enough damping',
    text: 'Raise $b$ until the square root reaches zero, and the oscillation disappears. This critical damping gives the quickest return with no overshoot, which is what you want from a door closer or a kitchen scale. The damping ratio $\\zeta$ is then 1. Beyond that, both roots are real and one moves toward zero: more damping now makes the return slower.',
    tex: '\\hl{teal}{b_c = 2\\sqrt{mk}} \\qquad \\zeta = \\frac{b}{b_c}',
    formulaId: 'critical-damping',
    scene: 'regimes',
  },
  {
    title: 'Now keep pushing',
    text: 'Apply a force $F_0\\cos\\omega t$. Once the free motion dies, the mass follows at the driving frequency, with a lag $\\phi$: $x = A\\cos(\\omega t - \\phi)$. Each derivative multiplies by $\\omega$ and advances the phase by 90°, so the three terms add like arrows. The inertia arrow opposes the spring’s. Pythagoras then gives the force that a chosen amplitude $A$ needs.',
    tex: 'A = \\frac{\\hl{yellow}{F_0}}{\\sqrt{(\\hl{blue}{k} - \\hl{teal}{m\\omega^2})^2 + (\\hl{coral}{b\\omega})^2}}',
    formulaId: 'driven-amplitude',
    scene: 'phasors',
  },
  {
    title: 'Resonance',
    text: 'At $\\omega = \\omega_0$ the spring and inertia cancel, and only damping limits the motion. The force is in step with the velocity, so it does positive work all through the cycle. The amplitude reaches $F_0/(b\\omega_0)$, which is the static stretch $F_0/k$ times the quality factor $Q$. The same factor sets the peak’s width at half power, $\\Delta\\omega$.',
    tex: '\\hl{link}{Q} = \\frac{m\\omega_0}{b} \\qquad \\hl{yellow}{\\Delta\\omega} = \\frac{\\omega_0}{Q}',
    formulaId: 'oscillator-quality-factor',
    scene: 'resonance',
  },
  {
    title: 'A shake test',
    text: 'A 2.0 kg camera hangs on an 800 N/m mount with $b$ = 8.0 kg/s, so $\\omega_0$ is 20 rad/s and $Q$ is 5. A steady 8.0 N would move it 1.0 cm. Alternate that force at 10 rad/s and the amplitude is 1.3 cm. At resonance it is 5.0 cm. At 40 rad/s inertia wins, leaving 0.33 cm.',
    tex: 'A = \\frac{\\hl{yellow}{F_0}}{b\\omega_0} = \\frac{8.0}{8.0 \\times 20}\\ \\mathrm{m} \\\\ = \\hl{link}{5.0\\ \\mathrm{cm}}',
    formulaId: 'driven-amplitude',
    scene: 'example',
  },
  {
    title: 'Amplitude or energy?',
    text: 'Switch the drive off and two things decay, at different rates. Energy goes as the square of the amplitude, so its exponent is twice as large. When the swing has halved, only a quarter of the energy remains. Before you use a quoted decay time, check which one it describes, or your $b$ will be off by a factor of two.',
    tex: '\\hl{link}{A} \\propto e^{-bt/2m} \\qquad \\hl{teal}{E} \\propto e^{-bt/m}',
    formulaId: 'damped-amplitude',
    scene: 'mistake',
  },
  {
    title: 'When the peak leans over',
    text: 'All of this rests on forces that are linear in $x$ and $\\dot x$. Many real springs stiffen when stretched far, which adds a term $\\beta x^3$. The resonant frequency rises with amplitude, and the peak leans. One driving frequency can then support two stable amplitudes. Sweep upward and the motion grows, then suddenly collapses to the smaller one.',
    tex: 'm\\ddot x + b\\dot x + kx + \\hl{blue}{\\beta x^3} = F_0\\cos\\omega t',
    scene: 'limits',
  },
]);
