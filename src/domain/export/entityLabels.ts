import type { EntityName } from '../records/entities';

export const ENTITY_LABELS: Record<EntityName, string> = {
  settings: 'Settings',
  lessonProgress: 'Finished lessons',
  solveRecords: 'Saved solutions',
  labPresets: 'Lab presets',
  attempts: 'Practice answers',
  dailySets: 'Daily sets',
  examPlans: 'Exam plans',
  planTasks: 'Plan tasks',
};
