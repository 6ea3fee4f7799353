import { ProgressRing } from '@/components/ui/ProgressRing';
import { Text } from '@/components/ui/Text';
import { countDoneTasks } from '@/domain/plans/countDoneTasks';
import { calculatePercent } from '@/domain/progress/calculatePercent';
import type { PlanTask } from '@/domain/records/planTask';

const VARIANTS = {
  card: { size: 76, ringColor: 'onBrand', textColor: 'onBrand', textVariant: 'body' },
  row: { size: 54, ringColor: 'link', textColor: 'foreground', textVariant: 'footnote' },
} as const;

type PlanProgressRingProps = { tasks: PlanTask[]; variant: keyof typeof VARIANTS };

export function PlanProgressRing({ tasks, variant }: PlanProgressRingProps) {
  const doneCount = countDoneTasks(tasks);
  const percent = calculatePercent(doneCount, tasks.length);
  const { size, ringColor, textColor, textVariant } = VARIANTS[variant];
  return (
    <ProgressRing
      progress={percent / 100}
      size={size}
      color={ringColor}
      label={`${doneCount} of ${tasks.length} tasks done`}
    >
      <Text variant={textVariant} font="semibold" color={textColor} maxFontSizeMultiplier={1}>
        {percent}%
      </Text>
    </ProgressRing>
  );
}
