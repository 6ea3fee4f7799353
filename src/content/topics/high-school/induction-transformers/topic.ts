import { defineTopic } from '@/domain/catalog/topic';

export const topic = defineTopic({
  id: 'induction-transformers',
  title: 'Induction and transformers',
  stage: 'high-school',
  branch: 'electromagnetism',
  icon: 'swap-horizontal-outline',
  summary:
    'A changing magnetic flux makes a voltage: the idea behind generators, transformers and the power grid.',
  keywords: [
    'electromagnetic induction',
    "Faraday's law",
    "Lenz's law",
    'magnetic flux',
    'weber',
    'induced emf',
    'motional emf',
    'generator',
    'dynamo',
    'alternator',
    'transformer',
    'step-up',
    'step-down',
    'turns ratio',
    'back emf',
    'eddy current',
  ],
  formulaIds: [
    'magnetic-flux',
    'faradays-law',
    'induced-emf-changing-field',
    'motional-emf',
    'rotating-rod-emf',
    'generator-peak-emf',
    'transformer-voltage',
    'transformer-current',
    'transformer-power',
    'motor-back-emf',
  ],
  tips: [
    {
      kind: 'setup',
      text: 'Name what changes (the field, the area or the angle) and write down the flux before and after.',
    },
    {
      kind: 'mistake',
      text: 'A steady flux induces nothing, however large. Only a changing flux does, which is why a transformer does not work on steady DC.',
    },
    {
      kind: 'check',
      text: 'A transformer that steps the voltage up steps the current down. Power out can never exceed power in.',
    },
  ],
});
