import type { Palette } from '@/theme/colors';

import { type Layer, resolveMarks } from './scene/mark';
import { StaticMark } from './StaticMark';

type StaticLayersProps = { layers: Layer[]; phase: number; colors: Palette };

export function StaticLayers({ layers, phase, colors }: StaticLayersProps) {
  return resolveMarks(layers, phase).map((mark, index) => (
    <StaticMark key={index} mark={mark} colors={colors} />
  ));
}
