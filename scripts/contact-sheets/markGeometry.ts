import type { Mark, PathMark, TextMark } from '@/components/diagrams/scene/mark';
import type { Track } from '@/components/diagrams/scene/sampleTracks';
import { getRunAttributes } from '@/components/diagrams/scene/svgAttributes';
import {
  type Box,
  doBoxesOverlap,
  expandBox,
  getBoundingBox,
  getCorners,
} from '@/domain/geometry/box';
import { POINT_COUNTS } from '@/domain/geometry/outline';
import { samplePoints } from '@/domain/geometry/polyline';
import {
  addVectors,
  interpolateNumber,
  interpolatePoint,
  type Point,
} from '@/domain/geometry/vectors';

import { loadFont } from './fonts';

const BEZIER_SAMPLE_COUNT = 6;
const ANCHOR_FRACTIONS = { start: 0, middle: 0.5, end: 1 };

/** In canvas coordinates. `label` is the text or TeX of a label, and undefined for a shape. */
export type MarkGeometry = { mark: Mark; box: Box; polylines: Point[][]; label?: string };

function evaluateBezier(controlPoints: Point[], fraction: number): Point {
  if (controlPoints.length === 1) return controlPoints[0];
  return evaluateBezier(
    controlPoints
      .slice(1)
      .map((point, index) => interpolatePoint(controlPoints[index], point, fraction)),
    fraction,
  );
}

function convertToPolylines({ outline, origin }: PathMark): Point[][] {
  const polylines: Point[][] = [];
  let index = 0;
  const readPoint = () =>
    addVectors(origin, [outline.coordinates[index++], outline.coordinates[index++]]);
  for (const command of outline.commands) {
    if (command === 'M') polylines.push([]);
    const polyline = polylines[polylines.length - 1];
    const points = Array.from({ length: POINT_COUNTS[command] }, readPoint);
    if (points.length > 1) {
      const controlPoints = [polyline[polyline.length - 1], ...points];
      polyline.push(
        ...samplePoints(
          (fraction) => evaluateBezier(controlPoints, fraction),
          [0, 1],
          BEZIER_SAMPLE_COUNT,
        ),
      );
    } else {
      polyline.push(command === 'Z' ? polyline[0] : points[0]);
    }
  }
  return polylines;
}

/** The box of the ink, from the glyphs of the font files. */
function measureText({ style, origin }: TextMark): Box {
  const corners: Point[] = [];
  let advance = 0;
  for (const run of style.runs) {
    const { fontFamily, fontSize } = getRunAttributes(run, style);
    const font = loadFont(fontFamily);
    const scale = fontSize / font.unitsPerEm;
    for (const { bbox, advanceWidth } of font.glyphsForString(run.text)) {
      if (Number.isFinite(bbox.minX)) {
        corners.push(
          [advance + bbox.minX * scale, -bbox.minY * scale],
          [advance + bbox.maxX * scale, -bbox.maxY * scale],
        );
      }
      advance += advanceWidth * scale;
    }
  }
  const start = addVectors(origin, [-advance * ANCHOR_FRACTIONS[style.textAnchor], 0]);
  return getBoundingBox(corners.map((corner) => addVectors(start, corner)));
}

export const getStrokeRadius = (mark: Mark) =>
  mark.kind === 'path' && mark.style.stroke ? (mark.style.strokeWidth ?? 0) / 2 : 0;

export function measureMark(mark: Mark): MarkGeometry {
  if (mark.kind === 'text') {
    return {
      mark,
      box: measureText(mark),
      polylines: [],
      label: mark.style.runs.map((run) => run.text).join(''),
    };
  }
  const polylines = convertToPolylines(mark);
  const box = expandBox(getBoundingBox(polylines.flat()), getStrokeRadius(mark));
  return { mark, box, polylines, label: mark.style.tex?.replace('\\textstyle ', '') };
}

function doesSegmentCrossBox(from: Point, to: Point, box: Box): boolean {
  if (!doBoxesOverlap(getBoundingBox([from, to]), box)) return false;
  const sides = getCorners(box).map(([x, y]) =>
    Math.sign((to[0] - from[0]) * (y - from[1]) - (to[1] - from[1]) * (x - from[0])),
  );
  return sides.some((side) => side !== sides[0]);
}

export const doPolylinesCrossBox = (polylines: Point[][], box: Box) =>
  polylines.some((points) =>
    points.some((point, index) => index > 0 && doesSegmentCrossBox(points[index - 1], point, box)),
  );

/** Applies the even-odd rule. */
export function isInsidePolygons([x, y]: Point, polygons: Point[][]): boolean {
  const crossings = polygons.flatMap((points) =>
    points.filter(([fromX, fromY], index) => {
      const [toX, toY] = points[(index + 1) % points.length];
      const isStraddling = Math.min(fromY, toY) <= y && y < Math.max(fromY, toY);
      return isStraddling && x < interpolateNumber(fromX, toX, (y - fromY) / (toY - fromY));
    }),
  );
  return crossings.length % 2 === 1;
}

export function isTrackFinite({ mark, keyframes }: Track): boolean {
  const numberLists = [
    [...mark.origin, mark.opacity],
    mark.kind === 'path' ? mark.outline.coordinates : [],
    ...(keyframes?.poses ?? []),
    ...(keyframes?.outlines?.coordinates ?? []),
  ];
  return numberLists.every((numbers) => numbers.every(Number.isFinite));
}
