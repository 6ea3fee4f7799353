import { useMemo } from 'react';

import type { TopicMatch } from '@/content/search/searchTopics';
import { topics } from '@/content/topicCatalog';
import { BRANCHES, type Branch } from '@/domain/catalog/branches';

import { useFinishedLessonIds } from './useFinishedLessonIds';
import { useTopicFilter } from './useTopicFilter';

type TopicItem = TopicMatch & { type: 'topic'; isFinished: boolean };
type BranchItem = { type: 'branch'; branch: Branch; finishedCount: number; topicCount: number };

export type AtlasItem = TopicItem | BranchItem;

function groupByBranch(topicItems: TopicItem[]): AtlasItem[] {
  return BRANCHES.flatMap((branch): AtlasItem[] => {
    const items = topicItems.filter(({ topic }) => topic.branch === branch);
    if (items.length === 0) return [];
    const finishedCount = items.filter((item) => item.isFinished).length;
    return [{ type: 'branch', branch, finishedCount, topicCount: items.length }, ...items];
  });
}

export function useAtlas() {
  const filter = useTopicFilter();
  const finishedLessonIds = useFinishedLessonIds();
  const { matches, isSearching, stage } = filter;

  const items = useMemo(() => {
    const topicItems = matches.map((match): TopicItem => ({
      ...match,
      type: 'topic',
      isFinished: finishedLessonIds.has(match.topic.id),
    }));
    // Search results keep their ranking.
    return isSearching ? topicItems : groupByBranch(topicItems);
  }, [matches, isSearching, finishedLessonIds]);

  const nextTopic = topics.find(
    (topic) => topic.stage === stage && !finishedLessonIds.has(topic.id),
  );

  return { filter, items, nextTopic };
}
