import type { ReactNode } from 'react';

export type AdSlot = {
  /** False when the slot cannot show an ad, in which case `render` is not called. */
  isAvailable: boolean;
  /** Returns the banner, which has zero height until an ad has loaded. */
  render(): ReactNode;
};
