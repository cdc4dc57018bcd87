import { occasions, type Occasion } from '@festoon/scenes/catalog';
import { router } from 'expo-router';
import Repeat from 'lucide-react-native/icons/repeat';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Card } from '@/components/ui/Card';
import { EmptyView } from '@/components/ui/EmptyView';
import { Header } from '@/components/ui/Header';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { Text } from '@/components/ui/Text';
import { sizes, spacing } from '@/constants/spacing';
import { fontScaleCaps } from '@/constants/typography';
import { useEventListings } from '@/hooks/events/useEventListings';
import { useLayoutMode } from '@/hooks/ui/useLayoutMode';
import { searchOccasions } from '@/lib/catalog';
import { getGridLayout } from '@/lib/layout';

import { OccasionTile } from './OccasionTile';
import { UpcomingOccasions } from './UpcomingOccasions';

const FULL_TITLE_MIN_WIDTH = 360;
const MIN_TILE_WIDTH = 100;
const PHONE_TILE_GAP = 10;
const PHONE_UPCOMING_TILE_WIDTH = 156;
/** An even count puts a gap, and no tile, on a vertical fold. */
const BOOK_COLUMN_COUNT = 4;

/** With `eventId`, the chosen design replaces that event's. */
export function OccasionPickerScreen({ eventId }: { eventId?: string }): ReactElement {
  const [query, setQuery] = useState('');
  const hasPastEvents = useEventListings().past.length > 0;
  const { mode, width } = useLayoutMode();
  const insets = useSafeAreaInsets();

  const gridWidth = Math.min(width - insets.left - insets.right, sizes.gridMaxWidth) - 2 * spacing.screen;
  const gap = mode === 'phone' ? PHONE_TILE_GAP : spacing.screen;
  const textScale = Math.min(useWindowDimensions().fontScale, fontScaleCaps.compact);
  const minTileWidth = mode === 'book' ? gridWidth / BOOK_COLUMN_COUNT - gap : MIN_TILE_WIDTH * textScale;
  const { itemWidth } = getGridLayout(gridWidth, minTileWidth, gap);
  const isSearching = query.trim() !== '';
  const results = searchOccasions(query);

  const openDesigns = ({ id }: Occasion): void =>
    router.push({ pathname: '/occasions/[occasionId]', params: { occasionId: id, ...(eventId && { eventId }) } });

  const header = (
    <>
      <Header
        title={width < FULL_TITLE_MIN_WIDTH * textScale ? 'Pick an occasion' : 'What’s the occasion?'}
        titleVariant="inline"
        leading={eventId ? 'back' : 'close'}
      />
      <SearchField
        label="Search occasions"
        placeholder={`Search ${occasions.length} occasions`}
        value={query}
        onChangeText={setQuery}
        style={styles.search}
      />
    </>
  );

  return (
    <Screen header={header} maxWidth={sizes.gridMaxWidth} contentStyle={styles.content}>
      {!isSearching && hasPastEvents && !eventId && (
        <Card hasRows>
          <Row
            title="Start from a past event"
            subtitle="Same guests and message, new date"
            icon={Repeat}
            hasIconTile
            hasChevron
            onPress={() => router.push('/reuse')}
          />
        </Card>
      )}
      {!isSearching && (
        <UpcomingOccasions
          tileWidth={mode === 'phone' ? PHONE_UPCOMING_TILE_WIDTH : itemWidth}
          tileGap={gap}
          onSelect={openDesigns}
        />
      )}
      {results.length > 0 ? (
        <View style={styles.section}>
          <Text role="heading" variant="heading">
            {isSearching ? 'Results' : 'All occasions'}
          </Text>
          <View style={[styles.grid, { columnGap: gap }]}>
            {results.map((occasion) => (
              <OccasionTile key={occasion.id} occasion={occasion} width={itemWidth} onPress={openDesigns} />
            ))}
          </View>
        </View>
      ) : (
        <EmptyView
          icon={SearchX}
          title="No such occasion yet"
          message="Any design works for any gathering. Pick one you like and give it your own title."
          action={{ label: 'Show all occasions', variant: 'filled', onPress: () => setQuery('') }}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.screen, marginTop: spacing.sm, marginBottom: spacing.md },
  content: { gap: spacing.xl },
  section: { gap: spacing.md },
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.lg },
});
