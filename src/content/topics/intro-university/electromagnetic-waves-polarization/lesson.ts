import { defineLesson } from '@/domain/catalog/lesson';

export const lesson = defineLesson('electromagnetic-waves-polarization', [
  {
    title: 'Light has a sideways direction',
    text: 'Tilt your head while wearing polarized sunglasses, and a laptop screen can go black. So something in light must point across the beam. It is an electric field, oscillating in step with a magnetic field at right angles to it. The line along which the electric field points is the wave’s polarization.',
    tex: '\\hl{coral}{E_y} = E_0\\sin(kx - \\omega t) \\\\ \\hl{blue}{B_z} = B_0\\sin(kx - \\omega t)',
    scene: 'fields',
  },
  {
    title: 'Only one speed works',
    text: 'Let the front of a wave sweep into a fixed loop of height $h$. The magnetic flux grows at the rate $Bhc$, and Faraday’s law equates that to $Eh$. For a loop in the perpendicular plane, the Ampère–Maxwell law gives $B = \\mu_0\\varepsilon_0 cE$. Both hold only if $c$ is 3.00 × 10⁸ m/s.',
    tex: '\\hl{coral}{E} = \\hl{teal}{c}\\hl{blue}{B} \\qquad \\hl{teal}{c} = \\frac{1}{\\sqrt{\\mu_0\\varepsilon_0}}',
    formulaId: 'em-field-ratio',
    scene: 'wavefront',
  },
  {
    title: 'The fields carry energy',
    text: 'Because $E = cB$, the two fields store equal energy, $\\varepsilon_0 E^2$ per volume in total. Everything within $c\\,\\Delta t$ of a window crosses it in time $\\Delta t$, so the intensity is $c$ times the average energy density. Sunlight above the atmosphere, at 1361 W/m², matches a sine wave with a peak field of 1.0 kV/m.',
    tex: '\\hl{yellow}{I} = \\hl{teal}{c}\\,\\varepsilon_0\\langle E^2 \\rangle = \\tfrac{1}{2}c\\varepsilon_0\\hl{coral}{E_0^2}',
    formulaId: 'em-wave-intensity',
    scene: 'intensity',
  },
  {
    title: 'And they push',
    text: 'In a surface, $E$ drives a charge sideways at speed $v$, doing work at the rate $qvE$. Meanwhile $B$ pushes it forward with force $qvB$, which is that rate divided by $c$. So absorbing energy $U$ delivers momentum $U/c$, and reflecting it delivers twice that. The pressure $p$ of sunlight on a mirror is 9.1 µPa, enough to steer a solar sail.',
    tex: '\\hl{link}{p_\\text{black} = \\frac{I}{c}} \\qquad \\hl{blue}{p_\\text{mirror} = \\frac{2I}{c}}',
    formulaId: 'radiation-pressure-reflected',
    scene: 'pressure',
  },
  {
    title: 'A polarizer takes a component',
    text: 'Split the electric field into parts along and across a polarizer’s axis. The filter absorbs the part across and passes the rest, so the light leaves polarized along the axis. Intensity goes as the field squared, which gives Malus’s law. At 90° nothing is left: there is your black screen.',
    tex: '\\hl{teal}{E} = \\hl{coral}{E_0}\\cos\\theta \\qquad \\hl{yellow}{I} = I_0\\cos^2\\theta',
    formulaId: 'malus-law',
    scene: 'malus',
  },
  {
    title: 'Sunlight through two filters',
    text: 'Sunlight is unpolarized: its field direction changes rapidly and at random. Averaged over all angles, $\\cos^2\\theta$ is one half, so a vertical polarizer cuts 800 W/m² to 400 W/m². That light is now vertically polarized. A second filter turned by 30° passes three quarters of it.',
    tex: 'I = \\tfrac{1}{2}(800)\\cos^2\\hl{link}{30^\\circ} = \\hl{yellow}{300\\ \\mathrm{W/m^2}}',
    formulaId: 'malus-law',
    scene: 'example',
  },
  {
    title: 'Light forgets the first filter',
    text: 'Add a third, horizontal filter. It is crossed with the first, so you might write $\\cos^2 90^\\circ$ and expect darkness. But the light reaching it is polarized at 30°, only 60° from its axis. Always measure $\\theta$ from the previous filter. Take the middle one away, and the beam really does go dark.',
    tex: 'I = 300\\cos^2(\\hl{link}{90^\\circ - 30^\\circ}) \\\\ = \\hl{yellow}{75\\ \\mathrm{W/m^2}}',
    formulaId: 'malus-law',
    scene: 'mistake',
  },
  {
    title: 'Where the vacuum ends',
    text: 'Our field formulas assume a vacuum. In matter the speed drops to $c/n$, and a surface reflects the two polarizations unequally. The reflection comes from oscillating charges, which cannot radiate along their line of motion. So at Brewster’s angle $\\theta_B$, where the two outgoing rays are perpendicular, one polarization is not reflected at all. Glare from a lake is then polarized horizontally, and polarized sunglasses block it.',
    tex: '\\tan\\hl{teal}{\\theta_B} = \\frac{\\hl{blue}{n_2}}{n_1}',
    formulaId: 'brewster-angle',
    scene: 'brewster',
  },
]);
