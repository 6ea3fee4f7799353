import { defineLesson } from '@/domain/catalog/lesson';

export const lesson = defineLesson('stars-cosmology', [
  {
    title: 'How far is that star?',
    text: 'Hold up a thumb and blink each eye in turn: it jumps against the background. Earth’s orbit does the same for nearby stars. Half of the yearly swing is the parallax $p$, and a parallax of one arcsecond defines one parsec, 3.26 light-years. This triangle is the first rung of a ladder that reaches across the universe.',
    tex: '\\hl{link}{d} = \\frac{\\hl{blue}{1\\ \\mathrm{au}}}{\\tan \\hl{yellow}{p}}',
    formulaId: 'parallax-distance',
    scene: 'parallax',
  },
  {
    title: 'Distance reveals true brightness',
    text: 'A star’s luminosity $L$ spreads over a sphere, so the flux $F$ falls as $1/d^2$. Astronomers quote it as a magnitude $m$, which rises by 5 when the flux drops 100-fold. The absolute magnitude $M$ is what $m$ would be at 10 pc. Calibrate $M$ for one kind of object nearby, and its faintness anywhere gives its distance.',
    tex: '\\hl{yellow}{F} = \\frac{L}{4\\pi \\hl{link}{d}^2} \\\\ m - M = 5\\log_{10}\\frac{\\hl{link}{d}}{10\\ \\mathrm{pc}}',
    formulaId: 'distance-modulus',
    scene: 'inverse-square',
  },
  {
    title: 'Sizing up a point of light',
    text: 'A star’s color gives its temperature, and so its output per square meter. Divide that into $L$ and you have its area. Cool Betelgeuse can outshine the Sun so vastly only by being hundreds of times wider. Hot, faint Sirius B must be as small as Earth. It is a white dwarf. Some of these, fed by a companion, explode as beacons visible across billions of light-years.',
    tex: 'L = 4\\pi \\hl{link}{R}^2\\,\\sigma T^4',
    formulaId: 'stellar-luminosity',
    scene: 'stellar-sizes',
  },
  {
    title: 'Distant galaxies move apart',
    text: 'Those beacons show that the farther a galaxy is, the faster it recedes. Suppose galaxies keep fixed coordinates $\\chi$ on a grid whose scale $a(t)$ grows. Every distance is then $d = a\\chi$. Differentiate, and speed is proportional to distance. Today’s value of $\\dot a/a$ is the Hubble constant $H_0$. Bound systems, such as a galaxy itself, do not expand.',
    tex: '\\hl{teal}{v} = \\dot a\\chi = \\frac{\\dot a}{a}\\,d = H_0\\,d',
    formulaId: 'hubbles-law',
    scene: 'expansion',
  },
  {
    title: 'Light stretches on the way',
    text: 'Successive crests of a light wave cross the same coordinate distance, $\\int c\\,dt/a$. So the time between them, divided by $a$, is the same at both ends: the wavelength grows with the universe. The redshift $z$ tells you how much space has expanded since the light left. For small $z$ it acts as a Doppler shift, with $v \\approx cz$.',
    tex: '1 + z = \\frac{\\hl{coral}{\\lambda_o}}{\\hl{blue}{\\lambda_s}} = \\frac{a_\\text{now}}{a_\\text{then}}',
    formulaId: 'redshift',
    scene: 'redshift',
  },
  {
    title: 'One supernova dates the universe',
    text: 'A white dwarf supernova peaks at $M = -19.3$. This one appears at $m = 15.7$, so $m - M = 35$ and it lies 100 Mpc away. Its galaxy has $z = 0.0233$, or 7000 km/s. At that speed, it would have been right beside us $1/H_0$ ago: 14 billion years.',
    tex: '\\hl{yellow}{H_0} = \\frac{\\hl{teal}{7000\\ \\mathrm{km/s}}}{\\hl{link}{100\\ \\mathrm{Mpc}}} \\\\ = 2.3\\times10^{-18}\\ \\mathrm{s^{-1}}',
    formulaId: 'hubble-time',
    scene: 'hubble-diagram',
  },
  {
    title: 'We are not the center',
    text: 'With everything rushing away from us, it is tempting to picture an explosion that happened here. Move to another galaxy, B, and subtract its velocity from all the others. Its astronomers find the same law, with the same constant, centered on themselves. A uniform expansion has no center. The Big Bang happened everywhere.',
    tex: '\\hl{coral}{\\mathbf{v} - \\mathbf{v}_B} = H_0\\,(\\mathbf{d} - \\mathbf{d}_B)',
    formulaId: 'hubbles-law',
    scene: 'no-center',
  },
  {
    title: 'The rate has not been steady',
    text: 'Gravity brakes the expansion. A galaxy just escapes the sphere inside it when $\\frac{1}{2}(H_0 d)^2 = \\frac{4}{3}\\pi G\\rho d^2$, which defines a critical density. With that much matter the universe would be only $2/(3H_0)$ old, younger than the oldest stars. Ours has about that density, but 70% is dark energy, which speeds expansion up. So $1/H_0$ is nearly right by coincidence.',
    tex: '\\hl{coral}{\\rho_c} = \\frac{3H_0^2}{8\\pi G}',
    formulaId: 'critical-density',
    scene: 'scale-factor',
  },
]);
