import type { QuestionSet } from '@/domain/practice/templates/questionSet';

export const questions: QuestionSet = {
  topicId: 'materials-elasticity',
  misconceptions: {
    'mass-for-weight': {
      title: 'Using mass as the load',
      hint: 'Stress is newtons per square meter, and the load is given in kilograms. How hard does that mass pull?',
    },
    'diameter-as-radius': {
      title: 'Mixing up diameter and radius',
      hint: 'A diameter runs all the way across a circle. Is that the length that appears in $\\pi r^2$?',
    },
    'length-for-extension': {
      title: 'Using the new length as the extension',
      hint: 'Strain counts only the length that was added. How much of the final length is new?',
    },
    'final-length-as-base': {
      title: 'Dividing by the stretched length',
      hint: 'Strain compares the extension with the length before any load was applied.',
    },
    'load-not-shared': {
      title: 'Forgetting that supports share a load',
      hint: 'Several supports hold this up together. How much of the weight does each one carry?',
    },
    'strain-for-extension': {
      title: 'Confusing strain with the change in size',
      hint: 'Stress divided by a modulus is a fractional change. Where does the original size come in?',
    },
    'missing-half': {
      title: 'Dropping the half in elastic energy',
      hint: 'The stress builds up from zero during the stretch. What shape is the area under the stress-strain line?',
    },
    'width-for-area': {
      title: 'Scaling area like width',
      hint: 'The load is shared over the whole cross section. How does the area of a circle grow with its width?',
    },
    'size-ignored': {
      title: 'Thinking only the material matters',
      hint: 'The modulus is the same, but it only links stress to strain. Is the stress the same?',
    },
    'modulus-as-stiffness': {
      title: 'Confusing modulus and spring constant',
      hint: 'A shorter wire is harder to stretch by a millimeter, but that millimeter is also a larger strain. What is the ratio of stress to strain?',
    },
    'modulus-grows-with-length': {
      title: 'Thinking modulus grows with length',
      hint: 'The length appears in $E = FL_0/(A\\,\\Delta L)$, but so does the extension. Does that stay fixed?',
    },
    'always-elastic': {
      title: 'Assuming every stretch is reversible',
      hint: 'Past the elastic limit, layers of atoms have slipped to new positions. Does anything pull them back?',
    },
    'no-recovery': {
      title: 'Thinking yielded metal has no spring left',
      hint: 'While the load hangs there, the bonds between atoms are still stretched. What do they do when it is removed?',
    },
    'stiff-as-strong': {
      title: 'Confusing stiffness with strength',
      hint: 'A modulus is the slope at the start of the stress-strain graph. Does a slope tell you where the graph ends?',
    },
    'modulus-as-stretchiness': {
      title: 'Reading a high modulus as stretchy',
      hint: 'The modulus is stress divided by strain. For the same stress, what does a large value say about the strain?',
    },
  },
  templates: [
    {
      id: 'crane-cable',
      prompt:
        'A crane holds a {m} pallet of bricks at rest on one cable with a cross-sectional area of {A}. What is the stress in the cable?',
      parameters: { m: '450 to 1200 step 50 kg', A: '55 to 95 step 5 mm^2' },
      steps: [
        {
          text: 'The tension balances the weight of the pallet.',
          formulaId: 'weight',
          unknown: 'W',
          result: 'F',
        },
        {
          text: 'That force is spread over the cross section.',
          formulaId: 'tensile-stress',
          unknown: 'sigma',
        },
      ],
      answerUnit: 'MPa',
      hintRules: { 'mass-for-weight': 'm/A' },
    },
    {
      id: 'luggage-cord',
      prompt:
        'An elastic luggage cord is {L_0} long when slack. Hooked over a bag, it is {L} long. What is its strain?',
      parameters: { L_0: '52 to 64 step 2 cm', L: '73 to 87 step 2 cm' },
      steps: [
        {
          text: 'The extension is the length that was added.',
          result: 'Delta_L',
          expression: 'L - L_0',
          kind: 'length',
        },
        {
          text: 'Compare it with the slack length.',
          formulaId: 'tensile-strain',
          unknown: 'epsilon',
        },
      ],
      hintRules: { 'length-for-extension': 'L/L_0', 'final-length-as-base': 'Delta_L/L' },
    },
    {
      id: 'unknown-wire',
      prompt:
        'In a lab, a wire {L_0} long and {d} in diameter stretches by {Delta_L} under a tension of {F}. What is Young’s modulus of the metal?',
      parameters: {
        L_0: '2.2 to 3.0 step 0.2 m',
        d: '0.50 to 0.70 step 0.05 mm',
        Delta_L: '1.2 to 2.4 step 0.2 mm',
        F: '20 to 40 step 5 N',
      },
      constraints: ['E > 65e9', 'E < 215e9'],
      steps: [
        {
          text: 'The modulus is the stress on the round cross section divided by the strain.',
          formulaId: 'round-wire-extension',
          unknown: 'E',
        },
      ],
      answerUnit: 'GPa',
      hintRules: { 'diameter-as-radius': 'E/4', 'strain-for-extension': 'E/L_0' },
    },
    {
      id: 'water-tank-legs',
      prompt:
        'A tank rests evenly on {n} upright steel legs, each {L_0} tall with a cross section of {A}. Young’s modulus is {E}. By how much does each leg shorten when {m} of water is pumped in?',
      parameters: {
        n: '3, 4, 6',
        L_0: '4.0 to 8.0 step 0.5 m',
        A: '16 to 28 step 2 cm^2',
        E: '200 GPa',
        m: '12000 to 24000 step 2000 kg',
      },
      steps: [
        { text: 'The added load is the weight of the water.', formulaId: 'weight', unknown: 'W' },
        { text: 'The legs share it equally.', result: 'F', expression: 'W/n', kind: 'force' },
        {
          text: 'The same modulus governs squeezing and stretching.',
          formulaId: 'rod-extension',
          unknown: 'Delta_L',
        },
      ],
      answerUnit: 'mm',
      hintRules: { 'load-not-shared': 'n*Delta_L', 'mass-for-weight': 'Delta_L/g' },
    },
    {
      id: 'stage-speaker',
      prompt:
        'A {m} loudspeaker will hang above a stage from one round steel rod. The stress must not exceed {sigma}. What is the smallest diameter that the rod can have?',
      parameters: { m: '45 to 120 step 5 kg', sigma: '25 to 50 step 5 MPa' },
      steps: [
        {
          text: 'The rod carries the weight of the speaker.',
          formulaId: 'weight',
          unknown: 'W',
          result: 'F',
        },
        {
          text: 'The greatest allowed stress sets the least area.',
          formulaId: 'tensile-stress',
          unknown: 'A',
        },
        {
          text: 'The diameter is twice the radius of a circle with that area.',
          result: 'd',
          expression: '2*sqrt(A/pi)',
          kind: 'length',
        },
      ],
      answerUnit: 'mm',
      hintRules: { 'diameter-as-radius': 'd/2', 'mass-for-weight': 'd/sqrt(g)' },
    },
    {
      id: 'bridge-bearing',
      prompt:
        'A bridge rests on a rubber pad {L_0} thick, with a top face of {A} and a shear modulus of {S}. A braking truck pushes the top face sideways with {F}. How far does that face shift?',
      parameters: {
        L_0: '4.0 to 8.0 step 0.5 cm',
        A: '0.12 to 0.24 step 0.02 m^2',
        S: '0.80, 0.90, 1.1 MPa',
        F: '12 to 36 step 3 kN',
      },
      steps: [
        {
          text: 'The force acts along the face, so the pad shears across its thickness.',
          formulaId: 'shear-deformation',
          unknown: 'Delta_x',
        },
      ],
      answerUnit: 'mm',
      hintRules: { 'strain-for-extension': 'F/(S*A)' },
    },
    {
      id: 'deep-sea-oil',
      prompt:
        'A deep-sea robot carries {V_0} of oil in a soft bag. The oil has a bulk modulus of {B}. How much volume does it lose when a dive raises the pressure by {Delta_P}?',
      parameters: {
        V_0: '12 to 28 step 2 L',
        B: '1.5, 1.6, 1.7 GPa',
        Delta_P: '25 to 60 step 5 MPa',
      },
      steps: [
        {
          text: 'The bulk modulus gives the fraction of the volume that is lost.',
          formulaId: 'volume-strain',
          unknown: 'epsilon_V',
        },
        {
          text: 'Take that fraction of the original volume.',
          result: 'V_lost',
          expression: 'epsilon_V*V_0',
          kind: 'volume',
        },
      ],
      answerUnit: 'L',
      hintRules: { 'strain-for-extension': 'epsilon_V/1000' },
    },
    {
      id: 'running-tendon',
      prompt:
        'As a runner lands, the stress in a tendon reaches {sigma}. The tendon has a volume of {V} and a Young’s modulus of {E}. If stress is proportional to strain, how much elastic energy does it store?',
      parameters: {
        sigma: '45 to 75 step 5 MPa',
        V: '12 to 18 step 1 cm^3',
        E: '1.1, 1.2, 1.3 GPa',
      },
      steps: [
        {
          text: 'Find the strain at that stress.',
          formulaId: 'youngs-modulus',
          unknown: 'epsilon',
        },
        {
          text: 'The triangle under the stress-strain line is the energy per volume.',
          formulaId: 'strain-energy-density',
          unknown: 'u',
        },
        {
          text: 'The whole tendon stores energy at that density.',
          result: 'U',
          expression: 'u*V',
          kind: 'energy',
        },
      ],
      hintRules: { 'missing-half': '2*U' },
    },
    {
      id: 'thicker-wire',
      prompt:
        'A sign stretches its wire by 4 mm. You rehang it on a wire of the same metal and length, but twice the diameter. How far does the new wire stretch?',
      answer: '1 mm',
      wrongChoices: { 'width-for-area': '2 mm', 'size-ignored': '4 mm' },
      explanation:
        'Twice the diameter gives four times the area. The stress falls to a quarter, and the strain and the extension fall with it.',
    },
    {
      id: 'cut-wire',
      prompt: 'You cut a copper wire to half its length. What happens to its Young’s modulus?',
      answer: 'It is unchanged',
      wrongChoices: {
        'modulus-as-stiffness': 'It is twice as large',
        'modulus-grows-with-length': 'It is half as large',
      },
      explanation:
        'Young’s modulus belongs to copper, whatever its shape. The spring constant $k = EA/L_0$ of the piece does double.',
    },
    {
      id: 'overloaded-wire',
      prompt:
        'A heavy load stretches a copper wire well past its elastic limit without breaking it. What does the wire do when the load is removed?',
      answer: 'It shortens, but only part of the way',
      wrongChoices: {
        'always-elastic': 'It returns to its original length',
        'no-recovery': 'It keeps exactly its stretched length',
      },
      explanation:
        'The stretched bonds relax, so the elastic part of the strain is recovered. The part caused by layers of atoms slipping is permanent.',
    },
    {
      id: 'glass-and-nylon',
      prompt:
        'Young’s modulus of glass is about 25 times that of nylon. What does this tell you about two rods of the same size?',
      answer: 'A small load stretches the glass less',
      wrongChoices: {
        'stiff-as-strong': 'The glass takes 25 times the load to break',
        'modulus-as-stretchiness': 'A small load stretches the glass more',
      },
      explanation:
        'A high modulus means little strain for a given stress. The stress at which a material breaks is a separate property, its strength.',
    },
  ],
};
