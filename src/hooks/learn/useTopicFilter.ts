import { useMemo, useState } from 'react';

import { searchTopics, type TopicMatch } from '@/content/search/searchTopics';
import { topics } from '@/content/topicCatalog';
import { useAppStore } from '@/contexts/StoreContext';

export type TopicFilter = ReturnType<typeof useTopicFilter>;

/** Filters the topics by a search query and, unless `isAllStages` is set, by the learner's stage. */
export function useTopicFilter() {
  const stage = useAppStore((state) => state.settings.stage);
  const [query, setQuery] = useState('');
  const [isAllStages, setIsAllStages] = useState(false);
  const searchText = query.trim();

  const allStageMatches = useMemo<TopicMatch[]>(
    () => (searchText ? searchTopics(searchText) : topics.map((topic) => ({ topic }))),
    [searchText],
  );
  const matches = useMemo(
    () => allStageMatches.filter(({ topic }) => isAllStages || topic.stage === stage),
    [allStageMatches, isAllStages, stage],
  );
  const bestMatch = allStageMatches.at(0);
  // A listed topic that has the same formula answers the query as well.
  const isBestMatchListed = matches.some(
    ({ topic }) =>
      topic === bestMatch?.topic || topic.formulaIds.some((id) => id === bestMatch?.formula?.id),
  );

  return {
    stage,
    query,
    setQuery,
    isAllStages,
    setIsAllStages,
    matches,
    /** The best match, if the stage filter removes it from `matches`. */
    hiddenBestMatch: isBestMatchListed ? undefined : bestMatch,
    isSearching: searchText !== '',
    otherStageMatchCount: allStageMatches.length - matches.length,
  };
}
