import { useState } from 'react';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { ListRow } from '@/components/ui/ListRow';
import { useDataReset } from '@/hooks/settings/useDataReset';

export function ResetRow() {
  const resetData = useDataReset();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <ListRow
        title="Reset all data"
        subtitle="Delete it and start over"
        icon="trash"
        iconColor="coral"
        onPress={() => setIsSheetOpen(true)}
      />
      <ConfirmSheet
        isOpen={isSheetOpen}
        title="Reset all data?"
        message="This deletes your progress, saved solutions, lab presets, exam plans and settings from this phone. It can’t be undone. To keep a copy, use Export JSON first."
        confirmLabel="Delete everything"
        onConfirm={resetData}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
