import { memo } from 'react';
import { View } from 'react-native';

import { Diagram } from '@/components/diagrams/Diagram';
import { RichText } from '@/components/math/RichText';
import { Badge } from '@/components/ui/Badge';
import { findTopic } from '@/content/topicCatalog';
import type { Question } from '@/domain/practice/question';
import { speakRichText } from '@/domain/text/speakTex';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useTotalTextScale } from '@/hooks/useTotalTextScale';

import { ReferenceValues } from './ReferenceValues';

/** In characters of unscaled text. As a heading, a longer prompt would fill a small screen. */
const MAX_HEADING_PROMPT_LENGTH = 160;

export const QuestionPrompt = memo(function QuestionPrompt({ question }: { question: Question }) {
  const topic = findTopic(question.topicId);
  // The area of a text grows with the square of its scale.
  const scaledLength = question.prompt.length * useTotalTextScale() ** 2;
  const variant = scaledLength > MAX_HEADING_PROMPT_LENGTH ? 'body' : 'heading';
  useAnnouncement(speakRichText(question.prompt));

  return (
    <View className="gap-3">
      {topic && <Badge label={topic.title} />}
      {/* Below the prompt, the diagram would be all that an open keyboard leaves in view. */}
      {question.diagramId ? <Diagram diagramId={question.diagramId} isPaused /> : null}
      <RichText role="heading" variant={variant} font="medium">
        {question.prompt}
      </RichText>
      {question.type === 'numeric' && <ReferenceValues question={question} />}
    </View>
  );
});
