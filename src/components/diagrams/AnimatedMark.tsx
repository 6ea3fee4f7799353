import Animated, { type SharedValue, useAnimatedProps } from 'react-native-reanimated';
import { Path, Text } from 'react-native-svg';

import { formatOutline } from '@/domain/geometry/outline';
import type { Palette } from '@/theme/colors';

import { interpolateKeyframes } from './scene/interpolateKeyframes';
import type { Mark } from './scene/mark';
import type { Keyframes } from './scene/sampleTracks';
import {
  getOpacityAttributes,
  getPathAttributes,
  getRelativeFillOpacity,
  getTextAttributes,
} from './scene/svgAttributes';
import { TextRuns } from './TextRuns';

const AnimatedPath = Animated.createAnimatedComponent(Path);
const AnimatedText = Animated.createAnimatedComponent(Text);

type AnimatedMarkProps = {
  mark: Mark;
  keyframes: Keyframes;
  clock: SharedValue<number>;
  colors: Palette;
};

export function AnimatedMark({ mark, keyframes, clock, colors }: AnimatedMarkProps) {
  const relativeFillOpacity = getRelativeFillOpacity(mark);
  const animatedProps = useAnimatedProps(() => {
    const { opacity, ...geometry } = interpolateKeyframes(keyframes, clock.get() % 1);
    return { ...geometry, ...getOpacityAttributes(opacity, relativeFillOpacity) };
  });
  return mark.kind === 'path' ? (
    <AnimatedPath
      d={formatOutline(mark.outline)}
      {...getPathAttributes(mark.style, colors)}
      animatedProps={animatedProps}
    />
  ) : (
    <AnimatedText {...getTextAttributes(mark.style, colors)} animatedProps={animatedProps}>
      <TextRuns textStyle={mark.style} />
    </AnimatedText>
  );
}
