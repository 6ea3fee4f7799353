import { findMainFormula, MAIN_FORMULA_IDS } from './findMainFormula';

it('finds an existing formula for every term', () => {
  const foundIds = Object.keys(MAIN_FORMULA_IDS).map((term) => findMainFormula(term)?.id);
  expect(foundIds).toEqual(Object.values(MAIN_FORMULA_IDS));
});

it.each(['Forces', 'force formula', 'How do I calculate the force?'])(
  'reads "%s" as the term alone',
  (query) => {
    expect(findMainFormula(query)?.name).toBe("Newton's second law");
  },
);

it('finds nothing for a more specific query', () => {
  expect(findMainFormula('centripetal force')).toBeUndefined();
});
