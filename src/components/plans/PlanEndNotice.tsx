import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { countDoneTasks } from '@/domain/plans/countDoneTasks';
import { formatCount } from '@/domain/text/formatCount';

import type { ScheduleProps } from './scheduleProps';

/** Replaces today's tasks from the test date on. */
export function PlanEndNotice({ tasks, testDate, today }: ScheduleProps) {
  return today === testDate ? (
    <Notice tone="success" icon="sparkles" title="Good luck today">
      <Text>Read each question twice, write down what you know and check your units.</Text>
    </Notice>
  ) : (
    <Notice tone="success" icon="flag" title="This test is behind you">
      <Text>
        You did {countDoneTasks(tasks)} of {formatCount(tasks.length, 'task')}.
      </Text>
    </Notice>
  );
}
