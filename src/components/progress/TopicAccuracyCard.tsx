import { useState } from 'react';

import { ChartHeader } from '@/components/charts/ChartHeader';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import type { TopicProgress } from '@/domain/progress/listTopicProgress';

import { TopicAccuracyRow } from './TopicAccuracyRow';

const COLLAPSED_ROW_COUNT = 8;

export function TopicAccuracyCard({ topics }: { topics: TopicProgress[] }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleTopics = isExpanded ? topics : topics.slice(0, COLLAPSED_ROW_COUNT);
  const summary =
    topics.length > 0 ? 'Weakest first. Tap a topic to practice it.' : 'No answers in this period';

  return (
    <Card className="gap-1">
      <ChartHeader title="By topic" summary={summary} />
      {visibleTopics.map((progress) => (
        <TopicAccuracyRow key={progress.topicId} progress={progress} />
      ))}
      {visibleTopics.length < topics.length && (
        <Button
          variant="link"
          label={`Show all ${topics.length} topics`}
          trailingIcon="chevron-down"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Card>
  );
}
