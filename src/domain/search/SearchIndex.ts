import { parseSearchQuery } from './parseSearchQuery';
import { rankItems } from './rankItems';
import { TermIndex, type Weights } from './TermIndex';
import { tokenizeSearchText } from './tokenizeSearchText';

/** Commas separate the phrases of a field's text. `boost` defaults to 1. */
export type SearchFields<Item> = Record<
  string,
  { getText: (item: Item) => string; boost?: number }
>;

/** With a smaller fraction of its words in the index, a query is probably about something else. */
const MIN_KNOWN_FRACTION = 1 / 3;
/** Among other words, a shorter unknown one is often no typo: "density of honey" is not about money. */
const MIN_LONG_WORD_LENGTH = 7;
/** Each of its two words receives this share of the score of a pair. */
const PAIR_FACTOR = 0.5;

/** Ranks items by the words of a query. */
export class SearchIndex<Item> {
  private readonly items: Item[] = [];
  private readonly terms = new TermIndex();

  constructor(private readonly fields: SearchFields<Item>) {}

  /** `itemBoost` multiplies every score of `item`. */
  addItem(item: Item, itemBoost = 1): void {
    for (const { getText, boost = 1 } of Object.values(this.fields)) {
      for (const phrase of getText(item).split(',')) {
        const words = tokenizeSearchText(phrase);
        const weight = (itemBoost * boost) / Math.sqrt(words.length);
        this.terms.addPhrase(words, this.items.length, weight);
      }
    }
    this.items.push(item);
  }

  /** Lists the matching items, best first. */
  findItems(query: string): Item[] {
    const words = parseSearchQuery(query);
    const typedScores = this.scoreTypedWords(words);
    const knownWordCount = typedScores.filter((scores) => scores.size > 0).length;
    const allowsPartialMatches = knownWordCount >= words.length * MIN_KNOWN_FRACTION;
    return rankItems(this.correctTypos(words, typedScores), allowsPartialMatches).map(
      (itemIndex) => this.items[itemIndex],
    );
  }

  /** A word also scores through its pairs: as part of a phrase, or as half of "wave length". */
  private scoreTypedWords(words: string[]): Weights[] {
    const pairWeights = words
      .slice(1)
      .map((word, index) => this.terms.findTerm(words[index] + word));
    return words.map((word, index) =>
      this.sumScores(
        this.terms.findCompletions(word),
        pairWeights.slice(Math.max(0, index - 1), index + 1),
      ),
    );
  }

  private correctTypos(words: string[], typedScores: Weights[]): Weights[] {
    const correctedScores = [...typedScores];
    for (const [index, word] of words.entries()) {
      if (typedScores[index].size > 0) continue;
      const isStrict = words.length > 1 && word.length < MIN_LONG_WORD_LENGTH;
      correctedScores[index] = this.sumScores(this.terms.findCorrections(word, isStrict), []);
      // Beside a word that resembles none in the index, another unknown word is rarely a typo.
      if (correctedScores[index].size === 0) return typedScores;
    }
    return correctedScores;
  }

  /** A term's score is its weight times its inverse document frequency. */
  private sumScores(wordWeights: Weights, pairWeights: Weights[]): Weights {
    const scores = new Map<number, number>();
    for (const weights of [wordWeights, ...pairWeights]) {
      const factor =
        Math.log(1 + this.items.length / weights.size) *
        (weights === wordWeights ? 1 : PAIR_FACTOR);
      weights.forEach((weight, itemIndex) => {
        scores.set(itemIndex, (scores.get(itemIndex) ?? 0) + weight * factor);
      });
    }
    return scores;
  }
}
