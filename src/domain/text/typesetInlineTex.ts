import { splitAtRelations } from './splitTex';
import { measureTex, type TypesetMath, typesetTex } from './typesetTex';

/** In em. Moving wider math to the next line as a whole would leave a large gap. */
const MAX_UNBROKEN_WIDTH = 10;
/** In em. A narrower left side, such as the `L` of `L = …`, stays with its relation. */
const MIN_LEFT_SIDE_WIDTH = 2.5;

const applyTextStyle = (tex: string) => `\\textstyle ${tex}`;

function splitForWrapping(tex: string): string[] {
  if (measureTex(applyTextStyle(tex)) <= MAX_UNBROKEN_WIDTH) return [tex];
  const parts = splitAtRelations(tex);
  const joinedCount = measureTex(applyTextStyle(parts[0])) < MIN_LEFT_SIDE_WIDTH ? 2 : 1;
  // The empty group keeps the space before a leading relation.
  return [
    parts.slice(0, joinedCount).join(''),
    ...parts.slice(joinedCount).map((part) => `{}${part}`),
  ];
}

/** Typesets `tex` in text style, in parts between which a line of prose can wrap. */
export function typesetInlineTex(tex: string): TypesetMath[] {
  return splitForWrapping(tex).map((part) => typesetTex(applyTextStyle(part)));
}
