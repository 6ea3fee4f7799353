import type { QuestionSet } from '@/domain/practice/templates/questionSet';

export const questions: QuestionSet = {
  topicId: 'gauss-law',
  misconceptions: {
    'angle-from-plane': {
      title: 'Measuring the flux angle from the surface',
      hint: 'The angle in $EA\\cos\\theta$ is between the field and the normal. Sketch the normal. Should a level surface catch all of this field or none?',
    },
    'ignored-tilt': {
      title: 'Ignoring the tilt of the surface',
      hint: 'Only the component of the field along the normal passes through.',
    },
    'outside-charge-counted': {
      title: 'Counting charge outside the surface',
      hint: 'Field lines from an outside charge enter the surface and leave it again. What do they add to the net flux?',
    },
    'ignored-charge-sign': {
      title: 'Ignoring the sign of a charge',
      hint: 'Field lines start on positive charge and end on negative charge. Gauss’s law counts the signed total.',
    },
    'whole-flux-one-face': {
      title: 'Giving one face the whole flux',
      hint: 'Gauss’s law is about the entire closed surface. How many faces share the flux?',
    },
    'wrong-symmetry': {
      title: 'Using a result for the wrong symmetry',
      hint: 'Choose the Gaussian surface that fits this shape of charge. How does its area grow with distance?',
    },
    'missing-cylinder-factor': {
      title: 'Using 4π for a cylinder',
      hint: 'The factor $4\\pi$ belongs to a sphere. What is the area of a cylinder’s curved side?',
    },
    'sheet-or-conductor': {
      title: 'Mixing up a sheet and a conductor',
      hint: 'Draw a small box through the surface. Does flux leave by one of its faces or by two?',
    },
    'charge-scales-with-radius': {
      title: 'Scaling enclosed charge with the radius',
      hint: 'The charge fills a volume. What fraction of that volume lies inside your Gaussian sphere?',
    },
    'surface-field-inside': {
      title: 'Using the surface field at inner points',
      hint: 'Draw the Gaussian surface through the point itself. How much charge does that one enclose?',
    },
    'sheet-as-line': {
      title: 'Thinking every field fades with distance',
      hint: 'A field weakens where its lines spread apart. Near a wide sheet, do they have room to spread?',
    },
    'disk-for-sphere': {
      title: 'Using the area of a disk for a sphere',
      hint: 'The charge covers the whole curved surface, not just a cross section.',
    },
    'common-logarithm': {
      title: 'Using the base-10 logarithm',
      hint: 'The logarithm comes from integrating a $1/r$ field. Which logarithm is that?',
    },
    'ignored-dielectric': {
      title: 'Leaving out the dielectric',
      hint: 'The insulation weakens the field for a given charge. What does that do to the capacitance?',
    },
    'flux-as-field': {
      title: 'Treating net flux as the local field',
      hint: 'Flux is a sum over the whole surface. Can the terms change, or cancel, without the sum showing it?',
    },
    'flux-follows-area': {
      title: 'Thinking a larger surface has more flux',
      hint: 'The area grows, but the surface is also farther from the charge. Are there any new field lines to catch?',
    },
    'net-zero-means-empty': {
      title: 'Reading zero net charge as no charge',
      hint: 'What would the net flux be if the surface enclosed a dipole?',
    },
    'induced-charge-sign': {
      title: 'Giving induced charge the wrong sign',
      hint: 'Which sign of charge does the bead draw to the cavity wall? The two surfaces must still add up to the shell’s total.',
    },
    'ignored-induced-charge': {
      title: 'Overlooking induced charge',
      hint: 'The field in the metal is zero. What must the cavity wall carry, and where does that charge come from?',
    },
  },
  templates: [
    {
      id: 'sloping-canopy',
      prompt:
        'Under a storm cloud the electric field is vertical, with a strength of {E}. A flat nylon canopy of area {A} slopes at {theta} to the horizontal and does not disturb the field. How large is the flux through it?',
      parameters: {
        E: '1500 to 4500 step 500 N/C',
        A: '4.0 to 9.0 step 1.0 m^2',
        theta: '24 to 36 step 3 deg',
      },
      steps: [
        {
          text: 'The normal tilts from the vertical by the same angle as the canopy does from the horizontal.',
          formulaId: 'electric-flux',
          unknown: 'Phi',
        },
      ],
      hintRules: { 'angle-from-plane': 'E*A*sin(theta)', 'ignored-tilt': 'E*A' },
    },
    {
      id: 'beads-in-a-bag',
      prompt:
        'A sealed, uncharged plastic bag holds beads with charges of {q_1} and {q_2}. A third bead with {q_3} lies just outside it. What is the net outward electric flux through the bag?',
      parameters: {
        q_1: '6.0 to 9.5 step 0.5 nC',
        q_2: '-1.5, -2.5, -3.5 nC',
        q_3: '2.0, 4.0, 12 nC',
      },
      steps: [
        {
          text: 'Add only the charges inside, with their signs.',
          result: 'Q_enc',
          expression: 'q_1 + q_2',
          kind: 'charge',
        },
        { text: 'The shape of the bag does not matter.', formulaId: 'gauss-law', unknown: 'Phi' },
      ],
      hintRules: {
        'outside-charge-counted': '(Q_enc + q_3)/vacuumPermittivity',
        'ignored-charge-sign': '(q_1 - q_2)/vacuumPermittivity',
      },
    },
    {
      id: 'cube-face',
      prompt:
        'A small charged pellet hangs at the center of a cubic frame, far from other charges. A probe finds an outward flux of {Phi_1} through one face. What is the pellet’s charge?',
      parameters: { Phi_1: '45 to 165 step 20 N*m^2/C' },
      steps: [
        {
          text: 'By symmetry, all six faces have the same flux.',
          result: 'Phi',
          expression: '6*Phi_1',
          kind: 'electricFlux',
        },
        {
          text: 'The total flux measures the enclosed charge.',
          formulaId: 'gauss-law',
          unknown: 'Q_enc',
        },
      ],
      answerUnit: 'nC',
      hintRules: { 'whole-flux-one-face': 'Q_enc/6' },
    },
    {
      id: 'charged-wire',
      prompt:
        'A long, straight wire in a dust collector has a charge per length of {lambda}. How strong is its electric field {r} from the axis?',
      diagramId: 'gauss-law/cylinder',
      parameters: { lambda: '45 to 95 step 10 nC/m', r: '2.0 to 7.0 step 0.5 cm' },
      steps: [
        {
          text: 'All the flux leaves through the curved side of a coaxial cylinder.',
          formulaId: 'line-charge-field',
          unknown: 'E',
        },
      ],
      hintRules: {
        'wrong-symmetry': 'coulombConstant*lambda/r^2',
        'missing-cylinder-factor': 'E/2',
      },
    },
    {
      id: 'peeled-film',
      prompt:
        'A flat plastic film of area {A}, just peeled off a new window, carries {Q} spread evenly over it. How strong is the field {d} in front of the film’s center?',
      parameters: {
        A: '0.60 to 1.40 step 0.20 m^2',
        Q: '0.25 to 0.85 step 0.10 uC',
        d: '3.0, 5.0, 8.0 mm',
      },
      steps: [
        {
          text: 'Find the charge per area.',
          formulaId: 'surface-charge-density',
          unknown: 'sigma',
        },
        {
          text: 'This close, the film acts as an infinite sheet, and the distance drops out.',
          formulaId: 'sheet-charge-field',
          unknown: 'E',
        },
      ],
      hintRules: { 'sheet-or-conductor': '2*E', 'wrong-symmetry': 'coulombConstant*Q/d^2' },
    },
    {
      id: 'dome-charge-limit',
      prompt:
        'Air breaks down in a field of {E}. What is the most charge that an isolated metal sphere of radius {R} can hold in air?',
      parameters: { E: '3.0e6 V/m', R: '12 to 28 step 2 cm' },
      steps: [
        {
          text: 'The field is strongest at the surface, where it fixes the charge per area.',
          formulaId: 'conductor-surface-field',
          unknown: 'sigma',
        },
        {
          text: 'That density covers the whole sphere.',
          formulaId: 'surface-charge-density',
          unknown: 'Q',
          inputs: { A: '4*pi*R^2' },
        },
      ],
      answerUnit: 'uC',
      hintRules: { 'sheet-or-conductor': '2*Q', 'disk-for-sphere': 'Q/4' },
    },
    {
      id: 'paint-mist',
      prompt:
        'An electrostatic sprayer leaves a spherical cloud of paint mist of radius {R}, with {Q} spread evenly through it. How strong is the field {r} from its center?',
      parameters: { R: '24 to 36 step 2 cm', Q: '35 to 95 step 10 nC', r: '10 to 18 step 2 cm' },
      steps: [
        {
          text: 'Only the fraction $r^3/R^3$ of the charge is inside the Gaussian sphere.',
          formulaId: 'uniform-sphere-interior-field',
          unknown: 'E',
        },
      ],
      hintRules: {
        'outside-charge-counted': 'coulombConstant*Q/r^2',
        'charge-scales-with-radius': 'coulombConstant*Q/(r*R)',
        'surface-field-inside': 'coulombConstant*Q/R^2',
      },
    },
    {
      id: 'antenna-cable',
      prompt:
        'A coaxial antenna cable is {L} long. Its core has a radius of {a}, its shield has an inner radius of {b}, and the insulation between them has a dielectric constant of {kappa}. What is its capacitance?',
      parameters: {
        L: '3.0 to 9.0 step 1.5 m',
        a: '0.30, 0.40, 0.50 mm',
        b: '1.6, 1.8, 2.2 mm',
        kappa: '1.5, 2.0',
      },
      steps: [
        {
          text: 'Integrating the line-charge field from core to shield gives the voltage, and so the capacitance.',
          formulaId: 'cylindrical-capacitance',
          unknown: 'C',
        },
      ],
      answerUnit: 'pF',
      hintRules: { 'common-logarithm': 'C*ln(10)', 'ignored-dielectric': 'C/kappa' },
    },
    {
      id: 'doubled-sphere',
      prompt:
        'A Gaussian sphere is centered on a point charge. You double its radius. What happens to the flux through it?',
      answer: 'It stays exactly the same',
      wrongChoices: {
        'flux-as-field': 'It falls to a quarter',
        'flux-follows-area': 'It becomes four times as large',
      },
      explanation:
        'The field falls to a quarter while the area quadruples. The flux depends only on the enclosed charge.',
    },
    {
      id: 'zero-net-flux',
      prompt: 'The net electric flux through a closed surface is zero. What must be true?',
      answer: 'The charges inside add up to zero',
      wrongChoices: {
        'flux-as-field': 'The field is zero all over the surface',
        'net-zero-means-empty': 'There are no charges inside at all',
        'outside-charge-counted': 'There are no charges just outside',
      },
      explanation:
        'Gauss’s law fixes only the net enclosed charge. A dipole inside, or any charge outside, makes a field on the surface with no net flux.',
    },
    {
      id: 'charged-shell',
      prompt:
        'A hollow metal shell has a net charge of +5 nC. A bead with +2 nC hangs in its cavity without touching it. How much charge is on the shell’s outer surface?',
      answer: '+7 nC',
      wrongChoices: { 'ignored-induced-charge': '+5 nC', 'induced-charge-sign': '+3 nC' },
      explanation:
        'A Gaussian surface within the metal has no flux, so the cavity wall carries −2 nC. The shell’s total is still +5 nC, which leaves +7 nC outside.',
    },
    {
      id: 'away-from-sheet',
      prompt:
        'A uniformly charged sheet is several meters wide. Near its middle, you move a probe from 1 cm to 2 cm away from it. What happens to the field?',
      answer: 'It hardly changes',
      wrongChoices: {
        'wrong-symmetry': 'It falls to a quarter',
        'sheet-as-line': 'It falls to a half',
      },
      explanation:
        'Close to a wide sheet the field lines are parallel and do not spread out, so $E = \\sigma/(2\\varepsilon_0)$ at both distances.',
    },
  ],
};
