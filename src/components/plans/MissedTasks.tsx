import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { SectionHeader } from '@/components/ui/SectionHeader';
import type { PlanTask } from '@/domain/records/planTask';
import { formatCount } from '@/domain/text/formatCount';

import { PlanTaskRow } from './PlanTaskRow';

const INITIAL_ROW_COUNT = 3;
const PAGE_SIZE = 10;

export function MissedTasks({ tasks, today }: { tasks: PlanTask[]; today: string }) {
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const missedTasks = tasks.filter((task) => !task.done && task.date < today);
  if (missedTasks.length === 0) return null;

  return (
    <>
      <SectionHeader title="Missed" detail={formatCount(missedTasks.length, 'task')} />
      {missedTasks.slice(0, rowCount).map((task) => (
        <PlanTaskRow key={task.id} task={task} detail={format(parseISO(task.date), 'MMM d')} />
      ))}
      {missedTasks.length > rowCount && (
        <Button
          label="Show more"
          spokenLabel="Show more missed tasks"
          variant="link"
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
