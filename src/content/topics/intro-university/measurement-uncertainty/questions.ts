import type { QuestionSet } from '@/domain/practice/templates/questionSet';

export const questions: QuestionSet = {
  topicId: 'measurement-uncertainty',
  misconceptions: {
    'linear-sum': {
      title: 'Combining independent errors linearly',
      hint: 'That treats both errors as if they always pushed the same way. Independent errors partly cancel. What is it that adds?',
    },
    'errors-subtract': {
      title: 'Subtracting uncertainties',
      hint: 'You do not know the sign of either error. Can subtracting or dividing by a second uncertain value make you more certain?',
    },
    'ignored-exponent': {
      title: 'Ignoring the exponent',
      hint: 'If the measured value were 1% too large, by how much would the result change? Look at the power to which it is raised.',
    },
    'power-as-independent': {
      title: 'Treating a power as independent factors',
      hint: 'The same reading appears in every factor, so its errors cannot cancel one another. Does quadrature apply?',
    },
    'missing-root': {
      title: 'Missing the square root of the count',
      hint: 'Random errors add in quadrature, so precision does not improve in proportion to the amount of data. How does it scale?',
    },
    'scatter-as-standard-error': {
      title: 'Confusing scatter with standard error',
      hint: 'The standard deviation describes one reading, and the standard error describes the mean. Which of them depends on how many readings you take?',
    },
    'mixed-units': {
      title: 'Dividing lengths in different units',
      hint: 'A relative uncertainty is a pure number. Are the top and the bottom of your fraction in the same unit?',
    },
    'one-uncertainty': {
      title: 'Using only one of two uncertainties',
      hint: 'Both values are uncertain, so their difference is less certain than either one. Combine them first.',
    },
    'equal-weights': {
      title: 'Averaging without weights',
      hint: 'One result is much more precise than the other. Should they have an equal say?',
    },
    'unsquared-weights': {
      title: 'Not squaring the uncertainty in a weight',
      hint: 'Halving an uncertainty takes four times as many readings. How much more say should that result get?',
    },
    'reversed-weights': {
      title: 'Favoring the less precise result',
      hint: 'The best estimate should lie nearer the result that you trust more. Which way up are your weights?',
    },
    'averaging-removes-bias': {
      title: 'Expecting more data to remove a bias',
      hint: 'This fault shifts every reading the same way. Is there anything for it to cancel against?',
    },
    'precision-as-accuracy': {
      title: 'Taking precision for accuracy',
      hint: 'Readings can be finely resolved, agree with each other and still all be wrong. What ties them to the true value?',
    },
    'absolute-for-relative': {
      title: 'Comparing absolute uncertainties',
      hint: 'Uncertainties in different units cannot be compared directly. What fraction of its own value is each one?',
    },
    'excess-digits': {
      title: 'Reporting meaningless digits',
      hint: 'The uncertainty tells you which decimal place is already in doubt. What do the digits far beyond it tell a reader?',
    },
    'over-rounding': {
      title: 'Rounding away real precision',
      hint: 'Rounding should not move a value by more than its uncertainty. At which decimal place does the uncertainty begin?',
    },
  },
  templates: [
    {
      id: 'tape-measure',
      prompt:
        'You measure the distance from a lens to a screen as {x}. Judging where the image is sharpest leaves you uncertain by {Delta_x}. What is the relative uncertainty, in percent?',
      parameters: { x: '24 to 68 step 2 cm', Delta_x: '2.0 to 8.0 step 0.5 mm' },
      steps: [
        {
          text: 'Divide the uncertainty by the value, in the same unit.',
          formulaId: 'relative-uncertainty',
          unknown: 'r',
        },
      ],
      answerUnit: '%',
      hintRules: { 'mixed-units': '10*r' },
    },
    {
      id: 'spring-stretch',
      prompt:
        'In two video frames you locate the end of a bouncing spring, with independent standard uncertainties of {Delta_x} and {Delta_y}. You subtract the positions. What is the standard uncertainty of the displacement?',
      parameters: { Delta_x: '2.4 to 4.0 step 0.2 mm', Delta_y: '1.2 to 2.2 step 0.2 mm' },
      steps: [
        {
          text: 'Absolute uncertainties add in quadrature, for a difference as for a sum.',
          formulaId: 'uncertainty-of-sum',
          unknown: 'Delta_z',
        },
      ],
      answerUnit: 'mm',
      hintRules: { 'linear-sum': 'Delta_x + Delta_y', 'errors-subtract': 'Delta_x - Delta_y' },
    },
    {
      id: 'bearing-density',
      prompt:
        'You find the density of a steel ball from its mass, known to {r_m}, and its diameter, known to {r_d}. The errors are random and independent. What is the relative uncertainty of the density?',
      parameters: { r_m: '1.0 to 2.0 step 0.1 %', r_d: '0.50 to 0.95 step 0.05 %' },
      steps: [
        {
          text: 'The volume goes as the cube of the diameter.',
          formulaId: 'uncertainty-of-power',
          unknown: 'r_z',
          inputs: { n: '3', r_x: 'r_d' },
          result: 'r_V',
        },
        {
          text: 'Density is a quotient, so relative uncertainties add in quadrature.',
          formulaId: 'uncertainty-of-product',
          unknown: 'r_z',
          inputs: { r_x: 'r_m', r_y: 'r_V' },
        },
      ],
      answerUnit: '%',
      hintRules: {
        'ignored-exponent': 'sqrt(r_m^2 + r_d^2)',
        'power-as-independent': 'sqrt(r_m^2 + 3*r_d^2)',
        'linear-sum': 'r_m + r_V',
      },
    },
    {
      id: 'heater-error-budget',
      prompt:
        'You must measure a heater’s power $P = VI$ to {r_z}. The voltage is uncertain by {r_x}. If the errors are random and independent, what is the largest relative uncertainty that you can allow in the current?',
      parameters: { r_z: '2.0 to 3.0 step 0.5 %', r_x: '1.0 to 1.8 step 0.1 %' },
      steps: [
        {
          text: 'The squares of the two relative uncertainties must add up to the square of the total.',
          formulaId: 'uncertainty-of-product',
          unknown: 'r_y',
        },
      ],
      answerUnit: '%',
      hintRules: { 'linear-sum': 'r_z - r_x' },
    },
    {
      id: 'bounce-trials',
      prompt:
        'Single measurements of a ball’s coefficient of restitution scatter with a standard deviation of {s}. How many bounces must you average to bring the standard error of the mean down to {s_mean}?',
      parameters: { s: '0.024, 0.036, 0.048', s_mean: '0.0040, 0.0060' },
      steps: [
        {
          text: 'The standard error falls with the square root of the number of readings.',
          formulaId: 'standard-error',
          unknown: 'N',
        },
      ],
      hintRules: { 'missing-root': 's/s_mean' },
    },
    {
      id: 'source-minus-background',
      prompt:
        'A Geiger counter records {N_1} clicks beside a granite slab, and {N_2} in an equal time with the slab removed. What is the standard uncertainty of the number of clicks due to the slab?',
      parameters: { N_1: '620 to 980 step 20', N_2: '280 to 460 step 20' },
      steps: [
        {
          text: 'A count of random events is uncertain by its square root.',
          formulaId: 'counting-uncertainty',
          unknown: 'sigma',
          inputs: { N: 'N_1' },
          result: 'sigma_1',
        },
        {
          text: 'The background count is uncertain too.',
          formulaId: 'counting-uncertainty',
          unknown: 'sigma',
          inputs: { N: 'N_2' },
          result: 'sigma_2',
        },
        {
          text: 'The counts subtract, but their uncertainties add in quadrature.',
          result: 'sigma',
          expression: 'sqrt(sigma_1^2 + sigma_2^2)',
          kind: 'coefficient',
        },
      ],
      hintRules: {
        'errors-subtract': 'sqrt(N_1 - N_2)',
        'linear-sum': 'sigma_1 + sigma_2',
        'one-uncertainty': 'sigma_1',
      },
    },
    {
      id: 'two-glass-fragments',
      prompt:
        'Two glass fragments have measured refractive indices of {x_1} ± {sigma_1} and {x_2} ± {sigma_2}. These are independent standard uncertainties. How large is the difference between the indices, in units of its own standard uncertainty?',
      parameters: {
        x_1: '1.545 to 1.590 step 0.005',
        sigma_1: '0.015 to 0.019 step 0.001',
        x_2: '1.490 to 1.520 step 0.005',
        sigma_2: '0.011 to 0.014 step 0.001',
      },
      steps: [
        {
          text: 'Divide the difference by the quadrature sum of the two uncertainties.',
          formulaId: 'discrepancy-in-sigmas',
          unknown: 'z',
        },
      ],
      hintRules: {
        'linear-sum': '(x_1 - x_2)/(sigma_1 + sigma_2)',
        'one-uncertainty': '(x_1 - x_2)/sigma_1',
      },
    },
    {
      id: 'combined-friction',
      prompt:
        'A force sensor gives a coefficient of friction as {x_1} ± {sigma_1}. An independent tilt test gives {x_2} ± {sigma_2}. What is the best estimate from the two together?',
      parameters: {
        x_1: '0.205 to 0.245 step 0.005',
        sigma_1: '0.020 to 0.028 step 0.002',
        x_2: '0.295 to 0.335 step 0.005',
        sigma_2: '0.050 to 0.070 step 0.005',
      },
      steps: [
        {
          text: 'Weight each result by the inverse square of its uncertainty.',
          formulaId: 'weighted-mean',
          unknown: 'x',
        },
      ],
      hintRules: {
        'equal-weights': '(x_1 + x_2)/2',
        'unsquared-weights': '(x_1*sigma_2 + x_2*sigma_1)/(sigma_1 + sigma_2)',
        'reversed-weights': 'x_1 + x_2 - x',
      },
    },
    {
      id: 'drifted-balance',
      prompt: 'You suspect that a balance reads about 2% high. Which step would reveal the fault?',
      answer: 'Weighing a certified reference mass',
      wrongChoices: {
        'averaging-removes-bias': 'Averaging a hundred weighings of your sample',
        'precision-as-accuracy': 'Checking that repeated readings agree closely',
      },
      explanation:
        'A calibration error shifts every reading alike, so it shows in neither the scatter nor a longer average. Only a comparison with something known exposes it.',
    },
    {
      id: 'four-times-the-data',
      prompt:
        'You extend a set of timings from 25 readings to 100, with the same method. What do you expect of the standard deviation and of the standard error of the mean?',
      answer: 'The deviation stays about the same, and the error halves',
      wrongChoices: {
        'scatter-as-standard-error': 'The deviation and the error both fall to about half',
        'missing-root': 'The deviation stays about the same, and the error falls to a quarter',
      },
      explanation:
        'The scatter $s$ belongs to the method, so more readings do not change it. The standard error is $s/\\sqrt{N}$, and four times the readings halve it.',
    },
    {
      id: 'weakest-measurement',
      prompt:
        'A cart has a mass of 500 ± 15 g and a speed of 2.00 ± 0.06 m/s. Which measurement adds more to the uncertainty of its kinetic energy?',
      answer: 'The speed, since it is squared',
      wrongChoices: {
        'ignored-exponent': 'Neither, since each is known to 3%',
        'absolute-for-relative': 'The mass, since 15 is more than 0.06',
      },
      explanation:
        'Both are known to 3%, but the energy goes as $v^2$, so the speed contributes 6% and the mass only 3%.',
    },
    {
      id: 'reporting-a-result',
      prompt:
        'Your spreadsheet gives the speed of sound as 344.2718 m/s, with an uncertainty of 1.3462 m/s. How should you report it?',
      answer: '344.3 ± 1.3 m/s',
      wrongChoices: { 'excess-digits': '344.2718 ± 1.3 m/s', 'over-rounding': '340 ± 1.3 m/s' },
      explanation:
        'Round the uncertainty to one or two figures, then round the value to the same decimal place.',
    },
  ],
};
