import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@presentation/base/theme/metrics';
import { Touchable } from '@presentation/base/widgets/buttons/touchable';
import { Row } from '@presentation/base/widgets/layout/stack';
import { AppText, Caption } from '@presentation/base/widgets/text/app-text';
import { Icon, type IconName } from '@presentation/base/widgets/text/icon';

export interface ListRowProps {
  icon?: IconName;
  title: string;
  subtitle?: string | undefined;
  value?: string;
  /** A control at the end of the row. It moves under the title when both do not fit. */
  control?: ReactNode;
  /** Replaces the chevron of a pressable row. */
  accessory?: ReactNode;
  isDestructive?: boolean;
  onPress?: () => void;
}

export function ListRow({
  icon,
  title,
  subtitle,
  value,
  control,
  accessory,
  isDestructive,
  onPress,
}: ListRowProps): ReactElement {
  const content = (
    <Row gap="md" style={[styles.row, !control && styles.textRow]}>
      {icon && <Icon name={icon} color={isDestructive ? 'danger' : 'primary'} />}
      <Row isFlexible isSpread>
        <View style={styles.shrinkable}>
          <AppText color={isDestructive ? 'danger' : 'textPrimary'}>{title}</AppText>
          {subtitle !== undefined && <Caption>{subtitle}</Caption>}
        </View>
        {value !== undefined && (
          <AppText variant="bodyStrong" style={styles.shrinkable}>
            {value}
          </AppText>
        )}
        {control}
      </Row>
      {accessory ?? (onPress && <Icon name="chevron-forward" size={18} color="textSecondary" />)}
    </Row>
  );
  return onPress ? <Touchable onPress={onPress}>{content}</Touchable> : content;
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.input, paddingVertical: spacing.xs },
  textRow: { paddingVertical: spacing.md },
  shrinkable: { flexShrink: 1 },
});
