import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { deleteProfile, saveProfile } from '@application/catalog/catalog-operations';
import { PHASES } from '@domain/plan/phase';
import { profileFormSchema, readProfileForm, type ProfileForm } from '@domain/profiles/profile-form';
import { DEFAULT_PROFILE, type RoastProfile } from '@domain/profiles/roast-profile';
import { formatDuration } from '@presentation/base/formatting/format-duration';
import { useFormatter } from '@presentation/base/formatting/formatter-context';
import { createResolver } from '@presentation/base/forms/create-resolver';
import { useApp } from '@presentation/base/hooks/app-context';
import { useProfiles } from '@presentation/base/hooks/use-catalog';
import { useDiscardGuard } from '@presentation/base/hooks/use-discard-guard';
import { useValidatedForm } from '@presentation/base/hooks/use-validated-form';
import { Button } from '@presentation/base/widgets/buttons/button';
import { DeleteButton } from '@presentation/base/widgets/buttons/delete-button';
import { TextField } from '@presentation/base/widgets/inputs/text-field';
import { Screen } from '@presentation/base/widgets/layout/screen';
import { Section } from '@presentation/base/widgets/layout/section';
import type { ScreenProps } from '@presentation/navigation/routes';

import { RatioPreview } from './components/ratio-preview';

export function ProfileFormScreen({ navigation, route }: ScreenProps<'ProfileForm'>): ReactElement {
  const { profileId = null, duplicatedProfileId, isForPlan } = route.params;
  const { t } = useTranslation();
  const app = useApp();
  const { formatInput } = useFormatter();
  const profiles = useProfiles();
  const profile = profiles.find(({ id }) => id === profileId);
  const duplicatedProfile = profiles.find(({ id }) => id === duplicatedProfileId);
  const template = profile ?? duplicatedProfile ?? DEFAULT_PROFILE;

  const { control, handleSubmit } = useValidatedForm<ProfileForm>(createResolver(profileFormSchema), {
    name: duplicatedProfile ? t('profile.copyName', { name: duplicatedProfile.name }) : (profile?.name ?? ''),
    drying: formatInput(template.dryingPct),
    maillard: formatInput(template.maillardPct),
    development: formatInput(template.developmentPct),
    baseTime: formatDuration(template.baseTotalSec),
  });
  const { leaveScreen, discardSheet } = useDiscardGuard(control);

  function saveAndNavigate(form: ProfileForm): void {
    const { id } = saveProfile(app, profileId, readProfileForm(form));
    if (isForPlan) navigation.popTo('PlanBuilder', { profileId: id, baseTotalSec: null }, { merge: true });
    else navigation.goBack();
  }

  function deleteAndLeave(deletedProfile: RoastProfile): void {
    void deleteProfile(app, deletedProfile);
    leaveScreen(() => navigation.goBack());
  }

  const submit = handleSubmit((form) => leaveScreen(() => saveAndNavigate(form)));
  return (
    <Screen
      title={profileId === null ? t('profile.newTitle') : t('profile.editTitle')}
      actions={
        profile && (
          <DeleteButton
            title={t('profile.delete.title')}
            message={t('common.deleteKeepsLogs', { name: profile.name })}
            confirmLabel={t('profile.delete.confirm')}
            onConfirm={() => deleteAndLeave(profile)}
          />
        )
      }
      footer={<Button label={t('common.save')} onPress={() => void submit()} />}
    >
      <TextField control={control} name="name" kind="name" label={t('common.name')} />
      <TextField
        control={control}
        name="baseTime"
        kind="duration"
        label={t('profile.baseTime')}
        hint={t('profile.baseTimeHelp')}
      />
      <Section title={t('profile.ratios')}>
        <RatioPreview control={control} />
        {PHASES.map((phase) => (
          <TextField key={phase} control={control} name={phase} kind="decimal" label={t(`phase.${phase}`)} unit="%" />
        ))}
      </Section>
      {discardSheet}
    </Screen>
  );
}
