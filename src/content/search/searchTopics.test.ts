import { searchTopics } from './searchTopics';

const searchTitles = (query: string) => searchTopics(query).map(({ topic }) => topic.title);

it.each([
  ['radioactivty', 'Radioactivity'],
  ['sircit', 'Simple circuits'],
  ['halflife', 'Radioactivity'],
  ['freefall', 'Acceleration and motion graphs'],
  ['photo electric', 'Photons and the photoelectric effect'],
  ['suvat', 'Constant acceleration'],
  ['equations of motion', 'Constant acceleration'],
  ['newtons laws of motion', "Newton's laws"],
  ['centre of mass', 'Center of mass and rockets'],
  ['sig figs', 'Measurement and uncertainty'],
  ['energy', 'Energy and efficiency'],
  ['v', 'Vectors'],
  ['mgh', 'Energy and efficiency'],
])('ranks the intended topic first for "%s"', (query, expectedTitle) => {
  expect(searchTitles(query)[0]).toBe(expectedTitle);
});

it.each(['asdfgh', 'banana', 'pizza recipe', 'how do i bake a cake', 'xyz=abc'])(
  'finds no topic for "%s"',
  (query) => {
    expect(searchTitles(query)).toEqual([]);
  },
);

it('names no formula when the title contains the query', () => {
  expect(searchTopics('projectile')[0].formula).toBeUndefined();
});

it('lists the topics of a branch by its name', () => {
  expect(searchTitles('Modern physics')).toContain('Radioactivity');
});

it.each(['modern', 'modern physics'])('ranks the branch that "%s" names first', (query) => {
  expect(searchTopics(query)[0].topic.branch).toBe('modern');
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
