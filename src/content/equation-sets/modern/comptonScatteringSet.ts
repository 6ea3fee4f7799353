import type { EquationSet } from '@/domain/solver/equationSet';
import { defineVariable } from '@/domain/units/variable';

import { bindFormula } from '../bindFormula';
import { combineEquations } from '../combineEquations';
import { defineQuantity } from '../defineQuantity';

export const comptonScatteringSet: EquationSet = {
  id: 'compton-scattering',
  name: 'Compton scattering',
  branch: 'modern',
  stage: 'advanced-university',
  summary:
    'A photon bounces off an electron, hands it some energy and leaves with a longer wavelength.',
  keywords: ['X-ray', 'gamma ray', 'recoil electron', 'wavelength shift', 'photon'],
  assumptions: ['The electron is free and starts at rest', 'The photon scatters once'],
  diagramId: 'quantum-situations/compton-scattering',
  variables: [
    defineVariable('lambda', 'Incoming wavelength', 'wavelength', { defaultUnit: 'pm' }),
    defineVariable('theta', 'Scattering angle', 'angle', { min: 0, max: Math.PI }),
    defineVariable('lambda_prime', 'Scattered wavelength', 'wavelength', { defaultUnit: 'pm' }),
    defineVariable('Delta_lambda', 'Wavelength shift', 'wavelength', { defaultUnit: 'pm' }),
    defineVariable('E', 'Incoming photon energy', 'energyMagnitude', { defaultUnit: 'keV' }),
    defineVariable('E_prime', 'Scattered photon energy', 'energyMagnitude', { defaultUnit: 'keV' }),
    defineVariable('K', 'Kinetic energy of the electron', 'energyMagnitude', {
      defaultUnit: 'keV',
    }),
    defineVariable('p', 'Momentum of the electron', 'momentumMagnitude'),
    defineVariable('v', 'Speed of the electron', 'relativisticSpeed'),
    defineVariable('phi', 'Recoil angle of the electron', 'angle', { min: 0, max: Math.PI / 2 }),
  ],
  equations: [
    bindFormula('compton-shift'),
    bindFormula('compton-scattered-wavelength'),
    defineQuantity('Wavelength shift', 'Delta_lambda = lambda_prime - lambda'),
    bindFormula('photon-energy-wavelength'),
    bindFormula('photon-energy-wavelength', { E: 'E_prime', lambda: 'lambda_prime' }),
    defineQuantity('Conservation of energy', 'K = E - E_prime'),
    bindFormula('momentum-from-kinetic-energy', { m: 'electronMass' }),
    bindFormula('relativistic-kinetic-energy', { E_k: 'K', m: 'electronMass' }),
    defineQuantity(
      'Direction of the recoil',
      'cos(phi) = K/(p*speedOfLight)*(1 + electronMass*speedOfLight^2/E)',
      { optionalSymbol: 'phi' },
    ),
  ],
  fallbackEquations: [
    combineEquations(
      'Energy given to the electron',
      'K = E^2*(1 - cos(theta))/(electronMass*speedOfLight^2 + E*(1 - cos(theta)))',
      { E: 'K/2*(1 + sqrt(1 + 4*electronMass*speedOfLight^2/(K*(1 - cos(theta)))))' },
    ),
    combineEquations(
      'Momentum across and along the beam',
      'cos(phi)*cos(theta/2) = (1 + E/(electronMass*speedOfLight^2))*sin(phi)*sin(theta/2)',
      {
        theta: [
          '2*atan(cos(phi)/((1 + E/(electronMass*speedOfLight^2))*sin(phi)))',
          { expression: 'pi', whenZero: 'phi' },
        ],
      },
    ),
  ],
  example: {
    situation: 'A 662 keV gamma ray scatters through 75.0° in a detector.',
    unknown: 'K',
    inputs: { E: '662 keV', theta: '75.0 deg' },
    expectedSiValues: [5.19553e-14],
  },
};
