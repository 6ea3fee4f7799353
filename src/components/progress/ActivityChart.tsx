import { parseISO } from 'date-fns/parseISO';
import { useMemo, useState } from 'react';
import { View } from 'react-native';

import { MonthHeatmap } from '@/components/charts/MonthHeatmap';
import { MonthNavigator } from '@/components/ui/MonthNavigator';
import { Text } from '@/components/ui/Text';
import { describeMonthActivity } from '@/domain/progress/describeProgress';

import type { ProgressChartProps } from './progressChartProps';

export function ActivityChart({ days, today }: ProgressChartProps) {
  const [month, setMonth] = useState(() => parseISO(today));
  const countsByDate = useMemo(
    () => new Map(days.map((day) => [day.date, day.attemptCount])),
    [days],
  );
  const summary = describeMonthActivity(days, month);

  return (
    <>
      <View>
        <MonthNavigator
          month={month}
          minMonth={parseISO(days[0].date)}
          maxMonth={parseISO(today)}
          onChange={setMonth}
        />
        <Text variant="caption" color="muted">
          {summary}
        </Text>
      </View>
      <MonthHeatmap
        month={month}
        today={today}
        countsByDate={countsByDate}
        label={`Activity map: ${summary}`}
      />
    </>
  );
}
