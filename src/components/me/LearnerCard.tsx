import { useState } from 'react';
import { View } from 'react-native';

import { StageSheet } from '@/components/settings/StageSheet';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { KpiRow } from '@/components/ui/KpiRow';
import { ProgressRing } from '@/components/ui/ProgressRing';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { STAGE_LABELS } from '@/domain/catalog/stages';
import { useLearnerSummary } from '@/hooks/me/useLearnerSummary';

export function LearnerCard() {
  const { stage, streak, attemptCount, finishedSetCount, lessonCount, finishedLessonCount } =
    useLearnerSummary();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const lessonSummary = `${finishedLessonCount} of ${lessonCount} lessons done`;

  return (
    <Card className="gap-4">
      <Touchable
        label={`Change stage. ${STAGE_LABELS[stage]}, ${lessonSummary}`}
        onPress={() => setIsSheetOpen(true)}
        className="flex-row items-center gap-3.5 border-b border-divider pb-4"
      >
        <ProgressRing progress={finishedLessonCount / lessonCount} size={60}>
          <Icon name="school" size={24} color="link" />
        </ProgressRing>
        <View className="flex-1">
          <Text variant="heading">{STAGE_LABELS[stage]}</Text>
          <Text variant="caption" color="muted">
            {lessonSummary}
          </Text>
        </View>
        <Icon name="chevron-down" color="muted" />
      </Touchable>
      <KpiRow
        items={[
          { label: 'Day streak', value: String(streak) },
          { label: 'Answers', value: String(attemptCount) },
          { label: 'Sets done', value: String(finishedSetCount) },
        ]}
      />
      <StageSheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </Card>
  );
}
