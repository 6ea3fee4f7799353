import Animated, { type SharedValue, useAnimatedProps } from 'react-native-reanimated';
import { Path, Text } from 'react-native-svg';

import { formatOutline } from '@/domain/geometry/outline';
import type { Palette } from '@/theme/colors';

import { interpolateKeyframes } from './scene/interpolateKeyframes';
import type { Mark } from './scene/mark';
import type { Keyframes } from './scene/sampleTracks';
import { getPathAttributes, getTextAttributes } from './scene/svgAttributes';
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
  const animatedProps = useAnimatedProps(() => interpolateKeyframes(keyframes, clock.get() % 1));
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
