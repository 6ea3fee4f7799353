import type { Attempt } from '@/domain/records/attempt';
import type { DailySet } from '@/domain/records/dailySet';
import type { UserData } from '@/domain/records/entities';
import type { ExamPlan } from '@/domain/records/examPlan';
import type { LabPreset } from '@/domain/records/labPreset';
import type { LessonProgress } from '@/domain/records/lessonProgress';
import type { PlanTask } from '@/domain/records/planTask';
import { DEFAULT_SETTINGS } from '@/domain/records/settings';
import type { SolveRecord } from '@/domain/records/solveRecord';
import type { PartialUserData } from '@/store/upsertUserData';

const TIMESTAMP = '2027-02-27T12:00:00.000Z';
const TOPIC_ID = 'constant-acceleration';

function createBuilder<EntityRecord>(defaults: EntityRecord) {
  return (overrides: Partial<EntityRecord> = {}): EntityRecord => ({ ...defaults, ...overrides });
}

export const buildLessonProgress = createBuilder<LessonProgress>({
  lessonId: TOPIC_ID,
  completedAt: TIMESTAMP,
});

export const buildSolveRecord = createBuilder<SolveRecord>({
  id: 'solve-1',
  formulaId: 'average-speed',
  inputs: [
    { symbol: 'd', value: 100, unitId: 'm', text: '100' },
    { symbol: 't', value: 12.5, unitId: 's', text: '12.50' },
  ],
  unknown: 'v',
  result: 8,
  roots: [8],
  resultUnit: 'm/s',
  sigFigs: 3,
  createdAt: TIMESTAMP,
});

export const buildLabPreset = createBuilder<LabPreset>({
  id: 'preset-1',
  labType: 'projectile',
  name: 'Moon shot',
  params: { speed: 20, angleDegrees: 45, height: 0, gravity: 1.62 },
  createdAt: TIMESTAMP,
});

export const buildAttempt = createBuilder<Attempt>({
  id: 'attempt-1',
  questionId: `${TOPIC_ID}/braking-distance`,
  topicId: TOPIC_ID,
  correct: true,
  answerGiven: '12.5 m/s',
  hintShown: false,
  misconceptionId: null,
  seed: '2027-02-27high-school',
  createdAt: TIMESTAMP,
});

export const buildDailySet = createBuilder<DailySet>({
  date: '2027-02-27',
  stage: 'high-school',
  seed: '2027-02-27high-school',
  questionIds: [`${TOPIC_ID}/braking-distance`],
  state: 'done',
});

export const buildExamPlan = createBuilder<ExamPlan>({
  id: 'plan-1',
  name: 'Mechanics test',
  testDate: '2027-03-11',
  topicIds: [TOPIC_ID],
  dailyMinutes: 30,
  createdAt: TIMESTAMP,
});

export const buildPlanTask = createBuilder<PlanTask>({
  id: 'task-1',
  planId: 'plan-1',
  date: '2027-03-01',
  topicId: TOPIC_ID,
  kind: 'lesson',
  done: false,
});

/** Returns attempts one minute apart, oldest first, whose ids are as long as a UUID. */
export function buildAttempts(count: number): Attempt[] {
  return Array.from({ length: count }, (_, index) =>
    buildAttempt({
      id: `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`,
      createdAt: new Date(Date.parse(TIMESTAMP) - (count - index) * 60_000).toISOString(),
    }),
  );
}

/** Returns the data of an onboarded learner who has only the given records. */
export function buildUserData(data: PartialUserData = {}): UserData {
  return {
    lessonProgress: [],
    solveRecords: [],
    labPresets: [],
    attempts: [],
    dailySets: [],
    examPlans: [],
    planTasks: [],
    ...data,
    settings: { ...DEFAULT_SETTINGS, onboarded: true, ...data.settings },
  };
}
