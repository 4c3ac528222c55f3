import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CompletedRoast } from '@domain/roast/roast-log';
import { useFormatter } from '@presentation/base/formatting/formatter-context';
import { joinParts } from '@presentation/base/formatting/join-parts';
import { useLogNames } from '@presentation/base/hooks/use-catalog';
import { useLog } from '@presentation/base/hooks/use-log';
import { Button } from '@presentation/base/widgets/buttons/button';
import { MissingLogScreen } from '@presentation/base/widgets/feedback/missing-log-screen';
import { Screen } from '@presentation/base/widgets/layout/screen';
import { Section } from '@presentation/base/widgets/layout/section';
import { PhaseComparison } from '@presentation/base/widgets/roast/phase-comparison';
import { getActualTimes } from '@presentation/base/widgets/roast/phase-times';
import { WeatherAttribution } from '@presentation/base/widgets/roast/weather-attribution';
import type { ScreenProps } from '@presentation/navigation/routes';

import { OutcomeComparison } from './components/outcome-comparison';

export function CompareLogsScreen({ navigation, route }: ScreenProps<'CompareLogs'>): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const names = useLogNames();
  const log = useLog(route.params.logId);
  const otherLog = useLog(route.params.otherLogId);
  if (!log || !otherLog) return <MissingLogScreen title={t('compare.title')} />;

  const describeLog = (roast: CompletedRoast): string =>
    joinParts(
      roast.batchNumber !== null && `#${roast.batchNumber}`,
      formatDate(roast.startedAt),
      names.getBeanName(roast),
    );

  return (
    <Screen
      title={t('compare.title')}
      footer={
        <Button
          variant="tonal"
          icon="git-compare-outline"
          label={t('compare.chooseAnother')}
          onPress={() => navigation.replace('Logs', { comparedLogId: log.id })}
        />
      }
    >
      <Section title={t('log.phases')}>
        <PhaseComparison
          reference={{ ...getActualTimes(otherLog), label: describeLog(otherLog) }}
          subject={{ ...getActualTimes(log), label: describeLog(log) }}
        />
      </Section>
      <Section title={t('logForm.outcome')}>
        <OutcomeComparison reference={otherLog} subject={log} />
        {[log, otherLog].some(({ weatherSource }) => weatherSource === 'forecast') && <WeatherAttribution />}
      </Section>
    </Screen>
  );
}
