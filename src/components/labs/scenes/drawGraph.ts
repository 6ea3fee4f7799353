import type { LabGraph } from '@/domain/labs/labDefinition';
import type { LabModel } from '@/domain/labs/labModel';
import type { Simulation } from '@/domain/labs/simulation';

import {
  addGridLines,
  addTickLabels,
  createTicks,
  measureAxisGutter,
  roundUpTickInterval,
} from '../canvas/axes';
import { getLineHeight } from '../canvas/labels';
import { addCircle, addPolyline, DASHED, EDGE_INSET, type Scene } from '../canvas/scene';

const MAX_INTERVAL_COUNT = 5;
/** The span of an axis whose quantity does not vary. */
const FALLBACK_SPAN = 1;

export interface GraphDrawOptions {
  model: LabModel;
  graph: LabGraph;
}

/** Plots the recorded samples up to the current state; the time axis scrolls once it is full. */
export function drawGraph(
  scene: Scene,
  { params, state, samples }: Simulation,
  { model, graph }: GraphDrawOptions,
): void {
  'worklet';
  const lineHeight = getLineHeight(scene);
  const top = EDGE_INSET + lineHeight / 2;
  const bottom = scene.height - 2 * EDGE_INSET - lineHeight - 2;
  const valueSpan = graph.max - graph.min || FALLBACK_SPAN;
  // Rounding the limits outward adds up to one interval, and each needs the height of a label.
  const intervalCount = Math.min(Math.floor((bottom - top) / lineHeight) - 1, MAX_INTERVAL_COUNT);
  const interval = roundUpTickInterval(valueSpan / intervalCount);
  const limitStep = interval / 2;
  const min = Math.floor(graph.min / limitStep) * limitStep;
  const max = Math.ceil((graph.min + valueSpan) / limitStep) * limitStep;
  const getY = (value: number) => bottom - ((value - min) / (max - min)) * (bottom - top);
  const yTicks = createTicks({ min, max, interval, unit: '' }, getY);

  const left = measureAxisGutter(
    scene,
    yTicks.map(({ text }) => text),
  );
  const right = scene.width - EDGE_INSET - lineHeight;
  const duration = model.getGraphDuration(params) || FALLBACK_SPAN;
  const startTime = Math.max(0, state.time - duration);
  const getX = (time: number) => left + ((time - startTime) / duration) * (right - left);
  const xTicks = createTicks(
    {
      min: startTime,
      max: startTime + duration,
      interval: roundUpTickInterval(duration / MAX_INTERVAL_COUNT),
      unit: 's',
    },
    getX,
  );

  addGridLines(scene, xTicks, yTicks, { left, top, right, bottom });
  addPolyline(
    scene,
    [
      { x: left, y: getY(0) },
      { x: right, y: getY(0) },
    ],
    { color: 'outline', strokeWidth: 1 },
  );
  addTickLabels(scene, xTicks, yTicks, { x: left, y: bottom });

  const visibleSamples = samples.filter(({ time }) => time >= startTime);
  visibleSamples.push(model.measureState(state, params));
  for (const { key, color, isDashed } of graph.series) {
    const points = visibleSamples.map(({ time, values }) => ({
      x: getX(time),
      y: getY(values[key]),
    }));
    addPolyline(
      scene,
      points,
      isDashed ? { color, strokeWidth: 2, dashIntervals: DASHED } : { color, strokeWidth: 3 },
    );
    addCircle(scene, points[points.length - 1], 4.5, { color });
  }
}
