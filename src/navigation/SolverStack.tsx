import { Stack, StackScreen } from './Stack';

export function SolverStack() {
  return (
    <Stack>
      <StackScreen name="Solver">{() => null}</StackScreen>
    </Stack>
  );
}
