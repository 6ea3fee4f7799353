import type { IconName } from '@/theme/icons';

import type { TabRoutes } from './routes';

export const TABS: Record<
  keyof TabRoutes,
  { label: string; icon: IconName; activeIcon: IconName }
> = {
  LearnTab: { label: 'Learn', icon: 'book-outline', activeIcon: 'book' },
  SolverTab: { label: 'Solver', icon: 'calculator-outline', activeIcon: 'calculator' },
  LabsTab: { label: 'Labs', icon: 'flask-outline', activeIcon: 'flask' },
  PracticeTab: { label: 'Practice', icon: 'barbell-outline', activeIcon: 'barbell' },
  MeTab: { label: 'Me', icon: 'person-outline', activeIcon: 'person' },
};
