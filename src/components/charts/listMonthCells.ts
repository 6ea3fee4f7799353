import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { getISODay } from 'date-fns/getISODay';
import { getWeekOfMonth } from 'date-fns/getWeekOfMonth';
import { startOfMonth } from 'date-fns/startOfMonth';

import { formatDateKey } from '@/domain/records/formatDateKey';

/** Positions the days of the month that contains `month`, in rows that start on Monday. */
export function listMonthCells(month: Date) {
  return eachDayOfInterval({ start: startOfMonth(month), end: endOfMonth(month) }).map((day) => ({
    date: formatDateKey(day),
    dayOfMonth: day.getDate(),
    columnIndex: getISODay(day) - 1,
    rowIndex: getWeekOfMonth(day, { weekStartsOn: 1 }) - 1,
  }));
}
