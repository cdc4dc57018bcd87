import { BlurView } from 'expo-blur';
import { LinearGradient } from 'expo-linear-gradient';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, shadows } from '@/constants/colors';
import { radii, sizes, spacing } from '@/constants/spacing';
import { fontScaleCaps } from '@/constants/typography';
import { useFoldInset } from '@/hooks/ui/useFoldInset';
import { useBottomMargin } from '@/hooks/ui/useTabBarInset';

import { Pressable } from './Pressable';
import { Text } from './Text';

const TAB_WIDTH = 94;

export function TabBar({ state, descriptors, navigation }: BottomTabBarProps): ReactElement {
  const bottomMargin = useBottomMargin();
  const foldInset = useFoldInset();

  return (
    <View style={[styles.anchor, { paddingBottom: bottomMargin, paddingRight: foldInset }]}>
      <LinearGradient colors={[colors.canvasTransparent, colors.artworkFill]} style={styles.scrim} />
      <View style={styles.shadow}>
        <BlurView tint="dark" intensity={40} style={styles.glass}>
          <View role="tablist" style={styles.tabs}>
            {state.routes.map((route, index) => {
              const options = descriptors[route.key]?.options;
              const title = options?.title ?? route.name;
              const isSelected = index === state.index;
              const color = isSelected ? 'text' : 'textOnWash';

              function selectTab(): void {
                const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
                if (!isSelected && !event.defaultPrevented) navigation.navigate(route.name, route.params);
              }

              return (
                <Pressable
                  key={route.key}
                  role="tab"
                  label={title}
                  aria-selected={isSelected}
                  onPress={selectTab}
                  style={[styles.tab, isSelected && styles.selectedTab]}
                >
                  {options?.tabBarIcon?.({ focused: isSelected, color: colors[color], size: sizes.icon })}
                  <Text
                    variant={isSelected ? 'captionStrong' : 'captionMedium'}
                    color={color}
                    maxFontSizeMultiplier={fontScaleCaps.compact}
                  >
                    {title}
                  </Text>
                </Pressable>
              );
            })}
          </View>
        </BlurView>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  anchor: { position: 'absolute', left: 0, right: 0, bottom: 0, alignItems: 'center', pointerEvents: 'box-none' },
  scrim: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  shadow: { borderRadius: radii.round, boxShadow: shadows.high },
  glass: { borderRadius: sizes.tabBar / 2, overflow: 'hidden' },
  tabs: {
    flexDirection: 'row',
    height: sizes.tabBar,
    padding: spacing.xs,
    borderRadius: radii.round,
    borderWidth: sizes.border,
    borderColor: colors.washFill,
    backgroundColor: colors.glassFill,
  },
  tab: {
    width: TAB_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    borderRadius: radii.round,
  },
  selectedTab: { backgroundColor: colors.washFill },
});
