import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ValidationCode } from '@domain/input/field-schemas';
import { spacing } from '@presentation/base/theme/metrics';
import { fonts } from '@presentation/base/theme/typography';
import { BareInput } from '@presentation/base/widgets/inputs/bare-input';
import { FieldError } from '@presentation/base/widgets/inputs/field';
import { Row } from '@presentation/base/widgets/layout/stack';
import { ListRow } from '@presentation/base/widgets/lists/list-row';
import { AppText } from '@presentation/base/widgets/text/app-text';

interface ChargeWeightRowProps {
  text: string;
  errorCode: ValidationCode | null;
  onChangeText: (text: string) => void;
}

export function ChargeWeightRow({ text, errorCode, onChangeText }: ChargeWeightRowProps): ReactElement {
  const { t } = useTranslation();
  const input = (
    <Row gap="xs" style={styles.control}>
      <BareInput
        selectTextOnFocus
        aria-label={t('roast.chargeWeight')}
        inputMode="decimal"
        placeholder={t('common.optional')}
        value={text}
        onChangeText={onChangeText}
        style={[styles.input, text === '' && styles.emptyInput]}
      />
      {text !== '' && <AppText color="textSecondary">g</AppText>}
    </Row>
  );
  return (
    <View>
      <ListRow icon="scale-outline" title={t('roast.chargeWeight')} control={input} />
      {errorCode && (
        <View style={styles.error}>
          <FieldError code={errorCode} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  control: { flexGrow: 1, flexBasis: 84, minWidth: 0 },
  input: { textAlign: 'right', fontFamily: fonts.bold, fontSize: 15, fontVariant: ['tabular-nums'] },
  emptyInput: { fontFamily: fonts.medium },
  error: { paddingBottom: spacing.md },
});
