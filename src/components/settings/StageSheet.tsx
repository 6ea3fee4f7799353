import { StageOptions } from '@/components/onboarding/StageOptions';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useAppStore } from '@/contexts/StoreContext';
import type { Stage } from '@/domain/catalog/stages';

export function StageSheet({ isOpen, onClose }: { isOpen: boolean; onClose: () => void }) {
  const currentStage = useAppStore((state) => state.settings.stage);
  const updateSettings = useAppStore((state) => state.updateSettings);

  const selectStage = (stage: Stage) => {
    updateSettings({ stage });
    onClose();
  };

  return (
    <Sheet isOpen={isOpen} title="Your stage" onClose={onClose}>
      <Text color="muted">It sets your topics and daily questions. Your progress stays.</Text>
      <StageOptions value={currentStage} onChange={selectStage} />
    </Sheet>
  );
}
