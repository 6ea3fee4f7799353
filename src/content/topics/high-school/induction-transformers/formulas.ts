import { defineFormula } from '@/domain/solver/formula';
import { defineVariable } from '@/domain/units/variable';

export const formulas = [
  defineFormula({
    id: 'magnetic-flux',
    name: 'Magnetic flux',
    expression: 'Phi = B*A*cos(theta)',
    variables: [
      defineVariable('Phi', 'Magnetic flux', 'magneticFlux'),
      defineVariable('B', 'Magnetic field', 'magneticFieldMagnitude'),
      defineVariable('A', 'Area', 'area'),
      defineVariable('theta', 'Angle between the field and the normal', 'angle', {
        min: 0,
        max: Math.PI,
      }),
    ],
    solvable: { B: 'Phi/(A*cos(theta))', A: 'Phi/(B*cos(theta))', theta: 'acos(Phi/(B*A))' },
    noRealSolutionReason: {
      theta: 'That is more flux than this area can catch, even facing the field squarely.',
    },
    ignores: ['An uneven field', 'A curved surface'],
    keywords: ['weber', 'flux through a loop', 'flux density'],
    example: {
      situation: "A hoop of area 0.500 m² has its normal at 25.0° to Earth's 52.0 µT field.",
      unknown: 'Phi',
      inputs: { B: '52.0 uT', A: '0.500 m^2', theta: '25.0 deg' },
      expectedSiValues: [2.3564e-5],
    },
  }),
  defineFormula({
    id: 'faradays-law',
    name: "Faraday's law",
    expression: 'emf = -N*Delta_Phi/Delta_t',
    variables: [
      defineVariable('emf', 'Average induced emf', 'voltage'),
      defineVariable('N', 'Number of turns', 'count', {
        limitReason: 'The emf opposes the change in flux, so enter the two with opposite signs.',
      }),
      defineVariable('Delta_Phi', 'Change in flux through one turn', 'magneticFlux'),
      defineVariable('Delta_t', 'Time taken', 'time', {
        limitReason: 'The emf opposes the change in flux, so enter the two with opposite signs.',
      }),
    ],
    solvable: {
      N: '-emf*Delta_t/Delta_Phi',
      Delta_Phi: '-emf*Delta_t/N',
      Delta_t: '-N*Delta_Phi/emf',
    },
    ignores: ['Variation of the emf during that time', 'The field of the induced current itself'],
    keywords: ['induced emf', "Lenz's law", 'flux linkage', 'electromagnetic induction'],
    example: {
      situation:
        'Pulling a magnet out of a coil of 400 turns changes the flux by −0.150 mWb in 0.0800 s.',
      unknown: 'emf',
      inputs: { N: '400', Delta_Phi: '-0.150 mWb', Delta_t: '0.0800 s' },
      expectedSiValues: [0.75],
    },
  }),
  defineFormula({
    id: 'induced-emf-changing-field',
    name: 'Emf from a changing field',
    expression: 'emf = N*A*abs(Delta_B)/Delta_t',
    variables: [
      defineVariable('emf', 'Size of the average emf', 'voltageMagnitude'),
      defineVariable('N', 'Number of turns', 'count'),
      defineVariable('A', 'Area of the coil', 'area'),
      defineVariable('Delta_B', 'Change in the field', 'magneticField'),
      defineVariable('Delta_t', 'Time taken', 'time'),
    ],
    solvable: {
      N: 'emf*Delta_t/(A*abs(Delta_B))',
      A: 'emf*Delta_t/(N*abs(Delta_B))',
      Delta_B: [
        { expression: 'emf*Delta_t/(N*A)', meaning: 'The field grows.' },
        {
          expression: '-emf*Delta_t/(N*A)',
          meaning: 'The field falls, which drives the current the other way.',
        },
      ],
      Delta_t: 'N*A*abs(Delta_B)/emf',
    },
    ignores: ['A coil tilted to the field', 'The field of the induced current itself'],
    keywords: ["Faraday's law", 'search coil', 'induced voltage'],
    example: {
      situation:
        'The field through a coil of 150 turns and area 20.0 cm² rises by 0.300 T in 50.0 ms.',
      unknown: 'emf',
      inputs: { N: '150', A: '20.0 cm^2', Delta_B: '0.300 T', Delta_t: '50.0 ms' },
      expectedSiValues: [1.8],
    },
  }),
  defineFormula({
    id: 'motional-emf',
    name: 'Motional emf',
    expression: 'emf = B*L*v',
    variables: [
      defineVariable('emf', 'Induced emf', 'voltageMagnitude'),
      defineVariable('B', 'Magnetic field', 'magneticFieldMagnitude'),
      defineVariable('L', 'Length of the conductor', 'length'),
      defineVariable('v', 'Speed of the conductor', 'speed'),
    ],
    solvable: { B: 'emf/(L*v)', L: 'emf/(B*v)', v: 'emf/(B*L)' },
    ignores: ['A rod, field and velocity that are not all at right angles'],
    keywords: ['moving rod', 'sliding bar', 'rails', 'cutting field lines'],
    example: {
      situation:
        'A plane with a 36.0 m wingspan flies at 240 m/s through a vertical field of 45.0 µT.',
      unknown: 'emf',
      inputs: { B: '45.0 uT', L: '36.0 m', v: '240 m/s' },
      expectedSiValues: [0.3888],
    },
  }),
  defineFormula({
    id: 'rotating-rod-emf',
    name: 'Emf of a rotating rod or disk',
    expression: 'emf = 1/2*B*omega*L^2',
    variables: [
      defineVariable('emf', 'Emf from center to tip', 'voltageMagnitude'),
      defineVariable('B', 'Magnetic field', 'magneticFieldMagnitude'),
      defineVariable('omega', 'Angular speed', 'angularSpeed'),
      defineVariable('L', 'Length from the axis', 'length'),
    ],
    solvable: { B: '2*emf/(omega*L^2)', omega: '2*emf/(B*L^2)', L: 'sqrt(2*emf/(B*omega))' },
    ignores: ['A field that is not along the axis', 'Voltage lost at sliding contacts'],
    keywords: ['Faraday disk', 'homopolar generator', 'spinning rod'],
    example: {
      situation: 'A copper disk of radius 12.0 cm spins at 1800 rpm in a 0.400 T field.',
      unknown: 'emf',
      inputs: { B: '0.400 T', omega: '1800 rpm', L: '12.0 cm' },
      expectedSiValues: [0.542867],
    },
  }),
  defineFormula({
    id: 'generator-peak-emf',
    name: 'Peak emf of a generator',
    expression: 'emf_0 = N*A*B*omega',
    variables: [
      defineVariable('emf_0', 'Peak emf', 'voltageMagnitude'),
      defineVariable('N', 'Number of turns', 'count'),
      defineVariable('A', 'Area of the coil', 'area'),
      defineVariable('B', 'Magnetic field', 'magneticFieldMagnitude'),
      defineVariable('omega', 'Angular speed', 'angularSpeed'),
    ],
    solvable: {
      N: 'emf_0/(A*B*omega)',
      A: 'emf_0/(N*B*omega)',
      B: 'emf_0/(N*A*omega)',
      omega: 'emf_0/(N*A*B)',
    },
    ignores: ['An uneven field', 'Voltage lost in the coil when current flows'],
    keywords: ['alternator', 'dynamo', 'rotating coil', 'AC generator'],
    example: {
      situation:
        'A hand-cranked generator spins a coil of 200 turns and area 15.0 cm² at 900 rpm in a 0.220 T field.',
      unknown: 'emf_0',
      inputs: { N: '200', A: '15.0 cm^2', B: '0.220 T', omega: '900 rpm' },
      expectedSiValues: [6.22035],
    },
  }),
  defineFormula({
    id: 'transformer-voltage',
    name: 'Transformer voltages',
    expression: 'V_s/V_p = N_s/N_p',
    variables: [
      defineVariable('V_s', 'Secondary voltage', 'voltageMagnitude'),
      defineVariable('V_p', 'Primary voltage', 'voltageMagnitude'),
      defineVariable('N_s', 'Secondary turns', 'count'),
      defineVariable('N_p', 'Primary turns', 'count'),
    ],
    solvable: { V_s: 'N_s*V_p/N_p', V_p: 'V_s*N_p/N_s', N_s: 'V_s*N_p/V_p', N_p: 'N_s*V_p/V_s' },
    ignores: ['Flux that misses the secondary coil', 'The resistance of the windings'],
    keywords: ['turns ratio', 'step-up', 'step-down', 'primary', 'secondary'],
    example: {
      situation: 'A doorbell transformer on 120 V has 900 primary turns and 120 secondary turns.',
      unknown: 'V_s',
      inputs: { V_p: '120 V', N_s: '120', N_p: '900' },
      expectedSiValues: [16],
    },
  }),
  defineFormula({
    id: 'transformer-current',
    name: 'Transformer currents',
    expression: 'I_s/I_p = N_p/N_s',
    variables: [
      defineVariable('I_s', 'Secondary current', 'currentMagnitude'),
      defineVariable('I_p', 'Primary current', 'currentMagnitude'),
      defineVariable('N_s', 'Secondary turns', 'count'),
      defineVariable('N_p', 'Primary turns', 'count'),
    ],
    solvable: { I_s: 'N_p*I_p/N_s', I_p: 'I_s*N_s/N_p', N_s: 'N_p*I_p/I_s', N_p: 'I_s*N_s/I_p' },
    ignores: ['The current that magnetizes the core', 'Heating of the core and windings'],
    keywords: ['turns ratio', 'step-up', 'step-down', 'primary', 'secondary'],
    example: {
      situation: 'A spot welder draws 10.0 A through 240 primary turns and has 4 secondary turns.',
      unknown: 'I_s',
      inputs: { I_p: '10.0 A', N_s: '4', N_p: '240' },
      expectedSiValues: [600],
    },
  }),
  defineFormula({
    id: 'transformer-power',
    name: 'Power through an ideal transformer',
    expression: 'V_p*I_p = V_s*I_s',
    variables: [
      defineVariable('V_p', 'Primary voltage', 'voltageMagnitude'),
      defineVariable('I_p', 'Primary current', 'currentMagnitude'),
      defineVariable('V_s', 'Secondary voltage', 'voltageMagnitude'),
      defineVariable('I_s', 'Secondary current', 'currentMagnitude'),
    ],
    solvable: { V_p: 'V_s*I_s/I_p', I_p: 'V_s*I_s/V_p', V_s: 'V_p*I_p/I_s', I_s: 'V_p*I_p/V_s' },
    ignores: ['The few percent lost to eddy currents and winding resistance'],
    keywords: ['power in equals power out', 'transmission', 'grid', 'adapter'],
    example: {
      situation: 'A pole transformer fed at 7200 V supplies 90.0 A at 240 V.',
      unknown: 'I_p',
      inputs: { V_p: '7200 V', V_s: '240 V', I_s: '90.0 A' },
      expectedSiValues: [3],
    },
  }),
  defineFormula({
    id: 'motor-back-emf',
    name: 'Back emf of a motor',
    expression: 'I = (V - emf)/R',
    variables: [
      defineVariable('I', 'Current', 'current'),
      defineVariable('V', 'Supply voltage', 'voltage'),
      defineVariable('emf', 'Back emf', 'voltage'),
      defineVariable('R', 'Resistance of the windings', 'resistance'),
    ],
    solvable: { V: 'I*R + emf', emf: 'V - I*R', R: '(V - emf)/I' },
    ignores: ['The inductance of the windings', 'Voltage lost at the brushes'],
    keywords: ['motor current', 'counter emf', 'stall current'],
    example: {
      situation: 'A drill motor with 0.400 Ω windings draws 5.00 A from an 18.0 V battery.',
      unknown: 'emf',
      inputs: { I: '5.00 A', V: '18.0 V', R: '0.400 ohm' },
      expectedSiValues: [16],
    },
  }),
];
