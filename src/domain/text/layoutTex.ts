import { breakInsideFraction } from './breakInsideFraction';
import { breakTex } from './breakTex';
import { measureTex } from './typesetTex';

type TexLayout = {
  lines: string[];
  /** The factor on the font size, from `minScale` to 1. */
  scale: number;
  /** True if a line is wider than the limit at `scale`. */
  isOverflowing: boolean;
};

/** A line shrinks to this fraction of its size before it breaks. */
const BREAK_SCALE = 0.8;

/**
 * Fits `tex` to `maxWidth` em by the first of these that suffices: shrinking to BREAK_SCALE,
 * breaking at the top level, shrinking to `minScale`, and breaking inside a fraction.
 */
export function layoutTex(tex: string, maxWidth: number, minScale = BREAK_SCALE): TexLayout {
  function fitLines(lines: string[]): TexLayout | null {
    const scale = Math.min(1, maxWidth / Math.max(...lines.map(measureTex)));
    return scale >= minScale ? { lines, scale, isOverflowing: false } : null;
  }

  const breakScale = Math.max(BREAK_SCALE, minScale);
  const breakWidth = maxWidth / breakScale;
  const topLevelLines = breakTex(tex, breakWidth);
  const fittingLayout =
    fitLines(topLevelLines) ??
    fitLines(topLevelLines.map((line) => breakInsideFraction(line, breakWidth)));
  return fittingLayout ?? { lines: topLevelLines, scale: breakScale, isOverflowing: true };
}
