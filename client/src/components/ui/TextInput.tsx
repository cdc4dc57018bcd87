import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { type ComponentType, createContext, type ReactElement, type Ref, useContext } from 'react';
import {
  Platform,
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
  StyleSheet,
} from 'react-native';

import { applyOpacity, colors } from '@/constants/colors';
import { getFontScaleCap, textStyles, type TextVariant } from '@/constants/typography';

export const IsInSheetContext = createContext(false);

export interface TextInputProps extends NativeTextInputProps {
  ref?: Ref<NativeTextInput>;
  textVariant?: TextVariant;
}

// The sheet's input forwards its ref to a native TextInput, but declares the gesture handler's wrapper type.
const SheetTextInput = BottomSheetTextInput as ComponentType<TextInputProps>;

// iOS derives a translucent highlight from the colour. Android draws it as given, which would hide the selected text.
const SELECTION_COLOR = Platform.OS === 'android' ? applyOpacity(colors.accent, 0.35) : colors.accent;

/** The unframed input. A sheet moves above the keyboard only for its own input component. */
export function TextInput({ textVariant = 'body', style, ...props }: TextInputProps): ReactElement {
  const Input = useContext(IsInSheetContext) ? SheetTextInput : NativeTextInput;
  const { fontFamily, fontSize, lineHeight } = textStyles[textVariant];

  return (
    <Input
      keyboardAppearance="dark"
      placeholderTextColor={colors.textSecondary}
      selectionColor={SELECTION_COLOR}
      selectionHandleColor={colors.accent}
      cursorColor={colors.accent}
      maxFontSizeMultiplier={getFontScaleCap(textVariant)}
      // A line height moves single-line text off centre on iOS.
      style={[
        styles.input,
        { fontFamily, fontSize },
        props.multiline && { lineHeight, textAlignVertical: 'top' },
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: { color: colors.text, padding: 0, minWidth: 0, outlineWidth: 0, outlineStyle: 'solid' },
});
