import type { QuestionSet } from '@/domain/practice/templates/questionSet';

export const questions: QuestionSet = {
  topicId: 'central-forces',
  misconceptions: {
    'total-as-reduced': {
      title: 'Using the total mass as the reduced mass',
      hint: 'The total mass belongs to the motion of the center of mass. Both bodies respond to the force, so is their separation easier or harder to change than one body’s position?',
    },
    'fixed-partner': {
      title: 'Holding one of two bodies still',
      hint: 'The masses are comparable, so both bodies move. Which combination of the two masses governs their separation here?',
    },
    'barrier-sign': {
      title: 'Giving the barrier the wrong sign',
      hint: 'The centrifugal term is the kinetic energy of the sideways motion. Can that be negative?',
    },
    'ignored-barrier': {
      title: 'Leaving out the sideways motion',
      hint: 'The angular momentum is not zero, so some kinetic energy is always tied up in going around. How much at this distance?',
    },
    'angle-from-apoapsis': {
      title: 'Starting from the wrong end of the orbit',
      hint: 'In the orbit equation, $\\theta = 0$ is the closest point. Should the denominator be large or small there?',
    },
    'periapsis-as-p': {
      title: 'Taking the closest distance for p',
      hint: 'The semi-latus rectum is the distance at 90°, not at 0°. Put $\\theta = 0$ into the orbit equation to relate the two.',
    },
    'energy-sign': {
      title: 'Dropping the sign of a bound energy',
      hint: 'An eccentricity above 1 means escape. What sign does the total energy have here?',
    },
    'missing-root': {
      title: 'Stopping at the eccentricity squared',
      hint: 'The energy and the angular momentum give $e^2$ first. Have you finished?',
    },
    'circular-at-apsis': {
      title: 'Using a circular orbit’s energy at an apsis',
      hint: 'With that kinetic energy the body would stay at this distance. Does it?',
    },
    'speeds-subtract': {
      title: 'Subtracting speeds instead of energies',
      hint: 'Climbing out of the well costs a fixed energy per kilogram, not a fixed speed. Which quantities should you subtract?',
    },
    'circular-for-escape': {
      title: 'Using circular speed for escape speed',
      hint: 'Write the kinetic and the potential energy per kilogram. Which factor appears when you solve for $v^2$?',
    },
    'half-deflection': {
      title: 'Stopping at half of the deflection',
      hint: 'The path bends on the way in and again on the way out. Which angle does the tangent give?',
    },
    'ignored-eccentricity': {
      title: 'Treating an eccentric orbit as a circle',
      hint: 'The effect is strongest close in, so the shape matters. Which length of the ellipse belongs in the denominator?',
    },
    'any-force-closes': {
      title: 'Giving every central force Kepler’s orbits',
      hint: 'That result came from solving the orbit equation with a $1/r$ potential. Which law needed only the absence of torque?',
    },
    'any-force-period': {
      title: 'Applying the third law to any force',
      hint: 'Try a spring force, whose period is the same for every size of orbit. Does the rule survive?',
    },
    'turning-point-at-rest': {
      title: 'Reading no radial motion as no motion',
      hint: 'The effective potential describes only $r$. What does a nonzero $L$ say about $\\dot\\theta$?',
    },
    'no-net-force': {
      title: 'Treating the barrier as a real force',
      hint: 'The barrier is kinetic energy in disguise. In an inertial frame, which forces act on the body?',
    },
    'direction-sets-escape': {
      title: 'Thinking escape depends on direction',
      hint: 'Whether an orbit is bound depends on the sign of the energy. Does the direction of the velocity enter that?',
    },
    'barrier-adds-energy': {
      title: 'Counting the barrier as extra energy',
      hint: 'The centrifugal term is part of $\\tfrac12\\mu v^2$, not an addition to it. Compare the two total energies.',
    },
  },
  templates: [
    {
      id: 'diatomic-molecule',
      prompt:
        'The atoms of a {molecule} molecule have masses of {m_1} and {m_2}. What mass belongs in the one-body equation for their separation?',
      parameters: {},
      variants: [
        { molecule: 'nitric oxide', m_1: '14.0 u', m_2: '16.0 u' },
        { molecule: 'lithium fluoride', m_1: '7.02 u', m_2: '19.0 u' },
        { molecule: 'sodium chloride', m_1: '23.0 u', m_2: '35.0 u' },
        { molecule: 'silicon monoxide', m_1: '16.0 u', m_2: '28.0 u' },
      ],
      steps: [
        {
          text: 'The separation moves like one particle with the reduced mass.',
          formulaId: 'reduced-mass',
          unknown: 'mu',
        },
      ],
      answerUnit: 'u',
      hintRules: { 'total-as-reduced': 'm_1 + m_2', 'fixed-partner': 'm_1' },
    },
    {
      id: 'binary-companion',
      prompt:
        'A star of mass {m_1} and its companion orbit each other every {T}. The semi-major axis of their separation is {a}. What is the companion’s mass?',
      diagramId: 'central-forces/binary',
      parameters: {
        m_1: '1.40 to 2.00 step 0.10 Msun',
        T: '36.0 to 44.0 step 1.0 yr',
        a: '15.0 to 17.0 step 0.2 au',
      },
      constraints: ['m_2 > 0.3*m_1', 'm_2 < 0.8*m_1'],
      steps: [
        {
          text: 'The period gives the sum of the masses. Take away the known one.',
          formulaId: 'two-body-period',
          unknown: 'm_2',
        },
      ],
      answerUnit: 'Msun',
      tolerancePct: 6,
      hintRules: { 'fixed-partner': 'm_1 + m_2' },
    },
    {
      id: 'radial-speed',
      prompt:
        'A {mu} satellite of Earth has a total energy of {E} and an angular momentum of {L}. How fast is its distance from Earth’s center growing as it climbs through {r}?',
      parameters: {
        mu: '800 kg',
        E: '-11.00 to -9.00 step 0.50 GJ',
        L: '5.40e13 to 5.70e13 step 0.10e13 kg*m^2/s',
        r: '10000 to 14000 step 500 km',
      },
      steps: [
        {
          text: 'Earth is so heavy that the reduced mass is the satellite’s own. Find the force constant.',
          result: 'k',
          expression: 'gravitationalConstant*earthMass*mu',
          kind: 'inverseSquareStrength',
        },
        {
          text: 'Evaluate the effective potential at this distance.',
          formulaId: 'effective-potential',
          unknown: 'U_eff',
        },
        {
          text: 'What is left of the energy is radial kinetic energy.',
          result: 'v_r',
          expression: 'sqrt(2*(E - U_eff)/mu)',
          kind: 'speed',
        },
      ],
      answerUnit: 'km/s',
      tolerancePct: 4,
      hintRules: {
        'ignored-barrier': 'sqrt(2*(E + k/r)/mu)',
        'barrier-sign': 'sqrt(2*(E + k/r + L^2/(2*mu*r^2))/mu)',
      },
    },
    {
      id: 'comet-distance',
      prompt:
        'A comet with an eccentricity of {e} passes closest to the Sun at {r_p}. How far from the Sun is it after moving on through {theta}, as seen from the Sun?',
      parameters: {
        e: '0.55 to 0.95 step 0.05',
        r_p: '0.60 to 1.40 step 0.10 au',
        theta: '110 to 150 step 5 deg',
      },
      steps: [
        {
          text: 'The closest point, at an angle of zero, fixes the semi-latus rectum.',
          formulaId: 'orbit-equation',
          unknown: 'p',
          inputs: { r: 'r_p', theta: '0' },
        },
        {
          text: 'Use the orbit equation again at the new angle.',
          formulaId: 'orbit-equation',
          unknown: 'r',
        },
      ],
      answerUnit: 'au',
      hintRules: {
        'periapsis-as-p': 'r_p/(1 + e*cos(theta))',
        'angle-from-apoapsis': 'p/(1 - e*cos(theta))',
      },
    },
    {
      id: 'mars-orbiter-shape',
      prompt:
        'A {mu} orbiter moves in the potential $-k/r$ of Mars, with $k$ = {k}. Its total energy is {E} and its angular momentum is {L}. What is the eccentricity of its orbit?',
      parameters: {
        mu: '1200 kg',
        k: '5.14e16 N*m^2',
        E: '-2.60 to -1.40 step 0.10 GJ',
        L: '2.05e13 to 2.35e13 step 0.05e13 kg*m^2/s',
      },
      steps: [
        {
          text: 'The two conserved quantities fix the shape of the conic.',
          formulaId: 'eccentricity-from-energy',
          unknown: 'e',
        },
      ],
      hintRules: { 'energy-sign': 'sqrt(2 - e^2)', 'missing-root': 'e^2' },
    },
    {
      id: 'departure-speed',
      prompt:
        'A probe’s engine shuts down {r} from Earth’s center, at a speed of {v}. Ignoring the Sun and the Moon, what speed does it keep once it is far from Earth?',
      parameters: { r: '6600 to 7000 step 100 km', v: '11.4 to 13.0 step 0.2 km/s' },
      steps: [
        {
          text: 'The energy is positive, and far away all of it is kinetic.',
          formulaId: 'hyperbolic-excess-speed',
          unknown: 'v_inf',
          inputs: { M: 'earthMass' },
        },
      ],
      answerUnit: 'km/s',
      hintRules: {
        'speeds-subtract': 'v - sqrt(2*gravitationalConstant*earthMass/r)',
        'circular-for-escape': 'sqrt(v^2 - gravitationalConstant*earthMass/r)',
      },
    },
    {
      id: 'jupiter-flyby',
      prompt:
        'A probe approaches Jupiter, of mass {M}, from far away at {v_inf} relative to the planet. Its impact parameter is {b}. Through what angle is its velocity turned, in Jupiter’s frame?',
      parameters: {
        M: '1.90e27 kg',
        v_inf: '7.0 to 12.0 step 0.5 km/s',
        b: '1.5e6 to 3.5e6 step 0.5e6 km',
      },
      steps: [
        {
          text: 'The deflection is the angle between the incoming and outgoing directions of the hyperbola.',
          formulaId: 'gravitational-deflection',
          unknown: 'theta',
        },
      ],
      hintRules: { 'half-deflection': 'theta/2' },
    },
    {
      id: 'star-near-black-hole',
      prompt:
        'A star orbits a black hole of mass {M}, with a semi-major axis of {a} and an eccentricity of {e}. By what angle does general relativity advance its closest point on each orbit?',
      parameters: { M: '4.3e6 Msun', a: '800 to 1600 step 100 au', e: '0.70 to 0.90 step 0.02' },
      steps: [
        {
          text: 'The advance depends on the mass and on the semi-latus rectum $a(1 - e^2)$.',
          formulaId: 'perihelion-precession',
          unknown: 'Delta_phi',
        },
      ],
      answerUnit: 'arcmin',
      hintRules: {
        'ignored-eccentricity': 'Delta_phi*(1 - e^2)',
        'periapsis-as-p': 'Delta_phi*(1 + e)',
      },
    },
    {
      id: 'any-central-force',
      prompt:
        'A star moves in a spherical cluster, where the force is central but not an inverse square. Which of Kepler’s laws must still hold?',
      answer: 'Equal areas are swept in equal times',
      wrongChoices: {
        'any-force-closes': 'The orbit is an ellipse about one focus',
        'any-force-period': 'The period squared goes as the size cubed',
      },
      explanation:
        'The area law is conservation of angular momentum, which holds for any central force. The other two laws need the inverse square.',
    },
    {
      id: 'bottom-of-the-well',
      prompt:
        'A body with nonzero angular momentum has an energy equal to the minimum of its effective potential. How does it move?',
      answer: 'In a circle at a steady speed',
      wrongChoices: {
        'turning-point-at-rest': 'Not at all: it rests at that radius',
        'no-net-force': 'In a straight line at a steady speed',
      },
      explanation:
        'At the minimum, $r$ cannot change. The angle still advances at the constant rate $L/(\\mu r^2)$, so the path is a circle.',
    },
    {
      id: 'escape-direction',
      prompt:
        'Two probes leave the same point high above an airless moon, each slightly faster than the local escape speed. One heads straight outward and the other sideways. Which escapes?',
      answer: 'Both of them',
      wrongChoices: {
        'direction-sets-escape': 'Only the outward one',
        'barrier-adds-energy': 'Only the sideways one',
      },
      explanation:
        'They have the same positive energy, so neither has an outer turning point. Angular momentum changes the shape of the path, but not whether it is bound.',
    },
    {
      id: 'energy-at-periapsis',
      prompt:
        'A comet of mass $\\mu$ and angular momentum $L$ follows a long ellipse in the potential $-k/r$. At its closest distance $r$, its energy line meets the effective potential. What is its kinetic energy there?',
      answer: '$L^2/(2\\mu r^2)$',
      wrongChoices: {
        'turning-point-at-rest': 'Zero',
        'barrier-sign': '$-L^2/(2\\mu r^2)$',
        'circular-at-apsis': '$k/(2r)$',
      },
      explanation:
        'At a turning point only $\\dot r$ vanishes. The centrifugal term is the kinetic energy of the sideways motion, and here it is at its largest.',
    },
  ],
};
