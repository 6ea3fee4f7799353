import type { QuestionSet } from '@/domain/practice/templates/questionSet';

export const questions: QuestionSet = {
  topicId: 'waves-sound',
  misconceptions: {
    'period-for-frequency': {
      title: 'Mixing up period and frequency',
      hint: 'Period is seconds per cycle. Frequency is cycles per second. Which one do you have, and which one do you need?',
    },
    'one-way-echo': {
      title: 'Treating an echo as a one-way trip',
      hint: 'Trace the path of the sound with your finger. How many times does it cross the gap?',
    },
    'crest-to-trough': {
      title: 'Measuring from crest to trough',
      hint: 'A wavelength is one whole repeat of the pattern. How much of a repeat lies between a crest and the next trough?',
    },
    'multiplied-for-divided': {
      title: 'Rearranging the wave equation wrongly',
      hint: 'The speed already equals frequency times wavelength. How do you undo a multiplication?',
    },
    'inverted-fraction': {
      title: 'Dividing the wrong way around',
      hint: 'Think of the distance that the wave covers in one second. That distance is what gets shared among the waves.',
    },
    'unconverted-minutes': {
      title: 'Leaving a time in minutes',
      hint: 'A watt is one joule every second. How many seconds go by?',
    },
    'sound-speed-multiplied': {
      title: 'Multiplying distance by speed',
      hint: 'Faster sound should need less time for the trip. Does your calculation agree?',
    },
    'pitch-sets-speed': {
      title: 'Thinking pitch changes the speed of sound',
      hint: 'Music from far away still sounds in time. What would it be like if some notes outran others?',
    },
    'loudness-sets-speed': {
      title: 'Thinking louder sound travels faster',
      hint: 'A louder sound carries more energy, but its speed depends on what it travels through.',
    },
    'loudness-is-frequency': {
      title: 'Mixing up loudness and pitch',
      hint: 'More vibrations per second would make a different note. What else about a vibration can grow?',
    },
    'loudness-is-wavelength': {
      title: 'Thinking louder sound has longer waves',
      hint: 'At the same speed, longer waves would mean a lower frequency. Has the note changed?',
    },
    'medium-travels': {
      title: 'Thinking a wave carries matter along',
      hint: 'You feel no steady wind from someone playing a drum. What does a wave really carry?',
    },
    'sound-is-transverse': {
      title: 'Picturing sound as an up-and-down wave',
      hint: 'Wavy drawings of sound are graphs. Which way does the speaker actually push the air?',
    },
    'sound-crosses-vacuum': {
      title: 'Thinking sound can cross empty space',
      hint: 'Air is not in the way of sound. Ask what passes the vibration along to your ear.',
    },
    'light-needs-air': {
      title: 'Thinking light needs air',
      hint: 'Think about what lies between the Sun and Earth.',
    },
  },
  templates: [
    {
      id: 'wingbeats',
      prompt:
        'A slow-motion video shows a {animal} beating its wings {N} times in {t} of real time. What is the frequency of its hum?',
      parameters: { t: '0.20, 0.25 s' },
      variants: [
        { animal: 'hummingbird', N: '10 to 14 step 1' },
        { animal: 'honeybee', N: '48 to 56 step 2' },
        { animal: 'mosquito', N: '100 to 130 step 10' },
      ],
      steps: [
        {
          text: 'Frequency is the number of cycles in each second.',
          formulaId: 'frequency-from-count',
          unknown: 'f',
        },
      ],
      hintRules: { 'period-for-frequency': 't/N' },
    },
    {
      id: 'note-wavelength',
      prompt:
        'A {instrument} plays a {f} note. Sound travels through the hall at {v}. What is the wavelength of the note?',
      parameters: { v: '340 m/s' },
      variants: [
        { instrument: 'tuba', f: '58, 73, 87 Hz' },
        { instrument: 'cello', f: '131, 147, 196 Hz' },
        { instrument: 'recorder', f: '523, 659, 784 Hz' },
      ],
      steps: [
        {
          text: 'Share the distance covered in one second among the waves made in that second.',
          formulaId: 'wave-speed',
          unknown: 'lambda',
        },
      ],
      answerUnit: 'm',
      hintRules: { 'multiplied-for-divided': 'v*f', 'inverted-fraction': 'f/v' },
    },
    {
      id: 'waiting-surfer',
      prompt:
        'A surfer waiting on her board is lifted by a crest every {T}. The crests are {lambda} apart. How fast are the waves moving?',
      parameters: {},
      variants: [
        { T: '4.0 s', lambda: '18 to 24 step 2 m' },
        { T: '6.0 s', lambda: '33 to 48 step 3 m' },
        { T: '8.0 s', lambda: '44 to 64 step 4 m' },
      ],
      steps: [
        {
          text: 'A wave moves one wavelength in each period.',
          formulaId: 'wave-speed-period',
          unknown: 'v',
        },
      ],
      hintRules: { 'period-for-frequency': 'lambda*T' },
    },
    {
      id: 'gym-rope',
      prompt:
        'You shake a long rope at {f}. In a photo, the distance along the floor from a crest to the next trough is {x}. How fast do the waves travel?',
      parameters: { f: '1.5 to 3.5 step 0.5 Hz', x: '0.60 to 0.90 step 0.10 m' },
      steps: [
        {
          text: 'Crest to trough is half a wave, so double it.',
          result: 'lambda',
          expression: '2*x',
          kind: 'wavelength',
        },
        { text: 'Speed is frequency times wavelength.', formulaId: 'wave-speed', unknown: 'v' },
      ],
      hintRules: { 'crest-to-trough': 'f*x', 'period-for-frequency': 'lambda/f' },
    },
    {
      id: 'shipwreck-sonar',
      prompt:
        'A boat sends a sonar ping straight down at a shipwreck and hears the echo {t} later. Sound travels at {v} in seawater. How deep is the wreck?',
      parameters: { t: '0.12 to 0.60 step 0.04 s', v: '1500 m/s' },
      steps: [
        {
          text: 'The ping goes down and back, so the depth is half its trip.',
          formulaId: 'echo-distance',
          unknown: 'd',
        },
      ],
      hintRules: { 'one-way-echo': 'v*t' },
    },
    {
      id: 'canyon-clap',
      prompt:
        'You clap your hands {d} from a canyon wall. Sound travels at {v}. How long do you wait for the echo?',
      parameters: { d: '120 to 480 step 20 m', v: '340 m/s' },
      steps: [
        {
          text: 'The sound must cover the distance twice.',
          formulaId: 'echo-distance',
          unknown: 't',
        },
      ],
      tolerancePct: 5,
      hintRules: { 'one-way-echo': 'd/v', 'sound-speed-multiplied': '2*d*v' },
    },
    {
      id: 'bat-call',
      prompt:
        'To find small moths, a bat makes sound with a wavelength of only {lambda}. Sound travels at {v}. What is the frequency of its call?',
      parameters: { lambda: '4.0 to 8.5 step 0.5 mm', v: '340 m/s' },
      steps: [
        {
          text: 'Count how many wavelengths fit into the distance that sound covers in a second.',
          formulaId: 'wave-speed',
          unknown: 'f',
        },
      ],
      answerUnit: 'kHz',
      hintRules: { 'multiplied-for-divided': 'v*lambda', 'inverted-fraction': 'lambda/v' },
    },
    {
      id: 'beach-towel',
      prompt:
        'Light waves from the Sun shine straight onto a {A} beach towel. Their intensity, the power on each square meter, is {I}. How much energy do they deliver in {t}?',
      parameters: {
        A: '1.2 to 1.8 step 0.2 m^2',
        I: '600 to 950 step 50 W/m^2',
        t: '2.0 to 8.0 step 1.0 min',
      },
      steps: [
        {
          text: 'Intensity is the energy for each square meter and each second, so multiply by both.',
          formulaId: 'wave-energy-delivered',
          unknown: 'E',
        },
      ],
      answerUnit: 'kJ',
      hintRules: { 'unconverted-minutes': 'E/60' },
    },
    {
      id: 'distant-band',
      prompt:
        'Across a field, a quiet, high flute and a loud, low tuba stand side by side and start a note together. Which sound reaches you first?',
      answer: 'They arrive together',
      wrongChoices: {
        'pitch-sets-speed': 'The flute’s, as it is higher',
        'loudness-sets-speed': 'The tuba’s, as it is louder',
      },
      explanation:
        'The air sets the speed, and both sounds cross the same air. The flute’s higher frequency just makes its waves shorter.',
    },
    {
      id: 'volume-up',
      prompt:
        'A speaker plays one steady note, and you turn up the volume. What happens to the sound wave?',
      answer: 'Its amplitude grows',
      wrongChoices: {
        'loudness-is-frequency': 'Its frequency grows',
        'loudness-is-wavelength': 'Its wavelength grows',
        'loudness-sets-speed': 'Its speed grows',
      },
      explanation:
        'The speaker pushes the air farther on each vibration. It vibrates just as often as before, so the pitch and the wavelength stay the same.',
    },
    {
      id: 'dust-speck',
      prompt:
        'A speck of dust floats in still air, straight in front of a speaker. How does it move when the speaker plays a note?',
      answer: 'Toward and away from the speaker',
      wrongChoices: {
        'medium-travels': 'Steadily away, at the speed of sound',
        'sound-is-transverse': 'Up and down, across the sound’s path',
      },
      explanation:
        'Sound shakes the air back and forth along the direction in which it travels. The wave moves on, but the air and the speck stay near the same spot.',
    },
    {
      id: 'phone-in-a-jar',
      prompt:
        'A ringing, flashing phone hangs by a thin thread inside a glass jar. A pump takes out nearly all the air. What do you notice?',
      answer: 'The ringing fades, but the light does not',
      wrongChoices: {
        'sound-crosses-vacuum': 'The ringing and the light both stay the same',
        'light-needs-air': 'The ringing and the light both fade',
      },
      explanation:
        'Sound needs particles to pass the vibration along. Light does not, which is how sunlight reaches us through empty space.',
    },
  ],
};
