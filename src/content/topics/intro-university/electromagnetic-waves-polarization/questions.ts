import type { QuestionSet } from '@/domain/practice/templates/questionSet';

export const questions: QuestionSet = {
  topicId: 'electromagnetic-waves-polarization',
  misconceptions: {
    'field-ratio-inverted': {
      title: 'Inverting the ratio of the fields',
      hint: 'Compare the forces $qE$ and $qvB$. Which field must be multiplied by a speed to match the units of the other?',
    },
    'rms-for-peak': {
      title: 'Mixing up peak and rms fields',
      hint: 'Intensity is an average over a cycle, and the field is at its peak only for an instant. What does a squared sine average to?',
    },
    'diameter-for-radius': {
      title: 'Using a diameter as a radius',
      hint: 'Check the area of the beam. Which length belongs in $\\pi r^2$?',
    },
    'absorbed-reflected-swap': {
      title: 'Mixing up absorbed and reflected light',
      hint: 'Compare the light’s momentum before and after. Is it only stopped, or is it sent back?',
    },
    'reflected-part-only': {
      title: 'Thinking only reflected light pushes',
      hint: 'Light that is absorbed had momentum too. Where does that momentum go?',
    },
    'cosine-not-squared': {
      title: 'Projecting intensity instead of field',
      hint: 'A polarizer takes a component of the electric field. How does intensity depend on the field?',
    },
    'first-filter-free': {
      title: 'Forgetting the loss at the first polarizer',
      hint: 'Unpolarized light holds all directions equally. How much of it can one polarizer pass?',
    },
    'angle-from-vertical': {
      title: 'Measuring from the wrong polarizer',
      hint: 'Which way is the light polarized just before it reaches the last filter?',
    },
    'complementary-angle': {
      title: 'Using the complementary angle',
      hint: 'Sketch the angle that you found and the line from which it should be measured. Is it the one that was asked for?',
    },
    'critical-for-brewster': {
      title: 'Confusing Brewster and critical angles',
      hint: 'Here the reflected and refracted rays are perpendicular. Put that condition into Snell’s law.',
    },
    'wavelength-fixed': {
      title: 'Keeping the wavelength across a boundary',
      hint: 'Crests cannot pile up or vanish at a surface. If they arrive at the same rate but move more slowly, what changes?',
    },
    'wavelength-stretched': {
      title: 'Stretching a wave in a slower medium',
      hint: 'In one period, does the wave get farther in the material or in a vacuum?',
    },
    'polarizer-as-sieve': {
      title: 'Thinking a polarizer only sorts light',
      hint: 'A polarizer does not just pick out waves that already line up. In which direction does the field point when it leaves?',
    },
    'massless-no-momentum': {
      title: 'Thinking light has no momentum',
      hint: 'The electric field sets charges in the surface moving. What does the magnetic field then do to them?',
    },
    'compared-si-values': {
      title: 'Comparing fields by their SI values',
      hint: 'Volts per meter and teslas cannot be compared directly. Put $E = cB$ into the two energy densities.',
    },
    'fields-alternate': {
      title: 'Thinking the two fields take turns',
      hint: 'That describes an LC circuit or a standing wave. In a traveling wave, when does each field reach its peak?',
    },
    'longitudinal-field': {
      title: 'Pointing a field along the beam',
      hint: 'An electromagnetic wave in empty space is transverse. That applies to both of its fields.',
    },
    'parallel-fields': {
      title: 'Making the two fields parallel',
      hint: 'The wave travels along $\\vec E \\times \\vec B$. What is that product for parallel fields?',
    },
    'cross-product-order': {
      title: 'Reversing the cross product',
      hint: 'Curl the fingers of your right hand from $\\vec E$ toward $\\vec B$. Does your thumb point the way the wave travels?',
    },
  },
  templates: [
    {
      id: 'broadcast-field',
      prompt:
        'A survey meter far from a broadcast tower reads a peak electric field of {E}. What is the peak magnetic field of the wave?',
      diagramId: 'electromagnetic-waves-polarization/fields',
      parameters: { E: '1.2 to 8.4 step 0.6 V/m' },
      steps: [
        {
          text: 'In a traveling wave, the ratio of the fields is the speed of light.',
          formulaId: 'em-field-ratio',
          unknown: 'B',
        },
      ],
      answerUnit: 'nT',
      hintRules: { 'field-ratio-inverted': 'E*speedOfLight' },
    },
    {
      id: 'laser-peak-field',
      prompt:
        'An alignment laser spreads {P} evenly over a circular beam of diameter {d}. What is the peak electric field in the beam?',
      parameters: { P: '1.0 to 4.5 step 0.5 mW', d: '1.2 to 3.0 step 0.3 mm' },
      steps: [
        {
          text: 'Divide the power by the cross section of the beam.',
          formulaId: 'intensity-power-area',
          unknown: 'I',
          inputs: { A: 'pi*d^2/4' },
        },
        {
          text: 'The average intensity depends on the square of the peak field.',
          formulaId: 'em-wave-intensity',
          unknown: 'E_0',
        },
      ],
      hintRules: { 'rms-for-peak': 'E_0/sqrt(2)', 'diameter-for-radius': 'E_0/2' },
    },
    {
      id: 'microwave-link',
      prompt:
        'In the beam of a microwave link, the magnetic field peaks at {B_0}. What is the average intensity there?',
      parameters: { B_0: '15 to 85 step 10 nT' },
      steps: [
        {
          text: 'Either field fixes the intensity, since they carry equal energy.',
          formulaId: 'em-wave-intensity-magnetic',
          unknown: 'I',
        },
      ],
      hintRules: { 'rms-for-peak': '2*I' },
    },
    {
      id: 'sail-thrust',
      prompt:
        'A solar sail of area {A} faces sunlight of intensity {I}. It reflects {R} of the light straight back and absorbs the rest. What force does the light exert? Give three significant figures.',
      parameters: { A: '80 to 200 step 20 m^2', I: '1360 W/m^2', R: '72.0 to 88.0 step 4.0 %' },
      steps: [
        {
          text: 'All the light delivers its momentum, and the reflected part delivers as much again.',
          formulaId: 'radiation-force',
          unknown: 'F',
        },
      ],
      answerUnit: 'mN',
      hintRules: {
        'absorbed-reflected-swap': 'I*A/speedOfLight',
        'reflected-part-only': '2*R*I*A/speedOfLight',
      },
    },
    {
      id: 'laser-attenuator',
      prompt:
        'You need to dim a polarized laser beam from {I_0} to {I} with one ideal polarizer. What angle should its axis make with the beam’s polarization?',
      parameters: { I_0: '600 to 900 step 100 W/m^2', I: '90 to 240 step 30 W/m^2' },
      steps: [
        {
          text: 'The fraction that passes is the squared cosine of the angle.',
          formulaId: 'malus-law',
          unknown: 'theta',
        },
      ],
      hintRules: { 'cosine-not-squared': 'acos(I/I_0)', 'complementary-angle': 'pi/2 - theta' },
    },
    {
      id: 'three-polarizers',
      prompt:
        'Unpolarized light of intensity {I_u} passes through three ideal polarizers. The axis of the first is vertical. The second is {alpha} from the vertical and the third is {beta} from the vertical, both clockwise. What intensity emerges?',
      parameters: {
        I_u: '400 to 900 step 100 W/m^2',
        alpha: '15 to 35 step 10 deg',
        beta: '65 to 85 step 10 deg',
      },
      steps: [
        {
          text: 'The first polarizer passes half of the unpolarized light.',
          result: 'I_1',
          expression: 'I_u/2',
          kind: 'intensity',
        },
        {
          text: 'The second receives vertically polarized light.',
          formulaId: 'malus-law',
          unknown: 'I',
          inputs: { I_0: 'I_1', theta: 'alpha' },
          result: 'I_2',
        },
        {
          text: 'For the third, the angle is measured from the second.',
          formulaId: 'malus-law',
          unknown: 'I',
          inputs: { I_0: 'I_2', theta: 'beta - alpha' },
        },
      ],
      hintRules: {
        'first-filter-free': '2*I',
        'angle-from-vertical': 'I_2*cos(beta)^2',
        'cosine-not-squared': 'I_1*cos(alpha)*cos(beta - alpha)',
      },
    },
    {
      id: 'glare-free-photograph',
      prompt:
        'A photographer wants her polarizing filter to remove all the reflection from {surface}, of index {n_2}. At what angle from the normal should she view it through the air?',
      parameters: {},
      variants: [
        { surface: 'a koi pond', n_2: '1.33' },
        { surface: 'an acrylic display case', n_2: '1.49' },
        { surface: 'a polycarbonate visor', n_2: '1.59' },
        { surface: 'a sapphire watch face', n_2: '1.77' },
      ],
      steps: [
        {
          text: 'The reflection is fully polarized at Brewster’s angle.',
          formulaId: 'brewster-angle',
          unknown: 'theta_B',
          inputs: { n_1: '1' },
        },
      ],
      hintRules: {
        'complementary-angle': 'pi/2 - theta_B',
        'critical-for-brewster': 'asin(1/n_2)',
      },
    },
    {
      id: 'fiber-wavelength',
      prompt:
        'A telecom laser of frequency {f} shines into a silica fiber of index {n}. What is its wavelength inside the fiber?',
      parameters: { f: '186, 193, 201, 229, 353 THz', n: '1.45' },
      steps: [
        {
          text: 'Find the wavelength in a vacuum.',
          formulaId: 'light-wave-speed',
          unknown: 'lambda',
        },
        {
          text: 'The frequency is unchanged, so the wavelength shrinks with the speed.',
          formulaId: 'wavelength-in-medium',
          unknown: 'lambda_n',
        },
      ],
      hintRules: { 'wavelength-fixed': 'lambda', 'wavelength-stretched': 'lambda*n' },
    },
    {
      id: 'inserted-polarizer',
      prompt:
        'Unpolarized light meets two crossed, ideal polarizers. You slide a third between them, at 45° to both. What fraction of the original intensity now gets through?',
      answer: 'One eighth',
      wrongChoices: { 'polarizer-as-sieve': 'None of it', 'first-filter-free': 'One quarter' },
      explanation:
        'The first filter passes half. Each of the next two is 45° from the one before it and passes $\\cos^2 45^\\circ$, another half.',
    },
    {
      id: 'black-or-silver-sail',
      prompt:
        'A black sheet and a mirrored sheet of equal area face the Sun in space. How do the forces from the sunlight compare?',
      answer: 'The mirror feels twice the force',
      wrongChoices: {
        'absorbed-reflected-swap': 'The black sheet feels twice the force',
        'reflected-part-only': 'Only the mirror feels a force',
        'massless-no-momentum': 'Neither sheet feels a force',
      },
      explanation:
        'The black sheet brings the light’s momentum to zero. The mirror reverses it, which is twice as large a change.',
    },
    {
      id: 'energy-share',
      prompt:
        'A plane wave travels through a vacuum. At a given point, how is its energy shared between the electric and magnetic fields?',
      answer: 'Equally, at every instant',
      wrongChoices: {
        'compared-si-values': 'Almost all of it is electric',
        'fields-alternate': 'It swings from one to the other',
      },
      explanation:
        'With $B = E/c$ and $c^2 = 1/(\\mu_0\\varepsilon_0)$, the magnetic density $B^2/(2\\mu_0)$ equals $\\varepsilon_0 E^2/2$. The two rise and fall together.',
    },
    {
      id: 'magnetic-direction',
      prompt:
        'A radio wave travels due north. At one instant its electric field at your antenna points straight up. Which way does its magnetic field point?',
      answer: 'East',
      wrongChoices: {
        'cross-product-order': 'West',
        'longitudinal-field': 'North',
        'parallel-fields': 'Up',
      },
      explanation:
        'The wave travels along $\\vec E \\times \\vec B$. By the right-hand rule, up crossed with east points north.',
    },
  ],
};
