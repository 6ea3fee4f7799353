import { View } from 'react-native';

import { KpiRow } from '@/components/ui/KpiRow';
import { formatReadout, getLiveReadouts } from '@/domain/labs/readouts';
import type { LabSession } from '@/hooks/labs/useLabSession';
import { useLiveMeasurement } from '@/hooks/labs/useLiveMeasurement';
import { useTotalTextScale } from '@/hooks/useTotalTextScale';

/** In points at the default text size. A minimum width keeps a cell still as its digits change. */
const NUMBER_WIDTH = 32;
const POINT_WIDTH = 78;
const UNIT_CHARACTER_WIDTH = 8;

/** The lower half of the readout card. */
export function LiveReadoutRow({ session }: { session: LabSession }) {
  const { measurement, params } = useLiveMeasurement(session);
  const textScale = useTotalTextScale();
  const items = getLiveReadouts(session.lab, measurement, params).map((readout) => {
    const valueWidth = readout.values.length > 1 ? POINT_WIDTH : NUMBER_WIDTH;
    const unitWidth = readout.unit.length * UNIT_CHARACTER_WIDTH;
    return { ...formatReadout(readout), minWidth: (valueWidth + unitWidth) * textScale };
  });
  return (
    <View className="rounded-b-card border border-t-0 border-divider px-2 pb-2.5 pt-1.5">
      <KpiRow isCompact items={items} />
    </View>
  );
}
