import { Stack, StackScreen } from './Stack';

export function MeStack() {
  return (
    <Stack>
      <StackScreen name="Me">{() => null}</StackScreen>
    </Stack>
  );
}
