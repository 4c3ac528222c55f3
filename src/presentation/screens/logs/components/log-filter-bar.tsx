import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { GENERIC_BEAN_ID, type LogFilter } from '@domain/logs/filter-logs';
import { useBeans, useProfiles } from '@presentation/base/hooks/use-catalog';
import { radii, sizes, spacing } from '@presentation/base/theme/metrics';
import { useTheme } from '@presentation/base/theme/theme-context';
import { Touchable } from '@presentation/base/widgets/buttons/touchable';
import { SearchField } from '@presentation/base/widgets/inputs/search-field';
import { Column } from '@presentation/base/widgets/layout/stack';
import { ChoiceSheet } from '@presentation/base/widgets/sheets/choice-sheet';
import { AppText } from '@presentation/base/widgets/text/app-text';
import { Icon } from '@presentation/base/widgets/text/icon';

interface FilterChipProps {
  title: string;
  allLabel: string;
  records: readonly { id: string; name: string }[];
  selectedId: string | null;
  onSelect: (id: string | null) => void;
}

function FilterChip({ title, allLabel, records, selectedId, onSelect }: FilterChipProps): ReactElement {
  const { colors } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const selectedName = records.find(({ id }) => id === selectedId)?.name;
  const color = selectedName === undefined ? 'textPrimary' : 'primary';
  const frame =
    selectedName === undefined
      ? { backgroundColor: colors.surface, borderColor: colors.border }
      : { backgroundColor: colors.primaryContainer, borderColor: colors.primary };

  return (
    <>
      <Touchable
        aria-label={`${title}: ${selectedName ?? allLabel}`}
        onPress={() => setIsOpen(true)}
        style={[styles.chip, frame]}
      >
        <AppText variant="control" color={color} numberOfLines={1} style={styles.chipLabel}>
          {selectedName ?? allLabel}
        </AppText>
        <Icon name="chevron-down" size={16} color={color} />
      </Touchable>
      {isOpen && (
        <ChoiceSheet
          title={title}
          choices={[{ value: null, label: allLabel }, ...records.map(({ id, name }) => ({ value: id, label: name }))]}
          selectedValue={selectedId}
          onSelect={onSelect}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

export function LogFilterBar({
  filter,
  onChange,
}: {
  filter: LogFilter;
  onChange: (filter: LogFilter) => void;
}): ReactElement {
  const { t } = useTranslation();
  const beans = useBeans();
  const profiles = useProfiles();
  return (
    <Column gap="sm" style={styles.bar}>
      <View style={styles.search}>
        <SearchField
          label={t('logs.search')}
          value={filter.searchText}
          onChangeText={(searchText) => onChange({ ...filter, searchText })}
        />
      </View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.chips}
      >
        <FilterChip
          title={t('bean.label')}
          allLabel={t('logs.allBeans')}
          records={[{ id: GENERIC_BEAN_ID, name: t('bean.generic') }, ...beans]}
          selectedId={filter.beanId}
          onSelect={(beanId) => onChange({ ...filter, beanId })}
        />
        <FilterChip
          title={t('profile.label')}
          allLabel={t('logs.allProfiles')}
          records={profiles}
          selectedId={filter.profileId}
          onSelect={(profileId) => onChange({ ...filter, profileId })}
        />
      </ScrollView>
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: { paddingBottom: spacing.sm },
  search: { paddingHorizontal: spacing.lg },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  chip: {
    maxWidth: 240,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: 14,
    paddingRight: 10,
    borderWidth: 1,
    borderRadius: radii.pill,
  },
  chipLabel: { flexShrink: 1 },
});
