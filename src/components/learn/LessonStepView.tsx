import { useIsFocused } from '@react-navigation/native';
import { memo } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Diagram } from '@/components/diagrams/Diagram';
import { CANVAS_HEIGHT, CANVAS_WIDTH } from '@/components/diagrams/scene/scene';
import { MathView } from '@/components/math/MathView';
import { RichText } from '@/components/math/RichText';
import { Card } from '@/components/ui/Card';
import type { LessonStep } from '@/domain/catalog/lesson';
import { speakRichText } from '@/domain/text/speakTex';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useRelativeTabScreenHeight } from '@/hooks/useRelativeTabScreenHeight';

/** In points. On a shorter screen, the text would push the formula out of view. */
const MIN_HEIGHT_FOR_FORMULA_LAST = 670;
/** In points: `px-screen` on both sides. */
const HORIZONTAL_PADDING = 40;
/** In points. Words in a diagram of this height are 11 points high. */
const MIN_DIAGRAM_HEIGHT = 228;

/** Grows from MIN_DIAGRAM_HEIGHT into the height that the step leaves, until the drawing fills `width`. */
function getFlexibleDiagramSize(width: number) {
  const maxHeight = (width * CANVAS_HEIGHT) / CANVAS_WIDTH;
  return { height: Math.min(MIN_DIAGRAM_HEIGHT, maxHeight), maxHeight, flexGrow: 1 };
}

type LessonStepViewProps = { step: LessonStep; isPaused: boolean };

export const LessonStepView = memo(function LessonStepView({
  step,
  isPaused,
}: LessonStepViewProps) {
  const isFocused = useIsFocused();
  const diagramSize = getFlexibleDiagramSize(useWindowDimensions().width - HORIZONTAL_PADDING);
  const isCompact = useRelativeTabScreenHeight() < MIN_HEIGHT_FOR_FORMULA_LAST;
  useAnnouncement(speakRichText(step.title));

  const formula = (
    <Card className="px-4 py-3">
      <MathView tex={step.tex} />
    </Card>
  );
  return (
    <View className="grow gap-3 px-screen pb-1.5 pt-2">
      <Diagram diagramId={step.diagramId} isPaused={isPaused || !isFocused} size={diagramSize} />
      {isCompact && formula}
      <RichText
        role="heading"
        variant={isCompact ? 'heading' : 'subtitle'}
        className="-mb-1.5 pt-0.5"
      >
        {step.title}
      </RichText>
      <RichText>{step.text}</RichText>
      {!isCompact && formula}
    </View>
  );
});
