import type { Branch } from '@/domain/catalog/branches';

import type { AccentToken } from './colors';

export const BRANCH_COLORS: Record<Branch, AccentToken> = {
  mechanics: 'link',
  'heat-fluids': 'coral',
  'waves-light': 'teal',
  electromagnetism: 'yellow',
  modern: 'blue',
};
