import type { LucideIcon } from 'lucide-react-native';
import { create } from 'zustand';

export interface ConfirmOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  icon?: LucideIcon;
}

export interface ConfirmRequest extends ConfirmOptions {
  id: number;
  resolve: (isConfirmed: boolean) => void;
}

export const useConfirmStore = create<{ requests: ConfirmRequest[] }>(() => ({ requests: [] }));

let nextRequestId = 1;

/** Opens the confirmation sheet and resolves after it has closed. Concurrent requests are queued. */
export function confirm(options: ConfirmOptions): Promise<boolean> {
  // A double tap must not queue the same question twice.
  if (useConfirmStore.getState().requests.some(({ title }) => title === options.title)) return Promise.resolve(false);
  return new Promise((resolve) => {
    useConfirmStore.setState(({ requests }) => ({
      requests: [...requests, { ...options, id: nextRequestId++, resolve }],
    }));
  });
}

export function settleConfirmRequest(request: ConfirmRequest, isConfirmed: boolean): void {
  useConfirmStore.setState(({ requests }) => ({ requests: requests.filter(({ id }) => id !== request.id) }));
  request.resolve(isConfirmed);
}
