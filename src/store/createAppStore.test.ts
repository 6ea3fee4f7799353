import { buildAttempt, buildAttempts, buildDailySet, buildLabPreset } from '@test/builders/records';
import { createMemoryStorage } from '@test/fakes/createMemoryStorage';
import { loadUserData, openStore } from '@test/helpers/openStore';

import { seedStorage } from '../../dev/seedStorage';
import { upsertUserData, type PartialUserData } from './upsertUserData';

async function openSeededStore(data: PartialUserData = {}) {
  const storage = createMemoryStorage();
  await seedStorage(storage, data);
  storage.writes.length = 0;
  const store = await openStore(storage);
  return { storage, store, actions: store.getState() };
}

describe('records', () => {
  it('starts empty and writes nothing on a fresh install', async () => {
    const { storage, store } = await openSeededStore();
    expect(store.getState()).toMatchObject({
      isLoaded: true,
      attempts: [],
      settings: { onboarded: false },
    });
    expect(storage.items.size).toBe(0);
  });

  it('stores an entity as a JSON array under its own key', async () => {
    const { storage } = await openSeededStore({ attempts: [buildAttempt()] });
    expect([...storage.items]).toEqual([['fulcrum:v1:attempts', JSON.stringify([buildAttempt()])]]);
  });

  it('replaces the record with the same identity at its position', async () => {
    const laterSet = buildDailySet({ date: '2027-02-28' });
    const { storage, store } = await openSeededStore({
      dailySets: [buildDailySet({ state: 'inProgress' }), laterSet],
    });
    await upsertUserData(store, { dailySets: [buildDailySet({ state: 'done' })] });
    expect((await loadUserData(storage)).dailySets).toEqual([
      buildDailySet({ state: 'done' }),
      laterSet,
    ]);
  });

  it('keeps the references of entities that a change does not touch', async () => {
    const { store } = await openSeededStore({
      labPresets: [buildLabPreset()],
      settings: { theme: 'dark' },
    });
    const { labPresets, settings } = store.getState();
    await upsertUserData(store, { attempts: [buildAttempt()] });
    expect(store.getState().labPresets).toBe(labPresets);
    expect(store.getState().settings).toBe(settings);
  });

  it('keeps unknown fields and content ids when it rewrites a key', async () => {
    const futurePreset = { ...buildLabPreset({ labType: 'future-lab' }), color: 'red' };
    const { storage, store } = await openSeededStore({ labPresets: [futurePreset] });
    await upsertUserData(store, { labPresets: [buildLabPreset({ id: 'preset-2' })] });
    expect((await loadUserData(storage)).labPresets[0]).toEqual(futurePreset);
  });

  it('stores the latest state when an earlier write is slow', async () => {
    const { storage, actions } = await openSeededStore();
    const { setItem } = storage;
    jest.spyOn(storage, 'setItem').mockImplementationOnce(async (key, value) => {
      actions.updateSettings({ theme: 'light' });
      await new Promise((resolve) => setTimeout(resolve, 10));
      return setItem(key, value);
    });
    actions.updateSettings({ theme: 'dark' });
    await actions.synchronizeStorage();
    await actions.synchronizeStorage();
    expect((await loadUserData(storage)).settings.theme).toBe('light');
  });
});

describe('shards', () => {
  it('has 12,001 attempts after 12,000, a restart and one more', async () => {
    const { storage, store } = await openSeededStore({ attempts: buildAttempts(12_000) });
    await upsertUserData(store, { attempts: [buildAttempt()] });
    const { attempts } = await loadUserData(storage);
    expect(attempts).toHaveLength(12_001);
    expect(attempts.map(({ id }) => id)).toEqual(
      [...buildAttempts(12_000), buildAttempt()].map(({ id }) => id),
    );
  });

  it('starts a second key with record 501', async () => {
    const { storage, store } = await openSeededStore({ attempts: buildAttempts(500) });
    await upsertUserData(store, { attempts: [buildAttempt()] });
    expect(storage.items.get('fulcrum:v1:attempts:1')).toBe(JSON.stringify([buildAttempt()]));
  });

  it('writes one key of under 250 kB for attempt 50,000', async () => {
    const { storage, store } = await openSeededStore({ attempts: buildAttempts(49_999) });
    await upsertUserData(store, { attempts: [buildAttempt()] });
    expect(storage.writes.map(({ key }) => key)).toEqual(['fulcrum:v1:attempts:99']);
    expect(storage.writes[0].byteCount).toBeLessThan(250_000);
  });

  it('rewrites only the key of a removed record', async () => {
    const attempts = buildAttempts(1200);
    const { storage, actions } = await openSeededStore({ attempts });
    actions.removeRecords('attempts', [attempts[600].id]);
    await actions.synchronizeStorage();
    expect(storage.writes.map(({ key }) => key)).toEqual(['fulcrum:v1:attempts:1']);
    expect((await loadUserData(storage)).attempts).toHaveLength(1199);
  });

  it('loads the keys after one that became empty', async () => {
    const attempts = buildAttempts(502);
    const { storage, actions } = await openSeededStore({ attempts });
    actions.removeRecords(
      'attempts',
      attempts.slice(0, 500).map(({ id }) => id),
    );
    await actions.synchronizeStorage();
    expect((await loadUserData(storage)).attempts).toEqual(attempts.slice(500));
  });

  it('splits 500 large records over keys that stay readable', async () => {
    const attempts = buildAttempts(500).map((attempt) => ({
      ...attempt,
      answerGiven: '−'.repeat(3000),
    }));
    const { store } = await openSeededStore({ attempts });
    expect(store.getState().attempts).toHaveLength(500);
  });
});

describe('resetData', () => {
  it('removes shard and backup keys, and no key of another library', async () => {
    const { storage, store, actions } = await openSeededStore({
      attempts: buildAttempts(501),
      settings: { onboarded: true },
    });
    storage.items.set('fulcrum:v1:attempts:backup:1', '{').set('other-library', 'value');
    actions.resetData();
    await actions.synchronizeStorage();
    expect([...storage.items.keys()]).toEqual(['other-library']);
    expect(store.getState()).toMatchObject({ attempts: [], settings: { onboarded: false } });
  });

  it('cancels the queued writes and removes the one in progress', async () => {
    const { storage, store, actions } = await openSeededStore();
    const { setItem } = storage;
    jest.spyOn(storage, 'setItem').mockImplementationOnce((key, value) => {
      actions.resetData();
      return setItem(key, value);
    });
    await upsertUserData(store, { attempts: buildAttempts(1500) });
    await actions.synchronizeStorage();
    expect(storage.writes).toHaveLength(1);
    expect(storage.items.size).toBe(0);
  });

  it('keeps a change that directly follows it', async () => {
    const { storage, store, actions } = await openSeededStore({ attempts: buildAttempts(3) });
    actions.resetData();
    await upsertUserData(store, { attempts: [buildAttempt()] });
    expect((await loadUserData(storage)).attempts).toEqual([buildAttempt()]);
  });

  it('reports a failed removal and retries it with the next change', async () => {
    const { storage, store, actions } = await openSeededStore({ attempts: buildAttempts(3) });
    storage.failures.remove = true;
    actions.resetData();
    expect(await actions.synchronizeStorage()).toBe(false);
    storage.failures.remove = false;
    await upsertUserData(store, { settings: { onboarded: true } });
    expect([...storage.items.keys()]).toEqual(['fulcrum:v1:settings']);
  });
});
