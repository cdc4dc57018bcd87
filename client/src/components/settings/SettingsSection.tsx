import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Row, type RowProps } from '@/components/ui/Row';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { colors } from '@/constants/colors';
import { spacing } from '@/constants/spacing';

export function SettingsSection({ label, children }: { label?: string; children: ReactNode }): ReactElement {
  return (
    <View style={styles.section}>
      {label && <SectionLabel label={label} />}
      <Card hasRows>{children}</Card>
    </View>
  );
}

export function SettingsRow(props: RowProps): ReactElement {
  return (
    <Row
      hasIconTile
      trailing={props.isBusy && <ActivityIndicator aria-hidden color={colors.textSecondary} />}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
});
