import type { Clock } from '../clock';

export const deviceClock: Clock = { now: () => new Date() };
