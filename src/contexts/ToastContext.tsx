import { createContext, useContext, useState, type ReactNode } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';

export type Toast = {
  message: string;
  tone?: 'success' | 'error' | 'neutral';
  action?: { label: string; onPress: () => void };
};

type ToastState = {
  toast: Toast | null;
  /** Mounted ToastHost ids. The last one draws the toast, so an open sheet does not cover it. */
  hostIds: string[];
  showToast: (toast: Toast) => void;
  hideToast: () => void;
  registerHost: (hostId: string) => () => void;
};

function createToastStore() {
  return createStore<ToastState>((set) => ({
    toast: null,
    hostIds: [],
    showToast: (toast) => set({ toast }),
    hideToast: () => set({ toast: null }),
    registerHost: (hostId) => {
      set(({ hostIds }) => ({ hostIds: [...hostIds, hostId] }));
      return () => set(({ hostIds }) => ({ hostIds: hostIds.filter((id) => id !== hostId) }));
    },
  }));
}

const ToastContext = createContext<StoreApi<ToastState> | null>(null);

export function ToastProvider({ children }: { children: ReactNode }) {
  const [store] = useState(createToastStore);
  return <ToastContext value={store}>{children}</ToastContext>;
}

export function useToastState<Selection>(selector: (state: ToastState) => Selection): Selection {
  const store = useContext(ToastContext);
  if (!store) throw new Error('useToastState requires a ToastProvider');
  return useStore(store, selector);
}

export function useToast() {
  return { showToast: useToastState((state) => state.showToast) };
}
