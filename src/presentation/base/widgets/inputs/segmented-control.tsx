import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing } from '@presentation/base/theme/metrics';
import { useTheme } from '@presentation/base/theme/theme-context';
import { Touchable } from '@presentation/base/widgets/buttons/touchable';
import type { Choice } from '@presentation/base/widgets/sheets/choice-sheet';
import { AppText } from '@presentation/base/widgets/text/app-text';

interface SegmentedControlProps<Value> {
  label: string;
  choices: readonly Choice<Value>[];
  value: Value;
  /** Called for the selected segment too. */
  onSelect: (value: Value) => void;
}

/** With large text, the segments wrap onto more lines. */
export function SegmentedControl<Value extends string>({
  label,
  choices,
  value,
  onSelect,
}: SegmentedControlProps<Value>): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.surface, borderColor: colors.border }]}
    >
      {choices.map((choice) => {
        const isSelected = choice.value === value;
        return (
          <Touchable
            key={choice.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(choice.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && { backgroundColor: colors.primary }]}>
              <AppText variant="control" color={isSelected ? 'onPrimary' : 'textPrimary'}>
                {choice.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', borderWidth: 1, borderRadius: radii.largeCard },
  target: { flexGrow: 1, minWidth: 56, minHeight: sizes.touchTarget + 2, padding: 3 },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    paddingHorizontal: spacing.sm,
  },
});
