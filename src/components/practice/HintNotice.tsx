import { memo } from 'react';
import { View } from 'react-native';

import { MathView } from '@/components/math/MathView';
import { RichText } from '@/components/math/RichText';
import { Notice } from '@/components/ui/Notice';
import { findFormula } from '@/content/formulaCatalog';
import { findMisconception } from '@/content/questionCatalog';
import { GENERIC_HINT_TEXT } from '@/domain/practice/grading/generalMisconceptions';
import type { Question } from '@/domain/practice/question';
import type { Attempt } from '@/domain/records/attempt';
import { printFormula } from '@/domain/solver/printFormula';
import { speakRichText } from '@/domain/text/speakTex';
import { useAnnouncement } from '@/hooks/useAnnouncement';

const FORMULA_FONT_SIZE = 18;

/** A blank answer shows no misconception, so its hint is the first sentence of the solution. */
function getHintText(question: Question, { answerGiven, misconceptionId }: Attempt): string {
  if (question.type === 'numeric' && !answerGiven) return question.steps[0].text;
  return findMisconception(misconceptionId ?? '')?.hintText ?? GENERIC_HINT_TEXT;
}

type HintNoticeProps = { question: Question; attempt: Attempt };

// The page renders on each keystroke of the second attempt.
export const HintNotice = memo(function HintNotice({ question, attempt }: HintNoticeProps) {
  const title = attempt.answerGiven ? 'Not quite. Try once more' : 'Try it with a hint';
  const hintText = getHintText(question, attempt);
  const steps = question.type === 'numeric' ? question.steps : [];
  // The lookup omits expression steps, which would reveal the method.
  const formulas = new Set(steps.flatMap((step) => findFormula(step.equation.formulaId) ?? []));
  useAnnouncement(`${title}. ${speakRichText(hintText)}`);

  return (
    <Notice tone="warning" icon="bulb" title={title}>
      <RichText>{hintText}</RichText>
      {[...formulas].map(printFormula).map(({ tex, speech }) => (
        <View key={tex} className="pt-1.5">
          <MathView tex={tex} label={speech} fontSize={FORMULA_FONT_SIZE} align="left" />
        </View>
      ))}
    </Notice>
  );
});
