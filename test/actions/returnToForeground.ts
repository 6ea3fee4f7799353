import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { advanceTime } from '../rendering/renderApp';

/** Sends 'active' to every live listener of the preset's AppState mock. */
export async function returnToForeground() {
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  const listeners = calls.filter(
    ([type], index) => type === 'change' && results[index].value.remove.mock.calls.length === 0,
  );
  act(() => listeners.forEach(([, listener]) => listener('active')));
  await advanceTime();
}
