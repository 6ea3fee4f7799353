import { createContext, useContext, useEffect, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { subscribeToForeground } from '@/services/subscribeToForeground';
import { createAppStore, type AppStore, type AppStoreState } from '@/store/createAppStore';

import { useServices } from './ServicesContext';

const StoreContext = createContext<AppStore | null>(null);

/** Renders `children` once the stored records are loaded. */
export function StoreProvider({ children }: { children: ReactNode }) {
  const { storage } = useServices();
  const [store] = useState(() => createAppStore(storage));
  const isLoaded = useStore(store, (state) => state.isLoaded);

  useEffect(() => {
    const { synchronizeStorage } = store.getState();
    void synchronizeStorage();
    return subscribeToForeground(synchronizeStorage);
  }, [store]);

  return <StoreContext value={store}>{isLoaded ? children : null}</StoreContext>;
}

/** Returns the store without subscribing to it, for reading state in event handlers. */
export function useStoreApi(): AppStore {
  const store = useContext(StoreContext);
  if (!store) throw new Error('useStoreApi requires a StoreProvider');
  return store;
}

/** `selector` must return a stable reference; derive arrays and objects with useMemo. */
export function useAppStore<Selection>(selector: (state: AppStoreState) => Selection): Selection {
  return useStore(useStoreApi(), selector);
}
