import { useEffect, useRef } from 'react';

export const DOUBLE_TAP_INTERVAL_MS = 400;

/**
 * For buttons that appear under the learner's finger. The returned function runs its action unless
 * the component mounted, or `resetKey` changed, less than DOUBLE_TAP_INTERVAL_MS ago.
 */
export function useDoubleTapGuard(resetKey?: number | boolean, { isDisabled = false } = {}) {
  const isReady = useRef(false);

  useEffect(() => {
    isReady.current = false;
    const timer = setTimeout(() => (isReady.current = true), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [resetKey]);

  return (action: () => void) => {
    if (isDisabled || isReady.current) action();
  };
}
