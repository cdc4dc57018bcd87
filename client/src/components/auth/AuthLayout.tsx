import { LinearGradient } from 'expo-linear-gradient';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CardArtwork } from '@/components/invitation/CardArtwork';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { CARD_ASPECT_RATIO } from '@/constants/card';
import { colors } from '@/constants/colors';
import { radii, sizes, spacing } from '@/constants/spacing';
import { useCloseAuthFlow } from '@/hooks/account/useAuthFlow';
import { useLayoutMode } from '@/hooks/ui/useLayoutMode';
import { useBottomMargin } from '@/hooks/ui/useTabBarInset';

interface AuthLayoutProps {
  title: string;
  subtitle: string;
  /** Replaces the close button with a back button. */
  onBack?: () => void;
  children: ReactNode;
}

/** Room under the focused field for the next field and the primary button. */
const KEYBOARD_OFFSET = 190;
const MIN_BRAND_HEIGHT = 72;
/** Where the scene's open sky lies, as a share of its height. */
const BRAND_CENTER_RATIO = 0.23;

export function AuthLayout({ title, subtitle, onBack, children }: AuthLayoutProps): ReactElement {
  const insets = useSafeAreaInsets();
  const bottomMargin = useBottomMargin();
  const closeAuthFlow = useCloseAuthFlow();
  const { mode, width, height } = useLayoutMode();
  const isSideBySide = mode === 'book' || (mode === 'tablet' && width > height);
  const sceneWidth = isSideBySide ? Math.max(width / 2, height * CARD_ASPECT_RATIO) : width;
  const sceneHeight = sceneWidth / CARD_ASPECT_RATIO;
  const minArtworkHeight = mode === 'tabletop' ? height / 2 : insets.top + MIN_BRAND_HEIGHT + radii.sheet;

  const artwork = (
    <View style={[styles.artwork, isSideBySide ? { width: width / 2, flexGrow: 0 } : { minHeight: minArtworkHeight }]}>
      <View aria-hidden style={[styles.scene, { width: sceneWidth, height: sceneHeight }]}>
        <CardArtwork designId="barbecue-dusk" isPlaying={false} replayCount={0} />
      </View>
      <View style={[styles.brand, { paddingTop: insets.top, maxHeight: 2 * BRAND_CENTER_RATIO * sceneHeight }]}>
        <Text variant="wordmark">Festoon</Text>
      </View>
    </View>
  );

  return (
    <View style={[styles.screen, isSideBySide && styles.sideBySide]}>
      {isSideBySide && artwork}
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_OFFSET}
        keyboardShouldPersistTaps="handled"
        bounces={false}
        style={styles.fill}
        contentContainerStyle={styles.scrollContent}
      >
        {!isSideBySide && artwork}
        <View
          style={[
            styles.panel,
            { paddingBottom: bottomMargin },
            isSideBySide ? { paddingTop: insets.top + spacing.xl } : styles.overlappingPanel,
          ]}
        >
          <View style={styles.form}>
            <View style={styles.titles}>
              <Text role="heading" variant="display">
                {title}
              </Text>
              <Text color="textSecondary">{subtitle}</Text>
            </View>
            {children}
          </View>
        </View>
      </KeyboardAwareScrollView>
      {/* Keeps the status bar legible when the form scrolls under it. */}
      <LinearGradient
        colors={[colors.artworkFill, colors.canvasTransparent]}
        style={[styles.statusBarScrim, { height: insets.top + spacing.lg }]}
      />
      <IconButton
        icon={onBack ? ChevronLeft : X}
        label={onBack ? 'Back' : 'Close'}
        variant="artwork"
        onPress={onBack ?? closeAuthFlow}
        style={[styles.closeButton, { top: insets.top + spacing.sm, left: insets.left + spacing.screen }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.canvas },
  sideBySide: { flexDirection: 'row' },
  fill: { flex: 1 },
  scrollContent: { flexGrow: 1, justifyContent: 'center' },
  artwork: { flexGrow: 1, alignItems: 'center', overflow: 'hidden' },
  scene: { position: 'absolute', top: 0 },
  brand: { flexGrow: 1, justifyContent: 'center', paddingBottom: spacing.xxxl },
  panel: { paddingHorizontal: spacing.screen, paddingTop: spacing.xl, backgroundColor: colors.canvas },
  overlappingPanel: { marginTop: -radii.sheet, borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet },
  form: { alignSelf: 'center', width: '100%', maxWidth: sizes.panelMaxWidth, gap: spacing.md },
  titles: { gap: spacing.xs, marginBottom: spacing.sm },
  statusBarScrim: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
  closeButton: { position: 'absolute' },
});
