import { useDoubleTapGuard } from '@/hooks/useDoubleTapGuard';

import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

type ConfirmSheetProps = {
  isOpen: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onClose: () => void;
};

/** Asks before a destructive action. */
export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  ...sheetProps
}: ConfirmSheetProps) {
  const runUnlessDoubleTap = useDoubleTapGuard(sheetProps.isOpen);
  const footer = (
    <>
      <Button label={confirmLabel} variant="danger" onPress={() => runUnlessDoubleTap(onConfirm)} />
      <Button label={cancelLabel} variant="secondary" onPress={sheetProps.onClose} />
    </>
  );
  return (
    <Sheet {...sheetProps} footer={footer}>
      <Text color="muted">{message}</Text>
    </Sheet>
  );
}
