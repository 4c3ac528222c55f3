import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PlannedRoast } from '@domain/roast/roast-log';
import { Button } from '@presentation/base/widgets/buttons/button';
import { PhaseComparison } from '@presentation/base/widgets/roast/phase-comparison';
import { getPlannedTimes } from '@presentation/base/widgets/roast/phase-times';
import { Sheet } from '@presentation/base/widgets/sheets/sheet';
import { AppText } from '@presentation/base/widgets/text/app-text';

export interface Recalculation {
  saved: PlannedRoast;
  recalculated: PlannedRoast;
}

interface RecalculationSheetProps extends Recalculation {
  onChoose: (plan: PlannedRoast) => void;
  onClose: () => void;
}

export function RecalculationSheet({ saved, recalculated, onChoose, onClose }: RecalculationSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet
      title={t('recalculation.title')}
      onClose={onClose}
      footer={
        <>
          <Button label={t('recalculation.useNew')} onPress={() => onChoose(recalculated)} />
          <Button variant="outlined" label={t('recalculation.keepSaved')} onPress={() => onChoose(saved)} />
        </>
      }
    >
      <AppText color="textSecondary">{t('recalculation.message')}</AppText>
      <PhaseComparison
        reference={{ ...getPlannedTimes(saved), label: t('recalculation.saved') }}
        subject={{ ...getPlannedTimes(recalculated), label: t('recalculation.current') }}
      />
    </Sheet>
  );
}
