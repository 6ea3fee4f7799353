import { defineLesson } from '@/domain/catalog/lesson';

export const lesson = defineLesson('hydrogen-spin', [
  {
    title: 'Clouds instead of orbits',
    text: 'Light from a sunspot shows single spectral lines split into several, so one energy level must hide several states. Because the Coulomb force depends only on distance, hydrogen’s wave function separates into a radial part and an angular part. The number $n$ sets the energy. Two more, $\\ell$ and $m_\\ell$, set the cloud’s shape and its angular momentum. Each cloud is drawn at its own scale.',
    tex: '\\psi = R_{n\\ell}(r)\\,\\hl{link}{Y_{\\ell m_\\ell}(\\theta, \\phi)}',
    scene: 'orbitals',
  },
  {
    title: 'The wave must meet itself',
    text: 'Angular momentum about the $z$ axis measures how fast the phase winds around that axis. A state with a definite value varies as $e^{im_\\ell\\phi}$. Go once around and you are back at the same point, so the wave must have the same value. That forces $m_\\ell$ to be a whole number, and $L_z$ comes in steps of $\\hbar$.',
    tex: '\\hl{yellow}{L_z}\\psi = -i\\hbar\\frac{\\partial\\psi}{\\partial\\phi} = \\hl{link}{m_\\ell}\\hbar\\,\\psi',
    formulaId: 'angular-momentum-z-component',
    scene: 'ring',
  },
  {
    title: 'Count the states',
    text: 'The wave must also stay finite at the poles. That allows only $L^2 = \\ell(\\ell + 1)\\hbar^2$, with $m_\\ell$ running from $-\\ell$ to $\\ell$. The radial wave dies away only if $\\ell < n$. Add up the $2\\ell + 1$ states for each $\\ell$, and shell $n$ has $n^2$ orbitals, all with the same energy.',
    tex: 'L = \\sqrt{\\hl{teal}{\\ell(\\ell + 1)}}\\,\\hbar \\\\ |m_\\ell| \\le \\ell < n',
    formulaId: 'orbital-angular-momentum',
    scene: 'states',
  },
  {
    title: 'It never points straight up',
    text: 'It is easy to write $L = \\ell\\hbar$, but that is only the largest component. For $\\ell = 2$ the length is $\\sqrt6\\,\\hbar$, so the vector stays at least 35° from the axis. Perfect alignment would make $L_x$ and $L_y$ both exactly zero, which the uncertainty principle forbids. Its direction around the cone is undetermined.',
    tex: '\\cos\\theta = \\frac{\\hl{yellow}{L_z}}{\\hl{teal}{L}} = \\frac{m_\\ell}{\\sqrt{\\ell(\\ell + 1)}}',
    formulaId: 'angular-momentum-cone-angle',
    scene: 'cones',
  },
  {
    title: 'A magnet tells them apart',
    text: 'A circulating electron is a current loop, with a magnetic moment $\\mu_z = -eL_z/(2m_\\mathrm{e})$. In a field along $z$ its energy is $-\\mu_z B$, so each $m_\\ell$ shifts by a different amount. The step is set by the Bohr magneton, $\\mu_\\mathrm{B}$ = 58 µeV per tesla. This Zeeman effect is what splits the lines from a sunspot.',
    tex: '\\Delta E = \\frac{e\\hbar}{2m_\\mathrm{e}}m_\\ell B = \\hl{link}{m_\\ell}\\,\\hl{yellow}{\\mu_\\mathrm{B} B}',
    formulaId: 'zeeman-shift',
    scene: 'zeeman',
  },
  {
    title: 'Two spots, not one',
    text: 'An uneven field pushes on a magnetic moment. Ground-state hydrogen has $\\ell = 0$, so a beam of it should pass straight through. Instead it splits in two. No whole $\\ell$ makes $2\\ell + 1$ even. The electron has its own angular momentum, spin $\\tfrac12$. Its g-factor, $g_s \\approx 2$, makes it twice as magnetic as the orbital kind. Every orbital doubles, giving $2n^2$ states in a shell.',
    tex: 'S_z = m_s\\hbar \\qquad m_s = \\hl{teal}{+\\tfrac12},\\ \\hl{yellow}{-\\tfrac12}',
    formulaId: 'shell-capacity',
    scene: 'stern-gerlach',
  },
  {
    title: 'Flip a spin with microwaves',
    text: 'Put an unpaired electron in a 0.35 T field. Its two spin states shift by $\\pm\\tfrac12 g_s\\mu_\\mathrm{B} B$, so the gap is 2.00 × 57.9 µeV/T × 0.35 T = 40.5 µeV. A photon of that energy has a frequency of 9.8 GHz, exactly the rate at which a tilted spin precesses. Chemists use this resonance to detect free radicals.',
    tex: '\\Delta E = g_s\\mu_\\mathrm{B}\\hl{blue}{B} \\\\ f = \\Delta E/h = \\hl{yellow}{9.8\\ \\mathrm{GHz}}',
    formulaId: 'electron-spin-splitting',
    scene: 'resonance',
  },
  {
    title: 'Spin and orbit interact',
    text: 'An orbiting electron feels a magnetic field from the nucleus moving past it. That couples spin and orbit into a total $J$, and splits the 2p level by 45 µeV with no magnet at all. A weak field then shifts each state in proportion to its component $m_J$ and the level’s Landé factor $g_J$. Approaching a tesla, the applied field rivals the coupling, and this formula fails too.',
    tex: '\\Delta E = \\hl{link}{g_J m_J}\\,\\mu_\\mathrm{B} B',
    formulaId: 'lande-g-factor',
    scene: 'limits',
  },
]);
