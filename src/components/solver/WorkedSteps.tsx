import { useWindowDimensions, View } from 'react-native';

import { MathView } from '@/components/math/MathView';
import { RichText } from '@/components/math/RichText';
import { useScaledFontSize } from '@/components/math/useScaledFontSize';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { WorkedLine, WorkedStep } from '@/domain/solver/worked/workedSolution';

const LINE_FONT_SIZE = 18;
const DIMENSION_FONT_SIZE = 16;
/** In a narrower window, the lines also take the width under the step number. */
const MIN_INDENTED_WINDOW_EM = 21;

type StepLineProps = { line: WorkedLine; isOnlyLine: boolean };

function StepLine({ line: { role, tex, speech }, isOnlyLine }: StepLineProps) {
  if (role !== 'dimensionCheck') {
    return <MathView tex={tex} label={speech} fontSize={LINE_FONT_SIZE} align="left" />;
  }
  return (
    <View className="flex-row items-center gap-2">
      <MathView
        tex={tex}
        label={speech}
        fontSize={DIMENSION_FONT_SIZE}
        color={isOnlyLine ? 'foreground' : 'muted'}
        align="left"
      />
      <View accessible role="img" aria-label="Dimensions match">
        <Icon name="checkmark" color="teal" />
      </View>
    </View>
  );
}

export function WorkedSteps({ steps }: { steps: readonly WorkedStep[] }) {
  const { width } = useWindowDimensions();
  const isIndented = width / useScaledFontSize(LINE_FONT_SIZE) >= MIN_INDENTED_WINDOW_EM;
  return (
    <View className="gap-block">
      {steps.map(({ title, lines }, stepIndex) => (
        <View key={stepIndex} className={isIndented ? 'gap-0.5' : 'gap-2'}>
          <View className="flex-row items-start gap-3">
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
            <RichText variant="caption" color="muted" className="flex-1 self-center">
              {title.rich}
            </RichText>
          </View>
          <View className={`gap-3 ${isIndented ? 'pl-10' : 'pl-0'}`}>
            {lines.map((line, lineIndex) => (
              <StepLine key={lineIndex} line={line} isOnlyLine={lines.length === 1} />
            ))}
          </View>
        </View>
      ))}
    </View>
  );
}
