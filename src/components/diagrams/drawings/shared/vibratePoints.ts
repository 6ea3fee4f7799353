import { getOscillation, type Point } from '@/components/diagrams/kit';

/**
 * Thermal motion: displaces each point by up to `amplitude` along each axis. The phase offsets are
 * quadratic in the index, because linear ones would look like a traveling wave.
 */
export function vibratePoints(points: Point[], amplitude: number, phase: number): Point[] {
  return points.map(([x, y], index) => [
    x + amplitude * getOscillation(phase + 0.137 * index ** 2, 4),
    y + amplitude * getOscillation(phase + 0.291 * index ** 2, 5),
  ]);
}
