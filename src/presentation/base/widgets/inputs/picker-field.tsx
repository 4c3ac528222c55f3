import { Picker } from '@react-native-picker/picker';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';

import { useTheme } from '@presentation/base/theme/theme-context';
import { fonts } from '@presentation/base/theme/typography';
import { Button } from '@presentation/base/widgets/buttons/button';
import { Touchable } from '@presentation/base/widgets/buttons/touchable';
import type { Choice } from '@presentation/base/widgets/sheets/choice-sheet';
import { Sheet } from '@presentation/base/widgets/sheets/sheet';
import { AppText } from '@presentation/base/widgets/text/app-text';
import { Icon } from '@presentation/base/widgets/text/icon';

import { Field, type FieldProps } from './field';

interface PickerFieldProps<Value> extends Pick<FieldProps, 'label' | 'hint'> {
  choices: readonly Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/**
 * A field that opens the platform's picker. On iOS the picker is a wheel, shown in a sheet. Elsewhere it opens its
 * own dialog, and lies invisibly over the field to receive the tap.
 */
export function PickerField<Value extends string>({
  label,
  hint,
  choices,
  value,
  onChange,
}: PickerFieldProps<Value>): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isWheelOpen, setIsWheelOpen] = useState(false);
  const isWheel = Platform.OS === 'ios';
  const selectedLabel = choices.find((choice) => choice.value === value)?.label;

  const picker = (
    <Picker<Value>
      accessibilityLabel={label}
      prompt={label}
      selectedValue={value}
      onValueChange={(newValue) => onChange(newValue)}
      style={!isWheel && styles.invisibleOverlay}
      itemStyle={{ color: colors.textPrimary, fontFamily: fonts.semiBold }}
    >
      {choices.map((choice) => (
        <Picker.Item key={choice.value} label={choice.label} value={choice.value} />
      ))}
    </Picker>
  );

  return (
    <Field label={label} hint={hint}>
      <AppText aria-hidden style={styles.value}>
        {selectedLabel}
      </AppText>
      <Icon name="chevron-down" size={18} color="textSecondary" />
      {isWheel ? (
        <Touchable
          aria-label={label}
          aria-valuetext={selectedLabel}
          onPress={() => setIsWheelOpen(true)}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        picker
      )}
      {isWheelOpen && (
        <Sheet
          title={label}
          onClose={() => setIsWheelOpen(false)}
          footer={<Button label={t('common.done')} onPress={() => setIsWheelOpen(false)} />}
        >
          {picker}
        </Sheet>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1, fontFamily: fonts.semiBold, fontSize: 16 },
  // Android's screen reader skips a view with an opacity of exactly 0.
  invisibleOverlay: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    opacity: 0.01,
  },
});
