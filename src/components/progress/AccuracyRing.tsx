import { Icon } from '@/components/ui/Icon';
import { ProgressRing } from '@/components/ui/ProgressRing';
import { MIN_ATTEMPTS_FOR_ACCURACY } from '@/domain/progress/accuracy';
import type { ProgressSummary } from '@/domain/progress/summarizeProgress';

const RING_SIZE = 48;

/** Until there is an accuracy, the ring fills toward MIN_ATTEMPTS_FOR_ACCURACY. */
export function AccuracyRing({ summary }: { summary: ProgressSummary }) {
  const { attemptCount, accuracyPct } = summary;
  return accuracyPct === null ? (
    <ProgressRing
      progress={attemptCount / MIN_ATTEMPTS_FOR_ACCURACY}
      size={RING_SIZE}
      color="outline"
    >
      <Icon name="hourglass-outline" size={18} color="muted" />
    </ProgressRing>
  ) : (
    <ProgressRing progress={accuracyPct / 100} size={RING_SIZE} color="teal">
      <Icon name="checkmark" color="teal" />
    </ProgressRing>
  );
}
