import { replaceSuperscripts } from '../superscripts';

// Text that the replacements below would leave unchanged.
const CLEAN_TEXT = /^[\w.+-]*\w(?: [\w/^()%-]+(?:\*[\w/^()]+)*)?$/;

/**
 * Maps keyboard and pasted variants to one spelling: ASCII digits, signs and operators, `^` for a
 * superscript and single spaces. Drops a leading `v =` and trailing punctuation.
 */
export function normalizeQuantityText(text: string): string {
  if (CLEAN_TEXT.test(text)) return text;
  // NFKC would flatten superscripts, turn º into o and join 1½ into 11/2, so those come first.
  return replaceSuperscripts(text)
    .replace(/[º˚∘]/g, '°')
    .replace(/[¼-¾⅐-⅞]/g, ' $&')
    .normalize('NFKC')
    .replace(/[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g, '')
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/\*\*/g, '^')
    .replace(/[×✕·⋅∙•∗]/g, '*')
    .replace(/[⁄∕÷]/g, '/')
    .replace(/[′‘’`]/g, "'")
    .replace(/''|[“”]/g, '"')
    .replace(/\^\{([^}]*)\}/g, '^($1)')
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/^(?:[A-Za-zΑ-ω][^\s=≈~]* ?)?[=≈~] ?/, '')
    .replace(/([^ .,;]) ?[.,;]$/, '$1');
}
