import { memo, useState } from 'react';
import { View } from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { MathView } from '@/components/math/MathView';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { HistoryEntry } from '@/content/solver/listHistoryEntries';
import { printRecordResults } from '@/domain/problems/problemRecords';
import { formatTimestamp } from '@/domain/text/formatTimestamp';
import { useUndoableDelete } from '@/hooks/useUndoableDelete';

const DELETE_SWIPE_DISTANCE = 80;

type HistoryRowProps = {
  entry: HistoryEntry;
  today: string;
  onOpen: (entry: HistoryEntry) => void;
  /** Adds a visible alternative to the swipe. */
  hasDeleteButton?: boolean;
};

function renderDeleteAction() {
  return (
    <View aria-hidden className="flex-1 items-end justify-center rounded-panel bg-coral pr-6">
      <Icon name="trash" color="canvas" size={22} />
    </View>
  );
}

export const HistoryRow = memo(function HistoryRow({
  entry,
  today,
  onOpen,
  hasDeleteButton = false,
}: HistoryRowProps) {
  const { record, model, unknown, timestamp } = entry;
  const [isSwiping, setIsSwiping] = useState(false);
  const deleteRecord = useUndoableDelete('solveRecords', 'Deleted from history');
  const deleteEntry = () => deleteRecord(record);
  const results = printRecordResults(record, unknown);
  const time = formatTimestamp(timestamp, today);
  const summary = `${model.name}, ${results.map(({ speech }) => speech).join(' or ')}, ${time}`;

  return (
    // The key resets the swipe offset when a list keyed by index gives this row another record.
    <ReanimatedSwipeable
      key={record.id}
      rightThreshold={DELETE_SWIPE_DISTANCE}
      renderRightActions={renderDeleteAction}
      onSwipeableOpenStartDrag={() => setIsSwiping(true)}
      onSwipeableClose={() => setIsSwiping(false)}
      onSwipeableOpen={() => {
        setIsSwiping(false);
        deleteEntry();
      }}
    >
      <View className="flex-row items-center rounded-panel bg-panel">
        <Touchable
          label={`Reopen ${summary}`}
          accessibilityActions={[{ name: 'delete', label: 'Delete' }]}
          onAccessibilityAction={deleteEntry}
          // The row follows the pointer, so releasing a swipe would count as a press.
          onPress={isSwiping ? undefined : () => onOpen(entry)}
          className={`flex-1 gap-1 py-3 pl-4 ${hasDeleteButton ? '' : 'pr-4'}`}
        >
          <Text font="semibold">{model.name}</Text>
          <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
            <View className="max-w-full gap-1.5">
              {results.map(({ tex, speech }, index) => (
                <MathView key={index} tex={tex} label={speech} fontSize={17} align="left" />
              ))}
            </View>
            <Text variant="footnote" color="muted">
              {time}
            </Text>
          </View>
        </Touchable>
        {hasDeleteButton && (
          <IconButton
            variant="plain"
            icon="trash-outline"
            label={`Delete ${summary}`}
            onPress={deleteEntry}
          />
        )}
      </View>
    </ReanimatedSwipeable>
  );
});
