import { AboutScreen } from '@/screens/me/AboutScreen';
import { MeScreen } from '@/screens/me/MeScreen';
import { SettingsScreen } from '@/screens/me/SettingsScreen';

import { Stack, StackScreen } from './Stack';

export function MeStack() {
  return (
    <Stack>
      <StackScreen name="Me" getComponent={() => MeScreen} />
      <StackScreen name="Settings" getComponent={() => SettingsScreen} />
      <StackScreen name="About" getComponent={() => AboutScreen} />
    </Stack>
  );
}
