import { Notice } from '@/components/ui/Notice';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import type { PlanTask } from '@/domain/records/planTask';
import { formatCount } from '@/domain/text/formatCount';

import { PlanTaskRow } from './PlanTaskRow';

type TodayTasksProps = { tasks: PlanTask[]; testDate: string; today: string };

const countDoneTasks = (tasks: PlanTask[]) => tasks.filter((task) => task.done).length;

export function TodayTasks({ tasks, testDate, today }: TodayTasksProps) {
  if (today >= testDate) {
    return (
      <Notice
        tone="success"
        icon="ribbon"
        title={today === testDate ? 'Good luck today' : 'This test is behind you'}
      >
        <Text>
          You did {countDoneTasks(tasks)} of {formatCount(tasks.length, 'task')}.
        </Text>
      </Notice>
    );
  }

  const todayTasks = tasks.filter((task) => task.date === today);
  const detail =
    todayTasks.length > 0
      ? `${countDoneTasks(todayTasks)} of ${todayTasks.length} done`
      : 'Nothing planned';
  return (
    <>
      <SectionHeader title="Today" detail={detail} />
      {todayTasks.map((task) => (
        <PlanTaskRow key={task.id} task={task} />
      ))}
    </>
  );
}
