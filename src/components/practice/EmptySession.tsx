import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useAppNavigation } from '@/hooks/useAppNavigation';

const NO_MISTAKES = {
  icon: 'checkmark-done',
  title: 'Nothing to retry',
  message: 'Questions that you miss come back here with new numbers.',
} as const;

const NO_QUESTIONS = {
  icon: 'help',
  title: 'No questions here',
  message: 'These questions are not in this version of Fulcrum. Try practicing a topic.',
} as const;

export function EmptySession({ title, isReview }: { title: string; isReview: boolean }) {
  const navigation = useAppNavigation();
  return (
    <Screen header={<ScreenHeader title={title} />}>
      <EmptyState
        {...(isReview ? NO_MISTAKES : NO_QUESTIONS)}
        action={{ label: 'Keep practicing', onPress: () => navigation.goBack() }}
      />
    </Screen>
  );
}
