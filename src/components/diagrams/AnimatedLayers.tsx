import { useMemo, useState } from 'react';

import type { Palette } from '@/theme/colors';

import { AnimatedMark } from './AnimatedMark';
import { type Layer, resolveMarks } from './scene/mark';
import type { Track } from './scene/sampleTracks';
import type { SceneAnimation } from './scene/scene';
import { StaticMark } from './StaticMark';
import { useDiagramClock } from './useDiagramClock';
import { useSampledTracks } from './useSampledTracks';

/** Just past the fade-in of a one-way motion, whose frame at phase 0 is empty. */
const START_PHASE = 0.06;

type AnimatedLayersProps = {
  layers: Layer[];
  animation: SceneAnimation;
  isPaused: boolean;
  colors: Palette;
};

/** Shows the first frame until sampling ends. Marks that never change keep their native views. */
export function AnimatedLayers({ layers, animation, isPaused, colors }: AnimatedLayersProps) {
  const [initialPhase] = useState(isPaused ? animation.staticPhase : START_PHASE);
  const initialTracks = useMemo(
    () => resolveMarks(layers, initialPhase).map((mark): Track => ({ mark, keyframes: null })),
    [layers, initialPhase],
  );
  const tracks = useSampledTracks(layers, animation.duration);
  const clock = useDiagramClock(animation.duration, initialPhase, isPaused || !tracks);

  return (tracks ?? initialTracks).map(({ mark, keyframes }, index) =>
    keyframes ? (
      <AnimatedMark
        key={`track ${index}`}
        mark={mark}
        keyframes={keyframes}
        clock={clock}
        colors={colors}
      />
    ) : (
      <StaticMark key={mark.key} mark={mark} colors={colors} />
    ),
  );
}
