import { useEffect, useState } from 'react';
import type { StoreApi } from 'zustand';

import type { LabDefinition } from '@/domain/labs/labDefinition';
import type { PlaybackReport } from '@/domain/labs/playback';
import { EMPTY_RUN_LOG, recordRun, type RunLog } from '@/domain/labs/runLog';

/** Records each completed run and the challenges that it completes. */
export function useRunLog(
  { challenges }: LabDefinition,
  reportStore: StoreApi<PlaybackReport>,
): RunLog {
  const [runLog, setRunLog] = useState(EMPTY_RUN_LOG);

  useEffect(
    () =>
      reportStore.subscribe((report, previousReport) => {
        if (!report.isRunComplete || previousReport.isRunComplete) return;
        setRunLog((previousRunLog) => recordRun(previousRunLog, report.params, challenges));
      }),
    [challenges, reportStore],
  );

  return runLog;
}
