import { curriculum } from '@/content/curriculum';
import { equationSets } from '@/content/equationSetCatalog';

import { loadTopicExport } from '../../scripts/contact-sheets/contentFiles';
import { collectStrings, type ContentString } from './collectStrings';
import { findGlyphProblems, findProseProblems, findTexProblems } from './textProblems';

const TOPIC_EXPORTS = ['topic', 'formulas', 'lesson', 'questions'] as const;

type ContentCase = [id: string, loadContent: () => unknown];

const contentCases = [
  ...Object.values(curriculum)
    .flat()
    .map((topicId): ContentCase => [
      topicId,
      () => TOPIC_EXPORTS.map((name) => loadTopicExport(topicId, name)),
    ]),
  ...equationSets.map((equationSet): ContentCase => [equationSet.id, () => equationSet]),
];

function findStringProblems({ key, text }: ContentString): string[] {
  // Keywords are searched and never drawn.
  if (key === 'keywords') return [];
  if (/(^t|T)ex$/.test(key)) return findTexProblems(text);
  // Titles are drawn as plain text.
  if (key === 'title')
    return text.includes('$')
      ? [`TeX in title "${text}"`]
      : findGlyphProblems({ text, font: 'body' });
  return findProseProblems(text);
}

describe.each(contentCases)('%s', (_id, loadContent) => {
  it('has no text that fails to render', () => {
    const strings = collectStrings(loadContent());
    expect(strings).not.toHaveLength(0);
    expect(strings.flatMap(findStringProblems)).toEqual([]);
  });
});

describe('findProseProblems', () => {
  it.each([
    ['$\\notACommand$', 'Undefined control sequence'],
    ['$\theta$', 'Missing backslash'],
    ['$mg sin x$', 'Missing backslash'],
    ['a $v and more', 'Unpaired $'],
    ['done ✓', 'lacks "✓"'],
    ['$\\text{é}$', 'No glyph'],
  ])('rejects %j', (prose, expectedMessage) => {
    expect(findProseProblems(prose)[0]).toContain(expectedMessage);
  });
});
