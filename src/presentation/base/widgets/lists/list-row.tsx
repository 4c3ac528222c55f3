import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { sizes, spacing } from '@presentation/base/theme/metrics';
import { Touchable } from '@presentation/base/widgets/buttons/touchable';
import { Row } from '@presentation/base/widgets/layout/stack';
import { AppText, Caption } from '@presentation/base/widgets/text/app-text';
import { Icon, type IconName } from '@presentation/base/widgets/text/icon';

const SHORT_WORD_WIDTH = 60;

export interface ListRowProps {
  icon?: IconName;
  title: string;
  subtitle?: string | undefined;
  value?: string;
  /** A control at the end of the row. It moves under the title when both do not fit. */
  control?: ReactNode;
  /** Replaces the chevron of a pressable row. */
  accessory?: ReactNode;
  /** Breaks a title of two short words onto two lines before `control` moves under it. */
  canTitleWrap?: boolean;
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
  canTitleWrap,
  isDestructive,
  onPress,
}: ListRowProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const content = (
    <Row gap="md" style={[styles.row, !control && styles.textRow]}>
      {icon && <Icon name={icon} color={isDestructive ? 'danger' : 'primary'} />}
      <Row isFlexible isSpread>
        <View style={[styles.shrinkable, canTitleWrap && { flexGrow: 1, flexBasis: SHORT_WORD_WIDTH * fontScale }]}>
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
