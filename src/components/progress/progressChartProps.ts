import type { PracticeDay } from '@/domain/progress/listPracticeDays';
import type { ProgressSummary } from '@/domain/progress/summarizeProgress';

export type ProgressChartProps = {
  /** Covers the selected period. */
  summary: ProgressSummary;
  /** Covers the whole history, oldest first. Not empty. */
  days: PracticeDay[];
  today: string;
};
