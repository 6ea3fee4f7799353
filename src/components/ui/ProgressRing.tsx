import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useTheme } from '@/contexts/ThemeContext';
import type { ColorToken } from '@/theme/colors';

const TRACK_OPACITY = 0.22;

type ProgressRingProps = {
  /** From 0 to 1. */
  progress: number;
  size: number;
  /** Omit it where the enclosing control already speaks the progress. */
  label?: string;
  color?: ColorToken;
  children?: ReactNode;
};

export function ProgressRing({
  progress,
  size,
  label,
  color = 'link',
  children,
}: ProgressRingProps) {
  const { colors } = useTheme();
  const center = size / 2;
  const strokeWidth = Math.max(3, size / 12);
  const radius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = {
    cx: center,
    cy: center,
    r: radius,
    fill: 'none',
    stroke: colors[color],
    strokeWidth,
  };

  return (
    <View
      accessible={Boolean(label)}
      role="img"
      aria-label={label}
      aria-hidden={!label}
      style={{ width: size, height: size }}
    >
      <Svg width={size} height={size}>
        <Circle {...circleProps} strokeOpacity={TRACK_OPACITY} />
        {progress > 0 && (
          <Circle
            {...circleProps}
            strokeLinecap="round"
            strokeDasharray={[circumference * progress, circumference]}
            transform={`rotate(-90 ${center} ${center})`}
          />
        )}
      </Svg>
      <View className="absolute inset-0 items-center justify-center">{children}</View>
    </View>
  );
}
