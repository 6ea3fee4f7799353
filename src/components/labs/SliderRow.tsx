import { View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { LabSliderDefinition } from '@/domain/labs/labDefinition';
import { formatSliderValue } from '@/domain/labs/labParams';
import type { LabSession } from '@/hooks/labs/useLabSession';

import { Slider } from './Slider';

interface SliderRowProps {
  session: LabSession;
  slider: LabSliderDefinition;
  onEdit: () => void;
}

export function SliderRow({ session, slider, onEdit }: SliderRowProps) {
  const value = session.params[slider.key];
  return (
    <View>
      <View className="flex-row items-end justify-between gap-3">
        <Text aria-hidden className="shrink">
          {slider.label}
        </Text>
        <Touchable
          label={`Type ${slider.label.toLowerCase()}`}
          onPress={onEdit}
          className="min-h-touch min-w-touch items-end justify-end pl-3"
        >
          <View className="flex-row items-center gap-1.5">
            <Text color="link" font="medium">
              {formatSliderValue(slider, value)}
            </Text>
            <Icon name="pencil" size={14} color="link" />
          </View>
        </Touchable>
      </View>
      <Slider
        definition={slider}
        value={value}
        onChange={(nextValue) => session.previewParams({ [slider.key]: nextValue })}
        onChangeEnd={session.startAutoplay}
      />
      {slider.shortcuts && (
        <View className="flex-row flex-wrap gap-1.5">
          {slider.shortcuts.map((shortcut) => (
            <Chip
              key={shortcut.label}
              label={shortcut.label}
              spokenLabel={`${shortcut.label} ${slider.label.toLowerCase()}`}
              isSelected={shortcut.value === value}
              onPress={() => session.applyParams({ [slider.key]: shortcut.value })}
              className="grow"
            />
          ))}
        </View>
      )}
    </View>
  );
}
