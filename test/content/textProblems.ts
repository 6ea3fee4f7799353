import { memoizeRecent } from '@/domain/common/memoizeRecent';
import { flattenMathSvg } from '@/domain/text/flattenMathSvg';
import { convertTexToSvg } from '@/domain/text/mathJax';
import { parseRichText } from '@/domain/text/parseRichText';
import type { TextRun } from '@/domain/text/splitByFont';
import { splitInlineTex } from '@/domain/text/splitInlineTex';
import { splitAtRelations } from '@/domain/text/splitTex';
import { FONT_FAMILIES } from '@/theme/typography';

import { loadFont } from '../../scripts/contact-sheets/fonts';

const BODY_FONTS = ['regular', 'medium', 'semibold', 'bold'] as const;
const MARKUP_PATTERN = /\\(?:text\w*|mathrm|operatorname|hl|begin|end)\{[^{}]*\}|\\[a-zA-Z]+/g;
// In a string literal, a single backslash vanishes ('\sin') or makes a control character ('\theta').
const LOST_BACKSLASH_PATTERN =
  /[\t\n\v\f\r\b]|sin|cos|sqrt|mathrm|cdot|circ|approx|alpha|gamma|lambda|sigma|[dD]elta|[oO]mega|mu_|hl\{/;

const getCodePoints = memoizeRecent(
  Infinity,
  (fontFamily) => new Set(loadFont(fontFamily).characterSet),
);

const findTypesettingProblems = memoizeRecent(Infinity, (tex) => {
  const { error } = flattenMathSvg(convertTexToSvg(tex));
  return error ? [`${error} in "${tex}"`] : [];
});

export function findEscapeProblems(tex: string): string[] {
  return LOST_BACKSLASH_PATTERN.test(tex.replace(MARKUP_PATTERN, ' '))
    ? [`Missing backslash in ${JSON.stringify(tex)}`]
    : [];
}

export const findTexProblems = (tex: string) => [
  ...findEscapeProblems(tex),
  ...findTypesettingProblems(tex),
];

export function findGlyphProblems({ text, font }: Omit<TextRun, 'kind'>): string[] {
  const families = (font === 'body' ? BODY_FONTS : [font]).map((name) => FONT_FAMILIES[name]);
  const characters = Array.from(new Set(text));
  return families.flatMap((family) => {
    const codePoints = getCodePoints(family);
    return characters
      .filter((character) => !codePoints.has(character.codePointAt(0) ?? 0))
      .map((character) => `${family} lacks "${character}" in "${text}"`);
  });
}

/** Checks `prose` as RichText draws it. */
export function findProseProblems(prose: string): string[] {
  const markupProblems = splitInlineTex(prose.replaceAll('\\$', '')).flatMap(
    ({ isTex, source }) => {
      if (isTex) return findEscapeProblems(source);
      return /[\\$]/.test(source) ? [`Unpaired $ or TeX outside dollar signs in "${prose}"`] : [];
    },
  );
  const runProblems = parseRichText(prose).flatMap((run) =>
    run.kind === 'tex'
      ? splitAtRelations(run.tex).flatMap((part) => findTypesettingProblems(part))
      : findGlyphProblems(run),
  );
  return [...markupProblems, ...runProblems];
}
