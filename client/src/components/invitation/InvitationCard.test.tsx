import { MARKERS } from '@festoon/scenes/catalog';
import { act, render, screen } from '@testing-library/react-native';
import { useIsFocused } from 'expo-router';
import LottieView from 'lottie-react-native';
import { Platform } from 'react-native';
import * as Reanimated from 'react-native-reanimated';

import { getDesign } from '@/lib/catalog';

import { InvitationCard } from './InvitationCard';

jest.mock('expo-router', () => ({ useIsFocused: jest.fn() }));

const design = getDesign('barbecue-dusk');
const card = (props = {}) => <InvitationCard design={design} width={300} title="Cookout" isPlaying {...props} />;
const getScene = () => screen.UNSAFE_getByType(LottieView);

beforeEach(() => jest.mocked(useIsFocused).mockReturnValue(true));
afterEach(() => jest.restoreAllMocks());

describe('InvitationCard', () => {
  it('is one image named by its text and artwork', () => {
    render(card({ line: 'Sat, July 17' }));
    expect(screen.getByRole('img', { name: `Cookout. Sat, July 17. ${design.description}` })).toBeOnTheScreen();
  });

  it('repeats the loop segment after the intro', () => {
    jest.useFakeTimers();
    render(card());
    const play = jest.spyOn(getScene().instance, 'play');
    act(() => getScene().props.onAnimationLoaded());
    act(() => jest.advanceTimersByTime(2000));
    expect(play).toHaveBeenCalledWith(MARKERS.loop.startFrame, MARKERS.loop.endFrame);
  });

  it('shows a cached scene on iOS, which sends no load event', () => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    jest.useFakeTimers();
    render(card());
    act(() => jest.advanceTimersByTime(500));
    expect(screen.getByTestId('scene-barbecue-dusk-intro', { includeHiddenElements: true })).toHaveStyle({
      opacity: 1,
    });
  });

  it('plays the whole intro of a scene that loads slowly', () => {
    jest.useFakeTimers();
    render(card());
    const play = jest.spyOn(getScene().instance, 'play');
    act(() => jest.advanceTimersByTime(1000));
    act(() => getScene().props.onAnimationLoaded());
    act(() => jest.advanceTimersByTime(1900));
    expect(play).toHaveBeenLastCalledWith(MARKERS.intro.startFrame, MARKERS.loop.endFrame);
  });

  it('keeps the scene when the title changes', () => {
    render(card());
    const { instance } = getScene();
    screen.rerender(card({ title: 'Summer cookout' }));
    expect(getScene().instance === instance).toBe(true);
  });

  it('restarts the scene on replay', () => {
    render(card());
    const { instance } = getScene();
    screen.rerender(card({ replayCount: 1 }));
    expect(getScene().instance === instance).toBe(false);
  });

  it('loads no scene while its screen is not focused', () => {
    jest.mocked(useIsFocused).mockReturnValue(false);
    render(card());
    expect(screen.UNSAFE_queryByType(LottieView)).toBeNull();
  });

  it('loads no scene under reduced motion', () => {
    jest.spyOn(Reanimated, 'useReducedMotion').mockReturnValue(true);
    render(card());
    expect(screen.UNSAFE_queryByType(LottieView)).toBeNull();
  });
});
