import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '@presentation/base/theme/metrics';

interface GridProps {
  /** At the default text size. With larger text or less room, the grid has one column. */
  minColumnWidth?: number;
  gap?: keyof typeof spacing;
  children: ReactNode;
}

/** Lays out its children in two equal columns. */
export function Grid({ minColumnWidth = 120, gap = 'md', children }: GridProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={[styles.grid, { gap: spacing[gap] }]}>
      {Children.map(
        children,
        (child) =>
          child && <View style={[styles.cell, { minWidth: minColumnWidth * Math.min(fontScale, 2) }]}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { flexGrow: 1, flexBasis: '40%' },
});
