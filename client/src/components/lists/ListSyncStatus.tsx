import type { LucideIcon } from 'lucide-react-native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { type ColorName, colors } from '@/constants/colors';
import { sizes, spacing } from '@/constants/spacing';
import { useSyncState } from '@/hooks/sync/useSyncState';
import type { SyncStatus } from '@/lib/sync/syncStatus';
import { listStore } from '@/store/lists';
import { useSessionStore } from '@/store/session';

interface StatusAppearance {
  label: string;
  icon: LucideIcon;
  color: ColorName;
}

const NOT_SYNCED: StatusAppearance = { label: 'Not synced yet', icon: CloudOff, color: 'maybe' };
const SIGNED_OUT: StatusAppearance = { label: 'On this device', icon: Smartphone, color: 'textSecondary' };
const APPEARANCE_BY_STATUS: Record<SyncStatus, StatusAppearance> = {
  saved: { label: 'Synced', icon: CloudCheck, color: 'yes' },
  saving: { label: 'Syncing…', icon: RefreshCw, color: 'waiting' },
  savedOnDevice: NOT_SYNCED,
  held: NOT_SYNCED,
  refused: { label: 'Couldn’t sync', icon: CloudAlert, color: 'no' },
};

export function useListSyncAppearance(listId: string): StatusAppearance {
  const { status } = useSyncState(listStore, listId);
  const hasAccount = useSessionStore(({ account }) => !!account);
  return hasAccount ? APPEARANCE_BY_STATUS[status] : SIGNED_OUT;
}

export function ListSyncStatus({ listId }: { listId: string }): ReactElement {
  const { label, icon, color } = useListSyncAppearance(listId);
  return (
    <View style={styles.status}>
      <Icon icon={icon} size={sizes.iconSmall} color={colors[color]} />
      <Text variant="small" color={color}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
