import type { EquationSides, ExpressionNode } from './expressionNode';
import type { Labels } from './layoutRules';
import { joinWithEquals, type MathText } from './mathText';
import { printPlainText } from './printPlainText';
import { printSpeech } from './printSpeech';
import { printVariable } from './printSymbol';
import { printTex } from './printTex';

export function printExpression(node: ExpressionNode, labels: Labels = {}): MathText {
  return {
    tex: printTex(node, labels),
    plain: printPlainText(node, labels),
    speech: printSpeech(node, labels),
  };
}

export function printEquation({ left, right }: EquationSides, labels: Labels = {}): MathText {
  return joinWithEquals(printExpression(left, labels), printExpression(right, labels));
}

/** Returns the labels that apply each variable's `tex` override. */
export function createSymbolLabels(variables: readonly { symbol: string; tex?: string }[]): Labels {
  return Object.fromEntries(
    variables.map((variable) => [variable.symbol, { ...printVariable(variable), form: 'symbol' }]),
  );
}
