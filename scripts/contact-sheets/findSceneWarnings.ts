import { flattenDrawing } from '@/components/diagrams/scene/flattenDrawing';
import { type Mark, resolveMarks } from '@/components/diagrams/scene/mark';
import { sampleTracks } from '@/components/diagrams/scene/sampleTracks';
import { CANVAS_BOX, type Scene } from '@/components/diagrams/scene/scene';
import {
  type Box,
  doBoxesOverlap,
  expandBox,
  getCorners,
  isInsideBox,
} from '@/domain/geometry/box';
import { createRange } from '@/domain/geometry/polyline';

import {
  doPolylinesCrossBox,
  getStrokeRadius,
  isInsidePolygons,
  isTrackFinite,
  type MarkGeometry,
  measureMark,
} from './markGeometry';

const PHASE_COUNT = 25;
/** Fainter marks, such as grid lines, may pass under a label. */
const MIN_COLLIDING_OPACITY = 0.35;
const MIN_OPAQUE_OPACITY = 0.9;
/** Keeps labels clear of the panel's edge and rounded corners. */
const LABEL_MARGIN = 8;
const MAX_MOVING_MARK_COUNT = 60;

/** `subject` identifies a warning across phases; `location` is where it first occurred. */
type Warning = { subject: string; location: Box };

const isOpaque = ({ mark }: MarkGeometry) =>
  mark.kind === 'path' &&
  Boolean(mark.style.fill) &&
  !mark.style.isTinted &&
  mark.opacity > MIN_OPAQUE_OPACITY;

/** The colors of one TeX label are separate marks, whose keys differ only in the last character. */
const isSameElement = (a: Mark, b: Mark) => a.key.slice(0, -1) === b.key.slice(0, -1);

function describeMark({ mark, label }: MarkGeometry): string {
  if (label || mark.kind === 'text') return `label "${label}"`;
  return mark.style.stroke ? `${mark.style.stroke} stroke` : `${mark.style.fill} shape`;
}

function findCollisions(label: MarkGeometry, geometries: MarkGeometry[]): string[] {
  const neighbors = geometries.filter(
    (other) =>
      !(other.label && isSameElement(other.mark, label.mark)) &&
      doBoxesOverlap(other.box, expandBox(label.box, 1)),
  );
  const isCrossedBy = ({ mark, polylines }: MarkGeometry) =>
    doPolylinesCrossBox(polylines, expandBox(label.box, getStrokeRadius(mark) - 0.5));
  const cover = neighbors.findLast(
    (other) =>
      !other.label &&
      isOpaque(other) &&
      !isCrossedBy(other) &&
      isInsidePolygons([label.box.left, label.box.top], other.polylines),
  );
  if (cover && cover.mark.key > label.mark.key)
    return [`is hidden by a later ${describeMark(cover)}`];

  return neighbors.flatMap((other) => {
    if (other.label)
      return other.mark.key > label.mark.key ? `overlaps ${describeMark(other)}` : [];
    const isVisible =
      (!cover || other.mark.key > cover.mark.key) &&
      (isOpaque(other) || getStrokeRadius(other.mark) > 0);
    return isVisible && isCrossedBy(other) ? `is crossed by ${describeMark(other)}` : [];
  });
}

function findFrameWarnings(marks: Mark[]): Warning[] {
  const geometries = marks.filter((mark) => mark.opacity > 0).map(measureMark);
  const collidable = geometries.filter(({ mark }) => mark.opacity >= MIN_COLLIDING_OPACITY);
  return geometries.flatMap((geometry) => {
    const { mark, box, label } = geometry;
    const problems =
      label && mark.opacity > MIN_OPAQUE_OPACITY ? findCollisions(geometry, collidable) : [];
    const bounds = expandBox(CANVAS_BOX, label ? -LABEL_MARGIN : getStrokeRadius(mark) + 0.5);
    if (!getCorners(box).every((corner) => isInsideBox(corner, bounds))) {
      problems.push(
        label ? `is within ${LABEL_MARGIN} of the canvas edge or beyond it` : 'leaves the canvas',
      );
    }
    return problems.map((problem) => ({
      subject: `${describeMark(geometry)} ${problem}`,
      location: box,
    }));
  });
}

function formatBox({ left, top, right, bottom }: Box): string {
  return `x ${left.toFixed(0)} to ${right.toFixed(0)}, y ${top.toFixed(0)} to ${bottom.toFixed(0)}`;
}

export function findSceneWarnings({ draw, animation }: Scene): string[] {
  const layers = flattenDrawing(draw());
  const messagesBySubject = new Map<string, string>();
  const phases = animation ? [animation.staticPhase, ...createRange(0, 1, PHASE_COUNT)] : [0];
  for (const phase of phases) {
    const phaseText = animation ? `, phase ${phase.toFixed(2)}` : '';
    for (const { subject, location } of findFrameWarnings(resolveMarks(layers, phase))) {
      if (!messagesBySubject.has(subject))
        messagesBySubject.set(subject, `${subject} (${formatBox(location)}${phaseText})`);
    }
  }
  const messages = Array.from(messagesBySubject.values());
  const tracks = sampleTracks(layers, animation?.duration ?? 0);
  if (!tracks.every(isTrackFinite))
    messages.push('a coordinate is NaN or infinite in some keyframe');
  const movingCount = tracks.filter((track) => track.keyframes).length;
  if (movingCount > MAX_MOVING_MARK_COUNT) {
    messages.push(
      `${movingCount} elements are animated; the limit is ${MAX_MOVING_MARK_COUNT}. Merge them with Dots or Lines`,
    );
  }
  return messages;
}
