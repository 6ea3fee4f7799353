import { defineLesson } from '@/domain/catalog/lesson';

export const lesson = defineLesson('thermodynamic-processes', [
  {
    title: 'Two ways to warm a gas',
    text: 'You can warm air with a flame, or by squeezing it, as a hot bike pump shows. Afterward, nothing about the air reveals which you did: it simply has more internal energy $U$. The first law keeps the account. We count heat $Q$ as positive going in, and work $W$ as positive when the gas does it.',
    tex: '\\hl{link}{\\Delta U} = \\hl{coral}{Q} - \\hl{teal}{W}',
    formulaId: 'first-law-thermodynamics',
    scene: 'first-law',
  },
  {
    title: 'Work is an area',
    text: 'The gas pushes a piston of area $A$ with force $PA$. Moving it by $dx$ does work $PA\\,dx = P\\,dV$, one thin strip under the graph of pressure against volume. The whole work is the whole area. Here, heating holds the pressure constant while the gas expands, so that area is a rectangle.',
    tex: '\\hl{teal}{W} = \\int_{V_1}^{V_2} P\\,dV = \\hl{yellow}{P}\\,\\Delta V',
    formulaId: 'isobaric-work',
    scene: 'isobaric',
  },
  {
    title: 'The route matters',
    text: 'Go from state 1 to state 2 by expanding at high pressure, or by cooling first and expanding at low pressure. The areas differ, so the work does too. But $U$ depends only on the state: an ideal gas stores $C_V$ for each mole and each kelvin. With the same $\\Delta U$, the route that does more work must take in more heat.',
    tex: '\\Delta U = nC_V\\,\\Delta T \\\\ = Q_A - \\hl{teal}{W_A} = Q_B - \\hl{link}{W_B}',
    formulaId: 'first-law-thermodynamics',
    scene: 'paths',
  },
  {
    title: 'Expand at constant temperature',
    text: 'Let the gas expand slowly while it touches a large bath at the same temperature. Its temperature cannot change, so $P = nRT/V$ traces a hyperbola called an isotherm, and the area under it is a logarithm. Since $\\Delta U = 0$, the gas only passes energy along: each joule of work is paid for by a joule of heat.',
    tex: '\\hl{coral}{Q} = \\hl{teal}{W} = \\int_{V_1}^{V_2}\\frac{nRT}{V}\\,dV \\\\ = nRT\\ln(V_2/V_1)',
    formulaId: 'isothermal-work',
    scene: 'isothermal',
  },
  {
    title: 'Expand with no heat at all',
    text: 'Insulate the cylinder, and the work has to come out of $U$. Put $P = nRT/V$ into the first law, separate the variables and integrate. With $\\gamma = 1 + R/C_V$, you find that $TV^{\\gamma-1}$ stays fixed, and so does $PV^\\gamma$. This adiabatic curve falls more steeply than the isotherm, because the gas cools as it expands.',
    tex: 'nC_V\\,dT = -\\hl{teal}{P\\,dV} \\\\ dT/T = -(\\gamma - 1)\\,dV/V \\\\ \\hl{yellow}{PV^\\gamma} = \\text{constant}',
    formulaId: 'adiabatic-pressure-volume',
    scene: 'adiabatic',
  },
  {
    title: 'Start a fire with air',
    text: 'A fire piston is a narrow tube with a scrap of tinder at the bottom. Slam the plunger down, and heat has no time to escape. Air has $\\gamma = 1.4$, so squeezing it to a twentieth of its volume takes it from 285 K to 945 K, about 670 °C. The tinder lights. A diesel engine ignites its fuel this way.',
    tex: 'T_2 = T_1(V_1/V_2)^{\\gamma-1} \\\\ = \\hl{blue}{285\\ \\mathrm{K}} \\times 20^{0.4} = \\hl{coral}{945\\ \\mathrm{K}}',
    formulaId: 'adiabatic-temperature-volume',
    scene: 'example',
  },
  {
    title: 'Heat is not temperature',
    text: 'It is tempting to read “no heat” as “no change in temperature.” Compare two compressions that each take 100 J of work, so $W$ = −100 J. In the isothermal one, the temperature holds only because 100 J of heat leaves. In the adiabatic one, no heat leaves, and that is exactly why the gas gets hotter.',
    tex: '\\Delta T = 0\\colon\\ \\hl{coral}{Q} = \\hl{teal}{W} \\\\ Q = 0\\colon\\ \\Delta U = -\\hl{teal}{W}',
    formulaId: 'first-law-thermodynamics',
    scene: 'comparison',
  },
  {
    title: 'When there is no path',
    text: 'These curves assume that the gas has one pressure at every moment. Burst a wall into a vacuum and it does not. The gas pushes on nothing, so $W = 0$ although its volume grows. With $Q = 0$ as well, an ideal gas ends at its starting temperature. The first law survives, but $PV^\\gamma$ is not constant.',
    tex: 'Q = W = 0 \\ \\Rightarrow\\ \\hl{link}{\\Delta U} = 0',
    formulaId: 'first-law-thermodynamics',
    scene: 'free-expansion',
  },
]);
