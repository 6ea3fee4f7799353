import { addDays } from 'date-fns/addDays';
import { eachWeekOfInterval } from 'date-fns/eachWeekOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { isSameMonth } from 'date-fns/isSameMonth';
import { startOfMonth } from 'date-fns/startOfMonth';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { WEEKDAY_INITIALS } from '@/domain/text/weekdayInitials';

import { Text } from './Text';

const MAX_WEEK_COUNT = 6;

type MonthGridProps = {
  month: Date;
  renderDay: (day: Date) => ReactNode;
  /** Pads every month to six weeks, so that the controls above it in a sheet stay still. */
  hasFixedHeight?: boolean;
};

/** Lays out the days of the month that contains `month`, in weeks that start on Monday. */
export function MonthGrid({ month, renderDay, hasFixedHeight = false }: MonthGridProps) {
  const mondays = eachWeekOfInterval(
    { start: startOfMonth(month), end: endOfMonth(month) },
    { weekStartsOn: 1 },
  );
  return (
    <View>
      <View aria-hidden className="flex-row pb-1">
        {WEEKDAY_INITIALS.map((initial, weekdayIndex) => (
          <Text key={weekdayIndex} variant="footnote" color="muted" className="flex-1 text-center">
            {initial}
          </Text>
        ))}
      </View>
      {mondays.map((monday) => (
        <View key={monday.getTime()} className="flex-row">
          {WEEKDAY_INITIALS.map((_, weekdayIndex) => {
            const day = addDays(monday, weekdayIndex);
            return (
              <View key={weekdayIndex} className="flex-1">
                {isSameMonth(day, month) && renderDay(day)}
              </View>
            );
          })}
        </View>
      ))}
      {hasFixedHeight &&
        Array.from({ length: MAX_WEEK_COUNT - mondays.length }, (_, index) => (
          <View key={index} className="h-touch" />
        ))}
    </View>
  );
}
