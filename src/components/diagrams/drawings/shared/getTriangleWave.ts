import { wrapPhase } from '@/components/diagrams/kit';

/** Linear between 1, at integer values of `phase`, and 0, midway between them. */
export const getTriangleWave = (phase: number) => Math.abs(2 * wrapPhase(phase) - 1);
