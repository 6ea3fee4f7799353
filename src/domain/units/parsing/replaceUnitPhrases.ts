import { unitDefinitions } from '../unitDefinitions';
import { applyReplacements, type Replacement } from './applyReplacements';
import { listUnitNames } from './unitSpellings';

const GRAMMAR_REPLACEMENTS: readonly Replacement[] = [
  [/\u03bc ?(?=[A-Za-zΩ])/g, 'u'],
  [/(?:°|\bdeg(?:ree)?s?\.?) ?(?:c|cel[sc]ius|centigrade)\b|\bC ?°/gi, '°C'],
  [/(?:°|\bdeg(?:ree)?s?\.?) ?(?:f|fah?renheit)\b|\bF ?°/gi, '°F'],
  [/(?:°|\bdeg(?:ree)?s?\.?) ?(?:k|kelvin)\b/gi, 'K'],
  [/\b(pico|nano|micro|milli|centi|kilo|mega|giga)[ -](?!per\b)(?=[a-z])/gi, '$1'],
  [/\b([kM])[ -](?=Ω|[oO]hm)/g, '$1'],
  [/\b([mkr])\.p\.([hm])\b/gi, '$1p$2'],
  [/\ba\.u\b/gi, 'au'],
  [/\b(mm|cm|in) of (?:Hg|mercury)\b/g, '$1Hg'],
  [/^A°$/, 'Å'],
  // Pasting from a PDF turns a superscript into a space and a digit.
  [/([a-z]) (-[1-9])\b/gi, '$1$2'],
  [/(\/[a-z]+) ([23])$/i, '$1$2'],
  [/\bper ?cent\b/gi, '%'],
  [/\b(?:per|PER|Per)\b| an? (?=[a-z]{3})/g, '/'],
  [/\b(?:square |sq(?!u)\.? ?)([a-z]+)/gi, '$1^2'],
  [/\b(?:cubic|cu\.?) ([a-z]+)/gi, '$1^3'],
  [/ squared?\b/gi, '^2'],
  [/ cubed?\b/gi, '^3'],
];

let cachedNameReplacements: Replacement[] | undefined;

/** Names with "per" are left to compose from their words. */
function getNameReplacements(): Replacement[] {
  cachedNameReplacements ??= unitDefinitions.flatMap((definition): Replacement[] => {
    const phrases = listUnitNames(definition)
      .filter((name) => /[ -]/.test(name) && !/ per (?!million)/.test(name))
      .map((name) => name.replace(/[ -]/g, '[ -]?'));
    if (phrases.length === 0) return [];
    return [[new RegExp(`\\b(?:${phrases.join('|')})\\b`, 'gi'), definition.id]];
  });
  return cachedNameReplacements;
}

/** Rewrites multi-word names and spoken operators, so that each remaining word is one unit. */
export function replaceUnitPhrases(unitText: string): string {
  return applyReplacements(unitText, [...getNameReplacements(), ...GRAMMAR_REPLACEMENTS]);
}
