import type { QuestionSet } from '@/domain/practice/templates/questionSet';

export const questions: QuestionSet = {
  topicId: 'photons-photoelectric-effect',
  misconceptions: {
    'reduced-constant': {
      title: 'Using the reduced Planck constant',
      hint: 'Check which constant you took. Frequency and wavelength go with $h$, not with $\\hbar = h/2\\pi$.',
    },
    'wavelength-for-frequency': {
      title: 'Using wavelength as frequency',
      hint: 'The $f$ in $E = hf$ is a frequency. How do you get one from a wavelength and the speed of light?',
    },
    'ignored-work-function': {
      title: 'Leaving out the work function',
      hint: 'The photon’s energy is split two ways. What does the electron spend just to leave the metal?',
    },
    'energy-balance-sign': {
      title: 'Getting the energy balance backward',
      hint: 'The photon pays for both the escape and the motion, so its energy must be the largest of the three.',
    },
    'ignored-kinetic-energy': {
      title: 'Leaving out the electron’s kinetic energy',
      hint: 'It takes a voltage to stop these electrons, so they leave with energy to spare. Include it in the balance.',
    },
    'energy-for-momentum': {
      title: 'Confusing photon energy and momentum',
      hint: '$hc/\\lambda$ is measured in joules. How is a photon’s momentum related to its energy?',
    },
    'volts-as-joules': {
      title: 'Using volts or electronvolts as joules',
      hint: 'Planck’s constant is in joule-seconds, so the energy must be in joules. How many does one electron gain from one volt?',
    },
    'brighter-is-faster': {
      title: 'Thinking brightness sets photon energy',
      hint: 'Brightness counts the photons that arrive each second. What decides the energy of each one?',
    },
    'brightness-does-nothing': {
      title: 'Thinking brightness has no effect',
      hint: 'Each photon above the threshold has a chance to free an electron. What if twice as many arrive?',
    },
    'energy-accumulates': {
      title: 'Thinking electrons save up photons',
      hint: 'An electron loses an absorbed photon’s energy long before it meets another. Is one of these photons enough?',
    },
    'longer-is-stronger': {
      title: 'Giving longer waves more energy',
      hint: 'A longer wave has a lower frequency. What does that do to the energy of one photon?',
    },
    'power-counts-photons': {
      title: 'Thinking equal power means equal photons',
      hint: 'Power is photons per second times the energy of each. Do the two kinds of photon carry the same energy?',
    },
    'slope-depends-on-metal': {
      title: 'Thinking the slope depends on the metal',
      hint: 'Compare $K_\\text{max} = hf - \\phi$ with the equation of a straight line. Which part does the metal set?',
    },
  },
  templates: [
    {
      id: 'led-photon',
      prompt:
        'The {color} LED in a stage light shines at {lambda}. How much energy does each of its photons carry?',
      parameters: {},
      variants: [
        { color: 'red', lambda: '620 to 660 step 5 nm' },
        { color: 'green', lambda: '515 to 535 step 5 nm' },
        { color: 'blue', lambda: '445 to 475 step 5 nm' },
      ],
      steps: [
        {
          text: 'A photon’s energy is $hf$, and its frequency is $c/\\lambda$.',
          formulaId: 'photon-energy-wavelength',
          unknown: 'E',
        },
      ],
      answerUnit: 'eV',
      hintRules: {
        'wavelength-for-frequency': 'planckConstant*lambda',
        'reduced-constant': 'E/(2*pi)',
      },
    },
    {
      id: 'sensor-threshold',
      prompt:
        'A light sensor has a {metal} surface with a work function of {phi}. What is the lowest frequency of light that frees electrons from it?',
      parameters: {},
      variants: [
        { metal: 'cesium', phi: '2.1 eV' },
        { metal: 'potassium', phi: '2.3 eV' },
        { metal: 'magnesium', phi: '3.7 eV' },
        { metal: 'tungsten', phi: '4.5 eV' },
        { metal: 'nickel', phi: '5.1 eV' },
      ],
      steps: [
        {
          text: 'At the threshold, one photon just covers the work function.',
          formulaId: 'threshold-frequency',
          unknown: 'f_0',
        },
      ],
      hintRules: { 'volts-as-joules': 'f_0/elementaryCharge', 'reduced-constant': '2*pi*f_0' },
    },
    {
      id: 'satellite-panel',
      prompt:
        'Ultraviolet sunlight of wavelength {lambda} strikes a bare {metal} panel on a satellite. The work function is {phi}. What is the greatest kinetic energy of the electrons that leave?',
      parameters: { lambda: '120 to 200 step 5 nm' },
      variants: [
        { metal: 'aluminum', phi: '4.10 eV' },
        { metal: 'titanium', phi: '4.33 eV' },
        { metal: 'gold', phi: '5.10 eV' },
      ],
      steps: [
        {
          text: 'The fastest electrons keep all of a photon’s energy except the work function.',
          formulaId: 'photoelectric-equation-wavelength',
          unknown: 'K_max',
        },
      ],
      answerUnit: 'eV',
      hintRules: { 'ignored-work-function': 'K_max + phi', 'energy-balance-sign': 'K_max + 2*phi' },
    },
    {
      id: 'unlabeled-photocell',
      prompt:
        'You shine {lambda} light into an unlabeled photocell and find that a reverse voltage of {V_0} just stops the current. What is the work function of its coating?',
      diagramId: 'photons-photoelectric-effect/stopping',
      parameters: { lambda: '365, 385, 405 nm', V_0: '0.620 to 0.980 step 0.040 V' },
      steps: [
        {
          text: 'The stopping potential gives the energy of the fastest electrons.',
          formulaId: 'stopping-potential',
          unknown: 'K_max',
        },
        {
          text: 'The rest of the photon’s energy went into escaping.',
          formulaId: 'photoelectric-equation-wavelength',
          unknown: 'phi',
        },
      ],
      answerUnit: 'eV',
      hintRules: {
        'ignored-kinetic-energy': 'phi + K_max',
        'energy-balance-sign': 'phi + 2*K_max',
      },
    },
    {
      id: 'identify-lamp',
      prompt:
        'An ultraviolet lamp shines on a surface whose work function is {phi}. The stopping potential is {V_0}. What is the lamp’s wavelength?',
      parameters: { phi: '2.10, 2.30, 2.90 eV', V_0: '1.10 to 1.90 step 0.05 V' },
      steps: [
        {
          text: 'Each photon supplies the work function plus a kinetic energy $eV_0$.',
          formulaId: 'stopping-potential-wavelength',
          unknown: 'lambda',
        },
      ],
      answerUnit: 'nm',
      hintRules: {
        'ignored-work-function': 'planckConstant*speedOfLight/(elementaryCharge*V_0)',
        'ignored-kinetic-energy': 'planckConstant*speedOfLight/phi',
      },
    },
    {
      id: 'scanner-photon-rate',
      prompt:
        'The laser in a {device} sends out {P} of light at {lambda}. How many photons leave it each second?',
      parameters: { P: '1.2 to 4.8 step 0.4 mW' },
      variants: [
        { device: 'barcode scanner', lambda: '650 nm' },
        { device: 'builder’s level', lambda: '520 nm' },
        { device: 'disc player', lambda: '405 nm' },
      ],
      steps: [
        {
          text: 'Divide the energy sent each second by the energy of one photon.',
          formulaId: 'photon-emission-rate',
          unknown: 'R',
        },
      ],
      hintRules: {
        'wavelength-for-frequency': 'P/(planckConstant*lambda)',
        'reduced-constant': '2*pi*R',
      },
    },
    {
      id: 'atom-recoil',
      prompt:
        'In a laser trap, a {atom} atom of mass {m} is at rest when it absorbs one {lambda} photon. How fast does the atom recoil?',
      parameters: {},
      variants: [
        { atom: 'lithium', m: '1.17e-26 kg', lambda: '671 nm' },
        { atom: 'sodium', m: '3.82e-26 kg', lambda: '589 nm' },
        { atom: 'rubidium', m: '1.44e-25 kg', lambda: '780 nm' },
        { atom: 'cesium', m: '2.21e-25 kg', lambda: '852 nm' },
      ],
      steps: [
        {
          text: 'The photon’s wavelength sets its momentum.',
          formulaId: 'photon-momentum',
          unknown: 'p',
        },
        {
          text: 'The atom takes all of that momentum.',
          result: 'v',
          expression: 'p/m',
          kind: 'speed',
        },
      ],
      answerUnit: 'mm/s',
      hintRules: { 'energy-for-momentum': 'v*speedOfLight', 'reduced-constant': 'v/(2*pi)' },
    },
    {
      id: 'x-ray-tube',
      prompt:
        'The X-ray tube in {machine} accelerates electrons through {V} before they hit its target. What is the shortest wavelength that it produces?',
      parameters: {},
      variants: [
        { machine: 'a mammography unit', V: '25 to 32 step 1 kV' },
        { machine: 'a dental clinic', V: '60, 65, 70 kV' },
        { machine: 'a baggage scanner', V: '140, 150, 160 kV' },
      ],
      steps: [
        {
          text: 'At most, one electron gives all of its energy $eV$ to one photon.',
          formulaId: 'x-ray-cutoff-wavelength',
          unknown: 'lambda_min',
        },
      ],
      answerUnit: 'pm',
      hintRules: {
        'volts-as-joules': 'planckConstant*speedOfLight/V',
        'reduced-constant': 'lambda_min/(2*pi)',
      },
    },
    {
      id: 'second-lamp',
      prompt:
        'A violet lamp frees electrons from a metal plate. You aim a second, identical lamp at the plate as well. What changes?',
      answer: 'More electrons leave, with the same top speed',
      wrongChoices: {
        'brighter-is-faster': 'As many electrons leave, with a higher top speed',
        'brightness-does-nothing': 'Neither their number nor their top speed',
      },
      explanation:
        'Twice as many photons arrive, so twice as many electrons leave. Each photon still has the energy $hf$, so the greatest kinetic energy is unchanged.',
    },
    {
      id: 'below-threshold',
      prompt: 'Green light frees no electrons from a zinc plate. Which change could free some?',
      answer: 'Switching to a dim ultraviolet lamp',
      wrongChoices: {
        'brighter-is-faster': 'Making the green light ten times brighter',
        'energy-accumulates': 'Leaving the green light on overnight',
        'longer-is-stronger': 'Switching to a dim infrared lamp',
      },
      explanation:
        'A single photon must cover the work function. Only a higher frequency gives each photon more energy, and ultraviolet has a higher frequency than green.',
    },
    {
      id: 'equal-power-lasers',
      prompt:
        'A red laser and a blue laser each send out 1 mW of light. Which emits more photons per second?',
      answer: 'The red laser',
      wrongChoices: {
        'longer-is-stronger': 'The blue laser',
        'power-counts-photons': 'They emit equally many',
      },
      explanation:
        'Red photons have the longer wavelength, so each carries less energy. It takes more of them to deliver the same energy each second.',
    },
    {
      id: 'swap-the-metal',
      prompt:
        'You plot the greatest kinetic energy of photoelectrons against frequency, then repeat with a metal of larger work function. How does the new line compare?',
      answer: 'Same slope, starting at a higher frequency',
      wrongChoices: {
        'energy-balance-sign': 'Same slope, starting at a lower frequency',
        'slope-depends-on-metal': 'Gentler slope, starting at the same frequency',
        'ignored-work-function': 'Same slope, starting at the same frequency',
      },
      explanation:
        'The slope of $K_\\text{max} = hf - \\phi$ is $h$ for every metal. A larger work function raises the threshold $\\phi/h$, which slides the line to the right.',
    },
  ],
};
