import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getSavedPlanOptions } from '@application/plans/plan-operations';
import { removeRecords } from '@application/records';
import type { PlannedRoast } from '@domain/roast/roast-log';
import { formatDuration } from '@presentation/base/formatting/format-duration';
import { useFormatter } from '@presentation/base/formatting/formatter-context';
import { joinParts } from '@presentation/base/formatting/join-parts';
import { useApp, useAppStore } from '@presentation/base/hooks/app-context';
import { useLogNames } from '@presentation/base/hooks/use-catalog';
import { spacing } from '@presentation/base/theme/metrics';
import { Button } from '@presentation/base/widgets/buttons/button';
import { DeleteButton } from '@presentation/base/widgets/buttons/delete-button';
import { Card } from '@presentation/base/widgets/cards/card';
import { Row } from '@presentation/base/widgets/layout/stack';
import { getPlannedTimes } from '@presentation/base/widgets/roast/phase-times';
import { AppText, Caption } from '@presentation/base/widgets/text/app-text';
import { useAppNavigation } from '@presentation/navigation/routes';

import { RecalculationSheet, type Recalculation } from '../sheets/recalculation-sheet';

export function SavedPlanCard({ plan }: { plan: PlannedRoast }): ReactElement {
  const { t } = useTranslation();
  const app = useApp();
  const navigation = useAppNavigation();
  const { formatWeight } = useFormatter();
  const names = useLogNames();
  const hasActiveRoast = useAppStore('timer', ({ roast }) => roast !== null);
  const [recalculation, setRecalculation] = useState<Recalculation | null>(null);
  const name = names.getBeanName(plan);

  function openTimer(chosenPlan: PlannedRoast): void {
    setRecalculation(null);
    navigation.navigate('Timer', { plan: chosenPlan });
  }

  function startPlan(): void {
    const { saved, recalculated } = getSavedPlanOptions(app, plan);
    if (recalculated) setRecalculation({ saved, recalculated });
    else openTimer(saved);
  }

  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {name}
        </AppText>
        <Caption numberOfLines={2}>
          {joinParts(
            formatDuration(getPlannedTimes(plan).totalSec),
            plan.chargeWeightG !== null && formatWeight(plan.chargeWeightG),
            names.getProfileName(plan),
          )}
        </Caption>
      </View>
      <Row gap="xs" style={styles.actions}>
        <DeleteButton
          color="textSecondary"
          label={t('home.deletePlan.label', { name })}
          title={t('home.deletePlan.title')}
          message={t('home.deletePlan.message', { name })}
          confirmLabel={t('common.delete')}
          onConfirm={() => void removeRecords(app, 'plans', [plan.id])}
        />
        <Button
          isSmall
          variant="tonal"
          icon="play"
          label={t('timer.start')}
          accessibilityLabel={t('home.startPlan', { name })}
          isDisabled={hasActiveRoast}
          onPress={startPlan}
        />
      </Row>
      {recalculation && (
        <RecalculationSheet {...recalculation} onChoose={openTimer} onClose={() => setRecalculation(null)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 0,
    padding: spacing.md,
    paddingLeft: spacing.lg,
  },
  summary: { flexGrow: 1, flexBasis: 110 },
  actions: { marginLeft: 'auto' },
});
