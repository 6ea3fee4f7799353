import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { ProgressRing } from '@/components/ui/ProgressRing';
import type { LessonPosition } from '@/hooks/learn/useLessonPositions';

type LessonStatusIconProps = { isFinished: boolean; position?: LessonPosition };

export function LessonStatusIcon({ isFinished, position }: LessonStatusIconProps) {
  return (
    <View className="w-8 items-center">
      {isFinished ? (
        <Icon name="checkmark-circle" size={32} color="teal" />
      ) : position ? (
        <ProgressRing progress={position.stepIndex / position.stepCount} size={26} />
      ) : (
        // Most rows have an empty ring, and a border is cheaper than an SVG.
        <View className="h-[26px] w-[26px] rounded-full border-[3px] border-link/25" />
      )}
    </View>
  );
}
