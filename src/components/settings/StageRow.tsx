import { useState } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { useAppStore } from '@/contexts/StoreContext';
import { STAGE_LABELS } from '@/domain/catalog/stages';

import { StageSheet } from './StageSheet';

export function StageRow() {
  const stage = useAppStore((state) => state.settings.stage);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <ListRow
        title="Stage"
        subtitle={STAGE_LABELS[stage]}
        icon="school"
        onPress={() => setIsSheetOpen(true)}
      />
      <StageSheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </>
  );
}
