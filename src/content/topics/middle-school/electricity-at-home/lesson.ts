import { defineLesson } from '@/domain/catalog/lesson';

export const lesson = defineLesson('electricity-at-home', [
  {
    title: 'Click, and the kitchen is dark',
    text: 'The lamp is on and the kettle is heating. You push down the toaster, and soon everything goes off. All three share one pair of wires in the wall, so their currents add up. A circuit breaker guards those wires, and it has just cut the power. Could you have seen it coming?',
    tex: '\\hl{teal}{I} = I_\\text{lamp} + I_\\text{kettle} + I_\\text{toaster}',
    scene: 'kitchen',
  },
  {
    title: 'Watts measure how fast',
    text: 'Voltage $V$ tells you how many joules each coulomb of charge delivers. Current $I$ tells you how many coulombs arrive each second. Multiply them and you get joules per second. That is power $P$, measured in watts (W). You will find it on the label of almost every appliance.',
    tex: '\\hl{coral}{P} = \\hl{yellow}{V} \\times \\hl{teal}{I}',
    formulaId: 'electric-power',
    scene: 'power',
  },
  {
    title: 'Read the labels',
    text: 'Each appliance gets the full 120 V of a US outlet, so divide its watts by 120 to find its current. A 1440 W kettle draws 12 A, an 840 W toaster 7 A and a 12 W lamp just 0.1 A. Together that is 19.1 A, too much for a 15 A breaker.',
    tex: 'I = \\frac{P}{V} = \\frac{1440\\ \\mathrm{W}}{120\\ \\mathrm{V}} = \\hl{teal}{12\\ \\mathrm{A}}',
    formulaId: 'electric-power',
    scene: 'currents',
  },
  {
    title: 'Why the breaker matters',
    text: 'Even copper wire has a little resistance $R$, so a current warms it. Double the current and twice as much charge passes each second, with each coulomb leaving twice as much energy behind. That makes four times the heat. Inside a wall, an overloaded wire could start a fire.',
    tex: '\\hl{coral}{P} = \\hl{teal}{I^2}\\,R',
    formulaId: 'joule-heating-power',
    scene: 'heating',
  },
  {
    title: 'You pay for energy',
    text: 'The electric meter counts energy $E$: power multiplied by time $t$. Joules are too small for this job, so bills use the kilowatt-hour (kWh). A kilowatt is 1000 W. Keep that up for one hour and you have used 1 kWh, or 3.6 million joules. A 2 kW dryer uses 2 kWh every hour.',
    tex: '\\hl{yellow}{E} = \\hl{coral}{P} \\times t',
    formulaId: 'power',
    scene: 'energy',
  },
  {
    title: 'The price of a warm evening',
    text: 'You run a 1500 W heater from 6 until 10 in the evening. First change watts to kilowatts: 1.5 kW. In 4 hours the heater uses 6 kWh. If each kilowatt-hour costs 20 cents, the evening costs 120 cents, or \\$1.20.',
    tex: '1.5\\ \\mathrm{kW} \\times \\hl{link}{4\\ \\mathrm{h}} = 6\\ \\mathrm{kWh} \\\\ 6 \\times 20\\text{ cents} = \\hl{yellow}{120\\text{ cents}}',
    formulaId: 'electricity-cost',
    scene: 'cost',
  },
  {
    title: 'More watts may cost less',
    text: 'It is tempting to blame the bill on whatever has the most watts. But time counts just as much. The 1440 W kettle runs for 5 minutes and uses 0.12 kWh. A 120 W television that stays on for 4 hours uses four times as much.',
    tex: '\\hl{coral}{0.12\\ \\mathrm{kWh}} < \\hl{blue}{0.48\\ \\mathrm{kWh}}',
    formulaId: 'power',
    scene: 'mistake',
  },
  {
    title: 'Plugged in is not always on',
    text: 'Power times time works only while the power is steady. A refrigerator has a thermostat that switches it on when the food warms and off when it is cold again. If it runs a third of the time, a 150 W refrigerator averages only 50 W. Use the average to estimate a bill.',
    tex: 'E = \\hl{yellow}{P_\\text{average}} \\times t',
    scene: 'thermostat',
  },
]);
