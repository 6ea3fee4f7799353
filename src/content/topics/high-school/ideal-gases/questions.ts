import type { QuestionSet } from '@/domain/practice/templates/questionSet';

export const questions: QuestionSet = {
  topicId: 'ideal-gases',
  misconceptions: {
    'used-celsius': {
      title: 'Using Celsius in a gas law',
      hint: 'Gas laws count temperature from the point where the pressure would vanish. Does your scale start there?',
    },
    'used-gauge-pressure': {
      title: 'Using gauge pressure in a gas law',
      hint: 'A gas law needs the whole pressure on the gas. Where does the atmosphere come in?',
    },
    'inverted-ratio': {
      title: 'Turning a gas law ratio upside down',
      hint: 'Think about the molecules first. Should this change make the result larger or smaller than before?',
    },
    'ignored-temperature': {
      title: 'Ignoring a change of temperature',
      hint: 'Boyle’s law holds only while the temperature stays fixed. How many things change here?',
    },
    'absolute-for-reading': {
      title: 'Giving absolute pressure as a gauge reading',
      hint: 'That is the whole pressure inside. A gauge shows only how far it exceeds the air outside.',
    },
    'moles-as-grams': {
      title: 'Confusing moles with mass',
      hint: 'The $n$ in the gas law counts particles, in moles. What links that count to a mass?',
    },
    'moles-as-molecules': {
      title: 'Confusing moles with molecules',
      hint: 'The gas constant $R$ goes with a count in moles. Which constant goes with single molecules?',
    },
    'offset-on-difference': {
      title: 'Adding 273 to a temperature change',
      hint: 'Convert both temperatures to kelvins and subtract. What happens to the 273?',
    },
    'rigid-means-constant': {
      title: 'Thinking fixed volume fixes pressure',
      hint: 'The molecules have the same room as before, but do they hit the walls as often, and as hard?',
    },
    'light-gas-more-molecules': {
      title: 'Thinking small molecules pack in better',
      hint: 'A gas is almost all empty space. Does the size or mass of a molecule appear in $PV = nRT$?',
    },
    'heavy-gas-more-molecules': {
      title: 'Thinking a denser gas has more molecules',
      hint: 'One flask does weigh more. Could that be because each of its molecules weighs more?',
    },
    'molecules-change-size': {
      title: 'Thinking molecules swell or squash',
      hint: 'A gas is almost all empty space. When it is squeezed, which gives way: the molecules or the gaps?',
    },
    'compression-means-faster': {
      title: 'Thinking crowded molecules move faster',
      hint: 'The typical speed of the molecules is set by the temperature. Has that changed?',
    },
    'heating-always-raises-pressure': {
      title: 'Assuming heating always raises pressure',
      hint: 'The piston is free to move and ends up at rest. What must the gas hold up, before and after?',
    },
    'expansion-always-lowers-pressure': {
      title: 'Assuming expansion always lowers pressure',
      hint: 'That is Boyle’s law, which needs a steady temperature. Balance the forces on the piston instead.',
    },
  },
  templates: [
    {
      id: 'blocked-pump',
      prompt:
        'A blocked bike pump holds {V_1} of air at an absolute pressure of {P_1}. You press slowly, so the temperature stays the same, until the volume is {V_2}. What is the absolute pressure now?',
      diagramId: 'ideal-gases/pump',
      parameters: {
        V_1: '120 to 180 step 10 mL',
        P_1: '98, 101, 103 kPa',
        V_2: '35 to 75 step 5 mL',
      },
      steps: [
        {
          text: 'At a fixed temperature, pressure times volume is constant.',
          formulaId: 'boyles-law',
          unknown: 'P_2',
        },
      ],
      answerUnit: 'kPa',
      hintRules: { 'inverted-ratio': 'P_1*V_2/V_1' },
    },
    {
      id: 'highway-tire',
      prompt:
        'After a highway run, a driver sets a tire to a gauge pressure of {P_gauge} while the air inside is at {T_1}. Overnight it cools to {T_2} at the same volume. The atmosphere stays at {P_atm}. What does the gauge read in the morning?',
      parameters: {
        P_gauge: '200 to 250 step 10 kPa',
        T_1: '42.0 to 54.0 step 2.0 degC',
        P_atm: '101 kPa',
        T_2: '10.0 to 14.0 step 1.0 degC',
      },
      steps: [
        {
          text: 'The gas law needs the absolute pressure.',
          formulaId: 'gauge-pressure',
          unknown: 'P_abs',
          result: 'P_1',
        },
        {
          text: 'At a fixed volume, pressure follows the absolute temperature.',
          formulaId: 'pressure-temperature-law',
          unknown: 'P_2',
        },
        {
          text: 'The gauge shows the excess over the atmosphere.',
          result: 'P',
          expression: 'P_2 - P_atm',
          kind: 'pressure',
        },
      ],
      answerUnit: 'kPa',
      tolerancePct: 1,
      hintRules: {
        'used-gauge-pressure': 'P_gauge*T_2/T_1',
        'absolute-for-reading': 'P_2',
        'used-celsius': 'P_1*(T_2 - 273.15)/(T_1 - 273.15) - P_atm',
      },
    },
    {
      id: 'oven-bag',
      prompt:
        'A loose, sealed oven bag traps {V_1} of dry air at {T_1}. The bag stays slack, so the pressure does not change. What volume does the air fill at {T_2}?',
      parameters: {
        V_1: '1.2 to 2.8 step 0.2 L',
        T_1: '18 to 24 step 2 degC',
        T_2: '150 to 200 step 10 degC',
      },
      steps: [
        {
          text: 'At a fixed pressure, volume follows the absolute temperature.',
          formulaId: 'charles-law',
          unknown: 'V_2',
        },
      ],
      answerUnit: 'L',
      hintRules: {
        'used-celsius': 'V_1*(T_2 - 273.15)/(T_1 - 273.15)',
        'inverted-ratio': 'V_1*T_1/T_2',
      },
    },
    {
      id: 'research-balloon',
      prompt:
        'A research balloon is launched with {V_1} of helium at {P_1} and {T_1}. What is its volume at a height where the helium is at {P_2} and {T_2}?',
      parameters: {
        V_1: '4.5 to 8.5 step 0.5 m^3',
        P_1: '96, 99, 101 kPa',
        T_1: '12 to 28 step 4 degC',
        P_2: '14 to 26 step 2 kPa',
        T_2: '-58 to -48 step 2 degC',
      },
      steps: [
        {
          text: 'The amount of helium is fixed, so $PV/T$ is too.',
          formulaId: 'combined-gas-law',
          unknown: 'V_2',
        },
      ],
      answerUnit: 'm^3',
      hintRules: {
        'ignored-temperature': 'V_1*P_1/P_2',
        'inverted-ratio': 'V_1*P_1*T_1/(P_2*T_2)',
        'used-celsius': 'V_1*P_1*(T_2 - 273.15)/(P_2*(T_1 - 273.15))',
      },
    },
    {
      id: 'gas-cylinder-mass',
      prompt:
        'A {V} cylinder holds {gas} at an absolute pressure of {P} and a temperature of {T}. The molar mass is {M}. Treating the gas as ideal, what is its mass?',
      parameters: {
        V: '12 to 24 step 2 L',
        P: '2.5 to 6.5 step 0.5 MPa',
        T: '15 to 27 step 3 degC',
      },
      variants: [
        { gas: 'medical oxygen', M: '32.0 g/mol' },
        { gas: 'argon for welding', M: '39.9 g/mol' },
        { gas: 'helium for balloons', M: '4.00 g/mol' },
      ],
      steps: [
        {
          text: 'The gas law gives the number of moles.',
          formulaId: 'ideal-gas-law',
          unknown: 'n',
        },
        {
          text: 'Each mole contributes one molar mass.',
          formulaId: 'moles-from-mass',
          unknown: 'm',
        },
      ],
      answerUnit: 'g',
      hintRules: { 'used-celsius': 'm*T/(T - 273.15)', 'moles-as-grams': 'n/1000' },
    },
    {
      id: 'life-vest',
      prompt:
        'A cartridge releases {m} of carbon dioxide, of molar mass {M}, into an empty life vest. The gas settles at {T} and an absolute pressure of {P}. What volume does it fill?',
      parameters: {
        m: '24, 33, 38 g',
        M: '44.0 g/mol',
        T: '10 to 22 step 2 degC',
        P: '106 to 114 step 2 kPa',
      },
      steps: [
        {
          text: 'Turn the mass into a number of moles.',
          formulaId: 'moles-from-mass',
          unknown: 'n',
        },
        {
          text: 'The gas law gives the room that they need.',
          formulaId: 'ideal-gas-law',
          unknown: 'V',
        },
      ],
      answerUnit: 'L',
      hintRules: { 'moles-as-grams': 'V*1000*M', 'used-celsius': 'V*(T - 273.15)/T' },
    },
    {
      id: 'vacuum-chamber',
      prompt:
        'A {V} vacuum chamber at {T} is pumped down to {P}. How many molecules are still inside?',
      parameters: {
        V: '15 to 45 step 5 L',
        T: '18 to 26 step 2 degC',
        P: '2.0e-5 to 8.0e-5 step 1.0e-5 Pa',
      },
      steps: [
        {
          text: 'The Boltzmann constant gives the gas law for a count of molecules.',
          formulaId: 'ideal-gas-law-molecules',
          unknown: 'N',
        },
      ],
      hintRules: { 'moles-as-molecules': 'N/avogadroConstant', 'used-celsius': 'N*T/(T - 273.15)' },
    },
    {
      id: 'blimp-in-sun',
      prompt:
        'The morning sun warms the {n} of helium in a small tethered blimp from {T_1} to {T_2}. By how much does the internal energy of this monatomic gas rise?',
      parameters: {
        n: '450 to 950 step 50 mol',
        T_1: '10 to 16 step 2 degC',
        T_2: '27 to 35 step 2 degC',
      },
      steps: [
        {
          text: 'The change is the same in kelvins as in degrees Celsius.',
          formulaId: 'temperature-change',
          unknown: 'Delta_T',
        },
        {
          text: 'For an ideal gas, the temperature change alone sets the change in internal energy.',
          formulaId: 'monatomic-internal-energy-change',
          unknown: 'Delta_U',
        },
      ],
      answerUnit: 'kJ',
      hintRules: { 'offset-on-difference': 'Delta_U*(Delta_T + 273.15)/Delta_T' },
    },
    {
      id: 'can-in-sun',
      prompt:
        'A rigid, sealed can of air warms from 15 °C to 30 °C. What happens to the absolute pressure inside?',
      answer: 'It rises by about 5%',
      wrongChoices: {
        'used-celsius': 'It rises by about 100%',
        'rigid-means-constant': 'It does not change at all',
      },
      explanation:
        'The absolute temperature goes from 288 K to 303 K. That is a rise of about 5%, and the pressure follows it.',
    },
    {
      id: 'two-flasks',
      prompt:
        'Two equal flasks are at the same pressure and temperature. One holds hydrogen and the other oxygen. Which has more molecules?',
      answer: 'They have the same number',
      wrongChoices: {
        'light-gas-more-molecules': 'The flask that holds hydrogen',
        'heavy-gas-more-molecules': 'The flask that holds oxygen',
      },
      explanation:
        'In $n = PV/(RT)$ nothing depends on the kind of gas. The oxygen weighs 16 times as much because each of its molecules does.',
    },
    {
      id: 'slow-squeeze',
      prompt:
        'Air in a syringe is squeezed to half its volume at a steady temperature. Why does its pressure rise?',
      answer: 'Molecules hit each patch of wall more often',
      wrongChoices: {
        'compression-means-faster': 'Molecules hit the walls at a higher speed',
        'molecules-change-size': 'Molecules are squashed and spring back',
      },
      explanation:
        'At the same temperature the molecules are no faster. There are twice as many in each milliliter, so hits come twice as often.',
    },
    {
      id: 'free-piston',
      prompt:
        'A weighted piston slides freely in an upright cylinder of gas. You warm the gas, and the piston settles higher up. How does the pressure compare with before?',
      answer: 'It is the same',
      wrongChoices: {
        'heating-always-raises-pressure': 'It is higher now',
        'expansion-always-lowers-pressure': 'It is lower now',
      },
      explanation:
        'The gas still holds up the same piston and the same atmosphere. Its molecules hit harder but less often, and the volume grows in proportion to the absolute temperature.',
    },
  ],
};
