import type { QuestionSet } from '@/domain/practice/templates/questionSet';

export const questions: QuestionSet = {
  topicId: 'sound-doppler-effect',
  misconceptions: {
    'celsius-in-ratio': {
      title: 'Using Celsius in a temperature ratio',
      hint: 'With that scale, sound would stand still at the freezing point. Which scale starts at absolute zero?',
    },
    'circle-for-sphere': {
      title: 'Spreading sound over a circle',
      hint: 'The sound goes out in every direction, including up and down. What surface does it cross, and what is its area?',
    },
    'distance-not-squared': {
      title: 'Forgetting to square the distance',
      hint: 'Intensity is power per area. How does the area of a sphere depend on its radius?',
    },
    'natural-logarithm': {
      title: 'Using the natural logarithm for decibels',
      hint: 'Decibels count factors of ten. Check which logarithm key you pressed.',
    },
    'linear-decibels': {
      title: 'Treating decibels as a linear scale',
      hint: 'Equal steps in decibels stand for equal factors in intensity. What factor does 10 dB stand for?',
    },
    'pressure-decibels': {
      title: 'Using the 20 log rule for intensity',
      hint: 'The factor of 20 belongs with a ratio of pressures. Which factor goes with a ratio of intensities?',
    },
    'shift-direction': {
      title: 'Shifting the pitch the wrong way',
      hint: 'Is the gap between source and listener closing or opening? Decide whether the pitch heard is higher or lower, then check your signs.',
    },
    'source-listener-swap': {
      title: 'Swapping the source and listener formulas',
      hint: 'A moving source changes the wavelength, and a moving listener changes how fast the crests arrive. Which is moving through the air here?',
    },
    'ignored-listener': {
      title: 'Ignoring the motion of the listener',
      hint: 'The source bunches the crests, but the listener also runs into them. Both effects count.',
    },
    'ignored-source': {
      title: 'Ignoring the motion of the source',
      hint: 'The crests do pass you faster. But what has the motion of the source done to their spacing?',
    },
    'single-shift': {
      title: 'Shifting an echo only once',
      hint: 'The target first receives the wave as a moving listener. What role does it play when it sends the wave back?',
    },
    'tangent-for-sine': {
      title: 'Using tangent for a shock cone',
      hint: 'The right angle is where a ring touches the cone. Which side of that triangle is the path of the source?',
    },
    'distance-sets-pitch': {
      title: 'Thinking pitch depends on distance',
      hint: 'It does get louder. But does the spacing of the crests ahead of the source change from one crest to the next?',
    },
    'no-shift': {
      title: 'Thinking the pitch heard never changes',
      hint: 'The source vibrates at a fixed rate, but each crest has less far to travel than the one before.',
    },
    'sound-inherits-speed': {
      title: 'Adding the speed of the source to sound',
      hint: 'Sound is not thrown like a ball. Once a crest has left the source, what carries it along?',
    },
    'relative-sound-speed': {
      title: 'Measuring sound speed from the source',
      hint: 'That is how fast the crests pull ahead of the vehicle. How fast do they move through the air?',
    },
    'wavelength-alone': {
      title: 'Judging pitch from wavelength alone',
      hint: 'The wavelength does change, but so does the speed at which the crests pass the listener. Work out both.',
    },
  },
  templates: [
    {
      id: 'desert-air',
      prompt:
        'An ultrasonic rangefinder must be corrected for the weather. Sound travels at $v_0$ in air at temperature $T_0$. What is its speed on a desert afternoon when the air is at {T}?',
      parameters: { T: '36.0 to 48.0 step 2.0 degC' },
      steps: [
        {
          text: 'The speed grows as the square root of the absolute temperature.',
          formulaId: 'speed-of-sound-air',
          unknown: 'v',
        },
      ],
      tolerancePct: 1,
      hintRules: { 'celsius-in-ratio': '331*sqrt((T - 273.15)/273.15)' },
    },
    {
      id: 'hovering-drone',
      prompt:
        'A drone hovering {r} above you gives out {P} of sound equally in all directions. Ignoring reflections, what sound level do you hear?',
      parameters: { r: '12 to 36 step 4 m', P: '1.5 to 6.0 step 0.5 mW' },
      steps: [
        {
          text: 'The power spreads over a sphere that reaches you.',
          formulaId: 'point-source-intensity',
          unknown: 'I',
        },
        {
          text: 'Compare that intensity with the threshold of hearing.',
          formulaId: 'sound-intensity-level',
          unknown: 'beta',
        },
      ],
      hintRules: {
        'circle-for-sphere': 'beta + 10*log10(4)',
        'distance-not-squared': 'beta + 10*log10(r)',
        'natural-logarithm': 'beta*ln(10)',
      },
    },
    {
      id: 'earmuffs',
      prompt:
        'The noise of a wood chipper reaches a worker with an intensity of {I_1}. Her earmuffs lower the level by {D}. What intensity reaches her ears?',
      parameters: { I_1: '20 to 80 step 10 mW/m^2', D: '22 to 32 step 2 dB' },
      steps: [
        {
          text: 'Each drop of 10 dB divides the intensity by ten.',
          formulaId: 'sound-level-difference',
          unknown: 'I_2',
          inputs: { Delta_beta: '-D' },
        },
      ],
      answerUnit: 'mW/m^2',
      hintRules: { 'linear-decibels': 'I_1/D', 'pressure-decibels': 'I_1/10^(D/20)' },
    },
    {
      id: 'departing-train',
      prompt:
        'An express train has just passed your platform at {u} and sounds its {f_s} horn as it speeds away. Sound travels at {v}. What frequency do you hear?',
      parameters: { u: '42.0 to 58.0 step 2.0 m/s', f_s: '311, 370, 415, 494 Hz', v: '343 m/s' },
      steps: [
        {
          text: 'The source is moving away, so its velocity counts as negative.',
          formulaId: 'doppler-moving-source',
          unknown: 'f_o',
          inputs: { v_s: '-u' },
        },
      ],
      tolerancePct: 0.5,
      hintRules: { 'shift-direction': 'f_s*v/(v - u)', 'source-listener-swap': 'f_s*(v - u)/v' },
    },
    {
      id: 'race-car-speed',
      prompt:
        'A microphone on a race car records its engine note at {f_s}. One beside the track, far ahead on the straight, records {f_o}. Sound travels at {v}. How fast is the car going?',
      parameters: { f_s: '504 to 528 step 6 Hz', f_o: '615 to 665 step 10 Hz', v: '343 m/s' },
      steps: [
        {
          text: 'The source approaches a listener at rest.',
          formulaId: 'doppler-moving-source',
          unknown: 'v_s',
        },
      ],
      hintRules: { 'source-listener-swap': 'v*(f_o/f_s - 1)' },
    },
    {
      id: 'oncoming-fire-truck',
      prompt:
        'You drive at {v_o} toward a fire truck that is coming the other way at {v_s}. Its siren emits {f_s}, and sound travels at {v}. What frequency do you hear?',
      parameters: {
        v_o: '15.0 to 25.0 step 2.0 m/s',
        v_s: '18.0 to 28.0 step 2.0 m/s',
        f_s: '625 to 925 step 50 Hz',
        v: '343 m/s',
      },
      steps: [
        {
          text: 'Each moves toward the other, so both velocities are positive.',
          formulaId: 'doppler-effect',
          unknown: 'f_o',
        },
      ],
      tolerancePct: 0.5,
      hintRules: {
        'ignored-listener': 'f_s*v/(v - v_s)',
        'shift-direction': 'f_s*(v - v_o)/(v + v_s)',
      },
    },
    {
      id: 'artery-scan',
      prompt:
        'A {f} ultrasound beam points along an artery. The echo from the oncoming blood is higher by {Delta_f}. Sound travels at {v} in the body. How fast is the blood flowing?',
      parameters: { f: '4.0, 5.0, 6.0 MHz', Delta_f: '2.0 to 5.0 step 0.5 kHz', v: '1540 m/s' },
      steps: [
        {
          text: 'The blood acts as a moving listener and then as a moving source, so the wave is shifted twice.',
          formulaId: 'doppler-echo-shift',
          unknown: 'u',
        },
      ],
      hintRules: { 'single-shift': 'v*Delta_f/f' },
    },
    {
      id: 'shock-photograph',
      prompt:
        'In a photograph of a supersonic jet, the shock wave makes an angle of {theta} with the flight path. Sound travels at {v} at that height. How fast is the jet flying?',
      parameters: { theta: '34 to 56 step 2 deg', v: '295 to 310 step 5 m/s' },
      steps: [
        {
          text: 'The sine of the half-angle is the distance that the sound covers over the distance that the jet covers.',
          formulaId: 'mach-cone-angle',
          unknown: 'v_s',
        },
      ],
      hintRules: { 'tangent-for-sine': 'v/tan(theta)' },
    },
    {
      id: 'steady-approach',
      prompt:
        'A speedboat heads straight toward your dock at a constant speed with its horn on. Compared with the horn at rest, what pitch do you hear?',
      answer: 'Higher, and steady',
      wrongChoices: {
        'distance-sets-pitch': 'Higher, and rising all the time',
        'no-shift': 'The same, only louder',
        'shift-direction': 'Lower, and steady',
      },
      explanation:
        'The shift depends on the speed of approach, which is constant. The shrinking distance makes the horn louder but leaves its pitch alone.',
    },
    {
      id: 'two-mowers',
      prompt:
        'One lawn mower makes 70 dB at your window. An identical mower starts up right beside it. About what level do you hear now?',
      answer: '73 dB',
      wrongChoices: {
        'linear-decibels': '140 dB',
        'pressure-decibels': '76 dB',
        'natural-logarithm': '77 dB',
      },
      explanation:
        'The intensities add, so the intensity doubles. That raises the level by $10\\log_{10} 2$, which is about 3 dB.',
    },
    {
      id: 'speed-of-siren-sound',
      prompt:
        'In still air, sound travels at 340 m/s. An ambulance drives toward you at 30 m/s. How fast does the sound of its siren pass you as you stand on the sidewalk?',
      answer: '340 m/s',
      wrongChoices: { 'sound-inherits-speed': '370 m/s', 'relative-sound-speed': '310 m/s' },
      explanation:
        'The air alone sets the speed. The pitch is higher because the crests are closer together, not because they move faster.',
    },
    {
      id: 'following-motorcycle',
      prompt:
        'On a windless day you ride behind a friend’s motorcycle at exactly the same speed. She sounds her horn. Compared with the horn at rest, what pitch do you hear?',
      answer: 'The same, since the gap is constant',
      wrongChoices: {
        'wavelength-alone': 'Lower, since the waves are stretched',
        'ignored-source': 'Higher, since you ride into the waves',
      },
      explanation:
        'Her motion stretches the waves behind her, and your motion makes them pass you faster by the same factor. The two effects cancel exactly.',
    },
  ],
};
