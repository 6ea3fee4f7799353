import { createIdLookup } from './createIdLookup';
import { topics } from './generated/topics';

export { topics };

export const findTopic = createIdLookup(topics);
