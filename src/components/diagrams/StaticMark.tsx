import { memo } from 'react';
import { Path, Text } from 'react-native-svg';

import { formatOutline } from '@/domain/geometry/outline';
import type { Palette } from '@/theme/colors';

import type { Mark } from './scene/mark';
import {
  getOpacityAttributes,
  getPathAttributes,
  getRelativeFillOpacity,
  getTextAttributes,
} from './scene/svgAttributes';
import { TextRuns } from './TextRuns';

type StaticMarkProps = { mark: Mark; colors: Palette };

export const StaticMark = memo(function StaticMark({ mark, colors }: StaticMarkProps) {
  const [x, y] = mark.origin;
  const transform: [number, number, number, number, number, number] = [1, 0, 0, 1, x, y];
  const placement = {
    transform,
    ...getOpacityAttributes(mark.opacity, getRelativeFillOpacity(mark)),
  };
  return mark.kind === 'path' ? (
    <Path
      d={formatOutline(mark.outline)}
      {...placement}
      {...getPathAttributes(mark.style, colors)}
    />
  ) : (
    <Text {...placement} {...getTextAttributes(mark.style, colors)}>
      <TextRuns textStyle={mark.style} />
    </Text>
  );
});
