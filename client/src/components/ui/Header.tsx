import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/constants/spacing';
import { fontScaleCaps } from '@/constants/typography';
import { goBack } from '@/hooks/navigation';

import { IconButton } from './IconButton';
import { Text } from './Text';

interface HeaderProps {
  title?: string;
  /** `center`: small and centred. `inline`: beside the back button. `large`: a tab's title. */
  titleVariant?: 'center' | 'inline' | 'large';
  leading?: 'back' | 'close' | 'none';
  onBack?: () => void;
  buttonVariant?: 'filled' | 'wash' | 'artwork';
  trailing?: ReactNode;
  /** The room on each side of a centred title, so that it stays put while `trailing` changes width. */
  sideWidth?: number;
}

const TEXT_VARIANT_BY_TITLE_VARIANT = { center: 'heading', inline: 'title', large: 'display' } as const;

export function Header({
  title,
  titleVariant = 'center',
  leading = titleVariant === 'large' ? 'none' : 'back',
  onBack = goBack,
  buttonVariant = 'filled',
  trailing,
  sideWidth = sizes.touchTarget,
}: HeaderProps): ReactElement {
  const isCentered = titleVariant === 'center';
  return (
    <View style={styles.header}>
      {leading !== 'none' && (
        <View style={isCentered ? [styles.leadingSide, { flexBasis: sideWidth }] : styles.inlineBackButton}>
          <IconButton
            icon={leading === 'close' ? X : ChevronLeft}
            label={leading === 'close' ? 'Close' : 'Back'}
            variant={buttonVariant}
            onPress={onBack}
          />
        </View>
      )}
      {title ? (
        <Text
          role="heading"
          variant={TEXT_VARIANT_BY_TITLE_VARIANT[titleVariant]}
          numberOfLines={1}
          maxFontSizeMultiplier={fontScaleCaps.compact}
          style={isCentered ? styles.centeredTitle : styles.title}
        >
          {title}
        </Text>
      ) : null}
      <View style={[styles.trailing, isCentered && { flexGrow: 1, minWidth: sideWidth }]}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.header,
    paddingHorizontal: spacing.screen,
  },
  // Gives up its spare room long before the title is truncated.
  leadingSide: { flexGrow: 1, flexShrink: 100, minWidth: sizes.touchTarget },
  title: { flex: 1 },
  inlineBackButton: { marginRight: spacing.xs },
  centeredTitle: { flexShrink: 1 },
  trailing: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end', gap: spacing.sm },
});
