import type { QuestionSet } from '@/domain/practice/templates/questionSet';

export const questions: QuestionSet = {
  topicId: 'gravitation',
  misconceptions: {
    'distance-not-squared': {
      title: 'Forgetting to square the distance',
      hint: 'Gravity spreads over an area as it reaches outward. What power of the distance does that put into the law?',
    },
    'altitude-as-distance': {
      title: 'Measuring from the surface',
      hint: 'The distance in the law of gravitation starts at the center of the planet. What has to be added to the altitude?',
    },
    'ignored-altitude': {
      title: 'Leaving out the altitude',
      hint: 'That is the value right at the surface. How far from the center is the object really?',
    },
    'radius-as-altitude': {
      title: 'Giving the orbit radius as the altitude',
      hint: 'You found the distance from the center. How much of that lies inside the planet?',
    },
    'orbit-escape-swapped': {
      title: 'Mixing up orbital and escape speed',
      hint: 'Circling comes from a force equation, and escaping from an energy equation. They differ by a factor under the root. Which one is this?',
    },
    'diameter-as-radius': {
      title: 'Using the diameter as the radius',
      hint: 'How far is a point on the surface from the center?',
    },
    'constant-gravity': {
      title: 'Treating gravity as constant with height',
      hint: 'This height is not small compared with the planet’s radius. Does the pull stay the same all the way up?',
    },
    'missing-square-root': {
      title: 'Forgetting the square root',
      hint: 'The equation gives the square of the speed. Check the units of your result.',
    },
    'no-gravity-in-space': {
      title: 'Thinking there is no gravity in orbit',
      hint: 'Without gravity, a spacecraft would leave along a straight line. What keeps bending its path?',
    },
    'outward-force-balances': {
      title: 'Thinking the forces in orbit cancel',
      hint: 'Balanced forces give motion in a straight line. Is an orbit straight?',
    },
    'larger-pulls-harder': {
      title: 'Thinking the larger body pulls harder',
      hint: 'Write the law for each pull. Does swapping the two masses change their product?',
    },
    'small-body-no-pull': {
      title: 'Thinking small objects do not attract',
      hint: 'Every mass attracts every other. A force can be real and still have no visible effect on something huge.',
    },
    'heavier-needs-speed': {
      title: 'Thinking a heavier satellite goes faster',
      hint: 'Gravity pulls harder on more mass, but more mass is also harder to turn. What happens to $m$ in the equation?',
    },
    'heavier-is-slower': {
      title: 'Thinking a heavier satellite goes slower',
      hint: 'More mass is harder to turn, but what happens to the pull of gravity on it?',
    },
    'radius-ignored': {
      title: 'Judging surface gravity by mass alone',
      hint: 'On a larger planet you also stand farther from the center. Include both changes.',
    },
  },
  templates: [
    {
      id: 'lead-spheres',
      prompt:
        'In a tabletop gravity experiment, a {m_1} lead sphere attracts a {m_2} one. Their centers are {r} apart. How large is the force between them?',
      parameters: {
        m_1: '1.2, 1.5, 2.0 kg',
        m_2: '15 to 40 step 5 g',
        r: '4.6 to 6.0 step 0.2 cm',
      },
      steps: [
        {
          text: 'Each sphere attracts as if all of its mass were at its center.',
          formulaId: 'universal-gravitation',
          unknown: 'F',
        },
      ],
      hintRules: { 'distance-not-squared': 'F*r' },
    },
    {
      id: 'lander-gravity',
      prompt:
        'Engineers are designing a lander for {world}, which has a mass of {M} and a diameter of {d}. What is the gravitational field strength at its surface?',
      parameters: {},
      variants: [
        { world: 'Mars', M: '6.42e23 kg', d: '6780 km' },
        { world: 'Europa', M: '4.80e22 kg', d: '3120 km' },
        { world: 'Ganymede', M: '1.48e23 kg', d: '5270 km' },
        { world: 'Pluto', M: '1.30e22 kg', d: '2380 km' },
        { world: 'Triton', M: '2.14e22 kg', d: '2710 km' },
      ],
      steps: [
        {
          text: 'The surface is one radius from the center.',
          formulaId: 'gravitational-field',
          unknown: 'g',
          inputs: { r: 'd/2' },
        },
      ],
      hintRules: { 'diameter-as-radius': 'g/4', 'distance-not-squared': 'g*d/2' },
    },
    {
      id: 'gravity-at-satellite',
      prompt:
        'A research satellite is {h} above Earth, whose radius is {R}. The gravitational field at the surface is {g}. How strong is it at the satellite?',
      parameters: { h: '1200 to 4800 step 400 km', R: '6370 km', g: '9.81 N/kg' },
      steps: [
        {
          text: 'Scale the surface value by the inverse square of the distance from the center.',
          formulaId: 'gravity-at-altitude',
          unknown: 'g_h',
        },
      ],
      hintRules: {
        'distance-not-squared': 'g*R/(R + h)',
        'altitude-as-distance': 'g*(R/h)^2',
        'constant-gravity': 'g',
      },
    },
    {
      id: 'mapping-orbiter',
      prompt:
        'A mapping probe circles {h} above {world}, which has a radius of {R} and a mass of {M}. How fast does it travel? Give three significant figures.',
      parameters: { h: '450 to 950 step 50 km' },
      variants: [
        { world: 'the Moon', R: '1740 km', M: '7.35e22 kg' },
        { world: 'Mars', R: '3390 km', M: '6.42e23 kg' },
        { world: 'Mercury', R: '2440 km', M: '3.30e23 kg' },
      ],
      steps: [
        {
          text: 'The radius of the orbit is measured from the center.',
          formulaId: 'orbit-radius',
          unknown: 'r',
        },
        {
          text: 'Gravity supplies exactly the inward force that this circle needs.',
          formulaId: 'orbital-speed',
          unknown: 'v',
        },
      ],
      answerUnit: 'km/s',
      hintRules: {
        'altitude-as-distance': 'v*sqrt(r/h)',
        'ignored-altitude': 'v*sqrt(r/R)',
        'orbit-escape-swapped': 'sqrt(2)*v',
      },
    },
    {
      id: 'planet-mass-from-moon',
      prompt:
        'The moon {moon} travels at {v} on a nearly circular orbit, {r} from the center of {planet}. What mass does that give for the planet?',
      parameters: {},
      variants: [
        { moon: 'Io', planet: 'Jupiter', v: '17.3 km/s', r: '4.22e5 km' },
        { moon: 'Titan', planet: 'Saturn', v: '5.57 km/s', r: '1.22e6 km' },
        { moon: 'Phobos', planet: 'Mars', v: '2.14 km/s', r: '9380 km' },
        { moon: 'Triton', planet: 'Neptune', v: '4.39 km/s', r: '3.55e5 km' },
        { moon: 'Titania', planet: 'Uranus', v: '3.64 km/s', r: '4.36e5 km' },
      ],
      steps: [
        {
          text: 'The speed on a circular orbit depends only on its radius and the central mass.',
          formulaId: 'orbital-speed',
          unknown: 'M',
        },
      ],
      answerUnit: 'kg',
      hintRules: { 'orbit-escape-swapped': 'M/2' },
    },
    {
      id: 'sample-return-launch',
      prompt:
        'A catapult flings a sample capsule off {world}, which has a mass of {M} and a radius of {r}. Ignoring that world’s spin and all other bodies, what is the lowest launch speed at which the capsule never falls back?',
      parameters: {},
      variants: [
        { world: 'the Moon', M: '7.35e22 kg', r: '1740 km' },
        { world: 'Ceres', M: '9.38e20 kg', r: '470 km' },
        { world: 'Callisto', M: '1.08e23 kg', r: '2410 km' },
        { world: 'Mercury', M: '3.30e23 kg', r: '2440 km' },
      ],
      steps: [
        {
          text: 'The kinetic energy at launch must cover the whole climb, $GMm/r$.',
          formulaId: 'escape-speed',
          unknown: 'v',
        },
      ],
      answerUnit: 'km/s',
      hintRules: { 'orbit-escape-swapped': 'v/sqrt(2)', 'missing-square-root': 'v^2' },
    },
    {
      id: 'lifting-a-probe',
      prompt:
        'A rocket lifts a {m} probe from the ground to an altitude of {h}. Earth has a mass of {M} and a radius of {R}. How much potential energy does the probe gain? Give three significant figures.',
      parameters: {
        m: '150 to 450 step 50 kg',
        h: '1500 to 4500 step 500 km',
        M: '5.97e24 kg',
        R: '6370 km',
      },
      steps: [
        {
          text: 'Find the final distance from Earth’s center.',
          formulaId: 'orbit-radius',
          unknown: 'r',
        },
        {
          text: 'Gravity weakens on the way up, so take the difference in $-GMm/r$.',
          formulaId: 'work-to-change-radius',
          unknown: 'Delta_U',
          inputs: { r_1: 'R', r_2: 'r' },
        },
      ],
      answerUnit: 'GJ',
      hintRules: {
        'constant-gravity': 'Delta_U*r/R',
        'altitude-as-distance': 'gravitationalConstant*M*m*(1/R - 1/h)',
      },
    },
    {
      id: 'navigation-satellite',
      prompt:
        'A navigation satellite circles Earth at {v}. Earth has a mass of {M} and a radius of {R}. How high above the ground is the satellite?',
      parameters: { v: '3.67, 3.78, 3.87, 3.95 km/s', M: '5.97e24 kg', R: '6370 km' },
      steps: [
        {
          text: 'Only one circular orbit has this speed.',
          formulaId: 'orbital-speed',
          unknown: 'r',
        },
        {
          text: 'The altitude is the part of that radius above the surface.',
          formulaId: 'orbit-radius',
          unknown: 'h',
        },
      ],
      answerUnit: 'km',
      hintRules: { 'radius-as-altitude': 'r', 'orbit-escape-swapped': '2*r - R' },
    },
    {
      id: 'floating-pen',
      prompt: 'An astronaut in low orbit lets go of a pen, and it hovers in front of her. Why?',
      answer: 'She and the pen are falling together',
      wrongChoices: {
        'no-gravity-in-space': 'Earth’s gravity is almost zero up there',
        'outward-force-balances': 'The Moon’s pull cancels Earth’s pull',
      },
      explanation:
        'Gravity in low orbit is nearly as strong as on the ground. It gives the pen, the astronaut and the spacecraft the same acceleration, so none of them moves relative to the others.',
    },
    {
      id: 'skydiver-pulls-earth',
      prompt: 'Earth pulls on a skydiver with 700 N. How hard does the skydiver pull on Earth?',
      answer: 'With exactly 700 N',
      wrongChoices: {
        'larger-pulls-harder': 'With far less than 1 N',
        'small-body-no-pull': 'With no force at all',
      },
      explanation:
        'Both pulls are $Gm_1m_2/r^2$, with the same two masses and the same distance. Earth’s mass is so great that 700 N gives it no measurable acceleration.',
    },
    {
      id: 'bolt-and-station',
      prompt:
        'A lost bolt and a 400-ton space station are on circular orbits of the same radius. How do their speeds compare?',
      answer: 'They are the same',
      wrongChoices: {
        'heavier-needs-speed': 'The station is faster',
        'heavier-is-slower': 'The bolt is faster',
      },
      explanation:
        'The pull of gravity and the force needed to turn are both proportional to the orbiting mass, so it cancels. Only Earth’s mass and the radius remain in $v = \\sqrt{GM/r}$.',
    },
    {
      id: 'double-size-planet',
      prompt:
        'A planet has twice Earth’s mass and twice Earth’s radius. How would your weight there compare with your weight on Earth?',
      answer: 'Half as much',
      wrongChoices: { 'distance-not-squared': 'Just as much', 'radius-ignored': 'Twice as much' },
      explanation:
        'Twice the mass doubles the pull, but twice the distance from the center cuts it to a quarter. Together they leave half.',
    },
  ],
};
