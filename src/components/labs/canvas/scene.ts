import type { Box } from '@/domain/geometry/box';
import type { ColorToken } from '@/theme/colors';

/** Canvas coordinates in points, with y downward. */
export interface Point {
  x: number;
  y: number;
}

export type FontRole = 'text' | 'symbol' | 'subscript';

/** Text is laid out from these tables, so a frame makes no font calls to measure it. */
export type FontMetrics = Record<FontRole, { size: number; glyphWidths: Record<string, number> }>;

export interface Viewport {
  width: number;
  height: number;
  fontMetrics: FontMetrics;
}

export interface ShapeStyle {
  color: ColorToken;
  /** A shape without a stroke width is filled. */
  strokeWidth?: number;
  dashIntervals?: number[];
  opacity?: number;
}

export type Shape =
  | { kind: 'polyline'; points: Point[]; style: ShapeStyle }
  | { kind: 'parabola'; start: Point; control: Point; end: Point; style: ShapeStyle }
  | { kind: 'circle'; center: Point; radius: number; style: ShapeStyle };

export interface TextRun {
  text: string;
  font: FontRole;
}

export interface Label {
  runs: TextRun[];
  box: Box;
  color: ColorToken;
}

/** The display list of one frame. Shapes are painted in order, then labels. */
export interface Scene extends Viewport {
  shapes: Shape[];
  labels: Label[];
  /** Areas that a new label must not overlap. */
  occupiedBoxes: Box[];
}

/** Keeps labels inside the rounded corners of the canvas. */
export const EDGE_INSET = 8;
export const DOTTED = [0.1, 6];
export const DASHED = [4, 5];

export function createScene(viewport: Viewport): Scene {
  'worklet';
  return { ...viewport, shapes: [], labels: [], occupiedBoxes: [] };
}

export function addPolyline(scene: Scene, points: Point[], style: ShapeStyle): void {
  'worklet';
  scene.shapes.push({ kind: 'polyline', points, style });
}

export function addCircle(scene: Scene, center: Point, radius: number, style: ShapeStyle): void {
  'worklet';
  scene.shapes.push({ kind: 'circle', center, radius, style });
}

export function reserveSquare(scene: Scene, { x, y }: Point, halfSize: number): void {
  'worklet';
  scene.occupiedBoxes.push({
    left: x - halfSize,
    top: y - halfSize,
    right: x + halfSize,
    bottom: y + halfSize,
  });
}

/** Offsets `origin` along axes turned by `angle` radians counterclockwise, whose y points up. */
export function offsetPoint(origin: Point, angle: number, offsetX: number, offsetY = 0): Point {
  'worklet';
  const cosine = Math.cos(angle);
  const sine = Math.sin(angle);
  return {
    x: origin.x + offsetX * cosine - offsetY * sine,
    y: origin.y - offsetX * sine - offsetY * cosine,
  };
}

export function getArcPoints(
  center: Point,
  radius: number,
  startAngle: number,
  endAngle: number,
): Point[] {
  'worklet';
  const segmentCount = Math.max(1, Math.ceil(Math.abs(endAngle - startAngle) * 10));
  const points: Point[] = [];
  for (let index = 0; index <= segmentCount; index += 1) {
    points.push(
      offsetPoint(center, startAngle + ((endAngle - startAngle) * index) / segmentCount, radius),
    );
  }
  return points;
}

export function addAngleMark(
  scene: Scene,
  vertex: Point,
  radius: number,
  startAngle: number,
  endAngle: number,
): void {
  'worklet';
  const arcPoints = getArcPoints(vertex, radius, startAngle, endAngle);
  addPolyline(scene, [vertex, ...arcPoints], { color: 'yellow', opacity: 0.16 });
  addPolyline(scene, arcPoints, { color: 'yellow', strokeWidth: 1.5 });
}
