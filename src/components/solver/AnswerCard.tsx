import { View } from 'react-native';

import { MathView } from '@/components/math/MathView';
import { RichText } from '@/components/math/RichText';
import { UnitPicker } from '@/components/quantity/UnitPicker';
import { GradientCard } from '@/components/ui/GradientCard';
import { Text } from '@/components/ui/Text';
import type { WorkedResult, WorkedSolution } from '@/domain/solver/worked/workedSolution';
import { preventLineBreaks } from '@/domain/text/preventLineBreaks';
import { useAnnouncement } from '@/hooks/useAnnouncement';

const ANSWER_FONT_SIZE = 32;

function Answer({ result: { equation, unrounded, notes } }: { result: WorkedResult }) {
  return (
    <View className="gap-2 border-b border-onBrand/20 pb-3">
      <MathView
        tex={equation.tex}
        label={equation.speech}
        fontSize={ANSWER_FONT_SIZE}
        color="onBrand"
        align="left"
      />
      {notes.map((note) => (
        <RichText key={note.plain} variant="caption" font="medium" color="onBrand">
          {note.rich}
        </RichText>
      ))}
      <RichText
        variant="caption"
        color="onBrand"
        aria-label={`Before rounding: ${unrounded.speech}`}
      >
        {`Before rounding: ${preventLineBreaks(unrounded.plain)}`}
      </RichText>
    </View>
  );
}

type AnswerCardProps = { workedSolution: WorkedSolution; onUnitChange: (unitId: string) => void };

export function AnswerCard({ workedSolution, onUnitChange }: AnswerCardProps) {
  const { unknown, unitId, results, sigFigsLabel, sigFigsReason } = workedSolution;
  useAnnouncement(
    `${unknown.name}: ${results.map((result) => result.quantity.speech).join(' or ')}`,
  );

  return (
    <GradientCard className="gap-3">
      <View className="flex-row items-center gap-3">
        <RichText
          role="heading"
          variant="caption"
          font="semibold"
          color="onBrand"
          className="flex-1"
        >
          {results.length > 1 ? `${unknown.name}: ${results.length} answers` : unknown.name}
        </RichText>
        <View className="-my-2">
          <UnitPicker
            label="Result unit"
            unitIds={unknown.allowedUnits}
            value={unitId}
            onChange={onUnitChange}
            color="onBrand"
          />
        </View>
      </View>
      {results.map((result) => (
        <Answer key={result.siValue} result={result} />
      ))}
      <View>
        <Text variant="caption" font="semibold" color="onBrand">
          {sigFigsLabel}
        </Text>
        <RichText variant="caption" color="onBrand">
          {sigFigsReason.rich}
        </RichText>
      </View>
    </GradientCard>
  );
}
