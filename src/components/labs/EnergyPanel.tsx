import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  type DerivedValue,
} from 'react-native-reanimated';

import { Text } from '@/components/ui/Text';
import { useTheme } from '@/contexts/ThemeContext';
import { formatLabQuantity } from '@/domain/labs/formatLabQuantity';
import type { LabEnergy } from '@/domain/labs/labModel';
import { speakLabQuantity } from '@/domain/labs/speakLabQuantity';
import type { LabSession } from '@/hooks/labs/useLabSession';
import { useLiveMeasurement } from '@/hooks/labs/useLiveMeasurement';

import { ChartCard } from './ChartCard';

const ENERGY_BARS = [
  { key: 'kinetic', label: 'Kinetic', color: 'teal' },
  { key: 'potential', label: 'Potential', color: 'blue' },
  { key: 'thermal', label: 'Heat', color: 'coral' },
  { key: 'total', label: 'Total', color: 'link' },
] as const;

type EnergyBarDefinition = (typeof ENERGY_BARS)[number];

function EnergyValue({ session, bar }: { session: LabSession; bar: EnergyBarDefinition }) {
  const { energy } = useLiveMeasurement(session).measurement;
  return (
    <View
      accessible
      aria-label={`${bar.label}: ${speakLabQuantity(energy[bar.key], 'J', energy.total)}`}
      className="flex-row justify-between"
    >
      <Text variant="caption">{bar.label}</Text>
      <Text variant="caption" font="semibold">
        {formatLabQuantity(energy[bar.key], 'J', energy.total)}
      </Text>
    </View>
  );
}

function EnergyBar({
  energy,
  bar: { key, color },
}: {
  energy: DerivedValue<LabEnergy>;
  bar: EnergyBarDefinition;
}) {
  const { colors } = useTheme();
  const fillStyle = useAnimatedStyle(() => {
    const joules = energy.get();
    return { transform: [{ scaleX: joules.total > 0 ? joules[key] / joules.total : 0 }] };
  });
  return (
    <View className="h-2 overflow-hidden rounded-full bg-panel">
      <Animated.View
        style={[{ flex: 1, transformOrigin: 'left', backgroundColor: colors[color] }, fillStyle]}
      />
    </View>
  );
}

export function EnergyPanel({ session }: { session: LabSession }) {
  const { playback } = session;
  const { model } = session.lab;
  const energy = useDerivedValue(() => {
    const { state, params } = playback.get().simulation;
    return model.measureState(state, params).energy;
  });
  return (
    <ChartCard
      title="Where the energy is"
      detail={
        <Text variant="caption" color="muted">
          The total stays the same.
        </Text>
      }
    >
      <View className="gap-2 pb-5 pt-2">
        {ENERGY_BARS.map((bar) => (
          <View key={bar.key} className="gap-0.5">
            <EnergyValue session={session} bar={bar} />
            <EnergyBar energy={energy} bar={bar} />
          </View>
        ))}
      </View>
    </ChartCard>
  );
}
