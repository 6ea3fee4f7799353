import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { LabDefinition } from '@/domain/labs/labDefinition';
import { useLabPresets } from '@/hooks/labs/useLabPresets';

import { LabIllustration } from './LabIllustration';
import { PresetRow } from './PresetRow';

const COLLAPSED_PRESET_COUNT = 3;

export function LabCard({
  lab,
  onOpen,
}: {
  lab: LabDefinition;
  onOpen: (presetId?: string) => void;
}) {
  const { presets } = useLabPresets(lab.type);
  const [isExpanded, setIsExpanded] = useState(false);
  const visiblePresets = isExpanded ? presets : presets.slice(0, COLLAPSED_PRESET_COUNT);

  return (
    <View className="rounded-card border border-divider p-2">
      <Touchable
        label={`${lab.title} lab`}
        accessibilityHint={lab.summary}
        onPress={() => onOpen()}
      >
        <LabIllustration labType={lab.type} />
        <View className="flex-row items-center gap-3 p-3">
          <View className="flex-1">
            <Text variant="heading">{lab.title}</Text>
            <Text variant="caption" color="muted">
              {lab.summary}
            </Text>
          </View>
          <View className="h-touch w-touch items-center justify-center rounded-full bg-brand">
            <Icon name="play" color="onBrand" />
          </View>
        </View>
      </Touchable>
      <View className="px-3">
        {visiblePresets.map((preset) => (
          <PresetRow key={preset.id} lab={lab} preset={preset} onLoad={() => onOpen(preset.id)} />
        ))}
        {presets.length > COLLAPSED_PRESET_COUNT && (
          <Button
            variant="link"
            label={isExpanded ? 'Show fewer' : `Show all ${presets.length} presets`}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )}
      </View>
    </View>
  );
}
