import { defineTopic } from '@/domain/catalog/topic';

export const topic = defineTopic({
  id: 'rc-rl-circuits',
  title: 'RC and RL circuits',
  stage: 'intro-university',
  branch: 'electromagnetism',
  icon: 'hourglass-outline',
  summary:
    'A capacitor’s voltage and an inductor’s current cannot jump, so their circuits settle exponentially.',
  keywords: [
    'RC circuit',
    'RL circuit',
    'time constant',
    'charging',
    'discharging',
    'transient',
    'exponential',
    'inductor',
    'inductance',
    'self-inductance',
    'mutual inductance',
    'henry',
    'back emf',
    'magnetic energy',
  ],
  formulaIds: [
    'rc-time-constant',
    'capacitor-charging-voltage',
    'capacitor-discharging-voltage',
    'rl-time-constant',
    'rl-current-growth',
    'rl-current-decay',
    'inductor-emf',
    'inductor-energy',
    'solenoid-inductance',
    'inductance-flux-linkage',
  ],
  tips: [
    {
      kind: 'setup',
      text: 'Find the state just after switching and the state long after. Capacitor voltage and inductor current are the same just after the switch moves as just before.',
    },
    {
      kind: 'mistake',
      text: 'More resistance slows an RC circuit ($\\tau = RC$) but speeds up an RL circuit ($\\tau = L/R$).',
    },
    {
      kind: 'check',
      text: 'One time constant completes 63% of the change, and five complete more than 99%.',
    },
  ],
});
