import {BottomSheetTextInput} from '@gorhom/bottom-sheet';
import {type ComponentType, type Ref, useContext} from 'react';
import {TextInput as NativeTextInput, type TextInputProps as NativeTextInputProps, StyleSheet} from 'react-native';
import {colors, detectScript, getFontFamily, MAX_FONT_SCALE, spacing} from '../../theme';
import {IsInSheetContext} from './Sheet';

export interface TextInputProps extends NativeTextInputProps {
  ref?: Ref<NativeTextInput>;
}

/** A borderless input in the font of its text. Inside a sheet it keeps the sheet above the keyboard. */
export function TextInput({style, ...props}: TextInputProps): React.JSX.Element {
  const Input = (
    useContext(IsInSheetContext) ? BottomSheetTextInput : NativeTextInput
  ) as ComponentType<TextInputProps>;
  const fontFamily = getFontFamily(detectScript(props.value || props.placeholder || ''), 'Regular');
  return (
    <Input
      placeholderTextColor={colors.secondaryText}
      cursorColor={colors.primary}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[styles.input, {fontFamily}, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: spacing.sm,
    fontSize: 17,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
