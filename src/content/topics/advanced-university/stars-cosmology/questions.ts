import type { QuestionSet } from '@/domain/practice/templates/questionSet';

export const questions: QuestionSet = {
  topicId: 'stars-cosmology',
  misconceptions: {
    'full-swing-parallax': {
      title: 'Using the full swing as the parallax',
      hint: 'Between the two extremes, Earth moves across a diameter of its orbit. Which baseline defines the parallax?',
    },
    'missing-ten-parsecs': {
      title: 'Forgetting the 10 parsec reference',
      hint: 'Try $m = M$ in your formula. At what distance is the absolute magnitude defined?',
    },
    'flux-linear-in-distance': {
      title: 'Letting flux fall in proportion to distance',
      hint: 'The light spreads over the area of a sphere. With what power of the distance does the flux fall?',
    },
    'reversed-magnitudes': {
      title: 'Running the magnitude scale backward',
      hint: 'A larger magnitude means a fainter object. Does fainter mean nearer or farther here?',
    },
    'disk-for-sphere': {
      title: 'Using a disk for a star’s surface',
      hint: 'A star looks like a disk, but it shines in every direction. What is the area of its whole surface?',
    },
    'ratio-for-redshift': {
      title: 'Confusing redshift with the stretch factor',
      hint: 'Light that has not been stretched at all has $z = 0$. How is $z$ related to the ratio of the wavelengths?',
    },
    'steady-expansion': {
      title: 'Assuming the expansion never slowed',
      hint: '$1/H_0$ is the age only if speeds never changed. Work out $\\dot a/a$ for this scale factor.',
    },
    'inverted-age-factor': {
      title: 'Making a slowing universe older',
      hint: 'If the expansion was faster in the past, did it take more or less time to reach today’s size?',
    },
    'orbit-for-escape': {
      title: 'Using orbital speed for escape speed',
      hint: 'This result matches a condition for escape, not for a circular orbit. What factor separates the squares of those speeds?',
    },
    'all-density-is-matter': {
      title: 'Counting the whole critical density as matter',
      hint: 'That is the total, dark energy included. What share of it does the question ask for?',
    },
    'radius-for-aperture': {
      title: 'Using the radius of an aperture',
      hint: 'The factor 1.22 in the diffraction limit goes with the full width of the mirror. Which length did you use?',
    },
    'slit-for-circle': {
      title: 'Treating a round aperture as a slit',
      hint: 'A circular opening spreads light a little more than a slit of the same width. Which factor accounts for that?',
    },
    'expansion-has-center': {
      title: 'Thinking the expansion has a center',
      hint: 'Subtract that galaxy’s velocity from $\\mathbf{v} = H_0\\mathbf{d}$ for all the others. What law is left?',
    },
    'rigid-drift': {
      title: 'Thinking distant galaxies drift together',
      hint: 'Every distance on the grid grows by the same factor. Does that spare the distances measured from her galaxy?',
    },
    'area-for-radius': {
      title: 'Stopping at the ratio of areas',
      hint: 'That compares the surface areas. How does the radius depend on the area?',
    },
    'luminosity-sets-size': {
      title: 'Judging a star’s size by luminosity alone',
      hint: 'Each square meter of a cooler surface gives off less light. How can the star make up for that?',
    },
    'scale-for-volume': {
      title: 'Confusing the scale factor with volume',
      hint: 'A wavelength is a length, and it grows as any other distance does. Is a cube needed?',
    },
    'black-holes-pull-harder': {
      title: 'Thinking black holes pull harder from afar',
      hint: 'Outside a spherical body, gravity depends only on its mass and your distance from its center. Has either changed?',
    },
    'horizon-traps-gravity': {
      title: 'Thinking a horizon shuts gravity in',
      hint: 'The horizon stops signals from inside, but the field outside it is already there. What sets its strength?',
    },
  },
  templates: [
    {
      id: 'yearly-swing',
      prompt:
        'Over a year, a star swings back and forth against the distant background. The two extremes of its position are {theta} apart. How far away is it?',
      parameters: { theta: '0.040 to 0.320 step 0.020 arcsec' },
      steps: [
        {
          text: 'The parallax is half of the full swing.',
          result: 'p',
          expression: 'theta/2',
          kind: 'angle',
        },
        {
          text: 'It is the angle that the radius of Earth’s orbit spans from the star.',
          formulaId: 'parallax-distance',
          unknown: 'd',
        },
      ],
      answerUnit: 'pc',
      hintRules: { 'full-swing-parallax': 'd/2' },
    },
    {
      id: 'standard-candle',
      prompt:
        '{candle} has an absolute magnitude of {M} and appears at magnitude {m}. Ignoring dust, how far away is its galaxy?',
      parameters: {},
      variants: [
        { candle: 'A Cepheid variable', M: '-5.80 to -4.20 step 0.40', m: '22.0 to 26.0 step 0.5' },
        { candle: 'At its peak, a type Ia supernova', M: '-19.3', m: '12.0 to 16.5 step 0.5' },
      ],
      steps: [
        {
          text: 'Every 5 magnitudes of difference put it ten times farther than 10 pc.',
          formulaId: 'distance-modulus',
          unknown: 'd',
        },
      ],
      answerUnit: 'Mpc',
      hintRules: {
        'missing-ten-parsecs': 'd/10',
        'flux-linear-in-distance': '10*parsec*10^((m - M)/2.5)',
        'reversed-magnitudes': '10*parsec*10^((M - m)/5)',
      },
    },
    {
      id: 'stellar-radius',
      prompt:
        'A {star} has a luminosity of {L}, and its spectrum shows a surface temperature of {T}. What is its radius?',
      parameters: {},
      variants: [
        { star: 'red giant', L: '4.0e28 to 9.0e28 step 1.0e28 W', T: '3900 to 4500 step 200 K' },
        {
          star: 'white dwarf',
          L: '2.0e24 to 6.0e24 step 1.0e24 W',
          T: '15000 to 19000 step 1000 K',
        },
      ],
      steps: [
        {
          text: 'The luminosity is the surface area times $\\sigma T^4$.',
          formulaId: 'stellar-luminosity',
          unknown: 'R',
        },
      ],
      answerUnit: 'km',
      hintRules: { 'disk-for-sphere': '2*R' },
    },
    {
      id: 'redshift-distance',
      prompt:
        'A hydrogen line emitted at {lambda_s} arrives from a galaxy at {lambda_o}. Take the Hubble constant as {H_0} and use $v \\approx cz$. How far away is the galaxy?',
      parameters: {
        lambda_s: '656.3 nm',
        lambda_o: '667.0 to 685.0 step 1.5 nm',
        H_0: '68.0, 70.0, 73.0 km/(s*Mpc)',
      },
      steps: [
        {
          text: 'The redshift is the fractional increase in wavelength.',
          formulaId: 'redshift',
          unknown: 'z',
        },
        {
          text: 'A small redshift acts as a Doppler shift.',
          result: 'v',
          expression: 'speedOfLight*z',
          kind: 'speed',
        },
        {
          text: 'Hubble’s law turns the speed into a distance.',
          formulaId: 'hubbles-law',
          unknown: 'd',
        },
      ],
      answerUnit: 'Mpc',
      hintRules: { 'ratio-for-redshift': 'speedOfLight*(1 + z)/H_0' },
    },
    {
      id: 'matter-only-age',
      prompt:
        'In a flat universe that holds only matter, the scale factor grows as $a \\propto t^{2/3}$. How old would such a universe be when its Hubble constant is {H_0}?',
      parameters: { H_0: '64.0 to 76.0 step 1.5 km/(s*Mpc)' },
      steps: [
        { text: 'Find the Hubble time.', formulaId: 'hubble-time', unknown: 't_H' },
        {
          text: 'For this scale factor, $H = \\dot a/a = 2/(3t)$.',
          result: 't',
          expression: '2*t_H/3',
          kind: 'time',
        },
      ],
      answerUnit: 'yr',
      hintRules: { 'steady-expansion': 't_H', 'inverted-age-factor': '1.5*t_H' },
    },
    {
      id: 'event-horizon',
      prompt:
        '{evidence} a black hole of mass {M}. If it does not spin, what is the radius of its event horizon?',
      parameters: {},
      variants: [
        {
          evidence: 'The wobble of a companion star reveals',
          M: '1.4e31 to 3.8e31 step 0.4e31 kg',
        },
        {
          evidence: 'Orbits at the heart of a galaxy reveal',
          M: '4.0e36 to 9.0e36 step 1.0e36 kg',
        },
      ],
      steps: [
        {
          text: 'The horizon lies at the Schwarzschild radius.',
          formulaId: 'schwarzschild-radius',
          unknown: 'R_s',
        },
      ],
      answerUnit: 'km',
      hintRules: { 'orbit-for-escape': 'R_s/2' },
    },
    {
      id: 'matter-density',
      prompt:
        'A survey finds a Hubble constant of {H_0}, and that matter makes up {f} of the critical density. What is the mean density of matter in the universe?',
      parameters: { H_0: '67.0 to 74.0 step 1.0 km/(s*Mpc)', f: '27 to 33 step 1 %' },
      steps: [
        {
          text: 'The expansion rate sets the critical density.',
          formulaId: 'critical-density',
          unknown: 'rho_c',
        },
        {
          text: 'Take matter’s share of it.',
          result: 'rho_m',
          expression: 'f*rho_c',
          kind: 'density',
        },
      ],
      hintRules: { 'all-density-is-matter': 'rho_c', 'orbit-for-escape': '2*rho_m' },
    },
    {
      id: 'split-a-binary',
      prompt:
        'A space telescope with a mirror {D} across observes a pair of stars {d} away, at a wavelength of {lambda}. By the Rayleigh criterion, what is the smallest separation across the sky that it resolves?',
      parameters: { d: '40 to 160 step 20 pc' },
      variants: [
        { D: '1.2 m', lambda: '580 to 860 step 70 nm' },
        { D: '6.5 m', lambda: '2.0 to 4.5 step 0.5 um' },
      ],
      steps: [
        {
          text: 'Multiply the smallest resolvable angle by the distance.',
          formulaId: 'resolvable-separation',
          unknown: 's',
        },
      ],
      answerUnit: 'au',
      hintRules: { 'radius-for-aperture': '2*s', 'slit-for-circle': 's/1.22' },
    },
    {
      id: 'view-from-elsewhere',
      prompt:
        'An astronomer lives in a galaxy 300 Mpc from ours. What does she find when she measures the motion of distant galaxies?',
      answer: 'They recede from her in every direction',
      wrongChoices: {
        'expansion-has-center': 'They recede on one side and approach on the other',
        'rigid-drift': 'They keep their distance, drifting along with her',
      },
      explanation:
        'In a uniform expansion every separation grows at a rate proportional to itself, so each observer finds the same Hubble law centered on their own galaxy.',
    },
    {
      id: 'cooler-twin',
      prompt:
        'Two stars have the same luminosity, but one has half the surface temperature of the other. How does the cooler star’s radius compare?',
      answer: '4 times as large',
      wrongChoices: {
        'area-for-radius': '16 times as large',
        'luminosity-sets-size': 'Just as large',
      },
      explanation:
        'At half the temperature each square meter emits a sixteenth as much. The star needs 16 times the area, and so 4 times the radius.',
    },
    {
      id: 'scale-at-emission',
      prompt:
        'A quasar has a redshift of $z = 3$. When its light set out, how large were the distances between far-apart galaxies, compared with today?',
      answer: '1/4 as large',
      wrongChoices: { 'ratio-for-redshift': '1/3 as large', 'scale-for-volume': '1/64 as large' },
      explanation:
        'Wavelengths and cosmic distances both grow by the factor $1 + z$, which is 4 here.',
    },
    {
      id: 'collapsed-sun',
      prompt:
        'A planet circles a neutron star at a distance of 0.4 au. Suppose that the star collapses into a black hole without losing any mass. What would happen to the planet’s orbit?',
      answer: 'It would stay as it is now',
      wrongChoices: {
        'black-holes-pull-harder': 'It would quickly spiral inward',
        'horizon-traps-gravity': 'It would open into a straight line',
      },
      explanation:
        'The field outside a spherical mass does not depend on how compact it is. Gravity would be extreme only near the horizon, a few kilometers from the center.',
    },
  ],
};
