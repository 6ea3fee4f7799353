import { defineLesson } from '@/domain/catalog/lesson';

export const lesson = defineLesson('blackbody-radiation', [
  {
    title: 'The peephole of a kiln',
    text: 'A cold kiln’s peephole is blacker than any paint: light that enters bounces until it is absorbed. Fire the kiln and the same hole glows, while the pots inside fade into one even color. Radiation in equilibrium forgets what the walls are made of. Its energy per unit volume and frequency, $u_f$, depends on temperature alone, and we can derive it.',
    tex: '\\hl{yellow}{u_f} = \\text{mode density} \\\\ \\times\\ \\text{energy per mode}',
    scene: 'cavity',
  },
  {
    title: 'Count the standing waves',
    text: 'In a cube of side $L$, a mode fits whole numbers of half waves along each edge, so $f = c|\\mathbf{n}|/(2L)$. Each is a lattice point $\\mathbf{n}$. The $dN$ modes near one frequency fill an eighth of a spherical shell, with two polarizations apiece. The shell grows as $f^2$, so high frequencies have far more modes.',
    tex: 'dN = 2\\cdot\\tfrac{1}{8}\\cdot\\hl{teal}{4\\pi n^2\\,dn} \\\\ \\frac{1}{L^3}\\frac{dN}{df} = \\frac{8\\pi f^2}{c^3}',
    scene: 'modes',
  },
  {
    title: 'A prediction of infinity',
    text: 'Each mode is an oscillator, and classical equipartition gives every oscillator a mean energy $k_\\mathrm{B} T$. At low frequency that matches the measurements. But there is no highest mode, so the total diverges: every oven should blaze with ultraviolet and X-rays. The counting is sound. The energy per mode must be wrong.',
    tex: '\\int_0^\\infty \\hl{coral}{\\frac{8\\pi f^2}{c^3}\\,k_\\mathrm{B} T}\\;df = \\infty',
    scene: 'catastrophe',
  },
  {
    title: 'Energy comes in steps',
    text: 'Allow a mode only the energies $nhf$, each with Boltzmann weight $e^{-nx}$, where $x = hf/(k_\\mathrm{B}T)$. The sums are geometric series. When the steps are small beside $k_\\mathrm{B} T$, many rungs are occupied and the mean is still nearly $k_\\mathrm{B} T$. When even the first step is far larger, the mode is almost always empty.',
    tex: '\\hl{yellow}{E} = \\frac{\\sum nhf\\,\\hl{teal}{e^{-nx}}}{\\sum \\hl{teal}{e^{-nx}}} = \\frac{hf}{e^{x} - 1}',
    formulaId: 'planck-mean-energy',
    scene: 'ladders',
  },
  {
    title: 'Planck’s law and its peak',
    text: 'Multiply the mode density by that mean energy. A factor $c/(4\\pi)$ turns energy density into radiance, and $|df/d\\lambda| = c/\\lambda^2$ puts it per unit wavelength. Setting the slope to zero gives $x = 5(1 - e^{-x})$, so the peak is always at $x = 4.965$. A hotter body is brighter at every wavelength, and peaks at a shorter one.',
    tex: '\\hl{coral}{B} = \\frac{2hc^2}{\\lambda^5}\\,\\frac{1}{e^{hc/\\lambda k_\\mathrm{B} T} - 1} \\\\ \\hl{yellow}{\\lambda_\\text{max}}\\,T = 2.898\\ \\mathrm{mm{\\cdot}K}',
    formulaId: 'planck-law',
    scene: 'spectrum',
  },
  {
    title: 'Take the Sun’s temperature',
    text: 'Sunlight fits a curve that peaks at 502 nm, so $T$ = 2.898 mm·K ÷ 502 nm = 5770 K. For the power, integrate over the spectrum and all outward directions. Changing the variable to $x$ pulls out $T^4$ and leaves a pure number, $\\pi^4/15$. Each square meter of the Sun radiates 63 MW.',
    tex: 'I = \\frac{2\\pi (k_\\mathrm{B} T)^4}{h^3c^2}\\int_0^\\infty\\!\\frac{x^3\\,dx}{e^x - 1} \\\\ = \\sigma T^4 = \\hl{yellow}{6.3\\times10^7\\ \\mathrm{W/m^2}}',
    formulaId: 'blackbody-flux',
    scene: 'sun',
  },
  {
    title: 'One spectrum, two peaks',
    text: 'Do not find the peak frequency from $c/\\lambda_\\text{max}$. A spectrum is power per bin, and equal frequency bins cover ever wider ranges of wavelength toward the red. That moves the maximum from $x = 4.965$ to $x = 2.821$. Per nanometer, sunlight peaks in the green. Per hertz, the very same light peaks in the infrared.',
    tex: '\\frac{c}{\\hl{coral}{f_\\text{max}}} = 1.76\\,\\hl{teal}{\\lambda_\\text{max}}',
    formulaId: 'wien-frequency-law',
    scene: 'two-peaks',
  },
  {
    title: 'Real surfaces fall short',
    text: 'Planck’s curve is the ceiling for thermal emission. A real surface emits a fraction $\\varepsilon$ of it, equal to the fraction that it absorbs at that wavelength. A bare, shiny metal manages less than half, and a thin gas glows only in its bands. An LED or a laser is not in thermal equilibrium, so its color is no thermometer.',
    tex: '\\hl{blue}{B_\\text{real}} = \\varepsilon(\\lambda)\\,\\hl{coral}{B} \\qquad \\varepsilon \\le 1',
    formulaId: 'stefan-boltzmann-law',
    scene: 'emissivity',
  },
]);
