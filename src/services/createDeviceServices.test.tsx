import { setStringAsync } from 'expo-clipboard';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import * as Notifications from 'expo-notifications';
import { shareAsync } from 'expo-sharing';
import { Linking, Platform } from 'react-native';

import { buildAttempts } from '@test/builders/records';
import { loadUserData } from '@test/helpers/openStore';

import { seedStorage } from '../../dev/seedStorage';
import { createDeviceServices } from './createDeviceServices';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(async () => ({ status: 'denied' })),
  requestPermissionsAsync: jest.fn(async () => ({ status: 'granted' })),
  scheduleNotificationAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  getLastNotificationResponse: jest.fn(() => null),
  clearLastNotificationResponse: jest.fn(),
}));

const PRESS_RESPONSE = { actionIdentifier: 'default' } as Notifications.NotificationResponse;

const { storage, reminders, fileSharer, filePicker, clipboard } = createDeviceServices();
const notifications = jest.mocked(Notifications);

beforeEach(() => jest.clearAllMocks());

it('stores and reloads sharded records through AsyncStorage', async () => {
  await seedStorage(storage, { attempts: buildAttempts(501) });
  expect((await loadUserData(storage)).attempts).toHaveLength(501);
});

it('copies text to the system clipboard', async () => {
  await clipboard.copyText('v = 20 m/s');
  expect(setStringAsync).toHaveBeenCalledWith('v = 20 m/s');
});

describe('reminders', () => {
  it('reads the permission without prompting', async () => {
    expect(await reminders.getPermission()).toBe('denied');
    expect(notifications.requestPermissionsAsync).not.toHaveBeenCalled();
  });

  it('creates a channel before the prompt, on Android only', async () => {
    expect(await reminders.requestPermission()).toBe('granted');
    const [promptOrder] = notifications.requestPermissionsAsync.mock.invocationCallOrder;
    const channelOrders = notifications.setNotificationChannelAsync.mock.invocationCallOrder;
    expect(channelOrders.map((order) => order < promptOrder)).toEqual(
      Platform.OS === 'android' ? [true] : [],
    );
  });

  it('schedules a daily trigger', async () => {
    await reminders.scheduleDaily({ hour: 7, minute: 30 });
    const [[{ trigger }]] = notifications.scheduleNotificationAsync.mock.calls;
    expect(trigger).toEqual({ type: 'daily', hour: 7, minute: 30, channelId: 'study-reminders' });
  });

  it('schedules, reschedules and cancels the same identifier', async () => {
    await reminders.scheduleDaily({ hour: 7, minute: 30 });
    await reminders.scheduleDaily({ hour: 18, minute: 0 });
    await reminders.cancelDaily();
    const identifiers = notifications.scheduleNotificationAsync.mock.calls.map(
      ([request]) => request.identifier,
    );
    expect(identifiers).toEqual(['daily-reminder', 'daily-reminder']);
    expect(notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith('daily-reminder');
  });

  it('reports a press while the app runs', () => {
    const listener = jest.fn();
    reminders.subscribeToPress(listener);
    const [[emitResponse]] = notifications.addNotificationResponseReceivedListener.mock.calls;
    emitResponse(PRESS_RESPONSE);
    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('reports and clears the press that launched the app', () => {
    const listener = jest.fn();
    notifications.getLastNotificationResponse.mockReturnValueOnce(PRESS_RESPONSE);
    reminders.subscribeToPress(listener);
    expect(listener).toHaveBeenCalledTimes(1);
    expect(notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
  });

  it('opens the system settings', async () => {
    await reminders.openSystemSettings();
    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });
});

describe('files', () => {
  it('overwrites an earlier export of the same name', async () => {
    await fileSharer.shareFile({
      name: 'export.csv',
      mimeType: 'text/csv',
      text: 'earlier export',
    });
    await fileSharer.shareFile({ name: 'export.csv', mimeType: 'text/csv', text: 'later' });
    expect(await new File(Paths.cache, 'exports', 'export.csv').text()).toBe('later');
  });

  it('shares the cached file with its type', async () => {
    await fileSharer.shareFile({ name: 'export.csv', mimeType: 'text/csv', text: '' });
    const file = new File(Paths.cache, 'exports', 'export.csv');
    expect(shareAsync).toHaveBeenLastCalledWith(file.uri, {
      mimeType: 'text/csv',
      UTI: 'public.comma-separated-values-text',
    });
  });

  it('takes a picked file’s size and text from its cached copy', async () => {
    const file = new File(Paths.cache, 'picked');
    file.write('{"µ":1}');
    jest.mocked(getDocumentAsync).mockResolvedValue({
      canceled: false,
      assets: [{ name: 'backup.json', uri: file.uri, size: 0, lastModified: 0 }],
    });
    const pickedFile = await filePicker.pickFile();
    expect(pickedFile).toMatchObject({ name: 'backup.json', sizeInBytes: 8 });
    expect(await pickedFile?.readText()).toBe('{"µ":1}');
  });

  it('removes exported and picked files, and no other cached file', async () => {
    await fileSharer.shareFile({ name: 'export.csv', mimeType: 'text/csv', text: '' });
    const files = ['exports/export.csv', 'DocumentPicker/backup.json', 'font.ttf'].map(
      (path) => new File(Paths.cache, path),
    );
    files.slice(1).forEach((file) => file.create({ intermediates: true }));
    await fileSharer.removeCachedFiles();
    await filePicker.removeCachedFiles();
    expect(files.map((file) => file.exists)).toEqual([false, false, true]);
  });

  it('succeeds in removing cached files when there are none', async () => {
    await fileSharer.removeCachedFiles();
    await expect(fileSharer.removeCachedFiles()).resolves.toBeUndefined();
  });

  it('returns null when the picker is canceled', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
    expect(await filePicker.pickFile()).toBeNull();
  });
});
