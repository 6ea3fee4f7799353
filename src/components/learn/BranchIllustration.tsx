import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import type { Branch } from '@/domain/catalog/branches';
import { PALETTES } from '@/theme/colors';

// The gradient is dark in both themes.
const colors = PALETTES.dark;

const VIEW_WIDTH = 110;
const VIEW_HEIGHT = 80;

type Illustration = { solidPath: string; dottedPath: string; dot: { cx: number; cy: number } };

// In order: a thrown ball, a float in a steaming beaker, a wave, a charge's field, an atom.
const ILLUSTRATIONS: Record<Branch, Illustration> = {
  mechanics: { solidPath: 'M2 78H108', dottedPath: 'M8 76Q55 -56 102 76', dot: { cx: 74, cy: 21 } },
  'heat-fluids': {
    solidPath: 'M22 28V70Q22 78 30 78H80Q88 78 88 70V28M22 46Q33 40 44 46T66 46T88 46',
    dottedPath: 'M39 30q-7 -7 0 -13t0 -13M55 28q-7 -7 0 -13t0 -13M71 30q-7 -7 0 -13t0 -13',
    dot: { cx: 55, cy: 49 },
  },
  'waves-light': {
    solidPath: 'M2 40H108',
    dottedPath: 'M4 40Q21 -16 38 40T72 40T106 40',
    dot: { cx: 89, cy: 12 },
  },
  electromagnetism: {
    solidPath: 'M14 6V74M96 6V74M2 40H14M96 40H108',
    dottedPath: 'M21 16H90M21 40H90M21 64H90',
    dot: { cx: 62, cy: 40 },
  },
  modern: {
    solidPath: 'M10 19A50 18 25 0 0 100 61A50 18 25 0 0 10 19',
    dottedPath: 'M10 61A50 18 -25 0 0 100 19A50 18 -25 0 0 10 61',
    dot: { cx: 55, cy: 40 },
  },
};

/** A small drawing for a gradient card. */
export function BranchIllustration({ branch, height }: { branch: Branch; height: number }) {
  const { solidPath, dottedPath, dot } = ILLUSTRATIONS[branch];
  return (
    <View aria-hidden>
      <Svg
        width={(height * VIEW_WIDTH) / VIEW_HEIGHT}
        height={height}
        viewBox={`0 0 ${VIEW_WIDTH} ${VIEW_HEIGHT}`}
      >
        <G fill="none" stroke={colors.onBrand} strokeWidth={2} strokeLinecap="round">
          <Path d={solidPath} strokeOpacity={0.55} />
          <Path d={dottedPath} strokeDasharray="1.5 6" />
        </G>
        <Circle {...dot} r={9} fill={colors.yellow} />
      </Svg>
    </View>
  );
}
