import { parseISO } from 'date-fns/parseISO';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { DayStatus } from '@/domain/plans/getDayStatus';
import { formatDay } from '@/domain/text/formatDay';
import type { ColorToken } from '@/theme/colors';

/** 'selectable' is a day of the date picker. */
type CalendarDayStatus = DayStatus | 'selectable';

export const DAY_STYLES: Record<
  CalendarDayStatus,
  { label: string; className: string; color: ColorToken }
> = {
  done: { label: 'Done', className: 'bg-brand', color: 'onBrand' },
  study: { label: 'Study', className: 'bg-divider', color: 'foreground' },
  review: { label: 'Review', className: 'border border-dashed border-yellow', color: 'yellow' },
  missed: { label: 'Missed', className: 'border border-outline', color: 'muted' },
  test: { label: 'Test', className: 'bg-coral', color: 'canvas' },
  free: { label: '', className: '', color: 'muted' },
  selectable: { label: '', className: 'bg-panel', color: 'foreground' },
};

type CalendarDayProps = {
  date: string;
  today: string;
  status: CalendarDayStatus;
  isSelected: boolean;
  disabled?: boolean;
  onPress: (date: string) => void;
};

export function CalendarDay({
  date,
  today,
  status,
  isSelected,
  disabled,
  onPress,
}: CalendarDayProps) {
  const { label, className, color } = DAY_STYLES[status];
  const isToday = date === today;
  return (
    <Touchable
      label={[formatDay(date, today), isToday && 'Today', label].filter(Boolean).join(', ')}
      aria-selected={isSelected}
      disabled={disabled}
      onPress={() => onPress(date)}
      className={`min-h-touch rounded-button border-2 p-0.5 ${isSelected ? 'border-link' : 'border-transparent'}`}
    >
      <View className={`grow items-center justify-center rounded-xl ${className}`}>
        <Text
          font={isToday || status === 'test' ? 'bold' : 'regular'}
          color={color}
          maxFontSizeMultiplier={1.3}
          className={isToday ? 'underline' : ''}
        >
          {parseISO(date).getDate()}
        </Text>
      </View>
    </Touchable>
  );
}
