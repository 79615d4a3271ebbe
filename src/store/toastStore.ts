import type { ParseKeys } from 'i18next';
import { createStore, type StoreApi } from 'zustand';

export interface Toast {
  kind: 'success' | 'error';
  messageKey: ParseKeys;
  action?: { labelKey: ParseKeys; onPress(): void };
}

interface ToastState {
  toast: Toast | null;
  showToast(toast: Toast): void;
  hideToast(): void;
}

export function createToastStore(): StoreApi<ToastState> {
  return createStore<ToastState>(set => ({
    toast: null,
    showToast: toast => set({ toast }),
    hideToast: () => set({ toast: null }),
  }));
}
