import { useEffect } from 'react';
import {
  cancelAnimation,
  Easing,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import type { SceneAnimation } from './scene/scene';

/** The fractional part of the returned value is the phase. Pausing holds it. */
export function useDiagramClock({ duration, staticPhase }: SceneAnimation, isPaused: boolean) {
  const clock = useSharedValue(isPaused ? staticPhase : 0);

  useEffect(() => {
    if (isPaused) return;
    const cycle = withTiming(clock.get() + 1, { duration: duration * 1000, easing: Easing.linear });
    clock.set(withRepeat(cycle, -1));
    return () => cancelAnimation(clock);
  }, [clock, duration, isPaused]);

  return clock;
}
