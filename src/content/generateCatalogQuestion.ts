import type { Question } from '@/domain/practice/question';
import { generateQuestion } from '@/domain/practice/templates/generateQuestion';

import { findFormula } from './formulaCatalog';
import { findQuestionTemplate } from './questionCatalog';

export function generateCatalogQuestion(questionId: string, seed: string): Question {
  const template = findQuestionTemplate(questionId);
  if (!template) throw new Error(`Unknown questionId "${questionId}"`);
  return generateQuestion(template, seed, findFormula);
}
