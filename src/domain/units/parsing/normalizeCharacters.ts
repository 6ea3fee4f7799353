import { replaceSuperscripts } from '../superscripts';

// The digits of Arabic, Persian, Devanagari and Bengali keypads.
const NON_LATIN_DIGIT = /[\u0660-\u0669\u06f0-\u06f9\u0966-\u096f\u09e6-\u09ef]/g;
const ZERO_CODE_POINTS = [0x0660, 0x06f0, 0x0966, 0x09e6];

function convertDigit(digit: string): string {
  const codePoint = digit.charCodeAt(0);
  return String(codePoint - Math.max(...ZERO_CODE_POINTS.filter((zero) => zero <= codePoint)));
}

/** Returns `text` with ASCII digits, signs and operators, `^` for a superscript and single spaces. */
export function normalizeCharacters(text: string): string {
  // NFKC would flatten superscripts, turn º into o and join 1½ into 11/2, so those come first.
  return replaceSuperscripts(text)
    .replace(/[º˚∘]|\^o/g, '°')
    .replace(/[¼-¾⅐-⅞]/g, ' $&')
    .normalize('NFKC')
    .replace(NON_LATIN_DIGIT, convertDigit)
    .replace(/[\u066b\u3002]/g, '.')
    .replace(/[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g, '')
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/\*\*/g, '^')
    .replace(/[×✕·⋅∙•∗]/g, '*')
    .replace(/[⁄∕÷]/g, '/')
    .replace(/[′‘’`]/g, "'")
    .replace(/''|[“”]/g, '"')
    .replace(/[[{]/g, '(')
    .replace(/[\]}]/g, ')')
    .replace(/\s+/g, ' ')
    .trim();
}
