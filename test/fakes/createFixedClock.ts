import type { Clock } from '@/services/clock';

type FixedClock = Clock & { setTime(time: Date | string): void };

/** A date-time string without an offset is local time. */
export function createFixedClock(initialTime: Date | string = '2027-03-01T10:00:00'): FixedClock {
  let currentTime = initialTime;
  return {
    now: () => new Date(currentTime),
    setTime(time) {
      currentTime = time;
    },
  };
}
