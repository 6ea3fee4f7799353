import { View } from 'react-native';

import type { AccentToken } from '@/theme/colors';
import type { IconName } from '@/theme/icons';

import { Icon } from './Icon';

const TINT_CLASSES: Record<AccentToken, string> = {
  link: 'bg-link/15',
  teal: 'bg-teal/15',
  yellow: 'bg-yellow/15',
  coral: 'bg-coral/15',
  blue: 'bg-blue/15',
};

export function IconTile({ icon, color }: { icon: IconName; color: AccentToken }) {
  return (
    <View
      className={`h-touch w-touch items-center justify-center rounded-field ${TINT_CLASSES[color]}`}
    >
      <Icon name={icon} size={22} color={color} />
    </View>
  );
}
