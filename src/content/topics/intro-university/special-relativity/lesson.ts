import { defineLesson } from '@/domain/catalog/lesson';

export const lesson = defineLesson('special-relativity', [
  {
    title: 'One flash, two centers',
    text: 'A ship passes a beacon at $0.6c$ just as the beacon flashes. The beacon’s keeper finds the light spreading at $c$ in a sphere centered on the beacon. The pilot finds it spreading at $c$ too, centered on the ship. Experiment says that both are right. If they agree on that speed, they must disagree about distance $r$ and time $t$. Primes mark the pilot’s values.',
    tex: "\\frac{r}{t} = \\frac{r'}{t'} = \\hl{yellow}{c}",
    scene: 'flash',
  },
  {
    title: 'A clock made of light',
    text: 'Let a pulse bounce between mirrors a distance $D$ apart, and call each crossing one tick. Beside the clock, a tick takes $\\Delta t_0$. Now watch an identical clock fly past. Its pulse must follow a longer, slanted path, and it cannot go any faster to make up for it. Its tick takes a longer time, $\\Delta t$: the moving clock runs slow.',
    tex: '\\hl{blue}{\\Delta t_0} = \\frac{D}{c} \\qquad \\hl{yellow}{\\Delta t} > \\Delta t_0',
    scene: 'light-clocks',
  },
  {
    title: 'Pythagoras does the rest',
    text: 'During one tick, the clock moves $v\\Delta t$ while the light covers $c\\Delta t$. The mirror spacing, $c\\Delta t_0$, completes a right triangle. Solve for $\\Delta t$. Every other clock on board, heartbeats included, must slow by the same factor, or comparing them would tell the crew that they are “really” moving.',
    tex: '(\\hl{yellow}{c\\Delta t})^2 = (\\hl{teal}{v\\Delta t})^2 + (\\hl{blue}{c\\Delta t_0})^2 \\\\ \\Delta t = \\frac{\\Delta t_0}{\\sqrt{1 - v^2/c^2}}',
    formulaId: 'time-dilation',
    scene: 'triangle',
  },
  {
    title: 'Why you never noticed',
    text: 'The stretch factor is called $\\gamma$. For an airliner it exceeds 1 by less than a part in a trillion, and even at $0.1c$ by only 0.5%. Near $c$ it grows without limit. The same factor sets momentum, $\\gamma mv$, and kinetic energy, $(\\gamma - 1)mc^2$, so no finite energy brings a mass to the speed of light.',
    tex: '\\hl{link}{\\gamma} = \\frac{1}{\\sqrt{1 - v^2/c^2}}',
    formulaId: 'lorentz-factor',
    scene: 'lorentz-factor',
  },
  {
    title: 'Muons that should not arrive',
    text: 'Cosmic rays make muons kilometers above you. At rest a muon lasts 2.2 µs on average, enough for only 660 m at $0.995c$. But at that speed $\\gamma = 10$. By our clocks it lasts 22 µs and covers 6.6 km. From that height, 37% reach the ground, instead of one in 22 000.',
    tex: 'd = v\\,\\gamma\\,\\Delta t_0 = 10 \\times \\hl{coral}{660\\ \\mathrm{m}} \\\\ = \\hl{teal}{6.6\\ \\mathrm{km}}',
    formulaId: 'time-dilation',
    scene: 'muons',
  },
  {
    title: 'Moving lengths shrink',
    text: 'In its own frame the muon lasts just 2.2 µs, yet it still meets the ground. So the air rushing past it must be only 660 m deep. The same goes for a passing ship: anything with length $L_0$ at rest measures $L_0/\\gamma$ along its direction of motion. Sizes across the motion do not change.',
    tex: '\\hl{yellow}{L} = v\\,\\Delta t_0 = \\frac{v\\,\\Delta t}{\\gamma} = \\frac{\\hl{blue}{L_0}}{\\gamma}',
    formulaId: 'length-contraction',
    scene: 'contraction',
  },
  {
    title: 'Not every interval just dilates',
    text: 'A flash from the middle of a train reaches both ends at once in the train’s frame, the primed one. From the platform, the rear runs into the light first. No factor of $\\gamma$ turns zero into that delay. A proper time $\\Delta t_0$ is read from one clock. For events at different places, use the full Lorentz transformation.',
    tex: "\\Delta t' = \\gamma\\left(\\Delta t - \\frac{v\\,\\hl{coral}{\\Delta x}}{c^2}\\right)",
    formulaId: 'lorentz-transformation-time',
    scene: 'simultaneity',
  },
  {
    title: 'Turning around, and gravity',
    text: 'Two coasting observers each find the other’s clock slow. The symmetry ends if one turns around, because she no longer stays in one inertial frame. Add up the proper time along each path: a round trip at $0.6c$ takes her 8 years while 10 pass at home. Gravity changes clock rates too, and that needs general relativity.',
    tex: '\\hl{teal}{\\Delta t_0} = \\int \\sqrt{1 - v^2/c^2}\\;\\hl{blue}{dt}',
    formulaId: 'time-dilation',
    scene: 'twins',
  },
]);
