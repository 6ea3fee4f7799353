import type { QuestionSet } from '@/domain/practice/templates/questionSet';

export const questions: QuestionSet = {
  topicId: 'light',
  misconceptions: {
    'angle-from-surface': {
      title: 'Measuring angles from the mirror',
      hint: 'Angles of incidence and reflection start at the normal. Draw that line first.',
    },
    'angle-between-rays': {
      title: 'Measuring from one ray to the other',
      hint: 'That is the whole angle between the two beams. Which line splits it into incidence and reflection?',
    },
    'radius-for-focus': {
      title: 'Using the radius as the focal length',
      hint: 'The normals to the mirror meet at the center of the sphere. Do the reflected rays follow the normals?',
    },
    'one-way-trip': {
      title: 'Forgetting the return trip',
      hint: 'The clock keeps running until the light is back where it started. How far has it gone by then?',
    },
    'index-inverted': {
      title: 'Using the refractive index upside down',
      hint: 'Light is fastest in empty space. Should it be faster or slower in this material?',
    },
    'water-looks-deeper': {
      title: 'Thinking water looks deeper than it is',
      hint: 'Rays bend away from the normal as they leave water. Trace them straight back: do they meet above or below the real object?',
    },
    'ignored-refraction': {
      title: 'Forgetting that light bends at a surface',
      hint: 'Light changes speed when it leaves the water. What does that do to a slanted ray?',
    },
    'ratio-inverted': {
      title: 'Flipping a size ratio',
      hint: 'Decide first which should be larger, the object or its image. Does your answer agree?',
    },
    'magnification-as-difference': {
      title: 'Subtracting to find a magnification',
      hint: 'Magnification says how many times larger the image is, not how much was added.',
    },
    'focal-length-in-centimeters': {
      title: 'Finding diopters from centimeters',
      hint: 'A diopter is one divided by a meter. Which unit must the focal length be in?',
    },
    'distance-not-squared': {
      title: 'Forgetting to square the distance',
      hint: 'As light spreads, the patch that it covers gets both wider and taller. How does its area grow?',
    },
    'image-on-mirror': {
      title: 'Placing the image on the mirror',
      hint: 'Trace the reflected rays straight back. Do they meet at the glass, or somewhere behind it?',
    },
    'image-distance-doubled': {
      title: 'Putting the image too far back',
      hint: 'A flat mirror makes a symmetrical picture. Compare the distances on its two sides.',
    },
    'eyes-send-light': {
      title: 'Thinking eyes send out light',
      hint: 'If eyes made their own light, you could read in a sealed cave.',
    },
    'light-only-illuminates': {
      title: 'Thinking light need not enter the eye',
      hint: 'Your eye can only sense what arrives inside it. How does it find out about the page?',
    },
    'closer-shadow-smaller': {
      title: 'Reversing how a shadow changes size',
      hint: 'Draw rays from the lamp past both edges of the hand. Do they spread more when the hand is near the lamp or far from it?',
    },
    'shadow-matches-object': {
      title: 'Thinking a shadow is always life-size',
      hint: 'Rays from a small lamp are not parallel. They keep spreading after they pass the hand.',
    },
  },
  templates: [
    {
      id: 'laser-ranging',
      prompt:
        'An observatory fires a laser flash at a reflector on {target}, {x} away. How long does the light take to get there and back?',
      parameters: {},
      variants: [
        { target: 'the Moon', x: '3.60e5 to 4.00e5 step 0.05e5 km' },
        { target: 'a navigation satellite', x: '2.00e4 to 2.40e4 step 0.10e4 km' },
      ],
      steps: [
        {
          text: 'The light covers the distance twice.',
          result: 'd',
          expression: '2*x',
          kind: 'length',
        },
        {
          text: 'Divide the distance by the speed of light.',
          formulaId: 'light-travel-time',
          unknown: 't',
        },
      ],
      hintRules: { 'one-way-trip': 't/2' },
    },
    {
      id: 'solar-cooker',
      prompt:
        'The concave mirror of a solar cooker is a small part of a sphere of radius {R}. It faces the Sun. How far from the mirror should the pot be, to sit where the rays meet?',
      parameters: { R: '90 to 180 step 10 cm' },
      steps: [
        {
          text: 'Sunlight meets at the focal point, halfway to the center of the sphere.',
          formulaId: 'mirror-focal-length',
          unknown: 'f',
        },
      ],
      hintRules: { 'radius-for-focus': 'R' },
    },
    {
      id: 'speed-in-material',
      prompt: 'The refractive index of {material} is {n}. How fast does light travel inside it?',
      parameters: {},
      variants: [
        { material: 'an icicle', n: '1.31' },
        { material: 'olive oil', n: '1.47' },
        { material: 'a glass marble', n: '1.52' },
        { material: 'a ruby', n: '1.77' },
        { material: 'a diamond', n: '2.42' },
      ],
      steps: [
        {
          text: 'Divide the speed in empty space by the index.',
          formulaId: 'refractive-index',
          unknown: 'v',
        },
      ],
      answerUnit: 'km/s',
      hintRules: { 'index-inverted': 'n*speedOfLight' },
    },
    {
      id: 'clear-stream',
      prompt:
        'From a bridge, the stream straight below you looks {d_app} deep. Water has a refractive index of {n_1}, and air has {n_2}. How deep is the stream really?',
      parameters: { d_app: '0.45 to 0.95 step 0.05 m', n_1: '1.33', n_2: '1.00' },
      steps: [
        {
          text: 'Refraction makes the bottom look closer, so the real depth is greater.',
          formulaId: 'apparent-depth',
          unknown: 'd',
        },
      ],
      hintRules: { 'water-looks-deeper': 'd_app/n_1', 'ignored-refraction': 'd_app' },
    },
    {
      id: 'shoebox-camera',
      prompt:
        'The screen of your shoebox camera is {d_i} behind its pinhole. A tree {d_o} from the pinhole makes an image {h_i} tall. How tall is the tree?',
      diagramId: 'light/pinhole',
      parameters: { d_i: '20, 25, 30 cm', d_o: '30 to 60 step 5 m', h_i: '4.0 to 8.0 step 1.0 cm' },
      steps: [
        {
          text: 'The heights are in the same ratio as the distances from the pinhole.',
          formulaId: 'pinhole-image',
          unknown: 'h_o',
        },
      ],
      hintRules: { 'ratio-inverted': 'h_i*d_i/d_o' },
    },
    {
      id: 'magnified-ant',
      prompt:
        'An ant is {h_o} long. Its image in a magnifying glass is {h_i} long and the right way up. What is the magnification?',
      parameters: { h_o: '4.0, 5.0, 6.0 mm', h_i: '1.2 to 2.4 step 0.3 cm' },
      steps: [
        {
          text: 'Put both lengths in the same unit, then divide the image by the object.',
          formulaId: 'magnification-heights',
          unknown: 'm',
        },
      ],
      hintRules: { 'ratio-inverted': 'h_o/h_i', 'magnification-as-difference': '1000*(h_i - h_o)' },
    },
    {
      id: 'unlabeled-glasses',
      prompt:
        'The label has worn off a pair of reading glasses. One lens focuses the light from a faraway streetlamp to a point {f} behind it. What is its power in diopters?',
      parameters: { f: '25, 33, 40, 50, 67, 80 cm' },
      steps: [
        {
          text: 'Faraway light meets at the focal length, and the power is one over that length in meters.',
          formulaId: 'lens-power',
          unknown: 'P',
        },
      ],
      hintRules: { 'focal-length-in-centimeters': 'P/100' },
    },
    {
      id: 'kitchen-lamp',
      prompt:
        'A small bulb with a luminous intensity of {I} hangs {d} straight above your homework. What is the illuminance on the page?',
      parameters: { I: '80 to 160 step 20 cd', d: '0.50, 0.60, 0.80, 1.5, 2.0 m' },
      steps: [
        {
          text: 'The light spreads over an area that grows as the distance squared.',
          formulaId: 'illuminance-point-source',
          unknown: 'E',
        },
      ],
      hintRules: { 'distance-not-squared': 'I/d' },
    },
    {
      id: 'mirror-image-distance',
      prompt:
        'You stand 2 m in front of a flat mirror. How far from you does your image appear to be?',
      answer: '4 m',
      wrongChoices: { 'image-on-mirror': '2 m', 'image-distance-doubled': '6 m' },
      explanation:
        'The reflected rays seem to come from as far behind the mirror as you are in front of it. That makes 2 m to the glass and 2 m beyond.',
    },
    {
      id: 'reading-by-lamplight',
      prompt: 'You read a book by the light of a lamp. Which path of light lets you see the page?',
      answer: 'From the lamp to the page, then to your eyes',
      wrongChoices: {
        'eyes-send-light': 'From your eyes to the page, then back to your eyes',
        'light-only-illuminates': 'From the lamp to the page, where it stays',
      },
      explanation:
        'You see something only when light from it enters your eyes. The page scatters the lamp’s light in all directions, including yours.',
    },
    {
      id: 'shadow-puppet',
      prompt:
        'You make a shadow puppet on a wall with a small lamp. What happens to the shadow as you move your hand toward the lamp?',
      answer: 'It gets larger',
      wrongChoices: {
        'closer-shadow-smaller': 'It gets smaller',
        'shadow-matches-object': 'It keeps its size',
      },
      explanation:
        'Close to the lamp, your hand blocks a wider fan of rays. That fan keeps spreading all the way to the wall.',
    },
    {
      id: 'sunbeam-on-mirror',
      prompt:
        'A sunbeam hits a flat mirror, making an angle of 25° with the mirror’s surface. What is the angle of reflection?',
      answer: '65°',
      wrongChoices: { 'angle-from-surface': '25°', 'angle-between-rays': '130°' },
      explanation:
        'The normal stands at 90° to the mirror, so the beam arrives 65° from it. It leaves at the same angle on the other side.',
    },
  ],
};
