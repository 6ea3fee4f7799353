import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { useTheme } from '@/contexts/ThemeContext';
import { createLogoSvg } from '@/theme/createLogoSvg';

export function Logo({ height }: { height: number }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden className="self-stretch">
      <SvgXml xml={createLogoSvg(colors)} width="100%" height={height} />
    </View>
  );
}
