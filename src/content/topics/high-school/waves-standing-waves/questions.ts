import type { QuestionSet } from '@/domain/practice/templates/questionSet';

export const questions: QuestionSet = {
  topicId: 'waves-standing-waves',
  misconceptions: {
    'loop-as-wavelength': {
      title: 'Taking one loop for a wavelength',
      hint: 'Sketch the pattern at one instant. How much of a full wave lies between two neighboring nodes, or two neighboring antinodes?',
    },
    'missing-square-root': {
      title: 'Making speed proportional to tension',
      hint: 'Tension divided by mass per length has the units of a speed squared. What does that mean for the speed?',
    },
    'mass-for-linear-density': {
      title: 'Using total mass for mass per length',
      hint: 'A pulse moves only the bit of cord that it is passing. How much mass is in each meter?',
    },
    'ignored-harmonic': {
      title: 'Assuming the fundamental',
      hint: 'This is not the simplest pattern that fits. Sketch it and count its parts.',
    },
    'wrong-pipe-ends': {
      title: 'Mixing up open and closed pipes',
      hint: 'Put an antinode at each open end and a node at a closed one. What fraction of a wavelength fits?',
    },
    'even-closed-harmonic': {
      title: 'Giving a closed pipe even harmonics',
      hint: 'Try to draw that pattern with a node at one end and an antinode at the other. Which harmonic numbers work?',
    },
    'beat-direction': {
      title: 'Choosing the wrong side of a beat',
      hint: 'Two frequencies give that beat rate. Tightening raises the pitch: did that move it toward the reference or away?',
    },
    'frequency-sets-speed': {
      title: 'Thinking frequency changes wave speed',
      hint: 'The speed depends on the tension and the mass per length. Has either one changed?',
    },
    'wavelength-follows-frequency': {
      title: 'Thinking wavelength grows with frequency',
      hint: 'Each crest now has less time to get away before you make the next one.',
    },
    'tension-squared': {
      title: 'Squaring where a root is needed',
      hint: 'Frequency is proportional to wave speed. Look at where the tension sits in the formula for that speed.',
    },
    'pulses-annihilate': {
      title: 'Thinking canceled waves are destroyed',
      hint: 'The rope is flat for an instant, but is it at rest? Where would the energy go?',
    },
    'pulses-collide': {
      title: 'Thinking waves bounce off each other',
      hint: 'Pulses are not objects. Where they overlap, their displacements simply add.',
    },
    'node-antinode-swap': {
      title: 'Mixing up nodes and antinodes',
      hint: 'A light touch stops any pattern that needs to move at that spot. Which patterns do not move there anyway?',
    },
    'touch-stops-all': {
      title: 'Thinking every point of a string moves',
      hint: 'Some points of a standing wave never move. Would a finger at one of them make any difference?',
    },
  },
  templates: [
    {
      id: 'slackline-pulse',
      prompt:
        'A slackline {L} long has a mass of {m} and a tension of {F_T}. You tap one end. How fast does the pulse travel?',
      parameters: {
        L: '12 to 18 step 2 m',
        m: '0.70 to 0.95 step 0.05 kg',
        F_T: '1.2 to 3.0 step 0.3 kN',
      },
      steps: [
        {
          text: 'Find the mass of each meter of line.',
          formulaId: 'linear-mass-density',
          unknown: 'mu',
        },
        {
          text: 'The tension and the mass per length set the speed.',
          formulaId: 'string-wave-speed',
          unknown: 'v',
        },
      ],
      hintRules: { 'mass-for-linear-density': 'sqrt(F_T/m)', 'missing-square-root': 'F_T/mu' },
    },
    {
      id: 'driven-cord',
      prompt:
        'An elastic cord {L} long is fixed at both ends. Driven at {f}, it vibrates in {n} loops. What is the wave speed on the cord?',
      parameters: { L: '1.2 to 2.4 step 0.3 m', f: '30 to 60 step 5 Hz', n: '3 to 5 step 1' },
      steps: [
        {
          text: 'Each loop is half a wavelength.',
          formulaId: 'string-harmonic-wavelength',
          unknown: 'lambda_n',
          result: 'lambda',
        },
        {
          text: 'The two traveling waves have this wavelength and the driving frequency.',
          formulaId: 'wave-speed',
          unknown: 'v',
        },
      ],
      hintRules: { 'loop-as-wavelength': 'v/2', 'ignored-harmonic': '2*L*f' },
    },
    {
      id: 'tuning-tension',
      prompt:
        'A {instrument} string has a vibrating length of {L} and a mass per length of {mu}. What tension tunes its fundamental to {f_n}?',
      parameters: {},
      variants: [
        { instrument: 'violin', L: '32.5 cm', mu: '0.60 to 0.72 step 0.04 g/m', f_n: '440 Hz' },
        { instrument: 'cello', L: '69.0 cm', mu: '2.8 to 3.4 step 0.2 g/m', f_n: '147 Hz' },
        { instrument: 'bass guitar', L: '86.0 cm', mu: '18 to 22 step 1 g/m', f_n: '55.0 Hz' },
      ],
      steps: [
        {
          text: 'The fundamental has one loop, which fixes the wave speed.',
          formulaId: 'string-harmonic-frequency',
          unknown: 'v',
          inputs: { n: '1' },
        },
        {
          text: 'Find the tension that gives this speed.',
          formulaId: 'string-wave-speed',
          unknown: 'F_T',
        },
      ],
      hintRules: { 'loop-as-wavelength': 'F_T/4', 'missing-square-root': 'mu*v' },
    },
    {
      id: 'panpipe-length',
      prompt:
        'You are making panpipes from narrow tubes that are closed at the bottom. Sound travels at {v}. How long is the tube whose lowest note is {f_n}? Give three significant figures.',
      parameters: { v: '343 m/s', f_n: '392, 440, 494, 523, 587, 659 Hz' },
      steps: [
        {
          text: 'The lowest note fits a quarter wave between the closed and open ends.',
          formulaId: 'closed-pipe-frequency',
          unknown: 'L',
          inputs: { n: '1' },
        },
      ],
      answerUnit: 'cm',
      hintRules: { 'wrong-pipe-ends': '2*L' },
    },
    {
      id: 'whirled-tube',
      prompt:
        'A ribbed plastic tube {L} long is open at both ends. Whirled overhead, it sings in harmonic number {n}. Sound travels at {v}. What frequency does it make?',
      parameters: { L: '72 to 96 step 4 cm', n: '3 to 5 step 1', v: '343 m/s' },
      steps: [
        {
          text: 'An open pipe holds a whole number of half waves.',
          formulaId: 'open-pipe-frequency',
          unknown: 'f_n',
        },
      ],
      hintRules: {
        'wrong-pipe-ends': 'f_n/2',
        'ignored-harmonic': 'f_n/n',
        'loop-as-wavelength': '2*f_n',
      },
    },
    {
      id: 'stopped-pipe-overtone',
      prompt:
        'An organ pipe {L} long is closed at one end. Sound travels at {v}. What is its first resonant frequency above the fundamental?',
      parameters: { L: '0.45 to 0.95 step 0.05 m', v: '343 m/s' },
      steps: [
        {
          text: 'Only odd harmonics fit, so the one after the fundamental has $n = 3$.',
          formulaId: 'closed-pipe-frequency',
          unknown: 'f_n',
          inputs: { n: '3' },
        },
      ],
      hintRules: {
        'even-closed-harmonic': 'v/(2*L)',
        'ignored-harmonic': 'v/(4*L)',
        'wrong-pipe-ends': 'v/L',
      },
    },
    {
      id: 'sharp-string',
      prompt:
        'A string and a {f_1} reference tone beat at {f_beat}. When you tighten the string very slightly, the beats speed up. What was the string’s frequency before you tightened it?',
      parameters: { f_1: '110, 147, 196 Hz', f_beat: '2.00 to 5.00 step 1.00 Hz' },
      steps: [
        {
          text: 'Raising the pitch widened the gap, so the string was already above the reference.',
          formulaId: 'beat-frequency',
          unknown: 'f_2',
          root: 'largest',
        },
      ],
      tolerancePct: 0.3,
      hintRules: { 'beat-direction': 'f_1 - f_beat' },
    },
    {
      id: 'dust-tube',
      prompt:
        'A {f} tone sets up a standing wave in a glass tube of {gas}. Fine powder in the tube collects at the nodes, {x} apart. What is the speed of sound in the gas?',
      parameters: {},
      variants: [
        { gas: 'carbon dioxide', f: '1.20 kHz', x: '11.0, 11.2 cm' },
        { gas: 'argon', f: '2.00 kHz', x: '7.95, 8.05 cm' },
        { gas: 'helium', f: '2.50 kHz', x: '19.9, 20.2 cm' },
      ],
      steps: [
        {
          text: 'Neighboring nodes are half a wavelength apart.',
          result: 'lambda',
          expression: '2*x',
          kind: 'wavelength',
        },
        {
          text: 'Multiply by the frequency to get the speed.',
          formulaId: 'wave-speed',
          unknown: 'v',
        },
      ],
      hintRules: { 'loop-as-wavelength': 'f*x' },
    },
    {
      id: 'faster-shaking',
      prompt:
        'You send waves down a long rope, then shake it twice as often at the same tension. How do the waves change?',
      answer: 'Same speed, half the wavelength',
      wrongChoices: {
        'frequency-sets-speed': 'Twice the speed, same wavelength',
        'wavelength-follows-frequency': 'Same speed, twice the wavelength',
      },
      explanation:
        'The rope sets the speed and your hand sets the frequency. With $v$ fixed, $\\lambda = v/f$ must halve.',
    },
    {
      id: 'quadrupled-tension',
      prompt:
        'A wire has a fundamental of 50 Hz. You make its tension four times as large without changing its length. What is the new fundamental?',
      answer: '100 Hz',
      wrongChoices: { 'missing-square-root': '200 Hz', 'tension-squared': '800 Hz' },
      explanation:
        'Wave speed goes as the square root of the tension, so it doubles. The wavelength is still $2L$, so the frequency doubles too.',
    },
    {
      id: 'opposite-pulses',
      prompt:
        'An upward pulse moving right meets a matching downward pulse moving left. For an instant the rope is flat. What happens next?',
      answer: 'The upward pulse reappears, moving right',
      wrongChoices: {
        'pulses-collide': 'The upward pulse reappears, moving left',
        'pulses-annihilate': 'Neither pulse reappears, and the rope stays flat',
      },
      explanation:
        'Waves pass through each other unchanged. While the rope is flat its pieces are still moving, and that kinetic energy rebuilds both pulses.',
    },
    {
      id: 'touched-midpoint',
      prompt:
        'A guitar string rings with many harmonics. You briefly touch its exact midpoint with a fingertip. Which harmonics keep sounding?',
      answer: 'The even ones: 2, 4, 6 and so on',
      wrongChoices: {
        'node-antinode-swap': 'The odd ones: 1, 3, 5 and so on',
        'touch-stops-all': 'None: the touch damps them all equally',
      },
      explanation:
        'Even harmonics have a node at the midpoint, so the finger takes no energy from them. The note jumps up an octave, to $2f_1$.',
    },
  ],
};
