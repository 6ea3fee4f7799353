import type { AccentToken } from '@/theme/colors';

import type { LabUnit } from './formatLabQuantity';
import type { VectorId, VectorQuantity } from './labModel';

interface VectorStyle {
  name: string;
  symbol: string;
  quantity: VectorQuantity;
  unit: LabUnit;
  color: AccentToken;
}

// Tension is F because T is the pendulum's period.
export const VECTOR_STYLES: Record<VectorId, VectorStyle> = {
  velocity: { name: 'Velocity', symbol: 'v', quantity: 'velocity', unit: 'm/s', color: 'teal' },
  acceleration: {
    name: 'Acceleration',
    symbol: 'a',
    quantity: 'acceleration',
    unit: 'm/s²',
    color: 'yellow',
  },
  weight: { name: 'Weight', symbol: 'W', quantity: 'force', unit: 'N', color: 'coral' },
  tension: { name: 'Tension', symbol: 'F', quantity: 'force', unit: 'N', color: 'blue' },
  normal: { name: 'Normal force', symbol: 'N', quantity: 'force', unit: 'N', color: 'blue' },
  friction: { name: 'Friction', symbol: 'f', quantity: 'force', unit: 'N', color: 'blue' },
};
