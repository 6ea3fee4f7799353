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
  /** Marks the limit of an approximation: the result is shown, with `reason` as a note. */
  isWarning?: boolean;
};

type Predicate = { node: ExpressionNode; isViolatedBy: (value: number) => boolean };

export type CompiledCondition = Condition & Predicate & { symbols: string[] };

const ODD_SUFFIX = ' is odd';

/** A NaN value violates nothing, so that the equation's own diagnosis names its cause. */
function parsePredicate(constraint: string): Predicate {
  if (constraint.endsWith(ODD_SUFFIX)) {
    const node = parseExpression(constraint.slice(0, -ODD_SUFFIX.length));
    return { node, isViolatedBy: (value) => Math.round(value) % 2 === 0 };
  }
  const isInclusive = constraint.includes('=');
  const { greater, lesser } = parseConstraint(constraint.replace('=', ''));
  return {
    node: createBinary('-', greater, lesser),
    isViolatedBy: (difference) => (isInclusive ? difference < 0 : difference <= 0),
  };
}

export function compileCondition(
  condition: Condition,
  replacements: Record<string, ExpressionNode>,
): CompiledCondition {
  const predicate = parsePredicate(condition.constraint);
  const node = substituteSymbols(predicate.node, replacements);
  return { ...condition, ...predicate, node, symbols: listSymbols(node) };
}

/** False while `scope` lacks one of the condition's symbols. */
export function isConditionViolated(condition: CompiledCondition, scope: Scope): boolean {
  return (
    condition.symbols.every((symbol) => symbol in scope) &&
    condition.isViolatedBy(evaluateExpression(condition.node, scope))
  );
}

/** Ignores warnings. */
export function findViolatedCondition(conditions: CompiledCondition[], scope: Scope) {
  return conditions.find(
    (condition) => !condition.isWarning && isConditionViolated(condition, scope),
  );
}
