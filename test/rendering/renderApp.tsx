import { act, render, screen } from '@testing-library/react-native';

import { App } from '@/App';
import type { PartialUserData } from '@/store/upsertUserData';

import { seedStorage } from '../../dev/seedStorage';
import { createTestServices, type TestServices } from '../fakes/createTestServices';

/** Resolves pending promises and runs the timers that are due within `durationMs`. */
export async function advanceTime(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Starts the app on whatever `services.storage` holds. Empty storage is a fresh install. */
export async function launchApp(services = createTestServices()) {
  render(<App services={services} />);
  await advanceTime();
  return { services };
}

type RenderOptions = { services?: TestServices; data?: PartialUserData };

/** Starts the app for an onboarded learner who has the records in `data`. */
export async function renderApp({
  services = createTestServices(),
  data = {},
}: RenderOptions = {}) {
  await seedStorage(services.storage, { ...data, settings: { onboarded: true, ...data.settings } });
  return launchApp(services);
}

export async function restartApp(services: TestServices) {
  await advanceTime();
  screen.unmount();
  await launchApp(services);
}
