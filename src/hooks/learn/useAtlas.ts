import { useMemo } from 'react';

import type { TopicMatch } from '@/content/search/searchTopics';
import { topics } from '@/content/topicCatalog';
import { BRANCH_LABELS, BRANCHES } from '@/domain/catalog/branches';
import { STAGE_LABELS } from '@/domain/catalog/stages';

import { useFinishedLessonIds } from './useFinishedLessonIds';
import { useLessonPositions, type LessonPosition } from './useLessonPositions';
import { useTopicFilter } from './useTopicFilter';

export type TopicItem = TopicMatch & {
  type: 'topic';
  isFinished: boolean;
  position?: LessonPosition;
};
type HeaderItem = { type: 'header'; title: string; detail?: string };

export type AtlasItem = TopicItem | HeaderItem;

function createSection(title: string, items: TopicItem[], detail?: string): AtlasItem[] {
  return items.length > 0 ? [{ type: 'header', title, detail }, ...items] : [];
}

function groupByBranch(topicItems: TopicItem[]): AtlasItem[] {
  return BRANCHES.flatMap((branch) => {
    const items = topicItems.filter(({ topic }) => topic.branch === branch);
    const finishedCount = items.filter((item) => item.isFinished).length;
    return createSection(BRANCH_LABELS[branch], items, `${finishedCount} of ${items.length} done`);
  });
}

export function useAtlas() {
  const filter = useTopicFilter();
  const finishedLessonIds = useFinishedLessonIds();
  const { positions } = useLessonPositions();
  const { matches, hiddenBestMatch, isSearching, stage } = filter;

  const items = useMemo(() => {
    const createItem = (match: TopicMatch): TopicItem => ({
      ...match,
      type: 'topic',
      isFinished: finishedLessonIds.has(match.topic.id),
      position: positions[match.topic.id],
    });
    const topicItems = matches.map(createItem);
    if (!isSearching) return groupByBranch(topicItems);
    if (!hiddenBestMatch) return topicItems;
    return [
      ...createSection('Best match', [createItem(hiddenBestMatch)], 'Another stage'),
      ...createSection(STAGE_LABELS[stage], topicItems),
    ];
  }, [matches, hiddenBestMatch, isSearching, stage, finishedLessonIds, positions]);

  const unfinishedTopics = topics.filter(
    (topic) => topic.stage === stage && !finishedLessonIds.has(topic.id),
  );
  const nextTopic = unfinishedTopics.find(({ id }) => positions[id]) ?? unfinishedTopics.at(0);

  return { filter, items, nextTopic };
}
