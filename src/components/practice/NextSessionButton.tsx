import { Button } from '@/components/ui/Button';
import { QUESTIONS_PER_SESSION } from '@/domain/practice/sessions/practiceSession';
import { formatCount } from '@/domain/text/formatCount';
import { useMistakeCount } from '@/hooks/practice/useMistakeCount';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { PracticeSessionParams } from '@/navigation/routes';

function describeRetry(mistakeCount: number): string {
  const prefix = mistakeCount > QUESTIONS_PER_SESSION ? `${QUESTIONS_PER_SESSION} of ` : '';
  return `Retry ${prefix}${formatCount(mistakeCount, 'mistake')}`;
}

/** Offers more of the topic after topic practice, and otherwise the remaining mistakes. */
export function NextSessionButton({ params }: { params: PracticeSessionParams }) {
  const navigation = useAppNavigation();
  const mistakeCount = useMistakeCount();
  const isTopicSession = params.mode === 'topic';
  if (!isTopicSession && mistakeCount === 0) return null;

  const nextParams: PracticeSessionParams = isTopicSession
    ? { mode: 'topic', topicId: params.topicId }
    : { mode: 'mistakes' };
  return (
    <Button
      variant="secondary"
      icon="refresh"
      label={isTopicSession ? 'Practice more' : describeRetry(mistakeCount)}
      onPress={() => navigation.replace('PracticeSession', nextParams)}
    />
  );
}
