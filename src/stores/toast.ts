import { createStore } from 'zustand/vanilla';

export interface Toast {
  message: string;
  action?: { label: string; onPress: () => void };
}

export const toastStore = createStore<{ toast: Toast | null }>(() => ({ toast: null }));

export function hideToast(toast: Toast) {
  if (toastStore.getState().toast === toast) toastStore.setState({ toast: null });
}

/** Replaces the toast on show. Returns a function that hides this one. */
export function showToast(toast: Toast) {
  toastStore.setState({ toast });
  return () => hideToast(toast);
}
