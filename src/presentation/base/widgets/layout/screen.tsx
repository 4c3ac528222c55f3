import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { contentColumn, spacing } from '@presentation/base/theme/metrics';
import { useTheme } from '@presentation/base/theme/theme-context';
import { WriteFailureNotice } from '@presentation/base/widgets/feedback/write-failure-notice';

import { ScreenHeader, type ScreenHeaderProps } from './screen-header';
import { SystemBars } from './system-bars';

/** Room for the error message under the focused field. */
const FIELD_CLEARANCE = 56;

interface ScreenProps extends ScreenHeaderProps {
  /** Stays at the bottom, above the safe area and the keyboard. */
  footer?: ReactNode;
  /** Set when the content is a list that scrolls by itself. */
  hasOwnScroll?: boolean;
  children: ReactNode;
}

export function Screen({ footer, hasOwnScroll, children, ...headerProps }: ScreenProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <View
      style={[
        styles.fill,
        {
          backgroundColor: colors.background,
          paddingTop: insets.top,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      <SystemBars />
      <ScreenHeader {...headerProps} />
      <WriteFailureNotice />
      {hasOwnScroll ? (
        <View style={[styles.fill, contentColumn, !footer && { paddingBottom: insets.bottom }]}>{children}</View>
      ) : (
        <KeyboardAwareScrollView
          bottomOffset={footerHeight + FIELD_CLEARANCE}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, !footer && { paddingBottom: insets.bottom + spacing.lg }]}
        >
          {children}
        </KeyboardAwareScrollView>
      )}
      {footer && (
        <KeyboardStickyView
          offset={{ opened: insets.bottom }}
          style={{ backgroundColor: colors.background, paddingBottom: insets.bottom }}
        >
          <View style={styles.footer} onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}>
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { ...contentColumn, flexGrow: 1, gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs },
  footer: {
    ...contentColumn,
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});
