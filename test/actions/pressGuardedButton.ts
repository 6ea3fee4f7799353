import { DOUBLE_TAP_INTERVAL_MS } from '@/hooks/useDoubleTapGuard';

import { advanceTime } from '../rendering/renderApp';
import { pressButton } from './userActions';

/** Waits until a press no longer counts as the second half of a double tap. */
export async function pressGuardedButton(name: string | RegExp) {
  await advanceTime(DOUBLE_TAP_INTERVAL_MS);
  await pressButton(name);
}
