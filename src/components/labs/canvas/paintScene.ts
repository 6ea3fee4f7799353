import {
  PaintStyle,
  Skia,
  StrokeCap,
  StrokeJoin,
  type SkCanvas,
  type SkFont,
  type SkPaint,
  type SkPicture,
} from '@shopify/react-native-skia';

import type { ColorToken, Palette } from '@/theme/colors';

import { measureRuns } from './labels';
import type { FontRole, Label, Scene, Shape, ShapeStyle } from './scene';

const HALO_WIDTH = 3;

export interface PaintResources {
  colors: Palette;
  /** The color behind the canvas; labels get a halo of it. */
  background: ColorToken;
  /** Null while the fonts load; only the shapes are painted then. */
  fonts: Record<FontRole, SkFont> | null;
}

function applyStyle(paint: SkPaint, style: ShapeStyle, colors: Palette): void {
  'worklet';
  paint.setColor(Skia.Color(colors[style.color]));
  paint.setAlphaf(style.opacity ?? 1);
  paint.setStyle(style.strokeWidth === undefined ? PaintStyle.Fill : PaintStyle.Stroke);
  paint.setStrokeWidth(style.strokeWidth ?? 0);
}

function paintShape(canvas: SkCanvas, shape: Shape, paint: SkPaint): void {
  'worklet';
  if (shape.kind === 'circle') {
    canvas.drawCircle(shape.center.x, shape.center.y, shape.radius, paint);
    return;
  }
  if (shape.kind === 'polyline' && shape.points.length === 2) {
    const [start, end] = shape.points;
    canvas.drawLine(start.x, start.y, end.x, end.y, paint);
    return;
  }
  const builder = Skia.PathBuilder.Make();
  if (shape.kind === 'polyline') {
    builder.addPoly(shape.points, false);
  } else {
    builder.moveTo(shape.start.x, shape.start.y);
    builder.quadTo(shape.control.x, shape.control.y, shape.end.x, shape.end.y);
  }
  const path = builder.build();
  canvas.drawPath(path, paint);
  path.dispose();
  builder.dispose();
}

function paintDashedShape(
  canvas: SkCanvas,
  shape: Shape,
  paint: SkPaint,
  intervals: number[],
): void {
  'worklet';
  const dashedPaint = paint.copy();
  const effect = Skia.PathEffect.MakeDash(intervals, 0);
  dashedPaint.setPathEffect(effect);
  paintShape(canvas, shape, dashedPaint);
  effect.dispose();
  dashedPaint.dispose();
}

function paintLabel(
  canvas: SkCanvas,
  scene: Scene,
  label: Label,
  paint: SkPaint,
  resources: PaintResources,
): void {
  'worklet';
  if (!resources.fonts) return;
  const { box } = label;
  const baseline = box.top + (box.bottom - box.top) * 0.77;
  for (const style of [
    { color: resources.background, strokeWidth: HALO_WIDTH },
    { color: label.color },
  ]) {
    applyStyle(paint, style, resources.colors);
    let x = box.left;
    for (const run of label.runs) {
      const y = run.font === 'subscript' ? box.bottom - 1 : baseline;
      canvas.drawText(run.text, x, y, paint, resources.fonts[run.font]);
      x += measureRuns(scene, [run]);
    }
  }
}

/** Records `scene` as a picture. The picture keeps its own references to what it draws. */
export function paintScene(scene: Scene, resources: PaintResources): SkPicture {
  'worklet';
  const recorder = Skia.PictureRecorder();
  const canvas = recorder.beginRecording({ x: 0, y: 0, width: scene.width, height: scene.height });
  const paint = Skia.Paint();
  paint.setAntiAlias(true);
  paint.setStrokeCap(StrokeCap.Round);
  paint.setStrokeJoin(StrokeJoin.Round);
  for (const shape of scene.shapes) {
    applyStyle(paint, shape.style, resources.colors);
    if (shape.style.dashIntervals)
      paintDashedShape(canvas, shape, paint, shape.style.dashIntervals);
    else paintShape(canvas, shape, paint);
  }
  for (const label of scene.labels) paintLabel(canvas, scene, label, paint, resources);
  const picture = recorder.finishRecordingAsPicture();
  paint.dispose();
  recorder.dispose();
  return picture;
}
