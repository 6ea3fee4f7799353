import type { QuestionSet } from '@/domain/practice/templates/questionSet';

export const questions: QuestionSet = {
  topicId: 'wave-energy-intensity',
  misconceptions: {
    'medium-speed-for-wave-speed': {
      title: 'Confusing wave speed with particle speed',
      hint: 'A piece of the medium and the pattern move at different speeds. Which one keeps $kx - \\omega t$ constant?',
    },
    'missing-two-pi': {
      title: 'Mixing up cycles and radians',
      hint: 'Both $\\omega$ and $k$ count radians of phase. How many radians make one cycle?',
    },
    'phase-in-degrees': {
      title: 'Taking a phase in degrees',
      hint: 'Look at the units of $k$ and $\\omega$, then at your calculator’s angle mode.',
    },
    'travel-direction': {
      title: 'Reversing the direction of a wave',
      hint: 'Follow one crest by holding the phase constant. As $t$ grows, what must $x$ do?',
    },
    'peak-for-average': {
      title: 'Using peak power for average power',
      hint: 'The flow of energy rises and falls as a squared cosine. What is the average of that over a cycle?',
    },
    'amplitude-not-squared': {
      title: 'Making intensity proportional to amplitude',
      hint: 'Power is a force times a velocity. How does each of them depend on the amplitude?',
    },
    'distance-not-squared': {
      title: 'Forgetting to square the distance',
      hint: 'The same power crosses each sphere around the source. How do their areas compare?',
    },
    'isothermal-sound': {
      title: 'Treating sound as isothermal',
      hint: 'Heat has no time to flow out of a compression. Which factor makes the gas stiffer as a result?',
    },
    'molar-mass-in-grams': {
      title: 'Leaving a molar mass in grams',
      hint: 'The gas constant is in joules, which are built from kilograms.',
    },
    'celsius-temperature': {
      title: 'Using Celsius in a gas formula',
      hint: 'Molecular speeds depend on the absolute temperature.',
    },
    'speed-not-squared': {
      title: 'Confusing modulus with impedance',
      hint: 'Check the units: a modulus is a pressure. What power of the speed does that need?',
    },
    'frequency-ignored': {
      title: 'Thinking only amplitude sets wave power',
      hint: 'A higher frequency makes every element move faster and the cord steeper. Where does $\\omega$ enter the power?',
    },
    'frequency-not-squared': {
      title: 'Making power proportional to frequency',
      hint: 'Kinetic energy depends on the square of the speed $\\omega A$.',
    },
    'energy-at-crest': {
      title: 'Placing the energy at the crests',
      hint: 'How fast is the cord moving at a crest, and how stretched is it there?',
    },
    'isolated-oscillator': {
      title: 'Treating each element as isolated',
      hint: 'A lone oscillator keeps its energy, but each element here does work on its neighbor.',
    },
    'standing-wave-doubles': {
      title: 'Adding opposite flows of energy',
      hint: 'Energy flow has a direction. Which way does each of the two waves carry it?',
    },
    'reflection-ignored': {
      title: 'Ignoring the power of a reflected wave',
      hint: 'A fixed end does not move, so no work is done on it. Where does the arriving energy go?',
    },
    'amplitude-conserved': {
      title: 'Thinking only absorption weakens a wave',
      hint: 'The total power is conserved, but over how large a wavefront is it shared?',
    },
    'surface-spreading': {
      title: 'Spreading a wave in only two dimensions',
      hint: 'That suits ripples on a pond. What shape are the wavefronts here?',
    },
  },
  templates: [
    {
      id: 'fitted-cable-wave',
      prompt:
        'Video of a vibrating cable is fitted by $y = A\\sin(kx - \\omega t)$, with $A$ = {A}, $k$ = {k} and $\\omega$ = {omega}. How fast do the crests move along the cable?',
      parameters: {
        A: '2.0 to 6.0 step 1.0 cm',
        k: '1.2 to 2.8 step 0.4 rad/m',
        omega: '45 to 95 step 10 rad/s',
      },
      steps: [
        {
          text: 'A crest keeps a constant phase, so the amplitude plays no part.',
          formulaId: 'wave-phase-speed',
          unknown: 'v',
        },
      ],
      hintRules: { 'medium-speed-for-wave-speed': 'A*omega', 'missing-two-pi': '2*pi*v' },
    },
    {
      id: 'wave-tank-float',
      prompt:
        'The surface in a wave tank follows $y = A\\sin(kx - \\omega t)$, with an amplitude of {A}, a wavelength of {lambda} and $\\omega$ = {omega}. What is $y$ for a float at $x$ = {x} when $t$ = {t}?',
      parameters: {
        A: '3.00 to 6.00 step 0.50 cm',
        lambda: '2.00 m',
        omega: '5.55 rad/s',
        x: '0.600 to 1.800 step 0.300 m',
        t: '0.100 to 0.400 step 0.100 s',
      },
      constraints: ['abs(y) > 0.4*A', 'abs(y) < 0.95*A'],
      steps: [
        {
          text: 'Turn the wavelength into radians per meter.',
          formulaId: 'wave-number',
          unknown: 'k',
        },
        {
          text: 'Evaluate the sine with its phase in radians.',
          formulaId: 'traveling-wave',
          unknown: 'y',
        },
      ],
      answerUnit: 'cm',
      hintRules: {
        'phase-in-degrees': 'A*sin((k*x - omega*t)*pi/180)',
        'missing-two-pi': 'A*sin(x/lambda - omega*t)',
        'travel-direction': 'A*sin(k*x + omega*t)',
      },
    },
    {
      id: 'training-rope',
      prompt:
        'An athlete shakes a heavy rope of {mu} at {f}, sending sine waves of amplitude {A} along it at {v}. Nothing reflects back. What average power goes into the rope?',
      parameters: {
        mu: '0.80 to 1.40 step 0.20 kg/m',
        f: '1.5, 2.0, 2.5 Hz',
        A: '12 to 18 step 2 cm',
        v: '7.0 to 9.5 step 0.5 m/s',
      },
      steps: [
        {
          text: 'The power depends on the angular frequency.',
          formulaId: 'angular-frequency',
          unknown: 'omega',
        },
        {
          text: 'The athlete supplies what the wave carries away.',
          formulaId: 'string-wave-power',
          unknown: 'P',
        },
      ],
      hintRules: {
        'missing-two-pi': 'P/(4*pi^2)',
        'peak-for-average': '2*P',
        'amplitude-not-squared': 'P/A',
      },
    },
    {
      id: 'shaker-amplitude',
      prompt:
        'A shaker feeds an average of {P} into a long wire of {mu} under a tension of {F_T}, at an angular frequency of {omega}. A damper absorbs the wave at the far end. What is the wave’s amplitude?',
      parameters: {
        P: '1.5 to 4.5 step 0.5 W',
        mu: '12 to 24 step 4 g/m',
        F_T: '55 to 95 step 10 N',
        omega: '350 to 650 step 100 rad/s',
      },
      steps: [
        {
          text: 'The tension and the mass per length give the wave speed.',
          formulaId: 'string-wave-speed',
          unknown: 'v',
        },
        {
          text: 'Find the amplitude at which the wave carries the shaker’s power.',
          formulaId: 'string-wave-power',
          unknown: 'A',
        },
      ],
      answerUnit: 'mm',
      hintRules: { 'peak-for-average': 'A/sqrt(2)', 'amplitude-not-squared': 'A^2' },
    },
    {
      id: 'hydrophone',
      prompt:
        'A hydrophone records a whale’s call with a pressure amplitude of {Delta_p}. The seawater has a density of {rho} and carries sound at {v}. What is the average intensity?',
      parameters: { Delta_p: '25 to 95 step 10 Pa', rho: '1025 kg/m^3', v: '1500 m/s' },
      steps: [
        {
          text: 'Divide the mean square pressure by the impedance $\\rho v$.',
          formulaId: 'sound-intensity-pressure',
          unknown: 'I',
        },
      ],
      answerUnit: 'mW/m^2',
      hintRules: { 'peak-for-average': '2*I', 'amplitude-not-squared': 'I/Delta_p' },
    },
    {
      id: 'bass-displacement',
      prompt:
        'At an outdoor concert, a {f} bass note has an intensity of {I}. The air has a density of {rho} and carries sound at {v}. What is the displacement amplitude of the air?',
      parameters: {
        f: '41, 55, 62, 82 Hz',
        I: '0.020 to 0.090 step 0.010 W/m^2',
        rho: '1.20 kg/m^3',
        v: '343 m/s',
      },
      steps: [
        {
          text: 'The intensity gives the pressure amplitude.',
          formulaId: 'sound-intensity-pressure',
          unknown: 'Delta_p',
        },
        {
          text: 'The pressure amplitude is $\\rho v$ times the peak speed of the air.',
          formulaId: 'sound-pressure-amplitude',
          unknown: 's_max',
        },
      ],
      hintRules: { 'missing-two-pi': '2*pi*s_max', 'peak-for-average': 's_max/sqrt(2)' },
    },
    {
      id: 'warning-siren',
      prompt:
        'A siren on a tall mast gives an intensity of {I_1} at a distance of {r_1}. Ignoring absorption and reflections, at what distance has the intensity fallen to {I_2}?',
      parameters: {
        I_1: '0.20 to 0.60 step 0.10 W/m^2',
        r_1: '15, 20, 30 m',
        I_2: '1.0 to 4.0 step 1.0 mW/m^2',
      },
      steps: [
        {
          text: 'The same power crosses both spheres.',
          formulaId: 'inverse-square-intensity',
          unknown: 'r_2',
        },
      ],
      hintRules: { 'distance-not-squared': 'r_1*I_1/I_2' },
    },
    {
      id: 'planetary-microphone',
      prompt:
        'A lander carries a microphone to {site}, where the gas is at {T}, with a molar mass of {M} and $\\gamma$ = {gamma}. Treating the gas as ideal, how fast does sound travel there?',
      parameters: {},
      variants: [
        { site: 'Mars', T: '-70 to -20 step 10 degC', M: '43.3 g/mol', gamma: '1.33' },
        { site: 'Titan', T: '-180 degC', M: '27.5 g/mol', gamma: '1.40' },
        { site: 'Venus', T: '440 to 470 step 10 degC', M: '43.4 g/mol', gamma: '1.20' },
      ],
      steps: [
        {
          text: 'The compressions are adiabatic; use kelvins and kilograms per mole.',
          formulaId: 'speed-of-sound-ideal-gas',
          unknown: 'v',
        },
      ],
      hintRules: {
        'isothermal-sound': 'v/sqrt(gamma)',
        'molar-mass-in-grams': 'v/sqrt(1000)',
        'celsius-temperature': 'v*sqrt(abs(T - 273.15)/T)',
      },
    },
    {
      id: 'hydraulic-oil',
      prompt:
        'An ultrasonic pulse crosses a sample of hydraulic oil at {v}. The oil has a density of {rho}. What is its bulk modulus?',
      parameters: { v: '1320 to 1460 step 20 m/s', rho: '855 to 885 step 10 kg/m^3' },
      steps: [
        {
          text: 'The speed squared is stiffness over density.',
          formulaId: 'speed-of-sound-modulus',
          unknown: 'B',
        },
      ],
      answerUnit: 'GPa',
      hintRules: { 'speed-not-squared': 'rho*v' },
    },
    {
      id: 'frequency-for-amplitude',
      prompt:
        'You double the frequency of the waves that you send along a cord and halve their amplitude. The tension is unchanged. What happens to the average power?',
      answer: 'It stays the same',
      wrongChoices: {
        'frequency-ignored': 'It falls to a quarter',
        'frequency-not-squared': 'It falls to a half',
        'amplitude-not-squared': 'It doubles',
      },
      explanation:
        'Power is proportional to $(\\omega A)^2$, the square of the cord’s peak speed. That product has not changed.',
    },
    {
      id: 'energy-in-snapshot',
      prompt:
        'You photograph a sine wave traveling along a taut string. Where is the energy per length greatest at that instant?',
      diagramId: 'wave-energy-intensity/traveling-wave',
      answer: 'Where the displacement is zero',
      wrongChoices: {
        'energy-at-crest': 'At the crests and the troughs',
        'isolated-oscillator': 'It is the same all along the string',
      },
      explanation:
        'Where the string crosses its rest line it moves fastest and is also most stretched. Both kinds of energy peak there and vanish at the crests.',
    },
    {
      id: 'standing-wave-power',
      prompt:
        'A wave carrying 2 W reflects without loss from the fixed end of a string and forms a standing wave. What is the average net power passing a point on the string?',
      answer: '0 W',
      wrongChoices: { 'reflection-ignored': '2 W', 'standing-wave-doubles': '4 W' },
      explanation:
        'The reflected wave carries 2 W back. Energy sloshes within each loop, but none crosses a node, because a node never moves.',
    },
    {
      id: 'firework-pressure',
      prompt:
        'A firework bursts high in still air. Microphone B is four times as far from it as microphone A. Ignoring absorption, what fraction of A’s pressure amplitude does B record?',
      answer: 'One quarter',
      wrongChoices: {
        'amplitude-not-squared': 'One sixteenth',
        'surface-spreading': 'One half',
        'amplitude-conserved': 'All of it',
      },
      explanation:
        'The intensity falls to one sixteenth. It is proportional to the square of the pressure amplitude, so the amplitude falls to one quarter.',
    },
  ],
};
