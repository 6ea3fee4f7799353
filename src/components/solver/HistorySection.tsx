import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import type { HistoryEntry } from '@/content/solver/listHistoryEntries';
import { usePickerSheet } from '@/hooks/quantity/usePickerSheet';
import { useToday } from '@/hooks/useToday';

import { HistoryRow } from './HistoryRow';
import { PickerList } from './PickerList';

// The screen's scroll view is not virtualized, so the full history is in a sheet.
const INLINE_ENTRY_COUNT = 5;

const emptyState = (
  <EmptyState
    icon="bookmark"
    title="Nothing saved yet"
    message="Solve a problem and tap Save to history to keep it here."
  />
);

type HistorySectionProps = { entries: HistoryEntry[]; onOpen: (entry: HistoryEntry) => void };

export function HistorySection({ entries, onOpen }: HistorySectionProps) {
  const today = useToday();
  const { isOpen, openSheet, closeSheet } = usePickerSheet();

  function openFromSheet(entry: HistoryEntry) {
    closeSheet();
    onOpen(entry);
  }

  return (
    <View className="gap-2">
      <View className="min-h-touch flex-row items-center justify-between gap-3">
        <Text role="heading" variant="heading">
          History
        </Text>
        {entries.length > 0 && (
          <Button variant="link" label={`See all (${entries.length})`} onPress={openSheet} />
        )}
      </View>
      {entries.length === 0 && emptyState}
      {entries.slice(0, INLINE_ENTRY_COUNT).map((entry) => (
        <HistoryRow key={entry.record.id} entry={entry} today={today} onOpen={onOpen} />
      ))}
      <Sheet isFullHeight isOpen={isOpen} title="All history" onClose={closeSheet}>
        <PickerList
          items={entries}
          emptyState={emptyState}
          renderItem={(entry) => (
            <View className="pb-2">
              <HistoryRow hasDeleteButton entry={entry} today={today} onOpen={openFromSheet} />
            </View>
          )}
        />
      </Sheet>
    </View>
  );
}
