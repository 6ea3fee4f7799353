import { useMemo } from 'react';

import type { Palette } from '@/theme/colors';

import { AnimatedMark } from './AnimatedMark';
import type { Layer } from './scene/mark';
import { sampleTracks } from './scene/sampleTracks';
import type { SceneAnimation } from './scene/scene';
import { StaticMark } from './StaticMark';
import { useDiagramClock } from './useDiagramClock';

type AnimatedLayersProps = {
  layers: Layer[];
  animation: SceneAnimation;
  isPaused: boolean;
  colors: Palette;
};

export function AnimatedLayers({ layers, animation, isPaused, colors }: AnimatedLayersProps) {
  const clock = useDiagramClock(animation, isPaused);
  const tracks = useMemo(() => sampleTracks(layers, animation.duration), [layers, animation]);

  return tracks.map(({ mark, keyframes }, index) =>
    keyframes ? (
      <AnimatedMark key={index} mark={mark} keyframes={keyframes} clock={clock} colors={colors} />
    ) : (
      <StaticMark key={index} mark={mark} colors={colors} />
    ),
  );
}
