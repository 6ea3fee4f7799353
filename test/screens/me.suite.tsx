import { act, screen } from '@testing-library/react-native';
import { KeyboardController, KeyboardEvents } from 'react-native-keyboard-controller';

import { pressGuardedButton } from '@test/actions/pressGuardedButton';
import { returnToForeground } from '@test/actions/returnToForeground';
import { openSettings } from '@test/actions/settingsActions';
import { openTab, pressButton, pressControl } from '@test/actions/userActions';
import { buildDailySet, buildExamPlan, buildLessonProgress } from '@test/builders/records';
import { createTestServices } from '@test/fakes/createTestServices';
import { loadUserData } from '@test/helpers/openStore';
import { advanceTime, renderApp } from '@test/rendering/renderApp';

import { placeholderAdSlot } from '../../dev/placeholderAdSlot';

describe('Me', () => {
  it('shows the stage with its finished lessons, ignoring unknown ids', async () => {
    await renderApp({
      data: {
        lessonProgress: [buildLessonProgress(), buildLessonProgress({ lessonId: 'unknown' })],
      },
    });
    await openTab('Me');
    expect(
      screen.getByRole('button', { name: /High school, 1 of \d+ lessons done/ }),
    ).toBeVisible();
  });

  it('ends the streak at midnight after a day without a finished set', async () => {
    const services = createTestServices();
    services.clock.setTime('2027-03-01T23:59:59');
    await renderApp({ services, data: { dailySets: [buildDailySet({ date: '2027-02-28' })] } });
    await openTab('Me');
    expect(screen.getByLabelText('Day streak: 1')).toBeVisible();
    services.clock.setTime('2027-03-02T00:00:00');
    await advanceTime(1000);
    expect(screen.getByLabelText('Day streak: 0')).toBeVisible();
  });

  it.each([
    ['2027-03-11', 'Next exam: Mechanics test, 10 days left, Done for today'],
    ['2027-02-28', 'Plan for a test'],
  ])('with a test on %s offers "%s"', async (testDate, expectedName) => {
    await renderApp({ data: { examPlans: [buildExamPlan({ testDate })] } });
    await openTab('Me');
    expect(screen.getByRole('button', { name: expectedName })).toBeVisible();
  });

  it('opens About', async () => {
    await renderApp();
    await openTab('Me');
    await pressButton(/^About/);
    expect(screen.getByText(/engineering or safety decisions/)).toBeVisible();
    expect(screen.getByRole('heading', { name: 'What Verified means' })).toBeVisible();
    expect(screen.getByRole('heading', { name: 'Privacy' })).toBeVisible();
  });
});

describe('Settings', () => {
  it('applies the theme and large text at once', async () => {
    await openSettings();
    await pressControl('radio', 'Dark theme');
    await pressControl('switch', 'Large text');
    expect(screen.getByText('Large text')).toHaveStyle({
      color: 'rgba(255, 255, 255, 1)',
      fontSize: 19,
    });
  });

  it('stores the stage and reduce motion', async () => {
    const { storage } = await openSettings();
    await pressControl('switch', 'Reduce motion');
    await pressButton('Stage, High school');
    await pressControl('radio', /^Intro university/);
    expect((await loadUserData(storage)).settings).toMatchObject({
      stage: 'intro-university',
      reduceMotion: true,
    });
  });

  it('reports a failed write and retries it on return to the foreground', async () => {
    const { storage } = await openSettings();
    storage.failures.write = true;
    await pressControl('switch', 'Large text');
    expect(screen.getByText("Couldn't save")).toBeVisible();
    storage.failures.write = false;
    await returnToForeground();
    expect((await loadUserData(storage)).settings.largeText).toBe(true);
  });
});

describe('reminders', () => {
  async function openWithReminder(permission: 'granted' | 'denied' | 'undetermined') {
    const services = createTestServices();
    services.reminders.permission = permission;
    await openSettings({ services, data: { settings: { reminderTime: '18:00' } } });
    return services.reminders;
  }

  it('asks for permission only once a time is set, then schedules it', async () => {
    const { reminders } = await openSettings();
    await pressButton('Daily reminder, Off');
    await pressControl('radio', '7 o’clock');
    await pressControl('radio', '30 minutes');
    expect(reminders.calls).not.toContain('requestPermission');
    await pressButton('Set reminder');
    expect(reminders.scheduledTime).toEqual({ hour: 19, minute: 30 });
    expect(screen.getByText('Every day at 7:30 PM')).toBeVisible();
  });

  it('reschedules when the time changes', async () => {
    const reminders = await openWithReminder('granted');
    await pressButton(/^Daily reminder/);
    await pressControl('radio', '12 o’clock');
    await pressControl('radio', 'AM');
    await pressButton('Set reminder');
    expect(reminders.scheduledTime).toEqual({ hour: 0, minute: 0 });
  });

  it.each([
    [/^Daily reminder/, 'Turn off reminder'],
    [/^Reset all data/, 'Delete everything'],
  ])('cancels after %s and "%s"', async (rowName, buttonName) => {
    const reminders = await openWithReminder('granted');
    expect(reminders.scheduledTime).not.toBeNull();
    await pressButton(rowName);
    await pressGuardedButton(buttonName);
    expect(reminders.scheduledTime).toBeNull();
  });

  it('links to system settings after a denial', async () => {
    const { reminders } = await openSettings();
    reminders.promptResponse = 'denied';
    await pressButton(/^Daily reminder/);
    await pressButton('Set reminder');
    await pressButton('Open system settings');
    expect(reminders.calls).toContain('openSystemSettings');
    expect(reminders.scheduledTime).toBeNull();
  });

  it('schedules and hides the banner when permission is granted in system settings', async () => {
    const reminders = await openWithReminder('denied');
    expect(screen.getByText('Notifications are off')).toBeVisible();
    reminders.permission = 'granted';
    await returnToForeground();
    expect(screen.queryByText('Notifications are off')).toBeNull();
    expect(reminders.scheduledTime).toEqual({ hour: 18, minute: 0 });
  });

  it('offers the prompt on a phone that has never shown it', async () => {
    const reminders = await openWithReminder('undetermined');
    await pressButton('Allow notifications');
    expect(reminders.scheduledTime).toEqual({ hour: 18, minute: 0 });
  });

  it('reports a scheduling failure', async () => {
    const reminders = await openWithReminder('undetermined');
    jest.spyOn(reminders, 'scheduleDaily').mockRejectedValue(new Error('Scheduler failure'));
    await pressButton('Allow notifications');
    expect(screen.getByText('Couldn’t set the reminder')).toBeVisible();
  });
});

describe('a press on the reminder', () => {
  it('opens Practice while the app runs', async () => {
    const { services } = await renderApp();
    act(services.reminders.pressNotification);
    await advanceTime();
    expect(screen.getByRole('tab', { name: 'Practice' })).toBeSelected();
  });

  it('opens Practice when it launches the app', async () => {
    const services = createTestServices();
    services.reminders.pressNotification();
    await renderApp({ services });
    expect(screen.getByRole('tab', { name: 'Practice' })).toBeSelected();
  });
});

describe('ad banner', () => {
  const renderWithAd = () =>
    renderApp({ services: createTestServices({ adSlot: placeholderAdSlot }) });

  function emitKeyboardEvent(eventName: 'keyboardWillShow' | 'keyboardWillHide') {
    for (const [name, listener] of jest.mocked(KeyboardEvents.addListener).mock.calls) {
      if (name === eventName) act(() => listener(KeyboardController.state()));
    }
  }

  it('is mounted in every tab except Labs', async () => {
    await renderWithAd();
    const tabsWithAd = [];
    for (const tab of ['Learn', 'Solver', 'Labs', 'Practice', 'Me'] as const) {
      await openTab(tab);
      if (screen.queryByText('Ad placeholder', { includeHiddenElements: true })) {
        tabsWithAd.push(tab);
      }
    }
    expect(tabsWithAd).toEqual(['Learn', 'Solver', 'Practice', 'Me']);
  });

  it('is hidden from when the keyboard opens until it starts to close', async () => {
    await renderWithAd();
    emitKeyboardEvent('keyboardWillShow');
    expect(screen.queryByText('Ad placeholder')).toBeNull();
    emitKeyboardEvent('keyboardWillHide');
    expect(screen.getByText('Ad placeholder')).toBeVisible();
  });
});
