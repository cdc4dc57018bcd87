import { create } from 'zustand';

export type PermissionName = 'contacts' | 'calendar';

export const usePermissionSheetStore = create<{ permission: PermissionName; isOpen: boolean }>(() => ({
  permission: 'contacts',
  isOpen: false,
}));

/** Explains a refused permission and offers to open the system settings. */
export function showPermissionSheet(permission: PermissionName): void {
  usePermissionSheetStore.setState({ permission, isOpen: true });
}

export function hidePermissionSheet(): void {
  usePermissionSheetStore.setState({ isOpen: false });
}
