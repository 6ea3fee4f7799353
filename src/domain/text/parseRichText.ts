import { convertSimpleTex } from './convertSimpleTex';
import { preventLineBreaks } from './preventLineBreaks';
import { type RichTextRun, splitByFont } from './splitByFont';
import { splitInlineTex } from './splitInlineTex';

/** In characters. A longer equation can wrap after a relation. */
const MAX_UNBROKEN_LENGTH = 20;
/** The space between a number and its unit, and the spaces of scientific notation. */
const NUMBER_SPACES = /\d (?:× )?/g;

function parseTex(tex: string): RichTextRun[] {
  const runs = convertSimpleTex(tex);
  if (!runs) return [{ kind: 'tex', tex }];
  const length = runs.reduce((sum, { text }) => sum + text.length, 0);
  if (length > MAX_UNBROKEN_LENGTH) return runs;
  return runs.map((run) => ({ ...run, text: preventLineBreaks(run.text) }));
}

/** A line can wrap after an inline view, so the punctuation that follows one is typeset with it. */
function attachPunctuation(runs: RichTextRun[]): void {
  runs.forEach((run, index) => {
    const nextRun = runs.at(index + 1);
    if (run.kind !== 'tex' || nextRun?.kind !== 'text' || !/^[.,:;?]/.test(nextRun.text)) return;
    run.tex += `\\text{${nextRun.text[0]}}`;
    nextRun.text = nextRun.text.slice(1);
  });
}

/** Splits prose with inline `$TeX$` into runs of text and runs that MathJax must typeset. */
export function parseRichText(prose: string): RichTextRun[] {
  const runs = splitInlineTex(prose).flatMap(({ isTex, source }) =>
    isTex ? parseTex(source) : splitByFont(source.replace(NUMBER_SPACES, preventLineBreaks)),
  );
  attachPunctuation(runs);
  return runs;
}
