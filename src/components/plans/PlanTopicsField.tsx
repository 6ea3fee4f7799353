import { useState } from 'react';
import { useController } from 'react-hook-form';

import { findTopic } from '@/content/topicCatalog';
import type { PlanFormControl } from '@/hooks/plans/usePlanForm';

import { PickerField } from './PickerField';
import { TopicPickerSheet } from './TopicPickerSheet';

export function PlanTopicsField({ control }: { control: PlanFormControl }) {
  const { field, fieldState } = useController({ control, name: 'topicIds' });
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        label="Topics"
        placeholder="Choose topics"
        icon="list-outline"
        value={field.value.flatMap((topicId) => findTopic(topicId)?.title ?? []).join(' · ')}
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
