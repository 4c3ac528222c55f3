import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { spacing } from '@presentation/base/theme/metrics';

interface StackProps extends ViewProps {
  gap?: keyof typeof spacing;
  /** Takes the free width of the enclosing row. */
  isFlexible?: boolean;
}

export function Column({ gap, isFlexible, style, ...props }: StackProps): ReactElement {
  return <View style={[gap && { gap: spacing[gap] }, isFlexible && styles.flexible, style]} {...props} />;
}

interface RowProps extends StackProps {
  /** Moves the children to both ends, and onto separate lines when they do not fit. */
  isSpread?: boolean;
  canWrap?: boolean;
}

export function Row({ gap = 'sm', isSpread, canWrap, style, ...props }: RowProps): ReactElement {
  return <Column gap={gap} style={[styles.row, isSpread && styles.spread, canWrap && styles.wrap, style]} {...props} />;
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  spread: { justifyContent: 'space-between', flexWrap: 'wrap', rowGap: 2 },
  wrap: { flexWrap: 'wrap' },
});
