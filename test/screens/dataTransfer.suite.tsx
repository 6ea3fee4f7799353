import { screen } from '@testing-library/react-native';

import { pressGuardedButton } from '@test/actions/pressGuardedButton';
import { navigateToSettings, openSettings } from '@test/actions/settingsActions';
import { pressButton, pressControl } from '@test/actions/userActions';
import { buildAttempt, buildLessonProgress } from '@test/builders/records';
import { createMemoryStorage } from '@test/fakes/createMemoryStorage';
import { createTestServices } from '@test/fakes/createTestServices';
import formatOneExport from '@test/fixtures/format-1/export.json';
import formatOneStorage from '@test/fixtures/format-1/storage.json';
import { loadUserData } from '@test/helpers/openStore';

const createSnapshotServices = () =>
  createTestServices({ storage: createMemoryStorage(formatOneStorage) });

describe('export', () => {
  it('acceptance check 11: the share sheet gets a CSV file with the five-column header', async () => {
    const { fileSharer } = await openSettings({ data: { attempts: [buildAttempt()] } });
    await pressButton(/^Export CSV/);
    expect(fileSharer.sharedFiles).toMatchObject([
      { name: 'fulcrum-2027-03-01.csv', mimeType: 'text/csv' },
    ]);
    expect(fileSharer.sharedFiles[0].text.split('\n')[0]).toBe('date,topic,question,correct,hint');
  });

  it('is disabled without data', async () => {
    await openSettings();
    expect(
      screen.getByRole('button', { name: 'Export JSON, Nothing to export yet' }),
    ).toBeDisabled();
    expect(
      screen.getByRole('button', { name: 'Export CSV, Nothing to export yet' }),
    ).toBeDisabled();
  });

  it('offers only JSON until there is an attempt', async () => {
    await openSettings({ data: { lessonProgress: [buildLessonProgress()] } });
    expect(screen.getByRole('button', { name: /^Export JSON/ })).toBeEnabled();
    expect(screen.getByRole('button', { name: /^Export CSV/ })).toBeDisabled();
  });

  it('says that it is incomplete while stored records are unreadable', async () => {
    const services = createSnapshotServices();
    services.storage.failures.read = (key) => key === 'fulcrum:v1:attempts';
    await openSettings({ services });
    await pressButton(/^Export JSON/);
    expect(screen.getByText(/This export is incomplete/)).toBeVisible();
  });

  it('reports a failure and allows another try', async () => {
    const { fileSharer } = await openSettings({ data: { attempts: [buildAttempt()] } });
    jest.spyOn(fileSharer, 'shareFile').mockRejectedValueOnce(new Error('Disk full'));
    await pressButton(/^Export JSON/);
    expect(screen.getByText(/Couldn’t export/)).toBeVisible();
    await pressButton(/^Export JSON/);
    expect(fileSharer.sharedFiles).toHaveLength(1);
  });
});

describe('import', () => {
  it('previews the additions and changes nothing when closed', async () => {
    const { filePicker, storage } = await openSettings();
    const expectedItems = new Map(storage.items);
    filePicker.setFile(JSON.stringify(formatOneExport));
    await pressButton(/^Import JSON/);
    expect(screen.getByLabelText('Practice answers: 3 new')).toBeVisible();
    await pressButton('Close');
    expect(storage.items).toEqual(expectedItems);
    expect(filePicker.cachedFileNames.size).toBe(0);
  });

  it('schedules the imported reminder on a new phone', async () => {
    const { filePicker, reminders } = await openSettings();
    filePicker.setFile(JSON.stringify(formatOneExport));
    await pressButton(/^Import JSON/);
    await pressButton('Import');
    expect(reminders.scheduledTime).toEqual({ hour: 18, minute: 30 });
  });

  it('says so when the file has nothing new', async () => {
    const { filePicker } = await openSettings({ services: createSnapshotServices() });
    filePicker.setFile(JSON.stringify(formatOneExport));
    await pressButton(/^Import JSON/);
    expect(screen.getByText('Nothing new to import')).toBeVisible();
  });

  it('names the problem with a file and accepts another', async () => {
    const { filePicker } = await openSettings();
    filePicker.setFile(JSON.stringify({ ...formatOneExport, formatVersion: 2 }));
    await pressButton(/^Import JSON/);
    expect(screen.getByText(/newer version of Fulcrum/)).toBeVisible();
    filePicker.setFile(JSON.stringify(formatOneExport));
    await pressButton('Choose another file');
    expect(screen.getByText('Import this file?')).toBeVisible();
  });

  it('shows no sheet when the picker is canceled', async () => {
    await openSettings();
    await pressButton(/^Import JSON/);
    expect(screen.queryByRole('button', { name: 'Close' })).toBeNull();
  });

  it('does not claim success when the records could not be saved', async () => {
    const { filePicker, storage } = await openSettings();
    filePicker.setFile(JSON.stringify(formatOneExport));
    storage.failures.write = true;
    await pressButton(/^Import JSON/);
    await pressButton('Import');
    expect(screen.getByText("Couldn't save")).toBeVisible();
  });
});

describe('reset', () => {
  it('deletes nothing when a double tap opens the confirmation and it is canceled', async () => {
    const { storage } = await openSettings({ data: { attempts: [buildAttempt()] } });
    await pressButton(/^Reset all data/);
    await pressButton('Delete everything');
    await pressButton('Cancel');
    expect((await loadUserData(storage)).attempts).toHaveLength(1);
  });

  it('returns to Onboarding with empty storage, after which an export restores everything', async () => {
    const { storage, fileSharer, filePicker } = await openSettings({
      services: createSnapshotServices(),
    });
    const expectedData = await loadUserData(storage);
    await pressButton(/^Export JSON/);
    await pressButton(/^Reset all data/);
    await pressGuardedButton('Delete everything');
    expect(storage.items.size).toBe(0);
    expect(fileSharer.cachedFileNames.size).toBe(0);

    await pressControl('radio', /^Middle school/);
    await pressButton('Start learning');
    await navigateToSettings();
    filePicker.setFile(fileSharer.sharedFiles[0].text);
    await pressButton(/^Import JSON/);
    await pressButton('Import');
    expect(screen.getByText('Import complete')).toBeVisible();
    expect(await loadUserData(storage)).toEqual(expectedData);
  });
});
