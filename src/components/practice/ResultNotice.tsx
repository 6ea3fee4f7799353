import { RichText } from '@/components/math/RichText';
import { Notice } from '@/components/ui/Notice';
import { findMisconception } from '@/content/questionCatalog';
import { describeAnswer } from '@/domain/practice/solution/describeAnswer';
import type { Question } from '@/domain/practice/question';
import {
  isQuestionCorrect,
  type QuestionProgress,
} from '@/domain/practice/sessions/practiceSession';
import { speakRichText } from '@/domain/text/speakTex';
import { useAnnouncement } from '@/hooks/useAnnouncement';

type ResultNoticeProps = { question: Question; progress: QuestionProgress };

function listParagraphs(question: Question, progress: QuestionProgress): string[] {
  if (question.type === 'choice') {
    const { answer, explanation } = question;
    return isQuestionCorrect(progress) ? [explanation] : [`Answer: ${answer}`, explanation];
  }
  const answerText = describeAnswer(question).rich;
  const misconception = findMisconception(progress.attempts.at(-1)?.misconceptionId ?? '');
  return misconception ? [answerText, misconception.hintText] : [answerText];
}

export function ResultNotice({ question, progress }: ResultNoticeProps) {
  const isCorrect = isQuestionCorrect(progress);
  const title = isCorrect ? 'Correct' : 'Not this time';
  const paragraphs = listParagraphs(question, progress);
  useAnnouncement(`${title}. ${speakRichText(paragraphs.join(' '))}`);

  return (
    <Notice tone={isCorrect ? 'success' : 'error'} title={title}>
      {paragraphs.map((paragraph) => (
        <RichText key={paragraph}>{paragraph}</RichText>
      ))}
    </Notice>
  );
}
