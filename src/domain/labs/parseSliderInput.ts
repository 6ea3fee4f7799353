import { convertFromSi, convertToSi } from '@/domain/units/convertUnit';
import { parseQuantity, type QuantityInput } from '@/domain/units/parseQuantity';
import type { QuantityError } from '@/domain/units/quantityError';
import { defineVariable, type Variable } from '@/domain/units/variable';

import { getUnitId } from './getUnitId';
import type { LabSliderDefinition } from './labDefinition';
import { clampSliderValue } from './labParams';

export function createSliderVariable({
  symbol,
  label,
  kind,
  unit,
  min,
  max,
}: LabSliderDefinition): Variable {
  const unitId = getUnitId(unit);
  return defineVariable(symbol, label, kind, {
    min: convertToSi(min, unitId, kind),
    max: convertToSi(max, unitId, kind),
  });
}

/** Converts typed text in any compatible unit to a value in the slider's own unit. */
export function parseSliderInput(
  input: QuantityInput,
  slider: LabSliderDefinition,
): { ok: true; value: number } | { ok: false; error: QuantityError } {
  const result = parseQuantity(input, createSliderVariable(slider));
  if (!result.ok) return result;
  const value = convertFromSi(result.siValue, getUnitId(slider.unit), slider.kind);
  return { ok: true, value: clampSliderValue(slider, value) };
}
