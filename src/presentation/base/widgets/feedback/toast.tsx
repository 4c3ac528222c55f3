import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { radii, sizes, spacing } from '@presentation/base/theme/metrics';
import { THEME_BY_NAME, ThemeContext } from '@presentation/base/theme/theme-context';
import { Button } from '@presentation/base/widgets/buttons/button';
import { IconButton } from '@presentation/base/widgets/buttons/icon-button';
import { Row } from '@presentation/base/widgets/layout/stack';
import { AppText } from '@presentation/base/widgets/text/app-text';
import { Icon, type IconName } from '@presentation/base/widgets/text/icon';

const DEFAULT_DURATION_MS = 4000;

interface ToastContent {
  message: string;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
  durationMs?: number;
}

export function showToast(content: ToastContent): void {
  AccessibilityInfo.announceForAccessibility(content.message);
  Toast.show({ type: 'app', props: content, visibilityTime: content.durationMs ?? DEFAULT_DURATION_MS });
}

export function showErrorToast(message: string): void {
  showToast({ message, icon: 'alert-circle-outline' });
}

export function hideToast(): void {
  Toast.hide();
}

function ToastCard({ message, icon = 'checkmark-circle-outline', action }: ToastContent): ReactElement {
  const { t } = useTranslation();

  function runAction(): void {
    hideToast();
    action?.onPress();
  }

  return (
    <ThemeContext value={THEME_BY_NAME.dark}>
      <View style={styles.toast}>
        <Icon name={icon} />
        <Row isFlexible isSpread style={styles.content}>
          <AppText variant="control" style={styles.message}>
            {message}
          </AppText>
          {action && <Button isSmall label={action.label} onPress={runAction} />}
        </Row>
        {action && <IconButton icon="close" color="textSecondary" label={t('common.dismiss')} onPress={hideToast} />}
      </View>
    </ThemeContext>
  );
}

const TOAST_CONFIG: ToastConfig = {
  app: ({ props, isVisible }: ToastConfigParams<ToastContent>) => isVisible && <ToastCard {...props} />,
};

/** Toasts appear under the header, clear of the back button and of the controls at the bottom. */
export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  return <Toast config={TOAST_CONFIG} type="app" topOffset={insets.top + sizes.button} />;
}

const styles = StyleSheet.create({
  toast: {
    width: '92%',
    maxWidth: sizes.maxContentWidth,
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: THEME_BY_NAME.dark.colors.inputBorder,
    backgroundColor: THEME_BY_NAME.dark.colors.surface,
    boxShadow: '0 8px 24px #00000047',
  },
  content: { rowGap: spacing.sm },
  message: { flexGrow: 1, flexShrink: 1, flexBasis: 140 },
});
