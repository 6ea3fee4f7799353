import { useState } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import { Sheet } from '@/components/ui/Sheet';
import type { Tip } from '@/domain/catalog/topic';

import { TipList } from './TipList';

/** Shows a topic's tips without scrolling past its formulas. */
export function TipsButton({ tips }: { tips: Tip[] }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton icon="bulb-outline" label="Show tips" onPress={() => setIsOpen(true)} />
      <Sheet isOpen={isOpen} title="Tips" onClose={() => setIsOpen(false)}>
        <TipList tips={tips} />
      </Sheet>
    </>
  );
}
