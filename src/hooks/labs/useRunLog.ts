import { useEffect, useState } from 'react';
import type { StoreApi } from 'zustand';

import { useToast } from '@/contexts/ToastContext';
import type { LabDefinition } from '@/domain/labs/labDefinition';
import type { PlaybackReport } from '@/domain/labs/playback';
import { EMPTY_RUN_LOG, recordRun, type RunLog } from '@/domain/labs/runLog';
import { playHaptic } from '@/services/playHaptic';

/** Records each completed run, and shows a toast when one completes a challenge. */
export function useRunLog(
  { challenges }: LabDefinition,
  reportStore: StoreApi<PlaybackReport>,
): RunLog {
  const [runLog, setRunLog] = useState(EMPTY_RUN_LOG);
  const { showToast } = useToast();

  useEffect(
    () =>
      reportStore.subscribe((report, previousReport) => {
        if (!report.isRunComplete || previousReport.isRunComplete) return;
        const nextRunLog = recordRun(runLog, report.params, challenges);
        const completedCount = nextRunLog.completedChallengeIds.length;
        setRunLog(nextRunLog);
        if (completedCount === runLog.completedChallengeIds.length) return;
        playHaptic();
        const message = `Challenge done: ${completedCount} of ${challenges.length}`;
        showToast({ message, tone: 'success' });
      }),
    [challenges, reportStore, runLog, showToast],
  );

  return runLog;
}
