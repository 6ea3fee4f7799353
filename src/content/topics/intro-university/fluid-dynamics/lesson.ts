import { defineLesson } from '@/domain/catalog/lesson';

export const lesson = defineLesson('fluid-dynamics', [
  {
    title: 'What a nozzle does',
    text: 'Water that would slop out of an open hose shoots across the yard from a nozzle. No pump was added, so why is it faster, and where did its kinetic energy come from? Start with the flow rate $Q$. In a time $dt$, a length $v\\,dt$ of water passes through a cross section of area $A$.',
    tex: 'Q = \\frac{dV}{dt} = A\\,\\hl{teal}{v}',
    formulaId: 'flow-rate-speed',
    scene: 'hose',
  },
  {
    title: 'What goes in comes out',
    text: 'In steady flow, mass cannot pile up anywhere, so $\\rho Av$ is the same at every cross section. A liquid barely compresses, so its density $\\rho$ cancels. Follow the marked water: to keep its volume in a narrower pipe it must stretch out and move faster. Half the radius means a quarter of the area and four times the speed.',
    tex: '\\hl{link}{A_1}\\hl{teal}{v_1} = \\hl{link}{A_2}\\hl{teal}{v_2}',
    formulaId: 'continuity-equation',
    scene: 'continuity',
  },
  {
    title: 'Pressure does the work',
    text: 'Let a small volume $dV$ enter this tube while an equal volume leaves. The fluid behind does work $P_1A_1\\,dx_1 = P_1\\,dV$, and the fluid ahead takes back $P_2\\,dV$. Everything in between looks as it did before. With no friction, the net work must equal the energy gained by moving a mass $\\rho\\,dV$ from one end to the other.',
    tex: '\\hl{blue}{(P_1 - P_2)}\\,dV \\\\ = \\hl{teal}{\\tfrac12\\rho(v_2^2 - v_1^2)}\\,dV \\\\ + \\hl{coral}{\\rho g(h_2 - h_1)}\\,dV',
    formulaId: 'bernoulli-equation',
    scene: 'work',
  },
  {
    title: 'Three terms, one total',
    text: 'Divide by $dV$ and collect each end’s terms on its own side. That gives Bernoulli’s equation: along a streamline, pressure, kinetic energy per volume and potential energy per volume add up to a constant. Whether the fluid climbs or speeds up, the pressure pays for it.',
    tex: '\\hl{blue}{P} + \\hl{teal}{\\tfrac12\\rho v^2} + \\hl{coral}{\\rho gh} = \\text{constant}',
    formulaId: 'bernoulli-equation',
    scene: 'energy',
  },
  {
    title: 'A meter with no moving parts',
    text: 'Water at 0.50 m/s enters a level throat of half the radius, where continuity gives 2.0 m/s. The height terms cancel, so the pressure drops by the gain in $\\tfrac12\\rho v^2$. With $\\rho$ = 1000 kg/m³, that shows as a 19 cm difference between two upright tubes. A Venturi meter reads this difference to find the flow.',
    tex: '\\Delta P = \\tfrac12(1000)(\\hl{teal}{2.0^2 - 0.50^2}) \\\\ = \\hl{yellow}{1.9\\ \\mathrm{kPa}}',
    formulaId: 'bernoulli-level-flow',
    scene: 'example',
  },
  {
    title: 'Narrow does not mean squeezed',
    text: 'It feels as though water forced into a throat should be at high pressure. Ask Newton instead. A parcel speeds up on the way in, so the push from behind must beat the push from ahead. It slows on the way out, so there the pressure is rising again. The throat has the lowest pressure in the pipe.',
    tex: '\\rho\\,\\hl{yellow}{v\\frac{dv}{dx}} = -\\hl{blue}{\\frac{dP}{dx}}',
    formulaId: 'bernoulli-level-flow',
    scene: 'parcel',
  },
  {
    title: 'Real fluids drag',
    text: 'Viscosity $\\eta$ makes fluid stick to the wall, so pressure falls even along a uniform pipe. Balance the push on a core of radius $s$ against the shear on its surface: $\\pi s^2\\Delta P = -2\\pi sL\\eta\\,dv/ds$. Integrating gives a parabolic profile. Add up its rings, and you have Poiseuille’s law: the flow rate grows as the fourth power of the pipe’s radius.',
    tex: '\\hl{teal}{v(s)} = \\frac{\\Delta P}{4\\eta L}(r^2 - s^2) \\\\ Q = \\int_0^r 2\\pi s\\,v\\,ds = \\frac{\\pi \\hl{yellow}{r^4}\\Delta P}{8\\eta L}',
    formulaId: 'poiseuille-law',
    scene: 'viscosity',
  },
  {
    title: 'When streamlines break up',
    text: 'Bernoulli and Poiseuille both assume smooth, steady flow. The Reynolds number compares inertia with viscosity in a pipe of diameter $d$. Below about 2000, a thread of dye stays a thread. Well above that, eddies tear it apart, and the pipe needs far more pressure than Poiseuille’s law predicts. A garden hose, at around 20 000, is turbulent.',
    tex: '\\mathrm{Re} = \\frac{\\rho\\,\\hl{teal}{v}\\,d}{\\eta}',
    scene: 'turbulence',
  },
]);
