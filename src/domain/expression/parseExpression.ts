import jsep from 'jsep';

import { findConstant } from '@/domain/units/constants';

import { createBinary, createNegation } from './createNode';
import type { BinaryOperator, EquationSides, ExpressionNode } from './expressionNode';
import { isFunctionName } from './mathFunctions';

type GroupExpression = { type: 'GroupExpression'; argument: jsep.Expression };
type SyntaxNode = jsep.CoreExpression | GroupExpression;

const BINARY_OPERATORS: BinaryOperator[] = ['+', '-', '*', '/', '^'];
// One level above jsep's precedence for multiplication.
const POWER_PRECEDENCE = 11;

jsep.addBinaryOp('^', POWER_PRECEDENCE, true);
// jsep discards parentheses, which convertPower needs to tell (-x)^2 from -x^2.
jsep.hooks.add('gobble-token', function keepGroup(environment) {
  if (this.char !== '(') return;
  environment.node = { type: 'GroupExpression', argument: this.gobbleGroup() };
});

function convertIdentifier(name: string): ExpressionNode {
  if (name === 'pi') return { type: 'number', value: Math.PI };
  const constant = findConstant(name);
  return constant ? { type: 'constant', name, constant } : { type: 'variable', name };
}

/** jsep binds a unary minus tighter than any binary operator; mathematics binds `^` tighter. */
function convertPower(baseSyntax: jsep.Expression, exponent: ExpressionNode): ExpressionNode {
  const base = baseSyntax as SyntaxNode;
  return base.type === 'UnaryExpression' && base.operator === '-'
    ? createNegation(convertPower(base.argument, exponent))
    : createBinary('^', convertSyntax(base), exponent);
}

function convertCall(syntax: jsep.CallExpression): ExpressionNode {
  const name = String(syntax.callee.name);
  if (!isFunctionName(name)) throw new Error(`Unknown function "${name}"`);
  const argumentCount = name === 'atan2' ? 2 : 1;
  if (syntax.arguments.length !== argumentCount) {
    throw new Error(`Function "${name}" takes ${argumentCount} argument(s)`);
  }
  return { type: 'call', name, args: syntax.arguments.map(convertSyntax) };
}

function convertSyntax(expression: jsep.Expression): ExpressionNode {
  const syntax = expression as SyntaxNode;
  if (syntax.type === 'GroupExpression') return convertSyntax(syntax.argument);
  if (syntax.type === 'Identifier') return convertIdentifier(syntax.name);
  if (syntax.type === 'CallExpression') return convertCall(syntax);
  if (syntax.type === 'Literal' && typeof syntax.value === 'number') {
    return { type: 'number', value: syntax.value };
  }
  if (syntax.type === 'UnaryExpression' && syntax.operator === '-') {
    return createNegation(convertSyntax(syntax.argument));
  }
  if (syntax.type === 'BinaryExpression') {
    const operator = BINARY_OPERATORS.find((candidate) => candidate === syntax.operator);
    if (!operator) throw new Error(`Unknown operator "${syntax.operator}"`);
    const right = convertSyntax(syntax.right);
    if (operator === '^') return convertPower(syntax.left, right);
    return createBinary(operator, convertSyntax(syntax.left), right);
  }
  throw new Error(`Unsupported syntax "${syntax.type}"; a product needs an explicit "*"`);
}

const nodesBySource = new Map<string, ExpressionNode>();

/** Parses bundled content, never user input: the tree is cached, and invalid `source` throws. */
export function parseExpression(source: string): ExpressionNode {
  const cachedNode = nodesBySource.get(source);
  if (cachedNode) return cachedNode;
  try {
    const node = convertSyntax(jsep(source));
    nodesBySource.set(source, node);
    return node;
  } catch (error) {
    throw new Error(`Cannot parse expression "${source.trim()}": ${String(error)}`);
  }
}

export function parseEquation(source: string): EquationSides {
  const sides = source.split('=');
  if (sides.length !== 2) throw new Error(`Equation "${source}" must have exactly one "="`);
  return { left: parseExpression(sides[0]), right: parseExpression(sides[1]) };
}
