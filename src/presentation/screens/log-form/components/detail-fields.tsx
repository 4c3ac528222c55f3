import { use, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { LogForm } from '@domain/roast/log-form';
import type { CompletedRoast } from '@domain/roast/roast-log';
import { useProfiles } from '@presentation/base/hooks/use-catalog';
import { DateTimeInputContext } from '@presentation/base/widgets/inputs/date-time-input';
import { Field } from '@presentation/base/widgets/inputs/field';
import { TemperatureField } from '@presentation/base/widgets/inputs/temperature-field';
import { TextField } from '@presentation/base/widgets/inputs/text-field';
import { Grid } from '@presentation/base/widgets/layout/grid';
import { Section } from '@presentation/base/widgets/layout/section';
import { ChoiceRow } from '@presentation/base/widgets/lists/choice-row';
import { RowGroup } from '@presentation/base/widgets/lists/row-group';
import { BeanChoiceRow } from '@presentation/base/widgets/roast/bean-choice-row';

interface DetailFieldsProps {
  control: Control<LogForm>;
  log: CompletedRoast;
}

function ProfileField({ control, log }: DetailFieldsProps): ReactElement {
  const { t } = useTranslation();
  const profiles = useProfiles();
  const {
    field: { value, onChange },
  } = useController({ control, name: 'profileId' });
  const choices = [
    { value: null, label: log.deletedProfileName ?? t('common.notSet') },
    ...profiles.map(({ id, name }) => ({ value: id, label: name })),
  ];
  return (
    <ChoiceRow
      icon="options-outline"
      title={t('profile.label')}
      choices={choices}
      selectedValue={value}
      onSelect={onChange}
    />
  );
}

function StartTimeField({ control }: Pick<DetailFieldsProps, 'control'>): ReactElement {
  const { t } = useTranslation();
  const platform = use(DateTimeInputContext);
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name: 'startedAt' });
  const label = t('logForm.startedAt');
  return (
    <Field label={label} errorCode={fieldState.error?.message}>
      {platform && <platform.DateTimeInput label={label} value={value} onChange={onChange} />}
    </Field>
  );
}

/** The date, profile and weather of a timed roast belong to its plan, so only its bean can be corrected. */
export function DetailFields({ control, log }: DetailFieldsProps): ReactElement {
  const { t } = useTranslation();
  const {
    field: { value: beanId, onChange: setBeanId },
  } = useController({ control, name: 'beanId' });
  const isUntimed = log.entrySource !== 'timer';

  return (
    <Section title={t('log.details')}>
      <RowGroup>
        <BeanChoiceRow beanId={beanId} deletedBeanName={log.deletedBeanName} onSelect={setBeanId} />
        {isUntimed && <ProfileField control={control} log={log} />}
      </RowGroup>
      {isUntimed && <StartTimeField control={control} />}
      {isUntimed && (
        <Grid minColumnWidth={160}>
          <TemperatureField control={control} name="temperature" />
          <TextField control={control} name="humidity" kind="decimal" label={t('weather.humidity')} unit="%" />
        </Grid>
      )}
    </Section>
  );
}
