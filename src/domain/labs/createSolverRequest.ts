import type { QuantityInput } from '@/domain/units/parseQuantity';

import { formatLabNumber } from './formatLabQuantity';
import { getUnitId } from './getUnitId';
import type { LabDefinition } from './labDefinition';
import type { LabParams } from './labModel';

/** Pads `value` to the figures of a readout, so that the solver rounds its answer as the lab does. */
function formatInputText(value: number): string {
  const paddedText = formatLabNumber(value);
  return Number(paddedText) === value ? paddedText : String(value);
}

export function createSolverRequest(lab: LabDefinition, params: LabParams) {
  const { formulaId, unknown, knownValues } = lab.getSolverSetup(params);
  const inputs: Record<string, QuantityInput> = {};
  for (const [symbol, { value, unit }] of Object.entries(knownValues)) {
    inputs[symbol] = { text: formatInputText(value), unitId: getUnitId(unit) };
  }
  return { formulaId, unknown, inputs };
}
