import { View } from 'react-native';

import { LearnerCard } from '@/components/me/LearnerCard';
import { PlanPromptCard } from '@/components/me/PlanPromptCard';
import { NextExamCard } from '@/components/plans/NextExamCard';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { useAppStore } from '@/contexts/StoreContext';
import { sortPlans } from '@/domain/plans/sortPlans';
import { useRelativeSafeAreaHeight } from '@/hooks/useRelativeSafeAreaHeight';
import { useToday } from '@/hooks/useToday';
import type { ScreenProps } from '@/navigation/routes';

/** In points at the default text size. On a shorter screen, two cards would hide the rows. */
const MIN_HEIGHT_FOR_TWO_CARDS = 680;

export function MeScreen({ navigation }: ScreenProps<'Me'>) {
  const today = useToday();
  const plans = useAppStore((state) => state.examPlans);
  const nextPlan = sortPlans(plans, today).find(({ testDate }) => testDate >= today);
  const isShortScreen = useRelativeSafeAreaHeight() < MIN_HEIGHT_FOR_TWO_CARDS;

  return (
    <Screen>
      <ScreenTitle title="Me" />
      {!isShortScreen && <LearnerCard />}
      {nextPlan ? <NextExamCard plan={nextPlan} today={today} /> : <PlanPromptCard />}
      <View>
        <ListRow
          title="Progress"
          subtitle="Accuracy and mistakes"
          icon="stats-chart"
          iconColor="teal"
          onPress={() => navigation.navigate('Progress')}
        />
        <ListRow
          title="Exam plans"
          subtitle="Daily tasks up to test day"
          icon="calendar"
          iconColor="coral"
          onPress={() => navigation.navigate('PlanList')}
        />
        <ListRow
          title="Settings"
          subtitle="Theme, reminder, backup"
          icon="settings"
          onPress={() => navigation.navigate('Settings')}
        />
        <ListRow
          title="About"
          subtitle="Privacy and credits"
          icon="information-circle"
          iconColor="blue"
          onPress={() => navigation.navigate('About')}
        />
      </View>
      {isShortScreen && <LearnerCard />}
    </Screen>
  );
}
