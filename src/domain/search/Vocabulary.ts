import SearchableMap from 'minisearch/SearchableMap';

import { stemWord } from './stemWord';

/** A shorter word is a symbol or an abbreviation, which must match as typed. */
const MIN_LENGTH_FOR_ONE_EDIT = 4;
const MIN_LENGTH_FOR_TWO_EDITS = 5;

function listTranspositions(word: string): string[] {
  return [...word.slice(1)].map(
    (letter, index) => word.slice(0, index) + letter + word[index] + word.slice(index + 2),
  );
}

function listWithinDistance(trees: SearchableMap<string>[], word: string, editDistance: number) {
  return trees.flatMap((tree) =>
    Array.from(tree.fuzzyGet(word, editDistance).values(), ([stem]) => stem),
  );
}

/** The indexed words. Every method returns stems. */
export class Vocabulary {
  /** With one tree for each first letter, most fuzzy lookups visit a small part of the words. */
  private readonly treesByInitial = new Map<string, SearchableMap<string>>();

  addWord(word: string): string {
    return this.getTree(word).fetch(word, () => stemWord(word));
  }

  listCompletions(prefix: string): string[] {
    // Nearly every item has a word that starts with a given letter.
    return prefix.length > 1 ? [...this.getTree(prefix).atPrefix(prefix).values()] : [];
  }

  /**
   * Lists only the closest words, so "lnes" gives "lens" and not also "lines".
   * `isStrict` allows no second edit and no other first letter.
   */
  listCorrections(word: string, isStrict: boolean): string[] {
    if (word.length < MIN_LENGTH_FOR_ONE_EDIT) return [];
    const trees = isStrict ? [this.getTree(word)] : [...this.treesByInitial.values()];
    const lookups = [
      () => listTranspositions(word).flatMap((text) => this.getTree(text).get(text) ?? []),
      () => this.listCompletions(stemWord(word)),
      () => listWithinDistance(trees, word, 1),
    ];
    if (!isStrict && word.length >= MIN_LENGTH_FOR_TWO_EDITS) {
      lookups.push(
        () => listWithinDistance([this.getTree(word)], word, 2),
        () => listWithinDistance(trees, word, 2),
      );
    }
    for (const listStems of lookups) {
      const stems = listStems();
      if (stems.length > 0) return stems;
    }
    return [];
  }

  private getTree(word: string): SearchableMap<string> {
    const tree = this.treesByInitial.get(word[0]) ?? new SearchableMap<string>();
    this.treesByInitial.set(word[0], tree);
    return tree;
  }
}
