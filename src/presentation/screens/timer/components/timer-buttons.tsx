import type { ReactElement } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';

import { TIMER_COLORS, type ColorName } from '@presentation/base/theme/colors';
import { radii, spacing } from '@presentation/base/theme/metrics';
import { Touchable } from '@presentation/base/widgets/buttons/touchable';
import { AppText } from '@presentation/base/widgets/text/app-text';
import { Icon, type IconName } from '@presentation/base/widgets/text/icon';

/** The controls have fixed heights, so their text follows the system size only slightly. */
const MAX_FONT_SCALE = 1.15;

interface ControlProps {
  label: string;
  isDisabled?: boolean;
  onPress: () => void;
}

function getSurface(isPrimary: boolean): { surface: ViewStyle; color: ColorName } {
  return isPrimary
    ? { surface: styles.primary, color: 'onPrimary' }
    : { surface: styles.secondary, color: 'textPrimary' };
}

export function MainButton({
  label,
  description,
  isPrimary,
  isDisabled,
  onPress,
}: ControlProps & { description: string; isPrimary: boolean }): ReactElement {
  const { surface, color } = getSurface(isPrimary);
  return (
    <Touchable
      aria-label={`${label}, ${description}`}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.main, surface]}
    >
      <AppText variant="title" color={color} numberOfLines={1} allowFontScaling={false}>
        {label}
      </AppText>
      <AppText variant="control" color={color} numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {description}
      </AppText>
    </Touchable>
  );
}

export function SideButton({
  label,
  icon,
  isPrimary,
  isDisabled,
  onPress,
}: ControlProps & { icon: IconName; isPrimary: boolean }): ReactElement {
  const { surface, color } = getSurface(isPrimary);
  return (
    <Touchable aria-label={label} disabled={isDisabled} onPress={onPress} style={[styles.half, styles.side, surface]}>
      <Icon name={icon} color={color} />
      <AppText variant="header" color={color} numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {label}
      </AppText>
    </Touchable>
  );
}

export function QuietButton({
  label,
  icon,
  color,
  isDisabled,
  onPress,
}: ControlProps & { icon: IconName; color: ColorName }): ReactElement {
  return (
    <Touchable aria-label={label} disabled={isDisabled} onPress={onPress} style={[styles.half, styles.quiet]}>
      <Icon name={icon} size={20} color={color} />
      <AppText
        variant="bodyStrong"
        color={color}
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.quietLabel}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  primary: { backgroundColor: TIMER_COLORS.primary },
  secondary: { backgroundColor: TIMER_COLORS.surface, borderWidth: 1, borderColor: TIMER_COLORS.border },
  main: { height: 96, borderRadius: radii.largeCard, alignItems: 'center', justifyContent: 'center' },
  half: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  side: { height: 72, borderRadius: 20 },
  quiet: { height: 56 },
  quietLabel: { flexShrink: 1 },
});
