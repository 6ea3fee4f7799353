import { useCallback, useEffect, useState } from 'react';
import { useFrameCallback, useSharedValue, type FrameInfo } from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';
import { createStore, useStore } from 'zustand';

import type { LabModel, LabParams } from '@/domain/labs/labModel';
import {
  advancePlayback,
  applyCommand,
  createPlayback,
  createReport,
  type PlaybackCommand,
  type PlaybackReport,
} from '@/domain/labs/playback';

/**
 * Runs `model` on the UI thread, which is the only writer of `playback`. React sends it commands
 * and reads `reportStore`, so a frame re-renders only the components that subscribe to that store.
 */
export function usePlayback(model: LabModel, initialParams: LabParams) {
  const [initialPlayback] = useState(() => createPlayback(model, initialParams));
  const playback = useSharedValue(initialPlayback);
  const [reportStore] = useState(() =>
    createStore(() => createReport(model, initialPlayback, 'reset')),
  );
  const publishReport = useCallback(
    (report: PlaybackReport) => reportStore.setState(report),
    [reportStore],
  );

  const sendCommand = useCallback(
    (command: PlaybackCommand) =>
      scheduleOnUI(() => {
        'worklet';
        playback.set(applyCommand(model, playback.get(), command));
        scheduleOnRN(publishReport, createReport(model, playback.get(), command.type));
      }),
    [model, playback, publishReport],
  );

  const handleFrame = useCallback(
    ({ timeSincePreviousFrame }: FrameInfo) => {
      'worklet';
      if (!playback.get().isPlaying || !timeSincePreviousFrame) return;
      const nextPlayback = advancePlayback(model, playback.get(), timeSincePreviousFrame / 1000);
      playback.set(nextPlayback);
      if (nextPlayback.unreportedTime === 0) {
        scheduleOnRN(publishReport, createReport(model, nextPlayback, 'frame'));
      }
    },
    [model, playback, publishReport],
  );

  const frameCallback = useFrameCallback(handleFrame, false);
  const isPlaying = useStore(reportStore, (report) => report.isPlaying);
  useEffect(() => frameCallback.setActive(isPlaying), [frameCallback, isPlaying]);

  return { playback, reportStore, sendCommand };
}
