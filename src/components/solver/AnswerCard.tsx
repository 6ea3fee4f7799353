import { useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { MathView } from '@/components/math/MathView';
import { RichText } from '@/components/math/RichText';
import { UnitPicker } from '@/components/quantity/UnitPicker';
import { GradientCard } from '@/components/ui/GradientCard';
import { Text } from '@/components/ui/Text';
import type { WorkedResult, WorkedSolution } from '@/domain/solver/worked/workedSolution';
import { preventLineBreaks } from '@/domain/text/preventLineBreaks';
import { measureTex } from '@/domain/text/typesetTex';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useTotalTextScale } from '@/hooks/useTotalTextScale';

const ANSWER_FONT_SIZE = 36;
/** For "436 Hz ≈ 4.4 × 10² Hz", which holds two values. */
const APPROXIMATION_FONT_SIZE = 26;
/** The unit picker is in the header if the answer would be smaller than this beside it. */
const MIN_ANSWER_FONT_SIZE = 30;
// In points. The padding is that of the screen and the card, on both sides.
const UNIT_PICKER_WIDTH = 80;
const HORIZONTAL_PADDING = 80;

type AnswerProps = { result: WorkedResult; trailing: ReactNode };

function Answer({ result, trailing }: AnswerProps) {
  const { equation, quantity, distinctQuantity, unrounded, notes } = result;
  const isApproximation = distinctQuantity.plain !== quantity.plain;
  return (
    <View className="gap-1">
      <View className="min-h-touch flex-row items-center gap-3">
        <View className="flex-1 py-1">
          <MathView
            tex={equation.tex}
            label={equation.speech}
            fontSize={isApproximation ? APPROXIMATION_FONT_SIZE : ANSWER_FONT_SIZE}
            color="onBrand"
            align="left"
          />
        </View>
        {trailing}
      </View>
      <View className="gap-0.5">
        {notes.map((note) => (
          <RichText key={note.plain} variant="caption" font="semibold" color="onBrand">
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
    </View>
  );
}

type AnswerCardProps = { workedSolution: WorkedSolution; onUnitChange: (unitId: string) => void };

export function AnswerCard({ workedSolution, onUnitChange }: AnswerCardProps) {
  const { unknown, unitId, results, sigFigsLabel, sigFigsReason } = workedSolution;
  useAnnouncement(
    `${unknown.name}: ${results.map((result) => result.distinctQuantity.speech).join(' or ')}`,
  );
  const hasSeveralResults = results.length > 1;
  const availableWidth = (useWindowDimensions().width - HORIZONTAL_PADDING) / useTotalTextScale();
  const minAnswerWidth = measureTex(results[0].equation.tex) * MIN_ANSWER_FONT_SIZE;
  // Fixed at mount, since moving the picker after a change of unit would unmount its open sheet.
  const [isPickerInHeader] = useState(
    hasSeveralResults || minAnswerWidth + UNIT_PICKER_WIDTH > availableWidth,
  );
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
    <GradientCard className="gap-0.5">
      <View className="mb-1 flex-row items-center gap-3">
        <View
          className={`flex-1 justify-between gap-x-3 ${isPickerInHeader ? 'flex-col' : 'flex-row flex-wrap'}`}
        >
          <RichText role="heading" variant="caption" font="semibold" color="onBrand">
            {hasSeveralResults ? `${unknown.name}: ${results.length} answers` : unknown.name}
          </RichText>
          <Text variant="caption" color="onBrand">
            {sigFigsLabel}
          </Text>
        </View>
        {isPickerInHeader && unitPicker}
      </View>
      {results.map((result) => (
        <View
          key={result.siValue}
          className={hasSeveralResults ? 'mb-1.5 border-b border-onBrand/20 pb-2.5' : 'mb-0'}
        >
          <Answer result={result} trailing={!isPickerInHeader && unitPicker} />
        </View>
      ))}
      <RichText variant="caption" color="onBrand">
        {sigFigsReason.rich}
      </RichText>
    </GradientCard>
  );
}
