import { formatOutline } from '@/domain/geometry/outline';

import type { Keyframes } from './sampleTracks';

// A step this many times its neighbors, plus the margin in canvas units, is a discontinuity.
const JUMP_RATIO = 3;
const JUMP_MARGIN = 2;

type Frame = {
  /** Animated props skip react-native-svg's JavaScript, and its native views read only `matrix`. */
  matrix: number[];
  /** The same offset in the form that react-native-svg's JavaScript and its browser elements read. */
  translate: number[];
  opacity: number;
  d?: string;
};

/** Reanimated compares arrays by identity, so a hidden mark sends no updates to its native view. */
const HIDDEN_FRAME: Frame = { matrix: [1, 0, 0, 1, 0, 0], translate: [0, 0], opacity: 0 };

type Values = number[] | Float32Array;

function interpolateValues(frames: Values[], index: number, fraction: number): Values {
  'worklet';
  const from = frames[index];
  const to = frames[index + 1];
  if (from.length !== to.length) return from;
  const previous = frames[index - 1]?.length === from.length ? frames[index - 1] : from;
  const next = frames[index + 2]?.length === to.length ? frames[index + 2] : to;
  return from.map((value, valueIndex) => {
    const step = to[valueIndex] - value;
    const previousStep = value - previous[valueIndex];
    const neighborStep = Math.max(
      Math.abs(previousStep),
      Math.abs(next[valueIndex] - to[valueIndex]),
    );
    // A value that wraps around keeps its velocity until the next keyframe instead of sweeping back.
    const isJump = Math.abs(step) > JUMP_RATIO * neighborStep + JUMP_MARGIN;
    return value + (isJump ? previousStep : step) * fraction;
  });
}

export function interpolateKeyframes({ poses, outlines }: Keyframes, phase: number): Frame {
  'worklet';
  // A timing animation's first frame can predate its start, which gives a negative phase.
  const position = Math.max(0, phase) * (poses.length - 1);
  const index = Math.min(Math.floor(position), poses.length - 2);
  const pose = interpolateValues(poses, index, position - index);
  if (pose.length === 0) return HIDDEN_FRAME;
  const [x, y, opacity] = pose;
  const frame: Frame = { matrix: [1, 0, 0, 1, x, y], translate: [x, y], opacity };
  if (outlines) {
    const coordinates = interpolateValues(outlines.coordinates, index, position - index);
    frame.d = formatOutline({ commands: outlines.commands[index], coordinates });
  }
  return frame;
}
