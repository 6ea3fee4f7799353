import type { Stage } from '@/domain/catalog/stages';

import type { Misconception } from '../question';
import type { ChoiceDefinition, NumericDefinition, QuestionSet } from './questionSet';

export type TemplateIdentity = { id: string; topicId: string; stage: Stage };
export type NumericTemplate = NumericDefinition & TemplateIdentity;
export type ChoiceTemplate = ChoiceDefinition & TemplateIdentity;
export type QuestionTemplate = NumericTemplate | ChoiceTemplate;

export function isNumericTemplate(template: QuestionTemplate): template is NumericTemplate {
  return 'steps' in template;
}

/** Returns the stored form of a template id or misconception id. */
export function qualifyId(topicId: string, localId: string): string {
  return `${topicId}/${localId}`;
}

export function listTemplates(questionSet: QuestionSet, stage: Stage): QuestionTemplate[] {
  const { topicId } = questionSet;
  return questionSet.templates.map((definition) => ({
    ...definition,
    id: qualifyId(topicId, definition.id),
    topicId,
    stage,
  }));
}

export function listMisconceptions({ topicId, misconceptions }: QuestionSet): Misconception[] {
  return Object.entries(misconceptions).map(([localId, { title, hint }]) => ({
    id: qualifyId(topicId, localId),
    topicId,
    title,
    hintText: hint,
  }));
}
