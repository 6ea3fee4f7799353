import fc from 'fast-check';

import { STAGES } from '@/domain/catalog/stages';
import { DAILY_SET_STATES } from '@/domain/records/dailySet';
import {
  ENTITIES,
  type CollectionName,
  type EntityRecords,
  type UserData,
} from '@/domain/records/entities';
import { PLAN_TASK_KINDS } from '@/domain/records/planTask';
import { THEME_PREFERENCES } from '@/domain/records/settings';

const id = fc.uuid();
const contentId = fc.string({ minLength: 1 });
const text = fc.string({ unit: 'binary', minLength: 1 });
const flag = fc.boolean();
const stage = fc.constantFrom(...STAGES);
// Adding 0 turns -0, which JSON prints as 0, into 0.
const number = fc.double({ noNaN: true, noDefaultInfinity: true }).map((value) => value + 0);
const sigFigs = fc.integer({ min: 1, max: 15 });
const timestamp = fc
  .date({ min: new Date('2020-01-01'), max: new Date('2040-01-01'), noInvalidDate: true })
  .map((date) => date.toISOString());
const dateKey = timestamp.map((value) => value.slice(0, 10));

const solveInput = fc.record(
  { symbol: contentId, value: number, unitId: contentId, text, sigFigs },
  { requiredKeys: ['symbol', 'value', 'unitId', 'text'] },
);
const solveFields = {
  id,
  inputs: fc.array(solveInput),
  unknown: contentId,
  result: number,
  roots: fc.array(number),
  resultUnit: contentId,
  sigFigs,
  createdAt: timestamp,
};

function createCollection<Name extends CollectionName>(
  entity: Name,
  record: fc.Arbitrary<EntityRecords[Name]>,
) {
  return fc.uniqueArray(record, { selector: ENTITIES[entity].getIdentity });
}

export const userDataArbitrary: fc.Arbitrary<UserData> = fc.record({
  settings: fc.record({
    stage,
    theme: fc.constantFrom(...THEME_PREFERENCES),
    largeText: flag,
    reduceMotion: flag,
    reminderTime: fc.constantFrom(null, '00:00', '07:05', '23:59'),
    onboarded: fc.constant(true),
  }),
  lessonProgress: createCollection(
    'lessonProgress',
    fc.record({ lessonId: contentId, completedAt: timestamp }),
  ),
  solveRecords: createCollection(
    'solveRecords',
    fc.oneof(
      fc.record({ ...solveFields, formulaId: contentId }),
      fc.record({ ...solveFields, equationSetId: contentId }),
    ),
  ),
  labPresets: createCollection(
    'labPresets',
    fc.record({
      id,
      labType: contentId,
      name: text,
      params: fc.dictionary(contentId, number),
      createdAt: timestamp,
    }),
  ),
  attempts: createCollection(
    'attempts',
    fc.record({
      id,
      questionId: contentId,
      topicId: contentId,
      correct: flag,
      answerGiven: text,
      hintShown: flag,
      misconceptionId: fc.option(contentId),
      seed: text,
      createdAt: timestamp,
    }),
  ),
  dailySets: createCollection(
    'dailySets',
    fc.record({
      date: dateKey,
      stage,
      seed: text,
      questionIds: fc.array(contentId),
      state: fc.constantFrom(...DAILY_SET_STATES),
    }),
  ),
  examPlans: createCollection(
    'examPlans',
    fc.record({
      id,
      name: text,
      testDate: dateKey,
      topicIds: fc.array(contentId),
      dailyMinutes: fc.integer({ min: 5, max: 240 }),
      createdAt: timestamp,
    }),
  ),
  planTasks: createCollection(
    'planTasks',
    fc.record({
      id,
      planId: id,
      date: dateKey,
      topicId: contentId,
      kind: fc.constantFrom(...PLAN_TASK_KINDS),
      done: flag,
    }),
  ),
});
