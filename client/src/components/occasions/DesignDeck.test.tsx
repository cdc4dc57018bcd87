import { act, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import Swiper from 'react-native-deck-swiper';

import { InvitationCard } from '@/components/invitation/InvitationCard';
import { getOccasion } from '@/lib/catalog';

import { DesignDeck } from './DesignDeck';

jest.mock('expo-router', () => ({ useIsFocused: () => false }));

const { designs } = getOccasion('birthday');

function Deck() {
  const [activeIndex, setActiveIndex] = useState(0);
  const deck = { designs, activeIndex, cardWidth: 300, title: 'Birthday', line: '' };
  return <DesignDeck ref={null} onIndexChange={setActiveIndex} {...deck} />;
}

function getCard(index) {
  return screen.UNSAFE_getAllByType(InvitationCard).find(({ props }) => props.design === designs[index]);
}

function swipeTopCard() {
  act(() => screen.UNSAFE_getByType(Swiper).instance.swipeLeft());
  act(() => jest.advanceTimersByTime(1000));
}

beforeEach(() => {
  jest.useFakeTimers();
  render(<Deck />);
});

it('gives a swiped card a new view', () => {
  const card = getCard(0);
  swipeTopCard();
  expect(getCard(0) === card).toBe(false);
});

it('keeps the view of the card that comes to the top', () => {
  const card = getCard(1);
  swipeTopCard();
  expect(getCard(1) === card).toBe(true);
});
