import type { QuestionSet } from '@/domain/practice/templates/questionSet';

export const questions: QuestionSet = {
  topicId: 'electric-fields-potential',
  misconceptions: {
    'distance-not-squared': {
      title: 'Not squaring the distance',
      hint: 'Force and field spread out over an area, so they fade faster than the distance grows. Check the power of $r$.',
    },
    'potential-inverse-square': {
      title: 'Squaring the distance for a potential',
      hint: 'The inverse square belongs to force and field. Potential and potential energy fade more slowly.',
    },
    'unconverted-length': {
      title: 'Not converting a length to meters',
      hint: 'The constants and the field units are built on meters. Convert the length before you use it.',
    },
    'missing-root': {
      title: 'Forgetting the square root',
      hint: 'You have found the square of the unknown. One step is left.',
    },
    'voltage-as-field': {
      title: 'Treating voltage as field',
      hint: 'The field is not the potential itself, but how quickly the potential changes with distance.',
    },
    'missing-half': {
      title: 'Dropping the half in kinetic energy',
      hint: 'The energy $qV$ becomes kinetic energy. Write that formula out in full before solving for the speed.',
    },
    'mass-for-weight': {
      title: 'Balancing a force against a mass',
      hint: 'The electric force has to balance another force. What turns a mass into a weight?',
    },
    'potentials-as-sizes': {
      title: 'Ignoring the sign of a potential',
      hint: 'A negative charge makes a valley, not a hill. Keep the sign of each charge when you add.',
    },
    'one-source-only': {
      title: 'Counting only one of the charges',
      hint: 'Every charge contributes at that point. Find each contribution, then combine them.',
    },
    'bigger-charge-pushes-harder': {
      title: 'Thinking the larger charge pushes harder',
      hint: 'Write Coulomb’s law for each object in turn. Does the product of the charges depend on their order?',
    },
    'bigger-charge-feels-more': {
      title: 'Thinking the larger charge feels more',
      hint: 'The larger charge sits in the weaker field of the smaller one. What does Newton’s third law say?',
    },
    'fields-as-numbers': {
      title: 'Adding fields without their directions',
      hint: 'Draw the push that each charge gives a positive test charge there. Do the arrows oppose or agree?',
    },
    'field-depends-on-probe': {
      title: 'Thinking the test charge sets the field',
      hint: 'The field is made by the other charges. If $q$ changes, what happens to $F$, and so to $F/q$?',
    },
    'force-as-field': {
      title: 'Treating force and field as the same',
      hint: 'The field is the force on each coulomb. Does the number of coulombs matter for the force?',
    },
    'electron-follows-field': {
      title: 'Sending an electron along the field',
      hint: 'The field shows the push on a positive charge. What does a negative charge do?',
    },
    'potential-as-energy': {
      title: 'Confusing potential with potential energy',
      hint: 'Potential is energy per coulomb. To get an energy, multiply it by the charge that sits there, sign included.',
    },
  },
  templates: [
    {
      id: 'foam-beads',
      prompt:
        'Two tiny foam beads from a beanbag carry charges of {q_1} and {q_2}. Their centers are {r} apart. How strongly do they attract each other?',
      parameters: {
        q_1: '1.2 to 2.8 step 0.4 nC',
        q_2: '-1.5, -2.0, -2.5 nC',
        r: '2.0 to 6.0 step 0.5 cm',
      },
      steps: [
        {
          text: 'The beads are small compared with their separation, so they act as point charges.',
          formulaId: 'coulombs-law',
          unknown: 'F',
        },
      ],
      answerUnit: 'uN',
      hintRules: { 'distance-not-squared': 'F*r', 'unconverted-length': 'F/10000' },
    },
    {
      id: 'dome-distance',
      prompt:
        'The round dome of a Van de Graaff generator holds {Q}. How far from its center has the field dropped to {E}?',
      parameters: { Q: '1.5 to 4.5 step 0.5 uC', E: '1500 to 6500 step 500 N/C' },
      steps: [
        {
          text: 'Outside the dome, the field is that of a point charge at its center.',
          formulaId: 'point-charge-field',
          unknown: 'r',
        },
      ],
      hintRules: { 'missing-root': 'r^2' },
    },
    {
      id: 'air-purifier',
      prompt:
        'The collector plates of an air purifier are {d} apart, with {V} between them. What is the electric force on a pollen grain with a charge of {q} in the gap?',
      parameters: {
        d: '5.0 to 9.0 step 1.0 mm',
        V: '2.5 to 5.5 step 0.5 kV',
        q: '2.0e-15 to 8.0e-15 step 1.0e-15 C',
      },
      steps: [
        {
          text: 'The field between the plates is the voltage per meter.',
          formulaId: 'uniform-field-voltage',
          unknown: 'E',
        },
        {
          text: 'The field gives the force on each coulomb.',
          formulaId: 'electric-field-force',
          unknown: 'F',
        },
      ],
      hintRules: {
        'voltage-as-field': 'q*V',
        'unconverted-length': 'F/1000',
        'force-as-field': 'E',
      },
    },
    {
      id: 'electron-gun',
      prompt:
        'The electron gun of an old oscilloscope accelerates electrons from rest through {V}. How fast do they leave it? Give three significant figures.',
      parameters: { V: '450 to 1950 step 150 V' },
      steps: [
        {
          text: 'All the potential energy that an electron loses becomes kinetic energy.',
          formulaId: 'accelerated-charge-speed',
          unknown: 'v',
          inputs: { q: 'elementaryCharge', m: 'electronMass' },
        },
      ],
      hintRules: { 'missing-half': 'v/sqrt(2)', 'missing-root': 'v^2' },
    },
    {
      id: 'midpoint-potential',
      prompt:
        'Two small spheres on insulating stands carry {Q_1} and {Q_2}. What is the potential at a point {r} from each of them? Take the potential to be zero far away.',
      parameters: {
        Q_1: '6.0 to 9.5 step 0.5 nC',
        Q_2: '-2.0, -3.0, -4.0 nC',
        r: '15 to 45 step 5 cm',
      },
      steps: [
        {
          text: 'The positive sphere raises the potential.',
          formulaId: 'point-charge-potential',
          unknown: 'V',
          inputs: { Q: 'Q_1' },
          result: 'V_1',
        },
        {
          text: 'The negative sphere lowers it.',
          formulaId: 'point-charge-potential',
          unknown: 'V',
          inputs: { Q: 'Q_2' },
          result: 'V_2',
        },
        {
          text: 'Potentials add as signed numbers.',
          result: 'V',
          expression: 'V_1 + V_2',
          kind: 'voltage',
        },
      ],
      hintRules: {
        'potentials-as-sizes': 'V_1 - V_2',
        'potential-inverse-square': 'V/r',
        'one-source-only': 'V_1',
      },
    },
    {
      id: 'hovering-droplet',
      prompt:
        'An oil droplet of mass {m} carries {n} extra electrons. It is between horizontal plates {d} apart. What voltage between the plates makes it hover?',
      parameters: {
        m: '2.0e-15 to 6.0e-15 step 0.5e-15 kg',
        n: '3 to 8 step 1',
        d: '5.0 to 9.0 step 1.0 mm',
      },
      steps: [
        {
          text: 'Each extra electron adds one elementary charge.',
          result: 'q',
          expression: 'n*elementaryCharge',
          kind: 'chargeMagnitude',
        },
        {
          text: 'The electric force must equal the weight.',
          formulaId: 'charged-drop-balance',
          unknown: 'V',
        },
      ],
      hintRules: { 'mass-for-weight': 'V/g', 'unconverted-length': '1000*V' },
    },
    {
      id: 'protons-approach',
      prompt:
        'In a hot plasma, two protons fly straight at each other from far apart and stop for an instant {r} apart. How much potential energy does the pair have then?',
      parameters: { r: '1.5 to 8.5 step 0.5 pm' },
      steps: [
        {
          text: 'Each proton has one elementary charge, and the energy is zero when they are far apart.',
          formulaId: 'electric-potential-energy',
          unknown: 'U',
          inputs: { q_1: 'elementaryCharge', q_2: 'elementaryCharge' },
        },
      ],
      hintRules: { 'potential-inverse-square': 'U/r', 'potential-as-energy': 'U/elementaryCharge' },
    },
    {
      id: 'unequal-charges',
      prompt:
        'A bead with +1 nC is near a bead with +5 nC. How do the electric forces on the two beads compare in size?',
      answer: 'The two forces are the same size',
      wrongChoices: {
        'bigger-charge-pushes-harder': 'The 1 nC bead feels five times more',
        'bigger-charge-feels-more': 'The 5 nC bead feels five times more',
      },
      explanation:
        'Both forces contain the same product $q_1q_2$ and the same distance. They are an action and reaction pair.',
    },
    {
      id: 'dipole-midpoint',
      prompt:
        'Charges $+Q$ and $-Q$ are a short distance apart, and the potential is zero far away. What is true midway between them?',
      answer: 'Only the potential is zero',
      wrongChoices: {
        'fields-as-numbers': 'Field and potential are both zero',
        'potentials-as-sizes': 'Neither field nor potential is zero',
        'voltage-as-field': 'Only the field is zero',
      },
      explanation:
        'The potentials $+k_\\mathrm{e}Q/r$ and $-k_\\mathrm{e}Q/r$ add to zero. Both fields point toward the negative charge, so they reinforce each other.',
    },
    {
      id: 'doubled-test-charge',
      prompt:
        'You measure the field of some fixed charges with a small test charge. Then you put twice that test charge at the same spot. What happens to the force and the measured field?',
      answer: 'The force doubles; the field is unchanged',
      wrongChoices: {
        'field-depends-on-probe': 'The force is unchanged; the field is halved',
        'force-as-field': 'The force and the field are both unchanged',
      },
      explanation:
        'The fixed charges set $E$. Doubling $q$ doubles $F = qE$, which leaves the ratio $F/q$ as it was.',
    },
    {
      id: 'released-electron',
      prompt: 'An electron is released from rest in an electric field. Where does it move?',
      answer: 'To higher potential, losing potential energy',
      wrongChoices: {
        'electron-follows-field': 'To lower potential, losing potential energy',
        'potential-as-energy': 'To higher potential, gaining potential energy',
      },
      explanation:
        'A negative charge is pushed against the field, toward higher potential. With $q < 0$ and $\\Delta V > 0$, the change $q\\Delta V$ is negative, and that energy becomes motion.',
    },
  ],
};
