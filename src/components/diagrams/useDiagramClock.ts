import { useEffect } from 'react';
import {
  cancelAnimation,
  Easing,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import type { SceneAnimation } from './scene/scene';

export const getInitialPhase = ({ staticPhase }: SceneAnimation, isPaused: boolean) =>
  isPaused ? staticPhase : 0;

/** The fractional part of the returned value is the phase. Pausing holds it. */
export function useDiagramClock(animation: SceneAnimation, isPaused: boolean) {
  const { duration } = animation;
  const clock = useSharedValue(getInitialPhase(animation, isPaused));

  useEffect(() => {
    if (isPaused) return;
    const cycle = withTiming(clock.get() + 1, { duration: duration * 1000, easing: Easing.linear });
    clock.set(withRepeat(cycle, -1));
    return () => cancelAnimation(clock);
  }, [clock, duration, isPaused]);

  return clock;
}
