import { useAppStore } from '@/contexts/StoreContext';
import { useToast } from '@/contexts/ToastContext';
import { type CollectionName, ENTITIES, type EntityRecords } from '@/domain/records/entities';

/** Returns a function that removes a record of `entity` and shows `message` with an Undo action. */
export function useUndoableDelete<Name extends CollectionName>(entity: Name, message: string) {
  const { showToast } = useToast();
  const upsertRecords = useAppStore((state) => state.upsertRecords);
  const removeRecords = useAppStore((state) => state.removeRecords);

  return (record: EntityRecords[Name]) => {
    removeRecords(entity, [ENTITIES[entity].getIdentity(record)]);
    showToast({
      message,
      action: { label: 'Undo', onPress: () => upsertRecords(entity, [record]) },
    });
  };
}
