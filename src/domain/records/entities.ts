import type { z } from 'zod';

import { attemptSchema, type Attempt } from './attempt';
import { dailySetSchema, type DailySet } from './dailySet';
import { examPlanSchema, type ExamPlan } from './examPlan';
import { labPresetSchema, type LabPreset } from './labPreset';
import { lessonProgressSchema, type LessonProgress } from './lessonProgress';
import { planTaskSchema, type PlanTask } from './planTask';
import { settingsSchema, type Settings } from './settings';
import { solveRecordSchema, type SolveRecord } from './solveRecord';

export type EntityRecords = {
  settings: Settings;
  lessonProgress: LessonProgress;
  solveRecords: SolveRecord;
  labPresets: LabPreset;
  attempts: Attempt;
  dailySets: DailySet;
  examPlans: ExamPlan;
  planTasks: PlanTask;
};

export type EntityName = keyof EntityRecords;

/** Every entity except the Settings singleton. */
export type CollectionName = Exclude<EntityName, 'settings'>;

export type Collections = { [Name in CollectionName]: EntityRecords[Name][] };

export type UserData = Collections & { settings: Settings };

type EntityDefinition<EntityRecord> = {
  /** Validates only. Callers keep the input value, so that unknown fields are preserved. */
  schema: z.ZodType<EntityRecord>;
  /** Returns the value that is unique among the entity's records. */
  getIdentity: (record: EntityRecord) => string;
};

export const FORMAT_VERSION = 1;

const getId = (record: { id: string }) => record.id;

export const ENTITIES: { [Name in EntityName]: EntityDefinition<EntityRecords[Name]> } = {
  settings: { schema: settingsSchema, getIdentity: () => 'settings' },
  lessonProgress: { schema: lessonProgressSchema, getIdentity: (record) => record.lessonId },
  solveRecords: { schema: solveRecordSchema, getIdentity: getId },
  labPresets: { schema: labPresetSchema, getIdentity: getId },
  attempts: { schema: attemptSchema, getIdentity: getId },
  dailySets: { schema: dailySetSchema, getIdentity: (record) => record.date },
  examPlans: { schema: examPlanSchema, getIdentity: getId },
  planTasks: { schema: planTaskSchema, getIdentity: getId },
};

export const ENTITY_NAMES = Object.keys(ENTITIES) as EntityName[];

export const COLLECTION_NAMES = ENTITY_NAMES.filter((name) => name !== 'settings');
