import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useProfiles } from '@presentation/base/hooks/use-catalog';
import { Button } from '@presentation/base/widgets/buttons/button';
import { Screen } from '@presentation/base/widgets/layout/screen';
import { Section } from '@presentation/base/widgets/layout/section';
import { Caption } from '@presentation/base/widgets/text/app-text';
import type { ScreenProps } from '@presentation/navigation/routes';

import { ProfileCard } from './components/profile-card';

export function ProfilesScreen({ navigation }: ScreenProps<'Profiles'>): ReactElement {
  const { t } = useTranslation();
  const profiles = useProfiles();
  const builtInProfiles = profiles.filter(({ builtIn }) => builtIn);
  const customProfiles = profiles.filter(({ builtIn }) => !builtIn);

  return (
    <Screen
      title={t('profiles.title')}
      footer={<Button icon="add" label={t('profiles.add')} onPress={() => navigation.navigate('ProfileForm', {})} />}
    >
      <Section title={t('profiles.custom')}>
        {customProfiles.length === 0 && <Caption>{t('profiles.noCustom')}</Caption>}
        {customProfiles.map((profile) => (
          <ProfileCard key={profile.id} profile={profile} />
        ))}
      </Section>
      <Section title={t('profiles.builtIn')}>
        {builtInProfiles.map((profile) => (
          <ProfileCard key={profile.id} profile={profile} />
        ))}
      </Section>
    </Screen>
  );
}
