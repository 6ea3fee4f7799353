import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';

import { formatShortDate } from '@/domain/text/formatShortDate';

import type { ScheduleProps } from './scheduleProps';
import { TaskSection } from './TaskSection';

/** A task that is ticked after mounting keeps its row, so that the tick can be undone. */
export function MissedTasks({ tasks, today }: Omit<ScheduleProps, 'testDate'>) {
  const [initiallyDoneIds] = useState(
    () => new Set(tasks.filter((task) => task.done).map((task) => task.id)),
  );
  const missedTasks = tasks.filter(
    (task) => task.date < today && !(task.done && initiallyDoneIds.has(task.id)),
  );
  if (missedTasks.length === 0) return null;

  return (
    <TaskSection
      title="Missed"
      tasks={missedTasks}
      getDetail={(task) => formatShortDate(parseISO(task.date), today)}
    />
  );
}
