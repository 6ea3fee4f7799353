import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { Text } from '@/components/ui/Text';
import { useTheme } from '@/contexts/ThemeContext';

import { HEATMAP_LEVELS } from './heatmapLevels';

const SWATCH_SIZE = { width: 12, height: 12 };

export function HeatmapLegend() {
  const { colors } = useTheme();
  return (
    <View className="flex-row flex-wrap justify-center gap-x-3">
      {HEATMAP_LEVELS.map(({ label, fill, fillOpacity }) => (
        <View key={label} className="flex-row items-center gap-1">
          <Svg {...SWATCH_SIZE}>
            <Rect {...SWATCH_SIZE} rx={4} fill={colors[fill]} fillOpacity={fillOpacity} />
          </Svg>
          <Text variant="footnote" font="regular" color="muted">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}
