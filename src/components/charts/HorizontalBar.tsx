import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { useTheme } from '@/contexts/ThemeContext';
import type { AccentToken } from '@/theme/colors';

const BAR_HEIGHT = 6;

/** `fraction` is from 0 to 1. The bar is decorative: its row states the value in text. */
export function HorizontalBar({ fraction, color }: { fraction: number; color: AccentToken }) {
  const { colors } = useTheme();
  const shape = { height: BAR_HEIGHT, rx: BAR_HEIGHT / 2 };
  return (
    <View aria-hidden>
      <Svg width="100%" height={BAR_HEIGHT}>
        <Rect {...shape} width="100%" fill={colors.panel} />
        <Rect {...shape} width={`${100 * fraction}%`} fill={colors[color]} />
      </Svg>
    </View>
  );
}
