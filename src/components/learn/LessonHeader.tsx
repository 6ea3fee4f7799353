import { View } from 'react-native';

import { findScene } from '@/components/diagrams/findScene';
import { IconButton } from '@/components/ui/IconButton';
import { StepBar } from '@/components/ui/StepBar';
import { useTheme } from '@/contexts/ThemeContext';
import type { LessonStep } from '@/domain/catalog/lesson';
import { useAppNavigation } from '@/hooks/useAppNavigation';

type LessonHeaderProps = {
  steps: LessonStep[];
  stepIndex: number;
  isPaused: boolean;
  onTogglePause: () => void;
};

export function LessonHeader({ steps, stepIndex, isPaused, onTogglePause }: LessonHeaderProps) {
  const navigation = useAppNavigation();
  const { isReduceMotionEnabled } = useTheme();
  return (
    <View className="flex-row items-center gap-3">
      <View className="flex-1">
        <StepBar
          statuses={steps.map((_, index) => (index <= stepIndex ? 'active' : 'pending'))}
          currentIndex={stepIndex}
          itemName="Step"
          closeLabel="Close lesson"
          onClose={() => navigation.goBack()}
        />
      </View>
      {!isReduceMotionEnabled && (
        <IconButton
          icon={isPaused ? 'play' : 'pause'}
          label={isPaused ? 'Play animation' : 'Pause animation'}
          disabled={!findScene(steps[stepIndex].diagramId)?.animation}
          onPress={onTogglePause}
        />
      )}
    </View>
  );
}
