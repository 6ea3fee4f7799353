import { LabListScreen } from '@/screens/labs/LabListScreen';
import { LabScreen } from '@/screens/labs/LabScreen';

import { Stack, StackScreen } from './Stack';

// From iOS 26 a rightward swipe anywhere goes back by default, which would compete with the sliders.
const LAB_OPTIONS = { fullScreenGestureEnabled: false };

export function LabsStack() {
  return (
    <Stack>
      <StackScreen name="LabList" getComponent={() => LabListScreen} />
      <StackScreen name="Lab" getComponent={() => LabScreen} options={LAB_OPTIONS} />
    </Stack>
  );
}
