import { COLLECTION_NAMES, type Collections } from '../records/entities';

/** Settings and unstarted daily sets exist without any work by the learner, so they do not count. */
export function hasExportableData(data: Collections): boolean {
  return COLLECTION_NAMES.some((entity) =>
    entity === 'dailySets'
      ? data.dailySets.some((dailySet) => dailySet.state !== 'notStarted')
      : data[entity].length > 0,
  );
}
