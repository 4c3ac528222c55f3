import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useAppStore } from '@presentation/base/hooks/app-context';
import { radii, sizes, spacing } from '@presentation/base/theme/metrics';
import { useTheme } from '@presentation/base/theme/theme-context';
import { Touchable } from '@presentation/base/widgets/buttons/touchable';
import { AppText } from '@presentation/base/widgets/text/app-text';

import { TextField, type TextFieldProps } from './text-field';

function toggleSign(text: string): string {
  return /^\s*[-−]/.test(text) ? text.replace(/^\s*[-−]/, '') : `-${text.replace(/^\s*\+?/, '')}`;
}

/** Has a sign control, because decimal keypads have no minus key. */
export function TemperatureField<Form extends FieldValues>(
  props: Pick<TextFieldProps<Form>, 'control' | 'name'>,
): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const unit = useAppStore('settings', (settings) => settings.unit);
  const {
    field: { value, onChange },
  } = useController(props);

  const signButton = (
    <Touchable
      aria-label={t('weather.toggleSign')}
      onPress={() => onChange(toggleSign(value))}
      style={[styles.sign, { backgroundColor: colors.primaryContainer }]}
    >
      <AppText variant="bodyStrong" color="primary">
        +/−
      </AppText>
    </Touchable>
  );
  return (
    <TextField {...props} kind="decimal" label={t('weather.temperature')} unit={`°${unit}`} accessory={signButton} />
  );
}

const styles = StyleSheet.create({
  sign: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.button - 3,
    paddingHorizontal: spacing.sm,
    marginRight: -9,
  },
});
