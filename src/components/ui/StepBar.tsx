import { View } from 'react-native';

import { IconButton } from './IconButton';
import { Text } from './Text';

const SEGMENT_CLASSES = {
  pending: 'bg-divider',
  active: 'bg-link',
  correct: 'bg-teal',
  wrong: 'bg-coral',
};

export type StepStatus = keyof typeof SEGMENT_CLASSES;

type StepBarProps = {
  statuses: StepStatus[];
  currentIndex: number;
  /** What one segment stands for, as spoken: "Step" or "Question". */
  itemName: string;
  closeLabel: string;
  onClose: () => void;
};

/** The header of a paged flow: a close button, one segment a page and the page count. */
export function StepBar({ statuses, currentIndex, itemName, closeLabel, onClose }: StepBarProps) {
  const position = `${currentIndex + 1} of ${statuses.length}`;
  return (
    <View className="flex-row items-center gap-3">
      <IconButton icon="close" label={closeLabel} onPress={onClose} />
      <View
        accessible
        role="progressbar"
        aria-label={`${itemName} ${position}`}
        className="flex-1 flex-row items-center gap-1"
      >
        {statuses.map((status, index) => (
          <View key={index} className={`h-1.5 flex-1 rounded-full ${SEGMENT_CLASSES[status]}`} />
        ))}
        <Text variant="caption" color="muted" className="pl-2">
          {position}
        </Text>
      </View>
    </View>
  );
}
