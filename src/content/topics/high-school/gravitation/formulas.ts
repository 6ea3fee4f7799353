import { defineFormula } from '@/domain/solver/formula';
import { defineVariable } from '@/domain/units/variable';

export const formulas = [
  defineFormula({
    id: 'universal-gravitation',
    name: "Newton's law of gravitation",
    expression: 'F = gravitationalConstant*m_1*m_2/r^2',
    variables: [
      defineVariable('F', 'Gravitational force', 'forceMagnitude'),
      defineVariable('m_1', 'First mass', 'mass', { commonValues: 'astronomicalMass' }),
      defineVariable('m_2', 'Second mass', 'mass', { commonValues: 'astronomicalMass' }),
      defineVariable('r', 'Distance between centers', 'length', { commonValues: 'orbitalRadius' }),
    ],
    solvable: {
      m_1: 'F*r^2/(gravitationalConstant*m_2)',
      m_2: 'F*r^2/(gravitationalConstant*m_1)',
      r: 'sqrt(gravitationalConstant*m_1*m_2/F)',
    },
    ignores: ['Bodies that are not spherical', 'The pull of other bodies', 'General relativity'],
    keywords: [
      'gravitational force',
      'inverse square',
      'attraction',
      'gravity between two objects',
    ],
    example: {
      situation: 'A 1350 kg probe hovers 920 m from the center of a 7.30 × 10¹⁰ kg asteroid.',
      unknown: 'F',
      inputs: { m_1: '7.30e10 kg', m_2: '1350 kg', r: '920 m' },
      expectedSiValues: [0.00777118],
    },
  }),
  defineFormula({
    id: 'gravitational-field',
    name: 'Gravitational field strength',
    expression: 'g = gravitationalConstant*M/r^2',
    variables: [
      defineVariable('g', 'Field strength', 'gravitationalField', { commonValues: 'gravity' }),
      defineVariable('M', 'Mass of the body', 'astronomicalMass'),
      defineVariable('r', 'Distance from its center', 'astronomicalDistance', {
        defaultUnit: 'km',
        commonValues: 'astronomicalRadius',
      }),
    ],
    solvable: { M: 'g*r^2/gravitationalConstant', r: 'sqrt(gravitationalConstant*M/g)' },
    ignores: ['The spin and bulge of the body', 'Points inside the body'],
    keywords: ['surface gravity', 'acceleration due to gravity', 'mass of a planet'],
    example: {
      situation: 'A lander sits on Triton, a moon of mass 2.14 × 10²² kg and radius 1353 km.',
      unknown: 'g',
      inputs: { M: '2.14e22 kg', r: '1353 km' },
      expectedSiValues: [0.780232],
    },
  }),
  defineFormula({
    id: 'gravity-at-altitude',
    name: 'Gravity at an altitude',
    expression: 'g_h = g*(R/(R + h))^2',
    variables: [
      defineVariable('g_h', 'Gravity at the altitude', 'gravitationalField'),
      defineVariable('g', 'Gravity at the surface', 'gravity'),
      defineVariable('R', 'Radius of the planet', 'astronomicalDistance', {
        defaultUnit: 'km',
        commonValues: 'astronomicalRadius',
      }),
      defineVariable('h', 'Altitude', 'length', { defaultUnit: 'km' }),
    ],
    solvable: { g: 'g_h*((R + h)/R)^2', R: 'h/(sqrt(g/g_h) - 1)', h: 'R*(sqrt(g/g_h) - 1)' },
    ignores: ['The spin and bulge of the planet', 'The pull of other bodies'],
    keywords: ['weight in orbit', 'height above the surface'],
    example: {
      situation: 'A research rocket peaks 1150 km above Earth, whose radius is 6371 km.',
      unknown: 'g_h',
      inputs: { g: '9.81 m/s^2', R: '6371 km', h: '1150 km' },
      expectedSiValues: [7.03936],
    },
  }),
  defineFormula({
    id: 'gravitational-energy',
    name: 'Gravitational energy of two masses',
    expression: 'U = -gravitationalConstant*M*m/r',
    variables: [
      defineVariable('U', 'Potential energy', 'energy', {
        max: 0,
        limitReason: 'With zero at infinite distance, gravitational energy is always negative.',
      }),
      defineVariable('M', 'Mass of the central body', 'astronomicalMass'),
      defineVariable('m', 'Mass of the object', 'mass'),
      defineVariable('r', 'Distance between centers', 'astronomicalDistance', {
        defaultUnit: 'km',
        commonValues: 'astronomicalRadius',
      }),
    ],
    solvable: {
      M: '-U*r/(gravitationalConstant*m)',
      m: '-U*r/(gravitationalConstant*M)',
      r: '-gravitationalConstant*M*m/U',
    },
    ignores: ['Bodies that are not spherical', 'The pull of other bodies'],
    keywords: ['potential energy', 'negative energy', 'binding'],
    example: {
      situation:
        'A 750 kg satellite is 7200 km from the center of Earth, whose mass is 5.97 × 10²⁴ kg.',
      unknown: 'U',
      inputs: { M: '5.97e24 kg', m: '750 kg', r: '7200 km' },
      expectedSiValues: [-4.15058e10],
    },
  }),
  defineFormula({
    id: 'gravitational-potential',
    name: 'Gravitational potential',
    expression: 'V = -gravitationalConstant*M/r',
    variables: [
      defineVariable('V', 'Gravitational potential', 'gravitationalPotential', {
        max: 0,
        limitReason: 'With zero at infinite distance, gravitational potential is always negative.',
      }),
      defineVariable('M', 'Mass of the body', 'astronomicalMass'),
      defineVariable('r', 'Distance from its center', 'astronomicalDistance', {
        defaultUnit: 'km',
        commonValues: 'astronomicalRadius',
      }),
    ],
    solvable: { M: '-V*r/gravitationalConstant', r: '-gravitationalConstant*M/V' },
    ignores: ['Points inside the body', 'The potential of other bodies'],
    keywords: ['energy per kilogram', 'potential well'],
    example: {
      situation:
        'A lander rests 1737 km from the center of the Moon, whose mass is 7.35 × 10²² kg.',
      unknown: 'V',
      inputs: { M: '7.35e22 kg', r: '1737 km' },
      expectedSiValues: [-2.82419e6],
    },
  }),
  defineFormula({
    id: 'orbital-speed',
    name: 'Speed in a circular orbit',
    expression: 'v = sqrt(gravitationalConstant*M/r)',
    variables: [
      defineVariable('v', 'Orbital speed', 'speed'),
      defineVariable('M', 'Mass of the central body', 'astronomicalMass'),
      defineVariable('r', 'Orbit radius', 'astronomicalDistance', {
        defaultUnit: 'km',
        commonValues: 'orbitalRadius',
      }),
    ],
    solvable: { M: 'r*v^2/gravitationalConstant', r: 'gravitationalConstant*M/v^2' },
    ignores: ['The mass of the satellite', 'Atmospheric drag', 'An orbit that is not circular'],
    keywords: ['satellite', 'orbital velocity'],
    example: {
      situation:
        'A weather satellite circles 7200 km from the center of Earth, whose mass is 5.97 × 10²⁴ kg.',
      unknown: 'v',
      inputs: { M: '5.97e24 kg', r: '7200 km' },
      expectedSiValues: [7439.16],
    },
  }),
  defineFormula({
    id: 'escape-speed',
    name: 'Escape speed',
    expression: 'v = sqrt(2*gravitationalConstant*M/r)',
    variables: [
      defineVariable('v', 'Escape speed', 'speed'),
      defineVariable('M', 'Mass of the body', 'astronomicalMass'),
      defineVariable('r', 'Starting distance from its center', 'astronomicalDistance', {
        defaultUnit: 'km',
        commonValues: 'astronomicalRadius',
      }),
    ],
    solvable: { M: 'r*v^2/(2*gravitationalConstant)', r: '2*gravitationalConstant*M/v^2' },
    ignores: ['Atmospheric drag', 'The spin of the body', 'The pull of other bodies'],
    keywords: ['escape velocity', 'leave a planet'],
    example: {
      situation:
        'A geyser throws ice off Enceladus, a moon of mass 1.08 × 10²⁰ kg and radius 252 km.',
      unknown: 'v',
      inputs: { M: '1.08e20 kg', r: '252 km' },
      expectedSiValues: [239.183],
    },
  }),
  defineFormula({
    id: 'orbit-radius',
    name: 'Orbit radius from altitude',
    expression: 'r = R + h',
    variables: [
      defineVariable('r', 'Orbit radius', 'astronomicalDistance', {
        defaultUnit: 'km',
        commonValues: 'orbitalRadius',
      }),
      defineVariable('R', 'Radius of the planet', 'astronomicalDistance', {
        defaultUnit: 'km',
        commonValues: 'astronomicalRadius',
      }),
      defineVariable('h', 'Altitude', 'length', { defaultUnit: 'km' }),
    ],
    solvable: { R: 'r - h', h: 'r - R' },
    ignores: ["The planet's bulge and terrain"],
    keywords: ['height above the surface', 'distance from the center'],
    example: {
      situation: 'A navigation satellite flies 20200 km above Earth, whose radius is 6371 km.',
      unknown: 'r',
      inputs: { R: '6371 km', h: '20200 km' },
      expectedSiValues: [2.6571e7],
    },
  }),
  defineFormula({
    id: 'surface-gravity-from-density',
    name: 'Surface gravity from density',
    expression: 'g = 4/3*pi*gravitationalConstant*rho*R',
    variables: [
      defineVariable('g', 'Surface gravity', 'gravitationalField', { commonValues: 'gravity' }),
      defineVariable('rho', 'Mean density', 'density'),
      defineVariable('R', 'Radius', 'astronomicalDistance', {
        defaultUnit: 'km',
        commonValues: 'astronomicalRadius',
      }),
    ],
    solvable: {
      rho: '3*g/(4*pi*gravitationalConstant*R)',
      R: '3*g/(4*pi*gravitationalConstant*rho)',
    },
    ignores: ['The spin of the body', 'A shape that is not spherical'],
    keywords: ['planet', 'asteroid', 'mean density'],
    example: {
      situation: 'The dwarf planet Ceres has a mean density of 2160 kg/m³ and a radius of 470 km.',
      unknown: 'g',
      inputs: { rho: '2160 kg/m^3', R: '470 km' },
      expectedSiValues: [0.283822],
    },
  }),
  defineFormula({
    id: 'work-to-change-radius',
    name: 'Energy to move away from a planet',
    expression: 'Delta_U = gravitationalConstant*M*m*(1/r_1 - 1/r_2)',
    variables: [
      defineVariable('Delta_U', 'Change in potential energy', 'energy'),
      defineVariable('M', 'Mass of the planet', 'astronomicalMass'),
      defineVariable('m', 'Mass of the object', 'mass'),
      defineVariable('r_1', 'Initial distance from the center', 'astronomicalDistance', {
        canBeInfinite: true,
        defaultUnit: 'km',
        commonValues: 'astronomicalRadius',
      }),
      defineVariable('r_2', 'Final distance from the center', 'astronomicalDistance', {
        canBeInfinite: true,
        defaultUnit: 'km',
        commonValues: 'orbitalRadius',
        limitReason: 'With more than enough energy to escape, there is no final distance.',
      }),
    ],
    solvable: {
      M: 'Delta_U/(gravitationalConstant*m*(1/r_1 - 1/r_2))',
      m: 'Delta_U/(gravitationalConstant*M*(1/r_1 - 1/r_2))',
      r_1: '1/(1/r_2 + Delta_U/(gravitationalConstant*M*m))',
      r_2: '1/(1/r_1 - Delta_U/(gravitationalConstant*M*m))',
    },
    ignores: ['The kinetic energy needed to stay in orbit', 'Drag and the mass of any fuel'],
    keywords: ['change in gravitational potential energy', 'lift to orbit height'],
    example: {
      situation:
        'A 500 kg probe rises from 6371 km to 8000 km from the center of Earth, whose mass is 5.97 × 10²⁴ kg.',
      unknown: 'Delta_U',
      inputs: { M: '5.97e24 kg', m: '500 kg', r_1: '6371 km', r_2: '8000 km' },
      expectedSiValues: [6.36757e9],
    },
  }),
];
