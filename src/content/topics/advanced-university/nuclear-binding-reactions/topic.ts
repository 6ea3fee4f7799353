import { defineTopic } from '@/domain/catalog/topic';

export const topic = defineTopic({
  id: 'nuclear-binding-reactions',
  title: 'Nuclear binding and reactions',
  stage: 'advanced-university',
  branch: 'modern',
  icon: 'flower-outline',
  summary:
    'A nucleus weighs less than its parts, and that missing mass is the energy of fission, fusion and decay.',
  keywords: [
    'nucleus',
    'binding energy',
    'mass defect',
    'nucleon',
    'atomic mass unit',
    'Q-value',
    'fission',
    'fusion',
    'alpha decay',
    'nuclear radius',
    'reactor',
    'shielding',
    'attenuation',
    'isotope',
  ],
  formulaIds: [
    'nuclear-radius',
    'mass-defect',
    'nuclear-binding-energy',
    'binding-energy-per-nucleon',
    'reaction-q-value',
    'decay-q-value',
    'alpha-kinetic-energy',
    'fuel-energy-release',
    'radiation-attenuation',
    'rest-energy',
  ],
  tips: [
    {
      kind: 'setup',
      text: 'Use atomic masses throughout, with the hydrogen atom in place of the proton, so that the electron masses cancel.',
    },
    {
      kind: 'mistake',
      text: 'Do not round the masses before subtracting. The answer lives in the third to sixth decimal places.',
    },
    {
      kind: 'check',
      text: 'One atomic mass unit is 931.5 MeV/c², and most nuclei are bound by 7 to 9 MeV per nucleon.',
    },
  ],
});
