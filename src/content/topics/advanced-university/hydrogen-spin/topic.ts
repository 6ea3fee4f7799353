import { defineTopic } from '@/domain/catalog/topic';

export const topic = defineTopic({
  id: 'hydrogen-spin',
  title: 'Hydrogen and spin',
  stage: 'advanced-university',
  branch: 'modern',
  icon: 'arrow-up-circle-outline',
  summary:
    "Quantum numbers fix an electron's angular momentum, and a magnetic field splits the levels that they label.",
  keywords: [
    'quantum numbers',
    'orbital angular momentum',
    'spin',
    'magnetic moment',
    'Bohr magneton',
    'Zeeman effect',
    'Stern-Gerlach',
    'Larmor precession',
    'Landé g-factor',
    'Pauli exclusion',
    'shell',
    'Moseley',
    'characteristic X-ray',
    'electron spin resonance',
  ],
  formulaIds: [
    'orbital-angular-momentum',
    'angular-momentum-z-component',
    'angular-momentum-cone-angle',
    'orbital-magnetic-moment',
    'zeeman-shift',
    'electron-spin-splitting',
    'larmor-frequency',
    'shell-capacity',
    'moseley-law',
    'lande-g-factor',
  ],
  tips: [
    {
      kind: 'setup',
      text: 'List the allowed values in order: $\\ell$ runs from 0 to $n - 1$, and $m_\\ell$ from $-\\ell$ to $\\ell$.',
    },
    {
      kind: 'mistake',
      text: 'The magnitude of $L$ is $\\sqrt{\\ell(\\ell + 1)}\\,\\hbar$. Only its largest component is $\\ell\\hbar$.',
    },
    {
      kind: 'check',
      text: 'A field of one tesla shifts a level by about 58 µeV for each unit of $m_\\ell$, tiny beside the level spacing.',
    },
  ],
});
