import { defineFormula } from '@/domain/solver/formula';
import { defineVariable } from '@/domain/units/variable';

export const formulas = [
  defineFormula({
    id: 'effective-potential',
    name: 'Effective potential',
    expression: 'U_eff = L^2/(2*mu*r^2) - k/r',
    variables: [
      defineVariable('U_eff', 'Effective potential energy', 'energy'),
      defineVariable('L', 'Angular momentum', 'angularMomentum', { min: 0 }),
      defineVariable('mu', 'Reduced mass', 'mass'),
      defineVariable('r', 'Separation', 'length'),
      defineVariable('k', 'Force constant (GMm for gravity)', 'inverseSquareStrength'),
    ],
    solvable: {
      L: 'sqrt(2*mu*r^2*(U_eff + k/r))',
      mu: 'L^2/(2*r^2*(U_eff + k/r))',
      r: [
        {
          expression: 'L^2/(mu*k + sqrt(mu^2*k^2 + 2*mu*U_eff*L^2))',
          meaning: 'The inner turning point of an orbit with this energy.',
        },
        {
          expression: 'L^2/(mu*k - sqrt(mu^2*k^2 + 2*mu*U_eff*L^2))',
          meaning: 'The outer turning point of an orbit with this energy.',
        },
        { expression: '-k/U_eff', whenZero: 'L' },
      ],
      k: 'r*(L^2/(2*mu*r^2) - U_eff)',
    },
    noRealSolutionReason: {
      r: 'That energy lies below the bottom of the effective potential.',
      L: 'The effective potential cannot lie below the true potential.',
    },
    ignores: ['Forces that do not follow an inverse square', 'Relativistic corrections'],
    keywords: ['centrifugal barrier', 'radial motion', 'turning points'],
    example: {
      situation:
        'A 500 kg satellite with a force constant of 1.99 × 10¹⁷ N·m² and an angular momentum of 2.80 × 10¹³ kg·m²/s is at 9000 km.',
      unknown: 'U_eff',
      inputs: { L: '2.80e13 kg*m^2/s', mu: '500 kg', r: '9000 km', k: '1.99e17 N*m^2' },
      expectedSiValues: [-1.24321e10],
    },
  }),
  defineFormula({
    id: 'orbit-equation',
    name: 'Orbit equation',
    expression: 'r = p/(1 + e*cos(theta))',
    variables: [
      defineVariable('r', 'Distance from the focus', 'astronomicalDistance', { defaultUnit: 'km' }),
      defineVariable('p', 'Semi-latus rectum', 'astronomicalDistance', { defaultUnit: 'km' }),
      defineVariable('e', 'Eccentricity', 'coefficient'),
      defineVariable('theta', 'Angle from the closest point', 'angle', {
        min: 0,
        max: 2 * Math.PI,
      }),
    ],
    solvable: {
      p: 'r*(1 + e*cos(theta))',
      e: '(p - r)/(r*cos(theta))',
      theta: [
        { expression: 'acos((p - r)/(e*r))', meaning: 'Moving away from the closest point.' },
        { expression: '2*pi - acos((p - r)/(e*r))', meaning: 'Moving toward the closest point.' },
      ],
    },
    noRealSolutionReason: { theta: 'This orbit never passes through that distance.' },
    conditions: [
      {
        constraint: '1 + e*cos(theta) > 0',
        reason: 'This orbit is open and never reaches that angle.',
      },
    ],
    ignores: ['Precession caused by other bodies, an equatorial bulge or relativity'],
    keywords: ['conic section', 'true anomaly', 'ellipse', 'parabola', 'hyperbola'],
    example: {
      situation:
        'A satellite on an orbit with a semi-latus rectum of 12000 km and an eccentricity of 0.400 is 120° past perigee.',
      unknown: 'r',
      inputs: { p: '12000 km', e: '0.400', theta: '120 deg' },
      expectedSiValues: [1.5e7],
    },
  }),
  defineFormula({
    id: 'semi-latus-rectum',
    name: 'Orbit size from angular momentum',
    expression: 'p = L^2/(mu*k)',
    variables: [
      defineVariable('p', 'Semi-latus rectum', 'astronomicalDistance', { defaultUnit: 'km' }),
      defineVariable('L', 'Angular momentum', 'angularMomentum', { min: 0 }),
      defineVariable('mu', 'Reduced mass', 'mass'),
      defineVariable('k', 'Force constant (GMm for gravity)', 'inverseSquareStrength', { min: 0 }),
    ],
    solvable: { L: 'sqrt(mu*k*p)', mu: 'L^2/(k*p)', k: 'L^2/(mu*p)' },
    ignores: ['Forces that do not follow an inverse square'],
    keywords: ['semi-latus rectum', 'circular orbit radius', 'minimum of the effective potential'],
    example: {
      situation:
        'A 500 kg satellite has a force constant of 1.99 × 10¹⁷ N·m² and an angular momentum of 2.80 × 10¹³ kg·m²/s.',
      unknown: 'p',
      inputs: { L: '2.80e13 kg*m^2/s', mu: '500 kg', k: '1.99e17 N*m^2' },
      expectedSiValues: [7.8794e6],
    },
  }),
  defineFormula({
    id: 'eccentricity-from-energy',
    name: 'Eccentricity from energy and angular momentum',
    expression: 'e = sqrt(1 + 2*E*L^2/(mu*k^2))',
    variables: [
      defineVariable('e', 'Eccentricity', 'coefficient'),
      defineVariable('E', 'Total energy', 'energy'),
      defineVariable('L', 'Angular momentum', 'angularMomentum', { min: 0 }),
      defineVariable('mu', 'Reduced mass', 'mass'),
      defineVariable('k', 'Force constant (GMm for gravity)', 'inverseSquareStrength', { min: 0 }),
    ],
    solvable: {
      E: 'mu*k^2*(e^2 - 1)/(2*L^2)',
      L: 'sqrt(mu*k^2*(e^2 - 1)/(2*E))',
      mu: '2*E*L^2/(k^2*(e^2 - 1))',
      k: 'sqrt(2*E*L^2/(mu*(e^2 - 1)))',
    },
    noRealSolutionReason: {
      e: 'No orbit with this angular momentum has less energy than the circular one.',
      L: 'Negative energy needs an eccentricity below 1, and positive energy one above 1.',
      k: 'Negative energy needs an eccentricity below 1, and positive energy one above 1.',
    },
    ignores: ['Forces that do not follow an inverse square', 'Energy lost to drag or radiation'],
    keywords: ['orbit shape', 'bound and unbound orbits'],
    example: {
      situation:
        'A 500 kg satellite with a force constant of 1.99 × 10¹⁷ N·m² has an energy of −1.23 × 10¹⁰ J and an angular momentum of 2.80 × 10¹³ kg·m²/s.',
      unknown: 'e',
      inputs: { E: '-1.23e10 J', L: '2.80e13 kg*m^2/s', mu: '500 kg', k: '1.99e17 N*m^2' },
      expectedSiValues: [0.161133],
    },
  }),
  defineFormula({
    id: 'areal-velocity',
    name: 'Area swept out by an orbit',
    expression: 'A = L*t/(2*mu)',
    variables: [
      defineVariable('A', 'Area swept out', 'area'),
      defineVariable('L', 'Angular momentum', 'angularMomentum', { min: 0 }),
      defineVariable('t', 'Time', 'time'),
      defineVariable('mu', 'Reduced mass', 'mass'),
    ],
    solvable: { L: '2*mu*A/t', t: '2*mu*A/L', mu: 'L*t/(2*A)' },
    ignores: ['Any force that does not point along the line between the bodies'],
    keywords: ["Kepler's second law", 'areal velocity', 'equal areas'],
    example: {
      situation:
        'A 500 kg satellite with an angular momentum of 2.80 × 10¹³ kg·m²/s is tracked for 10.0 min.',
      unknown: 'A',
      inputs: { L: '2.80e13 kg*m^2/s', t: '10.0 min', mu: '500 kg' },
      expectedSiValues: [1.68e13],
    },
  }),
  defineFormula({
    id: 'two-body-period',
    name: 'Period of a binary system',
    expression: 'T = 2*pi*sqrt(a^3/(gravitationalConstant*(m_1 + m_2)))',
    variables: [
      defineVariable('T', 'Orbital period', 'time', { defaultUnit: 'd' }),
      defineVariable('a', 'Semi-major axis of the separation', 'astronomicalDistance', {
        defaultUnit: 'km',
        commonValues: 'orbitalRadius',
      }),
      defineVariable('m_1', 'First mass', 'astronomicalMass'),
      defineVariable('m_2', 'Second mass', 'astronomicalMass'),
    ],
    solvable: {
      a: 'cbrt(gravitationalConstant*T^2*(m_1 + m_2)/(4*pi^2))',
      m_1: '4*pi^2*a^3/(gravitationalConstant*T^2) - m_2',
      m_2: '4*pi^2*a^3/(gravitationalConstant*T^2) - m_1',
    },
    ignores: ['Tides and mass transfer', 'Gravitational radiation'],
    keywords: ['binary star', "Kepler's third law with both masses", 'total mass'],
    example: {
      situation:
        'Pluto, at 1.30 × 10²² kg, and Charon, at 1.59 × 10²¹ kg, circle each other 19600 km apart.',
      unknown: 'T',
      inputs: { a: '19600 km', m_1: '1.30e22 kg', m_2: '1.59e21 kg' },
      expectedSiValues: [552502],
    },
  }),
  defineFormula({
    id: 'hyperbolic-excess-speed',
    name: 'Speed left after escaping',
    expression: 'v_inf = sqrt(v^2 - 2*gravitationalConstant*M/r)',
    variables: [
      defineVariable('v_inf', 'Speed far away', 'speed', { defaultUnit: 'km/s' }),
      defineVariable('v', 'Speed now', 'speed', { defaultUnit: 'km/s' }),
      defineVariable('M', 'Mass of the central body', 'astronomicalMass'),
      defineVariable('r', 'Current distance from the center', 'astronomicalDistance', {
        defaultUnit: 'km',
        commonValues: 'astronomicalRadius',
      }),
    ],
    solvable: {
      v: 'sqrt(2*gravitationalConstant*M/r + v_inf^2)',
      M: 'r*(v^2 - v_inf^2)/(2*gravitationalConstant)',
      r: '2*gravitationalConstant*M/(v^2 - v_inf^2)',
    },
    noRealSolutionReason: { v_inf: 'That is below the escape speed, so the orbit is bound.' },
    ignores: ['The pull of other bodies, including the Sun', 'Any further thrust'],
    keywords: ['hyperbolic excess velocity', 'unbound orbit', 'v infinity'],
    example: {
      situation:
        'A probe moves at 11.5 km/s, 6700 km from the center of Earth, whose mass is 5.97 × 10²⁴ kg.',
      unknown: 'v_inf',
      inputs: { v: '11.5 km/s', M: '5.97e24 kg', r: '6700 km' },
      expectedSiValues: [3648.01],
    },
  }),
  defineFormula({
    id: 'gravitational-deflection',
    name: 'Deflection in a flyby',
    expression: 'tan(theta/2) = gravitationalConstant*M/(b*v_inf^2)',
    variables: [
      defineVariable('theta', 'Deflection angle', 'angle', { min: 0, max: Math.PI }),
      defineVariable('M', 'Mass of the planet', 'astronomicalMass'),
      defineVariable('b', 'Impact parameter', 'astronomicalDistance', { defaultUnit: 'km' }),
      defineVariable('v_inf', 'Approach speed far away', 'speed', { defaultUnit: 'km/s' }),
    ],
    solvable: {
      theta: '2*atan(gravitationalConstant*M/(b*v_inf^2))',
      M: 'b*v_inf^2*tan(theta/2)/gravitationalConstant',
      b: 'gravitationalConstant*M/(v_inf^2*tan(theta/2))',
      v_inf: 'sqrt(gravitationalConstant*M/(b*tan(theta/2)))',
    },
    ignores: ['Hitting the planet or its atmosphere', 'Recoil of the planet', 'General relativity'],
    keywords: ['gravity assist', 'scattering angle', 'impact parameter', 'slingshot'],
    example: {
      situation:
        'A probe approaches Venus, of mass 4.87 × 10²⁴ kg, at 6.00 km/s with an impact parameter of 15000 km.',
      unknown: 'theta',
      inputs: { M: '4.87e24 kg', b: '15000 km', v_inf: '6.00 km/s' },
      expectedSiValues: [1.08366],
    },
  }),
  defineFormula({
    id: 'perihelion-precession',
    name: 'Relativistic precession of an orbit',
    expression: 'Delta_phi = 6*pi*gravitationalConstant*M/(speedOfLight^2*a*(1 - e^2))',
    variables: [
      defineVariable('Delta_phi', 'Advance per orbit', 'angle', { min: 0, defaultUnit: 'arcsec' }),
      defineVariable('M', 'Mass of the central body', 'astronomicalMass'),
      defineVariable('a', 'Semi-major axis', 'astronomicalDistance', {
        defaultUnit: 'km',
        commonValues: 'orbitalRadius',
      }),
      defineVariable('e', 'Eccentricity', 'coefficient', {
        max: 1,
        isMaxExclusive: true,
        limitReason: 'A closed orbit has an eccentricity from 0 up to 1.',
      }),
    ],
    solvable: {
      M: 'speedOfLight^2*a*Delta_phi*(1 - e^2)/(6*pi*gravitationalConstant)',
      a: '6*pi*gravitationalConstant*M/(speedOfLight^2*Delta_phi*(1 - e^2))',
      e: 'sqrt(1 - 6*pi*gravitationalConstant*M/(speedOfLight^2*a*Delta_phi))',
    },
    noRealSolutionReason: { e: 'Even a circular orbit of this size advances by more than that.' },
    ignores: [
      'The larger precession caused by other planets',
      'Higher-order terms close to a compact star',
    ],
    keywords: ['perihelion of Mercury', 'general relativity', 'apsidal advance'],
    example: {
      situation:
        'Mercury orbits the Sun, of mass 1.99 × 10³⁰ kg, with a semi-major axis of 5.79 × 10⁷ km and an eccentricity of 0.206.',
      unknown: 'Delta_phi',
      inputs: { M: '1.99e30 kg', a: '5.79e7 km', e: '0.206' },
      expectedSiValues: [5.02426e-7],
    },
  }),
];
