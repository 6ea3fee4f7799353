import { defineTopic } from '@/domain/catalog/topic';

export const topic = defineTopic({
  id: 'measurement-uncertainty',
  title: 'Measurement and uncertainty',
  stage: 'intro-university',
  branch: 'mechanics',
  icon: 'locate-outline',
  summary:
    'A measurement means little without its uncertainty. Propagation rules carry that uncertainty through a calculation and show whether two results really disagree.',
  keywords: [
    'uncertainty',
    'error analysis',
    'error propagation',
    'percent uncertainty',
    'percent error',
    'relative uncertainty',
    'quadrature',
    'standard deviation',
    'standard error',
    'precision',
    'accuracy',
    'systematic error',
    'random error',
    'significant figures',
    'lab report',
  ],
  formulaIds: [
    'relative-uncertainty',
    'percent-error',
    'uncertainty-of-sum',
    'uncertainty-of-product',
    'uncertainty-of-power',
    'standard-error',
    'resolution-uncertainty',
    'counting-uncertainty',
    'discrepancy-in-sigmas',
    'weighted-mean',
  ],
  labId: 'pendulum',
  tips: [
    {
      kind: 'setup',
      text: 'For sums and differences, combine absolute uncertainties. For products, quotients and powers, combine relative ones.',
    },
    {
      kind: 'mistake',
      text: 'Averaging more readings shrinks random scatter only. A miscalibrated instrument is just as wrong after a thousand readings.',
    },
    {
      kind: 'mistake',
      text: 'A square is not a product of two independent values. Squaring doubles the relative uncertainty rather than multiplying it by $\\sqrt{2}$.',
    },
    {
      kind: 'check',
      text: 'A quadrature sum lies between its largest term and the plain sum. Some courses use that plain sum, as a worst case, so check which yours expects.',
    },
  ],
});
