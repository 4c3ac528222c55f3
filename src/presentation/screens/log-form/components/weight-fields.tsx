import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { readWeightLossPct, type LogForm } from '@domain/roast/log-form';
import { useFormatter } from '@presentation/base/formatting/formatter-context';
import { TextField } from '@presentation/base/widgets/inputs/text-field';
import { Grid } from '@presentation/base/widgets/layout/grid';
import { Section } from '@presentation/base/widgets/layout/section';
import { AppText, Caption } from '@presentation/base/widgets/text/app-text';

export function WeightFields({ control }: { control: Control<LogForm> }): ReactElement {
  const { t } = useTranslation();
  const { formatRatio } = useFormatter();
  const [chargeWeight, endWeight] = useWatch({ control, name: ['chargeWeight', 'endWeight'] });
  const lossPct = readWeightLossPct({ chargeWeight, endWeight });

  return (
    <Section title={t('logForm.weight')}>
      <Grid>
        <TextField control={control} name="chargeWeight" kind="decimal" label={t('roast.chargeWeight')} unit="g" />
        <TextField control={control} name="endWeight" kind="decimal" label={t('roast.endWeight')} unit="g" />
      </Grid>
      {endWeight === '' && <Caption>{t('logForm.weighLater')}</Caption>}
      {lossPct !== null && (
        <AppText variant="bodyStrong">{`${t('roast.weightLoss')}: ${formatRatio(lossPct)}`}</AppText>
      )}
    </Section>
  );
}
