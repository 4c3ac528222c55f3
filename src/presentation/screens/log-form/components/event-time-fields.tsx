import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { applyEventTimes } from '@domain/roast/event-times';
import { EVENT_FIELDS, readEventTimes, type LogForm } from '@domain/roast/log-form';
import type { CompletedRoast } from '@domain/roast/roast-log';
import { TextField } from '@presentation/base/widgets/inputs/text-field';
import { Grid } from '@presentation/base/widgets/layout/grid';
import { Section } from '@presentation/base/widgets/layout/section';
import { PlannedAndActual } from '@presentation/base/widgets/roast/planned-and-actual';
import { Caption } from '@presentation/base/widgets/text/app-text';

export function EventTimeFields({ control, log }: { control: Control<LogForm>; log: CompletedRoast }): ReactElement {
  const { t } = useTranslation();
  const [dryEnd, firstCrack, secondCrack, drop] = useWatch({ control, name: EVENT_FIELDS });
  const eventTimes = readEventTimes({ dryEnd, firstCrack, secondCrack, drop });

  return (
    <Section title={t('logForm.times')}>
      <Caption>{t('logForm.timesHelp')}</Caption>
      <Grid>
        {EVENT_FIELDS.map((name) => (
          <TextField key={name} control={control} name={name} kind="duration" label={t(`event.${name}`)} />
        ))}
      </Grid>
      {eventTimes && <PlannedAndActual log={applyEventTimes(log, eventTimes)} />}
    </Section>
  );
}
