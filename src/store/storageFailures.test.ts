import fc from 'fast-check';

import { buildAttempt, buildAttempts, buildDailySet, buildLabPreset } from '@test/builders/records';
import { createMemoryStorage } from '@test/fakes/createMemoryStorage';
import { loadUserData, openFailingStore, openStore } from '@test/helpers/openStore';

import { seedStorage } from '../../dev/seedStorage';
import { upsertUserData } from './upsertUserData';

const ATTEMPTS_KEY = 'fulcrum:v1:attempts';
const BACKUP_KEY = 'fulcrum:v1:attempts:backup:1';
const newAttempt = buildAttempt({ id: 'new' });

describe('a failed write', () => {
  it('keeps the state in memory and counts each failure', async () => {
    const { store } = await openFailingStore('write');
    await upsertUserData(store, { attempts: [buildAttempt()] });
    await upsertUserData(store, { attempts: [newAttempt] });
    expect(store.getState()).toMatchObject({
      attempts: [buildAttempt(), newAttempt],
      saveFailureCount: 2,
    });
  });

  it('is retried with the next change to any entity', async () => {
    const { storage, store } = await openFailingStore('write');
    await upsertUserData(store, { attempts: [newAttempt] });
    storage.failures.write = false;
    await upsertUserData(store, { settings: { theme: 'dark' } });
    expect((await loadUserData(storage)).attempts).toEqual([newAttempt]);
  });

  it('does not block other keys', async () => {
    const { storage, store } = await openFailingStore('write');
    storage.failures.write = (key) => key === ATTEMPTS_KEY;
    await upsertUserData(store, { attempts: [newAttempt], labPresets: [buildLabPreset()] });
    expect([...storage.items.keys()]).toEqual(['fulcrum:v1:labPresets']);
  });
});

describe.each(['read', 'listKeys'] as const)('a failed %s at start', (operation) => {
  it('loads as empty without reporting a failure', async () => {
    const { store } = await openFailingStore(operation, { attempts: buildAttempts(3) });
    expect(store.getState()).toMatchObject({ isLoaded: true, attempts: [], saveFailureCount: 0 });
  });

  it('fails the write and leaves the stored text intact while it persists', async () => {
    const { storage, store } = await openFailingStore(operation, { attempts: buildAttempts(3) });
    await upsertUserData(store, { attempts: [newAttempt] });
    expect(store.getState().saveFailureCount).toBe(1);
    expect([...storage.items]).toEqual([[ATTEMPTS_KEY, JSON.stringify(buildAttempts(3))]]);
  });

  it('merges the stored records before the next write', async () => {
    const { storage, store } = await openFailingStore(operation, { attempts: buildAttempts(700) });
    storage.failures[operation] = false;
    await upsertUserData(store, { attempts: [newAttempt] });
    expect(store.getState().attempts).toHaveLength(701);
    expect((await loadUserData(storage)).attempts).toEqual([...buildAttempts(700), newAttempt]);
  });

  it('keeps the stored settings that were not changed meanwhile', async () => {
    const { storage, store } = await openFailingStore(operation, {
      settings: { stage: 'middle-school', reminderTime: '07:30' },
    });
    await upsertUserData(store, { settings: { stage: 'high-school' } });
    storage.failures[operation] = false;
    await store.getState().synchronizeStorage();
    expect((await loadUserData(storage)).settings).toMatchObject({
      stage: 'high-school',
      reminderTime: '07:30',
    });
  });

  it('does not let Onboarding overwrite the stored settings', async () => {
    const settings = { stage: 'intro-university', theme: 'dark', onboarded: true } as const;
    const { storage, store } = await openFailingStore(operation, { settings });
    storage.failures[operation] = false;
    store.getState().completeOnboarding('middle-school');
    await store.getState().synchronizeStorage();
    expect(store.getState().settings).toMatchObject(settings);
    expect((await loadUserData(storage)).settings).toMatchObject(settings);
  });

  it('uses the stage from Onboarding while it persists', async () => {
    const { store } = await openFailingStore(operation, { settings: { onboarded: true } });
    store.getState().completeOnboarding('middle-school');
    await store.getState().synchronizeStorage();
    expect(store.getState().settings).toMatchObject({ stage: 'middle-school', onboarded: true });
  });

  it('does not replace a finished daily set with a regenerated one', async () => {
    const { storage, store } = await openFailingStore(operation, {
      dailySets: [buildDailySet({ state: 'done' })],
    });
    storage.failures[operation] = false;
    await upsertUserData(store, { dailySets: [buildDailySet({ state: 'notStarted' })] });
    expect((await loadUserData(storage)).dailySets).toEqual([buildDailySet({ state: 'done' })]);
  });
});

it('retries a failed read once before it finishes loading', async () => {
  const storage = createMemoryStorage();
  await seedStorage(storage, { settings: { onboarded: true } });
  storage.failures.read = jest.fn(() => false).mockReturnValueOnce(true);
  expect((await loadUserData(storage)).settings.onboarded).toBe(true);
});

it('does not overwrite a key that reads as missing after a failed read', async () => {
  const { storage, store } = await openFailingStore('read', { attempts: buildAttempts(3) });
  jest.spyOn(storage, 'getItem').mockResolvedValue(null);
  await upsertUserData(store, { attempts: [newAttempt] });
  expect(storage.items.get(ATTEMPTS_KEY)).toBe(JSON.stringify(buildAttempts(3)));
});

describe('unusable stored text', () => {
  it.each(['[{"id":', '', 'null', '42', '{"id":"a"}', '"text"', '[null]', '[{"id":"a"}]'])(
    'loads %j as empty and backs it up before rewriting the key',
    async (text) => {
      const storage = createMemoryStorage({ [ATTEMPTS_KEY]: text });
      await upsertUserData(await openStore(storage), { attempts: [newAttempt] });
      expect(storage.items.get(BACKUP_KEY)).toBe(text);
      expect((await loadUserData(storage)).attempts).toEqual([newAttempt]);
    },
  );

  it('loads the valid records beside an invalid one', async () => {
    const text = JSON.stringify([{ ...buildAttempt(), correct: 'yes' }, newAttempt]);
    const storage = createMemoryStorage({ [ATTEMPTS_KEY]: text });
    expect((await loadUserData(storage)).attempts).toEqual([newAttempt]);
  });

  it('does not overwrite an earlier backup', async () => {
    const storage = createMemoryStorage({ [ATTEMPTS_KEY]: 'second', [BACKUP_KEY]: 'first' });
    await upsertUserData(await openStore(storage), { attempts: [newAttempt] });
    expect(Object.fromEntries(storage.items)).toMatchObject({
      [BACKUP_KEY]: 'first',
      'fulcrum:v1:attempts:backup:2': 'second',
    });
  });

  it('is not overwritten while its backup fails', async () => {
    const storage = createMemoryStorage({ [ATTEMPTS_KEY]: '[{' });
    storage.failures.write = (key) => key === BACKUP_KEY;
    expect(await upsertUserData(await openStore(storage), { attempts: [newAttempt] })).toBe(false);
    expect(storage.items.get(ATTEMPTS_KEY)).toBe('[{');
  });
});

describe('a record with a copy in two keys', () => {
  const text = JSON.stringify([newAttempt]);
  const items = { [ATTEMPTS_KEY]: text, [`${ATTEMPTS_KEY}:1`]: text };

  it('is removed from both', async () => {
    const storage = createMemoryStorage(items);
    const { removeRecords, synchronizeStorage } = (await openStore(storage)).getState();
    removeRecords('attempts', [newAttempt.id]);
    await synchronizeStorage();
    expect(storage.items.size).toBe(0);
  });

  it('is removed from a key that becomes readable after the removal', async () => {
    const storage = createMemoryStorage(items);
    storage.failures.read = (key) => key === ATTEMPTS_KEY;
    const { removeRecords, synchronizeStorage } = (await openStore(storage)).getState();
    removeRecords('attempts', [newAttempt.id]);
    await synchronizeStorage();
    storage.failures.read = false;
    await synchronizeStorage();
    expect(storage.items.size).toBe(0);
  });
});

it('loses no saved record under any sequence of failures and restarts', async () => {
  const failingKeys = fc.subarray([ATTEMPTS_KEY, `${ATTEMPTS_KEY}:1`, `${ATTEMPTS_KEY}:2`]);
  const stepArbitrary = fc.record({
    unreadableKeys: failingKeys,
    unwritableKeys: failingKeys,
    isListingFailing: fc.constantFrom(false, false, true),
    isRestart: fc.boolean(),
    attemptCount: fc.constantFrom(1, 150, 300),
  });
  const attemptPool = buildAttempts(8 * 300);

  await fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, { minLength: 3, maxLength: 8 }), async (steps) => {
      const storage = createMemoryStorage();
      const unusedAttempts = [...attemptPool];
      const savedIds = new Set<string>();
      let store = await openStore(storage);
      for (const step of steps) {
        storage.failures.read = (key) => step.unreadableKeys.includes(key);
        storage.failures.write = (key) => step.unwritableKeys.includes(key);
        storage.failures.listKeys = step.isListingFailing;
        if (step.isRestart) store = await openStore(storage);
        const isSaved = await upsertUserData(store, {
          attempts: unusedAttempts.splice(0, step.attemptCount),
        });
        if (isSaved) store.getState().attempts.forEach(({ id }) => savedIds.add(id));
      }

      const { attempts } = await loadUserData(
        createMemoryStorage(Object.fromEntries(storage.items)),
      );
      attempts.forEach(({ id }) => savedIds.delete(id));
      expect(savedIds.size).toBe(0);
    }),
    { seed: 1, numRuns: 60 },
  );
});
