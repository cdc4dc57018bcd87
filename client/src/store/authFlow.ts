import { create } from 'zustand';

interface AuthFlowState {
  /** Carries the typed address from one sign-in screen to the next. */
  email: string;
  /** The address that this device last requested a sign-in link for. */
  magicLinkEmail: string | null;
  isResettingPassword: boolean;
}

export const useAuthFlowStore = create<AuthFlowState>(() => ({
  email: '',
  magicLinkEmail: null,
  isResettingPassword: false,
}));

export function resetAuthFlow(): void {
  useAuthFlowStore.setState(useAuthFlowStore.getInitialState());
}
