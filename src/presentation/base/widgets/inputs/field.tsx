import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ValidationCode } from '@domain/input/field-schemas';
import { radii, sizes, spacing } from '@presentation/base/theme/metrics';
import { useTheme } from '@presentation/base/theme/theme-context';
import { Column, Row } from '@presentation/base/widgets/layout/stack';
import { AppText, Caption } from '@presentation/base/widgets/text/app-text';

export function FieldError({ code }: { code: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <AppText role="alert" variant="captionStrong" color="danger">
      {t(`validation.${code as ValidationCode}`)}
    </AppText>
  );
}

export interface FieldProps {
  label: string;
  /** Help under the field. An error takes its place. */
  hint?: string | undefined;
  /** A `ValidationCode`, which react-hook-form passes on as a plain string. */
  errorCode?: string | undefined;
  isFocused?: boolean;
  children: ReactNode;
}

/** The label, frame and message around an input. */
export function Field({ label, hint, errorCode, isFocused, children }: FieldProps): ReactElement {
  const { colors } = useTheme();
  const restingBorderColor = isFocused ? colors.primary : colors.inputBorder;
  const borderColor = errorCode ? colors.danger : restingBorderColor;
  return (
    <Column style={styles.field}>
      <AppText variant="control">{label}</AppText>
      <Row
        style={[
          styles.frame,
          { borderColor, backgroundColor: colors.surface },
          isFocused && { boxShadow: `0 0 0 1px ${borderColor}` },
        ]}
      >
        {children}
      </Row>
      {errorCode ? <FieldError code={errorCode} /> : hint !== undefined && <Caption>{hint}</Caption>}
    </Column>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  frame: { minHeight: sizes.input, borderWidth: 1, borderRadius: radii.button, paddingHorizontal: spacing.md },
});
