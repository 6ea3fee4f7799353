import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { AppState } from 'react-native';

import type { PlaybackCommand } from '@/domain/labs/playback';

/** Pauses playback when the screen loses focus or the app leaves the foreground. */
export function useSuspendWhenHidden(sendCommand: (command: PlaybackCommand) => void) {
  useFocusEffect(
    useCallback(() => {
      const subscription = AppState.addEventListener('change', (status) => {
        if (status !== 'active') sendCommand({ type: 'suspend' });
      });
      return () => {
        subscription.remove();
        sendCommand({ type: 'suspend' });
      };
    }, [sendCommand]),
  );
}
