import { searchTopics } from './searchTopics';

const searchTitles = (query: string) => searchTopics(query).map(({ topic }) => topic.title);

it('ranks a topic first despite a typo in its title', () => {
  expect(searchTitles('radioactivty')[0]).toBe('Radioactivity');
});

it('lists the topics of a branch by its name', () => {
  expect(searchTitles('Modern physics')).toContain('Radioactivity');
});

it('names the formula through which a topic matches', () => {
  expect(searchTopics('PV = nRT')[0]).toMatchObject({
    topic: { id: 'ideal-gases' },
    formula: { name: 'Ideal gas law' },
  });
});

it('lists a topic once, however many of its formulas match', () => {
  expect(searchTitles('projectile').filter((title) => title === 'Projectile motion')).toHaveLength(
    1,
  );
});
