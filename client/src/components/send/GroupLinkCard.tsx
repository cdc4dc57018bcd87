import Copy from 'lucide-react-native/icons/copy';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Share from 'lucide-react-native/icons/share';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionSheet } from '@/components/ui/ActionSheet';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { colors } from '@/constants/colors';
import { sizes, spacing } from '@/constants/spacing';
import type { GroupLink } from '@/hooks/send/useGroupLink';

export function GroupLinkCard({ groupLink }: { groupLink: GroupLink }): ReactElement {
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { url, copyLink, shareLink, replaceLink } = groupLink;

  return (
    <Card style={styles.card}>
      <Pressable label="Group link options" onPress={() => setIsMenuOpen(true)} style={styles.titles}>
        <View style={styles.row}>
          <Text variant="bodyMedium">Group link</Text>
          <Icon icon={Ellipsis} size={sizes.iconSmall} color={colors.textSecondary} />
        </View>
        <Text variant="small" color="textSecondary">
          For a whole chat
        </Text>
      </Pressable>
      <View style={styles.row}>
        <Button
          label="Copy"
          accessibilityLabel="Copy group link"
          icon={Copy}
          variant="filled"
          size="small"
          onPress={copyLink}
        />
        <Button
          label="Share"
          accessibilityLabel="Share group link"
          icon={Share}
          variant="filled"
          size="small"
          onPress={shareLink}
        />
      </View>
      <ActionSheet
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        title="Group link"
        subtitle={url}
        actions={[
          {
            label: 'Replace the link',
            description: 'If it reached people it wasn’t meant for',
            icon: RefreshCw,
            onPress: replaceLink,
          },
        ]}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.sm },
  titles: { flexGrow: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
