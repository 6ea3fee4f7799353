import { useEffect } from 'react';
import {
  cancelAnimation,
  Easing,
  ReduceMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

/** The fractional part of the returned value is the phase. `duration` is in seconds. */
export function useDiagramClock(duration: number, initialPhase: number, isPaused: boolean) {
  const clock = useSharedValue(initialPhase);

  useEffect(() => {
    if (isPaused) return;
    // Diagram applies reduce motion. Reanimated's own check reads the system setting only at launch.
    const reduceMotion = ReduceMotion.Never;
    const cycle = withTiming(clock.get() + 1, {
      duration: duration * 1000,
      easing: Easing.linear,
      reduceMotion,
    });
    clock.set(withRepeat(cycle, -1, false, undefined, reduceMotion));
    return () => cancelAnimation(clock);
  }, [clock, duration, isPaused]);

  return clock;
}
