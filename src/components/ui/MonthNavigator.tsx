import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { format } from 'date-fns/format';
import { View } from 'react-native';

import { useTotalTextScale } from '@/hooks/useTotalTextScale';

import { IconButton } from './IconButton';
import { Text } from './Text';

/** Each date stands for the month that contains it. */
type MonthNavigatorProps = {
  month: Date;
  minMonth: Date;
  maxMonth: Date;
  onChange: (month: Date) => void;
};

export function MonthNavigator({ month, minMonth, maxMonth, onChange }: MonthNavigatorProps) {
  // A long month name in large text would wrap and move the buttons.
  const monthFormat = useTotalTextScale() > 1 ? 'MMM yyyy' : 'MMMM yyyy';
  return (
    <View className="flex-row items-center gap-2">
      <Text role="heading" aria-live="polite" variant="heading" className="flex-1">
        {format(month, monthFormat)}
      </Text>
      <IconButton
        icon="chevron-back"
        label="Previous month"
        disabled={differenceInCalendarMonths(month, minMonth) <= 0}
        onPress={() => onChange(addMonths(month, -1))}
      />
      <IconButton
        icon="chevron-forward"
        label="Next month"
        disabled={differenceInCalendarMonths(maxMonth, month) <= 0}
        onPress={() => onChange(addMonths(month, 1))}
      />
    </View>
  );
}
