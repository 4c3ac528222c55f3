import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing } from '@presentation/base/theme/metrics';
import { useTheme } from '@presentation/base/theme/theme-context';
import { Touchable } from '@presentation/base/widgets/buttons/touchable';
import { Column } from '@presentation/base/widgets/layout/stack';
import { AppText } from '@presentation/base/widgets/text/app-text';
import type { Tone } from '@presentation/base/widgets/text/badge';
import { Icon, type IconName } from '@presentation/base/widgets/text/icon';

interface NoticeProps {
  icon: IconName;
  message: string;
  tone?: Tone;
  action?: { label: string; onPress: () => void } | undefined;
}

/** A message that stays in the page for as long as it applies. */
export function Notice({ icon, message, tone = 'primary', action }: NoticeProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.notice, action && styles.noticeWithAction, { backgroundColor: colors[`${tone}Container`] }]}>
      <Icon name={icon} size={20} color={tone} />
      <Column isFlexible>
        <AppText role={tone === 'danger' ? 'alert' : undefined} variant="control">
          {message}
        </AppText>
        {action && (
          <Touchable onPress={action.onPress} style={styles.action}>
            <AppText variant="bodyStrong" color={tone}>
              {action.label}
            </AppText>
          </Touchable>
        )}
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: spacing.md,
    borderRadius: radii.card,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  noticeWithAction: { paddingBottom: 0 },
  action: { minHeight: sizes.touchTarget, justifyContent: 'center' },
});
