import { listFactors, type BinaryNode, type CallNode, type ExpressionNode } from './expressionNode';
import {
  convertToTextbookCall,
  getLabel,
  isArgumentAmbiguous,
  isSumOrSigned,
  needsBracketsAsRightTerm,
  type Labels,
} from './layoutRules';
import type { MathText } from './mathText';

export type PrintContext = { notation: Notation; labels: Labels; isExponent: boolean };

/** With `isFollowed`, a factor comes next that would read as part of a function's argument. */
type NodePrinter<Node> = (node: Node, context: PrintContext, isFollowed: boolean) => string;

/** What differs between TeX, plain text and speech. */
export type Notation = {
  format: keyof MathText;
  pi: string;
  negativeSign: string;
  operators: Record<'+' | '-', string>;
  formatNumber: (value: number) => string;
  addBrackets: (text: string) => string;
  getFactorSeparator: (previous: ExpressionNode, factor: ExpressionNode, labels: Labels) => string;
  printFactor: NodePrinter<ExpressionNode>;
  printFraction: NodePrinter<BinaryNode>;
  printPower: NodePrinter<BinaryNode>;
  printCall: NodePrinter<CallNode>;
};

export function printOperand(
  node: ExpressionNode,
  needsBrackets: boolean,
  context: PrintContext,
): string {
  const text = printNode(node, context);
  return needsBrackets ? context.notation.addBrackets(text) : text;
}

function printProduct(node: BinaryNode, context: PrintContext): string {
  const { notation, labels } = context;
  return listFactors(node)
    .map((factor, index, factors) => {
      const text = notation.printFactor(factor, context, isArgumentAmbiguous(factors[index + 1]));
      return index > 0
        ? notation.getFactorSeparator(factors[index - 1], factor, labels) + text
        : text;
    })
    .join('');
}

export function printNode(node: ExpressionNode, context: PrintContext, isFollowed = false): string {
  const { notation, labels } = context;
  switch (node.type) {
    case 'number':
      return node.value === Math.PI ? notation.pi : notation.formatNumber(node.value);
    case 'variable':
    case 'constant':
      return getLabel(node, labels)[notation.format];
    case 'negation':
      return (
        notation.negativeSign +
        printOperand(node.operand, isSumOrSigned(node.operand, labels), context)
      );
    case 'call':
      return notation.printCall(convertToTextbookCall(node), context, isFollowed);
    case 'binary': {
      if (node.operator === '*') return printProduct(node, context);
      if (node.operator === '/') return notation.printFraction(node, context, isFollowed);
      if (node.operator === '^') return notation.printPower(node, context, isFollowed);
      const right = printOperand(node.right, needsBracketsAsRightTerm(node, labels), context);
      return `${printNode(node.left, context)} ${notation.operators[node.operator]} ${right}`;
    }
  }
}
