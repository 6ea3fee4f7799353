import type { QuestionSet } from '@/domain/practice/templates/questionSet';

export const questions: QuestionSet = {
  topicId: 'damped-driven-oscillators',
  misconceptions: {
    'ignored-damping': {
      title: 'Leaving out the damping',
      hint: 'That is what a system with no losses would do. Where does the damping enter?',
    },
    'missing-two': {
      title: 'Dropping the 2 in critical damping',
      hint: 'Critical damping makes the discriminant of $ms^2 + bs + k$ zero. Write it out, with its numerical factor.',
    },
    'energy-for-amplitude': {
      title: 'Mixing up amplitude and energy decay',
      hint: 'Energy goes as amplitude squared, so the two decay at different rates. Which does the question describe?',
    },
    'linear-decay': {
      title: 'Treating the decay as linear',
      hint: 'Each cycle removes the same fraction of what is left, not the same amount.',
    },
    'common-logarithm': {
      title: 'Using the base-10 logarithm',
      hint: 'The envelope is a power of $e$. Which logarithm undoes it?',
    },
    'ignored-cycle-count': {
      title: 'Not dividing by the number of cycles',
      hint: 'The decrement describes a single cycle. How many lie between these two peaks?',
    },
    'static-response': {
      title: 'Using the static stretch for a driven mass',
      hint: '$F_0/k$ holds only when the force changes slowly. Here the mass has to be accelerated back and forth too.',
    },
    'assumed-resonance': {
      title: 'Assuming the drive is at resonance',
      hint: 'The spring and inertia terms cancel only at the natural frequency. Compare the drive with it.',
    },
    'hertz-for-angular': {
      title: 'Mixing up frequency and angular frequency',
      hint: 'One cycle is $2\\pi$ radians. Which kind of frequency does the formula take?',
    },
    'half-width': {
      title: 'Mixing up half width and full width',
      hint: 'The bandwidth runs from the half-power point below the peak to the one above it.',
    },
    'critical-for-actual': {
      title: 'Assuming the damping is critical',
      hint: 'The damping ratio says what fraction of the critical value is needed.',
    },
    'free-frequency-persists': {
      title: 'Expecting the free frequency to persist',
      hint: 'Motion at the oscillator’s own frequency carries a decaying exponential. What is left long afterward?',
    },
    'transient-persists': {
      title: 'Expecting beats to last forever',
      hint: 'Beats need two frequencies. Does damping let both survive?',
    },
    'more-damping-faster': {
      title: 'Thinking more damping settles faster',
      hint: 'The damper resists all motion, including the motion back toward equilibrium.',
    },
    'damping-causes-overshoot': {
      title: 'Mixing up overdamped and underdamped',
      hint: 'Overshoot needs complex roots. Does raising $b$ make $b^2 - 4mk$ negative or positive?',
    },
    'always-in-phase': {
      title: 'Thinking displacement follows the force',
      hint: 'Power is force times velocity. Which quantity must keep step with the force to absorb the most?',
    },
    'inertia-dominates': {
      title: 'Using the high-frequency phase at resonance',
      hint: 'The mass moves opposite to the force when inertia dominates. At resonance, what has happened to the inertia term?',
    },
  },
  templates: [
    {
      id: 'motorcycle-bounce',
      prompt:
        'The rear suspension of a motorcycle carries {m} on a spring of {k}, with a damping coefficient of {b}. At what angular frequency does it bounce after a bump? Give three significant figures.',
      parameters: {
        m: '120 to 160 step 10 kg',
        k: '18.0 to 24.0 step 1.0 kN/m',
        b: '1300 to 1900 step 100 kg/s',
      },
      steps: [
        {
          text: 'Damping lowers the frequency below $\\sqrt{k/m}$.',
          formulaId: 'damped-angular-frequency',
          unknown: 'omega_d',
        },
      ],
      hintRules: { 'ignored-damping': 'sqrt(k/m)' },
    },
    {
      id: 'produce-scale',
      prompt:
        'A hanging scale has a {k} spring and a moving mass of {m}, load included. What damping coefficient makes it settle fastest without overshooting?',
      parameters: { k: '400 to 900 step 50 N/m', m: '1.2 to 3.6 step 0.2 kg' },
      steps: [
        {
          text: 'The fastest return with no overshoot is critical damping.',
          formulaId: 'critical-damping',
          unknown: 'b_c',
        },
      ],
      hintRules: { 'missing-two': 'b_c/2' },
    },
    {
      id: 'truck-seat',
      prompt:
        'A truck seat and its driver have a mass of {m} and ride on a {k} air spring. The designer wants a damping ratio of {zeta}. What damping coefficient does that take?',
      parameters: {
        m: '85 to 115 step 5 kg',
        k: '5.0 to 8.0 step 0.5 kN/m',
        zeta: '0.25 to 0.45 step 0.05',
      },
      steps: [
        {
          text: 'The damping ratio compares $b$ with the critical value.',
          formulaId: 'damping-ratio',
          unknown: 'b',
        },
      ],
      hintRules: { 'missing-two': 'b/2', 'critical-for-actual': 'b/zeta' },
    },
    {
      id: 'museum-pendulum',
      prompt:
        'The {m} bob of a museum pendulum starts with an amplitude of {A_0}. The air gives it a damping coefficient of {b}. How long does the amplitude take to fall to {A}?',
      parameters: {
        m: '24 to 48 step 4 kg',
        A_0: '1.2 to 1.8 step 0.2 m',
        b: '0.0060 to 0.0095 step 0.0005 kg/s',
        A: '30 to 60 step 10 cm',
      },
      steps: [
        {
          text: 'The amplitude follows the exponential envelope.',
          formulaId: 'damped-amplitude',
          unknown: 't',
        },
      ],
      answerUnit: 'h',
      hintRules: { 'energy-for-amplitude': 't/2', 'common-logarithm': 't/ln(10)' },
    },
    {
      id: 'mast-ring-down',
      prompt:
        'An engineer pulls a lighting mast sideways and lets go. One peak of its sway measures {A_0}, and the peak {n} cycles later measures {A_n}. What is the logarithmic decrement?',
      parameters: { A_0: '60 to 90 step 5 mm', n: '6 to 14 step 2', A_n: '15 to 35 step 5 mm' },
      steps: [
        {
          text: 'Each cycle lowers the natural logarithm of the amplitude by the same amount.',
          formulaId: 'logarithmic-decrement',
          unknown: 'delta',
        },
      ],
      hintRules: {
        'ignored-cycle-count': 'delta*n',
        'common-logarithm': 'delta/ln(10)',
        'linear-decay': '(1 - A_n/A_0)/n',
      },
    },
    {
      id: 'compressor-mount',
      prompt:
        'A {m} compressor stands on mounts with a total stiffness of {k} and a damping coefficient of {b}. Its piston shakes it with a force of amplitude {F_0} at {omega}. What is the steady amplitude?',
      parameters: {
        m: '40 to 60 step 5 kg',
        k: '20 to 30 step 2 kN/m',
        b: '500 to 800 step 50 kg/s',
        F_0: '60 to 120 step 10 N',
        omega: '32 to 40 step 2 rad/s',
      },
      steps: [
        {
          text: 'Find the natural frequency of the compressor on its mounts.',
          formulaId: 'spring-angular-frequency',
          unknown: 'omega',
          result: 'omega_0',
        },
        {
          text: 'The distance from resonance and the damping both limit the motion.',
          formulaId: 'driven-amplitude',
          unknown: 'A',
        },
      ],
      answerUnit: 'mm',
      hintRules: { 'static-response': 'F_0/k', 'assumed-resonance': 'F_0/(b*omega)' },
    },
    {
      id: 'vibrating-sensor',
      prompt:
        'The vibrating blade of a level sensor has an effective mass of {m}. It resonates at {f_0}, and the full width of its peak at half power is {Delta_f}. What is its damping coefficient?',
      parameters: {
        m: '4.0 to 9.0 step 0.5 g',
        f_0: '800 to 1400 step 100 Hz',
        Delta_f: '2.0 to 6.0 step 0.5 Hz',
      },
      steps: [
        {
          text: 'The sharpness of the peak gives the quality factor.',
          formulaId: 'resonance-bandwidth',
          unknown: 'Q',
        },
        {
          text: 'Convert the resonant frequency to radians per second.',
          formulaId: 'angular-frequency',
          unknown: 'omega',
          inputs: { f: 'f_0' },
          result: 'omega_0',
        },
        {
          text: 'The quality factor compares inertia with damping.',
          formulaId: 'oscillator-quality-factor',
          unknown: 'b',
        },
      ],
      hintRules: { 'hertz-for-angular': 'b/(2*pi)', 'half-width': '2*b' },
    },
    {
      id: 'relay-coil-ringing',
      prompt:
        'When a switch opens, a {L} relay coil is left in a series loop with a {C} capacitor and a total resistance of {R}. At what angular frequency does the current ring?',
      parameters: {
        L: '100 to 160 step 20 mH',
        C: '0.220, 0.330, 0.470 uF',
        R: '520 to 720 step 40 ohm',
      },
      steps: [
        {
          text: 'Inductance acts as the mass, resistance as the damper and $1/C$ as the spring.',
          formulaId: 'rlc-ringing-frequency',
          unknown: 'omega',
        },
      ],
      hintRules: { 'ignored-damping': '1/sqrt(L*C)', 'hertz-for-angular': 'omega/(2*pi)' },
    },
    {
      id: 'steady-frequency',
      prompt:
        'A lightly damped shelf vibrates at 12 Hz when tapped. A motor on it then shakes it at 20 Hz for several minutes. How is the shelf moving by then?',
      answer: 'At 20 Hz only',
      wrongChoices: {
        'free-frequency-persists': 'At 12 Hz only',
        'transient-persists': 'At both, with 8 Hz beats',
      },
      explanation:
        'The motion is a free oscillation plus a driven one. Damping removes the free part, leaving only the frequency of the drive.',
    },
    {
      id: 'cold-door-closer',
      prompt:
        'The closer on a swinging door is critically damped in summer. In winter its oil thickens, which raises $b$. How does the door return to its closed position now?',
      answer: 'More slowly, with no overshoot',
      wrongChoices: {
        'more-damping-faster': 'More quickly, with no overshoot',
        'damping-causes-overshoot': 'It overshoots and swings back',
      },
      explanation:
        'The door is now overdamped. Its slower exponential has a rate that tends to $k/b$, so thicker oil makes it creep.',
    },
    {
      id: 'resonant-phase',
      prompt:
        'A damped mass on a spring is driven at exactly its natural frequency. By how much does its displacement lag the force in the steady state?',
      answer: '90°',
      wrongChoices: { 'always-in-phase': '0°', 'inertia-dominates': '180°' },
      explanation:
        'The spring and inertia terms cancel, so the drive balances $b\\dot x$ alone. The velocity is in step with the force, and the displacement is a quarter cycle behind.',
    },
    {
      id: 'bell-energy',
      prompt:
        'The amplitude of a ringing bell halves in 3 s. What fraction of its vibrational energy is left after 6 s?',
      answer: '1/16',
      wrongChoices: { 'energy-for-amplitude': '1/4', 'linear-decay': 'None of it' },
      explanation:
        'Two halvings leave a quarter of the amplitude. Energy goes as the square of the amplitude, so a sixteenth of it is left.',
    },
  ],
};
