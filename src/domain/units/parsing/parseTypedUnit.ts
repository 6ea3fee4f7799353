import { findConversion } from '../convertUnit';
import type { QuantityKindId } from '../quantityKinds';
import { createUnit, type Unit } from '../unit';
import {
  interpretUnitWord,
  splitUnitWord,
  type Interpretation,
  type MatchLevel,
} from './interpretUnitWord';
import { parseUnitExpression, type UnitWord } from './parseUnitExpression';
import { replaceUnitPhrases } from './replaceUnitPhrases';

export type UnitFailure =
  | { ok: false; code: 'unknownUnit'; unitText: string }
  | { ok: false; code: 'unitMismatch'; unit: Unit }
  | { ok: false; code: 'ambiguousUnit'; unitText: string; units: Unit[] };

type UnitResult = { ok: true; unit: Unit } | UnitFailure;

type MatchPass = { level: MatchLevel; canSplit: boolean };

/** From the most literal interpretation to the least. The first pass with a fitting unit decides. */
const MATCH_PASSES: readonly MatchPass[] = [
  { level: 'exact', canSplit: false },
  { level: 'contextual', canSplit: false },
  { level: 'caseInsensitive', canSplit: false },
  { level: 'exact', canSplit: true },
  { level: 'contextual', canSplit: true },
  { level: 'caseInsensitive', canSplit: true },
];

const MAX_WORD_COUNT = 8;
const MAX_CANDIDATE_COUNT = 128;
const MAX_CACHE_SIZE = 200;

const resultCaches: Partial<Record<QuantityKindId | 'any', Map<string, UnitResult>>> = {};

function interpretWord({ word, power, outerPower }: UnitWord, { level, canSplit }: MatchPass) {
  const whole = interpretUnitWord(word, level).map((terms) =>
    terms.map((term) => ({ ...term, power: term.power * power })),
  );
  // The exponent of `ms^-1` belongs to the last unit; the slash of `W/mK` applies to each.
  const split = (canSplit ? splitUnitWord(word, level) : []).map((terms) =>
    terms.map((term, index) => ({
      ...term,
      power: term.power * (index === terms.length - 1 ? power : outerPower),
    })),
  );
  return [...whole, ...split];
}

function hasCancelingTerms(terms: Interpretation): boolean {
  return terms.some(({ definition, power }) =>
    terms.some((other) => other.definition.kind === definition.kind && other.power * power < 0),
  );
}

function listCandidates(words: UnitWord[], pass: MatchPass): Unit[] {
  let candidates: Interpretation[] = [[]];
  for (const word of words) {
    const interpretations = interpretWord(word, pass);
    candidates = candidates
      .flatMap((head) => interpretations.map((terms) => [...head, ...terms]))
      .slice(0, MAX_CANDIDATE_COUNT);
  }
  // Splitting and reinterpreting together would fit `c/kWh` to a price as °C/(K·W·h).
  const isLoose = pass.canSplit && pass.level !== 'exact';
  return candidates.filter((terms) => !(isLoose && hasCancelingTerms(terms))).map(createUnit);
}

function removeEquivalentUnits(units: Unit[]): Unit[] {
  return units.filter(
    (unit, index) =>
      index ===
      units.findIndex(({ factor, offset }) => factor === unit.factor && offset === unit.offset),
  );
}

function selectPasses(words: UnitWord[]): readonly MatchPass[] {
  const [{ word, power }] = words;
  const isLoneSymbol =
    words.length === 1 && power === 1 && interpretUnitWord(word, 'exact').length > 0;
  if (!isLoneSymbol) return MATCH_PASSES;
  // A lone symbol is not split (`mN` is not m·N), and its mixed case is deliberate (`Pa` is not pA).
  const isMixedCase = word !== word.toLowerCase() && word !== word.toUpperCase();
  return MATCH_PASSES.filter(
    ({ level, canSplit }) => !canSplit && !(isMixedCase && level === 'caseInsensitive'),
  );
}

function resolveUnit(unitText: string, kind: QuantityKindId | null): UnitResult {
  const text = replaceUnitPhrases(unitText);
  const words = parseUnitExpression(text, 'product');
  if (!words || words.length > MAX_WORD_COUNT) return { ok: false, code: 'unknownUnit', unitText };
  const wordLists = [words, parseUnitExpression(text, 'factor') ?? words];

  let mismatchedUnit: Unit | undefined;
  for (const pass of selectPasses(words)) {
    for (const wordList of wordLists) {
      const candidates = listCandidates(wordList, pass);
      const units = removeEquivalentUnits(
        candidates.filter((unit) => kind === null || findConversion(unit, kind)),
      );
      if (units.length === 1) return { ok: true, unit: units[0] };
      if (units.length > 1) return { ok: false, code: 'ambiguousUnit', unitText, units };
      // Most short words split into some product once case is ignored, which is no evidence of a unit.
      if (pass.level === 'exact' || !pass.canSplit) mismatchedUnit ??= candidates[0];
    }
  }
  return mismatchedUnit
    ? { ok: false, code: 'unitMismatch', unit: mismatchedUnit }
    : { ok: false, code: 'unknownUnit', unitText };
}

/** Interprets normalized `unitText` for a field of `kind`, or for any kind when that is null. */
export function parseTypedUnit(unitText: string, kind: QuantityKindId | null): UnitResult {
  const resultCache = (resultCaches[kind ?? 'any'] ??= new Map<string, UnitResult>());
  let result = resultCache.get(unitText);
  if (!result) {
    if (resultCache.size >= MAX_CACHE_SIZE) resultCache.clear();
    result = resolveUnit(unitText, kind);
    resultCache.set(unitText, result);
  }
  return result;
}
