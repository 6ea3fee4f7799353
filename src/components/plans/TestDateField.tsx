import { useState } from 'react';
import { useController } from 'react-hook-form';

import { Sheet } from '@/components/ui/Sheet';
import { getTestDateRange } from '@/domain/plans/createPlanFormSchema';
import { formatDay } from '@/domain/text/formatDay';
import type { PlanFormControl } from '@/hooks/plans/usePlanForm';
import { useToday } from '@/hooks/useToday';

import { CalendarDay } from './CalendarDay';
import { MonthCalendar } from './MonthCalendar';
import { PickerField } from './PickerField';

export function TestDateField({ control }: { control: PlanFormControl }) {
  const { field, fieldState } = useController({ control, name: 'testDate' });
  const [isOpen, setIsOpen] = useState(false);
  const today = useToday();
  const { minDate, maxDate } = getTestDateRange(today);

  const selectDate = (date: string) => {
    field.onChange(date);
    setIsOpen(false);
  };
  const renderDay = (date: string) => {
    const isInRange = date >= minDate && date <= maxDate;
    const unselectedStatus = isInRange ? 'selectable' : 'free';
    return (
      <CalendarDay
        date={date}
        today={today}
        status={date === field.value ? 'test' : unselectedStatus}
        isSelected={date === field.value}
        disabled={!isInRange}
        onPress={selectDate}
      />
    );
  };

  return (
    <>
      <PickerField
        label="Test date"
        placeholder="Pick a day"
        icon="calendar-outline"
        value={field.value && formatDay(field.value, today)}
        error={fieldState.error?.message}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} title="When is your test?" onClose={() => setIsOpen(false)}>
        <MonthCalendar
          initialDate={field.value > minDate ? field.value : minDate}
          minDate={minDate}
          maxDate={maxDate}
          renderDay={renderDay}
          hasFixedHeight
        />
      </Sheet>
    </>
  );
}
