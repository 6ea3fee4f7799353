import type { Variable } from '@/domain/units/variable';

import type { SolveExample } from './formula';
import type { SolveRequest } from './solution';

/** Builds a request from texts that carry their own unit. A text without a unit is in SI. */
export function createExampleRequest(
  variables: Variable[],
  example: Pick<SolveExample, 'unknown' | 'inputs'>,
): SolveRequest {
  const entries = Object.entries(example.inputs).map(([symbol, text]) => {
    const variable = variables.find((candidate) => candidate.symbol === symbol);
    if (!variable) throw new Error(`Example input "${symbol}" is not a variable`);
    return [symbol, { text, unitId: variable.siUnit }];
  });
  return { unknown: example.unknown, inputs: Object.fromEntries(entries) };
}
