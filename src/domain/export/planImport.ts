import {
  ENTITIES,
  type CollectionName,
  type Collections,
  type EntityRecords,
  type UserData,
} from '../records/entities';
import { isMoreAdvanced } from '../records/isMoreAdvanced';
import { settingsSchema } from '../records/settings';

export type ImportCount = { entity: CollectionName; addedCount: number; updatedCount: number };

export type ImportPlan = {
  /** The records to upsert and the settings to apply. */
  changes: UserData;
  /** One entry per collection that changes. */
  counts: ImportCount[];
  changesSettings: boolean;
};

/** Merges by identity and deletes nothing. On a conflict the more advanced record is kept. */
export function planImport(current: UserData, imported: UserData): ImportPlan {
  const counts: ImportCount[] = [];

  function selectChanges<Name extends CollectionName>(
    entity: Name,
    canAdd: (record: EntityRecords[Name]) => boolean = () => true,
  ): EntityRecords[Name][] {
    const { records, addedCount } = diffCollection(entity, current, imported, canAdd);
    if (records.length > 0) {
      counts.push({ entity, addedCount, updatedCount: records.length - addedCount });
    }
    return records;
  }

  const divergedPlanIds = findDivergedPlanIds(current, imported);
  const changes: UserData = {
    settings: { ...imported.settings, onboarded: true },
    lessonProgress: selectChanges('lessonProgress'),
    solveRecords: selectChanges('solveRecords'),
    labPresets: selectChanges('labPresets'),
    attempts: selectChanges('attempts'),
    dailySets: selectChanges('dailySets'),
    examPlans: selectChanges('examPlans'),
    // A diverged plan keeps its schedule: its tasks can become done, but none is added.
    planTasks: selectChanges('planTasks', (task) => !divergedPlanIds.has(task.planId)),
  };
  const changesSettings = settingsSchema
    .keyof()
    .options.some((key) => changes.settings[key] !== current.settings[key]);

  return { changes, counts, changesSettings };
}

/**
 * Finds the current plans that differ from the file in a field, or have a task that it lacks.
 * Any other plan lacks a task of the file only if a write failed or was interrupted.
 */
function findDivergedPlanIds(current: Collections, imported: Collections): Set<string> {
  const importedPlanTexts = new Set(imported.examPlans.map((plan) => JSON.stringify(plan)));
  const importedTaskIds = new Set(imported.planTasks.map((task) => task.id));
  const divergedPlans = current.examPlans.filter(
    (plan) =>
      !importedPlanTexts.has(JSON.stringify(plan)) ||
      current.planTasks.some((task) => task.planId === plan.id && !importedTaskIds.has(task.id)),
  );
  return new Set(divergedPlans.map((plan) => plan.id));
}

function diffCollection<Name extends CollectionName>(
  entity: Name,
  current: Collections,
  imported: Collections,
  canAdd: (record: EntityRecords[Name]) => boolean,
) {
  const { getIdentity } = ENTITIES[entity];
  const currentRecords = new Map(current[entity].map((record) => [getIdentity(record), record]));
  const changedRecords = new Map<string, EntityRecords[Name]>();
  let addedCount = 0;

  for (const record of imported[entity]) {
    const identity = getIdentity(record);
    const existing = changedRecords.get(identity) ?? currentRecords.get(identity);
    const isChange = existing ? isMoreAdvanced(entity, record, existing) : canAdd(record);
    if (!isChange) continue;
    changedRecords.set(identity, record);
    if (!existing) addedCount += 1;
  }
  return { records: Array.from(changedRecords.values()), addedCount };
}
