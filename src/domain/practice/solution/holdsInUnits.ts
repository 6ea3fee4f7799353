import { evaluateExpression } from '@/domain/expression/evaluateExpression';
import type { SolveStep } from '@/domain/solver/solution';
import { convertFromSi } from '@/domain/units/convertUnit';

import {
  adaptAngleMode,
  adaptConstants,
  hasUnitTerm,
  listUnitTerms,
  type StepUnits,
} from './adaptToUnits';

const RELATIVE_TOLERANCE = 1e-10;
/** kg is the base unit, so g counts as prefixed. mL pairs with cm³, and u with MeV through c². */
const EFFECTIVE_PREFIXES: Record<string, string | undefined> = { kg: '', g: 'g', mL: 'c', u: 'M' };

/** Each prefix must cancel or carry over to the result: kJ/s gives kW, but (m/s)/mm not kHz. */
function arePrefixesPaired(units: StepUnits): boolean {
  const prefixes = listUnitTerms(units)
    .map(({ prefix, definition }) => EFFECTIVE_PREFIXES[prefix.id + definition.id] ?? prefix.id)
    .filter(Boolean);
  return prefixes.every((prefix) => prefixes.indexOf(prefix) !== prefixes.lastIndexOf(prefix));
}

/** Whether the numbers of `step`, printed in `units`, give its result with no conversion factor. */
export function holdsInUnits(step: SolveStep, units: StepUnits): boolean {
  const { variables } = step.equation;
  if (variables.every(({ symbol, siUnit }) => units[symbol] === siUnit)) return true;
  const mixesTemperatureScales = hasUnitTerm(units, 'K') && hasUnitTerm(units, 'degC');
  if (!step.rootForm || mixesTemperatureScales || !arePrefixesPaired(units)) return false;

  const siScope = { ...step.scope, [step.variable.symbol]: step.siValue };
  const scope = Object.fromEntries(
    variables.map(({ symbol, kind }) => [
      symbol,
      convertFromSi(siScope[symbol], units[symbol], kind),
    ]),
  );
  const node = adaptAngleMode(adaptConstants(step.rootForm.node, units), units);
  const result = scope[step.variable.symbol];
  return (
    Math.abs(evaluateExpression(node, scope) - result) <= RELATIVE_TOLERANCE * Math.abs(result)
  );
}
