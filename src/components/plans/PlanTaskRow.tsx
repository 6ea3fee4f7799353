import { View } from 'react-native';

import { Checkbox } from '@/components/ui/Checkbox';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { findTopic } from '@/content/topicCatalog';
import { useAppStore } from '@/contexts/StoreContext';
import { MINUTES_PER_TASK } from '@/domain/plans/planRules';
import type { PlanTask, PlanTaskKind } from '@/domain/records/planTask';
import { useAppNavigation } from '@/hooks/useAppNavigation';

const KIND_LABELS: Record<PlanTaskKind, string> = {
  lesson: 'Lesson',
  practice: 'Practice',
  review: 'Review',
};

type PlanTaskRowProps = { task: PlanTask; detail?: string; onStart?: () => void };

export function PlanTaskRow({
  task,
  detail = `${MINUTES_PER_TASK} min`,
  onStart,
}: PlanTaskRowProps) {
  const navigation = useAppNavigation();
  const upsertRecords = useAppStore((state) => state.upsertRecords);
  const { id: planTaskId, topicId } = task;
  const title = findTopic(topicId)?.title;
  const label = `${KIND_LABELS[task.kind]}: ${title}`;

  const startTask = () => {
    onStart?.();
    if (task.kind === 'lesson') navigation.navigate('Lesson', { lessonId: topicId });
    else navigation.navigate('PracticeSession', { mode: 'topic', topicId, planTaskId });
  };

  return (
    <View className="flex-row items-center rounded-panel bg-panel pr-3">
      <Touchable
        role="checkbox"
        label={`${label}, ${detail}`}
        aria-checked={task.done}
        onPress={() => upsertRecords('planTasks', [{ ...task, done: !task.done }])}
        className="flex-1 flex-row items-center gap-3.5 py-3 pl-4 pr-2"
      >
        <Checkbox isChecked={task.done} />
        <View className="flex-1">
          <Text font="semibold">{title}</Text>
          <Text variant="caption" color="muted">
            {KIND_LABELS[task.kind]} · {detail}
          </Text>
        </View>
      </Touchable>
      {!task.done && (
        <Touchable
          label={`Start ${label}`}
          onPress={startTask}
          className="min-h-touch justify-center rounded-full bg-brand px-4"
        >
          <Text variant="caption" font="semibold" color="onBrand">
            Start
          </Text>
        </Touchable>
      )}
    </View>
  );
}
