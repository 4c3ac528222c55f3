import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { clamp } from '@core/math';
import { BASE_TOTAL_RANGE_SEC } from '@domain/profiles/roast-profile';
import { formatDuration } from '@presentation/base/formatting/format-duration';
import { IconButton } from '@presentation/base/widgets/buttons/icon-button';
import { Row } from '@presentation/base/widgets/layout/stack';
import { ListRow } from '@presentation/base/widgets/lists/list-row';
import { AppText } from '@presentation/base/widgets/text/app-text';

const STEP_SEC = 15;

interface BaseTimeRowProps {
  baseTotalSec: number;
  onChange: (baseTotalSec: number) => void;
}

export function BaseTimeRow({ baseTotalSec, onChange }: BaseTimeRowProps): ReactElement {
  const { t } = useTranslation();
  const changeBy = (deltaSec: number): void => onChange(clamp(baseTotalSec + deltaSec, BASE_TOTAL_RANGE_SEC));
  const stepper = (
    <Row gap="xs" style={styles.stepper}>
      <IconButton
        isTonal
        icon="remove"
        label={t('plan.shortenBaseTime')}
        isDisabled={baseTotalSec <= BASE_TOTAL_RANGE_SEC.min}
        onPress={() => changeBy(-STEP_SEC)}
      />
      <AppText variant="bodyStrong" isTabular isCentered aria-live="polite" style={styles.time}>
        {formatDuration(baseTotalSec)}
      </AppText>
      <IconButton
        isTonal
        icon="add"
        label={t('plan.lengthenBaseTime')}
        isDisabled={baseTotalSec >= BASE_TOTAL_RANGE_SEC.max}
        onPress={() => changeBy(STEP_SEC)}
      />
    </Row>
  );
  return <ListRow canTitleWrap icon="timer-outline" title={t('profile.baseTime')} control={stepper} />;
}

const styles = StyleSheet.create({
  stepper: { marginLeft: 'auto' },
  time: { minWidth: 48 },
});
