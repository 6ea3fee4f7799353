import { useTotalTextScale } from '@/hooks/useTotalTextScale';

/** Applies large text and the system font scale, which SVG does not follow by itself. */
export function useScaledFontSize(fontSize: number): number {
  return fontSize * useTotalTextScale();
}
