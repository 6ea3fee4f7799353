import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import type { StoreApi } from 'zustand';

import type { LabDefinition } from '@/domain/labs/labDefinition';
import type { PlaybackReport } from '@/domain/labs/playback';
import { getLiveReadouts, speakReadout } from '@/domain/labs/readouts';

/** Speaks the live readouts after a pause, a step and the end of a run; never during playback. */
export function useReadoutAnnouncements(lab: LabDefinition, reportStore: StoreApi<PlaybackReport>) {
  useEffect(
    () =>
      reportStore.subscribe(({ cause, state, params }) => {
        if (cause !== 'pause' && cause !== 'step' && !(cause === 'frame' && state.isFinished))
          return;
        const readouts = getLiveReadouts(lab, lab.model.measureState(state, params), params);
        const sentences = [state.isFinished ? 'Finished' : 'Paused', ...readouts.map(speakReadout)];
        AccessibilityInfo.announceForAccessibility(sentences.join('. '));
      }),
    [lab, reportStore],
  );
}
