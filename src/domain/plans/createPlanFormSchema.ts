import { addDays } from 'date-fns/addDays';
import { addYears } from 'date-fns/addYears';
import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod';

import { formatDateKey } from '../records/formatDateKey';
import { convertFromSi } from '../units/convertUnit';
import { parseQuantity } from '../units/parseQuantity';
import { defineVariable } from '../units/variable';
import {
  MAX_DAILY_MINUTES,
  MAX_NAME_LENGTH,
  MAX_YEARS_AHEAD,
  MIN_DAILY_MINUTES,
} from './planRules';

type PlanFormSchema = ReturnType<typeof createPlanFormSchema>;

export type PlanFormInput = z.input<PlanFormSchema>;
export type PlanFormOutput = z.output<PlanFormSchema>;

const MINUTES_MESSAGE = `Enter ${MIN_DAILY_MINUTES} to ${MAX_DAILY_MINUTES} minutes`;

/** Accepts a typed unit, as in "1.5 h". Returns NaN for text that is not a duration. */
function parseMinutes(text: string): number {
  const duration = parseQuantity({ text, unitId: 'min' }, defineVariable('t', 'Time', 'time'));
  return duration.ok ? Math.round(convertFromSi(duration.siValue, 'min', 'time')) : NaN;
}

export function getTestDateRange(today: string) {
  return {
    minDate: formatDateKey(addDays(parseISO(today), 1)),
    maxDate: formatDateKey(addYears(parseISO(today), MAX_YEARS_AHEAD)),
  };
}

/** `savedTestDate` is the edited plan's date, which stays valid once it has passed. */
export function createPlanFormSchema(today: string, savedTestDate?: string) {
  const { minDate, maxDate } = getTestDateRange(today);
  return z.object({
    name: z
      .string()
      .trim()
      .min(1, 'Give your plan a name')
      .refine(
        (name) => [...name].length <= MAX_NAME_LENGTH,
        `Use at most ${MAX_NAME_LENGTH} characters`,
      ),
    testDate: z
      .string()
      .min(1, 'Pick the day of your test')
      .refine((date) => date >= minDate || date === savedTestDate, 'Pick tomorrow or a later day')
      .refine((date) => date <= maxDate, `Pick a day within ${MAX_YEARS_AHEAD} years`),
    topicIds: z.array(z.string()).min(1, 'Choose at least one topic'),
    dailyMinutes: z
      .string()
      .transform(parseMinutes)
      .pipe(
        z
          .number(MINUTES_MESSAGE)
          .min(MIN_DAILY_MINUTES, MINUTES_MESSAGE)
          .max(MAX_DAILY_MINUTES, MINUTES_MESSAGE),
      ),
  });
}
