import { formatQuantity } from '@/domain/units/formatQuantity';
import { parseQuantity, type QuantityInput } from '@/domain/units/parseQuantity';
import type { Variable } from '@/domain/units/variable';

/** States the parsed value of `input` if parsing dropped its minus sign, and is otherwise null. */
export function describeDroppedSign(input: QuantityInput, variable: Variable): string | null {
  if (!variable.isSignIgnored) return null;
  const quantity = parseQuantity(input, variable);
  if (!quantity.ok || parseQuantity(input, { ...variable, isSignIgnored: false }).ok) return null;
  const text = formatQuantity(quantity.value, quantity.unitId, quantity.sigFigs ?? undefined);
  return `Read as ${text}, since only its size is used.`;
}
