import type { ReactElement } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ROAST_LEVELS } from '@domain/profiles/roast-profile';
import type { LogForm } from '@domain/roast/log-form';
import { useFormatter } from '@presentation/base/formatting/formatter-context';
import { PickerField } from '@presentation/base/widgets/inputs/picker-field';
import { TextField } from '@presentation/base/widgets/inputs/text-field';
import { Section } from '@presentation/base/widgets/layout/section';
import { Row } from '@presentation/base/widgets/layout/stack';
import { RatingInput } from '@presentation/base/widgets/roast/rating-stars';
import { AppText } from '@presentation/base/widgets/text/app-text';

const NO_LEVEL = 'none';

export function OutcomeFields({
  control,
  notesLimit,
}: {
  control: Control<LogForm>;
  notesLimit: number;
}): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const {
    field: { value: level, onChange: setLevel },
  } = useController({ control, name: 'levelReached' });
  const {
    field: { value: rating, onChange: setRating },
  } = useController({ control, name: 'rating' });
  const notes = useWatch({ control, name: 'notes' });

  return (
    <Section title={t('logForm.outcome')}>
      <PickerField
        label={t('roast.levelReached')}
        choices={[
          { value: NO_LEVEL, label: t('common.notSet') },
          ...ROAST_LEVELS.map((value) => ({ value, label: t(`level.${value}`) })),
        ]}
        value={level ?? NO_LEVEL}
        onChange={(value) => setLevel(value === NO_LEVEL ? null : value)}
      />
      <Row isSpread gap="xs">
        <AppText variant="control">{t('roast.rating')}</AppText>
        <RatingInput rating={rating} onChange={setRating} />
      </Row>
      <TextField
        control={control}
        name="notes"
        kind="notes"
        label={t('roast.notes')}
        hint={`${formatNumber(notes.length)} / ${formatNumber(notesLimit)}`}
      />
    </Section>
  );
}
