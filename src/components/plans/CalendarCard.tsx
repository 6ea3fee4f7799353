import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { MonthGrid } from '@/components/ui/MonthGrid';
import { MonthNavigator } from '@/components/ui/MonthNavigator';
import { formatDateKey } from '@/domain/records/formatDateKey';

/** Dates are local date keys. */
type CalendarCardProps = {
  initialDate: string;
  minDate: string;
  maxDate: string;
  renderDay: (date: string) => ReactNode;
  hasFixedHeight?: boolean;
  children?: ReactNode;
};

export function CalendarCard({
  initialDate,
  minDate,
  maxDate,
  renderDay,
  hasFixedHeight,
  children,
}: CalendarCardProps) {
  const [month, setMonth] = useState(() => parseISO(initialDate));
  return (
    <Card className="gap-3">
      <MonthNavigator
        month={month}
        minMonth={parseISO(minDate)}
        maxMonth={parseISO(maxDate)}
        onChange={setMonth}
      />
      {/* The negative margin keeps a day 44 points wide on a 360-point screen. */}
      <View className="-mx-[15px]">
        <MonthGrid
          month={month}
          hasFixedHeight={hasFixedHeight}
          renderDay={(day) => renderDay(formatDateKey(day))}
        />
      </View>
      {children}
    </Card>
  );
}
