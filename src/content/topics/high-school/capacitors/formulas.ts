import { defineFormula } from '@/domain/solver/formula';
import { defineVariable } from '@/domain/units/variable';

const SERIES_LIMIT_REASON = 'Each capacitor added in series lowers the total capacitance.';

export const formulas = [
  defineFormula({
    id: 'capacitance',
    name: 'Capacitance',
    expression: 'C = Q/V',
    variables: [
      defineVariable('C', 'Capacitance', 'capacitance', {
        defaultUnit: 'uF',
        limitReason: 'Enter the charge and the voltage with the same sign.',
      }),
      defineVariable('Q', 'Charge on one plate', 'charge', { defaultUnit: 'uC' }),
      defineVariable('V', 'Voltage', 'voltage'),
    ],
    solvable: { Q: 'C*V', V: 'Q/C' },
    ignores: ['Leakage through the insulator', 'Breakdown above the rated voltage'],
    keywords: ['farad', 'stored charge', 'capacitor'],
    example: {
      situation: 'A 470 µF capacitor is connected to a 9.00 V battery.',
      unknown: 'Q',
      inputs: { C: '470 uF', V: '9.00 V' },
      expectedSiValues: [0.00423],
    },
  }),
  defineFormula({
    id: 'parallel-plate-capacitance',
    name: 'Parallel-plate capacitor',
    expression: 'C = kappa*vacuumPermittivity*A/d',
    variables: [
      defineVariable('C', 'Capacitance', 'capacitance', { defaultUnit: 'pF' }),
      defineVariable('kappa', 'Dielectric constant', 'relativePermittivity'),
      defineVariable('A', 'Area of one plate', 'area'),
      defineVariable('d', 'Plate separation', 'length', { defaultUnit: 'mm' }),
    ],
    solvable: {
      kappa: 'C*d/(vacuumPermittivity*A)',
      A: 'C*d/(kappa*vacuumPermittivity)',
      d: 'kappa*vacuumPermittivity*A/C',
    },
    ignores: ['The field bulging out at the edges', 'Air gaps beside the dielectric'],
    keywords: ['plate area', 'separation', 'dielectric constant', 'permittivity'],
    example: {
      situation:
        'Two copper layers of area 84.0 cm² in a circuit board are 0.360 mm apart, with a dielectric constant of 4.40 between them.',
      unknown: 'C',
      inputs: { kappa: '4.40', A: '84.0 cm^2', d: '0.360 mm' },
      expectedSiValues: [9.0903e-10],
    },
  }),
  defineFormula({
    id: 'capacitor-energy',
    name: 'Energy in a capacitor',
    expression: 'U = 1/2*C*V^2',
    variables: [
      defineVariable('U', 'Stored energy', 'energyMagnitude'),
      defineVariable('C', 'Capacitance', 'capacitance', { defaultUnit: 'uF' }),
      defineVariable('V', 'Voltage', 'voltageMagnitude'),
    ],
    solvable: { C: '2*U/V^2', V: 'sqrt(2*U/C)' },
    ignores: ['Energy lost as heat while charging'],
    keywords: ['stored energy', 'camera flash', 'defibrillator'],
    example: {
      situation: 'A camera flash charges its 150 µF capacitor to 320 V.',
      unknown: 'U',
      inputs: { C: '150 uF', V: '320 V' },
      expectedSiValues: [7.68],
    },
  }),
  defineFormula({
    id: 'capacitor-energy-charge',
    name: 'Capacitor energy from its charge',
    expression: 'U = Q^2/(2*C)',
    variables: [
      defineVariable('U', 'Stored energy', 'energyMagnitude'),
      defineVariable('Q', 'Charge on one plate', 'chargeMagnitude', { defaultUnit: 'uC' }),
      defineVariable('C', 'Capacitance', 'capacitance', { defaultUnit: 'uF' }),
    ],
    solvable: { Q: 'sqrt(2*U*C)', C: 'Q^2/(2*U)' },
    ignores: ['Charge leaking away after the battery is removed'],
    keywords: ['stored energy', 'isolated capacitor', 'constant charge'],
    example: {
      situation: 'A disconnected 22.0 µF capacitor holds 550 µC.',
      unknown: 'U',
      inputs: { Q: '550 uC', C: '22.0 uF' },
      expectedSiValues: [0.006875],
    },
  }),
  defineFormula({
    id: 'capacitor-energy-charge-voltage',
    name: 'Capacitor energy from charge and voltage',
    expression: 'U = 1/2*Q*V',
    variables: [
      defineVariable('U', 'Stored energy', 'energyMagnitude'),
      defineVariable('Q', 'Charge on one plate', 'chargeMagnitude', { defaultUnit: 'uC' }),
      defineVariable('V', 'Voltage', 'voltageMagnitude'),
    ],
    solvable: { Q: '2*U/V', V: '2*U/Q' },
    ignores: ['The equal amount of energy lost when charging from a fixed voltage'],
    keywords: ['stored energy', 'area under the graph', 'work to charge'],
    example: {
      situation: 'A supercapacitor takes in 27.0 C as it charges from empty to 2.70 V.',
      unknown: 'U',
      inputs: { Q: '27.0 C', V: '2.70 V' },
      expectedSiValues: [36.45],
    },
  }),
  defineFormula({
    id: 'series-capacitance',
    name: 'Two capacitors in series',
    expression: '1/C = 1/C_1 + 1/C_2',
    variables: [
      defineVariable('C', 'Total capacitance', 'capacitance', { defaultUnit: 'uF' }),
      defineVariable('C_1', 'First capacitance', 'capacitance', {
        defaultUnit: 'uF',
        limitReason: SERIES_LIMIT_REASON,
      }),
      defineVariable('C_2', 'Second capacitance', 'capacitance', {
        defaultUnit: 'uF',
        limitReason: SERIES_LIMIT_REASON,
      }),
    ],
    solvable: { C: 'C_1*C_2/(C_1 + C_2)', C_1: 'C*C_2/(C_2 - C)', C_2: 'C*C_1/(C_1 - C)' },
    ignores: ['Leakage, which slowly changes how the voltage is shared'],
    keywords: ['equivalent capacitance', 'total capacitance', 'same charge'],
    example: {
      situation: 'Capacitors of 10.0 µF and 15.0 µF are joined end to end.',
      unknown: 'C',
      inputs: { C_1: '10.0 uF', C_2: '15.0 uF' },
      expectedSiValues: [6e-6],
    },
  }),
  defineFormula({
    id: 'parallel-capacitance',
    name: 'Two capacitors in parallel',
    expression: 'C = C_1 + C_2',
    variables: [
      defineVariable('C', 'Total capacitance', 'capacitance', { defaultUnit: 'uF' }),
      defineVariable('C_1', 'First capacitance', 'capacitance', { defaultUnit: 'uF' }),
      defineVariable('C_2', 'Second capacitance', 'capacitance', { defaultUnit: 'uF' }),
    ],
    solvable: { C_1: 'C - C_2', C_2: 'C - C_1' },
    ignores: ['Stray capacitance of the wiring'],
    keywords: ['equivalent capacitance', 'total capacitance', 'same voltage'],
    example: {
      situation: 'A fan motor needs 7.5 µF, and a 5.0 µF capacitor is already fitted.',
      unknown: 'C_2',
      inputs: { C: '7.5 uF', C_1: '5.0 uF' },
      expectedSiValues: [2.5e-6],
    },
  }),
  defineFormula({
    id: 'series-capacitance-three',
    name: 'Three capacitors in series',
    expression: '1/C = 1/C_1 + 1/C_2 + 1/C_3',
    variables: [
      defineVariable('C', 'Total capacitance', 'capacitance', { defaultUnit: 'uF' }),
      defineVariable('C_1', 'First capacitance', 'capacitance', {
        defaultUnit: 'uF',
        limitReason: SERIES_LIMIT_REASON,
      }),
      defineVariable('C_2', 'Second capacitance', 'capacitance', {
        defaultUnit: 'uF',
        limitReason: SERIES_LIMIT_REASON,
      }),
      defineVariable('C_3', 'Third capacitance', 'capacitance', {
        defaultUnit: 'uF',
        limitReason: SERIES_LIMIT_REASON,
      }),
    ],
    solvable: {
      C: '1/(1/C_1 + 1/C_2 + 1/C_3)',
      C_1: '1/(1/C - 1/C_2 - 1/C_3)',
      C_2: '1/(1/C - 1/C_1 - 1/C_3)',
      C_3: '1/(1/C - 1/C_1 - 1/C_2)',
    },
    ignores: ['Leakage', 'Charge left on any capacitor beforehand'],
    keywords: ['equivalent capacitance', 'total capacitance', 'capacitor network'],
    example: {
      situation: 'Capacitors of 22 nF, 33 nF and 47 nF form one chain.',
      unknown: 'C',
      inputs: { C_1: '22 nF', C_2: '33 nF', C_3: '47 nF' },
      expectedSiValues: [1.03056e-8],
    },
  }),
  defineFormula({
    id: 'parallel-capacitance-three',
    name: 'Three capacitors in parallel',
    expression: 'C = C_1 + C_2 + C_3',
    variables: [
      defineVariable('C', 'Total capacitance', 'capacitance', { defaultUnit: 'uF' }),
      defineVariable('C_1', 'First capacitance', 'capacitance', { defaultUnit: 'uF' }),
      defineVariable('C_2', 'Second capacitance', 'capacitance', { defaultUnit: 'uF' }),
      defineVariable('C_3', 'Third capacitance', 'capacitance', { defaultUnit: 'uF' }),
    ],
    solvable: { C_1: 'C - C_2 - C_3', C_2: 'C - C_1 - C_3', C_3: 'C - C_1 - C_2' },
    ignores: ['Stray capacitance and inductance of the wiring'],
    keywords: ['equivalent capacitance', 'total capacitance', 'capacitor bank'],
    example: {
      situation: 'A power supply has 100 µF, 220 µF and 470 µF side by side across its output.',
      unknown: 'C',
      inputs: { C_1: '100 uF', C_2: '220 uF', C_3: '470 uF' },
      expectedSiValues: [0.00079],
    },
  }),
  defineFormula({
    id: 'dielectric-capacitance',
    name: 'Capacitance with a dielectric',
    expression: 'C = kappa*C_0',
    variables: [
      defineVariable('C', 'Capacitance when filled', 'capacitance', { defaultUnit: 'pF' }),
      defineVariable('kappa', 'Dielectric constant', 'relativePermittivity'),
      defineVariable('C_0', 'Capacitance when empty', 'capacitance', { defaultUnit: 'pF' }),
    ],
    solvable: { kappa: 'C/C_0', C_0: 'C/kappa' },
    ignores: ['A dielectric that fills only part of the gap'],
    keywords: ['dielectric constant', 'insulator', 'relative permittivity'],
    example: {
      situation: "A tank's level sensor reads 85.0 pF when empty and 187 pF when full of oil.",
      unknown: 'kappa',
      inputs: { C: '187 pF', C_0: '85.0 pF' },
      expectedSiValues: [2.2],
    },
  }),
];
