import { Stack, StackScreen } from './Stack';

export function LearnStack() {
  return (
    <Stack>
      <StackScreen name="Atlas">{() => null}</StackScreen>
    </Stack>
  );
}
