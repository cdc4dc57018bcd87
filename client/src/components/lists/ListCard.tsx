import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AvatarStack } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Pressable } from '@/components/ui/Pressable';
import { SelectionMark } from '@/components/ui/SelectionMark';
import { Text } from '@/components/ui/Text';
import { colors } from '@/constants/colors';
import { spacing } from '@/constants/spacing';
import { formatPeopleCount } from '@/hooks/guests/peopleActions';
import type { SavedList } from '@/hooks/guests/useLists';
import { summarizeNames } from '@/lib/guests/format';

import { ListSyncStatus, useListSyncAppearance } from './ListSyncStatus';

const VISIBLE_AVATAR_COUNT = 4;
const VISIBLE_NAME_COUNT = 3;

interface ListCardProps {
  list: SavedList;
  onPress: () => void;
  /** When defined, the card is a checkbox. */
  isSelected?: boolean;
  /** A row below the pressable part. */
  footer?: ReactNode;
}

export function ListCard({ list, onPress, isSelected, footer }: ListCardProps): ReactElement {
  const { id, name, entries } = list;
  const syncLabel = useListSyncAppearance(id).label;
  const isSelectable = isSelected !== undefined;

  return (
    <Card hasRows isSelected={isSelected} style={styles.card}>
      <Pressable
        label={`${name}, ${formatPeopleCount(entries.length, 'list')}, ${syncLabel}`}
        role={isSelectable ? 'checkbox' : 'button'}
        aria-checked={isSelected}
        onPress={onPress}
        style={styles.body}
      >
        <View style={styles.heading}>
          <View style={styles.titles}>
            <Text variant="heading" numberOfLines={2}>
              {name}
            </Text>
            <Text variant="small" color="textSecondary" numberOfLines={1}>
              {summarizeNames(entries, VISIBLE_NAME_COUNT) || 'No one yet'}
            </Text>
          </View>
          {isSelectable ? (
            <SelectionMark isSelected={isSelected} />
          ) : (
            <Icon icon={ChevronRight} color={colors.textSecondary} />
          )}
        </View>
        <View style={styles.details}>
          <AvatarStack
            names={entries.slice(0, VISIBLE_AVATAR_COUNT).map((entry) => entry.name)}
            totalCount={entries.length}
            maxVisibleCount={VISIBLE_AVATAR_COUNT}
          />
          <ListSyncStatus listId={id} />
        </View>
      </Pressable>
      {footer}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.md },
  body: { gap: spacing.md, paddingVertical: spacing.lg },
  heading: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  titles: { flex: 1, gap: spacing.xxs },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
