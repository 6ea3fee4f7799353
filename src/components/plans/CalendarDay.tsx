import { parseISO } from 'date-fns/parseISO';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { formatDay } from '@/domain/text/formatDay';

import { DAY_STYLES, type CalendarDayStatus } from './dayStyles';

type CalendarDayProps = {
  date: string;
  today: string;
  status: CalendarDayStatus;
  isSelected?: boolean;
  disabled: boolean;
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
      className={`min-h-touch rounded-button border-2 p-0.5 ${isToday ? 'border-link' : 'border-transparent'}`}
    >
      <View className={`grow items-center justify-center rounded-xl ${className}`}>
        <Text
          font={isToday || status === 'test' ? 'bold' : 'regular'}
          color={color}
          maxFontSizeMultiplier={1.3}
        >
          {parseISO(date).getDate()}
        </Text>
      </View>
    </Touchable>
  );
}
