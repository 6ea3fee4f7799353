import type { QuestionSet } from '@/domain/practice/templates/questionSet';

export const questions: QuestionSet = {
  topicId: 'maxwells-equations-radiation',
  misconceptions: {
    'flux-for-field': {
      title: 'Confusing electric flux with field',
      hint: 'The current fixes how fast the flux through the whole gap changes. How do you get from flux to field?',
    },
    'isolated-sheet': {
      title: 'Counting the field of only one plate',
      hint: 'Both plates are charging, and their fields add in the gap.',
    },
    'whole-flux-enclosed': {
      title: 'Counting flux outside the loop',
      hint: 'The circulation around a loop depends only on the flux that passes through it. How large is your loop?',
    },
    'boundary-field': {
      title: 'Using the field at the edge of the region',
      hint: 'The induced field is not uniform. Draw the loop through the point that was asked about.',
    },
    'missing-half': {
      title: 'Dropping the half in an energy density',
      hint: 'A field is built up from zero, like the stretch of a spring. Which factor does that integral leave?',
    },
    'density-for-energy': {
      title: 'Stopping at the energy density',
      hint: 'That is the energy in one cubic meter. How much space does the field fill?',
    },
    'averaged-static-field': {
      title: 'Time-averaging a steady field',
      hint: 'The factor of one half comes from averaging a squared sine. Does anything oscillate here?',
    },
    'permittivity-as-index': {
      title: 'Using permittivity as a refractive index',
      hint: 'In the wave equation, $\\mu\\varepsilon$ stands in the place of $1/v^2$.',
    },
    'one-way-pulse': {
      title: 'Forgetting the return trip of a pulse',
      hint: 'The instrument sends and receives at the same end. How far has the pulse gone?',
    },
    'acceleration-not-squared': {
      title: 'Making power linear in acceleration',
      hint: 'The radiation field is proportional to the acceleration. How does the energy flux depend on the field?',
    },
    'averaged-circular-motion': {
      title: 'Averaging a constant acceleration',
      hint: 'On a circle the acceleration turns, but does its size ever change?',
    },
    'missing-two-pi': {
      title: 'Mixing up frequency and angular frequency',
      hint: 'Check whether each frequency in your calculation counts cycles or radians per second.',
    },
    'peak-for-average': {
      title: 'Using peak power for average power',
      hint: 'The acceleration of the charges is sinusoidal. What is the mean of its square?',
    },
    'power-depth': {
      title: 'Confusing field decay with power decay',
      hint: 'Power goes as the field squared, so it dies away sooner. Which of the two defines the skin depth?',
    },
    'conduction-only': {
      title: 'Thinking only moving charge makes a field',
      hint: 'Look at both source terms in the Ampère–Maxwell law. Is anything changing in the gap?',
    },
    'charge-crosses-gap': {
      title: 'Taking displacement current for charge flow',
      hint: 'If charge crossed the gap, the plates would not charge up. What does $\\varepsilon_0\\,\\partial E/\\partial t$ describe?',
    },
    'velocity-radiates': {
      title: 'Thinking any moving charge radiates',
      hint: 'Move to the frame in which that charge is at rest. Does any energy leave it there?',
    },
    'speed-must-change': {
      title: 'Thinking radiation needs a change of speed',
      hint: 'The Larmor formula contains the acceleration vector. Can that be nonzero at a constant speed?',
    },
    'energy-follows-current': {
      title: 'Pointing energy flow along the current',
      hint: 'The Poynting vector is perpendicular to $\\mathbf E$. Which way does $\\mathbf E$ point inside the wire?',
    },
    'poynting-as-heat': {
      title: 'Taking the Poynting vector for heat flow',
      hint: 'Heat does leave the wire, but something must supply it. Work out $\\mathbf E\\times\\mathbf B$.',
    },
    'static-no-flux': {
      title: 'Thinking static fields carry no energy',
      hint: 'The Poynting vector needs only crossed fields. Does its definition contain a time derivative?',
    },
    'coulomb-falloff': {
      title: 'Giving a radiation field an inverse square',
      hint: 'It is the intensity that spreads over the area of a sphere. How is the field related to the intensity?',
    },
    'near-field-falloff': {
      title: 'Using the static dipole field far away',
      hint: 'That term dominates only within about a wavelength. Could it carry a fixed power through ever larger spheres?',
    },
  },
  templates: [
    {
      id: 'charging-plates',
      prompt:
        'At one instant, {I_d} flows into a vacuum capacitor with closely spaced circular plates of radius {R}. How fast is the electric field between them changing?',
      diagramId: 'maxwells-equations-radiation/displacement-current',
      parameters: { I_d: '15 to 85 step 10 mA', R: '3.0 to 7.0 step 1.0 cm' },
      steps: [
        {
          text: 'The field fills the area of the plates.',
          result: 'A',
          expression: 'pi*R^2',
          kind: 'area',
        },
        {
          text: 'The displacement current in the gap equals the current in the wire.',
          formulaId: 'displacement-current',
          unknown: 'E_dot',
        },
      ],
      hintRules: { 'flux-for-field': 'E_dot*A', 'isolated-sheet': 'E_dot/2' },
    },
    {
      id: 'ramping-solenoid',
      prompt:
        'The uniform field inside a long pulsed solenoid of radius {R} rises at {B_dot}. How strong is the induced electric field {r} from the axis?',
      parameters: {
        R: '6.0 to 9.0 step 1.0 cm',
        B_dot: '25 to 85 step 10 T/s',
        r: '1.5 to 4.0 step 0.5 cm',
      },
      steps: [
        {
          text: 'Around a circle through the point, Faraday’s law gives $2\\pi rE = \\pi r^2\\dot B$.',
          formulaId: 'induced-electric-field',
          unknown: 'E',
        },
      ],
      hintRules: { 'whole-flux-enclosed': 'R^2*B_dot/(2*r)', 'boundary-field': 'R*B_dot/2' },
    },
    {
      id: 'detector-magnet',
      prompt:
        'The solenoid of a particle detector fills {V} with a nearly uniform field of {B}. How much energy from that volume must be dissipated when the magnet is shut down?',
      parameters: { V: '20 to 60 step 10 m^3', B: '1.2 to 3.6 step 0.4 T' },
      steps: [
        {
          text: 'Find the energy stored in each cubic meter of field.',
          formulaId: 'magnetic-energy-density',
          unknown: 'u_B',
        },
        {
          text: 'The field is uniform, so multiply by the volume.',
          result: 'U',
          expression: 'u_B*V',
          kind: 'energyMagnitude',
        },
      ],
      answerUnit: 'MJ',
      hintRules: { 'missing-half': '2*U', 'density-for-energy': 'u_B' },
    },
    {
      id: 'heater-wire-flux',
      prompt:
        'A long, straight heater wire of radius {r} carries a steady {I}, driven by an axial electric field of {E}. How large is the Poynting flux into its surface?',
      parameters: {},
      variants: [
        { r: '0.25 mm', I: '3.0 A', E: '16, 17, 21 V/m' },
        { r: '0.40 mm', I: '6.0 A', E: '13, 14, 17 V/m' },
        { r: '0.50 mm', I: '8.0 A', E: '11, 12, 14 V/m' },
      ],
      steps: [
        {
          text: 'Ampère’s law gives the magnetic field at the surface.',
          result: 'B',
          expression: 'vacuumPermeability*I/(2*pi*r)',
          kind: 'magneticFieldMagnitude',
        },
        {
          text: 'The two fields are steady and perpendicular.',
          formulaId: 'poynting-flux',
          unknown: 'S',
        },
      ],
      answerUnit: 'kW/m^2',
      hintRules: { 'averaged-static-field': 'S/2' },
    },
    {
      id: 'cable-fault',
      prompt:
        'A pulse sent down a coaxial cable reflects from a break and returns after {t}. The insulation is nonmagnetic, with a relative permittivity of {epsilon_r}. How far away is the break? Give three significant figures.',
      parameters: { t: '240 to 880 step 80 ns', epsilon_r: '1.50, 2.10, 2.25' },
      steps: [
        {
          text: 'The fields travel in the insulation, which sets their speed.',
          formulaId: 'wave-speed-in-medium',
          unknown: 'v',
          inputs: { mu_r: '1' },
        },
        { text: 'The pulse covers the distance twice.', formulaId: 'echo-distance', unknown: 'd' },
      ],
      hintRules: { 'permittivity-as-index': 'd/sqrt(epsilon_r)', 'one-way-pulse': '2*d' },
    },
    {
      id: 'cyclotron-emission',
      prompt:
        'A trapped electron circles at {v} in a plane perpendicular to a {B} magnetic field. Treating it as classical and nonrelativistic, what power does it radiate?',
      parameters: { v: '4.0e6 to 9.0e6 step 1.0e6 m/s', B: '0.60 to 1.80 step 0.30 T' },
      steps: [
        {
          text: 'The magnetic force gives an acceleration of constant size.',
          result: 'a',
          expression: 'elementaryCharge*v*B/electronMass',
          kind: 'accelerationMagnitude',
        },
        {
          text: 'The Larmor formula holds for any direction of acceleration.',
          formulaId: 'larmor-power',
          unknown: 'P',
          inputs: { q: 'elementaryCharge' },
        },
      ],
      hintRules: { 'acceleration-not-squared': 'P/a', 'averaged-circular-motion': 'P/2' },
    },
    {
      id: 'beacon-dipole',
      prompt:
        'The antenna of a tracking beacon is much shorter than its wavelength. Its dipole moment oscillates at {f} with a peak value of {p_0}. What average power does it radiate?',
      parameters: { f: '148, 174, 216 MHz', p_0: '2.0e-12 to 8.0e-12 step 1.0e-12 C*m' },
      steps: [
        {
          text: 'Convert to an angular frequency.',
          formulaId: 'angular-frequency',
          unknown: 'omega',
        },
        {
          text: 'A small source radiates as a point dipole.',
          formulaId: 'dipole-radiation-power',
          unknown: 'P',
        },
      ],
      answerUnit: 'mW',
      hintRules: { 'missing-two-pi': 'P/(2*pi)^4', 'peak-for-average': '2*P' },
    },
    {
      id: 'submarine-signal',
      prompt:
        'A shore station signals submarines at {f}. At that frequency seawater is a good, nonmagnetic conductor of resistivity {rho}. At what depth has the field fallen to $1/e$ of its value just below the surface?',
      parameters: { f: '16 to 26 step 2 kHz', rho: '0.20 to 0.32 step 0.04 ohm*m' },
      steps: [
        {
          text: 'The field falls by a factor of $e$ in one skin depth.',
          formulaId: 'skin-depth',
          unknown: 'delta',
          inputs: { mu_r: '1' },
        },
      ],
      answerUnit: 'm',
      hintRules: { 'missing-two-pi': 'delta*sqrt(2*pi)', 'power-depth': 'delta/2' },
    },
    {
      id: 'field-in-the-gap',
      prompt:
        'A vacuum capacitor with circular plates is charging at a steady rate. Is there a magnetic field between the plates, away from the axis?',
      answer: 'Yes, because the electric flux is changing',
      wrongChoices: {
        'conduction-only': 'No, because no charge moves through the gap',
        'charge-crosses-gap': 'Yes, because electrons drift across the gap',
      },
      explanation:
        'A circle around the axis encloses a growing electric flux, so $\\mathbf B$ circulates around it. Inside the gap the field grows in proportion to the distance from the axis.',
    },
    {
      id: 'which-charge-radiates',
      prompt:
        'In a vacuum, one proton coasts in a straight line at $0.9c$. Another moves in a circle at a constant $0.01c$. Which of them radiates?',
      answer: 'Only the one on the circle',
      wrongChoices: {
        'velocity-radiates': 'Both, and the faster one more',
        'speed-must-change': 'Neither, as both speeds are constant',
      },
      explanation:
        'Radiation needs acceleration, and turning is acceleration. The coasting proton carries its field along with it, and in its own frame that field is static.',
    },
    {
      id: 'poynting-direction',
      prompt:
        'A long, straight resistive wire carries a steady current. Which way does the Poynting vector point just inside its surface?',
      answer: 'Radially inward',
      wrongChoices: {
        'poynting-as-heat': 'Radially outward',
        'energy-follows-current': 'Along the current',
        'static-no-flux': 'Nowhere: it is zero',
      },
      explanation:
        'The electric field is axial and the magnetic field circles the wire, so their cross product points inward. Integrated over the surface, it equals the Joule heating $I^2R$.',
    },
    {
      id: 'far-field-amplitude',
      prompt:
        'A probe is many wavelengths from a small dipole antenna in free space. It moves twice as far away in the same direction. What happens to the amplitude of the electric field?',
      answer: 'It falls to one half',
      wrongChoices: {
        'coulomb-falloff': 'It falls to one quarter',
        'near-field-falloff': 'It falls to one eighth',
      },
      explanation:
        'The radiation field falls as $1/r$. Its square then falls as $1/r^2$, so the same power crosses every sphere.',
    },
  ],
};
