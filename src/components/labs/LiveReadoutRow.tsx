import { View } from 'react-native';

import { useScaledFontSize } from '@/components/math/useScaledFontSize';
import { KpiRow } from '@/components/ui/KpiRow';
import { formatReadout, getLiveReadouts } from '@/domain/labs/readouts';
import type { LabSession } from '@/hooks/labs/useLabSession';
import { useLiveMeasurement } from '@/hooks/labs/useLiveMeasurement';

/** In points at the default text size: a three-digit number with its separator, and one unit character. */
const NUMBER_WIDTH = 36;
const UNIT_CHARACTER_WIDTH = 9;

export function LiveReadoutRow({ session }: { session: LabSession }) {
  const { measurement, params } = useLiveMeasurement(session);
  const textScale = useScaledFontSize(1);
  const items = getLiveReadouts(session.lab, measurement, params).map((readout) => {
    // A minimum width keeps a cell still while its digits change.
    const width = readout.values.length * NUMBER_WIDTH + readout.unit.length * UNIT_CHARACTER_WIDTH;
    return { ...formatReadout(readout), minWidth: width * textScale };
  });
  return (
    <View className="-mx-3">
      <KpiRow isCompact items={items} />
    </View>
  );
}
