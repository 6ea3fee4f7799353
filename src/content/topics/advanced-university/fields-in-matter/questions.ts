import type { QuestionSet } from '@/domain/practice/templates/questionSet';

export const questions: QuestionSet = {
  topicId: 'fields-in-matter',
  misconceptions: {
    'kappa-for-susceptibility': {
      title: 'Mixing up susceptibility and permittivity',
      hint: 'The dielectric constant includes the contribution of the vacuum. The susceptibility describes the material alone.',
    },
    'ignored-material': {
      title: 'Treating the material as a vacuum',
      hint: 'The material responds to the field and adds a field of its own. Where does that enter?',
    },
    'applied-for-internal': {
      title: 'Polarizing with the applied field',
      hint: 'The material responds to the net field inside it, which its own bound charge has weakened.',
    },
    'net-for-bound': {
      title: 'Giving the net charge as the bound charge',
      hint: 'Dividing by $\\kappa$ gives what is left uncanceled. How much did the dielectric have to cancel?',
    },
    'always-screened': {
      title: 'Dividing the field by the constant by habit',
      hint: 'Decide what is held fixed. With a known voltage across a filled gap, what is the field?',
    },
    'dielectric-amplifies': {
      title: 'Thinking a dielectric strengthens the field',
      hint: 'Sketch the bound charge next to each plate. Which way does its field point?',
    },
    'swapped-functions': {
      title: 'Swapping sine and cosine for a dipole',
      hint: 'A dipole that lies along the field feels no torque and has its lowest energy. Which function fits each fact?',
    },
    'final-energy-only': {
      title: 'Leaving out the starting energy',
      hint: 'Work is a change in energy, and an aligned dipole does not start at zero.',
    },
    'turns-for-density': {
      title: 'Using total turns for turns per length',
      hint: 'Ampère’s law gives $H$ times the length of the path. Did you divide by that length?',
    },
    'warmer-is-stronger': {
      title: 'Thinking heat helps moments align',
      hint: 'The field orders the moments and thermal motion scrambles them. Which side gains on cooling?',
    },
    'celsius-for-kelvin': {
      title: 'Using degrees Celsius in Curie’s law',
      hint: 'Thermal disorder is measured from absolute zero. Convert the temperature first.',
    },
    'diameter-for-radius': {
      title: 'Using a diameter as a radius',
      hint: 'The current spreads over the cross section. Which length goes into $\\pi r^2$?',
    },
    'field-is-continuous': {
      title: 'Ignoring bound charge at a boundary',
      hint: 'Lines of $E$ can end on bound charge. Which field has lines that end only on free charge?',
    },
    'polarization-is-charge': {
      title: 'Thinking polarized means charged throughout',
      hint: 'Inside, each dipole’s positive end sits beside the next one’s negative end. Where does that pairing fail?',
    },
    'neutral-means-none': {
      title: 'Thinking a neutral body has no bound charge',
      hint: 'A total of zero can still be positive in one region and negative in another.',
    },
    'dielectric-as-conductor': {
      title: 'Treating a dielectric as a conductor',
      hint: 'Bound charges shift only while a field holds them. Could they stay shifted if they canceled it completely?',
    },
    'all-materials-attract': {
      title: 'Thinking every material strengthens a field',
      hint: 'Look at the sign of the susceptibility. Which way does the magnetization point?',
    },
    'negative-reverses-field': {
      title: 'Mixing up magnetization and total field',
      hint: 'The total field contains $1 + \\chi_m$, not $\\chi_m$ alone. How large is each part?',
    },
    'polarization-is-continuous': {
      title: 'Taking polarization to be continuous',
      hint: 'Polarization is each material’s own response. Do two different dielectrics cancel the same share of the applied field?',
    },
  },
  templates: [
    {
      id: 'pane-in-field',
      prompt:
        'A wide pane of glass with a dielectric constant of {kappa} is held perpendicular to a uniform field, which measures {E_0} in the air outside. What is the polarization of the glass?',
      parameters: { kappa: '4.0 to 7.0 step 0.5', E_0: '120 to 480 step 40 kV/m' },
      steps: [
        {
          text: 'Bound charge on the faces weakens the field inside.',
          formulaId: 'field-in-dielectric',
          unknown: 'E',
        },
        {
          text: 'The glass responds to that inner field, with $\\chi_e = \\kappa - 1$.',
          formulaId: 'dielectric-polarization',
          unknown: 'P',
          inputs: { chi_e: 'kappa - 1' },
        },
      ],
      hintRules: {
        'applied-for-internal': 'P*kappa',
        'kappa-for-susceptibility': 'vacuumPermittivity*E_0',
      },
    },
    {
      id: 'oil-bound-charge',
      prompt:
        'Two isolated plates carry opposite charges of size {Q}. The gap is then filled with insulating oil of dielectric constant {kappa}. What is the size of the bound charge next to each plate?',
      parameters: { Q: '24 to 96 step 6 nC', kappa: '2.4 to 4.6 step 0.2' },
      steps: [
        {
          text: 'The bound charge cancels all but $1/\\kappa$ of the free charge.',
          formulaId: 'induced-surface-charge',
          unknown: 'Q_i',
        },
      ],
      answerUnit: 'nC',
      hintRules: {
        'net-for-bound': 'Q/kappa',
        'applied-for-internal': 'Q*(kappa - 1)',
        'dielectric-as-conductor': 'Q',
      },
    },
    {
      id: 'circuit-board-field',
      prompt:
        'Two copper planes in a circuit board, each of area {A}, carry opposite charges of size {Q}. The laminate between them has a dielectric constant of {kappa}. How strong is the electric field in it?',
      parameters: {
        A: '40 to 90 step 10 cm^2',
        Q: '2.0 to 8.0 step 0.5 nC',
        kappa: '3.6 to 4.6 step 0.2',
      },
      steps: [
        {
          text: 'By Gauss’s law, $D$ equals the free charge per area.',
          result: 'D',
          expression: 'Q/A',
          kind: 'polarization',
        },
        {
          text: 'Divide by the permittivity of the laminate.',
          formulaId: 'electric-displacement',
          unknown: 'E',
        },
      ],
      answerUnit: 'kV/m',
      hintRules: {
        'ignored-material': 'E*kappa',
        'kappa-for-susceptibility': 'E*kappa/(kappa - 1)',
      },
    },
    {
      id: 'molecular-beam-torque',
      prompt:
        'A molecule of {gas}, with a dipole moment of {p}, lies at {theta} to a {E} field. What is the size of the torque on it?',
      parameters: { theta: '15, 25, 35, 60, 70 deg', E: '1.2 to 2.8 step 0.4 MV/m' },
      variants: [
        { gas: 'ammonia', p: '4.9e-30 C*m' },
        { gas: 'hydrogen chloride', p: '3.6e-30 C*m' },
        { gas: 'acetone', p: '9.6e-30 C*m' },
      ],
      steps: [
        {
          text: 'Only the part of the moment across the field gives a torque.',
          formulaId: 'electric-dipole-torque',
          unknown: 'tau',
        },
      ],
      hintRules: { 'swapped-functions': 'p*E*cos(theta)' },
    },
    {
      id: 'turning-a-magnet',
      prompt:
        'A rotor magnet with a moment of {mu} starts out aligned with a {B} field. How much work does it take to turn it slowly through {theta}?',
      parameters: {
        mu: '1.2 to 3.6 step 0.4 A*m^2',
        B: '40 to 90 step 10 mT',
        theta: '110 to 160 step 10 deg',
      },
      steps: [
        {
          text: 'Find the energy in the final orientation.',
          formulaId: 'magnetic-dipole-energy',
          unknown: 'U',
        },
        {
          text: 'The work is the rise from the aligned energy, $-\\mu B$.',
          result: 'W',
          expression: 'U + mu*B',
          kind: 'energyMagnitude',
        },
      ],
      hintRules: { 'final-energy-only': 'U', 'swapped-functions': 'mu*B*sin(theta)' },
    },
    {
      id: 'ferrite-ring',
      prompt:
        'A thin ferrite ring has a mean circumference of {ell} and a magnetic susceptibility of {chi_m}. It is wound with {N} turns that carry {I}. What is the magnetic field $B$ in the ferrite?',
      parameters: {
        ell: '12 to 24 step 2 cm',
        chi_m: '800 to 2000 step 200',
        N: '30 to 80 step 10',
        I: '40 to 95 step 5 mA',
      },
      steps: [
        {
          text: 'Ampère’s law for $H$ counts only the current in the winding.',
          result: 'H',
          expression: 'N*I/ell',
          kind: 'magnetization',
        },
        {
          text: 'The magnetization of the ferrite adds to it.',
          formulaId: 'field-in-magnetic-material',
          unknown: 'B',
        },
      ],
      answerUnit: 'mT',
      hintRules: { 'ignored-material': 'vacuumPermeability*H', 'turns-for-density': 'B*ell' },
    },
    {
      id: 'cooled-salt',
      prompt:
        'A paramagnetic salt that obeys Curie’s law has a susceptibility of {chi_1} at {T_1}. What is its susceptibility in a cryostat at {T_2}?',
      parameters: {
        chi_1: '0.0012 to 0.0028 step 0.0002',
        T_1: '18 to 26 step 2 degC',
        T_2: '40 to 90 step 10 K',
      },
      steps: [
        {
          text: 'The first measurement fixes the Curie constant.',
          formulaId: 'curie-law',
          unknown: 'C',
          inputs: { chi_m: 'chi_1', T: 'T_1' },
        },
        {
          text: 'With less thermal disorder, the moments align more easily.',
          formulaId: 'curie-law',
          unknown: 'chi_m',
          inputs: { T: 'T_2' },
        },
      ],
      hintRules: {
        'warmer-is-stronger': 'chi_1*T_2/T_1',
        'celsius-for-kelvin': 'chi_1*(T_1 - 273.15)/T_2',
      },
    },
    {
      id: 'toaster-wire',
      prompt:
        'The heating wire in a toaster has a diameter of {d} and a resistivity of {rho}. It carries {I}. How strong is the electric field inside it?',
      parameters: {
        d: '0.35 to 0.55 step 0.05 mm',
        rho: '1.1e-6 ohm*m',
        I: '3.0 to 5.0 step 0.5 A',
      },
      steps: [
        {
          text: 'Find the cross section of the wire.',
          formulaId: 'circle-area',
          unknown: 'A',
          inputs: { r: 'd/2' },
        },
        { text: 'The current spreads evenly over it.', formulaId: 'current-density', unknown: 'J' },
        {
          text: 'The resistivity says how much field that current density needs.',
          formulaId: 'microscopic-ohms-law',
          unknown: 'E',
        },
      ],
      answerUnit: 'V/m',
      hintRules: { 'diameter-for-radius': 'E/4' },
    },
    {
      id: 'battery-stays-on',
      prompt:
        'A parallel-plate capacitor stays connected to a battery while you fill its gap with a dielectric of $\\kappa = 4$. What happens to the electric field between the plates?',
      answer: 'It stays the same',
      wrongChoices: {
        'always-screened': 'It falls to a quarter',
        'dielectric-amplifies': 'It grows fourfold',
        'dielectric-as-conductor': 'It falls to zero',
      },
      explanation:
        'The battery fixes $V$, so $E = V/d$ cannot change. The free charge grows fourfold to make up for the bound charge.',
    },
    {
      id: 'stacked-layers',
      prompt:
        'A sheet of glass and a sheet of plastic, with different dielectric constants, are stacked between charged plates, parallel to them. There is no free charge where they touch. Which quantity is the same in both sheets?',
      answer: 'The displacement $D$',
      wrongChoices: {
        'field-is-continuous': 'The electric field $E$',
        'polarization-is-continuous': 'The polarization $P$',
      },
      explanation:
        'A Gaussian box across the boundary holds no free charge, so $D$ is the same on both sides. It does hold bound charge, so both $E$ and $P$ jump.',
    },
    {
      id: 'uniform-polarization',
      prompt:
        'A neutral plastic rod is polarized uniformly along its length. Where is its bound charge?',
      answer: 'Only on its two end faces',
      wrongChoices: {
        'polarization-is-charge': 'Spread through its whole volume',
        'neutral-means-none': 'Nowhere, since it is neutral',
      },
      explanation:
        'A uniform $\\mathbf{P}$ has no divergence, so the interior is neutral. Surface charge appears only where $\\mathbf{P}$ points through the surface, at the ends.',
    },
    {
      id: 'bismuth-core',
      prompt:
        'A long solenoid with a steady current is filled with bismuth, for which $\\chi_m = -1.7 \\times 10^{-4}$. What happens to the field $B$ inside?',
      answer: 'It becomes slightly weaker',
      wrongChoices: {
        'all-materials-attract': 'It becomes slightly stronger',
        'negative-reverses-field': 'It reverses its direction',
        'ignored-material': 'It stays exactly the same',
      },
      explanation:
        'The current fixes $H$. Bismuth is diamagnetic, so its small magnetization opposes $H$, and $B$ falls by 0.017%.',
    },
  ],
};
