import { fireEvent, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';

import { App } from '@/App';

import { seedStorage } from '../../dev/seedStorage';
import { createTestServices } from '../fakes/createTestServices';
import { advanceTime } from '../rendering/renderApp';
import { openTab, pressButton, pressControl } from './userActions';

const FRAME_DURATION_MS = 16;
const MEASUREMENT_DURATION_MS = 2000;

/** Advances one frame per act() scope, because a single scope would merge all React commits. */
export async function advanceFrames(durationMs: number) {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += FRAME_DURATION_MS) {
    await advanceTime(FRAME_DURATION_MS);
  }
}

/** Gives each canvas and slider a width, as the native layout pass does. */
export async function layOutLab() {
  for (const element of [...screen.getAllByRole('img'), ...screen.queryAllByRole('adjustable')]) {
    fireEvent(element, 'layout', { nativeEvent: { layout: { width: 326, height: 200 } } });
  }
  await advanceTime();
}

export async function openLab(title: string) {
  await openTab('Labs');
  await pressButton(`${title} lab`);
}

/** Returns the whole app's React commits per second while a lab plays with `panel` open. */
export async function measureLabCommitRate(title: string, panel: string): Promise<number> {
  const services = createTestServices();
  await seedStorage(services.storage, { settings: { onboarded: true } });
  const onRender = jest.fn();
  render(
    <Profiler id="app" onRender={onRender}>
      <App services={services} />
    </Profiler>,
  );
  await advanceTime();
  await openLab(title);
  await pressControl('tab', panel);
  await layOutLab();
  await advanceFrames(200);

  onRender.mockClear();
  await advanceFrames(MEASUREMENT_DURATION_MS);
  return onRender.mock.calls.length / (MEASUREMENT_DURATION_MS / 1000);
}
