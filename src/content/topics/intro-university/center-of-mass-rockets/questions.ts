import type { QuestionSet } from '@/domain/practice/templates/questionSet';

export const questions: QuestionSet = {
  topicId: 'center-of-mass-rockets',
  misconceptions: {
    'unweighted-midpoint': {
      title: 'Averaging positions without the masses',
      hint: 'The center of mass is a weighted average. Which part should count for more?',
    },
    'partial-mass': {
      title: 'Dividing by only part of the mass',
      hint: 'A body at the origin adds nothing to the weighted sum, but it is still part of the system. What belongs in the denominator?',
    },
    'swapped-masses': {
      title: 'Swapping the two masses',
      hint: 'Mass times distance from the center of mass is the same for both parts. Which distance goes with the larger mass?',
    },
    'propellant-as-final-mass': {
      title: 'Confusing propellant with final mass',
      hint: 'The rocket equation compares the mass before the burn with the mass that is left after it. How is the propellant related to those two?',
    },
    'common-logarithm': {
      title: 'Using the base-10 logarithm',
      hint: 'The logarithm comes from integrating $dm/m$. Which base does that give?',
    },
    'constant-mass': {
      title: 'Treating a rocket’s mass as constant',
      hint: 'The rocket gets lighter as it burns, so each kilogram of propellant gives more speed than the one before. Which equation allows for that?',
    },
    'ignored-gravity': {
      title: 'Leaving out gravity during a climb',
      hint: 'That would hold in deep space. Which external force acts on a rocket that is going straight up?',
    },
    'mass-for-weight': {
      title: 'Using mass as a force',
      hint: 'To hover, the thrust must balance a force. What turns the mass into that force on this world?',
    },
    'energy-in-collision': {
      title: 'Conserving energy in a sticking collision',
      hint: 'Most of the kinetic energy becomes heat as the pellet lodges. Which quantity survives the impact?',
    },
    'internal-force-moves-center': {
      title: 'Letting internal forces move the center',
      hint: 'The pieces push on each other in equal and opposite pairs. What do those forces add up to?',
    },
    'center-needs-material': {
      title: 'Tying the center of mass to material',
      hint: 'The center of mass is an average position. Does any piece have to be there?',
    },
    'exhaust-speed-limit': {
      title: 'Taking exhaust speed as a speed limit',
      hint: 'The exhaust speed is measured relative to the rocket. Does the thrust depend on how fast the rocket already moves?',
    },
    'thrust-sets-gain': {
      title: 'Thinking more thrust means more speed',
      hint: 'The stronger engine pushes harder, but it empties the tank sooner. Does the burn rate appear in the rocket equation?',
    },
    'duration-sets-gain': {
      title: 'Thinking a longer burn means more speed',
      hint: 'A slower burn lasts longer, but the thrust is smaller by the same factor. What does each kilogram of propellant contribute?',
    },
    'equal-mass-each-side': {
      title: 'Expecting equal mass on each side',
      hint: 'Balance depends on mass times distance. On which side does the mass lie farther from the balance point?',
    },
  },
  templates: [
    {
      id: 'lopsided-barbell',
      prompt:
        'A uniform {m_3} bar is loaded with {m_1} at its left end and {m_2} at its right end, {L} away. How far from the left end is the center of mass?',
      parameters: {
        m_3: '10, 15, 20 kg',
        m_1: '25 to 40 step 5 kg',
        m_2: '5.0, 7.5, 10 kg',
        L: '1.5 to 2.1 step 0.1 m',
      },
      steps: [
        {
          text: 'Put the origin at the left end, and the bar’s own mass at its middle.',
          formulaId: 'center-of-mass-three-bodies',
          unknown: 'x_cm',
          inputs: { x_1: '0', x_2: 'L', x_3: 'L/2' },
        },
      ],
      hintRules: { 'unweighted-midpoint': 'L/2', 'partial-mass': '(m_2*L + m_3*L/2)/(m_2 + m_3)' },
    },
    {
      id: 'walk-on-raft',
      prompt:
        'A {m_1} swimmer stands on a {m_2} raft at rest on a still lake. She walks {L} along it, measured on the raft. Ignoring the water’s drag, how far does the raft move?',
      diagramId: 'center-of-mass-rockets/raft',
      parameters: {
        m_1: '52 to 76 step 4 kg',
        m_2: '110 to 190 step 10 kg',
        L: '2.0 to 3.6 step 0.2 m',
      },
      steps: [
        {
          text: 'Relative to the raft, her walk shifts the shared center of mass. That point cannot move on the lake, so the raft slides back just as far.',
          formulaId: 'center-of-mass-two-bodies',
          unknown: 'x_cm',
          inputs: { x_1: 'L', x_2: '0' },
        },
      ],
      hintRules: { 'partial-mass': 'm_1*L/m_2', 'swapped-masses': 'L - x_cm' },
    },
    {
      id: 'upper-stage-burn',
      prompt:
        'A space tug has a total mass of {m_0}, of which {m_p} is propellant. Its exhaust speed is {v_e}. Far from any planet, how much speed does it gain by burning all of it?',
      parameters: {
        m_0: '21 to 26 step 1 t',
        m_p: '15 to 18 step 1 t',
        v_e: '3.1 to 4.4 step 0.1 km/s',
      },
      steps: [
        {
          text: 'Find the mass left at burnout.',
          result: 'm_f',
          expression: 'm_0 - m_p',
          kind: 'mass',
        },
        {
          text: 'With no external force, the rocket equation applies.',
          formulaId: 'rocket-equation',
          unknown: 'Delta_v',
        },
      ],
      answerUnit: 'km/s',
      hintRules: {
        'propellant-as-final-mass': 'v_e*ln(m_0/m_p)',
        'common-logarithm': 'Delta_v/ln(10)',
        'constant-mass': 'v_e*m_p/m_0',
      },
    },
    {
      id: 'orbit-insertion',
      prompt:
        'A probe reaches Mars with a total mass of {m_0}. To enter orbit, a short burn must change its velocity by {Delta_v}. The exhaust speed is {v_e}. What mass of propellant does the burn use?',
      parameters: {
        m_0: '1400 to 2600 step 100 kg',
        Delta_v: '1.0 to 1.5 step 0.1 km/s',
        v_e: '2.9 to 3.2 step 0.1 km/s',
      },
      steps: [
        {
          text: 'The rocket equation gives the mass left after the burn.',
          formulaId: 'rocket-equation',
          unknown: 'm_f',
        },
        { text: 'The rest left as exhaust.', result: 'm_p', expression: 'm_0 - m_f', kind: 'mass' },
      ],
      hintRules: { 'propellant-as-final-mass': 'm_f', 'constant-mass': 'm_0*Delta_v/v_e' },
    },
    {
      id: 'hovering-lander',
      prompt:
        'A {m} lander hovers above {world}, where gravity is {g}. Its exhaust leaves at {v_e}. At what rate is it using propellant?',
      parameters: { m: '850 to 1950 step 100 kg', v_e: '2.2 to 3.1 step 0.1 km/s' },
      variants: [
        { world: 'the Moon', g: '1.62 m/s^2' },
        { world: 'Mars', g: '3.71 m/s^2' },
      ],
      steps: [
        {
          text: 'In a hover the thrust equals the weight.',
          formulaId: 'weight',
          unknown: 'W',
          result: 'F',
        },
        {
          text: 'Thrust is the momentum given to the exhaust each second.',
          formulaId: 'rocket-thrust',
          unknown: 'R',
        },
      ],
      hintRules: { 'mass-for-weight': 'm/v_e' },
    },
    {
      id: 'liftoff',
      prompt:
        'A launcher with a total mass of {m} ejects {R} of exhaust at {v_e}. What is its upward acceleration as it leaves the pad?',
      parameters: {
        m: '480 to 560 step 10 t',
        R: '2500 to 2900 step 100 kg/s',
        v_e: '2.7 to 2.9 step 0.1 km/s',
      },
      steps: [
        {
          text: 'The net force is the thrust less the weight.',
          formulaId: 'rocket-liftoff-acceleration',
          unknown: 'a',
        },
      ],
      tolerancePct: 3,
      hintRules: { 'ignored-gravity': 'a + g' },
    },
    {
      id: 'sounding-rocket',
      prompt:
        'A {m_0} research rocket climbs straight up from rest, ejecting {R} at {v_e} until its mass is {m_f}. Ignoring the air and taking gravity as constant, how fast is it going at burnout?',
      parameters: {
        m_0: '1100 to 1400 step 100 kg',
        R: '16 to 24 step 2 kg/s',
        v_e: '2.1 to 2.5 step 0.1 km/s',
        m_f: '380 to 480 step 20 kg',
      },
      steps: [
        {
          text: 'The burn rate gives the length of the burn.',
          formulaId: 'propellant-burn-rate',
          unknown: 't',
        },
        {
          text: 'Gravity takes $gt$ off the ideal gain.',
          formulaId: 'rocket-vertical-burn',
          unknown: 'Delta_v',
        },
      ],
      answerUnit: 'km/s',
      hintRules: {
        'ignored-gravity': 'Delta_v + g*t',
        'common-logarithm': 'v_e*ln(m_0/m_f)/ln(10) - g*t',
      },
    },
    {
      id: 'pellet-in-clay',
      prompt:
        'A {m} air-rifle pellet, flying level, lodges in a {M} lump of clay that hangs from long threads. The clay swings up by {h}. How fast was the pellet?',
      parameters: {
        m: '0.50 to 0.65 step 0.05 g',
        M: '110 to 150 step 10 g',
        h: '2.0 to 4.0 step 0.2 cm',
      },
      steps: [
        {
          text: 'Momentum is conserved in the impact, and energy in the swing that follows.',
          formulaId: 'ballistic-pendulum',
          unknown: 'v',
        },
      ],
      hintRules: { 'energy-in-collision': 'sqrt(2*g*h*(m + M)/m)' },
    },
    {
      id: 'firework-burst',
      prompt:
        'A firework shell on a parabolic arc bursts into pieces of different sizes. Ignoring the air, what does their center of mass do before any piece lands?',
      answer: 'It continues along the same parabola',
      wrongChoices: {
        'internal-force-moves-center': 'It is thrown onto a higher arc by the blast',
        'center-needs-material': 'It travels along with the heaviest piece',
      },
      explanation:
        'The forces of the burst are internal and cancel in pairs. Gravity is still the only external force, so the center of mass moves as if nothing had happened.',
    },
    {
      id: 'two-engines',
      prompt:
        'Two probes in deep space have the same mass, the same amount of propellant and the same exhaust speed. One burns its propellant in a minute, the other in an hour. Which gains more speed?',
      answer: 'They gain the same speed',
      wrongChoices: {
        'thrust-sets-gain': 'The one with the quick burn',
        'duration-sets-gain': 'The one with the slow burn',
      },
      explanation:
        'Without external forces $\\Delta v = v_e\\ln(m_0/m_f)$. The burn rate sets how soon the speed is reached, not how large it is.',
    },
    {
      id: 'ninety-percent-propellant',
      prompt:
        'A rocket at rest in deep space is 90% propellant by mass, and its exhaust speed is 3.0 km/s. About how fast is it moving when the tanks are empty?',
      answer: '6.9 km/s',
      wrongChoices: {
        'exhaust-speed-limit': '3.0 km/s',
        'constant-mass': '2.7 km/s',
        'propellant-as-final-mass': '0.32 km/s',
      },
      explanation:
        'The mass ratio is 10, and $\\ln 10 = 2.3$. A rocket passes its own exhaust speed as soon as the ratio exceeds $e$.',
    },
    {
      id: 'sawn-broom',
      prompt:
        'A broom balances at a point close to its brush. You saw it in two at that point and weigh the pieces. Which is heavier?',
      answer: 'The short piece with the brush',
      wrongChoices: {
        'equal-mass-each-side': 'Neither, since they balanced before',
        'swapped-masses': 'The long piece of the handle',
      },
      explanation:
        'At the center of mass, mass times distance is equal on both sides. The brush end has its mass close to that point, so it must have more of it.',
    },
  ],
};
