import { useAppStore } from '@/contexts/StoreContext';
import { useToast } from '@/contexts/ToastContext';
import type { SolveRecord } from '@/domain/records/solveRecord';

export function useDeleteSolveRecord() {
  const { showToast } = useToast();
  const upsertRecords = useAppStore((state) => state.upsertRecords);
  const removeRecords = useAppStore((state) => state.removeRecords);

  return (record: SolveRecord) => {
    removeRecords('solveRecords', [record.id]);
    showToast({
      message: 'Deleted from history',
      action: { label: 'Undo', onPress: () => upsertRecords('solveRecords', [record]) },
    });
  };
}
