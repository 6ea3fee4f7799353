import type { QuestionSet } from '@/domain/practice/templates/questionSet';

export const questions: QuestionSet = {
  topicId: 'blackbody-radiation',
  misconceptions: {
    'celsius-temperature': {
      title: 'Using degrees Celsius in a radiation law',
      hint: 'A body at 0 °C still radiates. From which zero must the temperature be counted?',
    },
    'converted-peak': {
      title: 'Converting one spectral peak into the other',
      hint: 'The spectra per wavelength and per frequency peak at different photons. Which form of Wien’s law matches this one?',
    },
    'ignored-emissivity': {
      title: 'Treating a real surface as a blackbody',
      hint: 'Only a perfect absorber radiates the full $\\sigma T^4$. How well does this surface absorb and emit?',
    },
    'diameter-as-radius': {
      title: 'Using a diameter as a radius',
      hint: 'The width of the opening is its diameter. What goes into $\\pi r^2$?',
    },
    equipartition: {
      title: 'Giving every mode the classical energy',
      hint: 'A mode holds $k_\\mathrm{B} T$ only if its steps $hf$ are much smaller than that. Compare the two here.',
    },
    'dropped-minus-one': {
      title: 'Dropping the 1 in Planck’s denominator',
      hint: 'A bare $e^{-x}$ is good only when $x = hf/k_\\mathrm{B} T$ is large. Work out $x$ before you approximate.',
    },
    'disk-for-sphere': {
      title: 'Absorbing and emitting over the same area',
      hint: 'A planet intercepts light over its cross-section. Over what area does it radiate?',
    },
    'ignored-albedo': {
      title: 'Absorbing the reflected light too',
      hint: 'Reflected light does not warm the planet. What fraction is absorbed?',
    },
    'beam-for-gas': {
      title: 'Treating cavity radiation as one beam',
      hint: '$I = uc$ holds for light that all travels one way. In a cavity it travels in every direction, so less of it crosses a surface.',
    },
    'wrong-power-law': {
      title: 'Using the wrong power of temperature',
      hint: 'Heating raises both the number of photons and the energy of each. Which of those does this quantity include?',
    },
    'curves-cross': {
      title: 'Thinking heating only shifts the spectrum',
      hint: 'Hold $\\lambda$ fixed in Planck’s law and raise $T$. Can the denominator ever grow?',
    },
    'tail-ignores-temperature': {
      title: 'Thinking long waves ignore temperature',
      hint: 'Both bodies have the same modes at this wavelength. Does each mode hold the same mean energy at both temperatures?',
    },
    'photons-conserved': {
      title: 'Thinking photon number is conserved',
      hint: 'The walls emit and absorb photons all the time. Does anything keep their number fixed?',
    },
    'reflectors-emit': {
      title: 'Thinking good reflectors are good emitters',
      hint: 'In equilibrium a surface must emit exactly what it absorbs. Which of the two absorbs more?',
    },
    'modes-run-out': {
      title: 'Thinking short waves have fewer modes',
      hint: 'Shorter waves fit into a box in more ways, not fewer. Which other factor makes up the spectrum?',
    },
    'walls-set-spectrum': {
      title: 'Thinking the walls shape cavity radiation',
      hint: 'Cavities of any material have the same spectrum at one temperature. Can the cause lie in the walls?',
    },
  },
  templates: [
    {
      id: 'thermal-camera',
      prompt:
        'You are choosing a thermal camera to watch {subject} at {T}. At what wavelength does the emission per unit wavelength peak, if the surface acts as a blackbody?',
      parameters: {},
      variants: [
        { subject: 'the skin of livestock', T: '31 to 37 step 2 degC' },
        { subject: 'fresh asphalt', T: '130 to 160 step 10 degC' },
        { subject: 'steel slabs', T: '850 to 1150 step 50 degC' },
      ],
      steps: [
        {
          text: 'The peak wavelength is inversely proportional to the absolute temperature.',
          formulaId: 'wien-displacement-law',
          unknown: 'lambda_max',
        },
      ],
      answerUnit: 'um',
      hintRules: {
        'celsius-temperature': 'wienConstant/(T - 273.15)',
        'converted-peak': 'speedOfLight/(wienFrequencyConstant*T)',
      },
    },
    {
      id: 'icy-body-temperature',
      prompt:
        'The thermal spectrum of a dark, icy body beyond Neptune, plotted per unit frequency, peaks at {f_max}. What is its temperature, if it radiates as a blackbody?',
      parameters: { f_max: '2.00 to 2.90 step 0.10 THz' },
      steps: [
        {
          text: 'A spectrum per unit frequency needs the frequency form of Wien’s law.',
          formulaId: 'wien-frequency-law',
          unknown: 'T',
        },
      ],
      answerUnit: 'K',
      hintRules: { 'converted-peak': 'wienConstant*f_max/speedOfLight' },
    },
    {
      id: 'kiln-peephole',
      prompt:
        'A pottery kiln at {T} has a round peephole {d} across in its thin door. How much power radiates out through the hole?',
      diagramId: 'blackbody-radiation/cavity',
      parameters: { T: '950 to 1300 step 50 degC', d: '1.6 to 3.2 step 0.2 cm' },
      steps: [
        {
          text: 'A small hole in a cavity radiates as a blackbody.',
          formulaId: 'blackbody-flux',
          unknown: 'I',
        },
        {
          text: 'Multiply by the area of the hole.',
          result: 'P',
          expression: 'I*pi*d^2/4',
          kind: 'power',
        },
      ],
      hintRules: { 'celsius-temperature': 'P*((T - 273.15)/T)^4', 'diameter-as-radius': '4*P' },
    },
    {
      id: 'filament-temperature',
      prompt:
        'A lamp’s tungsten filament has a surface area of {A} and an emissivity of {epsilon}. It radiates {P}. How hot is it?',
      parameters: {
        A: '45 to 65 step 5 mm^2',
        epsilon: '0.30 to 0.36 step 0.02',
        P: '40 to 65 step 5 W',
      },
      steps: [
        {
          text: 'The filament radiates a fraction $\\varepsilon$ of a blackbody’s power.',
          formulaId: 'stefan-boltzmann-law',
          unknown: 'T',
        },
      ],
      answerUnit: 'K',
      hintRules: { 'ignored-emissivity': 'T*epsilon^(1/4)' },
    },
    {
      id: 'mode-energy',
      prompt:
        'An infrared cavity is held at {T}. What is the mean thermal energy of one mode of frequency {f}, not counting zero-point energy? Give three significant figures.',
      parameters: { T: '280 to 400 step 20 K', f: '6.00 to 12.00 step 1.00 THz' },
      steps: [
        {
          text: 'Here $hf$ is comparable to $k_\\mathrm{B} T$, so neither limit of Planck’s result will do.',
          formulaId: 'planck-mean-energy',
          unknown: 'E',
        },
      ],
      answerUnit: 'meV',
      hintRules: {
        equipartition: 'boltzmannConstant*T',
        'dropped-minus-one': 'planckConstant*f*exp(-planckConstant*f/(boltzmannConstant*T))',
      },
    },
    {
      id: 'calibration-source',
      prompt:
        'A spectrometer is calibrated against a blackbody furnace at {T}. What spectral radiance, per unit wavelength, should it read at {lambda}? Give three significant figures.',
      parameters: { T: '1100 to 1500 step 50 K', lambda: '6.00 to 9.50 step 0.50 um' },
      steps: [
        {
          text: 'Planck’s law gives the radiance at one wavelength.',
          formulaId: 'planck-law',
          unknown: 'B',
        },
      ],
      answerUnit: 'W/(m^2*sr*um)',
      hintRules: {
        equipartition: '2*speedOfLight*boltzmannConstant*T/lambda^4',
        'dropped-minus-one':
          'B*(1 - exp(-planckConstant*speedOfLight/(lambda*boltzmannConstant*T)))',
      },
    },
    {
      id: 'exoplanet-temperature',
      prompt:
        'Starlight reaches a newly found planet with an intensity of {S}, and the planet reflects {A} of it. If it radiates as a blackbody with one temperature all over, what is that temperature? Give three significant figures.',
      parameters: { S: '600 to 2400 step 100 W/m^2', A: '25.0 to 60.0 step 5.0 %' },
      steps: [
        {
          text: 'The power absorbed over a disk equals the power radiated from the whole sphere.',
          formulaId: 'planet-equilibrium-temperature',
          unknown: 'T',
        },
      ],
      answerUnit: 'K',
      hintRules: { 'disk-for-sphere': 'sqrt(2)*T', 'ignored-albedo': 'T/(1 - A)^(1/4)' },
    },
    {
      id: 'early-universe-energy',
      prompt:
        'At one time in the young universe, the background radiation per unit wavelength peaked at {lambda_max}. How much energy did it hold per cubic meter?',
      parameters: { lambda_max: '1.00 to 3.00 step 0.20 um' },
      steps: [
        {
          text: 'The peak gives the temperature.',
          formulaId: 'wien-displacement-law',
          unknown: 'T',
        },
        {
          text: 'The temperature alone fixes the energy density of a photon gas.',
          formulaId: 'photon-gas-energy-density',
          unknown: 'u',
        },
      ],
      hintRules: { 'beam-for-gas': 'u/4' },
    },
    {
      id: 'infrared-comparison',
      prompt:
        'Two blackbodies of equal area are at 3000 K and 6000 K. The cooler one peaks near 1 µm. Which emits more at that wavelength?',
      answer: 'The one at 6000 K',
      wrongChoices: {
        'curves-cross': 'The one at 3000 K',
        'tail-ignores-temperature': 'They emit equally there',
      },
      explanation:
        'Planck curves never cross. The hotter body peaks elsewhere, but it is still about 12 times as bright at 1 µm.',
    },
    {
      id: 'photon-count',
      prompt:
        'You double the absolute temperature of a sealed, rigid, empty oven. What happens to the number of photons inside?',
      answer: 'It grows 8-fold',
      wrongChoices: {
        'wrong-power-law': 'It grows 16-fold',
        'photons-conserved': 'It stays the same',
      },
      explanation:
        'The energy grows as $T^4$ and the mean energy of a photon as $T$, so their number grows as $T^3$. The walls emit the extra photons.',
    },
    {
      id: 'high-frequency-cutoff',
      prompt: 'Why does the spectrum of cavity radiation fall toward zero at high frequency?',
      answer: 'One quantum there costs far more than $k_\\mathrm{B} T$',
      wrongChoices: {
        'modes-run-out': 'Few standing waves that short fit in the cavity',
        'walls-set-spectrum': 'The walls absorb those frequencies more strongly',
      },
      explanation:
        'The number of modes keeps growing as $f^2$, but the chance that one holds even a single photon falls as $e^{-hf/k_\\mathrm{B} T}$, and the exponential wins.',
    },
    {
      id: 'glowing-pattern',
      prompt:
        'A polished platinum plate has a black mark fired onto it. You heat the whole plate to 1300 K in a dark room. How does the mark look?',
      answer: 'Brighter than the polished metal',
      wrongChoices: {
        'reflectors-emit': 'Darker than the polished metal',
        'ignored-emissivity': 'Just as bright as the polished metal',
      },
      explanation:
        'At each wavelength a surface’s emissivity equals its absorptivity. The mark absorbs more than the polished metal, so at the same temperature it emits more.',
    },
  ],
};
