import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { calculateTargetDropSec } from '@domain/plan/calculate-roast-plan';
import { getPhaseEndSec } from '@domain/roast/phase-progress';
import type { PlannedRoast } from '@domain/roast/roast-log';
import { calculateSharePct } from '@domain/roast/roast-metrics';
import { formatDuration } from '@presentation/base/formatting/format-duration';
import { useFormatter } from '@presentation/base/formatting/formatter-context';
import { Row } from '@presentation/base/widgets/layout/stack';

import { useElapsedSec } from '../hooks/use-elapsed-sec';
import { ReadoutText } from './readout-text';

function Statistic({ value, label }: { value: string; label: string }): ReactElement {
  return (
    <View accessible style={styles.statistic}>
      <ReadoutText size={26} isTabular>
        {value}
      </ReadoutText>
      <ReadoutText size={13} variant="caption" color="textSecondary">
        {label}
      </ReadoutText>
    </View>
  );
}

function DevelopmentRatio({ firstCrackSec }: { firstCrackSec: number }): ReactElement {
  const { t } = useTranslation();
  const { formatRatio } = useFormatter();
  const elapsedSec = useElapsedSec();
  return (
    <Statistic
      value={formatRatio(calculateSharePct(elapsedSec - firstCrackSec, elapsedSec) ?? 0)}
      label={t('roast.developmentRatio')}
    />
  );
}

/** What the roaster is waiting for: first crack, and after it the time to drop. */
export function RoastTargets({ roast }: { roast: PlannedRoast }): ReactElement | null {
  const { t } = useTranslation();
  const { formatPercent, formatWeight } = useFormatter();
  const { firstCrackSec, targetDevelopmentPct, chargeWeightG } = roast;

  if (firstCrackSec !== null) {
    return (
      <Row gap="xl">
        <DevelopmentRatio firstCrackSec={firstCrackSec} />
        <Statistic
          value={formatDuration(calculateTargetDropSec(firstCrackSec, targetDevelopmentPct))}
          label={t('timer.reachesTargetAt', { target: formatPercent(targetDevelopmentPct) })}
        />
      </Row>
    );
  }
  if (roast.currentPhase === 'maillard')
    return <Statistic value={formatDuration(getPhaseEndSec(roast))} label={t('timer.expectedFirstCrack')} />;
  if (roast.state === 'planned' && chargeWeightG !== null)
    return <Statistic value={formatWeight(chargeWeightG)} label={t('roast.chargeWeight')} />;
  return null;
}

const styles = StyleSheet.create({
  statistic: { alignItems: 'center' },
});
