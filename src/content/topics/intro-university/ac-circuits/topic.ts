import { defineTopic } from '@/domain/catalog/topic';

export const topic = defineTopic({
  id: 'ac-circuits',
  title: 'AC circuits',
  stage: 'intro-university',
  branch: 'electromagnetism',
  icon: 'analytics-outline',
  summary:
    'Reactance, phase and resonance: how resistors, inductors and capacitors share an alternating voltage.',
  keywords: [
    'alternating current',
    'rms',
    'peak voltage',
    'reactance',
    'impedance',
    'phasor',
    'phase angle',
    'RLC',
    'LC circuit',
    'resonance',
    'tuning',
    'power factor',
    'average power',
  ],
  formulaIds: [
    'rms-voltage',
    'rms-current',
    'inductive-reactance',
    'capacitive-reactance',
    'rlc-impedance',
    'ac-ohms-law',
    'rlc-phase-angle',
    'lc-resonant-frequency',
    'ac-average-power',
    'power-factor',
  ],
  tips: [
    {
      kind: 'setup',
      text: 'Draw the phasors: $R$ along the current, $X_L$ a quarter turn ahead and $X_C$ a quarter turn behind.',
    },
    {
      kind: 'mistake',
      text: 'The rms voltages across R, L and C do not add to the supply voltage, because they peak at different times.',
    },
    {
      kind: 'check',
      text: 'The impedance of a series circuit is never below $R$, and equals $R$ only at resonance.',
    },
  ],
});
