import { View } from 'react-native';

import { useScaledFontSize } from '@/components/math/useScaledFontSize';
import { KpiRow } from '@/components/ui/KpiRow';
import { formatReadout } from '@/domain/labs/readouts';
import type { LabSession } from '@/hooks/labs/useLabSession';

export function ResultRow({ session: { lab, params } }: { session: LabSession }) {
  // Sized to stay on one line: a wrap during a drag would move the slider below it.
  const valueVariant = useScaledFontSize(1) > 1 ? 'body' : 'heading';
  return (
    <View className="mx-screen mt-2 rounded-panel bg-panel px-1 py-1.5">
      <KpiRow items={lab.getResults(params).map(formatReadout)} valueVariant={valueVariant} />
    </View>
  );
}
