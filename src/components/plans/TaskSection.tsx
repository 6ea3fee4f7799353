import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { countDoneTasks } from '@/domain/plans/countDoneTasks';
import type { PlanTask } from '@/domain/records/planTask';

import { PlanTaskRow } from './PlanTaskRow';

const INITIAL_UNDONE_COUNT = 4;
const PAGE_SIZE = 10;

type TaskSectionProps = {
  title: string;
  tasks: PlanTask[];
  /** Replaces the duration in each row. */
  getDetail?: (task: PlanTask) => string;
};

/** A long list starts collapsed, and each done task makes room for one more row. */
export function TaskSection({ title, tasks, getDetail }: TaskSectionProps) {
  const [undoneLimit, setUndoneLimit] = useState(INITIAL_UNDONE_COUNT);
  const doneCount = countDoneTasks(tasks);
  const visibleTasks = tasks.slice(0, doneCount + undoneLimit);
  const nextPageSize = Math.min(PAGE_SIZE, tasks.length - visibleTasks.length);

  return (
    <>
      <SectionHeader
        title={title}
        detail={tasks.length > 0 ? `${doneCount} of ${tasks.length} done` : 'Nothing planned'}
      />
      {visibleTasks.map((task) => (
        <PlanTaskRow key={task.id} task={task} detail={getDetail?.(task)} />
      ))}
      {nextPageSize > 0 && (
        <Button
          label={`Show ${nextPageSize} more`}
          spokenLabel={`Show ${nextPageSize} more under ${title}`}
          variant="link"
          trailingIcon="chevron-down"
          onPress={() => setUndoneLimit(undoneLimit + PAGE_SIZE)}
        />
      )}
    </>
  );
}
