import { Stack, StackScreen } from './Stack';

export function PracticeStack() {
  return (
    <Stack>
      <StackScreen name="Practice">{() => null}</StackScreen>
    </Stack>
  );
}
