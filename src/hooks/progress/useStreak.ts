import { useMemo } from 'react';

import { useAppStore } from '@/contexts/StoreContext';
import { calculateStreak } from '@/domain/progress/calculateStreak';
import { useToday } from '@/hooks/useToday';

export function useStreak(): number {
  const dailySets = useAppStore((state) => state.dailySets);
  const today = useToday();
  return useMemo(() => calculateStreak(dailySets, today), [dailySets, today]);
}
