import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii } from '@presentation/base/theme/metrics';
import { useTheme } from '@presentation/base/theme/theme-context';
import { Touchable } from '@presentation/base/widgets/buttons/touchable';

import { ListRow, type ListRowProps } from './list-row';

interface SwitchRowProps extends Pick<ListRowProps, 'icon' | 'title' | 'subtitle'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch. */
export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  const track = (
    <View
      style={[
        styles.track,
        isOn
          ? { alignItems: 'flex-end', backgroundColor: colors.primary, borderColor: colors.primary }
          : { borderColor: colors.inputBorder },
      ]}
    >
      <View style={[styles.thumb, { backgroundColor: isOn ? colors.onPrimary : colors.inputBorder }]} />
    </View>
  );
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      aria-label={rowProps.title}
      accessibilityHint={rowProps.subtitle}
      onPress={() => onChange(!isOn)}
    >
      <ListRow {...rowProps} accessory={track} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: { width: 48, borderWidth: 2, borderRadius: radii.pill, padding: 2 },
  thumb: { width: 20, height: 20, borderRadius: radii.pill },
});
