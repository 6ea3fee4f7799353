import { useState } from 'react';
import { View } from 'react-native';

import { MathView } from '@/components/math/MathView';
import { RichText } from '@/components/math/RichText';
import { UnitPicker } from '@/components/quantity/UnitPicker';
import { GradientCard } from '@/components/ui/GradientCard';
import { Text } from '@/components/ui/Text';
import type { WorkedSolution } from '@/domain/solver/worked/workedSolution';
import { preventLineBreaks } from '@/domain/text/preventLineBreaks';
import { useAnnouncement } from '@/hooks/useAnnouncement';

const ANSWER_FONT_SIZE = 32;
// In characters. A longer answer needs the full width, so the unit picker moves to the line below.
const MAX_SHORT_ANSWER_LENGTH = 12;

type AnswerCardProps = { workedSolution: WorkedSolution; onUnitChange: (unitId: string) => void };

export function AnswerCard({ workedSolution, onUnitChange }: AnswerCardProps) {
  const { unknown, unitId, results, sigFigsLabel, sigFigsReason } = workedSolution;
  useAnnouncement(
    `${unknown.name}: ${results.map((result) => result.quantity.speech).join(' or ')}`,
  );

  // Fixed for the card's lifetime: moving the picker would unmount its closing sheet.
  const [isShort] = useState(results[0].equation.plain.length <= MAX_SHORT_ANSWER_LENGTH);
  const unitPicker = (
    <UnitPicker
      label="Result unit"
      unitIds={unknown.allowedUnits}
      value={unitId}
      onChange={onUnitChange}
      color="onBrand"
    />
  );

  return (
    <GradientCard className="gap-2.5">
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <RichText role="heading" variant="caption" color="onBrand">
          {results.length > 1 ? `${unknown.name}: ${results.length} answers` : unknown.name}
        </RichText>
        <Text variant="caption" color="onBrand">
          {sigFigsLabel}
        </Text>
      </View>
      {results.map(({ siValue, equation, unrounded, notes }, index) => (
        <View key={siValue} className="gap-1.5 border-b border-onBrand/20 pb-3">
          <View className="min-h-touch flex-row flex-wrap items-center justify-between gap-x-2">
            <MathView
              tex={equation.tex}
              label={equation.speech}
              fontSize={ANSWER_FONT_SIZE}
              color="onBrand"
              align="left"
            />
            {index === 0 && isShort && unitPicker}
          </View>
          {notes.map((note) => (
            <RichText key={note.plain} variant="caption" font="medium" color="onBrand">
              {note.rich}
            </RichText>
          ))}
          <View className="flex-row flex-wrap items-center justify-between gap-2">
            <RichText
              variant="caption"
              color="onBrand"
              className="shrink"
              aria-label={`Before rounding: ${unrounded.speech}`}
            >
              {`Before rounding: ${preventLineBreaks(unrounded.plain)}`}
            </RichText>
            {index === 0 && !isShort && unitPicker}
          </View>
        </View>
      ))}
      <RichText variant="caption" color="onBrand">
        {sigFigsReason.rich}
      </RichText>
    </GradientCard>
  );
}
