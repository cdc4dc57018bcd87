import type { Design, Occasion } from '@festoon/scenes/catalog';
import { router } from 'expo-router';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type Swiper from 'react-native-deck-swiper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { OccasionWash } from '@/components/invitation/OccasionWash';
import { Button } from '@/components/ui/Button';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { CARD_ASPECT_RATIO } from '@/constants/card';
import { sizes, spacing } from '@/constants/spacing';
import { getDeviceServices } from '@/device/services';
import { useDesignChoice } from '@/hooks/editor/useDesignChoice';
import { useDesignSample } from '@/hooks/editor/useDesignSample';
import { useLayoutMode } from '@/hooks/ui/useLayoutMode';
import { useMeasuredSize } from '@/hooks/ui/useMeasuredSize';
import { useBottomMargin } from '@/hooks/ui/useTabBarInset';
import { getCoverDesign } from '@/lib/catalog';
import { getFittingWidth } from '@/lib/layout';

import { DeckControls } from './DeckControls';
import { DesignDeck } from './DesignDeck';

interface DesignPickerScreenProps {
  occasion: Occasion;
  /** The event whose design is being changed. */
  eventId?: string;
}

/** Leaves room for the cards that show behind the top one. */
const DECK_FILL = { width: 0.8, height: 0.9 };
const MAX_CARD_WIDTH = 560;
/** A landscape window lower than this has no room for the controls below the deck. */
const MIN_COLUMN_HEIGHT = 600;

export function DesignPickerScreen({ occasion, eventId }: DesignPickerScreenProps): ReactElement {
  const { designs } = occasion;
  const { title, line, initialIndex } = useDesignSample(occasion, eventId);
  const chooseDesign = useDesignChoice(occasion, eventId);
  const [activeIndex, setActiveIndex] = useState(initialIndex);
  const activeDesign = designs[activeIndex] ?? getCoverDesign(occasion);
  const swiperRef = useRef<Swiper<Design>>(null);

  const { mode, fold, width, height } = useLayoutMode();
  const topInset = useSafeAreaInsets().top;
  const bottomMargin = useBottomMargin();
  const [deckSize, handleDeckLayout] = useMeasuredSize();
  const isSideBySide = mode === 'book' || (mode !== 'tabletop' && width > height && height < MIN_COLUMN_HEIGHT);
  const uprightStyle = mode === 'tabletop' && fold && { height: fold.bounds.y - topInset - sizes.header };
  const deckBounds = { width: deckSize.width * DECK_FILL.width, height: deckSize.height * DECK_FILL.height };
  const cardWidth = Math.min(MAX_CARD_WIDTH, getFittingWidth(deckBounds, CARD_ASPECT_RATIO));

  function changeIndex(index: number): void {
    getDeviceServices().haptics.playFeedback('selection');
    setActiveIndex(index);
  }

  function showDesign(offset: 1 | -1): void {
    const index = (activeIndex + offset + designs.length) % designs.length;
    swiperRef.current?.jumpToCardIndex(index);
    changeIndex(index);
  }

  return (
    <Screen
      isScrollable={false}
      maxWidth={width}
      background={<OccasionWash occasion={occasion} />}
      header={
        <Header title={occasion.name} titleVariant={mode === 'book' ? 'inline' : 'center'} buttonVariant="wash" />
      }
      contentStyle={[styles.content, isSideBySide && styles.row, { paddingBottom: bottomMargin }]}
    >
      <View onLayout={handleDeckLayout} style={[styles.deck, uprightStyle || styles.fill]}>
        {cardWidth > 0 && (
          <DesignDeck
            ref={swiperRef}
            designs={designs}
            activeIndex={activeIndex}
            cardWidth={cardWidth}
            title={title}
            line={line}
            onIndexChange={changeIndex}
          />
        )}
      </View>
      <View style={[styles.panel, (isSideBySide || uprightStyle) && styles.fill]}>
        <View style={styles.controls}>
          <DeckControls
            designName={activeDesign.name}
            activeIndex={activeIndex}
            designCount={designs.length}
            onPrevious={() => showDesign(-1)}
            onNext={() => showDesign(1)}
          />
          <View style={styles.buttons}>
            <Button label="Use this design" onPress={() => chooseDesign(activeDesign)} />
            {eventId && (
              <Button
                label="Change occasion"
                variant="wash"
                icon={LayoutGrid}
                onPress={() => router.dismissTo({ pathname: '/occasions', params: { eventId } })}
              />
            )}
          </View>
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { overflow: 'hidden' },
  row: { flexDirection: 'row' },
  fill: { flex: 1 },
  deck: { alignItems: 'center', justifyContent: 'center' },
  panel: { alignItems: 'center', justifyContent: 'center' },
  controls: { width: '100%', maxWidth: sizes.panelMaxWidth, gap: spacing.xl, paddingHorizontal: spacing.screen },
  buttons: { gap: spacing.md },
});
