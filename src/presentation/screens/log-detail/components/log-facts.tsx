import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CompletedRoast } from '@domain/roast/roast-log';
import { countCalendarDays } from '@domain/time/iso-date-time';
import { formatDuration } from '@presentation/base/formatting/format-duration';
import { useFormatter } from '@presentation/base/formatting/formatter-context';
import { useNow } from '@presentation/base/hooks/use-now';
import { Section } from '@presentation/base/widgets/layout/section';
import { ListRow } from '@presentation/base/widgets/lists/list-row';
import { RowGroup } from '@presentation/base/widgets/lists/row-group';

export function LogFacts({ log }: { log: CompletedRoast }): ReactElement {
  const { t } = useTranslation();
  const { formatWeight } = useFormatter();
  const now = useNow();
  const dayCount = countCalendarDays(log.startedAt, now);

  return (
    <Section title={t('log.details')}>
      <RowGroup>
        {log.batchNumber !== null && <ListRow title={t('log.batchNumber')} value={`#${log.batchNumber}`} />}
        <ListRow
          title={t('log.roasted')}
          value={dayCount <= 0 ? t('log.today') : t('log.daysAgo', { count: dayCount })}
        />
        {log.chargeWeightG !== null && (
          <ListRow title={t('roast.chargeWeight')} value={formatWeight(log.chargeWeightG)} />
        )}
        {log.endWeightG !== null && <ListRow title={t('roast.endWeight')} value={formatWeight(log.endWeightG)} />}
        {log.dryEndSec !== null && <ListRow title={t('event.dryEnd')} value={formatDuration(log.dryEndSec)} />}
        {log.firstCrackSec !== null && (
          <ListRow title={t('event.firstCrack')} value={formatDuration(log.firstCrackSec)} />
        )}
        {log.secondCrackSec !== null && (
          <ListRow title={t('event.secondCrack')} value={formatDuration(log.secondCrackSec)} />
        )}
        {log.planBasis !== null && <ListRow title={t('log.basis.label')} value={t(`log.basis.${log.planBasis}`)} />}
        {log.entrySource !== 'timer' && (
          <ListRow title={t('log.source.label')} value={t(`log.source.${log.entrySource}`)} />
        )}
      </RowGroup>
    </Section>
  );
}
