import { View } from 'react-native';

import { KpiRow } from '@/components/ui/KpiRow';
import { formatReadout } from '@/domain/labs/readouts';
import type { LabSession } from '@/hooks/labs/useLabSession';
import { useTotalTextScale } from '@/hooks/useTotalTextScale';

/** The upper half of the readout card. */
export function ResultRow({ session: { lab, params } }: { session: LabSession }) {
  // Sized to stay on one line: a wrap during a drag would move the slider below it.
  const valueVariant = useTotalTextScale() > 1 ? 'body' : 'heading';
  return (
    <View className="rounded-t-card border border-divider px-2 pb-1.5 pt-2">
      <KpiRow items={lab.getResults(params).map(formatReadout)} valueVariant={valueVariant} />
    </View>
  );
}
