import { create } from 'zustand';

export interface ToastOptions {
  tone?: 'success' | 'error' | 'info';
  action?: { label: string; onPress: () => void };
}

export interface ToastMessage extends ToastOptions {
  id: number;
  message: string;
}

export const useToastStore = create<{ toast: ToastMessage | null }>(() => ({ toast: null }));

let nextToastId = 1;

export function showToast(message: string, options: ToastOptions = {}): void {
  useToastStore.setState({ toast: { id: nextToastId++, message, ...options } });
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}
