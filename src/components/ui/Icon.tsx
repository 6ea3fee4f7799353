import Ionicons from '@expo/vector-icons/Ionicons';
import { memo } from 'react';

import { useTheme } from '@/contexts/ThemeContext';
import type { ColorToken } from '@/theme/colors';
import type { IconName } from '@/theme/icons';

type IconProps = { name: IconName; size?: number; color?: ColorToken };

/** A decorative glyph. The enclosing control carries the label. */
export const Icon = memo(function Icon({ name, size = 20, color = 'foreground' }: IconProps) {
  const { colors } = useTheme();
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
});
