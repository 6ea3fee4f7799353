import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { useTheme } from '@/contexts/ThemeContext';
import { createLogoSvg, LOGO_COLORS } from '@/theme/createLogoSvg';

export function Logo({ height }: { height: number }) {
  const { scheme } = useTheme();
  return (
    <View aria-hidden className="self-stretch">
      <SvgXml xml={createLogoSvg(LOGO_COLORS[scheme])} width="100%" height={height} />
    </View>
  );
}
