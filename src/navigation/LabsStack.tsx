import { Stack, StackScreen } from './Stack';

export function LabsStack() {
  return (
    <Stack>
      <StackScreen name="LabList">{() => null}</StackScreen>
    </Stack>
  );
}
