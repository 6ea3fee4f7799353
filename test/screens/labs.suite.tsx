import { advanceFrames, layOutLab, measureLabCommitRate, openLab } from '@test/actions/labActions';
import { enterText, openTab, pressButton, pressControl } from '@test/actions/userActions';
import { buildLabPreset } from '@test/builders/records';
import { advanceTime, renderApp, restartApp } from '@test/rendering/renderApp';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, AppState, Dimensions } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import type { LabPreset } from '@/domain/records/labPreset';

/** Long enough for a command to reach the UI thread and for its report to return. */
const COMMAND_DELAY_MS = 48;

async function openPausedLab(title: string, labPresets: LabPreset[] = []) {
  const app = await renderApp({ data: { settings: { reduceMotion: true }, labPresets } });
  await openLab(title);
  return app;
}

async function pressAndWait(name: string) {
  await pressButton(name);
  await advanceFrames(COMMAND_DELAY_MS);
}

async function typeValue(label: string, text: string) {
  await pressButton(`Type ${label.toLowerCase()}`);
  await enterText(`${label} value`, text);
  await pressAndWait('Set value');
}

function getDisplayedTime(): number {
  return parseFloat(screen.getByLabelText(/^Time: /).props['aria-label'].replace('Time: ', ''));
}

/** Plays the open projectile lab to its landing on a display with `frameRate` frames a second. */
async function runProjectile(frameRate: number) {
  const frameSpy = jest
    .spyOn(globalThis, 'requestAnimationFrame')
    .mockImplementation((callback) =>
      Number(setTimeout(() => callback(performance.now()), 1000 / frameRate)),
    );
  await pressAndWait('Reset');
  await pressAndWait('Play');
  await advanceTime(1000);
  const timeAfterOneSecond = getDisplayedTime();
  await advanceTime(30_000);
  frameSpy.mockRestore();
  const readouts = screen
    .getAllByLabelText(/^(Range|Position)\b/)
    .map(({ props }) => props['aria-label']);
  return { timeAfterOneSecond, readouts };
}

/** Plays the open lab, and returns its simulated seconds per real second. */
async function measurePlaybackRate(): Promise<number> {
  await pressAndWait('Play');
  await advanceTime(2000);
  await pressAndWait('Pause');
  return getDisplayedTime() / 2;
}

const getSlider = (name: string) => screen.getByRole('adjustable', { name });

/** Delivers a whole drag through `positions` with no render in between. */
async function dragSlider(key: string, [startX, ...positions]: number[]) {
  act(() =>
    fireGestureHandler(getByGestureTestId(`slider-drag-${key}`), [
      { state: State.BEGAN, x: startX },
      ...positions.map((x) => ({ state: State.ACTIVE, x })),
    ]),
  );
  // GestureDetector installs the next render's callbacks in a timer.
  await advanceFrames(COMMAND_DELAY_MS);
}

describe('setup', () => {
  it('acceptance check 4: shows a period of 2.01 s for 1 m on Earth in small-angle mode', async () => {
    await openPausedLab('Pendulum');
    await typeValue('Length', '100 cm');
    await pressButton('Earth gravity');
    await pressControl('radio', 'Small-angle');
    expect(screen.getByLabelText(/^Period: /)).toHaveTextContent(/2\.01 s/);
  });

  it('warns in small-angle mode until the amplitude is 15° or less', async () => {
    await openPausedLab('Pendulum');
    await pressControl('radio', 'Small-angle');
    expect(screen.getByText(/loses accuracy above 15°/)).toBeOnTheScreen();
    await typeValue('Amplitude', '16');
    await pressButton('Decrease amplitude');
    expect(screen.queryByText(/loses accuracy/)).toBeNull();
  });

  it('moves a slider by the distance dragged, also when the events outpace rendering', async () => {
    await openPausedLab('Projectile');
    await layOutLab();
    // The thumb starts at x = 88, and 3 points are 1 m/s.
    await dragSlider('speed', [100, 92, 85]);
    await dragSlider('speed', [73, 80, 130, 73]);
    expect(screen.getByLabelText('Range: 35.3 meters')).toBeOnTheScreen();
  });

  it('lets a screen reader adjust a slider', async () => {
    await openPausedLab('Projectile');
    fireEvent(getSlider('Angle'), 'accessibilityAction', {
      nativeEvent: { actionName: 'decrement' },
    });
    expect(getSlider('Angle')).toHaveAccessibilityValue({ text: '59 degrees' });
    expect(screen.getByRole('img', { name: /59 degrees above the horizontal/ })).toBeOnTheScreen();
  });

  it('rejects a typed value beyond the range and keeps the text', async () => {
    await openPausedLab('Projectile');
    await typeValue('Speed', '120');
    expect(screen.getByText(/at most 100/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Speed value')).toHaveDisplayValue('120');
  });

  it('holds a static block with friction equal to the downhill pull', async () => {
    await openPausedLab('Inclined plane');
    await typeValue('Friction coefficient', '0.9');
    expect(screen.getByText(/The block stays still/)).toBeOnTheScreen();
    await pressControl('tab', 'Vectors');
    expect(screen.getByLabelText(/^Friction vector: 9.81 newtons/)).toBeOnTheScreen();
  });

  it('opens the solver with the values filled in', async () => {
    await openPausedLab('Projectile');
    await pressButton('Solve this setup');
    expect(screen.getByText('Range from a launch height')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('25.0')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('60.0')).toBeOnTheScreen();
  });
});

describe('panels', () => {
  it('summarizes the selected graph', async () => {
    await openPausedLab('Inclined plane');
    await pressControl('tab', 'Graphs');
    await pressControl('tab', 'Velocity');
    expect(
      screen.getByRole('img', { name: /velocity against time.*rising.*3.88 meters per second/ }),
    ).toBeOnTheScreen();
  });

  it('lists what the model ignores', async () => {
    await openPausedLab('Projectile');
    await pressControl('tab', 'Model ignores');
    expect(screen.getByText('Air resistance and wind')).toBeOnTheScreen();
  });
});

describe('playback', () => {
  it('acceptance check 5: a throttled device runs slower and lands at the same range', async () => {
    await openPausedLab('Projectile');
    const normalRun = await runProjectile(60);
    const throttledRun = await runProjectile(5);

    expect(throttledRun.timeAfterOneSecond).toBeLessThan(normalRun.timeAfterOneSecond / 4);
    expect(normalRun.readouts).toEqual([
      'Range: 55.2 meters',
      'Position (x, y): 55.2 meters, 0 meters',
    ]);
    expect(throttledRun.readouts).toEqual(normalRun.readouts);
  });

  it('plays on opening, with at most ten React commits a second', async () => {
    const commitRate = await measureLabCommitRate('Projectile', 'Energy');
    expect(getDisplayedTime()).toBeGreaterThan(1.9);
    expect(commitRate).toBeGreaterThan(5);
    expect(commitRate).toBeLessThanOrEqual(10);
  });

  it('waits for Play under reduce motion, also after a change of setup', async () => {
    await openPausedLab('Pendulum');
    await pressAndWait('Moon gravity');
    await advanceTime(500);
    expect(getDisplayedTime()).toBe(0);
  });

  it('runs at the selected speed', async () => {
    await openPausedLab('Pendulum');
    await pressControl('radio', '2 times speed');
    expect((await measurePlaybackRate()) / 2).toBeCloseTo(1, 1);
  });

  it('completes a challenge once the run ends', async () => {
    await openPausedLab('Pendulum');
    await typeValue('Amplitude', '50');
    await pressAndWait('Play');
    expect(screen.getByText('0 of 3 done')).toBeOnTheScreen();
    await advanceTime(2500);
    expect(screen.getByLabelText(/^Done: Find the amplitude/)).toBeOnTheScreen();
    expect(screen.getByText('Challenge done: 1 of 3')).toBeOnTheScreen();
  });

  it('steps forward and resets', async () => {
    await openPausedLab('Projectile');
    await pressAndWait('Step forward');
    expect(getDisplayedTime()).toBe(0.05);
    await pressAndWait('Reset');
    expect(getDisplayedTime()).toBe(0);
  });

  it('announces the readouts on pause and at the end, and at no other time', async () => {
    await openPausedLab('Projectile');
    const announce = jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();
    for (const name of ['Play', 'Pause', 'Play']) await pressAndWait(name);
    await advanceTime(5000);
    expect(announce.mock.calls).toEqual([
      [expect.stringMatching(/^Paused\. Time: /)],
      [
        expect.stringMatching(
          /^Finished\. Time: 4.41 seconds\. Position \(x, y\): 55.2 meters, 0 meters/,
        ),
      ],
    ]);
  });

  it.each([
    [
      'the app',
      async () => jest.mocked(AppState.addEventListener).mock.lastCall?.[1]('background'),
    ],
    ['the screen', () => openTab('Me').then(() => openTab('Labs'))],
  ])('pauses on leaving %s', async (_target, leaveLab) => {
    await openPausedLab('Pendulum');
    await pressAndWait('Play');
    await leaveLab();
    await advanceTime(1000);
    expect(screen.getByRole('button', { name: 'Play' })).toBeOnTheScreen();
    expect(getDisplayedTime()).toBeLessThan(0.2);
  });
});

describe('on a short screen', () => {
  const window = Dimensions.get('window');
  beforeAll(() => Dimensions.set({ window: { ...window, height: 640 } }));
  afterAll(() => Dimensions.set({ window }));

  it('cycles the speed with one button', async () => {
    await openPausedLab('Pendulum');
    await pressAndWait('Change from 1 times speed');
    await pressAndWait('Change from 2 times speed');
    expect(await measurePlaybackRate()).toBeCloseTo(0.5, 1);
  });
});

describe('presets', () => {
  it('saves a setup that opens from the list after a restart', async () => {
    const { services } = await openPausedLab('Projectile');
    await typeValue('Speed', '72 km/h');
    await pressButton('Presets');
    await enterText('Name this setup', '  Lob $5 ');
    await pressButton('Save preset');
    await restartApp(services);
    await openTab('Labs');
    await pressButton('Load Lob $5');
    expect(screen.getByLabelText('Range: 35.3 meters')).toBeOnTheScreen();
  });

  it('rejects a name that the lab already has', async () => {
    await openPausedLab('Projectile', [buildLabPreset()]);
    await pressButton('Presets');
    await enterText('Name this setup', 'Moon shot');
    await pressButton('Save preset');
    expect(screen.getByText(/already has a preset with that name/)).toBeOnTheScreen();
  });

  it('loads a preset into the open lab', async () => {
    await openPausedLab('Projectile', [buildLabPreset()]);
    await pressButton('Presets');
    await pressButton('Load Moon shot');
    expect(screen.getByLabelText('Range: 247 meters')).toBeOnTheScreen();
  });

  it('deletes a preset, with Undo', async () => {
    await openPausedLab('Projectile', [buildLabPreset()]);
    await pressButton('Presets');
    await pressButton('Delete Moon shot');
    expect(screen.getByText(/No presets yet/)).toBeOnTheScreen();
    await pressButton('Undo');
    expect(screen.getByRole('button', { name: 'Load Moon shot' })).toBeOnTheScreen();
  });
});
