import { useMemo } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { useAppStore } from '@/contexts/StoreContext';
import { useToast } from '@/contexts/ToastContext';
import type { LabType } from '@/domain/catalog/labTypes';
import type { LabParams } from '@/domain/labs/labModel';
import type { LabPreset } from '@/domain/records/labPreset';
import { createId } from '@/services/createId';

/** The presets of one lab, newest first. */
export function useLabPresets(labType: LabType) {
  const { clock } = useServices();
  const { showToast } = useToast();
  const allPresets = useAppStore((state) => state.labPresets);
  const upsertRecords = useAppStore((state) => state.upsertRecords);
  const removeRecords = useAppStore((state) => state.removeRecords);

  const presets = useMemo(
    () =>
      allPresets
        .filter((preset) => preset.labType === labType)
        .sort((first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt)),
    [allPresets, labType],
  );

  const savePreset = (name: string, params: LabParams) => {
    const createdAt = clock.now().toISOString();
    upsertRecords('labPresets', [{ id: createId(), labType, name, params, createdAt }]);
    showToast({ message: 'Preset saved', tone: 'success' });
  };

  const deletePreset = (preset: LabPreset) => {
    removeRecords('labPresets', [preset.id]);
    showToast({
      message: 'Preset deleted',
      action: { label: 'Undo', onPress: () => upsertRecords('labPresets', [preset]) },
    });
  };

  return { presets, savePreset, deletePreset };
}
