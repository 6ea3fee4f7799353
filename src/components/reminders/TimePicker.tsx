import { View } from 'react-native';

import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { formatTimeOfDay, HOURS_PER_PERIOD, padTwoDigits } from '@/domain/reminders/reminderTime';
import type { TimeOfDay } from '@/services/reminders';

import { TimeOptionGrid } from './TimeOptionGrid';

const MINUTE_STEP = 5;

/** Each value is the hour at which the period starts. */
const PERIOD_OPTIONS = [
  { value: 0, label: 'AM' },
  { value: HOURS_PER_PERIOD, label: 'PM' },
];

const HOUR_OPTIONS = Array.from({ length: HOURS_PER_PERIOD }, (_, index) => ({
  value: (index + 1) % HOURS_PER_PERIOD,
  label: String(index + 1),
  spokenLabel: `${index + 1} o’clock`,
}));

const MINUTE_OPTIONS = Array.from({ length: 60 / MINUTE_STEP }, (_, index) => ({
  value: index * MINUTE_STEP,
  label: padTwoDigits(index * MINUTE_STEP),
  spokenLabel: `${index * MINUTE_STEP} minutes`,
}));

type TimePickerProps = { value: TimeOfDay; onChange: (value: TimeOfDay) => void };

export function TimePicker({ value, onChange }: TimePickerProps) {
  const hourInPeriod = value.hour % HOURS_PER_PERIOD;
  const periodStart = value.hour - hourInPeriod;

  return (
    <View className="gap-block">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text variant="title" aria-live="polite">
          {formatTimeOfDay(value)}
        </Text>
        <SegmentedControl
          label="AM or PM"
          options={PERIOD_OPTIONS}
          value={periodStart}
          onChange={(start) => onChange({ ...value, hour: start + hourInPeriod })}
        />
      </View>
      <TimeOptionGrid
        label="Hour"
        options={HOUR_OPTIONS}
        value={hourInPeriod}
        onChange={(hour) => onChange({ ...value, hour: periodStart + hour })}
      />
      <TimeOptionGrid
        label="Minute"
        options={MINUTE_OPTIONS}
        value={value.minute}
        onChange={(minute) => onChange({ ...value, minute })}
      />
    </View>
  );
}
