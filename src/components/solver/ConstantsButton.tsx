import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { usePickerSheet } from '@/hooks/quantity/usePickerSheet';

import { ConstantTable } from './ConstantTable';

export function ConstantsButton() {
  const { isOpen, openSheet, closeSheet } = usePickerSheet();
  return (
    <>
      <Button variant="link" icon="planet-outline" label="Constants" onPress={openSheet} />
      <Sheet isFullHeight isOpen={isOpen} title="Physical constants" onClose={closeSheet}>
        <ConstantTable />
      </Sheet>
    </>
  );
}
