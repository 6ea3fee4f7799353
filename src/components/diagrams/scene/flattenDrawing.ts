import { Fragment, type PropsWithChildren, isValidElement, type ReactNode } from 'react';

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
import { type Layer, type Placement, resolveMarks } from './mark';
import {
  Animate,
  type AnimateProps,
  Group,
  type GroupProps,
  Label,
  type LabelProps,
  Shape,
  type ShapeProps,
} from './nodes';

const DEFAULT_STROKE_WIDTH = 2;

type InheritedState = { key: string; matrix: Matrix; opacity: number };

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

function appendShape(layers: Layer[], props: ShapeProps, state: InheritedState) {
  if (props.outline.commands === '') return;
  const { fill, tint, dash, strokeWidth = DEFAULT_STROKE_WIDTH } = props;
  const { key, origin, opacity } = getPlacement(props, state);
  const outline = transformOutline(props.outline, removeTranslation(state.matrix));
  const stroke = props.color ?? (fill || tint ? undefined : 'outline');
  const style = { stroke, strokeWidth, dash, fill: tint ?? fill, isTinted: tint !== undefined };
  // A path has one fill, so an opaque fill under a tint takes a mark of its own.
  if (fill && tint)
    layers.push({
      kind: 'path',
      key: appendIndex(key, 0),
      origin,
      opacity,
      outline,
      style: { fill },
    });
  layers.push({ kind: 'path', key: appendIndex(key, 1), origin, opacity, outline, style });
}

function appendLabel(layers: Layer[], props: LabelProps, state: InheritedState) {
  layoutLabel(props, getPlacement(props, state), state.matrix).forEach((mark, index) => {
    layers.push({ ...mark, key: appendIndex(mark.key, index) });
  });
}

function appendAnimation(layers: Layer[], { children }: AnimateProps, state: InheritedState) {
  const getMarks = (phase: number) => resolveMarks(flattenNode(children(phase), state), phase);
  layers.push({ kind: 'animated', getMarks });
}

function appendGroup(layers: Layer[], props: GroupProps, state: InheritedState) {
  appendNode(layers, props.children, {
    key: state.key,
    matrix: multiplyMatrices(state.matrix, getGroupMatrix(props)),
    opacity: state.opacity * (props.opacity ?? 1),
  });
}

function appendNode(layers: Layer[], node: ReactNode, state: InheritedState): void {
  if (!node) return;
  if (!isValidElement(node)) {
    if (!Array.isArray(node))
      throw new Error(`A drawing may contain only kit elements, but contains "${String(node)}"`);
    const { key, matrix, opacity } = state;
    node.forEach((child, index) =>
      appendNode(layers, child, { key: appendIndex(key, index), matrix, opacity }),
    );
    return;
  }
  const { type, props } = node;
  if (type === Shape) appendShape(layers, props as ShapeProps, state);
  else if (type === Label) appendLabel(layers, props as LabelProps, state);
  else if (type === Group) appendGroup(layers, props as GroupProps, state);
  else if (type === Animate) appendAnimation(layers, props as AnimateProps, state);
  else if (type === Fragment) appendNode(layers, (props as PropsWithChildren).children, state);
  else appendNode(layers, (type as (props: unknown) => ReactNode)(props), state);
}

function flattenNode(node: ReactNode, state: InheritedState): Layer[] {
  const layers: Layer[] = [];
  appendNode(layers, node, state);
  return layers;
}

/**
 * Evaluates a drawing without React, so its components must be pure functions without hooks.
 * The same layers feed the app, the content tests and the contact sheets.
 */
export function flattenDrawing(drawing: ReactNode): Layer[] {
  return flattenNode(drawing, { key: '', matrix: IDENTITY_MATRIX, opacity: 1 });
}
