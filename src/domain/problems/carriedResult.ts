import type { Formula } from '@/domain/solver/formula';
import type { Solution } from '@/domain/solver/solution';
import { convertFromSi } from '@/domain/units/convertUnit';
import { parseQuantity, type QuantityInput } from '@/domain/units/parseQuantity';
import { MAX_SIG_FIGS, roundToSigFigs } from '@/domain/units/significantFigures';
import type { Variable } from '@/domain/units/variable';

// Beyond this, a run of zeros is harder to read than an exponent.
const MAX_PLAIN_MAGNITUDE = 1e9;

export type CarriedResult = { source: Variable; input: QuantityInput };

export type CarryTarget = { formula: Formula; variable: Variable };

/** Turns one root into an input that keeps its full precision and its figure count. */
export function carryResult(
  { unknown, sigFigs }: Solution,
  siValue: number,
  unitId: string,
): CarriedResult {
  const value = roundToSigFigs(convertFromSi(siValue, unitId, unknown.kind), MAX_SIG_FIGS);
  const text =
    Math.abs(value) < MAX_PLAIN_MAGNITUDE ? String(value) : value.toExponential().replace('+', '');
  return { source: unknown, input: { text, unitId, sigFigs } };
}

function acceptsResult(variable: Variable, { source, input }: CarriedResult): boolean {
  return (
    variable.allowedUnits.includes(source.siUnit) &&
    (variable.kind === 'temperature') === (source.kind === 'temperature') &&
    parseQuantity(input, { ...variable, isSignIgnored: false }).ok
  );
}

/** A variable with the name of the source comes first, and the source itself last. */
function getRank({ variable }: CarryTarget, { source }: CarriedResult): number {
  if (variable === source) return 2;
  return variable.name === source.name ? 0 : 1;
}

/** Lists each variable that can take `result`, best first. */
export function listCarryTargets(
  formulas: readonly Formula[],
  result: CarriedResult,
): CarryTarget[] {
  return formulas
    .flatMap((formula) =>
      formula.variables
        .filter((variable) => acceptsResult(variable, result))
        .map((variable) => ({ formula, variable })),
    )
    .sort((first, second) => getRank(first, result) - getRank(second, result));
}
