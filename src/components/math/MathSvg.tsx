import Svg, { Path, Rect } from 'react-native-svg';

import { useTheme } from '@/contexts/ThemeContext';
import type { TypesetMath } from '@/domain/text/typesetTex';
import type { ColorToken } from '@/theme/colors';

import { getMathAttributes } from './getMathAttributes';

type MathSvgProps = { math: TypesetMath; fontSize: number; color: ColorToken };

export function MathSvg({ math, fontSize, color }: MathSvgProps) {
  const { colors } = useTheme();
  const { svg, rects, paths } = getMathAttributes(math, fontSize, color, colors);
  return (
    <Svg {...svg}>
      {rects.map((rect, index) => (
        <Rect key={index} {...rect} />
      ))}
      {paths.map((path, index) => (
        <Path key={index} {...path} />
      ))}
    </Svg>
  );
}
