import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useApp, useAppStore } from '@presentation/base/hooks/app-context';
import { Notice } from '@presentation/base/widgets/feedback/notice';

export function UnreadableDataNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { storage } = useApp().stores;
  const collections = useAppStore('storage', (state) => state.unreadableCollections);
  if (collections.length === 0) return null;

  return (
    <Notice
      tone="danger"
      icon="alert-circle-outline"
      message={t('storage.unreadable', {
        collections: collections.map((name) => t(`storage.collection.${name}`)).join(', '),
      })}
      action={{ label: t('common.dismiss'), onPress: () => storage.setState({ unreadableCollections: [] }) }}
    />
  );
}
