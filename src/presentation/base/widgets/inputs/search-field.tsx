import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { radii, spacing } from '@presentation/base/theme/metrics';
import { useTheme } from '@presentation/base/theme/theme-context';
import { fonts } from '@presentation/base/theme/typography';
import { IconButton } from '@presentation/base/widgets/buttons/icon-button';
import { Row } from '@presentation/base/widgets/layout/stack';
import { Icon } from '@presentation/base/widgets/text/icon';

import { BareInput } from './bare-input';

/** A list with more items gets a search field. */
export const MAX_COUNT_WITHOUT_SEARCH = 10;

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, value, onChangeText }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Row style={[styles.frame, { borderColor: colors.inputBorder, backgroundColor: colors.surface }]}>
      <Icon name="search" size={18} color="textSecondary" />
      <BareInput
        aria-label={label}
        placeholder={label}
        maxFontSizeMultiplier={1.4}
        returnKeyType="search"
        autoCapitalize="none"
        autoCorrect={false}
        value={value}
        onChangeText={onChangeText}
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          color="textSecondary"
          label={t('common.clearSearch')}
          onPress={() => onChangeText('')}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  frame: { borderWidth: 1, borderRadius: radii.pill, paddingLeft: spacing.lg },
  input: { fontFamily: fonts.medium, fontSize: 15 },
});
