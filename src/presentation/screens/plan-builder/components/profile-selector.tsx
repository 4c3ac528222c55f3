import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ROAST_LEVELS, type RoastProfile } from '@domain/profiles/roast-profile';
import { describeProfile } from '@presentation/base/formatting/describe-records';
import { useFormatter } from '@presentation/base/formatting/formatter-context';
import { joinParts } from '@presentation/base/formatting/join-parts';
import { useProfiles } from '@presentation/base/hooks/use-catalog';
import { SegmentedControl } from '@presentation/base/widgets/inputs/segmented-control';
import { ChoiceSheet } from '@presentation/base/widgets/sheets/choice-sheet';
import { Caption } from '@presentation/base/widgets/text/app-text';

const CUSTOM_SEGMENT = 'custom';

interface ProfileSelectorProps {
  profile: RoastProfile;
  onSelect: (profileId: string) => void;
  onAdd: () => void;
}

export function ProfileSelector({ profile, onSelect, onAdd }: ProfileSelectorProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const customProfiles = useProfiles().filter(({ builtIn }) => !builtIn);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectSegment(segment: string): void {
    if (segment !== CUSTOM_SEGMENT) onSelect(segment);
    else if (customProfiles.length === 0) onAdd();
    else setIsSheetOpen(true);
  }

  return (
    <>
      <SegmentedControl
        label={t('profile.label')}
        choices={[
          ...ROAST_LEVELS.map((level) => ({ value: level, label: t(`level.${level}`) })),
          { value: CUSTOM_SEGMENT, label: t('plan.custom') },
        ]}
        value={profile.builtIn ? profile.id : CUSTOM_SEGMENT}
        onSelect={selectSegment}
      />
      {!profile.builtIn && <Caption isCentered>{joinParts(profile.name, describeProfile(formatter, profile))}</Caption>}
      {isSheetOpen && (
        <ChoiceSheet
          title={t('profiles.custom')}
          choices={customProfiles.map((custom) => ({
            value: custom.id,
            label: custom.name,
            description: describeProfile(formatter, custom),
          }))}
          selectedValue={profile.id}
          onSelect={onSelect}
          onClose={() => setIsSheetOpen(false)}
          addAction={{ label: t('profiles.add'), onPress: onAdd }}
        />
      )}
    </>
  );
}
