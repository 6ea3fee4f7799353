import { useEffect, useState } from 'react';

import { App } from '@/App';
import { createSponsorAdSlot } from '@/components/ads/createSponsorAdSlot';
import { APP_KEY_PREFIX } from '@/store/storageKeys';

import { createBrowserServices } from './createBrowserServices';
import { placeholderAdSlot } from './placeholderAdSlot';
import { readPreviewOptions } from './readPreviewOptions';
import { createSampleData } from './sample-data/createSampleData';
import { seedStorage } from './seedStorage';
import { unavailableAdSlot } from './unavailableAdSlot';

const {
  hasAd = true,
  hasSampleData = false,
  data,
  adUrl,
  reminderPermission,
} = readPreviewOptions();
const fakeAdSlot = hasAd ? placeholderAdSlot : unavailableAdSlot;
const services = {
  ...createBrowserServices(reminderPermission),
  adSlot: adUrl ? createSponsorAdSlot(adUrl) : fakeAdSlot,
};

/** Seeds empty storage only, so that reloading the page behaves as a restart of the app. */
async function seedEmptyStorage() {
  if ((await services.storage.getAllKeys()).some((key) => key.startsWith(APP_KEY_PREFIX))) return;
  if (hasSampleData) await seedStorage(services.storage, createSampleData(services.clock.now()));
  if (data) await seedStorage(services.storage, data);
}

export function BrowserApp() {
  const [isSeeded, setIsSeeded] = useState(false);

  useEffect(() => {
    void seedEmptyStorage().then(() => setIsSeeded(true));
  }, []);

  return isSeeded ? <App services={services} /> : null;
}
