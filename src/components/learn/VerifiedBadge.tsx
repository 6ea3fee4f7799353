import { useState } from 'react';
import { View } from 'react-native';

import { VerifiedChecks } from '@/components/formula/VerifiedChecks';
import { Icon } from '@/components/ui/Icon';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';

export function VerifiedBadge() {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View>
      <Touchable
        label="Verified"
        accessibilityHint="Explains how this formula was checked"
        onPress={() => setIsOpen(true)}
        className="min-h-touch flex-row items-center gap-1"
      >
        <Icon name="shield-checkmark" size={16} color="teal" />
        <Text variant="caption" color="teal">
          Verified
        </Text>
      </Touchable>
      <Sheet isOpen={isOpen} title="What Verified means" onClose={() => setIsOpen(false)}>
        <VerifiedChecks />
      </Sheet>
    </View>
  );
}
