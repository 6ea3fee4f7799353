import { defineLesson } from '@/domain/catalog/lesson';

export const lesson = defineLesson('drag-terminal-speed', [
  {
    title: 'Why rain does not hurt',
    text: 'A raindrop falling 2 km through a vacuum would hit you at nearly 200 m/s. Real drops arrive at less than 10 m/s. Air pushes back with a drag force $F_D$, and unlike weight or sliding friction, it grows with speed. Watch the marks, left at equal times. In air their spacing soon stops growing. We take down as positive.',
    tex: 'm\\frac{dv}{dt} = \\hl{coral}{mg} - \\hl{blue}{F_D}',
    scene: 'fall',
  },
  {
    title: 'Shoving air out of the way',
    text: 'In a time $\\Delta t$, a body of frontal area $A$ runs into a tube of air of density $\\rho$ and length $v\\,\\Delta t$, and gives it a speed of roughly $v$. Force is momentum handed over per second, so speed counts twice: you hit more air, and you hit it harder. Real air partly slips around the sides, so we multiply by $C/2$, where $C$ is the measured drag coefficient.',
    tex: 'F_D \\approx \\frac{\\hl{blue}{\\rho A v\\,\\Delta t}\\cdot\\hl{teal}{v}}{\\Delta t} \\\\ F_D = \\tfrac{1}{2}C\\rho A v^2',
    formulaId: 'quadratic-drag',
    scene: 'swept-air',
  },
  {
    title: 'Where the forces meet',
    text: 'The weight stays fixed while the drag climbs as $v^2$. At one speed they are equal, the net force vanishes and the speed stops changing. This terminal speed $v_t$ is stable: fall slower and weight wins, fall faster and drag wins. It depends on mass per area, which is why a sheet of paper falls faster once you crumple it.',
    tex: '\\hl{coral}{mg} = \\hl{blue}{\\tfrac{1}{2}C\\rho A v_t^2} \\qquad \\hl{teal}{v_t} = \\sqrt{\\frac{2mg}{\\rho C A}}',
    formulaId: 'terminal-speed',
    scene: 'balance',
  },
  {
    title: 'Solve for the whole fall',
    text: 'Write the drag as $mg\\,v^2/v_t^2$ and Newton’s law becomes $dv/dt = g(1 - v^2/v_t^2)$. Separate the variables and integrate from rest. The result starts out as free fall, $v = gt$, then bends over. After a time $v_t/g$ the body has 76% of its terminal speed, and after twice that, 96%.',
    tex: '\\int_0^v \\frac{du}{1 - u^2/v_t^2} = \\hl{coral}{gt} \\\\ \\hl{teal}{v} = v_t\\tanh(gt/v_t)',
    formulaId: 'quadratic-drag-fall-speed',
    scene: 'approach',
  },
  {
    title: 'One skydiver, two terminal speeds',
    text: 'An 80 kg skydiver lying flat has $A$ = 0.45 m² and $C = 1.0$. In air of density 1.2 kg/m³ she levels off at 54 m/s. Her canopy has $A$ = 36 m² and $C = 1.4$, which makes $CA$ 112 times larger. Her terminal speed falls by a factor of $\\sqrt{112}$, to 5.1 m/s. On both plateaus the drag is the same 785 N: her weight.',
    tex: 'v_t = \\sqrt{\\frac{2 \\times 80 \\times 9.81}{1.2 \\times 1.0 \\times 0.45}} \\\\ = \\hl{teal}{54\\ \\mathrm{m/s}}',
    formulaId: 'terminal-speed',
    scene: 'example',
  },
  {
    title: 'She never moves upward',
    text: 'On video, a skydiver seems to shoot upward when her canopy opens. That is only because the camera keeps falling. For a few seconds drag exceeds weight, so her acceleration points up, but her velocity still points down: she is braking. As she slows the drag shrinks, until it matches her weight again.',
    tex: '\\hl{blue}{F_D} > \\hl{coral}{mg} \\quad\\Rightarrow\\quad \\hl{yellow}{\\frac{dv}{dt}} < 0',
    scene: 'mistake',
  },
  {
    title: 'Small and slow is different',
    text: 'We assumed that the cost of moving is pushing fluid aside. For a fog droplet, the cost is shearing it, which depends on the viscosity $\\eta$. The Reynolds number compares the two for a body of size $L$. From about 1000 to 200 000, a sphere’s $C$ is nearly constant. Below about 1, its drag follows Stokes’ law, proportional to its speed and its radius $r$.',
    tex: '\\mathrm{Re} = \\frac{\\rho v L}{\\eta} \\qquad F_D = \\hl{yellow}{6\\pi\\eta r v}',
    formulaId: 'stokes-drag',
    scene: 'limits',
  },
]);
