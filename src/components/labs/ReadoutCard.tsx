import { View } from 'react-native';

import { KpiRow, type Kpi } from '@/components/ui/KpiRow';
import { Text } from '@/components/ui/Text';
import type { LabReadout } from '@/domain/labs/labDefinition';
import {
  formatReadout,
  getLiveReadouts,
  speakReadout,
  speakReadoutValue,
} from '@/domain/labs/readouts';
import { useScaledFontSize } from '@/components/math/useScaledFontSize';
import type { LabSession } from '@/hooks/labs/useLabSession';
import { useLiveMeasurement } from '@/hooks/labs/useLiveMeasurement';

/** In points at the default text size. Fixed widths keep a cell still while its digits change. */
const CELL_WIDTH = 64;
const EXTRA_VALUE_WIDTH = 32;

function createKpi(readout: LabReadout): Kpi {
  return {
    label: readout.label,
    value: formatReadout(readout),
    spokenValue: speakReadoutValue(readout),
  };
}

function LiveReadoutRow({ session }: { session: LabSession }) {
  const { measurement, params } = useLiveMeasurement(session);
  const textScale = useScaledFontSize(1);
  return (
    <View className="flex-row flex-wrap gap-y-1.5 border-t border-divider pt-2">
      {getLiveReadouts(session.lab, measurement, params).map((readout) => (
        <View
          key={readout.label}
          accessible
          aria-label={speakReadout(readout)}
          className="grow items-center"
          style={{
            width:
              textScale > 1 ? '50%' : CELL_WIDTH + EXTRA_VALUE_WIDTH * (readout.values.length - 1),
          }}
        >
          <Text variant="caption" font="semibold">
            {formatReadout(readout)}
          </Text>
          <Text variant="caption" color="muted">
            {readout.label}
          </Text>
        </View>
      ))}
    </View>
  );
}

export function ReadoutCard({ session }: { session: LabSession }) {
  return (
    <View className="gap-2 rounded-card border border-divider px-2 py-2.5">
      <KpiRow items={session.lab.getResults(session.params).map(createKpi)} />
      <LiveReadoutRow session={session} />
    </View>
  );
}
