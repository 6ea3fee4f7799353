import { useIsFocused } from '@react-navigation/native';

import { Diagram } from '@/components/diagrams/Diagram';
import { MathView } from '@/components/math/MathView';
import { RichText } from '@/components/math/RichText';
import { Card } from '@/components/ui/Card';
import type { LessonStep } from '@/domain/catalog/lesson';
import { speakRichText } from '@/domain/text/speakTex';
import { useAnnouncement } from '@/hooks/useAnnouncement';

export function LessonStepView({ step }: { step: LessonStep }) {
  const isFocused = useIsFocused();
  useAnnouncement(speakRichText(step.title));
  return (
    <>
      <Diagram diagramId={step.diagramId} isPaused={!isFocused} />
      <RichText role="heading" variant="subtitle" className="pt-1">
        {step.title}
      </RichText>
      <RichText>{step.text}</RichText>
      <Card>
        <MathView tex={step.tex} />
      </Card>
    </>
  );
}
