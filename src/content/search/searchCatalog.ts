import type { Topic } from '@/domain/catalog/topic';
import { printSymbol } from '@/domain/expression/printSymbol';
import { createEquationSearch } from '@/domain/search/createEquationSearch';
import { createSearchIndex } from '@/domain/search/createSearchIndex';
import type { Formula } from '@/domain/solver/formula';
import { printFormula } from '@/domain/solver/printFormula';
import type { Variable } from '@/domain/units/variable';

import { formulas } from '../formulaCatalog';
import { topics } from '../topicCatalog';

const EQUATION_CHARACTERS = /[=^*/+²½]/;

const getVariableText = ({ name, symbol }: Variable) =>
  `${name} ${symbol} ${printSymbol(symbol).plain}`;

export function createCatalogSearch(items: (Topic | Formula)[]) {
  const searchWords = createSearchIndex(items, {
    title: { boost: 6, getText: (item) => ('title' in item ? item.title : item.name) },
    keywords: { boost: 3, getText: (item) => item.keywords.join(' ') },
    variables: {
      getText: (item) => ('variables' in item ? item.variables.map(getVariableText).join(' ') : ''),
    },
    // A query of one letter lists first the topics whose title starts with it.
    initial: { boost: 12, getText: (item) => ('title' in item ? item.title[0] : '') },
  });
  // Indexing the equations parses every formula, so it waits for a query that is an equation.
  const searchEquations = createEquationSearch(
    items.filter((item) => 'variables' in item),
    (formula) => printFormula(formula).plain,
  );
  return (query: string): (Topic | Formula)[] => {
    const equationMatches = EQUATION_CHARACTERS.test(query) ? searchEquations(query) : [];
    return equationMatches.length > 0 ? equationMatches : searchWords(query);
  };
}

let catalogSearch: ReturnType<typeof createCatalogSearch> | undefined;

/** Searches topics and formulas in the one index that the atlas and the formula picker share. */
export function searchCatalog(query: string) {
  // Reading `formulas` evaluates every formula file, which start-up does not need.
  catalogSearch ??= createCatalogSearch([...topics, ...formulas]);
  return catalogSearch(query);
}

export function buildCatalogIndex() {
  searchCatalog('');
}
