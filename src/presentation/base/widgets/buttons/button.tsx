import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import type { ColorName } from '@presentation/base/theme/colors';
import { radii, sizes, spacing } from '@presentation/base/theme/metrics';
import { useTheme } from '@presentation/base/theme/theme-context';
import { AppText } from '@presentation/base/widgets/text/app-text';
import { Icon, type IconName } from '@presentation/base/widgets/text/icon';

import { Touchable } from './touchable';

interface Appearance {
  text: ColorName;
  background?: ColorName;
  border?: ColorName;
}

const APPEARANCES = {
  filled: { text: 'onPrimary', background: 'primary' },
  tonal: { text: 'primary', background: 'primaryContainer' },
  outlined: { text: 'textPrimary', background: 'surface', border: 'border' },
  plain: { text: 'primary' },
  danger: { text: 'onPrimary', background: 'danger' },
} satisfies Record<string, Appearance>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof APPEARANCES;
  icon?: IconName | undefined;
  isSmall?: boolean;
  isDisabled?: boolean;
  /** Shows a spinner in place of the content, at the same size, and ignores presses. */
  isBusy?: boolean;
  /** Replaces `label` for screen readers, where the label alone is ambiguous. */
  accessibilityLabel?: string;
}

export function Button({
  label,
  onPress,
  variant = 'filled',
  icon,
  isSmall,
  isDisabled,
  isBusy = false,
  accessibilityLabel,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { text, background, border }: Appearance = APPEARANCES[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={isBusy ? null : onPress}
      style={[
        styles.button,
        isSmall && styles.small,
        background && { backgroundColor: colors[background] },
        border && { borderWidth: 1, borderColor: colors[border] },
      ]}
    >
      {icon && (
        <View style={isBusy && styles.hidden}>
          <Icon name={icon} size={isSmall ? 16 : 20} color={text} />
        </View>
      )}
      <AppText
        variant={isSmall ? 'bodyStrong' : 'header'}
        color={text}
        isCentered
        style={[styles.label, isSmall ? styles.smallLabel : styles.largeLabel, isBusy && styles.hidden]}
      >
        {label}
      </AppText>
      {isBusy && <ActivityIndicator aria-hidden color={colors[text]} style={StyleSheet.absoluteFill} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    borderRadius: radii.button,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  small: { minHeight: sizes.touchTarget, gap: 6, paddingHorizontal: spacing.md },
  hidden: { opacity: 0 },
  label: { flexShrink: 1 },
  largeLabel: { fontSize: 17 },
  smallLabel: { fontSize: 14 },
});
