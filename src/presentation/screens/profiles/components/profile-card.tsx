import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { calculateUnadjustedDurations } from '@domain/plan/calculate-roast-plan';
import { PHASES } from '@domain/plan/phase';
import type { RoastProfile } from '@domain/profiles/roast-profile';
import { formatDuration } from '@presentation/base/formatting/format-duration';
import { useFormatter } from '@presentation/base/formatting/formatter-context';
import { spacing } from '@presentation/base/theme/metrics';
import { IconButton } from '@presentation/base/widgets/buttons/icon-button';
import { Card } from '@presentation/base/widgets/cards/card';
import { Column, Row } from '@presentation/base/widgets/layout/stack';
import { PHASE_LABEL_ALIGNMENTS, PhaseBar } from '@presentation/base/widgets/roast/phase-bar';
import { AppText, Caption } from '@presentation/base/widgets/text/app-text';
import { useAppNavigation } from '@presentation/navigation/routes';

export function ProfileCard({ profile }: { profile: RoastProfile }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatPercent } = useFormatter();
  const { id, name, baseTotalSec } = profile;

  return (
    <Card style={styles.card}>
      <Row gap="xs" style={styles.heading}>
        <Column isFlexible>
          <AppText variant="bodyStrong">{name}</AppText>
          <Caption>{`${t('profile.baseTime')} ${formatDuration(baseTotalSec)}`}</Caption>
        </Column>
        {!profile.builtIn && (
          <IconButton
            icon="create-outline"
            label={t('profiles.edit', { name })}
            onPress={() => navigation.navigate('ProfileForm', { profileId: id })}
          />
        )}
        <IconButton
          icon="copy-outline"
          label={t('profiles.duplicate', { name })}
          onPress={() => navigation.navigate('ProfileForm', { duplicatedProfileId: id })}
        />
      </Row>
      <PhaseBar durations={calculateUnadjustedDurations(profile, baseTotalSec)} height={10} />
      <Row isSpread>
        {PHASES.map((phase) => (
          <Column key={phase} accessible style={{ alignItems: PHASE_LABEL_ALIGNMENTS[phase] }}>
            <Caption>{t(`phase.${phase}`)}</Caption>
            <AppText variant="captionStrong">{formatPercent(profile[`${phase}Pct`])}</AppText>
          </Column>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingVertical: spacing.md },
  heading: { marginRight: -10 },
});
