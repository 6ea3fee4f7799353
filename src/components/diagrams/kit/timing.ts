import { clampNumber } from '@/domain/common/clampNumber';

/** The fraction of a loop over which a one-way motion fades in, and over which it fades out. */
const FADE_FRACTION = 0.06;

/** A sine from -1 to 1 that completes `cycleCount` cycles as `phase` runs from 0 to 1. */
export const getOscillation = (phase: number, cycleCount = 1) =>
  Math.sin(2 * Math.PI * cycleCount * phase);

/** The matching cosine: the relative displacement of an oscillator released from rest at phase 0. */
export const getCosineOscillation = (phase: number, cycleCount = 1) =>
  Math.cos(2 * Math.PI * cycleCount * phase);

/** Eases from 0 to 1, at phase 0.5, and back. */
export const getPingPong = (phase: number) => (1 - getCosineOscillation(phase)) / 2;

/** 0 until phase `start`, then linear, and 1 from phase `end`. */
export const getProgress = (phase: number, start: number, end: number) =>
  clampNumber((phase - start) / (end - start), 0, 1);

/** Like getProgress, but with zero slope at `start` and at `end`. */
export const getEasedProgress = (phase: number, start: number, end: number) =>
  getPingPong(getProgress(phase, start, end) / 2);

/** The index of the current one of `stageCount` equal stages. Phase 1 belongs to the last. */
export const getStageIndex = (phase: number, stageCount: number) =>
  Math.min(Math.floor(phase * stageCount), stageCount - 1);

/** The fractional part of `phase`, also for negative values. */
export const wrapPhase = (phase: number) => phase - Math.floor(phase);

/** Linear between 1, at integer values of `phase`, and 0, midway between them. */
export const getTriangleWave = (phase: number) => Math.abs(2 * wrapPhase(phase) - 1);

/** An opacity that hides the restart of a motion that does not end where it began. */
export const getLoopOpacity = (phase: number) =>
  Math.min(getProgress(phase, 0, FADE_FRACTION), 1 - getProgress(phase, 1 - FADE_FRACTION, 1));
