import type { AdSlot } from '@/services/adSlot';

export const unavailableAdSlot: AdSlot = { isAvailable: false, render: () => null };
