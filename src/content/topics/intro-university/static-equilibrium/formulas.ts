import { defineFormula } from '@/domain/solver/formula';
import { defineVariable } from '@/domain/units/variable';

export const formulas = [
  defineFormula({
    id: 'seesaw-balance',
    name: 'Balancing two masses',
    expression: 'm_1*d_1 = m_2*d_2',
    variables: [
      defineVariable('m_1', 'First mass', 'mass'),
      defineVariable('d_1', 'First distance from the pivot', 'length'),
      defineVariable('m_2', 'Second mass', 'mass'),
      defineVariable('d_2', 'Second distance from the pivot', 'length'),
    ],
    solvable: { m_1: 'm_2*d_2/d_1', d_1: 'm_2*d_2/m_1', m_2: 'm_1*d_1/d_2', d_2: 'm_1*d_1/m_2' },
    ignores: ['The weight of a beam that is not pivoted at its center', 'Friction at the pivot'],
    keywords: ['seesaw', 'meter stick', 'beam balance', 'mobile'],
    example: {
      situation:
        "A crane's 9.00 t counterweight sits 12.0 m from the tower and balances a 3.60 t load.",
      unknown: 'd_2',
      inputs: { m_1: '9.00 t', d_1: '12.0 m', m_2: '3.60 t' },
      expectedSiValues: [30],
    },
  }),
  defineFormula({
    id: 'pivot-support-force',
    name: 'Force from the pivot of a balanced beam',
    expression: 'F_p = (m_1 + m_2)*g',
    variables: [
      defineVariable('F_p', 'Upward force from the pivot', 'forceMagnitude'),
      defineVariable('m_1', 'First mass', 'mass'),
      defineVariable('m_2', 'Second mass', 'mass'),
      defineVariable('g', 'Gravitational acceleration', 'gravity'),
    ],
    solvable: { m_1: 'F_p/g - m_2', m_2: 'F_p/g - m_1', g: 'F_p/(m_1 + m_2)' },
    ignores: ['The weight of the beam itself'],
    keywords: ['first condition of equilibrium', 'seesaw', 'support force'],
    example: {
      situation: 'A porter balances baskets of 14.0 kg and 9.00 kg on a light shoulder pole.',
      unknown: 'F_p',
      inputs: { m_1: '14.0 kg', m_2: '9.00 kg', g: '9.81 m/s^2' },
      expectedSiValues: [225.63],
    },
  }),
  defineFormula({
    id: 'beam-support-force',
    name: 'Support force under a loaded beam',
    expression: 'F_B = (m*x/L + M/2)*g',
    variables: [
      defineVariable('F_B', 'Force from support B', 'force'),
      defineVariable('m', 'Mass of the load', 'mass'),
      defineVariable('x', 'Position of the load from support A', 'displacement'),
      defineVariable('L', 'Distance between the supports', 'length'),
      defineVariable('M', 'Mass of the beam', 'mass'),
      defineVariable('g', 'Gravitational acceleration', 'gravity'),
    ],
    solvable: {
      m: 'L*(F_B/g - M/2)/x',
      x: 'L*(F_B/g - M/2)/m',
      L: 'm*x/(F_B/g - M/2)',
      M: '2*(F_B/g - m*x/L)',
      g: 'F_B/(m*x/L + M/2)',
    },
    ignores: [
      'A beam whose center is not midway between the supports',
      'Sagging',
      'Tipping, if the load is so far out that a support would have to pull down',
    ],
    keywords: ['reaction force', 'bridge', 'plank', 'scaffold'],
    example: {
      situation:
        'A 75.0 kg painter stands 1.00 m from support A on a 20.0 kg plank that spans 4.00 m.',
      unknown: 'F_B',
      inputs: { m: '75.0 kg', x: '1.00 m', L: '4.00 m', M: '20.0 kg', g: '9.81 m/s^2' },
      expectedSiValues: [282.038],
    },
  }),
  defineFormula({
    id: 'sagging-cable-tension',
    name: 'Tension in a sagging cable',
    expression: 'T = m*g/(2*sin(theta))',
    variables: [
      defineVariable('T', 'Tension', 'forceMagnitude'),
      defineVariable('m', 'Mass at the middle', 'mass'),
      defineVariable('g', 'Gravitational acceleration', 'gravity'),
      defineVariable('theta', 'Angle of the cable to the horizontal', 'angle', {
        min: 0,
        max: Math.PI / 2,
      }),
    ],
    solvable: { m: '2*T*sin(theta)/g', g: '2*T*sin(theta)/m', theta: 'asin(m*g/(2*T))' },
    noRealSolutionReason: {
      theta: 'Even two vertical cables would need more tension to hold this load.',
    },
    ignores: ['The weight of the cable', 'A load that is off center'],
    keywords: ['tightrope', 'slackline', 'clothesline', 'hanging sign'],
    example: {
      situation: 'An 18.0 kg traffic light hangs from the middle of a cable that sags by 8.00°.',
      unknown: 'T',
      inputs: { m: '18.0 kg', g: '9.81 m/s^2', theta: '8.00 deg' },
      expectedSiValues: [634.39],
    },
  }),
  defineFormula({
    id: 'two-cable-tension',
    name: 'Tension in one of two angled cables',
    expression: 'T_1 = m*g*cos(theta_2)/sin(theta_1 + theta_2)',
    variables: [
      defineVariable('T_1', 'Tension in the first cable', 'forceMagnitude'),
      defineVariable('m', 'Hanging mass', 'mass'),
      defineVariable('g', 'Gravitational acceleration', 'gravity'),
      defineVariable('theta_1', "First cable's angle to the horizontal", 'angle', {
        min: 0,
        max: Math.PI / 2,
      }),
      defineVariable('theta_2', "Second cable's angle to the horizontal", 'angle', {
        min: 0,
        max: Math.PI / 2,
      }),
    ],
    solvable: {
      m: 'T_1*sin(theta_1 + theta_2)/(g*cos(theta_2))',
      g: 'T_1*sin(theta_1 + theta_2)/(m*cos(theta_2))',
      theta_1: [
        {
          expression: 'asin(m*g*cos(theta_2)/T_1) - theta_2',
          meaning: 'The cables open wider than a right angle.',
        },
        {
          expression: 'pi - asin(m*g*cos(theta_2)/T_1) - theta_2',
          meaning: 'The cables open less than a right angle.',
        },
      ],
      theta_2: 'atan((m*g - T_1*sin(theta_1))/(T_1*cos(theta_1)))',
    },
    noRealSolutionReason: { theta_1: 'That tension is too small to hold the load at any angle.' },
    ignores: ['The weight and stretch of the cables'],
    keywords: ['hanging sign', 'unequal angles', 'three forces'],
    example: {
      situation: 'A 12.0 kg lamp hangs from cables at 50.0° and 25.0° to the horizontal.',
      unknown: 'T_1',
      inputs: { m: '12.0 kg', g: '9.81 m/s^2', theta_1: '50.0 deg', theta_2: '25.0 deg' },
      expectedSiValues: [110.454],
    },
  }),
  defineFormula({
    id: 'boom-cable-tension',
    name: 'Tension in the cable of a level boom',
    expression: 'T = (m + M/2)*g/sin(theta)',
    variables: [
      defineVariable('T', 'Tension', 'forceMagnitude'),
      defineVariable('m', 'Mass hung at the tip', 'mass'),
      defineVariable('M', 'Mass of the boom', 'mass'),
      defineVariable('g', 'Gravitational acceleration', 'gravity'),
      defineVariable('theta', 'Angle between cable and boom', 'angle', {
        min: 0,
        max: Math.PI / 2,
      }),
    ],
    solvable: {
      m: 'T*sin(theta)/g - M/2',
      M: '2*(T*sin(theta)/g - m)',
      g: 'T*sin(theta)/(m + M/2)',
      theta: 'asin(g*(m + M/2)/T)',
    },
    noRealSolutionReason: {
      theta: 'Even a vertical cable would need more tension to hold this boom.',
    },
    ignores: ['A boom that is not level and uniform', 'A cable that is not tied at the tip'],
    keywords: ['hinged beam', 'strut', 'shop sign'],
    example: {
      situation:
        'A 15.0 kg sign hangs at the tip of a level 6.00 kg boom held by a cable at 35.0°.',
      unknown: 'T',
      inputs: { m: '15.0 kg', M: '6.00 kg', g: '9.81 m/s^2', theta: '35.0 deg' },
      expectedSiValues: [307.858],
    },
  }),
  defineFormula({
    id: 'ladder-friction',
    name: 'Friction needed to hold a ladder',
    expression: 'mu_s = cos(theta)/(2*sin(theta))',
    variables: [
      defineVariable(
        'mu_s',
        'Smallest coefficient of friction at the floor',
        'frictionCoefficient',
      ),
      defineVariable('theta', 'Angle between ladder and floor', 'angle', {
        min: 0,
        max: Math.PI / 2,
      }),
    ],
    solvable: { theta: ['atan(1/(2*mu_s))', { expression: 'pi/2', whenZero: 'mu_s' }] },
    ignores: [
      'Friction at the wall',
      'Anyone standing on the ladder',
      'A ladder that is heavier at one end',
    ],
    keywords: ['leaning ladder', 'slipping angle', 'smooth wall'],
    example: {
      situation: 'A uniform ladder leans on a smooth wall at 65.0° to the floor.',
      unknown: 'mu_s',
      inputs: { theta: '65.0 deg' },
      expectedSiValues: [0.233154],
    },
  }),
  defineFormula({
    id: 'tipping-angle',
    name: 'Angle at which an object tips',
    expression: 'tan(theta) = w/(2*h)',
    variables: [
      defineVariable('theta', 'Tipping angle', 'angle', { min: 0, max: Math.PI / 2 }),
      defineVariable('w', 'Width of the base', 'length'),
      defineVariable('h', 'Height of the center of mass', 'length'),
    ],
    solvable: { theta: 'atan(w/(2*h))', w: '2*h*tan(theta)', h: 'w/(2*tan(theta))' },
    ignores: [
      'Sliding before it tips',
      'A center of mass that is off to one side',
      'Loads that shift as it tilts',
    ],
    keywords: ['stability', 'toppling', 'center of gravity', 'rollover'],
    example: {
      situation:
        "A van's wheels are 1.70 m apart, and its center of mass is 0.950 m above the road.",
      unknown: 'theta',
      inputs: { w: '1.70 m', h: '0.950 m' },
      expectedSiValues: [0.7299],
    },
  }),
  defineFormula({
    id: 'forearm-muscle-force',
    name: 'Force that holds a loaded lever',
    expression: 'F*d = (m_1*d_1 + m_2*d_2)*g',
    variables: [
      defineVariable('F', 'Holding force', 'forceMagnitude'),
      defineVariable('d', 'Distance from pivot to the force', 'length'),
      defineVariable('m_1', 'Mass of the arm', 'mass'),
      defineVariable('d_1', "Distance to the arm's center of mass", 'length'),
      defineVariable('m_2', 'Mass of the load', 'mass'),
      defineVariable('d_2', 'Distance to the load', 'length'),
      defineVariable('g', 'Gravitational acceleration', 'gravity'),
    ],
    solvable: {
      F: 'g*(m_1*d_1 + m_2*d_2)/d',
      d: 'g*(m_1*d_1 + m_2*d_2)/F',
      m_1: '(F*d/g - m_2*d_2)/d_1',
      d_1: '(F*d/g - m_2*d_2)/m_1',
      m_2: '(F*d/g - m_1*d_1)/d_2',
      d_2: '(F*d/g - m_1*d_1)/m_2',
      g: 'F*d/(m_1*d_1 + m_2*d_2)',
    },
    ignores: ['A holding force that is not vertical', 'Help from other muscles or supports'],
    keywords: ['biceps', 'forearm', 'muscle force', 'two loads'],
    example: {
      situation:
        'A muscle 4.50 cm from the elbow holds a 1.50 kg forearm centered at 15.0 cm and a 3.00 kg jug at 33.0 cm.',
      unknown: 'F',
      inputs: {
        d: '4.50 cm',
        m_1: '1.50 kg',
        d_1: '15.0 cm',
        m_2: '3.00 kg',
        d_2: '33.0 cm',
        g: '9.81 m/s^2',
      },
      expectedSiValues: [264.87],
    },
  }),
];
