import type { QuestionSet } from '@/domain/practice/templates/questionSet';

export const questions: QuestionSet = {
  topicId: 'earth-space',
  misconceptions: {
    'radius-for-lap': {
      title: 'Using the radius as the length of a lap',
      hint: 'The radius goes from the center to the edge. How far is it all the way around?',
    },
    'half-a-lap': {
      title: 'Going only halfway around the circle',
      hint: 'The distance around a circle is $\\pi$ times its diameter. Were you given the diameter or the radius?',
    },
    'height-for-radius': {
      title: 'Using height as the radius of an orbit',
      hint: 'The center of the orbit is the center of the planet. How far is the satellite from that point?',
    },
    'ignored-height': {
      title: 'Leaving out the height of an orbit',
      hint: 'That circle would run along the ground. How much farther out is the satellite?',
    },
    'mixed-length-units': {
      title: 'Mixing kilometers with meters',
      hint: 'The speed of light is listed in meters per second. Is your distance in meters too?',
    },
    'one-way-or-return': {
      title: 'Mixing up one-way and round trips',
      hint: 'Sketch the path of the signal. How many times does it cross the gap in the time that matters here?',
    },
    'clock-face-day': {
      title: 'Turning Earth like a clock hand',
      hint: 'An hour hand goes around twice a day. How many times does Earth?',
    },
    'inverted-shadow': {
      title: 'Swapping a height and its shadow',
      hint: 'A low Sun makes long shadows, and a high Sun makes short ones. At 45° the shadow equals the height. Does your answer fit?',
    },
    'disk-for-sphere': {
      title: 'Using the area of a flat circle',
      hint: 'That is the area of a flat slice through the middle. A ball has more surface than that.',
    },
    'diameter-for-radius': {
      title: 'Using the diameter as the radius',
      hint: 'The formula needs the distance from the center to the surface, not all the way across.',
    },
    'radians-for-degrees': {
      title: 'Reading radians as degrees',
      hint: 'Width divided by distance gives an angle in radians. One radian is about 57.3°.',
    },
    'seasons-from-distance': {
      title: 'Explaining seasons by distance',
      hint: 'When it is summer in Canada, it is winter in Australia. Could the distance to the Sun explain both?',
    },
    'seasons-from-sun': {
      title: 'Thinking the Sun changes with the seasons',
      hint: 'The same Sun shines on both halves of Earth, and they have opposite seasons. What differs between them?',
    },
    'light-year-as-time': {
      title: 'Treating a light-year as a time',
      hint: 'A light-year is the distance that light covers in a year. It says nothing about the age of a star.',
    },
    'instant-light': {
      title: 'Thinking light arrives instantly',
      hint: 'Light is fast, but it still has to make the trip. How long has this light been on its way?',
    },
    'orbit-makes-days': {
      title: 'Mixing up spinning and orbiting',
      hint: 'One trip around the Sun takes a whole year. Which motion repeats once a day?',
    },
    'sun-circles-earth': {
      title: 'Thinking the Sun circles Earth',
      hint: 'From a merry-go-round, the whole park seems to circle you. What is really turning?',
    },
    'looks-equal-is-equal': {
      title: 'Judging size by how big something looks',
      hint: 'Your thumb can cover a whole building. What else, apart from size, decides how big something looks?',
    },
    'reversed-distance': {
      title: 'Thinking farther things look bigger',
      hint: 'Think of a plane flying away from you. Does distance make it look larger or smaller?',
    },
  },
  templates: [
    {
      id: 'planet-speed',
      prompt:
        '{planet} circles the Sun at a radius of about {r}. Counted in Earth days, one lap takes {T}. What is its average speed?',
      parameters: {},
      variants: [
        { planet: 'Venus', r: '1.08e8 km', T: '225 d' },
        { planet: 'Mars', r: '2.28e8 km', T: '687 d' },
        { planet: 'Jupiter', r: '7.78e8 km', T: '4333 d' },
        { planet: 'The dwarf planet Ceres', r: '4.14e8 km', T: '1680 d' },
      ],
      steps: [
        {
          text: 'Divide the distance around the orbit by the time for one lap.',
          formulaId: 'circular-speed',
          unknown: 'v',
        },
      ],
      answerUnit: 'km/s',
      hintRules: { 'radius-for-lap': 'r/T', 'half-a-lap': 'v/2' },
    },
    {
      id: 'satellite-period',
      prompt:
        'A satellite circles Earth at {v}, at a height of {h} above the ground. The radius of Earth is {R}. How long does one orbit take?',
      parameters: { R: '6370 km' },
      variants: [
        { h: '550 km', v: '7.59 km/s' },
        { h: '700 km', v: '7.51 km/s' },
        { h: '850 km', v: '7.43 km/s' },
        { h: '1200 km', v: '7.26 km/s' },
      ],
      steps: [
        {
          text: 'Measure the radius of the orbit from the center of Earth.',
          result: 'r',
          expression: 'R + h',
          kind: 'length',
        },
        {
          text: 'Divide the distance around the orbit by the speed.',
          formulaId: 'circular-speed',
          unknown: 'T',
        },
      ],
      answerUnit: 'min',
      hintRules: {
        'height-for-radius': '2*pi*h/v',
        'ignored-height': '2*pi*R/v',
        'radius-for-lap': 'r/v',
      },
    },
    {
      id: 'rover-command',
      prompt:
        'Engineers radio a command to a rover on Mars, which is {d} away today. Radio signals travel at the speed of light. How long does the command take to arrive?',
      parameters: { d: '1.2e8 to 3.6e8 step 0.3e8 km' },
      steps: [
        {
          text: 'Divide the distance by the speed of light.',
          formulaId: 'light-travel-time',
          unknown: 't',
        },
      ],
      answerUnit: 'min',
      hintRules: { 'mixed-length-units': 't/1000', 'one-way-or-return': '2*t' },
    },
    {
      id: 'moon-laser',
      prompt:
        'An observatory fires a laser at a mirror on the Moon. The flash comes back {t_total} later. How far away is the mirror?',
      parameters: { t_total: '2.40 to 2.66 step 0.02 s' },
      steps: [
        {
          text: 'The trip to the Moon takes half of the time.',
          result: 't',
          expression: 't_total/2',
          kind: 'time',
        },
        { text: 'Multiply by the speed of light.', formulaId: 'light-travel-time', unknown: 'd' },
      ],
      answerUnit: 'km',
      hintRules: { 'one-way-or-return': '2*d' },
    },
    {
      id: 'star-trails',
      prompt:
        'In a long-exposure photo, the spin of Earth stretches each star into an arc of {theta} around the pole. Earth turns through {theta_turn} in about {T}. For how long was the camera recording?',
      parameters: { theta: '25 to 85 step 10 deg', theta_turn: '360 deg', T: '24 h' },
      steps: [
        {
          text: 'Find what fraction of a full turn each arc is.',
          result: 'f',
          expression: 'theta/theta_turn',
          kind: 'coefficient',
        },
        {
          text: 'The camera recorded for the same fraction of a day.',
          result: 't',
          expression: 'f*T',
          kind: 'time',
        },
      ],
      answerUnit: 'h',
      hintRules: { 'clock-face-day': 't/2' },
    },
    {
      id: 'lamppost-shadow',
      prompt:
        'At noon in {season}, the Sun is {theta} above the horizon. How long is the shadow of a {h} lamppost on level ground?',
      parameters: { h: '3.5 to 6.0 step 0.5 m' },
      variants: [
        { season: 'winter', theta: '20 to 32 step 3 deg' },
        { season: 'summer', theta: '62 to 74 step 3 deg' },
      ],
      steps: [
        {
          text: 'The post, its shadow and a ray of sunlight form a right triangle.',
          formulaId: 'shadow-length',
          unknown: 'L',
        },
      ],
      hintRules: { 'inverted-shadow': 'h*tan(theta)' },
    },
    {
      id: 'mapping-a-world',
      prompt:
        'A space probe is to map the whole surface of {world}, a ball that is {D} across. What area must it map?',
      parameters: {},
      variants: [
        { world: 'Pluto', D: '2380 km' },
        { world: 'Mercury', D: '4880 km' },
        { world: 'Europa', D: '3120 km' },
        { world: 'Titan', D: '5150 km' },
      ],
      steps: [
        {
          text: 'Use half the width as the radius of the sphere.',
          formulaId: 'sphere-surface-area',
          unknown: 'A',
          inputs: { r: 'D/2' },
        },
      ],
      answerUnit: 'km^2',
      hintRules: { 'disk-for-sphere': 'A/4', 'diameter-for-radius': '4*A' },
    },
    {
      id: 'looking-back-at-earth',
      prompt:
        'On the way to the Moon, astronauts look back at Earth from {d} away. Earth is {D} wide. How many degrees wide does it look?',
      parameters: { d: '1.5e5 to 3.5e5 step 0.5e5 km', D: '12700 km' },
      steps: [
        {
          text: 'Width divided by distance gives the angle in radians, which you then change into degrees.',
          formulaId: 'angular-size',
          unknown: 'theta',
        },
      ],
      hintRules: { 'radians-for-degrees': 'theta*pi/180' },
    },
    {
      id: 'why-summer',
      prompt: 'Why is July warmer than January in the United States?',
      answer: 'The North Pole leans toward the Sun in July',
      wrongChoices: {
        'seasons-from-distance': 'Earth is much closer to the Sun in July',
        'seasons-from-sun': 'The Sun gives out more energy in July',
      },
      explanation:
        'The tilt gives the north longer days and more direct sunlight in July. Earth is actually a little farther from the Sun then than in January.',
    },
    {
      id: 'old-starlight',
      prompt: 'The star Vega is 25 light-years away. What do you see when you look at it tonight?',
      answer: 'The star as it was 25 years ago',
      wrongChoices: {
        'instant-light': 'The star as it is at this moment',
        'light-year-as-time': 'A star that formed 25 years ago',
      },
      explanation:
        'Light covers one light-year each year, so the light that reaches you tonight left Vega 25 years ago.',
    },
    {
      id: 'why-sunset',
      prompt: 'Why does the Sun set every evening?',
      answer: 'Earth spins on its axis',
      wrongChoices: {
        'orbit-makes-days': 'Earth travels around the Sun',
        'sun-circles-earth': 'The Sun travels around Earth',
      },
      explanation:
        'The spin of Earth carries you from the sunlit half to the dark half. From the ground, it looks as if the Sun is sinking.',
    },
    {
      id: 'same-size-in-the-sky',
      prompt: 'The Sun and the Moon look almost the same size in our sky. Why?',
      answer: 'The Sun is wider and farther away',
      wrongChoices: {
        'looks-equal-is-equal': 'They really are about the same size',
        'reversed-distance': 'The Sun is wider and closer to us',
      },
      explanation:
        'The Sun is about 400 times as wide as the Moon and about 400 times as far away, so both fill nearly the same angle.',
    },
  ],
};
