import { useMemo } from 'react';

import { questionTemplates } from '@/content/questionCatalog';
import { useAppStore } from '@/contexts/StoreContext';
import { listMistakes } from '@/domain/practice/sessions/listMistakes';

export function useMistakeCount(): number {
  const attempts = useAppStore((state) => state.attempts);
  return useMemo(() => listMistakes(attempts, questionTemplates).length, [attempts]);
}
