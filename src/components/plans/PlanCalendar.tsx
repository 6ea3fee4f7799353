import { useState } from 'react';

import { Card } from '@/components/ui/Card';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { getDayStatus } from '@/domain/plans/getDayStatus';
import { isWithinWeeks } from '@/domain/plans/isWithinWeeks';
import { formatDay } from '@/domain/text/formatDay';

import { CalendarDay } from './CalendarDay';
import { CalendarLegend } from './CalendarLegend';
import { MonthCalendar } from './MonthCalendar';
import { PlanTaskRow } from './PlanTaskRow';
import type { ScheduleProps } from './scheduleProps';

export function PlanCalendar({ tasks, testDate, today }: ScheduleProps) {
  // `sheetDate` outlives `isSheetOpen`, so that the sheet keeps its content while it closes.
  const [sheetDate, setSheetDate] = useState(testDate);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const initialDate = today < testDate ? today : testDate;
  const dates = [...new Set([initialDate, testDate, ...tasks.map((task) => task.date)])].sort();
  const [minDate, maxDate] = [dates[0], dates[dates.length - 1]];
  const listDayTasks = (date: string) => tasks.filter((task) => task.date === date);

  const openSheet = (date: string) => {
    setSheetDate(date);
    setIsSheetOpen(true);
  };
  const closeSheet = () => setIsSheetOpen(false);
  const renderDay = (date: string) => {
    if (!isWithinWeeks(date, minDate, maxDate)) return null;
    const status = getDayStatus({ date, tasks: listDayTasks(date) }, testDate, today);
    return (
      <CalendarDay
        date={date}
        today={today}
        status={status}
        disabled={status === 'free'}
        onPress={openSheet}
      />
    );
  };

  return (
    <Card className="gap-3">
      <MonthCalendar
        // An edited test date can leave the displayed month out of range.
        key={testDate}
        initialDate={initialDate}
        minDate={minDate}
        maxDate={maxDate}
        renderDay={renderDay}
        // The negative margin keeps a day 44 points wide on a 360-point screen.
        gridClassName="-mx-[15px]"
      />
      <CalendarLegend />
      <Sheet isOpen={isSheetOpen} title={formatDay(sheetDate, today)} onClose={closeSheet}>
        {sheetDate === testDate && <Text color="muted">This is the day of your test.</Text>}
        {listDayTasks(sheetDate).map((task) => (
          <PlanTaskRow key={task.id} task={task} onStart={closeSheet} />
        ))}
      </Sheet>
    </Card>
  );
}
