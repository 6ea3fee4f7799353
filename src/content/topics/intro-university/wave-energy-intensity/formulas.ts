import { defineFormula } from '@/domain/solver/formula';
import { defineVariable } from '@/domain/units/variable';

export const formulas = [
  defineFormula({
    id: 'wave-number',
    name: 'Wave number',
    expression: 'k = 2*pi/lambda',
    variables: [
      defineVariable('k', 'Wave number', 'wavenumber'),
      defineVariable('lambda', 'Wavelength', 'wavelength'),
    ],
    solvable: { lambda: '2*pi/k' },
    ignores: ["The spectroscopist's wave number, which is $1/\\lambda$"],
    keywords: ['angular wave number', 'propagation constant', 'spatial frequency'],
    example: {
      situation: 'Ripples in a tank are 2.50 cm apart.',
      unknown: 'k',
      inputs: { lambda: '2.50 cm' },
      expectedSiValues: [251.327],
    },
  }),
  defineFormula({
    id: 'wave-phase-speed',
    name: 'Phase speed',
    expression: 'v = omega/k',
    variables: [
      defineVariable('v', 'Phase speed', 'waveSpeed'),
      defineVariable('omega', 'Angular frequency', 'angularFrequency'),
      defineVariable('k', 'Wave number', 'wavenumber'),
    ],
    solvable: { omega: 'v*k', k: 'omega/v' },
    ignores: ['Dispersion, which makes a pulse travel at a different, group speed'],
    keywords: ['phase velocity', 'angular frequency', 'wave number'],
    example: {
      situation:
        'A wave on a rope has an angular frequency of 42.0 rad/s and a wave number of 3.50 rad/m.',
      unknown: 'v',
      inputs: { omega: '42.0 rad/s', k: '3.50 rad/m' },
      expectedSiValues: [12],
    },
  }),
  defineFormula({
    id: 'traveling-wave',
    name: 'Traveling sine wave',
    expression: 'y = A*sin(k*x - omega*t)',
    variables: [
      defineVariable('y', 'Displacement of the medium', 'displacement'),
      defineVariable('A', 'Amplitude', 'length'),
      // k and omega are signed: the listed roots span one cycle, in which both can be negative.
      defineVariable('k', 'Wave number', 'wavenumber', { min: null }),
      defineVariable('x', 'Position', 'displacement'),
      defineVariable(
        'omega',
        'Angular frequency (negative reverses the wave)',
        'angularFrequency',
        { min: null },
      ),
      defineVariable('t', 'Time', 'signedTime'),
    ],
    solvable: {
      A: 'y/sin(k*x - omega*t)',
      k: [
        {
          expression: '(omega*t + asin(y/A))/x',
          meaning: 'On a rising part of the sine. Adding any whole multiple of 2π/x also fits.',
        },
        {
          expression: '(omega*t + pi - asin(y/A))/x',
          meaning: 'On a falling part of the sine. Adding any whole multiple of 2π/x also fits.',
        },
      ],
      x: [
        {
          expression: '(omega*t + asin(y/A))/k',
          meaning:
            'A point on an upward slope, for a positive wave number. It repeats every wavelength.',
        },
        {
          expression: '(omega*t + pi - asin(y/A))/k',
          meaning:
            'A point on a downward slope, for a positive wave number. It repeats every wavelength.',
        },
      ],
      omega: [
        {
          expression: '(k*x - asin(y/A))/t',
          meaning: 'On a rising part of the sine. Adding any whole multiple of 2π/t also fits.',
        },
        {
          expression: '(k*x + pi + asin(y/A))/t',
          meaning: 'On a falling part of the sine. Adding any whole multiple of 2π/t also fits.',
        },
      ],
      t: [
        {
          expression: '(k*x - asin(y/A))/omega',
          meaning:
            'The medium is moving down, for a positive angular frequency. This repeats every period.',
        },
        {
          expression: '(k*x + pi + asin(y/A))/omega',
          meaning:
            'The medium is moving up, for a positive angular frequency. This repeats every period.',
        },
      ],
    },
    noRealSolutionReason: 'The displacement can never be larger than the amplitude.',
    ignores: ['A starting phase', 'Damping along the way', 'Reflected waves'],
    keywords: ['wave function', 'sinusoidal wave', 'harmonic wave', 'displacement'],
    example: {
      situation:
        'A rope wave of amplitude 5.00 cm, with 2.00 rad/m and 12.0 rad/s, is seen at 1.50 m after 0.200 s.',
      unknown: 'y',
      inputs: { A: '5.00 cm', k: '2.00 rad/m', x: '1.50 m', omega: '12.0 rad/s', t: '0.200 s' },
      expectedSiValues: [0.0282321],
    },
  }),
  defineFormula({
    id: 'string-wave-power',
    name: 'Power of a wave on a string',
    expression: 'P = 1/2*mu*v*omega^2*A^2',
    variables: [
      defineVariable('P', 'Average power', 'power'),
      defineVariable('mu', 'Mass per length', 'linearDensity'),
      defineVariable('v', 'Wave speed', 'speed'),
      defineVariable('omega', 'Angular frequency', 'angularFrequency'),
      defineVariable('A', 'Amplitude', 'length'),
    ],
    solvable: {
      mu: '2*P/(v*omega^2*A^2)',
      v: '2*P/(mu*omega^2*A^2)',
      omega: 'sqrt(2*P/(mu*v*A^2))',
      A: 'sqrt(2*P/(mu*v*omega^2))',
    },
    ignores: ['Damping', 'Power returned by reflections', 'Steep waves'],
    keywords: ['average power', 'energy transport', 'amplitude squared'],
    example: {
      situation:
        'A shaker sends waves of amplitude 1.50 cm at 250 rad/s and 30.0 m/s down a cord of 20.0 g/m.',
      unknown: 'P',
      inputs: { mu: '20.0 g/m', v: '30.0 m/s', omega: '250 rad/s', A: '1.50 cm' },
      expectedSiValues: [4.21875],
    },
  }),
  defineFormula({
    id: 'sound-intensity-pressure',
    name: 'Sound intensity from pressure',
    expression: 'I = Delta_p^2/(2*rho*v)',
    variables: [
      defineVariable('I', 'Intensity', 'intensity'),
      defineVariable('Delta_p', 'Pressure amplitude', 'pressure'),
      defineVariable('rho', 'Density of the medium', 'density'),
      defineVariable('v', 'Speed of sound', 'soundSpeed'),
    ],
    solvable: { Delta_p: 'sqrt(2*I*rho*v)', rho: 'Delta_p^2/(2*v*I)', v: 'Delta_p^2/(2*rho*I)' },
    ignores: ['Standing waves', 'The field very close to the source'],
    keywords: ['pressure amplitude', 'acoustic intensity', 'sound pressure'],
    example: {
      situation:
        'A microphone reads a pressure amplitude of 2.00 Pa in air of density 1.20 kg/m³, with sound at 343 m/s.',
      unknown: 'I',
      inputs: { Delta_p: '2.00 Pa', rho: '1.20 kg/m^3', v: '343 m/s' },
      expectedSiValues: [0.00485909],
    },
  }),
  defineFormula({
    id: 'sound-pressure-amplitude',
    name: 'Pressure and displacement in a sound wave',
    expression: 'Delta_p = 2*pi*f*rho*v*s_max',
    variables: [
      defineVariable('Delta_p', 'Pressure amplitude', 'pressure'),
      defineVariable('f', 'Frequency', 'frequency'),
      defineVariable('rho', 'Density of the medium', 'density'),
      defineVariable('v', 'Speed of sound', 'soundSpeed'),
      defineVariable('s_max', 'Displacement amplitude', 'length', { defaultUnit: 'um' }),
    ],
    solvable: {
      f: 'Delta_p/(2*pi*rho*v*s_max)',
      rho: 'Delta_p/(2*pi*f*v*s_max)',
      v: 'Delta_p/(2*pi*f*rho*s_max)',
      s_max: 'Delta_p/(2*pi*f*rho*v)',
    },
    ignores: ['Very loud waves, which steepen into shocks', 'Curved wavefronts'],
    keywords: ['pressure amplitude', 'displacement amplitude', 'eardrum'],
    example: {
      situation:
        'A 180 Hz hum has a pressure amplitude of 0.840 Pa in air of density 1.20 kg/m³, with sound at 343 m/s.',
      unknown: 's_max',
      inputs: { Delta_p: '0.840 Pa', f: '180 Hz', rho: '1.20 kg/m^3', v: '343 m/s' },
      expectedSiValues: [1.80448e-6],
    },
  }),
  defineFormula({
    id: 'inverse-square-intensity',
    name: 'Intensity at two distances',
    expression: 'I_1*r_1^2 = I_2*r_2^2',
    variables: [
      defineVariable('I_1', 'First intensity', 'intensity'),
      defineVariable('r_1', 'First distance', 'length'),
      defineVariable('I_2', 'Second intensity', 'intensity'),
      defineVariable('r_2', 'Second distance', 'length'),
    ],
    solvable: {
      I_1: 'I_2*r_2^2/r_1^2',
      r_1: 'r_2*sqrt(I_2/I_1)',
      I_2: 'I_1*r_1^2/r_2^2',
      r_2: 'r_1*sqrt(I_1/I_2)',
    },
    ignores: ['Absorption and reflections', 'Distances comparable to the size of the source'],
    keywords: ['inverse square law', 'spreading', 'point source'],
    example: {
      situation: 'Sunlight has an intensity of 1361 W/m² at 1.00 au, and Mars orbits at 1.52 au.',
      unknown: 'I_2',
      inputs: { I_1: '1361 W/m^2', r_1: '1.00 au', r_2: '1.52 au' },
      expectedSiValues: [589.075],
    },
  }),
  defineFormula({
    id: 'speed-of-sound-modulus',
    name: 'Speed of sound in a fluid or rod',
    expression: 'v = sqrt(B/rho)',
    variables: [
      defineVariable('v', 'Speed of sound', 'soundSpeed'),
      defineVariable('B', "Bulk modulus (Young's for a rod)", 'elasticModulus', {
        commonValues: 'bulkModulus',
      }),
      defineVariable('rho', 'Density', 'density'),
    ],
    solvable: { B: 'rho*v^2', rho: 'B/v^2' },
    ignores: ['Shear stiffness in a bulk solid', 'Bubbles in a liquid'],
    keywords: ['bulk modulus', "Young's modulus", 'liquid', 'solid', 'compression wave'],
    example: {
      situation:
        'A level sensor pings through a tank of olive oil, with a bulk modulus of 1.92 GPa and a density of 912 kg/m³.',
      unknown: 'v',
      inputs: { B: '1.92 GPa', rho: '912 kg/m^3' },
      expectedSiValues: [1450.95],
    },
  }),
  defineFormula({
    id: 'speed-of-sound-ideal-gas',
    name: 'Speed of sound in an ideal gas',
    expression: 'v = sqrt(gamma*gasConstant*T/M)',
    variables: [
      defineVariable('v', 'Speed of sound', 'soundSpeed'),
      defineVariable('gamma', 'Heat capacity ratio', 'heatCapacityRatio'),
      defineVariable('T', 'Temperature', 'temperature'),
      defineVariable('M', 'Molar mass', 'molarMass'),
    ],
    solvable: {
      gamma: 'M*v^2/(gasConstant*T)',
      T: 'M*v^2/(gamma*gasConstant)',
      M: 'gamma*gasConstant*T/v^2',
    },
    ignores: ['Real-gas behavior at high pressure', 'Heat flow between compressions'],
    keywords: ['adiabatic', 'molar mass', 'helium voice', 'gas temperature'],
    example: {
      situation:
        'A balloon holds helium at 293 K, with molar mass 4.003 g/mol and heat capacity ratio 1.667.',
      unknown: 'v',
      inputs: { gamma: '1.667', T: '293 K', M: '4.003 g/mol' },
      expectedSiValues: [1007.22],
    },
  }),
  defineFormula({
    id: 'acoustic-impedance',
    name: 'Acoustic impedance',
    expression: 'Z = rho*v',
    variables: [
      defineVariable('Z', 'Acoustic impedance', 'acousticImpedance'),
      defineVariable('rho', 'Density', 'density'),
      defineVariable('v', 'Speed of sound', 'soundSpeed'),
    ],
    solvable: { rho: 'Z/v', v: 'Z/rho' },
    ignores: ['Absorption in the medium', 'Curved wavefronts'],
    keywords: ['ultrasound', 'rayl', 'characteristic impedance', 'tissue'],
    example: {
      situation: 'Ultrasound crosses liver tissue of density 1060 kg/m³ at 1570 m/s.',
      unknown: 'Z',
      inputs: { rho: '1060 kg/m^3', v: '1570 m/s' },
      expectedSiValues: [1.6642e6],
    },
  }),
];
