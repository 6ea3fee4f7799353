import { useIsFocused } from '@react-navigation/native';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Diagram } from '@/components/diagrams/Diagram';
import { MathView } from '@/components/math/MathView';
import { RichText } from '@/components/math/RichText';
import { Card } from '@/components/ui/Card';
import type { LessonStep } from '@/domain/catalog/lesson';
import { speakRichText } from '@/domain/text/speakTex';
import { useTotalTextScale } from '@/hooks/useTotalTextScale';
import { useAnnouncement } from '@/hooks/useAnnouncement';

/** In points at the default text size: the safe area that a typical step and an ad need. */
const MIN_HEIGHT_FOR_WHOLE_STEP = 800;

type LessonStepViewProps = { step: LessonStep; isPaused: boolean };

/** Where a step does not fit, its formula precedes the text and so stays in view with the diagram. */
export function LessonStepView({ step, isPaused }: LessonStepViewProps) {
  const isFocused = useIsFocused();
  const textScale = useTotalTextScale();
  const { height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const isCompact = height - top - bottom < MIN_HEIGHT_FOR_WHOLE_STEP * textScale;
  useAnnouncement(speakRichText(step.title));

  const formula = <MathView tex={step.tex} />;
  return (
    <View className="gap-block px-screen pb-3 pt-2">
      <Diagram diagramId={step.diagramId} isPaused={isPaused || !isFocused} />
      {isCompact && <Card className="px-4 py-3">{formula}</Card>}
      <RichText
        role="heading"
        variant={isCompact ? 'heading' : 'subtitle'}
        className="-mb-1.5 pt-1"
      >
        {step.title}
      </RichText>
      <RichText>{step.text}</RichText>
      {!isCompact && <Card>{formula}</Card>}
    </View>
  );
}
