import type { Topic } from '@/domain/catalog/topic';
import { printSymbol } from '@/domain/expression/printSymbol';
import { createSearchIndex } from '@/domain/search/createSearchIndex';
import type { Formula } from '@/domain/solver/formula';
import { printFormula } from '@/domain/solver/printFormula';
import type { Variable } from '@/domain/units/variable';

import { formulas } from '../formulaCatalog';
import { topics } from '../topicCatalog';

const getVariableText = ({ name, symbol }: Variable) =>
  `${name} ${symbol} ${printSymbol(symbol).plain}`;

export function createCatalogSearch(items: (Topic | Formula)[]) {
  const searchWords = createSearchIndex(items, {
    title: { boost: 6, getText: (item) => ('title' in item ? item.title : item.name) },
    keywords: { boost: 3, getText: (item) => item.keywords.join(' ').replaceAll('=', ' ') },
    variables: {
      getText: (item) => ('variables' in item ? item.variables.map(getVariableText).join(' ') : ''),
    },
    initial: { boost: 12, getText: (item) => ('title' in item ? item.title[0] : '') },
  });
  // Indexing the equations parses every formula, so it waits for a query that is an equation.
  const searchEquations = createSearchIndex(items, {
    equation: { getText: (item) => ('variables' in item ? printFormula(item).plain : '') },
  });
  return (query: string) => (query.includes('=') ? searchEquations(query) : searchWords(query));
}

/** Searches topics and formulas in the one index that the atlas and the formula picker share. */
export const searchCatalog = createCatalogSearch([...topics, ...formulas]);

export function buildCatalogIndex() {
  searchCatalog('');
}
