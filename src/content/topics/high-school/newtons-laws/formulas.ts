import { defineFormula } from '@/domain/solver/formula';
import { defineVariable } from '@/domain/units/variable';

export const formulas = [
  defineFormula({
    id: 'acceleration-against-resistance',
    name: 'Acceleration against a resisting force',
    expression: 'F - f = m*a',
    variables: [
      defineVariable('F', 'Driving force', 'force'),
      defineVariable('f', 'Resisting force', 'forceMagnitude'),
      defineVariable('m', 'Mass', 'mass'),
      defineVariable('a', 'Acceleration', 'acceleration'),
    ],
    solvable: {
      F: 'f + m*a',
      f: 'F - m*a',
      m: '(F - f)/a',
      a: {
        expression: '(F - f)/m',
        meaning:
          'This holds while it moves forward. If the value is negative, a moving object slows and a resting one stays put.',
      },
    },
    ignores: ['Changes of the resistance with speed', 'Any slope'],
    keywords: ['driving force', 'thrust', 'friction', 'net force'],
    example: {
      situation: 'A 1300 kg car has a driving force of 3400 N and meets 540 N of resistance.',
      unknown: 'a',
      inputs: { F: '3400 N', f: '540 N', m: '1300 kg' },
      expectedSiValues: [2.2],
    },
  }),
  defineFormula({
    id: 'acceleration-on-rough-floor',
    name: 'Acceleration across a rough floor',
    expression: 'a = F/m - mu*g',
    variables: [
      defineVariable('a', 'Acceleration', 'acceleration'),
      defineVariable('F', 'Horizontal push', 'force'),
      defineVariable('m', 'Mass', 'mass'),
      defineVariable('mu', 'Coefficient of kinetic friction', 'frictionCoefficient'),
      defineVariable('g', 'Gravitational acceleration', 'gravity'),
    ],
    solvable: {
      a: {
        expression: 'F/m - mu*g',
        meaning:
          'This holds while it slides forward. If the value is negative, it is slowing down.',
      },
      F: 'm*(a + mu*g)',
      m: 'F/(a + mu*g)',
      mu: '(F - m*a)/(m*g)',
      g: '(F - m*a)/(mu*m)',
    },
    ignores: ['Static friction before the slide starts', 'Any upward or downward part of the push'],
    keywords: ['horizontal push', 'kinetic friction', 'crate'],
    example: {
      situation:
        'A 25.0 kg box is pushed with 130 N over a floor with a coefficient of friction of 0.400.',
      unknown: 'a',
      inputs: { F: '130 N', m: '25.0 kg', mu: '0.400', g: '9.81 m/s^2' },
      expectedSiValues: [1.276],
    },
  }),
  defineFormula({
    id: 'apparent-weight',
    name: 'Support force during vertical acceleration',
    expression: 'N = m*(g + a)',
    variables: [
      defineVariable('N', 'Scale reading or rope tension', 'forceMagnitude', {
        limitReason: 'A scale or a rope cannot make a load drop faster than free fall.',
      }),
      defineVariable('m', 'Mass', 'mass'),
      defineVariable('g', 'Gravitational acceleration', 'gravity'),
      defineVariable('a', 'Upward acceleration', 'acceleration'),
    ],
    solvable: { m: 'N/(g + a)', g: 'N/m - a', a: 'N/m - g' },
    ignores: ['Air resistance', 'The mass of the rope'],
    keywords: ['apparent weight', 'elevator', 'scale reading', 'cable tension'],
    example: {
      situation:
        'A 64.0 kg passenger stands on a scale in an elevator that accelerates upward at 1.10 m/s².',
      unknown: 'N',
      inputs: { m: '64.0 kg', g: '9.81 m/s^2', a: '1.10 m/s^2' },
      expectedSiValues: [698.24],
    },
  }),
  defineFormula({
    id: 'atwood-acceleration',
    name: 'Acceleration of an Atwood machine',
    expression: 'a = (m_1 - m_2)/(m_1 + m_2)*g',
    variables: [
      defineVariable('a', 'Downward acceleration of the first mass', 'acceleration'),
      defineVariable('m_1', 'First mass', 'mass'),
      defineVariable('m_2', 'Second mass', 'mass'),
      defineVariable('g', 'Gravitational acceleration', 'gravity'),
    ],
    solvable: {
      m_1: 'm_2*(g + a)/(g - a)',
      m_2: 'm_1*(g - a)/(g + a)',
      g: 'a*(m_1 + m_2)/(m_1 - m_2)',
    },
    ignores: ['The mass and friction of the pulley', 'The mass and stretch of the string'],
    keywords: ['pulley', 'two hanging masses', 'counterweight'],
    example: {
      situation: 'Masses of 0.550 kg and 0.450 kg hang on either side of a pulley.',
      unknown: 'a',
      inputs: { m_1: '0.550 kg', m_2: '0.450 kg', g: '9.81 m/s^2' },
      expectedSiValues: [0.981],
    },
  }),
  defineFormula({
    id: 'atwood-tension',
    name: 'Tension in an Atwood machine',
    expression: 'T = 2*m_1*m_2*g/(m_1 + m_2)',
    variables: [
      defineVariable('T', 'Tension', 'forceMagnitude'),
      defineVariable('m_1', 'First mass', 'mass'),
      defineVariable('m_2', 'Second mass', 'mass'),
      defineVariable('g', 'Gravitational acceleration', 'gravity'),
    ],
    solvable: {
      m_1: 'T*m_2/(2*m_2*g - T)',
      m_2: 'T*m_1/(2*m_1*g - T)',
      g: 'T*(m_1 + m_2)/(2*m_1*m_2)',
    },
    ignores: ['The mass and friction of the pulley', 'The mass and stretch of the string'],
    keywords: ['pulley', 'string tension', 'two hanging masses', 'tension in a rope'],
    example: {
      situation: 'A 12.0 kg bucket and an 8.00 kg bucket hang freely from one rope over a pulley.',
      unknown: 'T',
      inputs: { m_1: '12.0 kg', m_2: '8.00 kg', g: '9.81 m/s^2' },
      expectedSiValues: [94.176],
    },
  }),
  defineFormula({
    id: 'table-pulley-acceleration',
    name: 'Block pulled by a hanging mass',
    expression: 'a = (m_2 - mu*m_1)/(m_1 + m_2)*g',
    variables: [
      defineVariable('a', 'Acceleration', 'acceleration'),
      defineVariable('m_1', 'Mass on the table', 'mass'),
      defineVariable('m_2', 'Hanging mass', 'mass'),
      defineVariable('mu', 'Coefficient of kinetic friction', 'frictionCoefficient'),
      defineVariable('g', 'Gravitational acceleration', 'gravity'),
    ],
    solvable: {
      a: {
        expression: '(m_2 - mu*m_1)/(m_1 + m_2)*g',
        meaning:
          'This holds while the hanging mass descends. If the value is negative, a moving system slows and a resting one stays put.',
      },
      m_1: 'm_2*(g - a)/(a + mu*g)',
      m_2: 'm_1*(a + mu*g)/(g - a)',
      mu: '(m_2*g - (m_1 + m_2)*a)/(m_1*g)',
      g: 'a*(m_1 + m_2)/(m_2 - mu*m_1)',
    },
    ignores: ['Static friction before the slide starts', 'The mass of the pulley and the string'],
    keywords: ['modified Atwood machine', 'table and pulley', 'connected bodies'],
    example: {
      situation:
        'A 0.400 kg hanging mass drags a 1.10 kg block over a table with a coefficient of friction of 0.200.',
      unknown: 'a',
      inputs: { m_1: '1.10 kg', m_2: '0.400 kg', mu: '0.200', g: '9.81 m/s^2' },
      expectedSiValues: [1.1772],
    },
  }),
  defineFormula({
    id: 'contact-force-two-blocks',
    name: 'Force between two pushed blocks',
    expression: 'F_c = m_2/(m_1 + m_2)*F',
    variables: [
      defineVariable('F_c', 'Force on the second block', 'forceMagnitude'),
      defineVariable('F', 'Push on the first block', 'forceMagnitude'),
      defineVariable('m_1', 'First mass', 'mass'),
      defineVariable('m_2', 'Second mass', 'mass'),
    ],
    solvable: { F: 'F_c*(m_1 + m_2)/m_2', m_1: 'm_2*(F - F_c)/F_c', m_2: 'm_1*F_c/(F - F_c)' },
    ignores: ['Different friction coefficients under the two blocks', 'Any give at the contact'],
    keywords: ['contact force', 'third law', 'tow bar', 'coupling'],
    example: {
      situation: 'A 90.0 N push on a 20.0 kg cart also moves the 10.0 kg cart in front of it.',
      unknown: 'F_c',
      inputs: { F: '90.0 N', m_1: '20.0 kg', m_2: '10.0 kg' },
      expectedSiValues: [30],
    },
  }),
  defineFormula({
    id: 'normal-force-angled-pull',
    name: 'Normal force under an angled pull',
    expression: 'N = m*g - F*sin(theta)',
    variables: [
      defineVariable('N', 'Normal force', 'forceMagnitude', {
        limitReason: 'A floor can only push. A stronger pull lifts the object off it.',
      }),
      defineVariable('m', 'Mass', 'mass'),
      defineVariable('g', 'Gravitational acceleration', 'gravity'),
      defineVariable('F', 'Pull', 'forceMagnitude'),
      defineVariable('theta', 'Angle above the horizontal', 'angle', {
        min: -Math.PI / 2,
        max: Math.PI / 2,
      }),
    ],
    solvable: {
      m: '(N + F*sin(theta))/g',
      g: '(N + F*sin(theta))/m',
      F: '(m*g - N)/sin(theta)',
      theta: 'asin((m*g - N)/F)',
    },
    noRealSolutionReason: {
      theta: 'The pull is too weak to change the normal force by that much.',
    },
    ignores: ['Any slope in the floor', 'Tipping of the object'],
    keywords: ['pulling a sled', 'rope at an angle', 'pushing down'],
    example: {
      situation: 'A 22.0 kg suitcase is pulled with 70.0 N at 45.0° above the floor.',
      unknown: 'N',
      inputs: { m: '22.0 kg', g: '9.81 m/s^2', F: '70.0 N', theta: '45.0 deg' },
      expectedSiValues: [166.323],
    },
  }),
];
