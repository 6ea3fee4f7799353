import { View } from 'react-native';

import { RichText } from '@/components/math/RichText';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { ConvertedQuantity } from '@/domain/units/converter';
import { formatQuantity, formatQuantitySpeech } from '@/domain/units/formatQuantity';
import { formatUnitSpeech } from '@/domain/units/formatUnit';
import { useCopyText } from '@/hooks/solver/useCopyText';

export function ConversionList({ conversions }: { conversions: ConvertedQuantity[] }) {
  const copyText = useCopyText();
  return (
    <View className="rounded-card border border-divider px-5 py-1.5">
      {conversions.map(({ value, unitId }, index) => (
        <Touchable
          key={unitId}
          label={formatQuantitySpeech(value, unitId)}
          accessibilityHint="Copies the value"
          onPress={() => copyText(formatQuantity(value, unitId))}
          className={`min-h-button flex-row items-center gap-3 border-divider py-1.5 ${index > 0 ? 'border-t' : ''}`}
        >
          <View className="flex-1">
            <RichText font="medium">{formatQuantity(value, unitId)}</RichText>
            <Text variant="caption" color="muted">
              {formatUnitSpeech(unitId)}
            </Text>
          </View>
          <Icon name="copy-outline" size={16} color="muted" />
        </Touchable>
      ))}
    </View>
  );
}
