import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import type { LabDefinition } from '@/domain/labs/labDefinition';
import { summarizeParams } from '@/domain/labs/labParams';
import type { LabPreset } from '@/domain/records/labPreset';

interface PresetRowProps {
  lab: LabDefinition;
  preset: LabPreset;
  onLoad: () => void;
  onDelete?: () => void;
}

export function PresetRow({ lab, preset, onLoad, onDelete }: PresetRowProps) {
  const summary = summarizeParams(lab, preset.params);
  return (
    <View className="flex-row items-center border-t border-divider">
      <ListRow
        icon="bookmark-outline"
        title={preset.name}
        subtitle={summary}
        label={`Load ${preset.name}`}
        accessibilityHint={summary}
        trailing={onDelete ? null : undefined}
        onPress={onLoad}
        className="flex-1"
      />
      {onDelete && (
        <IconButton
          icon="trash-outline"
          variant="plain"
          label={`Delete ${preset.name}`}
          onPress={onDelete}
        />
      )}
    </View>
  );
}
