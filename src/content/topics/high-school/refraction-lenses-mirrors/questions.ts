import type { QuestionSet } from '@/domain/practice/templates/questionSet';

export const questions: QuestionSet = {
  topicId: 'refraction-lenses-mirrors',
  misconceptions: {
    'swapped-indices': {
      title: 'Swapping the two refractive indices',
      hint: 'Each index goes with the angle in its own material. On which side should the ray be closer to the normal?',
    },
    'angles-for-sines': {
      title: 'Using angles in place of their sines',
      hint: 'The angles themselves are in proportion only when they are tiny. What does Snell’s law actually compare?',
    },
    'angle-from-surface': {
      title: 'Measuring angles from the surface',
      hint: 'Every angle in refraction is measured from the same reference line. Which one?',
    },
    'tangent-for-sine': {
      title: 'Using tangent for the critical angle',
      hint: 'Write Snell’s law with the outgoing ray at 90°. Which function is left?',
    },
    'added-reciprocals': {
      title: 'Adding reciprocals that should be subtracted',
      hint: 'The reciprocals of the two distances add up to $1/f$. What must you do to get one of them alone?',
    },
    'no-reciprocals': {
      title: 'Combining distances without reciprocals',
      hint: 'The lens equation relates one over each distance. You cannot flip its terms one at a time.',
    },
    'focal-sign': {
      title: 'Giving a diverging element a positive focus',
      hint: 'Does this mirror or lens gather parallel rays or spread them? That decides the sign of $f$.',
    },
    'radius-for-focus': {
      title: 'Using the radius as the focal length',
      hint: 'Parallel rays do not meet at a mirror’s center of curvature. Where is the focal point?',
    },
    'virtual-sign': {
      title: 'Giving a virtual image a positive distance',
      hint: 'This image appears on the object’s side, where no rays really meet. What sign does its distance take?',
    },
    'magnification-inverted': {
      title: 'Flipping the magnification ratio',
      hint: 'Follow the ray through the center of the lens. Whichever is farther from the lens, object or image, is the larger.',
    },
    'index-for-excess': {
      title: 'Leaving out the index of the surroundings',
      hint: 'A lens with the same index as its surroundings would bend nothing. Does your formula give that?',
    },
    'radius-sign': {
      title: 'Giving both lens radii the same sign',
      hint: 'Both bulging faces help to gather the light. Do their terms add or cancel in your calculation?',
    },
    'lens-parts-map-to-image': {
      title: 'Matching parts of a lens to parts of an image',
      hint: 'Diagrams show only two or three rays. Which parts of the lens receive light from the tip of the object?',
    },
    'aperture-sets-size': {
      title: 'Thinking lens width sets image size',
      hint: 'Magnification depends on the object and image distances. Has either changed?',
    },
    'focus-is-fixed': {
      title: 'Thinking only shape sets a focal length',
      hint: 'Bending depends on the indices on both sides of each surface.',
    },
    'denser-bends-more': {
      title: 'Thinking a denser medium adds bending',
      hint: 'What bends a ray is the change in its speed. Is that change now larger or smaller?',
    },
    'any-angle-reflects': {
      title: 'Forgetting the critical angle',
      hint: 'A ray that meets a surface head-on mostly passes through. At which angles does Snell’s law run out of solutions?',
    },
    'image-at-focus': {
      title: 'Thinking images form at the focal point',
      hint: 'Only parallel rays, from something very far away, meet at the focal point.',
    },
    'image-follows-object': {
      title: 'Thinking closer objects give closer images',
      hint: 'The sum $1/d_o + 1/d_i$ is fixed. If one term grows, what must the other do?',
    },
  },
  templates: [
    {
      id: 'diver-flashlight',
      prompt:
        'A diver shines a flashlight up at a calm surface, {theta_1} from the vertical. The water’s index is {n_1} and the air’s is {n_2}. At what angle from the vertical does the beam emerge?',
      parameters: { theta_1: '34.0 to 46.0 step 2.0 deg', n_1: '1.33', n_2: '1.00' },
      steps: [
        {
          text: 'The vertical is the normal, and the beam bends away from it in the lower index.',
          formulaId: 'snells-law',
          unknown: 'theta_2',
        },
      ],
      hintRules: {
        'swapped-indices': 'asin(n_2*sin(theta_1)/n_1)',
        'angles-for-sines': 'n_1*theta_1/n_2',
      },
    },
    {
      id: 'gem-test',
      prompt:
        'A jeweler aims a laser from air at a flat facet of a gem, {theta_1} from the normal. Inside, the beam runs at {theta_2} from the normal. What is the gem’s refractive index?',
      parameters: { theta_1: '54.0 to 62.0 step 2.0 deg', theta_2: '22.0 to 31.0 step 1.0 deg' },
      steps: [
        {
          text: 'Air has an index of 1, so the ratio of the sines is the gem’s index.',
          formulaId: 'snells-law',
          unknown: 'n_2',
          inputs: { n_1: '1' },
        },
      ],
      hintRules: { 'swapped-indices': '1/n_2', 'angles-for-sines': 'theta_1/theta_2' },
    },
    {
      id: 'endoscope-fiber',
      prompt:
        'A fiber in an endoscope has a core of index {n_1} inside a cladding of index {n_2}. What is the critical angle at the boundary between them?',
      parameters: { n_1: '1.58 to 1.66 step 0.02', n_2: '1.46 to 1.52 step 0.02' },
      steps: [
        {
          text: 'At the critical angle, the ray in the cladding would run at 90° to the normal.',
          formulaId: 'critical-angle',
          unknown: 'theta_c',
        },
      ],
      hintRules: { 'angle-from-surface': 'pi/2 - theta_c', 'tangent-for-sine': 'atan(n_2/n_1)' },
    },
    {
      id: 'shoebox-projector',
      prompt:
        'You build a projector by putting a phone {d_o} behind a converging lens of focal length {f}. How far from the lens must the wall be for a sharp picture?',
      parameters: { d_o: '16.0 to 18.5 step 0.5 cm', f: '15.0 cm' },
      steps: [
        {
          text: 'The wall must be where the real image forms.',
          formulaId: 'thin-lens-equation',
          unknown: 'd_i',
        },
      ],
      hintRules: {
        'added-reciprocals': 'f*d_o/(f + d_o)',
        'no-reciprocals': 'd_o - f',
        'image-at-focus': 'f',
      },
    },
    {
      id: 'beetle-photograph',
      prompt:
        'A beetle {h_o} long is {d_o} from a camera’s thin lens, whose focal length is {f}. How long is its sharp image on the sensor? Give the size without a sign.',
      parameters: { h_o: '12 to 28 step 4 mm', d_o: '15 to 30 step 3 cm', f: '50, 60 mm' },
      steps: [
        {
          text: 'Find the magnification, which is negative for an inverted image.',
          formulaId: 'magnification-focal-length',
          unknown: 'm',
        },
        {
          text: 'Scale the beetle by the size of the magnification.',
          result: 'h_i',
          expression: 'abs(m)*h_o',
          kind: 'length',
        },
      ],
      answerUnit: 'mm',
      hintRules: { 'magnification-inverted': 'h_o/abs(m)', 'image-at-focus': 'h_o*f/d_o' },
    },
    {
      id: 'garage-mirror',
      prompt:
        'A convex mirror in a parking garage is part of a sphere of radius {r}. You stand {d_o} in front of it. What is the image distance? Count a virtual image as negative.',
      parameters: { r: '1.2 to 2.0 step 0.2 m', d_o: '2.5 to 5.0 step 0.5 m' },
      steps: [
        {
          text: 'A convex mirror has a negative radius, and its focal length is half of that.',
          formulaId: 'mirror-focal-length',
          unknown: 'f',
          inputs: { R: '-r' },
        },
        {
          text: 'The mirror equation puts the image behind the mirror.',
          formulaId: 'thin-lens-equation',
          unknown: 'd_i',
        },
      ],
      hintRules: { 'focal-sign': '1/(2/r - 1/d_o)', 'radius-for-focus': '-1/(1/r + 1/d_o)' },
    },
    {
      id: 'reading-prescription',
      prompt:
        'A tailor cannot focus on anything closer than {N}, his near point. He needs contact lenses that make a needle {d_o} away appear to be at his near point. What power should they have?',
      parameters: { N: '60 to 95 step 5 cm', d_o: '25, 28, 30 cm' },
      steps: [
        {
          text: 'The image is virtual and lies at his near point, so its distance is negative.',
          formulaId: 'lens-power-distances',
          unknown: 'P',
          inputs: { d_i: '-N' },
        },
      ],
      hintRules: { 'virtual-sign': '1/d_o + 1/N', 'image-at-focus': '1/N' },
    },
    {
      id: 'molded-lens',
      prompt:
        'A thin lens is molded from {material} of index {n}. Both faces bulge outward, with radii of curvature of {R_1} and {r}. What is its focal length in air?',
      parameters: { R_1: '12 to 21 step 3 cm', r: '24 to 36 step 4 cm' },
      variants: [
        { material: 'clear ice', n: '1.31' },
        { material: 'polycarbonate', n: '1.59' },
        { material: 'silicone', n: '1.41' },
      ],
      steps: [
        {
          text: 'The faces curve in opposite directions, so the back radius is negative and their effects add.',
          formulaId: 'lensmakers-equation',
          unknown: 'f',
          inputs: { n_0: '1', R_2: '-r' },
        },
      ],
      hintRules: { 'index-for-excess': 'f*(n - 1)/n', 'radius-sign': '1/((n - 1)*(1/R_1 - 1/r))' },
    },
    {
      id: 'half-covered-lens',
      prompt:
        'A lens forms a sharp image of a candle on a screen. You cover the top half of the lens with a card. What happens to the image?',
      answer: 'It stays whole but gets dimmer',
      wrongChoices: {
        'lens-parts-map-to-image': 'Half of it goes missing',
        'aperture-sets-size': 'It stays whole but shrinks by half',
      },
      explanation:
        'Every point of the candle sends rays through every part of the lens. The uncovered half still forms the whole image, with half as much light.',
    },
    {
      id: 'lens-under-water',
      prompt:
        'You take a glass magnifying lens into a swimming pool. What happens to its focal length under water?',
      answer: 'It gets longer',
      wrongChoices: {
        'denser-bends-more': 'It gets shorter',
        'focus-is-fixed': 'It stays the same',
      },
      explanation:
        'Glass differs less from water than from air, so rays bend less at each face and meet farther away. Your cornea weakens in the same way, which blurs your sight under water.',
    },
    {
      id: 'total-reflection-condition',
      prompt:
        'Glass of index 1.5 touches water of index 1.3. Which ray is totally reflected at the boundary?',
      answer: 'One in the glass, 70° from the normal',
      wrongChoices: {
        'swapped-indices': 'One in the water, 70° from the normal',
        'any-angle-reflects': 'One in the glass, 20° from the normal',
      },
      explanation:
        'The light must start in the higher index and exceed the critical angle. Here $\\sin\\theta_c = 1.3/1.5$, so that angle is 60°.',
    },
    {
      id: 'refocusing-camera',
      prompt:
        'A camera with a single lens is focused on distant hills. How must the lens move to focus on a nearby flower?',
      answer: 'Away from the sensor',
      wrongChoices: {
        'image-follows-object': 'Toward the sensor',
        'image-at-focus': 'It does not need to move',
      },
      explanation:
        'Rays from a near object arrive spreading more widely, so the lens needs a longer distance to bring them together. As $d_o$ shrinks, $d_i$ grows.',
    },
  ],
};
