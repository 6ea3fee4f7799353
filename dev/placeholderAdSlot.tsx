import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import type { AdSlot } from '@/services/adSlot';

const BANNER_HEIGHT = 56;

export const placeholderAdSlot: AdSlot = {
  isAvailable: true,
  render: () => (
    <View
      className="items-center justify-center border-t border-divider"
      style={{ height: BANNER_HEIGHT }}
    >
      <Text variant="caption" color="muted">
        Ad placeholder
      </Text>
    </View>
  ),
};
