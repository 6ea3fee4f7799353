import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { endOfISOWeek } from 'date-fns/endOfISOWeek';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { ProgressRing } from '@/components/ui/ProgressRing';
import { Text } from '@/components/ui/Text';
import { useAppStore } from '@/contexts/StoreContext';
import { formatDateKey } from '@/domain/records/formatDateKey';

const MARKER_SIZE = 28;
const TODAY_TEXT = { font: 'bold', color: 'link' } as const;
const OTHER_DAY_TEXT = { color: 'muted' } as const;

type WeekStripProps = {
  today: string;
  /** The finished share of today's set, from 0 to 1. */
  todayProgress: number;
};

export function WeekStrip({ today, todayProgress }: WeekStripProps) {
  const dailySets = useAppStore((state) => state.dailySets);
  const todayDate = parseISO(today);
  const week = { start: startOfISOWeek(todayDate), end: endOfISOWeek(todayDate) };
  const days = eachDayOfInterval(week).map((day) => {
    const date = formatDateKey(day);
    const isDone = dailySets.some((set) => set.date === date && set.state === 'done');
    return { date, isDone, name: format(day, 'EEEE') };
  });
  const doneDayNames = days.filter((day) => day.isDone).map((day) => day.name);

  return (
    <View
      accessible
      role="img"
      aria-label={`Sets finished this week: ${doneDayNames.join(', ') || 'none yet'}`}
      className="flex-row rounded-card border border-divider px-3 py-3.5"
    >
      {days.map(({ date, isDone, name }) => (
        <View key={date} className="flex-1 items-center gap-2">
          <Text variant="footnote" {...(date === today ? TODAY_TEXT : OTHER_DAY_TEXT)}>
            {name[0]}
          </Text>
          {isDone ? (
            <View
              className="items-center justify-center rounded-full bg-teal"
              style={{ width: MARKER_SIZE, height: MARKER_SIZE }}
            >
              <Icon name="checkmark" size={18} color="canvas" />
            </View>
          ) : (
            <ProgressRing
              progress={date === today ? todayProgress : 0}
              size={MARKER_SIZE}
              color={date === today ? 'link' : 'outline'}
            >
              {date === today && <View className="h-2 w-2 rounded-full bg-link" />}
            </ProgressRing>
          )}
        </View>
      ))}
    </View>
  );
}
