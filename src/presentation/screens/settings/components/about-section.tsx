import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useApp } from '@presentation/base/hooks/app-context';
import { Section } from '@presentation/base/widgets/layout/section';
import { Column } from '@presentation/base/widgets/layout/stack';
import { ListRow } from '@presentation/base/widgets/lists/list-row';
import { RowGroup } from '@presentation/base/widgets/lists/row-group';
import { WeatherAttribution } from '@presentation/base/widgets/roast/weather-attribution';
import { Sheet } from '@presentation/base/widgets/sheets/sheet';
import { AppText } from '@presentation/base/widgets/text/app-text';
import { useAppNavigation } from '@presentation/navigation/routes';

const PRIVACY_TOPICS = ['storage', 'location', 'sharing'] as const;
const ATTRIBUTION_TOPICS = ['font', 'icons', 'weather'] as const;

function Paragraph({ title, text }: { title: string; text: string }): ReactElement {
  return (
    <Column>
      <AppText role="heading" variant="bodyStrong">
        {title}
      </AppText>
      <AppText color="textSecondary">{text}</AppText>
    </Column>
  );
}

export function AboutSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { device } = useApp().services;
  const [openSheet, setOpenSheet] = useState<'privacy' | 'attributions' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <Section title={t('settings.about')}>
      <RowGroup>
        <ListRow
          icon="heart-outline"
          title={t('tips.title')}
          subtitle={t('settings.tipHelp')}
          onPress={() => navigation.navigate('TipJar')}
        />
        <ListRow icon="shield-checkmark-outline" title={t('privacy.title')} onPress={() => setOpenSheet('privacy')} />
        <ListRow icon="ribbon-outline" title={t('attributions.title')} onPress={() => setOpenSheet('attributions')} />
        <ListRow icon="information-circle-outline" title={t('settings.version')} value={device.appVersion} />
      </RowGroup>
      {openSheet === 'privacy' && (
        <Sheet title={t('privacy.title')} onClose={closeSheet}>
          {PRIVACY_TOPICS.map((topic) => (
            <Paragraph key={topic} title={t(`privacy.${topic}.title`)} text={t(`privacy.${topic}.text`)} />
          ))}
        </Sheet>
      )}
      {openSheet === 'attributions' && (
        <Sheet title={t('attributions.title')} onClose={closeSheet}>
          {ATTRIBUTION_TOPICS.map((topic) => (
            <Paragraph key={topic} title={t(`attributions.${topic}.title`)} text={t(`attributions.${topic}.text`)} />
          ))}
          <WeatherAttribution />
        </Sheet>
      )}
    </Section>
  );
}
