import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { useFormatter } from '@presentation/base/formatting/formatter-context';
import { sizes } from '@presentation/base/theme/metrics';
import { useTheme } from '@presentation/base/theme/theme-context';
import { Touchable } from '@presentation/base/widgets/buttons/touchable';
import { AppText } from '@presentation/base/widgets/text/app-text';

import type { DateTimeInputProps } from './date-time-input';

function IosDateTimeInput({ label, value, onChange }: DateTimeInputProps): ReactElement {
  const { scheme, colors } = useTheme();
  const { languageTag } = useFormatter();
  return (
    <DateTimePicker
      accessibilityLabel={label}
      mode="datetime"
      display="compact"
      locale={languageTag}
      themeVariant={scheme}
      accentColor={colors.primary}
      value={new Date(value)}
      onValueChange={(_, date) => onChange(date.toISOString())}
    />
  );
}

/** Android has no combined picker, so the date dialog is followed by the time dialog. */
function AndroidDateTimeInput({ label, value, onChange }: DateTimeInputProps): ReactElement {
  const { formatDate, formatTime, uses24HourClock } = useFormatter();
  const text = `${formatDate(value)}, ${formatTime(value)}`;

  function openTimeDialog(date: Date): void {
    onChange(date.toISOString());
    DateTimePickerAndroid.open({
      mode: 'time',
      is24Hour: uses24HourClock,
      value: date,
      onValueChange: (_, time) => onChange(time.toISOString()),
    });
  }

  function openDateDialog(): void {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: new Date(value),
      onValueChange: (_, date) => openTimeDialog(date),
    });
  }

  return (
    <Touchable aria-label={label} aria-valuetext={text} onPress={openDateDialog} style={styles.button}>
      <AppText variant="bodyStrong">{text}</AppText>
    </Touchable>
  );
}

export const NativeDateTimeInput = Platform.OS === 'ios' ? IosDateTimeInput : AndroidDateTimeInput;

const styles = StyleSheet.create({
  button: { flex: 1, minHeight: sizes.touchTarget, justifyContent: 'center' },
});
