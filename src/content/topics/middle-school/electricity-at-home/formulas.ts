import { defineFormula } from '@/domain/solver/formula';
import { defineVariable } from '@/domain/units/variable';

export const formulas = [
  defineFormula({
    id: 'electric-power',
    name: 'Electric power',
    expression: 'P = V*I',
    variables: [
      defineVariable('P', 'Power', 'power'),
      defineVariable('V', 'Voltage', 'voltageMagnitude'),
      defineVariable('I', 'Current', 'currentMagnitude'),
    ],
    solvable: { V: 'P/I', I: 'P/V' },
    ignores: [
      'Motors and chargers whose current is out of step with the voltage',
      'The surge at switch-on',
    ],
    keywords: ['watt', 'appliance', 'fuse rating', 'current drawn'],
    example: {
      situation: 'A 1500 W kettle is plugged into a 120 V outlet.',
      unknown: 'I',
      inputs: { P: '1500 W', V: '120 V' },
      expectedSiValues: [12.5],
    },
  }),
  defineFormula({
    id: 'electrical-energy',
    name: 'Electrical energy',
    expression: 'E = V*I*t',
    variables: [
      defineVariable('E', 'Energy', 'energyMagnitude'),
      defineVariable('V', 'Voltage', 'voltageMagnitude'),
      defineVariable('I', 'Current', 'currentMagnitude'),
      defineVariable('t', 'Time', 'time'),
    ],
    solvable: { V: 'E/(I*t)', I: 'E/(V*t)', t: 'E/(V*I)' },
    ignores: ['Changes in the current or voltage while it runs'],
    keywords: ['energy used', 'kilowatt-hour', 'battery energy', 'joule'],
    example: {
      situation: 'A phone charger delivers 2.00 A at 5.00 V for 45.0 min.',
      unknown: 'E',
      inputs: { V: '5.00 V', I: '2.00 A', t: '45.0 min' },
      expectedSiValues: [27000],
    },
  }),
  defineFormula({
    id: 'electricity-cost',
    name: 'Cost of running an appliance',
    expression: 'C = P*t*r',
    variables: [
      defineVariable('C', 'Cost, in your currency', 'coefficient'),
      defineVariable('P', 'Power', 'power', { defaultUnit: 'kW' }),
      defineVariable('t', 'Time switched on', 'time', { defaultUnit: 'h' }),
      defineVariable('r', 'Price per unit of energy', 'energyPrice'),
    ],
    solvable: { P: 'C/(t*r)', t: 'C/(P*r)', r: 'C/(P*t)' },
    ignores: [
      'Fixed charges and taxes',
      'Thermostats that switch the appliance on and off',
      'Prices that vary through the day',
    ],
    keywords: ['electric bill', 'price per kWh', 'tariff', 'kilowatt-hour', 'running cost'],
    example: {
      situation: 'A 1.50 kW heater runs for 6.00 h, and each kilowatt-hour costs 0.180 dollars.',
      unknown: 'C',
      inputs: { P: '1.50 kW', t: '6.00 h', r: '0.180 1/kWh' },
      expectedSiValues: [1.62],
    },
  }),
  defineFormula({
    id: 'joule-heating-power',
    name: 'Heating by a current',
    expression: 'P = I^2*R',
    variables: [
      defineVariable('P', 'Power turned into heat', 'power'),
      defineVariable('I', 'Current', 'currentMagnitude'),
      defineVariable('R', 'Resistance', 'resistance'),
    ],
    solvable: { I: 'sqrt(P/R)', R: 'P/I^2' },
    ignores: ['Resistance rising as the wire warms up'],
    keywords: ['Joule heating', 'power loss', 'power dissipated', 'transmission line', 'hot wire'],
    example: {
      situation: 'An extension cord with a resistance of 0.250 Ω carries 12.0 A.',
      unknown: 'P',
      inputs: { I: '12.0 A', R: '0.250 ohm' },
      expectedSiValues: [36],
    },
  }),
  defineFormula({
    id: 'power-voltage-resistance',
    name: 'Power from voltage and resistance',
    expression: 'P = V^2/R',
    variables: [
      defineVariable('P', 'Power', 'power'),
      defineVariable('V', 'Voltage across the resistance', 'voltageMagnitude'),
      defineVariable('R', 'Resistance', 'resistance'),
    ],
    solvable: { V: 'sqrt(P*R)', R: 'V^2/P' },
    ignores: ['The lower resistance of a cold element', 'Voltage lost in the supply wires'],
    keywords: ['heating element', 'power dissipated', 'bulb resistance', 'wattage'],
    example: {
      situation: 'A toaster is rated 900 W on a 120 V supply.',
      unknown: 'R',
      inputs: { P: '900 W', V: '120 V' },
      expectedSiValues: [16],
    },
  }),
  defineFormula({
    id: 'alternating-voltage',
    name: 'Alternating voltage at an instant',
    expression: 'V = V_0*sin(2*pi*f*t)',
    variables: [
      defineVariable('V', 'Voltage at that instant', 'voltage'),
      defineVariable('V_0', 'Peak voltage', 'voltageMagnitude'),
      defineVariable('f', 'Frequency', 'frequency'),
      defineVariable('t', 'Time since the voltage rose through zero', 'time', {
        defaultUnit: 'ms',
      }),
    ],
    solvable: {
      V_0: 'V/sin(2*pi*f*t)',
      f: [
        {
          expression: 'asin(V/V_0)/(2*pi*t)',
          meaning: 'The voltage is rising toward its first peak.',
        },
        {
          expression: '(pi - asin(V/V_0))/(2*pi*t)',
          meaning: 'The voltage is falling from its first peak.',
        },
        {
          expression: '(2*pi + asin(V/V_0))/(2*pi*t)',
          meaning:
            'The voltage is rising toward its second peak. Adding whole cycles gives higher frequencies that also fit.',
        },
      ],
      t: [
        {
          expression: 'asin(V/V_0)/(2*pi*f)',
          meaning: 'Rising toward the first peak. This repeats every cycle.',
        },
        {
          expression: '(pi - asin(V/V_0))/(2*pi*f)',
          meaning: 'Falling from the first peak. This repeats every cycle.',
        },
        {
          expression: '(2*pi + asin(V/V_0))/(2*pi*f)',
          meaning: 'Rising toward the second peak. This repeats every cycle.',
        },
      ],
    },
    noRealSolutionReason: 'The voltage never goes beyond its peak in either direction.',
    ignores: [
      'Distortion of the sine wave by the appliances on the line',
      'Drift in the frequency',
    ],
    keywords: ['AC', 'alternating current', 'instantaneous voltage', 'outlet', 'generator emf'],
    example: {
      situation: 'A 50.0 Hz outlet peaks at 325 V, and its voltage rose through zero 1.80 ms ago.',
      unknown: 'V',
      inputs: { V_0: '325 V', f: '50.0 Hz', t: '1.80 ms' },
      expectedSiValues: [174.144],
    },
  }),
];
