import { View } from 'react-native';

import { RichText } from '@/components/math/RichText';
import { Badge } from '@/components/ui/Badge';
import { Text } from '@/components/ui/Text';
import { STAGE_LABELS } from '@/domain/catalog/stages';
import type { Topic } from '@/domain/catalog/topic';

import { TopicActions } from './TopicActions';

export function TopicOverview({ topic }: { topic: Topic }) {
  return (
    <View className="gap-1.5">
      <Badge label={STAGE_LABELS[topic.stage]} />
      <Text role="heading" variant="title">
        {topic.title}
      </Text>
      <RichText color="muted" className="pb-2">
        {topic.summary}
      </RichText>
      <TopicActions topic={topic} />
    </View>
  );
}
