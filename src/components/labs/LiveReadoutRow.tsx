import { View } from 'react-native';

import { useScaledFontSize } from '@/components/math/useScaledFontSize';
import { KpiRow } from '@/components/ui/KpiRow';
import { formatReadout, getLiveReadouts } from '@/domain/labs/readouts';
import type { LabSession } from '@/hooks/labs/useLabSession';
import { useLiveMeasurement } from '@/hooks/labs/useLiveMeasurement';

/** In points at the default text size. A minimum width keeps a cell still as its digits change. */
const NUMBER_WIDTH = 36;
const POINT_WIDTH = 86;
const UNIT_CHARACTER_WIDTH = 9;

export function LiveReadoutRow({ session }: { session: LabSession }) {
  const { measurement, params } = useLiveMeasurement(session);
  const textScale = useScaledFontSize(1);
  const items = getLiveReadouts(session.lab, measurement, params).map((readout) => {
    const valueWidth = readout.values.length > 1 ? POINT_WIDTH : NUMBER_WIDTH;
    const unitWidth = readout.unit.length * UNIT_CHARACTER_WIDTH;
    return { ...formatReadout(readout), minWidth: (valueWidth + unitWidth) * textScale };
  });
  return (
    <View className="-mx-4">
      <KpiRow isCompact items={items} />
    </View>
  );
}
