import { getUnit } from '../getUnit';
import { DIMENSIONLESS_UNIT_ID, type UnitTerm } from '../unit';
import { NO_PREFIX } from '../unitPrefixes';
import { findCaseInsensitiveTerms, findExactTerm } from './unitSpellings';

/** Each level adds interpretations to the one before it. */
export type MatchLevel = 'exact' | 'contextual' | 'caseInsensitive';
export type Interpretation = readonly UnitTerm[];

type WordTable = readonly (readonly [words: string[], unitIds: string[]])[];

const ABBREVIATIONS: WordTable = [
  [['Cal', 'Calorie', 'Calories', 'kcals'], ['kcal']],
  [['kph', 'kmph', 'kmh'], ['km/h']],
  [['Nm'], ['N*m']],
  [['Ns'], ['N*s']],
  [['mps'], ['m/s']],
  [['fps'], ['ft/s']],
  [['rps'], ['rev/s']],
  [['bpm', 'cpm', 'dpm'], ['1/min']],
  [['cps'], ['Hz']],
  [['cc'], ['cm^3']],
  [['kgs', 'kilo', 'kilos'], ['kg']],
  [['mcg'], ['ug']],
  [['mtr', 'mtrs'], ['m']],
  [['ltr', 'ltrs'], ['L']],
  [['millisec', 'millisecs'], ['ms']],
  [['microsec', 'microsecs'], ['us']],
  [['psia'], ['psi']],
  [['micron', 'microns'], ['um']],
  [['kilohm', 'kilohms'], ['kohm']],
  [['megohm', 'megohms'], ['Mohm']],
];

const listPlurals = (nouns: string) => nouns.split(' ').flatMap((noun) => [noun, `${noun}s`]);

const CYCLE_NOUNS = listPlurals('wave oscillation vibration swing orbit lap');
const COUNTED_NOUNS = [
  ...listPlurals('electron proton neutron nucleon photon atom molecule particle ion'),
  ...listPlurals('line slit fringe loop coil winding count decay disintegration beat'),
  ...['teeth', 'nuclei', 'times'],
];
const ORDINAL_SUFFIXES = ['st', 'nd', 'rd', 'th'];

/** What a learner means by a word when its standard meaning does not fit the field. */
const CONTEXTUAL_WORDS: WordTable = [
  [['g', 'gs', "g's"], ['g0']],
  [['gm', 'gms'], ['g']],
  [['kms'], ['km']],
  [['cms'], ['cm']],
  [['C'], ['degC']],
  [['F'], ['degF']],
  [
    ['°', 'deg', 'degree', 'degrees'],
    ['degC', 'degF'],
  ],
  [['lb', 'lbs', 'pound', 'pounds'], ['lbf']],
  [
    ['ton', 'tons'],
    ['t', 'ton_us'],
  ],
  [["'"], ['ft']],
  [['"'], ['in']],
  [['r'], ['rev']],
  [['b'], ['barn']],
  [['D'], ['debye']],
  [['rad', 'rads'], ['cGy']],
  [['k'], ['K', 'kohm']],
  [['o'], ['deg']],
  [['kt'], ['kn']],
  [['mb'], ['mbar']],
  [['u', 'amu', 'Da'], ['g/mol']],
  // Particle physics quotes a mass or a momentum with c = 1.
  ...['eV', 'keV', 'MeV', 'GeV'].map((id): WordTable[number] => [[id], [`${id}/c^2`, `${id}/c`]]),
  [CYCLE_NOUNS, ['rev']],
  [[...COUNTED_NOUNS, ...ORDINAL_SUFFIXES], [DIMENSIONLESS_UNIT_ID]],
];

const MAX_JOINED_UNIT_COUNT = 3;
const MAX_JOINED_WORD_LENGTH = 8;
const JOINABLE_NON_SI_IDS = ['h', 'min', 'ft', 'in', 'lb', 'lbf', 'degC', 'degF'];
const JOINABLE_PREFIXED_IDS = ['kg', 'cm', 'mm'];

function findInTable(table: WordTable, word: string, level: MatchLevel): Interpretation[] {
  const isMatch = (entry: string) =>
    level === 'caseInsensitive' ? entry.toLowerCase() === word.toLowerCase() : entry === word;
  return table
    .filter(([words]) => words.some(isMatch))
    .flatMap(([, unitIds]) => unitIds.map((unitId) => getUnit(unitId).terms));
}

/** Lists the meanings of `word` as the name or symbol of one unit. */
export function interpretUnitWord(word: string, level: MatchLevel): Interpretation[] {
  const abbreviations = findInTable(ABBREVIATIONS, word, level);
  const exactTerm = abbreviations.length === 0 ? findExactTerm(word) : undefined;
  return [
    ...(exactTerm ? [[exactTerm]] : abbreviations),
    ...(level === 'exact' ? [] : findInTable(CONTEXTUAL_WORDS, word, level)),
    ...(level === 'caseInsensitive' ? findCaseInsensitiveTerms(word).map((term) => [term]) : []),
  ];
}

function canJoinTerm({ prefix, definition }: UnitTerm, precedingTerms: Interpretation): boolean {
  const isPrefixAllowed =
    precedingTerms.length === 0 ||
    prefix === NO_PREFIX ||
    JOINABLE_PREFIXED_IDS.includes(prefix.id + definition.id);
  return (
    isPrefixAllowed &&
    (definition.isPrefixable || JOINABLE_NON_SI_IDS.includes(definition.id)) &&
    // `mm^2` is never m·m².
    precedingTerms.every((term) => term.definition.kind !== definition.kind)
  );
}

/** Lists the meanings of `word` as a product written without separators, such as `Nm` or `kgm`. */
export function splitUnitWord(
  word: string,
  level: MatchLevel,
  precedingTerms: Interpretation = [],
): Interpretation[] {
  if (word === '') return precedingTerms.length > 1 ? [precedingTerms] : [];
  if (word.length > MAX_JOINED_WORD_LENGTH || precedingTerms.length === MAX_JOINED_UNIT_COUNT) {
    return [];
  }
  return [...word].flatMap((_, index) =>
    interpretUnitWord(word.slice(0, index + 1), level)
      .filter((terms) => terms.length === 1 && canJoinTerm(terms[0], precedingTerms))
      .flatMap((terms) =>
        splitUnitWord(word.slice(index + 1), level, [...precedingTerms, ...terms]),
      ),
  );
}
