import type { Stage } from '@/domain/catalog/stages';
import type { Topic } from '@/domain/catalog/topic';
import { printSymbol } from '@/domain/expression/printSymbol';
import { EquationIndex } from '@/domain/search/EquationIndex';
import { SearchIndex, type SearchFields } from '@/domain/search/SearchIndex';
import type { Formula } from '@/domain/solver/formula';
import { findConstant } from '@/domain/units/constants';

import { formulas } from '../formulaCatalog';
import { listFormulaTopics } from '../listFormulaTopics';
import { topics } from '../topicCatalog';
import { findMainFormula } from './findMainFormula';

type CatalogItem = Topic | Formula;

const EQUATION_CHARACTERS = /[=^*/+²½]/;
const ITEMS_PER_TASK = 25;

/** Of two similar matches, the one that is taught earlier is usually the more fundamental. */
const STAGE_BOOSTS: Record<Stage, number> = {
  'middle-school': 1.6,
  'high-school': 1.4,
  'intro-university': 1.15,
  'advanced-university': 1,
};

const TOPIC_BOOST = 1.3;
const BOOST_PER_LISTING = 1.06;
const BOOST_PER_POSITION = 0.97;

export const isFormula = (item: CatalogItem): item is Formula => 'variables' in item;

const getFirstTopic = (item: CatalogItem) =>
  isFormula(item) ? listFormulaTopics(item.id)[0] : item;
const getVariables = (item: CatalogItem) => (isFormula(item) ? item.variables : []);

const FIELDS: SearchFields<CatalogItem> = {
  title: { boost: 6, getText: (item) => (isFormula(item) ? item.name : item.title) },
  keywords: { boost: 3, getText: (item) => item.keywords.join() },
  variables: {
    boost: 2,
    getText: (item) =>
      getVariables(item)
        .map(({ name }) => name)
        .join(),
  },
  symbols: {
    getText: (item) =>
      getVariables(item)
        .map(({ symbol }) => `${symbol} ${printSymbol(symbol).plain}`)
        .join(' '),
  },
  context: { getText: (item) => (isFormula(item) ? getFirstTopic(item).title : item.summary) },
};

/** Favors a formula that several topics list, or that its topic lists early. */
function getItemBoost(item: CatalogItem): number {
  const { stage, formulaIds } = getFirstTopic(item);
  if (!isFormula(item)) return STAGE_BOOSTS[stage] * TOPIC_BOOST;
  return (
    STAGE_BOOSTS[stage] *
    BOOST_PER_LISTING ** (listFormulaTopics(item.id).length - 1) *
    BOOST_PER_POSITION ** formulaIds.indexOf(item.id)
  );
}

/** A keyword with an equals sign gives the equation in another notation. */
const listEquations = ({ expression, keywords }: Formula) => [
  expression.replace(/\w+/g, (identifier) => findConstant(identifier)?.symbol ?? identifier),
  ...keywords.filter((keyword) => keyword.includes('=')),
];

/** Indexes `items` in short tasks, so that input is handled meanwhile. A search indexes the rest. */
export function createCatalogSearch(items: CatalogItem[]) {
  const wordIndex = new SearchIndex(FIELDS);
  const equationIndex = new EquationIndex<Formula>();
  const pendingItems = [...items];

  function indexItems(count: number) {
    for (const item of pendingItems.splice(0, count)) {
      wordIndex.addItem(item, getItemBoost(item));
      if (isFormula(item)) equationIndex.addItem(item, listEquations(item));
    }
  }

  function runIndexingTask() {
    indexItems(ITEMS_PER_TASK);
    if (pendingItems.length > 0) setTimeout(runIndexingTask, 0);
  }
  setTimeout(runIndexingTask, 0);

  return (query: string): CatalogItem[] => {
    indexItems(pendingItems.length);
    const equationMatches = EQUATION_CHARACTERS.test(query) ? equationIndex.findItems(query) : [];
    return equationMatches.length > 0 ? equationMatches : wordIndex.findItems(query);
  };
}

let catalogSearch: ReturnType<typeof createCatalogSearch> | undefined;

/** Starts to build the index, unless it exists. This evaluates every formula file. */
export function buildCatalogIndex() {
  return (catalogSearch ??= createCatalogSearch([...topics, ...formulas]));
}

/** Searches topics and formulas in the one index that the atlas and the formula picker share. */
export function searchCatalog(query: string): CatalogItem[] {
  const matches = buildCatalogIndex()(query);
  const mainFormula = findMainFormula(query);
  return mainFormula ? [...new Set([mainFormula, ...matches])] : matches;
}
