import { formatOutline } from '@/domain/geometry/outline';

import type { Keyframes } from './sampleTracks';

// A step this many times its neighbors, plus the margin in canvas units, is a discontinuity.
const JUMP_RATIO = 3;
const JUMP_MARGIN = 2;

export type FrameProps = {
  /** Animated props skip react-native-svg's JavaScript, and its native views read only `matrix`. */
  matrix: number[];
  /** The same offset in the form that react-native-svg's JavaScript and its browser elements read. */
  translate: number[];
  opacity: number;
  d?: string;
};

function interpolateValues(frames: number[][], index: number, fraction: number): number[] {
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

export function interpolateKeyframes({ poses, outlines }: Keyframes, phase: number): FrameProps {
  'worklet';
  const position = phase * (poses.length - 1);
  const index = Math.min(Math.floor(position), poses.length - 2);
  const pose = interpolateValues(poses, index, position - index);
  const [x, y, opacity] = pose.length > 0 ? pose : [0, 0, 0];
  const props: FrameProps = { matrix: [1, 0, 0, 1, x, y], translate: [x, y], opacity };
  if (outlines) {
    const coordinates = interpolateValues(outlines.coordinates, index, position - index);
    props.d = formatOutline({ commands: outlines.commands[index], coordinates }) || 'M0 0';
  }
  return props;
}
