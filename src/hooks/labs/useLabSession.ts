import { useEffect, useRef, useState } from 'react';

import { useTheme } from '@/contexts/ThemeContext';
import type { LabDefinition } from '@/domain/labs/labDefinition';
import type { LabParams } from '@/domain/labs/labModel';
import { areParamsEqual, normalizeParams } from '@/domain/labs/labParams';

import { usePlayback } from './usePlayback';
import { useReadoutAnnouncements } from './useReadoutAnnouncements';
import { useRunLog } from './useRunLog';
import { useSuspendWhenHidden } from './useSuspendWhenHidden';

/**
 * The state of one open lab. It plays by itself on opening and after each change of setup, except
 * under reduce motion and after the user has stopped it.
 */
export function useLabSession(lab: LabDefinition, initialParams: LabParams = lab.defaultParams) {
  const { isReduceMotionEnabled } = useTheme();
  const [params, setParams] = useState(() => normalizeParams(lab, initialParams));
  const { playback, reportStore, sendCommand } = usePlayback(lab.model, params);
  const runLog = useRunLog(lab, reportStore);
  // Ahead of `params` when several slider events arrive before a render.
  const latestParams = useRef(params);
  const isStoppedByUser = useRef(false);
  useSuspendWhenHidden(sendCommand);
  useReadoutAnnouncements(lab, reportStore);

  // Read once: turning reduce motion off in Settings must not start a lab in a hidden tab.
  const [shouldPlayOnMount] = useState(!isReduceMotionEnabled);
  useEffect(() => {
    if (shouldPlayOnMount) sendCommand({ type: 'play' });
  }, [shouldPlayOnMount, sendCommand]);

  const mergeParams = (patch: LabParams) =>
    normalizeParams(lab, { ...latestParams.current, ...patch });

  const loadParams = (nextParams: LabParams) => {
    latestParams.current = nextParams;
    setParams(nextParams);
    sendCommand({ type: 'setParams', params: nextParams });
  };

  /** Shows a changed setup at its release point, as while a slider is held. */
  const previewParams = (patch: LabParams) => {
    const nextParams = mergeParams(patch);
    if (!areParamsEqual(nextParams, latestParams.current)) loadParams(nextParams);
  };

  const startAutoplay = () => {
    if (!isReduceMotionEnabled && !isStoppedByUser.current) sendCommand({ type: 'play' });
  };

  const applyParams = (patch: LabParams) => {
    loadParams(mergeParams(patch));
    startAutoplay();
  };

  const controlPlayback = (type: 'play' | 'pause' | 'step' | 'reset') => {
    isStoppedByUser.current = type !== 'play';
    sendCommand({ type });
  };

  const setRate = (rate: number) => sendCommand({ type: 'setRate', rate });

  return {
    lab,
    params,
    playback,
    reportStore,
    runLog,
    previewParams,
    startAutoplay,
    applyParams,
    controlPlayback,
    setRate,
  };
}

export type LabSession = ReturnType<typeof useLabSession>;
