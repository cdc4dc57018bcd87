import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors } from '@/constants/colors';
import type { EditorLayout } from '@/lib/editor/editorLayout';

interface EditorPanesProps {
  layout: EditorLayout;
  form: ReactNode;
  preview: ReactNode;
}

/** Places the form and the preview. The form keeps its position in the tree, and so its text, focus and scroll offset. */
export function EditorPanes({ layout, form, preview }: EditorPanesProps): ReactElement {
  const { previewPosition, previewLength, foldLength } = layout;
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);

  const isPreviewOnTop = previewPosition === 'top';
  // The keyboard covers the lower half of a foldable, so the form then moves up over the preview.
  const isFormRaised = isPreviewOnTop && isKeyboardVisible;
  const formInsets = {
    ...insets,
    top: isPreviewOnTop && !isFormRaised ? 0 : insets.top,
    right: previewPosition === 'right' ? 0 : insets.right,
  };
  const previewInsets = isPreviewOnTop ? { ...insets, bottom: 0 } : { ...insets, left: 0 };

  return (
    <View style={[styles.panes, { flexDirection: isPreviewOnTop ? 'column-reverse' : 'row', gap: foldLength }]}>
      <View style={[styles.form, isFormRaised && { marginTop: -previewLength - foldLength }]}>
        <SafeAreaInsetsContext value={formInsets}>{form}</SafeAreaInsetsContext>
      </View>
      {previewPosition !== 'sheet' && (
        <View aria-hidden={isFormRaised} style={isPreviewOnTop ? { height: previewLength } : { width: previewLength }}>
          <SafeAreaInsetsContext value={previewInsets}>{preview}</SafeAreaInsetsContext>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, backgroundColor: colors.canvas },
  form: { flex: 1, zIndex: 1 },
});
