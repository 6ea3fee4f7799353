import type { QuestionSet } from '@/domain/practice/templates/questionSet';

export const questions: QuestionSet = {
  topicId: 'density',
  misconceptions: {
    'inverted-division': {
      title: 'Dividing the wrong way around',
      hint: 'Density is the mass in each unit of volume. Write $\\rho = m/V$ first, then rearrange it for what you need.',
    },
    'multiplied-instead': {
      title: 'Multiplying when you should divide',
      hint: 'Write the units next to your numbers. Does multiplying them give the unit that the question asks for?',
    },
    'area-for-volume': {
      title: 'Using an area as a volume',
      hint: 'Two lengths multiplied together measure a flat surface. A volume needs a third.',
    },
    'level-for-volume': {
      title: 'Using the water level as the volume',
      hint: 'The last reading counts the water as well as the object. How much did the level rise?',
    },
    'diameter-for-radius': {
      title: 'Using the diameter as the radius',
      hint: 'The volume formula needs the distance from the center to the edge, not all the way across.',
    },
    'averaged-densities': {
      title: 'Averaging densities of unequal amounts',
      hint: 'There is more of one liquid than the other. Find the total mass and the total volume.',
    },
    'added-densities': {
      title: 'Adding densities together',
      hint: 'Masses add, but densities do not. A mixture lies somewhere between its ingredients.',
    },
    'density-follows-mass': {
      title: 'Thinking heavier means denser',
      hint: 'Mass is only half of the story. How much mass is there in each cubic centimeter?',
    },
    'density-follows-size': {
      title: 'Thinking smaller means denser',
      hint: 'A small volume does not make something dense by itself. Compare the mass with the volume.',
    },
    'reversed-floating': {
      title: 'Thinking denser things float higher',
      hint: 'Think of a stone and a cork in water. Where does the denser material end up?',
    },
    'density-never-changes': {
      title: 'Thinking density can never change',
      hint: 'Density stays the same only if mass and volume change together. Did both change here?',
    },
    'size-for-mass': {
      title: 'Thinking less volume means less mass',
      hint: 'No crumbs were taken away. What would a kitchen scale read before and after?',
    },
  },
  templates: [
    {
      id: 'kitchen-liquid',
      prompt:
        'You pour {V} of {liquid} into a cup on a scale, and the reading goes up by {m}. What is the density of the {liquid}?',
      parameters: {},
      variants: [
        { liquid: 'honey', V: '150 mL', m: '207 to 216 step 3 g' },
        { liquid: 'olive oil', V: '250 mL', m: '227 to 230 step 1 g' },
        { liquid: 'maple syrup', V: '120 mL', m: '158 to 161 step 1 g' },
      ],
      steps: [
        {
          text: 'Share the mass over the volume. One milliliter is one cubic centimeter.',
          formulaId: 'density',
          unknown: 'rho',
        },
      ],
      answerUnit: 'g/cm^3',
      tolerancePct: 5,
      hintRules: { 'inverted-division': '1e6*V/m' },
    },
    {
      id: 'gold-bar',
      prompt:
        'A museum displays a gold bar that is {l} long, {w} wide and {h} thick. Gold has a density of {rho}. What is the mass of the bar?',
      parameters: {
        l: '16 to 22 step 2 cm',
        w: '7.0, 7.5, 8.0 cm',
        h: '3.5, 4.0, 4.5 cm',
        rho: '19.3 g/cm^3',
      },
      steps: [
        {
          text: 'Multiply the three sides to get the volume.',
          formulaId: 'box-volume',
          unknown: 'V',
        },
        {
          text: 'Every part of that volume holds the same mass.',
          formulaId: 'density',
          unknown: 'm',
        },
      ],
      hintRules: { 'area-for-volume': 'm/(100*h)', 'inverted-division': '1e6*V/rho' },
    },
    {
      id: 'candle-mold',
      prompt:
        'You make a candle from {m} of wax with a density of {rho}. What is the volume of the candle?',
      parameters: { m: '135 to 405 step 45 g', rho: '0.90 g/cm^3' },
      steps: [
        {
          text: 'Divide the whole mass by the mass of one unit of volume.',
          formulaId: 'density',
          unknown: 'V',
        },
      ],
      answerUnit: 'cm^3',
      hintRules: { 'multiplied-instead': 'm*rho/1e6', 'inverted-division': '1e-12/V' },
    },
    {
      id: 'fools-gold',
      prompt:
        'You find a shiny {m} nugget in a stream. When you sink it in a graduated cylinder, the water rises from {V_1} to {V_2}. What is its density?',
      parameters: { m: '44 to 76 step 2 g', V_1: '30.0, 35.0 mL', V_2: '44.0 to 46.0 step 0.5 mL' },
      constraints: ['rho > 4000', 'rho < 5400'],
      steps: [
        {
          text: 'The rise of the water is the volume of the nugget.',
          formulaId: 'density-by-displacement',
          unknown: 'rho',
        },
      ],
      answerUnit: 'g/cm^3',
      hintRules: { 'level-for-volume': 'm/V_2', 'inverted-division': '1e6/rho' },
    },
    {
      id: 'classroom-air',
      prompt:
        'A classroom has a floor area of {A} and a ceiling {h} high. Air has a density of {rho}. What is the mass of the air in the room?',
      parameters: { A: '48 to 72 step 4 m^2', h: '2.6 to 3.4 step 0.2 m', rho: '1.2 kg/m^3' },
      steps: [
        {
          text: 'The volume is the floor area times the height.',
          formulaId: 'prism-volume',
          unknown: 'V',
        },
        { text: 'Multiply by the mass of each cubic meter.', formulaId: 'density', unknown: 'm' },
      ],
      hintRules: { 'area-for-volume': 'rho*A', 'inverted-division': 'V/rho' },
    },
    {
      id: 'steel-ball',
      prompt:
        'A solid steel ball from a bearing measures {d} across. Steel has a density of {rho}. What is the mass of the ball?',
      parameters: { d: '1.2, 1.6, 2.4, 2.8, 3.0 cm', rho: '7.8 g/cm^3' },
      steps: [
        {
          text: 'Find the volume, using half the width as the radius.',
          formulaId: 'sphere-volume',
          unknown: 'V',
          inputs: { r: 'd/2' },
        },
        { text: 'Mass is density times volume.', formulaId: 'density', unknown: 'm' },
      ],
      answerUnit: 'g',
      hintRules: { 'diameter-for-radius': '8*m', 'inverted-division': '1e6*V/rho' },
    },
    {
      id: 'syrup-drink',
      prompt:
        'You stir {V_1} of syrup, with a density of {rho_1}, into {V_2} of water at {rho_2}. If the volumes simply add, what is the density of the drink? Round to two decimal places.',
      parameters: {
        V_1: '40.0 to 70.0 step 10.0 mL',
        rho_1: '1.30 to 1.38 step 0.02 g/cm^3',
        V_2: '175 to 250 step 25 mL',
        rho_2: '1.00 g/cm^3',
      },
      steps: [
        {
          text: 'Divide the total mass by the total volume.',
          formulaId: 'mixture-density',
          unknown: 'rho',
        },
      ],
      answerUnit: 'g/cm^3',
      hintRules: { 'averaged-densities': '(rho_1 + rho_2)/2', 'added-densities': 'rho_1 + rho_2' },
    },
    {
      id: 'half-a-chocolate-bar',
      prompt:
        'You snap a plain chocolate bar into two equal pieces. How does the density of one piece compare with that of the whole bar?',
      answer: 'It is the same',
      wrongChoices: {
        'density-follows-mass': 'It is half as large',
        'density-follows-size': 'It is twice as large',
      },
      explanation:
        'The piece has half the mass in half the volume, so each cubic centimeter holds just what it did before.',
    },
    {
      id: 'which-one-floats',
      prompt: 'Water has a density of 1.0 g/cm³. Which of these solid objects floats in it?',
      answer: 'A 600 g block of 800 cm³',
      wrongChoices: {
        'density-follows-mass': 'A 3 g bead of 2 cm³',
        'reversed-floating': 'A 900 g block of 300 cm³',
      },
      explanation:
        'Only the 600 g block is less dense than water, at 0.75 g/cm³. The bead is light, but at 1.5 g/cm³ it sinks.',
    },
    {
      id: 'liquid-layers',
      prompt:
        'You gently pour 300 g of oil (0.9 g/cm³), 100 g of water (1.0 g/cm³) and 200 g of honey (1.4 g/cm³) into a jar. What is the order of the layers, from the top down?',
      answer: 'Oil, water, honey',
      wrongChoices: {
        'density-follows-mass': 'Water, honey, oil',
        'reversed-floating': 'Honey, water, oil',
      },
      explanation:
        'Each liquid floats on any denser one. The amounts set how thick the layers are, but not their order.',
    },
    {
      id: 'squashed-bread',
      prompt:
        'A loaf of bread gets squashed to half its volume at the bottom of a shopping bag. What happens to its average density?',
      answer: 'It doubles',
      wrongChoices: {
        'density-never-changes': 'It stays the same',
        'size-for-mass': 'It drops by half',
      },
      explanation:
        'Only a little air escapes, so the mass hardly changes. The same mass in half the space means twice the density.',
    },
  ],
};
