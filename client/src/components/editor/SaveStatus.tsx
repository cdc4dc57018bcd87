import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import EyeOff from 'lucide-react-native/icons/eye-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { colors } from '@/constants/colors';
import { sizes, spacing } from '@/constants/spacing';
import { fontScaleCaps } from '@/constants/typography';
import { useSyncState } from '@/hooks/sync/useSyncState';
import { eventStore, isUntouchedDraft } from '@/store/events';

const LABEL_MAX_WIDTH = 66;

interface SaveStatusProps {
  eventId: string;
  deviceName: 'phone' | 'tablet';
}

export function SaveStatus({ eventId, deviceName }: SaveStatusProps): ReactElement | null {
  const { status, conflict } = useSyncState(eventStore, eventId);
  const isUntouched = eventStore.useRecords(({ [eventId]: document }) => !document || isUntouchedDraft(document));
  if (isUntouched) return null;

  const { icon, label } = {
    saved: { icon: Check, label: 'Saved' },
    saving: { icon: RefreshCw, label: 'Saving' },
    savedOnDevice: { icon: Smartphone, label: `Saved on this ${deviceName}` },
    refused: { icon: CircleAlert, label: `Only on this ${deviceName}` },
    held: { icon: EyeOff, label: 'Not shared yet' },
    conflict: { icon: CircleAlert, label: 'Choose a version' },
  }[conflict ? 'conflict' : status];

  return (
    <View testID="save-status" style={styles.status}>
      <Icon icon={icon} size={sizes.iconSmall} color={colors.textOnWash} />
      <Text variant="caption" color="textOnWash" maxFontSizeMultiplier={fontScaleCaps.compact} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  label: { maxWidth: LABEL_MAX_WIDTH },
});
