import { useState, type ReactElement, type ReactNode } from 'react';
import { useController, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { StyleSheet, type TextInputProps } from 'react-native';

import { normalizeDurationSeparators } from '@domain/input/parse-duration';
import { spacing } from '@presentation/base/theme/metrics';
import { fonts } from '@presentation/base/theme/typography';
import { AppText } from '@presentation/base/widgets/text/app-text';

import { BareInput } from './bare-input';
import { Field, type FieldProps } from './field';

const styles = StyleSheet.create({
  number: { fontVariant: ['tabular-nums'] },
  notes: { minHeight: 112, paddingVertical: spacing.md, fontFamily: fonts.medium, textAlignVertical: 'top' },
});

const INPUT_PROPS = {
  name: { autoCapitalize: 'words', autoCorrect: false },
  notes: { multiline: true, style: styles.notes },
  decimal: { inputMode: 'decimal', style: styles.number },
  duration: { inputMode: 'decimal', style: styles.number, placeholder: 'm:ss' },
} satisfies Record<string, TextInputProps>;

export interface TextFieldProps<Form extends FieldValues> extends Pick<FieldProps, 'label' | 'hint'> {
  control: Control<Form>;
  name: FieldPathByValue<Form, string>;
  kind: keyof typeof INPUT_PROPS;
  unit?: string;
  /** A control after the text. */
  accessory?: ReactNode;
}

export function TextField<Form extends FieldValues>({
  control,
  name,
  kind,
  label,
  hint,
  unit,
  accessory,
}: TextFieldProps<Form>): ReactElement {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field label={label} hint={hint} errorCode={fieldState.error?.message} isFocused={isFocused}>
      <BareInput
        {...INPUT_PROPS[kind]}
        ref={ref}
        aria-label={label}
        accessibilityHint={hint}
        value={value}
        onChangeText={(text) => onChange(kind === 'duration' ? normalizeDurationSeparators(text) : text)}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
      />
      {unit !== undefined && <AppText color="textSecondary">{unit}</AppText>}
      {accessory}
    </Field>
  );
}
