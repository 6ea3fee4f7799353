import { topics } from '../topicCatalog';
import { createCatalogSearch } from './searchCatalog';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('indexes its items over several tasks', () => {
  const readLastKeywords = jest.fn(() => []);
  const lastTopic = Object.defineProperty({ ...topics[0] }, 'keywords', { get: readLastKeywords });
  createCatalogSearch([...topics, lastTopic]);

  jest.runOnlyPendingTimers();
  expect(readLastKeywords).not.toHaveBeenCalled();
  jest.runAllTimers();
  expect(readLastKeywords).toHaveBeenCalled();
});

it('finds an item that no task has indexed yet', () => {
  expect(createCatalogSearch(topics)('cosmology')[0].id).toBe('stars-cosmology');
});
