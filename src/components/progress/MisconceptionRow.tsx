import { useState } from 'react';
import { View } from 'react-native';

import { HorizontalBar } from '@/components/charts/HorizontalBar';
import { RichText } from '@/components/math/RichText';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { findTopic } from '@/content/topicCatalog';
import type { Misconception } from '@/domain/practice/question';
import { formatCount } from '@/domain/text/formatCount';

type MisconceptionRowProps = {
  misconception: Misconception;
  attemptCount: number;
  /** The count that fills the bar. */
  maxAttemptCount: number;
};

export function MisconceptionRow({
  misconception,
  attemptCount,
  maxAttemptCount,
}: MisconceptionRowProps) {
  const [isExpanded, setIsExpanded] = useState(false);
  const { title, topicId, hintText } = misconception;
  const topicTitle = topicId ? findTopic(topicId)?.title : 'Any topic';

  return (
    <View className={isExpanded ? 'pb-2' : ''}>
      <Touchable
        label={`${title}, ${formatCount(attemptCount, 'time')}`}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        className="min-h-touch gap-1.5 py-2"
      >
        <View className="flex-row items-center gap-2">
          <RichText className="flex-1">{title}</RichText>
          <Text font="semibold">{attemptCount}</Text>
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={16} color="muted" />
        </View>
        <HorizontalBar fraction={attemptCount / maxAttemptCount} color="coral" />
      </Touchable>
      {isExpanded && (
        <Notice tone="warning" icon="bulb" title={topicTitle}>
          <RichText>{hintText}</RichText>
        </Notice>
      )}
    </View>
  );
}
