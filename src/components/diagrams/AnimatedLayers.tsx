import { useDeferredValue, useMemo } from 'react';

import type { Palette } from '@/theme/colors';

import { AnimatedMark } from './AnimatedMark';
import type { Layer } from './scene/mark';
import { sampleTracks } from './scene/sampleTracks';
import type { SceneAnimation } from './scene/scene';
import { StaticLayers } from './StaticLayers';
import { StaticMark } from './StaticMark';
import { getInitialPhase, useDiagramClock } from './useDiagramClock';

type AnimatedLayersProps = {
  layers: Layer[];
  animation: SceneAnimation;
  isPaused: boolean;
  colors: Palette;
};

function SampledLayers({ layers, animation, isPaused, colors }: AnimatedLayersProps) {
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

/** Paints the first frame before sampling, so that sampling does not delay the screen. */
export function AnimatedLayers(props: AnimatedLayersProps) {
  const { layers, animation, isPaused, colors } = props;
  const hasPainted = useDeferredValue(true, false);
  if (hasPainted) return <SampledLayers {...props} />;
  return (
    <StaticLayers layers={layers} phase={getInitialPhase(animation, isPaused)} colors={colors} />
  );
}
