import type { UserData } from './entities';
import { DEFAULT_SETTINGS } from './settings';

export function createEmptyUserData(): UserData {
  return {
    settings: DEFAULT_SETTINGS,
    lessonProgress: [],
    solveRecords: [],
    labPresets: [],
    attempts: [],
    dailySets: [],
    examPlans: [],
    planTasks: [],
  };
}
