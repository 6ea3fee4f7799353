import type { Known } from '@/domain/solver/solution';
import { convertToSi } from '@/domain/units/convertUnit';
import type { Variable } from '@/domain/units/variable';

import type { ParameterValue } from './parseParameter';

export function createKnown(variable: Variable, { value, unitId, sigFigs }: ParameterValue): Known {
  const siValue = convertToSi(value, unitId, variable.kind);
  return { variable, quantity: { ok: true, siValue, value, unitId, sigFigs } };
}
