import { defineTopic } from '@/domain/catalog/topic';

export const topic = defineTopic({
  id: 'radioactivity',
  title: 'Radioactivity',
  stage: 'high-school',
  branch: 'modern',
  icon: 'nuclear-outline',
  summary:
    'Unstable nuclei decay at random, yet a large sample halves on a schedule that can date a bone or set a dose.',
  keywords: [
    'radioactive decay',
    'half-life',
    'decay constant',
    'activity',
    'becquerel',
    'curie',
    'alpha',
    'beta',
    'gamma',
    'isotope',
    'carbon dating',
    'radiocarbon',
    'exponential decay',
    'dose',
    'gray',
    'sievert',
    'radiation',
  ],
  formulaIds: [
    'half-life-decay',
    'remaining-fraction',
    'radioactive-decay-law',
    'decay-constant',
    'activity',
    'activity-half-life',
    'activity-decay',
    'sample-activity',
    'absorbed-dose',
    'equivalent-dose',
  ],
  tips: [
    {
      kind: 'setup',
      text: 'Count half-lives first. If $t/t_{1/2}$ is near 3, about an eighth should be left.',
    },
    {
      kind: 'mistake',
      text: 'Two half-lives leave a quarter, not nothing. Each one halves whatever remains.',
    },
    { kind: 'mistake', text: 'For an activity in becquerels, the half-life must be in seconds.' },
  ],
});
