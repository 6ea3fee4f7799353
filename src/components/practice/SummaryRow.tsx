import { useMemo } from 'react';

import { RichText } from '@/components/math/RichText';
import { ListRow } from '@/components/ui/ListRow';
import { generateCatalogQuestion } from '@/content/generateCatalogQuestion';
import type { QuestionProgress } from '@/domain/practice/sessions/practiceSession';
import { speakRichText } from '@/domain/text/speakTex';

const UNFINISHED = {
  title: 'Not finished',
  icon: 'ellipsis-horizontal',
  iconColor: 'link',
} as const;
const APPEARANCES = {
  correct: { title: 'Correct', icon: 'checkmark', iconColor: 'teal' },
  correctAfterHint: { title: 'Correct after a hint', icon: 'bulb', iconColor: 'yellow' },
  revealed: { title: 'Missed', icon: 'close', iconColor: 'coral' },
  hinted: UNFINISHED,
  unanswered: UNFINISHED,
} as const;

type SummaryRowProps = { seed: string; progress: QuestionProgress; onPress: () => void };

export function SummaryRow({ seed, progress, onPress }: SummaryRowProps) {
  const { questionId, status } = progress;
  const { prompt } = useMemo(() => generateCatalogQuestion(questionId, seed), [questionId, seed]);
  const appearance = APPEARANCES[status];
  return (
    <ListRow
      {...appearance}
      label={`${appearance.title}: ${speakRichText(prompt)}`}
      onPress={onPress}
    >
      <RichText variant="caption" color="muted" numberOfLines={2}>
        {prompt}
      </RichText>
    </ListRow>
  );
}
