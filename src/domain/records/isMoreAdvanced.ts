import { DAILY_SET_STATES } from './dailySet';
import type { EntityName, EntityRecords } from './entities';

type Comparators = {
  [Name in EntityName]?: (candidate: EntityRecords[Name], current: EntityRecords[Name]) => boolean;
};

const COMPARATORS: Comparators = {
  dailySets: (candidate, current) =>
    DAILY_SET_STATES.indexOf(candidate.state) > DAILY_SET_STATES.indexOf(current.state),
  planTasks: (candidate, current) => candidate.done && !current.done,
};

/** Whether `candidate` should replace `current`, a record with the same identity. */
export function isMoreAdvanced<Name extends EntityName>(
  entity: Name,
  candidate: EntityRecords[Name],
  current: EntityRecords[Name],
): boolean {
  return COMPARATORS[entity]?.(candidate, current) ?? false;
}
