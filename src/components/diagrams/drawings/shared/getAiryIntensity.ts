import { createRange } from '@/components/diagrams/kit';

const STRIP_COUNT = 40;
const STRIP_WIDTH = 2 / STRIP_COUNT;

/**
 * The diffraction pattern (2 J₁(x) / x)² of a circular aperture, summed over strips of a unit disk.
 */
export function getAiryIntensity(x: number): number {
  const outerOffset = 1 - STRIP_WIDTH / 2;
  const amplitude = createRange(-outerOffset, outerOffset, STRIP_COUNT).reduce((sum, offset) => {
    const stripArea = 2 * Math.sqrt(1 - offset ** 2) * STRIP_WIDTH;
    return sum + stripArea * Math.cos(x * offset);
  }, 0);
  return (amplitude / Math.PI) ** 2;
}
