import type { AbstractMmlTokenNode, MmlNode } from 'mathjax-full/js/core/MmlTree/MmlNode';

import { memoizeRecent } from '@/domain/common/memoizeRecent';

import { convertTexToMathMl } from './mathJax';
import { spellOutUnits } from './spellOutUnits';
import { splitInlineTex } from './splitInlineTex';
import { SPOKEN_ACCENTS, SPOKEN_SYMBOLS } from './spokenSymbols';

const CACHE_CAPACITY = 300;
const LARGE_OPERATOR_PATTERN = /^(sum|product|limit|(\w+ )?integral)$/;
/** A digit and the space, or TeX thin space, that separates it from a group of three. */
const DIGIT_GROUP_PATTERN = /(\d)(?: |\\,)(?=\d{3}\b)/g;
const SUFFIX_PATTERN = /^(degrees|(double )?prime|star|dagger)$/;

const getChildren = (node: MmlNode) => node.childNodes as (MmlNode | null)[];

function getRawText(node: MmlNode | null): string {
  if (!node) return '';
  return node.isToken
    ? (node as AbstractMmlTokenNode).getText()
    : getChildren(node).map(getRawText).join('');
}

const isCompound = (speech: string) => speech.includes(' ');

function speakPower(exponent: string): string {
  if (exponent === '2') return 'squared';
  if (exponent === '3') return 'cubed';
  if (exponent === '' || SUFFIX_PATTERN.test(exponent)) return exponent;
  return `to the power ${exponent}${isCompound(exponent) ? ',' : ''}`;
}

function speakScripts(base: string, lower = '', upper = ''): string {
  if (LARGE_OPERATOR_PATTERN.test(base)) {
    return upper ? `${base} from ${lower} to ${upper} of` : `${base} over ${lower} of`;
  }
  return `${base} ${lower && `sub ${lower}`} ${speakPower(upper)}`;
}

/** `parts` holds the spoken form of each child of `node`. */
function combineParts(node: MmlNode, parts: string[]): string {
  const [first, second, third] = parts;
  switch (node.kind) {
    case 'mfrac':
      return parts.some(isCompound)
        ? `the fraction ${first}, over ${second},`
        : `${first} over ${second}`;
    case 'msqrt':
      return `the square root of ${first}${isCompound(first) ? ', end root,' : ''}`;
    case 'mroot':
      return `root ${second} of ${first}, end root,`;
    case 'msub':
    case 'msubsup':
    case 'munderover':
      return speakScripts(first, second, third);
    case 'msup':
      return speakScripts(first, '', second);
    case 'munder':
      return LARGE_OPERATOR_PATTERN.test(first)
        ? speakScripts(first, second)
        : `${first}, ${second},`;
    case 'mover':
      return `${first} ${SPOKEN_ACCENTS[getRawText(getChildren(node)[1])] ?? second}`;
    case 'mtable':
      return parts.join(', ');
    case 'mspace':
      return /^[12]em$/.test(String(node.attributes.get('width'))) ||
        node.attributes.get('linebreak') === 'newline'
        ? ','
        : '';
    case 'mphantom':
      return '';
    default:
      return parts.join(' ');
  }
}

function speakNode(node: MmlNode | null): string {
  if (!node) return '';
  if (!node.isToken || node.isKind('mspace'))
    return combineParts(node, Array.from(getChildren(node), speakNode)).trim();
  const text = getRawText(node).trim();
  return SPOKEN_SYMBOLS[text] ?? text;
}

/** A screen reader can read "300 000" as two numbers. */
export const joinDigitGroups = (text: string) => text.replace(DIGIT_GROUP_PATTERN, '$1');

/** Returns `tex` as English for a screen reader. */
export const speakTex = memoizeRecent(CACHE_CAPACITY, (tex) =>
  speakNode(convertTexToMathMl(spellOutUnits(joinDigitGroups(tex))))
    .replace(/\s+/g, ' ')
    .replace(/( ?,)+/g, ',')
    .replace(/^, ?|,$/g, ''),
);

/** Returns `prose` with each `$TeX$` replaced by its spoken form. */
export function speakRichText(prose: string): string {
  return splitInlineTex(prose)
    .map(({ isTex, source }) => (isTex ? speakTex(source) : joinDigitGroups(source)))
    .join('');
}
