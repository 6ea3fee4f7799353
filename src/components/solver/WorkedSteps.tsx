import { View } from 'react-native';

import { MathView } from '@/components/math/MathView';
import { RichText } from '@/components/math/RichText';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { WorkedLine, WorkedStep } from '@/domain/solver/worked/workedSolution';

const LINE_FONT_SIZE = 18;

function StepLine({ line }: { line: WorkedLine }) {
  const math = (
    <MathView tex={line.tex} label={line.speech} fontSize={LINE_FONT_SIZE} align="left" />
  );
  if (line.role !== 'dimensionCheck') return math;
  return (
    <View className="flex-row items-center gap-2">
      {math}
      <View accessible role="img" aria-label="Dimensions match">
        <Icon name="checkmark" color="teal" />
      </View>
    </View>
  );
}

export function WorkedSteps({ steps }: { steps: readonly WorkedStep[] }) {
  return (
    <View className="gap-4">
      {steps.map((step, stepIndex) => (
        <View key={stepIndex} className="flex-row items-start gap-3">
          <View className="min-h-7 min-w-7 items-center justify-center rounded-full bg-panel">
            <Text
              variant="caption"
              font="semibold"
              color="link"
              aria-label={`Step ${stepIndex + 1}`}
            >
              {stepIndex + 1}
            </Text>
          </View>
          <View className="flex-1 gap-2 pt-1">
            <RichText variant="caption" color="muted">
              {step.title.rich}
            </RichText>
            {step.lines.map((line, lineIndex) => (
              <StepLine key={lineIndex} line={line} />
            ))}
          </View>
        </View>
      ))}
    </View>
  );
}
