import { View } from 'react-native';

import { MathView } from '@/components/math/MathView';
import { RichText } from '@/components/math/RichText';
import { UnitPicker } from '@/components/quantity/UnitPicker';
import { GradientCard } from '@/components/ui/GradientCard';
import { Text } from '@/components/ui/Text';
import type { WorkedSolution } from '@/domain/solver/worked/workedSolution';
import { useAnnouncement } from '@/hooks/useAnnouncement';

const ANSWER_FONT_SIZE = 32;

type AnswerCardProps = { workedSolution: WorkedSolution; onUnitChange: (unitId: string) => void };

export function AnswerCard({ workedSolution, onUnitChange }: AnswerCardProps) {
  const { unknown, unitId, results, sigFigsLabel, sigFigsReason } = workedSolution;
  useAnnouncement(
    `${unknown.name}: ${results.map((result) => result.quantity.speech).join(' or ')}`,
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
            {index === 0 && (
              <UnitPicker
                label="Result unit"
                unitIds={unknown.allowedUnits}
                value={unitId}
                onChange={onUnitChange}
                color="onBrand"
              />
            )}
          </View>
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
            {`Before rounding: ${unrounded.plain}`}
          </RichText>
        </View>
      ))}
      <RichText variant="caption" color="onBrand">
        {sigFigsReason.rich}
      </RichText>
    </GradientCard>
  );
}
