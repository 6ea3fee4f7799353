import { STAGES } from '@/domain/catalog/stages';
import { generalMisconceptions } from '@/domain/practice/grading/generalMisconceptions';
import type { Misconception } from '@/domain/practice/question';
import type { QuestionSet } from '@/domain/practice/templates/questionSet';
import { listMisconceptions, listTemplates } from '@/domain/practice/templates/questionTemplate';

import { createIdLookup } from './createIdLookup';
import { curriculum } from './curriculum';
import { questionSets as registeredSets } from './generated/questionSets';

export const questionSets: QuestionSet[] = registeredSets;

export const questionTemplates = STAGES.flatMap((stage) =>
  questionSets
    .filter((questionSet) => curriculum[stage].includes(questionSet.topicId))
    .flatMap((questionSet) => listTemplates(questionSet, stage)),
);

export const findQuestionTemplate = createIdLookup(questionTemplates);

export const findMisconception = createIdLookup<Misconception>([
  ...Object.values(generalMisconceptions),
  ...questionSets.flatMap(listMisconceptions),
]);
