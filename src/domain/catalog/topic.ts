import type { IconName } from '@/theme/icons';

import type { Branch } from './branches';
import type { LabType } from './labTypes';
import type { Stage } from './stages';

export type Tip = {
  id: string;
  topicId: string;
  kind: 'setup' | 'mistake' | 'check';
  /** Inline math is TeX between dollar signs. */
  text: string;
};

export type Topic = {
  id: string;
  title: string;
  stage: Stage;
  branch: Branch;
  icon: IconName;
  summary: string;
  keywords: string[];
  /** May name formulas that another topic defines. */
  formulaIds: string[];
  lessonIds: string[];
  labId: LabType | null;
  tipIds: string[];
  tips: Tip[];
};

type TopicDefinition = Omit<Topic, 'lessonIds' | 'labId' | 'tipIds' | 'tips'> & {
  labId?: LabType;
  tips: Pick<Tip, 'kind' | 'text'>[];
};

/** Derives the lesson and tip ids. A topic has one lesson, whose id equals the topic id. */
export function defineTopic(definition: TopicDefinition): Topic {
  const tips = definition.tips.map((tip, index) => ({
    ...tip,
    id: `${definition.id}-tip-${index + 1}`,
    topicId: definition.id,
  }));
  return {
    ...definition,
    lessonIds: [definition.id],
    labId: definition.labId ?? null,
    tipIds: tips.map((tip) => tip.id),
    tips,
  };
}
