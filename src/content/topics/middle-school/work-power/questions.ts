import type { QuestionSet } from '@/domain/practice/templates/questionSet';

export const questions: QuestionSet = {
  topicId: 'work-power',
  misconceptions: {
    'divided-instead': {
      title: 'Dividing when you should multiply',
      hint: 'Imagine doubling each of the two numbers in turn. Should the answer grow or shrink?',
    },
    'multiplied-instead': {
      title: 'Multiplying when you should divide',
      hint: 'You have a total to share out, over meters or over seconds. Which operation shares something?',
    },
    'inverted-division': {
      title: 'Dividing the wrong way around',
      hint: 'Write the formula first, then rearrange it one step at a time. Does the work end up on top or underneath?',
    },
    'mass-for-weight': {
      title: 'Using mass as a force',
      hint: 'Lifting takes a force equal to the weight, in newtons. How do you get that from kilograms?',
    },
    'unconverted-minutes': {
      title: 'Leaving a time in minutes',
      hint: 'A watt is one joule each second. How many seconds go by here?',
    },
    'work-for-power': {
      title: 'Mixing up work and power',
      hint: 'Work is the size of the whole job. Power is how much of it gets done in each second.',
    },
    'path-for-height': {
      title: 'Using the path instead of the height',
      hint: 'Gravity pulls straight down, so only the upward part of the trip counts toward the work against it.',
    },
    'missing-half': {
      title: 'Dropping the half in kinetic energy',
      hint: 'The work becomes kinetic energy. Check the number at the front of that formula.',
    },
    'unsquared-speed': {
      title: 'Forgetting to square the speed',
      hint: 'The work becomes kinetic energy, which is four times as large at twice the speed. Does your formula do that?',
    },
    'effort-for-work': {
      title: 'Thinking every effort is work',
      hint: 'Feeling tired is not the test. How far does the object move while the force acts on it?',
    },
    'faster-is-more-work': {
      title: 'Thinking a quicker lift is more work',
      hint: 'Compare the two weights and the two heights. Does time appear anywhere in $W = Fd$?',
    },
    'longer-is-more-power': {
      title: 'Thinking more time means more power',
      hint: 'Power is not how long something keeps going. Work out the joules in each second.',
    },
    'force-only': {
      title: 'Judging work by the force alone',
      hint: 'The size of the push is only one factor. How far does each force act?',
    },
    'distance-only': {
      title: 'Judging work by the distance alone',
      hint: 'Distance is only one factor. How many joules does each meter cost in the two cases?',
    },
  },
  templates: [
    {
      id: 'lawn-mower',
      prompt:
        'You push a lawn mower {d} across a yard with a steady forward force of {F}. How much work do you do on it?',
      parameters: { d: '12 to 22 step 2 m', F: '42 to 66 step 4 N' },
      steps: [
        {
          text: 'Multiply the force by the distance moved along it.',
          formulaId: 'work',
          unknown: 'W',
        },
      ],
      hintRules: { 'divided-instead': 'F/d' },
    },
    {
      id: 'crate-push',
      prompt:
        'A mover does {W} of work sliding a crate {d} across a floor with a steady, level push. How large is the push?',
      diagramId: 'work-power/push',
      parameters: { W: '720 to 1200 step 60 J', d: '4.5 to 7.5 step 0.5 m' },
      steps: [
        { text: 'The force is the work done in each meter.', formulaId: 'work', unknown: 'F' },
      ],
      hintRules: { 'multiplied-instead': 'W*d', 'inverted-division': 'd/W' },
    },
    {
      id: 'backpack-uphill',
      prompt:
        'You carry a {m} backpack along a {d} path to a lookout that is {h} higher than where you began. How much work do you do on the backpack?',
      parameters: {
        m: '4.5 to 8.5 step 0.5 kg',
        d: '350 to 650 step 50 m',
        h: '35 to 75 step 5 m',
      },
      steps: [
        {
          text: 'You hold the backpack up with a force equal to its weight.',
          formulaId: 'weight',
          unknown: 'W',
          result: 'F',
        },
        {
          text: 'That force points up, so only the height gained counts.',
          formulaId: 'work',
          unknown: 'W',
          inputs: { d: 'h' },
        },
      ],
      hintRules: { 'path-for-height': 'F*d', 'mass-for-weight': 'm*h' },
    },
    {
      id: 'rowing-machine',
      prompt:
        'A rowing machine shows that you did {W} of work in {t}. What was your average power?',
      parameters: { W: '18 to 30 step 2 kJ', t: '3.0 to 5.0 step 0.5 min' },
      steps: [
        {
          text: 'Divide the work in joules by the time in seconds.',
          formulaId: 'power',
          unknown: 'P',
        },
      ],
      hintRules: { 'unconverted-minutes': '60*P', 'multiplied-instead': 'W*t' },
    },
    {
      id: 'smoothie-blender',
      prompt:
        'The blades of a blender do work at a rate of {P}. How much work do they do on a smoothie in {t}?',
      parameters: { P: '120 to 240 step 20 W', t: '1.5, 2.0, 2.5 min' },
      steps: [
        {
          text: 'Multiply the joules in each second by the number of seconds.',
          formulaId: 'power',
          unknown: 'W',
        },
      ],
      answerUnit: 'kJ',
      hintRules: { 'unconverted-minutes': 'W/60', 'divided-instead': 'P/t' },
    },
    {
      id: 'rope-climb',
      prompt:
        'A {m} gymnast climbs {h} up a rope in {t}. What is her average power against gravity?',
      parameters: { m: '42 to 58 step 2 kg', h: '4.0 to 6.0 step 0.5 m', t: '11 to 16 step 1 s' },
      steps: [
        {
          text: 'Her work is her weight times the height. Share it over the time.',
          formulaId: 'lifting-power',
          unknown: 'P',
        },
      ],
      hintRules: { 'mass-for-weight': 'm*h/t', 'work-for-power': 'm*g*h' },
    },
    {
      id: 'ski-tow',
      prompt:
        'A tow rope pulls a skier up a slope at a steady {v}, with a force of {F} along the slope. What power does it deliver?',
      parameters: { v: '1.6 to 2.8 step 0.2 m/s', F: '120 to 220 step 20 N' },
      steps: [
        {
          text: 'The speed is the distance moved each second, so force times speed is the work each second.',
          formulaId: 'power-force-speed',
          unknown: 'P',
        },
      ],
      hintRules: { 'divided-instead': 'F/v' },
    },
    {
      id: 'greyhound-start',
      prompt:
        'A {m} greyhound goes from rest to {v} in {t}. What average power does it take to give the dog that kinetic energy?',
      parameters: { m: '26 to 34 step 2 kg', v: '12 to 16 step 1 m/s', t: '2.2 to 3.0 step 0.2 s' },
      steps: [
        {
          text: 'Divide the kinetic energy gained by the time.',
          formulaId: 'acceleration-power',
          unknown: 'P',
        },
      ],
      hintRules: { 'missing-half': '2*P', 'unsquared-speed': 'm*v/(2*t)', 'work-for-power': 'P*t' },
    },
    {
      id: 'who-does-work',
      prompt: 'Who does the most work on the object?',
      answer: 'A child lifting a spoon to her mouth',
      wrongChoices: {
        'effort-for-work': 'An athlete holding a barbell still',
        'force-only': 'A driver pushing a van that stays stuck',
      },
      explanation:
        'Only the spoon moves. The other two forces are far larger, but with no distance they do no work at all.',
    },
    {
      id: 'twins-on-stairs',
      prompt:
        'Twins of equal weight climb the same stairs. One runs and the other walks. Compared with the walker, what is true of the runner’s work against gravity and her power?',
      answer: 'Equal work, more power',
      wrongChoices: {
        'faster-is-more-work': 'More work, more power',
        'work-for-power': 'Equal work, equal power',
        'longer-is-more-power': 'Equal work, less power',
      },
      explanation:
        'They lift the same weight through the same height, so the work is equal. The runner does it in less time, which takes more power.',
    },
    {
      id: 'strongest-motor',
      prompt: 'Three motors are tested. Which has the greatest power?',
      answer: 'The one doing 600 J in 2 s',
      wrongChoices: {
        'work-for-power': 'The one doing 2000 J in 10 s',
        'longer-is-more-power': 'The one doing 1200 J in 60 s',
      },
      explanation:
        'Divide each amount of work by its time. The results are 300 W for the 600 J job, 200 W for the 2000 J job and 20 W for the 1200 J job.',
    },
    {
      id: 'desk-and-chair',
      prompt:
        'Ana pushes a desk 2 m with a force of 60 N. Ben pushes a chair 6 m with a force of 20 N. Who does more work?',
      answer: 'Neither: their work is equal',
      wrongChoices: {
        'force-only': 'Ana: she pushes much harder',
        'distance-only': 'Ben: he pushes much farther',
      },
      explanation:
        'Ana does 60 × 2 = 120 J, and Ben does 20 × 6 = 120 J. Three times the distance makes up for a third of the force.',
    },
  ],
};
