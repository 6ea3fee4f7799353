import { defineLesson } from '@/domain/catalog/lesson';

export const lesson = defineLesson('wave-energy-intensity', [
  {
    title: 'Where does the work go?',
    text: 'Shake a heavy rope for a minute and your arms ache, although no part of the rope goes anywhere. Each element is a harmonic oscillator that lags its neighbor, with $k = 2\\pi/\\lambda$ and $\\omega = 2\\pi f$. Your work leaves with the pattern, at speed $\\omega/k$. How many watts does it carry?',
    tex: '\\hl{yellow}{y} = A\\sin(kx - \\omega t)',
    formulaId: 'traveling-wave',
    scene: 'traveling-wave',
  },
  {
    title: 'Each piece works on the next',
    text: 'Pick a point on a taut cord. The cord to its left pulls along the tangent with tension $F_T$. For small slopes, the transverse part of that pull is $-F_T$ times the slope. The point moves only transversely, so force times velocity gives the rate at which energy crosses it to the right.',
    tex: '\\hl{coral}{P(x,t)} = \\hl{blue}{-F_T\\frac{\\partial y}{\\partial x}}\\;\\hl{teal}{\\frac{\\partial y}{\\partial t}}',
    scene: 'work',
  },
  {
    title: 'Average over a cycle',
    text: 'For our sine wave the two derivatives bring out $kA$ and $-\\omega A$, each with the same cosine. Their product never changes sign, so energy always flows forward, in two surges per cycle. Now use $k = \\omega/v$ and $F_T = \\mu v^2$, where $\\mu$ is the mass per length, and replace the squared cosine by its average of one half.',
    tex: '\\hl{coral}{P(x,t)} = F_T k\\omega A^2\\cos^2(kx - \\omega t) \\\\ \\hl{yellow}{P} = \\tfrac{1}{2}\\mu v\\omega^2 A^2',
    formulaId: 'string-wave-power',
    scene: 'power',
  },
  {
    title: 'Sizing a shaker',
    text: 'A cord of 20 g/m under 32 N of tension carries waves at 40 m/s. You want an amplitude of 1.0 cm at 50 Hz, so $\\omega$ = 314 rad/s. The shaker must supply 3.9 W. Double either the amplitude or the frequency and it needs four times as much, about 16 W.',
    tex: 'P = \\tfrac{1}{2}(0.020)(\\hl{teal}{40})(314)^2(\\hl{yellow}{0.010})^2 \\\\ = \\hl{coral}{3.9\\ \\mathrm{W}}',
    formulaId: 'string-wave-power',
    scene: 'example',
  },
  {
    title: 'The crests are empty',
    text: 'A mass on a spring has its greatest potential energy at the turning point, so you might expect the same at a crest. But a cord stores energy by stretching, which depends on slope, not height. At a crest it is flat and at rest. In a traveling wave, kinetic and potential energy peak together, where $y = 0$.',
    tex: '\\frac{dE}{dx} = \\hl{teal}{\\frac{\\mu}{2}\\left(\\frac{\\partial y}{\\partial t}\\right)^2} + \\hl{coral}{\\frac{F_T}{2}\\left(\\frac{\\partial y}{\\partial x}\\right)^2}',
    scene: 'mistake',
  },
  {
    title: 'The same idea for sound',
    text: 'In a fluid, force per area times velocity gives power per area, or intensity. Newton’s law for a thin slab, $\\rho\\,\\partial u/\\partial t = -\\partial p/\\partial x$, makes the excess pressure $p$ of a traveling wave equal to $\\rho v$ times the fluid’s velocity $u$. That factor is the acoustic impedance. Average the product for a pressure amplitude $\\Delta p$.',
    tex: 'I = \\langle \\hl{blue}{p}\\,\\hl{teal}{u} \\rangle = \\frac{\\langle p^2 \\rangle}{\\rho v} = \\frac{(\\Delta p)^2}{2\\rho v}',
    formulaId: 'sound-intensity-pressure',
    scene: 'sound',
  },
  {
    title: 'Spreading in three dimensions',
    text: 'A cord confines its wave, but sound from a small source spreads out. The same power crosses every sphere around the source, so intensity falls as $1/r^2$. Since intensity goes as amplitude squared, the amplitude falls only as $1/r$. Three times farther away means a ninth of the intensity and a third of the pressure amplitude.',
    tex: '\\hl{coral}{I} = \\frac{\\hl{yellow}{P}}{4\\pi \\hl{teal}{r}^2} \\qquad I_1 r_1^2 = I_2 r_2^2',
    formulaId: 'inverse-square-intensity',
    scene: 'inverse-square',
  },
  {
    title: 'Real media take a share',
    text: 'We assumed that no energy is lost or reflected. A real medium turns a fixed fraction into heat in each meter, which adds an exponential decay to any spreading. The amplitude, drawn here, decays half as fast as the intensity. The coefficient $\\alpha$ usually grows with frequency. That is why distant thunder has lost its crack, and why deep ultrasound scans use lower frequencies.',
    tex: '\\frac{dI}{dx} = -\\alpha I \\quad\\Rightarrow\\quad I = I_0\\,\\hl{coral}{e^{-\\alpha x}}',
    scene: 'absorption',
  },
]);
