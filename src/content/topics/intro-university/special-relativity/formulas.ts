import { defineFormula } from '@/domain/solver/formula';
import { defineVariable } from '@/domain/units/variable';

export const formulas = [
  defineFormula({
    id: 'lorentz-factor',
    name: 'Lorentz factor',
    expression: 'gamma = 1/sqrt(1 - v^2/speedOfLight^2)',
    variables: [
      defineVariable('gamma', 'Lorentz factor', 'lorentzFactor'),
      defineVariable('v', 'Speed', 'relativisticSpeed'),
    ],
    solvable: { v: 'speedOfLight*sqrt(1 - 1/gamma^2)' },
    ignores: ['Gravity', 'Any change in the speed'],
    keywords: ['gamma', 'relativistic factor', 'beta'],
    example: {
      situation: 'Protons in a cancer therapy beam move at 0.550c.',
      unknown: 'gamma',
      inputs: { v: '0.550 c' },
      expectedSiValues: [1.19737],
    },
  }),
  defineFormula({
    id: 'time-dilation',
    name: 'Time dilation',
    expression: 'Delta_t = Delta_t_0/sqrt(1 - v^2/speedOfLight^2)',
    variables: [
      defineVariable('Delta_t', 'Time measured by the observer', 'time'),
      defineVariable('Delta_t_0', 'Proper time on the moving clock', 'time'),
      defineVariable('v', 'Relative speed', 'relativisticSpeed'),
    ],
    solvable: {
      Delta_t_0: 'Delta_t*sqrt(1 - v^2/speedOfLight^2)',
      v: 'speedOfLight*sqrt(1 - (Delta_t_0/Delta_t)^2)',
    },
    noRealSolutionReason: {
      v: 'The proper time is the shortest that anyone measures. Check whether the two times are swapped.',
    },
    ignores: ['Gravitational time dilation', "Any change in the clock's speed"],
    keywords: ['moving clock', 'proper time', 'twin paradox', 'muon lifetime'],
    example: {
      situation: 'A pion that lives 26.0 ns in its own frame crosses a lab at 0.920c.',
      unknown: 'Delta_t',
      inputs: { Delta_t_0: '26.0 ns', v: '0.920 c' },
      expectedSiValues: [6.63403e-8],
    },
  }),
  defineFormula({
    id: 'length-contraction',
    name: 'Length contraction',
    expression: 'L = L_0*sqrt(1 - v^2/speedOfLight^2)',
    variables: [
      defineVariable('L', 'Length measured by the observer', 'length'),
      defineVariable('L_0', 'Proper length', 'length'),
      defineVariable('v', 'Relative speed', 'relativisticSpeed'),
    ],
    solvable: { L_0: 'L/sqrt(1 - v^2/speedOfLight^2)', v: 'speedOfLight*sqrt(1 - (L/L_0)^2)' },
    noRealSolutionReason: {
      v: 'The proper length is the longest that anyone measures. Check whether the two lengths are swapped.',
    },
    ignores: [
      'Lengths across the motion, which do not change',
      'Light travel time, which alters what a camera sees',
    ],
    keywords: ['Lorentz contraction', 'proper length', 'moving rod'],
    example: {
      situation: 'An electron moves at 0.980c along a beam pipe that is 120 m long in the lab.',
      unknown: 'L',
      inputs: { L_0: '120 m', v: '0.980 c' },
      expectedSiValues: [23.8797],
    },
  }),
  defineFormula({
    id: 'relativistic-velocity-addition',
    name: 'Relativistic velocity addition',
    expression: 'u = (v + u_prime)/(1 + v*u_prime/speedOfLight^2)',
    variables: [
      defineVariable('u', 'Velocity in the lab frame', 'velocity', { defaultUnit: 'c' }),
      defineVariable('v', 'Velocity of the moving frame', 'relativisticVelocity'),
      defineVariable('u_prime', 'Velocity in the moving frame', 'velocity', { defaultUnit: 'c' }),
    ],
    solvable: {
      v: '(u - u_prime)/(1 - u*u_prime/speedOfLight^2)',
      u_prime: '(u - v)/(1 - u*v/speedOfLight^2)',
    },
    ignores: ['Velocity components across the line of motion', 'Acceleration of either frame'],
    keywords: ['velocity transformation', 'relative velocity', 'composition of velocities'],
    example: {
      situation: 'A nucleus moving at 0.400c emits an electron forward at 0.850c in its own frame.',
      unknown: 'u',
      inputs: { v: '0.400 c', u_prime: '0.850 c' },
      expectedSiValues: [2.79657e8],
    },
  }),
  defineFormula({
    id: 'lorentz-transformation-position',
    name: 'Lorentz transformation of position',
    expression: 'x_prime = (x - v*t)/sqrt(1 - v^2/speedOfLight^2)',
    variables: [
      defineVariable('x_prime', 'Position in the moving frame', 'displacement'),
      defineVariable('x', 'Position in the lab frame', 'displacement'),
      defineVariable('t', 'Time in the lab frame', 'signedTime'),
      defineVariable('v', 'Velocity of the moving frame', 'relativisticVelocity'),
    ],
    solvable: {
      x: 'x_prime*sqrt(1 - v^2/speedOfLight^2) + v*t',
      t: '(x - x_prime*sqrt(1 - v^2/speedOfLight^2))/v',
      v: [
        {
          expression:
            'speedOfLight*(x*speedOfLight*t - x_prime*sqrt(x_prime^2 + speedOfLight^2*t^2 - x^2))/(x_prime^2 + speedOfLight^2*t^2)',
          meaning: 'In this frame the event comes after the origins pass each other.',
        },
        {
          expression:
            'speedOfLight*(x*speedOfLight*t + x_prime*sqrt(x_prime^2 + speedOfLight^2*t^2 - x^2))/(x_prime^2 + speedOfLight^2*t^2)',
          meaning: 'In this frame the event comes before the origins pass each other.',
        },
      ],
    },
    noRealSolutionReason: {
      v: 'No frame puts the event closer to its origin than the proper distance.',
    },
    ignores: [
      'Frames whose origins do not coincide at time zero',
      'Relative motion off the $x$ axis',
    ],
    keywords: ['boost', 'event', 'coordinates', 'reference frame'],
    example: {
      situation:
        'A beacon flashes at 900 m and 2.00 µs, as a probe passes along that axis at 0.600c.',
      unknown: 'x_prime',
      inputs: { x: '900 m', t: '2.00 us', v: '0.600 c' },
      expectedSiValues: [675.311],
    },
  }),
  defineFormula({
    id: 'lorentz-transformation-time',
    name: 'Lorentz transformation of time',
    expression: 't_prime = (t - v*x/speedOfLight^2)/sqrt(1 - v^2/speedOfLight^2)',
    variables: [
      defineVariable('t_prime', 'Time in the moving frame', 'signedTime'),
      defineVariable('t', 'Time in the lab frame', 'signedTime'),
      defineVariable('x', 'Position in the lab frame', 'displacement'),
      defineVariable('v', 'Velocity of the moving frame', 'relativisticVelocity'),
    ],
    solvable: {
      t: 't_prime*sqrt(1 - v^2/speedOfLight^2) + v*x/speedOfLight^2',
      x: 'speedOfLight^2*(t - t_prime*sqrt(1 - v^2/speedOfLight^2))/v',
      v: [
        {
          expression:
            'speedOfLight^2*(x*t - t_prime*sqrt(x^2 + speedOfLight^2*(t_prime^2 - t^2)))/(x^2 + speedOfLight^2*t_prime^2)',
          meaning: 'In this frame the event lies on the positive side of the origin.',
        },
        {
          expression:
            'speedOfLight^2*(x*t + t_prime*sqrt(x^2 + speedOfLight^2*(t_prime^2 - t^2)))/(x^2 + speedOfLight^2*t_prime^2)',
          meaning: 'In this frame the event lies on the negative side of the origin.',
        },
      ],
    },
    noRealSolutionReason: { v: 'No frame measures less time than the proper time.' },
    ignores: [
      'Frames whose origins do not coincide at time zero',
      'Relative motion off the $x$ axis',
    ],
    keywords: ['boost', 'relativity of simultaneity', 'event', 'reference frame'],
    example: {
      situation:
        'Two lamps 600 m apart flash together, and a probe flies from the first toward the second at 0.800c.',
      unknown: 't_prime',
      inputs: { t: '0 s', x: '600 m', v: '0.800 c' },
      expectedSiValues: [-2.66851e-6],
    },
  }),
  defineFormula({
    id: 'rest-energy',
    name: 'Mass–energy equivalence',
    expression: 'E_0 = m*speedOfLight^2',
    variables: [
      defineVariable('E_0', 'Rest energy', 'energyMagnitude'),
      defineVariable('m', 'Mass', 'particleMass'),
    ],
    solvable: { m: 'E_0/speedOfLight^2' },
    ignores: ['Kinetic energy of the body as a whole'],
    keywords: ['E=mc2', 'rest energy', 'Einstein', 'annihilation', 'mass to energy'],
    example: {
      situation: 'A positron of mass 9.109 × 10⁻³¹ kg comes to rest in a PET scanner.',
      unknown: 'E_0',
      inputs: { m: '9.109e-31 kg' },
      expectedSiValues: [8.18676e-14],
    },
  }),
  defineFormula({
    id: 'relativistic-momentum',
    name: 'Relativistic momentum',
    expression: 'p = m*v/sqrt(1 - v^2/speedOfLight^2)',
    variables: [
      defineVariable('p', 'Momentum', 'momentum'),
      defineVariable('m', 'Mass', 'particleMass'),
      defineVariable('v', 'Velocity', 'relativisticVelocity'),
    ],
    solvable: {
      m: 'p*sqrt(1 - v^2/speedOfLight^2)/v',
      v: 'p*speedOfLight/sqrt(p^2 + m^2*speedOfLight^2)',
    },
    ignores: ['Massless particles, whose momentum is $E/c$'],
    keywords: ['gamma m v', 'fast particle', 'momentum'],
    example: {
      situation:
        'A proton of mass 1.673 × 10⁻²⁷ kg from a solar flare passes a satellite at 0.430c.',
      unknown: 'p',
      inputs: { m: '1.673e-27 kg', v: '0.430 c' },
      expectedSiValues: [2.3888e-19],
    },
  }),
  defineFormula({
    id: 'relativistic-kinetic-energy',
    name: 'Relativistic kinetic energy',
    expression: 'E_k = (1/sqrt(1 - v^2/speedOfLight^2) - 1)*m*speedOfLight^2',
    stableExpression: 'E_k = expm1(-log1p(-(v/speedOfLight)^2)/2)*m*speedOfLight^2',
    variables: [
      defineVariable('E_k', 'Kinetic energy', 'energyMagnitude'),
      defineVariable('m', 'Mass', 'particleMass'),
      defineVariable('v', 'Speed', 'relativisticSpeed'),
    ],
    solvable: {
      m: {
        expression: 'E_k/(speedOfLight^2*(1/sqrt(1 - v^2/speedOfLight^2) - 1))',
        stableExpression: 'E_k/(speedOfLight^2*expm1(-log1p(-(v/speedOfLight)^2)/2))',
      },
      v: {
        expression: 'speedOfLight*sqrt(1 - 1/(1 + E_k/(m*speedOfLight^2))^2)',
        stableExpression: 'speedOfLight*sqrt(-expm1(-2*log1p(E_k/(m*speedOfLight^2))))',
      },
    },
    ignores: ['Potential energy', 'Energy radiated while the particle speeds up'],
    keywords: ['gamma minus one', 'fast particle', 'accelerator', 'kinetic energy'],
    example: {
      situation: 'An electron of mass 9.109 × 10⁻³¹ kg moves down a microscope column at 0.700c.',
      unknown: 'E_k',
      inputs: { m: '9.109e-31 kg', v: '0.700 c' },
      expectedSiValues: [3.277e-14],
    },
  }),
  defineFormula({
    id: 'relativistic-doppler-wavelength',
    name: 'Relativistic Doppler shift in wavelength',
    expression: 'lambda_o = lambda_s*sqrt((1 + v/speedOfLight)/(1 - v/speedOfLight))',
    variables: [
      defineVariable('lambda_o', 'Observed wavelength', 'wavelength', { defaultUnit: 'nm' }),
      defineVariable('lambda_s', 'Emitted wavelength', 'wavelength', {
        commonValues: 'lightWavelength',
        defaultUnit: 'nm',
      }),
      defineVariable('v', 'Velocity (positive if receding)', 'relativisticVelocity'),
    ],
    solvable: {
      lambda_s: 'lambda_o*sqrt((1 - v/speedOfLight)/(1 + v/speedOfLight))',
      v: 'speedOfLight*(lambda_o^2 - lambda_s^2)/(lambda_o^2 + lambda_s^2)',
    },
    ignores: ['Motion across the line of sight', 'Gravitational and cosmological redshift'],
    keywords: ['redshift', 'blueshift', 'receding galaxy', 'Doppler effect for light'],
    example: {
      situation: 'Gas in a jet receding at 0.260c emits hydrogen light of wavelength 656 nm.',
      unknown: 'lambda_o',
      inputs: { lambda_s: '656 nm', v: '0.260 c' },
      expectedSiValues: [8.55999e-7],
    },
  }),
];
