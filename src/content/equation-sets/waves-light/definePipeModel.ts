import type { BoundFormula, EquationSet } from '@/domain/solver/equationSet';
import { defineVariable } from '@/domain/units/variable';

import { bindFormula } from '../bindFormula';
import { defineQuantity } from '../defineQuantity';

/** What depends on whether the ends of the pipe are open. */
type BoundaryConditions = {
  frequencyFormulaId: string;
  harmonicName: string;
  fundamentalWavelength: BoundFormula;
  overtoneNumber: BoundFormula;
};

export const PIPE_ASSUMPTIONS = [
  'The air is dry and at one temperature',
  'The pipe is narrow, so the end correction is negligible',
];

export function definePipeModel({
  frequencyFormulaId,
  harmonicName,
  fundamentalWavelength,
  overtoneNumber,
}: BoundaryConditions): Pick<EquationSet, 'variables' | 'equations'> {
  return {
    variables: [
      defineVariable('L', 'Length of the pipe', 'length'),
      defineVariable('T', 'Air temperature', 'temperature', { defaultUnit: 'degC' }),
      defineVariable('f_1', 'Fundamental frequency', 'frequency'),
      defineVariable('v', 'Speed of sound', 'soundSpeed'),
      defineVariable('lambda_1', 'Fundamental wavelength', 'wavelength'),
      defineVariable('n', harmonicName, 'quantumNumber'),
      defineVariable('f_n', 'Frequency of that harmonic', 'frequency'),
      defineVariable('lambda_n', 'Wavelength of that harmonic', 'wavelength'),
      defineVariable('k', 'Overtone number (0 for the fundamental)', 'count'),
    ],
    equations: [
      bindFormula('speed-of-sound-air'),
      bindFormula(frequencyFormulaId, { f_n: 'f_1', n: '1' }, { name: 'Fundamental frequency' }),
      bindFormula(frequencyFormulaId),
      defineQuantity('Harmonic series', 'f_n = n*f_1'),
      fundamentalWavelength,
      defineQuantity('Wavelength of a harmonic', 'lambda_n = lambda_1/n'),
      bindFormula('wave-speed', { f: 'f_1', lambda: 'lambda_1' }),
      bindFormula('wave-speed', { f: 'f_n', lambda: 'lambda_n' }),
      overtoneNumber,
    ],
  };
}
