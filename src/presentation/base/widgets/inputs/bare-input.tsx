import type { ReactElement, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { sizes } from '@presentation/base/theme/metrics';
import { useTheme } from '@presentation/base/theme/theme-context';
import { fonts, getMaxFontScale } from '@presentation/base/theme/typography';

export interface BareInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** A themed text input with no frame. */
export function BareInput({ style, ...props }: BareInputProps): ReactElement {
  const { colors, scheme } = useTheme();
  return (
    <TextInput
      // On iOS this also puts a Done button above number pads, which have no return key.
      returnKeyType={props.multiline ? 'default' : 'done'}
      keyboardAppearance={scheme}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.primary}
      maxFontSizeMultiplier={getMaxFontScale('body')}
      style={[styles.input, { color: colors.textPrimary }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    padding: 0,
    fontFamily: fonts.semiBold,
    fontSize: 16,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
