import { splitAtRelations, splitTex } from './splitTex';
import { measureTex } from './typesetTex';

export type TexLayout = {
  lines: string[];
  /** The factor on the font size, from MIN_SCALE to 1. */
  scale: number;
  /** True if a line is wider than the limit even at `scale`. */
  isOverflowing: boolean;
};

/** A line shrinks to this fraction of its size before it breaks or scrolls. */
const MIN_SCALE = 0.8;
const SHORT_SIDE_WIDTH_EM = 2.5;
const STATEMENT_SEPARATORS = ['\\quad', '\\qquad', '\\Rightarrow', '\\implies'];

const trimLine = (tex: string) => tex.replace(/^(\s|\\\\|\\q?quad\b)+|(\\q?quad\s*)+$/g, '');

/** Joins consecutive `parts` for as long as they fit in `maxWidth`. */
function fillLines(parts: string[], maxWidth: number): string[] {
  const lines = [parts[0]];
  for (const part of parts.slice(1)) {
    const joinedLine = lines[lines.length - 1] + part;
    if (measureTex(trimLine(joinedLine)) <= maxWidth) lines[lines.length - 1] = joinedLine;
    else lines.push(part);
  }
  return lines.map(trimLine).filter(Boolean);
}

/** Keeps a short left side with its relation, so that it is never alone on a line. */
function splitEquation(tex: string): string[] {
  const parts = splitAtRelations(tex);
  if (parts.length === 1 || measureTex(parts[0]) > SHORT_SIDE_WIDTH_EM) return parts;
  return [parts[0] + parts[1], ...parts.slice(2)];
}

/** The empty group gives a leading sign the spacing of a binary operator. */
const splitSum = (tex: string) =>
  splitTex(tex, ['+', '-', '\\pm']).map((term, index) => (index > 0 ? `{}${term}` : term));

/** Fits `tex` to `maxWidth` em. Lines break at `\\`, then at statements, relations and terms. */
export function layoutTex(tex: string, maxWidth: number): TexLayout {
  const breakWidth = maxWidth / MIN_SCALE;
  const breakLine = (line: string, split: (line: string) => string[]) =>
    measureTex(line) <= breakWidth ? [line] : fillLines(split(line), breakWidth);

  const lines = splitTex(tex, ['\\\\'])
    .map(trimLine)
    .flatMap((line) => breakLine(line, (text) => splitTex(text, STATEMENT_SEPARATORS)))
    .flatMap((line) => breakLine(line, splitEquation))
    .flatMap((line) => breakLine(line, splitSum));
  const width = Math.max(...lines.map(measureTex));
  return {
    lines,
    scale: width > maxWidth ? Math.max(maxWidth / width, MIN_SCALE) : 1,
    isOverflowing: width > breakWidth,
  };
}
