import { inferDimension } from '@/domain/expression/inferDimension';
import { parseEquation } from '@/domain/expression/parseExpression';
import { printPlainText } from '@/domain/expression/printPlainText';
import { NUMERIC, type Formula } from '@/domain/solver/formula';
import { areDimensionsEqual, BASE_DIMENSIONS, type Dimension } from '@/domain/units/dimension';
import type { EquationSides } from '@/domain/expression/expressionNode';
import type { Variable } from '@/domain/units/variable';

function formatDimension(dimension: Dimension): string {
  const bases = BASE_DIMENSIONS.filter((base) => dimension[base] !== 0);
  return bases.map((base) => `${base}^${dimension[base]}`).join(' ') || '1';
}

export function findDimensionProblem(sides: EquationSides, variables: Variable[]): string | null {
  const dimensions: Dimension[] = [];
  for (const side of [sides.left, sides.right]) {
    const result = inferDimension(side, variables);
    if (!result.ok) return `the operands of ${printPlainText(result.node)} have invalid dimensions`;
    dimensions.push(result.dimension);
  }
  const [left, right] = dimensions;
  return areDimensionsEqual(left, right)
    ? null
    : `the left side is ${formatDimension(left)} and the right side is ${formatDimension(right)}`;
}

/** Checks the formula, each rearrangement and each stable form. */
export function listDimensionProblems(formula: Formula): string[] {
  const rearranged = Object.entries(formula.solvable).flatMap(([symbol, rearrangements]) =>
    (rearrangements === NUMERIC ? [] : rearrangements)
      .flatMap(({ expression, stableExpression }) => [expression, stableExpression ?? expression])
      .map((expression) => `${symbol} = ${expression}`),
  );
  const sources = [
    formula.expression,
    formula.stableExpression ?? formula.expression,
    ...rearranged,
  ];
  return [...new Set(sources)].flatMap((source) => {
    const problem = findDimensionProblem(parseEquation(source), formula.variables);
    return problem ? [`In "${source}", ${problem}`] : [];
  });
}
