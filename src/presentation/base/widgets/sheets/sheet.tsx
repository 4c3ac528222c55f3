import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Modal, Pressable, ScrollView, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { contentColumn, radii, spacing, TRANSITION_MS } from '@presentation/base/theme/metrics';
import { useTheme } from '@presentation/base/theme/theme-context';
import { IconButton } from '@presentation/base/widgets/buttons/icon-button';
import { Column, Row } from '@presentation/base/widgets/layout/stack';
import { AppText } from '@presentation/base/widgets/text/app-text';

import { SheetPhaseAlert } from './sheet-phase-alert';

const SLIDE_DISTANCE = 80;

interface SheetProps {
  title: string;
  /** Called for the close button, a tap outside and Android's back button. */
  onClose: () => void;
  /** Set when the content is a list that scrolls by itself. */
  hasOwnScroll?: boolean;
  footer?: ReactNode;
  children: ReactNode;
}

/** A bottom sheet that is open while it is mounted. */
export function Sheet({ title, onClose, hasOwnScroll, footer, children }: SheetProps): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const offset = useSharedValue(SLIDE_DISTANCE);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  useEffect(() => {
    Keyboard.dismiss();
    offset.set(withTiming(0, { duration: TRANSITION_MS }));
  }, [offset]);

  // A Modal is a window of its own, and would cover a Timer that a notification opens over this screen.
  if (!isFocused) return null;

  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={title} onRequestClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, { backgroundColor: colors.scrim, paddingTop: insets.top + spacing.xl }]}
      >
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <Animated.View
          onAccessibilityEscape={onClose}
          style={[
            styles.panel,
            { backgroundColor: colors.surface, paddingBottom: insets.bottom + spacing.lg },
            slideStyle,
          ]}
        >
          <SheetPhaseAlert />
          <Row style={styles.header}>
            <AppText role="heading" variant="header" style={styles.title}>
              {title}
            </AppText>
            <IconButton icon="close" color="textSecondary" label={t('common.close')} onPress={onClose} />
          </Row>
          {hasOwnScroll ? children : <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>}
          {footer && (
            <Column gap="sm" style={styles.footer}>
              {footer}
            </Column>
          )}
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: 'flex-end' },
  panel: {
    ...contentColumn,
    flexShrink: 1,
    borderTopLeftRadius: radii.largeCard,
    borderTopRightRadius: radii.largeCard,
  },
  header: { paddingLeft: spacing.lg, paddingRight: spacing.xs, paddingTop: spacing.md, paddingBottom: spacing.xs },
  title: { flex: 1 },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
  footer: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
});
