import { formatSuperscript } from '@/domain/units/superscripts';

import { GREEK_LETTERS } from './greekLetters';
import { NO_BREAK_SPACE } from './preventLineBreaks';
import { SUBSCRIPT_DIGITS } from './scriptCharacters';
import type { TextRun } from './splitByFont';

const NARROW_SPACE = '\u202f';

const UPRIGHT_TOKENS: Record<string, string> = {
  '=': `${NO_BREAK_SPACE}= `,
  '<': `${NO_BREAK_SPACE}< `,
  '>': `${NO_BREAK_SPACE}> `,
  '\\times': `${NO_BREAK_SPACE}×${NO_BREAK_SPACE}`,
  '\\div': `${NO_BREAK_SPACE}÷${NO_BREAK_SPACE}`,
  '\\cdot': '·',
  '\\,': NARROW_SPACE,
  '\\ ': NO_BREAK_SPACE,
  '\\%': '%',
  '^\\circ': '°',
  "'": '′',
  '\\ell': 'ℓ',
  '\\hbar': 'ℏ',
};

const TOKEN_PATTERN =
  /\\(?:text|mathrm)\{[^{}]*\}|\^\\circ|[_^](?:\d|\{-?\d+\})|\\[a-zA-Z]+|\\.|\S/g;
const SUPERSCRIPT_PATTERN = /\^(\d|\{-?\d+\})/g;

const stripScriptMarkup = (token: string) => token.replace(/[_^{}]/g, '');
const convertSuperscript = (token: string) => formatSuperscript(Number(stripScriptMarkup(token)));
const convertSubscript = (token: string) =>
  stripScriptMarkup(token).replace(/\d/g, (digit) => SUBSCRIPT_DIGITS[Number(digit)]);
const isOperandEnd = (token: string) => !/^(|[=<>(,+/-]|\\times|\\div|\\cdot)$/.test(token);

function convertUprightToken(token: string, previousToken: string): string | undefined {
  if (/^[\d.,()/|°]$/.test(token)) return token;
  if (token === '+' || token === '-') {
    const sign = token === '+' ? '+' : '−';
    return isOperandEnd(previousToken) ? `${NO_BREAK_SPACE}${sign}${NO_BREAK_SPACE}` : sign;
  }
  if (/^\\(sin|cos|tan|ln|log)$/.test(token)) {
    return `${isOperandEnd(previousToken) ? NARROW_SPACE : ''}${token.slice(1)}${NARROW_SPACE}`;
  }
  // Text cannot stack a superscript on a subscript.
  if (/^[_^]/.test(token) && /^[_^]/.test(previousToken)) return undefined;
  if (/^\^[\d{]/.test(token)) return convertSuperscript(token);
  if (/^_\{?\d/.test(token)) return convertSubscript(token);
  const text = /^\\\w+\{(.*)\}$/.exec(token)?.[1].replace(SUPERSCRIPT_PATTERN, convertSuperscript);
  if (text !== undefined) return /^[a-zA-Z\d ./()°·µμΩÅ⁻¹²³⁴-]*$/.test(text) ? text : undefined;
  return UPRIGHT_TOKENS[token];
}

function convertToken(token: string, previousToken: string): TextRun | undefined {
  const letter = GREEK_LETTERS.find(({ name }) => token === `\\${name}`)?.character ?? token;
  if (/^[a-zA-Zα-ωϑϕϵ]$/.test(letter)) return { kind: 'text', text: letter, font: 'mathItalic' };
  const text = /^[Α-Ω]$/.test(letter) ? letter : convertUprightToken(token, previousToken);
  return text === undefined ? undefined : { kind: 'text', text, font: 'math' };
}

/** An italic f overhangs on both sides, and would touch the neighboring words. */
const padOverhangs = (tex: string) => tex.replace(/^f/, '\\,f').replace(/f$/, 'f\\,');

/** The space after a function name belongs after its exponent, as in sin² θ. */
const moveSpaceAfterExponent = (text: string) => text.replace(/(\u202f)([²³]|⁻¹)/g, '$2$1');

/** Converts TeX that needs no two-dimensional layout to STIX text. Returns null for any other. */
export function convertSimpleTex(tex: string): TextRun[] | null {
  const runs: TextRun[] = [];
  let previousToken = '';
  for (const token of padOverhangs(tex).match(TOKEN_PATTERN) ?? []) {
    const run = convertToken(token, previousToken);
    if (!run) return null;
    const lastRun = runs[runs.length - 1];
    if (lastRun?.font === run.font) lastRun.text += run.text;
    else runs.push(run);
    previousToken = token;
  }
  return runs.map((run) => ({ ...run, text: moveSpaceAfterExponent(run.text) }));
}
