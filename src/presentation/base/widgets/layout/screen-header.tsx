import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { contentColumn, spacing } from '@presentation/base/theme/metrics';
import { IconButton } from '@presentation/base/widgets/buttons/icon-button';
import { AppText } from '@presentation/base/widgets/text/app-text';

import { Row } from './stack';

export interface ScreenHeaderProps {
  title: string;
  /** The first screen of the stack has a large title and no back button. */
  isRoot?: boolean;
  actions?: ReactNode;
}

export function ScreenHeader({ title, isRoot, actions }: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row gap="xs" style={[styles.header, isRoot && styles.rootHeader]}>
      {!isRoot && <IconButton icon="chevron-back" label={t('common.back')} onPress={() => navigation.goBack()} />}
      <AppText
        role="heading"
        variant={isRoot ? 'title' : 'header'}
        maxFontSizeMultiplier={1.3}
        numberOfLines={2}
        style={styles.title}
      >
        {title}
      </AppText>
      {actions}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { ...contentColumn, minHeight: 56, paddingHorizontal: spacing.xs },
  rootHeader: { paddingHorizontal: spacing.lg },
  title: { flex: 1 },
});
