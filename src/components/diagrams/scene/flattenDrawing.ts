import {
  Fragment,
  type FunctionComponent,
  isValidElement,
  type ReactElement,
  type ReactNode,
} from 'react';

import {
  IDENTITY_MATRIX,
  type Matrix,
  multiplyMatrices,
  removeTranslation,
  transformPoint,
} from '@/domain/geometry/matrix';
import { transformOutline } from '@/domain/geometry/outline';
import { addVectors, type Point, toRadians } from '@/domain/geometry/vectors';

import { layoutLabel } from './layoutLabel';
import { type Layer, type Mark, type PathStyle, type Placement, resolveMarks } from './mark';
import { Animate, Group, type GroupProps, Label, Shape, type ShapeProps } from './nodes';

const DEFAULT_STROKE_WIDTH = 2;

type InheritedState = { key: string; matrix: Matrix; opacity: number };

function isElementOf<Props>(
  node: ReactNode,
  type: FunctionComponent<Props>,
): node is ReactElement<Props> {
  return isValidElement(node) && node.type === type;
}

/** One character per level keeps the keys in painting order under string comparison. */
const appendIndex = (key: string, index: number) => key + String.fromCharCode(index);

function getGroupMatrix({ at = [0, 0], angle = 0, scale = 1, pivot = [0, 0] }: GroupProps): Matrix {
  const [scaleX, scaleY] = typeof scale === 'number' ? [scale, scale] : scale;
  const cosine = Math.cos(toRadians(angle));
  const sine = Math.sin(toRadians(angle));
  return multiplyMatrices(
    [cosine * scaleX, -sine * scaleX, sine * scaleY, cosine * scaleY, ...addVectors(at, pivot)],
    [1, 0, 0, 1, -pivot[0], -pivot[1]],
  );
}

function getPlacement(
  { at = [0, 0], opacity = 1 }: { at?: Point; opacity?: number },
  state: InheritedState,
): Placement {
  return {
    key: state.key,
    origin: transformPoint(at, state.matrix),
    opacity: state.opacity * opacity,
  };
}

function layoutShape(props: ShapeProps, state: InheritedState): Mark[] {
  const { fill, tint, dash, strokeWidth = DEFAULT_STROKE_WIDTH } = props;
  if (props.outline.commands === '') return [];
  const stroke = props.color ?? (fill || tint ? undefined : 'outline');
  const styles: PathStyle[] = [
    { stroke, strokeWidth, dash, fill: tint ?? fill, isTinted: Boolean(tint) },
  ];
  if (fill && tint) styles.unshift({ fill });
  const outline = transformOutline(props.outline, removeTranslation(state.matrix));
  return styles.map((style) => ({ ...getPlacement(props, state), kind: 'path', outline, style }));
}

const assignKeys = (marks: Mark[]) =>
  marks.map((mark, index) => ({ ...mark, key: appendIndex(mark.key, index) }));

function flattenNode(node: ReactNode, state: InheritedState): Layer[] {
  if (Array.isArray(node)) {
    return node.flatMap((child, index) =>
      flattenNode(child, { ...state, key: appendIndex(state.key, index) }),
    );
  }
  if (!node) return [];
  if (isElementOf(node, Shape)) return assignKeys(layoutShape(node.props, state));
  if (isElementOf(node, Label))
    return assignKeys(layoutLabel(node.props, getPlacement(node.props, state), state.matrix));
  if (isElementOf(node, Animate)) {
    const drawPhase = node.props.children;
    return [
      {
        kind: 'animated',
        getMarks: (phase) => resolveMarks(flattenNode(drawPhase(phase), state), phase),
      },
    ];
  }
  if (isElementOf(node, Group)) {
    const matrix = multiplyMatrices(state.matrix, getGroupMatrix(node.props));
    return flattenNode(node.props.children, {
      key: state.key,
      matrix,
      opacity: state.opacity * (node.props.opacity ?? 1),
    });
  }
  if (isElementOf(node, Fragment)) return flattenNode(node.props.children, state);
  if (isValidElement(node) && typeof node.type === 'function') {
    const drawComponent = node.type as (props: unknown) => ReactNode;
    return flattenNode(drawComponent(node.props), state);
  }
  throw new Error(`A drawing may contain only kit elements, but contains "${String(node)}"`);
}

/**
 * Evaluates a drawing without React, so its components must be pure functions without hooks.
 * The same layers feed the app, the content tests and the contact sheets.
 */
export function flattenDrawing(drawing: ReactNode): Layer[] {
  return flattenNode(drawing, { key: '', matrix: IDENTITY_MATRIX, opacity: 1 });
}
