import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LANGUAGES, THEMES } from '@domain/settings/settings';
import { SegmentedControl } from '@presentation/base/widgets/inputs/segmented-control';
import { Section } from '@presentation/base/widgets/layout/section';
import { ChoiceRow } from '@presentation/base/widgets/lists/choice-row';
import { ListRow } from '@presentation/base/widgets/lists/list-row';
import { RowGroup } from '@presentation/base/widgets/lists/row-group';
import { LANGUAGE_NAMES } from '@presentation/i18n/get-i18n';

import { usePreference } from '../hooks/use-preference';

const UNIT_CHOICES = [
  { value: 'C', label: '°C' },
  { value: 'F', label: '°F' },
] as const;

export function DisplaySection(): ReactElement {
  const { t } = useTranslation();
  const [unit, setUnit] = usePreference('unit');
  const [language, setLanguage] = usePreference('language');
  const [theme, setTheme] = usePreference('theme');

  return (
    <Section title={t('settings.display')}>
      <RowGroup>
        <ListRow
          icon="thermometer-outline"
          title={t('settings.unit')}
          control={
            <SegmentedControl label={t('settings.unit')} choices={UNIT_CHOICES} value={unit} onSelect={setUnit} />
          }
        />
        <ChoiceRow
          icon="language-outline"
          title={t('settings.language')}
          choices={[
            { value: 'system', label: t('settings.systemLanguage') },
            ...LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] })),
          ]}
          selectedValue={language}
          onSelect={setLanguage}
        />
        <ChoiceRow
          icon="contrast-outline"
          title={t('settings.theme')}
          choices={THEMES.map((value) => ({ value, label: t(`settings.themes.${value}`) }))}
          selectedValue={theme}
          onSelect={setTheme}
        />
      </RowGroup>
    </Section>
  );
}
