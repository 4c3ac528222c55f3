import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { BUILT_IN_PROFILES } from '@domain/profiles/roast-profile';
import type { Language } from '@domain/settings/settings';
import { joinParts } from '@presentation/base/formatting/join-parts';
import { useAppStore } from '@presentation/base/hooks/app-context';
import { spacing } from '@presentation/base/theme/metrics';
import { Card } from '@presentation/base/widgets/cards/card';
import { Grid } from '@presentation/base/widgets/layout/grid';
import { Column } from '@presentation/base/widgets/layout/stack';
import { AppText, Caption } from '@presentation/base/widgets/text/app-text';
import { IconDisc, type IconName } from '@presentation/base/widgets/text/icon';
import { LANGUAGE_NAMES } from '@presentation/i18n/get-i18n';
import { useAppNavigation } from '@presentation/navigation/routes';

/** On a narrower screen, the icon stands above the text. */
const MIN_WIDTH_WITH_ICON_BESIDE = 375;

interface TileProps {
  icon: IconName;
  title: string;
  summary: string;
  onPress: () => void;
}

function Tile({ icon, title, summary, onPress }: TileProps): ReactElement {
  const isIconBeside = useWindowDimensions().width >= MIN_WIDTH_WITH_ICON_BESIDE;
  return (
    <Card onPress={onPress} style={[styles.tile, isIconBeside && styles.horizontalTile]}>
      <IconDisc name={icon} />
      <Column isFlexible={isIconBeside}>
        <AppText variant="bodyStrong">{title}</AppText>
        <Caption>{summary}</Caption>
      </Column>
    </Card>
  );
}

export function ShortcutTiles(): ReactElement {
  const { t, i18n } = useTranslation();
  const navigation = useAppNavigation();
  const logCount = useAppStore('logs', ({ isLoaded, logs }) => (isLoaded ? logs.length : null));
  const beanCount = useAppStore('records', ({ beans }) => beans.length);
  const profileCount = useAppStore('records', ({ profiles }) => BUILT_IN_PROFILES.length + profiles.length);
  const unit = useAppStore('settings', (settings) => settings.unit);
  const logSummary = logCount === 0 ? t('home.noLogs') : t('roast.count', { count: logCount ?? 0 });

  return (
    <Grid minColumnWidth={138}>
      <Tile
        icon="journal-outline"
        title={t('logs.title')}
        summary={logCount === null ? t('common.loading') : logSummary}
        onPress={() => navigation.navigate('Logs', {})}
      />
      <Tile
        icon="leaf-outline"
        title={t('beans.title')}
        summary={beanCount === 0 ? t('home.noBeans') : t('beans.count', { count: beanCount })}
        onPress={() => navigation.navigate('Beans')}
      />
      <Tile
        icon="options-outline"
        title={t('profiles.title')}
        summary={t('profiles.count', { count: profileCount })}
        onPress={() => navigation.navigate('Profiles')}
      />
      <Tile
        icon="settings-outline"
        title={t('settings.title')}
        summary={joinParts(`°${unit}`, LANGUAGE_NAMES[i18n.language as Language])}
        onPress={() => navigation.navigate('Settings')}
      />
    </Grid>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, gap: 10, padding: spacing.md, paddingRight: spacing.xs },
  horizontalTile: { flexDirection: 'row', alignItems: 'center' },
});
