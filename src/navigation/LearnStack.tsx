import { AtlasScreen } from '@/screens/learn/AtlasScreen';
import { TopicScreen } from '@/screens/learn/TopicScreen';

import { Stack, StackScreen } from './Stack';
import { studyScreens } from './studyScreens';

export function LearnStack() {
  return (
    <Stack>
      <StackScreen name="Atlas" getComponent={() => AtlasScreen} />
      <StackScreen name="Topic" getComponent={() => TopicScreen} />
      {studyScreens}
    </Stack>
  );
}
