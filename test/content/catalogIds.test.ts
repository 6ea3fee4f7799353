import { findScene } from '@/components/diagrams/findScene';
import { equationSets, formulas, lessons, questionTemplates, topics } from '@/content';
import { curriculum } from '@/content/curriculum';

import { collectStrings } from './collectStrings';

const listIds = (items: readonly { id: string }[]) => items.map((item) => item.id);

describe('the bundled catalog', () => {
  const tips = topics.flatMap((topic) => topic.tips);

  it.each(Object.entries({ topics, formulas, lessons, tips, questionTemplates, equationSets }))(
    'has unique ids in %s',
    (_name, items) => {
      const ids = listIds(items);
      expect(ids.filter((id, index) => ids.indexOf(id) !== index)).toEqual([]);
    },
  );

  it.each(Object.entries({ topics, lessons }))(
    'has %s for the whole curriculum, in order',
    (_name, items) => {
      expect(listIds(items)).toEqual(Object.values(curriculum).flat());
    },
  );

  it('lists every formula in a topic', () => {
    const listedIds = new Set(topics.flatMap((topic) => topic.formulaIds));
    expect(listIds(formulas).filter((id) => !listedIds.has(id))).toEqual([]);
  });

  it('resolves every diagramId through the generated loaders', () => {
    const references = collectStrings([lessons, questionTemplates, equationSets]).filter(
      ({ key }) => key === 'diagramId',
    );
    expect(references).not.toHaveLength(0);
    expect(references.filter(({ text }) => !findScene(text))).toEqual([]);
  });
});
