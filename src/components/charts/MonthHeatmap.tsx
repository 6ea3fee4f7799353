import { View } from 'react-native';

import { MonthGrid } from '@/components/ui/MonthGrid';
import { Text } from '@/components/ui/Text';
import { formatDateKey } from '@/domain/records/formatDateKey';

const LEVELS = [
  { maxCount: 0, label: '0', className: 'bg-panel', textColor: 'muted' },
  { maxCount: 4, label: '1–4', className: 'bg-link/25', textColor: 'foreground' },
  { maxCount: 9, label: '5–9', className: 'bg-link/55', textColor: 'foreground' },
  { maxCount: Infinity, label: '10+', className: 'bg-link', textColor: 'canvas' },
] as const;

type MonthHeatmapProps = {
  month: Date;
  /** 'yyyy-MM-dd', like the keys of `countsByDate`. */
  today: string;
  countsByDate: ReadonlyMap<string, number>;
  /** What a screen reader speaks. */
  label: string;
};

export function MonthHeatmap({ month, today, countsByDate, label }: MonthHeatmapProps) {
  function renderDay(day: Date) {
    const date = formatDateKey(day);
    const count = countsByDate.get(date) ?? 0;
    const level = LEVELS.find(({ maxCount }) => count <= maxCount) ?? LEVELS[0];
    const isUpcoming = date > today && count === 0;
    return (
      <View
        className={`rounded-field border p-px ${date === today ? 'border-foreground' : 'border-transparent'}`}
      >
        <View
          className={`min-h-8 items-center justify-center rounded-xl ${isUpcoming ? 'bg-transparent' : level.className}`}
        >
          <Text variant="footnote" color={level.textColor}>
            {day.getDate()}
          </Text>
        </View>
      </View>
    );
  }

  return (
    <View accessible role="img" aria-label={label} className="gap-2">
      <MonthGrid month={month} renderDay={renderDay} />
      <View className="flex-row flex-wrap justify-center gap-x-3">
        {LEVELS.map((level) => (
          <View key={level.label} className="flex-row items-center gap-1">
            <View className={`h-3 w-3 rounded ${level.className}`} />
            <Text variant="footnote" font="regular" color="muted">
              {level.label}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}
