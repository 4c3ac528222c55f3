import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@presentation/base/theme/theme-context';
import { Card } from '@presentation/base/widgets/cards/card';

/** Draws a hairline between its children. */
export function DividedRows({ children }: { children: ReactNode }): ReactElement {
  const { colors } = useTheme();
  return (
    <View>
      {Children.map(Children.toArray(children), (child, index) => (
        <View style={index > 0 && { borderTopWidth: 1, borderTopColor: colors.border }}>{child}</View>
      ))}
    </View>
  );
}

export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  return (
    <Card style={styles.group}>
      <DividedRows>{children}</DividedRows>
    </Card>
  );
}

const styles = StyleSheet.create({
  group: { paddingVertical: 0 },
});
