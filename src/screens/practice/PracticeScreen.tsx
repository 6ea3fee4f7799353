import { DailySetSection } from '@/components/practice/DailySetSection';
import { ReviewMistakesRow } from '@/components/practice/ReviewMistakesRow';
import { StreakBadge } from '@/components/practice/StreakBadge';
import { TopicPracticeList } from '@/components/practice/TopicPracticeList';
import { Screen } from '@/components/ui/Screen';
import { ScreenTitle } from '@/components/ui/ScreenTitle';

export function PracticeScreen() {
  return (
    <Screen>
      <ScreenTitle title="Practice" trailing={<StreakBadge />} />
      <DailySetSection />
      <ReviewMistakesRow />
      <TopicPracticeList />
    </Screen>
  );
}
