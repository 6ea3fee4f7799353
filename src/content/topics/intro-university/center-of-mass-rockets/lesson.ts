import { defineLesson } from '@/domain/catalog/lesson';

export const lesson = defineLesson('center-of-mass-rockets', [
  {
    title: 'One point flies true',
    text: 'Toss a hammer and its handle loops wildly. Yet one point, near the head, traces the same clean parabola that a pebble would. That point is the center of mass: the average position of all the parts, each weighted by its mass. Understanding why it moves so simply also explains how a rocket works in empty space.',
    tex: '\\hl{yellow}{x_\\text{cm}} = \\frac{m_1x_1 + m_2x_2}{m_1 + m_2}',
    formulaId: 'center-of-mass-two-bodies',
    scene: 'hammer',
  },
  {
    title: 'Internal forces cancel',
    text: 'Differentiate the definition twice: total mass $M$ times $a_\\text{cm}$ is the sum of all forces on all parts. Forces between parts come in equal and opposite pairs, so only external ones survive. Walk along a raft and it slides back beneath you, leaving the center of mass where it was. To go forward, you must send something else backward.',
    tex: 'M\\hl{yellow}{a_\\text{cm}} = \\sum_i m_i a_i = F_\\text{ext}',
    scene: 'raft',
  },
  {
    title: 'One puff of exhaust',
    text: 'A rocket carries its own supply of something to send backward. Drift alongside it, so that its momentum is zero. It ejects a little gas at speed $v_e$, and its mass $m$ changes by $dm$, a negative amount. The total momentum must stay zero, so the rocket gains $dv$. Ejecting a mass $R$ every second gives a steady thrust $F$.',
    tex: 'm\\,\\hl{teal}{dv} = \\hl{coral}{-v_e\\,dm} \\qquad F = v_eR',
    formulaId: 'rocket-thrust',
    scene: 'recoil',
  },
  {
    title: 'Add up the puffs',
    text: 'The speed gained per kilogram of propellant is $v_e/m$. The first kilograms add little, because they must push all the propellant still on board. The last ones push a nearly empty shell. Integrating these gains as the mass falls from $m_0$ to $m_f$ gives the rocket equation. The burn rate has dropped out: only the mass ratio and $v_e$ matter.',
    tex: '\\hl{teal}{\\Delta v} = -\\int_{m_0}^{m_f}\\hl{coral}{\\frac{v_e}{m}}\\,dm = v_e\\ln\\frac{m_0}{m_f}',
    formulaId: 'rocket-equation',
    scene: 'integral',
  },
  {
    title: 'Burning an upper stage',
    text: 'A 20 t stage holds 16 t of propellant and ejects it at 3.4 km/s. The final mass is what remains, 4 t, so the mass ratio is 5 and the stage gains 5.5 km/s. The first half of the propellant supplied only 1.7 km/s of that. To double the gain you would have to square the ratio, to 25.',
    tex: '\\Delta v = 3.4\\ \\mathrm{km/s} \\times \\ln\\frac{20}{4} \\\\ = \\hl{teal}{5.5\\ \\mathrm{km/s}}',
    formulaId: 'rocket-equation',
    scene: 'example',
  },
  {
    title: 'Faster than its own exhaust',
    text: 'A gain of 5.5 km/s from 3.4 km/s exhaust looks impossible if you think of $v_e$ as a speed limit. But $v_e$ is measured from the rocket, and the propellant already travels with it. However fast the rocket goes, each puff’s velocity changes by $v_e$, so the thrust is the same. Late in the burn, the exhaust itself moves forward.',
    tex: '\\hl{coral}{v_\\text{gas}} = \\hl{teal}{v} - v_e',
    scene: 'mistake',
  },
  {
    title: 'Gravity charges by the second',
    text: 'The derivation assumed no external force. In a vertical climb, gravity takes away 9.81 m/s every second, so a 160 s burn loses 1.6 km/s, and air drag takes more. Now the burn rate does matter. That is why launchers burn hard, and tip toward the horizontal as the air thins.',
    tex: '\\Delta v = \\hl{teal}{v_e\\ln\\frac{m_0}{m_f}} - \\hl{coral}{gt}',
    formulaId: 'rocket-vertical-burn',
    scene: 'limits',
  },
]);
