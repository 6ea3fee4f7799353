import { useState } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { getDayStatus } from '@/domain/plans/getDayStatus';
import type { PlanTask } from '@/domain/records/planTask';
import { formatDay } from '@/domain/text/formatDay';

import { CalendarCard } from './CalendarCard';
import { CalendarDay, DAY_STYLES } from './CalendarDay';
import { PlanTaskRow } from './PlanTaskRow';

type PlanCalendarProps = {
  tasks: PlanTask[];
  testDate: string;
  today: string;
  /** Called once the selected day's tasks are laid out, so that they can be scrolled into view. */
  onDayLayout: () => void;
};

export function PlanCalendar({ tasks, testDate, today, onDayLayout }: PlanCalendarProps) {
  const [selectedDate, setSelectedDate] = useState<string | null>(null);
  const dates = [...new Set([testDate, ...tasks.map((task) => task.date)])].sort();
  const listDayTasks = (date: string | null) => tasks.filter((task) => task.date === date);
  const selectedTasks = listDayTasks(selectedDate);

  const renderDay = (date: string) => (
    <CalendarDay
      date={date}
      today={today}
      status={getDayStatus({ date, tasks: listDayTasks(date) }, testDate, today)}
      isSelected={date === (selectedDate ?? today)}
      onPress={setSelectedDate}
    />
  );

  return (
    <View className="gap-block">
      <CalendarCard
        initialDate={today < testDate ? today : testDate}
        minDate={dates[0]}
        maxDate={dates[dates.length - 1]}
        renderDay={renderDay}
      >
        <CalendarLegend />
      </CalendarCard>
      {selectedDate !== null && (
        <View key={selectedDate} className="gap-block" onLayout={onDayLayout}>
          <Text role="heading" variant="heading">
            {formatDay(selectedDate, today)}
          </Text>
          {selectedTasks.map((task) => (
            <PlanTaskRow key={task.id} task={task} />
          ))}
          {selectedTasks.length === 0 && (
            <Text color="muted">
              {selectedDate === testDate
                ? 'This is the day of your test.'
                : 'Nothing is planned for this day.'}
            </Text>
          )}
        </View>
      )}
    </View>
  );
}

function CalendarLegend() {
  return (
    <View aria-hidden className="flex-row flex-wrap justify-center gap-x-2.5 gap-y-1">
      {Object.values(DAY_STYLES)
        .filter(({ label }) => label !== '')
        .map(({ label, className }) => (
          <View key={label} className="flex-row items-center gap-1">
            <View className={`h-3 w-3 rounded ${className}`} />
            <Text variant="footnote" font="regular" color="muted">
              {label}
            </Text>
          </View>
        ))}
    </View>
  );
}
