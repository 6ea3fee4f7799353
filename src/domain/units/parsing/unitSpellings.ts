import type { UnitTerm } from '../unit';
import { unitDefinitions } from '../unitDefinitions';
import { commonPrefixes, NO_PREFIX, unitPrefixes } from '../unitPrefixes';
import type { UnitDefinition } from '../unitDefinition';

type SpellingIndex = Map<string, UnitDefinition[]>;
type SpellingIndexes = Record<'symbols' | 'lowerCaseSymbols' | 'names', SpellingIndex>;

let cachedIndexes: SpellingIndexes | undefined;

function listSymbols({ id, symbol, aliases }: UnitDefinition): string[] {
  return [id, symbol, ...aliases];
}

/** Returns every lower-case name of `definition`, singular and plural. */
export function listUnitNames({ name, pluralName, otherNames }: UnitDefinition): string[] {
  const names = [name, ...otherNames].flatMap((singular) => [singular, `${singular}s`]);
  return [pluralName, ...names].map((spelling) => spelling.toLowerCase());
}

function buildIndex(listSpellings: (definition: UnitDefinition) => string[]): SpellingIndex {
  const index: SpellingIndex = new Map();
  for (const definition of unitDefinitions) {
    for (const spelling of new Set(listSpellings(definition))) {
      index.set(spelling, [...(index.get(spelling) ?? []), definition]);
    }
  }
  return index;
}

function getIndexes(): SpellingIndexes {
  cachedIndexes ??= {
    symbols: buildIndex(listSymbols),
    lowerCaseSymbols: buildIndex((unit) => listSymbols(unit).map((text) => text.toLowerCase())),
    names: buildIndex(listUnitNames),
  };
  return cachedIndexes;
}

/** Returns the unprefixed matches first. */
function findTerms(
  word: string,
  index: SpellingIndex,
  prefixes: typeof unitPrefixes,
  spellPrefix: (prefix: UnitTerm['prefix']) => string,
): UnitTerm[] {
  return [NO_PREFIX, ...prefixes]
    .filter((prefix) => word.startsWith(spellPrefix(prefix)))
    .flatMap((prefix) =>
      (index.get(word.slice(spellPrefix(prefix).length)) ?? [])
        .filter((definition) => prefix === NO_PREFIX || definition.isPrefixable)
        .map((definition) => ({ prefix, definition, power: 1 })),
    );
}

/** Matches a symbol in its exact case or a name in any case. A prefix split has lower priority. */
export function findExactTerm(word: string): UnitTerm | undefined {
  const { symbols, names } = getIndexes();
  return (
    findTerms(word, symbols, unitPrefixes, ({ id }) => id)[0] ??
    findTerms(word.toLowerCase(), names, unitPrefixes, ({ name }) => name)[0]
  );
}

export function findCaseInsensitiveTerms(word: string): UnitTerm[] {
  const { lowerCaseSymbols } = getIndexes();
  const terms = findTerms(word.toLowerCase(), lowerCaseSymbols, commonPrefixes, ({ id }) =>
    id.toLowerCase(),
  );
  // `grad` is not the gigaradian.
  return terms.filter(
    ({ prefix, definition }) => definition.kind !== 'angle' || prefix.factor <= 1,
  );
}
