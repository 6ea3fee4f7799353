import { SolverScreen } from '@/screens/solver/SolverScreen';

import { Stack, StackScreen } from './Stack';

export function SolverStack() {
  return (
    <Stack>
      <StackScreen name="Solver" getComponent={() => SolverScreen} />
    </Stack>
  );
}
