import type { Outline } from '@/domain/geometry/outline';
import { createRange } from '@/domain/geometry/polyline';

import type { AnimatedLayer, Layer, Mark } from './mark';

const KEYFRAMES_PER_SECOND = 20;
const MAX_INTERVAL_COUNT = 100;
/** The time for which the app samples before it yields the JavaScript thread. */
export const SAMPLING_SLICE_MS = 12;

/** Evenly spaced from phase 0 to phase 1. An entry is empty where the mark is not drawn. */
export type Keyframes = {
  /** x, y and opacity. */
  poses: number[][];
  /**
   * Null if the outline never changes. A typed array is copied to the UI thread in one native call,
   * and a plain array in one call per number.
   */
  outlines: { commands: string[]; coordinates: Float32Array[] } | null;
};

/** `keyframes` is null if the mark never changes. */
export type Track = { mark: Mark; keyframes: Keyframes | null };

const EMPTY_OUTLINE: Outline = { commands: '', coordinates: [] };

const areArraysEqual = (a: number[], b: number[]) =>
  a === b || (a.length === b.length && a.every((value, index) => value === b[index]));

const areOutlinesEqual = (a: Outline, b: Outline) =>
  a.commands === b.commands && areArraysEqual(a.coordinates, b.coordinates);

const PATH_STYLE_KEYS = ['stroke', 'strokeWidth', 'dash', 'fill', 'isTinted', 'tex'] as const;

function areStylesEqual(a: Mark, b: Mark): boolean {
  return a.kind === 'path' && b.kind === 'path'
    ? PATH_STYLE_KEYS.every((name) => a.style[name] === b.style[name])
    : JSON.stringify(a.style) === JSON.stringify(b.style);
}

const getOutline = (mark?: Mark) => (mark?.kind === 'path' ? mark.outline : EMPTY_OUTLINE);

function createKeyframes(mark: Mark, samples: (Mark | undefined)[]): Keyframes | null {
  const poses = samples.map((sample) => (sample ? [...sample.origin, sample.opacity] : []));
  const isRigid = samples.every(
    (sample) => !sample || areOutlinesEqual(getOutline(sample), getOutline(mark)),
  );
  if (isRigid) {
    const isStationary = poses.every((pose) => areArraysEqual(pose, poses[0]));
    return isStationary ? null : { poses, outlines: null };
  }
  const commands = samples.map((sample) => getOutline(sample).commands);
  const coordinates = samples.map((sample) => new Float32Array(getOutline(sample).coordinates));
  return { poses, outlines: { commands, coordinates } };
}

/**
 * Samples `layer` over `duration` seconds. Styles are not interpolated: a mark whose color or text
 * changes becomes one track per style, each visible in its own phases. Yields after each
 * keyframe and each track.
 */
function* sampleLayer(layer: AnimatedLayer, duration: number): Generator<void, Track[]> {
  const intervalCount = Math.min(Math.ceil(duration * KEYFRAMES_PER_SECOND), MAX_INTERVAL_COUNT);
  const phases = createRange(0, 1, intervalCount + 1);
  const seriesByKey = new Map<string, { mark: Mark; samples: (Mark | undefined)[] }[]>();
  for (const [index, phase] of phases.entries()) {
    for (const mark of layer.getMarks(phase)) {
      const candidates = seriesByKey.get(mark.key) ?? [];
      let series = candidates.find((candidate) => areStylesEqual(candidate.mark, mark));
      if (!series) {
        series = { mark, samples: phases.map(() => undefined) };
        seriesByKey.set(mark.key, [...candidates, series]);
      }
      series.samples[index] = mark;
    }
    yield;
  }
  const orderedSeries = Array.from(seriesByKey)
    .sort(([firstKey], [secondKey]) => (firstKey < secondKey ? -1 : 1))
    .flatMap(([, series]) => series);
  const tracks: Track[] = [];
  for (const { mark, samples } of orderedSeries) {
    tracks.push({ mark, keyframes: createKeyframes(mark, samples) });
    yield;
  }
  return tracks;
}

function* sampleLayers(layers: Layer[], duration: number): Generator<void, Track[]> {
  const tracks: Track[] = [];
  for (const layer of layers) {
    if (layer.kind === 'animated') tracks.push(...(yield* sampleLayer(layer, duration)));
    else tracks.push({ mark: layer, keyframes: null });
  }
  return tracks;
}

/** Returns a function that samples for about `sliceMs`, and returns null while work remains. */
export function createTrackSampler(layers: Layer[], duration: number) {
  const sampling = sampleLayers(layers, duration);
  return (sliceMs: number): Track[] | null => {
    const deadline = performance.now() + sliceMs;
    let result = sampling.next();
    while (!result.done && performance.now() < deadline) result = sampling.next();
    return result.done ? result.value : null;
  };
}

export function sampleTracks(layers: Layer[], duration: number): Track[] {
  return createTrackSampler(layers, duration)(Infinity) ?? [];
}
