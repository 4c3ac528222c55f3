import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { foldText } from '@core/text';
import { spacing } from '@presentation/base/theme/metrics';
import { Button } from '@presentation/base/widgets/buttons/button';
import { Touchable } from '@presentation/base/widgets/buttons/touchable';
import { MAX_COUNT_WITHOUT_SEARCH, SearchField } from '@presentation/base/widgets/inputs/search-field';
import { ListRow } from '@presentation/base/widgets/lists/list-row';
import { AppText } from '@presentation/base/widgets/text/app-text';
import { Icon } from '@presentation/base/widgets/text/icon';

import { Sheet } from './sheet';

export interface Choice<Value> {
  value: Value;
  label: string;
  description?: string;
}

export interface ChoiceSheetProps<Value> {
  title: string;
  choices: readonly Choice<Value>[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
  /** Called after a selection too. */
  onClose: () => void;
  addAction?: { label: string; onPress: () => void } | undefined;
}

export function ChoiceSheet<Value extends string | null>({
  title,
  choices,
  selectedValue,
  onSelect,
  onClose,
  addAction,
}: ChoiceSheetProps<Value>): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const searchTerm = foldText(searchText.trim());

  function closeAndRun(action: () => void): void {
    onClose();
    action();
  }

  function renderChoice({ value, label, description }: Choice<Value>): ReactElement {
    const isSelected = value === selectedValue;
    const radio = (
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        size={24}
        color={isSelected ? 'primary' : 'inputBorder'}
      />
    );
    return (
      <Touchable
        role="radio"
        aria-checked={isSelected}
        aria-label={label}
        accessibilityHint={description}
        onPress={() => closeAndRun(() => onSelect(value))}
      >
        <ListRow title={label} subtitle={description} accessory={radio} />
      </Touchable>
    );
  }

  return (
    <Sheet
      hasOwnScroll
      title={title}
      onClose={onClose}
      footer={
        addAction && (
          <Button variant="tonal" icon="add" label={addAction.label} onPress={() => closeAndRun(addAction.onPress)} />
        )
      }
    >
      {choices.length > MAX_COUNT_WITHOUT_SEARCH && (
        <View style={styles.search}>
          <SearchField label={t('common.search')} value={searchText} onChangeText={setSearchText} />
        </View>
      )}
      <FlatList
        data={choices.filter(({ label }) => foldText(label).includes(searchTerm))}
        keyExtractor={({ value }) => String(value)}
        renderItem={({ item }) => renderChoice(item)}
        initialNumToRender={15}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        ListEmptyComponent={
          <AppText color="textSecondary" isCentered style={styles.noMatch}>
            {t('common.noMatch')}
          </AppText>
        }
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  list: { paddingHorizontal: spacing.lg },
  noMatch: { paddingVertical: spacing.xl },
});
