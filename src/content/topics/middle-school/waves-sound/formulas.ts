import { defineFormula } from '@/domain/solver/formula';
import { defineVariable } from '@/domain/units/variable';

export const formulas = [
  defineFormula({
    id: 'wave-speed',
    name: 'Wave speed',
    expression: 'v = f*lambda',
    variables: [
      defineVariable('v', 'Wave speed', 'waveSpeed'),
      defineVariable('f', 'Frequency', 'frequency'),
      defineVariable('lambda', 'Wavelength', 'wavelength'),
    ],
    solvable: { f: 'v/lambda', lambda: 'v/f' },
    ignores: [
      'Changes in the material along the way',
      'Wind or currents that carry the wave along',
    ],
    keywords: ['wave equation', 'wavelength', 'frequency', 'pitch'],
    example: {
      situation: 'A flute plays a 587 Hz note in air, where sound travels at 343 m/s.',
      unknown: 'lambda',
      inputs: { v: '343 m/s', f: '587 Hz' },
      expectedSiValues: [0.584327],
    },
  }),
  defineFormula({
    id: 'wave-speed-period',
    name: 'Wave speed from the period',
    expression: 'v = lambda/T',
    variables: [
      defineVariable('v', 'Wave speed', 'waveSpeed'),
      defineVariable('lambda', 'Wavelength', 'wavelength'),
      defineVariable('T', 'Period', 'time'),
    ],
    solvable: { lambda: 'v*T', T: 'lambda/v' },
    ignores: ['Waves slowing down in shallow water', 'Currents that carry the wave along'],
    keywords: ['wavelength', 'period', 'water wave', 'crest'],
    example: {
      situation: 'Crests 14.0 m apart pass a buoy, one every 3.00 s.',
      unknown: 'v',
      inputs: { lambda: '14.0 m', T: '3.00 s' },
      expectedSiValues: [4.66667],
    },
  }),
  defineFormula({
    id: 'frequency-from-count',
    name: 'Frequency from counting cycles',
    expression: 'f = N/t',
    variables: [
      defineVariable('f', 'Frequency', 'frequency'),
      defineVariable('N', 'Number of cycles', 'coefficient'),
      defineVariable('t', 'Time', 'time'),
    ],
    solvable: { N: 'f*t', t: 'N/f' },
    ignores: ['Any change in the rhythm while you count'],
    keywords: ['hertz', 'vibrations per second', 'oscillations', 'cycles'],
    example: {
      situation: 'You count 18 waves passing the end of a pier in 45 s.',
      unknown: 'f',
      inputs: { N: '18', t: '45 s' },
      expectedSiValues: [0.4],
    },
  }),
  defineFormula({
    id: 'echo-distance',
    name: 'Distance from an echo',
    expression: 'd = v*t/2',
    variables: [
      defineVariable('d', 'Distance to the reflector', 'length'),
      defineVariable('v', 'Wave speed', 'waveSpeed'),
      defineVariable('t', 'Time there and back', 'time'),
    ],
    solvable: { v: '2*d/t', t: '2*d/v' },
    ignores: ['Motion of the source or the reflector', 'Changes in wave speed along the path'],
    keywords: ['echo', 'sonar', 'radar', 'echolocation', 'depth sounder'],
    example: {
      situation:
        "A boat's sonar ping returns from the seabed after 0.120 s, traveling at 1520 m/s.",
      unknown: 'd',
      inputs: { v: '1520 m/s', t: '0.120 s' },
      expectedSiValues: [91.2],
    },
  }),
  defineFormula({
    id: 'wave-energy-delivered',
    name: 'Energy delivered by a wave',
    expression: 'E = I*A*t',
    variables: [
      defineVariable('E', 'Energy delivered', 'energyMagnitude'),
      defineVariable('I', 'Intensity (power per area)', 'intensity'),
      defineVariable('A', 'Area', 'area'),
      defineVariable('t', 'Time', 'time'),
    ],
    solvable: { I: 'E/(A*t)', A: 'E/(I*t)', t: 'E/(I*A)' },
    ignores: [
      'Energy that is reflected',
      'A surface tilted away from the wave',
      'Changes in the intensity',
    ],
    keywords: ['intensity', 'sunlight', 'solar panel', 'sound energy', 'exposure'],
    example: {
      situation: 'Sunlight of intensity 850 W/m² falls on a 1.20 m² solar cooker for 10.0 min.',
      unknown: 'E',
      inputs: { I: '850 W/m^2', A: '1.20 m^2', t: '10.0 min' },
      expectedSiValues: [612000],
    },
  }),
  defineFormula({
    id: 'intensity-power-area',
    name: 'Intensity',
    expression: 'I = P/A',
    variables: [
      defineVariable('I', 'Intensity', 'intensity'),
      defineVariable('P', 'Power', 'power'),
      defineVariable('A', 'Area', 'area'),
    ],
    solvable: { P: 'I*A', A: 'P/I' },
    ignores: ['A surface tilted away from the wave', 'Uneven spread of the power over the area'],
    keywords: ['power per area', 'irradiance', 'energy flux', 'sunlight'],
    example: {
      situation:
        'Traffic noise of intensity 2.0 × 10⁻⁵ W/m² comes through an open window of area 1.5 m².',
      unknown: 'P',
      inputs: { I: '2.0e-5 W/m^2', A: '1.5 m^2' },
      expectedSiValues: [3e-5],
    },
  }),
  defineFormula({
    id: 'period-frequency',
    name: 'Period and frequency',
    expression: 'T = 1/f',
    variables: [
      defineVariable('T', 'Period', 'time'),
      defineVariable('f', 'Frequency', 'frequency'),
    ],
    solvable: { f: '1/T' },
    ignores: ['Any variation from one cycle to the next'],
    keywords: ['T = 1/f', 'cycles per second', 'hertz', 'rpm'],
    example: {
      situation: 'A ceiling fan turns at 2.50 Hz.',
      unknown: 'T',
      inputs: { f: '2.50 Hz' },
      expectedSiValues: [0.4],
    },
  }),
  defineFormula({
    id: 'mach-number',
    name: 'Mach number',
    expression: 'M = v_s/v',
    variables: [
      defineVariable('M', 'Mach number', 'coefficient'),
      defineVariable('v_s', 'Speed of the object through the air', 'speed'),
      defineVariable('v', 'Speed of sound', 'soundSpeed'),
    ],
    solvable: { v_s: 'M*v', v: 'v_s/M' },
    ignores: [
      'Changes in the speed of sound with temperature along the way',
      'Faster airflow over parts of the object, such as wings',
    ],
    keywords: ['supersonic', 'subsonic', 'sound barrier'],
    example: {
      situation:
        'The tip of a cracking whip reaches 610 m/s in air where sound travels at 346 m/s.',
      unknown: 'M',
      inputs: { v_s: '610 m/s', v: '346 m/s' },
      expectedSiValues: [1.76301],
    },
  }),
];
