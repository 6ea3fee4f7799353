import { clampNumber } from '@/domain/common/clampNumber';

/** A sine from -1 to 1 that completes `cycleCount` cycles as `phase` runs from 0 to 1. */
export const getOscillation = (phase: number, cycleCount = 1) =>
  Math.sin(2 * Math.PI * cycleCount * phase);

/** Eases from 0 to 1, at phase 0.5, and back. */
export const getPingPong = (phase: number) => (1 - Math.cos(2 * Math.PI * phase)) / 2;

/** 0 until phase `start`, then linear, and 1 from phase `end`. */
export const getProgress = (phase: number, start: number, end: number) =>
  clampNumber((phase - start) / (end - start), 0, 1);

/** The fractional part of `phase`, also for negative values. */
export const wrapPhase = (phase: number) => phase - Math.floor(phase);

/** An opacity that hides the restart of a motion that does not end where it began. */
export const getLoopOpacity = (phase: number) =>
  Math.min(getProgress(phase, 0, 0.06), 1 - getProgress(phase, 0.94, 1));
