import { Text as SvgText } from 'react-native-svg';

import { useTheme } from '@/contexts/ThemeContext';
import type { ColorToken } from '@/theme/colors';
import { FONT_FAMILIES } from '@/theme/typography';

/** Half the height of a digit in Poppins. */
const BASELINE_OFFSET_EM = 0.35;

type ChartLabelProps = {
  x: number;
  /** The vertical center of the text. */
  y: number;
  fontSize: number;
  color?: ColorToken;
  textAnchor?: 'middle' | 'end';
  children: string;
};

export function ChartLabel({
  y,
  color = 'muted',
  textAnchor = 'middle',
  ...props
}: ChartLabelProps) {
  const { colors } = useTheme();
  return (
    <SvgText
      {...props}
      y={y + BASELINE_OFFSET_EM * props.fontSize}
      textAnchor={textAnchor}
      fontFamily={FONT_FAMILIES.regular}
      fill={colors[color]}
    />
  );
}
