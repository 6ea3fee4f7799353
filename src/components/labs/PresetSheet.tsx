import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/IconTile';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { createPresetFormSchema } from '@/domain/labs/createPresetFormSchema';
import { normalizeParams, summarizeParams } from '@/domain/labs/labParams';
import type { LabPreset } from '@/domain/records/labPreset';
import { useLabPresets } from '@/hooks/labs/useLabPresets';
import type { LabSession } from '@/hooks/labs/useLabSession';

import { PresetRow } from './PresetRow';

interface PresetSheetProps {
  session: LabSession;
  isOpen: boolean;
  onClose: () => void;
}

/** Stays mounted while closed, so that the form keeps an unsubmitted name. */
export function PresetSheet({
  session: { lab, params, applyParams },
  isOpen,
  onClose,
}: PresetSheetProps) {
  const { presets, savePreset, deletePreset } = useLabPresets(lab.type);
  const schema = useMemo(() => createPresetFormSchema(presets.map(({ name }) => name)), [presets]);
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { name: '' },
  });

  const submitForm = handleSubmit(({ name }) => {
    savePreset(name, params);
    reset();
    onClose();
  });

  const loadPreset = (preset: LabPreset) => {
    applyParams(normalizeParams(lab, preset.params));
    onClose();
  };

  return (
    <Sheet isOpen={isOpen} title="Presets" onClose={onClose}>
      <Controller
        control={control}
        name="name"
        render={({ field, fieldState }) => (
          <TextField
            label="Name this setup"
            value={field.value}
            onChangeText={field.onChange}
            onBlur={field.onBlur}
            onSubmitEditing={() => submitForm()}
            returnKeyType="done"
            error={fieldState.error?.message}
          />
        )}
      />
      <Text variant="caption" color="muted">
        {summarizeParams(lab, params)}
      </Text>
      <Button label="Save preset" onPress={() => submitForm()} />
      <View>
        {presets.map((preset) => (
          <PresetRow
            key={preset.id}
            lab={lab}
            preset={preset}
            onLoad={() => loadPreset(preset)}
            onDelete={() => deletePreset(preset)}
          />
        ))}
        {presets.length === 0 && (
          <View className="flex-row items-center gap-3 border-t border-divider pt-block">
            <IconTile icon="bookmark-outline" color="link" />
            <Text variant="caption" color="muted" className="flex-1">
              No presets yet. Save this setup to come back to it.
            </Text>
          </View>
        )}
      </View>
    </Sheet>
  );
}
