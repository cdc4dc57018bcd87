import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Replies } from '@/api/types';
import { Chip } from '@/components/ui/Chip';
import { SearchField } from '@/components/ui/SearchField';
import { spacing } from '@/constants/spacing';
import type { ReplyList } from '@/hooks/replies/useReplyList';
import { GUEST_STATUSES, STATUS_LABELS } from '@/lib/replies/replyText';

import { STATUS_STYLES } from './StatusBadge';

/** Keeps a chip that wraps onto a line of its own from filling that line. */
const MAX_CHIP_WIDTH = 124;

export function ReplyFilters({ counts, list }: { counts: Replies['counts']; list: ReplyList }): ReactElement {
  const { fontScale } = useWindowDimensions();
  const statuses = GUEST_STATUSES.filter(
    (status) => status !== 'unsent' || counts.unsent > 0 || list.filter === status,
  );
  return (
    <View style={styles.container}>
      <View role="radiogroup" aria-label="Show only" style={styles.chips}>
        {statuses.map((status) => (
          <Chip
            key={status}
            label={STATUS_LABELS[status]}
            count={counts[status]}
            countColor={STATUS_STYLES[status].textColor}
            isSelected={status === list.filter}
            onPress={() => list.toggleFilter(status)}
            style={[styles.chip, { maxWidth: MAX_CHIP_WIDTH * fontScale }]}
          />
        ))}
      </View>
      {list.isSearchable && <SearchField label="Search guests" value={list.query} onChangeText={list.setQuery} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.md, paddingTop: spacing.lg, paddingBottom: spacing.sm },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs, rowGap: spacing.sm },
  chip: { flexGrow: 1, paddingHorizontal: spacing.sm },
});
