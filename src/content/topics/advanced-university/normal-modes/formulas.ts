import { defineFormula } from '@/domain/solver/formula';
import { defineVariable } from '@/domain/units/variable';

export const formulas = [
  defineFormula({
    id: 'coupled-masses-antisymmetric-mode',
    name: 'Opposed mode of two coupled masses',
    expression: 'omega_2 = sqrt((k + 2*k_c)/m)',
    variables: [
      defineVariable('omega_2', 'Angular frequency of the opposed mode', 'angularFrequency'),
      defineVariable('k', 'Constant of each outer spring', 'springConstant'),
      defineVariable('k_c', 'Constant of the coupling spring', 'springConstant'),
      defineVariable('m', 'Mass of each body', 'mass'),
    ],
    solvable: { k: 'm*omega_2^2 - 2*k_c', k_c: '(m*omega_2^2 - k)/2', m: '(k + 2*k_c)/omega_2^2' },
    ignores: ['Unequal masses or outer springs', 'Damping', 'The mass of the springs'],
    keywords: ['antisymmetric mode', 'coupled oscillators', 'three springs', 'eigenfrequency'],
    example: {
      situation:
        'Two 0.250 kg gliders are tied to the ends of a track by 6.00 N/m springs and to each other by a 1.50 N/m spring.',
      unknown: 'omega_2',
      inputs: { k: '6.00 N/m', k_c: '1.50 N/m', m: '0.250 kg' },
      expectedSiValues: [6],
    },
  }),
  defineFormula({
    id: 'coupled-pendulums-antisymmetric-mode',
    name: 'Opposed mode of two coupled pendulums',
    expression: 'omega_2 = sqrt(g/L + 2*k/m)',
    variables: [
      defineVariable('omega_2', 'Angular frequency of the opposed mode', 'angularFrequency'),
      defineVariable('g', 'Gravitational acceleration', 'gravity'),
      defineVariable('L', 'Length of each pendulum', 'length'),
      defineVariable('k', 'Constant of the coupling spring', 'springConstant'),
      defineVariable('m', 'Mass of each bob', 'mass'),
    ],
    solvable: {
      g: 'L*(omega_2^2 - 2*k/m)',
      L: 'g/(omega_2^2 - 2*k/m)',
      k: 'm*(omega_2^2 - g/L)/2',
      m: '2*k/(omega_2^2 - g/L)',
    },
    ignores: ['Large swings', 'A spring attached above the bobs', 'Unequal pendulums'],
    keywords: ['antisymmetric mode', 'coupled pendulums', 'eigenfrequency'],
    example: {
      situation: 'Two 0.500 kg bobs on 0.800 m strings are joined by a 0.600 N/m spring.',
      unknown: 'omega_2',
      inputs: { g: '9.81 m/s^2', L: '0.800 m', k: '0.600 N/m', m: '0.500 kg' },
      expectedSiValues: [3.82916],
    },
  }),
  defineFormula({
    id: 'mode-energy-transfer-time',
    name: 'Time for coupled oscillators to swap energy',
    expression: 't = pi/(omega_2 - omega_1)',
    variables: [
      defineVariable('t', 'Time for one full transfer', 'time'),
      defineVariable('omega_1', 'Lower mode frequency', 'angularFrequency'),
      defineVariable('omega_2', 'Higher mode frequency', 'angularFrequency'),
    ],
    solvable: { omega_1: 'omega_2 - pi/t', omega_2: 'pi/t + omega_1' },
    ignores: ['Unequal oscillators, which never hand over all their energy', 'Damping'],
    keywords: ['beats', 'energy exchange', 'weak coupling', 'mode splitting'],
    example: {
      situation:
        'One of two linked swings is set moving; their modes are at 2.20 rad/s and 2.45 rad/s.',
      unknown: 't',
      inputs: { omega_1: '2.20 rad/s', omega_2: '2.45 rad/s' },
      expectedSiValues: [12.5664],
    },
  }),
  defineFormula({
    id: 'two-mass-spring-frequency',
    name: 'Two masses joined by a spring',
    expression: 'omega = sqrt(k*(1/m_1 + 1/m_2))',
    variables: [
      defineVariable('omega', 'Angular frequency', 'angularFrequency'),
      defineVariable('k', 'Spring constant', 'springConstant'),
      defineVariable('m_1', 'First mass', 'mass'),
      defineVariable('m_2', 'Second mass', 'mass'),
    ],
    solvable: {
      k: 'omega^2/(1/m_1 + 1/m_2)',
      m_1: '1/(omega^2/k - 1/m_2)',
      m_2: '1/(omega^2/k - 1/m_1)',
    },
    ignores: ['Rotation of the pair', 'The mass of the spring', 'Outside forces'],
    keywords: ['diatomic molecule', 'reduced mass', 'stretching mode'],
    example: {
      situation: 'Free carts of 0.500 kg and 1.50 kg are joined by a 24.0 N/m spring.',
      unknown: 'omega',
      inputs: { k: '24.0 N/m', m_1: '0.500 kg', m_2: '1.50 kg' },
      expectedSiValues: [8],
    },
  }),
  defineFormula({
    id: 'mass-chain-mode-frequency',
    name: 'Modes of a chain between two walls',
    expression: 'omega_n = 2*sqrt(k/m)*sin(n*pi/(2*(N + 1)))',
    variables: [
      defineVariable('omega_n', 'Angular frequency of the mode', 'angularFrequency'),
      defineVariable('k', 'Constant of each spring', 'springConstant'),
      defineVariable('m', 'Mass of each body', 'mass'),
      defineVariable('n', 'Mode number (at most N)', 'quantumNumber'),
      defineVariable('N', 'Number of bodies', 'quantumNumber'),
    ],
    // The margin admits an n or N that is calculated from a rounded frequency.
    conditions: [{ constraint: 'n < N + 1/2', reason: 'A chain of N bodies has only N modes.' }],
    solvable: {
      k: 'm*omega_n^2/(4*sin(pi*n/(2*(N + 1)))^2)',
      m: '4*k*sin(pi*n/(2*(N + 1)))^2/omega_n^2',
      n: '2*(N + 1)/pi*asin(omega_n/2*sqrt(m/k))',
      N: 'n*pi/(2*asin(omega_n/2*sqrt(m/k))) - 1',
    },
    noRealSolutionReason: {
      n: 'That frequency is above the highest that this chain can carry.',
      N: 'That frequency is above the highest that this chain can carry.',
    },
    ignores: ['Unequal masses or springs', 'Damping', 'The mass of the springs'],
    keywords: ['N coupled oscillators', 'loaded string', 'mode number'],
    example: {
      situation:
        'A row of 3 carts of 0.200 kg, linked by 20.0 N/m springs between two walls, moves in mode 1.',
      unknown: 'omega_n',
      inputs: { k: '20.0 N/m', m: '0.200 kg', n: '1', N: '3' },
      expectedSiValues: [7.65367],
    },
  }),
  defineFormula({
    id: 'monatomic-chain-dispersion',
    name: 'Dispersion of a chain of atoms',
    expression: 'omega = 2*sqrt(C/m)*abs(sin(k*a/2))',
    variables: [
      defineVariable('omega', 'Angular frequency', 'angularFrequency'),
      defineVariable('C', 'Stiffness of each bond', 'springConstant'),
      defineVariable('m', 'Mass of each atom', 'particleMass', { defaultUnit: 'u' }),
      defineVariable('k', 'Wave number', 'wavenumber', { defaultUnit: 'rad/nm' }),
      defineVariable('a', 'Spacing of the atoms', 'length', { defaultUnit: 'nm' }),
    ],
    solvable: {
      C: 'm*omega^2/(4*sin(k*a/2)^2)',
      m: '4*C*sin(k*a/2)^2/omega^2',
      k: {
        expression: '2/a*asin(omega/2*sqrt(m/C))',
        meaning: 'The value in the first Brillouin zone; larger ones repeat the same motion.',
      },
      a: {
        expression: '2/k*asin(omega/2*sqrt(m/C))',
        meaning: 'The spacing that puts this wave in the first Brillouin zone.',
      },
    },
    noRealSolutionReason: {
      k: "That frequency is above the chain's cutoff, so the wave cannot travel.",
      a: "That frequency is above the chain's cutoff, so the wave cannot travel.",
    },
    ignores: ['Forces beyond nearest neighbors', 'Anharmonic bonds', 'A second kind of atom'],
    keywords: ['phonon', 'dispersion relation', 'lattice vibration', 'Brillouin zone'],
    example: {
      situation:
        'Atoms of mass 63.5 u, 0.256 nm apart on bonds of 35.0 N/m, carry a wave with 5.00 rad/nm.',
      unknown: 'omega',
      inputs: { C: '35.0 N/m', m: '63.5 u', k: '5.00 rad/nm', a: '0.256 nm' },
      expectedSiValues: [2.17605e13],
    },
  }),
  defineFormula({
    id: 'triatomic-asymmetric-stretch',
    name: 'Asymmetric stretch of a linear molecule',
    expression: 'omega = sqrt(k*(1/m + 2/M))',
    variables: [
      defineVariable('omega', 'Angular frequency', 'angularFrequency'),
      defineVariable('k', 'Stiffness of each bond', 'springConstant'),
      defineVariable('m', 'Mass of each end atom', 'particleMass', { defaultUnit: 'u' }),
      defineVariable('M', 'Mass of the central atom', 'particleMass', { defaultUnit: 'u' }),
    ],
    solvable: { k: 'omega^2/(1/m + 2/M)', m: '1/(omega^2/k - 2/M)', M: '2/(omega^2/k - 1/m)' },
    ignores: ['Coupling between the two bonds', 'Bending', 'Anharmonicity'],
    keywords: ['carbon dioxide', 'triatomic molecule', 'infrared mode'],
    example: {
      situation:
        'Carbon dioxide has 16.0 u atoms on each side of a 12.0 u atom, with bonds of 1420 N/m.',
      unknown: 'omega',
      inputs: { k: '1420 N/m', m: '16.0 u', M: '12.0 u' },
      expectedSiValues: [4.42686e14],
    },
  }),
  defineFormula({
    id: 'membrane-mode-frequency',
    name: 'Modes of a rectangular membrane',
    expression: 'f = v/2*sqrt((n_x/L_x)^2 + (n_y/L_y)^2)',
    variables: [
      defineVariable('f', 'Frequency of the mode', 'frequency'),
      defineVariable('v', 'Wave speed', 'speed'),
      defineVariable('n_x', 'Half waves along the length', 'quantumNumber'),
      defineVariable('L_x', 'Length', 'length'),
      defineVariable('n_y', 'Half waves across the width', 'quantumNumber'),
      defineVariable('L_y', 'Width', 'length'),
    ],
    solvable: {
      v: '2*f/sqrt((n_x/L_x)^2 + (n_y/L_y)^2)',
      n_x: 'L_x*sqrt(4*f^2/v^2 - (n_y/L_y)^2)',
      L_x: 'n_x/sqrt(4*f^2/v^2 - (n_y/L_y)^2)',
      n_y: 'L_y*sqrt(4*f^2/v^2 - (n_x/L_x)^2)',
      L_y: 'n_y/sqrt(4*f^2/v^2 - (n_x/L_x)^2)',
    },
    noRealSolutionReason: 'The other direction alone already needs a higher frequency.',
    ignores: ['The air moved by the membrane', 'Bending stiffness', 'Uneven tension'],
    keywords: ['drum', 'two-dimensional standing wave', 'room mode', 'nodal lines'],
    example: {
      situation:
        'A film 40.0 cm by 30.0 cm, on which waves move at 60.0 m/s, vibrates in its lowest mode.',
      unknown: 'f',
      inputs: { v: '60.0 m/s', n_x: '1', L_x: '40.0 cm', n_y: '1', L_y: '30.0 cm' },
      expectedSiValues: [125],
    },
  }),
  defineFormula({
    id: 'impedance-reflection-coefficient',
    name: 'Reflection at a change of impedance',
    expression: 'R = ((Z_2 - Z_1)/(Z_2 + Z_1))^2',
    variables: [
      defineVariable('R', 'Fraction of the intensity reflected', 'fraction'),
      defineVariable('Z_1', 'Impedance of the first medium', 'acousticImpedance'),
      defineVariable('Z_2', 'Impedance of the second medium', 'acousticImpedance'),
    ],
    solvable: {
      Z_1: [
        {
          expression: 'Z_2*(1 - sqrt(R))/(1 + sqrt(R))',
          meaning: 'The wave starts in the lower impedance.',
        },
        {
          expression: 'Z_2*(1 + sqrt(R))/(1 - sqrt(R))',
          meaning: 'The wave starts in the higher impedance.',
        },
      ],
      Z_2: [
        {
          expression: 'Z_1*(1 + sqrt(R))/(1 - sqrt(R))',
          meaning: 'A higher impedance: the pressure echo keeps its sign.',
        },
        {
          expression: 'Z_1*(1 - sqrt(R))/(1 + sqrt(R))',
          meaning: 'A lower impedance: the pressure echo is inverted.',
        },
      ],
    },
    ignores: ['Waves arriving at a slant', 'Rough boundaries and thin layers'],
    keywords: [
      'intensity reflection coefficient',
      'acoustic impedance',
      'ultrasound',
      'impedance matching',
    ],
    example: {
      situation:
        'Ultrasound passes from muscle of impedance 1.70 × 10⁶ Pa·s/m into bone of impedance 7.00 × 10⁶ Pa·s/m.',
      unknown: 'R',
      inputs: { Z_1: '1.70e6 Pa*s/m', Z_2: '7.00e6 Pa*s/m' },
      expectedSiValues: [0.371119],
    },
  }),
  defineFormula({
    id: 'standing-wave-displacement',
    name: 'Displacement in a standing wave',
    expression: 'y = 2*A*sin(k*x)*cos(omega*t)',
    variables: [
      defineVariable('y', 'Displacement of the string', 'displacement'),
      defineVariable('A', 'Amplitude of each traveling wave', 'length'),
      defineVariable('k', 'Wave number', 'wavenumber'),
      defineVariable('x', 'Distance from a node', 'length'),
      defineVariable('omega', 'Angular frequency', 'angularFrequency'),
      defineVariable('t', 'Time', 'time'),
    ],
    solvable: {
      A: 'y/(2*sin(k*x)*cos(omega*t))',
      k: [
        {
          expression: 'asin(y/(2*A*cos(omega*t)))/x',
          meaning: 'The point lies before the first antinode.',
        },
        {
          expression: '(pi - asin(y/(2*A*cos(omega*t))))/x',
          meaning: 'The point lies between the first and second antinodes.',
        },
        {
          expression: '(2*pi + asin(y/(2*A*cos(omega*t))))/x',
          meaning:
            'The point lies between the second and third antinodes. Adding any whole multiple of 2π/x also fits.',
        },
      ],
      x: [
        {
          expression: 'asin(y/(2*A*cos(omega*t)))/k',
          meaning: 'Before the first antinode. It repeats every wavelength.',
        },
        {
          expression: '(pi - asin(y/(2*A*cos(omega*t))))/k',
          meaning: 'Between the first and second antinodes. It repeats every wavelength.',
        },
        {
          expression: '(2*pi + asin(y/(2*A*cos(omega*t))))/k',
          meaning: 'Between the second and third antinodes. It repeats every wavelength.',
        },
      ],
      omega: [
        {
          expression: 'acos(y/(2*A*sin(k*x)))/t',
          meaning: 'In the first half of a cycle. Adding any whole multiple of 2π/t also fits.',
        },
        {
          expression: '(2*pi - acos(y/(2*A*sin(k*x))))/t',
          meaning: 'In the second half of a cycle. Adding any whole multiple of 2π/t also fits.',
        },
      ],
      t: [
        {
          expression: 'acos(y/(2*A*sin(k*x)))/omega',
          meaning: 'In the first half of a cycle. It repeats every period.',
        },
        {
          expression: '(2*pi - acos(y/(2*A*sin(k*x))))/omega',
          meaning: 'In the second half of a cycle. It repeats every period.',
        },
      ],
    },
    noRealSolutionReason: {
      k: 'No point of the string is that far out at this time.',
      x: 'No point of the string is that far out at this time.',
      omega: 'This point never swings that far.',
      t: 'This point never swings that far.',
    },
    ignores: [
      'Loss at the reflection, which keeps the nodes from being still',
      'Any other mode that sounds at the same time',
    ],
    keywords: ['standing wave equation', 'node', 'antinode', 'normal mode of a string'],
    example: {
      situation:
        'Waves of amplitude 6.00 mm, with 3.50 rad/m and 140 rad/s, run both ways along a cord. A point 0.320 m from a node is seen at 5.00 ms.',
      unknown: 'y',
      inputs: { A: '6.00 mm', k: '3.50 rad/m', x: '0.320 m', omega: '140 rad/s', t: '5.00 ms' },
      expectedSiValues: [0.00826122],
    },
  }),
];
