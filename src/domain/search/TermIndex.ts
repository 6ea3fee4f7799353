import { stemWord } from './stemWord';
import { Vocabulary } from './Vocabulary';

/** Maps an item's index to the weight of its match. */
export type Weights = ReadonlyMap<number, number>;

const NO_WEIGHTS: Weights = new Map();
/** The factor on the weight of a word that only starts with the typed one. */
const COMPLETION_FACTOR = 0.45;

/** Returns each item's greatest weight in `base`, or in `sources` times `factor`. */
function mergeWeights(sources: Iterable<Weights>, factor = 1, base = NO_WEIGHTS): Weights {
  const weights = new Map(base);
  for (const source of sources) {
    source.forEach((weight, itemIndex) => {
      weights.set(itemIndex, Math.max(weights.get(itemIndex) ?? 0, weight * factor));
    });
  }
  return weights;
}

/** An inverted index from words, and from pairs of adjacent words, to the items that have them. */
export class TermIndex {
  private readonly weightsByStem = new Map<string, Map<number, number>>();
  private readonly vocabulary = new Vocabulary();

  /** A pair is indexed as one word, so "freefall" finds "free fall". */
  addPhrase(words: string[], itemIndex: number, weight: number): void {
    words.forEach((word, index) => {
      this.addWeight(this.vocabulary.addWord(word), itemIndex, weight);
      if (index > 0) this.addWeight(stemWord(words[index - 1] + word), itemIndex, weight);
    });
  }

  /** Finds `term`, a word or a joined pair, in any inflected form. */
  findTerm(term: string): Weights {
    return this.getWeights(stemWord(term));
  }

  /** Finds `word` and the words that start with it. */
  findCompletions(word: string): Weights {
    const completions = this.vocabulary.listCompletions(word).map((stem) => this.getWeights(stem));
    return mergeWeights(completions, COMPLETION_FACTOR, this.findTerm(word));
  }

  findCorrections(word: string, isStrict: boolean): Weights {
    const stems = this.vocabulary.listCorrections(word, isStrict);
    return mergeWeights(stems.map((stem) => this.getWeights(stem)));
  }

  private getWeights(stem: string): Weights {
    return this.weightsByStem.get(stem) ?? NO_WEIGHTS;
  }

  private addWeight(stem: string, itemIndex: number, weight: number): void {
    const weights = this.weightsByStem.get(stem) ?? new Map<number, number>();
    // A 4-norm: the best occurrence of a term decides, and the others add little.
    weights.set(itemIndex, ((weights.get(itemIndex) ?? 0) ** 4 + weight ** 4) ** (1 / 4));
    this.weightsByStem.set(stem, weights);
  }
}
