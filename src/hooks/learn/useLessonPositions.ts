import { createStore, useStore } from 'zustand';

import { useStoreApi } from '@/contexts/StoreContext';
import { memoizeByIdentity } from '@/domain/common/memoizeByIdentity';
import type { AppStore } from '@/store/createAppStore';

export type LessonPosition = { stepIndex: number; stepCount: number };

/** Positions are not persisted. They last as long as `appStore`, or until its data is reset. */
const getPositionStore = memoizeByIdentity((appStore: AppStore) => {
  const positionStore = createStore<Partial<Record<string, LessonPosition>>>(() => ({}));
  appStore.subscribe(({ settings }) => {
    if (!settings.onboarded) positionStore.setState({}, true);
  });
  return positionStore;
});

/** `positions` is keyed by lesson id, and holds each lesson that is past its first step. */
export function useLessonPositions() {
  const positionStore = getPositionStore(useStoreApi());
  return {
    positions: useStore(positionStore),
    setPosition: (lessonId: string, position: LessonPosition) =>
      positionStore.setState({ [lessonId]: position.stepIndex > 0 ? position : undefined }),
  };
}
