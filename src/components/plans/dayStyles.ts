import type { DayStatus } from '@/domain/plans/getDayStatus';
import type { ColorToken } from '@/theme/colors';

/** 'selectable' is a day of the date picker. */
export type CalendarDayStatus = DayStatus | 'selectable';

export const DAY_STYLES: Record<
  CalendarDayStatus,
  { label: string; className: string; color: ColorToken }
> = {
  done: { label: 'Done', className: 'bg-brand', color: 'onBrand' },
  study: { label: 'Study', className: 'bg-divider', color: 'foreground' },
  review: { label: 'Review', className: 'border border-dashed border-yellow', color: 'yellow' },
  missed: { label: 'Missed', className: 'border border-outline', color: 'muted' },
  test: { label: 'Test', className: 'bg-coral', color: 'canvas' },
  free: { label: '', className: '', color: 'muted' },
  selectable: { label: '', className: 'bg-panel', color: 'foreground' },
};
