import { convertSimpleTex } from './convertSimpleTex';
import { type RichTextRun, splitByFont } from './splitByFont';
import { splitInlineTex } from './splitInlineTex';

/** Splits prose with inline `$TeX$` into runs of text and runs that MathJax must typeset. */
export function parseRichText(prose: string): RichTextRun[] {
  return splitInlineTex(prose).flatMap(({ isTex, source }) =>
    isTex ? (convertSimpleTex(source) ?? [{ kind: 'tex', tex: source }]) : splitByFont(source),
  );
}
