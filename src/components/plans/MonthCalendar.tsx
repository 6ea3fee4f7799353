import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { MonthGrid } from '@/components/ui/MonthGrid';
import { MonthNavigator } from '@/components/ui/MonthNavigator';
import { formatDateKey } from '@/domain/records/formatDateKey';

/** Dates are local date keys. */
type MonthCalendarProps = {
  initialDate: string;
  minDate: string;
  maxDate: string;
  renderDay: (date: string) => ReactNode;
  hasFixedHeight?: boolean;
  gridClassName?: string;
};

export function MonthCalendar({
  initialDate,
  minDate,
  maxDate,
  renderDay,
  hasFixedHeight,
  gridClassName,
}: MonthCalendarProps) {
  const [month, setMonth] = useState(() => parseISO(initialDate));
  return (
    <View className="gap-3">
      <MonthNavigator
        month={month}
        minMonth={parseISO(minDate)}
        maxMonth={parseISO(maxDate)}
        onChange={setMonth}
      />
      <View className={gridClassName}>
        <MonthGrid
          month={month}
          hasFixedHeight={hasFixedHeight}
          renderDay={(day) => renderDay(formatDateKey(day))}
        />
      </View>
    </View>
  );
}
