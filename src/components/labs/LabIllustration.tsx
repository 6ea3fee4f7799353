import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { useTheme } from '@/contexts/ThemeContext';
import type { LabType } from '@/domain/catalog/labTypes';
import type { Palette } from '@/theme/colors';

const DOTS = '0.1 7';

/** `angle` is in degrees, clockwise from the right. */
function Arrow({
  x,
  y,
  angle,
  length,
  color,
}: {
  x: number;
  y: number;
  angle: number;
  length: number;
  color: string;
}) {
  return (
    <Path
      d={`M0 0H${length - 6}m0 -3l6 3l-6 3z`}
      transform={`translate(${x} ${y}) rotate(${angle})`}
      stroke={color}
      strokeWidth={2.5}
      fill={color}
    />
  );
}

const DRAWINGS: Record<LabType, (colors: Palette) => ReactNode> = {
  projectile: (colors) => (
    <>
      <Path d="M16 104H304" stroke={colors.outline} />
      <Path d="M44 104Q168 -6 292 104" stroke={colors.outline} strokeWidth={1.5} opacity={0.7} />
      <Path d="M44 104Q114 -15 184 32.6" stroke={colors.link} strokeWidth={3} />
      <Path
        d="M184 32.6Q214 53 244 104"
        stroke={colors.link}
        strokeWidth={2.5}
        strokeDasharray={DOTS}
      />
      <Path d="M44 102l10 -16" stroke={colors.muted} strokeWidth={11} />
      <Circle cx={44} cy={102} r={8} fill={colors.outline} />
      <Arrow x={184} y={32.6} angle={30} length={46} color={colors.teal} />
      <Arrow x={184} y={32.6} angle={90} length={40} color={colors.yellow} />
      <Circle cx={184} cy={32.6} r={7.5} fill={colors.foreground} />
    </>
  ),
  pendulum: (colors) => (
    <>
      <Path d="M160 16V48A32 32 0 0 0 182.6 38.6z" fill={colors.yellow} opacity={0.18} />
      <Path d="M160 48A32 32 0 0 0 182.6 38.6" stroke={colors.yellow} strokeWidth={1.5} />
      <Path d="M160 16V100" stroke={colors.outline} strokeWidth={1} strokeDasharray="4 5" />
      <Path
        d="M84 51.5A84 84 0 0 0 236 51.5"
        stroke={colors.link}
        strokeWidth={2.5}
        strokeDasharray={DOTS}
      />
      <Path d="M160 16L106 80" stroke={colors.outline} strokeWidth={1} />
      <Circle
        cx={106}
        cy={80}
        r={10}
        fill={colors.panel}
        stroke={colors.outline}
        strokeWidth={1.5}
      />
      <Path d="M134 13H186" stroke={colors.outline} strokeWidth={4} />
      <Path d="M160 16L219.4 75.4" stroke={colors.muted} />
      <Arrow x={219.4} y={75.4} angle={135} length={44} color={colors.teal} />
      <Circle cx={219.4} cy={75.4} r={10} fill={colors.foreground} />
    </>
  ),
  incline: (colors) => (
    <>
      <Path d="M62 104V32L260 104z" fill={colors.outline} opacity={0.18} />
      <Path d="M16 104H304M62 104V32L260 104" stroke={colors.outline} />
      <Path d="M210 104A50 50 0 0 1 213 86.9" stroke={colors.yellow} />
      <G transform="translate(146 49) rotate(20)">
        <Rect
          x={-18}
          y={-12}
          width={36}
          height={23}
          rx={4}
          fill={colors.canvas}
          stroke={colors.foreground}
        />
        <Arrow x={0} y={0} angle={-90} length={40} color={colors.blue} />
        <Arrow x={0} y={0} angle={70} length={43} color={colors.coral} />
        <Arrow x={28} y={0} angle={0} length={40} color={colors.teal} />
        <Circle r={3} fill={colors.foreground} />
      </G>
    </>
  ),
};

export function LabIllustration({ labType }: { labType: LabType }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden className="rounded-panel bg-panel">
      <Svg width="100%" height={120} viewBox="0 0 320 120">
        <G fill="none" strokeWidth={2} strokeLinecap="round" strokeLinejoin="round">
          {DRAWINGS[labType](colors)}
        </G>
      </Svg>
    </View>
  );
}
