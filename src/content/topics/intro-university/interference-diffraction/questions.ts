import type { QuestionSet } from '@/domain/practice/templates/questionSet';

export const questions: QuestionSet = {
  topicId: 'interference-diffraction',
  misconceptions: {
    'ignored-order': {
      title: 'Leaving out the order of a fringe',
      hint: 'Each step away from the center adds one wavelength of path difference. How many steps are there here?',
    },
    'fringes-for-gaps': {
      title: 'Counting fringes instead of gaps',
      hint: 'Draw the row of fringes. How many spacings lie between the first and the last?',
    },
    'bright-dark-swap': {
      title: 'Mixing up bright and dark conditions',
      hint: 'Do the two waves need to reinforce or cancel here? What is the smallest path difference that does it?',
    },
    'small-angle-grating': {
      title: 'Using small angles for a grating',
      hint: 'The lines are only a few wavelengths apart, so the angle is large. Is $\\sin\\theta$ still close to $\\theta$?',
    },
    'half-width': {
      title: 'Confusing the full and half width',
      hint: 'The angle of a dark fringe is measured from the center of the pattern. How much of the central band is that?',
    },
    'slit-for-circle': {
      title: 'Treating a round aperture as a slit',
      hint: 'A circle spreads light a little more than a slit of the same width. Which factor accounts for that?',
    },
    'radius-for-diameter': {
      title: 'Using the radius of an aperture',
      hint: 'Check which dimension of the opening the Rayleigh criterion uses.',
    },
    'vacuum-wavelength': {
      title: 'Using the vacuum wavelength in a material',
      hint: 'The extra path lies inside the material. What is the wavelength there?',
    },
    'single-pass': {
      title: 'Forgetting that reflected light doubles back',
      hint: 'Follow the beam to the reflecting surface and back. How many times does it cover the extra distance?',
    },
    'ignored-phase-flip': {
      title: 'Miscounting phase flips on reflection',
      hint: 'A reflection from a higher index inverts the wave. At how many of the two surfaces does that happen?',
    },
    'shadow-thinking': {
      title: 'Treating a wave pattern as a shadow',
      hint: 'With a smaller distance between the sources, do you need a larger or a smaller angle to get the same path difference?',
    },
    'width-sets-brightness-only': {
      title: 'Thinking slit width only sets brightness',
      hint: 'Less light does get through. But which length decides where the first dark fringe falls?',
    },
    'intensities-add': {
      title: 'Adding intensities of coherent waves',
      hint: 'Add the fields first. Then ask how intensity depends on the field.',
    },
    'slits-independent': {
      title: 'Thinking each fringe comes from one slit',
      hint: 'Each narrow slit lights the whole screen. What arrives at the center when both are open?',
    },
    'longer-in-medium': {
      title: 'Stretching the wavelength in a material',
      hint: 'The frequency is unchanged and the light is slower. What does that do to the wavelength?',
    },
    'count-sets-angle': {
      title: 'Thinking more slits move the maxima',
      hint: 'All the slits agree whenever neighbors agree. What does that condition depend on?',
    },
    'more-slits-blur': {
      title: 'Thinking more slits blur the pattern',
      hint: 'Just off a maximum, a tiny phase step builds up across many slits. Does that make cancellation come sooner or later?',
    },
  },
  templates: [
    {
      id: 'unlabeled-laser',
      prompt:
        'A laser lights two slits {d} apart. On a wall {L} away you mark {N} neighboring bright fringes. The first and last marks are {y} apart. What is the wavelength?',
      diagramId: 'interference-diffraction/two-slits',
      parameters: {
        d: '0.200, 0.250, 0.300 mm',
        L: '1.80 to 2.20 step 0.20 m',
        N: '6 to 8 step 1',
        y: '22.0 to 32.0 step 1.0 mm',
      },
      constraints: ['lambda > 4.2e-7', 'lambda < 6.8e-7'],
      steps: [
        {
          text: 'There is one spacing fewer than there are marks, and the angles are small.',
          formulaId: 'double-slit-fringe-position',
          unknown: 'lambda',
          inputs: { m: 'N - 1' },
        },
      ],
      hintRules: { 'fringes-for-gaps': 'y*d/(N*L)', 'ignored-order': 'y*d/L' },
    },
    {
      id: 'radio-null',
      prompt:
        'Two radio towers {d} apart broadcast equally strong signals in phase at {f}. Far away, the signal has a maximum along the perpendicular bisector of the line joining them. At what smallest angle from that direction does it vanish? Give three significant figures.',
      parameters: { d: '230 to 280 step 10 m', f: '1200 to 1400 step 50 kHz' },
      steps: [
        {
          text: 'Radio waves travel at the speed of light.',
          formulaId: 'light-wave-speed',
          unknown: 'lambda',
        },
        {
          text: 'The first null needs a path difference of half a wavelength.',
          formulaId: 'double-slit-minima',
          unknown: 'theta',
          inputs: { m: '0' },
        },
      ],
      hintRules: { 'bright-dark-swap': 'asin(lambda/d)' },
    },
    {
      id: 'second-order-line',
      prompt:
        'Light from a {element} lamp falls squarely on a grating with a line density of {N}. At what angle does its {lambda} line appear in the second order?',
      parameters: { N: '500, 600, 700 1/mm' },
      variants: [
        { element: 'hydrogen', lambda: '486, 656 nm' },
        { element: 'sodium', lambda: '589 nm' },
        { element: 'helium', lambda: '502, 668 nm' },
      ],
      constraints: ['abs(theta - pi/4) > 0.03'],
      steps: [
        {
          text: 'In the second order, paths from neighboring lines differ by two wavelengths.',
          formulaId: 'diffraction-grating',
          unknown: 'theta',
          inputs: { m: '2' },
        },
      ],
      hintRules: { 'ignored-order': 'asin(N*lambda)', 'small-angle-grating': '2*N*lambda' },
    },
    {
      id: 'razor-gap',
      prompt:
        'A {lambda} laser shines through the gap between two razor blades. On a screen {L} away, the central bright band is {w} wide, from one dark fringe to the other. How wide is the gap?',
      parameters: {
        lambda: '532, 633, 650 nm',
        L: '1.5 to 3.0 step 0.5 m',
        w: '2.0 to 4.4 step 0.4 cm',
      },
      steps: [
        {
          text: 'The first dark fringe is half the band’s width from the center.',
          result: 'theta',
          expression: 'atan(w/(2*L))',
          kind: 'angle',
        },
        {
          text: 'There, paths from the two edges differ by one wavelength.',
          formulaId: 'single-slit-minima',
          unknown: 'a',
          inputs: { m: '1' },
        },
      ],
      hintRules: { 'half-width': 'a/2' },
    },
    {
      id: 'mapping-satellite',
      prompt:
        'A mapping satellite looks straight down from {L} with a circular mirror {D} in diameter, at a wavelength of {lambda}. By the Rayleigh criterion, how far apart must two points on the ground be to be resolved?',
      parameters: { L: '450 to 750 step 50 km', D: '0.35 to 0.95 step 0.10 m', lambda: '550 nm' },
      steps: [
        {
          text: 'Diffraction at the mirror sets the smallest angle.',
          formulaId: 'rayleigh-criterion',
          unknown: 'theta',
        },
        {
          text: 'A small angle in radians, times the distance, gives the separation.',
          result: 's',
          expression: 'L*theta',
          kind: 'length',
        },
      ],
      hintRules: { 'slit-for-circle': 's/1.22', 'radius-for-diameter': '2*s' },
    },
    {
      id: 'lens-coating',
      prompt:
        'A lens of index {n_g} is coated with a film of index {n}. What is the thinnest film that minimizes the reflection of {lambda} light arriving head-on from air? Give three significant figures.',
      parameters: { n_g: '1.62, 1.70, 1.80', n: '1.38', lambda: '480 to 640 step 20 nm' },
      steps: [
        {
          text: 'Both reflections flip, so the round trip in the film must supply the half wave that cancels them.',
          formulaId: 'thin-film-quarter-wave',
          unknown: 't',
          inputs: { m: '0' },
        },
      ],
      hintRules: { 'vacuum-wavelength': 'lambda/4', 'ignored-phase-flip': '2*t' },
    },
    {
      id: 'soap-film-color',
      prompt:
        'A soap film of index {n} is {t} thick, with air on both sides. Viewed head-on, which visible wavelength, measured in air, does it reflect most strongly?',
      parameters: { n: '1.34', t: '84 to 124 step 4 nm' },
      steps: [
        {
          text: 'Only the front reflection flips, so a round trip of half a wave brings the two into step.',
          formulaId: 'thin-film-quarter-wave',
          unknown: 'lambda',
          inputs: { m: '0' },
        },
      ],
      hintRules: { 'ignored-phase-flip': '2*n*t', 'vacuum-wavelength': '4*t' },
    },
    {
      id: 'piezo-calibration',
      prompt:
        'A piezoelectric actuator pushes one mirror of a Michelson interferometer lit at {lambda}. The detector counts {m} complete fringe cycles. How far did the mirror move? Give three significant figures.',
      parameters: { lambda: '532, 633, 780 nm', m: '24 to 96 step 8' },
      steps: [
        {
          text: 'Each cycle is one wavelength of round-trip path, or half a wavelength of travel.',
          formulaId: 'michelson-interferometer',
          unknown: 'Delta_d',
        },
      ],
      hintRules: { 'single-pass': 'm*lambda' },
    },
    {
      id: 'narrowed-slit',
      prompt:
        'A laser makes a single-slit pattern on a distant wall. You halve the width of the slit. What happens to the width of the central bright band?',
      answer: 'It doubles',
      wrongChoices: {
        'shadow-thinking': 'It halves',
        'width-sets-brightness-only': 'It is unchanged',
      },
      explanation:
        'The first dark fringes lie at $\\sin\\theta = \\lambda/a$. For small angles, halving $a$ puts them twice as far out.',
    },
    {
      id: 'covered-slit',
      prompt:
        'Two identical, very narrow slits make fringes on a screen. You cover one slit. What happens to the intensity at the center of the pattern?',
      answer: 'It falls to a quarter',
      wrongChoices: {
        'intensities-add': 'It falls to one half',
        'slits-independent': 'It stays about the same',
      },
      explanation:
        'The field there halves, and intensity goes as its square. The total power only halves, because the dark fringes now fill with light.',
    },
    {
      id: 'submerged-slits',
      prompt:
        'You repeat a double-slit experiment with the space between the slits and the screen filled with water. What happens to the fringes?',
      answer: 'They move closer together',
      wrongChoices: {
        'longer-in-medium': 'They move farther apart',
        'vacuum-wavelength': 'They stay in the same places',
      },
      explanation:
        'The wavelength in water is $\\lambda/n$. A smaller angle now gives a path difference of one wavelength, so the spacing shrinks by the same factor.',
    },
    {
      id: 'many-slits',
      prompt:
        'You replace two slits with two hundred of the same width and spacing, all lit by the same laser. How do the main bright fringes change?',
      answer: 'Same angles, but much narrower',
      wrongChoices: {
        'count-sets-angle': 'Same widths, but much farther apart',
        'more-slits-blur': 'Same angles, but much broader',
      },
      explanation:
        'The condition $d\\sin\\theta = m\\lambda$ does not involve the number of slits. With more of them, a much smaller change of angle is enough for the waves to cancel.',
    },
  ],
};
