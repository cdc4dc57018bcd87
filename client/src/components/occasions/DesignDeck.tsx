import type { Design } from '@festoon/scenes/catalog';
import { createContext, useContext, useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import Swiper from 'react-native-deck-swiper';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { InvitationCard } from '@/components/invitation/InvitationCard';
import { CARD_ASPECT_RATIO } from '@/constants/card';
import { colors, shadows } from '@/constants/colors';
import { motion } from '@/constants/motion';

interface DeckState {
  designs: Design[];
  activeIndex: number;
  cardWidth: number;
  title: string;
  line: string;
}

interface DesignDeckProps extends DeckState {
  ref: Ref<Swiper<Design>>;
  onIndexChange: (index: number) => void;
}

/** The pose of each card by its depth in the deck; `offset` is a share of the card's width. */
const TOP_POSE = { rotation: -1.5, offset: -0.02, scale: 1 };
const POSES = [TOP_POSE, { rotation: 5, offset: 0.07, scale: 0.96 }, { rotation: -7, offset: -0.06, scale: 0.93 }];
const SWIPE_THRESHOLD_RATIO = 0.25;

// Swiper ignores most prop changes, so the cards read the deck's state from a context.
const DeckContext = createContext<DeckState | null>(null);

/** A deck that loops: a swipe in either direction moves the top card to the back. */
export function DesignDeck({ ref, onIndexChange, ...deck }: DesignDeckProps): ReactElement {
  const { designs, activeIndex, cardWidth } = deck;
  const cardSize = { width: cardWidth, height: cardWidth / CARD_ASPECT_RATIO };
  // iOS ignores React's transform on a view that the native animation driver has moved, so a swiped card would stay
  // off screen. Its swipe count is part of its key, which gives it a new view.
  const [swipeCountByIndex, setSwipeCountByIndex] = useState<Record<number, number>>({});

  function handleSwiped(index: number): void {
    setSwipeCountByIndex((counts) => ({ ...counts, [index]: (counts[index] ?? 0) + 1 }));
    onIndexChange((index + 1) % designs.length);
  }

  return (
    <DeckContext value={deck}>
      <View style={cardSize}>
        <Swiper
          // Swiper would keep the old card size after a resize.
          key={cardWidth}
          ref={ref}
          cards={designs}
          cardIndex={activeIndex}
          keyExtractor={(design) => `${design.id}-${swipeCountByIndex[designs.indexOf(design)] ?? 0}`}
          renderCard={(design, index) => <DeckCard design={design} index={index} />}
          onSwiped={handleSwiped}
          infinite
          stackSize={Math.min(designs.length, POSES.length)}
          stackSeparation={0}
          stackScale={0}
          horizontalSwipe={designs.length > 1}
          verticalSwipe={false}
          horizontalThreshold={cardWidth * SWIPE_THRESHOLD_RATIO}
          backgroundColor={colors.transparent}
          cardHorizontalMargin={0}
          cardVerticalMargin={0}
          cardStyle={cardSize}
        />
      </View>
    </DeckContext>
  );
}

function DeckCard({ design, index }: { design: Design; index: number }): ReactElement {
  const deck = useContext(DeckContext);
  if (!deck) throw new Error('DeckCard must be rendered inside DesignDeck');
  const { designs, activeIndex, cardWidth, title, line } = deck;
  const depth = (index - activeIndex + designs.length) % designs.length;
  const { rotation, offset, scale } = POSES[depth] ?? TOP_POSE;

  const poseStyle = useAnimatedStyle(() => {
    const timing = { duration: motion.enterDurationMs };
    return {
      transform: [
        { translateX: withTiming(offset * cardWidth, timing) },
        { rotate: withTiming(`${rotation}deg`, timing) },
        { scale: withTiming(scale, timing) },
      ],
    };
  });

  return (
    <Animated.View aria-hidden={depth > 0} style={poseStyle}>
      <InvitationCard
        design={design}
        width={cardWidth}
        title={title}
        line={line}
        isPlaying={depth === 0}
        style={styles.card}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  card: { boxShadow: shadows.high },
});
