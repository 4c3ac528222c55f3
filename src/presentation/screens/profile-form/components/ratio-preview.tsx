import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { calculateUnadjustedDurations } from '@domain/plan/calculate-roast-plan';
import { PHASES } from '@domain/plan/phase';
import { readProfileForm, sumPhaseRatios, type ProfileForm } from '@domain/profiles/profile-form';
import { formatDuration } from '@presentation/base/formatting/format-duration';
import { useFormatter } from '@presentation/base/formatting/formatter-context';
import { Card } from '@presentation/base/widgets/cards/card';
import { Row } from '@presentation/base/widgets/layout/stack';
import { PhaseBar, PhaseDot } from '@presentation/base/widgets/roast/phase-bar';
import { AppText, Caption } from '@presentation/base/widgets/text/app-text';
import { Badge } from '@presentation/base/widgets/text/badge';
import { Icon } from '@presentation/base/widgets/text/icon';

export function RatioPreview({ control }: { control: Control<ProfileForm> }): ReactElement {
  const { t } = useTranslation();
  const { formatPercent } = useFormatter();
  const [drying, maillard, development, baseTime] = useWatch({ control, name: [...PHASES, 'baseTime'] });
  const values = readProfileForm({ name: '', drying, maillard, development, baseTime });
  const durations = calculateUnadjustedDurations(values, values.baseTotalSec);
  const totalPct = sumPhaseRatios(values);
  const difference = formatPercent(Math.abs(totalPct - 100));

  return (
    <Card>
      <Row isSpread>
        <AppText variant="bodyStrong" aria-live="polite">
          {t('profile.total', { total: formatPercent(totalPct) })}
        </AppText>
        {totalPct === 100 ? (
          <Icon name="checkmark-circle" color="success" />
        ) : (
          <Badge
            tone="warning"
            label={totalPct > 100 ? t('profile.over', { difference }) : t('profile.under', { difference })}
          />
        )}
      </Row>
      <PhaseBar durations={durations} scaleSec={totalPct < 100 ? values.baseTotalSec : 0} />
      <Row isSpread>
        {PHASES.map((phase) => (
          <Row key={phase} gap="xs">
            <PhaseDot phase={phase} />
            <Caption>{`${t(`phase.${phase}`)} ${formatDuration(Math.max(0, durations[`${phase}Sec`]))}`}</Caption>
          </Row>
        ))}
      </Row>
    </Card>
  );
}
