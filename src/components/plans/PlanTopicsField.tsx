import { useState } from 'react';
import { useController } from 'react-hook-form';

import { findTopic } from '@/content/topicCatalog';
import { formatCount } from '@/domain/text/formatCount';
import type { PlanFormControl } from '@/hooks/plans/usePlanForm';

import { PickerField } from './PickerField';
import { TopicPickerSheet } from './TopicPickerSheet';

/** Starts a list with its length, because the field shows only its first lines. */
function formatTopicList(topicIds: string[]): string {
  const titles = topicIds.flatMap((topicId) => findTopic(topicId)?.title ?? []);
  const prefix = titles.length > 1 ? `${formatCount(titles.length, 'topic')}: ` : '';
  return prefix + titles.join(' · ');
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
