import { View } from 'react-native';

import { useScaledFontSize } from '@/components/math/useScaledFontSize';
import { KpiRow, type Kpi } from '@/components/ui/KpiRow';
import type { LabReadout } from '@/domain/labs/labDefinition';
import { formatReadout, getLiveReadouts, speakReadoutValue } from '@/domain/labs/readouts';
import type { LabSession } from '@/hooks/labs/useLabSession';
import { useLiveMeasurement } from '@/hooks/labs/useLiveMeasurement';

/** In points. A minimum width keeps a cell still while its digits change. */
const CELL_WIDTH = 60;
const POINT_CELL_WIDTH = 86;

function createKpi(readout: LabReadout): Kpi {
  return {
    label: readout.label,
    value: formatReadout(readout),
    spokenValue: speakReadoutValue(readout),
  };
}

function LiveReadoutRow({
  session,
  isTextEnlarged,
}: {
  session: LabSession;
  isTextEnlarged: boolean;
}) {
  const { measurement, params } = useLiveMeasurement(session);
  const items = getLiveReadouts(session.lab, measurement, params).map((readout): Kpi => {
    const cellWidth = readout.values.length > 1 ? POINT_CELL_WIDTH : CELL_WIDTH;
    return { ...createKpi(readout), minWidth: isTextEnlarged ? '48%' : cellWidth };
  });
  return <KpiRow isCompact items={items} />;
}

export function ReadoutCard({ session }: { session: LabSession }) {
  const isTextEnlarged = useScaledFontSize(1) > 1;
  return (
    <View className="gap-2 rounded-card border border-divider px-2 py-2.5">
      {/* Sized to stay on one line: a wrap during a drag would move the slider below it. */}
      <KpiRow
        items={session.lab.getResults(session.params).map(createKpi)}
        valueVariant={isTextEnlarged ? 'body' : 'heading'}
      />
      <View className="h-px bg-divider" />
      <LiveReadoutRow session={session} isTextEnlarged={isTextEnlarged} />
    </View>
  );
}
