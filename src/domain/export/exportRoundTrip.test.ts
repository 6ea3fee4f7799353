import fc from 'fast-check';

import { upsertUserData } from '@/store/upsertUserData';
import { buildExamPlan, buildPlanTask, buildUserData } from '@test/builders/records';
import { userDataArbitrary } from '@test/builders/userDataArbitrary';
import { createMemoryStorage } from '@test/fakes/createMemoryStorage';
import formatOneExport from '@test/fixtures/format-1/export.json';
import formatOneStorage from '@test/fixtures/format-1/storage.json';
import { importExportText } from '@test/helpers/importExportText';
import { loadUserData, openStore } from '@test/helpers/openStore';

import { formatJsonExport } from './formatJsonExport';

it('restores every record after export, reset and import', async () => {
  await fc.assert(
    fc.asyncProperty(userDataArbitrary, async (data) => {
      const storage = createMemoryStorage();
      const store = await openStore(storage);
      await upsertUserData(store, data);
      const text = formatJsonExport(store.getState(), new Date(0));

      store.getState().resetData();
      await store.getState().synchronizeStorage();
      expect(storage.items.size).toBe(0);

      await importExportText(store, text);
      expect(await loadUserData(storage)).toEqual(data);
    }),
    { seed: 1, numRuns: 60 },
  );
});

it('changes nothing when a file is imported twice', async () => {
  await fc.assert(
    fc.asyncProperty(userDataArbitrary, userDataArbitrary, async (localData, importedData) => {
      const storage = createMemoryStorage();
      const store = await openStore(storage);
      const text = formatJsonExport(importedData, new Date(0));
      await upsertUserData(store, localData);
      await importExportText(store, text);
      const expectedItems = new Map(storage.items);

      expect(await importExportText(store, text)).toMatchObject({
        counts: [],
        changesSettings: false,
      });
      expect(storage.items).toEqual(expectedItems);
    }),
    { seed: 1, numRuns: 30 },
  );
});

it('completes an import whose plan was saved without its tasks', async () => {
  const data = buildUserData({ examPlans: [buildExamPlan()], planTasks: [buildPlanTask()] });
  const text = formatJsonExport(data, new Date(0));
  const storage = createMemoryStorage();
  storage.failures.write = (key) => key === 'fulcrum:v1:planTasks';
  await importExportText(await openStore(storage), text);

  storage.failures.write = false;
  await importExportText(await openStore(storage), text);
  expect(await loadUserData(storage)).toEqual(data);
});

// Learners' phones and backups hold these formats. Never regenerate the fixtures.
describe('format 1', () => {
  const { app, formatVersion, exportedAt, ...expectedData } = formatOneExport;

  it('loads every record of the storage snapshot', async () => {
    expect(await loadUserData(createMemoryStorage(formatOneStorage))).toEqual(expectedData);
  });

  it('imports every record of the export', async () => {
    const storage = createMemoryStorage();
    await importExportText(await openStore(storage), JSON.stringify(formatOneExport));
    expect(await loadUserData(storage)).toEqual(expectedData);
  });

  it('exports all eight entities with formatVersion 1', async () => {
    const data = await loadUserData(createMemoryStorage(formatOneStorage));
    const document = JSON.parse(formatJsonExport(data, new Date(exportedAt)));
    expect(document).toEqual({ app, formatVersion, exportedAt, ...expectedData });
  });
});
