import { renderApp } from '../rendering/renderApp';
import { openTab, pressButton } from './userActions';

export async function navigateToSettings() {
  await openTab('Me');
  await pressButton(/^Settings/);
}

/** Starts the app on the Settings screen and returns its services. */
export async function openSettings(options?: Parameters<typeof renderApp>[0]) {
  const { services } = await renderApp(options);
  await navigateToSettings();
  return services;
}
