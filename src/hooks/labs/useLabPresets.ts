import { useMemo } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { useAppStore } from '@/contexts/StoreContext';
import { useToast } from '@/contexts/ToastContext';
import type { LabType } from '@/domain/catalog/labTypes';
import type { LabParams } from '@/domain/labs/labModel';
import { useUndoableDelete } from '@/hooks/useUndoableDelete';
import { createId } from '@/services/createId';

/** The presets of one lab, newest first. */
export function useLabPresets(labType: LabType) {
  const { clock } = useServices();
  const { showToast } = useToast();
  const allPresets = useAppStore((state) => state.labPresets);
  const upsertRecords = useAppStore((state) => state.upsertRecords);
  const deletePreset = useUndoableDelete('labPresets', 'Preset deleted');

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

  return { presets, savePreset, deletePreset };
}
