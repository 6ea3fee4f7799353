import { defineFormula } from '@/domain/solver/formula';
import { defineVariable } from '@/domain/units/variable';

export const formulas = [
  defineFormula({
    id: 'speed-of-sound-air',
    name: 'Speed of sound in air',
    expression: 'v = soundSpeedAtIcePoint*sqrt(T/icePointTemperature)',
    variables: [
      defineVariable('v', 'Speed of sound', 'soundSpeed'),
      defineVariable('T', 'Air temperature', 'temperature', { defaultUnit: 'degC' }),
    ],
    solvable: { T: 'icePointTemperature*v^2/soundSpeedAtIcePoint^2' },
    ignores: ['Humidity, which speeds sound up slightly', 'Wind'],
    keywords: ['air temperature', 'sound speed', 'warm air', '331'],
    example: {
      situation: 'An outdoor concert takes place on a 28.0 °C evening.',
      unknown: 'v',
      inputs: { T: '28.0 degC' },
      expectedSiValues: [347.551],
    },
  }),
  defineFormula({
    id: 'point-source-intensity',
    name: 'Intensity from a point source',
    expression: 'I = P/(4*pi*r^2)',
    variables: [
      defineVariable('I', 'Intensity', 'intensity'),
      defineVariable('P', 'Power of the source', 'power'),
      defineVariable('r', 'Distance from the source', 'length'),
    ],
    solvable: { P: '4*pi*I*r^2', r: 'sqrt(P/(4*pi*I))' },
    ignores: ['Reflections', 'Absorption along the way', 'Sources that favor one direction'],
    keywords: ['inverse square law', 'spherical wave', 'apparent brightness', 'flux', 'luminosity'],
    example: {
      situation: 'A smoke alarm gives out 30.0 mW of sound, and you stand 3.00 m away.',
      unknown: 'I',
      inputs: { P: '30.0 mW', r: '3.00 m' },
      expectedSiValues: [0.000265258],
    },
  }),
  defineFormula({
    id: 'sound-intensity-level',
    name: 'Sound level in decibels',
    expression: 'beta = 10*log10(I/hearingThresholdIntensity)',
    variables: [
      defineVariable('beta', 'Sound level', 'decibelLevel'),
      defineVariable('I', 'Intensity', 'intensity'),
    ],
    solvable: { I: 'hearingThresholdIntensity*10^(beta/10)' },
    noRealSolutionReason: {
      beta: 'Total silence has no decibel level: the intensity must be above zero.',
    },
    ignores: ["The ear's different sensitivity to each frequency"],
    keywords: ['decibel', 'dB', 'loudness', 'sound intensity level', 'threshold of hearing'],
    example: {
      situation: "A blender's noise reaches your ear with an intensity of 6.30 × 10⁻⁴ W/m².",
      unknown: 'beta',
      inputs: { I: '6.30e-4 W/m^2' },
      expectedSiValues: [87.9934],
    },
  }),
  defineFormula({
    id: 'sound-level-difference',
    name: 'Change in sound level',
    expression: 'Delta_beta = 10*log10(I_2/I_1)',
    variables: [
      defineVariable('Delta_beta', 'Change in level', 'decibelLevel'),
      defineVariable('I_1', 'First intensity', 'intensity'),
      defineVariable('I_2', 'Second intensity', 'intensity'),
    ],
    solvable: { I_1: 'I_2/10^(Delta_beta/10)', I_2: 'I_1*10^(Delta_beta/10)' },
    ignores: ['Any difference in pitch between the two sounds'],
    keywords: ['decibel difference', 'gain', 'attenuation', 'intensity ratio'],
    example: {
      situation: 'Earplugs change the level of a 0.050 W/m² sound by −25 dB.',
      unknown: 'I_2',
      inputs: { Delta_beta: '-25 dB', I_1: '0.050 W/m^2' },
      expectedSiValues: [0.000158114],
    },
  }),
  defineFormula({
    id: 'doppler-moving-source',
    name: 'Doppler effect with a moving source',
    expression: 'f_o = f_s*v/(v - v_s)',
    variables: [
      defineVariable('f_o', 'Frequency heard', 'frequency'),
      defineVariable('f_s', 'Frequency of the source', 'frequency'),
      defineVariable('v', 'Speed of sound', 'soundSpeed'),
      defineVariable('v_s', 'Source velocity (positive if approaching)', 'velocity'),
    ],
    solvable: { f_s: 'f_o*(v - v_s)/v', v: 'f_o*v_s/(f_o - f_s)', v_s: 'v*(1 - f_s/f_o)' },
    conditions: [
      {
        constraint: 'v_s < v',
        reason:
          'A source that approaches at or above the speed of sound arrives before its sound does.',
      },
    ],
    ignores: [
      'Wind',
      'Motion across the line to the listener',
      'A source approaching at or above the speed of sound',
    ],
    keywords: ['siren', 'approaching', 'receding', 'pitch change', 'ambulance', 'moving away'],
    example: {
      situation:
        'An ambulance with a 760 Hz siren drives toward you at 24.0 m/s, with sound at 343 m/s.',
      unknown: 'f_o',
      inputs: { f_s: '760 Hz', v: '343 m/s', v_s: '24.0 m/s' },
      expectedSiValues: [817.179],
    },
  }),
  defineFormula({
    id: 'doppler-moving-observer',
    name: 'Doppler effect with a moving listener',
    expression: 'f_o = f_s*(v + v_o)/v',
    variables: [
      defineVariable('f_o', 'Frequency heard', 'frequency'),
      defineVariable('f_s', 'Frequency of the source', 'frequency'),
      defineVariable('v', 'Speed of sound', 'soundSpeed'),
      defineVariable('v_o', 'Listener velocity (positive if approaching)', 'velocity'),
    ],
    solvable: { f_s: 'f_o*v/(v + v_o)', v: 'f_s*v_o/(f_o - f_s)', v_o: 'v*(f_o/f_s - 1)' },
    conditions: [
      {
        constraint: 'v_o > -v',
        reason: 'The sound never reaches a listener who moves away at or above the speed of sound.',
      },
    ],
    ignores: ['Wind', 'Motion across the line to the source'],
    keywords: ['moving observer', 'approaching', 'receding', 'pitch change'],
    example: {
      situation: 'You cycle at 9.00 m/s toward a 520 Hz crossing bell, with sound at 343 m/s.',
      unknown: 'f_o',
      inputs: { f_s: '520 Hz', v: '343 m/s', v_o: '9.00 m/s' },
      expectedSiValues: [533.644],
    },
  }),
  defineFormula({
    id: 'doppler-effect',
    name: 'Doppler effect with both moving',
    expression: 'f_o = f_s*(v + v_o)/(v - v_s)',
    variables: [
      defineVariable('f_o', 'Frequency heard', 'frequency'),
      defineVariable('f_s', 'Frequency of the source', 'frequency'),
      defineVariable('v', 'Speed of sound', 'soundSpeed'),
      defineVariable('v_o', 'Listener velocity (positive toward the source)', 'velocity'),
      defineVariable('v_s', 'Source velocity (positive toward the listener)', 'velocity'),
    ],
    solvable: {
      f_s: 'f_o*(v - v_s)/(v + v_o)',
      v: '(f_o*v_s + f_s*v_o)/(f_o - f_s)',
      v_o: 'f_o*(v - v_s)/f_s - v',
      v_s: 'v - f_s*(v + v_o)/f_o',
    },
    conditions: [
      {
        constraint: 'v_s < v',
        reason:
          'A source that approaches at or above the speed of sound arrives before its sound does.',
      },
      {
        constraint: 'v_o > -v',
        reason: 'The sound never reaches a listener who moves away at or above the speed of sound.',
      },
    ],
    ignores: ['Wind', 'Motion across the line between them', 'Speeds above that of sound'],
    keywords: ['Doppler shift', 'moving source', 'moving observer', 'general'],
    example: {
      situation:
        'You drive at 15.0 m/s toward a truck coming at 20.0 m/s with a 310 Hz horn, with sound at 343 m/s.',
      unknown: 'f_o',
      inputs: { f_s: '310 Hz', v: '343 m/s', v_o: '15.0 m/s', v_s: '20.0 m/s' },
      expectedSiValues: [343.591],
    },
  }),
  defineFormula({
    id: 'doppler-echo-shift',
    name: 'Doppler shift of an echo',
    expression: 'Delta_f = 2*f*u/(v - u)',
    variables: [
      defineVariable('Delta_f', 'Frequency shift of the echo', 'frequencyShift'),
      defineVariable('f', 'Frequency sent', 'frequency'),
      defineVariable('u', 'Target velocity (positive if approaching)', 'velocity'),
      defineVariable('v', 'Wave speed', 'waveSpeed'),
    ],
    solvable: {
      f: 'Delta_f*(v - u)/(2*u)',
      u: 'v*Delta_f/(2*f + Delta_f)',
      v: '2*f*u/Delta_f + u',
    },
    conditions: [
      {
        constraint: 'abs(u) < v',
        reason: 'The target must move slower than the wave.',
      },
    ],
    ignores: ['An angle between the beam and the motion', 'Motion of the transmitter'],
    keywords: ['Doppler ultrasound', 'radar gun', 'blood flow', 'moving reflector'],
    example: {
      situation:
        'A 4.00 MHz ultrasound beam at 1540 m/s reflects from blood flowing toward the probe at 0.350 m/s.',
      unknown: 'Delta_f',
      inputs: { f: '4.00 MHz', u: '0.350 m/s', v: '1540 m/s' },
      expectedSiValues: [1818.6],
    },
  }),
  defineFormula({
    id: 'mach-cone-angle',
    name: 'Shock wave angle',
    expression: 'sin(theta) = v/v_s',
    variables: [
      defineVariable('theta', 'Half-angle of the cone', 'angle', { min: 0, max: Math.PI / 2 }),
      defineVariable('v', 'Speed of sound', 'soundSpeed'),
      defineVariable('v_s', 'Speed of the source', 'speed'),
    ],
    solvable: { theta: 'asin(v/v_s)', v: 'v_s*sin(theta)', v_s: 'v/sin(theta)' },
    noRealSolutionReason: { theta: 'The source is slower than sound, so no shock cone forms.' },
    ignores: ['The curved shock near the nose', 'Changes in the speed of sound with altitude'],
    keywords: ['sonic boom', 'Mach number', 'Mach cone', 'supersonic', 'bow wave'],
    example: {
      situation: 'A jet flies at 480 m/s at a height where sound travels at 295 m/s.',
      unknown: 'theta',
      inputs: { v: '295 m/s', v_s: '480 m/s' },
      expectedSiValues: [0.661858],
    },
  }),
  defineFormula({
    id: 'path-phase-difference',
    name: 'Phase difference from path difference',
    expression: 'Delta_phi = 2*pi*Delta_x/lambda',
    variables: [
      defineVariable('Delta_phi', 'Phase difference', 'angle', { defaultUnit: 'rad' }),
      defineVariable('Delta_x', 'Path difference', 'displacement'),
      defineVariable('lambda', 'Wavelength', 'wavelength'),
    ],
    solvable: { Delta_x: 'lambda*Delta_phi/(2*pi)', lambda: '2*pi*Delta_x/Delta_phi' },
    ignores: ['Sources that start out of step', 'Phase flips on reflection'],
    keywords: ['interference', 'in phase', 'out of phase', 'two speakers'],
    example: {
      situation:
        'You sit 0.300 m farther from one speaker than the other, and both play a tone of wavelength 0.800 m.',
      unknown: 'Delta_phi',
      inputs: { Delta_x: '0.300 m', lambda: '0.800 m' },
      expectedSiValues: [2.35619],
    },
  }),
];
