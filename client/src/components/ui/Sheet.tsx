import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import {
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
  useCallback,
  useEffect,
  useId,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import { BackHandler, Keyboard, Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors } from '@/constants/colors';
import { radii, sizes, spacing } from '@/constants/spacing';
import { useFoldInset } from '@/hooks/ui/useFoldInset';
import { useBottomMargin } from '@/hooks/ui/useTabBarInset';
import { confirm } from '@/store/confirm';

import { Text } from './Text';
import { IsInSheetContext } from './TextInput';
import { useSheetFooter } from './useSheetFooter';

export interface SheetProps {
  isOpen: boolean;
  /** The user dismissed the sheet: set `isOpen` to false. */
  onClose: () => void;
  /** Runs after the closing animation, however the sheet was closed. Navigate or open a composer from here. */
  onClosed?: () => void;
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  footer?: ReactNode;
  /** Makes a dismissal ask before it discards what was typed. */
  hasUnsavedChanges?: boolean;
  /** Fills the window and leaves scrolling to the children, such as a `BottomSheetFlatList`. */
  isFullHeight?: boolean;
  children?: ReactNode;
}

const FULL_HEIGHT_SNAP_POINTS = ['100%'];

/** The content renders in a portal at the root, so it cannot read the route's context: pass values as props. */
export function Sheet(props: SheetProps): ReactElement | null {
  const [isMounted, setIsMounted] = useState(props.isOpen);
  if (props.isOpen && !isMounted) setIsMounted(true);
  return isMounted ? <MountedSheet {...props} onUnmount={() => setIsMounted(false)} /> : null;
}

function MountedSheet({
  isOpen,
  onClose,
  onClosed,
  onUnmount,
  title,
  subtitle,
  leading,
  trailing,
  footer,
  hasUnsavedChanges = false,
  isFullHeight = false,
  children,
}: SheetProps & { onUnmount: () => void }): ReactElement {
  const modalRef = useRef<BottomSheetModal>(null);
  const hasStartedOpening = useRef(false);
  const titleId = useId();
  const foldInset = useFoldInset();
  const sideMargin = Math.max(0, (useWindowDimensions().width - foldInset - sizes.formMaxWidth) / 2);
  const topInset = useSafeAreaInsets().top + spacing.md;
  const bottomMargin = useBottomMargin();
  const { Footer, footerHeight } = useSheetFooter(footer, isOpen);
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);

  // The modal keeps the callbacks that it had when it began to close.
  const latest = useRef({ isOpen, onClose, onClosed, onUnmount, hasUnsavedChanges });
  useLayoutEffect(() => {
    latest.current = { isOpen, onClose, onClosed, onUnmount, hasUnsavedChanges };
  });

  // A layout effect runs before the portal's update, so the content stays as it was while the sheet slides out.
  useLayoutEffect(() => {
    Keyboard.dismiss();
    if (isOpen) modalRef.current?.present();
    else if (hasStartedOpening.current) modalRef.current?.dismiss();
  }, [isOpen]);

  // A modal that is dismissed before it starts to open never opens again, so such a dismissal waits until here.
  const handleChange = useCallback((index: number): void => {
    hasStartedOpening.current = true;
    if (index >= 0 && !latest.current.isOpen) modalRef.current?.dismiss();
  }, []);

  const handleAnimate = useCallback((): void => {
    hasStartedOpening.current = true;
  }, []);

  const handleDismiss = useCallback((): void => {
    if (latest.current.isOpen) latest.current.onClose();
    latest.current.onUnmount();
    latest.current.onClosed?.();
  }, []);

  const requestClose = useCallback(async (): Promise<void> => {
    if (latest.current.hasUnsavedChanges && !(await confirmDiscard())) return;
    latest.current.onClose();
  }, []);

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      void requestClose();
      return true;
    });
    return () => subscription.remove();
  }, [requestClose]);

  const Container = useCallback(
    (containerProps: PropsWithChildren): ReactElement => (
      <View
        role="dialog"
        aria-modal
        // A native View does not map `aria-modal`, and VoiceOver would reach the screen behind the sheet.
        accessibilityViewIsModal
        aria-labelledby={titleId}
        onAccessibilityEscape={requestClose}
        style={styles.container}
      >
        <IsInSheetContext value>{containerProps.children}</IsInSheetContext>
      </View>
    ),
    [titleId, requestClose],
  );

  const Backdrop = useCallback(
    (backdropProps: BottomSheetBackdropProps): ReactElement => (
      <BottomSheetBackdrop
        {...backdropProps}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        opacity={0.6}
        pressBehavior="none"
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel=""
      >
        <Pressable role="button" aria-label="Dismiss" onPress={requestClose} style={styles.fill} />
      </BottomSheetBackdrop>
    ),
    [requestClose],
  );

  const header = (
    <View style={styles.header}>
      {leading}
      <View style={styles.titles}>
        <Text id={titleId} role="heading" variant="title" numberOfLines={3}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="small" color="textSecondary">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing}
    </View>
  );

  return (
    <BottomSheetModal
      ref={modalRef}
      stackBehavior="push"
      topInset={topInset}
      snapPoints={isFullHeight ? FULL_HEIGHT_SNAP_POINTS : undefined}
      enableDynamicSizing={!isFullHeight}
      enablePanDownToClose={!hasUnsavedChanges}
      keyboardBlurBehavior="restore"
      // The default makes the whole sheet one accessibility element, which hides its controls from VoiceOver.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      onAnimate={handleAnimate}
      onChange={handleChange}
      onDismiss={handleDismiss}
      containerComponent={Container}
      backdropComponent={Backdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      footerComponent={footer ? Footer : undefined}
      style={{ marginLeft: sideMargin, marginRight: sideMargin + foldInset }}
    >
      {isFullHeight ? (
        <View style={[styles.content, styles.fill]}>
          {header}
          {children}
        </View>
      ) : (
        <BottomSheetScrollView
          keyboardShouldPersistTaps="handled"
          // The system scrolls a focused field to the scroll view's bottom edge, which the footer would cover.
          style={isKeyboardVisible && { marginBottom: footerHeight }}
        >
          <View style={[styles.content, { paddingBottom: footer ? footerHeight + spacing.lg : bottomMargin }]}>
            {header}
            {children}
          </View>
        </BottomSheetScrollView>
      )}
    </BottomSheetModal>
  );
}

function confirmDiscard(): Promise<boolean> {
  return confirm({
    title: 'Discard your changes?',
    message: 'What you typed here has not been saved.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    isDestructive: true,
  });
}

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, styles.background]} />;
}

function SheetHandle(): ReactElement {
  return (
    <View style={styles.handle}>
      <View style={styles.handleIndicator} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  fill: { flex: 1 },
  background: {
    backgroundColor: colors.card,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    pointerEvents: 'none',
  },
  handle: { alignItems: 'center', paddingTop: spacing.sm, paddingBottom: spacing.lg },
  handleIndicator: { width: 36, height: 5, borderRadius: radii.round, backgroundColor: colors.washBorder },
  content: { paddingHorizontal: spacing.screen, gap: spacing.lg },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1, gap: spacing.xxs },
});
