import { replaceSuperscripts } from '../superscripts';

// Text that the replacements below would leave unchanged.
const CLEAN_TEXT = /^[\d.e+-]*\d(?: (?!..?illion|.housand)[\w/^()%-]+(?:\*[\w/^()]+)*)?$/;
const SCALE_WORDS = ['thousand', 'million', 'billion', 'trillion'];
const SCALE_WORD = new RegExp(`(\\d) ?(${SCALE_WORDS.join('|')})\\b`, 'i');
// Keypads in Arabic and Persian. The low four bits of each code point are its digit.
const NON_LATIN_DIGIT = /[\u0660-\u0669\u06f0-\u06f9]/g;
// `c`, `-e`, `c/2` and `3c/5`.
const CONSTANT_FRACTION = /^([+-]?)(?:(\d*) ?([ce]) ?\/ ?(\d+)|([ce]))$/;

function replaceConstantFraction(text: string): string {
  const match = CONSTANT_FRACTION.exec(text);
  if (!match) return text;
  const [, sign, numerator, symbol, denominator = '1', bareSymbol] = match;
  return `${sign}${numerator || '1'}/${denominator} ${symbol ?? bareSymbol}`;
}

function replaceScaleWord(_: string, lastDigit: string, word: string): string {
  return `${lastDigit}e${3 * (SCALE_WORDS.indexOf(word.toLowerCase()) + 1)}`;
}

/**
 * Maps keyboard and pasted variants to one spelling: ASCII digits, signs and operators, `^` for a
 * superscript and single spaces. Drops a leading `v =`, a currency sign and trailing punctuation.
 */
export function normalizeQuantityText(text: string): string {
  if (CLEAN_TEXT.test(text)) return text;
  // NFKC would flatten superscripts, turn º into o and join 1½ into 11/2, so those come first.
  const normalizedText = replaceSuperscripts(text)
    .replace(/[º˚∘]/g, '°')
    .replace(/[¼-¾⅐-⅞]/g, ' $&')
    .normalize('NFKC')
    .replace(NON_LATIN_DIGIT, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/\u066b/g, '.')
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
    .replace(SCALE_WORD, replaceScaleWord)
    .replace(/^(?:[A-Za-zΑ-ω][^\s=≈~]* ?)?[=≈~] ?/, '')
    .replace(/([^ .,;]) ?[.,;]$/, '$1')
    .replace(/^[$£€] ?(?=[\d.])/, '')
    .replace(/^(\d+):([0-5]\d):([0-5]\d(?:\.\d+)?)$/, '$1 h $2 min $3 s')
    .replace(/^(\d+):([0-5]\d\.\d+)$/, '$1 min $2 s');
  return replaceConstantFraction(normalizedText);
}
