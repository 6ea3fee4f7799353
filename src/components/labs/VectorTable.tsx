import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { formatLabNumber, formatLabQuantity } from '@/domain/labs/formatLabQuantity';
import { speakLabQuantity } from '@/domain/labs/speakLabQuantity';
import { VECTOR_STYLES } from '@/domain/labs/vectorStyles';
import type { LabSession } from '@/hooks/labs/useLabSession';
import { useLiveMeasurement } from '@/hooks/labs/useLiveMeasurement';

const AXES = ['x', 'y'] as const;

export function VectorTable({ session }: { session: LabSession }) {
  const { measurement, params } = useLiveMeasurement(session);
  const { model, axisNames } = session.lab;
  const peakMagnitudes = model.getPeakMagnitudes(params);

  return measurement.vectors.map((vector) => {
    const { name, symbol, quantity, unit, color } = VECTOR_STYLES[vector.id];
    const peak = peakMagnitudes[quantity];
    const magnitude = Math.hypot(vector.x, vector.y);
    const spokenParts = [
      `${name} vector: ${speakLabQuantity(magnitude, unit, peak)}`,
      ...AXES.map((axis) => `${axisNames[axis]}: ${speakLabQuantity(vector[axis], unit, peak)}`),
    ];
    return (
      <View
        key={vector.id}
        accessible
        aria-label={spokenParts.join('. ')}
        className="flex-row items-center gap-2 border-t border-divider py-2"
      >
        <Text variant="subtitle" font="mathItalic" color={color} className="min-w-8">
          {symbol}
        </Text>
        <View className="flex-1">
          <View className="flex-row justify-between gap-2">
            <Text className="shrink">{name}</Text>
            <Text font="semibold">{formatLabQuantity(magnitude, unit, peak)}</Text>
          </View>
          <View className="flex-row">
            {AXES.map((axis) => (
              <Text key={axis} variant="caption" color="muted" className="w-2/5">
                <Text font="mathItalic" color="muted">
                  {axis}
                </Text>
                {`  ${formatLabNumber(vector[axis], peak)}`}
              </Text>
            ))}
          </View>
        </View>
      </View>
    );
  });
}
