import { useState } from 'react';
import { useController } from 'react-hook-form';

import { findTopic } from '@/content/topicCatalog';
import { formatCount } from '@/domain/text/formatCount';
import type { PlanFormControl } from '@/hooks/plans/usePlanForm';

import { PickerField } from './PickerField';
import { TopicPickerSheet } from './TopicPickerSheet';

const MAX_LINE_COUNT = 3;

/** Puts each title on its own line. The last line counts the titles that do not fit. */
function formatTopicList(topicIds: string[]): string {
  const titles = topicIds.flatMap((topicId) => findTopic(topicId)?.title ?? []);
  if (titles.length <= MAX_LINE_COUNT) return titles.join('\n');
  const listedTitles = titles.slice(0, MAX_LINE_COUNT - 1);
  const remainder = `and ${formatCount(titles.length - listedTitles.length, 'more topic')}`;
  return [...listedTitles, remainder].join('\n');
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
        value={formatTopicList(field.value)}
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
