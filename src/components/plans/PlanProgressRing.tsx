import { ProgressRing } from '@/components/ui/ProgressRing';
import { Text } from '@/components/ui/Text';
import { usePlanTasks } from '@/hooks/plans/usePlanTasks';

const VARIANTS = {
  card: { size: 76, ringColor: 'onBrand', textColor: 'onBrand', textVariant: 'body' },
  row: { size: 54, ringColor: 'link', textColor: 'foreground', textVariant: 'footnote' },
} as const;

export function PlanProgressRing({
  planId,
  variant,
}: {
  planId: string;
  variant: keyof typeof VARIANTS;
}) {
  const { tasks, doneCount, progress } = usePlanTasks(planId);
  const { size, ringColor, textColor, textVariant } = VARIANTS[variant];
  return (
    <ProgressRing
      progress={progress}
      size={size}
      color={ringColor}
      label={`${doneCount} of ${tasks.length} tasks done`}
    >
      <Text variant={textVariant} font="semibold" color={textColor} maxFontSizeMultiplier={1}>
        {Math.round(progress * 100)}%
      </Text>
    </ProgressRing>
  );
}
