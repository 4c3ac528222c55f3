import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { formatDuration } from '@presentation/base/formatting/format-duration';
import { joinParts } from '@presentation/base/formatting/join-parts';
import { useAppStore } from '@presentation/base/hooks/app-context';
import { useLogNames } from '@presentation/base/hooks/use-catalog';
import { PHASE_COLOR_NAMES } from '@presentation/base/theme/colors';
import { radii } from '@presentation/base/theme/metrics';
import { THEME_BY_NAME, ThemeContext } from '@presentation/base/theme/theme-context';
import { Card } from '@presentation/base/widgets/cards/card';
import { Column } from '@presentation/base/widgets/layout/stack';
import { TextWithAside } from '@presentation/base/widgets/layout/text-with-aside';
import { AppText, Caption } from '@presentation/base/widgets/text/app-text';
import { Icon } from '@presentation/base/widgets/text/icon';
import { useAppNavigation } from '@presentation/navigation/routes';

function ElapsedTime(): ReactElement {
  const elapsedSec = useAppStore('timer', (timer) => timer.elapsedSec);
  return (
    <AppText variant="title" isTabular>
      {formatDuration(elapsedSec)}
    </AppText>
  );
}

export function ActiveRoastCard(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const names = useLogNames();
  const roast = useAppStore('timer', (timer) => timer.roast);
  if (!roast) return null;

  return (
    <ThemeContext value={THEME_BY_NAME.timer}>
      <Card onPress={() => navigation.navigate('Timer')} style={styles.card}>
        <Column isFlexible>
          {/* Under another screen, the time would re-render every second unseen. */}
          <TextWithAside aside={isFocused && <ElapsedTime />}>
            <AppText variant="bodyStrong" color={PHASE_COLOR_NAMES[roast.currentPhase]}>
              {joinParts(
                roast.state === 'paused' ? t('timer.paused') : t('home.roasting'),
                t(`phase.${roast.currentPhase}`),
              )}
            </AppText>
            <Caption numberOfLines={1}>{joinParts(names.getBeanName(roast), names.getProfileName(roast))}</Caption>
          </TextWithAside>
        </Column>
        <Icon name="chevron-forward" size={20} />
      </Card>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', borderRadius: radii.largeCard },
});
