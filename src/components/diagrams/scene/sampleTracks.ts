import type { Outline } from '@/domain/geometry/outline';
import { createRange } from '@/domain/geometry/polyline';

import type { AnimatedLayer, Layer, Mark } from './mark';

const KEYFRAMES_PER_SECOND = 20;

/** Evenly spaced from phase 0 to phase 1. An entry is empty where the mark is not drawn. */
export type Keyframes = {
  /** x, y and opacity. */
  poses: number[][];
  /** Null if the outline never changes. */
  outlines: { commands: string[]; coordinates: number[][] } | null;
};

/** `keyframes` is null if the mark never changes. */
export type Track = { mark: Mark; keyframes: Keyframes | null };

const EMPTY_OUTLINE: Outline = { commands: '', coordinates: [] };

const areArraysEqual = (a: number[], b: number[]) =>
  a === b || (a.length === b.length && a.every((value, index) => value === b[index]));

const areOutlinesEqual = (a: Outline, b: Outline) =>
  a.commands === b.commands && areArraysEqual(a.coordinates, b.coordinates);

const getOutline = (mark?: Mark) => (mark?.kind === 'path' ? mark.outline : EMPTY_OUTLINE);

function createKeyframes(mark: Mark, samples: (Mark | undefined)[]): Keyframes | null {
  const poses = samples.map((sample) => (sample ? [...sample.origin, sample.opacity] : []));
  const isRigid = samples.every(
    (sample) => !sample || areOutlinesEqual(getOutline(sample), getOutline(mark)),
  );
  if (isRigid)
    return poses.every((pose) => areArraysEqual(pose, poses[0])) ? null : { poses, outlines: null };
  const commands = samples.map((sample) => getOutline(sample).commands);
  const coordinates = samples.map((sample) => getOutline(sample).coordinates);
  return { poses, outlines: { commands, coordinates } };
}

/**
 * Samples `layer` over `duration` seconds. Styles are not interpolated: a mark whose color or text
 * changes becomes one track per style, each visible in its own phases.
 */
function sampleLayer(layer: AnimatedLayer, duration: number): Track[] {
  const phases = createRange(0, 1, Math.ceil(duration * KEYFRAMES_PER_SECOND) + 1);
  const seriesById = new Map<string, { mark: Mark; samples: (Mark | undefined)[] }>();
  phases.forEach((phase, index) => {
    for (const mark of layer.getMarks(phase)) {
      const id = mark.key + JSON.stringify(mark.style);
      const series = seriesById.get(id) ?? {
        mark,
        samples: phases.map((): Mark | undefined => undefined),
      };
      series.samples[index] = mark;
      seriesById.set(id, series);
    }
  });
  return Array.from(seriesById.values())
    .sort((a, b) => (a.mark.key < b.mark.key ? -1 : Number(a.mark.key > b.mark.key)))
    .map(({ mark, samples }) => ({ mark, keyframes: createKeyframes(mark, samples) }));
}

export function sampleTracks(layers: Layer[], duration: number): Track[] {
  return layers.flatMap((layer) =>
    layer.kind === 'animated' ? sampleLayer(layer, duration) : { mark: layer, keyframes: null },
  );
}
