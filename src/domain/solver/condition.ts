import { parseConstraint } from '@/domain/expression/constraint';
import { createBinary } from '@/domain/expression/createNode';
import { evaluateExpression, type Scope } from '@/domain/expression/evaluateExpression';
import { listSymbols, type ExpressionNode } from '@/domain/expression/expressionNode';
import { parseExpression } from '@/domain/expression/parseExpression';
import { substituteSymbols } from '@/domain/expression/substituteSymbols';

/** A limit of a formula that the range of one variable cannot state. */
export type Condition = {
  /** One comparison (`r <= R`, `v_s < v`), or a parity (`n is odd`). */
  constraint: string;
  /** A learner's sentence, shown when `constraint` does not hold. */
  reason: string;
  /** The condition applies only when this symbol is zero, as for a body that starts from rest. */
  whenZero?: string;
  /** The variables of a set that are still valid when `constraint` does not hold. */
  exemptSymbols?: string[];
  /** Marks the limit of an approximation: the result is shown, with `reason` as a note. */
  isWarning?: boolean;
};

type Predicate = { node: ExpressionNode; isViolatedBy: (value: number) => boolean };

export type CompiledCondition = Condition &
  Predicate & { whenZeroNode: ExpressionNode; symbols: string[] };

const ODD_SUFFIX = ' is odd';
// For `<=` and `>=`, rounded values such as 0.511 MeV and 9.11 × 10⁻³¹ kg × c² count as equal.
const RELATIVE_EQUALITY_TOLERANCE = 1e-3;

/** A NaN value violates nothing, so that the equation's own diagnosis names its cause. */
function parsePredicate(constraint: string): Predicate {
  if (constraint.endsWith(ODD_SUFFIX)) {
    const node = parseExpression(constraint.slice(0, -ODD_SUFFIX.length));
    return { node, isViolatedBy: (value) => Math.round(value) % 2 === 0 };
  }
  const { greater, lesser } = parseConstraint(constraint.replace('=', ''));
  const difference = createBinary('-', greater, lesser);
  if (!constraint.includes('=')) return { node: difference, isViolatedBy: (value) => value <= 0 };
  const magnitude: ExpressionNode =
    lesser.type === 'number' ? lesser : { type: 'call', name: 'abs', args: [lesser] };
  const margin = createBinary(
    '*',
    { type: 'number', value: RELATIVE_EQUALITY_TOLERANCE },
    magnitude,
  );
  return { node: createBinary('+', difference, margin), isViolatedBy: (value) => value < 0 };
}

export function compileCondition(
  condition: Condition,
  replacements: Record<string, ExpressionNode>,
): CompiledCondition {
  const predicate = parsePredicate(condition.constraint);
  const node = substituteSymbols(predicate.node, replacements);
  const whenZeroNode = substituteSymbols(parseExpression(condition.whenZero ?? '0'), replacements);
  return {
    ...condition,
    ...predicate,
    node,
    whenZeroNode,
    symbols: listSymbols(node, whenZeroNode),
  };
}

/** False while `scope` lacks one of the condition's symbols. */
export function isConditionViolated(condition: CompiledCondition, scope: Scope): boolean {
  return (
    condition.symbols.every((symbol) => symbol in scope) &&
    evaluateExpression(condition.whenZeroNode, scope) === 0 &&
    condition.isViolatedBy(evaluateExpression(condition.node, scope))
  );
}

/** Ignores warnings. */
export function findViolatedCondition(conditions: CompiledCondition[], scope: Scope) {
  return conditions.find(
    (condition) => !condition.isWarning && isConditionViolated(condition, scope),
  );
}
