import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/App';
import { createSponsorAdSlot } from '@/components/ads/createSponsorAdSlot';
import { createDeviceServices } from '@/services/createDeviceServices';

const services = {
  ...createDeviceServices(),
  adSlot: createSponsorAdSlot(process.env.EXPO_PUBLIC_AD_URL),
};

registerRootComponent(() => createElement(App, { services }));
