import { memo } from 'react';
import { View } from 'react-native';

import { Diagram } from '@/components/diagrams/Diagram';
import { RichText } from '@/components/math/RichText';
import { Badge } from '@/components/ui/Badge';
import { findTopic } from '@/content/topicCatalog';
import type { Question } from '@/domain/practice/question';
import { speakRichText } from '@/domain/text/speakTex';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { ReferenceValues } from './ReferenceValues';

/** In characters. At heading size, a longer prompt would fill a small screen by itself. */
const MAX_HEADING_PROMPT_LENGTH = 160;

export const QuestionPrompt = memo(function QuestionPrompt({ question }: { question: Question }) {
  const topic = findTopic(question.topicId);
  const variant = question.prompt.length > MAX_HEADING_PROMPT_LENGTH ? 'body' : 'heading';
  useAnnouncement(speakRichText(question.prompt));

  return (
    <View className="gap-3">
      {topic && <Badge label={topic.title} />}
      <RichText role="heading" variant={variant} font="medium">
        {question.prompt}
      </RichText>
      {question.type === 'numeric' && <ReferenceValues question={question} />}
      {question.diagramId ? <Diagram diagramId={question.diagramId} isPaused /> : null}
    </View>
  );
});
