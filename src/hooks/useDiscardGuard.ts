import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';

import { useAppNavigation } from './useAppNavigation';

/** Blocks any navigation that would remove the screen while `hasUnsavedChanges` is true. */
export function useDiscardGuard(hasUnsavedChanges: boolean) {
  const navigation = useAppNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedChanges, ({ data }) => setBlockedAction(data.action));

  const cancelDiscard = () => setBlockedAction(null);
  const confirmDiscard = () => {
    setBlockedAction(null);
    if (blockedAction) navigation.dispatch(blockedAction);
  };

  return { isConfirming: blockedAction !== null, cancelDiscard, confirmDiscard };
}
