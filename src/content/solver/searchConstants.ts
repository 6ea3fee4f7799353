import { createSearchIndex } from '@/domain/search/createSearchIndex';
import { constants, type PhysicalConstant } from '@/domain/units/constants';

const allConstants: PhysicalConstant[] = Object.values(constants);

const searchIndex = createSearchIndex(allConstants, {
  name: { getText: (constant) => constant.name },
  keywords: { getText: (constant) => constant.keywords ?? '' },
  symbol: { getText: (constant) => constant.symbol.replace('_', ''), boost: 3 },
  // TeX spells Greek letters as a learner types them.
  texWords: { getText: (constant) => constant.tex.replace(/\\(?:var|mathrm)/g, ' ') },
});

/** A blank query lists every constant. */
export function searchConstants(query: string): PhysicalConstant[] {
  return query.trim() === '' ? allConstants : searchIndex(query);
}
