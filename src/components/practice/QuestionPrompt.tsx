import { memo } from 'react';
import { View } from 'react-native';

import { Diagram } from '@/components/diagrams/Diagram';
import { RichText } from '@/components/math/RichText';
import { Badge } from '@/components/ui/Badge';
import { findTopic } from '@/content/topicCatalog';
import { listReferenceValues } from '@/domain/practice/listReferenceValues';
import type { Question } from '@/domain/practice/question';
import { joinProse } from '@/domain/solver/prose';
import { speakRichText } from '@/domain/text/speakTex';
import { useAnnouncement } from '@/hooks/useAnnouncement';

export const QuestionPrompt = memo(function QuestionPrompt({ question }: { question: Question }) {
  const topic = findTopic(question.topicId);
  const referenceValues = question.type === 'numeric' ? listReferenceValues(question) : [];
  useAnnouncement(speakRichText(question.prompt));

  return (
    <View className="gap-3">
      {topic && <Badge label={topic.title} />}
      <RichText role="heading" variant="heading" font="medium">
        {question.prompt}
      </RichText>
      {referenceValues.length > 0 && (
        <RichText color="muted">{`Use ${joinProse(referenceValues, 'and').rich}`}</RichText>
      )}
      {question.diagramId ? <Diagram diagramId={question.diagramId} isPaused /> : null}
    </View>
  );
});
