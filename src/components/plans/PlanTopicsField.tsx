import { useState } from 'react';
import { useController } from 'react-hook-form';

import { findTopic } from '@/content/topicCatalog';
import { formatCount } from '@/domain/text/formatCount';
import { NO_BREAK_SPACE } from '@/domain/text/preventLineBreaks';
import type { PlanFormControl } from '@/hooks/plans/usePlanForm';

import { PickerField } from './PickerField';
import { TopicPickerSheet } from './TopicPickerSheet';

const MAX_NAMED_TOPIC_COUNT = 3;

function describeTopics(topicIds: string[]): { value: string; detail?: string } {
  const titles = topicIds.flatMap((topicId) => findTopic(topicId)?.title ?? []);
  if (titles.length <= 1) return { value: titles[0] ?? '' };
  const unnamedCount = titles.length - MAX_NAMED_TOPIC_COUNT;
  const remainder = unnamedCount > 0 ? [`${unnamedCount}${NO_BREAK_SPACE}more`] : [];
  return {
    value: formatCount(titles.length, 'topic'),
    detail: [...titles.slice(0, MAX_NAMED_TOPIC_COUNT), ...remainder].join(`${NO_BREAK_SPACE}· `),
  };
}

export function PlanTopicsField({ control }: { control: PlanFormControl }) {
  const { field, fieldState } = useController({ control, name: 'topicIds' });
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        label="Topics"
        placeholder="Choose topics"
        icon="list-outline"
        {...describeTopics(field.value)}
        error={fieldState.error?.message}
        onPress={() => setIsOpen(true)}
      />
      <TopicPickerSheet
        isOpen={isOpen}
        topicIds={field.value}
        onChange={field.onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
