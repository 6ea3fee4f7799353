import { AboutScreen } from '@/screens/me/AboutScreen';
import { MeScreen } from '@/screens/me/MeScreen';
import { PlanDetailScreen } from '@/screens/me/PlanDetailScreen';
import { PlanFormScreen } from '@/screens/me/PlanFormScreen';
import { PlanListScreen } from '@/screens/me/PlanListScreen';
import { ProgressScreen } from '@/screens/me/ProgressScreen';
import { SettingsScreen } from '@/screens/me/SettingsScreen';

import { Stack, StackScreen } from './Stack';
import { studyScreens } from './studyScreens';

export function MeStack() {
  return (
    <Stack>
      <StackScreen name="Me" getComponent={() => MeScreen} />
      <StackScreen name="Progress" getComponent={() => ProgressScreen} />
      <StackScreen name="PlanList" getComponent={() => PlanListScreen} />
      <StackScreen name="PlanForm" getComponent={() => PlanFormScreen} />
      <StackScreen name="PlanDetail" getComponent={() => PlanDetailScreen} />
      <StackScreen name="Settings" getComponent={() => SettingsScreen} />
      <StackScreen name="About" getComponent={() => AboutScreen} />
      {studyScreens}
    </Stack>
  );
}
