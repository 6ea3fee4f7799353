import { normalizeCharacters } from './normalizeCharacters';
import { removeSurroundingText } from './removeSurroundingText';
import { replaceNumberPhrases } from './replaceNumberPhrases';
import { replaceTexCommands } from './replaceTexCommands';

// Most input: a number, alone or before unit symbols. A word of five letters or more, `cent` and
// `c/kWh` may belong to the number.
const CLEAN_TEXT =
  /^[\d.e+-]*\d(?: (?![a-z]{5}|cent|euro|[cp]\/)[\w/()%-]+(?:(?:\*|\^(?!o))[\w/()-]+)*)?$/i;

/** Maps typed and pasted variants of a quantity to the one spelling that the parsers read. */
export function normalizeQuantityText(text: string): string {
  if (CLEAN_TEXT.test(text)) return text;
  const plainText = normalizeCharacters(replaceTexCommands(text));
  return replaceNumberPhrases(removeSurroundingText(plainText));
}
