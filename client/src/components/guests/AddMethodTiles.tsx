import type { LucideIcon } from 'lucide-react-native';
import BookUser from 'lucide-react-native/icons/book-user';
import Bookmark from 'lucide-react-native/icons/bookmark';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { colors } from '@/constants/colors';
import { radii, spacing } from '@/constants/spacing';
import { fontScaleCaps } from '@/constants/typography';
import { openAddPeople } from '@/hooks/guests/usePeople';
import type { PeopleTarget } from '@/store/people';

/** In a shorter window, tall tiles would push every guest off the screen. */
const MIN_TALL_TILE_WINDOW_HEIGHT = 700;

interface AddMethodTilesProps {
  target: PeopleTarget;
  onAddByHand: () => void;
}

export function AddMethodTiles({ target, onAddByHand }: AddMethodTilesProps): ReactElement {
  return (
    <View style={styles.grid}>
      <Tile icon={BookUser} label="From contacts" onPress={() => openAddPeople(target, 'contacts')} />
      <Tile icon={ClipboardPaste} label="Paste a list" onPress={() => openAddPeople(target, 'paste')} />
      <Tile icon={Bookmark} label="Saved lists" onPress={() => openAddPeople(target, 'lists')} />
      <Tile icon={UserPlus} label="Add by hand" onPress={onAddByHand} />
    </View>
  );
}

function Tile({ icon, label, onPress }: { icon: LucideIcon; label: string; onPress: () => void }): ReactElement {
  const isCompact = useWindowDimensions().height < MIN_TALL_TILE_WINDOW_HEIGHT;
  return (
    <Pressable label={label} onPress={onPress} style={[styles.tile, isCompact && styles.compactTile]}>
      <Icon icon={icon} />
      <Text variant={isCompact ? 'smallStrong' : 'bodyStrong'} maxFontSizeMultiplier={fontScaleCaps.heading}>
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  tile: {
    flexBasis: '40%',
    flexGrow: 1,
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    gap: spacing.xl,
    paddingVertical: spacing.lg,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.washFill,
  },
  compactTile: { gap: spacing.xs, paddingVertical: spacing.sm, borderRadius: radii.tile },
});
