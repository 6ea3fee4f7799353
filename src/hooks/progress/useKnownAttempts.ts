import { useMemo } from 'react';

import { findTopic } from '@/content/topicCatalog';
import { useAppStore } from '@/contexts/StoreContext';

/** Returns the stored attempts whose topic is in the catalog. The others are kept but not shown. */
export function useKnownAttempts() {
  const attempts = useAppStore((state) => state.attempts);
  return useMemo(() => attempts.filter((attempt) => findTopic(attempt.topicId)), [attempts]);
}
