import { PracticeScreen } from '@/screens/practice/PracticeScreen';

import { Stack, StackScreen } from './Stack';
import { studyScreens } from './studyScreens';

export function PracticeStack() {
  return (
    <Stack>
      <StackScreen name="Practice" getComponent={() => PracticeScreen} />
      {studyScreens}
    </Stack>
  );
}
