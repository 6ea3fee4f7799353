import { useMemo } from 'react';

import { listPracticeDays } from '@/domain/progress/listPracticeDays';
import { summarizeProgress, type ProgressPeriod } from '@/domain/progress/summarizeProgress';
import { useToday } from '@/hooks/useToday';

import { useKnownAttempts } from './useKnownAttempts';

/** `summary` covers `period`; `days` covers the whole history. */
export function useProgress(period: ProgressPeriod) {
  const attempts = useKnownAttempts();
  const today = useToday();
  const days = useMemo(() => listPracticeDays(attempts), [attempts]);
  const summary = useMemo(() => summarizeProgress(days, period, today), [days, period, today]);
  return { days, summary, today };
}
