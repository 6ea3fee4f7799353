import type { QuestionSet } from '@/domain/practice/templates/questionSet';

export const questions: QuestionSet = {
  topicId: 'radioactivity',
  misconceptions: {
    'linear-decay': {
      title: 'Treating decay as a steady loss',
      hint: 'Equal times remove equal fractions, not equal amounts. Each half-life acts only on what is still there.',
    },
    'missing-log-two': {
      title: 'Mixing up half-life and decay constant',
      hint: 'The decay constant is not simply one over the half-life. Which factor links powers of $e$ to powers of 2?',
    },
    'multiplied-halvings': {
      title: 'Multiplying by the number of half-lives',
      hint: 'Three half-lives change the amount by 2 × 2 × 2, not by 2 × 3. The count belongs in the exponent.',
    },
    'decayed-for-remaining': {
      title: 'Swapping what decayed and what is left',
      hint: 'The decay law describes the nuclei that are still there. Check which part each number refers to.',
    },
    'time-direction': {
      title: 'Running the decay the wrong way',
      hint: 'You are looking for an earlier activity. Was the source stronger or weaker then?',
    },
    'unconverted-half-life': {
      title: 'Leaving a half-life in years',
      hint: 'A becquerel is one decay per second. What unit must the half-life be in?',
    },
    'ignored-weighting': {
      title: 'Leaving out the radiation weighting',
      hint: 'Grays measure only the energy per kilogram. Does the kind of radiation change the harm that it does?',
    },
    'ignored-mass': {
      title: 'Using energy as a dose',
      hint: 'The same energy does more damage in less tissue. A dose is an energy per what?',
    },
    'penetration-is-harm': {
      title: 'Thinking deeper reach means more harm',
      hint: 'The absorbed energy is the same. Which is harder for a cell to repair: scattered hits or a dense cluster?',
    },
    'ignored-background': {
      title: 'Forgetting the background count',
      hint: 'The counter clicks even with no source nearby, and that part never decays. Deal with it first.',
    },
    'nuclei-age': {
      title: 'Thinking nuclei remember their age',
      hint: 'A nucleus has no clock and does not wear out. Does a run of heads change the next toss of a coin?',
    },
    'long-life-more-active': {
      title: 'Thinking long-lived means more active',
      hint: 'A long half-life means that each nucleus is unlikely to decay soon. What does that do to decays per second?',
    },
    'count-sets-activity': {
      title: 'Thinking only the amount sets activity',
      hint: 'Activity is the number of nuclei times the chance per second that each decays. Are those chances equal?',
    },
    'decayed-atoms-vanish': {
      title: 'Thinking decayed atoms disappear',
      hint: 'A decaying nucleus throws out one light particle. What becomes of the rest of the atom?',
    },
  },
  templates: [
    {
      id: 'hospital-waste',
      prompt:
        'A hospital locks away leftover {isotope} with an activity of {A_0}. Its half-life is {t_half}. What is the activity after {t}?',
      parameters: { A_0: '120 to 480 step 40 MBq' },
      variants: [
        { isotope: 'iodine-131', t_half: '8.02 d', t: '21 to 42 step 7 d' },
        { isotope: 'technetium-99m', t_half: '6.01 h', t: '15 to 33 step 3 h' },
      ],
      steps: [
        {
          text: 'The activity halves once in every half-life.',
          formulaId: 'activity-decay',
          unknown: 'A',
        },
      ],
      answerUnit: 'MBq',
      hintRules: {
        'multiplied-halvings': 'A_0*t_half/(2*t)',
        'missing-log-two': 'A_0*exp(-t/t_half)',
        'decayed-for-remaining': 'A_0 - A',
      },
    },
    {
      id: 'date-a-find',
      prompt:
        'A {artifact} from a dig has {f} of the carbon-14 that it started with. The half-life of carbon-14 is {t_half}. How old is it?',
      parameters: { t_half: '5730 yr' },
      variants: [
        { artifact: 'bone needle', f: '8.0, 11, 14, 17, 21 %' },
        { artifact: 'wooden paddle', f: '28 to 36 step 2 %' },
        { artifact: 'reed basket', f: '66 to 78 step 4 %' },
      ],
      steps: [
        {
          text: 'Count the halvings that leave this fraction, and multiply by the half-life.',
          formulaId: 'remaining-fraction',
          unknown: 't',
        },
      ],
      answerUnit: 'yr',
      hintRules: {
        'linear-decay': '2*(1 - f)*t_half',
        'decayed-for-remaining': 't_half*log2(1/(1 - f))',
        'missing-log-two': 't*ln(2)',
      },
    },
    {
      id: 'tracer-delivery',
      prompt:
        'A PET scan needs {A} of fluorine-18, whose half-life is {t_half}. The dose leaves the lab {t} before the scan. What activity must it have when it leaves?',
      parameters: { A: '220 to 380 step 20 MBq', t_half: '110 min', t: '1.5 to 4.5 step 0.5 h' },
      steps: [
        {
          text: 'Going back in time, the activity doubles in every half-life.',
          formulaId: 'activity-decay',
          unknown: 'A_0',
        },
      ],
      answerUnit: 'MBq',
      hintRules: { 'time-direction': 'A^2/A_0', 'missing-log-two': 'A*exp(t/t_half)' },
    },
    {
      id: 'counter-half-life',
      prompt:
        'A Geiger counter beside a fresh sample shows a count rate of {R_1}, and {t} later it reads {R_2}. With no sample it reads {R_b}. What is the sample’s half-life?',
      parameters: {
        R_1: '260 to 440 step 20 1/min',
        R_2: '72 to 96 step 4 1/min',
        R_b: '24 to 36 step 2 1/min',
        t: '6.0 to 9.5 step 0.5 min',
      },
      steps: [
        {
          text: 'Take the background from the first reading.',
          result: 'A_0',
          expression: 'R_1 - R_b',
          kind: 'activity',
        },
        {
          text: 'Take it from the second reading too.',
          result: 'A',
          expression: 'R_2 - R_b',
          kind: 'activity',
        },
        {
          text: 'What is left falls in step with the sample’s activity.',
          formulaId: 'activity-decay',
          unknown: 't_half',
        },
      ],
      answerUnit: 'min',
      hintRules: { 'ignored-background': 't/log2(R_1/R_2)', 'linear-decay': 't*A_0/(2*(A_0 - A))' },
    },
    {
      id: 'sealed-source',
      prompt:
        '{device} holds {m} of {isotope}, with a molar mass of {M} and a half-life of {t_half}. What is its activity?',
      parameters: {},
      variants: [
        {
          device: 'A smoke alarm',
          isotope: 'americium-241',
          m: '0.20 to 0.32 step 0.02 ug',
          M: '241 g/mol',
          t_half: '432 yr',
        },
        {
          device: 'A classroom source',
          isotope: 'cesium-137',
          m: '0.020 to 0.060 step 0.010 ug',
          M: '137 g/mol',
          t_half: '30.1 yr',
        },
      ],
      steps: [
        {
          text: 'Count the nuclei from the mass, and multiply by the decay constant.',
          formulaId: 'sample-activity',
          unknown: 'A',
        },
      ],
      answerUnit: 'kBq',
      hintRules: { 'missing-log-two': 'A/ln(2)', 'unconverted-half-life': 'A*31557600' },
    },
    {
      id: 'potassium-in-food',
      prompt:
        'The potassium-40 in {food} has an activity of {A}. Its half-life is {t_half}. How many potassium-40 nuclei are there?',
      parameters: { t_half: '1.25e9 yr' },
      variants: [
        { food: 'a banana', A: '12 to 16 step 1 Bq' },
        { food: 'a baked potato', A: '24 to 30 step 2 Bq' },
      ],
      steps: [
        {
          text: 'Find each nucleus’s chance of decaying per second.',
          formulaId: 'decay-constant',
          unknown: 'lambda',
        },
        {
          text: 'The activity is that chance times the number of nuclei.',
          formulaId: 'activity',
          unknown: 'N',
        },
      ],
      hintRules: { 'missing-log-two': 'A*t_half', 'unconverted-half-life': 'N/31557600' },
    },
    {
      id: 'probe-fuel',
      prompt:
        'A space probe runs on the heat of plutonium-238, whose half-life is {t_half}. What percentage of the plutonium has decayed {t} after it was loaded?',
      parameters: { t_half: '87.7 yr', t: '17 to 47 step 3 yr' },
      steps: [
        {
          text: 'The decay law gives the fraction that is left.',
          formulaId: 'remaining-fraction',
          unknown: 'f',
        },
        { text: 'The rest has decayed.', result: 'f_d', expression: '1 - f', kind: 'fraction' },
      ],
      answerUnit: '%',
      hintRules: {
        'decayed-for-remaining': 'f',
        'linear-decay': 't/(2*t_half)',
        'missing-log-two': '1 - exp(-t/t_half)',
      },
    },
    {
      id: 'radon-dose',
      prompt:
        'Over a year, alpha particles from radon in a basement leave {E} in {m} of a person’s lung tissue. Their weighting factor is {w_R}. What equivalent dose does that tissue receive?',
      parameters: { E: '0.30 to 0.90 step 0.05 mJ', m: '0.60 to 0.85 step 0.05 kg', w_R: '20' },
      steps: [
        {
          text: 'The absorbed dose is the energy per kilogram.',
          formulaId: 'absorbed-dose',
          unknown: 'D',
        },
        {
          text: 'Weight it for the dense damage that alpha particles do.',
          formulaId: 'equivalent-dose',
          unknown: 'H',
        },
      ],
      answerUnit: 'mSv',
      hintRules: { 'ignored-weighting': 'D', 'ignored-mass': 'w_R*E' },
    },
    {
      id: 'old-survivor',
      prompt:
        'One nucleus has survived for three half-lives. What is the chance that it decays during the next half-life?',
      answer: '50%',
      wrongChoices: { 'nuclei-age': 'About 94%', 'linear-decay': '100%' },
      explanation:
        'A nucleus has no memory. However long it has lasted, its chance of decaying in the next half-life is one half.',
    },
    {
      id: 'equal-samples',
      prompt:
        'Two samples hold equal numbers of radioactive nuclei. One has a half-life of an hour, the other of a year. Which is more active right now?',
      answer: 'The one-hour sample',
      wrongChoices: {
        'long-life-more-active': 'The one-year sample',
        'count-sets-activity': 'They are equally active',
      },
      explanation:
        'Activity is $N\\ln 2/t_{1/2}$. With the same $N$, the sample with the shorter half-life crowds its decays into far less time.',
    },
    {
      id: 'weigh-the-pellet',
      prompt:
        'A sealed 8 mg pellet of cobalt-60 decays to stable nickel by emitting beta particles and gamma rays. What is the pellet’s mass after two half-lives?',
      answer: 'Almost 8 mg',
      wrongChoices: { 'decayed-atoms-vanish': 'Close to 2 mg', 'linear-decay': 'Almost zero' },
      explanation:
        'Only 2 mg is still cobalt, but the other 6 mg has become nickel and is still in the pellet. The radiation carries away a tiny fraction of the mass.',
    },
    {
      id: 'same-absorbed-dose',
      prompt:
        'One tissue sample absorbs 1 mGy from alpha particles, and an identical one absorbs 1 mGy from gamma rays. Which is likely to suffer more damage?',
      answer: 'The one hit by alpha particles',
      wrongChoices: {
        'penetration-is-harm': 'The one hit by gamma rays',
        'ignored-weighting': 'They suffer equal damage',
      },
      explanation:
        'Alpha particles leave their energy in short, dense tracks that cells struggle to repair. The equivalent doses are 20 mSv and 1 mSv.',
    },
  ],
};
