import { Card } from '@/components/ui/Card';
import { KpiRow } from '@/components/ui/KpiRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { MINUTES_PER_TASK } from '@/domain/plans/planRules';
import type { Schedule } from '@/domain/plans/schedulePlan';
import type { PlanTaskKind } from '@/domain/records/planTask';
import { formatCount } from '@/domain/text/formatCount';

type WorkloadPreviewProps = { schedule: Schedule | undefined; isEditing: boolean };

export function WorkloadPreview({ schedule, isEditing }: WorkloadPreviewProps) {
  return (
    <Card className="gap-3">
      <SectionHeader title="Your workload" />
      {schedule ? (
        <ScheduleSummary schedule={schedule} />
      ) : (
        <Text color="muted">Pick a date and topics to see it.</Text>
      )}
      {isEditing && (
        <Text variant="caption" color="muted">
          Done tasks, earlier days and today are kept.
        </Text>
      )}
    </Card>
  );
}

function ScheduleSummary({ schedule }: { schedule: Schedule }) {
  const { addedTasks, skippedLessonCount } = schedule;
  const dayCount = new Set(addedTasks.map((task) => task.date)).size;
  if (dayCount === 0) return <Text color="muted">No days are left to plan after today.</Text>;

  const formatTaskCount = (kind: PlanTaskKind) =>
    String(addedTasks.filter((task) => task.kind === kind).length);
  return (
    <>
      <Text color="muted">
        {formatCount(addedTasks.length, 'task')} of {MINUTES_PER_TASK} minutes over{' '}
        {formatCount(dayCount, 'day')}.
      </Text>
      {skippedLessonCount > 0 && (
        <Text color="muted">
          For {formatCount(skippedLessonCount, 'topic')} there is time for review, but not for the
          lesson.
        </Text>
      )}
      <KpiRow
        items={[
          { label: 'Lessons', value: formatTaskCount('lesson') },
          { label: 'Practice', value: formatTaskCount('practice') },
          { label: 'Reviews', value: formatTaskCount('review') },
        ]}
      />
    </>
  );
}
